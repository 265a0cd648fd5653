import {
  type Attempt,
  attemptSchema,
  capturesAwaitedBy,
  foldProgress,
  MAX,
  PICTURE_LISTS,
  type Progress,
  type Question,
  questionRules,
  questionSchema,
} from '@notebook/domain';
import { type Expression, sql } from 'kysely';
import type { AccountWrite } from '../../db/account-write.ts';
import { clampTime } from '../../db/clamp-time.ts';
import { anyOf } from '../../db/database.ts';
import { listOf, precompile } from '../../db/prepared.ts';
import { deleteSpentCaptures } from '../captures/deletion.ts';
import type { EditableCollection } from './push-editable.ts';
import { recordTable } from './rows.ts';

export const questionTable = recordTable('questions', questionSchema, questionRules, ['imageSize', 'strokes']);

export const readAttempts = precompile((db, userId: Expression<string>, questionIds: Expression<string[]>) =>
  db
    .selectFrom('attempts')
    .select(attemptSchema.keyof().options)
    .where('userId', '=', userId)
    .where('questionId', '=', anyOf(listOf('uuid', questionIds))),
);

type Dated = Pick<Question, 'id' | 'createdOn'>;

function progressOf(questions: Dated[], attempts: Iterable<Attempt>): Map<string, Progress> {
  const attemptsAt = new Map(questions.map(({ id }) => [id, [] as Attempt[]]));
  for (const attempt of attempts) attemptsAt.get(attempt.questionId)?.push(attempt);
  return new Map(questions.map(({ id, createdOn }) => [id, foldProgress(createdOn, attemptsAt.get(id)!)]));
}

const writeProgress = precompile(
  (db, userId: Expression<string>, ids: Expression<string[]>, json: Expression<string>) => ({
    compile: () =>
      sql`
      update questions set mastery = folded.mastery, streak = folded.streak, next_due = folded."nextDue"
      from json_to_recordset(${json}) as folded (id uuid, mastery text, streak integer, "nextDue" date)
      where user_id = ${userId} and questions.id = ${anyOf(listOf('uuid', ids))} and questions.id = folded.id`.compile(
        db,
      ),
  }),
);

/** Leaves revisions alone: every phone that pulls the attempts folds the same progress itself. */
export async function refoldProgress(
  { db, userId }: AccountWrite,
  questions: Dated[],
  attempts: Iterable<Attempt>,
): Promise<void> {
  if (questions.length === 0) return;
  const progress = progressOf(questions, attempts);
  const folded = [...progress].map(([id, each]) => ({ id, ...each }));
  await writeProgress(db, userId, [...progress.keys()], JSON.stringify(folded));
}

/** A phone drops an attempt whose question it lacks, so those that came first are pulled again with the question. */
async function reissue({ db, userId, nextRevision }: AccountWrite, early: Attempt[]): Promise<void> {
  if (early.length === 0) return;
  const reissued = early.map(({ id }) => ({ id, revision: nextRevision() }));
  await sql`
    update attempts set revision = reissued.revision
    from json_to_recordset(${JSON.stringify(reissued)}) as reissued (id uuid, revision bigint)
    where user_id = ${userId} and attempts.id = reissued.id`.execute(db);
}

export const questions: EditableCollection<Question> = {
  kind: 'question',
  rules: questionRules,
  isTooLarge: (merged) =>
    PICTURE_LISTS.some((list) => merged[list].length > MAX.mergedPieces) ||
    !questionSchema.shape.pictureChanges.safeParse(merged.pictureChanges).success,
  load: questionTable.load,
  freeCaptures: (account, jobs, deleted, before) =>
    deleteSpentCaptures(account, jobs, [
      ...deleted.map(({ captureId }) => captureId),
      ...capturesAwaitedBy(before.flatMap(({ pieces }) => pieces)),
    ]),
  clampDays: (question, today) => ({ ...question, createdOn: clampTime(question.createdOn, today) }),
  // Progress is the server's to fold, so a phone's idea of it is neither stored nor a conflict.
  editedPart: ({ mastery: _mastery, streak: _streak, nextDue: _nextDue, ...edited }) => edited,

  async save(account, versions, before) {
    const { db, userId } = account;
    const documents = versions.map(({ document }) => document);
    const deletedIds = documents.filter(({ deleted }) => deleted).map(({ id }) => id);
    if (deletedIds.length > 0) {
      await db
        .deleteFrom('attempts')
        .where('userId', '=', userId)
        .where('questionId', '=', anyOf(deletedIds))
        .execute();
    }
    // An edit leaves the stored progress as it is.
    const unfolded = documents.filter(
      ({ id, deleted, createdOn }) => deleted || createdOn !== before.get(id)?.createdOn,
    );
    const ids = unfolded.map(({ id }) => id);
    const attempts = ids.length > 0 ? await readAttempts(db, userId, ids) : [];
    await reissue(
      account,
      attempts.filter(({ questionId }) => !before.has(questionId)),
    );
    const progress = progressOf(unfolded, attempts);
    const folded = versions.map(({ document, clampedFrom }) => {
      const { mastery, streak, nextDue } = progress.get(document.id) ?? before.get(document.id)!;
      return { document: { ...document, mastery, streak, nextDue }, clampedFrom };
    });
    await questionTable.save(account, folded);
  },
};
