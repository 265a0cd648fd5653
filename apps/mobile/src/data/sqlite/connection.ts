import pLimit from 'p-limit';
import type { SqlDriver, SqlValue } from './driver.ts';

export type Execute = (sql: string, params?: SqlValue[]) => Promise<Record<string, unknown>[]>;

/** A commit outlasts a power cut, and a dropped table leaves no text behind in the file. */
const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'secure_delete = ON'];

/** Gives the one connection to one user at a time, so that no read sees half a transaction. */
export class SqlConnection {
  private readonly execute: Execute;
  private readonly inTurn = pLimit(1);
  private configured = false;

  constructor(driver: SqlDriver) {
    this.execute = (sql, params = []) => driver.execute(sql, params);
  }

  use<Result>(work: (execute: Execute) => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      if (!this.configured) for (const pragma of PRAGMAS) await this.execute(`PRAGMA ${pragma}`);
      this.configured = true;
      return work(this.execute);
    });
  }

  transaction<Result>(work: (execute: Execute) => Promise<Result>): Promise<Result> {
    return this.use(async (execute) => {
      await execute('BEGIN IMMEDIATE');
      try {
        const result = await work(execute);
        await execute('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and says so; the first error is the one to report.
        await execute('ROLLBACK').catch(() => {});
        throw error;
      }
    });
  }
}
