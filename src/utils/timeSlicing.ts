import type { Work } from './work';

const SLICE_MS = 40;

/** Lets pending renders and touch events run. */
export const yieldToEventLoop = () => new Promise<void>((resolve) => setTimeout(resolve, 0));

export interface SliceOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Runs `work` without blocking the JavaScript thread. Resolves undefined once `signal` aborts. */
export async function runInSlices<Result>(
  work: Work<Result>,
  { signal, onProgress }: SliceOptions,
): Promise<Result | undefined> {
  let deadline = Date.now() + SLICE_MS;
  while (!signal.aborted) {
    const step = work.next();
    if (step.done) return step.value;
    if (Date.now() < deadline) continue;
    onProgress(step.value);
    await yieldToEventLoop();
    deadline = Date.now() + SLICE_MS;
  }
  return undefined;
}
