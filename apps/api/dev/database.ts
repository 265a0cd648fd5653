import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { StartError } from '../src/operation/read-settings.ts';

const NO_SUCH_DATABASE = '3D000';

/** `DATABASE_URL`, or else a database on the local server, as the current user. `name` replaces its database. */
export function localDatabaseUrl(name?: string): string {
  const user = encodeURIComponent(userInfo().username);
  const url = process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432/mistake_notebook`;
  return name ? withDatabase(url, name) : url;
}

function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

function quotedName(url: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it is there. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await run(url, 'select').catch((error: pg.DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return run(
        withDatabase(url, 'postgres'),
        `create database ${quotedName(url)} template template0 encoding 'UTF8'`,
      );
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartError(
      `Cannot use PostgreSQL (${message || code}): start it, or set DATABASE_URL=postgres://user:password@host:5432/name for a user who may create databases.`,
    );
  }
}

export function dropDatabase(url: string): Promise<void> {
  return run(withDatabase(url, 'postgres'), `drop database if exists ${quotedName(url)} with (force)`);
}

/** An empty database with a name of its own, for one test file or benchmark. */
export async function createScratchDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const url = localDatabaseUrl(`notebook_scratch_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
