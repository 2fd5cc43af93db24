import { readFile } from 'node:fs/promises';

import { countRows } from '@/rules/salon/queries';

import { startTestServer, WITHOUT_DATABASE } from '../../dev/tools/testServer';
import { createSalon } from '../support/salon';
import { expect, test } from './support/backup';

const fixture = createSalon();
fixture.addBooking(fixture.addClient({ name: 'Minji Kim' }), '2027-03-10T10:00');
const { salon } = fixture;

test('acceptance check 10: offline, Drive says so and a local backup is shared', async ({
  phone,
  context,
}) => {
  await phone.open({ salon });
  await context.setOffline(true);
  await phone.openTab('Settings');
  await phone.tapRow(/^Backup/);

  await test.step('Google Drive shows the offline message', async () => {
    await phone.tapRow('Google Drive');
    await expect(phone.text('Offline — try later')).toBeVisible();
  });

  await test.step('the local file is shared', async () => {
    const download = await phone.shareBackup();
    expect(download.suggestedFilename()).toMatch(/^topcoat-2027-03-10-08\d\d\.zip$/);
  });

  await test.step('the backup is recorded only after the user confirms it', async () => {
    expect(await phone.stored()).toEqual(salon);
    await phone.tap('Yes, saved');
    await expect(phone.text('Backup saved')).toBeVisible();
    expect((await phone.stored()).settings.lastBackupAt).toMatch(/^2027-03-10T08/);
  });
});

test('acceptance check 11: a fresh install restores identical records and photos', async ({
  phone,
  newPhone,
}) => {
  await phone.open({ url: '/backup?sample=demo' });
  const download = await phone.shareBackup();
  const expected = await phone.getSnapshot();
  expect(Object.keys(expected.photoHashes).length).toBeGreaterThan(10);

  await newPhone.open();
  await newPhone.tap('Restore a backup');
  await newPhone.chooseBackupFile(await download.path());
  await expect(newPhone.page.getByLabel(`Clients: ${countRows(expected.clients)}`)).toBeVisible();
  await newPhone.tap('Restore');
  await expect(newPhone.page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  expect(await newPhone.getSnapshot()).toEqual(expected);
});

test('Undo after a restore brings back the replaced salon and its photos', async ({
  phone,
  newPhone,
}) => {
  await newPhone.open({ salon, url: '/backup' });
  const download = await newPhone.shareBackup('Google Drive');
  await phone.open({ url: '/settings?sample=demo' });
  await phone.tap('Restore a backup');
  const before = await phone.getSnapshot();

  await phone.chooseBackupFile(await download.path());
  await expect(
    phone.text(`${countRows(before.clients)} clients now, 1 in this backup`),
  ).toBeVisible();
  await phone.tap('Replace my data');
  await expect(phone.text('Minji Kim')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.text('Restore undone')).toBeVisible();
  expect(await phone.getSnapshot()).toEqual(before);
});

test('a truncated backup is rejected with its cause', async ({ phone }) => {
  await phone.open({ salon, url: '/backup' });
  const zip = await readFile(await (await phone.shareBackup()).path());
  await phone.tap('Not yet');
  await phone.tapRow('Restore a backup');
  await phone.chooseBackupFile({
    name: 'topcoat.zip',
    mimeType: 'application/zip',
    buffer: zip.subarray(0, 500),
  });
  await expect(phone.text('This file is incomplete')).toBeVisible();
  expect(await phone.stored()).toEqual(salon);
});

test('an upload asks first if the salon did not come from the latest cloud copy', async ({
  phone,
}) => {
  await phone.open({ salon, url: '/backup' });
  await phone.waitForDailyCopy();
  await phone.tap('Login with Kakao');
  await phone.tapRow('Back up to the cloud');
  await expect(phone.text('Backed up to the cloud')).toBeVisible();
  await phone.tapRow('Restore a backup');
  await phone.tapRow('Daily copy');
  await phone.tap('Replace my data');

  await phone.openTab('Settings');
  await phone.tapRow(/^Backup/);
  await phone.tapRow('Back up to the cloud');
  await expect(phone.text('The cloud has a different backup')).toBeVisible();
});

test.describe('the recovery screen after a damaged store', () => {
  test.beforeEach(async ({ phone, page }) => {
    await phone.open({ salon });
    await phone.waitForDailyCopy();
    await phone.writeStoredValues([['bookings/2027-03/0', '[{"id":"ro']]);
    await page.reload();
    await expect(phone.text('Your salon didn’t open')).toBeVisible();
  });

  for (const option of ['Rescue what can be read', 'Daily copy']) {
    test(`"${option}" recovers every record`, async ({ phone }) => {
      await phone.tapRow(option);
      await phone.tap('Restore');
      await expect(phone.text('Minji Kim')).toBeVisible();
      expect(await phone.stored()).toEqual(salon);
    });
  }

  test('after starting over, the damaged data can still be recovered', async ({ phone }) => {
    await phone.tapRow('Start with an empty salon');
    await phone.tap('Start over');
    await phone.tap('Restore a backup');
    await phone.tapRow('Data that wouldn’t open');
    await phone.tap('Restore');
    await expect(phone.text('Minji Kim')).toBeVisible();
    expect(await phone.stored()).toEqual(salon);
  });
});

test.describe(`with the real server${WITHOUT_DATABASE ? ` (${WITHOUT_DATABASE})` : ''}`, () => {
  test.skip(Boolean(WITHOUT_DATABASE));

  let server;
  test.beforeEach(async ({ phone, newPhone }) => {
    server = await startTestServer();
    phone.allowOrigin(server.url);
    newPhone.allowOrigin(server.url);
    await phone.open({ url: `/backup?sample=demo&server=${server.url}` });
    await phone.tap('Login with Kakao');
    await phone.tapRow('Back up to the cloud');
    await expect(phone.text('Backed up to the cloud')).toBeVisible();
  });
  test.afterEach(() => server.stop());

  test('a fresh install restores identical records and photos from the cloud', async ({
    phone,
    newPhone,
  }) => {
    await newPhone.open({ url: `/?server=${server.url}` });
    await newPhone.tap('Restore a backup');
    await newPhone.tap('Login with Kakao');
    await newPhone.tapRow('Latest backup');
    await newPhone.tap('Restore');
    await expect(newPhone.text('Salon restored')).toBeVisible();
    expect(await newPhone.getSnapshot()).toEqual(await phone.getSnapshot());
  });

  test('a new phone does not overwrite the only cloud copy', async ({ phone, newPhone }) => {
    await newPhone.open({ salon, url: `/backup?server=${server.url}` });
    await newPhone.tap('Login with Kakao');

    await test.step('it shows both sides before uploading', async () => {
      await newPhone.tapRow('Back up to the cloud');
      const sheet = newPhone.page.getByRole('dialog', { name: 'The cloud has a different backup' });
      await expect(sheet).toContainText(/In the cloud.*B.*On this phone1 client · 0 photos/);
    });

    await test.step('"Restore first" uploads nothing', async () => {
      await newPhone.tap('Restore first');
      await expect(newPhone.text('Latest backup ·')).toBeVisible();
      await expect(newPhone.text('Earlier backup')).toBeHidden();
      await newPhone.tap('Back');
    });

    await test.step('after "Upload anyway" the earlier copy still restores', async () => {
      await newPhone.tapRow('Back up to the cloud');
      await newPhone.tap('Upload anyway');
      await expect(newPhone.text('Backed up to the cloud')).toBeVisible();
      await newPhone.tapRow('Restore a backup');
      await newPhone.tapRow('Earlier backup');
      await newPhone.tap('Replace my data');
      await expect(newPhone.text('Salon restored')).toBeVisible();
      expect(await newPhone.getSnapshot()).toEqual(await phone.getSnapshot());
    });
  });
});
