import { type BackupCopy, KEPT_COPIES } from '../../../contract/backup';
import { signedOut } from '../auth/sessions';
import type { Database } from '../database/tables';

interface StoredCopy extends BackupCopy {
  key: string;
  sha256: string;
}

/** Latest first. */
export async function listCopies(db: Database, accountId: string): Promise<StoredCopy[]> {
  const rows = await db
    .selectFrom('backups')
    .selectAll()
    .where('account_id', '=', accountId)
    .orderBy('uploaded_at', 'desc')
    .execute();
  return rows.map(({ media_key, uploaded_at, version, size, sha256 }) => ({
    key: media_key,
    uploadedAt: uploaded_at.toISOString(),
    version,
    size: Number(size),
    sha256,
  }));
}

/** Makes a whole upload the latest copy, and returns the keys of the copies that it pushed out. */
export function recordCopy(
  db: Database,
  accountId: string,
  upload: Omit<StoredCopy, 'uploadedAt'>,
) {
  return db.transaction().execute(async (transaction) => {
    // The lock puts two uploads that finish together in an order, on whichever servers they are.
    await transaction
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', accountId)
      .forUpdate()
      .executeTakeFirstOrThrow(signedOut);

    const earlier = await listCopies(transaction, accountId);
    const justAfterLatest = earlier[0] ? Date.parse(earlier[0].uploadedAt) + 1 : 0;
    const uploadedAt = new Date(Math.max(Date.now(), justAfterLatest));
    await transaction
      .insertInto('backups')
      .values({
        media_key: upload.key,
        account_id: accountId,
        uploaded_at: uploadedAt,
        version: upload.version,
        size: String(upload.size),
        sha256: upload.sha256,
      })
      .execute();
    await transaction
      .updateTable('media_objects')
      .set({ reserved_until: null })
      .where('key', '=', upload.key)
      .execute();

    const pushedOut = earlier.slice(KEPT_COPIES - 1).map(({ key }) => key);
    for (const key of pushedOut) {
      await transaction.deleteFrom('backups').where('media_key', '=', key).execute();
    }
    return { copy: { ...upload, uploadedAt: uploadedAt.toISOString() }, pushedOut };
  });
}
