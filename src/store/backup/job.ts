import { BackupError } from '@/rules/backup/problem';
import type { Work } from '@/services/backup';
import type { Files } from '@/services/files';
import { yieldToEventLoop } from '@/utils/timeSlicing';

export type JobStep =
  | 'collecting'
  | 'packing'
  | 'connecting'
  | 'uploading'
  | 'downloading'
  | 'unpacking'
  | 'checking'
  | 'restoring';

/** A backup or restore as the user sees it: a sequence of steps that can be cancelled. */
export interface Job {
  signal: AbortSignal;
  report(step: JobStep, fraction: number): void;
}

/** Kept free, so that the salon itself can still be saved. */
const RESERVED_BYTES = 20 * 1024 ** 2;

/** How long a loop may run before it yields to input and rendering. */
const TIME_SLICE_MS = 16;

export function throwIfCancelled({ signal }: Pick<Job, 'signal'>): void {
  if (signal.aborted) throw new Error('Cancelled');
}

export function startStep(job: Job, step: JobStep): Work {
  throwIfCancelled(job);
  job.report(step, 0);
  return { signal: job.signal, onProgress: (fraction) => job.report(step, fraction) };
}

/** Maps a subtask's progress onto the range `start` to `end` of `work`. */
export const scaleProgress = (work: Work, start: number, end: number): Work => ({
  signal: work.signal,
  onProgress: (fraction) => work.onProgress(start + (end - start) * fraction),
});

/** Sequential, so that at most one photo is in memory. */
export async function forEachWithProgress<Item>(
  items: readonly Item[],
  work: Work,
  processItem: (item: Item) => unknown,
): Promise<void> {
  let sliceStart = performance.now();
  for (const [index, item] of items.entries()) {
    throwIfCancelled(work);
    await processItem(item);
    work.onProgress((index + 1) / items.length);
    if (performance.now() - sliceStart < TIME_SLICE_MS) continue;
    // Most file calls are synchronous on a phone, so awaiting them does not yield.
    await yieldToEventLoop();
    sliceStart = performance.now();
  }
}

export async function checkSpace(files: Files, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes + RESERVED_BYTES - (await files.freeSpace());
  if (missingBytes > 0) throw new BackupError({ code: 'noSpace', bytes: missingBytes });
}
