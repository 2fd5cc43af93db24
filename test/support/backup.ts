import { photoNamesIn, photoPath, thumbnailPath } from '@/rules/photoFiles';
import { documentOf } from '@/rules/salon/document';
import { packBackup } from '@/store/backup/packBackup';
import { readBackup } from '@/store/backup/readBackup';
import { restoreCandidate } from '@/store/backup/restore';
import { readDeviceCopy } from '@/store/backup/salvage';

import { createSalon } from './salon';
import { createTestServices, launchStore } from './services';

export function createJob() {
  const controller = new AbortController();
  return { signal: controller.signal, report: jest.fn(), cancel: () => controller.abort() };
}

export function createWork() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: jest.fn(), cancel: () => controller.abort() };
}

/** Each client has the photo `<name>.jpg` and one booking; the bookings are in January, February… */
export function createSalonWithClients(...names) {
  const fixture = createSalon();
  names.forEach((name, index) => {
    const client = fixture.addClient({ name, notes: '민감성 💅', photoUri: `${name}.jpg` });
    fixture.addBooking(client, `2027-0${index + 1}-12T10:00`);
  });
  return fixture.salon;
}

export const listPhotoPaths = (salon) =>
  [...photoNamesIn(salon)].flatMap((name) => [photoPath(name), thumbnailPath(name)]);

/** A launched store and its services. The content of each photo file is its own path. */
export async function createPhone(salon = undefined, overrides = {}) {
  const services = createTestServices(overrides);
  const { files } = services;
  if (salon) for (const path of listPhotoPaths(salon)) await files.write(path, path);

  let store = await launchStore(services, salon);
  const phone = {
    ...services,
    dispatch: (action) => store.dispatch(action),
    getState: () => store.getState(),
    async restart(now = services.clock.now()) {
      services.clock.set(now);
      store = await launchStore(services);
    },
    /** Every record, setting and photo, except `lastBackupAt`, which a restore updates. */
    async getSnapshot() {
      const current = store.getState().salon;
      const photos = await Promise.all(listPhotoPaths(current).map((path) => files.readText(path)));
      const settings = { ...current.settings, lastBackupAt: undefined };
      return { ...documentOf(current), settings, photos };
    },
    createZip: async () => files.readBytes((await store.dispatch(packBackup(createJob()))).zip),
    async readZip(bytes, job = createJob()) {
      await files.write('cache/picked/zip', bytes);
      return store.dispatch(readBackup('cache/picked/zip', job));
    },
    readCopy: (copy) => store.dispatch(readDeviceCopy(copy, createJob())),
    restoreCandidate: (candidate, options = undefined) =>
      store.dispatch(restoreCandidate(candidate, createJob(), options)),
    restoreZip: async (bytes) => phone.restoreCandidate(await phone.readZip(bytes)),
  };
  return phone;
}

/** The problem of the BackupError that `promise` rejects with, or undefined if it resolves. */
export const getProblem = (promise) =>
  promise.then(
    () => undefined,
    (error) => error.problem ?? Promise.reject(error),
  );
