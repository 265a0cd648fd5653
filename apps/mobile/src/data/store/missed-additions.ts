import { type Attempt, missedPictureOf, nextId, type Question } from '@notebook/domain';
import { withQuestion } from './question-row.ts';
import type { Store } from './store.ts';

/** Keeps a question under its next id, if it holds a picture that its delete missed. It is safe to repeat, on any phone. */
export async function keepPast(
  store: Store,
  tombstone: Question,
  question: Question,
  attempts: Attempt[] = [],
): Promise<void> {
  if (!missedPictureOf(tombstone, question)) return;
  const id = nextId(tombstone.id);
  await store.questions.upsert([id], (row) => (row?.record.deleted ? row : withQuestion(row, id, question, attempts)));
  const { record } = (await store.questions.row(id))!;
  if (record.deleted) await keepPast(store, record, question, attempts);
}

/** Does so wherever a pulled version meets a delete, whichever of the two was pulled. Resolves to the own versions that it saw. */
export async function keepMissedAdditions(store: Store, pulled: readonly Question[]): Promise<Map<string, Question>> {
  const seen = new Map<string, Question>();
  for (const version of pulled) {
    const own = store.questions.summaries.get(version.id);
    if (!(version.deleted ? own?.shown : own?.deleted)) continue;
    const { record, attempts } = (await store.questions.row(version.id))!;
    await (version.deleted ? keepPast(store, version, record, attempts) : keepPast(store, record, version));
    seen.set(version.id, record);
  }
  return seen;
}
