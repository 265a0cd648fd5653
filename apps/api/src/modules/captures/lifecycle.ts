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
import { sql } from 'kysely';
import type { AccountWrite } from '../../db/account-write.ts';
import { clampTime } from '../../db/clamp-time.ts';
import type { Jobs } from '../../jobs/jobs.ts';
import { setUses } from '../media/uses.ts';
import { admit, photoFaults, refund } from './admission.ts';
import { deleteCapturesOfPapers } from './deletion.ts';
import {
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

/** Calls off the other photos' jobs. The pages that are done stay. */
export async function failCapture(
  account: AccountWrite,
  { captureId, position }: PhotoAddress,
  failure: CaptureFailure,
): Promise<void> {
  const errorMsg = `Photo ${position + 1} ${FAILURE_MESSAGES[failure]}`;
  const failedPhotoId = (await findPhotoRow(account.db, account.userId, { captureId, position }))!.photo.id;
  await refund(account, captureId);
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
  // The least size is asked of a photo, and not of a question's picture.
  const at = faults.findIndex((fault) => fault && !(capture.fromStoredPages && fault === 'image-too-small'));
  if (at >= 0) {
    await failCapture(account, { captureId: capture.id, position: photos[at]!.position }, faults[at]!);
  } else {
    const unread = photos.length - capture.pages.length;
    const status = unread > 0 ? 'pending' : 'done';
    const chargedOn = await admit(account, capture, unread);
    await claimFiles(account, { ...capture, status });
    const cleared = { failure: null, failedPhotoId: null, errorMsg: null };
    await updateCapture(account, capture.id, { status, ...cleared, chargedOn });
    if (unread > 0) await queuePhotos(account, jobs, capture.id);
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

/** Trying an unreadable photo again cannot help, so the others go on without it. */
async function leaveOutUnreadable(account: AccountWrite, capture: StoredCapture): Promise<StoredCapture> {
  const { db, userId } = account;
  const { id: captureId, mode, failure, failedPhotoId, photos } = capture;
  if (failure !== 'nothing-readable' || mode === 'paper' || photos.length === 1) return capture;
  await db
    .deleteFrom('capturePhotos')
    .where(({ and }) => and({ userId, captureId }))
    .where(sql`photo ->> 'id'`, '=', failedPhotoId)
    .execute();
  return readCapture(db, userId, captureId);
}

/** Does nothing to a capture that has not failed, so a repeated Retry counts once. */
export async function retryCapture(account: AccountWrite, jobs: Jobs, id: string): Promise<Capture> {
  const capture = await readCapture(account.db, account.userId, id);
  if (capture.status !== 'failed' || capture.deleted) return capture;
  return start(account, jobs, await leaveOutUnreadable(account, capture));
}
