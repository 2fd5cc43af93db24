import { readFile } from 'node:fs/promises';

import { topUp } from '@/rules/ledger/topUp';
import { stampCardOf } from '@/rules/loyalty/stamps';
import { allRows } from '@/rules/salon/queries';
import { lastVisitOf } from '@/rules/visits';

import { numberedList } from '../support/clientLists';
import { createSalon } from '../support/salon';
import { expect, test } from './support/app';

async function previewFile(app, page, content) {
  const chooser = page.waitForEvent('filechooser');
  await app.tap(/Choose a file/);
  const file = { name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
  await app.tap('Continue');
}

/** Records every value of the progress bar, which changes too quickly to poll. */
const recordProgress = (page) =>
  page.evaluateHandle(() => {
    const percentages = [];
    new MutationObserver(() => {
      const bar = document.querySelector('[role=progressbar][aria-valuenow]');
      if (bar) percentages.push(Number(bar.ariaValueNow));
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return percentages;
  });

const countClients = async (app) => allRows((await app.stored()).clients).length;

const getExportedFields = (salon) =>
  allRows(salon.clients)
    .map(({ id, createdAt, updatedAt, importNumber, ...fields }) => ({
      ...fields,
      stamps: stampCardOf(salon, id).stamps,
      lastVisit: lastVisitOf(salon, id)?.start.slice(0, 10),
    }))
    .sort((a, b) => a.name.localeCompare(b.name));

test('5,000 rows are imported with progress, once only, and can be undone', async ({
  app,
  page,
}) => {
  const csv = numberedList(5000);
  await app.open({ salon: createSalon().salon, url: '/clients' });

  await test.step('reading shows progress and stores nothing', async () => {
    await app.tap('Import clients');
    const progress = await recordProgress(page);
    await previewFile(app, page, csv);
    await expect(page.getByRole('radio', { name: '5,000 New' })).toBeChecked();
    const percentages = await progress.jsonValue();
    expect(percentages.some((percent) => percent > 0 && percent < 100)).toBe(true);
    expect(await countClients(app)).toBe(0);
  });

  await test.step('importing stores every row', async () => {
    await app.tap('Import 5,000 clients');
    await expect(app.text('5,000 clients imported')).toBeVisible();
    expect(await countClients(app)).toBe(5000);
    await app.tap('See clients');
    await expect(app.text(/^5,000 clients$/)).toBeVisible();
  });

  await test.step('the same file again adds nobody', async () => {
    await app.openTab('Settings');
    await app.tap(/Import clients/);
    await previewFile(app, page, csv);
    await expect(page.getByRole('radio', { name: '5,000 Duplicates' })).toBeVisible();
    await expect(app.text('There is nobody new in this list.')).toBeVisible();
    await app.tap('See clients');
    await expect(app.text(/^5,000 clients$/)).toBeVisible();
  });

  await test.step('undo works after a restart', async () => {
    await app.open({ url: '/import' });
    await app.tap('Undo');
    await app.tap('Delete');
    await expect(app.text('Import undone')).toBeVisible();
    expect(await countClients(app)).toBe(0);
  });
});

// The bundle decodes with a polyfill of Buffer, which the Node tests do not exercise.
for (const [fileName, expectedName] of [
  ['korean-excel.csv', '김민지'],
  ['japanese-excel.csv', '山田 花子'],
  ['brazilian-excel.csv', 'Maria Conceição'],
  ['thai-unicode-text.txt', 'สมหญิง ใจดี'],
]) {
  test(`the preview decodes ${fileName}`, async ({ app, page }) => {
    await app.open({ salon: createSalon().salon, url: '/import' });
    await previewFile(app, page, await readFile(`test/fixtures/clients/${fileName}`));
    await expect(app.text(new RegExp(`^${expectedName}$`))).toBeVisible();
  });
}

test('Undo import also removes the balances, stamps and visits that came in', async ({
  app,
  page,
}) => {
  await app.open({ salon: createSalon().salon, url: '/import' });
  await previewFile(app, page, 'Name,Balance,Stamps,Last visit\nAnna Lee,30000,12,2027-02-01');
  await app.tap('Import 1 client');
  await app.tap('Undo import');
  await app.tap('Delete');
  await expect(app.text('Import undone')).toBeVisible();
  const salon = await app.stored();
  const tables = ['clients', 'balanceTxs', 'stampCards', 'coupons', 'bookings'];
  expect(tables.flatMap((table) => allRows(salon[table]))).toEqual([]);
});

test('merging moves the history, and 7 and 6 stamps make one reward and 3', async ({
  app,
  page,
}) => {
  const fixture = createSalon();
  const kept = fixture.addClient({ name: 'Minji Kim' });
  const other = fixture.addClient({ name: 'Kim Minji', phone: '010-2000-0001' });
  fixture.add('stampCards', { clientId: kept.id, stamps: 7, rewardsEarned: 0 });
  fixture.add('stampCards', { clientId: other.id, stamps: 6, rewardsEarned: 0 });
  fixture.addBooking(other, '2027-03-11T10:00');
  fixture.run(topUp, { clientId: other.id, amount: 20_000, method: 'cash' });
  await app.open({ salon: fixture.salon, url: `/client/${kept.id}` });

  await app.tap(/Merge with another client/);
  await app.tap(/^Kim Minji/);
  await expect(page.getByRole('dialog', { name: 'Merge into one client' })).toContainText('3/10');
  await app.tap('Merge clients');
  await expect(app.text('Clients merged')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const salon = await app.stored();
  const clientId = kept.id;
  expect(allRows(salon.clients)).toMatchObject([
    { id: clientId, name: 'Minji Kim', phone: '010-2000-0001', balance: 20_000 },
  ]);
  expect(allRows(salon.bookings)).toMatchObject([{ clientId }]);
  expect(allRows(salon.stampCards)).toMatchObject([{ clientId, stamps: 3 }]);
  expect(allRows(salon.coupons)).toMatchObject([{ clientId, isReward: true }]);
});

test('an exported client list imports back the same', async ({ app, page }) => {
  const fixture = createSalon();
  const client = fixture.addClient({
    name: '김민지',
    reading: 'Minji',
    phone: '+82 10-2000-0001',
    birthday: '03-04',
    styleTags: ['French', 'Cat eye'],
    cautionTags: ['HEMA allergy'],
    preferences: 'Short, "square"',
    notes: '=first line\nsecond line',
    isVip: true,
    doNotPost: true,
    revisitDays: 28,
    noShowCount: 1,
  });
  fixture.addClient({ name: 'João Araújo' });
  fixture.run(topUp, { clientId: client.id, amount: 120_000, method: 'cash' });
  fixture.add('stampCards', { clientId: client.id, stamps: 7, rewardsEarned: 0 });
  fixture.addBooking(client, '2027-02-01T10:00', { status: 'completed' });
  await app.open({ salon: fixture.salon, url: '/settings' });

  const download = page.waitForEvent('download');
  await app.tap(/Export clients/);
  const csv = await readFile(await (await download).path());

  await app.open({ salon: createSalon().salon, url: '/import' });
  await previewFile(app, page, csv);
  await app.tap('Import 2 clients');
  await expect(app.text('2 clients imported')).toBeVisible();
  expect(getExportedFields(await app.stored())).toEqual(getExportedFields(fixture.salon));
});
