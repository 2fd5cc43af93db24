import type { Work } from '@/services/backup';

import type { HttpHeaders, Transfers } from '../../adapters/http';
import { blobAt, putBlob } from './files';

// Only XMLHttpRequest tells how far an upload has come.
const exchange = (url: string, headers: HttpHeaders, work: Work, upload?: Blob) =>
  new Promise<{ status: number; response: Blob }>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(upload ? 'PUT' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (upload ? request.upload : request).onprogress = ({ loaded, total }) =>
      work.onProgress(total && loaded / total);
    request.onload = () => resolve(request);
    request.onerror = request.onabort = () => reject(new Error('No answer'));
    work.signal.addEventListener('abort', () => request.abort());
    request.send(upload);
  });

export const transfers: Transfers = {
  async put(url, file, headers, work) {
    const { status, response } = await exchange(url, headers, work, await blobAt(file));
    return { status, body: await response.text() };
  },
  async get(url, file, headers, work) {
    const { status, response } = await exchange(url, headers, work);
    if (status !== 200) return { status, body: await response.text() };
    await putBlob(file, response);
    return { status, body: '' };
  },
};
