import { type PhotoFile, readDataFile } from '@/rules/backup/dataFile';
import { BackupError, failAs } from '@/rules/backup/problem';
import { BACKUP_LIMITS, checkEntries, checkSize, DATA_FILE } from '@/rules/backup/zipEntries';
import { salonOf } from '@/rules/salon/document';
import type { Services } from '@/services';
import type { FilePath } from '@/services/files';

import type { AppThunk } from '../createStore';
import type { Candidate } from './candidate';
import { checkSpace, type Job, startStep, workThrough } from './job';
import { clearWorkFolder, newWorkFolder, pathInBackup } from './workFolders';

type FileServices = Pick<Services, 'backup' | 'files'>;

const ZIP_SIGNATURE = 'PK\x03\x04';

export const isSameFile = async (
  path: FilePath,
  { size, sha256 }: PhotoFile,
  { backup, files }: FileServices,
): Promise<boolean> =>
  (await files.sizeOf(path)) === size &&
  (await backup.sha256(await files.readBytes(path))) === sha256;

async function listEntries(zip: FilePath, { backup, files }: FileServices) {
  checkSize((await files.sizeOf(zip)) ?? 0, BACKUP_LIMITS.totalBytes);
  const start = String.fromCharCode(...(await files.readStart(zip, ZIP_SIGNATURE.length)));
  if (!ZIP_SIGNATURE.startsWith(start)) throw new BackupError({ code: 'foreign' });
  // A zip's list of files is at its very end.
  return backup.zip.list(zip).catch(failAs({ code: 'truncated' }));
}

/** Unpacks a zip into the cache and checks all of it. It uses the zip up and touches nothing of hers. */
export const readBackup =
  (zip: FilePath, job: Job): AppThunk<Promise<Candidate>> =>
  async (dispatch, _getState, services) => {
    const { backup, files } = services;
    const altered = failAs({ code: 'altered' });
    try {
      const unpacking = startStep(job, 'unpacking');
      const folder = await dispatch(newWorkFolder('restore'));
      const { root, bytes } = checkEntries(await listEntries(zip, services));
      await checkSpace(files, bytes);
      await backup.zip.unpack(zip, folder, unpacking).catch(altered);

      const checking = startStep(job, 'checking');
      const pathOf = (inBackup: string): FilePath => `${folder}/${root}${inBackup}`;
      checkSize((await files.sizeOf(pathOf(DATA_FILE))) ?? 0, BACKUP_LIMITS.dataBytes);
      const text = await files.readText(pathOf(DATA_FILE)).catch(altered);
      const { createdAt, salon, files: listed } = await readDataFile(text, backup.sha256);

      const unpacked = listed.map((photo) => ({ ...photo, path: pathOf(pathInBackup(photo)) }));
      await workThrough(unpacked, checking, async (photo) => {
        checkSize(photo.size, BACKUP_LIMITS.photoBytes);
        if (!(await isSameFile(photo.path, photo, services))) altered(photo.path);
      });

      // A backup is packed before it can be recorded, so it does not mention itself.
      const settings = { ...salon.settings, lastBackupAt: createdAt };
      return { salon: salonOf({ ...salon, settings }), takenAt: createdAt, unpacked };
    } catch (error) {
      await dispatch(clearWorkFolder('restore'));
      throw error;
    } finally {
      await files.remove(zip).catch(() => undefined);
    }
  };

export const readPickedBackup =
  (job: Job): AppThunk<Promise<Candidate | undefined>> =>
  async (dispatch, _getState, { files }) => {
    // The picker answers only once it has copied the file, which from Drive can take minutes.
    startStep(job, 'unpacking');
    const cancelled = new Promise<undefined>((resolve) =>
      job.signal.addEventListener('abort', () => resolve(undefined)),
    );
    const picked = await Promise.race([files.pick(), cancelled]);
    return picked && dispatch(readBackup(picked.path, job));
  };
