import { readFileSync } from 'node:fs';

import { documentOf } from '@/rules/salon/document';
import { TABLE_NAMES } from '@/rules/salon/layout';

import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import expected from '../fixtures/schema-1/expected.json';
import storedValues from '../fixtures/schema-1/storage.json';
import { createPhone, listPhotoPaths } from '../support/backup';

// backup.zip and storage.json are the output of schema version 1 and must never be regenerated.
// A schema change needs a migration, and updates only expected.json.

test.each(TABLE_NAMES)('the fixture has a row in %s', (table) => {
  expect(expected[table].length).toBeGreaterThan(0);
});

test('storage written by schema version 1 loads', async () => {
  const storage = createMemoryStorage(new Map(Object.entries(storedValues)));
  const phone = await createPhone(undefined, { storage });
  expect(documentOf(phone.getState().salon)).toEqual(expected);
});

describe('a backup written by schema version 1', () => {
  let phone;
  beforeAll(async () => {
    phone = await createPhone();
    await phone.restoreZip(readFileSync('test/fixtures/schema-1/backup.zip'));
  });

  test('restores every record', async () => {
    const { photos, ...document } = await phone.getSnapshot();
    expect(document).toEqual(expected);
  });

  test('restores every photo', async () => {
    // The content of each photo in the fixture is its own path.
    expect((await phone.getSnapshot()).photos).toEqual(listPhotoPaths(phone.getState().salon));
  });
});
