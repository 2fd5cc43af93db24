import { useEffect } from 'react';

import { holdsWork } from '@/rules/backup/summary';
import { keepDailyCopy } from '@/store/backup/dailyCopy';
import { watchForNewWork } from '@/store/backup/newWork';
import { faultOccurred } from '@/store/faults';

import { useToday } from '../useClock';
import { useSalon } from '../useSalon';
import { useAppDispatch } from '../useStore';

/** Lets the first screen settle before the copying starts. */
const START_AFTER_MS = 1500;

/** Looks after her data unasked: a copy each day, and a note of whether a backup would miss anything. */
export function useDailyCopy(): void {
  const dispatch = useAppDispatch();
  const today = useToday();
  const hasWork = useSalon(holdsWork);

  useEffect(() => dispatch(watchForNewWork()), [dispatch]);

  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(keepDailyCopy()).catch((error) => dispatch(faultOccurred(error))),
      START_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, today, hasWork]);
}
