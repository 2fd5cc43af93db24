import type { onRequestAsyncHookHandler } from 'fastify';

import { serve } from '../server/src/serve';
import { kakaoIdOfTestLogin } from './standIns/kakaoLogins';

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** A phone needs no CORS, but the app in a browser on this machine does. */
const allowLocalPages: onRequestAsyncHookHandler = async ({ headers, method }, reply) => {
  if (!headers.origin || !LOCAL_ORIGIN.test(headers.origin)) return;
  reply.headers({
    'access-control-allow-origin': headers.origin,
    'access-control-allow-methods': 'GET, POST, PUT, DELETE',
    'access-control-allow-headers': 'authorization, *',
    'access-control-expose-headers': '*',
  });
  if (method === 'OPTIONS') return reply.status(204).send();
};

const defaults = {
  KAKAO_APP_ID: '1',
  KAKAO_ADMIN_KEY: 'test-admin-key',
  MEDIA_DIRECTORY: '.data/dev-media',
};

serve({ ...defaults, ...process.env }, () => ({
  onRequest: allowLocalPages,
  async verifyKakaoToken(accessToken) {
    const kakaoId = kakaoIdOfTestLogin(accessToken);
    return kakaoId ? { kakaoId } : 'rejected';
  },
}));
