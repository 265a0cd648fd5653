import { type FinishedCapture, mediaKeysOf } from '@notebook/domain';
import type { AccountWrite } from '../../db/account-write.ts';
import { clampTime } from '../../db/clamp-time.ts';
import { claimFiles } from '../captures/lifecycle.ts';
import { findCaptureRow, readCapture } from '../captures/records.ts';
import { missingKeys } from '../media/uses.ts';
import type { Batch, PushResult } from './batch.ts';

async function insertFinished(account: AccountWrite, finished: FinishedCapture): Promise<void> {
  const { db, userId, now } = account;
  const { id, mode, paperId, fromStoredPages, language, photos, pages, drafts, suggestion, grade } = finished;
  const owner = { userId, captureId: id };
  const stamps = { createdAt: clampTime(finished.createdAt, now), updatedAt: now, revision: account.nextRevision() };
  const bytes = JSON.stringify(finished).length;
  await db
    .insertInto('captures')
    .values({ userId, id, mode, paperId, fromStoredPages, language, status: 'done', bytes, ...stamps })
    .execute();
  const photoRows = photos.map((photo, position) => ({
    ...owner,
    position,
    photo: JSON.stringify(photo),
    page: JSON.stringify(pages[position]),
    suggestion: JSON.stringify(suggestion),
    drafts: JSON.stringify(drafts.filter(({ pageId }) => pageId === photo.id)),
  }));
  await db.insertInto('capturePhotos').values(photoRows).execute();
  await claimFiles(account, finished);
  if (!grade) return;
  const answerKey = grade.answerKey?.status === 'applied' ? grade.answerKey : null;
  await db
    .insertInto('gradeResults')
    .values({ ...owner, answerKey: JSON.stringify(answerKey) })
    .execute();
  const items = grade.items.map(({ index: _, ...item }, position) => ({
    ...owner,
    photoPosition: photos.findIndex((photo) => photo.id === item.pageId),
    position,
    item: JSON.stringify(item),
  }));
  if (items.length > 0) await db.insertInto('gradeItems').values(items).execute();
}

/** Takes back results from an archive, or after a restore. That needs no worker and no scan. One that it has stands. */
export async function pushCaptures(
  account: AccountWrite,
  { documents, refused }: Batch<FinishedCapture>,
): Promise<PushResult<FinishedCapture>> {
  const { db, userId } = account;
  const keys = [];
  for (const finished of documents) {
    if (!(await findCaptureRow(db, userId, finished.id))) await insertFinished(account, finished);
    const { pages, drafts } = await readCapture(db, userId, finished.id);
    keys.push(...mediaKeysOf([pages, drafts]));
  }
  return { conflicts: [], refused, missingKeys: await missingKeys(account, keys) };
}
