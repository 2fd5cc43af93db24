import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FilePath, Files } from '@/services/files';

function locate(path: FilePath): [Directory, ...string[]] {
  const [root, ...names] = path.split('/');
  return [root === 'document' ? Paths.document : Paths.cache, ...names];
}

export const fileAt = (path: FilePath) => new File(...locate(path));

export const folderAt = (path: FilePath) => new Directory(...locate(path));

/** A file about to be written, with the folders on the way to it created. */
export function destinationAt(path: FilePath): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Takes over a file that another library left in the cache. */
export const adoptFile = (uri: string, to: FilePath): Promise<void> =>
  new File(uri).move(destinationAt(to), { overwrite: true });

export const files: Files = {
  async write(path, content) {
    // A write is not atomic and a move is.
    const draft = destinationAt(`cache/drafts/${randomUUID()}`);
    draft.write(content);
    await adoptFile(draft.uri, path);
  },
  readText: async (path) => fileAt(path).text(),
  readBytes: async (path) => fileAt(path).bytes(),
  async readStart(path, length) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : undefined;
  },
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  copy: async (from, to) => fileAt(from).copy(destinationAt(to), { overwrite: true }),
  move: async (from, to) => adoptFile(fileAt(from).uri, to),
  async remove(path) {
    [fileAt(path), folderAt(path)].find(({ exists }) => exists)?.delete();
  },
  freeSpace: async () => Paths.availableDiskSpace,
  uriOf: async (path) => fileAt(path).uri,
  async pick() {
    // A MIME filter greys out zips and spreadsheets on some phones.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return undefined;
    const path: FilePath = `cache/picked/${randomUUID()}`;
    await adoptFile(assets[0].uri, path);
    return { name: assets[0].name, size: fileAt(path).size, path };
  },
};
