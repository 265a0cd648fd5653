import type { Database } from '../../db/database.ts';

/** The size of the files that an account's records use, or of those that wait for the sweep. */
export async function storageBytes(db: Database, userId: string, files: 'used' | 'unused' = 'used'): Promise<number> {
  const { bytes } = await db
    .selectFrom('media')
    .select(({ fn }) => fn.sum<number | null>('bytes').as('bytes'))
    .where('userId', '=', userId)
    .where('removeAfter', files === 'used' ? 'is' : 'is not', null)
    .executeTakeFirstOrThrow();
  return bytes ?? 0;
}
