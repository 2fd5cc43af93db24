import type { Booking } from '@/types/booking';
import type { Tables } from '@/types/salon';

import { findRow } from '../salon/queries';
import { refuse, type Refused } from '../salon/rule';
import type { Conflict } from './conflicts';

export type BookingRefusal =
  | Conflict
  | {
      code:
        | 'missing'
        | 'statusChanged'
        | 'clientMissing'
        | 'noServices'
        | 'invalidDetails'
        | 'clientFixed'
        | 'alreadyBooked'
        | 'nothingFree';
    };

/** Only a booking that is still booked can be edited, moved, repeated, missed or cancelled. */
export function findBooked(
  salon: Tables<'bookings'>,
  bookingId: string,
): { ok: true; booking: Booking } | Refused<BookingRefusal> {
  const booking = findRow(salon, 'bookings', bookingId);
  if (!booking) return refuse({ code: 'missing' });
  return booking.status === 'booked' ? { ok: true, booking } : refuse({ code: 'statusChanged' });
}
