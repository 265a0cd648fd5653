import { randomUUID } from 'node:crypto';
import { type GradeResult, MAX, type MediaKey } from '@notebook/domain';
import { applyAnswerKey, parseAnswerKey } from '@notebook/marking';
import type { Core } from '../../core.ts';
import { type AccountWrite, writeAccount } from '../../db/account-write.ts';
import { withinLimits } from '../../jobs/deadline.ts';
import type { JobOf, Jobs } from '../../jobs/jobs.ts';
import type { VisionService } from '../../ports/vision-service.ts';
import { photoFaults } from '../captures/admission.ts';
import { fitText } from '../captures/photo-result.ts';
import { updateCapture } from '../captures/records.ts';
import { spendPhotos } from '../limits/photo-budget.ts';
import { readImage } from '../media/stored-files.ts';
import { findGrade, type Grade, saveItems } from './records.ts';

/** The latest key wins: setting one calls off the job that was reading another. */
async function setKey(
  account: AccountWrite,
  captureId: string,
  answerKey: GradeResult['answerKey'],
  keyJobId: string | null = null,
): Promise<void> {
  await account.db
    .updateTable('gradeResults')
    .set({ answerKey: JSON.stringify(answerKey), keyJobId })
    .where(({ and }) => and({ userId: account.userId, captureId }))
    .execute();
  await updateCapture(account, captureId);
}

export async function applyKeyText(account: AccountWrite, grade: Grade, text: string): Promise<void> {
  const key = parseAnswerKey(text);
  if (key.length > 0) {
    const before = grade.items.map(({ item }) => item);
    const marked = applyAnswerKey(before, key, grade.language);
    const items = grade.items.map((stored, index) => ({ ...stored, item: marked[index]! }));
    await saveItems(account, grade.captureId, items);
  }
  await setKey(account, grade.captureId, { status: key.length > 0 ? 'applied' : 'unreadable', text });
}

export async function queueKeyPhoto(
  account: AccountWrite,
  jobs: Jobs,
  grade: Grade,
  imageKey: MediaKey,
): Promise<void> {
  const { captureId } = grade;
  const [fault] = await photoFaults(account, [imageKey]);
  // A key is often a narrow strip of a page, so its size is no fault.
  if (fault && fault !== 'image-too-small') return applyKeyText(account, grade, '');
  await spendPhotos(account, 1);
  const id = randomUUID();
  await setKey(account, captureId, { status: 'reading', text: '' }, id);
  await jobs.send(account.db, 'answer-key', [{ id, data: { userId: account.userId, captureId, imageKey } }]);
}

/** A photo that cannot be read in the time or the tries allowed leaves the key unreadable and the marks alone. */
export async function readKeyPhoto(deps: Core & { vision: VisionService }, job: JobOf<'answer-key'>): Promise<void> {
  const { db, files, vision, log } = deps;
  const { userId, captureId, imageKey } = job.data;
  if ((await findGrade(db, userId, captureId))?.keyJobId !== job.id) return;

  const text = await withinLimits(job, log, async (signal) =>
    fitText(await vision.readText(await readImage(files, userId, imageKey), signal), MAX.textLength),
  );
  await writeAccount(deps, userId, async (account) => {
    const grade = await findGrade(account.db, userId, captureId);
    if (grade?.keyJobId === job.id) await applyKeyText(account, grade, text ?? '');
  });
}
