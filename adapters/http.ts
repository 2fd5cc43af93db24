import type { Work } from '@/services/backup';
import type { FilePath } from '@/services/files';

export type HttpHeaders = Record<string, string>;

export interface HttpResponse {
  status: number;
  body: string;
}

/** Moves files without holding them in memory. Both reject only when no response arrives. */
export interface Transfers {
  put(url: string, file: FilePath, headers: HttpHeaders, work: Work): Promise<HttpResponse>;
  get(url: string, file: FilePath, headers: HttpHeaders, work: Work): Promise<HttpResponse>;
}

export const endpoint = (apiUrl: string, path: string) => apiUrl.replace(/\/+$/, '') + path;

export const postJson = (body: object) => ({
  method: 'POST',
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(body),
});
