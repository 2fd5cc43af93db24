import type { Device } from '@/services/device';

import { createDevice } from '../../adapters/device';
import { showOnPhonePanel } from './phonePanel';

export const createBrowserDevice = (): Device => ({
  ...createDevice(),
  openSettings: async () => showOnPhonePanel('System settings', "Opens Topcoat's permissions"),
  async call(phone) {
    showOnPhonePanel('Call', phone);
    return true;
  },
});
