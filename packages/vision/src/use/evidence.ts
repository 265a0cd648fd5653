import type { Marking } from '@notebook/marking';
import { LEGIBLE } from '../assemble/answers/answer.ts';
import type { Answer, Part } from '../assemble/types.ts';
import { cheapest, sum } from '../lists.ts';

/** The odds of any answer being right, before it is read. */
const ODDS_ON_RIGHT = 6;
/** How the marker's verdict moves those odds. A tick is seldom imagined; a cross may be a note, or a neighbour's. */
const MARKER = { right: 20, wrong: 1 / 5 };
/** The odds that each verdict needs. */
const ENOUGH = { tick: 15, cross: 8 };
/** The comparison may choose among what the readers saw, but a reading less likely than this they hardly saw. */
const PLAUSIBLE = 0.05;
/** How much likelier a fault of ours is where some ink is not accounted for. */
const UNACCOUNTED = 25;

/** Digits that some hands write alike. */
const ALIKE = ['06', '08', '09', '16', '17', '23', '27', '35', '37', '38', '47', '49', '58', '79'];

/** One thing that the page may say. */
export interface Version {
  question: string;
  answer: string;
  probability: number;
  marking: Marking;
}

/** What is left of two texts without their common start and end. */
function differenceOf(a: string, b: string): [string, string] {
  let [start, end] = [0, 0];
  while (start < a.length && a[start] === b[start]) start++;
  while (start + end < Math.min(a.length, b.length) && a.at(-1 - end) === b.at(-1 - end)) end++;
  return [a.slice(start, a.length - end), b.slice(start, b.length - end)];
}

const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** The chance that a pupil who goes wrong writes just this. */
function chanceOfSlip({ answer, marking: { expected, slip } }: Version): number {
  const [seen, meant] = differenceOf(answer, expected);
  if (!/\d/.test(answer)) return 0.4;
  if (slip && slip !== 'wrong-line') return 0.1;
  const { length } = digitsOf(answer);
  if (seen.length === 1 && meant.length === 1) return 0.1 / Math.min(4, length);
  const isNear =
    !expected || seen.length + meant.length === 1 || Math.abs(Number(answer) / Number(expected) - 1) < 0.25;
  return isNear ? 0.02 : 0.3 * 0.15 ** Math.max(1, digitsOf(answer.includes(',') ? seen : answer).length);
}

/** The chance that the right answer is written, and that we read this instead with no trace of it in any look. */
function chanceOfFault(version: Version): number {
  const { answer, marking } = version;
  const [seen, meant] = differenceOf(answer, marking.expected);
  const digits = [answer, marking.expected].map(digitsOf) as [string, string];
  if (!marking.expected) return 0.01 * chanceOfSlip(version);
  if (seen.length === 1 && meant.length === 1) return ALIKE.includes([seen, meant].sort().join('')) ? 6e-4 : 5e-5;
  // No reader can doubt ink that it was never shown: a digit, a point, a minus sign or half a fraction.
  const isPiece = seen.includes('/')
    ? digits[0] === digits[1]
    : meant.includes('/') || digits[1].includes(digits[0]) || differenceOf(...digits).includes('');
  if (!isPiece) return (meant.includes('/') || seen.includes('/') ? 0.01 : 0.002) * chanceOfSlip(version);
  return /[.…/]/.test(meant) && !/[.…/]/.test(seen) ? 0.01 : 1.2e-3;
}

/**
 * Weighs all that a part may say: how likely each version is to be seen if the page holds it, and how likely a pupil
 * is to write it. It gives the version that decides the verdict, or null if the odds are too short either way.
 */
export function weigh(
  part: Part & { answer: Answer },
  markAs: (question: string, answer: string) => Marking,
): Version | null {
  const { answer, feedback } = part;
  const versionOf = (question: string, written: string, probability: number): Version => ({
    ...{ question, answer: written, probability },
    marking: markAs(question, written),
  });
  const asRead = versionOf(part.text, answer.text, answer.probability);
  const isConfirmed = asRead.marking.correct && answer.probability >= LEGIBLE;
  const isJudged = asRead.marking.expected || asRead.marking.correct !== null;
  const rivals = isConfirmed || !isJudged ? [] : answer.alternatives.filter(({ probability }) => probability > 1e-5);
  const versions = [asRead, ...rivals.map(({ text, probability }) => versionOf(part.text, text, probability))];
  const misprinted = (asRead.marking.correct === false || !isJudged ? part.alternatives : []).map(
    ({ text, probability }) => versionOf(text, answer.text, probability * answer.probability),
  );
  // A word problem has no known answer, so there it is enough that the pupil's own sums hold.
  const rights = [...versions, ...misprinted].filter(
    ({ marking }) => marking.correct ?? (isJudged && !asRead.marking.expected),
  );
  const wrongs = versions.filter(({ marking }) => marking.correct === false);

  const prior = ODDS_ON_RIGHT * (feedback.verdict ? MARKER[feedback.verdict] : 1);
  const seenRight = sum(rights, ({ probability }) => probability);
  const seenWrong = sum(wrongs, (version) => version.probability * chanceOfSlip(version));
  const unjudged = Math.max(0, 1 - seenRight - sum(wrongs, ({ probability }) => probability));
  const right = cheapest(rights, ({ probability, marking }) => (marking.correct ? -probability : Infinity));
  // Many answers pass for an estimate, so one does not confirm that an estimate was asked for.
  const mayBeExact = right?.question.includes('≈') && (right.question !== part.text || part.probability < 0.9);
  const seen = [answer, ...rivals.filter(({ isPreferred }) => isPreferred)].find(({ text }) => text === right?.answer);
  const isSeen = right && seen && seen.probability >= PLAUSIBLE;
  if (isSeen && !mayBeExact && prior * seenRight >= ENOUGH.tick * (seenWrong + 0.03 * unjudged)) return right;

  if (asRead.marking.correct !== false || answer.probability < LEGIBLE) return null;
  const shakiness = (answer.isAccountedFor ? 1 : UNACCOUNTED) * (1 + 20 * (1 - answer.probability));
  const slip = chanceOfSlip(asRead);
  const unseenRight = shakiness * chanceOfFault(asRead) + (1 - part.probability) ** 3 * slip;
  return slip * answer.probability >= ENOUGH.cross * prior * (seenRight + unseenRight) ? asRead : null;
}

/** Whether an answer that calculation cannot judge is too unsure for a key to cross it later. */
export function mayBeMisread({ answer, feedback }: Part): boolean {
  return feedback.verdict === 'right' || answer!.probability < (feedback.verdict === 'wrong' ? LEGIBLE : 0.95);
}
