import type { PhotoSide, PortfolioItem } from '@/types/portfolio';

import { drawManicure } from './drawManicure';
import { LOOKS } from './looks';

export type SamplePicture = Pick<PortfolioItem, 'beforeUri' | 'afterUri' | 'caption'>;

/** Rasterizes `svg` into the photo and thumbnail files called `photoName`. */
type SaveDrawing = (photoName: string, svg: string) => Promise<void>;

/** Stores a before and an after photo for each of the first `lookCount` looks. */
export function storePictures(
  saveDrawing: SaveDrawing,
  lookCount = LOOKS.length,
): Promise<SamplePicture[]> {
  const pictures = LOOKS.slice(0, lookCount).map(async (look, index) => {
    async function storeSide(side: PhotoSide) {
      const photoName = `sample-${index}-${side}.jpg`;
      await saveDrawing(photoName, drawManicure(look, side, index));
      return photoName;
    }
    return {
      caption: look.caption,
      beforeUri: await storeSide('before'),
      afterUri: await storeSide('after'),
    };
  });
  return Promise.all(pictures);
}
