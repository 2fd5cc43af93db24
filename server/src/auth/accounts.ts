import type { Database } from '../database/tables';

/** Takes its sessions and backups with it, and returns the keys of the media left to remove. */
export function deleteAccount(db: Database, by: 'id' | 'kakao_id', value: string) {
  return db.transaction().execute(async (transaction) => {
    const backups = await transaction
      .selectFrom('backups')
      .innerJoin('accounts', 'accounts.id', 'backups.account_id')
      .select('media_key')
      .where(by, '=', value)
      .execute();
    await transaction.deleteFrom('accounts').where(by, '=', value).execute();
    return backups.map(({ media_key }) => media_key);
  });
}
