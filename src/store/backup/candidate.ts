import type { PhotoFile } from '@/rules/backup/manifest';
import type { InvalidRow } from '@/rules/backup/repairChunk';
import type { FilePath } from '@/services/files';
import type { LocalTime } from '@/types/primitives';
import type { Salon } from '@/types/salon';

/** A validated salon that replaces the open one if the user confirms. */
export interface Candidate {
  salon: Salon;
  takenAt?: LocalTime;
  /** The original rows that are repaired in, or omitted from, `salon`. */
  invalidRows?: InvalidRow[];
  /** From a zip: its photos, still in the cache. A device copy's photos are already in place. */
  unpacked?: (PhotoFile & { path: FilePath })[];
  /** From the cloud: that copy's `uploadedAt`. */
  cloudCopy?: string;
  /** From storage that failed to load: what was unreadable, and the daily copy that replaced it. */
  lost?: { records: boolean; settings: boolean; fallbackTakenAt?: LocalTime };
}
