import type { FilePath, Files } from '@/services/files';

interface BlobStore {
  get(path: string): Promise<Blob | undefined>;
  set(path: string, blob: Blob): Promise<void>;
  remove(paths: string[]): Promise<void>;
  paths(): Promise<string[]>;
}

/** Building one Blob from thousands of parts at once would block the page. */
const APPENDS_PER_BATCH = 16;

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

/** A file system over any flat store of blobs: IndexedDB in a browser, a map in tests. */
export function createBlobFiles(store: BlobStore) {
  async function blobAt(path: FilePath): Promise<Blob> {
    const blob = await store.get(path);
    if (!blob) throw new Error(`No file at ${path}`);
    return blob;
  }

  const pathsUnder = async (folder: FilePath) =>
    (await store.paths()).filter((path): path is FilePath => path.startsWith(`${folder}/`));

  const files: Omit<Files, 'uriOf' | 'pick'> = {
    write: (path, content) => store.set(path, new Blob([content as BlobPart])),
    async writeIncrementally(path, produce) {
      const batches: Blob[] = [];
      const pending: BlobPart[] = [];
      await produce((bytes) => {
        pending.push(bytes as BlobPart);
        if (pending.length === APPENDS_PER_BATCH) batches.push(new Blob(pending.splice(0)));
      });
      await store.set(path, new Blob([...batches, ...pending]));
    },
    readText: async (path) => (await blobAt(path)).text(),
    readBytes: async (path) => bytesOf(await blobAt(path)),
    readRange: async (path, offset, length) =>
      bytesOf((await blobAt(path)).slice(offset, offset + length)),
    sizeOf: async (path) => (await store.get(path))?.size,
    async list(folder) {
      const inside = (await pathsUnder(folder)).map((path) => path.slice(folder.length + 1));
      return [...new Set(inside.map((path) => path.replace(/\/.*/s, '')))];
    },
    copy: async (from, to) => store.set(to, await blobAt(from)),
    async move(from, to) {
      await files.copy(from, to);
      await store.remove([from]);
    },
    remove: async (path) => store.remove([path, ...(await pathsUnder(path))]),
    freeSpace: async () => Infinity,
  };

  return {
    ...files,
    blobAt,
    pathsUnder,
    putBlob: (path: FilePath, blob: Blob) => store.set(path, blob),
  };
}
