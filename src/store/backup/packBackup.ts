import { type PhotoFile, writeDataFile } from '@/rules/backup/dataFile';
import { checkEntries, DATA_FILE } from '@/rules/backup/zipEntries';
import { photoNamesIn } from '@/rules/photoFiles';
import { documentOf } from '@/rules/salon/document';
import type { FilePath, Files } from '@/services/files';
import type { LocalTime } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import type { AppThunk } from '../createStore';
import { checkSpace, type Job, startStep, workThrough } from './job';
import { clearWorkFolder, newWorkFolder, pathInBackup, pathOnPhone } from './workFolders';

export interface PackedBackup {
  zip: FilePath;
  createdAt: LocalTime;
}

/** A photo whose file is gone is left out, so that it cannot stop the rest from being saved. */
async function photoFilesOf(salon: Salon, files: Files) {
  const found: Omit<PhotoFile, 'sha256'>[] = [];
  for (const name of photoNamesIn(salon)) {
    for (const folder of ['photos', 'thumbnails'] as const) {
      const size = await files.sizeOf(pathOnPhone({ folder, name }));
      if (size !== undefined) found.push({ folder, name, size });
    }
  }
  return found;
}

/** The zip stays in the cache until the next backup, because Android's share targets read it late. */
export const packBackup =
  (job: Job): AppThunk<Promise<PackedBackup>> =>
  async (dispatch, getState, { backup, clock, device, files }) => {
    const collecting = startStep(job, 'collecting');
    const [{ salon }, createdAt] = [getState(), clock.now()];
    const folder = await dispatch(newWorkFolder('backup'));
    const content: FilePath = `${folder}/content`;
    const zip: FilePath = `${folder}/topcoat-${createdAt.replace('T', '-').replace(':', '')}.zip`;
    try {
      const photos = await photoFilesOf(salon, files);
      // Each photo is copied into the folder, and again into its zip.
      await checkSpace(files, 2 * sumBy(photos, ({ size }) => size));

      const listed: PhotoFile[] = [];
      await workThrough(photos, collecting, async (photo) => {
        const copy: FilePath = `${content}/${pathInBackup(photo)}`;
        await files.copy(pathOnPhone(photo), copy);
        listed.push({ ...photo, sha256: await backup.sha256(await files.readBytes(copy)) });
      });

      const { appVersion } = device;
      const data = { createdAt, appVersion, files: listed, salon: documentOf(salon) };
      await files.write(`${content}/${DATA_FILE}`, await writeDataFile(data, backup.sha256));
      // She must not be handed a backup that a restore would refuse.
      checkEntries([
        { path: DATA_FILE, size: (await files.sizeOf(`${content}/${DATA_FILE}`)) ?? 0 },
        ...listed.map((photo) => ({ path: pathInBackup(photo), size: photo.size })),
      ]);

      await backup.zip.pack(content, zip, startStep(job, 'packing'));
      await files.remove(content);
      return { zip, createdAt };
    } catch (error) {
      await dispatch(clearWorkFolder('backup'));
      throw error;
    }
  };
