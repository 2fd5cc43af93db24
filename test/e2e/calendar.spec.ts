import { checkOut } from '@/rules/ledger/sale';
import { allRows } from '@/rules/salon/queries';

import { createBookingFixture, createHours } from '../support/bookings';
import { expect, test } from './support/app';
import { getServiceCheckbox, getSharedLines, getSlotButtons } from './support/calendar';

const TODAY = '2027-03-10';

/** Opens the calendar with Minji Kim booked today at 10:00–11:00. */
async function openCalendar(app, fixture = createBookingFixture()) {
  fixture.createBooking(`${TODAY}T10:00`);
  await app.open({ salon: fixture.salon, url: '/calendar' });
}

const getBookedStarts = async (app) =>
  allRows((await app.stored()).bookings)
    .filter(({ status }) => status === 'booked')
    .map(({ start }) => start)
    .sort();

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Playwright's touchscreen can only tap, so the touch events go through the DevTools protocol. */
async function swipeHorizontally(page, fromX, toX) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const stepCount = 8;
  await dispatchTouch('touchStart', [{ x: fromX, y: 520 }]);
  for (let step = 1; step <= stepCount; step++) {
    await dispatchTouch('touchMove', [{ x: fromX + ((toX - fromX) * step) / stepCount, y: 520 }]);
  }
  await dispatchTouch('touchEnd', []);
}

test.use({ hasTouch: true });

test.describe('navigation', () => {
  test('a swipe to the left shows the next day', async ({ app, page }) => {
    await openCalendar(app);
    await swipeHorizontally(page, 330, 60);
    await expect(page.getByRole('radio', { name: 'Thu 11 Mar' })).toBeChecked();
    await expect(getSlotButtons(page)).toHaveCount(23);
  });

  test('a swipe to the right shows the previous week', async ({ app, page }) => {
    await openCalendar(app);
    await app.tap('Week', 'radio');
    await swipeHorizontally(page, 60, 330);
    await expect(app.text('1 Mar – 7 Mar')).toBeVisible();
  });

  test('a jump to a distant date moves the day strip', async ({ app, page }) => {
    await openCalendar(app);
    await app.field('Go to date').fill('2028-02-29');
    await expect(page.getByRole('radio', { name: 'Tue 29 Feb', checked: true })).toBeInViewport();
  });

  test('Today returns from another date', async ({ app, page }) => {
    await openCalendar(app);
    await app.field('Go to date').fill('2027-05-20');
    await app.tap('Today');
    await expect(page.getByRole('radio', { name: 'Today', checked: true })).toBeInViewport();
    await expect(app.text('Minji Kim')).toBeVisible();
  });
});

test.describe('the week view', () => {
  test('positions each booking by its day, start and duration', async ({ app, page }) => {
    const fixture = createBookingFixture();
    fixture.createBooking('2027-03-14T11:00', ['extension']);
    await openCalendar(app, fixture);
    await app.tap('Week', 'radio');
    const oneHour = await getButton(page, /Minji Kim, Wed 10 Mar/).boundingBox();
    const twoHours = await getButton(page, /Minji Kim, Sun 14 Mar/).boundingBox();
    const sundayHeader = await getButton(page, 'Sun 14').boundingBox();
    expect(twoHours.x).toBeCloseTo(sundayHeader.x, -1);
    expect(twoHours.y).toBeCloseTo(oneHour.y + oneHour.height, -1);
    expect(twoHours.height).toBeCloseTo(oneHour.height * 2, -1);
  });

  test('a tap on free time books the slot at that position', async ({ app, page }) => {
    await openCalendar(app);
    await app.tap('Week', 'radio');
    const freeArea = getButton(page, /^Book Thu 11 Mar/);
    const hourHeight = (await freeArea.boundingBox()).height / 12;
    await freeArea.click({ position: { x: 20, y: hourHeight * 2.7 } });
    await expect(page.getByRole('radio', { name: '11:30 – 12:30' })).toBeChecked();
    await expect(page.getByRole('radio', { name: 'Thu 11 Mar' })).toBeChecked();
  });

  test('shares the remaining free times of the week', async ({ app }) => {
    const hours = createHours('10:00', '11:30', [4, 6]);
    await openCalendar(app, createBookingFixture({ hours }));
    await app.tap('Week', 'radio');
    await app.tap('Share free times');
    expect((await getSharedLines(app)).join('|')).toBe(
      'Thursday 11 March|10:00|10:30||Saturday 13 March|10:00|10:30',
    );
  });
});

test.describe('time off', () => {
  async function openTimeOffForm(app, kind) {
    await openCalendar(app);
    await app.tap(/Time off/);
    await app.tap('Add time off');
    await app.tap(kind, 'radio');
  }

  test('a weekly lunch removes its slots in later weeks', async ({ app, page }) => {
    await openTimeOffForm(app, 'Weekly');
    await app.field('Reason (optional)').fill('Lunch');
    await app.tap('Save');
    await app.tap('Back');
    await app.field('Go to date').fill('2027-03-24');
    await expect(getButton(page, /Lunch 12:00 – 13:00/)).toBeVisible();
    await expect(getSlotButtons(page)).toHaveCount(20);
  });

  test('whole days leave no slots', async ({ app, page }) => {
    await openTimeOffForm(app, 'Whole days');
    await app.field('First day').fill('2027-03-11');
    await app.field('Last day').fill('2027-03-12');
    await app.tap('Save');
    await app.tap('Back');
    await app.tap('Fri 12 Off', 'radio');
    await expect(app.text('No free slot of 1 h')).toBeVisible();
    await expect(getSlotButtons(page)).toHaveCount(0);
  });

  test('part of a day warns of an existing booking and keeps it', async ({ app, page }) => {
    await openTimeOffForm(app, 'Part of a day');
    await app.field('From').fill('10:30');
    await expect(app.text('1 booking is already there')).toBeInViewport();
    await app.tap('Save anyway');
    await expect(getButton(page, /Minji Kim/)).toBeVisible();
    expect(await getBookedStarts(app)).toEqual([`${TODAY}T10:00`]);
  });
});

test('a client can be created without leaving the booking form', async ({ app, page }) => {
  await openCalendar(app);
  await getServiceCheckbox(page, 'Gel Art').click();
  await app.tap('12:00 – 13:30');
  await app.tap('Find or add a client');
  await app.field('Name, phone, tag or note').fill('Ana Souza');
  await app.tap('Add “Ana Souza”');
  await app.tap('New client');
  await app.tap('Save');
  await expect(app.text('Send a confirmation')).toBeVisible();
  await app.tap('Back');
  await expect(getButton(page, /12:00 – 13:30 Ana Souza Gel Art/)).toBeVisible();
});

test('a move can be undone', async ({ app }) => {
  await openCalendar(app);
  await app.tap(/Minji Kim/);
  await app.tap('Move');
  await app.tap('Thu 11 Mar', 'radio');
  await app.tap('12:00 – 13:00', 'radio');
  await app.tap('Move here');
  await expect.poll(() => getBookedStarts(app)).toEqual(['2027-03-11T12:00']);
  await app.tap('Undo');
  await expect.poll(() => getBookedStarts(app)).toEqual([`${TODAY}T10:00`]);
});

test('repeat a booking around a clash, then cancel the rest', async ({ app }) => {
  const fixture = createBookingFixture();
  fixture.addBooking(fixture.addClient({ name: 'Ana Souza' }), '2027-04-07T10:30');
  await openCalendar(app, fixture);

  await test.step('the preview names the clash', async () => {
    await app.tap(/Minji Kim/);
    await app.tap('Repeat');
    await app.tap('More often');
    await expect(app.text('Every 2 weeks')).toBeVisible();
    await expect(app.text('Overlaps Ana Souza, 10:30 – 11:30.')).toBeVisible();
  });

  await test.step('the free dates are booked', async () => {
    await app.tap('Add 3 bookings');
    await expect(app.text('3 bookings added')).toBeVisible();
    expect(await getBookedStarts(app)).toEqual([
      '2027-03-10T10:00',
      '2027-03-24T10:00',
      '2027-04-07T10:30',
      '2027-04-21T10:00',
      '2027-05-05T10:00',
    ]);
  });

  await test.step('cancelling from the second date keeps the first', async () => {
    await app.tap('Back');
    await app.field('Go to date').fill('2027-03-24');
    await app.tap(/Minji Kim/);
    await app.tap('Cancel booking');
    await app.tap('Cancel this and the rest');
    await expect(app.text('3 bookings cancelled')).toBeVisible();
    expect(await getBookedStarts(app)).toEqual(['2027-03-10T10:00', '2027-04-07T10:30']);
  });
});

test('rebooking takes 2 taps from the completed booking', async ({ app }) => {
  const fixture = createBookingFixture();
  const { id, presetIds } = fixture.createBooking(`${TODAY}T10:00`, ['gelArt', 'removal']);
  fixture.run(checkOut, { bookingId: id, method: 'cash' });
  await app.open({ salon: fixture.salon, url: `/booking/${id}`, now: `${TODAY}T12:00` });

  await app.tap('Rebook');
  await app.tap('Save');

  await expect(app.text('Send a confirmation')).toBeVisible();
  const rebooking = allRows((await app.stored()).bookings).at(-1);
  expect(rebooking).toMatchObject({ start: '2027-03-31T10:00', status: 'booked', presetIds });
});
