import { randomUUID } from 'expo-crypto';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { FilePath } from '@/services/files';
import type { PhotoProblem, Photos } from '@/services/photos';
import type { PixelSize } from '@/types/portfolio';

import { adoptFile, fileAt } from './files';

// At full quality the picker hands over the file as it is, so it is compressed only once.
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

const PROBLEMS: Record<string, PhotoProblem> = {
  // Android 9 and older ask for storage as well when the camera opens.
  ERR_USER_REJECTED_PERMISSIONS: 'denied',
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: 'noCamera',
  ERR_FAILED_TO_READ_FILE: 'unreadable',
  ERR_FAILED_TO_READ_IMAGE: 'unreadable',
  ERR_FAILED_TO_READ_IMAGE_DATA: 'unreadable',
};

async function adoptPick({ assets }: ImagePickerResult): Promise<FilePath | undefined> {
  if (!assets?.[0]) return undefined;
  const path: FilePath = `cache/picked/${randomUUID()}`;
  await adoptFile(assets[0].uri, path);
  return path;
}

/** Bitmaps are released by hand: the garbage collector does not feel their 48 MB. */
async function render(source: string | ImageRef, size?: PixelSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export const createPhotos = (): Photos => ({
  async pick(source) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
      return { status: 'denied' };
    try {
      const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const path = await adoptPick(await launch(OPTIONS));
      return path ? { status: 'picked', path } : { status: 'cancelled' };
    } catch (error) {
      const status = PROBLEMS[(error as { code?: string }).code ?? ''];
      if (!status) throw error;
      return { status };
    }
  },

  async takeInterruptedPick() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? adoptPick(result) : undefined;
  },

  async open(path) {
    const original = await render(fileAt(path).uri).catch(() => undefined);
    if (!original) return undefined;
    return {
      width: original.width,
      height: original.height,
      async saveJpeg(to, size, compress) {
        const resized = await render(original, size);
        try {
          await adoptFile((await resized.saveAsync({ format: SaveFormat.JPEG, compress })).uri, to);
        } finally {
          resized.release();
        }
      },
      close: () => original.release(),
    };
  },
});
