import type { ExpenseRepeat } from '@/types/expense';
import type { Day } from '@/types/primitives';
import { addDays, addMonths, daysBetween } from '@/utils/days';

type Schedule = Pick<ExpenseRepeat, 'every' | 'firstDay' | 'enteredThrough'>;

/** A mistyped year would otherwise enter thousands of expenses. */
export const MAX_REPEAT_YEARS_BACK = 5;

export const startsTooEarly = (firstDay: Day, today: Day): boolean =>
  firstDay < addMonths(today, -12 * MAX_REPEAT_YEARS_BACK);

/** Each date is counted from the first, so rent due on the 31st is back on it after February. */
export function nextDueDay({ every, firstDay, enteredThrough }: Schedule): Day {
  const dayAt = (turn: number) =>
    every === 'week' ? addDays(firstDay, turn * 7) : addMonths(firstDay, turn);
  let turn = Math.floor(daysBetween(firstDay, enteredThrough) / (every === 'week' ? 7 : 31));
  while (dayAt(turn) <= enteredThrough) turn++;
  return dayAt(turn);
}

/** The dates that have fallen due and are not entered yet. */
export function daysDue(schedule: Schedule, today: Day): Day[] {
  const days: Day[] = [];
  let day = nextDueDay(schedule);
  while (day <= today) {
    days.push(day);
    day = nextDueDay({ ...schedule, enteredThrough: day });
  }
  return days;
}

/**
 * A new expense catches up from its own date. One that she recorded earlier repeats from today on,
 * because she may since have recorded its later dates herself.
 */
export const scheduleFrom = (
  expense: { id?: string; date: Day },
  every: Schedule['every'],
  today: Day,
): Schedule => ({
  every,
  firstDay: expense.date,
  enteredThrough: expense.id && expense.date < today ? today : expense.date,
});
