import { DAY_MS, FREE_LIMITS } from '@notebook/domain';
import { describe, expect, test } from 'vitest';
import { makePremium } from '../../apps/api/dev/accounts.ts';
import { SAMPLE_QUESTION, sampleVision } from '../../apps/api/dev/sample-vision.ts';
import { addQuestion, draftsOf, eventually, first, JPEG, newCapture, reaches, scan } from './support/actions.ts';
import { ENGINES } from './support/engines.ts';
import { createWorld } from './support/world.ts';

const script = { failing: false, unsolved: 0, tutorMayAnswer: Promise.resolve() };

const world = createWorld({
  vision: {
    ...sampleVision,
    async readMistakes(job, signal) {
      const reading = await sampleVision.readMistakes(
        script.failing ? { ...job, photo: JPEG.subarray(0, 9) } : job,
        signal,
      );
      const content = { ...SAMPLE_QUESTION, correctAnswer: '', explanation: '', answerSource: 'none' } as const;
      return script.unsolved
        ? { ...reading, questions: Array(script.unsolved).fill({ ...reading.questions[0], content }) }
        : reading;
    },
  },
  tutor: {
    async explain({ content }) {
      await script.tutorMayAnswer;
      return { ...content, text: '$2x+3=11$', correctAnswer: 'x=4', explanation: '两边减 3', answerSource: 'tutor' };
    },
  },
});

describe.each(ENGINES)('on %s', (engine) => {
  test('three boxes on one photo make three questions, however often Save is tapped', async () => {
    const phone = await world.phone(await world.user(), engine);
    const request = newCapture(phone, 'mistake', { boxes: 3 });
    await Promise.all([phone.data.captures.submit(request), phone.data.captures.submit(request)]);
    expect(await reaches(phone, request, 'done')).toMatchObject({ draftCount: 3, reviewed: false });

    const drafts = await draftsOf(phone, request);
    await Promise.all([...drafts, ...drafts].map((draft) => phone.data.questions.saveDraft(request.id, draft)));
    await phone.restart();

    expect(phone.data.questions.all.value.map(({ id }) => id).reverse()).toEqual(drafts.map(({ id }) => id));
    expect(await first(phone.data.captures.observeRecent(5))).toMatchObject([{ id: request.id, reviewed: true }]);
  });

  test('ten captures made offline outlast a restart, and finish on reconnection with no tap', async () => {
    const phone = await world.phone(await world.user(), engine);
    phone.setOnline(false);
    const captures = await Promise.all(Array.from({ length: 10 }, () => scan(phone, 'homework')));
    expect(captures[0]).toMatchObject({ status: 'pending', waiting: 'offline' });
    for (const uri of phone.disk.keys()) if (uri.startsWith('tmp:')) phone.disk.delete(uri);

    await phone.restart();
    phone.setOnline(true);

    for (const capture of captures) await reaches(phone, capture, 'done');
    await eventually(() => expect(phone.data.account.standing.value.used.scans).toBe(10));
  });
});

test('a failed save leaves the draft, and saving again makes one question', async () => {
  const phone = await world.phone();
  const capture = await scan(phone, 'mistake', { boxes: 1 });
  const [draft] = await draftsOf(phone, capture);
  phone.writesLeft = 0;
  await expect(phone.data.questions.saveDraft(capture.id, draft!)).rejects.toThrow();
  expect(phone.data.questions.all.value).toEqual([]);

  phone.writesLeft = Number.POSITIVE_INFINITY;
  expect(await draftsOf(phone, capture)).toEqual([draft]);
  await phone.data.questions.saveDraft(capture.id, draft!, { note: 'again' });
  expect(phone.data.questions.all.value).toMatchObject([{ note: 'again' }]);
});

test('one upload that always fails holds up no other capture', async () => {
  const phone = await world.phone(await world.user());
  const bad = newCapture(phone, 'homework');
  phone.fault = (request) => (request.startsWith('PUT') && request.includes(bad.id) ? 'lose-request' : undefined);
  await phone.data.captures.submit(bad);

  await reaches(phone, await scan(phone, 'homework'), 'done');
  await first(phone.data.captures.observe(bad.id), ({ waiting }) => waiting === 'retrying');

  phone.fault = () => undefined;
  await reaches(phone, bad, 'done');
});

test('a submit whose reply is lost is charged once', async () => {
  const phone = await world.phone(await world.user({ premium: false }));
  phone.fault = (request) => (request.startsWith('PUT /v1/captures') ? 'lose-reply' : undefined);
  await reaches(phone, await scan(phone, 'homework'), 'done');
  await phone.data.sync.now();
  expect(phone.data.account.standing.value.left.scans).toBe(4);
});

test('a truncated photo fails with its reason and stays on the phone until the capture is deleted', async () => {
  const phone = await world.phone(await world.user());
  const capture = await scan(phone, 'mistake', { bytes: JPEG.subarray(0, JPEG.length >> 1) });
  expect(await reaches(phone, capture, 'failed')).toMatchObject({ failure: 'truncated-image' });
  expect(phone.keys).toEqual([capture.photos[0]!.imageKey]);

  await phone.data.captures.remove(capture.id);
  await phone.data.sync.now();
  await eventually(() => expect(phone.keys).toEqual([]));
  expect((await phone.data.api.pullCaptures({ query: { after: 0, limit: 9 } })).documents).toMatchObject([
    { deleted: true },
  ]);
});

test('Retry tapped offline is sent later, and the scan counts once', async () => {
  const phone = await world.phone(await world.user({ premium: false }));
  script.failing = true;
  const capture = await reaches(phone, await scan(phone, 'mistake'), 'failed');
  script.failing = false;
  await eventually(() => expect(phone.data.account.standing.value.left.scans).toBe(5));

  phone.setOnline(false);
  await phone.data.captures.retry(capture.id);
  await phone.restart();
  phone.setOnline(true);

  await reaches(phone, capture, 'done');
  await eventually(() => expect(phone.data.account.standing.value.left.scans).toBe(4));
});

test('a photo saved whole after the server had it still ends as that one question', async () => {
  const phone = await world.phone(await world.user());
  script.failing = true;
  const capture = await reaches(phone, await scan(phone, 'mistake'), 'failed');
  script.failing = false;
  const [whole] = await draftsOf(phone, capture);
  await phone.data.questions.saveDraft(capture.id, whole!);

  await phone.data.captures.retry(capture.id);

  await eventually(() => expect(phone.data.questions.all.value).toMatchObject([{ text: SAMPLE_QUESTION.text }]));
  expect(await draftsOf(phone, capture)).toMatchObject([{ id: whole!.id, revision: 1 }]);
});

test.each([
  ['one question', 1, { correctAnswer: 'x=4' }],
  ['two questions', 2, { correctAnswer: '', explanation: '$2x+3=11$\nx=4\n两边减 3\n'.repeat(2).trim() }],
])("a photo of %s saved whole gets the tutor's later answers", async (_, count, told) => {
  const phone = await world.phone(await world.user());
  script.failing = true;
  const capture = await reaches(phone, await scan(phone, 'mistake'), 'failed');
  const [whole] = await draftsOf(phone, capture);
  await phone.data.questions.saveDraft(capture.id, whole!);
  const read = first(phone.data.questions.all, ([each]) => each!.blankImageKey);
  Object.assign(script, { failing: false, unsolved: count, tutorMayAnswer: read });

  await phone.data.captures.retry(capture.id);
  await read;
  script.unsolved = 0;

  const saved = phone.data.questions.observe(whole!.id);
  const { question } = await first(saved, (found) => found.question.draftRevision > count);
  expect(question).toMatchObject({ ...told, answerSource: 'tutor' });
});

test.each(['the day turns', 'the user subscribes'])(
  'a capture over the limit waits, and goes when %s',
  async (event) => {
    const userId = await world.user({ premium: false });
    const phone = await world.phone(userId);
    phone.setOnline(false);
    const five = await Promise.all(Array.from({ length: 5 }, () => scan(phone, 'homework')));
    expect(phone.data.account.standing.value.left.scans).toBe(0);
    phone.setOnline(true);
    for (const capture of five) await reaches(phone, capture, 'done');
    const sixth = await scan(phone, 'homework');
    await first(phone.data.captures.observe(sixth.id), ({ waiting }) => waiting === 'limit-scans');
    expect(await phone.data.sync.now()).toMatchObject({ unsent: 1, overLimit: 1 });

    if (event === 'the day turns') {
      world.aheadMs += DAY_MS;
      await phone.restart();
    } else {
      await makePremium(world.api.core, userId);
      phone.data.account.setEntitlement((await phone.data.api.account()).entitlement);
    }
    await reaches(phone, sixth, 'done');
  },
);

test('a refused capture goes on once its own question has taken the last free place', async () => {
  const phone = await world.phone();
  const [old] = await Promise.all(Array.from({ length: FREE_LIMITS.questions }, () => addQuestion(phone)));
  const capture = await scan(phone, 'mistake', { boxes: 1 });
  await phone.data.questions.saveDraft(capture.id, (await draftsOf(phone, capture))[0]!);
  await world.signIn(phone, await world.user({ premium: false }));
  expect(await phone.data.sync.now()).toMatchObject({ overLimit: 2 });

  phone.fault = (request) => (request.startsWith('PUT /v1/captures') ? 'lose-request' : undefined);
  await phone.data.questions.remove([old!.id]);
  expect(await phone.data.sync.now({ endUndo: true })).toMatchObject({ overLimit: 1 });
  phone.fault = () => undefined;

  expect(await phone.data.sync.now()).toMatchObject({ overLimit: 0 });
});

test('correcting a misread text drops the answer that was calculated from it, and nothing typed', async () => {
  const phone = await world.phone(await world.user());
  const capture = await reaches(phone, await scan(phone, 'mistake', { boxes: 3 }), 'done');
  const [misread, respaced, explained] = await draftsOf(phone, capture);
  const { saveDraft } = phone.data.questions;
  const text = '解方程 2x+3=17';

  expect(await saveDraft(capture.id, misread!, { text })).toMatchObject({
    correctAnswer: '',
    explanation: '',
    answerSource: 'none',
    editedFields: ['text'],
  });
  expect(await saveDraft(capture.id, respaced!, { text: '解方程 2x + 3 = 11' })).toMatchObject({
    correctAnswer: 'x=4',
  });
  await saveDraft(capture.id, explained!, { explanation: 'mine' });
  expect(await saveDraft(capture.id, explained!, { text })).toMatchObject({ correctAnswer: '', explanation: 'mine' });
});

test('a typed question gets no answer that was calculated from another reading of its photo', async () => {
  const phone = await world.phone();
  const capture = await scan(phone, 'mistake', { boxes: 2 });
  const [typed, labelled] = await draftsOf(phone, capture);
  await phone.data.questions.saveDraft(capture.id, typed!, { text: '解方程 2x+3=17' });
  await phone.data.questions.saveDraft(capture.id, labelled!, { text: '期中第五题' });

  await world.signIn(phone, await world.user());

  await first(phone.data.questions.all, (all) => all.every(({ blankImageKey }) => blankImageKey));
  expect(await phone.data.questions.get([typed!.id, labelled!.id])).toMatchObject([
    { correctAnswer: '', explanation: '' },
    { correctAnswer: 'x=4' },
  ]);
});

test("a guest's questions and pages are processed after an import on another phone", async () => {
  const guest = await world.phone();
  const capture = await scan(guest, 'mistake');
  await guest.data.questions.saveDraft(capture.id, (await draftsOf(guest, capture))[0]!);
  await scan(guest, 'paper');
  const zip = guest.disk.bytesAt((await guest.data.archive.export()).file.uri);
  const phone = await world.phone(await world.user());

  for (const _ of [1, 2]) await phone.data.archive.import(phone.disk.temporary(zip));

  expect(await first(phone.data.captures.observeRecent(9))).toHaveLength(2);
  await first(phone.data.questions.all, ([each]) => each!.blankImageKey);
  await first(phone.data.papers.all, ([each]) => each!.pages[0]!.restoredPageKey);
});

test("the tutor's later answer fills a saved question where nothing was typed, even if its capture is deleted", async () => {
  const phone = await world.phone(await world.user());
  let letTutorAnswer = () => {};
  script.tutorMayAnswer = new Promise((resolve) => {
    letTutorAnswer = resolve;
  });
  script.unsolved = 1;
  const capture = await scan(phone, 'mistake', { boxes: 1 });
  const [draft] = await draftsOf(phone, capture);
  script.unsolved = 0;
  await phone.data.questions.saveDraft(capture.id, draft!, { text: 'as I typed it', myAnswer: '' });
  await phone.data.captures.remove(capture.id);
  await phone.data.sync.now();
  expect(await phone.data.api.capture({ params: { id: capture.id } })).toMatchObject({ tutorPending: true });

  letTutorAnswer();

  const { question } = await first(
    phone.data.questions.observe(draft!.id),
    (found) => found.question.draftRevision > 1,
  );
  expect(question).toMatchObject({ text: 'as I typed it', myAnswer: '', correctAnswer: 'x=4' });
});

test('wrong homework items become questions once, with images that reach another phone', async () => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  const { id } = await reaches(phone, await scan(phone, 'homework'), 'done');
  const wrong = (await phone.data.api.gradeResult({ params: { id } })).items.filter(({ correct }) => !correct);

  const [added] = await Promise.all([1, 2].map(() => phone.data.questions.addGradeItems(id, wrong)));
  expect(await phone.data.sync.now()).toMatchObject({ unsent: 0 });

  expect(added).toMatchObject(
    wrong.map((item) => ({ id: item.questionId, text: item.question, myAnswer: item.detected })),
  );
  const other = await world.phone(userId);
  expect(other.data.questions.all.value).toHaveLength(2);
  await eventually(() => expect(other.keys).toHaveLength(6));
});
