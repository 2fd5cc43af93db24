import type { Booking, TimeOff } from '@/types/booking';
import { type LocalTime, localTimeSchema } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { dayOf } from '@/utils/days';

import { openSpanOn } from '../hours';
import { contains, overlaps, type Span } from '../slots';
import type { Schedule } from './availability';
import { bookingsOn, holdsTime, spanOf } from './diary';
import { timeOffOn, timeOffSpan } from './timeOff';

/** Where a booking wants to be. It has an id once it exists, and never collides with itself. */
export interface Placement {
  id?: string;
  start: LocalTime;
  durationMin: number;
}

export type Conflict =
  | { code: 'invalidTime' | 'closed' }
  | { code: 'outsideHours'; open: Span }
  | { code: 'timeOff'; timeOff: TimeOff }
  | { code: 'overlap'; booking: Booking };

export function findOverlap(salon: Tables<'bookings'>, wanted: Placement): Conflict | undefined {
  const span = spanOf(wanted);
  const booking = bookingsOn(salon, dayOf(wanted.start)).find(
    (other) => other.id !== wanted.id && holdsTime(other) && overlaps(span, spanOf(other)),
  );
  return booking && { code: 'overlap', booking };
}

export function findConflict(salon: Schedule, wanted: Placement): Conflict | undefined {
  if (!localTimeSchema.safeParse(wanted.start).success) return { code: 'invalidTime' };
  const [day, span] = [dayOf(wanted.start), spanOf(wanted)];
  const open = openSpanOn(salon.settings.hours, day);
  if (!open) return { code: 'closed' };
  if (!contains(open, span)) return { code: 'outsideHours', open };
  const timeOff = timeOffOn(salon, day).find((each) => overlaps(span, timeOffSpan(each)));
  return findOverlap(salon, wanted) ?? (timeOff && { code: 'timeOff', timeOff });
}
