import { openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';

import { createDevice } from '../../adapters/device';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

beforeEach(() => {
  getLocales.mockReturnValue([
    { languageCode: 'vi', regionCode: 'BR', decimalSeparator: ',' },
    { languageCode: 'en', regionCode: 'US', decimalSeparator: '.' },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
});

test('the region and number format come from the first locale', () => {
  expect(createDevice()).toMatchObject({
    languages: ['vi', 'en'],
    region: 'BR',
    decimalMark: ',',
    uses24HourClock: true,
  });
});

test('null locale fields get defaults', () => {
  getLocales.mockReturnValue([{ languageCode: null, regionCode: null, decimalSeparator: null }]);
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);

  expect(createDevice()).toMatchObject({
    languages: [],
    region: undefined,
    decimalMark: '.',
    uses24HourClock: false,
  });
});

test.each([
  ['vn', 'VN'],
  ['419', '419'],
  ['EEA', undefined],
  ['', undefined],
])('region code %j gives region %j', (regionCode, expected) => {
  getLocales.mockReturnValue([{ languageCode: 'en', regionCode }]);

  expect(createDevice().region).toBe(expected);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
  [{}, true],
])('network state %j gives isOnline %s', async (networkState, expected) => {
  getNetworkStateAsync.mockResolvedValue(networkState);

  expect(await createDevice().isOnline()).toBe(expected);
});

test('call opens a tel: URL with only digits and a plus sign', async () => {
  openURL.mockResolvedValue(true);

  expect(await createDevice().call('+82 10-1234-5678')).toBe(true);
  expect(openURL).toHaveBeenLastCalledWith('tel:+821012345678');
});

test('call resolves false when the prompt is cancelled', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));

  expect(await createDevice().call('010-1234-5678')).toBe(false);
});
