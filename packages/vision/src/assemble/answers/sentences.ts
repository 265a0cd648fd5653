import { labelAt } from '@notebook/marking';
import { centreY, distanceBetween, heightOf, type Rect, unite } from '../../image/rects.ts';
import { without } from '../../lists.ts';
import { spelt } from '../../read/print/tokens.ts';
import { WORD } from '../../read/writing/alphabet.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import type { Part } from '../types.ts';
import { NO_FEEDBACK } from './answer.ts';

const NUMBER = '\\d[\\d./:%°]*';
const CALLS_FOR_VALUE = '[是为有作得于剩填=]';
const UNIT = '[个米元人只本克吨倍]|[千厘分毫][米克]';
/** Fractions and negative numbers are bracketed anyway, and a sum that has no result yet has no gap. */
const [TERM, UP_TO_RESULT] = ['\\d[\\d.]*', '[^()=]*=\\d'];
const inBrackets = (before: string, answer: string, after = ''): string =>
  `(?<=${before}\\()(?:${answer})(?=\\)(?:${after}))`;

/** A verdict or a choice after the end of a question. */
const CLOSING = [
  inBrackets('(?![打画])[\\p{sc=Han}。?]', '[√×]', '。?$'),
  inBrackets(`(?:${CALLS_FOR_VALUE}|[。?])`, '[A-D]', '。?$'),
  inBrackets('', '[A-D]', '。?A[.、]'),
];
/** Brackets without which the sentence or sum would be broken. */
const GAPS = [
  inBrackets(CALLS_FOR_VALUE, NUMBER, '(?![-+×÷²³(a-z中班组题式])'),
  inBrackets(CALLS_FOR_VALUE, `-${NUMBER}`, '。?$'),
  inBrackets('(?![图表题级])\\p{sc=Han}', NUMBER, UNIT),
  inBrackets('(?:读作|叫做?)', '\\p{sc=Han}+'),
  inBrackets('(?:^|\\d[-+×÷])', TERM, `(?=[-+×÷=])${UP_TO_RESULT}`),
  inBrackets('\\d', '[<>=]', '\\d'),
];
/** It asks in words, so what it has in brackets is given. */
const ASKS = /[?求几哪]|多少|计算|判断|证明/;

const isAbreast = (a: Rect, b: Rect): boolean =>
  Math.abs(centreY(a) - centreY(b)) < Math.min(heightOf(a), heightOf(b)) / 2;
const isProse = ({ words, symbols }: WrittenLine): boolean =>
  words !== null || symbols.filter(({ text }) => text === WORD).length > 3;
const narrowed = (text: string): string => text.replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'));

/** Each reaches halfway to its neighbours. Prose that was not read is a single one. */
function lettersOf(line: WrittenLine): (Rect & { text: string })[] {
  const read = line.words ? line.characters : isProse(line) ? [{ text: '…', x: 0 }] : line.symbols;
  const seen = read.filter(({ text }) => text !== ' ');
  const edges = [line.left, ...seen.slice(1).map(({ x }, at) => (seen[at]!.x + x) / 2), line.right];
  const { top, bottom } = line;
  return seen.map(({ text }, at) => ({
    text: narrowed(text.charAt(0)),
    left: edges[at]!,
    right: edges[at + 1]!,
    top,
    bottom,
  }));
}

/** A finished sentence is carried on only by what it asks. */
function carriesOn(last: WrittenLine, next: WrittenLine): boolean {
  if (distanceBetween(last, next) > heightOf(last) || !isProse(last)) return false;
  const [ending, opening] = [narrowed(last.words?.text ?? ''), narrowed(next.words?.text ?? '')];
  const label = labelAt(opening);
  if (label?.isSure && label.level !== 'option') return false;
  return isAbreast(last, next) || (isProse(next) && (!/[。?√×]\)?$/.test(ending) || ASKS.test(opening)));
}

function sentenceOf(lines: readonly WrittenLine[]): Part | null {
  const letters = lines.flatMap(lettersOf);
  const whole = spelt(letters);
  const pattern = new RegExp([...CLOSING, ...(ASKS.test(whole) ? [] : GAPS)].join('|'), 'gu');
  const hasParts = /\(1\).+\(2\)/.test(whole);
  const gaps = [...whole.matchAll(pattern)].filter(([answer]) => !hasParts || !/^\d$/.test(answer));
  if (gaps.length === 0) return null;
  const fillings = gaps.flatMap(({ index, 0: answer }) => letters.slice(index, index + answer.length));
  const text = spelt(letters.map((letter) => (fillings.includes(letter) ? { text: ' ' } : letter))).replace(/ +/g, ' ');
  // Handwritten prose is never read well enough to mark an answer by, and `2.25×(8)=200` may be sum 2.
  const isUnsure = lines.some(isProse) || labelAt(whole)?.level === 'question';
  const reading = isUnsure ? undefined : lines[0]!.readings.find((each) => each.text === whole);
  const read = { probability: reading?.probability ?? 0, alternatives: [] };
  const written = gaps.map(([answer]) => answer).join(', ');
  const answer = { ...read, text: written, rect: unite(fillings), working: [], isAccountedFor: false };
  return { ...read, text, number: '', instruction: '', rect: unite(lines), fillings, answer, feedback: NO_FEEDBACK };
}

/** Sentences and sums that were copied by hand with their brackets filled in, and the other lines in reading order. */
export function copiedSentences(pupil: readonly WrittenLine[]): { sentences: Part[]; others: WrittenLine[] } {
  const lines = pupil.toSorted((a, b) => (isAbreast(a, b) ? a.left - b.left : a.top - b.top));
  const groups: WrittenLine[][] = [];
  for (const line of lines) {
    const group = groups.findLast((each) => each.some((last) => carriesOn(last, line)));
    if (group) group.push(line);
    else groups.push([line]);
  }
  const parts = groups.map(sentenceOf);
  const used = groups.filter((_, at) => parts[at]).flat();
  return { sentences: parts.flatMap((part) => part ?? []), others: without(lines, used) };
}
