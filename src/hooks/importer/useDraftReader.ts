import { useEffect, useRef, useState } from 'react';

import type { ImportDraft } from '@/rules/import/draft';
import type { DraftJob, DraftThunk } from '@/store/importThunks';
import type { ListRefusal } from '@/types/import';

import { useAppDispatch } from '../useStore';
import { useFieldLabels } from './useFieldLabels';

/** Runs one read at a time. A new read, `cancelRead` or unmounting aborts the current one. */
export function useDraftReader() {
  const dispatch = useAppDispatch();
  const labels = useFieldLabels();
  const [progress, setProgress] = useState<number>();
  const [refusal, setRefusal] = useState<ListRefusal>();
  const activeController = useRef<AbortController>(undefined);
  useEffect(() => () => activeController.current?.abort(), []);

  function cancelRead() {
    activeController.current?.abort();
    setProgress(undefined);
    setRefusal(undefined);
  }

  /** Resolves undefined when the read is aborted or the list is refused. */
  async function readDraft(
    createThunk: (job: DraftJob) => DraftThunk,
  ): Promise<ImportDraft | undefined> {
    cancelRead();
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    const onProgress = (fraction: number) => {
      if (!signal.aborted) setProgress(fraction);
    };
    try {
      const result = await dispatch(createThunk({ signal, labels, onProgress }));
      if (!result || signal.aborted) return undefined;
      if (result.ok) return result;
      setRefusal(result.refusal);
      return undefined;
    } finally {
      if (!signal.aborted) setProgress(undefined);
    }
  }

  return { progress, refusal, readDraft, cancelRead };
}
