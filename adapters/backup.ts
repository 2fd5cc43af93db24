import type { BackupServices } from '@/services/backup';

import { sha256 } from './sha256';
import { createShareTarget } from './shareTarget';
import { sharing } from './sharing';
import { zip } from './zip';

export function createBackupServices(): BackupServices {
  const shareSheet = createShareTarget(sharing);
  return { zip, sha256, targets: { drive: shareSheet, file: shareSheet } };
}
