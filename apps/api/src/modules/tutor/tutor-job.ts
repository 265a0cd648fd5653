import { type Box, type Language, type MediaKey, type QuestionContent, WHOLE_BOX } from '@notebook/domain';
import { contentOfItem, correctItem, withTutorAnswer } from '@notebook/marking';
import type { Core } from '../../core.ts';
import { type AccountWrite, writeAccount } from '../../db/account-write.ts';
import { withinLimits } from '../../jobs/deadline.ts';
import type { JobOf } from '../../jobs/jobs.ts';
import type { JobData } from '../../jobs/queues.ts';
import type { Tutor } from '../../ports/vision-service.ts';
import { fitContent } from '../captures/photo-result.ts';
import { type CaptureRow, findCaptureRow, findPhotoRow, updateCapture, updatePhotos } from '../captures/records.ts';
import { type Item, readItems, saveItems } from '../grades/records.ts';
import { spendOnTutor } from '../limits/photo-budget.ts';
import { readImage } from '../media/stored-files.ts';

interface OpenQuestion extends Pick<CaptureRow, 'language'> {
  imageKey: MediaKey;
  box: Box;
  content: QuestionContent;
  grade: number | null;
}

/** Null when the question no longer waits, because it was answered or deleted. */
async function openQuestion({ db, userId, grade }: AccountWrite, data: JobData['tutor']): Promise<OpenQuestion | null> {
  const row = await findPhotoRow(db, userId, data);
  if (!row?.awaitingTutor.includes(data.questionId)) return null;
  const { language } = (await findCaptureRow(db, userId, data.captureId))!;
  const draft = row.drafts.find(({ id }) => id === data.questionId);
  if (draft) return { imageKey: draft.images.blankImageKey!, box: WHOLE_BOX, content: draft.content, language, grade };
  const items = await readItems(db, userId, data.captureId, data.position);
  const { item } = items.find((stored) => stored.item.questionId === data.questionId)!;
  return { imageKey: row.page!.restoredPageKey, box: item.box, content: contentOfItem(item), language, grade };
}

/** The tutor's answer is shown either way, but it does not overrule the user. */
function tutorItem(item: Item, answer: QuestionContent, language: Language): Item {
  const marked = withTutorAnswer(item, answer, language);
  return item.markedByUser ? correctItem(marked, { correct: item.correct === true }, language) : marked;
}

/** Ends the wait, with the tutor's answer if it gave one. */
async function settle(
  account: AccountWrite,
  data: JobData['tutor'],
  asked: OpenQuestion,
  answer: QuestionContent | null,
): Promise<void> {
  const { db, userId } = account;
  const { captureId, position, questionId } = data;
  const row = await findPhotoRow(db, userId, data);
  if (!row?.awaitingTutor.includes(questionId)) return;

  const drafts = row.drafts.map((draft) =>
    answer && draft.id === questionId ? { ...draft, content: answer, revision: draft.revision + 1 } : draft,
  );
  const stored = (await readItems(db, userId, captureId, position)).find(({ item }) => item.questionId === questionId);
  // An answer to a question that the user has since corrected is an answer to another question.
  if (answer && stored?.item.question === asked.content.text) {
    await saveItems(account, captureId, [{ ...stored, item: tutorItem(stored.item, answer, asked.language) }]);
  }
  const awaitingTutor = row.awaitingTutor.filter((id) => id !== questionId);
  await updatePhotos(account, data, { drafts: JSON.stringify(drafts), awaitingTutor });
  await updateCapture(account, captureId);
}

/** Whatever becomes of this, the capture keeps its status. A worker with no tutor just ends the wait. */
export async function askTutor(deps: Core & { tutor?: Tutor }, job: JobOf<'tutor'>): Promise<void> {
  const { tutor, files, log } = deps;
  const { userId } = job.data;
  const asked = await writeAccount(deps, userId, (account) => openQuestion(account, job.data));
  if (!asked) return;

  const { imageKey, ...question } = asked;
  const answer = await withinLimits(job, log, async (signal) => {
    if (!tutor || question.content.answerSource !== 'none') return null;
    if (!(await writeAccount(deps, userId, spendOnTutor))) return null;
    return fitContent(await tutor.explain({ ...question, image: await readImage(files, userId, imageKey) }, signal));
  });
  await writeAccount(deps, userId, (account) => settle(account, job.data, asked, answer));
}
