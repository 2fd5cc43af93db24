import { clsx } from 'clsx';

import type { ColorName } from '@/theme/palette';

import { Text } from '../common/Text';

interface RowAmountProps {
  text: string;
  color?: ColorName;
  isVoided?: boolean;
}

/** The amount at the end of a list row. */
export function RowAmount({ text, color, isVoided }: RowAmountProps) {
  return (
    <Text
      bold
      size="label"
      color={isVoided ? 'muted' : color}
      className={clsx('max-w-[45%] text-right', isVoided && 'line-through')}
    >
      {text}
    </Text>
  );
}
