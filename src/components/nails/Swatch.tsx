import { clsx } from 'clsx';

import { Touchable } from '../common/Touchable';
import { ColorDot } from './ColorDot';

interface SwatchProps {
  label: string;
  color?: string;
  selected: boolean;
  onPress: () => void;
}

export function Swatch({ label, color, selected, onPress }: SwatchProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full border-2',
        selected ? 'border-gold' : 'border-transparent',
      )}
      onPress={onPress}
    >
      <ColorDot color={color} size={34} />
    </Touchable>
  );
}
