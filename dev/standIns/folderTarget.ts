import type { BackupTarget } from '@/services/backup';
import type { FilePath, Files } from '@/services/files';

/** Keeps backups in a folder on the device, in place of Drive. */
export const createFolderTarget = (files: Files, folder: FilePath): BackupTarget => ({
  async save(zip) {
    await files.copy(zip, `${folder}/${zip.split('/').at(-1)}`);
    return 'saved';
  },
});
