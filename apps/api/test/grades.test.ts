import type { MarkedItem, QuestionContent, TutorJob } from '@notebook/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { SAMPLE_ITEMS, SAMPLE_QUESTION, sampleVision } from '../dev/sample-vision.ts';
import { timeBoxed } from '../src/modules/grades/time-box.ts';
import { PHOTOS_KEPT_FROM_TUTOR } from '../src/modules/limits/photo-budget.ts';
import type { Client } from './support/client.ts';
import { aBox, aKey, PHOTO } from './support/records.ts';
import { createGate, PATIENTLY, useTestApi } from './support/test-api.ts';

const answerB = async ({ content }: TutorJob): Promise<QuestionContent> => ({
  ...content,
  correctAnswer: 'B',
  explanation: '唐朝定都长安。',
  answerSource: 'tutor',
});
const tutor = { explain: answerB };
const api = await useTestApi({ tutor });
beforeEach(() => {
  tutor.explain = async ({ content }) => content;
});

const QUESTION = '唐朝的都城是（ ） A.洛阳 B.长安';
const UNSOLVED = { subject: 'history', explanation: '', answerSource: 'none' } as const;

/** Homework of choices that calculation cannot mark, or else the sample's sums. */
async function homework(choices?: string[], pages = 1) {
  const items = choices?.map((detected, index): MarkedItem => {
    const unmarked = { expected: '', correct: null, unscored: 'needs-checking' } as const;
    return { ...SAMPLE_ITEMS[index]!, ...UNSOLVED, ...unmarked, question: QUESTION, detected };
  });
  if (items)
    api.vision.gradeHomework = async (job, signal) => ({ ...(await sampleVision.restorePage(job, signal)), items });
  const user = await api.newUser();
  const { id } = await user.scan(Array(pages).fill(PHOTO), { mode: 'homework' });
  return {
    user,
    tutored: () => user.until({ id }, ({ tutorPending }) => !tutorPending),
    result: () => user.call('gradeResult', { params: { id } }),
    correct: (index: number, body: object) => user.call('correctItem', { params: { id, index }, body }),
    key: (body: { text: string } | { imageKey: string }) => user.call('applyAnswerKey', { params: { id }, body }),
  };
}

describe('grade results', () => {
  test('several pages make one result', async () => {
    const { items, score, total } = await (await homework(undefined, 2)).result();
    expect([score, total]).toEqual([16, 20]);
    expect(items.map(({ index }) => index)).toEqual([...Array(20).keys()]);
    expect(new Set(items.map(({ questionId }) => questionId)).size).toBe(20);
  });

  test('a corrected reading is marked again, a verdict is taken as given, and the score follows', async () => {
    const sheet = await homework();
    const before = await sheet.result();
    const reread = await sheet.correct(1, { detected: '83' });
    expect(reread.items[1]).toMatchObject({
      correct: true,
      markedByUser: false,
      questionId: before.items[1]!.questionId,
    });
    const overruled = await sheet.correct(5, { correct: true });
    expect([before.score, reread.score, overruled.score]).toEqual([8, 9, 10]);
    expect(await sheet.result()).toEqual(overruled);
    await expect(sheet.correct(10, { correct: true })).rejects.toMatchObject({ code: 'not-found' });
  });

  test('a typed key marks what needed checking, but not what the user marked', async () => {
    const sheet = await homework(['B', 'A', 'A']);
    expect((await sheet.result()).total).toBe(0);
    await sheet.correct(2, { correct: true });
    const { items, answerKey } = await sheet.key({ text: '1.B 2.B 3.B' });
    expect([answerKey!.status, ...items.map(({ correct }) => correct)]).toEqual(['applied', true, false, true]);
  });

  test('a photographed key is read by the worker, and one with nothing on it changes no mark', async () => {
    const sheet = await homework(['B', 'A']);
    for (const [text, status] of [
      ['1.B 2.B', 'applied'],
      ['', 'unreadable'],
    ] as const) {
      api.vision.readText = async () => text;
      expect((await sheet.key({ imageKey: await sheet.user.upload(aKey(), PHOTO) })).answerKey!.status).toBe('reading');
      await expect.poll(sheet.result, PATIENTLY).toMatchObject({ answerKey: { status }, score: 1, total: 2 });
    }
  });
});

test('marking that would freeze the API is stopped, and its own errors pass', () => {
  const endless = () => {
    for (;;);
  };
  expect(timeBoxed(10, endless)).toBeNull();
  expect(() => timeBoxed(60_000, () => JSON.parse('{'))).toThrow(SyntaxError);
});

describe('the tutor', () => {
  async function scanUnsolved(owner?: Client) {
    api.vision.readMistakes = async (job, signal) => {
      const reading = await sampleVision.readMistakes(job, signal);
      reading.questions[0]!.content = { ...SAMPLE_QUESTION, ...UNSOLVED, text: QUESTION, correctAnswer: '' };
      return reading;
    };
    const user = owner ?? (await api.newUser());
    const capture = await user.scan([PHOTO], { boxes: [aBox(), aBox(0.5)] });
    return { capture, tutored: () => user.until(capture, ({ tutorPending }) => !tutorPending) };
  }

  test('follows a finished capture, and adds only to the drafts that calculation left open', async () => {
    const gate = createGate();
    tutor.explain = (job) => gate.passed.then(() => answerB(job));
    const { capture, tutored } = await scanUnsolved();
    expect(capture).toMatchObject({ status: 'done', tutorPending: true });
    gate.open();
    expect((await tutored()).drafts).toMatchObject([
      { revision: 2, content: { correctAnswer: 'B', answerSource: 'tutor' } },
      { revision: 1, content: SAMPLE_QUESTION },
    ]);
  });

  test("counts each question as a photo, and leaves the last of a free day's to scans", async () => {
    tutor.explain = answerB;
    const user = await api.newUser({ photosLeft: PHOTOS_KEPT_FROM_TUTOR + 3 });
    for (const answerSource of ['tutor', 'none']) {
      const { tutored } = await scanUnsolved(user);
      expect((await tutored()).drafts[0]!.content).toMatchObject({ answerSource });
    }
  });

  test('fails no capture by failing', async () => {
    let tries = 0;
    tutor.explain = () => Promise.reject(new Error(`Refused on try ${++tries}`));
    const { tutored } = await scanUnsolved();
    expect(await tutored()).toMatchObject({ status: 'done', drafts: [{ revision: 1 }, { revision: 1 }] });
    expect(tries).toBe(3);
  });

  test("marks homework that needed checking, and leaves the user's verdict standing", async () => {
    const gate = createGate();
    tutor.explain = (job) => gate.passed.then(() => answerB(job));
    const sheet = await homework(['B', 'A', 'A']);
    await sheet.correct(2, { correct: true });
    gate.open();
    await sheet.tutored();
    const told = { expected: 'B', answerSource: 'tutor', explanation: '唐朝定都长安。' };
    expect((await sheet.result()).items).toMatchObject([true, false, true].map((correct) => ({ ...told, correct })));
  });
});
