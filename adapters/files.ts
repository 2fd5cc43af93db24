import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FilePath, Files } from '@/services/files';

/** The library's own encoding skips `[` and `]`, which are illegal in the path of a Java URI. */
function getUri(path: FilePath): string {
  const [root, ...segments] = path.split('/');
  const rootDirectory = root === 'document' ? Paths.document : Paths.cache;
  return rootDirectory.uri + segments.map(encodeURIComponent).join('/');
}

export const getFile = (path: FilePath) => new File(getUri(path));

export const getDirectory = (path: FilePath) => new Directory(getUri(path));

/** A file about to be written, with the folders on the way to it created. */
export function destinationAt(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Takes over a file that another library left in the cache. */
export const adoptFile = (uri: string, to: FilePath): Promise<void> =>
  new File(uri).move(destinationAt(to), { overwrite: true });

/** A write is not atomic and a move is, so the content goes through a temporary file. */
async function writeAtomically(path: FilePath, writeContent: (tempFile: File) => unknown) {
  const tempFile = destinationAt(`cache/drafts/${randomUUID()}`);
  try {
    tempFile.create();
    await writeContent(tempFile);
    await adoptFile(tempFile.uri, path);
  } catch (error) {
    if (tempFile.exists) tempFile.delete();
    throw error;
  }
}

export const files: Files = {
  write: (path, content) => writeAtomically(path, (tempFile) => tempFile.write(content)),
  writeIncrementally: (path, produce) =>
    writeAtomically(path, (tempFile) => {
      // On a full disk, `write` with `append` raises an Objective-C exception; a handle throws.
      const handle = tempFile.open(FileMode.WriteOnly);
      return produce((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    }),
  readText: async (path) => getFile(path).text(),
  readBytes: async (path) => getFile(path).bytes(),
  async readRange(path, offset, length) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async sizeOf(path) {
    const file = getFile(path);
    return file.exists ? file.size : undefined;
  },
  async list(path) {
    const folder = getDirectory(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  copy: async (from, to) => getFile(from).copy(destinationAt(to), { overwrite: true }),
  move: async (from, to) => adoptFile(getFile(from).uri, to),
  async remove(path) {
    [getFile(path), getDirectory(path)].find(({ exists }) => exists)?.delete();
  },
  freeSpace: async () => Paths.availableDiskSpace,
  uriOf: async (path) => getFile(path).uri,
  async pick() {
    // A MIME filter greys out zips and spreadsheets on some phones.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return undefined;
    const path: FilePath = `cache/picked/${randomUUID()}`;
    await adoptFile(assets[0].uri, path);
    return { name: assets[0].name, size: getFile(path).size, path };
  },
};
