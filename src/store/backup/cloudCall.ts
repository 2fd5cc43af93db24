import { BackupError, isProblem } from '@/rules/backup/problem';
import type { Work } from '@/services/backup';
import type { BackendClient } from '@/services/cloud';

import type { AppThunk } from '../createStore';

/** Without progress, not in all: a large backup takes minutes on a good line. */
const STALL_MS = 15_000;

function untilStalled<Result>(call: (work: Work) => Promise<Result>, outer?: Work) {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Result>((resolve, reject) => {
    const giveUp = () => {
      reject(new BackupError({ code: 'offline' }));
      controller.abort();
    };
    const waitAgain = () => {
      clearTimeout(timer);
      timer = setTimeout(giveUp, STALL_MS);
    };
    if (outer?.signal.aborted) return giveUp();
    outer?.signal.addEventListener('abort', giveUp);
    waitAgain();
    call({
      signal: controller.signal,
      onProgress(fraction) {
        if (controller.signal.aborted) return;
        waitAgain();
        outer?.onProgress(fraction);
      },
    }).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

export const checkOnline =
  (): AppThunk =>
  async (_dispatch, _getState, { device }) => {
    if (!(await device.isOnline())) throw new BackupError({ code: 'offline' });
  };

/** Every call to the backend goes through here. A session that it no longer accepts is forgotten. */
export const callBackend =
  <Result>(
    call: (backend: BackendClient, work: Work) => Promise<Result>,
    work?: Work,
  ): AppThunk<Promise<Result>> =>
  async (dispatch, _getState, { cloud }) => {
    if (!cloud) throw new Error('Cloud backup is not set up in this build');
    await dispatch(checkOnline());
    try {
      return await untilStalled((watched) => call(cloud.backend, watched), work);
    } catch (error) {
      if (isProblem(error, 'signedOut')) await cloud.vault.clear();
      throw error;
    }
  };
