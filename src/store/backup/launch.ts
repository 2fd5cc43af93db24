import type { Day } from '@/types/primitives';
import { memoizeByReference } from '@/utils/memoize';

import type { AppThunk } from '../createStore';

/** What is remembered for as long as one store, and so one run of the app, lives. */
export const launchOf = memoizeByReference((_repository: object) => ({
  queue: Promise.resolve() as Promise<unknown>,
  day: undefined as Day | undefined,
}));

/** The sweep must never judge the photos while a restore is halfway through bringing them in. */
export const exclusively =
  <Result>(work: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> =>
  (dispatch, _getState, { repository }) => {
    const launch = launchOf(repository);
    const turn = launch.queue.then(() => dispatch(work));
    launch.queue = turn.catch(() => undefined);
    return turn;
  };
