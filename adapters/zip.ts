import { BEST_SPEED, listContents, subscribe, unzip, zip as pack } from 'react-native-zip-archive';

import type { Work, Zip } from '@/services/backup';

import { getFile, getDirectory } from './files';

// The library takes real paths and decodes nothing.
const realPath = ({ uri }: { uri: string }) => decodeURIComponent(uri.replace('file://', ''));

async function withProgress({ onProgress }: Work, run: () => Promise<unknown>) {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  await run().finally(() => subscription.remove());
}

export const zip: Zip = {
  pack: (folder, to, work) =>
    withProgress(work, () =>
      // iOS stops early only when given a list. JPEGs do not shrink, so effort is wasted on them.
      pack([realPath(getDirectory(folder))], realPath(getFile(to)), {
        compressionLevel: BEST_SPEED,
        signal: work.signal,
      }),
    ),
  list: async (path) => listContents(realPath(getFile(path))),
  unpack: (path, folder, work) =>
    withProgress(work, () =>
      unzip(realPath(getFile(path)), realPath(getDirectory(folder)), { signal: work.signal }),
    ),
};
