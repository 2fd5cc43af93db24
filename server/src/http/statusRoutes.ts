import { sql } from 'kysely';
import { z } from 'zod';

import { Refusal } from './refusals';
import { REFUSALS, type Routes } from './routes';

export const statusRoutes: Routes = async (app, { db, media }) => {
  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Whether the database and the media store answer',
        response: { 200: z.object({ status: z.literal('ok') }), ...REFUSALS },
      },
    },
    async (request) => {
      await Promise.all([sql`select 1`.execute(db), media.check()]).catch((error: unknown) => {
        request.log.error(error);
        throw new Refusal(503, 'unhealthy', 'The database or the media store does not answer.');
      });
      return { status: 'ok' as const };
    },
  );

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
};
