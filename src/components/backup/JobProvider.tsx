import type { ReactNode } from 'react';

import { RunJobContext, useJobRunner } from '@/hooks/backup/useJob';

import { Layer } from '../common/Layer';
import { JobDialog } from './JobDialog';

/** Mounted above the router, because a restore and its Undo outlive the screen that started them. */
export function JobProvider({ children }: { children: ReactNode }) {
  const { progress, runJob } = useJobRunner();
  return (
    <RunJobContext value={runJob}>
      <Layer isCovered={!!progress} className="flex-1">
        {children}
      </Layer>
      {progress && <JobDialog {...progress} />}
    </RunJobContext>
  );
}
