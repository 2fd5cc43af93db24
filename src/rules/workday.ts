import type { Booking } from '@/types/booking';
import { sumBy } from '@/utils/sum';

import { holdsTime, spanOf } from './booking/diary';

/** Of one day's bookings in time order: the one in the chair, or else the next to come. */
export const nextBookingOf = (bookings: readonly Booking[], minute: number) =>
  bookings.find((booking) => booking.status === 'booked' && spanOf(booking).end > minute);

const OVERRUN_GRACE_MIN = 30;

/**
 * Like `nextBookingOf`, but payment follows the service, so a booking that is not checked out
 * stays current for `OVERRUN_GRACE_MIN` after its end, or until the next one starts.
 */
export function findCurrentBooking(bookings: readonly Booking[], minute: number) {
  const next = nextBookingOf(bookings, minute);
  if (next && spanOf(next).start <= minute) return next;
  return nextBookingOf(bookings, minute - OVERRUN_GRACE_MIN);
}

/** Cancelled and missed bookings are no part of the day's work. */
export function progressOf(bookings: readonly Booking[]) {
  const total = bookings.filter(holdsTime).length;
  const remaining = bookings.filter(({ status }) => status === 'booked');
  return {
    total,
    done: total - remaining.length,
    stillToEarn: sumBy(remaining, ({ price }) => price),
  };
}
