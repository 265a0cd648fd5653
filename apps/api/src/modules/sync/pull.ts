import { Readable } from 'node:stream';
import { SYNCED_COLLECTIONS, type SyncedCollection } from '@notebook/domain';
import { type Compilable, type Expression, type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { lastWrittenBy } from '../../db/last-written.ts';
import { precompile } from '../../db/prepared.ts';
import type { Tables } from '../../db/tables.ts';
import type { Caller } from '../../http/router.ts';

/** About the most that is read from the database at once. A usual page of a thousand questions is far below it. */
export const PART_BYTES = 4 * 2 ** 20;

type ReadPart<Row> = (userId: string, after: number, limit: number) => Promise<Row[]>;
type PullHandler<Document> = (call: {
  caller: Caller;
  query: { after: number; limit: number };
}) => Promise<{ documents: Document[]; revision: number } | Readable>;

/** Reads rows in the order of their revisions, up to the one that fills a part. */
export function partReader<Table extends SyncedCollection, Row>(
  db: Database,
  table: Table,
  select: (rows: SelectQueryBuilder<Tables, Table, object>) => Compilable<Row>,
): ReadPart<Row> {
  const name: SyncedCollection = table;
  const read = precompile((_, userId: Expression<string>, after: Expression<number>, limit: Expression<number>) => {
    const page = db
      .selectFrom(name)
      .selectAll()
      .select(sql`sum(bytes) over (order by revision rows unbounded preceding) - bytes`.as('bytesBefore'))
      .where('userId', '=', userId)
      .where('revision', '>', after)
      .orderBy('revision')
      .limit(limit);
    const part = db.selectFrom(page.as(name)).where('bytesBefore', '<', sql.lit(PART_BYTES)).orderBy('revision');
    return select(part as unknown as SelectQueryBuilder<Tables, Table, object>);
  });
  return (...part) => read(db, ...part);
}

/** A page may not be cut short, so one too heavy to hold in memory is streamed in parts. */
export function puller<Document>(
  collection: SyncedCollection,
  schema: z.ZodType<Document>,
  readPart: ReadPart<NoInfer<Document> & { revision: number; bytes: number }>,
): PullHandler<Document> {
  return async ({ caller, query }) => {
    let { after: revision, limit: wanted } = query;
    if (caller.lastWritten[collection] <= revision) return { documents: [], revision };

    async function nextPart(): Promise<Document[]> {
      const rows = await readPart(caller.userId, revision, wanted);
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
  };
}

const readLastWritten = precompile((db, userId: Expression<string>) =>
  db.selectNoFrom(lastWrittenBy(userId).as('lastWritten')),
);

/** The collections that were written after one revision, by the time of another. */
export async function changedBetween(
  db: Database,
  caller: Caller,
  after: number,
  revision: number,
): Promise<SyncedCollection[]> {
  const { lastWritten } = revision === caller.revision ? caller : (await readLastWritten(db, caller.userId))[0]!;
  return SYNCED_COLLECTIONS.filter((collection) => lastWritten[collection] > after);
}
