import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { type Day, daySchema } from '@/types/primitives';

import { requiredContext } from '../requiredContext';

export const [CalendarDayContext, useCalendarDay] = requiredContext<{
  day: Day;
  selectDay: (day: Day) => void;
}>('useCalendarDay');

/** Selects the day in the route's `day` parameter. */
export function useLinkedCalendarDay(): void {
  const { selectDay } = useCalendarDay();
  const navigation = useNavigation<{ setParams: (params: { day: undefined }) => void }>();
  const linkedDay = daySchema.safeParse(useLocalSearchParams().day).data;

  // The tab stays mounted, so the parameter is cleared to let the same link work twice.
  useEffect(() => {
    if (!linkedDay) return;
    selectDay(linkedDay);
    navigation.setParams({ day: undefined });
  }, [linkedDay, selectDay, navigation]);
}
