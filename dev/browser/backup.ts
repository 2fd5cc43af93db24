import type { BackupServices } from '@/services/backup';

import { sha256 } from '../../adapters/sha256';
import { createShareTarget } from '../../adapters/shareTarget';
import { createFolderTarget } from '../standIns/folderTarget';
import { files } from './files';
import { launchOptions } from './launchOptions';
import { sharing } from './sharing';
import { zip } from './zip';

/** Both targets download the zip, unless `?drive=folder` keeps Drive's in the browser's own files. */
export function createBrowserBackupServices(): BackupServices {
  const file = createShareTarget(sharing);
  const usesFolder = launchOptions.get('drive') === 'folder';
  const drive = usesFolder ? createFolderTarget(files, 'document/drive') : file;
  return { zip, sha256, targets: { drive, file } };
}
