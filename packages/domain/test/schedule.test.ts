import { expect, test } from 'vitest';
import { afterAttempt, dayIn, dueQuestions, firstProgress } from '../src/index.ts';

test('right redos come back after 1, 3, 7 and then always 14 days, and a wrong one starts over', () => {
  let progress = firstProgress('2028-02-27');
  const steps = [true, true, true, true, true, false, true].map((correct) => {
    progress = afterAttempt(progress, { correct, answeredOn: progress.nextDue });
    return `${progress.nextDue} ${progress.mastery}`;
  });
  expect(steps).toEqual([
    '2028-02-28 learning',
    '2028-03-02 learning',
    '2028-03-09 mastered',
    '2028-03-23 mastered',
    '2028-04-06 mastered',
    '2028-04-07 learning',
    '2028-04-08 learning',
  ]);
});

test.each([
  ['a second before midnight', 'Asia/Shanghai', 0, '2027-12-31T23:59:59+08:00', '2028-01-01T00:00+08:00'],
  ['at midnight', 'Asia/Shanghai', 0, '2028-01-01T00:00+08:00', '2028-01-02T00:00+08:00'],
  ['on a day of 25 hours', 'America/New_York', 0, '2027-11-07T00:30-04:00', '2027-11-08T00:00-05:00'],
  ['before a day of 23 hours', 'America/New_York', 1, '2027-03-13T23:30-05:00', '2027-03-16T00:00-04:00'],
  ['two weeks before summer time', 'Europe/London', 3, '2027-03-20T23:30Z', '2027-04-03T00:00+01:00'],
])('a redo %s falls due as its day begins, and no sooner', (_, zone, streak, answeredAt, dueAt) => {
  const before = { mastery: 'learning', streak, nextDue: '2027-01-01' } as const;
  const progress = afterAttempt(before, { correct: true, answeredOn: dayIn(zone, Date.parse(answeredAt)) });
  const dueCounts = [-1, 0].map((ms) => dueQuestions([progress], dayIn(zone, Date.parse(dueAt) + ms)).length);
  expect(dueCounts).toEqual([0, 1]);
});
