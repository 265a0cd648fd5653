import type { Verdict } from '../answers/setting.ts';
import { giveUp } from '../maths/undecidable.ts';
import type { Check, Problem, Say } from '../problem.ts';
import type { Question } from '../text/read-question.ts';
import { reasonsOf } from './facts.ts';
import { checkComparison } from './sifting.ts';
import { checkSides } from './three-sides.ts';

const LONGEST_CLAIM = 120;
/** What a sentence may state that another asks for: a reading, a law, a number, a count or a place. */
const STATED =
  /(?<=读作)[^,]+|[加乘]法..律|(?<![\d个])-?\d+(?:[./:]\d+)?|[一二两三四五六七八九](?=位数|个[0零])|[个十百千万亿]+(?=位上?$)|[锐直钝]角(?=三角形$)/g;

/** Solves a sentence with one blank, and judges what is put in it. */
export type Fill = (sentence: string, entry: string) => { problem: Problem; verdict: Verdict } | null;

/** Asks for the last thing that a claim states, and compares. */
function checkByAsking(claim: string, fill: Fill): Check | null {
  const stated = [...claim.matchAll(STATED)].at(-1);
  const asked = stated ? `${claim.slice(0, stated.index)}□${claim.slice(stated.index + stated[0].length)}` : '';
  // 6的因数有□ asks for them all, but a claim may name just one.
  const filled = stated && !asked.endsWith('有□') && fill(asked, stated[0]);
  if (!filled || filled.verdict === 'unsure') return null;
  return { isTrue: filled.verdict === 'right', steps: reasonsOf(filled.problem) };
}

/** A sentence to be called true or false. */
export function claim({ text, demands }: Question, fill: Fill, say: Say): Problem | null {
  if (!demands.trueOrFalse || text.length > LONGEST_CLAIM) return null;
  const words = text.replace(/^□|[。.…\s]*□?[。.\s]*$/g, '').trim();
  // Whether a percentage may stand somewhere is a matter of convention.
  if (!/[\u4e00-\u9fff]/.test(words) || /[□%]/.test(words)) return null;
  const check = checkComparison(words) ?? checkSides(words) ?? checkByAsking(words, fill);
  if (!check) return null;
  return {
    kind: 'true-false',
    answer: check.isTrue ? say('对', 'True') : say('错', 'False'),
    steps: () => [
      ...check.steps,
      check.isTrue ? say('所以这句话是对的。', 'So it is true.') : say('所以这句话是错的。', 'So it is false.'),
    ],
    vary: () => giveUp('a sentence has no variants'),
  };
}
