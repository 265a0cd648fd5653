import { isRead, MAX, type MediaKey, mediaKeysOf } from '@notebook/domain';
import { batchArray } from 'rxdb';
import { finishedOf, keptGrade } from '../captures/results.ts';
import { unsavedPieces, unsavedWork } from '../captures/unsaved-work.ts';
import { unsentChanges, withChanges } from '../grades/changes.ts';
import { UnreachableError } from '../services/index.ts';
import { requestOf } from '../store/capture-row.ts';
import type { QuestionRow } from '../store/question-row.ts';
import { isShown } from '../store/synced-row.ts';
import { idsOf } from '../store/table.ts';
import { RECORD_SCHEMAS, type Records } from './format.ts';
import type { Archived } from './notebook.ts';
import type { BeginStage } from './steps.ts';

type Saved = Pick<Records, 'questions' | 'papers' | 'reviews'>;

/** Every capture but those whose work is done: a paper holds its pages, and saved questions their cut-outs. */
async function collectCaptures(
  { context, queries }: Archived,
  saved: Saved,
  begin: BeginStage,
): Promise<Pick<Records, 'captures' | 'results'>> {
  const { store, api, link } = context;
  const capturesOf = (records: { captureId: string | null }[]): Set<string | null> =>
    new Set(records.map(({ captureId }) => captureId));
  const savedFrom = capturesOf(saved.questions);
  const needed = capturesOf([
    ...saved.questions.filter(({ draftRevision }) => draftRevision === 0),
    ...saved.papers.flatMap(({ pages }) => pages.filter(({ restoredPageKey }) => !restoredPageKey)),
    ...[...saved.questions.flatMap(({ pieces }) => pieces), ...unsavedPieces(store)].filter((piece) => !isRead(piece)),
    ...saved.reviews,
  ]);
  const collected: Pick<Records, 'captures' | 'results'> = { captures: [], results: [] };
  let answers = link.value === 'connected';
  const ids = idsOf(
    store.captures.where(({ id, shown, deleted, readsPieces }) => (needed.has(id) ? !deleted : shown && !readsPieces)),
  );
  const reached = begin('captures', ids.length);
  for (const row of await store.captures.rows(ids)) {
    await reached(1);
    const { id, server, owed } = row;
    const doneMode = server?.status === 'done' && server.mode;
    if (!needed.has(id) && !owed && (doneMode === 'paper' || (doneMode === 'mistake' && savedFrom.has(id)))) continue;
    let grade = await keptGrade(queries, row);
    try {
      if (doneMode === 'homework' && answers) grade = await api.gradeResult({ params: { id } });
    } catch (error) {
      answers = !(error instanceof UnreachableError);
    }
    const finished = finishedOf(row, grade && withChanges(grade, unsentChanges(store, id)));
    if (finished) collected.results.push(finished);
    else collected.captures.push(RECORD_SCHEMAS.captures.parse({ ...requestOf(row), id }));
  }
  return collected;
}

export async function collectRecords(notebook: Archived, begin: BeginStage): Promise<Records> {
  const { store } = notebook.context;
  const ids = idsOf(store.questions.where(({ shown }) => shown));
  const read = begin('reading', ids.length);
  const rows: QuestionRow[] = [];
  for (const batch of batchArray(ids, MAX.batch)) {
    rows.push(...(await store.questions.rows(batch)).filter(isShown));
    await read(batch.length);
  }
  const saved = {
    questions: rows.map(({ record }) => record),
    attempts: rows.flatMap(({ attempts }) => attempts),
    papers: store.papers.where(({ shown }) => shown).map(({ paper }) => paper),
    sheets: [...notebook.sheets.all.value],
    ...unsavedWork(store),
  };
  return { ...saved, ...(await collectCaptures(notebook, saved, begin)) };
}

/** A finished capture's pages show all that its photos did. */
export function filesOf({ results, ...others }: Records): MediaKey[] {
  return [...new Set(mediaKeysOf([others, results.map(({ pages, drafts }) => [pages, drafts])]))];
}
