import {
  type Compilable,
  type CompiledQuery,
  type Expression,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
  sql,
} from 'kysely';
import type pg from 'pg';
import type { Database } from './database.ts';

/** A statement with more holds a batch, whose text differs with its length. */
const MAX_PARAMETERS = 40;
const STALE_PLAN = '0A000';

/** Names each statement, so that a connection parses and plans it once. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  let named = 0;

  async function query(client: pg.PoolClient, text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (values.length > 0 && values.length <= MAX_PARAMETERS && !names.has(text))
      names.set(text, `statement${++named}`);
    try {
      return await client.query({ name: names.get(text), text, values });
    } catch (error) {
      // A newer process has migrated a table that it reads. Under a new name it is prepared afresh.
      if ((error as pg.DatabaseError).code === STALE_PLAN) names.delete(text);
      // The driver leaves it waiting for the answer, and every later query would queue behind that.
      if ((error as Error).message === 'Query read timeout') await client.end();
      throw error;
    }
  }

  return {
    async connect() {
      const client = await pool.connect();
      const prepared = { query: query.bind(null, client), release: () => client.release() };
      return prepared as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

/** Hides a list's length from the planner, which would else plan anew each time, at more cost than a look-up by key. */
export function listOf(type: 'uuid' | 'text', values: Expression<string[]>): RawBuilder<string[]> {
  return sql`(select ${values}::${sql.raw(type)}[])::${sql.raw(type)}[]`;
}

const placeholder = (index: number): Expression<unknown> => sql.raw(`$${index + 1}`);

/** For a query that many requests run: builds its SQL once. Any other value in it must be a `sql.lit`. */
export function precompile<Values extends Expression<unknown>[], Row>(
  build: (db: Database, ...values: Values) => Compilable<Row>,
): (
  db: Database,
  ...values: { [Index in keyof Values]: NonNullable<Values[Index]['expressionType']> }
) => Promise<Row[]> {
  const placeholders = Array.from({ length: build.length - 1 }, (_, index) => placeholder(index));
  let query: CompiledQuery<Row> | undefined;
  return async (db, ...parameters) => {
    query ??= build(db, ...(placeholders as unknown as Values)).compile();
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** The same for an insert, which mostly has one row. Every row must have the same columns. */
export function precompileInsert<Row extends object>(
  build: (db: Database, rows: Row[]) => Compilable,
): (db: Database, rows: Row[]) => Promise<unknown> {
  let single: { columns: (keyof Row)[]; query: CompiledQuery } | undefined;
  return (db, rows) => {
    const [row] = rows;
    if (!row || rows.length > 1) return db.executeQuery(build(db, rows));
    if (!single) {
      const columns = Object.keys(row) as (keyof Row)[];
      const placeholders = Object.fromEntries(columns.map((column, index) => [column, placeholder(index)]));
      single = { columns, query: build(db, [placeholders as Row]).compile() };
    }
    return db.executeQuery({ ...single.query, parameters: single.columns.map((column) => row[column]) });
  };
}
