import { checkOut } from '@/rules/ledger/sale';
import { topUp } from '@/rules/ledger/topUp';
import { createCoupon } from '@/rules/loyalty/coupons';
import { reportFor } from '@/rules/report/report';
import { allRows } from '@/rules/salon/queries';

import { createSalon } from '../support/salon';
import { addVisitor } from '../support/visits';
import { expect, test } from './support/app';

const getClientRows = (page) => page.getByRole('button', { name: /Last visit|No visits yet/ });

test('acceptance check 5: a client with a 21-day interval and a visit 30 days ago is in Follow-ups', async ({
  app,
  page,
}) => {
  const fixture = createSalon();
  fixture.addBooking(fixture.addClient({ revisitDays: 21 }), '2027-02-08T10:00');
  await app.open({ salon: fixture.salon });

  await test.step('check out the visit', async () => {
    await app.tap(/^Complete/);
    await app.tap('Take payment');
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.tap('Back');
  });

  await app.tap(/^1 Overdue clients/);
  await expect(page.getByRole('button', { name: /^Minji Kim/ })).toContainText('9 days overdue');
});

test('acceptance check 6: 50,000 with a 10% coupon and a 20,000 balance leaves 25,000 to pay', async ({
  app,
  page,
}) => {
  const fixture = createSalon();
  const client = fixture.addClient();
  fixture.addBooking(client, '2027-03-10T10:00', { price: 50_000 });
  await app.open({ salon: fixture.salon, url: `/client/${client.id}` });
  const sheet = page.getByRole('dialog');

  await test.step('top up the balance', async () => {
    await app.tap('Top up');
    await app.field('Amount paid').fill('20,000');
    await app.tap('Add to balance');
    await expect(sheet).toBeHidden();
  });

  await test.step('create the coupon', async () => {
    await app.tap(/^Give .*coupon/);
    await app.field('Percent off').fill('10');
    await app.tap('Create coupon');
    await expect(sheet).toBeHidden();
  });

  await test.step('check out', async () => {
    await app.tap(/^Complete/);
    await sheet.getByRole('checkbox', { name: /^10% off/ }).check();
    await expect(sheet.getByRole('group', { name: /^Coupon.*₩5,000/ })).toBeVisible();
    await expect(sheet.getByRole('group', { name: /^Prepaid balance.*₩20,000/ })).toBeVisible();
    await expect(sheet.getByRole('group', { name: 'To pay now ₩25,000' })).toBeVisible();
    await app.tap('Take payment');
    await expect(sheet).toBeHidden();
  });

  expect(allRows((await app.stored()).payments)).toMatchObject([
    { gross: 50_000, discount: 5000, balanceUsed: 20_000, paid: 25_000 },
  ]);
  await app.tap('Back');
  await app.tap(/^Used and expired/);
  await expect(app.text('10% off · Used')).toBeVisible();
});

test('acceptance check 7: a payment at 9/10 stamps resets the card and issues a coupon', async ({
  app,
  page,
}) => {
  const fixture = createSalon();
  const client = fixture.addClient();
  fixture.add('stampCards', { clientId: client.id, stamps: 9, rewardsEarned: 0 });
  fixture.addBooking(client, '2027-03-10T10:00');
  await app.open({ salon: fixture.salon, url: `/client/${client.id}` });
  await expect(app.text(/^9\/10$/)).toBeVisible();

  await app.tap(/^Complete/);
  await app.tap('Take payment');
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.tap('Back');

  await expect(app.text(/^0\/10$/)).toBeVisible();
  await expect(app.text('Stamp reward · No expiry')).toBeVisible();
});

test('a client page is two taps and a search from Home', async ({ app, page }) => {
  const fixture = createSalon();
  fixture.addClient({ name: 'Ana' });
  fixture.addClient({ name: 'João', cautionTags: ['HEMA allergy'] });
  await app.open({ salon: fixture.salon });

  await app.openTab('Clients');
  await page.getByRole('searchbox').pressSequentially('joao');
  await expect(app.text('1 of 2')).toBeVisible();
  await app.tap(/^João/);

  await expect(app.text('HEMA allergy')).toBeInViewport();
});

test('a revisit message to an overdue client is three taps from Home', async ({ app }) => {
  const fixture = createSalon();
  addVisitor(fixture, { name: 'Minji Kim', phone: '010-1234-5678' }, [30]);
  await app.open({ salon: fixture.salon });

  await app.tap(/^1 Overdue clients/);
  await app.tap('Message Minji Kim');
  await app.tap('Send SMS');

  await expect(app.phonePanel).toContainText('SMS to 010-1234-5678');
  await expect(app.phonePanel).toContainText('Hi Minji Kim! It’s about time for a fresh set.');
});

test('the VIP, overdue and tag filters combine', async ({ app, page }) => {
  const fixture = createSalon();
  addVisitor(fixture, { name: 'Not VIP', styleTags: ['French'] }, [30]);
  addVisitor(fixture, { name: 'Not overdue', isVip: true, styleTags: ['French'] }, [3]);
  addVisitor(fixture, { name: 'Not tagged', isVip: true }, [30]);
  addVisitor(fixture, { name: 'Zoe', isVip: true, styleTags: ['French'] }, [30]);
  await app.open({ salon: fixture.salon, url: '/clients' });

  await app.tap('VIP', 'checkbox');
  await app.tap('Overdue', 'checkbox');
  await app.tap('Tag');
  await app.tap('French', 'checkbox');

  await expect(getClientRows(page)).toHaveText([/Zoe/]);
});

test('the client list loads further pages on scroll', async ({ app, page }) => {
  const fixture = createSalon();
  for (let index = 1; index <= 130; index++) fixture.addClient({ name: `Client ${index}` });
  await app.open({ salon: fixture.salon, url: '/clients' });
  await app.text(/^Client 1$/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.text('Client 130')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('a profile photo survives a reload', async ({ app, page }) => {
  await app.open({ salon: createSalon().salon, url: '/client/new' });
  await app.field('Name').fill('Ana');
  await app.tap('Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await app.tap('Choose from library');
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(app.text('Change photo')).toBeVisible();
  await app.tap('Save');
  await expect(page.getByRole('heading', { name: 'Ana' })).toBeVisible();

  await page.reload();

  const photo = page.locator('img[src^="blob:"]');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

for (const [source, expectedMessage] of [
  ['Take a photo', 'Camera access is off'],
  ['Choose from library', 'Photo access is off'],
]) {
  test(`a denied "${source}" permission does not block saving the client`, async ({
    app,
    page,
  }) => {
    await app.open({ salon: createSalon().salon, url: '/client/new?photos=denied' });
    await app.field('Name').fill('Ana');

    await test.step('the denial links to the system settings', async () => {
      await app.tap('Add photo');
      await app.tap(source);
      await expect(app.text(expectedMessage)).toBeVisible();
      await app.tap('Open Settings');
      await expect(app.phonePanel).toContainText('System settings');
      await app.tap('Close');
    });

    await app.tap('Save');
    await expect(page.getByRole('heading', { name: 'Ana' })).toBeVisible();
    expect(allRows((await app.stored()).clients)).toMatchObject([{ name: 'Ana' }]);
  });
}

test.describe('deleting a client', () => {
  test.beforeEach(async ({ app }) => {
    const fixture = createSalon();
    const client = fixture.addClient({ name: 'Zuleika', phone: '010-7777-8888' });
    const note = 'Zuleika prefers almond';
    const visit = fixture.addBooking(client, '2027-02-08T10:00', { price: 50_000, note });
    fixture.run(checkOut, { bookingId: visit.id, method: 'cash', later: 10_000 });
    fixture.run(topUp, { clientId: client.id, amount: 30_000, method: 'cash' });
    fixture.run(createCoupon, { clientId: client.id, kind: 'percent', value: 10, code: 'ZULEIKA' });
    fixture.addBooking(client, '2027-03-20T10:00', { note });

    await app.open({ salon: fixture.salon, url: '/clients' });
    await app.tap(/^Zuleika/);
    await app.tap('Delete client');
    await app.tap('Delete for good');
    await expect(app.text('No clients yet')).toBeVisible();
  });

  test('leaves past income unchanged', async ({ app }) => {
    const february = { from: '2027-02-01', to: '2027-02-28' };
    expect(reportFor(await app.stored(), february).income).toBe(50_000);
  });

  test('removes the name and phone number from the stored data', async ({ app }) => {
    expect(JSON.stringify(await app.stored())).not.toMatch(/zuleika|7777-8888/i);
  });
});
