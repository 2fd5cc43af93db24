import { warmClientIndexes } from '@/rules/client/directory';
import { warmBalanceTotals } from '@/rules/report/till';

import { useIdleWork } from './useIdleWork';
import { useAppStore } from './useStore';

/** Builds the lazy indexes in idle time after launch, so that no tap has to wait for one. */
export function useIndexWarmUp(): void {
  const store = useAppStore();
  useIdleWork(function* () {
    yield* warmClientIndexes(store.getState().salon);
    yield* warmBalanceTotals(store.getState().salon);
  });
}
