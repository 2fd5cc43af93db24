import { getDocumentAsync } from 'expo-document-picker';

import { getFile, files } from '../../adapters/files';

// expo-file-system runs on the in-memory native module that it publishes for tests.
jest.mock('expo-document-picker');
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const encodeText = (text) => new TextEncoder().encode(text);

afterEach(() => files.remove('document/test'));

describe('write', () => {
  test('creates parent directories', async () => {
    await files.write('document/test/a/b.txt', '민지 💅');
    expect(await files.readText('document/test/a/b.txt')).toBe('민지 💅');
  });

  test('replaces an existing file', async () => {
    await files.write('document/test/file', 'a longer text');
    await files.write('document/test/file', new Uint8Array([1, 2]));
    expect([...(await files.readBytes('document/test/file'))]).toEqual([1, 2]);
  });
});

describe('writeIncrementally', () => {
  const failAfterAppending = () =>
    files.writeIncrementally('document/test/file', async (append) => {
      append(encodeText('partial'));
      throw new Error('Cancelled');
    });

  test('concatenates the appended bytes', async () => {
    await files.writeIncrementally('document/test/file', async (append) => {
      append(encodeText('one '));
      append(encodeText('two'));
    });
    expect(await files.readText('document/test/file')).toBe('one two');
  });

  test('keeps the previous content after a failure', async () => {
    await files.write('document/test/file', 'previous');
    await expect(failAfterAppending()).rejects.toThrow('Cancelled');
    expect(await files.readText('document/test/file')).toBe('previous');
  });

  test('leaves no temporary file after a failure', async () => {
    await expect(failAfterAppending()).rejects.toThrow('Cancelled');
    expect(await files.list('cache/drafts')).toEqual([]);
  });
});

test.each([
  [1, 2, [2, 3]],
  [3, 10, [4]],
  [4, 10, []],
])('readRange at offset %i with length %i returns %j', async (offset, length, expected) => {
  await files.write('document/test/file', new Uint8Array([1, 2, 3, 4]));
  expect([...(await files.readRange('document/test/file', offset, length))]).toEqual(expected);
});

test('reading a missing file rejects', async () => {
  await expect(files.readRange('document/test/missing', 0, 1)).rejects.toThrow();
});

test('sizeOf distinguishes an empty file from a missing one', async () => {
  await files.write('document/test/empty', '');
  expect(await files.sizeOf('document/test/empty')).toBe(0);
  expect(await files.sizeOf('document/test/missing')).toBeUndefined();
});

test('list returns the names of direct children', async () => {
  await files.write('document/test/file', '');
  await files.write('document/test/directory/nested', '');
  expect((await files.list('document/test')).sort()).toEqual(['directory', 'file']);
});

test('list returns nothing for a missing directory', async () => {
  expect(await files.list('document/test')).toEqual([]);
});

test.each([
  ['copy', 6],
  ['move', undefined],
])('%s replaces the destination, leaving a source size of %s', async (method, expectedSize) => {
  await files.write('document/test/source', 'source');
  await files.write('document/test/a/destination', 'old');
  await files[method]('document/test/source', 'document/test/a/destination');
  expect(await files.readText('document/test/a/destination')).toBe('source');
  expect(await files.sizeOf('document/test/source')).toBe(expectedSize);
});

test('remove deletes a directory recursively', async () => {
  await files.write('document/test/a/b', '');
  await files.remove('document/test');
  expect(await files.sizeOf('document/test/a/b')).toBeUndefined();
});

test.each(['내 백업', 'backup #2', 'backup?', '100% done', 'a%20b', 'backup [1]'])(
  'the directory name "%s" is percent-encoded in the URI',
  (name) => {
    const { uri } = getFile(`cache/${name}/data.json`);
    expect(uri).toBe(`file:///mock/cache/${encodeURIComponent(name)}/data.json`);
  },
);

describe('pick', () => {
  test('moves the chosen file to an app-owned cache path', async () => {
    await files.write('cache/DocumentPicker/1.zip', 'zip');
    const { uri } = getFile('cache/DocumentPicker/1.zip');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: '백업.zip', uri }] });
    const picked = await files.pick();
    expect(picked).toMatchObject({ name: '백업.zip', size: 3 });
    expect(await files.readText(picked.path)).toBe('zip');
  });

  test('resolves undefined if the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick()).toBeUndefined();
  });

  test('sets no MIME filter', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await files.pick();
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });
});
