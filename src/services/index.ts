import type { Analytics } from './analytics';
import type { BackupServices } from './backup';
import type { Clock } from './clock';
import type { Cloud } from './cloud';
import type { Contacts } from './contacts';
import type { DateTimeEntry } from './dateTimeEntry';
import type { Device } from './device';
import type { Files } from './files';
import type { Photos } from './photos';
import type { Printer } from './printer';
import type { Reminders } from './reminders';
import type { Sharing } from './sharing';
import type { KeyValueStorage } from './storage';
import type { ViewCapture } from './viewCapture';

/** Everything outside the app. An entry point hands these in. */
export interface Services {
  /** Holds the salon and nothing else. */
  storage: KeyValueStorage;
  /** Small facts about this phone that a backup must not carry to another. */
  deviceNotes: KeyValueStorage;
  clock: Clock;
  newId: () => string;
  device: Device;
  DateTimeEntry: DateTimeEntry;
  files: Files;
  sharing: Sharing;
  photos: Photos;
  viewCapture: ViewCapture;
  reminders: Reminders;
  printer: Printer;
  contacts: Contacts;
  backup: BackupServices;
  cloud: Cloud;
  analytics: Analytics;
}
