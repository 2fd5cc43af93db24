import { DEFAULT_REVISIT_DAYS } from '@/constants/limits';
import type { Booking } from '@/types/booking';
import type { Client } from '@/types/client';
import type { LocalTime } from '@/types/primitives';
import { addDays, dayOf, daysBetween } from '@/utils/days';
import { localTimeOf, minuteOf } from '@/utils/minutes';

import { addRow, updateRow } from '../salon/changes';
import { findRow } from '../salon/queries';
import { accept, refuse, type Rule } from '../salon/rule';
import type { Schedule } from './availability';
import { findConflict } from './conflicts';
import { bookingsOn, holdsTime } from './diary';
import { nearestThatDay } from './nearest';
import { type BookingRefusal, findBooked } from './refusal';

export const MAX_REPEAT_WEEKS = 6;
export const MAX_REPEAT_COUNT = 26;

export interface RepeatPattern {
  everyWeeks: number;
  /** How many dates after the booking itself. */
  count: number;
  /** A date that clashes takes the nearest free time that day, instead of being skipped. */
  shiftsClashes?: boolean;
}

export interface Occurrence {
  requestedStart: LocalTime;
  conflict?: BookingRefusal;
  /** Absent when the date is skipped. */
  start?: LocalTime;
}

/** Four more visits, as near to her revisit interval as whole weeks allow. */
export function usualPatternOf(client: Client | undefined): RepeatPattern {
  const weeks = Math.round((client?.revisitDays ?? DEFAULT_REVISIT_DAYS) / 7);
  return { everyWeeks: Math.min(Math.max(weeks, 1), MAX_REPEAT_WEEKS), count: 4 };
}

const isWithin = (value: number, max: number) =>
  Number.isInteger(value) && value >= 1 && value <= max;

export function planRepeat(
  salon: Schedule,
  booking: Booking,
  { everyWeeks, count, shiftsClashes }: RepeatPattern,
  now: LocalTime,
): Occurrence[] {
  const intervalDays = everyWeeks * 7;
  const elapsedDays = daysBetween(dayOf(booking.start), dayOf(now));
  const firstIndex = Math.max(1, Math.ceil(elapsedDays / intervalDays));
  return Array.from({ length: count }, (_, index): Occurrence => {
    const day = addDays(dayOf(booking.start), (firstIndex + index) * intervalDays);
    const requestedStart = localTimeOf(day, minuteOf(booking.start));
    const isClientBooked = bookingsOn(salon, day).some(
      (other) => other.clientId === booking.clientId && holdsTime(other),
    );
    if (isClientBooked) return { requestedStart, conflict: { code: 'alreadyBooked' } };

    const placement = { start: requestedStart, durationMin: booking.durationMin };
    const conflict = findConflict(salon, placement);
    if (!conflict) return { requestedStart, start: requestedStart };
    const start = shiftsClashes ? nearestThatDay(salon, placement, now) : undefined;
    return { requestedStart, conflict, start };
  });
}

/** Gives the bookings that it added. */
export const repeatBooking: Rule<
  RepeatPattern & { bookingId: string },
  Booking[],
  BookingRefusal
> = (salon, { bookingId, ...pattern }, { now, newId }) => {
  const found = findBooked(salon, bookingId);
  if (!found.ok) return found;
  const { clientId, durationMin, presetIds, services, price, seriesId = newId() } = found.booking;
  if (!findRow(salon, 'clients', clientId)) return refuse({ code: 'clientMissing' });
  if (!isWithin(pattern.everyWeeks, MAX_REPEAT_WEEKS) || !isWithin(pattern.count, MAX_REPEAT_COUNT))
    return refuse({ code: 'invalidDetails' });

  // The note, the deposit and the reminder belong to the first visit alone.
  const shared = { clientId, durationMin, presetIds, services, price, seriesId, note: '' };
  const added = planRepeat(salon, found.booking, pattern, now).flatMap<Booking>(({ start }) =>
    start ? { id: newId(), ...shared, start, status: 'booked' } : [],
  );
  if (added.length === 0) return refuse({ code: 'nothingFree' });
  const changes = added.map((booking) => addRow('bookings', booking));
  return accept(
    'repeated',
    [updateRow('bookings', found.booking, { seriesId }), ...changes],
    added,
  );
};
