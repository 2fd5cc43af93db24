import type { FilePath } from '@/services/files';
import type { Photos } from '@/services/photos';

import { chooseFile } from './chooseFile';
import { blobAt, putBlob } from './files';
import { launchOptions } from './launchOptions';

/** Launching with `?photos=denied` refuses both the camera and the library. */
export const createBrowserPhotos = (): Photos => ({
  async pick(source) {
    if (launchOptions.get('photos') === 'denied') return { status: 'denied' };
    const file = await chooseFile({
      accept: 'image/*',
      ...(source === 'camera' && { capture: 'environment' }),
    });
    if (!file) return { status: 'cancelled' };
    const path: FilePath = `cache/picked/${crypto.randomUUID()}`;
    await putBlob(path, file);
    return { status: 'picked', path };
  },

  takeInterruptedPick: async () => undefined,

  async open(path) {
    const bitmap = await createImageBitmap(await blobAt(path)).catch(() => undefined);
    if (!bitmap) return undefined;
    return {
      width: bitmap.width,
      height: bitmap.height,
      async saveJpeg(to, { width, height }, quality) {
        const canvas = new OffscreenCanvas(width, height);
        const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
        pen.imageSmoothingQuality = 'high';
        pen.drawImage(bitmap, 0, 0, width, height);
        await putBlob(to, await canvas.convertToBlob({ type: 'image/jpeg', quality }));
      },
      close: () => bitmap.close(),
    };
  },
});
