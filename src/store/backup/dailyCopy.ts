import { z } from 'zod';

import { holdsWork } from '@/rules/backup/summary';
import { photoNamesIn } from '@/rules/photoFiles';
import type { Files } from '@/services/files';
import { type Day, daySchema } from '@/types/primitives';
import { dayOf } from '@/utils/days';
import { parseJson } from '@/utils/parseJson';

import type { AppThunk } from '../createStore';
import { copySalon, type DeviceCopy, listCopies, pruneCopies } from './deviceCopies';
import { exclusively, launchOf } from './launch';
import { unusedPhotosNote } from './notes';
import { PHOTO_FOLDERS } from './workFolders';

const FOLDERS = Object.values(PHOTO_FOLDERS);

const unusedSinceSchema = z.record(z.string(), daySchema).catch({});

export async function photoNamesOnPhone(files: Files): Promise<string[]> {
  const lists = await Promise.all(FOLDERS.map((folder) => files.list(folder)));
  return [...new Set(lists.flat())];
}

/**
 * A photo is stored before its record is, and Undo can bring a record back. So an unused photo is
 * only noted at first, and goes if it is still unused after a later launch on a later day.
 */
const sweepPhotos =
  (copies: readonly DeviceCopy[], today: Day): AppThunk =>
  async (_dispatch, getState, { deviceNotes, files, repository }) => {
    const launch = launchOf(repository);
    const noted = unusedSinceSchema.parse(parseJson(await unusedPhotosNote.read(deviceNotes)));
    const onPhone = await photoNamesOnPhone(files);
    const { salon, storage } = getState();
    // While a save is failing, the stored salon may use photos that the open one does not.
    if (launch.hasSweptPhotos || storage.hasUnsavedWork) return;
    launch.hasSweptPhotos = true;

    const used = new Set([...photoNamesIn(salon), ...copies.flatMap(({ photos }) => photos)]);
    const waiting: Record<string, Day> = {};
    for (const name of onPhone.filter((each) => !used.has(each))) {
      if ((noted[name] ?? today) >= today) waiting[name] = today;
      else for (const folder of FOLDERS) await files.remove(`${folder}/${name}`);
    }
    await unusedPhotosNote.write(deviceNotes, JSON.stringify(waiting));
  };

/** Takes today's copy unless there is one, then clears away old copies and unused photos. */
export const keepDailyCopy = (): AppThunk =>
  exclusively(async (dispatch, getState, services) => {
    const { salon, storage } = getState();
    if (storage.phase !== 'open' || !salon.settings.onboardedAt) return;

    const today = dayOf(services.clock.now());
    const latest = (await listCopies(services.files)).find(({ kind }) => kind === 'daily');
    // Copies of an empty salon would only push out the ones worth having.
    if (holdsWork(salon) && !latest?.takenAt.startsWith(today)) {
      await copySalon('daily', salon, services);
    }
    await dispatch(sweepPhotos(await pruneCopies(services), today));
  });
