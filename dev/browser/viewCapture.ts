import type { ViewCapture } from '@/services/viewCapture';

import { putBlob } from './files';
import { jpegOf } from './jpegOf';

export const createBrowserViewCapture = (): ViewCapture => ({
  async saveJpeg(view, to, { width, height }, quality) {
    const { domToCanvas } = await import('modern-screenshot');
    // Its own size, which on the screen is scaled down to a preview.
    const element = view as unknown as HTMLElement;
    const { offsetWidth, offsetHeight } = element;
    const scale = width / offsetWidth;
    const drawn = await domToCanvas(element, { width: offsetWidth, height: offsetHeight, scale });
    await putBlob(to, await jpegOf(drawn, { width, height }, quality));
  },
});
