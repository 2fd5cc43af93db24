import type { ComponentProps } from 'react';

import { useFormats } from '@/hooks/useFormats';

import { ListRow } from '../common/Rows';
import { Text } from '../common/Text';

type MoneyRowProps = Omit<ComponentProps<typeof ListRow>, 'trailing' | 'value'> & {
  amount: number;
};

export function MoneyRow({ amount, ...row }: MoneyRowProps) {
  const { money } = useFormats();
  const figure = (
    <Text
      bold
      size="label"
      color={amount < 0 ? 'danger' : 'main'}
      className="max-w-[45%] text-right"
    >
      {money(amount)}
    </Text>
  );
  return <ListRow {...row} trailing={figure} />;
}
