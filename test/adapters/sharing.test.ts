import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Share } from 'react-native';

import { sharing } from '../../adapters/sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock('../../adapters/files', () => ({ getFile: (path) => ({ uri: `file:///${path}` }) }));

beforeEach(() => {
  jest.clearAllMocks();
  isAvailableAsync.mockResolvedValue(true);
});

test.each([
  ['sharedAction', true],
  ['dismissedAction', false],
])('shareText maps %s to %s', async (action, expected) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action });

  expect(await sharing.shareText('10:00')).toBe(expected);
  expect(share).toHaveBeenCalledWith({ message: '10:00' });
});

test('shareFile passes the file URI and MIME type', async () => {
  await sharing.shareFile('cache/report.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/report.csv', { mimeType: 'text/csv' });
});

test('shareFile rejects when the share sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));

  await expect(sharing.shareFile('cache/report.csv', 'text/csv')).rejects.toThrow('Another share');
});

test.each([
  ['sent', 'opened'],
  ['unknown', 'opened'],
  ['cancelled', 'cancelled'],
])('composeSms maps the result %s to %s', async (result, expected) => {
  sendSMSAsync.mockResolvedValue({ result });

  expect(await sharing.composeSms('010-1234-5678', 'Hello')).toBe(expected);
  expect(sendSMSAsync).toHaveBeenCalledWith('010-1234-5678', 'Hello');
});

test('composeSms is unavailable without telephony', async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await sharing.composeSms('010-1234-5678', 'Hello')).toBe('unavailable');
  expect(sendSMSAsync).not.toHaveBeenCalled();
});

test('composeSms is unavailable without an SMS app', async () => {
  sendSMSAsync.mockRejectedValue(new Error('No messaging application available'));

  expect(await sharing.composeSms('010-1234-5678', 'Hello')).toBe('unavailable');
});

test('copyText writes the clipboard', async () => {
  await sharing.copyText('Hello');

  expect(setStringAsync).toHaveBeenCalledWith('Hello');
});
