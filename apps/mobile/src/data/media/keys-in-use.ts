import { type MediaKey, mediaKeysOf } from '@notebook/domain';
import type { Sheet } from '../services/index.ts';
import { paperKeys } from '../store/paper-row.ts';
import { questionKeys } from '../store/question-row.ts';
import type { Store } from '../store/store.ts';
import { folderOf } from './media.ts';

function keysOfRecords({ questions, papers }: Store): Set<MediaKey> {
  const keys = new Set<MediaKey>();
  for (const question of questions.summaries.values()) for (const key of questionKeys(question)) keys.add(key);
  for (const { paper } of papers.summaries.values()) for (const key of paperKeys(paper)) keys.add(key);
  return keys;
}

/** Tells whether a question, paper, capture, sheet or unfinished work uses a file. A capture uses all that is in its folder. */
export function usedIn(store: Store, sheets: readonly Sheet[] = []): (key: MediaKey) => boolean {
  const keys = keysOfRecords(store);
  for (const { borrowedKeys } of store.captures.summaries.values()) for (const key of borrowedKeys) keys.add(key);
  for (const key of mediaKeysOf([sheets, ...store.state.under('').values()])) keys.add(key);
  return (key) => keys.has(key) || store.captures.summaries.get(folderOf(key))?.deleted === false;
}
