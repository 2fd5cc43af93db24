import { access, constants, mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';

import type { MediaStore } from './mediaStore';

// Lets the next chunks arrive and be hashed while the disk takes the last ones.
const WRITE_BUFFER_BYTES = 1024 * 1024;
const FLUSH_INTERVAL_MS = 50;

async function flush(fileOrFolder: string) {
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}

/** Syncs `filePath` repeatedly until `writing` settles, so the final sync has little left to do. */
async function flushDuringWrite(filePath: string, writing: Promise<void>) {
  const isWritten = writing.then(() => true);
  while (!(await Promise.race([isWritten, setTimeout(FLUSH_INTERVAL_MS, false)]))) {
    await flush(filePath);
  }
  await flush(filePath);
}

export function createFolderStore(folder: string): MediaStore {
  const pathOf = (key: string) => path.join(folder, key);

  return {
    async put(key, content) {
      const file = await open(pathOf(key), 'w', 0o600);
      const output = file.createWriteStream({ highWaterMark: WRITE_BUFFER_BYTES });
      await flushDuringWrite(pathOf(key), pipeline(content, output));
      await flush(folder);
    },
    get: async (key) => (await open(pathOf(key))).createReadStream(),
    remove: (key) => rm(pathOf(key), { force: true }),
    async check() {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await access(folder, constants.W_OK);
    },
  };
}
