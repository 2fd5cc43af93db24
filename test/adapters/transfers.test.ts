import { File } from 'expo-file-system';

import { files } from '../../adapters/files';
import { transfers } from '../../adapters/transfers';
import { createWork } from '../support/backup';

const BACKUP_URL = 'https://topcoat.test/backup';
const ZIP_PATH = 'cache/job/1/backup.zip';
const headers = { authorization: 'Bearer session' };

let work;
beforeEach(() => {
  work = createWork();
});
afterEach(() => jest.restoreAllMocks());

describe('put', () => {
  const startUpload = () => transfers.put(BACKUP_URL, ZIP_PATH, headers, work);

  let upload;
  beforeEach(() => {
    upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200, body: '' });
  });

  test('sends an abortable PUT in a foreground session', async () => {
    await startUpload();
    const options = { httpMethod: 'PUT', headers, sessionType: 'foreground', signal: work.signal };
    expect(upload).toHaveBeenCalledWith(BACKUP_URL, expect.objectContaining(options));
  });

  test('reports progress as a fraction', async () => {
    await startUpload();
    upload.mock.lastCall[1].onProgress({ bytesSent: 25, totalBytes: 100 });
    expect(work.onProgress).toHaveBeenCalledWith(0.25);
  });

  test('resolves with an error status and its body', async () => {
    upload.mockResolvedValue({ status: 413, body: 'too large' });
    expect(await startUpload()).toEqual({ status: 413, body: 'too large' });
  });

  test('rejects if the connection fails', async () => {
    upload.mockRejectedValue(new Error('The network connection was lost'));
    await expect(startUpload()).rejects.toThrow('connection was lost');
  });
});

describe('get', () => {
  const startDownload = () => transfers.get(BACKUP_URL, ZIP_PATH, headers, work);

  let createDownloadTask, downloadAsync;
  beforeEach(() => {
    downloadAsync = jest.fn();
    createDownloadTask = jest.spyOn(File, 'createDownloadTask').mockReturnValue({ downloadAsync });
  });

  test('starts an abortable download in a foreground session', async () => {
    expect(await startDownload()).toEqual({ status: 200, body: '' });
    expect(createDownloadTask).toHaveBeenCalledWith(
      BACKUP_URL,
      expect.objectContaining({ uri: `file:///mock/${ZIP_PATH}` }),
      expect.objectContaining({ headers, sessionType: 'foreground', signal: work.signal }),
    );
  });

  test('creates the destination directory', async () => {
    await files.remove('cache/job');
    await startDownload();
    expect(await files.list('cache/job')).toEqual(['1']);
  });

  test('reports progress as a fraction', async () => {
    await startDownload();
    createDownloadTask.mock.lastCall[2].onProgress({ bytesWritten: 25, totalBytes: 100 });
    expect(work.onProgress).toHaveBeenCalledWith(0.25);
  });

  test.each([
    ['Android', 'Unable to download a file: HTTP 401'],
    ['iOS', 'Unable to download a file: server returned HTTP 401'],
  ])("extracts the status from %s's error message", async (_platform, message) => {
    downloadAsync.mockRejectedValue(new Error(message));
    expect(await startDownload()).toEqual({ status: 401, body: '' });
  });

  test('rejects if the connection fails', async () => {
    downloadAsync.mockRejectedValue(new Error('The network connection was lost'));
    await expect(startDownload()).rejects.toThrow('connection was lost');
  });
});
