import { allRows } from '@/rules/salon/queries';

import { createLedgerFixture } from '../support/ledger';
import { createSalon } from '../support/salon';
import { expect, test } from './support/app';

const getButton = (page, name) => page.getByRole('button', { name, exact: true }).last();

test('a double tap on Continue does not skip the hours step', async ({ app, page }) => {
  await app.open();
  await getButton(page, 'Continue').dblclick();
  await app.tap('Sunday', 'switch');
  await expect(app.text('Closed')).toBeVisible();
});

test('a double tap on a slot selects no service in the form', async ({ app, page }) => {
  await app.open({ salon: createSalon().salon, url: '/calendar' });
  await getButton(page, '10:00 – 11:00').dblclick();
  await expect(app.field('Price')).toHaveValue('0');
});

test('a double tap on Rebook does not save the new booking', async ({ app, page }) => {
  const fixture = createLedgerFixture();
  const { bookingId } = fixture.completeVisit(50_000);
  await app.open({ salon: fixture.salon, url: `/booking/${bookingId}` });
  await getButton(page, 'Rebook').dblclick();
  await getButton(page, 'Save').click({ trial: true });
  expect(allRows((await app.stored()).bookings)).toHaveLength(1);
});
