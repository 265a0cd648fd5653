import { addDays, foldProgress } from '@notebook/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packHistory } from '../../src/data/store/history.ts';
import { filterOf, NO_CHIPS } from '../../src/features/notebook/filters.ts';
import { comingUp, masteryOverTime, repeatedSlips } from '../../src/features/weak-points/tallies.ts';

const TODAY = '2027-03-01';

/** Redone every third day from the day it was saved. */
function question(id: string, ageDays: number, verdicts: boolean[] = [], slip: string | null = null) {
  const createdOn = addDays(TODAY, -ageDays);
  const attempts = verdicts.map((correct, order) => {
    const answeredOn = addDays(createdOn, Math.min(ageDays, 3 * order));
    return { id: String(order), questionId: id, answeredAt: answeredOn, answeredOn, correct, typedAnswer: null };
  });
  return { id, createdOn, slip, attempts, history: packHistory(attempts), ...foldProgress(createdOn, attempts) };
}

test('each day of the mastery chart agrees with the schedule as it stood on that day', () => {
  const notebooks = fc.array(fc.tuple(fc.nat(400), fc.array(fc.boolean(), { maxLength: 9 })));
  const agrees = fc.property(notebooks, (drawn) => {
    const questions = drawn.map(([ageDays, verdicts], at) => question(String(at), ageDays, verdicts));
    const columns = masteryOverTime(questions, TODAY);
    expect(columns.at(-1)!.key).toBe(TODAY);
    for (const { key: day, counts } of columns) {
      const expected = { new: 0, learning: 0, mastered: 0 };
      for (const { createdOn, attempts } of questions.filter(({ createdOn }) => createdOn <= day)) {
        const made = attempts.filter(({ answeredOn }) => answeredOn <= day);
        expected[foldProgress(createdOn, made).mastery] += 1;
      }
      expect(counts).toEqual(expected);
    }
  });
  fc.assert(agrees, { seed: 7 });
});

test('a slip is charted from its second time, and its bar redoes what is not yet mastered', () => {
  const mastered = [true, true, true];
  const slips = repeatedSlips([
    question('a', 9, mastered, 'wrong-sign'),
    question('b', 9, mastered, 'wrong-sign'),
    question('c', 9, mastered, 'missed-carry'),
    question('d', 9, [false], 'missed-carry'),
    question('e', 9, [], 'unit-rate'),
    question('f', 9),
    question('g', 9),
  ]);
  expect(slips).toMatchObject([
    { key: 'missed-carry', total: 2, redoIds: ['d'] },
    { key: 'wrong-sign', total: 2, redoIds: ['a', 'b'] },
  ]);
});

test('what is overdue comes up today', () => {
  const questions = [
    question('late', 5),
    question('new', 0),
    question('once', 0, [true]),
    question('twice', 0, [true, true]),
  ];
  expect(comingUp(questions, TODAY).map(({ redoIds }) => redoIds)).toEqual([
    ['late', 'new'],
    ['once'],
    [],
    ['twice'],
    [],
    [],
  ]);
});

test('the date chip counts today as one of its days, and its last two periods meet', () => {
  expect(filterOf(NO_CHIPS, '  ', TODAY)).toEqual({});
  expect(filterOf({ ...NO_CHIPS, period: 'week' }, '', TODAY)).toEqual({ savedFrom: '2027-02-23' });
  const { savedFrom } = filterOf({ ...NO_CHIPS, period: 'term' }, '', TODAY);
  expect(filterOf({ ...NO_CHIPS, period: 'earlier' }, '', TODAY)).toEqual({ savedTo: addDays(savedFrom!, -1) });
});
