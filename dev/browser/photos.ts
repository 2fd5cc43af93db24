import type { FilePath } from '@/services/files';
import type { Photos } from '@/services/photos';

import { chooseFile } from './chooseFile';
import { blobAt, putBlob } from './files';
import { jpegOf } from './jpegOf';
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
      saveJpeg: async (to, size, quality) => putBlob(to, await jpegOf(bitmap, size, quality)),
      close: () => bitmap.close(),
    };
  },
});
