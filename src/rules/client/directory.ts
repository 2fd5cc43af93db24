import type { Language } from '@/constants/languages';
import type { Client } from '@/types/client';
import type { Day } from '@/types/primitives';
import type { SalonParts, Tables } from '@/types/salon';
import { memoizeByReference } from '@/utils/memoize';

import { totalSpendOf } from '../ledger/payments';
import { isOverdue, lastVisitOf } from '../visits';
import { clientsByName } from './nameOrder';
import { clientsWithPhone } from './samePhone';
import { searchKeysOf } from './search';
import { tagKeyOf } from './tags';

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

/** Builds what the first list and the first keystroke would otherwise wait for. */
export function warmClientIndexes(salon: SalonParts<'clients' | 'bookings' | 'settings'>): void {
  for (const client of clientsByName(salon.clients, salon.settings.language)) {
    searchKeysOf(client);
    lastVisitOf(salon, client.id);
  }
  clientsWithPhone(salon.clients, '');
}
