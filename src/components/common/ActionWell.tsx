import type { Tone } from '@/theme/palette';

import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionWellProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => unknown;
}

/** An icon well over its caption. Several share a row equally. */
export function ActionWell({ icon, label, tone, ...rest }: ActionWellProps) {
  return (
    <Touchable aria-label={label} className="flex-1 items-center gap-1.5 py-1" {...rest}>
      <IconWell icon={icon} tone={tone} size={44} />
      <Text size="caption" className="text-center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}
