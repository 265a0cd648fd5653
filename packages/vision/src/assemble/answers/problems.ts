import { labelAt } from '@notebook/marking';
import { centreY, heightOf, overlapX, unite } from '../../image/rects.ts';
import { without } from '../../lists.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import type { Part } from '../types.ts';
import { NO_FEEDBACK } from './answer.ts';
import { freeAnswer } from './free-answer.ts';

const wordsOf = ({ words }: WrittenLine): string => words?.text ?? '';
const isProse = (line: WrittenLine): boolean => /^[^=解][^=]*$/.test(wordsOf(line));

/** Word problems that were copied by hand: prose, then working, then a sentence of answer. `rest` is in none of them. */
export function copiedProblems(pupil: readonly WrittenLine[]): { problems: Part[]; rest: WrittenLine[] } {
  let rest = pupil.toSorted((a, b) => centreY(a) - centreY(b));
  // A child's 答 is often read as 等 or 签.
  const conclusions = rest.filter((line) => /^(?:答|[等签][:：])/.test(wordsOf(line)));
  const problems = conclusions.flatMap((conclusion): Part | [] => {
    const below = rest.filter((line) => overlapX(line, conclusion) > heightOf(line) / 2);
    const above = below.splice(0, below.indexOf(conclusion));
    const working = above.splice(above.findLastIndex(isProse) + 1);
    const asked = above.slice(above.findLastIndex((line) => !isProse(line) || conclusions.includes(line)) + 1);
    const end = below.findIndex((line, at) => at < 3 && wordsOf(line).endsWith('。'));
    const runsOn = below.slice(1, end + 1);
    const answered = [...working, conclusion, ...(runsOn.some((line) => labelAt(wordsOf(line))?.isSure) ? [] : runsOn)];
    if (asked.length === 0) return [];
    rest = without(rest, [...asked, ...answered]);
    // Handwritten prose is never read well enough to mark an answer by.
    const question = { text: asked.map(wordsOf).join(''), probability: 0, alternatives: [], rect: unite(asked) };
    return { ...question, number: '', instruction: '', answer: freeAnswer(answered), feedback: NO_FEEDBACK };
  });
  return { problems, rest };
}
