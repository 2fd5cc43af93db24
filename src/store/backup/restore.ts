import type { PhotoFile } from '@/rules/backup/manifest';
import { BackupError, failAs } from '@/rules/backup/problem';
import { renamePhotos } from '@/rules/backup/renamePhotos';
import type { Services } from '@/services';
import type { Work } from '@/services/backup';
import type { Salon } from '@/types/salon';

import type { AppThunk } from '../createStore';
import { replaceSalon } from '../salonThunks';
import type { Candidate } from './candidate';
import { writeCopy, writeSalonCopy } from './deviceCopies';
import {
  checkSpace,
  forEachWithProgress,
  type Job,
  scaleProgress,
  startStep,
  throwIfCancelled,
} from './job';
import { runExclusively } from './launch';
import { fullyBackedUpNote, ownCloudCopyNote } from './notes';
import { getDevicePath } from './paths';
import { listStoredPhotoNames } from './photoSweep';
import { isSameFile } from './readBackup';
import { readStoredValues } from './storedPages';

/** Never overwrites: a photo whose name is taken by different content is renamed. */
async function importPhotos({ salon, unpacked = [] }: Candidate, work: Work, services: Services) {
  const { files, newId } = services;
  const identical = new Set<PhotoFile>();
  const newNames = new Map<string, string>();
  await forEachWithProgress(unpacked, scaleProgress(work, 0, 0.5), async (photo) => {
    if ((await files.sizeOf(getDevicePath(photo))) === undefined) return;
    if (await isSameFile(getDevicePath(photo), photo, services)) identical.add(photo);
    else newNames.set(photo.name, `${newId()}.jpg`);
  });
  await forEachWithProgress(unpacked, scaleProgress(work, 0.5, 1), async (photo) => {
    const name = newNames.get(photo.name) ?? photo.name;
    if (name === photo.name && identical.has(photo)) return;
    await files.move(photo.path, getDevicePath({ ...photo, name }));
  });
  return renamePhotos(salon, newNames);
}

/** Copies storage that failed to load verbatim, and pins every photo that it might reference. */
async function copyRawStorage(mayLoseUnreadable: boolean, work: Work, services: Services) {
  const values = await readStoredValues(services.storage).catch(() => undefined);
  const isComplete = values && Object.values(values).every((value) => value !== null);
  if (!isComplete && !mayLoseUnreadable) throw new BackupError({ code: 'notSetAside' });

  const chunks = Object.entries(values ?? {}).map(([key, value]) => ({ [key]: value }));
  const photoNames = await listStoredPhotoNames(services.files);
  await writeCopy({ kind: 'unopened', photoNames }, chunks, work, services);
}

/**
 * Replaces the salon, and returns the one that was open. Every step before the swap only adds files
 * and the swap is one transaction, so an interruption leaves either the old salon or the new one.
 */
export function restoreCandidate(
  candidate: Candidate,
  job: Job,
  { mayLoseUnreadable = false } = {},
): AppThunk<Promise<{ replaced?: Salon }>> {
  const work = startStep(job, 'restoring');
  return runExclusively(async (dispatch, getState, services) => {
    const { deviceNotes, files } = services;
    await checkSpace(files, 0);

    const state = getState();
    const replaced = state.storage.phase === 'open' ? state.salon : undefined;
    const copying = scaleProgress(work, 0, 0.4);
    if (!replaced) {
      await copyRawStorage(mayLoseUnreadable, copying, services);
    } else if (replaced.settings.onboardedAt) {
      await writeSalonCopy('replaced', replaced, copying, services);
    }

    const salon = await importPhotos(candidate, scaleProgress(work, 0.4, 0.9), services);
    throwIfCancelled(job);

    // Both notes describe the outgoing salon. A missing note only causes an extra prompt.
    await ownCloudCopyNote.erase(deviceNotes);
    await fullyBackedUpNote.erase(deviceNotes);
    await dispatch(replaceSalon(salon)).catch(failAs({ code: 'notStored' }));

    const { cloudCopy, takenAt, unpacked } = candidate;
    await Promise.allSettled([
      cloudCopy && ownCloudCopyNote.write(deviceNotes, cloudCopy),
      unpacked && takenAt && fullyBackedUpNote.write(deviceNotes, takenAt),
    ]);
    return { replaced };
  });
}
