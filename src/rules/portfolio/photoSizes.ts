import type { PixelSize } from '@/types/portfolio';

export const MAX_PHOTO_BYTES = 600_000;

/** Tried in turn until the file is small enough: glitter and foil compress badly. */
const PHOTO_STEPS = [
  { longSide: 1920, quality: 0.8 },
  { longSide: 1600, quality: 0.7 },
  { longSide: 1280, quality: 0.6 },
  { longSide: 1080, quality: 0.5 },
];

/** A third of a dense screen's width. Tiles are cropped, so it is the short side that counts. */
const THUMBNAIL = { shortSide: 360, maxLongSide: 720, quality: 0.75 };

export interface Encoding {
  size: PixelSize;
  quality: number;
}

function shrunk({ width, height }: PixelSize, scale: number): PixelSize {
  const side = (pixels: number) => Math.max(1, Math.round(pixels * Math.min(scale, 1)));
  return { width: side(width), height: side(height) };
}

export const photoEncodings = (original: PixelSize): Encoding[] =>
  PHOTO_STEPS.map(({ longSide, quality }) => ({
    size: shrunk(original, longSide / Math.max(original.width, original.height)),
    quality,
  }));

export function thumbnailEncoding({ width, height }: PixelSize): Encoding {
  const { shortSide, maxLongSide, quality } = THUMBNAIL;
  const scale = Math.min(
    shortSide / Math.min(width, height),
    maxLongSide / Math.max(width, height),
  );
  return { size: shrunk({ width, height }, scale), quality };
}
