import { IMPORT_LIMITS } from '@/constants/import';
import type { Line } from '@/types/import';

import { PREAMBLE_LINES } from '../columns/table';

/** Gathers the rows that have something in them, up to where a list is certainly too long. */
export function collectLines() {
  const lines: Line[] = [];
  return {
    lines,
    add(number: number, cells: string[]) {
      if (!cells.some((cell) => /[^\s:-]/.test(cell))) return;
      lines.push({ number, cells: cells.slice(0, IMPORT_LIMITS.columns) });
    },
    isFull: () => isCutShort(lines),
  };
}

export const isCutShort = (lines: readonly unknown[]): boolean =>
  lines.length > IMPORT_LIMITS.rows + 2 * PREAMBLE_LINES;
