import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { RESTORE_REVISION_STEP } from '@notebook/domain';
import { sql } from 'kysely';
import type { DevApi } from '../../../apps/api/dev/start-dev-api.ts';
import { REVISION_CHANNEL } from '../../../apps/api/src/db/account-write.ts';
import { userFolder } from '../../../apps/api/src/ports/file-store.ts';
import { eventually } from './actions.ts';

const TABLES = [
  'media',
  'media_uses',
  'captures',
  'capture_photos',
  'grade_results',
  'grade_items',
  'questions',
  'attempts',
  'papers',
];

/** Backs up one account's rows and files, at a moment when it has no job. The result restores them as an operator does. */
export async function backUp({ core, mediaFolder }: DevApi, userId: string): Promise<() => Promise<void>> {
  const folder = join(mediaFolder, userFolder(userId));
  const storedPaths = (): string[] =>
    (existsSync(folder) ? readdirSync(folder, { recursive: true }) : [])
      .filter((name) => name.endsWith('.jpg'))
      .map((name) => join(folder, name));
  const locked = (work) =>
    core.db
      .withoutPlugins()
      .transaction()
      .execute(async (db) => {
        await sql`select from users where id = ${userId} for no key update`.execute(db);
        await sql`select from media where user_id = ${userId} for update`.execute(db);
        return work(db);
      });
  const { rows, files } = await eventually(() =>
    locked(async (db) => {
      const dumps = TABLES.map(
        (table) => sql`(select json_agg(t) from ${sql.table(table)} t where user_id = ${userId}) as ${sql.ref(table)}`,
      );
      const [dumped] = (await sql`select ${sql.join(dumps)}`.execute(db)).rows;
      if (dumped.capture_photos?.some(({ job_id }) => job_id)) throw new Error('A capture is being processed');
      return { rows: dumped, files: storedPaths().map((path) => [path, readFileSync(path)]) };
    }),
  );
  return () =>
    locked(async (db) => {
      for (const table of TABLES) {
        await sql`delete from ${sql.table(table)} where user_id = ${userId}`.execute(db);
        if (!rows[table]) continue;
        const isGenerated = (column) => column === 'bytes' && ['questions', 'attempts', 'papers'].includes(table);
        const columns = sql.join(
          Object.keys(rows[table][0])
            .filter((column) => !isGenerated(column))
            .map((column) => sql.ref(column)),
        );
        await sql`insert into ${sql.table(table)} (${columns})
          select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows[table])})`.execute(
          db,
        );
      }
      // The folders stay, since the server may be writing into one.
      for (const path of storedPaths()) rmSync(path, { force: true });
      for (const [path, bytes] of files) {
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, bytes);
      }
      await sql`update users set revision = revision + ${2 * RESTORE_REVISION_STEP}::bigint where id = ${userId}
        returning pg_notify(${REVISION_CHANNEL}, id || ':' || revision)`.execute(db);
    });
}
