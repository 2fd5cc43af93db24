import type { Language } from '@/constants/languages';
import type { Client } from '@/types/client';
import type { Day } from '@/types/primitives';
import type { Salon, Tables } from '@/types/salon';
import { memoizeByReference } from '@/utils/memoize';
import { visitEach, type Work } from '@/utils/work';

import { debtorsIn } from '../ledger/debts';
import { totalSpendOf } from '../ledger/payments';
import { CLIENT_TABLE_NAMES, rowsOfClient } from '../salon/clientRows';
import { isOverdue, lastVisitOf } from '../visits';
import { clientsByName } from './nameOrder';
import { clientsWithPhone } from './samePhone';
import { searchKeysOf } from './search';
import { tagKeyOf, tagsInUse } from './tags';

export const CLIENT_FLAGS = ['vip', 'noShow', 'overdue'] as const;
export const CLIENT_SORTS = ['name', 'lastVisit', 'spend'] as const;

export type ClientSort = (typeof CLIENT_SORTS)[number];

/** A client must have every flag and every tag. */
export interface ClientFilter {
  flags: readonly (typeof CLIENT_FLAGS)[number][];
  tags: readonly string[];
}

export const NO_FILTER: ClientFilter = { flags: [], tags: [] };

/** The latest visit or the largest spend comes first, and equals stay in name order. */
export function sortedClients(
  salon: Tables<'clients' | 'bookings' | 'payments'>,
  sort: ClientSort,
  language: Language,
): readonly Client[] {
  const byName = clientsByName(salon.clients, language);
  if (sort === 'name') return byName;
  const rankOf = ({ id }: Client) =>
    sort === 'spend' ? totalSpendOf(salon, id) : (lastVisitOf(salon, id)?.start ?? '');
  return byName
    .map((client, place) => ({ client, place, rank: rankOf(client) }))
    .sort((a, b) => (a.rank === b.rank ? a.place - b.place : a.rank < b.rank ? 1 : -1))
    .map(({ client }) => client);
}

const tagKeysOf = memoizeByReference(({ styleTags, cautionTags }: Client) =>
  [...styleTags, ...cautionTags].map(tagKeyOf),
);

export function filterClients(
  clients: readonly Client[],
  { flags, tags }: ClientFilter,
  { salon, today }: { salon: Tables<'bookings'>; today: Day },
): readonly Client[] {
  const hasFlag = {
    vip: (client: Client) => client.isVip,
    noShow: (client: Client) => client.noShowCount > 0,
    overdue: (client: Client) => isOverdue(salon, client, today),
  };
  const tests = [
    ...flags.map((flag) => hasFlag[flag]),
    ...tags.map(tagKeyOf).map((key) => (client: Client) => tagKeysOf(client).includes(key)),
  ];
  return tests.reduce((left, passes) => left.filter(passes), clients);
}

/**
 * Builds the lazy indexes that the client list, search and client page would otherwise build on
 * first use. Yields between steps so that the caller can spread it over idle time.
 */
export function* warmClientIndexes(salon: Salon): Work<void> {
  // A lookup of any key builds the whole index.
  for (const tableName of CLIENT_TABLE_NAMES) {
    rowsOfClient(salon, tableName, '');
    yield 0;
  }
  debtorsIn(salon);
  yield 0;
  clientsWithPhone(salon.clients, '');
  tagsInUse(salon.clients, 'styleTags');
  tagsInUse(salon.clients, 'cautionTags');
  yield 0;
  yield* visitEach(clientsByName(salon.clients, salon.settings.language), (client) => {
    searchKeysOf(client);
    tagKeysOf(client);
    lastVisitOf(salon, client.id);
    totalSpendOf(salon, client.id);
  });
}
