import { splitSalon } from '@/rules/backup/chunks';
import { type PhotoFile, splitManifest } from '@/rules/backup/manifest';
import { checkEntries, DATA_FILE } from '@/rules/backup/zipEntries';
import { photoNamesIn } from '@/rules/photoFiles';
import type { Work } from '@/services/backup';
import type { FilePath, Files } from '@/services/files';
import type { LocalTime } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import type { AppThunk } from '../createStore';
import { type FileServices, writeDataFile } from './dataFile';
import { checkSpace, forEachWithProgress, type Job, scaleProgress, startStep } from './job';
import { allocateTempDirectory, getArchivePath, getDevicePath, removeTempDirectory } from './paths';
import { type RepairedSalon, repairSalon } from './repairSalon';

export interface PackedBackup extends RepairedSalon {
  zip: FilePath;
  createdAt: LocalTime;
}

/** Skips a photo whose file is missing, so that it cannot prevent a backup of everything else. */
async function findPhotoFiles(salon: Salon, work: Work, files: Files) {
  const photos: Omit<PhotoFile, 'sha256'>[] = [];
  await forEachWithProgress([...photoNamesIn(salon)], work, async (name) => {
    for (const directory of ['photos', 'thumbnails'] as const) {
      const size = await files.sizeOf(getDevicePath({ directory, name }));
      if (size !== undefined) photos.push({ directory, name, size });
    }
  });
  return photos;
}

async function stagePhotos(salon: Salon, staging: FilePath, work: Work, services: FileServices) {
  const { backup, files } = services;
  const photos = await findPhotoFiles(salon, scaleProgress(work, 0, 0.1), files);
  // Each photo is stored twice more: in the staging directory and in the zip.
  await checkSpace(files, 2 * sumBy(photos, ({ size }) => size));

  const staged: PhotoFile[] = [];
  await forEachWithProgress(photos, scaleProgress(work, 0.1, 1), async (photo) => {
    const stagedPath: FilePath = `${staging}/${getArchivePath(photo)}`;
    await files.copy(getDevicePath(photo), stagedPath);
    staged.push({ ...photo, sha256: await backup.sha256(await files.readBytes(stagedPath)) });
  });
  return staged;
}

/** The zip stays in the cache until the next backup, because Android's share targets read it late. */
export const packBackup =
  (job: Job): AppThunk<Promise<PackedBackup>> =>
  async (dispatch, getState, services) => {
    const { backup, clock, device, files } = services;
    const collecting = startStep(job, 'collecting');
    const storedChunks = splitSalon(getState().salon);
    const createdAt = clock.now();
    const directory = await dispatch(allocateTempDirectory('backup'));
    const staging: FilePath = `${directory}/staging`;
    const dataPath: FilePath = `${staging}/${DATA_FILE}`;
    const zip: FilePath = `${directory}/topcoat-${createdAt.replace('T', '-').replace(':', '')}.zip`;
    try {
      const validating = scaleProgress(collecting, 0, 0.2);
      const { salon, invalidRows } = await repairSalon(storedChunks, validating, services);
      const copying = scaleProgress(collecting, 0.2, 0.7);
      const photos = await stagePhotos(salon, staging, copying, services);
      const manifest = { createdAt, appVersion: device.appVersion, files: photos, invalidRows };
      const chunks = [...splitSalon(salon), ...splitManifest(manifest)];
      await writeDataFile(dataPath, chunks, scaleProgress(collecting, 0.7, 1), services);

      // Applies the restore limits now, so that an oversized backup is not discovered too late.
      const { bytes } = checkEntries([
        { path: DATA_FILE, size: (await files.sizeOf(dataPath)) ?? 0 },
        ...photos.map((photo) => ({ path: getArchivePath(photo), size: photo.size })),
      ]);
      await checkSpace(files, bytes);

      await backup.zip.pack(staging, zip, startStep(job, 'packing'));
      await files.remove(staging);
      return { zip, createdAt, salon, invalidRows };
    } catch (error) {
      await dispatch(removeTempDirectory('backup'));
      throw error;
    }
  };
