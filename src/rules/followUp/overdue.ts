import type { Client } from '@/types/client';
import type { Day } from '@/types/primitives';
import type { Table, Tables } from '@/types/salon';
import { memoizeByReference } from '@/utils/memoize';

import { allRows } from '../salon/queries';
import { daysPastDue } from '../visits';

type Clientele = Tables<'clients' | 'bookings'>;

export interface UnbookedClient {
  client: Client;
  /** Days since her revisit fell due; negative before it does. */
  days: number;
}

type Survey = Record<'unbooked' | 'overdue', readonly UnbookedClient[]>;

const surveysOf = memoizeByReference((_clients: Table<unknown>) =>
  memoizeByReference((_bookings: Table<unknown>) => new Map<Day, Survey>()),
);

/** One pass over the clients serves Home, Follow-ups and every gap until something changes. */
function survey(salon: Clientele, today: Day): Survey {
  const surveys = surveysOf(salon.clients)(salon.bookings);
  const known = surveys.get(today);
  if (known) return known;

  const unbooked: UnbookedClient[] = [];
  for (const client of allRows(salon.clients)) {
    const days = daysPastDue(salon, client, today);
    if (days !== undefined) unbooked.push({ client, days });
  }
  unbooked.sort((a, b) => a.days - b.days);
  const fresh = { unbooked, overdue: unbooked.filter(({ days }) => days > 0) };
  surveys.set(today, fresh);
  return fresh;
}

/** Everyone who has visited and has no future booking, from the least due to the most. */
export const unbookedClients = (salon: Clientele, today: Day) => survey(salon, today).unbooked;

/** The most recently due first, since they are the likeliest to come back. */
export const overdueClients = (salon: Clientele, today: Day) => survey(salon, today).overdue;
