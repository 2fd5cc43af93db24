import { act } from 'expo-router/testing-library';

import { createLedgerFixture } from '../support/ledger';
import { pickDateTime, renderApp, screen, tap } from '../support/renderApp';
import { createSalon } from '../support/salon';
import { addVisitor } from '../support/visits';

test('a debt replaces the empty state', async () => {
  const fixture = createLedgerFixture();
  fixture.completeVisit(50_000, { later: 10_000 });
  await renderApp({ salon: fixture.salon, url: '/follow-ups' });
  expect(screen.getByText('Owes ₩10,000')).toBeOnTheScreen();
  expect(screen.queryByText('All caught up')).toBeNull();
});

test('the Owed filter lists only debts', async () => {
  const fixture = createLedgerFixture();
  fixture.completeVisit(50_000, { later: 10_000 });
  addVisitor(fixture, { name: 'Overdue client' }, [30]);
  await renderApp({ salon: fixture.salon, url: '/follow-ups' });
  await tap('Owed 1', 'radio');
  expect(screen.getByText('Owes ₩10,000')).toBeOnTheScreen();
  expect(screen.queryByText('Overdue client')).toBeNull();
});

test('denying the permission request shows the settings banner', async () => {
  const notifications = { permission: 'undecided', answer: 'denied' };
  await renderApp({ salon: createSalon().salon, url: '/follow-ups', notifications });
  await tap('Turn on notifications');
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('a new reminder time is stored', async () => {
  const { stored } = await renderApp({ salon: createSalon().salon, url: '/reminder' });
  await pickDateTime('Reminder time', '18:15');
  expect((await stored()).settings.reminderTime).toBe('18:15');
});

test('a cold-start notification tap opens Follow-ups', async () => {
  await renderApp({ salon: createSalon().salon, notifications: { launchedByTap: true } });
  expect(await screen.findByRole('heading', { name: 'Follow-ups' })).toBeOnTheScreen();
});

test('a second notification tap does not push another Follow-ups screen', async () => {
  const { services, router } = await renderApp({ salon: createSalon().salon });
  await act(async () => services.reminders.tap());
  await act(async () => services.reminders.tap());
  await tap('Back');
  expect(router.getPathname()).toBe('/');
});

test('a gap suggestion opens the booking form with the client, service and time', async () => {
  const fixture = createSalon();
  const client = addVisitor(fixture, { name: 'Ana' }, [49, 28], { at: '15:00' });
  const { router } = await renderApp({ salon: fixture.salon, url: '/calendar' });
  await tap(/^Fill this gap/);
  await tap('Book Ana');
  expect(router.getSearchParams()).toMatchObject({
    clientId: client.id,
    presetIds: fixture.service('basicGel').presetId,
    start: '2027-03-10T15:00',
  });
});
