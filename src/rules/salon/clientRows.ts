import type { Row, Tables } from '@/types/salon';

import { groupRowsBy } from './grouping';

const byClient = () => groupRowsBy((row: { clientId?: string }) => row.clientId);

const indexes = {
  bookings: byClient(),
  payments: byClient(),
  receipts: byClient(),
  balanceTxs: byClient(),
  coupons: byClient(),
  portfolio: byClient(),
  nailCharts: byClient(),
};

type ClientTableName = keyof typeof indexes;

/** The tables in which a client can have many rows. */
export const CLIENT_TABLE_NAMES = Object.keys(indexes) as ClientTableName[];

/** One client's rows, unordered. The array keeps its reference until one of them changes. */
export const rowsOfClient = <Name extends ClientTableName>(
  salon: NoInfer<Tables<Name>>,
  name: Name,
  clientId: string,
) => indexes[name].get(salon[name], clientId) as readonly Row<Name>[];
