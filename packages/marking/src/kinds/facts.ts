import { entriesOf } from '../answers/read-answer.ts';
import { allOf, blanksIn, type Verdict } from '../answers/setting.ts';
import { CLOCK } from '../facts/clock.ts';
import { countOf, type Filling, type Topic } from '../facts/fact.ts';
import { FACTORS } from '../facts/factors.ts';
import { HIDDEN_DIGIT } from '../facts/hidden-digit.ts';
import { LAWS } from '../facts/laws.ts';
import { MONEY } from '../facts/money.ts';
import { NOTATIONS } from '../facts/notations.ts';
import { NAMES_A_SUM, PLACE_VALUE } from '../facts/place-value.ts';
import { RECTANGLES } from '../facts/rectangles.ts';
import { TRIANGLES } from '../facts/triangles.ts';
import { attempt, giveUp } from '../maths/undecidable.ts';
import type { Problem, Say } from '../problem.ts';
import { BEFORE_RESULT } from '../text/phrases.ts';

const LONGEST_SENTENCE = 120;
const FACTS = [
  ...PLACE_VALUE,
  ...NOTATIONS,
  ...FACTORS,
  ...HIDDEN_DIGIT,
  ...LAWS,
  ...RECTANGLES,
  ...TRIANGLES,
  ...MONEY,
  ...CLOCK,
].map(([pattern, fill]) => [new RegExp(`^(?:${pattern})$`), fill] as const);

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

type Calculate = (clause: string) => Problem | null;

function byFact(clause: string, topic: Topic, say: Say): Filling | null {
  for (const [pattern, fill] of FACTS) {
    const found = pattern.exec(clause);
    const filling = found && attempt(() => fill(found.slice(1), topic, say));
    if (filling) return filling;
  }
  return null;
}

function byCalculation(clause: string, topic: Topic, calculate: Calculate): Filling | null {
  const question = clause
    .replace(/^再(?=[加减乘除])/, topic.number ?? '?')
    .replace(/^(\d+[^\d□]{1,2})(?:是|等于)(?=□[^\d□]{1,2}$)/, '$1=');
  const problem = blanksIn(clause) === 1 ? calculate(question) : null;
  if (!problem || !/^[\d.]+$/.test(problem.answer)) return null;
  topic.number = problem.answer;
  return { entries: [problem.answer], step: attempt(problem.steps)?.join('\n') };
}

/**
 * A sentence about numbers, money, a clock or a shape. It is solved only if every clause is a known fact or a
 * calculation, which `calculate` is given as a question of its own.
 */
export function facts(stem: string, calculate: Calculate, say: Say): Problem | null {
  if (stem.length > LONGEST_SENTENCE || /\d{13}|\d[ ,]\d/.test(stem) || !/[\u4e00-\u9fff]/.test(stem)) return null;
  const topic: Topic = {};
  const fillings = stem
    .replace(/["\s]/g, '')
    .replace(/口|多少\??/g, '□')
    .replace(/([^,])或/g, '$1,或')
    .replace(/(?<=个[十百千万]),(?=.{1,3}个[一十百千万])/g, '、')
    .replace(BEFORE_RESULT, '')
    .replace(NAMES_A_SUM, '$1的')
    .split(/[,;。]|\.(?!\d)/)
    .filter(Boolean)
    .map((clause) => byFact(clause, topic, say) ?? byCalculation(clause, topic, calculate));
  if (!fillings.every((filling) => filling !== null)) return null;
  const entries = fillings.flatMap((filling) => filling.entries.map(String));
  const judges = fillings.flatMap(({ entries, judge }) =>
    entries.map((entry) => judge ?? ((given: string) => verdictOnEntry(String(entry), given))),
  );
  if (entries.length === 0) return null;
  return {
    kind: 'facts',
    answer: entries.join(', '),
    steps: () => [
      ...new Set(fillings.flatMap(({ step }) => step || [])),
      say(`所以填：${entries.join('，')}`, `So the answer is ${entries.join(', ')}.`),
    ],
    judge(given) {
      const stated = entries.length === 1 ? [given] : entriesOf(given, entries.length);
      return stated ? allOf(stated.map((entry, index) => judges[index]!(entry))) : 'unsure';
    },
    vary: () => giveUp('a fact has no variants'),
  };
}

/** A problem's steps, without the one that says what to fill in. */
export const reasonsOf = ({ kind, steps }: Problem): string[] => (kind === 'facts' ? steps().slice(0, -1) : steps());
