import { createHttpBackend } from '../../adapters/httpBackend';
import { createMemoryVault } from '../../dev/standIns/memoryBackend';
import { createWork, getProblem } from '../support/backup';

// Covers responses that the real server does not send; test/backup/backendContract covers the rest.

const COPY = { version: 1, uploadedAt: '2027-03-10T08:00:00.000Z', size: 100 };

let backend, vault, transfers, work;
beforeEach(async () => {
  globalThis.fetch = jest.fn();
  vault = createMemoryVault();
  await vault.write('session');
  transfers = { put: jest.fn(), get: jest.fn() };
  work = createWork();
  backend = createHttpBackend({
    apiUrl: 'https://topcoat.test/api/',
    schemaVersion: 1,
    vault,
    transfers,
  });
});

const mockResponse = (status, body) => fetch.mockResolvedValue({ status, text: async () => body });

test('a request carries the session token and the abort signal', async () => {
  mockResponse(200, '{"copies":[]}');
  await backend.listCopies(work);
  expect(fetch).toHaveBeenCalledWith('https://topcoat.test/api/backups', {
    headers: { authorization: 'Bearer session' },
    signal: work.signal,
  });
});

test('an upload is streamed with its content type and schema version', async () => {
  transfers.put.mockResolvedValue({ status: 200, body: JSON.stringify(COPY) });
  await backend.upload('cache/backup.zip', work);
  expect(transfers.put).toHaveBeenCalledWith(
    'https://topcoat.test/api/backup',
    'cache/backup.zip',
    { authorization: 'Bearer session', 'content-type': 'application/zip', 'x-backup-version': '1' },
    work,
  );
});

test('no request is sent without a session', async () => {
  await vault.clear();
  expect(await getProblem(backend.listCopies(work))).toEqual({ code: 'signedOut' });
  expect(fetch).not.toHaveBeenCalled();
});

test('a network error is reported as offline', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  expect(await getProblem(backend.listCopies(work))).toEqual({ code: 'offline' });
});

test.each([
  [401, '', { code: 'signedOut' }],
  [200, '<html>Log in to Wi-Fi</html>', { code: 'offline' }],
  [502, '<html>Bad Gateway</html>', { code: 'offline' }],
  [413, '<html>Too Large</html>', { code: 'refused', reason: 'too_large', message: 'HTTP 413' }],
  [403, '', { code: 'refused', message: 'HTTP 403' }],
  [
    503,
    '{"code":"busy","message":"Later."}',
    { code: 'refused', reason: 'busy', message: 'Later.' },
  ],
])('status %i with the body "%s" is reported as %j', async (status, body, expected) => {
  mockResponse(status, body);
  expect(await getProblem(backend.listCopies(work))).toEqual(expected);
});

test("a captive portal's page does not count as a deleted account", async () => {
  mockResponse(200, '<html>Log in to Wi-Fi</html>');
  expect(await getProblem(backend.deleteAccount(work))).toEqual({ code: 'offline' });
});

test('a rate-limited download has a reason although it has no body', async () => {
  transfers.get.mockResolvedValue({ status: 429, body: '' });
  const problem = await getProblem(backend.download(COPY, 'cache/backup.zip', work));
  expect(problem).toMatchObject({ code: 'refused', reason: 'too_many_requests' });
});
