import { sql } from 'kysely';
import type { Database } from './database.ts';

/** A transaction that takes turns with all others of the same name, for a row that may not exist yet. */
export function withLock<Result>(db: Database, name: string, run: (db: Database) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
    return run(transaction);
  });
}
