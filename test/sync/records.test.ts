import { randomUUID } from 'node:crypto';
import {
  addDays,
  DAY_MS,
  dayIn,
  dueQuestions,
  MAX,
  MAX_PULL,
  RESTORE_REVISION_STEP,
  SIGNED_URL_TTL_MS,
} from '@notebook/domain';
import { describe, expect, test } from 'vitest';
import { makePremium } from '../../apps/api/dev/accounts.ts';
import { createSessions } from '../../apps/api/src/modules/auth/sessions.ts';
import { createClient } from '../../apps/api/test/support/client.ts';
import { anAttempt, aQuestion } from '../../apps/api/test/support/records.ts';
import { outcomesOf } from '../../apps/mobile/src/data/store/history.ts';
import {
  addQuestion,
  draftsOf,
  eventually,
  first,
  notebookOf,
  questionOn,
  redo,
  scan,
  syncAll,
} from './support/actions.ts';
import { ENGINES, type EngineName } from './support/engines.ts';
import type { Phone } from './support/phone.ts';
import { createWorld } from './support/world.ts';

const world = createWorld();

async function twoPhones(engine?: EngineName) {
  const userId = await world.user();
  const [a, b] = [await world.phone(userId, engine), await world.phone(userId, engine)];
  const { id } = await addQuestion(a);
  await syncAll(a, b);
  return { userId, a, b, id };
}

const dueCount = ({ data }: Phone) => dueQuestions(data.questions.all.value, data.clock.today.value).length;

describe.each(ENGINES)('on %s', (engine) => {
  test('redos follow the schedule, and a double tap counts once', async () => {
    const phone = await world.phone(undefined, engine);
    const { id } = await addQuestion(phone);
    const today = phone.data.clock.today.value;
    const tap = randomUUID();
    const [, twice] = await Promise.all([redo(phone, id, true, tap), redo(phone, id, true, tap)]);
    expect(twice).toMatchObject({ streak: 1, mastery: 'learning', nextDue: addDays(today, 1) });
    await redo(phone, id);
    expect(await redo(phone, id)).toMatchObject({ streak: 3, mastery: 'mastered', nextDue: addDays(today, 7) });

    phone.skewMs = -5000;
    await redo(phone, id, false);
    await phone.restart();

    expect(phone.data.questions.all.value).toMatchObject([{ streak: 0, mastery: 'learning' }]);
    expect(outcomesOf(phone.data.questions.all.value[0]!).map(({ correct }) => correct)).toEqual([
      true,
      true,
      true,
      false,
    ]);
  });

  test('a redo offline on one phone and a note on another both survive', async () => {
    const { a, b, id } = await twoPhones(engine);
    a.setOnline(false);
    await redo(a, id);
    await b.data.questions.edit(id, { note: 'carry the one' });
    await b.data.sync.now();

    a.setOnline(true);

    for (const phone of [a, b]) {
      await eventually(async () =>
        expect(await questionOn(phone, id)).toMatchObject({ streak: 1, note: 'carry the one' }),
      );
    }
  });

  test('an undone delete never reaches another phone; a sent one beats a later edit', async () => {
    const { a, b, id } = await twoPhones(engine);
    await redo(a, id);
    const undo = await a.data.questions.remove([id]);
    expect(a.data.questions.all.value).toEqual([]);
    await a.data.sync.now();
    expect(await undo()).toBe(true);
    await syncAll(a, b);
    expect(await questionOn(b, id)).toMatchObject({ streak: 1 });

    b.setOnline(false);
    const lateUndo = await a.data.questions.remove([id]);
    await syncAll(a);
    await b.data.questions.edit(id, { note: 'later' });
    await redo(b, id);
    b.setOnline(true);
    await syncAll(b, a);

    expect(await lateUndo()).toBe(false);
    for (const { data } of [a, b]) expect([data.questions.all.value, data.sync.status.value.unsent]).toEqual([[], 0]);
  });

  test('local state and sheets outlast a restart, and a tick counts as one redo', async () => {
    const phone = await world.phone(undefined, engine);
    const { id } = await addQuestion(phone);
    const pdfUri = phone.disk.temporary(Buffer.from('%PDF'));
    const sheet = await phone.data.sheets.create({
      id: randomUUID(),
      title: 'Friday',
      questionIds: [id],
      options: { space: 2 },
      pdfUri,
    });
    await Promise.all([
      phone.data.sheets.tick(sheet.id, { [id]: true }),
      phone.data.sheets.tick(sheet.id, { [id]: false }),
    ]);
    for (const value of [1, undefined, { at: 2 }]) void phone.data.localState.set('redo', value);
    await (await phone.data.sheets.remove(sheet.id))();

    await phone.restart();

    expect(phone.data.localState.get('redo')).toEqual({ at: 2 });
    expect(phone.data.sheets.all.value).toEqual([{ ...sheet, ticks: { [id]: true } }]);
    expect(await questionOn(phone, id)).toMatchObject({ streak: 1 });
    await phone.data.sheets.remove(sheet.id);
    await syncAll(phone);
    expect(phone.keys).toEqual([]);
  });
});

test('an answer and a note typed on one phone outlast a later change of error type on another', async () => {
  const { a, b, id } = await twoPhones('sqlite');
  b.setOnline(false);
  const typed = { correctAnswer: '63', note: 'carry the one' };
  await a.data.questions.edit(id, typed);
  await a.data.sync.now();
  world.aheadMs += 500;
  await b.data.questions.edit(id, { errorType: 'careless' });
  b.setOnline(true);
  await syncAll(b, a);
  for (const phone of [a, b]) expect(await questionOn(phone, id)).toMatchObject({ ...typed, errorType: 'careless' });
});

test('a bad edit is refused and changes nothing; a pasted NUL is dropped', async () => {
  const phone = await world.phone();
  const before = await addQuestion(phone);
  await expect(phone.data.questions.edit(before.id, { text: 'x'.repeat(10_001) })).rejects.toThrow();
  expect(await questionOn(phone, before.id)).toEqual(before);
  await phone.data.questions.edit(before.id, { note: 'a\0b', text: undefined, errorType: 'concept' });
  expect(await questionOn(phone, before.id)).toMatchObject({ note: 'ab', text: before.text, autoClassified: false });
});

test('a draft saved again after its question was deleted makes a new question', async () => {
  const { a, b } = await twoPhones();
  const capture = await scan(a, 'mistake', { boxes: 1 });
  const [draft] = await draftsOf(a, capture);
  await a.data.questions.remove([(await a.data.questions.saveDraft(capture.id, draft!)).id]);
  await syncAll(a);
  expect(a.data.questions.savedId(draft!.id)).toBeNull();

  const again = await a.data.questions.saveDraft(capture.id, draft!);
  await syncAll(a, b);

  expect(b.data.questions.savedId(draft!.id)).toBe(again.id);
});

test("taking in the server's reading never beats an earlier edit made elsewhere", async () => {
  const { a, b } = await twoPhones();
  a.fault = (request) => (request.startsWith('PUT /v1/captures') ? 'lose-request' : undefined);
  const capture = await scan(a, 'mistake', { boxes: 1 });
  const { id } = await a.data.questions.saveDraft(capture.id, (await draftsOf(a, capture))[0]!);
  await syncAll(a, b);
  b.setOnline(false);
  await b.data.questions.edit(id, { myAnswer: 'typed' });
  world.aheadMs += 60_000;
  a.fault = () => undefined;
  await a.data.captures.retry(capture.id);
  await first(a.data.questions.observe(id), ({ question }) => question.blankImageKey);
  await syncAll(a);

  b.setOnline(true);
  await syncAll(b, a);

  expect(await questionOn(a, id)).toMatchObject({ myAnswer: 'typed', correctAnswer: 'x=4', draftRevision: 1 });
  expect(await notebookOf(a)).toEqual(await notebookOf(b));
});

test('a redo at 00:30 in UTC+8, a flight and a clock a day off leave both phones the same due count', async () => {
  const tomorrow = addDays(dayIn('Asia/Shanghai', world.nowMs()), 1);
  world.aheadMs += Date.parse(`${tomorrow}T00:30:00+08:00`) - world.nowMs();
  const { a, b, id } = await twoPhones();
  await addQuestion(a);
  expect(await redo(a, id)).toMatchObject({ nextDue: addDays(tomorrow, 1) });

  a.timeZone = 'America/Los_Angeles';
  b.skewMs = DAY_MS;
  for (const phone of [a, b]) await phone.restart();
  await syncAll(a, b);
  await eventually(() => expect([dueCount(a), dueCount(b)]).toEqual([1, 1]));

  for (const phone of [a, b]) phone.setOnline(false);
  world.aheadMs += DAY_MS;
  for (const phone of [a, b]) await phone.restart();
  expect([dueCount(a), dueCount(b)]).toEqual([2, 2]);
});

test('questions over the free limit stay readable and unsent, and go when there is room', async () => {
  const userId = await world.user({ premium: false });
  const phone = await world.phone();
  const added = await Promise.all(Array.from({ length: 103 }, () => addQuestion(phone)));
  await redo(phone, added.at(-1)!.id);
  await world.signIn(phone, userId);
  expect(await phone.data.sync.now()).toMatchObject({ unsent: 3, overLimit: 3 });
  expect(phone.data.questions.all.value).toHaveLength(103);

  await phone.data.questions.remove([added[0]!.id]);
  await phone.restart();
  await first(phone.data.sync.status, ({ unsent, overLimit }) => unsent === 2 && overLimit === 2);

  await makePremium(world.api.core, userId);
  await phone.data.account.refresh();
  await first(phone.data.sync.status, ({ unsent }) => unsent === 0);
  expect(await notebookOf(await world.phone(userId))).toEqual(await notebookOf(phone));
});

test('a new phone pulls the records, then the images, due ones first, even as signed URLs expire', async () => {
  const userId = await world.user();
  const old = await world.phone(userId);
  const added = await Promise.all(Array.from({ length: 6 }, () => addQuestion(old, 'x', { image: true })));
  for (const { id } of [added[0]!, added[1]!, added[4]!, added[5]!]) await redo(old, id);
  await old.data.sync.now();

  const phone = await world.phone();
  const isDownload = (request: string) => request.startsWith('GET') && request.endsWith('.jpg');
  phone.fault = (request) => {
    if (isDownload(request) && !phone.requests.some(isDownload)) world.aheadMs += 2 * SIGNED_URL_TTL_MS;
    return undefined;
  };
  await world.signIn(phone, userId);
  expect(phone.data.sync.status.value.firstSync).toBe(true);

  await eventually(() => expect(phone.keys).toHaveLength(6));
  const firstTwo = phone.requests.filter(isDownload).slice(0, 2).join();
  for (const { id } of added.slice(2, 4)) expect(firstTwo).toContain(id);
  expect(phone.data.sync.status.value.firstSync).toBe(false);
});

test('an image that is not there yet shows as unavailable, and then by itself', async () => {
  const { a, b } = await twoPhones();
  a.fault = (request) => (request.startsWith('PUT') ? 'lose-request' : undefined);
  const { originalImageKey } = await addQuestion(a, 'x', { image: true });
  await syncAll(a, b);
  expect(a.data.sync.status.value.unsent).toBe(1);
  const seen: string[] = [];
  const ready = first(b.data.media.observe(originalImageKey), ({ status }) => seen.push(status) && status === 'ready');
  await eventually(() => expect(seen).toEqual(['unavailable']));

  a.fault = () => undefined;
  await a.restart();

  expect(b.disk.has((await ready).uri!)).toBe(true);
});

test('after the server is restored from an older backup, a phone gives it back what it lacks', async () => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  const { id, originalImageKey } = await addQuestion(phone, 'x', { image: true });
  await redo(phone, id);
  await syncAll(phone);
  const { db } = world.api.core;
  for (const table of ['questions', 'attempts', 'media'] as const)
    await db.deleteFrom(table).where('userId', '=', userId).execute();

  await db
    .updateTable('users')
    .set({ revision: 2 * RESTORE_REVISION_STEP })
    .where('id', '=', userId)
    .execute();
  await syncAll(phone);

  const other = await world.phone(userId);
  expect(await questionOn(other, id)).toMatchObject({ streak: 1 });
  await other.data.media.uri(originalImageKey);
});

test('a start with no news pulls nothing', async () => {
  const { a } = await twoPhones();
  await a.stop();
  a.requests.length = 0;
  await a.start();
  await a.data.sync.now();
  expect(new Set(a.requests.filter((request) => request.includes('/sync/')))).toEqual(
    new Set(['GET /v1/sync/revision', 'PUT /v1/sync/settled']),
  );
});

test('a new phone shows rows before a long history has arrived, and ends with all of it', async () => {
  const [userId, phone] = [await world.user(), await world.phone()];
  const client = createClient(world.api.url, await createSessions(world.api.core).start(userId));
  const question = aQuestion();
  await client.call('pushQuestions', { body: { documents: [question] } });
  for (let sent = 0; sent <= MAX_PULL; sent += MAX.batch) {
    await client.call('pushAttempts', {
      body: { documents: Array.from({ length: MAX.batch }, () => anAttempt(question.id)) },
    });
  }
  const rowsAtEachPage = [];
  phone.fault = (request) => {
    if (request === 'GET /v1/sync/attempts') rowsAtEachPage.push(phone.data.questions.all.value.length);
  };
  await world.signIn(phone, userId);
  await phone.data.sync.now();
  expect(rowsAtEachPage.slice(0, 2)).toEqual([0, 1]);
  expect(phone.data.questions.all.value).toMatchObject([{ streak: MAX_PULL + MAX.batch }]);
});
