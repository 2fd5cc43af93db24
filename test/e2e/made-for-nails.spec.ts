import koCommon from '@/i18n/locales/ko/common';
import ptCommon from '@/i18n/locales/pt/common';
import thCommon from '@/i18n/locales/th/common';
import { checkOut } from '@/rules/ledger/sale';
import { allRows } from '@/rules/salon/queries';

import { addChartedVisit, addLiftingHistory, addPortfolioItem } from '../support/nails';
import { createSalon } from '../support/salon';
import { addVisitor } from '../support/visits';
import { expect, test } from './support/app';
import { captureSharedFile, inspectImage, seedPictures } from './support/photos';

test.describe('nail chart', () => {
  let fixture, client, booking;

  test.beforeEach(() => {
    fixture = createSalon();
    client = fixture.addClient();
    booking = fixture.addBooking(client, '2027-03-10T10:00');
  });

  test('a charted set and its recurring trouble show on the client’s page', async ({
    app,
    page,
  }) => {
    addChartedVisit(fixture, client, '2027-01-27', { troubles: { 'right.index': 'lifting' } });
    addChartedVisit(fixture, client, '2027-02-17');
    await app.open({ salon: fixture.salon, url: `/booking/${booking.id}` });
    await app.tap('Chart nails');

    await test.step('colour all ten nails, then one', async () => {
      await app.tap('Red', 'radio');
      await app.field('Product code').fill('Mora 25');
      await app.tap(/^Left ring/, 'checkbox');
      await app.tap('Wine · Lumi 412', 'radio');
    });

    await test.step('set the shape and the length', async () => {
      await app.tap('Shape', 'radio');
      await app.tap('Coffin', 'radio');
      await app.tap('Short', 'radio');
    });

    await test.step('mark a nail and save', async () => {
      await app.tap('Condition', 'radio');
      await app.tap(/^Right index/, 'checkbox');
      await app.tap('Lifting', 'radio');
      await app.tap('Save');
      await expect(app.text('Nail chart saved')).toBeVisible();
    });

    await page.goto(`/client/${client.id}`);
    await expect(page.getByRole('button', { name: /^Last set/ })).toHaveAccessibleName(
      'Last set · Wed 10 Mar Coffin · Short Red · Mora 25 Wine · Lumi 412 Right index · Lifting',
    );
    await expect(app.text('Right index lifted 2 of the last 3 visits')).toBeVisible();
  });

  test('Home and the next booking show the last set, its photo and the trouble', async ({
    app,
    page,
  }) => {
    const [picture] = await seedPictures(page, 1);
    const { date } = addLiftingHistory(fixture, client);
    addPortfolioItem(fixture, { ...picture, clientId: client.id, date });
    await app.open({ salon: fixture.salon });
    for (const url of ['/', `/booking/${booking.id}`]) {
      await page.goto(url);
      const lastSet = page.getByRole('button', { name: /^Last set/ });
      await expect(lastSet).toContainText('Lumi 412');
      await expect(lastSet.locator('img')).toBeVisible();
      await expect(app.text('Right index lifted 2 of the last 3 visits')).toBeVisible();
    }
  });

  test('“Same as last time” is one tap', async ({ app }) => {
    const { nails } = addChartedVisit(fixture, client, '2027-02-17');
    await app.open({ salon: fixture.salon, url: `/booking/${booking.id}` });
    await app.tap('Same as last time');
    await expect(app.text('Nail chart saved')).toBeVisible();
    const chart = allRows((await app.stored()).nailCharts).at(-1);
    expect([chart.bookingId, chart.nails]).toEqual([booking.id, nails]);
  });

  test('each nail is in the focus order and has an accessible name', async ({ app, page }) => {
    const { bookingId } = addChartedVisit(fixture, client, '2027-02-17');
    await app.open({ salon: fixture.salon, url: `/nail-chart/${bookingId}` });
    await page.getByRole('button', { name: 'Delete chart' }).focus();
    for (const hand of ['Left', 'Right']) {
      for (const finger of ['thumb', 'index', 'middle', 'ring', 'little']) {
        await page.keyboard.press('Tab');
        const name = `${hand} ${finger}, Wine · Lumi 412`;
        await expect(page.getByRole('checkbox', { name })).toBeFocused();
      }
    }
  });
});

test('a gap suggests the due client who is not booked, with the time in the message', async ({
  app,
  page,
}) => {
  const fixture = createSalon();
  addVisitor(fixture, { name: 'Minji Kim' }, [84, 56, 28], { at: '14:00' });
  fixture.addBooking(addVisitor(fixture, { name: 'Sora Han' }, [35]), '2027-03-12T10:00');
  await app.open({ salon: fixture.salon, url: '/calendar' });
  await app.tap(/^Fill this gap/);
  await expect(page.getByRole('dialog')).toContainText('7 days overdue');
  await expect(page.getByRole('dialog')).not.toContainText('Sora Han');
  await app.tap('Message Minji Kim');
  await expect(app.field('Message text')).toHaveValue(/Minji Kim.*14:00/s);
});

test.describe('pictures ready to post', () => {
  async function createSalonWithPhotos(page, { language = 'en', doNotPost = false } = {}) {
    const [picture] = await seedPictures(page, 1);
    const fixture = createSalon({ language, salonName: 'Studio Luna' });
    const clientId = fixture.addClient({ name: 'Minji Kim', doNotPost }).id;
    const item = addPortfolioItem(fixture, { ...picture, clientId, caption: 'For Minji' });
    return { salon: fixture.salon, url: `/poster/${item.id}` };
  }

  for (const [language, shareLabel, storyTitle] of [
    ['ko', koCommon.share, '이번 주 예약 가능 시간'],
    ['th', thCommon.share, 'คิวว่างสัปดาห์นี้'],
    ['pt', ptCommon.share, 'Horários livres da semana'],
  ]) {
    test(`the card is 1080×1350 and the story 1080×1920 in ${language}`, async ({ app, page }) => {
      async function sharePoster() {
        const { name, bytes } = await captureSharedFile(page, () => app.tap(shareLabel));
        await test.info().attach(name, { body: bytes, contentType: 'image/jpeg' });
        return inspectImage(page, bytes);
      }

      await app.open(await createSalonWithPhotos(page, { language }));
      expect(await sharePoster()).toMatchObject({ width: 1080, height: 1350 });

      await page.goto('/poster/openings');
      await expect(page.getByRole('img', { name: 'Studio Luna' })).toContainText(storyTitle);
      expect(await sharePoster()).toMatchObject({ width: 1080, height: 1920 });
    });
  }

  test('the client’s name is on the card only after it is added', async ({ app, page }) => {
    await app.open(await createSalonWithPhotos(page));
    const preview = page.getByRole('img', { name: /^Preview/ });
    await expect(preview).toContainText('Studio Luna');
    await expect(preview).not.toContainText('Minji');
    await app.tap('Add: Minji Kim');
    await expect(preview).toContainText('Minji Kim');
  });

  test('sharing the card of a do-not-post client needs confirmation', async ({ app, page }) => {
    await app.open(await createSalonWithPhotos(page, { doNotPost: true }));
    await app.tap('Share');
    await expect(app.text('Minji Kim asked for these photos not to be posted.')).toBeVisible();
    await expect(app.phonePanel).toBeHidden();
    const { name } = await captureSharedFile(page, () => app.tap('Share anyway'));
    expect(name).toBe('nails-2027-03-01-post.jpg');
  });
});

test('90,000 for 150 minutes shows as 36,000 an hour', async ({ app }) => {
  const fixture = createSalon();
  const services = [{ ...fixture.service('basicGel'), price: 90_000, durationMin: 150 }];
  const booking = fixture.addBooking(fixture.addClient(), '2027-03-10T09:00', { services });
  fixture.run(checkOut, { bookingId: booking.id, method: 'cash' });
  await app.open({ salon: fixture.salon, url: '/reports' });
  await expect(app.text('₩36,000/h')).toBeVisible();
});
