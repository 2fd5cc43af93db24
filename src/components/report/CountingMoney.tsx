import { useCountUp } from '@/hooks/report/useCountUp';
import { useFormats } from '@/hooks/useFormats';

import { Text, type TextProps } from '../common/Text';

type CountingMoneyProps = Pick<TextProps, 'size' | 'color'> & { amount: number };

/** A separate component, so that each animation frame re-renders only this text. */
export function CountingMoney({ amount, ...textProps }: CountingMoneyProps) {
  const { money } = useFormats();
  return (
    <Text bold numberOfLines={1} adjustsFontSizeToFit {...textProps}>
      {money(useCountUp(amount))}
    </Text>
  );
}
