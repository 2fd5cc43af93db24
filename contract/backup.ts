import { z } from 'zod';

export const MAX_BACKUP_BYTES = 4 * 1024 ** 3;
export const KEPT_COPIES = 3;
export const BACKUP_CONTENT_TYPE = 'application/zip';

export const backupCopySchema = z.object({
  version: z.int().positive().describe('The schema version of the data inside.'),
  uploadedAt: z.iso.datetime().describe('Names the copy: each is later than the one before it.'),
  size: z.int().positive().describe('In bytes.'),
});
export type BackupCopy = z.infer<typeof backupCopySchema>;

export const backupListSchema = z.object({
  copies: z.array(backupCopySchema).describe('Latest first.'),
});

/** An upload sends the first; a download answers with all of them. */
export const BACKUP_HEADERS = {
  version: 'x-backup-version',
  uploadedAt: 'x-backup-uploaded-at',
  size: 'x-backup-size',
  sha256: 'x-backup-sha256',
} as const;

export const uploadHeadersSchema = z.looseObject({
  [BACKUP_HEADERS.version]: z.string().regex(/^[1-9]\d{0,5}$/),
});

export const downloadQuerySchema = z.strictObject({
  uploadedAt: z.iso.datetime().optional().describe('An earlier copy. Without it, the latest.'),
});
