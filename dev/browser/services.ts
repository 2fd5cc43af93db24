import type { Services } from '@/services';

import { createCommonServices } from '../../adapters/commonServices';
import { createDevAnalytics } from '../standIns/analytics';
import { createDevCloud } from '../standIns/cloud';
import { createBrowserBackupServices } from './backup';
import { cloudOptions } from './cloudOptions';
import { createBrowserContacts } from './contacts';
import { DateTimeEntry } from './DateTimeEntry';
import { createBrowserDevice } from './device';
import { files } from './files';
import { createBrowserPhotos } from './photos';
import { createBrowserPrinter } from './printer';
import { createBrowserReminders } from './reminders';
import { sharing } from './sharing';
import { transfers } from './transfers';
import { createBrowserViewCapture } from './viewCapture';

export const createDevServices = (): Services => ({
  ...createCommonServices(),
  device: createBrowserDevice(),
  DateTimeEntry,
  files,
  sharing,
  photos: createBrowserPhotos(),
  viewCapture: createBrowserViewCapture(),
  reminders: createBrowserReminders(),
  printer: createBrowserPrinter(),
  contacts: createBrowserContacts(),
  backup: createBrowserBackupServices(),
  cloud: createDevCloud(files, transfers, cloudOptions),
  analytics: createDevAnalytics(cloudOptions.serverUrl),
});
