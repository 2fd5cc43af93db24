import { createHash, randomBytes } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import type { Session } from '../../../contract/auth';
import type { Database } from '../database/tables';
import { Refusal } from '../http/refusals';

declare module 'fastify' {
  interface FastifyRequest {
    accountId: string;
  }
}

const SESSION_LIFE_MS = 90 * 24 * 60 * 60 * 1000;

export const NEEDS_SESSION = [{ session: [] }];

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in again.');

export const sha256 = (text: string): Buffer => createHash('sha256').update(text).digest();

const tokenHashOf = ({ headers }: FastifyRequest) =>
  sha256(/^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '');

export async function openSession(db: Database, kakaoId: string): Promise<Session> {
  const account = await db
    .insertInto('accounts')
    .values({ kakao_id: kakaoId })
    .onConflict((conflict) => conflict.column('kakao_id').doUpdateSet({ kakao_id: kakaoId }))
    .returning('id')
    .executeTakeFirstOrThrow();

  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(Date.now() + SESSION_LIFE_MS);
  await db
    .insertInto('sessions')
    .values({ token_hash: sha256(token), account_id: account.id, expires_at: expiresAt })
    .execute();
  return { token, expiresAt: expiresAt.toISOString() };
}

export async function closeSession(db: Database, request: FastifyRequest): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHashOf(request)).execute();
}

/** A hook that sets `request.accountId` or refuses. */
export const requireSession = (db: Database) => async (request: FastifyRequest) => {
  const session = await db
    .selectFrom('sessions')
    .select('account_id')
    .where('token_hash', '=', tokenHashOf(request))
    .where('expires_at', '>', new Date())
    .executeTakeFirst();
  if (!session) throw signedOut();
  request.accountId = session.account_id;
};
