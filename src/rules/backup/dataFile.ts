import { z } from 'zod';

import { countSchema, localTimeSchema, photoNameSchema } from '@/types/primitives';
import type { SalonDocument } from '@/types/salon';
import { parseJson } from '@/utils/parseJson';

import { SCHEMA_VERSION } from '../salon/document';
import { type UncheckedDocument, upgradeDocument } from '../salon/migrations';
import { BackupError } from './problem';

const FORMAT = 'topcoat-backup';

const photoFileSchema = z.object({
  folder: z.enum(['photos', 'thumbnails']),
  name: photoNameSchema,
  size: countSchema,
  sha256: z.string(),
});
export type PhotoFile = z.infer<typeof photoFileSchema>;

/** Never changes, so that any release can tell a later release's backup from a damaged one. */
const envelopeSchema = z.looseObject({ format: z.literal(FORMAT), schemaVersion: z.int() });

const contentSchema = z.object({
  createdAt: localTimeSchema,
  appVersion: z.string(),
  files: z.array(photoFileSchema),
  salon: z.looseObject({ schemaVersion: z.int() }),
});

type Content = Omit<z.infer<typeof contentSchema>, 'salon'> & { salon: SalonDocument };

type Sha256 = (bytes: Uint8Array) => Promise<string>;

const checksumOf = (text: string, sha256: Sha256) => sha256(new TextEncoder().encode(text));

/** Migrates a document that is about to be restored, and checks every field of it. */
export function checkDocument(document: UncheckedDocument): SalonDocument {
  const upgraded = upgradeDocument(document);
  if (upgraded.ok) return upgraded.document;
  throw new BackupError({ code: upgraded.refusal.code === 'newer' ? 'newer' : 'altered' });
}

export async function writeDataFile(content: Content, sha256: Sha256): Promise<string> {
  // Joined as text, so that a long history is serialised only once.
  const text = JSON.stringify(content);
  const checksum = await checksumOf(text, sha256);
  return `{"format":"${FORMAT}","schemaVersion":${content.salon.schemaVersion},"sha256":"${checksum}","content":${text}}`;
}

export async function readDataFile(text: string, sha256: Sha256): Promise<Content> {
  // An editor may add a byte order mark, which counts as white space.
  const parsed = parseJson(text.trim());
  const { data: envelope } = envelopeSchema.safeParse(parsed);
  if (!envelope) throw new BackupError({ code: parsed === undefined ? 'altered' : 'foreign' });
  if (envelope.schemaVersion > SCHEMA_VERSION) throw new BackupError({ code: 'newer' });

  const { data: content } = contentSchema.safeParse(envelope.content);
  const checksum = content && (await checksumOf(JSON.stringify(envelope.content), sha256));
  if (!content || checksum !== envelope.sha256) throw new BackupError({ code: 'altered' });
  return { ...content, salon: checkDocument(content.salon) };
}
