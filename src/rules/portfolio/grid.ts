import type { PortfolioItem } from '@/types/portfolio';
import type { Day } from '@/types/primitives';

export const GRID_COLUMNS = 3;

export interface GridRow {
  key: string;
  date: Day;
  /** The first row of a day carries its heading. */
  opensDay: boolean;
  items: PortfolioItem[];
}

/** The items must be in date order. */
export function gridRows(items: readonly PortfolioItem[]): GridRow[] {
  const rows: GridRow[] = [];
  for (const item of items) {
    const row = rows.at(-1);
    const opensDay = row?.date !== item.date;
    if (row && !opensDay && row.items.length < GRID_COLUMNS) row.items.push(item);
    else rows.push({ key: item.id, date: item.date, opensDay, items: [item] });
  }
  return rows;
}
