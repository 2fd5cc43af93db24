import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import {
  BACKUP_CONTENT_TYPE,
  BACKUP_HEADERS,
  backupCopySchema,
  backupListSchema,
  downloadQuerySchema,
  MAX_BACKUP_BYTES,
  uploadHeadersSchema,
} from '../../../contract/backup';
import { NEEDS_SESSION, requireSession } from '../auth/sessions';
import { Refusal } from '../http/refusals';
import { REFUSALS, type Routes } from '../http/routes';
import { discardObjects, reserveObject } from '../media/objects';
import { listCopies, recordCopy } from './copies';
import { inspectUpload } from './inspectUpload';

const zipSchema = z.unknown().meta({ type: 'string', format: 'binary' });

function statedSizeOf({ headers }: FastifyRequest): number {
  const size = Number(headers['content-length']);
  if (Number.isNaN(size)) throw new Refusal(411, 'length_required', 'Send a Content-Length.');
  if (size > MAX_BACKUP_BYTES) {
    throw new Refusal(
      413,
      'too_large',
      `A backup can be at most ${MAX_BACKUP_BYTES / 2 ** 30} GB.`,
    );
  }
  return size;
}

export const backupRoutes: Routes = async (app, { db, media }) => {
  app.addHook('preValidation', requireSession(db));
  // The body is left unread, for the route to stream.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(BACKUP_CONTENT_TYPE, async () => null);

  // By account as well as by address, since a mobile carrier puts many phones behind one.
  const countTransfer = app.createRateLimit({
    max: 60,
    timeWindow: '1 hour',
    keyGenerator: (request) => request.accountId,
  });
  async function limitTransfers(request: FastifyRequest) {
    const count = await countTransfer(request);
    if (!count.isAllowed && count.isExceeded) {
      throw new Refusal(429, 'too_many_requests', 'Too many transfers. Try again in an hour.');
    }
  }

  app.put(
    '/backup',
    {
      preHandler: limitTransfers,
      schema: {
        summary: 'Upload a backup, which becomes the latest copy once it is whole',
        security: NEEDS_SESSION,
        consumes: [BACKUP_CONTENT_TYPE],
        headers: uploadHeadersSchema,
        body: zipSchema,
        response: { 200: backupCopySchema, ...REFUSALS },
      },
    },
    async (request) => {
      const size = statedSizeOf(request);
      const version = Number(request.headers[BACKUP_HEADERS.version]);
      const key = await reserveObject(db);
      const upload = inspectUpload(request.raw, size);
      await media.put(key, upload.content).catch(async (error: unknown) => {
        await discardObjects(db, media, [key], request.log);
        throw error;
      });

      const whole = { key, version, size, sha256: upload.sha256() };
      const { copy, pushedOut } = await recordCopy(db, request.accountId, whole);
      void discardObjects(db, media, pushedOut, request.log);
      return copy;
    },
  );

  app.get(
    '/backup',
    {
      preHandler: limitTransfers,
      schema: {
        summary: 'Download a copy',
        description: `Its details are in the headers ${Object.values(BACKUP_HEADERS).join(', ')}.`,
        security: NEEDS_SESSION,
        querystring: downloadQuerySchema,
        response: {
          200: { content: { [BACKUP_CONTENT_TYPE]: { schema: zipSchema } } },
          ...REFUSALS,
        },
      },
    },
    async ({ accountId, query: { uploadedAt: wanted } }, reply) => {
      const copy = (await listCopies(db, accountId)).find(
        ({ uploadedAt }) => !wanted || Date.parse(wanted) === Date.parse(uploadedAt),
      );
      if (!copy) throw new Refusal(404, 'no_backup', 'There is no such backup in the cloud.');
      const zip = await media.get(copy.key);
      return reply
        .headers({
          'content-type': BACKUP_CONTENT_TYPE,
          'content-length': copy.size,
          'cache-control': 'no-store',
          [BACKUP_HEADERS.version]: copy.version,
          [BACKUP_HEADERS.uploadedAt]: copy.uploadedAt,
          [BACKUP_HEADERS.size]: copy.size,
          [BACKUP_HEADERS.sha256]: copy.sha256,
        })
        .send(zip);
    },
  );

  app.get(
    '/backups',
    {
      schema: {
        summary: 'List the copies',
        security: NEEDS_SESSION,
        response: { 200: backupListSchema, ...REFUSALS },
      },
    },
    async ({ accountId }) => ({ copies: await listCopies(db, accountId) }),
  );
};
