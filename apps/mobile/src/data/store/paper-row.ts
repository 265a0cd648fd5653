import { type MediaKey, mediaKeysOf, type Paper } from '@notebook/domain';
import { isShown, type SyncedRow, type SyncedSummary } from './synced-row.ts';
import type { Summariser } from './table.ts';

export type PaperRow = SyncedRow<Paper>;

/** Papers are few, so they are in memory whole. */
export interface PaperSummary extends SyncedSummary {
  paper: Paper;
}

export const paperSummariser: Summariser<PaperRow, PaperSummary> = {
  version: 3,
  summarise: (row) => ({
    id: row.id,
    createdAt: row.record.createdAt,
    shown: isShown(row),
    deleted: row.record.deleted,
    unsent: row.unsent,
    refusal: row.refusal,
    paper: row.record,
  }),
};

export function paperKeys(paper: Paper): MediaKey[] {
  return paper.deleted ? [] : mediaKeysOf(paper);
}
