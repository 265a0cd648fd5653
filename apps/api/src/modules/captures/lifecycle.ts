import { randomUUID } from 'node:crypto';
import {
  ApiError,
  type Capture,
  type CaptureFailure,
  type CaptureRequest,
  MAX,
  mediaKeysOf,
  PHOTO,
  PROCESSING,
} from '@notebook/domain';
import type { AccountWrite } from '../../db/account-write.ts';
import type { Jobs } from '../../jobs/jobs.ts';
import { countPhotos, PHOTOS_IN_A_TIME_OUT } from '../limits/photo-budget.ts';
import { countScan } from '../limits/usage.ts';
import { discardUnused, setUses } from '../media/uses.ts';
import { clampTime } from '../sync/clamp-time.ts';
import { admit, photoFaults } from './admission.ts';
import {
  type CaptureRow,
  findCaptureRow,
  findPhotoRow,
  type PhotoAddress,
  type PhotoRow,
  readCapture,
  type StoredCapture,
  updateCapture,
  updatePhotos,
} from './records.ts';

const FAILURE_MESSAGES: Record<CaptureFailure, string> = {
  'not-an-image': 'is not a JPEG, PNG or WebP image',
  'truncated-image': 'is cut short or damaged',
  'heic-image': 'is a HEIC image, which must be converted to JPEG',
  'image-too-small': `is under ${PHOTO.minShortSidePx} px on its short side`,
  'image-too-large': `is over ${MAX.photoBytes / 2 ** 20} MB or ${MAX.photoPixels / 1e6} million pixels`,
  'photo-missing': 'is not on the server',
  'nothing-readable': 'shows nothing that can be read',
  'timed-out': `was not processed within ${PROCESSING.deadlineMs / 1000} s`,
  'processing-error': `could not be processed in ${PROCESSING.tries} tries`,
};

/** Notes the files that a capture uses. Boxing a stored page borrows it only until the boxes are read. */
export async function claimFiles(account: AccountWrite, capture: Capture): Promise<void> {
  const { id, photos, pages, drafts, fromStoredPages, status } = capture;
  const keys = mediaKeysOf([fromStoredPages && status === 'done' ? [] : photos, pages, drafts]);
  await setUses(account, 'capture', [{ id, keys }]);
}

/** Gives the scan back if it has delivered nothing. */
async function refund(account: AccountWrite, captureId: string): Promise<void> {
  const { chargedOn, mode, pages } = await readCapture(account.db, account.userId, captureId);
  if (!chargedOn || pages.length > 0) return;
  await countScan(account, chargedOn, mode, -1);
  await updateCapture(account, captureId, { chargedOn: null });
}

/** Calls off the other photos' jobs. The pages that are done stay. */
export async function failCapture(
  account: AccountWrite,
  { captureId, position }: PhotoAddress,
  failure: CaptureFailure,
): Promise<void> {
  const errorMsg = `Photo ${position + 1} ${FAILURE_MESSAGES[failure]}`;
  const failedPhotoId = (await findPhotoRow(account.db, account.userId, { captureId, position }))!.photo.id;
  await refund(account, captureId);
  if (failure === 'timed-out') await countPhotos(account, PHOTOS_IN_A_TIME_OUT - 1);
  await updatePhotos(account, { captureId }, { jobId: null, stage: null });
  await updateCapture(account, captureId, { status: 'failed', failure, failedPhotoId, errorMsg });
}

/**
 * One job for each photo that has no page. Each ranks below the photo before it and below the account's other
 * captures, so everyone's first photo is taken before anyone's second.
 */
async function queuePhotos(account: AccountWrite, jobs: Jobs, captureId: string): Promise<void> {
  const { db, userId } = account;
  const { ahead } = await db
    .selectFrom('captures')
    .select(({ fn }) => fn.countAll<number>().as('ahead'))
    .where('userId', '=', userId)
    .where('status', 'in', ['pending', 'processing'])
    .where('deleted', '=', false)
    .where('id', '!=', captureId)
    .executeTakeFirstOrThrow();
  const waiting = await db
    .selectFrom('capturePhotos')
    .select('position')
    .where(({ and }) => and({ userId, captureId }))
    .where('page', 'is', null)
    // On Retry the photo that failed goes last, so that it cannot keep the others from ever being read.
    .orderBy('tries')
    .orderBy('position')
    .execute();
  const queued = waiting.map(({ position }, index) => ({
    id: randomUUID(),
    data: { userId, captureId, position },
    priority: -(ahead + index),
  }));
  for (const { id, data } of queued) await updatePhotos(account, data, { jobId: id, tries: 0, firstTakenAt: null });
  await jobs.send(db, 'photo', queued);
}

/** Drops the unread photos whose pages the user has removed from the paper, if others are unread. Resolves to the rest. */
async function dropRemovedPhotos(
  { db, userId }: AccountWrite,
  { id: captureId, paperId }: Capture,
): Promise<Pick<PhotoRow, 'position' | 'photo'>[]> {
  const rows = await db
    .selectFrom('capturePhotos')
    .select(['position', 'photo', 'page'])
    .where(({ and }) => and({ userId, captureId }))
    .orderBy('position')
    .execute();
  if (!paperId) return rows;
  const paper = await db
    .selectFrom('papers')
    .select('removedPageIds')
    .where(({ and }) => and({ userId, id: paperId }))
    .executeTakeFirst();
  const unread = rows.filter(({ page }) => !page);
  const removed = unread.filter(({ photo }) => paper?.removedPageIds.includes(photo.id)).map((row) => row.position);
  if (removed.length === 0 || removed.length === unread.length) return rows;
  await db
    .deleteFrom('capturePhotos')
    .where(({ and }) => and({ userId, captureId }))
    .where('position', 'in', removed)
    .execute();
  return rows.filter(({ position }) => !removed.includes(position));
}

/** A photo that was refused on upload fails the capture at once. That takes no scan, and so keeps no file. */
async function start(account: AccountWrite, jobs: Jobs, capture: StoredCapture): Promise<Capture> {
  const photos = await dropRemovedPhotos(account, capture);
  const keys = photos.map(({ photo }) => photo.imageKey);
  const faults = await photoFaults(account, keys);
  const at = faults.findIndex((fault) => fault !== null);
  if (at >= 0) {
    await failCapture(account, { captureId: capture.id, position: photos[at]!.position }, faults[at]!);
  } else {
    const chargedOn = await admit(account, capture, photos.length - capture.pages.length);
    await claimFiles(account, capture);
    const cleared = { failure: null, failedPhotoId: null, errorMsg: null };
    await updateCapture(account, capture.id, { status: 'pending', ...cleared, chargedOn });
    await queuePhotos(account, jobs, capture.id);
  }
  return readCapture(account.db, account.userId, capture.id);
}

async function paperIsDeleted({ db, userId }: AccountWrite, id: string): Promise<boolean> {
  const query = db.selectFrom('papers').select('id');
  return (await query.where(({ and }) => and({ userId, id, deleted: true })).execute()).length > 0;
}

export async function submitCapture(
  account: AccountWrite,
  jobs: Jobs,
  id: string,
  { photos, ...request }: CaptureRequest,
): Promise<Capture> {
  const { db, userId, now } = account;
  if (await findCaptureRow(db, userId, id)) return readCapture(db, userId, id);
  for (const parts of [photos, photos.flatMap(({ boxes }) => boxes)]) {
    if (new Set(parts.map((part) => part.id)).size < parts.length) {
      throw new ApiError('invalid-request', 'Each photo and each box needs an id of its own');
    }
  }

  const stamps = { createdAt: clampTime(request.createdAt, now), updatedAt: now, revision: account.nextRevision() };
  await db
    .insertInto('captures')
    .values({ ...request, userId, id, status: 'pending', bytes: JSON.stringify(photos).length, ...stamps })
    .execute();
  await db
    .insertInto('capturePhotos')
    .values(photos.map((photo, position) => ({ userId, captureId: id, position, photo: JSON.stringify(photo) })))
    .execute();
  if (request.mode === 'homework') await db.insertInto('gradeResults').values({ userId, captureId: id }).execute();

  if (request.mode === 'paper' && request.paperId && (await paperIsDeleted(account, request.paperId))) {
    await deleteCapturesOfPapers(account, jobs, [request.paperId]);
    return readCapture(db, userId, id);
  }
  return start(account, jobs, await readCapture(db, userId, id));
}

/** Does nothing to a capture that has not failed, so a repeated Retry counts once. */
export async function retryCapture(account: AccountWrite, jobs: Jobs, id: string): Promise<Capture> {
  const capture = await readCapture(account.db, account.userId, id);
  return capture.status === 'failed' && !capture.deleted ? start(account, jobs, capture) : capture;
}

/** Leaves a tombstone with nothing that was read. Resolves to the files that this left with no user. */
export async function deleteCapture(account: AccountWrite, capture: CaptureRow): Promise<string[]> {
  const { db, userId } = account;
  const captureId = capture.id;
  // No worker has touched it, so it has cost nothing.
  if (capture.status === 'pending') await refund(account, captureId);
  const emptied = { jobId: null, stage: null, page: null, suggestion: null, drafts: '[]', awaitingTutor: [] };
  await updatePhotos(account, { captureId }, emptied);
  await updateCapture(account, captureId, { deleted: true });
  await db
    .deleteFrom('gradeResults')
    .where(({ and }) => and({ userId, captureId }))
    .execute();
  return setUses(account, 'capture', [{ id: captureId, keys: [] }]);
}

/** A paper's deletion is final, so no late push can need its captures' files and they go at once. */
export async function deleteCapturesOfPapers(account: AccountWrite, jobs: Jobs, paperIds: string[]): Promise<void> {
  const captures = await account.db
    .selectFrom('captures')
    .selectAll()
    .where('userId', '=', account.userId)
    .where('paperId', 'in', paperIds)
    .where('mode', '=', 'paper')
    .execute();
  const freed = [];
  for (const capture of captures) if (!capture.deleted) freed.push(...(await deleteCapture(account, capture)));
  await discardUnused(account, jobs, freed, [...paperIds, ...captures.map(({ id }) => id)]);
}
