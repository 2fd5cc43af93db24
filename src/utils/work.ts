/** A long job that pauses often, each time saying how far it is, from 0 to 1. */
export type Work<Result> = Generator<number, Result, void>;

/** Runs a job to its end without pausing. */
export function finish<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

/** A job as one stretch of a larger one. */
export function* stage<Result>(work: Work<Result>, from: number, to: number): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

const ITEMS_PER_STEP = 20;

export function* visitEach<Item>(items: readonly Item[], visit: (item: Item) => void): Work<void> {
  for (let at = 0; at < items.length; at++) {
    visit(items[at] as Item);
    if (at % ITEMS_PER_STEP === 0) yield at / items.length;
  }
}

/** Stops early once `visit` answers false. */
export function* visitPieces(
  bytes: Uint8Array,
  size: number,
  visit: (piece: Uint8Array, isLast: boolean) => unknown,
): Work<void> {
  for (let at = 0; at < bytes.length; at += size) {
    if (visit(bytes.subarray(at, at + size), at + size >= bytes.length) === false) return;
    yield at / bytes.length;
  }
}
