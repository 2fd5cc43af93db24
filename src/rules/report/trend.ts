import type { Day, DayRange } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { addDays, daysBetween, rangeAround } from '@/utils/days';

import { incomeOf } from '../ledger/payments';
import { type CalendarUnit, includesDay } from './periods';
import { countedPayments } from './report';

/** The finest step that keeps the bars wide enough to tell apart. */
function stepFor({ from, to }: DayRange): CalendarUnit {
  const days = daysBetween(from, to) + 1;
  if (days <= 31) return 'day';
  if (days <= 26 * 7) return 'week';
  return days <= 2 * 366 ? 'month' : 'year';
}

/** Income step by step. The first and last steps are cut to the range, so they add up to it. */
export function incomeTrend(salon: Tables<'payments'>, range: DayRange) {
  const step = stepFor(range);
  const points: (DayRange & { income: number })[] = [];
  for (let from = range.from; points.at(-1)?.to !== range.to;) {
    const end = step === 'day' ? from : rangeAround(from, step).to;
    const to = includesDay(range, end) ? end : range.to;
    points.push({ from, to, income: 0 });
    from = addDays(to, 1);
  }

  const pointOn = (day: Day) => points.find((point) => day <= point.to);
  for (const payment of countedPayments(salon, range)) {
    const point = pointOn(payment.date);
    if (point) point.income += incomeOf(payment);
  }
  return { step, points };
}
