import { IDBFactory, IDBKeyRange } from 'fake-indexeddb';
import Database from 'libsql';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import { sqliteEngine } from '../../../apps/mobile/src/data/sqlite/engine.ts';
import type { DatabaseEngine } from '../../../apps/mobile/src/ports/database.ts';
import { libsqlDriver } from './libsql-driver.ts';

export const ENGINES = ['sqlite', 'dexie'] as const;
/** A path names a SQLite file. */
export type EngineName = (typeof ENGINES)[number] | { path: string };

/** Storage that outlasts the app. Each start of the app gets an engine of its own on it. */
export function createDisk(name: EngineName): (beforeStatement?: (sql: string) => void) => DatabaseEngine {
  if (name === 'dexie') {
    const indexedDB = new IDBFactory();
    return () => ({ storage: getRxStorageDexie({ indexedDB, IDBKeyRange }) });
  }
  const database = new Database(name === 'sqlite' ? ':memory:' : name.path);
  return (beforeStatement) => {
    if (database.inTransaction) database.exec('ROLLBACK');
    return sqliteEngine(libsqlDriver(database, beforeStatement));
  };
}
