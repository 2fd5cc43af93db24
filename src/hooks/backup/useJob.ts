import { useEffect, useRef, useState } from 'react';

import { BackupError } from '@/rules/backup/problem';
import { checkSpace, type Job, type JobStep } from '@/store/backup/job';

import { useServices } from '../useServices';
import { useShowProblem } from './useProblemText';

export interface JobProgress {
  step: JobStep;
  percent: number;
  cancel: () => void;
}

/** Resolves undefined when the work fails, having told her why, or stops because she cancelled. */
export type RunJob = <Result>(work: (job: Job) => Promise<Result>) => Promise<Result | undefined>;

/** Runs one backup or restore at a time. Leaving the screen cancels it. */
export function useJob(): { progress: JobProgress | undefined; run: RunJob } {
  const { files } = useServices();
  const showProblem = useShowProblem();
  const [progress, setProgress] = useState<JobProgress>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const run: RunJob = async (work) => {
    if (running.current) return undefined;
    const controller = (running.current = new AbortController());
    const cancel = () => controller.abort();

    function report(step: JobStep, fraction: number) {
      if (running.current !== controller) return;
      const percent = Math.max(Math.round(fraction * 100), 0);
      setProgress((shown) =>
        shown?.step === step && shown.percent === percent ? shown : { step, percent, cancel },
      );
    }

    try {
      return await work({ signal: controller.signal, report });
    } catch (error) {
      if (controller.signal.aborted) return undefined;
      // The file libraries have no error of their own for a full phone, which is the likely cause.
      if (error instanceof BackupError) showProblem(error);
      else await checkSpace(files, 0).then(() => showProblem(error), showProblem);
      return undefined;
    } finally {
      running.current = undefined;
      setProgress(undefined);
    }
  };

  return { progress, run };
}
