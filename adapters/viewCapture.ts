import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/services/viewCapture';

import { adoptFile } from './files';

export const createViewCapture = (): ViewCapture => ({
  async saveJpeg(view, to, { width, height }, quality) {
    // iOS takes the size in points and answers with a bare path; Android, pixels and a URI.
    const isIos = Platform.OS === 'ios';
    const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
    const captured = await captureRef(view, {
      format: 'jpg',
      quality,
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
    await adoptFile(isIos ? `file://${captured}` : captured, to);
  },
});
