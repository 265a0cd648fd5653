import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { judge, type Kind, similarQuestions, solve } from '../src/index.ts';
import { ALL_EXAMPLES } from './examples.ts';
import { inBaseUnits, isClose, isTrue, numerically } from './oracle.ts';

const like = (question: string, seed = 1, count = 5) => similarQuestions(question, { count, seed, language: 'en' });

const ANYWHERE = { a: 1.3, b: -0.7, x: 2.9, y: 0.4 };
const GRID = Array.from({ length: 81 }, (_, index) => index / 2 - 20);
const valuesIn = (answer: string) =>
  answer.split(', ').map((root) => [root[0]!, numerically(root.split('=').at(-1)!)] as const);

function withAnswer(maths: string, answer: string) {
  const entries = answer.split(/, | R /);
  return maths.replace(/\( {2}\)|\(\\quad\)|○|(?<==)$/g, () => entries.shift()!);
}

type Check = (maths: string, answer: string, instruction: string) => boolean;
const fits: Check = (maths, answer) =>
  withAnswer(maths, answer)
    .split(', ')
    .every((part) => isTrue(part));
const solves: Check = (maths, answer) =>
  maths.split(', ').every((part) => isTrue(part, Object.fromEntries(valuesIn(answer))));
const isIdentical: Check = (maths, answer) => isTrue(`${maths}=${answer}`, ANYWHERE);

const CHECKS: Record<Exclude<Kind, 'choice'>, Check> = {
  arithmetic: fits,
  'number-form': fits,
  comparison: fits,
  operators: fits,
  blank: fits,
  conversion: fits,
  several: fits,
  linear: solves,
  system: solves,
  expansion: isIdentical,
  factoring: isIdentical,
  ratio: isIdentical,
  remainder(maths, answer) {
    const [a, b, q, r] = withAnswer(maths, answer).match(/\d+/g)!.map(Number);
    return q === Math.floor(a! / b!) && r === a! % b!;
  },
  rounding(maths, answer, instruction) {
    const exact = numerically(maths.split('≈')[0]!) / (maths.includes('万') ? 1e4 : 1);
    const step = instruction.includes('hundred') ? 100 : 10 ** -Number(/\d/.exec(instruction)?.[0] ?? 0);
    return isClose(Math.round(exact / step + 1e-9) * step, Number(answer));
  },
  estimate: (maths, answer) => Math.abs(Number(answer) / numerically(inBaseUnits(maths.slice(0, -1))) - 1) < 0.35,
  extreme: (maths, answer) => isTrue(withAnswer(maths, answer)) && !isTrue(withAnswer(maths, `${Number(answer) + 1}`)),
  quadratic: (maths, answer) =>
    answer === 'no real roots'
      ? GRID.every((x) => isTrue(maths.replace('=', '>'), { x }))
      : valuesIn(answer).every(([, x]) => isTrue(maths, { x })),
  inequality: (maths, answer) =>
    GRID.every((x) => isTrue(answer, { x }) === maths.split(', ').every((part) => isTrue(part, { x }))),
  substitution(maths, answer) {
    const parts = withAnswer(maths, answer).split(', ');
    return isTrue(parts.pop()!, Object.fromEntries(valuesIn(parts.join(', '))));
  },
  'true-false': (maths, answer) => isTrue(maths.replace('(  )', '')) === (answer === 'True'),
};

const VARIABLE_EXAMPLES = ALL_EXAMPLES.filter(({ kind }) => kind !== 'facts');

describe('similarQuestions', () => {
  it.each(VARIABLE_EXAMPLES)(
    'makes questions like $question whose answers independent arithmetic confirms',
    (original) => {
      const confirms = (seed: number) => {
        const made = like(original.question, seed, 3);
        expect(new Set(made.map(({ question }) => question)).size).toBe(3);
        for (const { question, answer, explanation } of made) {
          const { kind } = solve(question, 'en')!;
          const [maths, instruction = ''] = question.split(': ').reverse();
          if (original.kind !== 'choice') expect(kind).toBe(original.kind);
          expect(CHECKS[kind as keyof typeof CHECKS](maths!, answer, instruction), `${question} → ${answer}`).toBe(
            true,
          );
          expect(judge({ question, expected: answer, given: answer })).toBe('right');
          expect(explanation).not.toBe('');
        }
      };
      fc.assert(fc.property(fc.integer(), confirms), { seed: 7, numRuns: 3, endOnFailure: true });
    },
  );

  it.each(VARIABLE_EXAMPLES)('words questions like $question in Chinese too', ({ question }) => {
    expect(similarQuestions(question, { count: 1, seed: 2, language: 'zh' })).toHaveLength(1);
  });

  it('keeps the carry, and keeps a sum within 100', () => {
    for (const { question, answer } of like('36+27=', 3, 20)) {
      const [a, b] = question.match(/\d+/g)!.map(Number);
      expect((a! % 10) + (b! % 10)).toBeGreaterThan(9);
      expect(answer).toMatch(/^\d\d$/);
    }
  });

  it('keeps a borrow across a zero', () => {
    for (const { question } of like('503-278=')) {
      expect(question).toMatch(/^\d0\d-\d{3}=$/);
      expect(Number(question[2])).toBeLessThan(Number(question[6]));
    }
  });

  it('keeps denominators unlike when they were unlike', () => {
    for (const { question } of like('1/2+1/4=', 1, 10)) expect(question).not.toMatch(/\}\{(\d+)\}.*\}\{\1\}/);
  });

  it('keeps the sides of a comparison close enough to need working out', () => {
    for (const { question } of like('45+8○60-9')) {
      const [left, right] = question
        .split(': ')[1]!
        .split('○')
        .map((side) => numerically(side));
      expect(Math.abs(left! / right! - 1)).toBeLessThan(0.25);
    }
  });

  it('keeps the shape of an equation and a whole root', () => {
    for (const { question, answer } of like('2x+3=11'))
      expect(`${question} ${answer}`).toMatch(/^Solve: \dx\+\d=\d+ x=\d$/);
  });

  it('repeats for a seed and differs between seeds', () => {
    expect(like('234×56', 1)).toEqual(like('234×56', 1));
    expect(like('234×56', 1)).not.toEqual(like('234×56', 2));
  });

  it('makes none for a question that it cannot solve', () => {
    expect(like('Why is the sky blue?')).toEqual([]);
  });
});
