import { photoNamesIn } from '@/rules/photoFiles';
import type { Work } from '@/services/backup';
import type { Files } from '@/services/files';
import type { Day } from '@/types/primitives';
import { addDays, dayOf, isRealDay } from '@/utils/days';

import type { AppThunk } from '../createStore';
import type { DeviceCopy } from './deviceCopies';
import { forEachWithProgress } from './job';
import { PHOTO_DIRECTORIES } from './paths';

const DIRECTORIES = Object.values(PHOTO_DIRECTORIES);

export async function listStoredPhotoNames(files: Files): Promise<string[]> {
  const listings = await Promise.all(DIRECTORIES.map((directory) => files.list(directory)));
  return [...new Set(listings.flat())];
}

/**
 * Deletes the photos that neither the salon nor a copy references. A form stores its photo before
 * its record and may stay open for days, so photos stored since the day before `launchDay` are
 * kept. A photo's name starts with the day on which it was stored.
 */
export const sweepPhotos =
  (copies: readonly DeviceCopy[], launchDay: Day, work: Work): AppThunk =>
  async (_dispatch, getState, { files }) => {
    const storedNames = await listStoredPhotoNames(files);
    const { salon, storage } = getState();
    // While saves fail, the stored salon may reference photos that the open one does not.
    if (storage.hasUnsavedWork) return;

    const referencedNames = photoNamesIn(salon);
    for (const { photoNames } of copies) photoNames.forEach((name) => referencedNames.add(name));
    const cutoffDay = addDays(launchDay, -1);
    const isRecent = (name: string) => name >= cutoffDay && isRealDay(dayOf(name));
    const orphans = storedNames.filter((name) => !referencedNames.has(name) && !isRecent(name));

    await forEachWithProgress(orphans, work, async (name) => {
      for (const directory of DIRECTORIES) await files.remove(`${directory}/${name}`);
    });
  };
