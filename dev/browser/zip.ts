// Not loaded on demand: a browser that has gone offline could not fetch it, and backups work offline.
import {
  BlobReader,
  BlobWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import type { Zip } from '@/services/backup';
import type { FilePath } from '@/services/files';
import { sumBy } from '@/utils/sum';

import { blobAt, pathsUnder, putBlob } from './files';

async function listEntries(zip: FilePath) {
  const reader = new ZipReader(new BlobReader(await blobAt(zip)), { useWebWorkers: false });
  // The app judges the names itself, as it does on a phone.
  const entries = await reader.getEntries({ filenameValidation: 'tolerant' });
  return entries.filter((entry) => !entry.directory);
}

export const zip: Zip = {
  async pack(directory, to, { signal, onProgress }) {
    const writer = new ZipWriter(new BlobWriter(), { useWebWorkers: false, signal });
    const paths = await pathsUnder(directory);
    const entries = await Promise.all(
      paths.map(async (path) => ({
        name: path.slice(directory.length + 1),
        blob: await blobAt(path),
      })),
    );
    const totalBytes = sumBy(entries, ({ blob }) => blob.size);
    let completedBytes = 0;
    for (const { name, blob } of entries) {
      await writer.add(name, new BlobReader(blob), {
        async onprogress(entryBytes) {
          onProgress((completedBytes + entryBytes) / totalBytes);
          // Compression runs on the page's thread, so yield between the blocks of a large entry.
          if (entryBytes < blob.size) await new Promise((resolve) => setTimeout(resolve, 0));
        },
      });
      completedBytes += blob.size;
    }
    await putBlob(to, await writer.close());
  },
  list: async (path) =>
    (await listEntries(path)).map(({ filename, uncompressedSize, encrypted }) => ({
      path: filename,
      size: uncompressedSize,
      isEncrypted: encrypted,
    })),
  async unpack(path, directory, { signal, onProgress }) {
    const entries = await listEntries(path);
    for (const [index, entry] of entries.entries()) {
      await putBlob(
        `${directory}/${entry.filename}`,
        await entry.getData(new BlobWriter(), { signal }),
      );
      onProgress((index + 1) / entries.length);
    }
  },
};
