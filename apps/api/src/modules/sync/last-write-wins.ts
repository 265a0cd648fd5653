import { type EditableRecord, type Instant, type RecordRules, toInstant } from '@notebook/domain';
import { clampTime } from '../../db/clamp-time.ts';

export interface Version<Document> {
  document: Document;
  clampedFrom: Instant | null;
}

/** A corrected clock is off by up to a second, and quick edits are stamped a little apart. */
const TOLERATED_LEAD_MS = 5000;

/** The version to hold after a push. A delete beats every edit. */
export function merge<Document extends EditableRecord>(
  rules: RecordRules<Document>,
  stored: Version<Document> | undefined,
  pushed: Document,
  nowMs: number,
): Version<Document> {
  if (stored?.document.deleted) return stored;

  const nextMs = stored ? Date.parse(stored.document.updatedAt) + 1 : 0;
  const latest = toInstant(Math.max(nowMs, nextMs));
  const tolerated = toInstant(Math.max(nowMs + TOLERATED_LEAD_MS, nextMs));
  // A fast clock wins now, but gains no lead over the edits that others make later.
  const clamp = (at: Instant): Instant => clampTime(at, at > tolerated ? latest : tolerated);
  // Clamped a second time, a repeated push would overtake whatever was written in between.
  const settle = (at: Instant): Instant => (pushed.updatedAt === stored?.clampedFrom ? toInstant(0) : clamp(at));
  const document = {
    ...rules.restamp(pushed, settle),
    createdAt: clamp(pushed.createdAt),
    updatedAt: settle(pushed.updatedAt),
  };
  const clampedFrom = pushed.updatedAt > tolerated ? pushed.updatedAt : (stored?.clampedFrom ?? null);
  if (document.deleted) return { document: rules.emptied(document), clampedFrom };
  if (!stored) return { document, clampedFrom };
  return { document: { ...rules.merge(stored.document, document), createdAt: stored.document.createdAt }, clampedFrom };
}
