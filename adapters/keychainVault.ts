import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SessionVault } from '@/services/cloud';

const service = 'topcoat-cloud';

export const keychainVault: SessionVault = {
  async read() {
    // Android cannot decrypt an entry that came over from another phone. She signs in again.
    const entry = await getGenericPassword({ service }).catch(() => undefined);
    return entry ? entry.password : undefined;
  },
  async write(token) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const stored = await setGenericPassword('session', token, { service, accessible });
    if (!stored) throw new Error('The keychain did not take the session');
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
