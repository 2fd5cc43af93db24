import type { AppThunk } from './createStore';

/** The file stays in the cache afterwards, since the app that she chose may read it much later. */
export const exportPath = (name: string) => `cache/exports/${name}` as const;

export const shareTextFile =
  (file: { name: string; mimeType: string; text: string }): AppThunk =>
  async (_dispatch, _getState, { files, sharing }) => {
    const path = exportPath(file.name);
    // As bytes, so that no native string conversion can drop a byte order mark.
    await files.write(path, new TextEncoder().encode(file.text));
    await sharing.shareFile(path, file.mimeType);
  };
