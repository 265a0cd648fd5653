import { countedAsKnown, missedPictureOf, moveAttempts, nextId, type Question } from '@notebook/domain';
import type { AccountWrite } from '../../db/account-write.ts';
import type { Jobs } from '../../jobs/jobs.ts';
import { pushAttempts } from './attempts.ts';
import type { Batch } from './batch.ts';
import { pushEditable } from './push-editable.ts';
import { questions, questionTable, readAttempts } from './questions.ts';

const asBatch = <Document>(documents: Document[]): Batch<Document> => ({ documents, stamped: true, refused: [] });

/**
 * Keeps under its next id each stored question that holds a picture which its delete in `batch` missed, since no phone
 * may have that version. Resolves to the batch, in which an older app's deletes now say what they knew.
 */
export async function keepMissedAdditions(
  account: AccountWrite,
  jobs: Jobs,
  batch: Batch<Question>,
): Promise<Batch<Question>> {
  const tombstones = new Map(batch.documents.filter(({ deleted }) => deleted).map((each) => [each.id, each]));
  if (tombstones.size === 0) return batch;
  const stored = await questionTable.load(account, [...tombstones.keys()]);
  const live = stored.map(({ document }) => document).filter(({ deleted }) => !deleted);
  for (const question of live) tombstones.set(question.id, countedAsKnown(tombstones.get(question.id)!, question));

  async function keepPast(tombstone: Question, question: Question): Promise<void> {
    if (!missedPictureOf(tombstone, question)) return;
    // Phones derive the same ids, so what they and the server keep is kept once.
    const id = nextId(tombstone.id);
    const [held] = await questionTable.load(account, [id]);
    const next = held?.document.deleted ? held.document : tombstones.get(id);
    if (next) return keepPast(next, question);
    // It takes the place of the deleted one.
    await pushEditable(account, jobs, questions, asBatch([{ ...question, id }]), { ignoreLimit: true });
    const attempts = await readAttempts(account.db, account.userId, [question.id]);
    await pushAttempts(account, asBatch(moveAttempts(attempts, id)));
  }

  for (const question of live) await keepPast(tombstones.get(question.id)!, question);
  return { ...batch, documents: batch.documents.map((each) => (each.deleted ? tombstones.get(each.id)! : each)) };
}
