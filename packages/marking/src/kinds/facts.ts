import { entriesOf } from '../answers/read-answer.ts';
import { allOf, blanksIn, type Verdict } from '../answers/setting.ts';
import { countOf, type Filling, type Topic } from '../facts/fact.ts';
import { LAWS } from '../facts/laws.ts';
import { PLACE_VALUE } from '../facts/place-value.ts';
import { QUANTITIES } from '../facts/quantities.ts';
import { attempt, giveUp } from '../maths/undecidable.ts';
import type { Problem, Say } from './problem.ts';

const LONGEST_SENTENCE = 120;
const FACTS = [...PLACE_VALUE, ...QUANTITIES, ...LAWS].map(
  ([pattern, fill]) => [new RegExp(`^(?:${pattern})$`), fill] as const,
);

/** A count may be written as a digit or a character. A place is wrong only if another place is named. */
function verdictOnEntry(expected: string, given: string): Verdict {
  const written = given.replace(/位$/, '');
  if (written === expected || countOf(written) === countOf(expected)) return 'right';
  const isSameKind = [
    /^(?:\d+(?:\.\d+)?|[两二三四五六七八九])$/,
    /^[个十百千万亿]+$/,
    /^[加乘]法(?:交换|结合|分配)律$/,
    /^[两二三四五六七八九百千万]$/,
  ].some((kind) => kind.test(expected) && kind.test(written));
  return isSameKind ? 'wrong' : 'unsure';
}

/**
 * A fill-in sentence about numbers, money, the clock or a rectangle. It is solved only if every clause is a known
 * fact or a calculation, which `calculate` is given as a question of its own.
 */
export function facts(stem: string, calculate: (clause: string) => Problem | null, say: Say): Problem | null {
  if (
    stem.length > LONGEST_SENTENCE ||
    /\d{10}|\d \d/.test(stem) ||
    !/[\u4e00-\u9fff]/.test(stem) ||
    !stem.includes('□')
  )
    return null;
  const topic: Topic = {};
  const fillings: Filling[] = [];
  for (const clause of stem
    .replace(/["\s]/g, '')
    .replaceAll('口', '□')
    .replace(/([^,])或/g, '$1,或')
    .replace(/,(?=这?里?[运应]用)/, '')
    .split(/[,;。]|\.(?!\d)/)
    .filter(Boolean)) {
    const [pattern, fill] = FACTS.find(([each]) => each.test(clause)) ?? [];
    let filling = pattern && attempt(() => fill!(pattern.exec(clause)!.slice(1), topic, say));
    if (!pattern && blanksIn(clause) === 1) {
      const problem = calculate(
        clause
          .replace(/^再(?=[加减乘除])/, topic.number ?? '?')
          .replace(/^(\d+[^\d□]{1,2})(?:是|等于)(?=□[^\d□]{1,2}$)/, '$1='),
      );
      topic.number = problem?.answer;
      filling =
        problem && /^[\d.]+$/.test(problem.answer)
          ? { entries: [problem.answer], step: attempt(problem.steps)?.join('\n') }
          : null;
    }
    if (!filling) return null;
    fillings.push(filling);
  }
  const entries = fillings.flatMap((filling) => filling.entries.map(String));
  if (entries.length === 0) return null;
  return {
    kind: 'facts',
    answer: entries.join(', '),
    steps: () => [
      ...new Set(fillings.flatMap(({ step }) => step || [])),
      say(`所以填：${entries.join('，')}`, `So the answer is ${entries.join(', ')}.`),
    ],
    judge: (given) =>
      allOf(
        entriesOf(given, entries.length)?.map((entry, index) => verdictOnEntry(entries[index]!, entry)) ?? ['unsure'],
      ),
    vary: () => giveUp('a fact has no variants'),
  };
}
