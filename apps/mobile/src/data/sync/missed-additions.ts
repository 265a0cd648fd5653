import { type Attempt, missedPictureOf, type Question } from '@notebook/domain';
import { withQuestion } from '../store/question-row.ts';
import type { Store } from '../store/store.ts';
import { nextId } from '../store/synced-row.ts';

async function keepPast(store: Store, tombstone: Question, question: Question, attempts: Attempt[]): Promise<void> {
  if (!missedPictureOf(tombstone, question)) return;
  const id = nextId(tombstone.id);
  await store.questions.upsert([id], (row) => (row?.record.deleted ? row : withQuestion(row, id, question, attempts)));
  const { record } = (await store.questions.row(id))!;
  if (record.deleted) await keepPast(store, record, question, attempts);
}

/**
 * Keeps under its next id each question that holds a picture which its delete missed, whichever of the two was pulled.
 * It is safe to repeat, on any phone, so it runs before the pulled versions are stored.
 */
export async function keepMissedAdditions(store: Store, pulled: readonly Question[]): Promise<void> {
  for (const version of pulled) {
    const own = store.questions.summaries.get(version.id);
    if (!(version.deleted ? own?.shown : own?.deleted)) continue;
    const { record, attempts } = (await store.questions.row(version.id))!;
    await (version.deleted ? keepPast(store, version, record, attempts) : keepPast(store, record, version, []));
  }
}
