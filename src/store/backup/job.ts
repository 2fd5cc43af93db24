import { BackupError } from '@/rules/backup/problem';
import type { Work } from '@/services/backup';
import type { Files } from '@/services/files';

export type JobStep =
  | 'collecting'
  | 'packing'
  | 'connecting'
  | 'uploading'
  | 'downloading'
  | 'unpacking'
  | 'checking'
  | 'restoring';

/** A backup or restore as she sees it: a row of steps that she can cancel. */
export interface Job {
  signal: AbortSignal;
  report(step: JobStep, fraction: number): void;
}

/** Left over afterwards, so that the salon itself can still be saved. */
const SPARE_BYTES = 20 * 1024 ** 2;

export function stopIfCancelled({ signal }: Pick<Job, 'signal'>): void {
  if (signal.aborted) throw new Error('Cancelled');
}

export function startStep(job: Job, step: JobStep): Work {
  stopIfCancelled(job);
  job.report(step, 0);
  return { signal: job.signal, onProgress: (fraction) => job.report(step, fraction) };
}

/** One at a time, so that no more than one photo is ever in memory. */
export async function workThrough<Item>(
  items: readonly Item[],
  work: Work,
  handle: (item: Item) => Promise<void>,
): Promise<void> {
  for (const [at, item] of items.entries()) {
    stopIfCancelled(work);
    await handle(item);
    work.onProgress((at + 1) / items.length);
  }
}

export async function checkSpace(files: Files, bytes: number): Promise<void> {
  const missing = bytes + SPARE_BYTES - (await files.freeSpace());
  if (missing > 0) throw new BackupError({ code: 'noSpace', bytes: missing });
}
