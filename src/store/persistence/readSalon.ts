import { emptySalon, salonOf, SCHEMA_VERSION } from '@/rules/salon/document';
import { TABLE_NAMES } from '@/rules/salon/layout';
import type { KeyValueStorage } from '@/services/storage';
import type { Salon } from '@/types/salon';
import type { Settings } from '@/types/settings';

import {
  allPartKeys,
  INDEX_KEY,
  partKey,
  SETTINGS_PAGE,
  splitPageName,
  type StoredIndex,
} from './pages';

/** `unreadable`: the store would not answer. `newer`: a later release wrote it. */
export type LoadFailure = 'unreadable' | 'damaged' | 'newer';

export type StoredSalon =
  | { state: 'absent' }
  | { state: 'failed'; failure: LoadFailure }
  /** There is no index after a migration, since what is stored is still in the old form. */
  | { state: 'found'; salon: Salon; index?: StoredIndex };

type Pages = Map<string, unknown[]>;

class DamageError extends Error {}

function parseIndex(text: string): StoredIndex {
  const index = JSON.parse(text) as StoredIndex | null;
  if (!index || !Number.isInteger(index.schemaVersion)) throw new DamageError(INDEX_KEY);
  return index;
}

async function readPages(storage: KeyValueStorage, index: StoredIndex): Promise<Pages> {
  const isWhole = index.pages?.[SETTINGS_PAGE] && Object.values(index.pages).every(Array.isArray);
  if (!isWhole) throw new DamageError(INDEX_KEY);

  const texts = await storage.getMany(allPartKeys(index));
  const pages: Pages = new Map();
  for (const [name, lengths] of Object.entries(index.pages)) {
    const parts = lengths.map((length, part) => {
      const text = texts[partKey(name, part)];
      const rows: unknown = text?.length === length ? JSON.parse(text) : undefined;
      if (!Array.isArray(rows)) throw new DamageError(name);
      return rows as unknown[];
    });
    pages.set(name, parts.length === 1 ? (parts[0] ?? []) : parts.flat());
  }
  return pages;
}

// Every row was validated on its way in. Doing so again would make a launch seven times as long.
function assemble(pages: Pages): Salon {
  const salon = emptySalon(pages.get(SETTINGS_PAGE)?.[0] as Settings);
  for (const [name, rows] of pages) {
    const [table, key] = splitPageName(name);
    if (!salon[table]) throw new DamageError(name);
    if (table !== 'settings') (salon[table] as Record<string, unknown>)[key] = rows;
  }
  return salon;
}

async function migrate(pages: Pages, schemaVersion: number): Promise<Salon> {
  const tables = Object.fromEntries(TABLE_NAMES.map((name) => [name, [] as unknown[]]));
  for (const [name, rows] of pages) (tables[splitPageName(name)[0]] ??= []).push(...rows);
  const { upgradeDocument } = await import('@/rules/salon/migrations');
  const upgraded = upgradeDocument({ ...tables, settings: tables.settings?.[0], schemaVersion });
  if (!upgraded.ok) throw new DamageError(upgraded.refusal.code);
  return salonOf(upgraded.document);
}

/** Only a store with no keys at all is `absent`: anything unexplained is a failure. */
export async function readSalon(storage: KeyValueStorage): Promise<StoredSalon> {
  try {
    const indexText = (await storage.getMany([INDEX_KEY]))[INDEX_KEY];
    if (typeof indexText !== 'string') {
      if ((await storage.getAllKeys()).length > 0) throw new DamageError(INDEX_KEY);
      return { state: 'absent' };
    }
    const index = parseIndex(indexText);
    if (index.schemaVersion > SCHEMA_VERSION) return { state: 'failed', failure: 'newer' };
    const pages = await readPages(storage, index);
    return index.schemaVersion === SCHEMA_VERSION
      ? { state: 'found', salon: assemble(pages), index }
      : { state: 'found', salon: await migrate(pages, index.schemaVersion) };
  } catch (error) {
    const isDamage = error instanceof DamageError || error instanceof SyntaxError;
    return { state: 'failed', failure: isDamage ? 'damaged' : 'unreadable' };
  }
}
