import { EARLIEST_OPENING, LATEST_CLOSING } from '@/constants/limits';
import type { Booking, TimeOff } from '@/types/booking';
import type { Day, LocalTime } from '@/types/primitives';
import { dayOf } from '@/utils/days';

import { openSpanOn } from '../hours';
import { overlaps, type Span } from '../slots';
import { freeSlotsOn, freeStretchesOn, hasElapsed, type Schedule } from './availability';
import { bookingsOn, holdsTime, spanOf } from './diary';
import { timeOffOn, timeOffSpan } from './timeOff';

/** Shorter free ranges are not offered for booking. */
const SHORTEST_GAP_MIN = 15;

export type AgendaEntry = { key: string; span: Span } & (
  | { kind: 'booking'; booking: Booking }
  | { kind: 'timeOff'; timeOff: TimeOff }
  | { kind: 'free'; hasSlots: boolean }
  | { kind: 'slot' }
);

/** The free ranges of `day`, each with the slots of `durationMin` that start within it. */
export function getFreeRanges(salon: Schedule, day: Day, durationMin: number) {
  const slotMinutes = freeSlotsOn(salon, day, durationMin);
  return freeStretchesOn(salon, day)
    .filter(({ start, end }) => end - start >= Math.min(SHORTEST_GAP_MIN, durationMin))
    .map((span) => ({
      span,
      startMinutes: slotMinutes.filter((minute) => minute >= span.start && minute < span.end),
    }));
}

/** Omits part-day time off, such as a weekly lunch, on a day that is closed or wholly off. */
function getVisibleTimeOff(salon: Schedule, day: Day): TimeOff[] {
  const entries = timeOffOn(salon, day);
  const wholeDayEntries = entries.filter(({ hours }) => !hours);
  const isWorkingDay = wholeDayEntries.length === 0 && openSpanOn(salon.settings.hours, day);
  return isWorkingDay ? entries : wholeDayEntries;
}

/**
 * The time off, bookings, free ranges and slots of `day`, in time order. Keys repeat from day to
 * day, so changing the day updates the mounted rows instead of replacing them.
 */
export function getAgenda(salon: Schedule, day: Day, durationMin: number): AgendaEntry[] {
  // Each group stays together, so a cancelled booking never splits the slots of a free range.
  const groups: [AgendaEntry, ...AgendaEntry[]][] = [];
  for (const timeOff of getVisibleTimeOff(salon, day)) {
    groups.push([{ kind: 'timeOff', key: timeOff.id, span: timeOffSpan(timeOff), timeOff }]);
  }
  for (const [index, booking] of bookingsOn(salon, day).entries()) {
    groups.push([{ kind: 'booking', key: `booking-${index}`, span: spanOf(booking), booking }]);
  }
  for (const [index, { span, startMinutes }] of getFreeRanges(salon, day, durationMin).entries()) {
    const slots = startMinutes.map((start): AgendaEntry => ({
      kind: 'slot',
      key: `slot-${start}`,
      span: { start, end: start + durationMin },
    }));
    groups.push([
      { kind: 'free', key: `free-${index}`, span, hasSlots: slots.length > 0 },
      ...slots,
    ]);
  }
  return groups.sort(([a], [b]) => a.span.start - b.span.start).flat();
}

/** A week's column has room for one block at a time, so a released booking gives way. */
export function blocksOn(salon: Schedule, day: Day): Booking[] {
  const bookings = bookingsOn(salon, day);
  const blocks = bookings.filter(holdsTime);
  for (const booking of bookings) {
    if (!blocks.some((block) => overlaps(spanOf(block), spanOf(booking)))) blocks.push(booking);
  }
  return bookings.filter((booking) => blocks.includes(booking));
}

/** Whole hours that hold these days' opening hours, and any booking left outside them. */
export function hoursCovering(salon: Schedule, days: readonly Day[]): Span {
  const spans = days.flatMap((day) =>
    bookingsOn(salon, day)
      .map(spanOf)
      .concat(openSpanOn(salon.settings.hours, day) ?? []),
  );
  if (spans.length === 0) return { start: EARLIEST_OPENING, end: LATEST_CLOSING };
  return {
    start: Math.floor(Math.min(...spans.map(({ start }) => start)) / 60) * 60,
    end: Math.ceil(Math.max(...spans.map(({ end }) => end)) / 60) * 60,
  };
}

export const canStillFill = (day: Day, stretch: Span, now: LocalTime): boolean =>
  stretch.end - stretch.start >= SHORTEST_GAP_MIN &&
  !hasElapsed(day, stretch.end - SHORTEST_GAP_MIN, now);

/** The free stretch that a cancellation or no-show opened, while someone could still take it. */
export function gapLeftBy(salon: Schedule, booking: Booking, now: LocalTime): Span | undefined {
  const [day, span] = [dayOf(booking.start), spanOf(booking)];
  if (!canStillFill(day, span, now)) return undefined;
  return freeStretchesOn(salon, day).find(
    (stretch) => overlaps(stretch, span) && canStillFill(day, stretch, now),
  );
}
