import type { Booking, TimeOff } from '@/types/booking';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { addDays, dayOf, daysBetween, daysIn, weekdayOf } from '@/utils/days';
import { minuteOf } from '@/utils/minutes';

import { addRow, removeRow } from '../salon/changes';
import { allRows, findRow } from '../salon/queries';
import { accept, refuse, type Rule } from '../salon/rule';
import { overlaps, type Span } from '../slots';
import { byStart } from '../visits';
import { spanOf, stillBooked } from './diary';

export type TimeOffDetails = Omit<TimeOff, 'id'>;

export interface TimeOffRefusal {
  code: 'lastDayBeforeFirst' | 'endsBeforeStart' | 'noDays';
}

const WHOLE_DAY: Span = { start: 0, end: 24 * 60 };

export const timeOffSpan = ({ hours }: TimeOffDetails): Span =>
  hours ? { start: minuteOf(hours.from), end: minuteOf(hours.to) } : WHOLE_DAY;

const fallsOn = ({ firstDay, lastDay, weekdays }: TimeOffDetails, day: Day): boolean =>
  day >= firstDay && day <= (lastDay ?? day) && (weekdays?.includes(weekdayOf(day)) ?? true);

export const timeOffOn = (salon: Tables<'timeOff'>, day: Day): TimeOff[] =>
  allRows(salon.timeOff).filter((timeOff) => fallsOn(timeOff, day));

/** The bookings to come that time off would sit on. They stay until she moves or cancels them. */
export const bookingsDuring = (
  salon: Tables<'bookings'>,
  timeOff: TimeOffDetails,
  today: Day,
): Booking[] =>
  stillBooked(salon).filter(
    (booking) =>
      booking.start >= today &&
      fallsOn(timeOff, dayOf(booking.start)) &&
      overlaps(spanOf(booking), timeOffSpan(timeOff)),
  );

export function timeOffFault(timeOff: TimeOffDetails): TimeOffRefusal['code'] | undefined {
  const { firstDay, lastDay, hours } = timeOff;
  if (lastDay && lastDay < firstDay) return 'lastDayBeforeFirst';
  if (hours && hours.to <= hours.from) return 'endsBeforeStart';
  const firstWeek = daysIn({ from: firstDay, to: addDays(firstDay, 6) });
  return firstWeek.some((day) => fallsOn(timeOff, day)) ? undefined : 'noDays';
}

/** Given the id of time off that exists, it takes that one's place. */
export const addTimeOff: Rule<TimeOffDetails & { id?: string }, TimeOff, TimeOffRefusal> = (
  salon,
  { id, ...details },
  { newId },
) => {
  const code = timeOffFault(details);
  if (code) return refuse({ code });
  const replaced = findRow(salon, 'timeOff', id);
  const timeOff = { id: id ?? newId(), ...details };
  const removal = replaced ? [removeRow('timeOff', replaced)] : [];
  return accept('timeOffAdded', [...removal, addRow('timeOff', timeOff)], timeOff);
};

export const removeTimeOff: Rule<{ timeOffId: string }> = (salon, { timeOffId }) => {
  const timeOff = findRow(salon, 'timeOff', timeOffId);
  return accept('timeOffRemoved', timeOff ? [removeRow('timeOff', timeOff)] : []);
};

/** What is to come, soonest first; what is over, latest first; and the bookings in its way. */
export function timeOffOverview(salon: Tables<'timeOff' | 'bookings'>, today: Day) {
  const all = [...allRows(salon.timeOff)].sort((a, b) => daysBetween(b.firstDay, a.firstDay));
  const isOver = ({ lastDay = today }: TimeOff) => lastDay < today;
  const ahead = all.filter((timeOff) => !isOver(timeOff));
  const clashes = new Set(ahead.flatMap((timeOff) => bookingsDuring(salon, timeOff, today)));
  return { ahead, past: all.filter(isOver).reverse(), clashes: [...clashes].sort(byStart) };
}
