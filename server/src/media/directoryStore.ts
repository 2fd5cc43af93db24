import { access, constants, mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';

import type { MediaStore } from './mediaStore';

// Lets the next chunks arrive and be hashed while the disk takes the last ones.
const WRITE_BUFFER_BYTES = 4 * 1024 * 1024;
const FLUSH_INTERVAL_MS = 50;

async function flushToDisk(targetPath: string) {
  const handle = await open(targetPath);
  await handle.sync().finally(() => handle.close());
}

/** Syncs `filePath` repeatedly until `writing` settles, so the final sync has little left to do. */
async function flushDuringWrite(filePath: string, writing: Promise<void>) {
  const isWritten = writing.then(() => true);
  while (!(await Promise.race([isWritten, setTimeout(FLUSH_INTERVAL_MS, false)]))) {
    await flushToDisk(filePath);
  }
  await flushToDisk(filePath);
}

export function createDirectoryStore(directory: string): MediaStore {
  const getPath = (key: string) => path.join(directory, key);

  return {
    async put(key, content) {
      const file = await open(getPath(key), 'w', 0o600);
      const output = file.createWriteStream({ highWaterMark: WRITE_BUFFER_BYTES });
      await flushDuringWrite(getPath(key), pipeline(content, output));
      await flushToDisk(directory);
    },
    get: async (key) => (await open(getPath(key))).createReadStream(),
    remove: (key) => rm(getPath(key), { force: true }),
    async check() {
      await mkdir(directory, { recursive: true, mode: 0o700 });
      await access(directory, constants.W_OK);
    },
  };
}
