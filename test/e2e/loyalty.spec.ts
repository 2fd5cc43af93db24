import { createLedgerFixture } from '../support/ledger';
import { expect, test } from './support/app';
import { getAmountRow, getRow, submitSheet } from './support/ledger';

test('a coupon for anyone is created in Settings, used at checkout and listed as used', async ({
  app,
  page,
}) => {
  const fixture = createLedgerFixture();
  const booking = fixture.book(50_000);
  await app.open({ salon: fixture.salon, url: '/settings' });
  await getRow(page, /^Coupons/).click();
  await app.tap('New coupon');
  await app.tap('Fixed amount', 'radio');
  await app.field('Amount off').fill('10,000');
  await app.field('Name or code').fill('OPENING');
  await submitSheet(app, page, 'Create coupon');

  await page.goto(`/booking/${booking.id}`);
  await app.tap('Complete');
  await app.tap(/OPENING/, 'checkbox');
  await submitSheet(app, page, 'Take payment');
  await expect(getAmountRow(page, 'Paid ₩40,000')).toBeVisible();

  await page.goto('/coupons');
  await expect(app.text('No active coupons')).toBeVisible();
  await app.tap('Used', 'radio');
  await expect(app.text('OPENING · Used on 10 Mar 2027')).toBeVisible();
});

test('a client’s coupon moves to Expired after its last day', async ({ app, page }) => {
  await app.open({ salon: createLedgerFixture().salon, url: '/coupons' });
  await app.tap('New coupon');
  await app.field('Percent off').fill('15');
  await app.tap('One client', 'radio');
  await getRow(page, 'Minji Kim').click();
  await app.tap('It expires', 'switch');
  await app.field('Last day to use it').fill('2027-03-31');
  await submitSheet(app, page, 'Create coupon');
  await expect(app.text('15% off · Minji Kim')).toBeVisible();

  await app.open({ url: '/coupons', now: '2027-04-01T08:00' });
  await expect(app.text('No active coupons')).toBeVisible();
  await app.tap('Expired', 'radio');
  await expect(app.text('15% off · Minji Kim')).toBeVisible();
});

test('a top-up keeps its method and bonus after a restart', async ({ app, page }) => {
  const fixture = createLedgerFixture();
  await app.open({ salon: fixture.salon, url: `/client/${fixture.client.id}` });
  await app.tap('Top up');
  await app.field('Amount paid').fill('300,000');
  await app.tap('+10%', 'checkbox');
  await app.tap('Card', 'radio');
  await submitSheet(app, page, 'Add to balance');

  await page.reload();
  await app.tap('Balance and payment history');
  await expect(getAmountRow(page, 'Prepaid balance ₩330,000')).toBeVisible();
  await expect(getRow(page, /^Top-up/)).toContainText(/Card\s+Bonus ₩30,000/);
});

test('lowering the stamp target rewards a client at the next checkout', async ({ app, page }) => {
  const fixture = createLedgerFixture();
  fixture.addStampCard(8);
  const booking = fixture.book(50_000);
  await app.open({ salon: fixture.salon, url: '/settings' });
  await getRow(page, /^Stamp card/).click();
  await app.field('Stamps to fill a card').fill('5');
  await app.field('Reward coupon').fill('7000');
  await app.tap('Save');
  await expect(app.text(/^Saved$/)).toBeVisible();

  await page.goto(`/booking/${booking.id}`);
  await app.tap('Complete');
  await submitSheet(app, page, 'Take payment');

  await page.goto(`/client/${fixture.client.id}`);
  await expect(app.text('0/5')).toBeVisible();
  await expect(app.text(/^₩7,000 off$/)).toBeVisible();
});

test('a double tap on Take payment pays once', async ({ app, page }) => {
  const fixture = createLedgerFixture();
  const booking = fixture.book(50_000);
  await app.open({ salon: fixture.salon, url: `/booking/${booking.id}` });
  await app.tap('Complete');
  await page.getByRole('button', { name: 'Take payment' }).dblclick();
  await expect(app.text('Sale of ₩50,000 saved')).toBeVisible();
  expect(Object.values((await app.stored()).payments).flat()).toHaveLength(1);
});
