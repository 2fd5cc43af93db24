import type { Services } from '@/services';

import { keychainVault } from '../../adapters/keychainVault';
import { createPhoneServices } from '../../adapters/phoneServices';
import { transfers } from '../../adapters/transfers';
import { createDevAnalytics } from '../standIns/analytics';
import { cloudEnvironment, createDevCloud } from '../standIns/cloud';

export function createDevServices(): Services {
  const phone = createPhoneServices();
  return {
    ...phone,
    cloud: createDevCloud(phone.files, transfers, { ...cloudEnvironment, vault: keychainVault }),
    analytics: createDevAnalytics(cloudEnvironment.serverUrl),
  };
}
