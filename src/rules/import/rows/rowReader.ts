import type { Column, ColumnRole, Line, Problem, ProblemCause } from '@/types/import';

import { cleanCell, oneLine } from '../cells/text';

interface PlacedColumn extends Column {
  at: number;
  /** Where Google says what kind of number this column holds, as "Phone 1 - Label". */
  labelAt: number;
  /** True when the heading is simply a word for its role, and so adds nothing to a note. */
  isPlain: boolean;
}

export interface Cell {
  text: string;
  column: PlacedColumn;
}

export type ColumnsByRole = Partial<Record<ColumnRole, PlacedColumn[]>>;

/** One row, and what has come up while reading it: problems, and text that has no field to go to. */
export function createRowReader(
  line: Line,
  columns: ColumnsByRole,
  labels?: Record<ColumnRole, string>,
) {
  const kept = new Set<string>();
  const problems: Omit<Problem, 'name'>[] = [];

  const cells = (role: ColumnRole): Cell[] =>
    columns[role]
      ?.map((column) => ({ text: cleanCell(line.cells[column.at]), column }))
      .filter(({ text }) => text !== '') ?? [];

  function keep(field: ColumnRole, typed: string): void {
    const label = labels?.[field] ?? columns[field]?.[0]?.heading;
    kept.add(label ? `${label}: ${typed}` : typed);
  }

  function flag(field: ColumnRole, cause: ProblemCause, typed: string): void {
    problems.push({ row: line.number, field, cause, typed: oneLine(typed) });
  }

  return {
    kept,
    problems,
    cells,
    text: (role: ColumnRole): string => (columns[role] && cells(role)[0]?.text) ?? '',
    labelOf: ({ column }: Cell): string => line.cells[column.labelAt] ?? '',
    keep,
    flag,
    /** Leaves the field empty, says why, and keeps what she typed for the notes. */
    reject(field: ColumnRole, cause: ProblemCause, typed: string): undefined {
      flag(field, cause, typed);
      keep(field, typed);
    },
  };
}

export type RowReader = ReturnType<typeof createRowReader>;
