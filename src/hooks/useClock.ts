import { useEffect } from 'react';
import { AppState } from 'react-native';

import { clockTicked } from '@/store/clockSlice';
import type { Day, LocalTime } from '@/types/primitives';
import { dayOf } from '@/utils/days';

import { useServices } from './useServices';
import { useAppSelector, useAppStore } from './useStore';

const CHECK_EVERY_MS = 5000;

/** Changes each minute. */
export const useNow = (): LocalTime => useAppSelector((state) => state.now);

export const useToday = (): Day => useAppSelector((state) => dayOf(state.now));

/** Timers stop in the background, so the time is also read on her return. */
export function useClockTicks(): void {
  const { clock } = useServices();
  const store = useAppStore();
  useEffect(() => {
    const tick = () => {
      const now = clock.now();
      if (now !== store.getState().now) store.dispatch(clockTicked(now));
    };
    const timer = setInterval(tick, CHECK_EVERY_MS);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, store]);
}
