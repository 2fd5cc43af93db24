import { photoPath } from '@/rules/photoFiles';
import { allRows } from '@/rules/salon/queries';

import { addPortfolioItem } from '../support/nails';
import { createSalon } from '../support/salon';
import { expect, test } from './support/app';
import { createCameraPhoto } from './support/cameraPhoto';
import { captureSharedFile, inspectImage, readStoredFile, seedPictures } from './support/photos';

async function uploadPhoto({ app, page }, side, buffer) {
  await app.tap(`${side}: Add a photo`);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tap('Choose from library'),
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function createJpeg(page) {
  const [{ afterUri }] = await seedPictures(page, 1);
  return readStoredFile(page, photoPath(afterUri));
}

const getTiles = (page) => page.getByRole('button', { name: /^(Before and after|Before|After), / });

test('add, filter, reload, share and delete a before-and-after pair', async ({ app, page }) => {
  const [picture] = await seedPictures(page, 1);
  const jpeg = await readStoredFile(page, photoPath(picture.afterUri));
  const fixture = createSalon();
  fixture.addClient({ name: 'Minji Kim' });
  addPortfolioItem(fixture, { ...picture, clientId: fixture.addClient({ name: 'Sora Han' }).id });
  await app.open({ salon: fixture.salon, url: '/portfolio' });
  const tiles = getTiles(page);

  await test.step('add', async () => {
    await app.tap('Add photos');
    for (const side of ['Before', 'After']) {
      await uploadPhoto({ app, page }, side, jpeg);
      await expect(page.getByRole('dialog')).toBeHidden();
    }
    await app.tap('Choose a client');
    await app.tap(/Minji Kim/);
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.field('Caption').fill('Milky French');
    await app.tap('Save');
    await expect(tiles).toHaveText([/Minji Kim/, /Sora Han/]);
    await expect(page.getByRole('heading')).toHaveText(['Portfolio', 'Today', 'Mon 1 Mar']);
  });

  await test.step('filter', async () => {
    await app.tap('By client');
    await page.getByRole('dialog').getByRole('button', { name: 'Minji Kim' }).click();
    await expect(tiles).toHaveText([/Milky French/]);
  });

  await test.step('reload: the grid shows the thumbnail', async () => {
    await page.reload();
    await expect(tiles).toHaveCount(2);
    await expect(tiles.first().locator('img')).toHaveJSProperty('naturalWidth', 360);
  });

  await test.step('share', async () => {
    await tiles.first().click();
    const { name, bytes } = await captureSharedFile(page, () => app.tap('Share'));
    expect(name).toBe('nails-2027-03-10-after.jpg');
    expect(await inspectImage(page, bytes)).toMatchObject({ width: 1080, height: 1440 });
  });

  await test.step('delete', async () => {
    await app.tap('Delete');
    await expect(app.text('Delete both photos?')).toBeVisible();
    await app.tap('Delete');
    await expect(tiles).toHaveText([/Sora Han/]);
    expect(allRows((await app.stored()).portfolio)).toHaveLength(1);
  });
});

test('a 12-megapixel photo is stored upright, under 600 KB and without its location', async ({
  app,
  page,
}) => {
  const original = await createCameraPhoto(page);
  expect(original.length).toBeGreaterThan(3_000_000);
  await app.open({ salon: createSalon().salon, url: '/portfolio/new' });
  await uploadPhoto({ app, page }, 'After', original);
  await app.tap('Save');
  await expect(app.text('Saved to your portfolio')).toBeVisible();

  const [{ afterUri }] = allRows((await app.stored()).portfolio);
  const stored = await readStoredFile(page, photoPath(afterUri));
  const { width, height, colors } = await inspectImage(page, stored, [
    [0.75, 0.25],
    [0.25, 0.75],
  ]);
  expect(width / height).toBe(3 / 4);
  expect(colors.map(([red, , blue]) => (red > blue ? 'red' : 'blue'))).toEqual(['red', 'blue']);
  expect(stored.length).toBeLessThan(600_000);
  expect(stored.includes('Exif\0')).toBe(false);
});

test('a file that is not an image gets a clear message', async ({ app, page }) => {
  await app.open({ salon: createSalon().salon, url: '/portfolio/new' });
  await uploadPhoto({ app, page }, 'After', Buffer.from('name,phone'));
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'That file isn’t a photo',
  );
});

test('a photo added from a completed booking shows in the client’s history', async ({
  app,
  page,
}) => {
  const jpeg = await createJpeg(page);
  const fixture = createSalon();
  const booking = fixture.addBooking(fixture.addClient(), '2027-03-08T10:00', {
    status: 'completed',
  });
  await app.open({ salon: fixture.salon, url: `/booking/${booking.id}` });
  await app.tap(/^Add photos/);
  await uploadPhoto({ app, page }, 'After', jpeg);
  await app.tap('Save');
  await expect(getTiles(page)).toHaveAccessibleName('After, Minji Kim, 8 Mar 2027');

  await page.goto(`/client/${booking.clientId}`);
  await expect(page.getByRole('button', { name: /^Mon 8 Mar/ }).locator('img')).toBeVisible();
});

test.describe('viewer', () => {
  test.beforeEach(async ({ app, page }) => {
    const [{ afterUri }] = await seedPictures(page, 1);
    const fixture = createSalon();
    const [newest] = ['03', '02', '01'].map((month) =>
      addPortfolioItem(fixture, { afterUri, date: `2027-${month}-01` }),
    );
    await app.open({ salon: fixture.salon, url: `/portfolio/${newest.id}` });
    await expect(page.getByRole('img', { name: 'After photo' }).first()).toBeInViewport();
  });

  test('swiping pages through every month', async ({ app, page }) => {
    for (const expected of ['1 Feb 2027 · 2 / 3', '1 Jan 2027 · 3 / 3']) {
      await page.mouse.move(360, 350);
      await page.mouse.down();
      await page.mouse.move(20, 350, { steps: 12 });
      await page.mouse.up();
      await expect(app.text(expected)).toBeVisible();
    }
    await expect(page.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });

  test('a double tap zooms in', async ({ page }) => {
    const photo = page.getByRole('img', { name: 'After photo' }).first();
    await page.mouse.dblclick(195, 350, { delay: 20 });
    await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(390 * 2);
  });

  test('an edited item stays open at its new position', async ({ app, page }) => {
    await app.tap('Edit');
    await app.field('Date').fill('2026-12-24');
    await app.tap('Save');
    await expect(app.text('24 Dec 2026 · 3 / 3')).toBeVisible();
    await expect(page.getByRole('img', { name: 'After photo' }).last()).toBeInViewport();
  });
});
