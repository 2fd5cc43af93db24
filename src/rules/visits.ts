import type { Booking } from '@/types/booking';
import type { Client } from '@/types/client';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { dayOf, daysBetween } from '@/utils/days';
import { memoizeByReference } from '@/utils/memoize';

import { rowsOfClient } from './salon/clientRows';

export const byStart = (a: Booking, b: Booking): number =>
  a.start < b.start ? -1 : a.start > b.start ? 1 : 0;

const sortOut = memoizeByReference((bookings: readonly Booking[]) => ({
  visits: bookings.filter(({ status }) => status === 'completed').sort(byStart),
  booked: bookings.filter(({ status }) => status === 'booked').sort(byStart),
}));

const historyOf = (salon: Tables<'bookings'>, clientId: string) =>
  sortOut(rowsOfClient(salon, 'bookings', clientId));

/** A visit is a completed booking. Oldest first. */
export const visitsOf = (salon: Tables<'bookings'>, clientId: string): readonly Booking[] =>
  historyOf(salon, clientId).visits;

export const lastVisitOf = (salon: Tables<'bookings'>, clientId: string): Booking | undefined =>
  visitsOf(salon, clientId).at(-1);

/** Booked for today or later, soonest first. */
export const futureBookingsOf = (salon: Tables<'bookings'>, clientId: string, today: Day) =>
  historyOf(salon, clientId).booked.filter(({ start }) => start >= today);

/**
 * Days since her revisit fell due: negative before it and 0 on the day. Undefined when she has
 * never visited or has a future booking. She is overdue when this is above 0.
 */
export function daysPastDue(salon: Tables<'bookings'>, client: Client, today: Day) {
  const { visits, booked } = historyOf(salon, client.id);
  const lastVisit = visits.at(-1);
  if (!lastVisit || (booked.at(-1)?.start ?? '') >= today) return undefined;
  return daysBetween(dayOf(lastVisit.start), today) - client.revisitDays;
}

export const isOverdue = (salon: Tables<'bookings'>, client: Client, today: Day): boolean =>
  (daysPastDue(salon, client, today) ?? 0) > 0;

const latestFirst = memoizeByReference((bookings: readonly Booking[]) =>
  [...bookings].sort(byStart).reverse(),
);

/** All but her future bookings, the latest first. No-shows and cancellations are among them. */
export const pastBookingsOf = (salon: Tables<'bookings'>, clientId: string, today: Day) =>
  latestFirst(rowsOfClient(salon, 'bookings', clientId)).filter(
    ({ status, start }) => status !== 'booked' || start < today,
  );
