import type { Services } from '@/services';

import { createPhoneServices } from '../../adapters/phoneServices';
import { createDevAnalytics } from '../standIns/analytics';
import { createDevCloud } from '../standIns/cloud';

export function createDevServices(): Services {
  const phone = createPhoneServices();
  return { ...phone, cloud: createDevCloud(phone.files), analytics: createDevAnalytics() };
}
