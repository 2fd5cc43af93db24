import type { Database } from './database/tables';
import type { MediaStore } from './media/mediaStore';
import { discardObjects, type ErrorLog, leftoverObjects } from './media/objects';

const EVENT_LIFE_MS = 90 * 24 * 60 * 60 * 1000;

/** Removes expired sessions, old events and leftover media. Several servers may run it at once. */
export async function sweep(db: Database, media: MediaStore, log: ErrorLog, now = new Date()) {
  await db.deleteFrom('sessions').where('expires_at', '<', now).execute();
  const oldestKept = new Date(now.getTime() - EVENT_LIFE_MS);
  await db.deleteFrom('events').where('received_at', '<', oldestKept).execute();
  await discardObjects(db, media, await leftoverObjects(db, now), log);
}
