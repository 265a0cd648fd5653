import { type Day, foldProgress, type Progress, type Question, questionRules, questionSchema } from '@notebook/domain';
import { type Expression, sql } from 'kysely';
import type { AccountWrite } from '../../db/account-write.ts';
import { clampTime } from '../../db/clamp-time.ts';
import { anyOf } from '../../db/database.ts';
import { precompile } from '../../db/prepared.ts';
import { deleteSpentCaptures } from '../captures/deletion.ts';
import type { EditableCollection } from './push-editable.ts';
import { recordTable } from './rows.ts';

export const questionTable = recordTable('questions', questionSchema, questionRules, ['imageSize', 'strokes']);

const readAttempts = precompile((db, userId: Expression<string>, questionIds: Expression<string[]>) =>
  db.selectFrom('attempts').selectAll().where('userId', '=', userId).where('questionId', '=', anyOf(questionIds)),
);

async function progressOf(
  { db, userId }: AccountWrite,
  questions: { id: string; createdOn: Day }[],
): Promise<Progress[]> {
  const rows = await readAttempts(
    db,
    userId,
    questions.map(({ id }) => id),
  );
  const attempts = new Map(questions.map(({ id }) => [id, [] as typeof rows]));
  for (const row of rows) attempts.get(row.questionId)!.push(row);
  return questions.map(({ id, createdOn }) => foldProgress(createdOn, attempts.get(id)!));
}

/** Leaves revisions alone: every phone that pulls the attempts folds the same progress itself. */
export async function refoldProgress(
  account: AccountWrite,
  questions: { id: string; createdOn: Day }[],
): Promise<void> {
  if (questions.length === 0) return;
  const progress = await progressOf(account, questions);
  const folded = questions.map(({ id }, index) => ({ id, ...progress[index] }));
  await sql`
    update questions set mastery = folded.mastery, streak = folded.streak, next_due = folded."nextDue"
    from json_to_recordset(${JSON.stringify(folded)}) as folded (id uuid, mastery text, streak integer, "nextDue" date)
    where user_id = ${account.userId} and questions.id = ${anyOf(questions.map(({ id }) => id))}
      and questions.id = folded.id`.execute(account.db);
}

/** A phone drops an attempt whose question it lacks, so those that came first are pulled again with the question. */
async function reissueEarlyAttempts({ db, userId, nextRevision }: AccountWrite, questionIds: string[]): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from attempts
    where user_id = ${userId} and question_id = ${anyOf(questionIds)}
      and not exists (select from questions where user_id = ${userId} and id = question_id)`.execute(db);
  if (rows.length === 0) return;
  const reissued = rows.map(({ id }) => ({ id, revision: nextRevision() }));
  await sql`
    update attempts set revision = reissued.revision
    from json_to_recordset(${JSON.stringify(reissued)}) as reissued (id uuid, revision bigint)
    where user_id = ${userId} and attempts.id = reissued.id`.execute(db);
}

export const questions: EditableCollection<Question> = {
  kind: 'question',
  rules: questionRules,
  load: questionTable.load,
  afterDeleting: (account, jobs, deleted) =>
    deleteSpentCaptures(
      account,
      jobs,
      deleted.map(({ captureId }) => captureId),
    ),
  clampDays: (question, today) => ({ ...question, createdOn: clampTime(question.createdOn, today) }),
  // Progress is the server's to fold, so a phone's idea of it is neither stored nor a conflict.
  editedPart: ({ mastery: _mastery, streak: _streak, nextDue: _nextDue, ...edited }) => edited,

  async save(account, versions) {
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
    const progress = await progressOf(account, documents);
    const redoneIds = documents.filter((_, index) => progress[index]!.mastery !== 'new').map(({ id }) => id);
    if (redoneIds.length > 0) await reissueEarlyAttempts(account, redoneIds);
    await questionTable.save(
      account,
      versions.map((version, index) => ({ ...version, document: { ...version.document, ...progress[index]! } })),
    );
  },
};
