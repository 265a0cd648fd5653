import { type EditableRecord, type ErrorCode, type Instant, nextId, toInstant } from '@notebook/domain';

export type SyncedRecord = EditableRecord;

/** A record with its sync state. The two are written together, so no crash leaves an edit that looks sent. */
export interface SyncedRow<Doc extends SyncedRecord> {
  id: string;
  record: Doc;
  unsent: boolean;
  /** Why the API last turned the record down. */
  refusal: ErrorCode | null;
  /** Deleted, and still open to undo. */
  hidden: boolean;
}

export interface SyncedSummary {
  id: string;
  createdAt: Instant;
  shown: boolean;
  deleted: boolean;
  unsent: boolean;
  refusal: ErrorCode | null;
}

export function syncedRow<Doc extends SyncedRecord>(record: Doc, unsent: boolean): SyncedRow<Doc> {
  return { id: record.id, record, unsent, refusal: null, hidden: false };
}

export function isShown({ record, hidden }: SyncedRow<SyncedRecord>): boolean {
  return !hidden && !record.deleted;
}

export function isOverLimit(refusal: ErrorCode | null): boolean {
  return refusal?.startsWith('limit-') ?? false;
}

/** A changed record is worth offering again, unless what it lacks is room. */
export function withRecord<Row extends SyncedRow<SyncedRecord>>(row: Row, record: Row['record']): Row {
  return { ...row, record, unsent: true, refusal: isOverLimit(row.refusal) && !record.deleted ? row.refusal : null };
}

/** More than all the automatic changes to one version can add up to: a paper takes in at most 100 pages. */
const EDIT_STEP_MS = 250;

/** A user's edit beats the version that it was made on, whatever the clock says. */
export function editStamp(previous: Instant, nowMs: number): Instant {
  return toInstant(Math.max(nowMs, Date.parse(previous) + EDIT_STEP_MS));
}

/** An automatic change beats the version that it was made on, and loses to any edit of it. Every phone gets the same. */
export function automaticStamp(previous: Instant): Instant {
  return toInstant(Date.parse(previous) + 1);
}

/** The id for what is saved or imported, which may have been deleted before. */
export function usableId(summaries: ReadonlyMap<string, SyncedSummary>, sourceId: string): string {
  let id = sourceId;
  while (summaries.get(id)?.deleted) id = nextId(id);
  return id;
}
