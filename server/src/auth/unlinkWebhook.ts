import { timingSafeEqual } from 'node:crypto';

import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';

import { unlinkNoticeSchema } from '../../../contract/auth';
import { Refusal } from '../http/refusals';
import type { Routes } from '../http/routes';
import { discardObjects } from '../media/objects';
import { deleteAccount } from './accounts';
import { sha256 } from './sessions';

const PATH = '/webhooks/kakao/unlink';
const summary = "Kakao's notice that someone unlinked the app; deletes her account";

export const unlinkWebhook: Routes = async (app, { db, media, settings }) => {
  const expected = sha256(`KakaoAK ${settings.KAKAO_ADMIN_KEY}`);

  async function preValidation({ headers }: FastifyRequest) {
    if (!timingSafeEqual(sha256(headers.authorization ?? ''), expected)) {
      throw new Refusal(401, 'wrong_admin_key', 'That is not the admin key of this Kakao app.');
    }
  }

  async function unlink({ app_id, user_id }: z.infer<typeof unlinkNoticeSchema>) {
    if (app_id !== settings.KAKAO_APP_ID) {
      throw new Refusal(400, 'wrong_app', 'That notice is for another Kakao app.');
    }
    // Kakao wants its answer within three seconds, so the zips go afterwards.
    void discardObjects(db, media, await deleteAccount(db, 'kakao_id', user_id), app.log);
    return {};
  }

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request: FastifyRequest, body: string) => Object.fromEntries(new URLSearchParams(body)),
  );
  app.get(
    PATH,
    { preValidation, schema: { summary, querystring: unlinkNoticeSchema } },
    (request) => unlink(request.query),
  );
  app.post(PATH, { preValidation, schema: { summary, body: unlinkNoticeSchema } }, (request) =>
    unlink(request.body),
  );
};
