import { type Attempt, MAX, paperRules, questionRules } from '@notebook/domain';
import { batchArray } from 'rxdb';
import { gradeKey } from '../captures/results.ts';
import { type ReviewState, reviewKey } from '../captures/review.ts';
import { scanKey, type UnfinishedScan } from '../captures/unfinished-scan.ts';
import { derivedId } from '../ids.ts';
import type { ImportedArchive } from '../services/index.ts';
import { captureRow } from '../store/capture-row.ts';
import { moveAttempts, questionRow, withNewAttempts } from '../store/question-row.ts';
import type { Store } from '../store/store.ts';
import { syncedRow, usableId, withRecord } from '../store/synced-row.ts';
import { byId } from '../store/table.ts';
import type { Records } from './format.ts';
import type { Archived } from './notebook.ts';

// Each function resolves to how many of its records were new. One that the notebook has is offered to the server again
// all the same: the reply names the files that it lacks, which this archive may have brought.

async function addQuestions({ questions }: Store, records: Records): Promise<number> {
  let added = 0;
  const attemptsOf = new Map<string, Attempt[]>(records.questions.map(({ id }) => [id, []]));
  for (const attempt of records.attempts) attemptsOf.get(attempt.questionId)?.push(attempt);
  for (const batch of batchArray(
    records.questions.filter(({ deleted }) => !deleted),
    MAX.batch,
  )) {
    const incoming = new Map(batch.map((question) => [usableId(questions.summaries, question.id), question]));
    await questions.upsert(incoming.keys(), (row, id) => {
      const question = incoming.get(id)!;
      const own = attemptsOf.get(question.id)!;
      const attempts = id === question.id ? own : moveAttempts(own, id, (attemptId) => derivedId(id, attemptId));
      if (!row || row.hidden) added += 1;
      const record = { ...question, id };
      const merged = row && withRecord({ ...row, hidden: false }, questionRules.merge(row.record, record));
      return withNewAttempts(merged ?? questionRow(record, true), attempts);
    });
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

async function addUnsavedWork({ state, captures }: Store, { reviews, scans }: Records): Promise<number> {
  let added = 0;
  for (const { captureId, drafts } of reviews) {
    const held = state.get<ReviewState>(reviewKey(captureId));
    const brought = Object.fromEntries(drafts.map((each) => [each.draft.id, each]));
    await state.set(reviewKey(captureId), { ...held, drafts: { ...brought, ...held?.drafts } });
  }
  for (const scan of scans.filter(({ id }) => !captures.summaries.has(id))) {
    const held = state.get<UnfinishedScan>(scanKey()) ?? { ...scan, shots: [], removed: null };
    const lacking = scan.shots.filter(({ imageKey }) => !held.shots.some((shot) => shot.imageKey === imageKey));
    if (lacking.length > 0) added += 1;
    await state.set(scanKey(), { ...held, shots: [...held.shots, ...lacking] });
  }
  return added;
}

export async function addRecords(notebook: Archived, records: Records): Promise<ImportedArchive> {
  const { store } = notebook.context;
  const questions = await addQuestions(store, records);
  const papers = await addPapers(store, records);
  const captures = (await addCaptures(notebook, records)) + (await addUnsavedWork(store, records));
  return { questions, papers, others: captures + (await notebook.sheets.add(records.sheets)) };
}
