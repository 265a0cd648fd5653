import {
  type BulkWriteRow,
  batchArray,
  categorizeBulkWriteRows,
  type EventBulk,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  INDEX_MAX,
  INDEX_MIN,
  now,
  type PreparedQuery,
  type RxDocumentData,
  type RxJsonSchema,
  type RxQueryPlan,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  type StringKeys,
} from 'rxdb';
import { type Observable, Subject } from 'rxjs';
import type { Execute, SqlConnection } from './connection.ts';
import type { SqlValue } from './driver.ts';

type Changes<Doc> = EventBulk<RxStorageChangeEvent<Doc>, RxStorageDefaultCheckpoint>;

const ROWS_PER_STATEMENT = 200;

const quoted = (name: string): string => `"${name.replace(/"/g, '""')}"`;

export class SqliteStorageInstance<Doc> implements RxStorageInstance<Doc, unknown, unknown> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: Readonly<RxJsonSchema<RxDocumentData<Doc>>>;
  readonly internals = {};
  readonly options = {};
  private readonly connection: SqlConnection;
  private readonly name: string;
  private readonly table: string;
  private readonly primaryPath: StringKeys<Doc>;
  private readonly changes = new Subject<Changes<Doc>>();

  private constructor(connection: SqlConnection, params: RxStorageInstanceCreationParams<Doc, unknown>) {
    this.connection = connection;
    this.databaseName = params.databaseName;
    this.collectionName = params.collectionName;
    this.schema = params.schema;
    this.name = `${params.databaseName}/${params.collectionName}/${params.schema.version}`;
    this.table = quoted(this.name);
    this.primaryPath = getPrimaryFieldOfPrimaryKey(params.schema.primaryKey) as StringKeys<Doc>;
  }

  static async open<Doc>(
    connection: SqlConnection,
    params: RxStorageInstanceCreationParams<Doc, unknown>,
  ): Promise<SqliteStorageInstance<Doc>> {
    const instance = new SqliteStorageInstance(connection, params);
    await connection.transaction((execute) => instance.createTable(execute));
    return instance;
  }

  private async createTable(execute: Execute): Promise<void> {
    await execute(
      `CREATE TABLE IF NOT EXISTS ${this.table}
       (id TEXT PRIMARY KEY, deleted INTEGER NOT NULL, lwt REAL NOT NULL, data TEXT NOT NULL)`,
    );
    for (const index of this.schema.indexes ?? []) {
      const fields = [index].flat();
      const columns = fields.map((field) => this.columnOf(field));
      await execute(`CREATE INDEX IF NOT EXISTS ${quoted(`${this.name}/${fields}`)} ON ${this.table} (${columns})`);
    }
  }

  private columnOf(field: string): string {
    const columns: Record<string, string> = { [this.primaryPath]: 'id', _deleted: 'deleted', '_meta.lwt': 'lwt' };
    return columns[field] ?? `json_extract(data, '$.${field}')`;
  }

  private idOf(document: Doc): string {
    return document[this.primaryPath] as string;
  }

  private async select(execute: Execute, where: string, params: SqlValue[]): Promise<RxDocumentData<Doc>[]> {
    const rows = await execute(`SELECT data FROM ${this.table} WHERE ${where}`, params);
    return rows.map(({ data }) => JSON.parse(data as string));
  }

  private async selectByIds(execute: Execute, ids: string[]): Promise<RxDocumentData<Doc>[]> {
    const documents: RxDocumentData<Doc>[] = [];
    for (const batch of batchArray(ids, ROWS_PER_STATEMENT)) {
      documents.push(...(await this.select(execute, `id IN (${batch.map(() => '?')})`, batch)));
    }
    return documents;
  }

  /** Every document within the plan's bounds, ends included: a superset of the result. */
  private selectByPlan({ index, startKeys, endKeys }: RxQueryPlan): Promise<RxDocumentData<Doc>[]> {
    const conditions = ['1'];
    const params: SqlValue[] = [];
    index.forEach((field, position) => {
      const [start, end] = [startKeys[position], endKeys[position]];
      for (const [operator, key] of Object.entries(start === end ? { '=': start } : { '>=': start, '<=': end })) {
        if (key === undefined || key === null || key === INDEX_MIN || key === INDEX_MAX) continue;
        conditions.push(`${this.columnOf(field)} ${operator} ?`);
        params.push(typeof key === 'string' ? key : Number(key));
      }
    });
    return this.connection.use((execute) => this.select(execute, conditions.join(' AND '), params));
  }

  async bulkWrite(writes: BulkWriteRow<Doc>[], context: string): Promise<RxStorageBulkWriteResponse<Doc>> {
    const { errors, eventBulk, newestRow } = await this.connection.transaction(async (execute) => {
      const ids = writes.map(({ document }) => this.idOf(document));
      const stored = new Map((await this.selectByIds(execute, ids)).map((document) => [this.idOf(document), document]));
      const categorized = categorizeBulkWriteRows(this, this.primaryPath, stored, writes, context);
      const documents = [...categorized.bulkInsertDocs, ...categorized.bulkUpdateDocs].map((row) => row.document);
      for (const batch of batchArray(documents, ROWS_PER_STATEMENT)) {
        await execute(
          `INSERT OR REPLACE INTO ${this.table} (id, deleted, lwt, data) VALUES ${batch.map(() => '(?, ?, ?, ?)')}`,
          batch.flatMap((each) => [this.idOf(each), Number(each._deleted), each._meta.lwt, JSON.stringify(each)]),
        );
      }
      return categorized;
    });
    if (newestRow && eventBulk.events.length > 0) {
      const checkpoint = { id: this.idOf(newestRow.document), lwt: newestRow.document._meta.lwt };
      this.changes.next({ ...eventBulk, checkpoint });
    }
    return { error: errors };
  }

  async findDocumentsById(ids: string[], withDeleted: boolean): Promise<RxDocumentData<Doc>[]> {
    const documents = await this.connection.use((execute) => this.selectByIds(execute, ids));
    return documents.filter((document) => withDeleted || !document._deleted);
  }

  async query({ query, queryPlan }: PreparedQuery<Doc>): Promise<RxStorageQueryResult<Doc>> {
    const documents = (await this.selectByPlan(queryPlan))
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query));
    return { documents: documents.slice(query.skip, query.skip + (query.limit ?? documents.length)) };
  }

  async count(query: PreparedQuery<Doc>): Promise<RxStorageCountResult> {
    return { count: (await this.query(query)).documents.length, mode: 'fast' };
  }

  getAttachmentData(): Promise<Blob> {
    return Promise.reject(new Error('This storage holds no attachments: images are files'));
  }

  changeStream(): Observable<Changes<Doc>> {
    return this.changes;
  }

  async cleanup(minimumDeletedTimeMs: number): Promise<boolean> {
    const sql = `DELETE FROM ${this.table} WHERE deleted = 1 AND lwt < ?`;
    await this.erase(sql, [now() - minimumDeletedTimeMs]);
    return true;
  }

  async close(): Promise<void> {
    await this.connection.use(async () => this.changes.complete());
  }

  async remove(): Promise<void> {
    await this.erase(`DROP TABLE IF EXISTS ${this.table}`);
    await this.close();
  }

  /** Also empties the log, which holds the earlier versions of pages. */
  private erase(sql: string, params?: SqlValue[]): Promise<void> {
    return this.connection.use(async (execute) => {
      await execute(sql, params);
      await execute('PRAGMA wal_checkpoint(TRUNCATE)');
    });
  }
}
