import { toInstant } from '@notebook/domain';
import type { Core } from '../../core.ts';
import { filePath } from '../../ports/file-store.ts';

const FILES_AT_ONCE = 200;

/** Removes the files whose wait is over. A row goes only after its file, and stays locked against claims till then. */
export async function sweepMedia({ db, files, now }: Pick<Core, 'db' | 'files' | 'now'>): Promise<void> {
  let removed: number;
  do {
    removed = await db.transaction().execute(async (transaction) => {
      const due = transaction
        .selectFrom('media')
        .select(['userId', 'key'])
        .where('removeAfter', '<=', toInstant(now()))
        .limit(FILES_AT_ONCE)
        .forUpdate()
        .skipLocked();
      const rows = await transaction
        .deleteFrom('media')
        .where((eb) => eb(eb.refTuple('userId', 'key'), 'in', due.$asTuple('userId', 'key')))
        .returning(['userId', 'key'])
        .execute();
      await files.remove(rows.map(({ userId, key }) => filePath(userId, key)));
      return rows.length;
    });
  } while (removed >= FILES_AT_ONCE);
}
