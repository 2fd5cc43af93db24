import type { PhotoFile } from '@/rules/backup/dataFile';
import type { FilePath } from '@/services/files';
import type { LocalTime } from '@/types/primitives';
import type { Salon } from '@/types/salon';

/** A salon that has been read and checked, and waits for her word to replace the open one. */
export interface Candidate {
  salon: Salon;
  takenAt?: LocalTime;
  /** From a zip: its photos, still in the cache. A copy on the phone has its photos in place. */
  unpacked?: (PhotoFile & { path: FilePath })[];
  /** From the cloud: that copy's `uploadedAt`. */
  cloudCopy?: string;
  /** From storage that would not open: what could not be read. */
  lost?: { records: boolean; settings: boolean };
}
