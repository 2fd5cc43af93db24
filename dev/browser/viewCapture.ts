import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/services/viewCapture';

import { putBlob } from './files';

export const createBrowserViewCapture = (): ViewCapture => ({
  async saveJpeg(view, to, size, quality) {
    const uri = await captureRef(view, { ...size, format: 'jpg', quality, result: 'data-uri' });
    await putBlob(to, await (await fetch(uri)).blob());
  },
});
