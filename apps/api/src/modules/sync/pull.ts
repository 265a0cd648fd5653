import { Readable } from 'node:stream';
import { SYNCED_COLLECTIONS, type SyncedCollection } from '@notebook/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';

/** About the most that is read from the database at once. A usual page of a thousand questions is far below it. */
const PART_BYTES = 4 * 2 ** 20;

export interface PullSource<Table extends SyncedCollection, Document> {
  table: Table;
  schema: z.ZodType<Document>;
  read(rows: SelectQueryBuilder<Tables, Table, object>): Promise<(Document & { revision: number; bytes: number })[]>;
}

export interface PullQuery {
  after: number;
  limit: number;
}

interface Page<Document> {
  documents: Document[];
  revision: number;
}

/** A page may not be cut short, so one too heavy to hold in memory is streamed in parts. */
export async function pull<Table extends SyncedCollection, Document>(
  db: Database,
  { table, schema, read }: PullSource<Table, Document>,
  userId: string,
  query: PullQuery,
): Promise<Page<Document> | Readable> {
  let { after: revision, limit: wanted } = query;

  async function nextPart(): Promise<Document[]> {
    const page = db
      .selectFrom(table as SyncedCollection)
      .selectAll()
      .select(sql`sum(bytes) over (order by revision rows unbounded preceding) - bytes`.as('bytesBefore'))
      .where('userId', '=', userId)
      .where('revision', '>', revision)
      .orderBy('revision')
      .limit(wanted);
    const part = db
      .selectFrom(page.as(table as SyncedCollection))
      .where('bytesBefore', '<', PART_BYTES)
      .orderBy('revision');
    const rows = await read(part as unknown as SelectQueryBuilder<Tables, Table, object>);
    const wasCut = rows.reduce((sum, { bytes }) => sum + bytes, 0) >= PART_BYTES;
    revision = rows.at(-1)?.revision ?? revision;
    wanted = wasCut ? wanted - rows.length : 0;
    return rows;
  }

  async function* asJson(first: Document[]): AsyncGenerator<string> {
    let separator = '{"documents":[';
    for (let part = first; part.length > 0; part = wanted > 0 ? await nextPart() : []) {
      for (const document of part) {
        yield separator + JSON.stringify(schema.parse(document));
        separator = ',';
      }
    }
    yield `],"revision":${revision}}`;
  }

  const documents = await nextPart();
  return wanted === 0 ? { documents, revision } : Readable.from(asJson(documents), { objectMode: false });
}

export async function changedSince(db: Database, userId: string, after: number): Promise<SyncedCollection[]> {
  const checks = SYNCED_COLLECTIONS.map(
    (table) => sql`(select max(revision) from ${sql.table(table)} where user_id = ${userId}) as ${sql.ref(table)}`,
  );
  const { rows } = await sql<Record<SyncedCollection, number | null>>`select ${sql.join(checks)}`.execute(db);
  return SYNCED_COLLECTIONS.filter((table) => (rows[0]![table] ?? 0) > after);
}
