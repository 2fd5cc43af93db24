import { clsx } from 'clsx';

import type { Tone } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { WASH } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** Without one the button is a bare icon. */
  tone?: Tone;
}

export function IconButton({ icon, label, tone, className, ...rest }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-row',
        tone && WASH[tone],
        className,
      )}
      {...rest}
    >
      <Icon name={icon} size={22} color={tone ?? 'main'} />
    </Touchable>
  );
}
