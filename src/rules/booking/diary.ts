import type { Booking } from '@/types/booking';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { dayOf, monthOf } from '@/utils/days';
import { memoizeByReference } from '@/utils/memoize';
import { minuteOf } from '@/utils/minutes';

import { pageKeysOf } from '../salon/queries';
import type { Span } from '../slots';
import { byStart } from '../visits';

const NO_BOOKINGS: readonly Booking[] = [];

export function spanOf({ start, durationMin }: Pick<Booking, 'start' | 'durationMin'>): Span {
  const minute = minuteOf(start);
  return { start: minute, end: minute + durationMin };
}

/** An imported last visit has a day but no time, so it has no place on the calendar. */
export const isTimed = (booking: Booking): boolean => booking.durationMin > 0;

export const holdsTime = (booking: Booking): boolean =>
  isTimed(booking) && (booking.status === 'booked' || booking.status === 'completed');

const daysOfMonth = memoizeByReference((page: readonly Booking[]) => {
  const days: Record<Day, Booking[]> = {};
  for (const booking of page.filter(isTimed).sort(byStart)) {
    (days[dayOf(booking.start)] ??= []).push(booking);
  }
  return days;
});

/** In time order, whatever their status. */
export const bookingsOn = (salon: Tables<'bookings'>, day: Day): readonly Booking[] =>
  daysOfMonth(salon.bookings[monthOf(day)] ?? NO_BOOKINGS)[day] ?? NO_BOOKINGS;

const bookedInMonth = memoizeByReference((page: readonly Booking[]) =>
  page.filter(({ status }) => status === 'booked').sort(byStart),
);

const bookedIn = memoizeByReference((table: Tables['bookings']) =>
  pageKeysOf(table).flatMap((month) => bookedInMonth(table[month] ?? NO_BOOKINGS)),
);

/** Every booking that is neither completed, missed nor cancelled, oldest first. */
export const stillBooked = (salon: Tables<'bookings'>): readonly Booking[] =>
  bookedIn(salon.bookings);

export const needsCheckout = (salon: Tables<'bookings'>, today: Day): Booking[] =>
  stillBooked(salon).filter(({ start }) => start < today);
