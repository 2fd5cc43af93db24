import { photoPath, thumbnailPath } from '@/rules/photoFiles';
import { thumbnailEncoding } from '@/rules/portfolio/photoSizes';

import { putBlob } from './files';
import { jpegOf } from './jpegOf';

const PHOTO_QUALITY = 0.85;

export async function saveDrawing(photoName: string, svg: string): Promise<void> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const thumbnail = thumbnailEncoding(image);
  await putBlob(photoPath(photoName), await jpegOf(image, image, PHOTO_QUALITY));
  await putBlob(thumbnailPath(photoName), await jpegOf(image, thumbnail.size, thumbnail.quality));
}
