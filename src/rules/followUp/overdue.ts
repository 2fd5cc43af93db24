import type { Client } from '@/types/client';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { findPartitionIndex, insertSorted } from '@/utils/sortedList';

import { diffTables } from '../salon/diffTables';
import { allRows, findRow } from '../salon/queries';
import { daysPastDue } from '../visits';

type SourceTables = Tables<'clients' | 'bookings'>;

export interface UnbookedClient {
  client: Client;
  /** Days since the revisit due date; negative before that date. */
  days: number;
}

interface UnbookedIndex extends SourceTables {
  today: Day;
  entries: readonly UnbookedClient[];
}

const compareEntries = (a: UnbookedClient, b: UnbookedClient) =>
  a.days - b.days || (a.client.id < b.client.id ? -1 : 1);

const createEntries = (salon: SourceTables, clients: readonly Client[], today: Day) =>
  clients.flatMap((client) => {
    const days = daysPastDue(salon, client, today);
    return days === undefined ? [] : { client, days };
  });

function getChangedClientIds(previous: SourceTables, current: SourceTables): Set<string> {
  const clients = diffTables(previous.clients, current.clients);
  const bookings = diffTables(previous.bookings, current.bookings);
  return new Set([
    ...[...clients.added, ...clients.removed].map(({ id }) => id),
    ...[...bookings.added, ...bookings.removed].map(({ clientId }) => clientId),
  ]);
}

/** Recomputes only the entries of clients whose row or bookings differ from those in `index`. */
function updateEntries(index: UnbookedIndex, salon: SourceTables): readonly UnbookedClient[] {
  const changedIds = getChangedClientIds(index, salon);
  if (changedIds.size === 0) return index.entries;
  const changedClients = [...changedIds].flatMap((id) => findRow(salon, 'clients', id) ?? []);
  return insertSorted(
    index.entries.filter(({ client }) => !changedIds.has(client.id)),
    createEntries(salon, changedClients, index.today),
    compareEntries,
  );
}

let cachedIndex: UnbookedIndex | undefined;

/** Returns the clients who have a visit and no future booking, by ascending `days`. */
export function getUnbookedClients(salon: SourceTables, today: Day): readonly UnbookedClient[] {
  const entries =
    cachedIndex?.today === today
      ? updateEntries(cachedIndex, salon)
      : createEntries(salon, allRows(salon.clients), today).sort(compareEntries);
  cachedIndex = { clients: salon.clients, bookings: salon.bookings, today, entries };
  return entries;
}

/** Sorted by ascending `days`, because recently due clients are the most likely to return. */
export function overdueClients(salon: SourceTables, today: Day): readonly UnbookedClient[] {
  const entries = getUnbookedClients(salon, today);
  return entries.slice(findPartitionIndex(entries, ({ days }) => days > 0));
}
