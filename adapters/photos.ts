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
import type { PhotoPick, PhotoProblem, Photos } from '@/services/photos';
import type { PixelSize } from '@/types/portfolio';

import { adoptFile, getFile } from './files';

// At full quality the picker hands over the file as it is, so it is compressed only once.
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

const PROBLEMS_BY_ERROR_CODE: Record<string, PhotoProblem> = {
  // Android 9 and older ask for storage as well when the camera opens.
  ERR_USER_REJECTED_PERMISSIONS: 'denied',
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: 'noCamera',
  ERR_FAILED_TO_PICK_MEDIA: 'unreadable',
  ERR_FAILED_CREATING_UI_IMAGE: 'unreadable',
  ERR_FAILED_TO_READ_FILE: 'unreadable',
  ERR_FAILED_TO_READ_IMAGE: 'unreadable',
  ERR_FAILED_TO_READ_IMAGE_DATA: 'unreadable',
};

async function readPickerResult({ assets }: ImagePickerResult): Promise<PhotoPick> {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  // For an unknown media type Android returns the URI of the user's own file, which must not move.
  if (asset.type !== 'image') return { status: 'unreadable' };
  const path: FilePath = `cache/picked/${randomUUID()}`;
  await adoptFile(asset.uri, path);
  return { status: 'picked', path };
}

/** The caller must release the result: a decoded 12-megapixel bitmap holds 48 MB. */
async function renderImage(source: string | ImageRef, size?: PixelSize): Promise<ImageRef> {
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
      return await readPickerResult(await launch(OPTIONS));
    } catch (error) {
      const status = PROBLEMS_BY_ERROR_CODE[(error as { code?: string }).code ?? ''];
      if (!status) throw error;
      return { status };
    }
  },

  async takeInterruptedPick() {
    const result = await getPendingResultAsync();
    if (!result || !('assets' in result)) return undefined;
    const pick = await readPickerResult(result);
    return pick.status === 'picked' ? pick.path : undefined;
  },

  async open(path) {
    const original = await renderImage(getFile(path).uri).catch(() => undefined);
    if (!original) return undefined;
    return {
      width: original.width,
      height: original.height,
      async saveJpeg(to, size, compress) {
        const resized = await renderImage(original, size);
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
