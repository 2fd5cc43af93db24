import { allRows } from '@/rules/salon/queries';

import { createSalon } from '../support/salon';
import { addVisitor } from '../support/visits';
import { expect, test } from './support/app';

/** Minji is overdue, Sora's birthday is in two days, and Yuna is booked for tomorrow. */
function createFollowUpSalon() {
  const fixture = createSalon();
  addVisitor(fixture, { name: 'Minji Kim', phone: '010-1234-5678' }, [30]);
  addVisitor(fixture, { name: 'Sora Han', birthday: '03-12' }, [20]);
  const yuna = addVisitor(fixture, { name: 'Yuna Park', phone: '010-2000-0000' }, [3]);
  fixture.addBooking(yuna, '2027-03-11T14:30');
  return fixture.salon;
}

test.describe('messages', () => {
  test.beforeEach(({ app }) => app.open({ salon: createFollowUpSalon(), url: '/follow-ups' }));

  test('the edited text is sent', async ({ app }) => {
    await app.tap('Message Sora Han');
    await app.field('Message text').fill('Cake for you!');
    await app.tap('Copy');
    await expect(app.phonePanel).toContainText('Cake for you!');
  });

  test('the last message date survives a reload', async ({ app, page }) => {
    await app.tap('Message Minji Kim');
    await app.tap('Send SMS');
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.reload();
    await expect(page.getByRole('button', { name: /^Minji Kim/ })).toContainText('Messaged today');
  });

  test('one tap sends a reminder for tomorrow and marks the booking', async ({ app, page }) => {
    await app.tap('Remind Yuna Park');
    await expect(app.phonePanel).toContainText('Basic Gel on Thursday 11 March at 14:30');
    await expect(page.getByRole('button', { name: /^Yuna Park/ })).toContainText('Reminded');
  });

  test('the reminder channel survives a reload', async ({ app, page }) => {
    await app.tap('Share', 'radio');
    await app.tap('Remind Yuna Park');
    await expect(app.phonePanel).toContainText('Share sheet');
    await page.reload();
    await expect(page.getByRole('radio', { name: 'Share' })).toBeChecked();
  });

  test('the message language can differ from the app language', async ({ app, page }) => {
    await app.tap('Message templates');
    await app.tap(/^Message language/);
    await app.tap('Português', 'radio');
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.tap('Back');

    await app.tap('Remind Yuna Park');
    await expect(app.phonePanel).toContainText('quinta-feira, 11 de março, às 14:30');
  });

  test('an edited template is used for the next message', async ({ app, page }) => {
    await test.step('insert a placeholder at the caret and check the preview', async () => {
      await app.tap('Message templates');
      await app.tap(/^Birthday/);
      await app.field('Message text').fill('Cake for !');
      await page.keyboard.press('ArrowLeft');
      await app.tap('Insert Name');
      await expect(app.text('Cake for Emma!')).toBeVisible();
      await app.tap('Save');
      await expect(page.getByRole('dialog')).toBeHidden();
      await app.tap('Back');
    });

    await app.tap('Message Sora Han');
    await expect(app.field('Message text')).toHaveValue('Cake for Sora Han!');
  });
});

test.describe('the daily reminder', () => {
  test('schedules each day with its own counts at the chosen time', async ({ app }) => {
    await app.open({ salon: createFollowUpSalon(), url: '/reminder' });
    await app.field('Reminder time').fill('18:15');
    await app.tap('Turn on notifications');

    await expect(app.phonePanel).toContainText(
      [
        '2027-03-11 18:15 1 client is overdue',
        '2027-03-12 18:15 2 clients are overdue · Birthday today: Sora Han',
      ].join('\n'),
    );
  });

  test('a denied permission shows a banner that opens the system settings', async ({ app }) => {
    await app.open({ salon: createFollowUpSalon(), url: '/follow-ups?notifications=denied' });
    await expect(app.text('Notifications are off')).toBeVisible();
    await app.tap('Open Settings');
    await expect(app.phonePanel).toContainText('System settings');
  });

  test('a cold-start tap opens Follow-ups on top of Home', async ({ app }) => {
    await app.open({ salon: createFollowUpSalon(), url: '/?notifications=tapped' });
    await expect(app.text('Overdue for a visit')).toBeVisible();
    await app.tap('Back');
    await expect(app.text('Good morning')).toBeVisible();
  });
});

test.describe('the gap left by a cancellation', () => {
  test.beforeEach(async ({ app }) => {
    const fixture = createSalon();
    addVisitor(fixture, { name: 'Ana', phone: '010-1234-5678' }, [70, 49, 28], { at: '15:00' });
    addVisitor(fixture, { name: 'Long service' }, [30], { services: [fixture.service('gelArt')] });
    const bookedClient = addVisitor(fixture, { name: 'Already booked' }, [30]);
    fixture.addBooking(bookedClient, '2027-03-10T14:00');
    fixture.addBooking(bookedClient, '2027-03-10T16:00');
    const { id } = fixture.addBooking(fixture.addClient(), '2027-03-10T15:00', {
      status: 'cancelled',
    });
    await app.open({ salon: fixture.salon, url: `/booking/${id}` });
    await app.tap('Fill this gap');
  });

  test('suggests only the due, unbooked client whose service fits', async ({ page }) => {
    const messageButtons = page.getByRole('dialog').getByRole('button', { name: /^Message/ });
    await expect(messageButtons).toHaveCount(1);
    await expect(messageButtons).toHaveAccessibleName('Message Ana');
  });

  test('gives the reasons for a suggestion', async ({ page }) => {
    await expect(page.getByRole('dialog')).toContainText(
      /7 days overdue.*Usually on a Wednesday.*Usually around 15:00/,
    );
  });

  test('fills the time into the message', async ({ app }) => {
    await app.tap('Message Ana');
    await app.tap('Send SMS');
    await expect(app.phonePanel).toContainText('a free spot on Wednesday 10 March at 15:00');
  });

  test('prefills the booking form', async ({ app }) => {
    await app.tap('Book Ana');
    await app.tap(/^Save/);
    await expect(app.text('Booked')).toBeVisible();

    const { clients, bookings } = await app.stored();
    const { id: clientId } = allRows(clients).find(({ name }) => name === 'Ana');
    expect(allRows(bookings).at(-1)).toMatchObject({ clientId, start: '2027-03-10T15:00' });
  });
});

test('the overdue list loads further pages on scroll', async ({ app, page }) => {
  const fixture = createSalon();
  for (let days = 1; days <= 130; days++) addVisitor(fixture, {}, [21 + days]);
  await app.open({ salon: fixture.salon, url: '/follow-ups' });
  await app.tap('Show all (130)');
  await app.text(/^6 days overdue/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.text('130 days overdue')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('Home updates at midnight', async ({ app, page }) => {
  const fixture = createSalon();
  fixture.addBooking(fixture.addClient(), '2027-03-10T09:30');
  addVisitor(fixture, { name: 'Sora Han', birthday: '03-11' }, [21]);
  await app.open({ salon: fixture.salon });
  await expect(page.getByRole('button', { name: '0 Overdue clients' })).toBeVisible();

  await page.clock.setSystemTime(await page.evaluate(() => Date.parse('2027-03-11T00:01')));

  await expect(app.text('No bookings today')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Needs checkout' })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 Overdue clients' })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 Birthdays today Sora Han' })).toBeVisible();
});
