/** Longest text, in characters. These keep any one record far below the size of a stored page. */
export const TEXT_LIMITS = { name: 100, tag: 40, line: 200, note: 10_000 } as const;

/** In minor units. Sums of thousands of such amounts are still exact integers. */
export const MAX_AMOUNT = 99_999_999_999;

/** Business hours are always clamped to 09:00–21:00. In minutes of the day. */
export const EARLIEST_OPENING = 9 * 60;
export const LATEST_CLOSING = 21 * 60;

export const DEFAULT_REVISIT_DAYS = 21;
export const DEFAULT_DURATION_MIN = 60;
export const SLOT_STEPS = [15, 30, 60] as const;
