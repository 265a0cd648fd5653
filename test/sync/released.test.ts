import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { mediaKeysOf } from '@notebook/domain';
import { strFromU8, unzipSync } from 'fflate';
import pg from 'pg';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../apps/api/dev/database.ts';
import { startDevApi } from '../../apps/api/dev/start-dev-api.ts';
import { createSessions } from '../../apps/api/src/modules/auth/sessions.ts';
import { createClient } from '../../apps/api/test/support/client.ts';
import { scanKey } from '../../apps/mobile/src/data/captures/unfinished-scan.ts';
import { first, notebookOf, reaches, reviewOn, syncAll } from './support/actions.ts';
import { Phone } from './support/phone.ts';

// A fixture is what the release left on a server and on a phone with unsent work, and what its user saw then.
describe.each([
  ['be813fe', 1],
  ['b797289', 2],
])('the release at %s', (commit, archiveVersion) => {
  const stored = unzipSync(readFileSync(new URL(`./fixtures/${commit}.zip`, import.meta.url)));
  const seen = JSON.parse(strFromU8(stored['seen.json']!));
  const under = (prefix: string) =>
    Object.entries(stored).flatMap(([path, bytes]) =>
      path.startsWith(prefix) ? [[path.slice(prefix.length), Buffer.from(bytes)] as const] : [],
    );

  const behindMs = Date.now() - seen.nowMs - 60_000;
  const now = () => Date.now() - behindMs;
  const folder = mkdtempSync(join(tmpdir(), 'notebook-released-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  function updatedPhone(apiUrl = ''): Phone {
    const path = join(mkdtempSync(join(folder, 'phone-')), 'phone.sqlite');
    writeFileSync(path, stored['phone.sqlite']!);
    const phone = new Phone(apiUrl, { path }, now);
    for (const [name, bytes] of under('phone-files/')) phone.disk.set(name, bytes);
    phone.setOnline(apiUrl !== '');
    onTestFinished(() => phone.stop());
    return phone;
  }

  async function expectLocalWork(phone: Phone): Promise<void> {
    expect([phone.data.sheets.all.value, phone.data.localState.get(scanKey())]).toEqual([seen.sheets, seen.scan]);
    for (const id of seen.unsavedIn) expect((await reviewOn(phone, { id })).at(-1)!.edit).toEqual({ note: 'unsaved' });
  }

  async function updatedServer() {
    const database = await createScratchDatabase();
    onTestFinished(database.drop);
    const client = new pg.Client(database.url);
    await client.connect();
    await client.query(strFromU8(stored['server.sql']!)).finally(() => client.end());
    for (const [name, bytes] of under('server-files/')) {
      mkdirSync(dirname(join(folder, name)), { recursive: true });
      writeFileSync(join(folder, name), bytes);
    }
    const api = await startDevApi({ databaseUrl: database.url, mediaFolder: folder, vision: 'sample', now });
    onTestFinished(api.stop);
    return api;
  }

  test('its phone database opens whole, even if its migration is killed at any write', async () => {
    for (let writes = 0, killed = true; killed; writes += 1) {
      const phone = updatedPhone();
      killed = await phone.start(writes).then(
        () => false,
        () => true,
      );
      await phone.restart();
      expect(await notebookOf(phone)).toMatchObject(seen.notebook);
      await expectLocalWork(phone);
      await phone.stop();
    }
  });

  test('its server opens whole, and takes what that phone had not sent', async () => {
    const api = await updatedServer();
    const token = await createSessions(api.core).start(seen.userId);
    const client = createClient(api.url, token);
    const pull = async (name) => (await client.call(name, { query: { after: 0, limit: 99 } })).documents;
    const { grade, ...records } = seen.server;
    const [questions, attempts, papers, captures] = await Promise.all(
      ['pullQuestions', 'pullAttempts', 'pullPapers', 'pullCaptures'].map(pull),
    );
    expect({ questions, attempts, papers, captures }).toMatchObject(records);
    expect(await client.call('gradeResult', { params: { id: grade.captureId } })).toMatchObject(grade);
    for (const key of new Set(mediaKeysOf(captures))) expect(await client.download(key)).not.toBeNull();

    const phone = updatedPhone(api.url);
    await phone.start();
    await phone.data.session.completeSignIn({ token, account: await client.call('account', {}) });
    await first(phone.data.questions.all, (all) => all.every(({ blankImageKey }) => blankImageKey));
    await reaches(phone, { id: seen.unsavedIn[1] }, 'done');
    await syncAll(phone);

    const live = (await pull('pullQuestions')).filter(({ deleted }) => !deleted);
    expect(live.map(({ note, correctAnswer, strokes }) => [note, correctAnswer, strokes.length]).sort()).toEqual([
      ['offline', 'x=4', 1],
      ['移项要变号', 'x=5', 1],
    ]);
    expect(await pull('pullPapers')).toMatchObject(seen.notebook.papers);
    expect(await reviewOn(phone, { id: seen.unsavedIn[1] })).toMatchObject([{ edit: { note: 'unsaved' } }]);
  });

  test('its archive imports whole', async () => {
    const phone = new Phone('', 'sqlite', now);
    await phone.start();
    onTestFinished(() => phone.stop());
    await phone.data.archive.import(phone.disk.temporary(stored['archive.zip']!));
    expect(await notebookOf(phone)).toMatchObject(seen.notebook);
    expect(phone.keys).toEqual(expect.arrayContaining(mediaKeysOf([seen.notebook, seen.scan])));
    if (archiveVersion < 2) return;
    await expectLocalWork(phone);
    expect(await phone.data.grades.get(seen.server.grade.captureId)).toMatchObject(seen.server.grade);
  });
});
