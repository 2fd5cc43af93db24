import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import * as salonNameCard from '@/components/settings/SalonNameCard';

import { renderApp, screen, tap, type } from '../support/renderApp';
import { createSalon } from '../support/salon';

const UNSAVED_TITLE = 'Your last change isn’t saved yet';

const renderSettings = () => renderApp({ salon: createSalon().salon, url: '/settings' });

afterEach(() => jest.restoreAllMocks());

test('a failed save shows a banner until a retry succeeds', async () => {
  const { services, stored } = await renderSettings();
  const setMany = jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('ENOSPC'));
  await tap('Dark', 'radio');
  expect(screen.getByText(UNSAVED_TITLE)).toBeOnTheScreen();

  setMany.mockRestore();
  await act(() => jest.advanceTimersByTimeAsync(4000));
  expect(screen.queryByText(UNSAVED_TITLE)).toBeNull();
  expect((await stored()).settings.theme).toBe('dark');
});

test('a render error shows the crash screen, and a retry returns to the app', async () => {
  await renderApp({ salon: createSalon().salon });
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const renderCard = jest.spyOn(salonNameCard, 'SalonNameCard').mockImplementation(() => {
    throw new Error('Render failure');
  });
  await tap('Settings', 'tab');
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();

  renderCard.mockRestore();
  await tap('Try again');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('closing a sheet with unsaved input asks first and keeps the input', async () => {
  await renderSettings();
  await tap(/Name your salon/);
  await type('Salon name', 'Luna');
  await tap('Close');
  await tap('Keep editing');

  expect(screen.getByDisplayValue('Luna')).toBeOnTheScreen();
});

test('an unknown route shows the not-found screen', async () => {
  await renderApp({ salon: createSalon().salon, url: '/no-such-route' });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the hardware back button closes a sheet', async () => {
    await renderSettings();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await tap(/Name your salon/);
    const [, handleBackPress] = addListener.mock.calls.at(-1);
    await act(async () => expect(handleBackPress()).toBe(true));

    expect(screen.queryByLabelText('Salon name')).toBeNull();
  });
}
