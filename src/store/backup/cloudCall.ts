import { BackupError, isProblem } from '@/rules/backup/problem';
import type { Work } from '@/services/backup';
import type { BackendClient } from '@/services/cloud';

import type { AppThunk } from '../createStore';

/** Measured from the last progress event, because a large transfer takes minutes. */
const IDLE_TIMEOUT_MS = 15_000;

function runWithIdleTimeout<Result>(call: (work: Work) => Promise<Result>, parent?: Work) {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Result>((resolve, reject) => {
    function abortCall() {
      reject(new BackupError({ code: 'offline' }));
      controller.abort();
    }
    function resetTimer() {
      clearTimeout(timer);
      timer = setTimeout(abortCall, IDLE_TIMEOUT_MS);
    }
    if (parent?.signal.aborted) return abortCall();
    parent?.signal.addEventListener('abort', abortCall);
    resetTimer();
    call({
      signal: controller.signal,
      onProgress(fraction) {
        if (controller.signal.aborted) return;
        resetTimer();
        parent?.onProgress(fraction);
      },
    }).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

export const checkOnline =
  (): AppThunk =>
  async (_dispatch, _getState, { device }) => {
    if (!(await device.isOnline())) throw new BackupError({ code: 'offline' });
  };

/** Wraps every backend call with the connectivity check and the timeout. A 401 clears the session. */
export const callBackend =
  <Result>(
    call: (backend: BackendClient, work: Work) => Promise<Result>,
    parent?: Work,
  ): AppThunk<Promise<Result>> =>
  async (dispatch, _getState, { cloud }) => {
    if (!cloud) throw new Error('Cloud backup is not configured in this build');
    await dispatch(checkOnline());
    try {
      return await runWithIdleTimeout((work) => call(cloud.backend, work), parent);
    } catch (error) {
      if (isProblem(error, 'signedOut')) await cloud.vault.clear();
      throw error;
    }
  };
