import type { Day } from '@/types/primitives';
import { memoizeByReference } from '@/utils/memoize';

import type { AppThunk } from '../createStore';

/** State that lasts for one run of the app, keyed by that run's repository. */
export const getLaunchState = memoizeByReference((_repository: object) => ({
  queue: Promise.resolve() as Promise<unknown>,
  day: undefined as Day | undefined,
}));

/** A mutex: the sweep would delete the photos that an unfinished restore has just added. */
export const runExclusively =
  <Result>(task: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> =>
  (dispatch, _getState, { repository }) => {
    const launch = getLaunchState(repository);
    const result = launch.queue.then(() => dispatch(task));
    launch.queue = result.catch(() => undefined);
    return result;
  };
