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
  /(?<=读作)[^,]+|[加乘]法..律|(?<![\d./个])-?\d+(?:[./:]\d+)?|[一二两三四五六七八九](?=位数|个[0零])|[个十百千万亿]+(?=位上?$)|[锐直钝]角(?=三角形$)/g;

/** Claims that say more, or less, than the answer to their question. */
const UNLIKE_THEIR_QUESTION = [
  // 6的因数有□ asks for them all, but a claim may name just one.
  /有[\d./]+$/,
  // 5比4多1/4 is a share of 4, not a difference.
  /比.*\//,
  // 24时是0时 names times of day.
  /^\d+时\D+\d+时$/,
  // A letter may stand for 0.
  /[÷/].*[a-z]|[a-z]\)?\^\(?[-0]/i,
  // Teachers differ over a solution that is stated without its x=.
  /的[解根](?![是为]x=)/,
];
/** A quotient may be meant without its remainder, and 350里面有5个十 of one digit. */
const MAY_BE_PARTIAL = /里面?有|除以|÷.*[是为得于][\d.]+$/;

/** Solves a sentence with one blank, and judges what is put in it. */
export type Fill = (sentence: string, entry: string) => { problem: Problem; verdict: Verdict } | null;

/** Asks for the last thing that a claim states, and compares. */
function checkByAsking(claim: string, fill: Fill): Check | null {
  const stated = [...claim.matchAll(STATED)].at(-1);
  if (!stated || UNLIKE_THEIR_QUESTION.some((words) => words.test(claim))) return null;
  const filled = fill(`${claim.slice(0, stated.index)}□${claim.slice(stated.index + stated[0].length)}`, stated[0]);
  if (!filled || filled.verdict === 'unsure' || (filled.verdict === 'wrong' && MAY_BE_PARTIAL.test(claim))) return null;
  return { isTrue: filled.verdict === 'right', steps: reasonsOf(filled.problem) };
}

/** A sentence to be called true or false. */
export function claim({ text, demands }: Question, fill: Fill, say: Say): Problem | null {
  if (!demands.trueOrFalse || text.length > LONGEST_CLAIM) return null;
  // Dots after a decimal may be its digits going on.
  if (/\.\d+ ?(?:…|\.\.)/.test(text)) return null;
  const words = text.replace(/^□|[。.…\s]*(?:□[。.\s]*)?$/g, '').trim();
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
