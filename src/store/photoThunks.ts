import { photoPath, thumbnailPath } from '@/rules/photoFiles';
import { keepInterruptedPhoto } from '@/rules/portfolio/items';
import { MAX_PHOTO_BYTES, photoEncodings, thumbnailEncoding } from '@/rules/portfolio/photoSizes';
import type { Services } from '@/services';
import type { FilePath } from '@/services/files';
import type { PhotoProblem, PhotoSource } from '@/services/photos';
import { type PhotoPurpose, photoPurposeSchema } from '@/types/portfolio';
import { dayOf } from '@/utils/days';
import { parseJson } from '@/utils/parseJson';

import type { AppThunk } from './createStore';
import { perform } from './salonThunks';

const PURPOSE_NOTE = 'photoPurpose';

/**
 * Turns an original into a stored photo and its thumbnail, and removes it, since it may hold her
 * home's location. Gives the photo's name, or undefined for a file that is no image.
 */
async function storePhoto(
  { photos, files, clock, newId }: Pick<Services, 'photos' | 'files' | 'clock' | 'newId'>,
  original: FilePath,
): Promise<string | undefined> {
  const picture = await photos.open(original);
  try {
    if (!picture) return undefined;
    const name = `${dayOf(clock.now())}-${newId()}.jpg`;
    for (const { size, quality } of photoEncodings(picture)) {
      await picture.saveJpeg(photoPath(name), size, quality);
      if (((await files.sizeOf(photoPath(name))) ?? 0) < MAX_PHOTO_BYTES) break;
    }
    const thumbnail = thumbnailEncoding(picture);
    await picture.saveJpeg(thumbnailPath(name), thumbnail.size, thumbnail.quality);
    return name;
  } finally {
    picture?.close();
    await files.remove(original);
  }
}

type AddedPhoto = { status: 'stored'; name: string } | { status: 'cancelled' | PhotoProblem };

export const addPhoto =
  (source: PhotoSource, purpose?: PhotoPurpose): AppThunk<Promise<AddedPhoto>> =>
  async (_dispatch, _getState, services) => {
    const { photos, deviceNotes } = services;
    // Android may close the app while the camera is open, and the form goes with it.
    if (purpose) await deviceNotes.setMany({ [PURPOSE_NOTE]: JSON.stringify(purpose) });
    const pick = await photos.pick(source).finally(() => deviceNotes.removeMany([PURPOSE_NOTE]));
    if (pick.status !== 'picked') return pick;
    const name = await storePhoto(services, pick.path);
    return name ? { status: 'stored', name } : { status: 'unreadable' };
  };

/** The record that now holds a recovered photo. */
interface PhotoHome {
  kind: 'client' | 'portfolio';
  id: string;
}

export const recoverInterruptedPhoto =
  (): AppThunk<Promise<PhotoHome | undefined>> => async (dispatch, _getState, services) => {
    const { photos, deviceNotes } = services;
    const { [PURPOSE_NOTE]: note } = await deviceNotes.getMany([PURPOSE_NOTE]);
    if (note) await deviceNotes.removeMany([PURPOSE_NOTE]);
    const original = await photos.takeInterruptedPick();
    const name = original && (await storePhoto(services, original));
    if (!name) return undefined;

    const { data: purpose } = photoPurposeSchema.safeParse(note && parseJson(note));
    const kept = await dispatch(perform(keepInterruptedPhoto, { name, purpose }));
    if (kept.ok && kept.value) return { kind: 'portfolio', id: kept.value.id };
    return purpose?.kind === 'profile' ? { kind: 'client', id: purpose.clientId } : undefined;
  };
