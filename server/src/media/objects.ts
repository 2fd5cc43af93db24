import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../database/tables';
import type { MediaStore } from './mediaStore';

export const LONGEST_UPLOAD_MS = 6 * 60 * 60 * 1000;

// Well past the longest upload, so that a sweep never meets one that is just finishing.
const RESERVATION_MS = 2 * LONGEST_UPLOAD_MS;

export type ErrorLog = Pick<FastifyBaseLogger, 'error'>;

/** Records an object before it is written, so that a server killed halfway leaves a trace of it. */
export async function reserveObject(db: Database): Promise<string> {
  const { key } = await db
    .insertInto('media_objects')
    .values({ reserved_until: new Date(Date.now() + RESERVATION_MS) })
    .returning('key')
    .executeTakeFirstOrThrow();
  return key;
}

/** Never rejects: an object that will not go now stays on record for the next sweep. */
export async function discardObjects(
  db: Database,
  media: MediaStore,
  keys: string[],
  log: ErrorLog,
) {
  for (const key of keys) {
    try {
      await media.remove(key);
      await db.deleteFrom('media_objects').where('key', '=', key).execute();
    } catch (error) {
      log.error(error, 'Could not remove a media object');
    }
  }
}

export async function leftoverObjects(db: Database, now: Date): Promise<string[]> {
  const rows = await db
    .selectFrom('media_objects')
    .leftJoin('backups', 'media_key', 'key')
    .select('key')
    .where('media_key', 'is', null)
    .where((row) => row('reserved_until', 'is', null).or('reserved_until', '<', now))
    .execute();
  return rows.map(({ key }) => key);
}
