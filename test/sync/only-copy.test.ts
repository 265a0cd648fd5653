import { randomUUID } from 'node:crypto';
import { mediaKey, mediaKeysOf, WHOLE_FRAME } from '@notebook/domain';
import { unzipSync, zipSync } from 'fflate';
import { find } from 'rxjs';
import { expect, test } from 'vitest';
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
