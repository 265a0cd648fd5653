import { type CaptureFailure, type CapturePhoto, PROCESSING, readsPieces, type Stage } from '@notebook/domain';
import type { AccountWrite } from '../../db/account-write.ts';
import type { JobOf, Jobs } from '../../jobs/jobs.ts';
import { countPhotos, hasPhotosLeft } from '../limits/photo-budget.ts';
import { discardUnused } from '../media/uses.ts';
import { claimFiles, failCapture } from './lifecycle.ts';
import type { PhotoResult } from './photo-result.ts';
import {
  type CaptureRow,
  findCaptureRow,
  findPhotoRow,
  type PhotoAddress,
  readCapture,
  updateCapture,
  updatePhotos,
} from './records.ts';

/** One worker's go at one photo. It may write only until a later try, a Retry, a failure or a deletion. */
export interface PhotoTry extends PhotoAddress {
  jobId: string;
  number: number;
  timeLeftMs: number;
  capture: CaptureRow;
  photo: CapturePhoto;
  grade: number | null;
}

/** Null when there is nothing left to do. Tries are counted here, so those that died with their worker count too. */
export async function beginTry(
  account: AccountWrite,
  { id, data }: Pick<JobOf<'photo'>, 'id' | 'data'>,
): Promise<PhotoTry | null> {
  const { db, userId, now, nowMs, grade } = account;
  const { captureId, position } = data;
  const row = await findPhotoRow(db, userId, data);
  if (row?.jobId !== id) return null;

  const firstTakenAt = row.firstTakenAt ?? now;
  const timeLeftMs = Date.parse(firstTakenAt) + PROCESSING.deadlineMs - nowMs;
  // Slow photos ahead of this one may have spent the day since it was admitted. Its Retry is then told so.
  const isOutOfTime = timeLeftMs <= 0 || !(await hasPhotosLeft(account, 1));
  if (isOutOfTime || row.tries >= PROCESSING.tries) {
    await failCapture(account, data, isOutOfTime ? 'timed-out' : 'processing-error');
    return null;
  }
  const capture = (await findCaptureRow(db, userId, captureId))!;
  await countPhotos(account, 1);
  await updatePhotos(account, data, { tries: row.tries + 1, firstTakenAt, stage: 'flattening' });
  await updateCapture(account, captureId, { status: 'processing' });
  return { captureId, position, jobId: id, number: row.tries + 1, timeLeftMs, capture, photo: row.photo, grade };
}

async function isLatest({ db, userId }: AccountWrite, photoTry: PhotoTry): Promise<boolean> {
  const row = await findPhotoRow(db, userId, photoTry);
  return row?.jobId === photoTry.jobId && row.tries === photoTry.number;
}

export async function reportStage(account: AccountWrite, photoTry: PhotoTry, stage: Stage): Promise<void> {
  if (!(await isLatest(account, photoTry))) return;
  await updatePhotos(account, photoTry, { stage });
  await updateCapture(account, photoTry.captureId);
}

export async function giveUp(account: AccountWrite, photoTry: PhotoTry, failure: CaptureFailure): Promise<void> {
  if (!(await isLatest(account, photoTry))) return;
  await failCapture(account, photoTry, failure);
  if (failure !== 'photo-missing') return;
  // The store has lost it. Forgetting it lets the phone upload it again.
  await account.db
    .deleteFrom('media')
    .where(({ and }) => and({ userId: account.userId, key: photoTry.photo.imageKey }))
    .execute();
}

/** What calculation left open. Questions that the user is less likely to save come last. */
function questionsForTutor({ drafts, items }: PhotoResult): string[] {
  const open = drafts.filter(({ content }) => content.answerSource === 'none');
  return [
    ...open.sort((a, b) => Number(b.preselected) - Number(a.preselected)).map(({ id }) => id),
    ...items.filter((item) => item.unscored === 'needs-checking' && !item.expected).map((item) => item.questionId),
  ];
}

export async function finishTry(
  account: AccountWrite,
  jobs: Jobs,
  photoTry: PhotoTry,
  result: PhotoResult,
  { hasTutor }: { hasTutor: boolean },
): Promise<void> {
  const { db, userId } = account;
  const { captureId, position } = photoTry;
  const keys = result.files.map(({ key }) => key);
  if (!(await isLatest(account, photoTry))) return discardUnused(account, jobs, keys);

  const drafts = JSON.stringify(result.drafts);
  const holdsQuestions = !readsPieces({ id: captureId, photos: [photoTry.photo] });
  const awaitingTutor = hasTutor && holdsQuestions ? questionsForTutor(result) : [];
  await updatePhotos(account, photoTry, {
    jobId: null,
    stage: null,
    page: JSON.stringify(result.page),
    suggestion: JSON.stringify(result.suggestion),
    drafts,
    awaitingTutor,
  });
  const items = result.items.map((item, index) => ({
    userId,
    captureId,
    photoPosition: position,
    position: index,
    item: JSON.stringify(item),
  }));
  if (items.length > 0) await db.insertInto('gradeItems').values(items).execute();
  const tutorJobs = awaitingTutor.map((questionId, index) => ({
    data: { userId, captureId, position, questionId },
    priority: -(position + index),
  }));
  await jobs.send(db, 'tutor', tutorJobs);

  const capture = await readCapture(db, userId, captureId);
  const status = capture.pages.length === capture.photos.length ? 'done' : 'processing';
  await updateCapture(account, captureId, { status, bytes: capture.bytes + drafts.length });
  await claimFiles(account, { ...capture, status });
}
