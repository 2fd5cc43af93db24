import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { CalendarDayContext } from '@/hooks/booking/useCalendarDay';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/types/primitives';

/** Shares the calendar's day with the speed dial. A selection expires at midnight. */
export function CalendarDayProvider({ children }: { children: ReactNode }) {
  const today = useToday();
  const [selection, setSelection] = useState<{ day: Day; selectedOn: Day }>();
  const day = selection?.selectedOn === today ? selection.day : today;
  const selectDay = useCallback(
    (selectedDay: Day) => setSelection({ day: selectedDay, selectedOn: today }),
    [today],
  );
  const value = useMemo(() => ({ day, selectDay }), [day, selectDay]);
  return <CalendarDayContext value={value}>{children}</CalendarDayContext>;
}
