import { useRef, useState } from 'react';
import type { View } from 'react-native';

import type { FilePath } from '@/services/files';
import type { PixelSize } from '@/types/portfolio';

import { useServices } from '../useServices';

const QUALITY = 0.94;

/** Tracks photos by name, so that a capture can wait for those that are still being decoded. */
function createPhotoWatch() {
  const drawn = new Set<string>();
  let wake: (() => void) | undefined;
  return {
    report(name: string) {
      drawn.add(name);
      wake?.();
    },
    async until(names: readonly string[]) {
      while (!names.every((name) => drawn.has(name)))
        await new Promise<void>((resolve) => (wake = resolve));
    },
  };
}

export function usePosterCapture(pixels: PixelSize, photoNames: readonly string[]) {
  const { viewCapture } = useServices();
  const view = useRef<View>(null);
  const [photos] = useState(createPhotoWatch);
  return {
    view,
    onPhotoDrawn: photos.report,
    async writeTo(path: FilePath) {
      await photos.until(photoNames);
      await viewCapture.saveJpeg(view.current as View, path, pixels, QUALITY);
    },
  };
}
