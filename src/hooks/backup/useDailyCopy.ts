import { useEffect } from 'react';

import { holdsWork } from '@/rules/backup/summary';
import { ensureDailyCopy } from '@/store/backup/dailyCopy';
import { watchForNewWork } from '@/store/backup/newWork';
import { faultOccurred } from '@/store/faults';

import { useToday } from '../useClock';
import { useSalon } from '../useSalon';
import { useAppDispatch } from '../useStore';

/** Lets the first screen settle before the copying starts. */
const START_AFTER_MS = 1500;

/** Takes the daily copy, and tracks whether records have changed since the last backup. */
export function useDailyCopy(): void {
  const dispatch = useAppDispatch();
  const today = useToday();
  const hasWork = useSalon(holdsWork);

  useEffect(() => dispatch(watchForNewWork()), [dispatch]);

  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(ensureDailyCopy()).catch((error) => dispatch(faultOccurred(error))),
      START_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, today, hasWork]);
}
