import { randomInt } from 'node:crypto';

import { SCHEMA_VERSION } from '@/rules/salon/document';

import { createHttpBackend } from '../../adapters/httpBackend';
import {
  createMemoryBackend,
  createMemoryServer,
  createMemoryVault,
} from '../../dev/standIns/memoryBackend';
import { startTestServer, WITHOUT_DATABASE } from '../../dev/tools/testServer';
import { createWork, getProblem } from '../support/backup';
import { createTestServices } from '../support/services';

const ZIP_SIGNATURE = 'PK\x03\x04';
const { files } = createTestServices();
const work = createWork();

/** Like the phone's transfers, a failed download has a status and no body. */
const transfers = {
  async put(url, path, headers) {
    const response = await fetch(url, { method: 'PUT', headers, body: await files.blobAt(path) });
    return { status: response.status, body: await response.text() };
  },
  async get(url, path, headers) {
    const response = await fetch(url, { headers });
    const blob = await response.blob();
    if (response.ok) await files.putBlob(path, blob);
    return { status: response.status, body: '' };
  },
};

function testBackendContract(createBackend) {
  const createLogin = () => `test-login-${randomInt(2 ** 47)}`;

  async function signIn(login) {
    const backend = createBackend(createMemoryVault());
    await backend.signIn(login, work);
    return backend;
  }

  async function uploadText(backend, text) {
    await files.write('cache/upload.zip', ZIP_SIGNATURE + text);
    return backend.upload('cache/upload.zip', work);
  }

  async function downloadText(backend, copy) {
    await backend.download(copy, 'cache/download.zip', work);
    return (await files.readText('cache/download.zip')).slice(ZIP_SIGNATURE.length);
  }

  let login, backend;
  beforeEach(async () => {
    login = createLogin();
    backend = await signIn(login);
  });

  test('an invalid Kakao token is rejected', async () => {
    expect(await getProblem(signIn('expired'))).toEqual({ code: 'signedOut' });
  });

  test('a call without a session is rejected', async () => {
    const anonymous = createBackend(createMemoryVault());
    expect(await getProblem(anonymous.listCopies(work))).toEqual({ code: 'signedOut' });
  });

  test('a new account has no copies', async () => {
    expect(await backend.listCopies(work)).toEqual([]);
  });

  test('an upload returns its version, time and size', async () => {
    expect(await uploadText(backend, 'content')).toEqual({
      version: SCHEMA_VERSION,
      uploadedAt: expect.stringMatching(/^\d{4}-.*Z$/),
      size: 11,
    });
  });

  test('the latest three copies are listed, latest first', async () => {
    const copies = [];
    for (const text of ['a', 'b', 'c', 'd']) copies.unshift(await uploadText(backend, text));
    expect(await backend.listCopies(work)).toEqual(copies.slice(0, 3));
  });

  test('another session of the account downloads an earlier copy', async () => {
    const earlier = await uploadText(backend, 'earlier');
    await uploadText(backend, 'later');
    expect(await downloadText(await signIn(login), earlier)).toBe('earlier');
  });

  test('another account cannot download a copy', async () => {
    const copy = await uploadText(backend, 'private');
    const problem = await getProblem(downloadText(await signIn(createLogin()), copy));
    expect(problem).toMatchObject({ code: 'refused', reason: 'no_backup' });
  });

  test('signing out ends only that session', async () => {
    const otherSession = await signIn(login);
    await backend.signOut(work);
    expect(await getProblem(backend.listCopies(work))).toEqual({ code: 'signedOut' });
    expect(await otherSession.listCopies(work)).toEqual([]);
  });

  test('deleting the account ends every session', async () => {
    const otherSession = await signIn(login);
    await backend.deleteAccount(work);
    expect(await getProblem(uploadText(otherSession, 'late'))).toEqual({ code: 'signedOut' });
  });

  test('deleting the account deletes its copies', async () => {
    await uploadText(backend, 'content');
    await backend.deleteAccount(work);
    expect(await (await signIn(login)).listCopies(work)).toEqual([]);
  });
}

describe('the in-memory backend', () => {
  const server = createMemoryServer();
  testBackendContract((vault) => createMemoryBackend(server, vault, files));
});

if (WITHOUT_DATABASE) console.info(`Skipping the HTTP client's contract: ${WITHOUT_DATABASE}`);
const describeWithDatabase = WITHOUT_DATABASE ? describe.skip : describe;

describeWithDatabase('the HTTP client and the server', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());
  testBackendContract((vault) =>
    createHttpBackend({ apiUrl: server.url, schemaVersion: SCHEMA_VERSION, vault, transfers }),
  );
});
