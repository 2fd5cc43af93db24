import { View } from 'react-native';

import { useCountUp } from '@/hooks/report/useCountUp';
import { useFormats } from '@/hooks/useFormats';

import { Text, type TextProps } from '../common/Text';

type CountingMoneyProps = Pick<TextProps, 'size' | 'color'> & { amount: number };

/** Counts to its amount. A screen reader is given the final amount from the start. */
export function CountingMoney({ amount, ...look }: CountingMoneyProps) {
  const { money } = useFormats();
  return (
    <View accessible role="img" aria-label={money(amount)}>
      <Text bold numberOfLines={1} adjustsFontSizeToFit {...look}>
        {money(useCountUp(amount))}
      </Text>
    </View>
  );
}
