import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services';
import { wallClockOf } from '@/utils/days';

/** The services whose libraries run in a browser as well as on a phone. */
export const createCommonServices = (): Pick<
  Services,
  'storage' | 'deviceNotes' | 'clock' | 'newId'
> => ({
  // The package's default export is the old store: capped at 6 MB on Android, not atomic on iOS.
  storage: createAsyncStorage('topcoat-salon'),
  deviceNotes: createAsyncStorage('topcoat-device'),
  clock: { now: () => wallClockOf(new Date()) },
  newId: () => randomUUID(),
});
