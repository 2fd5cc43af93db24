import type { Span } from '@/rules/slots';

export const MINUTE_HEIGHT = 1;

/** The hour labels' column. It leaves each day 44 wide on a 360 phone. */
export const HOUR_GUTTER = 'w-12';

/** Seven columns have no room to grow. The day view has the same at full size. */
export const SMALL_TEXT = { size: 'caption', maxFontSizeMultiplier: 1.1 } as const;

/** Where a span sits in a column that shows `hours`. */
export function frameOf(span: Span, hours: Span) {
  const start = Math.max(span.start, hours.start);
  const end = Math.min(span.end, hours.end);
  return { top: (start - hours.start) * MINUTE_HEIGHT, height: (end - start) * MINUTE_HEIGHT };
}
