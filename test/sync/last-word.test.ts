import { randomUUID } from 'node:crypto';
import { addDays } from '@notebook/domain';
import { describe, expect, test } from 'vitest';
import { SAMPLE_ITEMS, sampleVision } from '../../apps/api/dev/sample-vision.ts';
import { gradeKey } from '../../apps/mobile/src/data/captures/results.ts';
import { reviewKey } from '../../apps/mobile/src/data/captures/review.ts';
import { repeatAttemptId } from '../../apps/mobile/src/data/questions/repeats.ts';
import { outcomesOf } from '../../apps/mobile/src/data/store/history.ts';
import {
  addQuestion,
  draftsOf,
  exported,
  imported,
  JPEG,
  notebookOf,
  questionOn,
  reaches,
  redo,
  scan,
  syncAll,
} from './support/actions.ts';
import { backUp } from './support/backup.ts';
import type { Phone } from './support/phone.ts';
import { createWorld } from './support/world.ts';

const OPEN = {
  expected: '',
  explanation: '',
  answerSource: 'none',
  correct: null,
  unscored: 'needs-checking',
} as const;
const ITEMS = [
  {
    ...SAMPLE_ITEMS[0]!,
    ...OPEN,
    instruction: '一、选择题',
    numberBox: { x: 0.07, y: 0.1, width: 0.06, height: 0.035 },
    question: '唐朝的都城是（ ） A.洛阳 B.长安',
    detected: 'A',
  },
  { ...SAMPLE_ITEMS[1]!, numberBox: { x: 0.1, y: 0.15, width: 0.06, height: 0.035 } },
  { ...SAMPLE_ITEMS[5]!, instruction: '得数保留一位小数' },
];
const world = createWorld({
  vision: {
    ...sampleVision,
    gradeHomework: async (job, signal) => ({ ...(await sampleVision.restorePage(job, signal)), items: ITEMS }),
    readText: async () => '1. B',
  },
});

async function twoPhones() {
  const user = await world.user();
  return [await world.phone(user), await world.phone(user), user] as const;
}

async function homeworkOn(phone: Phone) {
  const { id } = await reaches(phone, await scan(phone, 'homework'), 'done');
  const result = await phone.data.api.gradeResult({ params: { id } });
  phone.data.queryClient.setQueryData(gradeKey(id), result);
  return {
    id,
    items: result.items,
    add: async (index: number) => (await phone.data.questions.addGradeItems(id, [result.items[index]!]))[0]!,
    mark: (indexes: number[], correct: boolean) => phone.data.grades.change(id, { kind: 'verdict', indexes, correct }),
    reread: (index: number, question: string, detected: string) =>
      phone.data.grades.change(id, { kind: 'reading', index, question, detected }),
  };
}

describe('a redo', () => {
  test('that is overruled counts once, with its last verdict, on every phone, the server and in an archive', async () => {
    const [phone, other] = await twoPhones();
    const { id, createdOn } = await addQuestion(phone);
    const attemptId = randomUUID();
    await redo(phone, id);
    await redo(phone, id, false, attemptId);
    await redo(phone, id);
    await syncAll(phone, other);

    for (const correct of [true, false, true, true]) await other.data.questions.overrule(id, attemptId, correct);
    await syncAll(other, phone);
    const mastered = { streak: 3, mastery: 'mastered', nextDue: addDays(createdOn, 7) };
    const shown = [{ question: mastered, attempts: Array(3).fill({ correct: true }) }];
    expect((await notebookOf(phone)).questions).toMatchObject(shown);
    expect(outcomesOf(phone.data.questions.all.value[0]!)).toMatchObject(shown[0]!.attempts);
    expect((await phone.data.api.pullQuestions({ query: { after: 0, limit: 9 } })).documents).toMatchObject([mastered]);

    const archive = await exported(phone);
    await phone.data.questions.remove([id]);
    await syncAll(phone);
    await imported(phone, archive);
    expect((await notebookOf(phone)).questions).toMatchObject(shown);
  });
});

test('a corrected answer drops the working for good, though another phone edits the question later', async () => {
  const [phone, other] = await twoPhones();
  const capture = await reaches(phone, await scan(phone, 'mistake'), 'done');
  const { id } = await phone.data.questions.saveDraft(capture.id, (await draftsOf(phone, capture))[0]!);
  await phone.data.questions.edit(id, { correctAnswer: '4' });
  await syncAll(phone, other);
  expect((await questionOn(other, id))!.explanation).toBe('移项得 2x=8');

  other.setOnline(false);
  await phone.data.questions.edit(id, { correctAnswer: 'x=5' });
  for (const note of ['a', 'later', 'note']) await other.data.questions.edit(id, { note });
  other.setOnline(true);
  await syncAll(phone, other);
  expect(await questionOn(phone, id)).toMatchObject({ correctAnswer: 'x=5', explanation: '', note: 'note' });
});

describe('homework', () => {
  test('is corrected and keyed offline, over a restart and in an export, and the server comes to the same marks', async () => {
    const [phone, other] = await twoPhones();
    const { id, mark, reread } = await homeworkOn(phone);
    phone.setOnline(false);
    await reread(1, '45+38=', '83');
    await mark([2], true);
    await phone.data.grades.change(id, { kind: 'key', text: '1. B' });
    await phone.restart();
    const shown = await phone.data.grades.get(id);
    expect(shown).toMatchObject({ score: 2, total: 3, answerKey: { text: '1. B' } });
    expect(phone.data.sync.status.value.unsent).toBe(1);
    const guest = await world.phone();
    await imported(guest, await exported(phone));
    expect(await guest.data.grades.get(id)).toEqual(shown);

    let lost = 0;
    phone.fault = (request) => (request.startsWith('PATCH') && lost++ === 0 ? 'lose-reply' : undefined);
    phone.setOnline(true);
    await syncAll(phone, other);
    expect(await other.data.api.gradeResult({ params: { id } })).toEqual(shown);
    expect([await phone.data.grades.get(id), phone.data.sync.status.value.unsent]).toEqual([shown, 0]);
  });

  test('keeps its corrections for a restored server, and forgets them once it is deleted', async () => {
    const [phone, other, user] = await twoPhones();
    const restore = await backUp(world.api, user);
    const { id, mark } = await homeworkOn(phone);
    await mark([0, 1], true);
    await restore();
    await syncAll(phone, other);
    expect((await other.data.api.gradeResult({ params: { id } })).score).toBe(2);

    await mark([2], true);
    await other.data.api.deleteCapture({ params: { id } });
    await syncAll(phone);
    expect(phone.data.sync.status.value.unsent).toBe(0);
  });

  test('passes a corrected reading, a key and its instruction to the question, under what was typed there', async () => {
    const [phone, other] = await twoPhones();
    const { id, add, reread } = await homeworkOn(phone);
    const [choice, sum, rounded] = [await add(0), await add(1), await add(2)];
    expect([choice.text, rounded.text]).toEqual([ITEMS[0]!.question, '得数保留一位小数\n\n50-26=']);
    expect(choice.numberBox).toEqual({ x: 0, y: 0, width: expect.closeTo(0.05), height: expect.closeTo(0.5) });
    expect(sum.numberBox).toBeNull();
    await phone.data.questions.edit(sum.id, { errorType: 'concept' });
    await reread(1, '45+39=', '74');
    await phone.data.grades.change(id, { kind: 'key', text: '1. B' });
    await syncAll(phone, other);
    expect(await other.data.questions.get([sum.id, choice.id])).toMatchObject([
      { text: '45+39=', myAnswer: '74', correctAnswer: '84', errorType: 'concept' },
      { correctAnswer: 'B', answerSource: 'key' },
    ]);
  });

  test('withdraws the question of an item that proves right, unless it was worked on, and Undo takes it all back', async () => {
    const phone = await world.phone(await world.user());
    const { id, items, add, mark } = await homeworkOn(phone);
    const [untouched, noted] = [await add(1), await add(2)];
    await phone.data.questions.edit(noted.id, { note: '退位' });
    const listed = () => phone.data.questions.all.value.map((question) => question.id);

    const { undo, ...counts } = await mark([0, 1, 2], true);
    expect([counts, listed()]).toEqual([{ withdrawn: 1, kept: 1 }, [noted.id]]);
    await phone.data.sync.now();
    await undo();
    await syncAll(phone);
    expect(listed()).toEqual([noted.id, untouched.id]);
    expect((await phone.data.api.gradeResult({ params: { id } })).items).toEqual(items);
  });

  test('takes back a "wrong again" when its item proves right', async () => {
    const phone = await world.phone(await world.user());
    const { id, items, mark } = await homeworkOn(phone);
    const earlier = await addQuestion(phone, '45+38=');
    const { questionId } = items[1]!;
    await redo(phone, earlier.id);
    await redo(phone, earlier.id, false, repeatAttemptId(questionId));
    await phone.data.localState.set(reviewKey(id), { repeats: { [questionId]: earlier.id } });
    await mark([1], true);
    expect((await questionOn(phone, earlier.id))!.streak).toBe(2);
  });

  test('has a photographed key read without any mark changing', async () => {
    const phone = await world.phone(await world.user());
    const { id, items } = await homeworkOn(phone);
    expect(await phone.data.grades.readKeyPhoto(id, phone.disk.temporary(JPEG))).toBe('1. B');
    expect(await phone.data.api.gradeResult({ params: { id } })).toMatchObject({ items, answerKey: null });
  });
});
