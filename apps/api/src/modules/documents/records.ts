import type { ImportedDocument } from '@notebook/domain';
import type { AccountWrite } from '../../db/account-write.ts';
import type { Database } from '../../db/database.ts';
import type { Jobs } from '../../jobs/jobs.ts';
import { discardUnused } from '../media/uses.ts';

export async function findDocument(db: Database, userId: string, id: string): Promise<ImportedDocument | undefined> {
  const row = await db
    .selectFrom('documents')
    .select('document')
    .where(({ and }) => and({ userId, id }))
    .executeTakeFirst();
  return row?.document;
}

/** False if the document has been deleted or replaced. */
export async function saveDocument(account: AccountWrite, id: string, document: ImportedDocument): Promise<boolean> {
  const { numUpdatedRows } = await account.db
    .updateTable('documents')
    .set({ document: JSON.stringify(document) })
    .where(({ and }) => and({ userId: account.userId, id }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** An account has one document at a time. This removes it, with its PDF and its pages. */
export async function clearDocument(account: AccountWrite, jobs: Jobs): Promise<void> {
  const rows = await account.db.deleteFrom('documents').where('userId', '=', account.userId).returning('id').execute();
  await discardUnused(
    account,
    jobs,
    [],
    rows.map(({ id }) => id),
  );
}
