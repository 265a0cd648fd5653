import { randomUUID } from 'node:crypto';
import { ApiError, DAY_MS } from '@notebook/domain';
import { describe, expect, test } from 'vitest';
import { makePremium } from '../../apps/api/dev/accounts.ts';
import { SAMPLE_QUESTION } from '../../apps/api/dev/sample-vision.ts';
import { UnreachableError } from '../../apps/mobile/src/data/services/index.ts';
import {
  addQuestion,
  draftsOf,
  eventually,
  first,
  newCapture,
  notebookOf,
  redo,
  scan,
  syncAll,
} from './support/actions.ts';
import { ENGINES } from './support/engines.ts';
import { createWorld } from './support/world.ts';

const world = createWorld();

describe.each(ENGINES)('on %s', (engine) => {
  test("a guest's 2 questions join an account's 50, and are read without losing what was typed", async () => {
    const userId = await world.user();
    const old = await world.phone(userId);
    await Promise.all(Array.from({ length: 50 }, () => addQuestion(old)));
    const guest = await world.phone(undefined, engine);
    const [boxed, whole] = [await scan(guest, 'mistake', { boxes: 1 }), await scan(guest, 'mistake')];
    const [[typed], [untouched]] = [await draftsOf(guest, boxed), await draftsOf(guest, whole)];
    await guest.data.questions.saveDraft(boxed.id, typed!, {
      correctAnswer: 'x=5',
      note: '移项',
      errorType: 'careless',
    });
    await guest.data.questions.saveDraft(whole.id, untouched!);
    await redo(guest, typed!.id);
    await guest.data.captures.remove(whole.id);
    await guest.restart();
    expect(boxed.waiting).toBe('guest');
    expect(guest.requests).toEqual([]);

    await world.signIn(guest, userId);
    await first(guest.data.questions.all, (all) => all.every(({ blankImageKey }) => blankImageKey));
    await syncAll(old, guest);

    expect(old.data.questions.all.value).toHaveLength(52);
    expect(await notebookOf(guest)).toEqual(await notebookOf(old));
    expect(await old.data.questions.get([typed!.id, untouched!.id])).toMatchObject([
      {
        ...SAMPLE_QUESTION,
        correctAnswer: 'x=5',
        answerSource: 'user',
        explanation: '',
        errorType: 'careless',
        note: '移项',
        streak: 1,
      },
      { ...SAMPLE_QUESTION, autoClassified: true },
    ]);
  });

  test('after signing out, the next account sees nothing of the last', async () => {
    const userId = await world.user();
    const phone = await world.phone(userId, engine);
    const { id } = await addQuestion(phone, 'private', { image: true });
    await phone.data.preferences.set({ language: 'zh' });
    await phone.data.localState.set('redo', { at: 3 });
    await phone.data.sheets.create({
      id: randomUUID(),
      title: 'Sheet',
      questionIds: [id],
      options: {},
      pdfUri: phone.disk.temporary(Buffer.from('%PDF')),
    });
    phone.data.queryClient.setQueryData(['grade'], { score: 1 });
    await phone.data.sync.now();
    const before = phone.data;

    await phone.data.session.signOut();

    expect(phone.data.session.state.value).toBe('signed-out');
    expect([phone.disk.under('notebooks'), [...phone.secrets]]).toEqual([[], []]);
    await world.signIn(phone, await world.user());
    await phone.data.sync.now();
    const { questions, sheets, localState, queryClient, preferences } = phone.data;
    expect([questions.all.value, sheets.all.value]).toEqual([[], []]);
    expect([localState.get('redo'), queryClient.getQueryData(['grade'])]).toEqual([undefined, undefined]);
    expect(preferences.current.value.language).toBe('zh');
    await expect(before.api.account()).rejects.toThrow(UnreachableError);
    expect((await world.phone(userId)).data.questions.all.value).toHaveLength(1);
  });
});

test('killed at any write while a guest scans and signs in, the app keeps all that it called saved', async () => {
  for (let writes = 0, killed = true; killed; writes += writes < 8 ? 1 : 6) {
    const userId = await world.user();
    const phone = await world.phone();
    await addQuestion(phone, 'mine', { image: true });
    const request = newCapture(phone, 'paper');
    phone.writesLeft = writes;
    const saved = await phone.data.captures.submit(request).catch(() => null);
    await world.signIn(phone, userId).catch(() => {});
    await phone.data.sync.now();
    killed = phone.writesLeft < 0;

    await phone.restart();
    if (phone.data.session.state.value === 'guest') await world.signIn(phone, userId);
    const captures = await first(phone.data.captures.observeRecent(9));
    if (saved) expect(captures).toHaveLength(1);
    const papers = await first(phone.data.papers.all, (all) => all.every(({ pages }) => pages[0]!.restoredPageKey));
    expect(papers.map(({ pages }) => pages.length)).toEqual(captures.map(() => 1));
    await phone.data.sync.now();

    const other = await world.phone(userId);
    expect(await notebookOf(other)).toEqual(await notebookOf(phone));
    await other.data.media.uri(other.data.questions.all.value[0]!.originalImageKey);
    await world.stopPhones();
  }
});

test('killed at any write while signing out, the app keeps everything or finishes the wipe', async () => {
  const userId = await world.user();
  for (let writes = 1, killed = true; killed; writes += 2) {
    const phone = await world.phone(userId);
    phone.setOnline(false);
    await addQuestion(phone, 'private', { image: true });
    await phone.restart();
    phone.writesLeft = writes;
    await phone.data.session.signOut().catch(() => {});
    killed = phone.writesLeft < 0;
    const state = phone.data.session.state.value;

    await phone.restart();

    expect(phone.data.session.state.value).toBe(state);
    expect(phone.data.questions.all.value).toHaveLength(state === 'signed-in' ? 1 : 0);
    if (state === 'signed-out')
      await eventually(() => expect([phone.disk.under('notebooks'), [...phone.secrets]]).toEqual([[], []]));
    await phone.stop();
  }
});

test('an expired session keeps unsent work for its owner, and gives none to another account', async () => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  phone.setOnline(false);
  await addQuestion(phone);
  world.aheadMs += 200 * DAY_MS;
  phone.setOnline(true);
  await first(phone.data.session.state, (state) => state === 'expired');
  await phone.restart();
  expect(phone.data.session.state.value).toBe('expired');
  expect(phone.data.sync.status.value).toMatchObject({ state: 'local', unsent: 1 });

  await expect(world.signIn(phone, await world.user())).rejects.toMatchObject({ by: 'other-account', count: 1 });
  await world.signIn(phone, userId);
  await phone.data.sync.now();

  expect((await world.phone(userId)).data.questions.all.value).toHaveLength(1);
});

test('a session in use is renewed, and so outlasts its first token', async () => {
  const phone = await world.phone(await world.user());
  for (let step = 0; step < 3; step += 1) {
    const [token] = phone.secrets.values();
    await phone.stop();
    world.aheadMs += 20 * DAY_MS;
    await phone.start();
    await eventually(() => expect([...phone.secrets.values()]).not.toContain(token));
  }
  await phone.data.api.account();
  expect(phone.data.session.state.value).toBe('signed-in');
});

test('offline, premium holds for three days past its end; online, only to its end', async () => {
  const userId = await world.user({ premium: false });
  await makePremium(world.api.core, userId, 1);
  const phone = await world.phone(userId);
  phone.setOnline(false);
  world.aheadMs += 3.9 * DAY_MS;
  await phone.restart();
  expect(phone.data.account.standing.value).toMatchObject({ premium: true, left: { scans: Number.POSITIVE_INFINITY } });

  phone.skewMs = 0.2 * DAY_MS;
  await phone.restart();
  expect(phone.data.account.standing.value).toMatchObject({ premium: false, left: { scans: 5 } });

  phone.skewMs = 0;
  phone.setOnline(true);
  await phone.data.sync.now();
  expect(phone.data.account.standing.value.premium).toBe(false);
});

test('an answer of the API reads offline after a restart', async () => {
  const phone = await world.phone(await world.user());
  const query = () => ({ queryKey: ['notes'], queryFn: () => phone.data.api.notes(), retry: false });
  const notes = await phone.data.queryClient.fetchQuery(query());
  phone.setOnline(false);
  await phone.restart();

  await phone.data.queryClient.prefetchQuery(query());

  expect(notes.notes).not.toEqual([]);
  expect(phone.data.queryClient.getQueryData(['notes'])).toEqual(notes);
});

test('a refusal, a time-out and an API that is down are told apart, and the session goes on', async () => {
  const phone = await world.phone(await world.user());
  const { api, sync, session } = phone.data;
  await expect(api.capture({ params: { id: randomUUID() } })).rejects.toThrow(ApiError);
  await expect(api.awaitChange({ query: { after: 99, waitSeconds: 20 }, timeoutMs: 20 })).rejects.toThrow(
    UnreachableError,
  );

  phone.fault = () => 'lose-request';
  await addQuestion(phone);
  expect(await sync.now()).toMatchObject({ state: 'unreachable', unsent: 1 });
  expect(session.state.value).toBe('signed-in');

  phone.fault = () => undefined;
  await first(sync.status, ({ state, unsent }) => state === 'synced' && unsent === 0);
});

test('export, then import on an empty account offline, gives the same notebook, on the server too', async () => {
  const source = await world.phone(await world.user());
  const { id } = await addQuestion(source, '解方程', { image: true });
  await source.data.questions.edit(id, {
    note: '注意',
    strokes: [{ tool: 'erase', radius: 0.1, points: [{ x: 0, y: 1 }] }],
  });
  for (const correct of [false, true]) await redo(source, id, correct);
  await scan(source, 'paper', { photos: 2 });
  await first(source.data.papers.all, ([paper]) => paper!.pages.every((page) => page.restoredPageKey));
  world.aheadMs += 60_000;
  await syncAll(source);
  const zip = source.disk.bytesAt((await source.data.archive.export()).file.uri);
  const userId = await world.user();
  const target = await world.phone(userId, 'dexie');
  target.setOnline(false);

  expect(await target.data.archive.import(target.disk.temporary(zip))).toEqual({ questions: 1, papers: 1, others: 0 });
  expect(await target.data.archive.import(target.disk.temporary(zip))).toEqual({ questions: 0, papers: 0, others: 0 });

  expect(await notebookOf(target)).toEqual(await notebookOf(source));
  expect(target.keys).toHaveLength(7);
  for (const key of target.keys)
    expect(await target.data.media.dataUri(key)).toBe(await source.data.media.dataUri(key));
  target.setOnline(true);
  await syncAll(target);
  const third = await world.phone(userId);
  expect(await notebookOf(third)).toEqual(await notebookOf(source));
  await eventually(() => expect(third.keys.sort()).toEqual(target.keys.sort()));
});
