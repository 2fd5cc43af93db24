import type { Booking } from '@/types/booking';
import type { LocalTime } from '@/types/primitives';
import type { Salon, Tables } from '@/types/salon';

import { applyChanges, type Change, updateRow } from '../salon/changes';
import { findRow } from '../salon/queries';
import { accept, refuse, type Rule } from '../salon/rule';
import { futureBookingsOf } from '../visits';
import { startingAt } from './book';
import { findConflict, findOverlap } from './conflicts';
import { type BookingRefusal, findBooked } from './refusal';

interface Reinstatement {
  bookingId: string;
  /** For when its own time has been taken. */
  start?: LocalTime;
}

/** The bookings of the same repeat that are still to come after this one. */
export const laterInSeries = (salon: Tables<'bookings'>, booking: Booking): Booking[] =>
  booking.seriesId === undefined
    ? []
    : futureBookingsOf(salon, booking.clientId, booking.start).filter(
        ({ id, seriesId }) => seriesId === booking.seriesId && id !== booking.id,
      );

function countNoShow(salon: Salon, { clientId }: Booking, by: 1 | -1): Change[] {
  const client = findRow(salon, 'clients', clientId);
  if (!client) return [];
  return [updateRow('clients', client, { noShowCount: Math.max(0, client.noShowCount + by) })];
}

export const markNoShow: Rule<{ bookingId: string }, undefined, BookingRefusal> = (
  salon,
  { bookingId },
) => {
  const found = findBooked(salon, bookingId);
  if (!found.ok) return found;
  return accept('markedNoShow', [
    updateRow('bookings', found.booking, { status: 'noShow' }),
    ...countNoShow(salon, found.booking, 1),
  ]);
};

/** Gives the ids of what it cancelled. A deposit stays held until she decides what becomes of it. */
export const cancelBooking: Rule<
  { bookingId: string; andLater?: boolean },
  string[],
  BookingRefusal
> = (salon, { bookingId, andLater }) => {
  const found = findBooked(salon, bookingId);
  if (!found.ok) return found;
  const bookings = [found.booking, ...(andLater ? laterInSeries(salon, found.booking) : [])];
  return accept(
    'bookingCancelled',
    bookings.map((booking) => updateRow('bookings', booking, { status: 'cancelled' })),
    bookings.map(({ id }) => id),
  );
};

function reinstate(salon: Salon, wanted: Reinstatement, check: typeof findConflict) {
  const booking = findRow(salon, 'bookings', wanted.bookingId);
  if (!booking) return refuse({ code: 'missing' });
  const { status, clientId } = booking;
  if (status !== 'cancelled' && status !== 'noShow') return refuse({ code: 'statusChanged' });
  if (!findRow(salon, 'clients', clientId)) return refuse({ code: 'clientMissing' });
  const start = wanted.start ?? booking.start;
  const conflict = check(salon, { ...booking, start });
  if (conflict) return refuse(conflict);
  return accept('bookingReinstated', [
    updateRow('bookings', booking, { status: 'booked', ...startingAt(booking, start) }),
    ...(status === 'noShow' ? countNoShow(salon, booking, -1) : []),
  ]);
}

export const reinstateBooking: Rule<Reinstatement, undefined, BookingRefusal> = (salon, wanted) =>
  reinstate(salon, wanted, findConflict);

/** Takes back a cancellation or a no-show at once. Only another booking can stop it. */
export const undoRelease: Rule<{ bookingIds: string[] }, undefined, BookingRefusal> = (
  salon,
  { bookingIds },
) => {
  const changes: Change[] = [];
  for (const bookingId of bookingIds) {
    const outcome = reinstate(applyChanges(salon, changes), { bookingId }, findOverlap);
    if (!outcome.ok) return outcome;
    changes.push(...outcome.changes);
  }
  return accept('bookingReinstated', changes);
};
