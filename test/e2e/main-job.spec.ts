import { allRows } from '@/rules/salon/queries';

import { createSalon } from '../support/salon';
import { addVisitor } from '../support/visits';
import { expect, test } from './support/app';
import { getServiceCheckbox, getSharedLines, getSlotButtons } from './support/calendar';

const PRESET_NAMES = ['Basic Gel', 'Gel Art', 'Extension', 'Care', 'Removal', 'Pedicure'];

async function finishOnboarding(app) {
  await app.tap('Continue');
  await app.tap('Open my salon');
  await expect(app.text('No bookings today')).toBeVisible();
}

test('onboard, add a client, book, check out, and find everything after a restart', async ({
  app,
  page,
}) => {
  await test.step('onboard', async () => {
    await app.open();
    await finishOnboarding(app);
  });

  await test.step('add a client with a caution', async () => {
    await app.openTab('Clients');
    await app.tap('New client');
    await app.field('Name').fill('Minji Kim');
    await app.field('Phone').fill('010-1234-5678');
    await app.tap('Add HEMA allergy');
    await app.tap('Save');
    await expect(page.getByRole('button', { name: 'Book', exact: true })).toBeVisible();
    await app.tap('Back');
  });

  await test.step('book two services at an edited price', async () => {
    await app.openTab('Calendar');
    await app.tap('10:00 – 11:00');
    await app.tap(/Minji Kim/);
    await expect(app.text('HEMA allergy')).toBeVisible();
    await getServiceCheckbox(page, 'Basic Gel').click();
    await getServiceCheckbox(page, 'Removal').click();
    await expect(app.field('Price')).toHaveValue('45.00');
    await app.field('Price').fill('42.50');
    await app.tap('Save');
    await expect(app.text('Send a confirmation')).toBeVisible();
    await expect(app.text('10:00 – 11:30')).toBeVisible();
  });

  await test.step('check out by card', async () => {
    await app.tap('Complete');
    await app.tap(/Card/, 'radio');
    await app.tap('Take payment');
    await expect(app.text('Completed')).toBeVisible();
    await expect(app.text('Sale of £42.50 saved')).toBeVisible();
  });

  await test.step('restart', async () => {
    await app.tap('Back');
    await app.openTab('Home');
    await page.reload();
  });

  await test.step('Home shows the income', async () => {
    await expect(page.getByRole('button', { name: /Today’s income/ })).toContainText('£42.50');
  });

  await test.step('the calendar shows the booking, its time taken, and its payment', async () => {
    await app.openTab('Calendar');
    await expect(getSlotButtons(page).nth(1)).toHaveAccessibleName('11:30 – 12:30');
    await app.tap(/10:00 – 11:30.*Minji Kim/);
    await expect(page.getByRole('button', { name: 'Rebook' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Paid £42.50' })).toBeVisible();
    await app.tap('Back');
  });

  await test.step('the client page shows the phone, the caution and the visit', async () => {
    await app.openTab('Clients');
    await app.tap(/Minji Kim/);
    await expect(app.text('010-1234-5678')).toBeVisible();
    await expect(app.text('HEMA allergy')).toBeVisible();
    await expect(app.text(/Basic Gel.*Removal/)).toBeVisible();
  });

  await test.step('storage holds one payment and one stamp', async () => {
    const salon = await app.stored();
    expect(allRows(salon.payments)).toMatchObject([{ gross: 4250, paid: 4250, method: 'card' }]);
    expect(allRows(salon.stampCards)).toMatchObject([{ stamps: 1 }]);
  });
});

test('acceptance check 1: onboarding leaves six presets and no clients', async ({ app, page }) => {
  await app.open();
  await finishOnboarding(app);
  await app.openTab('Clients');
  await expect(app.text('No clients yet')).toBeVisible();
  await app.openTab('Settings');
  await app.tap(/Service presets/);
  await expect(page.getByRole('button', { name: /£/ })).toContainText(PRESET_NAMES);
  await expect(page.getByRole('button', { name: /£/ })).toHaveCount(6);
});

test('acceptance check 2: the last 90-minute slot starts at 19:30', async ({ app, page }) => {
  await app.open({ salon: createSalon().salon });
  await app.openTab('Calendar');
  await getServiceCheckbox(page, 'Gel Art').click();
  await expect(getSlotButtons(page).last()).toHaveAccessibleName('19:30 – 21:00');
});

test('acceptance check 3: 10:30 is blocked by a booking at 10:00–11:00', async ({ app, page }) => {
  const fixture = createSalon();
  fixture.addBooking(fixture.addClient({ name: 'Minji Kim' }), '2027-03-10T10:00');
  fixture.addClient({ name: 'Ana Souza' });
  await app.open({ salon: fixture.salon });
  await app.tap('Add booking');
  await app.tap(/Ana Souza/);
  await getServiceCheckbox(page, 'Basic Gel').click();
  await app.field('Other time').fill('10:30');
  await app.tap('Save');
  await expect(app.text('Overlaps Minji Kim, 10:00 – 11:00.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'New booking' })).toBeVisible();
  expect(allRows((await app.stored()).bookings)).toHaveLength(1);
});

test('acceptance check 4: closing at 22:00 is saved as 21:00', async ({ app, page }) => {
  const hours = Array(7).fill({ open: true, from: '09:00', to: '18:00' });
  await app.open({ salon: createSalon({ hours }).salon, url: '/settings' });
  await app.tap(/Business hours/);
  await app.field('Monday, Closes').fill('22:00');
  await expect(app.text('Saved as 21:00')).toBeVisible();
  await app.tap('Save');
  await expect(page).toHaveURL('/settings');
  expect((await app.stored()).settings.hours[0].to).toBe('21:00');
});

test('acceptance check 9: a Korean 11-digit phone number is accepted', async ({ app, page }) => {
  await app.open({ salon: createSalon().salon, url: '/clients' });
  await app.tap('New client');
  await app.field('Name').fill('김민지');
  await app.field('Phone').fill('010-1234-5678');
  await app.tap('Save');
  await expect(page.getByRole('button', { name: 'Call' })).toBeEnabled();
  expect(allRows((await app.stored()).clients)).toMatchObject([{ phone: '010-1234-5678' }]);
});

test('acceptance check 12: Japanese is still the language after a restart', async ({
  app,
  page,
}) => {
  await app.open({ salon: createSalon().salon, url: '/settings' });
  await app.tap(/Language/);
  await app.tap('日本語', 'radio');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(page.getByRole('heading', { name: '設定', exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'ホーム' })).toBeVisible();
});

test.describe('from Home', () => {
  /** The client's last visit, a Gel Art, was one revisit interval ago. */
  function createSalonWithRegular() {
    const fixture = createSalon();
    addVisitor(fixture, { name: 'Ana Souza' }, [21], { services: [fixture.service('gelArt')] });
    return fixture.salon;
  }

  const getLatestBooking = async (app) => allRows((await app.stored()).bookings).at(-1);

  test('checkout takes 2 taps', async ({ app }) => {
    const fixture = createSalon();
    fixture.addBooking(fixture.addClient(), '2027-03-10T10:00');
    await app.open({ salon: fixture.salon, now: '2027-03-10T11:05' });

    await app.tap('Complete');
    await app.tap('Take payment');

    await expect(app.text('Sale of ₩50,000 saved')).toBeVisible();
    expect(await getLatestBooking(app)).toMatchObject({ status: 'completed' });
  });

  test('booking a regular takes 4 taps', async ({ app }) => {
    await app.open({ salon: createSalonWithRegular() });

    await app.openTab('Calendar');
    await app.tap('11:00 – 12:00');
    await app.tap(/Ana Souza/);
    await app.tap('Save');

    await expect(app.text('Send a confirmation')).toBeVisible();
    expect(await getLatestBooking(app)).toMatchObject({ start: '2027-03-10T11:00', price: 70_000 });
  });

  test('booking a regular on another day takes 5 taps', async ({ app }) => {
    await app.open({ salon: createSalonWithRegular() });

    await app.openTab('Calendar');
    await app.tap('Fri 12 Mar', 'radio');
    await app.tap('11:00 – 12:00');
    await app.tap(/Ana Souza/);
    await app.tap('Save');

    await expect(app.text('Send a confirmation')).toBeVisible();
    expect(await getLatestBooking(app)).toMatchObject({ start: '2027-03-12T11:00' });
  });

  test('sharing free times takes 2 taps', async ({ app }) => {
    const fixture = createSalon();
    fixture.addBooking(fixture.addClient(), '2027-03-10T18:30');
    await app.open({ salon: fixture.salon, now: '2027-03-10T16:40' });

    await app.openTab('Calendar');
    await app.tap('Share free times');

    const expectedLines = ['Wednesday 10 March', '17:00', '17:30', '19:30', '20:00'];
    expect(await getSharedLines(app)).toEqual(expectedLines);
  });
});
