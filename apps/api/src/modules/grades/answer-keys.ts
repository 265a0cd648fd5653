import { randomUUID } from 'node:crypto';
import { MAX, type MediaKey } from '@notebook/domain';
import { applyAnswerKey, parseAnswerKey } from '@notebook/marking';
import type { Core } from '../../core.ts';
import { type AccountWrite, writeAccount } from '../../db/account-write.ts';
import { withinLimits } from '../../jobs/deadline.ts';
import type { JobOf, Jobs } from '../../jobs/jobs.ts';
import type { VisionService } from '../../ports/vision-service.ts';
import { photoFaults } from '../captures/admission.ts';
import { fitText } from '../captures/photo-result.ts';
import { updateCapture } from '../captures/records.ts';
import { countingOvertime, spendPhotos } from '../limits/photo-budget.ts';
import { readImage } from '../media/stored-files.ts';
import { findGrade, type Grade, saveItems } from './records.ts';
import { timeBoxed } from './time-box.ts';

/** Marking holds up the whole process. Real homework takes milliseconds, but a phone can push any items it likes. */
const LONGEST_MARKING_MS = 2000;

async function updateKey(
  account: AccountWrite,
  captureId: string,
  { answerKey, ...photo }: Partial<Pick<Grade, 'answerKey' | 'keyJobId' | 'keyPhotoText'>>,
): Promise<void> {
  await account.db
    .updateTable('gradeResults')
    .set({ ...photo, ...(answerKey && { answerKey: JSON.stringify(answerKey) }) })
    .where(({ and }) => and({ userId: account.userId, captureId }))
    .execute();
  await updateCapture(account, captureId);
}

export async function applyKeyText(account: AccountWrite, grade: Grade, text: string): Promise<void> {
  const key = parseAnswerKey(text);
  const before = grade.items.map(({ item }) => item);
  const marked = key.length > 0 && timeBoxed(LONGEST_MARKING_MS, () => applyAnswerKey(before, key, grade.language));
  if (marked) {
    const items = grade.items.map((stored, index) => ({ ...stored, item: marked[index]! }));
    await saveItems(account, grade.captureId, items);
  }
  const status = marked ? 'applied' : 'unreadable';
  await updateKey(account, grade.captureId, { answerKey: { status, text } });
}

/** It marks nothing if it was only to be previewed, or if a key has been typed since. */
async function takeKeyPhotoText(account: AccountWrite, grade: Grade, text: string): Promise<void> {
  await updateKey(account, grade.captureId, { keyJobId: null, keyPhotoText: text });
  if (grade.answerKey?.status === 'reading') await applyKeyText(account, grade, text);
}

/** Calls off the job that was reading another photo. */
export async function queueKeyPhoto(
  account: AccountWrite,
  jobs: Jobs,
  grade: Grade,
  { imageKey, preview }: { imageKey: MediaKey; preview?: boolean },
): Promise<void> {
  const { captureId } = grade;
  const answerKey: Grade['answerKey'] = preview ? grade.answerKey : { status: 'reading', text: '' };
  const [fault] = await photoFaults(account, [imageKey]);
  // A key is often a narrow strip of a page, so its size is no fault.
  if (fault && fault !== 'image-too-small') return takeKeyPhotoText(account, { ...grade, answerKey }, '');
  await spendPhotos(account, 1);
  const id = randomUUID();
  await updateKey(account, captureId, { answerKey, keyJobId: id, keyPhotoText: null });
  await jobs.send(account.db, 'answer-key', [{ id, data: { userId: account.userId, captureId, imageKey } }]);
}

/** A photo that cannot be read in the time or the tries allowed leaves the key unreadable and the marks alone. */
export async function readKeyPhoto(deps: Core & { vision: VisionService }, job: JobOf<'answer-key'>): Promise<void> {
  const { db, files, vision, log } = deps;
  const { userId, captureId, imageKey } = job.data;
  if ((await findGrade(db, userId, captureId))?.keyJobId !== job.id) return;

  const read = async (signal: AbortSignal): Promise<string> =>
    fitText(await vision.readText(await readImage(files, userId, imageKey), signal), MAX.textLength);
  const text = await countingOvertime(deps, userId, () => withinLimits(job, log, read));
  await writeAccount(deps, userId, async (account) => {
    const grade = await findGrade(account.db, userId, captureId);
    if (grade?.keyJobId === job.id) await takeKeyPhotoText(account, grade, text ?? '');
  });
}
