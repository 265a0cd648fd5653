import { LEGIBLE } from '../assemble/answers/answer.ts';
import type { Answer, Part } from '../assemble/types.ts';

/** A blind reading that equals the calculated answer confirms itself and its question. */
const ENOUGH_FOR_TICK = 0.05;
/** No reader can doubt ink that it was never shown, so a right answer with a piece missing needs the surest reading. */
const ENOUGH_FOR_CROSS = { piece: 0.95, other: 0.85 };
/** Most answers are right, so even this slight a chance that the right one is written forbids a cross. */
const CONCEIVABLE = 0.005;

/** For each character as read, the others that it may really be. */
export type Lookalikes = ReadonlyMap<string, readonly string[]>;

/** Print that both of its readers agree on is at least this likely. */
const UNDISPUTED = 0.9;

const BLURRED_SIGNS: Lookalikes = new Map([
  ['+', ['÷']],
  ['-', ['÷']],
  ['÷', ['+']],
]);

/** A confirmed 7 that was nearly read as a 1 shows that this pupil's other 1s may be 7s. */
export function lookalikesIn(confirmed: readonly Answer[]): Lookalikes {
  const lookalikes = new Map<string, string[]>();
  for (const { text, alternatives } of confirmed) {
    for (const rival of alternatives) {
      const [at, ...more] = [...text].flatMap((digit, place) => (digit === rival.text[place] ? [] : place));
      if (at === undefined || more.length > 0 || rival.text.length !== text.length) continue;
      if (rival.probability >= ENOUGH_FOR_TICK)
        lookalikes.set(rival.text[at]!, [...(lookalikes.get(rival.text[at]!) ?? []), text[at]!]);
    }
  }
  return lookalikes;
}

/** Whether a part that is right as read may be ticked. Many answers pass for an estimate, so one confirms nothing. */
export function standsAsTick({ text, probability, answer, feedback }: Part): boolean {
  if (text.includes('≈') && probability < UNDISPUTED) return false;
  return answer!.probability >= (feedback.verdict === 'wrong' ? LEGIBLE : ENOUGH_FOR_TICK);
}

/** Whether an answer that calculation cannot judge is too unsure for a key to cross it later. */
export function mayBeMisread({ answer, feedback }: Part): boolean {
  return feedback.verdict === 'right' || (feedback.verdict === null && answer!.probability < ENOUGH_FOR_CROSS.other);
}

/** Every text that has one character changed into something that it resembles. */
const variantsOf = (text: string, lookalikes: Lookalikes): string[] =>
  [...text].flatMap((seen, at, all) => (lookalikes.get(seen) ?? []).map((meant) => all.with(at, meant).join('')));

/** What a question may have been before it lost a sign's dots, one of a run of zeros, or a last digit under the pupil's `=`. */
function misprintsOf(question: string): string[] {
  return [
    ...variantsOf(question, BLURRED_SIGNS),
    ...variantsOf(question, new Map([['0', ['00']]])),
    ...(/\d$/.test(question) ? [...'0123456789'].map((digit) => question + digit) : []),
  ];
}

/** Whether a part that is wrong as read may be crossed. The mistake may be ours. */
export function standsAsCross(
  part: Part,
  expected: string,
  isRight: (question: string, answer: string) => boolean,
  lookalikes: Lookalikes,
): boolean {
  const { text, probability, alternatives, isAccountedFor } = part.answer!;
  const mayBePiece =
    expected.includes(text) || text.includes(expected) || (expected.includes('/') && !text.includes('/'));
  const isShared = part.feedback.verdict === 'wrong';
  const needed = isShared ? LEGIBLE : ENOUGH_FOR_CROSS[mayBePiece ? 'piece' : 'other'];
  if (!isAccountedFor || part.feedback.verdict === 'right' || probability < needed || part.probability < UNDISPUTED)
    return false;
  const rivals = alternatives.flatMap((rival) => (rival.probability >= CONCEIVABLE ? rival.text : []));
  return (
    ![...rivals, ...variantsOf(text, lookalikes)].some((answer) => isRight(part.text, answer)) &&
    !misprintsOf(part.text).some((question) => isRight(question, text))
  );
}
