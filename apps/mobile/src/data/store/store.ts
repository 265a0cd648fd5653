import { addRxPlugin, createRxDatabase, type RxDatabase, removeRxDatabase } from 'rxdb';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import { debounceTime, merge, of, type Subscription } from 'rxjs';
import type { DatabaseEngine } from '../../ports/database.ts';
import { type CaptureRow, type CaptureSummary, captureSummariser } from '../captures/row.ts';
import { type PaperRow, type PaperSummary, paperSummariser } from '../papers/row.ts';
import { type QuestionEntry, type QuestionRow, questionSummariser } from '../questions/row.ts';
import { Chore } from '../support/chore.ts';
import { Entries } from './entries.ts';
import { collections } from './schemas.ts';
import { Table } from './table.ts';

export interface Store {
  questions: Table<QuestionRow, QuestionEntry>;
  papers: Table<PaperRow, PaperSummary>;
  captures: Table<CaptureRow, CaptureSummary>;
  entries: Entries;
  /** Lets the writes in hand end first. */
  close(): Promise<void>;
}

addRxPlugin(RxDBMigrationSchemaPlugin);

const QUIET_BEFORE_SNAPSHOT_MS = 1000;
const ROWS_PER_MIGRATION_STEP = 2000;

const databaseName = (notebookId: string): string => `notebook-${notebookId}`;

export async function openStore(engine: DatabaseEngine, notebookId: string, lifetime: Subscription): Promise<Store> {
  const database = await createRxDatabase({ ...engine, name: databaseName(notebookId), multiInstance: false });
  return load(database, lifetime).catch(async (error) => {
    // RxDB would refuse the next try while this one is open.
    await database.close();
    throw error;
  });
}

async function load(database: RxDatabase, lifetime: Subscription): Promise<Store> {
  const opened = await database.addCollections(collections);
  for (const name of ['questions', 'papers', 'captures'] as const) {
    if (await opened[name].migrationNeeded()) await opened[name].migratePromise(ROWS_PER_MIGRATION_STEP);
  }
  const entries = new Entries(opened.entries);
  const questions = new Table(opened.questions, entries, questionSummariser, lifetime);
  const papers = new Table(opened.papers, entries, paperSummariser, lifetime);
  const captures = new Table(opened.captures, entries, captureSummariser, lifetime);
  const tables = [questions, papers, captures];
  await Promise.all(tables.map((table) => table.load()));

  const saveSnapshots = (): Promise<void>[] => tables.map((table) => table.saveSnapshotIfStale());
  const snapshots = new Chore(lifetime, async () => void (await Promise.all(saveSnapshots())));
  const writes = merge(of(null), ...tables.map(({ changes }) => changes));
  lifetime.add(writes.pipe(debounceTime(QUIET_BEFORE_SNAPSHOT_MS)).subscribe(() => snapshots.run()));

  return {
    questions,
    papers,
    captures,
    entries,
    async close() {
      await Promise.allSettled(saveSnapshots());
      await entries.settled();
      await database.close();
    },
  };
}

export async function removeStore(engine: DatabaseEngine, notebookId: string): Promise<void> {
  await removeRxDatabase(databaseName(notebookId), engine.storage, false);
}
