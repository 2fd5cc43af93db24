import type { Tables } from '@/types/salon';

import { allRows } from './salon/queries';

export const PHOTO_DIRECTORY = 'document/photos';
export const THUMBNAIL_DIRECTORY = 'document/thumbnails';

/** A stored photo is two files of the same name. */
export const photoPath = (name: string) => `${PHOTO_DIRECTORY}/${name}` as const;
export const thumbnailPath = (name: string) => `${THUMBNAIL_DIRECTORY}/${name}` as const;

export const photoNamesIn = (salon: Tables<'clients' | 'portfolio'>): Set<string> =>
  new Set(
    [
      ...allRows(salon.clients).map(({ photoUri }) => photoUri),
      ...allRows(salon.portfolio).flatMap(({ beforeUri, afterUri }) => [beforeUri, afterUri]),
    ].filter((name) => name !== undefined),
  );
