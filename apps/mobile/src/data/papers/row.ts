import { MAX, type MediaKey, type Paper } from '@notebook/domain';
import { byId, type Summariser } from '../store/table.ts';
import {
  automaticStamp,
  isShown,
  type SyncedRow,
  type SyncedSummary,
  syncedRow,
  withRecord,
} from '../sync/synced-row.ts';

export interface PaperRow extends SyncedRow<Paper> {
  /** The pages added and removed on this phone since the paper was last sent. */
  addedPageIds: string[];
  removedPageIds: string[];
}

/** Papers are few, so they are in memory whole. */
export interface PaperSummary extends SyncedSummary {
  paper: Paper;
}

export const paperSummariser: Summariser<PaperRow, PaperSummary> = {
  version: 1,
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

export function paperRow(record: Paper, unsent: boolean): PaperRow {
  return { ...syncedRow(record, unsent), addedPageIds: [], removedPageIds: [] };
}

/**
 * When two phones changed a paper, the later version wins, but pages scanned into the other are appended to it:
 * a rename must not cost a scan. Null if the winner lacks none.
 */
export function rescuePages(row: PaperRow, remote: Paper): PaperRow | null {
  const localWins = row.record.updatedAt > remote.updatedAt;
  const winner = localWins ? row.record : remote;
  const added = localWins
    ? remote.pages.filter(({ id }) => !row.removedPageIds.includes(id))
    : row.record.pages.filter(({ id }) => row.addedPageIds.includes(id));
  const present = byId(winner.pages);
  const pages = [...winner.pages, ...added.filter(({ id }) => !present.has(id))].slice(0, MAX.pages);
  if (pages.length === winner.pages.length) return null;
  return withRecord(row, { ...winner, pages, pdfKey: null, updatedAt: automaticStamp(winner.updatedAt) });
}

export function paperKeys({ pages, pdfKey, deleted }: Paper): MediaKey[] {
  const keys = pages.flatMap((page) => [page.thumbnailKey, page.restoredPageKey, page.pageKey]);
  return deleted ? [] : [...keys, pdfKey].filter((key) => key !== null);
}
