import { EARLIEST_OPENING, LATEST_CLOSING } from '@/constants/limits';
import type { Booking, TimeOff } from '@/types/booking';
import type { Day, LocalTime } from '@/types/primitives';
import { dayOf } from '@/utils/days';

import { openSpanOn } from '../hours';
import { overlaps, type Span } from '../slots';
import { freeStretchesOn, hasElapsed, type Schedule } from './availability';
import { bookingsOn, holdsTime, spanOf } from './diary';
import { timeOffOn, timeOffSpan } from './timeOff';

/** Anything shorter is a breather between clients. */
const SHORTEST_GAP_MIN = 15;

export type AgendaEntry = { key: string; span: Span } & (
  { kind: 'booking'; booking: Booking } | { kind: 'timeOff'; timeOff: TimeOff } | { kind: 'free' }
);

/** A day's time off, bookings and free stretches, in time order. */
export function agendaOn(salon: Schedule, day: Day): AgendaEntry[] {
  const entries: AgendaEntry[] = [];
  for (const timeOff of timeOffOn(salon, day)) {
    entries.push({ kind: 'timeOff', key: timeOff.id, span: timeOffSpan(timeOff), timeOff });
  }
  for (const booking of bookingsOn(salon, day)) {
    entries.push({ kind: 'booking', key: booking.id, span: spanOf(booking), booking });
  }
  for (const span of freeStretchesOn(salon, day)) {
    if (span.end - span.start < SHORTEST_GAP_MIN) continue;
    entries.push({ kind: 'free', key: `free-${span.start}`, span });
  }
  return entries.sort((a, b) => a.span.start - b.span.start);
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
