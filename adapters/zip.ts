import { BEST_SPEED, listContents, subscribe, unzip, zip as pack } from 'react-native-zip-archive';

import type { Work, Zip } from '@/services/backup';

import { fileAt, folderAt } from './files';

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
      pack([realPath(folderAt(folder))], realPath(fileAt(to)), {
        compressionLevel: BEST_SPEED,
        signal: work.signal,
      }),
    ),
  list: async (path) => listContents(realPath(fileAt(path))),
  unpack: (path, folder, work) =>
    withProgress(work, () =>
      unzip(realPath(fileAt(path)), realPath(folderAt(folder)), { signal: work.signal }),
    ),
};
