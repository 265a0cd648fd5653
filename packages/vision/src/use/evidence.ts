import type { Marking } from '@notebook/marking';
import { isLegible } from '../assemble/answers/answer.ts';
import type { Answer, Feedback, Part } from '../assemble/types.ts';
import { cheapest, sum } from '../lists.ts';
import type { Candidate } from '../read/writing/pool.ts';
import { digitsOf, type Hand, leaningTo } from './own-hand.ts';

/** The odds of any answer being right, before it is read. */
const ODDS_ON_RIGHT = 6;
/** How the marker's verdict moves those odds. A tick is seldom imagined; a cross may be a note, or a neighbour's. */
const MARKER = { right: 15, wrong: 1 / 3 };
/** The odds that each verdict needs. */
const ENOUGH = { tick: 15, cross: 8 };

/** What some hands write alike. Two digits that touch may pass for one, and one that falls apart for two. */
const ALIKE = '0/6 0/8 0/9 1/2 1/4 1/6 1/7 2/3 2/7 3/5 4/6 4/7 4/9 5/6 5/8 6/8 7/9 8/9 01/9 10/6 11/4 13/8'.split(' ');
export const areAlike = (pair: readonly string[]): boolean => ALIKE.includes(pair.toSorted().join('/'));

/** How often one digit is read for another with no trace: as for left-out writers, with a margin on the first. */
const SWAPPED = { alike: 6e-4, unlike: 5e-5 };
/** How many times likelier such faults are in an unsure reading. */
export const shakinessOf = ({ probability }: Candidate): number => 1 + 20 * (1 - probability);

export type MarkAs = (question: string, answer: string) => Marking;

/** One thing that the page may say. */
interface Version {
  question: Candidate;
  answer: Candidate;
  marking: Marking;
}

/** What is left of two texts without their common start and end. */
function differenceOf(a: string, b: string): [string, string] {
  let [start, end] = [0, 0];
  while (start < a.length && a[start] === b[start]) start++;
  while (start + end < Math.min(a.length, b.length) && a.at(-1 - end) === b.at(-1 - end)) end++;
  return [a.slice(start, a.length - end), b.slice(start, b.length - end)];
}

/** The chance that a pupil who goes wrong writes just this. */
function chanceOfSlip({ answer: { text: answer }, marking: { expected, slip } }: Version): number {
  const [seen, meant] = differenceOf(answer, expected);
  if (!/\d/.test(answer)) return answer.length === 1 ? 0.4 : 0.05;
  if (slip && slip !== 'wrong-line') return 0.1;
  const { length } = digitsOf(answer);
  // A digit that a pupil gets wrong is mostly out by one or two, and one that we misread by anything.
  if (/^\d,\d$/.test(`${seen},${meant}`)) return ((+seen - +meant + 12) % 10 < 5 ? 0.15 : 0.05) / Math.min(4, length);
  const isNear =
    !expected || seen.length + meant.length === 1 || Math.abs(Number(answer) / Number(expected) - 1) < 0.25;
  return isNear ? 0.02 : 0.3 * 0.15 ** Math.max(1, digitsOf(answer.includes(',') ? seen : answer).length);
}

/** The chance that the right answer is written, and that we read this instead with no trace of it in any look. */
function chanceOfFault(version: Version): number {
  const texts = [version.answer.text, version.marking.expected] as const;
  const [seen, meant] = differenceOf(...texts);
  const digits = texts.map(digitsOf) as [string, string];
  if (!texts[1]) return 2e-4;
  if (!digits[0]) return 2e-3;
  // A digit's cap is drawn lightly or runs into what follows. Without it, every reader sees a 3 for a 5 and a 1 for a 7.
  if (['3/5', '1/7'].includes(`${seen}/${meant}`)) return 0.01;
  // Zeros in a row grow small and run together.
  if (texts[1].endsWith('00') && texts[1] === `${texts[0]}0`) return 0.004;
  if (areAlike([seen, meant])) return SWAPPED.alike;
  // A fraction's digits are small and run into its bar, so there any two are alike.
  if (seen.length === 1 && meant.length === 1) return texts[0].includes('/') ? SWAPPED.alike : SWAPPED.unlike;
  // No reader can doubt ink that it was never shown: a digit, a point, a minus sign or half a fraction.
  const isPiece = seen.includes('/')
    ? digits[0] === digits[1]
    : meant.includes('/') || digits[1].includes(digits[0]) || differenceOf(...digits).includes('');
  if (!isPiece) return (meant.includes('/') || seen.includes('/') ? 0.01 : 0.002) * chanceOfSlip(version);
  return /[.…/]/.test(meant) && !/[.…/]/.test(seen) ? 0.01 : 1.2e-3;
}

/** The comparison may side with one blind look against the others, but never says by itself what was written. */
function wasRead({ question, answer }: Version, part: Part): boolean {
  // Many answers pass for an estimate, so one does not confirm that an estimate was asked for.
  if (question.text.includes('≈') && question.probability < 0.9) return false;
  const wasChosen = answer === part.answer || !!answer.isPreferred;
  return question.isPreferred !== false && wasChosen && answer.probability >= 0.05;
}

/**
 * Weighs all that a part may say: how likely each version is to be seen if the page holds it, and how likely a pupil
 * is to write it. It gives the version that decides the verdict, or null if the odds are too short either way.
 */
export function decide(part: Part & { answer: Answer }, markAs: MarkAs, hand: Hand): Version | null {
  const { answer, feedback } = part;
  function versionOf(question: Candidate, written: Candidate): Version {
    return { question, answer: written, marking: markAs(question.text, written.text) };
  }
  const chanceOf = (version: Version): number =>
    (version.question === part ? 1 : version.question.probability) * version.answer.probability;
  const asRead = versionOf(part, answer);
  const { correct, expected } = asRead.marking;
  const isOpen = correct ? !isLegible(answer) : correct === false || expected;
  const rivals = isOpen ? answer.alternatives.filter(({ probability }) => probability > 1e-5) : [];
  const versions = [asRead, ...rivals.map((rival) => versionOf(part, rival))];
  const misprinted = correct === false || !expected ? part.alternatives.map((other) => versionOf(other, answer)) : [];
  // A word problem has no known answer, so there it is enough that the pupil's own sums hold.
  const isWordProblem = correct === false && !expected;
  const rights = [...versions, ...misprinted].filter(({ marking }) => marking.correct ?? isWordProblem);
  const wrongs = versions.filter(({ marking }) => marking.correct === false);

  const prior = ODDS_ON_RIGHT * (feedback.verdict ? MARKER[feedback.verdict] : 1);
  // The pupil's hand bears on a misread answer, and not on a misread question.
  const leaning = leaningTo(expected, answer, hand);
  const seenRight = sum(rights, (version) => chanceOf(version) * (version.question === part ? leaning : 1));
  const unjudged = Math.max(0, 1 - sum([...rights, ...wrongs], chanceOf));
  const anyWrong = sum(wrongs, (version) => chanceOf(version) * chanceOfSlip(version)) + 0.03 * unjudged;
  const right = cheapest(rights, (version) => (version.marking.correct ? -chanceOf(version) : Infinity));
  if (right && wasRead(right, part) && prior * seenRight >= ENOUGH.tick * anyWrong) return right;

  if (correct !== false || !isLegible(answer) || !answer.isAccountedFor || feedback.verdict === 'right') return null;
  const slip = chanceOfSlip(asRead);
  const unseenRight = leaning * shakinessOf(answer) * chanceOfFault(asRead) + (1 - part.probability) ** 3 * slip;
  return slip * answer.probability >= ENOUGH.cross * prior * (seenRight + unseenRight) ? asRead : null;
}

/** Whether an answer that calculation cannot judge is too unsure for a key to cross it later. */
export function mayBeMisread(answer: Answer, { verdict }: Feedback): boolean {
  // The recogniser is as sure of handwritten Chinese when it is wrong as when it is right.
  const enough = verdict === 'wrong' ? 0.85 : /\p{Script=Han}/u.test(answer.text) ? Infinity : 0.95;
  return verdict === 'right' || !answer.isAccountedFor || answer.probability < enough;
}
