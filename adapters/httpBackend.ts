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
import { type Answer, endpoint, type HttpHeaders, postJson, type Transfers } from './http';

interface HttpBackendOptions {
  apiUrl: string;
  schemaVersion: number;
  vault: SessionVault;
  transfers: Transfers;
}

async function acceptedBody(request: Promise<Answer>): Promise<unknown> {
  const { status, body } = await request.catch(failAs({ code: 'offline' }));
  if (status < 300) return parseJson(body);
  if (status === 401) throw new BackupError({ code: 'signedOut' });

  const { data: refusal } = refusalSchema.safeParse(parseJson(body));
  // A gateway's own error page means that the server behind it cannot be reached.
  if (!refusal && status > 501) throw new BackupError({ code: 'offline' });
  const message = refusal?.message ?? `HTTP ${status}`;
  throw new BackupError({ code: 'refused', reason: refusal?.code, message });
}

/** An answer in another shape is not the server's: Wi-Fi that wants a sign-in answers for everyone. */
const read = async <Body>(schema: z.ZodType<Body>, request: Promise<Answer>) =>
  schema.parseAsync(await acceptedBody(request)).catch(failAs({ code: 'offline' }));

export function createHttpBackend(options: HttpBackendOptions): BackendClient {
  const { apiUrl, schemaVersion, vault, transfers } = options;

  async function session(): Promise<HttpHeaders> {
    const token = await vault.read();
    if (!token) throw new BackupError({ code: 'signedOut' });
    return { authorization: `Bearer ${token}` };
  }

  async function ask(path: string, request: RequestInit, { signal }: Work): Promise<Answer> {
    const response = await fetch(endpoint(apiUrl, path), { ...request, signal });
    return { status: response.status, body: await response.text() };
  }

  const remove = (path: string) => async (work: Work) => {
    await acceptedBody(ask(path, { method: 'DELETE', headers: await session() }, work));
  };

  return {
    async signIn(accessToken, work) {
      const request = ask('/auth/kakao', postJson({ accessToken }), work);
      await vault.write((await read(sessionSchema, request)).token);
    },
    async upload(zip, work) {
      const headers = {
        ...(await session()),
        'content-type': BACKUP_CONTENT_TYPE,
        [BACKUP_HEADERS.version]: String(schemaVersion),
      };
      return read(backupCopySchema, transfers.put(endpoint(apiUrl, '/backup'), zip, headers, work));
    },
    async listCopies(work) {
      const request = ask('/backups', { headers: await session() }, work);
      return (await read(backupListSchema, request)).copies;
    },
    async download({ uploadedAt }, to, work) {
      const url = endpoint(apiUrl, `/backup?uploadedAt=${encodeURIComponent(uploadedAt)}`);
      await acceptedBody(transfers.get(url, to, await session(), work));
    },
    signOut: remove('/auth/session'),
    deleteAccount: remove('/account'),
  };
}
