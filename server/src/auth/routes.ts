import { sessionSchema, signInRequestSchema } from '../../../contract/auth';
import { Refusal } from '../http/refusals';
import { NO_CONTENT, REFUSALS, type Routes } from '../http/routes';
import { discardObjects } from '../media/objects';
import { deleteAccount } from './accounts';
import { closeSession, NEEDS_SESSION, openSession, requireSession } from './sessions';

export const authRoutes: Routes = async (app, { db, media, verifyKakaoToken }) => {
  app.post(
    '/auth/kakao',
    {
      config: { rateLimit: { max: 60 } },
      schema: {
        summary: 'Exchange a Kakao access token for a session',
        body: signInRequestSchema,
        response: { 200: sessionSchema, ...REFUSALS },
      },
    },
    async ({ body }) => {
      const verdict = await verifyKakaoToken(body.accessToken);
      if (verdict === 'rejected') {
        throw new Refusal(401, 'kakao_rejected', 'Kakao did not accept this sign-in.');
      }
      if (verdict === 'unavailable') {
        throw new Refusal(503, 'kakao_unavailable', 'Kakao is not answering. Try again later.');
      }
      return openSession(db, verdict.kakaoId);
    },
  );

  const signedIn = (summary: string) => ({
    preValidation: requireSession(db),
    schema: { summary, security: NEEDS_SESSION, response: NO_CONTENT },
  });

  app.delete('/auth/session', signedIn('Sign out'), async (request, reply) => {
    await closeSession(db, request);
    return reply.status(204).send();
  });

  app.delete('/account', signedIn('Delete the account and its backups'), async (request, reply) => {
    const keys = await deleteAccount(db, 'id', request.accountId);
    await discardObjects(db, media, keys, request.log);
    return reply.status(204).send();
  });
};
