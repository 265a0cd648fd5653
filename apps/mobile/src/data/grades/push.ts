import type { GradeResult } from '@notebook/domain';
import { gradeKey } from '../captures/results.ts';
import type { Context } from '../context.ts';
import type { Api, GradeChange } from '../services/index.ts';
import { isRefusal } from '../session/api-client.ts';
import type { KeptQueries } from '../session/query-client.ts';
import { CHANGES_PREFIX, forgetChange, unsentChanges } from './changes.ts';

function send(api: Api, id: string, change: GradeChange): Promise<GradeResult> {
  if (change.kind === 'key') return api.applyAnswerKey({ params: { id }, body: { text: change.text } });
  if (change.kind === 'verdict') {
    return api.markItems({ params: { id }, body: { indexes: change.indexes, correct: change.correct } });
  }
  const { index, question, detected } = change;
  return api.correctItem({ params: { id, index }, body: { question, detected } });
}

async function pushChangesOf({ api, store, undoWindows }: Context, queries: KeptQueries, id: string): Promise<void> {
  const queryKey = gradeKey(id);
  for (;;) {
    const [change] = unsentChanges(store, id);
    if (!change || undoWindows.heldIds().has(change.id)) return;
    const result = await send(api, id, change);
    // The reply is the whole result, and no earlier fetch may land after it.
    await queries.client.cancelQueries({ queryKey });
    queries.client.setQueryData(queryKey, result);
    await forgetChange(store, id, change.id);
  }
}

/** Sends each homework's changes in the order that they were made. Sending one twice does no harm. */
export async function pushGradeChanges(context: Context, queries: KeptQueries): Promise<void> {
  for (const captureId of context.store.state.under(CHANGES_PREFIX).keys()) {
    await pushChangesOf(context, queries, captureId).catch((error) => {
      // Either its delete has yet to be pulled, or a restored server has yet to be given it back.
      if (!isRefusal(error, 'not-found')) throw error;
    });
  }
}

export async function forgetChangesOfDeleted({ store: { state, captures } }: Context): Promise<void> {
  for (const captureId of state.under(CHANGES_PREFIX).keys()) {
    if (captures.summaries.get(captureId)?.deleted) await state.set(CHANGES_PREFIX + captureId, undefined);
  }
}
