import type { MediaKey } from '@notebook/domain';
import { sql } from 'kysely';
import type { AccountWrite } from '../../db/account-write.ts';
import type { Jobs } from '../../jobs/jobs.ts';
import { STORAGE } from '../limits/storage.ts';
import { storageBytes } from '../limits/storage-used.ts';
import { updateUnused } from './uses.ts';

// A phone that has not heard of a delete may have joined, split off or boxed one of its pictures without holding the
// file. So the files stay until each phone has settled past the delete, though no longer than other unused files.

/** Removes the files of deleted records that no phone can still claim. */
export async function releaseDeletedFiles({ db, userId, now }: AccountWrite, jobs: Jobs): Promise<void> {
  // A phone that never returns must not keep the others from uploading.
  const isCrowded = (await storageBytes(db, userId, 'unused')) > STORAGE.unusedFileBytes / 2;
  const isAwaited = sql<boolean>`exists (
    select from sessions where user_id = ${userId} and expires_at > ${now} and settled_revision < deleted_revision
  )`;
  const { numUpdatedRows } = await db
    .updateTable('media')
    .set({ removeAfter: now, deletedRevision: null })
    .where('userId', '=', userId)
    .where('removeAfter', 'is not', null)
    .where('deletedRevision', 'is not', null)
    .$if(!isCrowded, (update) => update.where(({ not }) => not(isAwaited)))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await jobs.send(db, 'sweep-media', [{ data: {} }]);
}

/** For those of these files, and of the files in these folders, that a delete has left unused. */
export async function discardDeleted(
  account: AccountWrite,
  jobs: Jobs,
  keys: MediaKey[],
  folders: string[] = [],
): Promise<void> {
  const deletedRevision = sql<number>`coalesce(deleted_revision, ${account.revision()})`;
  if (await updateUnused(account, keys, folders, { deletedRevision })) await releaseDeletedFiles(account, jobs);
}

/** Resolves to whether the files of a later delete still wait for this phone. */
export async function noteSettled(
  account: AccountWrite,
  jobs: Jobs,
  sessionId: string,
  revision: number,
): Promise<boolean> {
  const { db, userId } = account;
  const settledRevision = sql<number>`greatest(settled_revision, ${Math.min(revision, account.revision())})`;
  await db.updateTable('sessions').set({ settledRevision }).where('id', '=', sessionId).execute();
  await releaseDeletedFiles(account, jobs);
  const later = await db
    .selectFrom('media')
    .select('key')
    .where('userId', '=', userId)
    .where('removeAfter', 'is not', null)
    .where('deletedRevision', '>', revision)
    .limit(1)
    .execute();
  return later.length > 0;
}
