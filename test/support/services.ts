import { Blob } from 'node:buffer';

import { createStore } from '@/store/createStore';
import { openSalon } from '@/store/salonThunks';

import { storeSalon } from '../../dev/samples/storeSalon';
import { createBlobFiles } from '../../dev/standIns/blobFiles';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createFakeAnalytics } from './fakes/analytics';
import { createFakeBackupServices } from './fakes/backup';
import { createFakeCloud } from './fakes/cloud';
import { createFakeContacts } from './fakes/contacts';
import { createFakePhotos } from './fakes/photos';
import { createFakePrinter } from './fakes/printer';
import { createFakeReminders } from './fakes/reminders';
import { createFakeViewCapture } from './fakes/viewCapture';
import { NOW } from './salon';

// React Native's Blob cannot be read back without a phone.
Object.assign(globalThis, { Blob });

function createMemoryFiles() {
  const blobs = new Map();
  return {
    ...createBlobFiles({
      get: async (path) => blobs.get(path),
      set: async (path, blob) => void blobs.set(path, blob),
      remove: async (paths) => paths.forEach((path) => blobs.delete(path)),
      paths: async () => [...blobs.keys()],
    }),
    blobs,
    uriOf: async (path) => `file:///${path}`,
    pick: jest.fn(async () => undefined),
  };
}

let ids = 0;

export function createTestServices({ now = NOW, device = {}, ...overrides } = {}) {
  const core = {
    storage: createMemoryStorage(),
    deviceNotes: createMemoryStorage(),
    clock: { now: () => now, set: (time) => (now = time) },
    newId: () => `id-${++ids}`,
    device: {
      languages: ['en'],
      region: 'US',
      uses24HourClock: true,
      decimalMark: '.',
      appVersion: '1.0.0',
      isOnline: jest.fn(async () => true),
      openSettings: jest.fn(async () => undefined),
      call: jest.fn(async () => true),
      ...device,
    },
    files: createMemoryFiles(),
    sharing: {
      shareText: jest.fn(async () => true),
      shareFile: jest.fn(async () => undefined),
      composeSms: jest.fn(async () => 'opened'),
      copyText: jest.fn(async () => undefined),
    },
    ...overrides,
  };
  return {
    photos: createFakePhotos(core),
    viewCapture: createFakeViewCapture(core),
    reminders: createFakeReminders(core),
    printer: createFakePrinter(core),
    contacts: createFakeContacts(core),
    backup: createFakeBackupServices(core),
    cloud: createFakeCloud(core),
    analytics: createFakeAnalytics(core),
    ...core,
  };
}

/** A store as it is just after launch. Call it again with the same services for a restart. */
export async function launchStore(services, salon = undefined) {
  if (salon) await storeSalon(services.storage, salon);
  const store = createStore(services);
  await store.dispatch(openSalon());
  return store;
}
export { storeSalon };
