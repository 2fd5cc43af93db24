import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { adoptFile } from '../../adapters/files';
import { createViewCapture } from '../../adapters/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('../../adapters/files', () => ({ adoptFile: jest.fn() }));

const view = {};
const saveCard = () =>
  createViewCapture().saveJpeg(view, 'cache/card.jpg', { width: 1080, height: 1350 }, 0.9);

beforeEach(() => {
  jest.clearAllMocks();
  captureRef.mockResolvedValue(
    Platform.select({ ios: '/tmp/shot.jpg', android: 'file:///tmp/shot.jpg' }),
  );
});

test('requests a JPEG of the view at the given quality', async () => {
  await saveCard();
  expect(captureRef.mock.calls).toMatchObject([[view, { format: 'jpg', quality: 0.9 }]]);
});

test.each([
  [2, { width: 540, height: 675 }],
  [3, { width: 360, height: 450 }],
])('passes points on iOS and pixels on Android at pixel ratio %d', async (pixelRatio, points) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  await saveCard();
  expect(captureRef.mock.calls[0][1]).toMatchObject(
    Platform.select({ ios: points, android: { width: 1080, height: 1350 } }),
  );
});

test('moves the temporary file to the destination by its file URI', async () => {
  await saveCard();
  expect(adoptFile).toHaveBeenCalledWith('file:///tmp/shot.jpg', 'cache/card.jpg');
});

test('rejects when the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('The view cannot be captured'));
  await expect(saveCard()).rejects.toThrow('cannot be captured');
});
