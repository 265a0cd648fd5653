import { type Insertable, sql } from 'kysely';
import type { AccountWrite } from '../../db/account-write.ts';
import type { PapersTable, QuestionsTable } from '../../db/tables.ts';

/** Inserts the rows, or overwrites those that are there. */
export async function upsertRows(
  { db }: AccountWrite,
  table: 'questions' | 'papers',
  rows: Insertable<QuestionsTable>[] | Insertable<PapersTable>[],
): Promise<void> {
  const overwrite = Object.fromEntries(Object.keys(rows[0]!).map((name) => [name, sql.ref(`excluded.${name}`)]));
  await db
    .insertInto(table)
    .values(rows)
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(overwrite))
    .execute();
}
