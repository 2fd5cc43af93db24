import { BackupError, failAs } from '@/rules/backup/problem';
import { renamePhotos } from '@/rules/backup/renamePhotos';
import type { Services } from '@/services';
import type { Work } from '@/services/backup';
import type { Salon } from '@/types/salon';

import type { AppThunk } from '../createStore';
import { replaceSalon } from '../salonThunks';
import type { Candidate } from './candidate';
import { copySalon, writeCopy } from './deviceCopies';
import { checkSpace, type Job, startStep, stopIfCancelled, workThrough } from './job';
import { exclusively } from './launch';
import { fullyBackedUpNote, ownCloudCopyNote } from './notes';
import { photoNamesOnPhone } from './photoSweep';
import { isSameFile } from './readBackup';
import { readStoredValues } from './salvage';
import { pathOnPhone } from './workFolders';

/** Only ever adds files. A photo whose name is taken by different bytes gets a new name. */
async function bringPhotosIn({ salon, unpacked = [] }: Candidate, work: Work, services: Services) {
  const { files, newId } = services;
  const half = (done: number): Work => ({
    signal: work.signal,
    onProgress: (fraction) => work.onProgress((done + fraction) / 2),
  });
  const present = new Set<object>();
  const newNames = new Map<string, string>();
  await workThrough(unpacked, half(0), async (photo) => {
    if ((await files.sizeOf(pathOnPhone(photo))) === undefined) return;
    if (await isSameFile(pathOnPhone(photo), photo, services)) present.add(photo);
    else newNames.set(photo.name, `${newId()}.jpg`);
  });
  await workThrough(unpacked, half(1), async (photo) => {
    const name = newNames.get(photo.name) ?? photo.name;
    if (name === photo.name && present.has(photo)) return;
    await files.move(photo.path, pathOnPhone({ ...photo, name }));
  });
  return renamePhotos(salon, newNames);
}

/** Keeps storage that would not open exactly as it is, with every photo that it might refer to. */
async function setStorageAside(services: Services, mayLoseUnreadable: boolean) {
  const values = await readStoredValues(services.storage).catch(() => undefined);
  const isWhole = values && Object.values(values).every((value) => value !== null);
  if (!isWhole && !mayLoseUnreadable) throw new BackupError({ code: 'notSetAside' });

  const parts = Object.entries(values ?? {}).map(([key, value]) => ({ [key]: value }));
  const photos = await photoNamesOnPhone(services.files);
  await writeCopy({ kind: 'unopened', photos }, parts, services);
}

/**
 * Replaces the salon, and returns the one that was open. Every step before the swap only adds to
 * the phone and the swap is one transaction, so stopping anywhere leaves one salon or the other.
 */
export const restore = (
  candidate: Candidate,
  job: Job,
  { mayLoseUnreadable = false } = {},
): AppThunk<Promise<{ replaced?: Salon }>> =>
  exclusively(async (dispatch, getState, services) => {
    const { deviceNotes, files } = services;
    const work = startStep(job, 'restoring');
    await checkSpace(files, 0);

    const { salon: open, storage } = getState();
    const replaced = storage.phase === 'open' ? open : undefined;
    if (!replaced) await setStorageAside(services, mayLoseUnreadable);
    else if (replaced.settings.onboardedAt) await copySalon('replaced', replaced, services);

    const salon = await bringPhotosIn(candidate, work, services);
    stopIfCancelled(job);

    // Both notes are about the outgoing salon. Without them she is only asked or reminded sooner.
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
