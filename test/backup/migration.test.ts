import { readFileSync } from 'node:fs';

import { allRows } from '@/rules/salon/queries';

import { createPhone } from '../support/backup';

// Simulates the next release: schema version 2, with a migration that marks every client as VIP.
jest.mock('@/constants/schema.json', () => ({ schemaVersion: 2 }));
jest.mock('@/rules/salon/migrations', () => {
  const { upgradeDocument } = jest.requireActual('@/rules/salon/migrations');
  const markAllVip = (document) => ({
    ...document,
    clients: document.clients.map((client) => ({ ...client, isVip: true })),
  });
  const options = { version: 2, migrations: { 1: markAllVip } };
  return { upgradeDocument: (document) => upgradeDocument(document, options) };
});

test('a backup of an older schema is migrated', async () => {
  const phone = await createPhone();
  await phone.restoreZip(readFileSync('test/fixtures/schema-1/backup.zip'));
  expect(allRows(phone.getState().salon.clients)).toMatchObject([{ isVip: true }, { isVip: true }]);
});
