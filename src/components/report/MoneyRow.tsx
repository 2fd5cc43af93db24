import type { ComponentProps } from 'react';

import { useFormats } from '@/hooks/useFormats';

import { ListRow } from '../common/Rows';
import { RowAmount } from '../ledger/RowAmount';

type MoneyRowProps = Omit<ComponentProps<typeof ListRow>, 'trailing' | 'value'> & {
  amount: number;
};

export function MoneyRow({ amount, ...row }: MoneyRowProps) {
  const { money } = useFormats();
  const trailing = <RowAmount text={money(amount)} color={amount < 0 ? 'danger' : 'main'} />;
  return <ListRow {...row} trailing={trailing} />;
}
