import { type Attempt, MAX_PULL, mediaKeysOf, type Question, type SyncedCollection } from '@notebook/domain';
import { deepEqual } from 'rxdb';
import type { Context } from '../context.ts';
import type { Uploads } from '../media/uploads.ts';
import { withServerCapture } from '../store/capture-row.ts';
import { keepMissedAdditions } from '../store/missed-additions.ts';
import { withServerAttempts } from '../store/question-row.ts';
import { isShown } from '../store/synced-row.ts';
import { byId } from '../store/table.ts';
import { afterPull, paperRows, questionRows } from './merge.ts';
import type { News } from './news.ts';

/** Each page is at most about a megabyte. */
const PAGE_SIZES: Record<SyncedCollection, number> = { attempts: MAX_PULL, questions: 500, papers: 50, captures: 100 };
const FIRST_ROWS = 20;

export const BATCH_TIMEOUT_MS = 90_000;

type Fetch<Doc> = (call: {
  query: { after: number; limit: number };
  timeoutMs: number;
}) => Promise<{ documents: Doc[]; revision: number }>;

/** `onPage` gets a function that moves the cursor past its page, to call once that page's rows are on disk. */
async function pullPages<Doc>(
  { store: { entries } }: Context,
  collection: SyncedCollection,
  fetchPage: Fetch<Doc>,
  onPage: (documents: Doc[], saveCursor: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const limit = PAGE_SIZES[collection];
  let after = (await entries.get<number>('cursor', collection)) ?? 0;
  for (let full = true; full;) {
    const { documents, revision } = await fetchPage({ query: { after, limit }, timeoutMs: BATCH_TIMEOUT_MS });
    if (documents.length > 0) await onPage(documents, () => entries.set('cursor', collection, revision));
    after = revision;
    full = documents.length === limit;
  }
}

/**
 * Attempts are fetched first and held. A phone sends an attempt only after its question, so the questions fetched
 * next include every one that they belong to, and each row is written once, with its progress right.
 */
export async function pullQuestions(context: Context, news: News): Promise<void> {
  const { api, store } = context;
  const held = new Map<string, Attempt[]>();
  let saveAttemptCursor: (() => Promise<void>) | undefined;
  async function keep(questions: Question[]): Promise<void> {
    const seen = await keepMissedAdditions(store, questions);
    const pulled = byId(questions);
    const overtaken: Question[] = [];
    await store.questions.upsert(pulled.keys(), (row, id) => {
      const version = pulled.get(id)!;
      // The user may have added a picture just now.
      if (version.deleted && row && isShown(row) && !deepEqual(row.record, seen.get(id))) {
        overtaken.push(version);
        return row;
      }
      return withServerAttempts(afterPull(questionRows, row, version), held.get(id) ?? []);
    });
    if (overtaken.length > 0) await keep(overtaken);
  }

  if (news.has('attempts')) {
    await pullPages(context, 'attempts', api.pullAttempts, async (attempts, saveCursor) => {
      for (const attempt of attempts) held.set(attempt.questionId, [...(held.get(attempt.questionId) ?? []), attempt]);
      saveAttemptCursor = saveCursor;
      // A long history must not keep a new phone's screen empty. These rows come again, with the rest of theirs.
      if (attempts.length === PAGE_SIZES.attempts && store.questions.summaries.size === 0) {
        await keep((await api.pullQuestions({ query: { after: 0, limit: FIRST_ROWS } })).documents);
      }
    });
  }
  if (news.has('questions') || [...held.keys()].some((id) => !store.questions.summaries.has(id))) {
    await pullPages(context, 'questions', api.pullQuestions, async (questions, saveCursor) => {
      await keep(questions);
      for (const { id } of questions) held.delete(id);
      await saveCursor();
    });
  }
  await store.questions.update(held.keys(), (row) => withServerAttempts(row, held.get(row.id)!));
  await saveAttemptCursor?.();
}

export function pullPapers(context: Context): Promise<void> {
  return pullPages(context, 'papers', context.api.pullPapers, async (papers, saveCursor) => {
    const pulled = byId(papers);
    await context.store.papers.upsert(pulled.keys(), (row, id) => afterPull(paperRows, row, pulled.get(id)!));
    await saveCursor();
  });
}

export function pullCaptures(context: Context, uploads: Uploads): Promise<void> {
  return pullPages(context, 'captures', context.api.pullCaptures, async (captures, saveCursor) => {
    const pulled = byId(captures);
    await context.store.captures.upsert(pulled.keys(), (row, id) => withServerCapture(row, pulled.get(id)!));
    // The server has lost a photo that it had accepted, so this phone may hold the only copy.
    const lost = captures.flatMap(({ failure, failedPhotoId, photos }) =>
      photos.filter(({ id }) => failure === 'photo-missing' && id === failedPhotoId),
    );
    await uploads.enqueue(mediaKeysOf(lost));
    await saveCursor();
  });
}
