import { useEffect, useEffectEvent } from 'react';

const STEP_BUDGET_MS = 8;

/** Runs the generator from `createWork` in idle time, once per mount, pausing at its yields. */
export function useIdleWork(createWork: () => Iterator<unknown>, budgetMs = STEP_BUDGET_MS): void {
  const startWork = useEffectEvent(createWork);
  useEffect(() => {
    const work = startWork();
    let callbackId = requestIdleCallback(function runSteps() {
      const deadline = performance.now() + budgetMs;
      do {
        if (work.next().done) return;
      } while (performance.now() < deadline);
      callbackId = requestIdleCallback(runSteps);
    });
    return () => cancelIdleCallback(callbackId);
  }, [budgetMs]);
}
