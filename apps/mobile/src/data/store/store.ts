import { createRxDatabase, type RxDatabase, removeRxDatabase } from 'rxdb';
import { debounceTime, merge, of, type Subscription } from 'rxjs';
import type { DatabaseEngine } from '../../ports/database.ts';
import { Chore } from '../support/chore.ts';
import { type CaptureRow, type CaptureSummary, captureSummariser } from './capture-row.ts';
import { Entries } from './entries.ts';
import { type LocalState, openLocalState } from './local-state.ts';
import { loadAndMigrate } from './migrations.ts';
import { type PaperRow, type PaperSummary, paperSummariser } from './paper-row.ts';
import { type QuestionEntry, type QuestionRow, questionSummariser } from './question-row.ts';
import { collections } from './schemas.ts';
import { Table } from './table.ts';

export interface Store {
  questions: Table<QuestionRow, QuestionEntry>;
  papers: Table<PaperRow, PaperSummary>;
  captures: Table<CaptureRow, CaptureSummary>;
  entries: Entries;
  state: LocalState;
  /** Lets the writes in hand end first. */
  close(): Promise<void>;
}

const QUIET_BEFORE_SNAPSHOT_MS = 1000;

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
  const entries = new Entries(opened.entries);
  const questions = new Table(opened.questions, entries, questionSummariser, lifetime);
  const papers = new Table(opened.papers, entries, paperSummariser, lifetime);
  const captures = new Table(opened.captures, entries, captureSummariser, lifetime);
  const tables = [questions, papers, captures];
  await loadAndMigrate(entries, questions, papers, captures);

  const saveSnapshots = (): Promise<void>[] => tables.map((table) => table.saveSnapshotIfStale());
  const snapshots = new Chore(lifetime, async () => void (await Promise.all(saveSnapshots())));
  const writes = merge(of(null), ...tables.map(({ changes }) => changes));
  lifetime.add(writes.pipe(debounceTime(QUIET_BEFORE_SNAPSHOT_MS)).subscribe(() => snapshots.run()));

  return {
    questions,
    papers,
    captures,
    entries,
    state: await openLocalState(entries),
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
