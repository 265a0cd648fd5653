import { capturesAwaitedBy, deletionsToSpend, mediaKeysOf, type PictureLists } from '@notebook/domain';
import { sql } from 'kysely';
import type { AccountWrite } from '../../db/account-write.ts';
import { anyOf } from '../../db/database.ts';
import type { Jobs } from '../../jobs/jobs.ts';
import { discardDeleted } from '../media/deleted-files.ts';
import { setUses } from '../media/uses.ts';
import { refund } from './admission.ts';
import { findCaptureRow, readCapture, updateCapture, updatePhotos } from './records.ts';

/**
 * Leaves a tombstone with nothing that was read. Its photos, its pages and the cut-outs of its deleted questions go
 * with it. The other cut-outs wait as unused files do, since an offline phone may have saved one.
 */
export async function deleteCapture(account: AccountWrite, jobs: Jobs, captureId: string): Promise<void> {
  const { db, userId } = account;
  if ((await findCaptureRow(db, userId, captureId))?.deleted !== false) return;
  const { status, photos, pages, drafts } = await readCapture(db, userId, captureId);
  // No worker has touched it, so it has cost nothing.
  if (status === 'pending') await refund(account, captureId);
  const emptied = { jobId: null, stage: null, page: null, suggestion: null, drafts: '[]', awaitingTutor: [] };
  await updatePhotos(account, { captureId }, emptied);
  await updateCapture(account, captureId, { deleted: true, bytes: JSON.stringify(photos).length });
  await db
    .deleteFrom('gradeResults')
    .where(({ and }) => and({ userId, captureId }))
    .execute();
  await setUses(account, 'capture', [{ id: captureId, keys: [] }]);
  const deleted = await db
    .selectFrom('questions')
    .select('id')
    .where(({ and }) => and({ userId, deleted: true }))
    .where('id', '=', anyOf(drafts.map(({ id }) => id)))
    .execute();
  const deletedIds = new Set(deleted.map(({ id }) => id));
  await discardDeleted(account, jobs, mediaKeysOf([photos, pages, drafts.filter(({ id }) => deletedIds.has(id))]));
}

export async function deleteCapturesOfPapers(account: AccountWrite, jobs: Jobs, paperIds: string[]): Promise<void> {
  if (paperIds.length === 0) return;
  const captures = await account.db
    .selectFrom('captures')
    .select('id')
    .where('userId', '=', account.userId)
    .where('paperId', 'in', paperIds)
    .where('mode', '=', 'paper')
    .execute();
  for (const { id } of captures) await deleteCapture(account, jobs, id);
  await discardDeleted(account, jobs, [], [...paperIds, ...captures.map(({ id }) => id)]);
}

/** A question that was joined before it had been read gets its reading as a piece. */
async function awaitedByPieces({ db, userId }: AccountWrite): Promise<string[]> {
  const { rows } = await sql<{ added: PictureLists }>`
    select added from questions where user_id = ${userId} and added::text like '%"thumbnailKey":null%'`.execute(db);
  return capturesAwaitedBy(rows.flatMap(({ added }) => added.pieces));
}

/** Deletes those of these Mistake captures whose last question has been deleted, unless a box or photo is still unsaved. */
export async function deleteSpentCaptures(account: AccountWrite, jobs: Jobs, captureIds: string[]): Promise<void> {
  if (captureIds.length === 0) return;
  const { db, userId } = account;
  const emptied = await db
    .selectFrom('questions')
    .innerJoin('captures', (join) =>
      join.onRef('captures.userId', '=', 'questions.userId').onRef('captures.id', '=', 'captureId'),
    )
    .select(({ fn }) => ['captureId', fn.countAll<number>().as('deletions')])
    .where('questions.userId', '=', userId)
    .where('captureId', '=', anyOf(captureIds))
    .groupBy('captureId')
    .having(({ fn }) => fn.agg<boolean>('bool_and', ['questions.deleted']))
    .execute();
  const awaited = emptied.length > 0 ? await awaitedByPieces(account) : [];
  for (const { captureId, deletions } of emptied.filter((each) => !awaited.includes(each.captureId))) {
    const needed = deletionsToSpend(await readCapture(db, userId, captureId));
    if (needed !== null && deletions >= needed) await deleteCapture(account, jobs, captureId);
  }
}
