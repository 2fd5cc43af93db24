import { useRef, useState } from 'react';

import { BackupError } from '@/rules/backup/problem';
import { checkSpace, type Job, type JobStep } from '@/store/backup/job';

import { requiredContext } from '../requiredContext';
import { useServices } from '../useServices';
import { useShowProblem } from './useProblemText';

export interface JobProgress {
  step: JobStep;
  percent: number;
  cancel: () => void;
}

/** Resolves undefined if the task is cancelled, or fails; a failure is shown to the user. */
type RunJob = <Result>(task: (job: Job) => Promise<Result>) => Promise<Result | undefined>;

export const [RunJobContext, useRunJob] = requiredContext<RunJob>('useRunJob');

/** Runs one backup or restore at a time, and tracks its progress. */
export function useJobRunner(): { progress: JobProgress | undefined; runJob: RunJob } {
  const { files } = useServices();
  const showProblem = useShowProblem();
  const [progress, setProgress] = useState<JobProgress>();
  const activeController = useRef<AbortController>(undefined);

  const runJob: RunJob = async (task) => {
    if (activeController.current) return undefined;
    const controller = new AbortController();
    activeController.current = controller;
    const cancel = () => controller.abort();

    function report(step: JobStep, fraction: number) {
      if (activeController.current !== controller) return;
      const percent = Math.max(Math.round(fraction * 100), 0);
      setProgress((current) =>
        current?.step === step && current.percent === percent ? current : { step, percent, cancel },
      );
    }

    try {
      return await task({ signal: controller.signal, report });
    } catch (error) {
      if (controller.signal.aborted) return undefined;
      if (error instanceof BackupError) showProblem(error);
      // The file libraries have no error code for a full disk, so check for one.
      else await checkSpace(files, 0).then(() => showProblem(error), showProblem);
      return undefined;
    } finally {
      activeController.current = undefined;
      setProgress(undefined);
    }
  };

  return { progress, runJob };
}
