import { MAX } from '@notebook/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  applyAnswerKey,
  isSameQuestion,
  judge,
  mark,
  parseAnswerKey,
  similarQuestions,
  solve,
  stemOf,
  topicsOf,
} from '../src/index.ts';
import { ALL_EXAMPLES } from './examples.ts';
import { item } from './item.ts';
import { isClose, isTrue, numerically } from './oracle.ts';

const RUNS = { seed: 2027, numRuns: 1500 };

const PIECES = [
  ...'0123456789+-×÷/:^=<>≤≈()[]{}|√∛π%.,; \nxyaA□○…$\\_²½±米元分万',
  ...[
    '\\frac',
    '\\sqrt',
    '1/0',
    '00',
    '0.0',
    '999999999999',
    '厘米',
    '化简',
    '因式分解',
    '估算',
    '保留两位小数',
    '判断',
    'A.',
    ' B.',
    '或',
    'constructor',
    '一、',
    '读作',
    'a=b',
    'kJ',
  ],
];
const piece = fc.constantFrom(...PIECES);
const soup = fc.array(piece, { maxLength: 14 }).map((pieces) => pieces.join(''));
const edit = fc.tuple(fc.nat(), fc.nat(2), piece);
const edited = (text: string, [at, cut, insert]: [number, number, string]) =>
  text.slice(0, at % (text.length + 1)) + insert + text.slice((at % (text.length + 1)) + cut);
const damaged = fc
  .tuple(fc.constantFrom(...ALL_EXAMPLES), fc.array(edit, { maxLength: 2 }), fc.array(edit, { maxLength: 2 }))
  .map(
    ([{ question, answer }, inQuestion, inAnswer]) =>
      [inQuestion.reduce(edited, question), inAnswer.reduce(edited, answer)] as const,
  );

const whole = fc.integer({ min: 1, max: 40 });
const number = fc.oneof(
  whole.map(String),
  whole.map((tenths) => `${tenths / 10}`),
  fc.tuple(whole, whole).map(([top, bottom]) => `${top}/${bottom}`),
  whole.map((size) => `(-${size})`),
);
const { sum } = fc.letrec<{ sum: string; operand: string }>((tie) => ({
  sum: fc.tuple(tie('operand'), fc.constantFrom(...'+-×÷'), tie('operand')).map((parts) => parts.join('')),
  operand: fc.oneof(
    { maxDepth: 2 },
    number,
    number,
    tie('sum'),
    tie('sum').map((inner) => `(${inner})`),
    tie('sum').map((inner) => `(${inner})²`),
  ),
}));

function survives(question: string, answer: string) {
  const marking = mark({ question, answer, language: 'zh' });
  expect(marking.correct === null).toBe(marking.unscored !== null);
  expect(marking.expected.length).toBeLessThanOrEqual(MAX.answerLength);
  expect(marking.explanation.length).toBeLessThanOrEqual(MAX.textLength);
  expect(marking.expected + marking.explanation).not.toMatch(/undefined|NaN|Infinity|#|\[object/);
  if (marking.expected) expect(mark({ question, answer: marking.expected, language: 'en' }).correct).toBe(true);
  judge({ question: '', expected: question, given: answer });
  judge({ question, expected: answer, given: question });
  judge({ instruction: answer, question: '1+1=', expected: answer, given: question, subject: 'physics' });
  applyAnswerKey([item({ label: '1' })], parseAnswerKey(question), 'zh');
  topicsOf(question, 'zh');
  stemOf(question);
  expect(isSameQuestion(question, answer)).toBe(isSameQuestion(answer, question));
}

describe('any text', () => {
  it('is marked without an error, however it is garbled', () => {
    const texts = fc.oneof(fc.tuple(soup, soup), damaged, damaged, fc.tuple(fc.string({ unit: 'binary' }), soup));
    fc.assert(
      fc.property(texts, ([question, answer]) => survives(question, answer)),
      RUNS,
    );
  });

  it('yields similar questions or none, without an error', () => {
    const isBounded = ([question]: readonly [string, string]) =>
      similarQuestions(question, { count: 1, seed: 1, language: 'en' }).length <= 1;
    fc.assert(fc.property(damaged, isBounded), { ...RUNS, numRuns: RUNS.numRuns / 10 });
  });

  it.each([...PIECES, '9^', '1+', '(1分', '(本题', '\\frac{', '(x+y+1)', '1.A ', '1,', 'x=1\n', '填>'])(
    'is marked when it is %j over and over',
    (unit) => {
      for (const times of [40, 20_000]) survives(`${unit.repeat(times)}1`, `${unit.repeat(times)}2`);
    },
  );

  it('is marked when a few pieces repeat and then break off, which is what makes a pattern backtrack', () => {
    const unit = fc.array(piece, { minLength: 1, maxLength: 4 }).map((pieces) => pieces.join(''));
    const pumped = fc.tuple(soup, unit, piece).map(([start, each, end]) => start + each.repeat(40) + end);
    fc.assert(
      fc.property(pumped, (text) => survives(text, `${text}2`)),
      { ...RUNS, numRuns: RUNS.numRuns / 3 },
    );
  });

  it.each(['9^9^9', '(a+b+c+d)^99', '√99999999999999999999', '2^0.0000001', '99999999^99'])(
    'gives up on %s',
    (question) => {
      expect(solve(`计算 ${question}`, 'en')).toBeNull();
    },
  );
});

describe('random mathematics', () => {
  it('gets the value that floating point gives, on every line of the working', () => {
    const agrees = (text: string) => {
      const solution = solve(`${text}=`, 'en');
      fc.pre(solution?.kind === 'arithmetic');
      const lines = solution!.explanation.split('\n').filter((line) => line.startsWith('= '));
      for (const line of [`= ${solution!.answer}`, ...lines]) {
        expect(isClose(numerically(line.slice(2)), numerically(text)), line).toBe(true);
      }
    };
    fc.assert(fc.property(sum, agrees), { ...RUNS, numRuns: RUNS.numRuns / 3 });
  });

  it('solves a linear equation by steps that its root satisfies', () => {
    const holds = (a: number, b: number, c: number, d: string) => {
      fc.pre(a !== c);
      const { answer, explanation } = solve(`${a}(x-${b})=${c}x+${d}`, 'en')!;
      const x = numerically(answer.slice(2));
      for (const line of explanation.split('\n')) expect(isTrue(line.split(': ').at(-1)!, { x }), line).toBe(true);
    };
    fc.assert(fc.property(whole, whole, whole, number, holds), { ...RUNS, numRuns: RUNS.numRuns / 10 });
  });

  it('factorises what it expanded', () => {
    const returns = (a: number, b: number, c: number, d: number) => {
      const expanded = solve(`Expand (${a}x+${b})(${c}x-${d})`, 'en')!.answer;
      const factored = solve(`Factorise ${expanded}`, 'en')!.answer;
      expect(factored).toMatch(/^\d*\(.*\)\(.*\)$/);
      expect(isTrue(`${factored}=(${a}x+${b})(${c}x-${d})`, { x: 1.7 })).toBe(true);
    };
    fc.assert(fc.property(whole, whole, whole, whole, returns), { ...RUNS, numRuns: RUNS.numRuns / 10 });
  });
});
