import type { Context } from '../context.ts';
import type { Undo } from '../services/index.ts';
import { editStamp, type SyncedRecord, type SyncedRow, type SyncedSummary, withRecord } from './synced-row.ts';
import { idsOf, type Table } from './table.ts';

/**
 * Gives a table its delete. A row is hidden at once, and becomes a tombstone when its undo runs out or the app next
 * starts. `emptied` strips a row of all that the user wrote.
 */
export function createDeletion<Row extends SyncedRow<SyncedRecord>, Summary extends SyncedSummary>(
  { clock, undoWindows }: Context,
  table: Table<Row, Summary>,
  emptied: (row: Row) => Row,
): (ids: readonly string[]) => Promise<Undo> {
  function bury(ids: readonly string[]): Promise<void> {
    return table.update(ids, (row) => {
      if (!row.hidden) return row;
      const empty = { ...emptied(row), hidden: false };
      const updatedAt = editStamp(row.record.updatedAt, clock.nowMs());
      return withRecord(empty, { ...empty.record, deleted: true, updatedAt });
    });
  }

  function setHidden(ids: readonly string[], hidden: boolean): Promise<void> {
    return table.update(ids, (row) => (row.record.deleted ? row : { ...row, hidden }));
  }

  bury(idsOf(table.where(({ shown, deleted }) => !shown && !deleted))).catch(console.error);

  return async (ids) => {
    await setHidden(ids, true);
    return undoWindows.open({
      ids,
      commit: () => bury(ids),
      async revert() {
        await setHidden(ids, false);
        return ids.some((id) => table.summaries.get(id)?.shown);
      },
    });
  };
}
