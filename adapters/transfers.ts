import { File } from 'expo-file-system';

import { destinationAt, getFile } from './files';
import type { Transfers } from './http';

// iOS's default is a background session, which retries for ever in place of failing.
const sessionType = 'foreground';

/** `fetch` would load the whole zip into memory. */
export const transfers: Transfers = {
  put: async (url, file, headers, { signal, onProgress }) =>
    getFile(file).upload(url, {
      httpMethod: 'PUT',
      headers,
      sessionType,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
  async get(url, file, headers, { signal, onProgress }) {
    try {
      await File.createDownloadTask(url, destinationAt(file), {
        headers,
        sessionType,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
      }).downloadAsync();
      return { status: 200, body: '' };
    } catch (error) {
      // Both platforms reject on an error status, and name it only in the message.
      const status = /HTTP (\d{3})/.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status), body: '' };
    }
  },
};
