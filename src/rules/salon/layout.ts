import type { Row, TableName } from '@/types/salon';
import { monthOf } from '@/utils/days';

type Layout<Item> =
  { by: 'month'; dateOf: (row: Item) => string } | { by: 'bucket' } | { by: 'nothing' };

const byDate = { by: 'month', dateOf: (row: { date: string }) => row.date } as const;

const layouts = {
  presets: { by: 'nothing' },
  clients: { by: 'bucket' },
  bookings: { by: 'month', dateOf: (booking) => booking.start },
  timeOff: { by: 'nothing' },
  payments: byDate,
  receipts: byDate,
  balanceTxs: byDate,
  coupons: { by: 'bucket' },
  stampCards: { by: 'bucket' },
  expenses: byDate,
  expenseRepeats: { by: 'nothing' },
  portfolio: byDate,
  nailCharts: byDate,
  templates: { by: 'nothing' },
} satisfies { [Name in TableName]: Layout<Row<Name>> };

export const TABLE_NAMES = Object.keys(layouts) as TableName[];

export type DatedTableName = {
  [Name in TableName]: (typeof layouts)[Name]['by'] extends 'month' ? Name : never;
}[TableName];

/** How a table is divided into pages. This is part of the stored format. */
export const layoutOf = <Name extends TableName>(name: Name) => layouts[name] as Layout<Row<Name>>;

/** A stamp card is known by its client. */
export const idOf = (row: Row<TableName>): string => ('id' in row ? row.id : row.clientId);

const BUCKET_COUNT = 64;

export function bucketOf(id: string): string {
  let hash = 0;
  for (let at = 0; at < id.length; at++) hash = (hash * 31 + id.charCodeAt(at)) % 65_521;
  return String(hash % BUCKET_COUNT);
}

export function pageKeyOf<Name extends TableName>(name: Name, row: Row<Name>): string {
  const layout = layoutOf(name);
  if (layout.by === 'month') return monthOf(layout.dateOf(row));
  return layout.by === 'bucket' ? bucketOf(idOf(row)) : 'all';
}
