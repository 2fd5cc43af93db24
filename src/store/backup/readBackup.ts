import { parseManifest, type PhotoFile } from '@/rules/backup/manifest';
import { BackupError, failAs } from '@/rules/backup/problem';
import { BACKUP_LIMITS, checkEntries, checkSize, DATA_FILE } from '@/rules/backup/zipEntries';
import type { Work } from '@/services/backup';
import type { FilePath } from '@/services/files';

import type { AppThunk } from '../createStore';
import type { Candidate } from './candidate';
import { assembleSalon, type FileServices, readDataFile } from './dataFile';
import { checkSpace, forEachWithProgress, type Job, scaleProgress, startStep } from './job';
import { allocateTempDirectory, getArchivePath, removeTempDirectory } from './paths';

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
  const start = String.fromCharCode(...(await files.readRange(zip, 0, ZIP_SIGNATURE.length)));
  if (!ZIP_SIGNATURE.startsWith(start)) throw new BackupError({ code: 'foreign' });
  // The central directory is at the end of a zip, so a truncated one cannot be listed.
  return backup.zip.list(zip).catch(failAs({ code: 'truncated' }));
}

/** `root` is the extracted directory that holds the data file, with a trailing slash. */
async function validateExtractedFiles(root: FilePath, work: Work, services: FileServices) {
  const dataPath: FilePath = `${root}${DATA_FILE}`;
  // The sizes in the zip's headers were unverified.
  checkSize((await services.files.sizeOf(dataPath)) ?? 0, BACKUP_LIMITS.dataBytes);
  const chunks = await readDataFile(dataPath, scaleProgress(work, 0, 0.25), services);
  const salon = await assembleSalon(chunks, scaleProgress(work, 0.25, 0.5));
  const { createdAt, files, invalidRows } = parseManifest(chunks);

  const unpacked = files.map((photo) => ({
    ...photo,
    path: `${root}${getArchivePath(photo)}` as const,
  }));
  await forEachWithProgress(unpacked, scaleProgress(work, 0.5, 1), async (photo) => {
    checkSize(photo.size, BACKUP_LIMITS.photoBytes);
    const isIntact = await isSameFile(photo.path, photo, services);
    if (!isIntact) throw new BackupError({ code: 'altered' });
  });

  // A backup is packed before `lastBackupAt` is updated, so it holds the previous value.
  const settings = { ...salon.settings, lastBackupAt: createdAt };
  return { salon: { ...salon, settings }, takenAt: createdAt, unpacked, invalidRows };
}

/** Extracts `zip` into the cache, validates all of it, and deletes `zip`. Live data is not touched. */
export const readBackup =
  (zip: FilePath, job: Job): AppThunk<Promise<Candidate>> =>
  async (dispatch, _getState, services) => {
    const { backup, files } = services;
    try {
      const unpacking = startStep(job, 'unpacking');
      const directory = await dispatch(allocateTempDirectory('restore'));
      const { root, bytes } = checkEntries(await listEntries(zip, services));
      await checkSpace(files, bytes);
      await backup.zip.unpack(zip, directory, unpacking).catch(failAs({ code: 'altered' }));
      const checking = startStep(job, 'checking');
      return await validateExtractedFiles(`${directory}/${root}`, checking, services);
    } catch (error) {
      await dispatch(removeTempDirectory('restore'));
      throw error;
    } finally {
      await files.remove(zip).catch(() => undefined);
    }
  };

export const readPickedBackup =
  (job: Job): AppThunk<Promise<Candidate | undefined>> =>
  (dispatch, _getState, { files }) => {
    // The picker resolves only after copying the file, which takes minutes from Drive and cannot be
    // aborted. After a cancel, `readBackup` still runs, and only deletes that copy.
    startStep(job, 'unpacking');
    const reading = files.pick().then((file) => file && dispatch(readBackup(file.path, job)));
    const cancellation = new Promise<undefined>((resolve) =>
      job.signal.addEventListener('abort', () => resolve(undefined)),
    );
    return Promise.race([reading, cancellation]);
  };
