import type Database from 'libsql';
import type { SqlDriver } from '../../../apps/mobile/src/data/sqlite/driver.ts';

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
