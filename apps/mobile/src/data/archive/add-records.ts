import { type Attempt, MAX, mediaKeysOf, paperRules, readsPieces } from '@notebook/domain';
import { batchArray } from 'rxdb';
import { gradeKey } from '../captures/results.ts';
import { mergeReviews, reviewKey } from '../captures/review.ts';
import { SCAN_PREFIX, scanKey, type UnfinishedScan } from '../captures/unfinished-scan.ts';
import type { ImportedArchive } from '../services/index.ts';
import { captureRow } from '../store/capture-row.ts';
import { withQuestion } from '../store/question-row.ts';
import type { Store } from '../store/store.ts';
import { syncedRow, usableId, withRecord } from '../store/synced-row.ts';
import { byId } from '../store/table.ts';
import type { Records } from './format.ts';
import type { Archived } from './notebook.ts';
import type { BeginStage } from './steps.ts';

// Each function resolves to how many of its records were new. One that the notebook has is offered to the server again
// all the same: the reply names the files that it lacks, which this archive may have brought.

async function addQuestions({ questions }: Store, records: Records, begin: BeginStage): Promise<number> {
  let added = 0;
  const attemptsOf = new Map<string, Attempt[]>(records.questions.map(({ id }) => [id, []]));
  for (const attempt of records.attempts) attemptsOf.get(attempt.questionId)?.push(attempt);
  const live = records.questions.filter(({ deleted }) => !deleted);
  const wrote = begin('writing', live.length);
  for (const batch of batchArray(live, MAX.batch)) {
    const incoming = new Map(batch.map((question) => [usableId(questions.summaries, question.id), question]));
    await questions.upsert(incoming.keys(), (row, id) => {
      const question = incoming.get(id)!;
      if (!row || row.hidden) added += 1;
      return withQuestion(row, id, question, attemptsOf.get(question.id)!);
    });
    await wrote(batch.length);
  }
  return added;
}

async function addPapers({ papers }: Store, records: Records): Promise<number> {
  let added = 0;
  const incoming = byId(
    records.papers
      .filter(({ deleted }) => !deleted)
      .map((paper) => ({ ...paper, id: usableId(papers.summaries, paper.id) })),
  );
  await papers.upsert(incoming.keys(), (row, id) => {
    const paper = incoming.get(id)!;
    if (!row || row.hidden) added += 1;
    return row ? withRecord({ ...row, hidden: false }, paperRules.merge(row.record, paper)) : syncedRow(paper, true);
  });
  return added;
}

async function addCaptures({ context: { store }, queries }: Archived, records: Records): Promise<number> {
  const { captures, papers } = store;
  const added = [...records.captures, ...records.results].filter(({ id }) => !captures.summaries.has(id)).length;
  const requests = byId(records.captures);
  await captures.upsert(requests.keys(), (row, key) => {
    if (row)
      return row.failure === 'photo-missing' ? { ...row, failure: null, errand: row.server ? 'retry' : 'submit' } : row;
    const { id, paperId, ...request } = requests.get(key)!;
    return captureRow(id, {
      queued: { ...request, paperId: paperId && usableId(papers.summaries, paperId) },
      errand: 'submit',
    });
  });
  const results = byId(records.results.filter(({ id }) => !captures.summaries.get(id)?.deleted));
  await captures.upsert(results.keys(), (row, id) => {
    const { grade, ...server } = results.get(id)!;
    if (row?.server) return { ...row, owed: { grade } };
    if (grade) queries.client.setQueryData(gradeKey(id), grade);
    return captureRow(id, { server: { ...server, tutorPending: false }, owed: { grade } });
  });
  return added;
}

async function addUnsavedWork({ state, captures, papers }: Store, { reviews, scans }: Records): Promise<number> {
  let added = 0;
  for (const { captureId, drafts, source } of reviews) {
    const brought = { drafts: Object.fromEntries(drafts.map((each) => [each.draft.id, each])), source };
    await state.set(reviewKey(captureId), mergeReviews(state.get(reviewKey(captureId)) ?? {}, brought));
  }
  const present = new Set(
    mediaKeysOf([...state.under<UnfinishedScan>(SCAN_PREFIX).values()].map(({ shots }) => shots)),
  );
  for (const { paperId, ...scan } of scans.filter(({ id }) => !captures.summaries.has(id))) {
    const lacking = scan.shots.filter(({ imageKey }) => !present.has(imageKey));
    if (lacking.length === 0) continue;
    // Photos whose paper is gone can still make a new one.
    const key = scanKey(paperId && papers.summaries.get(usableId(papers.summaries, paperId))?.id);
    const held = state.get<UnfinishedScan>(key) ?? { ...scan, shots: [], removed: null };
    await state.set(key, { ...held, shots: [...held.shots, ...lacking] });
    added += 1;
  }
  return added;
}

export async function addRecords(notebook: Archived, records: Records, begin: BeginStage): Promise<ImportedArchive> {
  const { store } = notebook.context;
  const questions = await addQuestions(store, records, begin);
  const papers = await addPapers(store, records);
  const scans = { ...records, captures: records.captures.filter((capture) => !readsPieces(capture)) };
  const captures = (await addCaptures(notebook, scans)) + (await addUnsavedWork(store, records));
  // After the reviews, since one that no piece waits for is deleted at once.
  await addCaptures(notebook, { ...records, captures: records.captures.filter(readsPieces), results: [] });
  return { questions, papers, others: captures + (await notebook.sheets.add(records.sheets)) };
}
