import { DEFAULT_DURATION_MIN } from '@/constants/limits';
import type { Day, DayRange, LocalTime } from '@/types/primitives';
import type { SalonParts } from '@/types/salon';
import { daysIn, rangeAround } from '@/utils/days';
import { localTimeOf } from '@/utils/minutes';

import { openSpanOn } from '../hours';
import { freeSlots, type Span, spansLeft } from '../slots';
import { bookingsOn, holdsTime, spanOf } from './diary';
import { timeOffOn, timeOffSpan } from './timeOff';

/** The parts of the salon that decide when she is free. */
export type Schedule = SalonParts<'settings' | 'bookings' | 'timeOff'>;

export interface DayOpenings {
  day: Day;
  starts: number[];
}

interface OpeningsQuery {
  now: LocalTime;
  durationMin?: number;
}

const busySpansOn = (salon: Schedule, day: Day, ignoreId?: string): Span[] => [
  ...bookingsOn(salon, day)
    .filter((booking) => holdsTime(booking) && booking.id !== ignoreId)
    .map(spanOf),
  ...timeOffOn(salon, day).map(timeOffSpan),
];

/** Open hours less time off. */
export function workingSpansOn(salon: SalonParts<'settings' | 'timeOff'>, day: Day): Span[] {
  const open = openSpanOn(salon.settings.hours, day);
  return open ? spansLeft(open, timeOffOn(salon, day).map(timeOffSpan)) : [];
}

/** Open hours less time off and bookings, elapsed or not. */
export function freeStretchesOn(salon: Schedule, day: Day): Span[] {
  const open = openSpanOn(salon.settings.hours, day);
  return open ? spansLeft(open, busySpansOn(salon, day)) : [];
}

/** `ignoreId` is a booking being moved, which is never in its own way. */
export function freeSlotsOn(
  salon: Schedule,
  day: Day,
  durationMin: number,
  ignoreId?: string,
): number[] {
  const open = openSpanOn(salon.settings.hours, day);
  if (!open) return [];
  return freeSlots({
    open: open.start,
    close: open.end,
    stepMin: salon.settings.slotStepMin,
    durationMin,
    busy: busySpansOn(salon, day, ignoreId),
  });
}

export const hasElapsed = (day: Day, minute: number, now: LocalTime): boolean =>
  localTimeOf(day, minute) < now;

/** The free times that she can still offer. Days with none are left out. */
export const openingsIn = (
  salon: Schedule,
  range: DayRange,
  { now, durationMin = DEFAULT_DURATION_MIN }: OpeningsQuery,
): DayOpenings[] =>
  daysIn(range)
    .map((day) => ({
      day,
      starts: freeSlotsOn(salon, day, durationMin).filter((start) => !hasElapsed(day, start, now)),
    }))
    .filter(({ starts }) => starts.length > 0);

/** For the week, from Monday, that holds `day`. */
export const weekOpenings = (salon: Schedule, day: Day, query: OpeningsQuery): DayOpenings[] =>
  openingsIn(salon, rangeAround(day, 'week'), query);
