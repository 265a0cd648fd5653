import type { Instant } from '@notebook/domain';
import { type Expression, Kysely, PostgresDialect, type RawBuilder, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { CamelCaseColumns } from './camel-case.ts';
import { withPreparedStatements } from './prepared.ts';
import type { Tables } from './tables.ts';

/** The pool, or a transaction on it. Names are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;

export const DATABASE_SILENCE_MS = 20_000;

const { builtins, getTypeParser } = pg.types;
const parseTimestamp: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);

/** A server that keeps UTC, as most do, needs no date to be made. */
function instantOf(text: string): Instant {
  const [, day, time, fraction = ''] = /^(\d{4}-\d\d-\d\d) ([\d:]{8})(?:\.(\d+))?\+00$/.exec(text) ?? [];
  return day ? `${day}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}Z` : parseTimestamp(text).toISOString();
}

/** Columns arrive in the domain's forms: `date` as a Day, `timestamptz` as an Instant, `bigint` as a number. */
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (text: string) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, instantOf);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

/** A query that has no answer after `silenceMs` fails, and its connection is replaced. */
export function openDatabase(url: string, maxConnections: number, log: Logger, silenceMs?: number): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: maxConnections,
    connectionTimeoutMillis: 20_000,
    query_timeout: silenceMs,
    // A process that hangs or is cut off must not keep an account locked.
    idle_in_transaction_session_timeout: 60_000,
    types,
  });
  // A lost connection fails its own query. Unheard, the event would end the process as well.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCaseColumns()],
  });
}

/** For `column = anyOf(values)`, which unlike `in` takes a list of any length, an empty one too. */
export function anyOf<Value>(values: readonly Value[] | Expression<Value[]>): RawBuilder<Value> {
  return sql`any(${values})`;
}

/** Whether an error says that a server could not be reached, rather than that a request was at fault. */
export function isConnectionError(error: unknown): boolean {
  const { code = '', message = '' } = error as { code?: string; message?: string };
  return (
    /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/.test(code) ||
    /^(Connection terminated|timeout exceeded when|Query read timeout|Client (has encountered|was closed))/.test(
      message,
    )
  );
}
