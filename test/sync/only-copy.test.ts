import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { mediaKey, mediaKeysOf, WHOLE_FRAME } from '@notebook/domain';
import { unzipSync, zipSync } from 'fflate';
import { find } from 'rxjs';
import { expect, test } from 'vitest';
import { filePath } from '../../apps/api/src/ports/file-store.ts';
import { gradeKey } from '../../apps/mobile/src/data/captures/results.ts';
import { reviewKey, withChange } from '../../apps/mobile/src/data/captures/review.ts';
import { scanKey } from '../../apps/mobile/src/data/captures/unfinished-scan.ts';
import {
  addQuestion,
  draftsOf,
  eventually,
  exported,
  first,
  imported,
  JPEG,
  questionOn,
  reaches,
  reviewOn,
  scan,
  syncAll,
  typeOnDraft,
} from './support/actions.ts';
import { backUp } from './support/backup.ts';
import { connect } from './support/schedule.ts';
import { createWorld } from './support/world.ts';

const world = createWorld();
const dab = (x: number, y: number) => [{ tool: 'erase' as const, radius: 0.01, points: [{ x, y }] }];

test('strokes drawn offline on a question and on a page stay on the same spot of the photo', async () => {
  const phone = await world.phone(await world.user());
  phone.setOnline(false);
  const capture = await scan(phone, 'mistake', { boxes: 1 });
  const { id } = await phone.data.questions.saveDraft(capture.id, (await draftsOf(phone, capture))[0]!, {
    strokes: dab(0.25, 0.5),
  });
  const { paperId, photos } = await scan(phone, 'paper', { rotation: 90 });
  await phone.data.papers.editPage(paperId!, photos[0]!.id, { strokes: dab(0.25, 0) });
  phone.setOnline(true);

  const [paper] = await first(phone.data.papers.all, ([each]) => each!.pages[0]!.restoredPageKey);
  await first(phone.data.questions.all, ([each]) => each!.blankImageKey);
  expect(paper!.pages[0]!.strokes).toMatchObject([{ points: [{ x: 1, y: 0.25 }] }]);
  expect((await questionOn(phone, id))!.strokes).toMatchObject([
    { points: [{ x: expect.closeTo(0.25), y: expect.closeTo(0.5) }] },
  ]);
});

test('an export before signing out holds all that the server lacks, and brings it to another account', async () => {
  const phone = await world.phone(await world.user());
  const { api, queryClient, sheets, media, localState, session } = phone.data;
  const graded = await reaches(phone, await scan(phone, 'homework'), 'done');
  const grade = await api.correctItem({ params: { id: graded.id, index: 0 }, body: { correct: false } });
  queryClient.setQueryData(gradeKey(graded.id), grade);
  const named = await reaches(phone, await scan(phone, 'mistake'), 'done');
  const { paperId } = await reaches(phone, await scan(phone, 'paper'), 'done');
  await Promise.all(mediaKeysOf(graded.pages).map(media.uri));
  await syncAll(phone);
  phone.setOnline(false);
  const [pending, unsaved] = [await scan(phone, 'homework'), await scan(phone, 'mistake', { boxes: 1 })];
  await typeOnDraft(phone, unsaved, 0, { note: 'typed' });
  await localState.set(reviewKey(named.id), { source: '期中考试' });
  const sheet = await sheets.create({
    id: randomUUID(),
    title: 'Sheet',
    questionIds: [],
    options: {},
    pdfUri: phone.disk.temporary(JPEG),
  });
  const crop = { corners: WHOLE_FRAME, rotation: 0, boxes: [] };
  const shots = [{ imageKey: mediaKey(randomUUID(), 'shot'), size: { width: 640, height: 800 }, crop, found: null }];
  await media.keep(phone.disk.temporary(JPEG), shots[0]!.imageKey);
  await localState.set(scanKey(paperId!), { id: randomUUID(), mode: 'paper', shots, removed: null });
  expect(await session.atStake()).toBe(6);
  const zip = await exported(phone);
  await session.signOut();

  phone.setOnline(true);
  const userId = await world.user({ premium: false });
  await world.signIn(phone, userId);
  expect(await imported(phone, zip)).toMatchObject({ others: 6 });
  await Promise.all([reaches(phone, pending, 'done'), reaches(phone, unsaved, 'done')]);
  await syncAll(phone);

  expect(await reviewOn(phone, unsaved)).toMatchObject([{ edit: { note: 'typed' } }]);
  expect([phone.data.sheets.all.value, phone.data.localState.get(scanKey(paperId!))]).toMatchObject([
    [sheet],
    { shots },
  ]);
  expect(phone.data.localState.get(reviewKey(named.id))).toMatchObject({ source: '期中考试' });
  expect(phone.keys).toEqual(expect.arrayContaining(mediaKeysOf([sheet, shots])));
  const other = await world.phone(userId);
  expect((await other.data.api.gradeResult({ params: graded })).items).toEqual(grade.items);
  await other.data.media.uri(graded.pages[0]!.pageKey);
  expect(other.data.account.standing.value.used.scans).toBe(2);
});

test('typing on a review that another phone has ended is saved, and beats only what was written before it', async () => {
  const userId = await world.user();
  const [phone, other] = [await world.phone(userId), await world.phone(userId)];
  const capture = await reaches(other, await scan(phone, 'mistake', { boxes: 1 }), 'done');
  await reaches(phone, capture, 'done');
  phone.setOnline(false);
  await phone.data.localState.set(reviewKey(capture.id), { source: '期中考试' });
  await typeOnDraft(phone, capture, 0, { note: 'first', explanation: 'first' });
  world.aheadMs += 500;
  const edit = { note: 'second', myAnswer: 'second' };
  const { id } = await other.data.questions.saveDraft(capture.id, (await draftsOf(other, capture))[0]!, edit);
  await other.data.captures.remove(capture.id);
  await syncAll(other);
  world.aheadMs += 500;
  await typeOnDraft(phone, capture, 0, { myAnswer: 'third' });

  phone.fault = (request) => (request.endsWith('/sync/questions') ? 'lose-request' : undefined);
  phone.setOnline(true);
  await first(phone.data.questions.all, ([saved]) => saved);
  await syncAll(connect(phone), other);

  expect(await questionOn(other, id)).toMatchObject({
    explanation: 'first',
    note: 'second',
    myAnswer: 'third',
    source: '期中考试',
  });
});

test('what is typed while an ended review is being saved is saved too', async () => {
  const userId = await world.user();
  const [phone, other] = [await world.phone(userId), await world.phone(userId)];
  const capture = await reaches(other, await scan(phone, 'mistake', { boxes: 1 }), 'done');
  const drafts = await draftsOf(phone, capture);
  await typeOnDraft(phone, capture, 0, { note: 'first' });
  const { questions, localState, clock } = phone.data;
  const key = reviewKey(capture.id);
  questions.all.pipe(find((all) => all.length > 0)).subscribe(() => {
    localState.set(
      key,
      withChange(localState.get(key), drafts, drafts[0], { edit: { myAnswer: 'last' } }, clock.now()),
    );
  });
  await other.data.captures.remove(capture.id);
  await syncAll(other, phone);
  expect(await questionOn(other, drafts[0].id)).toMatchObject({ note: 'first', myAnswer: 'last' });
});

test('pictures that come only with a second import are uploaded', async () => {
  const source = await world.phone();
  const { originalImageKey } = await addQuestion(source, 'x', { image: true });
  const zip = await exported(source);
  const userId = await world.user();
  const phone = await world.phone(userId);
  for (const each of [zipSync(unzipSync(zip, { filter: ({ name }) => !name.startsWith('files/') })), zip]) {
    await imported(phone, each);
    await syncAll(phone);
  }
  await expect((await world.phone(userId)).data.media.uri(originalImageKey)).resolves.toBeTruthy();
});

test("a draft's pictures in an archive are uploaded for the question that was saved from it later", async () => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  const restore = await backUp(world.api, userId);
  const capture = await reaches(phone, await scan(phone, 'mistake', { boxes: 1 }), 'done');
  const [[draft], zip] = [await draftsOf(phone, capture), await exported(phone)];
  await phone.data.captures.remove(capture.id);
  await eventually(() => expect(phone.keys).toEqual([]));
  await restore();
  const { originalImageKey } = await phone.data.questions.saveDraft(capture.id, draft!);
  await syncAll(phone, phone);
  await imported(phone, zip);
  await syncAll(phone);
  await expect((await world.phone(userId)).data.media.uri(originalImageKey)).resolves.toBeTruthy();
});

test('pictures that only one phone has are uploaded for a question that it learns of afterwards', async () => {
  const userId = await world.user();
  const [phone, other] = [await world.phone(userId), await world.phone(userId)];
  other.setOnline(false);
  const { originalImageKey } = await addQuestion(other);
  await phone.data.media.keep(phone.disk.temporary(JPEG), originalImageKey);
  await syncAll(connect(other), phone);
  await expect(other.data.media.uri(originalImageKey)).resolves.toBeTruthy();
});

test('a question and a page whose captures went with a sign-out are processed from their photos', async () => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  phone.fault = (request) => (request.startsWith('PUT /v1/captures') ? 'lose-request' : undefined);
  const [capture, { paperId }] = [await scan(phone, 'mistake', { boxes: 1 }), await scan(phone, 'paper')];
  const edit = { note: 'typed', strokes: dab(0.25, 0.5) };
  const { id } = await phone.data.questions.saveDraft(capture.id, (await draftsOf(phone, capture))[0]!, edit);
  await syncAll(phone);
  await phone.data.session.signOut();
  phone.fault = () => undefined;
  await world.signIn(phone, userId);
  await syncAll(phone);

  expect(await first(phone.data.captures.observeStranded(capture.id))).toBe(true);
  await phone.data.captures.processQuestion(id, 'zh');
  await phone.data.captures.processPages(paperId!, 'zh');

  await first(phone.data.questions.all, ([each]) => each!.blankImageKey);
  expect(await questionOn(phone, id)).toMatchObject({ ...edit, correctAnswer: 'x=4' });
  expect((await first(phone.data.papers.all, ([each]) => each!.pages[0]!.restoredPageKey))[0]!.pages).toHaveLength(1);
});

test('signing out learns what is at stake while the server hangs', async () => {
  const phone = await world.phone(await world.user());
  phone.fault = () => 'hang';
  await addQuestion(phone);
  expect(await phone.data.session.atStake()).toBe(1);
});

test("a guest's work that is kept apart joins no account, and is back after signing out", async () => {
  const [phone, userId] = [await world.phone(), await world.user()];
  await addQuestion(phone);
  expect(phone.data.session.guestWork()).toBe(1);
  await world.signIn(phone, userId, { keepWork: false });
  await syncAll(phone);
  expect(phone.data.questions.all.value).toEqual([]);

  await phone.restart();
  await phone.data.session.signOut();
  await phone.data.session.continueAsGuest();
  expect(phone.data.questions.all.value).toHaveLength(1);
  await phone.data.session.signOut();
  expect(phone.data.questions.all.value).toEqual([]);
});

test('the work of an account that a restore has lost is offered to the next one, homework too', async () => {
  const lostId = await world.user();
  const phone = await world.phone(lostId);
  const { originalImageKey } = await addQuestion(phone, 'x', { image: true });
  const { id } = await reaches(phone, await scan(phone, 'homework'), 'done');
  phone.data.queryClient.setQueryData(gradeKey(id), await phone.data.api.gradeResult({ params: { id } }));
  await syncAll(phone);
  await world.api.core.db.deleteFrom('users').where('id', '=', lostId).execute();
  await syncAll(phone);
  const userId = await world.user();
  const other = await world.phone(userId);
  await addQuestion(other);

  await expect(world.signIn(phone, userId, {})).rejects.toMatchObject({ by: 'lost-account', count: 2 });
  await world.signIn(phone, userId);
  await syncAll(other, phone);

  expect([phone, other].map(({ data }) => data.questions.all.value.length)).toEqual([2, 2]);
  expect((await other.data.api.gradeResult({ params: { id } })).total).toBe(10);
  await other.data.media.uri(originalImageKey);
});

test.each(['paper', 'homework'] as const)('a %s photo that the server lost unread is sent again', async (mode) => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  phone.setOnline(false);
  const capture = await scan(phone, mode);
  const { imageKey } = capture.photos[0]!;
  phone.fault = (request) => {
    if (request.endsWith(`/captures/${capture.id}`)) rmSync(join(world.api.mediaFolder, filePath(userId, imageKey)));
  };
  phone.setOnline(true);
  expect(await reaches(phone, capture, 'failed')).toMatchObject({ failure: 'photo-missing' });

  expect(await phone.data.sync.now()).toMatchObject({ unsent: 0 });
  await phone.stop();

  const other = await world.phone(userId);
  await other.data.media.uri(imageKey);
  await other.data.captures.retry(capture.id);
  await reaches(other, capture, 'done');
});

test('a picture that a restore took while its upload was being answered is sent again', async () => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  const restore = await backUp(world.api, userId);
  async function restoreFirst(): Promise<void> {
    connect(phone);
    await restore();
    await phone.data.sync.now({ withinMs: 500 });
  }
  phone.fault = (request) => (request.startsWith('PUT') ? restoreFirst : undefined);
  const { originalImageKey } = await addQuestion(phone, 'x', { image: true });
  await syncAll(phone, phone);
  await expect((await world.phone(userId)).data.media.uri(originalImageKey)).resolves.toBeTruthy();
});

test.each([
  ['question', 'POST /v1/sync/questions', 'pullQuestions', (phone) => addQuestion(phone)],
  ['scan', 'PUT /v1/captures', 'pullCaptures', (phone) => scan(phone, 'mistake')],
] as const)('a %s that a restore took while it was being answered is sent again', async (_, call, pull, make) => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  const restore = await backUp(world.api, userId);
  async function restoreFirst(): Promise<void> {
    await restore();
    await connect(phone).data.sync.now({ withinMs: 500 });
  }
  phone.fault = (request) => {
    if (request === 'GET /v1/sync/captures') return 'lose-request';
    return request.startsWith(call) ? restoreFirst : undefined;
  };
  const { id } = await make(phone);
  await syncAll(phone, phone);
  expect((await phone.data.api[pull]({ query: { after: 0, limit: 9 } })).documents).toMatchObject([{ id }]);
});

test('a capture that was deleted after the backup is deleted again', async () => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  const { id } = await reaches(phone, await scan(phone, 'homework'), 'done');
  const restore = await backUp(world.api, userId);
  await phone.data.captures.remove(id);
  await syncAll(phone);
  await restore();
  await syncAll(phone);
  expect(await phone.data.api.capture({ params: { id } })).toMatchObject({ deleted: true });
});

test("an account's deletion clears its other phone, and the one that lost the reply", async () => {
  const userId = await world.user();
  const phones = [await world.phone(userId), await world.phone(userId)];
  await addQuestion(phones[1]!, 'private', { image: true });
  await syncAll(...phones);
  phones[0]!.fault = (request) => (request.startsWith('DELETE') ? 'lose-reply' : undefined);

  await phones[0]!.data.session.deleteAccount();

  for (const phone of phones) {
    await first(phone.data.session.state, (state) => state === 'signed-out');
    await eventually(() => expect([phone.data.questions.all.value, phone.keys]).toEqual([[], []]));
    expect(phone.data.session.accountDeleted()).toBe(true);
  }
});

test.each(['an account', 'a guest'])('the capture of %s goes with its last question, files and all', async (who) => {
  const phone = await world.phone(who === 'a guest' ? undefined : await world.user());
  const { questions, captures, account } = phone.data;
  const capture = await scan(phone, 'mistake', { boxes: 2 });
  for (const draft of await draftsOf(phone, capture)) {
    expect(await first(captures.observeRecent(9))).toHaveLength(1);
    await questions.remove([(await questions.saveDraft(capture.id, draft)).id]);
    await syncAll(phone, phone);
  }
  await eventually(async () => expect([await first(captures.observeRecent(9)), phone.keys]).toEqual([[], []]));
  expect(account.standing.value.account?.storageBytes ?? 0).toBe(0);
  const files = world.api.core.db.selectFrom('media').select('key').where('key', 'like', `${capture.id}%`);
  await eventually(async () => expect(await files.execute()).toEqual([]));
});

test('a box that its review left out keeps a capture past its last question only if it was worked on', async () => {
  const userId = await world.user();
  const [phone, other] = [await world.phone(userId), await world.phone(userId)];
  const [worked, declined] = [await scan(phone, 'mistake', { boxes: 2 }), await scan(phone, 'mistake', { boxes: 2 })];
  const saved = [];
  for (const capture of [worked, declined]) {
    await reaches(phone, capture, 'done');
    saved.push(await phone.data.questions.saveDraft(capture.id, (await draftsOf(phone, capture))[0]!));
    await phone.data.captures.markReviewed(capture.id);
  }
  await typeOnDraft(phone, worked, 1, { note: 'typed' });
  const keys = mediaKeysOf([saved[1], await reaches(phone, declined, 'done')]);
  await syncAll(phone, other);

  await other.data.questions.remove(saved.map(({ id }) => id));
  await syncAll(other, phone);

  expect(await first(other.data.captures.observeRecent(9))).toMatchObject([{ id: worked.id, reviewed: false }]);
  expect(await reviewOn(phone, worked)).toMatchObject([{}, { edit: { note: 'typed' } }]);
  const files = world.api.core.db.selectFrom('media').select('key').where('key', 'in', keys);
  await eventually(async () => expect(await files.execute()).toEqual([]));
});

test('a finished review of boxes on a paper goes with that paper, though it added no question', async () => {
  const phone = await world.phone(await world.user());
  const { captures, papers } = phone.data;
  const { paperId, pages } = await reaches(phone, await scan(phone, 'paper'), 'done');
  await syncAll(phone);
  const photos = pages.map(({ pageKey, size }) => ({
    pageKey,
    size,
    crop: { corners: WHOLE_FRAME, rotation: 0 as const, boxes: [] },
  }));
  const boxed = await reaches(
    phone,
    await captures.submit({ id: randomUUID(), mode: 'mistake', language: 'zh', photos }),
    'done',
  );
  await captures.markReviewed(boxed.id);
  await papers.remove(paperId!);
  await syncAll(phone);
  expect(await first(captures.observeRecent(9))).toEqual([]);
});

test("a deleted homework's marks leave the phone", async () => {
  const phone = await world.phone(await world.user());
  const { id } = await reaches(phone, await scan(phone, 'homework'), 'done');
  const query = { queryKey: gradeKey(id), queryFn: () => phone.data.api.gradeResult({ params: { id } }), retry: false };
  await phone.data.queryClient.fetchQuery(query);
  phone.setOnline(false);
  await phone.data.captures.remove(id);
  await syncAll(phone);
  await phone.restart();
  await phone.data.queryClient.prefetchQuery(query);
  expect(phone.data.queryClient.getQueryData(query.queryKey)).toBeUndefined();
});
