import { deletionsToSpend, type MediaKey, mediaKeysOf } from '@notebook/domain';
import type { AccountWrite } from '../../db/account-write.ts';
import { anyOf } from '../../db/database.ts';
import type { Jobs } from '../../jobs/jobs.ts';
import { discardUnused, setUses } from '../media/uses.ts';
import { refund } from './admission.ts';
import { findCaptureRow, readCapture, updateCapture, updatePhotos } from './records.ts';

/**
 * Leaves a tombstone with nothing that was read. Its photos and pages go at once. Its drafts' cut-outs wait as unused
 * files do, since an offline phone may have saved one.
 */
export async function deleteCapture(account: AccountWrite, jobs: Jobs, captureId: string): Promise<void> {
  const { db, userId } = account;
  if ((await findCaptureRow(db, userId, captureId))?.deleted !== false) return;
  const { status, photos, pages } = await readCapture(db, userId, captureId);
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
  await discardUnused(account, jobs, mediaKeysOf([photos, pages]));
}

export async function deleteCapturesOfPapers(account: AccountWrite, jobs: Jobs, paperIds: string[]): Promise<void> {
  const captures = await account.db
    .selectFrom('captures')
    .select('id')
    .where('userId', '=', account.userId)
    .where('paperId', 'in', paperIds)
    .where('mode', '=', 'paper')
    .execute();
  for (const { id } of captures) await deleteCapture(account, jobs, id);
  await discardUnused(account, jobs, [], [...paperIds, ...captures.map(({ id }) => id)]);
}

/** Deletes those of these Mistake captures whose last question has been deleted, unless a box or photo is still unsaved. */
export async function deleteSpentCaptures(account: AccountWrite, jobs: Jobs, captureIds: string[]): Promise<void> {
  const { db, userId } = account;
  const emptied = await db
    .selectFrom('questions')
    .innerJoin('captures', (join) =>
      join.onRef('captures.userId', '=', 'questions.userId').onRef('captures.id', '=', 'captureId'),
    )
    .select(({ fn }) => ['captureId', fn.agg<string[]>('array_agg', ['questions.id']).as('questionIds')])
    .where('questions.userId', '=', userId)
    .where('captureId', '=', anyOf(captureIds))
    .groupBy('captureId')
    .having(({ fn }) => fn.agg<boolean>('bool_and', ['questions.deleted']))
    .execute();
  const cutOuts: MediaKey[] = [];
  for (const { captureId, questionIds } of emptied) {
    const capture = await readCapture(db, userId, captureId);
    if (questionIds.length < (deletionsToSpend(capture) ?? Number.POSITIVE_INFINITY)) continue;
    await deleteCapture(account, jobs, captureId);
    cutOuts.push(...mediaKeysOf(capture.drafts.filter(({ id }) => questionIds.includes(id))));
  }
  await discardUnused(account, jobs, cutOuts);
}
