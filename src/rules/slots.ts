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

export const contains = (outer: Span, inner: Span): boolean =>
  outer.start <= inner.start && inner.end <= outer.end;

/** What remains of `whole`, in order: 09:00–21:00 less 10:00–11:00 is 09:00–10:00 and 11:00–21:00. */
export function spansLeft(whole: Span, taken: readonly Span[]): Span[] {
  const inTheWay = taken.filter((span) => overlaps(whole, span)).sort((a, b) => a.start - b.start);
  const left: Span[] = [];
  let { start } = whole;
  for (const span of inTheWay) {
    if (span.start > start) left.push({ start, end: span.start });
    start = Math.max(start, span.end);
  }
  if (start < whole.end) left.push({ start, end: whole.end });
  return left;
}

/** The start of each step from opening at which the whole duration is free. */
export function freeSlots({ open, close, stepMin, durationMin, busy }: SlotQuery): number[] {
  const starts: number[] = [];
  if (stepMin <= 0 || durationMin <= 0) return starts;
  for (const free of spansLeft({ start: open, end: close }, busy)) {
    const first = open + Math.ceil((free.start - open) / stepMin) * stepMin;
    for (let start = first; start + durationMin <= free.end; start += stepMin) starts.push(start);
  }
  return starts;
}
