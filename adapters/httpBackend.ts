import type { z } from 'zod';

import { BackupError, failAs } from '@/rules/backup/problem';
import type { Work } from '@/services/backup';
import type { BackendClient, SessionVault } from '@/services/cloud';
import { parseJson } from '@/utils/parseJson';

import { sessionSchema } from '../contract/auth';
import {
  BACKUP_CONTENT_TYPE,
  BACKUP_HEADERS,
  backupCopySchema,
  backupListSchema,
} from '../contract/backup';
import { refusalSchema } from '../contract/refusal';
import { endpoint, type HttpHeaders, type HttpResponse, postJson, type Transfers } from './http';

interface HttpBackendOptions {
  apiUrl: string;
  schemaVersion: number;
  vault: SessionVault;
  transfers: Transfers;
}

/** For responses without the API's error body: a proxy's, and any failed download on a phone. */
const REASON_BY_STATUS: Record<number, string> = {
  413: 'too_large',
  429: 'too_many_requests',
  500: 'server_fault',
};

const GATEWAY_STATUSES = [502, 503, 504];

async function requireSuccess(request: Promise<HttpResponse>, reasons = REASON_BY_STATUS) {
  const response = await request.catch(failAs({ code: 'offline' }));
  const { status, body } = response;
  if (status < 300) return response;
  if (status === 401) throw new BackupError({ code: 'signedOut' });

  const { data: refusal } = refusalSchema.safeParse(parseJson(body));
  if (!refusal && GATEWAY_STATUSES.includes(status)) throw new BackupError({ code: 'offline' });
  throw new BackupError({
    code: 'refused',
    reason: refusal?.code ?? reasons[status],
    message: refusal?.message ?? `HTTP ${status}`,
  });
}

/** A success with an unexpected body comes from a captive portal, so it counts as offline. */
async function parseResponse<Body>(schema: z.ZodType<Body>, request: Promise<HttpResponse>) {
  const { body } = await requireSuccess(request);
  return schema.parseAsync(parseJson(body)).catch(failAs({ code: 'offline' }));
}

export function createHttpBackend(options: HttpBackendOptions): BackendClient {
  const { apiUrl, schemaVersion, vault, transfers } = options;

  async function getAuthHeaders(): Promise<HttpHeaders> {
    const token = await vault.read();
    if (!token) throw new BackupError({ code: 'signedOut' });
    return { authorization: `Bearer ${token}` };
  }

  async function sendRequest(path: string, request: RequestInit, { signal }: Work) {
    const response = await fetch(endpoint(apiUrl, path), { ...request, signal });
    return { status: response.status, body: await response.text() };
  }

  async function sendDelete(path: string, work: Work) {
    const headers = await getAuthHeaders();
    const { status } = await requireSuccess(sendRequest(path, { method: 'DELETE', headers }, work));
    if (status !== 204) throw new BackupError({ code: 'offline' });
  }

  return {
    async signIn(accessToken, work) {
      const request = sendRequest('/auth/kakao', postJson({ accessToken }), work);
      await vault.write((await parseResponse(sessionSchema, request)).token);
    },
    async upload(zip, work) {
      const headers = {
        ...(await getAuthHeaders()),
        'content-type': BACKUP_CONTENT_TYPE,
        [BACKUP_HEADERS.version]: String(schemaVersion),
      };
      const request = transfers.put(endpoint(apiUrl, '/backup'), zip, headers, work);
      return parseResponse(backupCopySchema, request);
    },
    async listCopies(work) {
      const request = sendRequest('/backups', { headers: await getAuthHeaders() }, work);
      return (await parseResponse(backupListSchema, request)).copies;
    },
    async download({ uploadedAt }, to, work) {
      const url = endpoint(apiUrl, `/backup?uploadedAt=${encodeURIComponent(uploadedAt)}`);
      const request = transfers.get(url, to, await getAuthHeaders(), work);
      await requireSuccess(request, { ...REASON_BY_STATUS, 404: 'no_backup' });
    },
    signOut: (work) => sendDelete('/auth/session', work),
    deleteAccount: (work) => sendDelete('/account', work),
  };
}
