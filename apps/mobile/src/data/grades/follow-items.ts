import { type GradeItem, type GradeResult, MAX } from '@notebook/domain';
import { deepEqual } from 'rxdb';
import { type ReviewState, reviewKey } from '../captures/review.ts';
import type { Context } from '../context.ts';
import { agreeingWith } from '../questions/corrections.ts';
import { contentOfItem } from '../questions/from-grade-item.ts';
import { repeatAttemptId } from '../questions/repeats.ts';
import type { ChangedGrade, QuestionService, Undo } from '../services/index.ts';
import type { QuestionRow } from '../store/question-row.ts';
import { editStamp, isShown, usableId, withRecord } from '../store/synced-row.ts';
import { idsOf } from '../store/table.ts';

export interface Followed extends Omit<ChangedGrade, 'undo'> {
  bringBack: Undo | null;
}

function withItem(row: QuestionRow, item: GradeItem, nowMs: number): QuestionRow {
  const record = { ...row.record, ...agreeingWith(row.record, contentOfItem(item)) };
  if (record.deleted || deepEqual(record, row.record)) return row;
  const draftRevision = Math.min(record.draftRevision + 1, MAX.readings);
  return withRecord(row, { ...record, draftRevision, updatedAt: editStamp(record.updatedAt, nowMs) });
}

function isUntouched({ record, attempts }: QuestionRow): boolean {
  return attempts.length === 0 && Object.keys(record.editedAt).length === 0;
}

/**
 * Brings the notebook into line with the items that have changed. A question takes its item's new reading, and is
 * withdrawn if that was no mistake after all. An item that was counted as wrong again passes on its verdict.
 */
export async function followItems(
  { store, clock }: Context,
  questions: QuestionService,
  before: GradeResult,
  after: GradeResult,
): Promise<Followed> {
  const changed = after.items.filter((item) => !deepEqual(item, before.items[item.index]));
  const idOf = ({ questionId }: GradeItem): string => usableId(store.questions.summaries, questionId);
  const byQuestion = new Map(changed.map((item) => [idOf(item), item]));
  await store.questions.update(byQuestion.keys(), (row) => withItem(row, byQuestion.get(row.id)!, clock.nowMs()));

  const { repeats = {} } = store.state.get<ReviewState>(reviewKey(after.captureId)) ?? {};
  const overturned = changed.filter(({ correct, index }) => correct !== before.items[index]!.correct);
  for (const { questionId, correct } of overturned) {
    const repeated = repeats[questionId];
    if (repeated && correct !== null) await questions.overrule(repeated, repeatAttemptId(questionId), correct);
  }

  const cleared = (await store.questions.rows(overturned.filter(({ correct }) => correct).map(idOf))).filter(isShown);
  const unwanted = idsOf(cleared.filter(isUntouched));
  return {
    withdrawn: unwanted.length,
    kept: cleared.length - unwanted.length,
    bringBack: unwanted.length > 0 ? await questions.remove(unwanted) : null,
  };
}
