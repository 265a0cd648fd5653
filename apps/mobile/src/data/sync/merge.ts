import { type Paper, paperRules, type Question, questionRules } from '@notebook/domain';
import { deepEqual } from 'rxdb';
import type { PaperRow } from '../store/paper-row.ts';
import { type QuestionRow, questionRow, withServerAttempts } from '../store/question-row.ts';
import { isShown, type SyncedRecord, type SyncedRow, syncedRow } from '../store/synced-row.ts';

/** How one kind of record meets the server's version of it. */
export interface MergeRules<Row extends SyncedRow<SyncedRecord>> {
  merge(held: Row['record'], offered: Row['record']): Row['record'];
  /** The row once the server is known to hold `record` and the phone has nothing newer. */
  adopt(row: Row | undefined, record: Row['record']): Row;
}

export const questionRows: MergeRules<QuestionRow> = {
  merge: questionRules.merge,
  adopt(row, record: Question) {
    const { attempts = [], unsentAttemptIds = [], hidden = false } = row ?? {};
    const adopted = { ...questionRow(record, false), attempts, unsentAttemptIds, hidden: hidden && !record.deleted };
    return withServerAttempts(adopted, []);
  },
};

export const paperRows: MergeRules<PaperRow> = {
  merge: paperRules.merge,
  adopt: (row, record: Paper) => ({ ...syncedRow(record, false), hidden: (row?.hidden ?? false) && !record.deleted }),
};

/** An unsent change outlives a pull: only the server compares two writes, so all phones get one verdict. */
export function afterPull<Row extends SyncedRow<SyncedRecord>>(
  rules: MergeRules<Row>,
  row: Row | undefined,
  pulled: Row['record'],
): Row {
  if (!row || pulled.deleted) return rules.adopt(row, pulled);
  // A delete that can still be undone must not seem to have known of this version.
  if (!isShown(row)) return { ...row, unsent: true };
  // What was sent is in every later version, unless the server has been restored from a backup.
  if (!row.unsent && deepEqual(rules.merge(pulled, row.record), rules.merge(pulled, pulled)))
    return rules.adopt(row, pulled);
  // The server has the record, so it no longer waits for room.
  return { ...row, unsent: true, refusal: null };
}

/** `held` is the server's version, where it differs from the one pushed. */
export function afterPush<Row extends SyncedRow<SyncedRecord>>(
  rules: MergeRules<Row>,
  row: Row,
  pushed: Row['record'],
  held: Row['record'] | undefined,
): Row {
  // Only a pull takes a delete in: it brings the join that caused it, and keeps what the delete missed.
  if (held?.deleted && !row.record.deleted) return { ...row, refusal: null };
  const changedSince = row.record.updatedAt !== pushed.updatedAt;
  if (held && (changedSince || row.hidden)) return afterPull(rules, row, held);
  return changedSince ? { ...row, refusal: null } : rules.adopt(row, held ?? pushed);
}
