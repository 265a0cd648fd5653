import { LEGIBLE } from '../assemble/answers/answer.ts';
import type { Answer, Part } from '../assemble/types.ts';

/** A blind reading that equals the calculated answer confirms itself and its question. */
const ENOUGH_FOR_TICK = 0.05;
const ENOUGH_FOR_CROSS = 0.9;
/** Most answers are right, so even this slight a chance that the right one is written forbids a cross. */
const CONCEIVABLE = 0.005;

/** For each digit, those that this pupil is known to write so that they resemble it. */
export type Lookalikes = ReadonlyMap<string, readonly string[]>;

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

/** Whether a part that is right as read may be ticked. */
export function standsAsTick({ answer, feedback }: Part): boolean {
  return answer!.probability >= (feedback.verdict === 'wrong' ? ENOUGH_FOR_CROSS : ENOUGH_FOR_TICK);
}

/** Whether a part that is wrong as read may be crossed. The mistake may be ours. */
export function standsAsCross(part: Part, isRight: (answer: string) => boolean, lookalikes: Lookalikes): boolean {
  const { text, probability, alternatives, isAccountedFor } = part.answer!;
  const sureness = Math.min(probability, part.probability);
  if (part.feedback.verdict) return part.feedback.verdict === 'wrong' && isAccountedFor && sureness >= LEGIBLE;
  const rivals = [
    ...alternatives.flatMap((rival) => (rival.probability >= CONCEIVABLE ? rival.text : [])),
    ...[...text].flatMap((seen, at, all) => (lookalikes.get(seen) ?? []).map((meant) => all.with(at, meant).join(''))),
  ];
  return isAccountedFor && sureness >= ENOUGH_FOR_CROSS && !rivals.some(isRight);
}
