import type { PortfolioItem } from '@/types/portfolio';
import type { Day } from '@/types/primitives';

export const GRID_COLUMNS = 3;

export interface DayGroup {
  date: Day;
  items: PortfolioItem[];
}

export interface GridRow {
  key: string;
  /** False for a row that continues the day of the row above. */
  hasHeadings: boolean;
  groups: DayGroup[];
}

function groupByDay(items: readonly PortfolioItem[]): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group?.date === item.date) group.items.push(item);
    else groups.push({ date: item.date, items: [item] });
  }
  return groups;
}

/**
 * Lays out `items`, which must be sorted by date. Most days have one or two items, so days that
 * fit whole share a row, each under its own heading.
 */
export function getGridRows(items: readonly PortfolioItem[]): GridRow[] {
  const rows: GridRow[] = [];
  let freeColumns = 0;
  for (const group of groupByDay(items)) {
    const { date, items: dayItems } = group;
    if (dayItems.length <= freeColumns) {
      rows.at(-1)?.groups.push(group);
      freeColumns -= dayItems.length;
      continue;
    }
    for (let start = 0; start < dayItems.length; start += GRID_COLUMNS) {
      const groups = [{ date, items: dayItems.slice(start, start + GRID_COLUMNS) }];
      rows.push({ key: `${date}-${start}`, hasHeadings: start === 0, groups });
    }
    freeColumns = Math.max(0, GRID_COLUMNS - dayItems.length);
  }
  return rows;
}
