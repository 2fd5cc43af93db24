import { type SalonDocument, salonDocumentSchema } from '@/types/salon';

import { SCHEMA_VERSION } from './document';
import { refuse, type Refused } from './rule';

export type UncheckedDocument = { schemaVersion: number } & Record<string, unknown>;

type Migration = (document: UncheckedDocument) => Record<string, unknown>;

/** The entry for version N turns a document of that version into one of version N + 1. */
const MIGRATIONS: Readonly<Record<number, Migration>> = {};

export type DocumentRefusal = { code: 'newer' } | { code: 'invalid'; where: string };

/** Brings a document of any earlier version up to date, and checks every field of it. */
export function upgradeDocument(
  stored: UncheckedDocument,
  { migrations, version } = { migrations: MIGRATIONS, version: SCHEMA_VERSION },
): { ok: true; document: SalonDocument } | Refused<DocumentRefusal> {
  if (stored.schemaVersion > version) return refuse({ code: 'newer' });

  let document = stored;
  while (document.schemaVersion < version) {
    const migrate = migrations[document.schemaVersion];
    if (!migrate) return refuse({ code: 'invalid', where: 'schemaVersion' });
    document = { ...migrate(document), schemaVersion: document.schemaVersion + 1 };
  }

  const checked = salonDocumentSchema.safeParse(document);
  if (checked.success) return { ok: true, document: checked.data };
  return refuse({ code: 'invalid', where: checked.error.issues[0]?.path.join('.') ?? '' });
}
