import { z } from 'zod';

import { BackupError } from '@/rules/backup/problem';
import { SCHEMA_VERSION } from '@/rules/salon/document';
import { TABLE_NAMES } from '@/rules/salon/layout';
import type { Work } from '@/services/backup';
import type { KeyValueStorage } from '@/services/storage';
import { salonDocumentSchema, type TableName } from '@/types/salon';
import { settingsSchema } from '@/types/settings';
import { parseJson } from '@/utils/parseJson';

import {
  allPartKeys,
  INDEX_KEY,
  partKey,
  SETTINGS_PAGE,
  splitPageName,
} from '../persistence/pages';
import { forEachWithProgress } from './job';

/** A value is null if reading it failed. */
export type StoredValues = Record<string, string | null>;

/** One stored part of a page, with only its readable rows. */
export interface StoredPart {
  table: TableName;
  pageKey: string;
  rows: unknown[];
  isDamaged: boolean;
}

const versionSchema = z.object({ schemaVersion: z.int().positive() });
const indexSchema = versionSchema.extend({
  pages: z.record(z.string(), z.array(z.int())).refine((pages) => SETTINGS_PAGE in pages),
});

/** Reads key by key, so that one unreadable value does not fail the others. */
export async function readStoredValues(storage: KeyValueStorage): Promise<StoredValues> {
  const values: StoredValues = {};
  for (const key of await storage.getAllKeys()) {
    values[key] = (await storage.getMany([key]).catch(() => undefined))?.[key] ?? null;
  }
  return values;
}

/** Parses storage that failed to load, tolerating damage to any value. */
export async function parseStoredValues(values: StoredValues, work: Work) {
  const rawIndex = parseJson(values[INDEX_KEY]);
  const schemaVersion = versionSchema.safeParse(rawIndex).data?.schemaVersion ?? SCHEMA_VERSION;
  if (schemaVersion > SCHEMA_VERSION) throw new BackupError({ code: 'newer' });

  function parseRows(key: string, rowSchema: z.ZodType) {
    const parsed = parseJson(values[key]);
    if (!Array.isArray(parsed)) return { rows: [], isDamaged: true };
    // Rows of an older schema can be validated only after migration.
    const rows: unknown[] = parsed.filter(
      (row) => schemaVersion < SCHEMA_VERSION || rowSchema.safeParse(row).success,
    );
    return { rows, isDamaged: rows.length === 0 || rows.length < parsed.length };
  }

  const { data: index } = indexSchema.safeParse(rawIndex);
  const parts: StoredPart[] = [];
  await forEachWithProgress(index ? allPartKeys(index) : Object.keys(values), work, (key) => {
    const [table, pageKey] = splitPageName(key);
    if (table === 'settings' || !TABLE_NAMES.includes(table)) return;
    parts.push({ table, pageKey, ...parseRows(key, salonDocumentSchema.shape[table].element) });
  });
  const [settings] = parseRows(partKey(SETTINGS_PAGE, 0), settingsSchema).rows;
  return { schemaVersion, settings, parts, hasIndex: index !== undefined };
}
