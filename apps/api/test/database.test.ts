import { type Expression, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { localDatabaseUrl } from '../dev/database.ts';
import { batched } from '../src/db/batched.ts';
import { anyOf, openDatabase } from '../src/db/database.ts';
import { listOf, precompile } from '../src/db/prepared.ts';
import { createLog } from '../src/operation/log.ts';

test('look-ups made together share a load, and a later one is not answered from it or failed by it', async () => {
  const loads: string[][] = [];
  const lookUp = batched(async (keys: string[]) => {
    loads.push(keys);
    if (keys.includes('bad')) throw new Error('Refused');
    return new Map(keys.filter((key) => key !== 'gone').map((key) => [key, `${key}${loads.length}`]));
  });
  expect(await Promise.all(['a', 'gone', 'b'].map(lookUp))).toEqual(['a1', undefined, 'b1']);
  await expect(lookUp('bad')).rejects.toThrow('Refused');
  expect(await lookUp('a')).toBe('a3');
});

test.each(['UTC', 'Asia/Shanghai', 'Asia/Kolkata'])('times arrive as instants from a server in %s', async (zone) => {
  const db = openDatabase(localDatabaseUrl('postgres'), 1, createLog('error'));
  onTestFinished(() => db.destroy());
  await sql`select set_config('TimeZone', ${zone}, false)`.execute(db);
  const times = ['00', '00.5', '00.05', '00.005', '59.999999'].map((seconds) => `2027-01-07T23:59:${seconds}Z`);
  const { rows } = await sql`select unnest(${times}::timestamptz[]) as at`.execute(db);
  expect(rows).toEqual(times.map((time) => ({ at: new Date(time).toISOString() })));
});

test('a look-up by a list of keys soon needs no more planning', async () => {
  const db = openDatabase(localDatabaseUrl('postgres'), 1, createLog('error'));
  onTestFinished(() => db.destroy());
  await sql`
    create temporary table media (key text primary key);
    insert into media select generate_series(1, 5000);
    analyze media`.execute(db);
  const find = precompile((on, keys: Expression<string[]>) =>
    on
      .selectFrom('media')
      .select('key')
      .where('key', '=', anyOf(listOf('text', keys))),
  );
  for (const key of '12345678') expect(await find(db, [key, 'none'])).toEqual([{ key }]);
  const { rows } = await sql`select generic_plans from pg_prepared_statements`.execute(db);
  expect(rows).toEqual([{ genericPlans: 3 }]);
});
