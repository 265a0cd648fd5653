import { SYNCED_COLLECTIONS, type SyncedCollection } from '@notebook/domain';
import { type Expression, type RawBuilder, sql } from 'kysely';

/** The revision of an account's last write to each collection; 0 if it has no row there. */
export type LastWritten = Record<SyncedCollection, number>;

export function lastWrittenBy(userId: Expression<string>): RawBuilder<LastWritten> {
  const entries = SYNCED_COLLECTIONS.map(
    (table) =>
      sql`${sql.lit(table)}, (select coalesce(max(revision), 0) from ${sql.table(table)} where user_id = ${userId})`,
  );
  return sql`json_build_object(${sql.join(entries)})`;
}
