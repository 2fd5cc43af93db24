import { eventsRequestSchema, type UsageEvent } from '../../../contract/events';
import { NO_CONTENT, type Routes } from '../http/routes';

function detailOf(event: UsageEvent): string | null {
  if (event.name === 'screen_view') return event.route;
  return event.name === 'error' ? event.kind : null;
}

export const eventRoutes: Routes = async (app, { db }) => {
  app.post(
    '/events',
    {
      config: { rateLimit: { max: 120 } },
      schema: {
        summary: 'Record anonymous usage',
        body: eventsRequestSchema,
        response: NO_CONTENT,
      },
    },
    async ({ body }, reply) => {
      const rows = body.events.map((event) => ({ name: event.name, detail: detailOf(event) }));
      await db.insertInto('events').values(rows).execute();
      return reply.status(204).send();
    },
  );
};
