import { open } from '@op-engineering/op-sqlite';
import { sqliteEngine } from '../data/sqlite/engine.ts';
import type { DatabaseEngine } from '../ports/index.ts';

export function openPhoneDatabase(): DatabaseEngine {
  const connection = open({ name: 'notebook.sqlite' });
  return sqliteEngine({ execute: async (sql, params) => (await connection.execute(sql, params)).rows });
}
