import type { PhotoFile } from '@/rules/backup/manifest';
import { PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY } from '@/rules/photoFiles';
import type { FilePath } from '@/services/files';

import type { AppThunk } from '../createStore';

type Purpose = 'backup' | 'download' | 'restore';
type PhotoLocation = Pick<PhotoFile, 'directory' | 'name'>;

/** The device directory for each photo directory of a backup. */
export const PHOTO_DIRECTORIES = {
  photos: PHOTO_DIRECTORY,
  thumbnails: THUMBNAIL_DIRECTORY,
} as const;

export const getDevicePath = ({ directory, name }: PhotoLocation): FilePath =>
  `${PHOTO_DIRECTORIES[directory]}/${name}`;

export const getArchivePath = ({ directory, name }: PhotoLocation) => `${directory}/${name}`;

/** Never rejects: leftovers are in the cache, and the next job with that purpose removes them. */
export const removeTempDirectory =
  (purpose: Purpose): AppThunk =>
  (_dispatch, _getState, { files }) =>
    files.remove(`cache/${purpose}`).catch(() => undefined);

/** Unique per call: a cancelled job may still be writing, and Android appends to an existing zip. */
export const allocateTempDirectory =
  (purpose: Purpose): AppThunk<Promise<FilePath>> =>
  async (dispatch, _getState, { newId }) => {
    await dispatch(removeTempDirectory(purpose));
    return `cache/${purpose}/${newId()}` as const;
  };
