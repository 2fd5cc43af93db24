import { photoPath, thumbnailPath } from '@/rules/photoFiles';
import { MAX_PHOTO_BYTES } from '@/rules/portfolio/photoSizes';
import { allRows, findRow } from '@/rules/salon/queries';
import { addPhoto, recoverInterruptedPhoto } from '@/store/photoThunks';

import { createSalon } from '../support/salon';
import { createTestServices, launchStore } from '../support/services';

let services, store, client;

beforeEach(async () => {
  const fixture = createSalon();
  client = fixture.addClient();
  services = createTestServices();
  store = await launchStore(services, fixture.salon);
});

describe('addPhoto', () => {
  async function pickFile(content) {
    const path = await services.photos.writePickedFile(content);
    services.photos.pick.mockResolvedValueOnce({ status: 'picked', path });
    return store.dispatch(addPhoto('library'));
  }

  test.each([
    ['3000x4000', '1440x1920', '360x480'],
    ['12000x1000', '1920x160', '720x60'],
    ['200x300', '200x300', '200x300'],
  ])('stores a %s original at %s with a %s thumbnail', async (original, photo, thumbnail) => {
    const { name } = await pickFile(original);
    expect(await services.files.readText(photoPath(name))).toBe(photo);
    expect(await services.files.readText(thumbnailPath(name))).toBe(thumbnail);
  });

  test('deletes the original, which may contain a location', async () => {
    await pickFile('3000x4000');
    expect(await services.files.list('cache/picked')).toEqual([]);
  });

  test('encodes again at a smaller size until the file is under the limit', async () => {
    const bytesPerPixel = 0.4;
    services.photos.open.mockResolvedValueOnce({
      width: 3000,
      height: 4000,
      saveJpeg: (path, { width, height }) =>
        services.files.write(path, new Uint8Array(width * height * bytesPerPixel)),
      close: jest.fn(),
    });
    const { name } = await pickFile('');
    expect(await services.files.sizeOf(photoPath(name))).toBeLessThan(MAX_PHOTO_BYTES);
  });

  test('reports a file that is not an image and keeps nothing', async () => {
    expect(await pickFile('plain text')).toEqual({ status: 'unreadable' });
    expect(services.files.blobs.size).toBe(0);
  });

  test.each(['cancelled', 'denied', 'noCamera'])('returns the picker status %s', async (status) => {
    services.photos.pick.mockResolvedValueOnce({ status });
    expect(await store.dispatch(addPhoto('camera'))).toEqual({ status });
  });
});

describe('recoverInterruptedPhoto', () => {
  /** Opens the camera for `purpose`, restarts the app, and returns the salon after recovery. */
  async function restartDuringCapture(purpose) {
    await new Promise((onCameraOpen) => {
      services.photos.pick.mockImplementationOnce(() => new Promise(() => onCameraOpen()));
      void store.dispatch(addPhoto('camera', purpose));
    });
    services.photos.takeInterruptedPick.mockResolvedValueOnce(
      await services.photos.writePickedFile(),
    );
    const restarted = await launchStore(services);
    await restarted.dispatch(recoverInterruptedPhoto());
    return restarted.getState().salon;
  }

  const photoName = expect.stringMatching(/\.jpg$/);

  test('saves the portfolio form that was open, with the new photo', async () => {
    const draft = { clientId: client.id, date: '2027-03-09', caption: 'French' };
    const salon = await restartDuringCapture({ kind: 'work', draft, side: 'before' });
    expect(allRows(salon.portfolio)).toMatchObject([{ ...draft, beforeUri: photoName }]);
  });

  test('sets the profile photo of the client that was being edited', async () => {
    const salon = await restartDuringCapture({ kind: 'profile', clientId: client.id });
    expect(findRow(salon, 'clients', client.id).photoUri).toEqual(photoName);
  });

  test('saves a photo with no purpose to the portfolio, dated today', async () => {
    const salon = await restartDuringCapture(undefined);
    expect(allRows(salon.portfolio)).toMatchObject([{ date: '2027-03-10', afterUri: photoName }]);
  });

  test('changes nothing on a normal launch', async () => {
    const { salon } = store.getState();
    await store.dispatch(recoverInterruptedPhoto());
    expect(store.getState().salon).toBe(salon);
  });
});
