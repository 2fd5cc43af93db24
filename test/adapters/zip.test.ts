import { DeviceEventEmitter, NativeModules } from 'react-native';

import { zip } from '../../adapters/zip';
import { createWork } from '../support/backup';

// Only the native module is replaced, so the library's own argument handling runs.
const nativeModule = {
  zipFiles: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  cancel: jest.fn(async () => undefined),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

const emitProgress = (progress) => DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });

let work;
beforeEach(() => {
  jest.clearAllMocks();
  work = createWork();
});

test('pack passes the directory as a list, at the fastest compression level', async () => {
  await zip.pack('cache/staging', 'cache/backup.zip', work);
  expect(nativeModule.zipFiles).toHaveBeenCalledWith(
    ['/mock/cache/staging'],
    '/mock/cache/backup.zip',
    1,
  );
});

test('unpack passes decoded file system paths', async () => {
  await zip.unpack('cache/내 백업.zip', 'cache/output', work);
  expect(nativeModule.unzip).toHaveBeenCalledWith(
    '/mock/cache/내 백업.zip',
    '/mock/cache/output',
    'UTF-8',
    null,
  );
});

test('list returns the entries', async () => {
  const entry = {
    path: 'a.jpg',
    size: 10,
    compressedSize: 9,
    isDirectory: false,
    isEncrypted: true,
  };
  nativeModule.listContents.mockResolvedValueOnce([entry]);
  expect(await zip.list('cache/backup.zip')).toEqual([entry]);
  expect(nativeModule.listContents).toHaveBeenCalledWith('/mock/cache/backup.zip', 'UTF-8');
});

test('list rejects for a corrupt archive', async () => {
  nativeModule.listContents.mockRejectedValueOnce(new Error('failed to open zip file'));
  await expect(zip.list('cache/backup.zip')).rejects.toThrow('failed to open zip file');
});

describe.each([
  ['pack', 'zipFiles'],
  ['unpack', 'unzip'],
])('%s', (method, nativeMethod) => {
  const runOperation = () => zip[method]('cache/source', 'cache/destination', work);

  test('reports progress', async () => {
    nativeModule[nativeMethod].mockImplementationOnce(async () => emitProgress(0.5));
    await runOperation();
    expect(work.onProgress.mock.calls).toEqual([[0.5]]);
  });

  test('unsubscribes from progress after a failure', async () => {
    nativeModule[nativeMethod].mockRejectedValueOnce(new Error('No space left'));
    await expect(runOperation()).rejects.toThrow('No space left');
    emitProgress(1);
    expect(work.onProgress).not.toHaveBeenCalled();
  });

  test('cancels the native operation on abort', async () => {
    nativeModule[nativeMethod].mockReturnValueOnce(new Promise(() => undefined));
    const operation = runOperation();
    work.cancel();
    await expect(operation).rejects.toMatchObject({ code: 'ERR_CANCELLED' });
    expect(nativeModule.cancel).toHaveBeenCalled();
  });
});
