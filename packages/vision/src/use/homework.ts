import type { MarkedItem } from '@notebook/domain';

/** A question mark, a relation, or a space to fill. */
const ASKS = /[?？=≈<>≤≥_○□]|\( \)/;

const isExercise = ({ section, label, instruction, question, expected, answerBox }: MarkedItem): boolean =>
  Boolean(section || label || instruction || expected || answerBox) || ASKS.test(question);

/** A page of prose that nobody numbered, asked about or answered, such as a notice, has nothing to grade. */
export function homeworkIn(items: MarkedItem[]): MarkedItem[] {
  return items.some(isExercise) ? items : [];
}
