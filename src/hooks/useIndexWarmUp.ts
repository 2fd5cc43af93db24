import { useEffect } from 'react';

import { warmClientIndexes } from '@/rules/client/directory';

import { useAppStore } from './useStore';

const STEP_BUDGET_MS = 8;

/** Builds the lazy indexes in idle time after launch, so that no tap has to wait for one. */
export function useIndexWarmUp(): void {
  const store = useAppStore();
  useEffect(() => {
    const work = warmClientIndexes(store.getState().salon);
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
