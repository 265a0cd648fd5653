import { IDBFactory, IDBKeyRange } from 'fake-indexeddb';
import Database from 'libsql';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import type { SqlDriver } from '../../../apps/mobile/src/data/sqlite/driver.ts';
import { sqliteEngine } from '../../../apps/mobile/src/data/sqlite/engine.ts';
import type { DatabaseEngine } from '../../../apps/mobile/src/ports/database.ts';

export const ENGINES = ['sqlite', 'dexie'] as const;
export type EngineName = (typeof ENGINES)[number];

export function libsqlDriver(database: Database.Database, beforeStatement = (_sql: string) => {}): SqlDriver {
  return {
    async execute(sql, params) {
      beforeStatement(sql);
      if (sql.startsWith('SELECT')) return database.prepare(sql).all(params) as Record<string, unknown>[];
      if (params.length > 0) database.prepare(sql).run(params);
      else database.exec(sql);
      return [];
    },
  };
}

/** Storage that outlasts the app. Each start of the app gets an engine of its own on it. */
export function createDisk(name: EngineName): (beforeStatement?: (sql: string) => void) => DatabaseEngine {
  if (name === 'dexie') {
    const indexedDB = new IDBFactory();
    return () => ({ storage: getRxStorageDexie({ indexedDB, IDBKeyRange }) });
  }
  const database = new Database(':memory:');
  return (beforeStatement) => {
    if (database.inTransaction) database.exec('ROLLBACK');
    return sqliteEngine(libsqlDriver(database, beforeStatement));
  };
}
