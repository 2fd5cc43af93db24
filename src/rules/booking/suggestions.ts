import type { Client } from '@/types/client';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { addDays, daysBetween } from '@/utils/days';
import { memoizeByReference } from '@/utils/memoize';

import { rowsOfClient } from '../salon/clientRows';
import { findRow, rowsBetween } from '../salon/queries';
import { daysPastDue } from '../visits';

const SUGGESTIONS = 6;
/** Looking only this far back keeps the cost the same however long her history is. */
const RECENT_DAYS = 90;
const DUE_SOON_DAYS = 7;

export interface Suggestion {
  client: Client;
  /** As of the day being booked. Absent when she has never visited or is booked already. */
  pastDue?: number;
}

const newestFirst = (a: Client, b: Client) =>
  a.createdAt < b.createdAt ? 1 : a.createdAt > b.createdAt ? -1 : 0;

const newestOf = (clients: readonly Client[]) =>
  [...clients].sort(newestFirst).slice(0, SUGGESTIONS);

const newestOfPage = memoizeByReference(newestOf);

const newestClients = memoizeByReference((clients: Tables['clients']) =>
  newestOf(Object.values(clients).flatMap(newestOfPage)),
);

const distanceFromDue = ({ pastDue = Number.MAX_SAFE_INTEGER }: Suggestion) => Math.abs(pastDue);

export const isDue = ({ pastDue }: Suggestion): boolean =>
  pastDue !== undefined && pastDue >= -DUE_SOON_DAYS;

/** Who is likeliest to want a booking on `day`: those due around it, then anyone added today. */
export function suggestClients(
  salon: Tables<'clients' | 'bookings'>,
  { day, today }: { day: Day; today: Day },
): Suggestion[] {
  const newest = newestClients(salon.clients);
  const recent = rowsBetween(salon, 'bookings', { from: addDays(today, -RECENT_DAYS), to: today });
  const visitors = [...new Set(recent.map(({ clientId }) => clientId).reverse())].flatMap(
    (id) => findRow(salon, 'clients', id) ?? [],
  );
  const daysAhead = Math.max(0, daysBetween(today, day));
  const candidates = [...new Set([...visitors, ...newest])]
    .map((client): Suggestion => {
      const pastDue = daysPastDue(salon, client, today);
      return { client, pastDue: pastDue === undefined ? undefined : pastDue + daysAhead };
    })
    .sort((a, b) => distanceFromDue(a) - distanceFromDue(b));

  const justAdded = candidates.find(
    ({ client }) =>
      client.createdAt >= today && rowsOfClient(salon, 'bookings', client.id).length === 0,
  );
  const due = candidates.filter(isDue);
  const first = justAdded ? [...due.slice(0, SUGGESTIONS - 1), justAdded] : due;
  return [...new Set([...first, ...candidates])].slice(0, SUGGESTIONS);
}
