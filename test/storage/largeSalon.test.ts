import { documentOf } from '@/rules/salon/document';
import { countRows } from '@/rules/salon/queries';
import { readSalon } from '@/store/persistence/readSalon';

import { generateSalon } from '../../dev/samples/generateSalon';
import { storeSalon } from '../../dev/samples/storeSalon';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { NOW } from '../support/salon';

const MAX_READ_BYTES = 1_000_000;

function createSizeLimitedStorage() {
  const storage = createMemoryStorage();
  return {
    ...storage,
    async getMany(keys) {
      const key = keys.find((key) => Buffer.byteLength(storage.values.get(key)) > MAX_READ_BYTES);
      if (key) throw new Error(`The value of ${key} exceeds ${MAX_READ_BYTES} bytes`);
      return storage.getMany(keys);
    },
  };
}

test('the tenfold sample reopens from a store that refuses values over 1 MB', async () => {
  const salon = await generateSalon({ name: 'tenfold', now: NOW });
  const storage = createSizeLimitedStorage();
  await storeSalon(storage, salon);
  const reopened = (await readSalon(storage)).salon;

  expect(countRows(reopened.clients)).toBe(5000);
  expect(countRows(reopened.payments)).toBeGreaterThan(49_500);
  // Compared as a boolean, because Jest would try to diff two 60 MB strings.
  expect(JSON.stringify(documentOf(reopened)) === JSON.stringify(documentOf(salon))).toBe(true);
}, 600_000);
