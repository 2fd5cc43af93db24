import { useMemo, useState } from 'react';

import { type CalendarUnit, includesDay, type Period, periodAround } from '@/rules/report/periods';
import type { Day } from '@/types/primitives';

import { useToday } from '../useClock';

/** The current period is kept as its unit alone, so that it turns over at midnight. */
const choiceOf = (period: Period, today: Day): CalendarUnit | Period =>
  period.unit !== 'range' && includesDay(period, today) ? period.unit : period;

/** The period on screen, which starts as the month around a day. */
export function usePeriod(startDay?: Day): [Period, (period: Period) => void] {
  const today = useToday();
  const [choice, setChoice] = useState(() =>
    choiceOf(periodAround(startDay ?? today, 'month'), today),
  );
  const period = useMemo(
    () => (typeof choice === 'string' ? periodAround(today, choice) : choice),
    [choice, today],
  );
  return [period, (chosen) => setChoice(choiceOf(chosen, today))];
}
