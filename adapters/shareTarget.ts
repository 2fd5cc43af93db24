import type { BackupTarget } from '@/services/backup';
import type { Sharing } from '@/services/sharing';

/** The share sheet is the way to both Drive and the phone's own files. */
export const createShareTarget = (sharing: Sharing): BackupTarget => ({
  async save(zip) {
    await sharing.shareFile(zip, 'application/zip');
    return 'unknown';
  },
});
