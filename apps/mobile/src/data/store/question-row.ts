import {
  type Attempt,
  capturesAwaitedBy,
  foldProgress,
  inAnswerOrder,
  type MediaKey,
  mediaKeysOf,
  moveAttempts,
  type Piece,
  type Question,
  questionRules,
  redosIn,
  textMayTell,
} from '@notebook/domain';
import type { QuestionSummary } from '../services/index.ts';
import { packHistory } from './history.ts';
import { isShown, type SyncedRow, type SyncedSummary, syncedRow, withRecord } from './synced-row.ts';
import { byId, idsOf, type Summariser } from './table.ts';

/** A question's attempts live in its row, so a redo and the progress that it gives are one write. */
export interface QuestionRow extends SyncedRow<Question> {
  /** Oldest first. */
  attempts: Attempt[];
  unsentAttemptIds: string[];
}

export interface QuestionEntry extends QuestionSummary, SyncedSummary {
  draftRevision: number;
  unsentAttempts: number;
  /** The captures that have yet to read one of its pieces. */
  awaitedCaptureIds: string[];
  /** The files that it uses beside its own three images. */
  otherKeys: MediaKey[];
}

export function isUnerased({ blankImageKey, strokes }: Piece): boolean {
  return !blankImageKey && strokes.length === 0;
}

export const questionSummariser: Summariser<QuestionRow, QuestionEntry> = {
  version: 6,
  summarise(row) {
    const { record } = row;
    const { originalImageKey, blankImageKey, thumbnailKey, ...others } = record;
    return {
      id: row.id,
      captureId: record.captureId,
      subject: record.subject,
      difficulty: record.difficulty,
      errorType: record.errorType,
      slip: record.slip,
      text: record.text,
      note: record.note,
      source: record.source,
      tags: record.tags,
      pieceIds: idsOf(record.pieces),
      hasUnerasedPiece: record.pieces.some(isUnerased),
      awaitedCaptureIds: capturesAwaitedBy(record.pieces),
      originalImageKey,
      blankImageKey,
      thumbnailKey,
      otherKeys: mediaKeysOf(others),
      imageSize: record.imageSize,
      mastery: record.mastery,
      streak: record.streak,
      nextDue: record.nextDue,
      createdOn: record.createdOn,
      createdAt: record.createdAt,
      touchedUp: record.strokes.length > 0,
      textMayTell: textMayTell(record),
      history: packHistory(redosIn(row.attempts)),
      draftRevision: record.draftRevision,
      shown: isShown(row),
      deleted: record.deleted,
      unsent: row.unsent,
      unsentAttempts: row.unsentAttemptIds.length,
      refusal: row.refusal,
    };
  },
};

export function questionRow(record: Question, unsent: boolean): QuestionRow {
  return { ...syncedRow(record, unsent), attempts: [], unsentAttemptIds: [] };
}

/** Progress is always this phone's own fold, whatever a pulled record says. It is no edit, and is not stamped. */
function withAttempts(row: QuestionRow, attempts: Attempt[], unsentAttemptIds: string[]): QuestionRow {
  if (row.record.deleted) return { ...row, attempts: [], unsentAttemptIds: [] };
  const record = { ...row.record, ...foldProgress(row.record.createdOn, attempts) };
  return { ...row, record, attempts: inAnswerOrder(attempts), unsentAttemptIds };
}

/** Adds attempts made or imported here. Those that the row has are left out. */
export function withNewAttempts(row: QuestionRow, attempts: readonly Attempt[]): QuestionRow {
  const known = byId(row.attempts);
  const added = [...byId(attempts).values()].filter(({ id }) => !known.has(id));
  return withAttempts(row, [...row.attempts, ...added], [...row.unsentAttemptIds, ...idsOf(added)]);
}

/** The row at `id` once a question and its attempts are merged into it, from that id or another. */
export function withQuestion(
  row: QuestionRow | undefined,
  id: string,
  question: Question,
  attempts: readonly Attempt[],
): QuestionRow {
  const record = { ...question, id };
  const merged = row && withRecord({ ...row, hidden: false }, questionRules.merge(row.record, record));
  const moved = id === question.id ? attempts : moveAttempts(attempts, id);
  return withNewAttempts(merged ?? questionRow(record, true), moved);
}

/** Takes in attempts as the server holds them. */
export function withServerAttempts(row: QuestionRow, attempts: readonly Attempt[]): QuestionRow {
  const held = byId(attempts);
  const all = [...row.attempts.filter(({ id }) => !held.has(id)), ...held.values()];
  const unsent = row.unsentAttemptIds.filter((id) => !held.has(id));
  return withAttempts(row, all, unsent);
}

export function questionKeys(question: QuestionEntry): MediaKey[] {
  const { thumbnailKey, blankImageKey, originalImageKey, otherKeys, deleted } = question;
  return deleted ? [] : [thumbnailKey, blankImageKey, originalImageKey, ...otherKeys].filter((key) => key !== null);
}
