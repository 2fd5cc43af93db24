import { z } from 'zod';

import { salonDocumentSchema, type TableName } from '@/types/salon';

import { TABLE_NAMES } from '../salon/layout';
import type { Chunk } from './chunks';

type Fields = Record<string, unknown>;

/** A stored row, or the settings, that failed its schema. `row` is the original, unchanged. */
export const invalidRowSchema = z.object({
  table: z.string(),
  row: z.record(z.string(), z.unknown()),
});
export type InvalidRow = z.infer<typeof invalidRowSchema>;

/** Replacements for invalid fields, by table. An invalid field with no replacement is removed. */
export type FieldDefaults = Partial<Record<TableName | 'settings', Fields>>;

/** Resets the invalid fields of each row in `chunk`, and omits a row that is still invalid. */
export function repairChunk(
  chunk: Chunk,
  defaults: FieldDefaults,
): { chunk: Chunk; invalidRows: InvalidRow[] } {
  const invalidRows: InvalidRow[] = [];

  function repairRow(table: keyof FieldDefaults, schema: z.ZodType, row: Fields) {
    const { error } = schema.safeParse(row);
    if (!error) return row;
    invalidRows.push({ table, row: { ...row } });
    const repairedRow = { ...row };
    for (const issue of error.issues) {
      const field = String(issue.path[0]);
      repairedRow[field] = defaults[table]?.[field];
    }
    return schema.safeParse(repairedRow).data;
  }

  const { shape } = salonDocumentSchema;
  const repairedChunk = { ...chunk };
  if (chunk.settings) {
    repairedChunk.settings = repairRow('settings', shape.settings, chunk.settings as Fields);
  }
  for (const table of TABLE_NAMES.filter((name) => name in chunk)) {
    const rows = chunk[table] as Fields[];
    repairedChunk[table] = rows.flatMap((row) => repairRow(table, shape[table].element, row) ?? []);
  }
  return { chunk: repairedChunk, invalidRows };
}
