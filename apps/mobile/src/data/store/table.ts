import pLimit from 'p-limit';
import { deepEqual, type RxCollection, type RxDocumentData } from 'rxdb';
import { filter, type Observable, Subject, type Subscription, startWith, switchMap } from 'rxjs';
import { type Columns, fromColumns, toColumns } from './columns.ts';
import type { Entries } from './entries.ts';
import { type Dated, sortedNewestFirst } from './newest-first.ts';
import { writeDocuments } from './write-documents.ts';

interface Identified {
  id: string;
}

/** `seq` counts this table's writes. Unlike RxDB's write time, it does not follow a clock that is set back. */
export type Stored<Row> = Row & { seq: number };

type Document = RxDocumentData<Stored<Identified>>;

export interface Change<Summary> {
  before: Summary | undefined;
  after: Summary;
}

export interface Summariser<Row, Summary> {
  /** Raise it whenever `summarise` or `Columns` changes: snapshots of another version are ignored and made again. */
  version: number;
  /** Gives the same fields for every row. */
  summarise(row: Row): Summary;
}

interface Snapshot extends Columns {
  version: number;
  seq: number;
}

/** With fewer writes than this since the snapshot, reading their rows at start is quicker than writing a new one. */
const WRITES_PER_SNAPSHOT = 200;

/**
 * An RxDB collection, with a summary of every row in memory. At start the summaries come from a snapshot and the
 * rows written since, so the snapshot is only ever a cache. Rows are never removed: a delete leaves a tombstone.
 */
export class Table<Row extends Identified, Summary extends Dated & { deleted: boolean }> {
  readonly summaries = new Map<string, Summary>();
  /** Emits once a write is on disk and `summaries` shows it. */
  readonly changes = new Subject<Change<Summary>[]>();
  private readonly collection: RxCollection<Stored<Identified>>;
  private readonly entries: Entries;
  private readonly summariser: Summariser<Row, Summary>;
  private readonly lifetime: Subscription;
  private readonly inTurn = pLimit(1);
  private seq = 0;
  private snapshotSeq = 0;
  /** The snapshot may hold the words of a row that has been deleted since. */
  private outlived = false;

  constructor(
    collection: RxCollection,
    entries: Entries,
    summariser: Summariser<Row, Summary>,
    lifetime: Subscription,
  ) {
    this.collection = collection;
    this.entries = entries;
    this.summariser = summariser;
    this.lifetime = lifetime;
  }

  /** `upgrade` gives a row of an earlier release the shape that its summariser expects. */
  async load(upgrade = (row: Row): Row => row): Promise<void> {
    const snapshot = await this.entries.get<Snapshot>('snapshot', this.collection.name);
    if (snapshot?.version === this.summariser.version) this.restore(snapshot);
    const since = this.collection.find({ selector: { seq: { $gt: this.seq } }, sort: [{ seq: 'asc' }] });
    for (const document of await since.exec()) {
      this.keep(this.summariser.summarise(upgrade(this.rowOf(document.toJSON()))));
      this.seq = document.seq;
    }
  }

  private keep(summary: Summary): void {
    this.outlived ||= this.snapshotSeq > 0 && summary.deleted && this.summaries.get(summary.id)?.deleted === false;
    this.summaries.set(summary.id, summary);
  }

  private restore(snapshot: Snapshot): void {
    for (const summary of fromColumns<Summary>(snapshot)) this.summaries.set(summary.id, summary);
    this.seq = snapshot.seq;
    this.snapshotSeq = snapshot.seq;
  }

  saveSnapshotIfStale(): Promise<void> {
    return this.inTurn(async () => {
      if (this.seq - this.snapshotSeq < WRITES_PER_SNAPSHOT && !this.outlived) return;
      const oldestFirst = sortedNewestFirst([...this.summaries.values()]).reverse();
      const snapshot: Snapshot = { version: this.summariser.version, seq: this.seq, ...toColumns(oldestFirst) };
      await this.entries.set('snapshot', this.collection.name, snapshot);
      this.snapshotSeq = this.seq;
      this.outlived = false;
    });
  }

  private rowOf(document: Partial<Document>): Row {
    const { seq: _, _rev, _meta, _deleted, _attachments, ...row } = document;
    return row as Row;
  }

  where(matches: (summary: Summary) => unknown): Summary[] {
    const found: Summary[] = [];
    this.summaries.forEach((summary) => {
      if (matches(summary)) found.push(summary);
    });
    return found;
  }

  private async documents(ids: readonly string[]): Promise<Map<string, Document>> {
    const known = [...new Set(ids)].filter((id) => this.summaries.has(id));
    // Not `findByIds`, which caches its result and starts over whenever a write overlaps it.
    return byId(known.length > 0 ? await this.collection.storageInstance.findDocumentsById(known, false) : []);
  }

  /** In the order asked, without unknown ids. */
  async rows(ids: readonly string[]): Promise<Row[]> {
    const documents = await this.documents(ids);
    return ids.filter((id) => documents.has(id)).map((id) => this.rowOf(documents.get(id)!));
  }

  async row(id: string): Promise<Row | undefined> {
    return (await this.rows([id]))[0];
  }

  observe(id: string): Observable<Row | undefined> {
    return this.changes.pipe(
      filter((changes) => changes.some(({ after }) => after.id === id)),
      startWith(null),
      switchMap(() => this.row(id)),
    );
  }

  /** Reads, changes and writes rows with no other write in between. To leave one alone, `change` returns what it got. */
  upsert(ids: Iterable<string>, change: (row: Row | undefined, id: string) => Row | undefined): Promise<void> {
    if (this.lifetime.closed) return Promise.reject(new Error('The notebook is closed'));
    const unique = [...new Set(ids)];
    return this.inTurn(async () => {
      const previous = await this.documents(unique);
      const changed = unique.flatMap((id) => {
        const document = previous.get(id);
        const current = document && this.rowOf(document);
        const row = change(current, id);
        return row && !deepEqual(row, current) ? [{ ...row, seq: ++this.seq }] : [];
      });
      if (changed.length > 0) await this.write(changed, previous);
    });
  }

  /** Like `upsert`, for the rows that exist. */
  update(ids: Iterable<string>, change: (row: Row) => Row): Promise<void> {
    return this.upsert(ids, (row) => row && change(row));
  }

  private async write(rows: Stored<Row>[], previous: Map<string, Document>): Promise<void> {
    await writeDocuments(this.collection, rows, previous.values());
    const changes = rows.map((row) => ({ before: this.summaries.get(row.id), after: this.summariser.summarise(row) }));
    for (const { after } of changes) this.keep(after);
    this.changes.next(changes);
  }
}

export function idsOf(items: readonly Identified[]): string[] {
  return items.map(({ id }) => id);
}

export function byId<Item extends Identified>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
