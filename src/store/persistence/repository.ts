import { SCHEMA_VERSION } from '@/rules/salon/document';
import type { KeyValueStorage } from '@/services/storage';
import type { Salon } from '@/types/salon';

import {
  allPartKeys,
  changedPageNames,
  INDEX_KEY,
  pageNamed,
  partKey,
  serializePage,
  type StoredIndex,
} from './pages';
import { readSalon, type StoredSalon } from './readSalon';

export interface SalonRepository {
  open(): Promise<StoredSalon>;
  /** Runs the work once all earlier work has ended, so that there is only ever one writer. */
  inTurn(work: (write: (salon: Salon) => Promise<void>) => Promise<void>): Promise<void>;
}

export function createSalonRepository(storage: KeyValueStorage): SalonRepository {
  let stored: { salon: Salon; index: StoredIndex } | undefined;
  // A write that reported failure may have landed anyway, so its pages stay here until one succeeds.
  const unconfirmed = new Set<string>();
  let mayHaveStrayKeys = true;
  let queue = Promise.resolve();

  async function removeStrayKeys(index: StoredIndex) {
    try {
      const wanted = new Set([INDEX_KEY, ...allPartKeys(index)]);
      const strays = (await storage.getAllKeys()).filter((key) => !wanted.has(key));
      if (strays.length > 0) await storage.removeMany(strays);
      mayHaveStrayKeys = false;
    } catch {
      // The index no longer names them, so they are harmless until the next write tries again.
    }
  }

  async function write(salon: Salon) {
    for (const name of changedPageNames(stored?.salon, salon)) unconfirmed.add(name);
    if (unconfirmed.size === 0) return;

    const index: StoredIndex = { schemaVersion: SCHEMA_VERSION, pages: { ...stored?.index.pages } };
    const entries: Record<string, string> = {};
    for (const name of unconfirmed) {
      const rows = pageNamed(salon, name);
      const parts = rows ? serializePage(rows) : [];
      if (!rows || parts.length < (index.pages[name]?.length ?? 0)) mayHaveStrayKeys = true;
      if (rows) index.pages[name] = parts.map((text) => text.length);
      else delete index.pages[name];
      parts.forEach((text, part) => (entries[partKey(name, part)] = text));
    }

    await storage.setMany({ ...entries, [INDEX_KEY]: JSON.stringify(index) });
    stored = { salon, index };
    unconfirmed.clear();
  }

  return {
    async open() {
      const found = await readSalon(storage);
      if (found.state === 'found' && found.index) stored = { ...found, index: found.index };
      return found;
    },
    inTurn(work) {
      const turn = queue.then(() => work(write));
      // Tidying waits for nobody and nobody but the next writer waits for it.
      queue = turn.then(
        () => (stored && mayHaveStrayKeys ? removeStrayKeys(stored.index) : undefined),
        () => undefined,
      );
      return turn;
    },
  };
}
