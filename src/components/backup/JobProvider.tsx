import type { ReactNode } from 'react';

import { RunJobContext, useJobRunner } from '@/hooks/backup/useJob';

import { JobDialog } from './JobDialog';

/** Mounted above the router, because a restore and its Undo outlive the screen that started them. */
export function JobProvider({ children }: { children: ReactNode }) {
  const { progress, runJob } = useJobRunner();
  return (
    <RunJobContext value={runJob}>
      {children}
      {progress && <JobDialog {...progress} />}
    </RunJobContext>
  );
}
