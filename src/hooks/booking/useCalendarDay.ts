import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { type Day, daySchema } from '@/types/primitives';

import { useToday } from '../useClock';

/** The day on show: the one that a link or she chose, or else today, turning over at midnight. */
export function useCalendarDay(): [Day, (day: Day) => void] {
  const today = useToday();
  const navigation = useNavigation<{ setParams: (params: { day: undefined }) => void }>();
  const linked = daySchema.safeParse(useLocalSearchParams().day).data;
  const [chosen, setChosen] = useState(linked);
  const choose = useCallback((day: Day) => setChosen(day === today ? undefined : day), [today]);

  // The tab stays mounted, so a link is used up; otherwise the same one would not work twice.
  useEffect(() => {
    if (!linked) return;
    choose(linked);
    navigation.setParams({ day: undefined });
  }, [linked, choose, navigation]);

  return [chosen ?? today, choose];
}
