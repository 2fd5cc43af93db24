import { act } from 'expo-router/testing-library';

import { saveTemplate } from '@/rules/message/templates';
import { allRows } from '@/rules/salon/queries';

import { renderApp, screen, tap, type } from '../support/renderApp';
import { createSalon, NOW } from '../support/salon';
import { addVisitor } from '../support/visits';

function deskWithAna() {
  const desk = createSalon();
  addVisitor(desk, { name: 'Ana $&', phone: '010-1234-5678' }, [30]);
  return desk;
}

test('from Home to a message, which counts only once it has left the app', async () => {
  const { services, stored } = await renderApp({ salon: deskWithAna().salon });
  const lastMessagedAt = async () => allRows((await stored()).clients)[0].lastMessagedAt;
  expect(screen.getByText('No bookings today')).toBeOnTheScreen();
  await tap(/^Overdue clients: 1/);
  await tap('Message Ana $&');

  services.sharing.composeSms
    .mockResolvedValueOnce('cancelled')
    .mockResolvedValueOnce('unavailable');
  await tap('Send SMS');
  await tap('Send SMS');
  expect(screen.getByText(/can’t send an SMS/)).toBeOnTheScreen();
  expect(await lastMessagedAt()).toBeUndefined();

  await tap('Share');
  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('Hi Ana $&!'));
  expect(await lastMessagedAt()).toBe(NOW);
  expect(screen.getByText('Messaged today')).toBeOnTheScreen();
});

test('her typing is not replaced unasked, and an unfilled placeholder is never sent', async () => {
  const desk = deskWithAna();
  desk.run(saveTemplate, { title: 'Parking', body: 'Park behind at {time}' });
  const { services } = await renderApp({ salon: desk.salon, url: '/follow-ups' });
  await tap('Message Ana $&');
  await type('Message text', 'My own words');
  await tap('Parking', 'radio');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('My own words')).toBeOnTheScreen();

  await tap('Parking', 'radio');
  await tap('Discard');
  await tap('Send SMS');
  expect(screen.getByText(/no booking to fill in \{time\}/)).toBeOnTheScreen();
  await type('Message text', 'Park behind at two');
  await tap('Send SMS');
  expect(services.sharing.composeSms.mock.calls).toEqual([['010-1234-5678', 'Park behind at two']]);
});

test('a refused permission turns the invitation into a way to the system’s settings', async () => {
  const notifications = { permission: 'undecided', answer: 'denied' };
  const { services } = await renderApp({
    salon: deskWithAna().salon,
    url: '/follow-ups',
    notifications,
  });
  await tap('Turn on notifications');
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  await tap('Open Settings');
  expect(services.device.openSettings).toHaveBeenCalled();
});

test('the notification opens Follow-ups from a cold start, and a second tap does not stack another', async () => {
  const notifications = { launchedByTap: true };
  const { services, router } = await renderApp({ salon: deskWithAna().salon, notifications });
  expect(await screen.findByText('9 days overdue')).toBeOnTheScreen();
  await act(async () => services.reminders.tap());
  await tap('Back');
  expect(router.getPathname()).toBe('/');
});
