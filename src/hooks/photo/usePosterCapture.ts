import { useCallback, useRef } from 'react';
import type { View } from 'react-native';

import type { FilePath } from '@/services/files';
import type { PixelSize } from '@/types/portfolio';

import { useServices } from '../useServices';

const JPEG_QUALITY = 0.94;

export function usePosterCapture(size: PixelSize) {
  const { viewCapture } = useServices();
  const viewRef = useRef<View>(null);
  const photoLoads = useRef<Promise<void>[]>([]);

  const trackPhotoLoad = useCallback((load: Promise<void>) => {
    photoLoads.current.push(load);
  }, []);

  /** Waits for every tracked load, because a photo that is still decoding is captured blank. */
  async function writeTo(path: FilePath) {
    await Promise.all(photoLoads.current);
    await viewCapture.saveJpeg(viewRef.current as View, path, size, JPEG_QUALITY);
  }

  return { viewRef, trackPhotoLoad, writeTo };
}
