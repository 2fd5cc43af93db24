import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FilePath, Files } from '@/services/files';

import { createBlobFiles } from '../standIns/blobFiles';
import { chooseFile } from './chooseFile';

const database = createStore('topcoat-files', 'files');

const { blobAt, pathsUnder, putBlob, ...stored } = createBlobFiles({
  get: (path) => get<Blob>(path, database),
  set: (path, blob) => set(path, blob, database),
  remove: (paths) => delMany(paths, database),
  paths: () => keys<string>(database),
});

export { blobAt, pathsUnder, putBlob };

const uris = new Map<FilePath, string>();

export const files: Files = {
  ...stored,
  async freeSpace() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async uriOf(path) {
    const uri = uris.get(path) ?? URL.createObjectURL(await blobAt(path));
    uris.set(path, uri);
    return uri;
  },
  async pick() {
    const file = await chooseFile();
    if (!file) return undefined;
    const path: FilePath = `cache/picked/${crypto.randomUUID()}`;
    await putBlob(path, file);
    return { name: file.name, size: file.size, path };
  },
};
