import { type MediaKey, mediaKeysOf, type Paper } from '@notebook/domain';
import type { Summariser } from '../store/table.ts';
import { isShown, type SyncedRow, type SyncedSummary } from '../sync/synced-row.ts';

export type PaperRow = SyncedRow<Paper>;

/** Papers are few, so they are in memory whole. */
export interface PaperSummary extends SyncedSummary {
  paper: Paper;
}

export const paperSummariser: Summariser<PaperRow, PaperSummary> = {
  version: 2,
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
