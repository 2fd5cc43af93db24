import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { adoptFile } from '../../adapters/files';
import { createPhotos } from '../../adapters/photos';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('../../adapters/files', () => ({
  adoptFile: jest.fn(),
  getFile: (path) => ({ uri: `file:///${path}` }),
}));

const PICKER_RESULT = {
  canceled: false,
  assets: [{ type: 'image', uri: 'file:///picker/a.heic' }],
};

const photos = createPhotos();
const createCodedError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.clearAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

describe('pick', () => {
  test.each([
    ['camera', launchCameraAsync],
    ['library', launchImageLibraryAsync],
  ])('asks the %s for an uncompressed image', async (source, launch) => {
    await photos.pick(source);
    expect(launch).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
  });

  test('moves the picked file into the app cache', async () => {
    expect(await photos.pick('library')).toEqual({ status: 'picked', path: 'cache/picked/uuid' });
    expect(adoptFile).toHaveBeenCalledWith('file:///picker/a.heic', 'cache/picked/uuid');
  });

  test('requests no permission for the library', async () => {
    await photos.pick('library');
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('does not launch the camera when permission is denied', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await photos.pick('camera')).toEqual({ status: 'denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports cancellation', async () => {
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.pick('camera')).toEqual({ status: 'cancelled' });
  });

  test('does not move an asset of unknown type, whose URI is the original file', async () => {
    const assets = [{ type: null, uri: 'content://documents/1' }];
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
    expect(await photos.pick('library')).toEqual({ status: 'unreadable' });
    expect(adoptFile).not.toHaveBeenCalled();
  });

  test.each([
    ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
    ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'noCamera'],
    ['ERR_FAILED_TO_PICK_MEDIA', 'unreadable'],
    ['ERR_FAILED_CREATING_UI_IMAGE', 'unreadable'],
    ['ERR_FAILED_TO_READ_FILE', 'unreadable'],
    ['ERR_FAILED_TO_READ_IMAGE', 'unreadable'],
    ['ERR_FAILED_TO_READ_IMAGE_DATA', 'unreadable'],
  ])('maps %s to %s', async (code, status) => {
    launchCameraAsync.mockRejectedValue(createCodedError(code));
    expect(await photos.pick('camera')).toEqual({ status });
  });

  test('rethrows any other error', async () => {
    launchCameraAsync.mockRejectedValue(createCodedError('ERR_FAILED_TO_WRITE_FILE'));
    await expect(photos.pick('camera')).rejects.toThrow('ERR_FAILED_TO_WRITE_FILE');
  });
});

describe('takeInterruptedPick', () => {
  test('returns the path of a pending photo', async () => {
    getPendingResultAsync.mockResolvedValue(PICKER_RESULT);
    expect(await photos.takeInterruptedPick()).toBe('cache/picked/uuid');
  });

  test.each([null, { code: 'ERR', message: 'Failed' }, { canceled: true, assets: null }])(
    'returns undefined for the pending result %j',
    async (result) => {
      getPendingResultAsync.mockResolvedValue(result);
      expect(await photos.takeInterruptedPick()).toBeUndefined();
    },
  );
});

describe('open', () => {
  const SIZE = { width: 1440, height: 1920 };
  let original, resized, context;

  beforeEach(() => {
    original = { width: 3000, height: 4000, release: jest.fn() };
    resized = { saveAsync: jest.fn(async () => ({ uri: 'file:///out.jpg' })), release: jest.fn() };
    context = {
      resize: jest.fn(),
      renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValue(resized),
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
  });

  test('returns the size of the decoded file', async () => {
    expect(await photos.open('cache/a')).toMatchObject({ width: 3000, height: 4000 });
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///cache/a');
  });

  test('returns undefined when decoding fails', async () => {
    context.renderAsync.mockReset().mockRejectedValue(createCodedError('ERR_IMAGE_LOADING_FAILED'));
    expect(await photos.open('cache/a')).toBeUndefined();
  });

  test('saveJpeg resizes the decoded bitmap and moves the JPEG to the destination', async () => {
    await (await photos.open('cache/a')).saveJpeg('document/a.jpg', SIZE, 0.8);
    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(original);
    expect(context.resize).toHaveBeenCalledWith(SIZE);
    expect(resized.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect(adoptFile).toHaveBeenCalledWith('file:///out.jpg', 'document/a.jpg');
  });

  test('saveJpeg releases the resized bitmap when the write fails', async () => {
    resized.saveAsync.mockRejectedValue(new Error('No space left on device'));
    const picture = await photos.open('cache/a');
    await expect(picture.saveJpeg('document/a.jpg', SIZE, 0.8)).rejects.toThrow('No space');
    expect(resized.release).toHaveBeenCalledTimes(1);
  });

  test('close releases the decoded bitmap', async () => {
    (await photos.open('cache/a')).close();
    expect(original.release).toHaveBeenCalledTimes(1);
  });
});
