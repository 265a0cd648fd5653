import type { MediaKey } from '@notebook/domain';
import { paperKeys } from '../papers/row.ts';
import { questionKeys } from '../questions/row.ts';
import type { Store } from '../store/store.ts';

export function keysOfRecords({ questions, papers }: Store): Set<MediaKey> {
  const keys = new Set<MediaKey>();
  for (const question of questions.summaries.values()) for (const key of questionKeys(question)) keys.add(key);
  for (const { paper } of papers.summaries.values()) for (const key of paperKeys(paper)) keys.add(key);
  return keys;
}
