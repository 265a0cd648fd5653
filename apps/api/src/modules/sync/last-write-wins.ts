import { compareText, type Instant, toInstant } from '@notebook/domain';
import { clampTime } from './clamp-time.ts';

export interface Editable {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
  deleted: boolean;
}

export interface Version<Document> {
  document: Document;
  clampedFrom: Instant | null;
}

export interface MergeRules<Document> {
  /** How much of the worker's results a version has taken in. It decides between writes of the same instant. */
  completeness(document: Document): number;
  /** Equal exactly when two versions say the same. */
  fingerprint(document: Document): string;
  /** What stays of a deleted record. */
  tombstone(document: Document): Document;
  /** The winner with what must outlive the loser; the winner itself if it lacks nothing. */
  absorb?(winner: Document, loser: Document): Document;
}

/** The version to store, or null when the stored one stands. */
export function merge<Document extends Editable>(
  rules: MergeRules<Document>,
  stored: Version<Document> | undefined,
  pushed: Document,
  nowMs: number,
): Version<Document> | null {
  if (stored?.document.deleted) return null;

  const nextMs = stored ? Date.parse(stored.document.updatedAt) + 1 : 0;
  // A fast clock wins now, but gains no lead over the edits that others make later.
  const latest = toInstant(Math.max(nowMs, nextMs));
  const updatedAt = clampTime(pushed.updatedAt, latest);
  const document = { ...pushed, updatedAt, createdAt: clampTime(pushed.createdAt, latest) };
  const clampedFrom = pushed.updatedAt > latest ? pushed.updatedAt : (stored?.clampedFrom ?? null);
  if (document.deleted) return { document: rules.tombstone(document), clampedFrom };
  if (!stored) return { document, clampedFrom };
  // Clamped a second time, a repeated push would overtake whatever was written in between. The next millisecond is
  // never clamped, and must pass: a phone stamps it on each reading that it takes in, however often it is turned down.
  const isRepeat = pushed.updatedAt === stored.clampedFrom && Date.parse(pushed.updatedAt) !== nextMs;

  const order =
    compareText(updatedAt, stored.document.updatedAt) ||
    rules.completeness(document) - rules.completeness(stored.document) ||
    compareText(rules.fingerprint(document), rules.fingerprint(stored.document));
  const { absorb = (winner) => winner } = rules;
  if (order > 0 && !isRepeat) return { document: absorb(document, stored.document), clampedFrom };
  const standing = absorb(stored.document, document);
  return standing === stored.document ? null : { ...stored, document: standing };
}
