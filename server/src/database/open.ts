import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { Pool } from 'pg';

import { MIGRATIONS } from './migrations';
import type { Database } from './tables';

const CONNECT_TIMEOUT_MS = 10_000;

/** Connects and migrates. The migrator holds a lock, so several servers may start at once. */
export async function openDatabase(connectionString: string): Promise<Database> {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // The pool replaces an idle connection that drops; unheard, the event would end the process.
  pool.on('error', () => undefined);
  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool }) });

  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
