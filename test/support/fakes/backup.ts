import { createHash } from 'node:crypto';

import { unzipSync, zipSync } from 'fflate';

import { createShareTarget } from '../../../adapters/shareTarget';
import { createFolderTarget } from '../../../dev/standIns/folderTarget';

/** Real zips, made without timers or workers. */
const createZip = (files) => ({
  async pack(folder, zip) {
    const entries = {};
    for (const path of await files.pathsUnder(folder)) {
      entries[path.slice(folder.length + 1)] = await files.readBytes(path);
    }
    await files.write(zip, zipSync(entries));
  },
  async list(zip) {
    const entries = [];
    unzipSync(await files.readBytes(zip), {
      filter: ({ name, originalSize }) => void entries.push({ path: name, size: originalSize }),
    });
    return entries;
  },
  async unpack(zip, folder) {
    for (const [path, bytes] of Object.entries(unzipSync(await files.readBytes(zip)))) {
      await files.write(`${folder}/${path}`, bytes);
    }
  },
});

export const createFakeBackupServices = ({ files, sharing }) => ({
  zip: createZip(files),
  sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  targets: { drive: createFolderTarget(files, 'document/drive'), file: createShareTarget(sharing) },
});
