import type { Services } from '@/services';

import { createBackupServices } from './backup';
import { createCommonServices } from './commonServices';
import { createContacts } from './contacts';
import { DateTimeEntry } from './DateTimeEntry';
import { createDevice } from './device';
import { files } from './files';
import { createPhotos } from './photos';
import { createPrinter } from './printer';
import { createReminders } from './reminders';
import { sharing } from './sharing';
import { createViewCapture } from './viewCapture';

/** Everything that the phone itself provides; the entry adds what needs a server. */
export const createPhoneServices = (): Omit<Services, 'cloud' | 'analytics'> => ({
  ...createCommonServices(),
  device: createDevice(),
  DateTimeEntry,
  files,
  sharing,
  photos: createPhotos(),
  viewCapture: createViewCapture(),
  reminders: createReminders(),
  printer: createPrinter(),
  contacts: createContacts(),
  backup: createBackupServices(),
});
