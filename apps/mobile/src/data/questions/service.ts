import {
  attemptSchema,
  type Draft,
  firstProgress,
  moveAttempts,
  type Question,
  type QuestionEdit,
  questionRules,
  questionSchema,
  redosIn,
  toInstant,
  withAllCounted,
  withPiece,
} from '@notebook/domain';
import { deepEqual } from 'rxdb';
import { distinctUntilChanged, map } from 'rxjs';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import { newId } from '../ids.ts';
import type { Media } from '../media/media.ts';
import { MediaUnavailableError, type NewAttempt, type QuestionService } from '../services/index.ts';
import { createDeletion } from '../store/deletion.ts';
import { keepPast } from '../store/missed-additions.ts';
import { listNewestFirst } from '../store/newest-first.ts';
import { type QuestionRow, questionRow, withNewAttempts } from '../store/question-row.ts';
import { editStamp, isShown, usableId, withRecord } from '../store/synced-row.ts';
import { idsOf } from '../store/table.ts';
import { cleanEdit } from '../support/clean-edit.ts';
import { typedIn } from './corrections.ts';
import { type Origin, withEdit } from './edits.ts';
import { draftFromGradeItem } from './from-grade-item.ts';
import { carriedOver, repeatAttemptId, UNCOMPARED_KEY } from './repeats.ts';

function emptied(row: QuestionRow): QuestionRow {
  return { ...row, record: questionRules.emptied(withAllCounted(row.record)), attempts: [], unsentAttemptIds: [] };
}

export function createQuestions(context: Context, media: Media): QuestionService {
  const { clock, store, ports } = context;
  const table = store.questions;
  const remove = createDeletion(context, table, emptied);
  let lastCreatedMs = 0;

  function fromDraft(id: string, captureId: string, draft: Draft): Question {
    // Questions saved in one go keep their order.
    lastCreatedMs = Math.abs(clock.nowMs() - lastCreatedMs) > 1000 ? clock.nowMs() : lastCreatedMs + 1;
    const createdAt = toInstant(lastCreatedMs);
    const createdOn = clock.currentDay();
    return questionSchema.parse({
      id,
      captureId,
      ...draft.content,
      ...draft.images,
      ...draft.extras,
      ...firstProgress(createdOn),
      strokes: [],
      note: '',
      autoClassified: true,
      editedFields: [],
      draftRevision: draft.revision,
      createdOn,
      createdAt,
      updatedAt: createdAt,
      deleted: false,
    } satisfies z.input<typeof questionSchema>);
  }

  function edited(row: QuestionRow, edit: QuestionEdit, origin: Origin = {}): QuestionRow {
    const record = withEdit(row.record, edit, editStamp(row.record.updatedAt, clock.nowMs()), origin);
    return record === row.record ? row : withRecord(row, record);
  }

  function attempted(row: QuestionRow, attempt: NewAttempt & { overrules?: string }): QuestionRow {
    // It follows every attempt that the pupil has seen, even if the clock has been set back since.
    const lastMs = Date.parse(row.attempts.at(-1)?.answeredAt ?? toInstant(0));
    const when = { answeredAt: toInstant(Math.max(clock.nowMs(), lastMs + 1)), answeredOn: clock.currentDay() };
    return withNewAttempts(row, [attemptSchema.parse({ ...cleanEdit(attempt), ...when })]);
  }

  async function get(ids: readonly string[]): Promise<Question[]> {
    return (await table.rows(ids)).filter(isShown).map(({ record }) => record);
  }

  function savedId(sourceId: string): string | null {
    const id = usableId(table.summaries, sourceId);
    return table.summaries.get(id)?.shown ? id : null;
  }

  async function saveDraft(
    captureId: string,
    draft: Draft,
    edit: QuestionEdit = {},
    editedAt?: Question['editedAt'],
  ): Promise<Question> {
    const id = usableId(table.summaries, draft.id);
    await table.upsert([id], (row) => {
      const seen = fromDraft(id, captureId, draft);
      return edited(row ? { ...row, hidden: false } : questionRow(seen, true), edit, { seen, editedAt });
    });
    const { record } = (await table.row(id))!;
    if (draft.revision === 0 && !edit.text) {
      await store.state.set(UNCOMPARED_KEY, [...(store.state.get<string[]>(UNCOMPARED_KEY) ?? []), id]);
    }
    return record.deleted ? saveDraft(captureId, draft, edit, editedAt) : record;
  }

  return {
    all: listNewestFirst(table),
    get,
    savedId,
    saveDraft,

    async edit(id, edit, seen) {
      await table.update([id], (row) => edited(row, edit, { seen }));
      if (!seen || !table.summaries.get(id)?.deleted) return;
      const { record } = edited(questionRow(seen, true), edit, { seen });
      await keepPast(store, (await table.row(id))!.record, record);
    },

    editEach: (ids, editOf) => table.update(ids, (row) => edited(row, editOf(row.record))),

    async remove(ids, seen) {
      const undo = await remove(ids);
      const row = seen && (await table.row(seen.id));
      if (row) await keepPast(store, withAllCounted(seen), row.record, row.attempts);
      return undo;
    },

    changePiece: (piece) =>
      table.update(idsOf(table.where(({ pieceIds }) => pieceIds.includes(piece.id))), (row) =>
        edited(row, withPiece(row.record.pieces, piece)),
      ),

    observe: (id) =>
      table.observe(id).pipe(
        map((row) => (row && isShown(row) ? { question: row.record, attempts: redosIn(row.attempts) } : null)),
        distinctUntilChanged(deepEqual),
      ),

    async addGradeItems(captureId, items) {
      const capture = (await store.captures.row(captureId))?.server;
      for (const item of items.filter(({ questionId }) => !savedId(questionId))) {
        const page = capture?.pages.find(({ id }) => id === item.pageId);
        if (!capture || !page) throw new MediaUnavailableError(`Capture ${captureId} has no page ${item.pageId}`);
        // Fetched first, so that a slow download keeps no new photo from being saved.
        await Promise.all([media.uri(page.pageKey), media.uri(page.restoredPageKey)]);
        await media.whileAdding(async () => {
          if (savedId(item.questionId)) return;
          await saveDraft(captureId, await draftFromGradeItem(ports.images, media, page, item, capture));
        });
      }
      return get(items.flatMap(({ questionId }) => savedId(questionId) ?? []));
    },

    async countAsRepeat(copyId, questionId) {
      const copy = await table.row(copyId);
      if (!copy || !isShown(copy) || !table.summaries.get(questionId)?.shown) return;
      const { record } = copy;
      const mistake = { answeredAt: record.createdAt, answeredOn: record.createdOn, correct: false, overrules: null };
      const attempts = [{ ...mistake, id: copyId, questionId, typedAnswer: record.myAnswer || null }, ...copy.attempts];
      const moved = moveAttempts(attempts, questionId, repeatAttemptId);
      await table.update([questionId], (row) =>
        withNewAttempts(edited(row, carriedOver(typedIn(record), row.record)), moved),
      );
      await remove([copyId]);
    },

    async recordAttempt(attempt) {
      await table.update([attempt.questionId], (row) => attempted(row, attempt));
      return (await get([attempt.questionId]))[0] ?? null;
    },

    overrule: (questionId, overrules, correct) =>
      table.update([questionId], (row) =>
        redosIn(row.attempts).some((redo) => redo.id === overrules && redo.correct !== correct)
          ? attempted(row, { id: newId(), questionId, correct, typedAnswer: null, overrules })
          : row,
      ),
  };
}
