import type { Day } from '@/types/primitives';
import { dayOf } from '@/utils/days';

import type { Entry } from './entries';

export interface DayHeading {
  kind: 'day';
  id: string;
  date: Day;
  /** The day's subtotal. Undefined for bookings, which are counted and not summed. */
  amount?: number;
}

/** Inserts a heading before the first entry of each day. `entries` must be sorted by date. */
export function insertDayHeadings(entries: readonly Entry[]): (Entry | DayHeading)[] {
  const rows: (Entry | DayHeading)[] = [];
  let heading: DayHeading | undefined;
  for (const entry of entries) {
    const date = dayOf(entry.date);
    if (heading?.date !== date) {
      heading = { kind: 'day', id: `day-${date}`, date };
      rows.push(heading);
    }
    if (entry.kind !== 'booking') heading.amount = (heading.amount ?? 0) + entry.amount;
    rows.push(entry);
  }
  return rows;
}
