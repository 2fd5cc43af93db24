import { photoNamesIn } from '@/rules/photoFiles';
import type { Files } from '@/services/files';
import type { Day } from '@/types/primitives';
import { addDays, dayOf, isRealDay } from '@/utils/days';

import type { AppThunk } from '../createStore';
import type { DeviceCopy } from './deviceCopies';
import { PHOTO_FOLDERS } from './workFolders';

const FOLDERS = Object.values(PHOTO_FOLDERS);

export async function photoNamesOnPhone(files: Files): Promise<string[]> {
  const lists = await Promise.all(FOLDERS.map((folder) => files.list(folder)));
  return [...new Set(lists.flat())];
}

/**
 * Removes the photos that neither the salon nor a copy refers to. A form stores its photo before
 * its record, and may stay open for days or be reopened after the camera, so every photo stored
 * since the day before this launch is spared. A photo's name starts with the day it was stored.
 */
export const sweepPhotos =
  (copies: readonly DeviceCopy[], launchDay: Day): AppThunk =>
  async (_dispatch, getState, { files }) => {
    const onPhone = await photoNamesOnPhone(files);
    const { salon, storage } = getState();
    // While a save is failing, the stored salon may use photos that the open one does not.
    if (storage.hasUnsavedWork) return;

    const used = new Set([...photoNamesIn(salon), ...copies.flatMap(({ photos }) => photos)]);
    const sparedFrom = addDays(launchDay, -1);
    for (const name of onPhone) {
      if (used.has(name) || (name >= sparedFrom && isRealDay(dayOf(name)))) continue;
      for (const folder of FOLDERS) await files.remove(`${folder}/${name}`);
    }
  };
