import { labelAt } from '@notebook/marking';
import { centreY, distanceBetween, heightOf, overlapX, unite } from '../../image/rects.ts';
import { without } from '../../lists.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import type { Part } from '../types.ts';
import { NO_FEEDBACK } from './answer.ts';
import { freeAnswer } from './free-answer.ts';

/** Finds a problem round one of its lines, from those over it and those from it down. */
type Finder = (above: WrittenLine[], below: WrittenLine[]) => { asked: WrittenLine[]; answered: WrittenLine[] };

const wordsOf = ({ words }: WrittenLine): string => words?.text ?? '';
const mathsOf = (line?: WrittenLine): string => line?.readings[0]?.text ?? '';
/** An equals sign makes a line working, unless the line gives or asks something. */
const isProse = (line: WrittenLine): boolean => /^(?!解)(?:[^=]+$|.*(?:已知|[求?？]))/.test(wordsOf(line));
/** A child's 答 is often read as 等 or 签. A question may itself speak of answering. */
const concludes = (line: WrittenLine): boolean => /^(?:答(?![对错题]|.*[?？])|[等签][:：])/.test(wordsOf(line));
const asksHowMuch = (line: WrittenLine): boolean => /[多几][^吗]*[?？]$/.test(wordsOf(line));
const numbersIn = (text: string): string[] => text.match(/\d+(?:\.\d+)?/g) ?? [];

/** The prose that ends some lines, back to its number. */
function proseEnding(lines: readonly WrittenLine[]): WrittenLine[] {
  const prose = lines.slice(lines.findLastIndex((line) => !isProse(line) || concludes(line)) + 1);
  const labels = prose.map((line) => labelAt(wordsOf(line)));
  const first = labels.findLastIndex((label) => label?.isSure && label.level === 'question');
  return prose.slice(Math.max(0, first));
}

const byConclusion: Finder = (above, below) => {
  const working = above.splice(above.findLastIndex(isProse) + 1);
  const end = below.findIndex((line, at) => at < 3 && wordsOf(line).endsWith('。'));
  const runsOn = below.slice(1, end + 1);
  const sentence = [below[0]!, ...(runsOn.some((line) => labelAt(wordsOf(line))?.isSure) ? [] : runsOn)];
  return { asked: proseEnding(above), answered: [...working, ...sentence] };
};

/**
 * A sum under a question may be the next question, or an option. Working follows closely and comes to a result. Each
 * step takes two numbers that are given or already found, and one of them for the first time.
 */
const byQuestion: Finder = (above, [question, ...below]) => {
  const [asked, answered] = [proseEnding([...above, question!]), [] as WrittenLine[]];
  const words = asked.map(wordsOf).join(' ');
  const label = labelAt(words);
  const [known, spent] = [numbersIn(words.slice(label?.isSure ? label.length : 0)), [] as string[]];
  for (const [at, line] of below.entries()) {
    const text = mathsOf(line);
    const taken = numbersIn(text.replace(/=[^=]*$/, '')).filter((number) => known.includes(number));
    const hasResult = /=./.test(text) || mathsOf(below[at + 1]).startsWith('=');
    const isStep = text.startsWith('=') ? at > 0 : hasResult && taken.length > 1 && without(taken, spent).length > 0;
    const isClose = distanceBetween(line, below[at - 1] ?? question!) < 2 * heightOf(line);
    if (!isStep || !isClose || isProse(line) || labelAt(text)?.isSure) break;
    answered.push(line);
    known.push(...numbersIn(text));
    spent.push(...taken);
  }
  return { asked, answered };
};

/** Word problems that were copied by hand: prose, then working or a sentence of answer. `rest` is in none of them. */
export function copiedProblems(pupil: readonly WrittenLine[]): { problems: Part[]; rest: WrittenLine[] } {
  let rest = pupil.toSorted((a, b) => centreY(a) - centreY(b));
  function problemAt(anchor: WrittenLine, find: Finder): Part | [] {
    if (!rest.includes(anchor)) return [];
    const column = rest.filter((line) => line === anchor || overlapX(line, anchor) > heightOf(line) / 2);
    const { asked, answered } = find(column.splice(0, column.indexOf(anchor)), column);
    if (asked.length === 0 || answered.length === 0) return [];
    rest = without(rest, [...asked, ...answered]);
    // Handwritten prose is never read well enough to mark an answer by.
    const question = { text: asked.map(wordsOf).join(''), probability: 0, alternatives: [], rect: unite(asked) };
    return { ...question, number: '', instruction: '', answer: freeAnswer(answered), feedback: NO_FEEDBACK };
  }
  const concluded = rest.filter(concludes).flatMap((line) => problemAt(line, byConclusion));
  const worked = rest.filter(asksHowMuch).flatMap((line) => problemAt(line, byQuestion));
  return { problems: [...concluded, ...worked].sort((a, b) => a.rect.top - b.rect.top), rest };
}
