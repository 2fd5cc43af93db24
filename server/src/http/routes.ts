import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { refusalSchema } from '../../../contract/refusal';
import type { KakaoVerifier } from '../auth/kakao';
import type { Database } from '../database/tables';
import type { MediaStore } from '../media/mediaStore';
import type { Settings } from '../settings';

export type Dependencies = {
  settings: Settings;
  db: Database;
  media: MediaStore;
  verifyKakaoToken: KakaoVerifier;
};

export type Routes = FastifyPluginAsyncZod<Dependencies>;

export const REFUSALS = { '4xx': refusalSchema, '5xx': refusalSchema };

export const NO_CONTENT = { 204: z.undefined().describe('Done.'), ...REFUSALS };
