import type { Generated, Kysely } from 'kysely';

export type Database = Kysely<{
  accounts: {
    id: Generated<string>;
    /** 64 bits, which a JavaScript number would round. */
    kakao_id: string;
  };
  sessions: { token_hash: Buffer; account_id: string; expires_at: Date };
  /** Every object that may be in the media store. One that no backup refers to is a leftover. */
  media_objects: {
    key: Generated<string>;
    /** While an upload may still be writing it. */
    reserved_until: Date | null;
  };
  backups: {
    media_key: string;
    account_id: string;
    uploaded_at: Date;
    version: number;
    /** A bigint, which the driver reads as text. */
    size: string;
    sha256: string;
  };
  events: { name: string; detail: string | null; received_at: Generated<Date> };
}>;
