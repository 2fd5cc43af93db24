import { createSalon } from '../support/salon';
import { addVisitor } from '../support/visits';
import { expect, test } from './support/app';

function salonWithFollowUps() {
  const desk = createSalon();
  addVisitor(desk, { name: 'Minji Kim', phone: '010-1234-5678' }, [30]);
  addVisitor(desk, { name: 'Sora Han', birthday: '03-12' }, [18]);
  const yuna = addVisitor(desk, { name: 'Yuna Park', phone: '010-2000-0000' }, [30]);
  desk.addBooking(yuna, '2027-03-11T14:30');
  return desk.salon;
}

const overdueTile = (page) => page.getByRole('button', { name: /^Overdue clients/ });

test('acceptance check 5: a client last seen 30 days ago is in Follow-ups, three taps from a message', async ({
  app,
  page,
}) => {
  await app.open({ salon: salonWithFollowUps() });
  await overdueTile(page).click();
  await expect(page.getByRole('button', { name: /^Minji Kim/ })).toContainText('9 days overdue');
  await expect(app.text('Yuna Park')).toBeHidden();
  await app.tap('Message Minji Kim');
  await expect(page.getByRole('radio', { name: 'Revisit' })).toBeChecked();
  await app.tap('Send SMS');

  await expect(app.phonePanel).toContainText('SMS to 010-1234-5678');
  await expect(app.phonePanel).toContainText('Hi Minji Kim! It’s about time for a fresh set.');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(app.text('Messaged today')).toBeVisible();
});

test('tomorrow’s reminder takes one tap, in the message language, and is marked', async ({
  app,
  page,
}) => {
  await app.open({ salon: salonWithFollowUps(), url: '/follow-ups' });
  await app.tap('Message templates');
  await app.tap(/^Message language/);
  await app.tap('Português', 'radio');
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.tap('Back');
  await app.tap('Share', 'radio');

  await app.tap('Remind Yuna Park');
  await expect(app.phonePanel).toContainText('Share sheet');
  await expect(app.phonePanel).toContainText('quinta-feira, 11 de março, às 14:30');
  await expect(page.getByRole('button', { name: 'Message Yuna Park' })).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await page.reload();
  await expect(app.text('Reminded')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Share' })).toBeChecked();
});

test('an edited template previews as she types, refuses a slip, and is what gets sent', async ({
  app,
  page,
}) => {
  await app.open({ salon: salonWithFollowUps(), url: '/follow-ups' });
  await app.tap('Message templates');
  await app.tap(/^Birthday/);
  await app.field('Message text').fill('Cake for {nmae}');
  await app.tap('Save');
  await expect(app.text('{nmae} can’t be filled in.')).toBeVisible();

  await app.field('Message text').fill('Cake for !');
  await page.keyboard.press('ArrowLeft');
  await app.tap('Insert Name');
  await expect(app.text('Cake for Emma!')).toBeVisible();
  await app.tap('Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.tap('Back');
  await app.tap('Message Sora Han');
  await expect(app.field('Message text')).toHaveValue('Cake for Sora Han!');
  await app.field('Message text').fill('Cake for you!');
  await app.tap('Copy');
  await expect(app.phonePanel).toContainText('Cake for you!');
});

test('turning on the daily reminder schedules each day’s own counts at her time', async ({
  app,
}) => {
  await app.open({ salon: salonWithFollowUps(), url: '/reminder' });
  await app.tap('Turn on notifications');
  await expect(app.text('Notifications are on')).toBeVisible();
  await expect(app.phonePanel).toContainText('2027-03-10 10:00 1 client is overdue');

  await app.field('Reminder time').fill('18:15');
  await expect(app.phonePanel).toContainText(
    '2027-03-12 18:15 2 clients are overdue · Birthday today: Sora Han',
  );
});

test('with notifications denied, Follow-ups says so and leads to the system’s settings', async ({
  app,
}) => {
  await app.open({ salon: salonWithFollowUps(), url: '/follow-ups?notifications=denied' });
  await expect(app.text('Notifications are off')).toBeVisible();
  await app.tap('Open Settings');
  await expect(app.phonePanel).toContainText('System settings');
});

test('a launch from the notification opens Follow-ups, with Home behind it', async ({ app }) => {
  await app.open({ salon: salonWithFollowUps(), url: '/?notifications=tapped' });
  await expect(app.text('Overdue for a visit')).toBeVisible();
  await app.tap('Back');
  await expect(app.text('Good morning')).toBeVisible();
});

test('a long list of overdue clients scrolls to its end', async ({ app, page }) => {
  const desk = createSalon();
  for (let late = 1; late <= 130; late++) addVisitor(desk, { name: `Client ${late}` }, [21 + late]);
  await app.open({ salon: desk.salon, url: '/follow-ups' });
  await app.tap('Show all (130)');
  await app.text('6 days overdue').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.text('130 days overdue')).toBeVisible({ timeout: 1000 });
  }).toPass();
  expect(await page.getByRole('button', { name: /^Message Client/ }).count()).toBeLessThan(50);
});

test('Home shows who is next with her cautions, and turns over at midnight', async ({
  app,
  page,
}) => {
  const desk = createSalon();
  desk.addBooking(desk.addClient({ cautionTags: ['HEMA allergy'] }), '2027-03-10T09:30');
  addVisitor(desk, { name: 'Sora Han', birthday: '03-11' }, [21]);
  await app.open({ salon: desk.salon });
  await expect(app.text('Next client')).toBeVisible();
  await expect(app.text('HEMA allergy')).toBeVisible();
  await expect(overdueTile(page)).toHaveAccessibleName(/: 0\./);

  await page.clock.setSystemTime(await page.evaluate(() => Date.parse('2027-03-11T00:01')));
  await expect(app.text('No bookings today')).toBeVisible();
  await expect(app.text('Needs checkout')).toBeVisible();
  await expect(overdueTile(page)).toHaveAccessibleName(/: 1\./);
  await expect(page.getByRole('button', { name: 'Birthdays today: 1. Sora Han' })).toBeVisible();
});
