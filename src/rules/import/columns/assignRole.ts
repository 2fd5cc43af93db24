import type { Column, ColumnRole } from '@/types/import';

const REPEATABLE_ROLES: readonly ColumnRole[] = [
  'mobile',
  'phone',
  'notes',
  'preferences',
  'tags',
  'cautions',
];

/** Gives `role` to the column at `columnIndex`. A single-value role leaves its previous column. */
export function assignRole(
  columns: readonly Column[],
  columnIndex: number,
  role?: ColumnRole,
): Column[] {
  const isExclusive = role !== undefined && !REPEATABLE_ROLES.includes(role);
  return columns.map((column, index) => {
    if (index === columnIndex) return { ...column, role };
    return isExclusive && column.role === role ? { ...column, role: undefined } : column;
  });
}
