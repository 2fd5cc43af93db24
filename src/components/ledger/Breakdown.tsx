import { View } from 'react-native';

import { AmountRow } from '../common/AmountRow';

export type Amounts = readonly (readonly [label: string, amount: number])[];

/** Rows of label and amount, leaving out those that are zero. */
export function AmountRows({ rows }: { rows: Amounts }) {
  return rows.map(
    ([label, amount]) => amount !== 0 && <AmountRow key={label} label={label} amount={amount} />,
  );
}

/** The same rows in a box of their own. */
export function Breakdown({ rows }: { rows: Amounts }) {
  if (rows.every(([, amount]) => amount === 0)) return null;
  return (
    <View className="gap-2 rounded-row border border-line bg-inset p-3">
      <AmountRows rows={rows} />
    </View>
  );
}
