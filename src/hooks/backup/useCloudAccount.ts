import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { isProblem } from '@/rules/backup/problem';
import type { CloudCopy } from '@/services/cloud';
import { isSignedIn } from '@/store/backup/cloudAccount';
import { listCloudCopies } from '@/store/backup/cloudCopies';
import type { AppThunk } from '@/store/createStore';

import { useAppDispatch } from '../useStore';
import { useShowProblem } from './useProblemText';

type CloudStatus =
  | { is: 'unknown' | 'loading' | 'signedOut' | 'expired' }
  | { is: 'unreachable'; error: unknown }
  | { is: 'ready'; copies: CloudCopy[] };

/** Whether she is signed in and what the cloud holds, read afresh each time the screen is shown. */
export function useCloudAccount() {
  const dispatch = useAppDispatch();
  const showProblem = useShowProblem();
  const [status, setStatus] = useState<CloudStatus>({ is: 'unknown' });
  const requests = useRef(0);

  const refresh = useCallback(async () => {
    // A slow answer must not undo a sign-out that came after it.
    const request = ++requests.current;
    const show = (next: CloudStatus) => request === requests.current && setStatus(next);
    try {
      if (!(await dispatch(isSignedIn()))) return show({ is: 'signedOut' });
      show({ is: 'loading' });
      return show({ is: 'ready', copies: await dispatch(listCloudCopies()) });
    } catch (error) {
      return show(isProblem(error, 'signedOut') ? { is: 'expired' } : { is: 'unreachable', error });
    }
  }, [dispatch]);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  /** Signs in, signs out or deletes the account. Resolves false, having said why, if it fails. */
  async function change(action: AppThunk): Promise<boolean> {
    try {
      await dispatch(action);
      return true;
    } catch (error) {
      showProblem(error);
      return false;
    } finally {
      void refresh();
    }
  }

  return { status, refresh, change };
}

export type CloudAccount = ReturnType<typeof useCloudAccount>;
