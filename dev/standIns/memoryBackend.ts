import { BackupError } from '@/rules/backup/problem';
import { SCHEMA_VERSION } from '@/rules/salon/document';
import type { Work } from '@/services/backup';
import type { BackendClient, CloudCopy, SessionVault } from '@/services/cloud';
import type { Files } from '@/services/files';

import { KEPT_COPIES } from '../../contract/backup';
import { kakaoIdOfTestLogin } from './kakaoLogins';

/** Several phones can share one. `behaviour` is `succeed`, `timeout` or `refuse`, and can be changed. */
export const createMemoryServer = (behaviour = 'succeed') => ({
  behaviour,
  /** From a session's token to its Kakao id. Clear it to make every session expire. */
  sessions: new Map<string, string>(),
  accounts: new Map<string, { copy: CloudCopy; bytes: Uint8Array }[]>(),
  sessionsOpened: 0,
});

export function createMemoryVault(): SessionVault {
  let held: string | undefined;
  return {
    read: async () => held,
    write: async (token) => void (held = token),
    clear: async () => (held = undefined),
  };
}

const createRefusal = (message: string, reason?: string) =>
  new BackupError({ code: 'refused', message, reason });

export function createMemoryBackend(
  server: ReturnType<typeof createMemoryServer>,
  vault: SessionVault,
  files: Files,
): BackendClient {
  async function reach({ signal }: Work) {
    if (server.behaviour === 'refuse') throw createRefusal('The test server is set to refuse.');
    if (server.behaviour !== 'timeout') return;
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
    throw new BackupError({ code: 'offline' });
  }

  async function enter(work: Work) {
    await reach(work);
    const token = (await vault.read()) ?? '';
    const id = server.sessions.get(token);
    const held = id && server.accounts.get(id);
    if (!held) throw new BackupError({ code: 'signedOut' });
    return { token, id, held };
  }

  return {
    async signIn(accessToken, work) {
      await reach(work);
      const id = kakaoIdOfTestLogin(accessToken);
      if (!id) throw new BackupError({ code: 'signedOut' });
      const token = `session-${++server.sessionsOpened}`;
      server.sessions.set(token, id);
      if (!server.accounts.has(id)) server.accounts.set(id, []);
      await vault.write(token);
    },
    async upload(zip, work) {
      const { held } = await enter(work);
      const bytes = await files.readBytes(zip);
      const earliest = held[0] ? Date.parse(held[0].copy.uploadedAt) + 1 : 0;
      const uploadedAt = new Date(Math.max(Date.now(), earliest)).toISOString();
      const copy = { version: SCHEMA_VERSION, uploadedAt, size: bytes.length };
      held.unshift({ copy, bytes });
      held.splice(KEPT_COPIES);
      work.onProgress(1);
      return copy;
    },
    listCopies: async (work) => (await enter(work)).held.map(({ copy }) => copy),
    async download({ uploadedAt }, to, work) {
      const found = (await enter(work)).held.find(({ copy }) => copy.uploadedAt === uploadedAt);
      if (!found) throw createRefusal('There is no such backup.', 'no_backup');
      await files.write(to, found.bytes);
      work.onProgress(1);
    },
    async signOut(work) {
      server.sessions.delete((await enter(work)).token);
    },
    async deleteAccount(work) {
      const { id } = await enter(work);
      server.accounts.delete(id);
      for (const [token, owner] of server.sessions) if (owner === id) server.sessions.delete(token);
    },
  };
}
