import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { createRxDatabase } from 'rxdb';
import { Subscription } from 'rxjs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { forgetGradesOfDeleted, gradeKey } from '../../apps/mobile/src/data/captures/results.ts';
import { createKeptQueries } from '../../apps/mobile/src/data/session/query-client.ts';
import { sqliteEngine } from '../../apps/mobile/src/data/sqlite/engine.ts';
import { captureRow } from '../../apps/mobile/src/data/store/capture-row.ts';
import { openStore, removeStore } from '../../apps/mobile/src/data/store/store.ts';
import { createDisk, ENGINES } from './support/engines.ts';
import { libsqlDriver } from './support/libsql-driver.ts';
import { Phone } from './support/phone.ts';
import { aRow, openStoreAt } from './support/store.ts';

const someIds = (length: number) => Array.from({ length }, () => randomUUID());

async function scratchFile(): Promise<{ folder: string; path: string }> {
  const folder = await mkdtemp(join(tmpdir(), 'notebook-sqlite-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return { folder, path: join(folder, 'notebook.db') };
}

describe.each(ENGINES)('on %s', (engine) => {
  test('summaries are the same from the rows, from a snapshot, and from an old snapshot', async () => {
    const disk = createDisk(engine);
    const ids = someIds(220);
    let store = await openStore(disk(), 'test', new Subscription());
    for (const [round, count] of [20, 220, 5].entries()) {
      await store.questions.upsert(ids.slice(0, count), (_, id) => aRow(id, `错 '${round}" \ud83d`));
      const written = new Map(store.questions.summaries);
      await store.close();
      store = await openStore(disk(), 'test', new Subscription());
      expect(store.questions.summaries).toEqual(written);
    }
    expect(await store.entries.get('snapshot', 'questions')).toMatchObject({ seq: 240 });
    await store.close();
  });

  test('queries select, sort, skip and count as RxDB defines them', async () => {
    const database = await createRxDatabase({ ...createDisk(engine)(), name: 'queries', multiInstance: false });
    onTestFinished(async () => void (await database.close()));
    const properties = {
      id: { type: 'string', maxLength: 9 },
      n: { type: 'integer', minimum: 0, maximum: 99, multipleOf: 1 },
    };
    const schema = { version: 0, type: 'object', primaryKey: 'id', properties, required: ['id', 'n'], indexes: ['n'] };
    const { items } = await database.addCollections({ items: { schema } });
    const [removed, ...kept] = Array.from({ length: 30 }, (_, index) => ({
      id: `id${index + 10}`,
      n: (index * 7) % 10,
    }));
    await items.bulkInsert([removed, ...kept]);
    await items.bulkRemove([removed!.id]);
    const tests = { $gt: [1], $gte: [0, 1], $lt: [-1], $lte: [-1, 0], $eq: [0], $ne: [-1, 1] };

    const property = fc.asyncProperty(
      fc.uniqueArray(fc.tuple(fc.constantFrom(...Object.entries(tests)), fc.nat(10)), {
        minLength: 1,
        maxLength: 2,
        selector: ([[name]]) => name.slice(0, 2),
      }),
      fc.nat(3),
      async (conditions, skip) => {
        const selector = { n: Object.fromEntries(conditions.map(([[name], value]) => [name, value])) };
        const expected = kept
          .filter(({ n }) => conditions.every(([[, signs], value]) => signs.includes(Math.sign(n - value))))
          .sort((a, b) => b.n - a.n);
        const found = await items.find({ selector, sort: [{ n: 'desc' }], skip, limit: 9 }).exec();
        expect(found.map((item) => item.toJSON())).toEqual(expected.slice(skip, skip + 9));
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 60 });
    expect(await items.count().exec()).toBe(29);
  });
});

test('SQLite keeps every confirmed write, and half of none, through kill -9', async () => {
  const { path } = await scratchFile();
  const ids = someIds(450);
  const seeded = await openStoreAt(path);
  await seeded.questions.upsert(ids, (_, id) => aRow(id, '0'));
  await seeded.close();
  seeded.database.close();
  const script = fileURLToPath(new URL('./support/write-for-ever.ts', import.meta.url));

  for (let kill = 0; kill < Number(process.env.SQLITE_KILLS ?? 3); kill += 1) {
    const writer = spawn(process.execPath, ['--import', 'tsx', script, path], { stdio: ['ignore', 'pipe', 'inherit'] });
    const closed = once(writer, 'close');
    let printed = '';
    writer.stdout.on('data', (chunk) => {
      printed += chunk;
    });
    await Promise.race([once(writer.stdout, 'data'), closed]);
    await sleep(((kill * 53) % 150) + 10);
    writer.kill('SIGKILL');
    expect(await closed).toEqual([null, 'SIGKILL']);

    const { questions, database, close } = await openStoreAt(path);
    const confirmed = Number(printed.trim().split('\n').at(-1));
    const rows = await questions.rows(ids);
    const notes = new Set([
      ...rows.map(({ record }) => record.note),
      ...questions.where(() => true).map(({ note }) => note),
    ]);
    expect(rows).toHaveLength(ids.length);
    expect([[`${confirmed}`], [`${confirmed + 1}`]]).toContainEqual([...notes]);
    expect(database.prepare('PRAGMA integrity_check').all()).toEqual([{ integrity_check: 'ok' }]);
    await close();
    database.close();
  }
});

test("what was deleted, and a wiped notebook, leave none of their text in SQLite's files", async () => {
  const { folder, path } = await scratchFile();
  const holdsText = async () => {
    const files = await Promise.all((await readdir(folder)).map((name) => readFile(join(folder, name))));
    return files.some((bytes) => bytes.includes('my secret'));
  };
  const store = await openStoreAt(path);
  const ids = someIds(200);
  await store.questions.upsert(ids, (_, id) => aRow(id, id === ids[0] ? 'my secret' : ''));
  await store.questions.saveSnapshotIfStale();
  await store.state.set('review', 'my secret');
  await store.state.set('review', undefined);
  await store.questions.update([ids[0]!], (row) => ({ ...row, record: { ...aRow(row.id, '').record, deleted: true } }));
  await store.questions.saveSnapshotIfStale();
  store.database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  expect(await holdsText()).toBe(false);

  await store.questions.upsert(someIds(3), (_, id) => aRow(id, 'my secret'));
  await store.close();
  expect(await holdsText()).toBe(true);

  await removeStore(sqliteEngine(libsqlDriver(store.database)), 'test');

  expect(await holdsText()).toBe(false);
});

test('the marks that an earlier release left when it deleted a homework leave the phone', async () => {
  const lifetime = new Subscription();
  const store = await openStore(createDisk('sqlite')(), 'test', lifetime);
  const queries = createKeptQueries({ notebookId: randomUUID(), store, lifetime });
  const [deleted, other] = someIds(2);
  for (const captureId of [deleted, other]) queries.client.setQueryData(gradeKey(captureId), { captureId });
  await store.captures.upsert([deleted], () => captureRow(deleted, {}));

  await forgetGradesOfDeleted(store, queries);

  expect([...(await store.entries.all('query')).values()]).toEqual([{ data: { captureId: other } }]);
  lifetime.unsubscribe();
  await store.close();
});

test('today turns over at midnight, and the sweep after a start removes what a crash left', async () => {
  vi.useFakeTimers({ now: Date.parse('2027-03-01T23:59:00+08:00'), shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const phone = new Phone('', 'sqlite', Date.now);
  await phone.start();
  await phone.data.media.keep(phone.disk.temporary(Buffer.from('x')), `${randomUUID()}/unused.jpg`);
  await phone.restart();
  expect([phone.data.clock.today.value, phone.keys.length]).toEqual(['2027-03-01', 1]);

  await vi.advanceTimersByTimeAsync(62_000);

  expect([phone.data.clock.today.value, phone.keys.length]).toEqual(['2027-03-02', 0]);
  await phone.stop();
});
