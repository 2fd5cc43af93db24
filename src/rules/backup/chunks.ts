import type { Salon, SalonDocument } from '@/types/salon';

import { SCHEMA_VERSION } from '../salon/document';
import { TABLE_NAMES } from '../salon/layout';
import { upgradeDocument } from '../salon/migrations';
import { pageKeysOf } from '../salon/queries';
import { BackupError } from './problem';

/** Some fields of a larger object. An array field may continue in later chunks. */
export type Chunk = Record<string, unknown>;

/** Few enough to serialise or validate within one frame. */
const ROWS_PER_CHUNK = 250;

export function splitRows(field: string, rows: readonly unknown[] = []): Chunk[] {
  const chunks: Chunk[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_CHUNK) {
    chunks.push({ [field]: rows.slice(start, start + ROWS_PER_CHUNK) });
  }
  return chunks;
}

export const createEmptyDocument = (schemaVersion: number, settings: unknown): Chunk => ({
  schemaVersion,
  settings,
  ...Object.fromEntries(TABLE_NAMES.map((name) => [name, []])),
});

/** The first chunk is a complete document with empty tables; the others hold the rows. */
export function splitSalon(salon: Salon): Chunk[] {
  return [
    createEmptyDocument(SCHEMA_VERSION, salon.settings),
    ...TABLE_NAMES.flatMap((name) =>
      pageKeysOf(salon[name]).flatMap((pageKey) => splitRows(name, salon[name][pageKey])),
    ),
  ];
}

/** Concatenates array fields and keeps the last value of any other field. */
export function mergeChunks(chunks: readonly Chunk[]): Chunk {
  const merged = new Map<string, unknown>();
  for (const [field, value] of chunks.flatMap((chunk) => Object.entries(chunk))) {
    const existing = merged.get(field);
    if (!Array.isArray(value)) merged.set(field, value);
    else if (!Array.isArray(existing)) merged.set(field, [...value]);
    else for (const row of value) existing.push(row);
  }
  return Object.fromEntries(merged);
}

/** Migrates `document` to the current schema and validates every field. */
export function validateDocument(document: Chunk): SalonDocument {
  const upgraded = upgradeDocument({ ...document, schemaVersion: Number(document.schemaVersion) });
  if (upgraded.ok) return upgraded.document;
  throw new BackupError({ code: upgraded.refusal.code === 'newer' ? 'newer' : 'altered' });
}
