import type { Expression } from 'kysely';
import type { Database } from '../../db/database.ts';
import { precompile } from '../../db/prepared.ts';

const sumWhereRemoval = (test: 'is' | 'is not') =>
  precompile((db, userId: Expression<string>) =>
    db
      .selectFrom('media')
      .select(({ fn }) => fn.sum<number | null>('bytes').as('bytes'))
      .where('userId', '=', userId)
      .where('removeAfter', test, null),
  );
const SUMS = { used: sumWhereRemoval('is'), unused: sumWhereRemoval('is not') };

/** The size of the files that an account's records use, or of those that wait for the sweep. */
export async function storageBytes(db: Database, userId: string, files: 'used' | 'unused' = 'used'): Promise<number> {
  return (await SUMS[files](db, userId))[0]?.bytes ?? 0;
}
