import { deleteCloudAccount, isSignedIn, signIn, signOut } from '@/store/backup/cloudAccount';
import { callBackend } from '@/store/backup/cloudCall';
import {
  findConflictingCopy,
  listCloudCopies,
  readCloudCopy,
  uploadBackup,
} from '@/store/backup/cloudCopies';

import { storeSalon } from '../../dev/samples/storeSalon';
import { createJob, createPhone, createSalonWithClients, getProblem } from '../support/backup';
import { createSalon, NOW } from '../support/salon';

async function createSignedInPhone(salon, cloudServer = undefined) {
  const phone = await createPhone(salon, { cloudServer });
  await phone.dispatch(signIn());
  const downloadCopy = (copy) => phone.dispatch(readCloudCopy(copy, createJob()));
  return {
    ...phone,
    downloadCopy,
    restoreCopy: async (copy) => phone.restoreCandidate(await downloadCopy(copy)),
    uploadCopy: async () => (await phone.dispatch(uploadBackup(createJob()))).copy,
    findConflict: () => phone.dispatch(findConflictingCopy(createJob())),
  };
}

let phone, newPhone, server;
beforeEach(async () => {
  phone = await createSignedInPhone(createSalonWithClients('ana', 'bo'));
  server = phone.cloud.server;
  newPhone = await createSignedInPhone(createSalon().salon, server);
});

test('signing in uploads nothing', async () => {
  expect(await phone.dispatch(listCloudCopies())).toEqual([]);
});

test('an upload sets lastBackupAt', async () => {
  await phone.uploadCopy();
  expect(phone.getState().salon.settings.lastBackupAt).toBe(NOW);
});

test('another phone restores the same records and photos', async () => {
  await newPhone.restoreCopy(await phone.uploadCopy());
  expect(await newPhone.getSnapshot()).toEqual(await phone.getSnapshot());
});

describe('the latest cloud copy', () => {
  let copy;
  beforeEach(async () => {
    copy = await phone.uploadCopy();
  });

  test('is no conflict for the phone that uploaded it', async () => {
    expect(await phone.findConflict()).toBeUndefined();
  });

  test('is a conflict for another phone', async () => {
    expect(await newPhone.findConflict()).toEqual(copy);
  });

  test('is no conflict for a phone that restored it', async () => {
    await newPhone.restoreCopy(copy);
    expect(await newPhone.findConflict()).toBeUndefined();
  });

  test('is a conflict for a new salon on the phone that uploaded it', async () => {
    await storeSalon(phone.storage, createSalon().salon);
    await phone.restart();
    expect(await phone.findConflict()).toEqual(copy);
  });

  test('is a conflict again after that restore is undone', async () => {
    const { replaced } = await newPhone.restoreCopy(copy);
    await newPhone.restoreCandidate({ salon: replaced });
    expect(await newPhone.findConflict()).toEqual(copy);
  });
});

describe.each([
  ['offline', () => phone.device.isOnline.mockResolvedValue(false), true],
  ['refused', () => (server.behaviour = 'refuse'), true],
  ['signedOut', () => server.sessions.clear(), false],
])('an upload that fails as %s', (code, arrangeFailure, expectedSignedIn) => {
  beforeEach(() => void arrangeFailure());

  test('leaves the salon and the cache unchanged', async () => {
    const before = phone.getState().salon;
    expect(await getProblem(phone.uploadCopy())).toMatchObject({ code });
    expect(phone.getState().salon).toBe(before);
    expect(await phone.files.list('cache/backup')).toEqual([]);
  });

  test(`${expectedSignedIn ? 'keeps' : 'clears'} the session`, async () => {
    await getProblem(phone.uploadCopy());
    expect(await phone.dispatch(isSignedIn())).toBe(expectedSignedIn);
  });
});

describe('the timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('expires after 15 seconds without progress', async () => {
    server.behaviour = 'timeout';
    const onSettled = jest.fn();
    void getProblem(phone.dispatch(listCloudCopies())).then(onSettled);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(onSettled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onSettled).toHaveBeenCalledWith({ code: 'offline' });
  });

  test('does not expire during a ten-minute transfer that makes progress', async () => {
    const transfer = phone.dispatch(
      callBackend(async (_backend, work) => {
        for (let step = 1; step <= 60; step++) {
          await new Promise((resolve) => setTimeout(resolve, 10_000));
          work.onProgress(step / 60);
        }
        return 'completed';
      }),
    );
    await jest.advanceTimersByTimeAsync(600_000);
    expect(await transfer).toBe('completed');
  });
});

describe('a download', () => {
  test('that is incomplete is never extracted', async () => {
    const copy = await phone.uploadCopy();
    const unpack = jest.spyOn(phone.backup.zip, 'unpack');
    const problem = await getProblem(phone.downloadCopy({ ...copy, size: copy.size + 1 }));
    expect(problem).toEqual({ code: 'offline' });
    expect(unpack).not.toHaveBeenCalled();
  });

  test('is not started for a newer schema', async () => {
    const copy = await phone.uploadCopy();
    const download = jest.spyOn(phone.cloud.backend, 'download');
    expect(await getProblem(phone.downloadCopy({ ...copy, version: 999 }))).toEqual({
      code: 'newer',
    });
    expect(download).not.toHaveBeenCalled();
  });
});

describe('the session', () => {
  test('is cleared after a reinstall, although the keychain kept it', async () => {
    phone.deviceNotes.values.clear();
    expect(await phone.dispatch(isSignedIn())).toBe(false);
  });

  test('is revoked on the server by signing out', async () => {
    const token = await phone.cloud.vault.read();
    await phone.dispatch(signOut());
    expect(server.sessions.has(token)).toBe(false);
  });

  test('is cleared by signing out offline', async () => {
    phone.device.isOnline.mockResolvedValue(false);
    await phone.dispatch(signOut());
    expect(await phone.dispatch(isSignedIn())).toBe(false);
  });

  test('is not opened if the user cancels the Kakao login', async () => {
    await phone.dispatch(signOut());
    phone.cloud.kakao.logIn.mockResolvedValue(undefined);
    await phone.dispatch(signIn());
    expect(await phone.dispatch(isSignedIn())).toBe(false);
  });
});

describe('deleting the account', () => {
  test('signs out and unlinks Kakao', async () => {
    await phone.dispatch(deleteCloudAccount());
    expect(phone.cloud.kakao.unlink).toHaveBeenCalled();
    expect(await phone.dispatch(isSignedIn())).toBe(false);
  });

  test('fails offline and keeps the session', async () => {
    phone.device.isOnline.mockResolvedValue(false);
    expect(await getProblem(phone.dispatch(deleteCloudAccount()))).toEqual({ code: 'offline' });
    expect(await phone.dispatch(isSignedIn())).toBe(true);
  });
});
