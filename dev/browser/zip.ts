// Not loaded on demand: a browser that has gone offline could not fetch it, and backups work offline.
import {
  BlobReader,
  BlobWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import type { Zip } from '@/services/backup';
import type { FilePath } from '@/services/files';

import { blobAt, pathsUnder, putBlob } from './files';

async function entriesOf(zip: FilePath) {
  const reader = new ZipReader(new BlobReader(await blobAt(zip)), { useWebWorkers: false });
  // The app judges the names itself, as it does on a phone.
  const entries = await reader.getEntries({ filenameValidation: 'tolerant' });
  return entries.filter((entry) => !entry.directory);
}

export const zip: Zip = {
  async pack(folder, to, { signal, onProgress }) {
    const writer = new ZipWriter(new BlobWriter(), { useWebWorkers: false, signal });
    const paths = await pathsUnder(folder);
    for (const [at, path] of paths.entries()) {
      await writer.add(path.slice(folder.length + 1), new BlobReader(await blobAt(path)));
      onProgress((at + 1) / paths.length);
    }
    await putBlob(to, await writer.close());
  },
  list: async (path) =>
    (await entriesOf(path)).map(({ filename, uncompressedSize, encrypted }) => ({
      path: filename,
      size: uncompressedSize,
      isEncrypted: encrypted,
    })),
  async unpack(path, folder, { signal, onProgress }) {
    const entries = await entriesOf(path);
    for (const [at, entry] of entries.entries()) {
      await putBlob(
        `${folder}/${entry.filename}`,
        await entry.getData(new BlobWriter(), { signal }),
      );
      onProgress((at + 1) / entries.length);
    }
  },
};
