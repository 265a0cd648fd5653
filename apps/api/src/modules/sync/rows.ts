import { defaultsOf, type EditableRecord, type RecordRules } from '@notebook/domain';
import { type Expression, sql } from 'kysely';
import type { z } from 'zod';
import type { AccountWrite } from '../../db/account-write.ts';
import { anyOf } from '../../db/database.ts';
import { listOf, precompile, precompileInsert } from '../../db/prepared.ts';
import type { Version } from './last-write-wins.ts';

interface StoredRow {
  added: object | null;
}

export interface RecordTable<Document> {
  /** Fills the row in, since copying each was the dearest part of a pull. */
  toDocument<Row extends StoredRow>(row: Row): Row & Document;
  load(account: AccountWrite, ids: string[]): Promise<Version<Document>[]>;
  /** Inserts the rows, or overwrites those that are there. */
  save(account: AccountWrite, versions: Version<Document>[]): Promise<void>;
}

/** A field of the first release has a column. Those that have a default share `added`, which is null in older rows. */
export function recordTable<Document extends EditableRecord>(
  table: 'questions' | 'papers',
  schema: z.ZodObject,
  rules: RecordRules<Document>,
  jsonColumns: (keyof Document)[],
): RecordTable<Document> {
  const defaults: object = defaultsOf(schema);
  const fields = Object.keys(schema.shape) as (keyof Document & string)[];
  const pick = (document: Document, names: typeof fields): object =>
    Object.fromEntries(names.map((name) => [name, document[name]]));

  const read = precompile((db, userId: Expression<string>, ids: Expression<string[]>) =>
    db
      .selectFrom(table)
      .selectAll()
      .where('userId', '=', userId)
      .where('id', '=', anyOf(listOf('uuid', ids))),
  );

  const upsert = precompileInsert((db, rows) => {
    const overwrite = Object.fromEntries(Object.keys(rows[0]!).map((name) => [name, sql.ref(`excluded.${name}`)]));
    return db
      .insertInto(table)
      .values(rows as never)
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(overwrite));
  });

  function toDocument<Row extends StoredRow>(row: Row): Row & Document {
    const document = Object.assign(row, defaults, row.added) as Row & Document;
    return row.added ? document : Object.assign(document, rules.fromWhole(document));
  }

  function toColumns(document: Document): object {
    return {
      ...pick(
        document,
        fields.filter((name) => !(name in defaults)),
      ),
      ...Object.fromEntries(jsonColumns.map((name) => [name, JSON.stringify(document[name])])),
      added: JSON.stringify(
        pick(
          document,
          fields.filter((name) => name in defaults),
        ),
      ),
    };
  }

  return {
    toDocument,

    async load({ db, userId }, ids) {
      const rows = await read(db, userId, ids);
      return rows.map((row) => ({ document: pick(toDocument(row), fields) as Document, clampedFrom: row.clampedFrom }));
    },

    async save({ db, userId, nextRevision }, versions) {
      const rows = versions.map(({ document, clampedFrom }) => ({
        ...toColumns(document),
        userId,
        revision: nextRevision(),
        clampedFrom,
      }));
      await upsert(db, rows);
    },
  };
}
