/** Minutes of the day, half-open: 10:00–11:00 leaves 11:00 free. */
export interface Span {
  start: number;
  end: number;
}

interface SlotQuery {
  open: number;
  close: number;
  stepMin: number;
  durationMin: number;
  busy: readonly Span[];
}

/** A span of no length holds no time, so it overlaps nothing. */
export const overlaps = (a: Span, b: Span): boolean =>
  a.start < b.end && b.start < a.end && a.start < a.end && b.start < b.end;

/** The start of each step from opening at which the whole duration is free. */
export function freeSlots({ open, close, stepMin, durationMin, busy }: SlotQuery): number[] {
  const starts: number[] = [];
  if (stepMin <= 0 || durationMin <= 0) return starts;
  for (let start = open; start + durationMin <= close; start += stepMin) {
    const slot = { start, end: start + durationMin };
    if (!busy.some((taken) => overlaps(slot, taken))) starts.push(start);
  }
  return starts;
}
