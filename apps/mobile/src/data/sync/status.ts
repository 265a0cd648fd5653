import type { MediaKey } from '@notebook/domain';
import type { SyncStatus } from '../services/index.ts';
import { paperKeys } from '../store/paper-row.ts';
import { questionKeys } from '../store/question-row.ts';
import type { Store } from '../store/store.ts';
import { isOverLimit } from '../store/synced-row.ts';

export function countUnsent(
  store: Store,
  uploads: ReadonlySet<MediaKey>,
): Pick<SyncStatus, 'unsent' | 'overLimit'> & { sendable: number } {
  const isWaiting = (key: MediaKey): boolean => uploads.has(key);
  const records = [
    ...store.questions.where(
      (question) =>
        question.unsent || question.unsentAttempts > 0 || (uploads.size > 0 && questionKeys(question).some(isWaiting)),
    ),
    ...store.papers.where(({ unsent, paper }) => unsent || (uploads.size > 0 && paperKeys(paper).some(isWaiting))),
  ];
  const captures = store.captures.where(({ errand, onServer, deleted }) => errand || !(onServer || deleted));
  return {
    unsent: records.length + captures.length,
    sendable: [...records, ...captures.filter(({ errand }) => errand)].filter(({ refusal }) => !refusal).length,
    overLimit:
      records.filter(({ refusal }) => isOverLimit(refusal)).length + captures.filter(({ refusal }) => refusal).length,
  };
}
