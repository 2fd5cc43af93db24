import type { PhotoFile } from '@/rules/backup/dataFile';
import { PHOTO_FOLDER, THUMBNAIL_FOLDER } from '@/rules/photoFiles';
import type { FilePath } from '@/services/files';

import type { AppThunk } from '../createStore';

type Purpose = 'backup' | 'download' | 'restore';
type PhotoPlace = Pick<PhotoFile, 'folder' | 'name'>;

/** Where each folder of a backup is on the phone. */
export const PHOTO_FOLDERS = { photos: PHOTO_FOLDER, thumbnails: THUMBNAIL_FOLDER } as const;

export const pathOnPhone = ({ folder, name }: PhotoPlace): FilePath =>
  `${PHOTO_FOLDERS[folder]}/${name}`;

export const pathInBackup = ({ folder, name }: PhotoPlace) => `${folder}/${name}`;

/** Never rejects: what stays behind is in the cache, and the next job of its kind clears it. */
export const clearWorkFolder =
  (purpose: Purpose): AppThunk =>
  (_dispatch, _getState, { files }) =>
    files.remove(`cache/${purpose}`).catch(() => undefined);

/** Fresh each time: a cancelled job may still be writing, and Android adds to a zip that exists. */
export const newWorkFolder =
  (purpose: Purpose): AppThunk<Promise<FilePath>> =>
  async (dispatch, _getState, { newId }) => {
    await dispatch(clearWorkFolder(purpose));
    return `cache/${purpose}/${newId()}` as const;
  };
