import { type GradeItem, type GradeResult, type Language, scoreOf } from '@notebook/domain';
import { applyAnswerKey, correctItem, parseAnswerKey } from '@notebook/marking';
import type { GradeChange } from '../services/index.ts';
import type { Store } from '../store/store.ts';

/** It waits in the local state until the API has it. `language` is the capture's. */
export type UnsentChange = GradeChange & { id: string; language: Language };

export const CHANGES_PREFIX = 'grade-changes/1/';

export function unsentChanges({ state }: Store, captureId: string): UnsentChange[] {
  return state.get(CHANGES_PREFIX + captureId) ?? [];
}

export function forgetChange(store: Store, captureId: string, changeId: string): Promise<void> {
  const left = unsentChanges(store, captureId).filter(({ id }) => id !== changeId);
  return store.state.set(CHANGES_PREFIX + captureId, left.length > 0 ? left : undefined);
}

function itemsAfter(items: GradeItem[], change: UnsentChange): GradeItem[] {
  if (change.kind === 'key') return applyAnswerKey(items, parseAnswerKey(change.text), change.language);
  const indexes = new Set(change.kind === 'verdict' ? change.indexes : [change.index]);
  return items.map((item) => (indexes.has(item.index) ? correctItem(item, change, change.language) : item));
}

/** The result that the API will have once it has these changes, by the same rules. */
export function withChanges(result: GradeResult, changes: readonly UnsentChange[] = []): GradeResult {
  const items = changes.reduce(itemsAfter, result.items);
  const key = changes.findLast((change) => change.kind === 'key');
  return { ...result, items, ...scoreOf(items), ...(key && { answerKey: { status: 'applied', text: key.text } }) };
}
