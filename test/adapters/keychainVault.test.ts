import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { keychainVault } from '../../adapters/keychainVault';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'topcoat-cloud';

test('read returns the stored token', async () => {
  getGenericPassword.mockResolvedValue({ service, username: 'session', password: 'token' });
  expect(await keychainVault.read()).toBe('token');
  expect(getGenericPassword).toHaveBeenCalledWith({ service });
});

test('read returns undefined if there is no entry', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await keychainVault.read()).toBeUndefined();
});

test('read returns undefined if the entry cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValue(new Error('E_CRYPTO_FAILED'));
  expect(await keychainVault.read()).toBeUndefined();
});

test('write stores the token for this device only', async () => {
  setGenericPassword.mockResolvedValue({ service, storage: 'keychain' });
  await keychainVault.write('token');
  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('write rejects if the keychain returns false', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(keychainVault.write('token')).rejects.toThrow();
});

test("clear resets only the app's own service", async () => {
  await keychainVault.clear();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
