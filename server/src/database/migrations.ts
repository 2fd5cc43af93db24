import { type Migration, sql } from 'kysely';

/** Run in the order of their names. One that has been released never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-first-tables': {
    async up(db) {
      await sql`
        create table accounts (
          id uuid primary key default gen_random_uuid(),
          kakao_id text not null unique
        );

        create table sessions (
          token_hash bytea primary key,
          account_id uuid not null references accounts on delete cascade,
          expires_at timestamptz not null
        );
        create index on sessions (account_id);

        create table media_objects (
          key uuid primary key default gen_random_uuid(),
          reserved_until timestamptz
        );

        create table backups (
          media_key uuid primary key references media_objects,
          account_id uuid not null references accounts on delete cascade,
          uploaded_at timestamptz(3) not null,
          version integer not null,
          size bigint not null,
          sha256 text not null,
          unique (account_id, uploaded_at)
        );

        create table events (
          name text not null,
          detail text,
          received_at timestamptz not null default now()
        );
        create index on events (received_at);
      `.execute(db);
    },
  },
};
