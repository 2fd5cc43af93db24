import { PixelRatio } from 'react-native';

export const CARD_PIXELS = { width: 1080, height: 1350 };
export const STORY_PIXELS = { width: 1080, height: 1920 };

const PIXELS_PER_UNIT = 3;

/** A poster is laid out at one device pixel to each of its own, so the capture is never enlarged. */
export const dpOfPixels = (pixels: number): number => pixels / PixelRatio.get();

/** Posters are designed on a grid 360 units wide. */
export const units = (count: number): number => dpOfPixels(count * PIXELS_PER_UNIT);

export const placed = (left: number, top: number, width: number, height: number) =>
  ({
    position: 'absolute',
    left: units(left),
    top: units(top),
    width: units(width),
    height: units(height),
  }) as const;
