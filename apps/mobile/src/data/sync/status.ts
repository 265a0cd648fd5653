import type { MediaKey } from '@notebook/domain';
import { unsavedWork } from '../captures/unsaved-work.ts';
import { CHANGES_PREFIX } from '../grades/changes.ts';
import { folderOf } from '../media/media.ts';
import type { Sheet, SyncStatus } from '../services/index.ts';
import { paperKeys } from '../store/paper-row.ts';
import { questionKeys } from '../store/question-row.ts';
import type { Store } from '../store/store.ts';
import { isOverLimit } from '../store/synced-row.ts';

/** All that the server lacks. Backup, signing out and signing in go by it, and an export holds every part of it. */
export function countOnlyHere(
  store: Store,
  uploads: ReadonlySet<MediaKey>,
  sheets: readonly Sheet[],
): Pick<SyncStatus, 'unsent' | 'overLimit' | 'local'> & { sendable: number } {
  const isWaiting = (key: MediaKey): boolean => uploads.has(key);
  const questions = store.questions.where(
    (question) =>
      question.unsent || question.unsentAttempts > 0 || (uploads.size > 0 && questionKeys(question).some(isWaiting)),
  );
  const papers = store.papers.where(
    ({ unsent, paper }) => unsent || (uploads.size > 0 && paperKeys(paper).some(isWaiting)),
  );
  const counted = new Set([...questions.flatMap(questionKeys), ...papers.flatMap(({ paper }) => paperKeys(paper))]);
  const uploading = new Set([...uploads].filter((key) => !counted.has(key)).map(folderOf));
  const corrected = store.state.under(CHANGES_PREFIX);
  const captures = store.captures.where(
    ({ id, errand, owed, onServer, deleted, readsPieces }) =>
      errand || owed || !(onServer || deleted || readsPieces) || uploading.has(id) || corrected.has(id),
  );
  const records = [...questions, ...papers];
  const { reviews, scans } = unsavedWork(store);
  return {
    unsent: records.length + captures.length,
    local: reviews.length + scans.length + sheets.length,
    sendable: [...records, ...captures.filter(({ errand, onServer }) => errand || onServer)].filter(
      ({ refusal }) => !refusal,
    ).length,
    overLimit:
      records.filter(({ refusal }) => isOverLimit(refusal)).length + captures.filter(({ refusal }) => refusal).length,
  };
}
