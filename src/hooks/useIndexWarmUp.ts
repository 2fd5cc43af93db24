import { useEffect } from 'react';

import { warmClientIndexes } from '@/rules/client/directory';
import { warmBalanceTotals } from '@/rules/report/till';
import type { Salon } from '@/types/salon';
import type { Work } from '@/utils/work';

import { useAppStore } from './useStore';

const STEP_BUDGET_MS = 8;

function* warmIndexes(salon: Salon): Work<void> {
  yield* warmClientIndexes(salon);
  yield* warmBalanceTotals(salon);
}

/** Builds the lazy indexes in idle time after launch, so that no tap has to wait for one. */
export function useIndexWarmUp(): void {
  const store = useAppStore();
  useEffect(() => {
    const work = warmIndexes(store.getState().salon);
    let callbackId = requestIdleCallback(function runSteps() {
      const deadline = performance.now() + STEP_BUDGET_MS;
      do {
        if (work.next().done) return;
      } while (performance.now() < deadline);
      callbackId = requestIdleCallback(runSteps);
    });
    return () => cancelIdleCallback(callbackId);
  }, [store]);
}
