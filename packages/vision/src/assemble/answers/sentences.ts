import { labelAt } from '@notebook/marking';
import { centreX, centreY, distanceBetween, heightOf, type Rect, unite, widthOf } from '../../image/rects.ts';
import { without } from '../../lists.ts';
import { WORD } from '../../read/writing/alphabet.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import type { Part } from '../types.ts';
import { NO_FEEDBACK } from './answer.ts';

type Letter = Rect & { text: string };

const NUMBER = '\\d[\\d./:%°]*';
const CALLS_FOR_VALUE = '[是为有作得于剩填=]';
const UNIT = '[个米元人只本克吨倍]|[千厘分毫][米克]';
const inBrackets = (before: string, answer: string, after = ''): string =>
  `(?<=${before}\\()(?:${answer})(?=\\)(?:${after}))`;

/** Brackets hold an answer only where the sentence or sum would be broken without them, or after it has ended. */
const BRACKETED = new RegExp(
  [
    inBrackets(CALLS_FOR_VALUE, `-?${NUMBER}`, '(?![-+×÷²³])'),
    inBrackets('(?:是|读作|叫做?)', '(?![^)]*(?:填|图|用|单位|保留|精确))\\p{sc=Han}+'),
    inBrackets('\\p{sc=Han}', NUMBER, UNIT),
    inBrackets('[\\d)][-+×÷]', NUMBER),
    inBrackets('^', NUMBER, '[+×÷]'),
    inBrackets('\\d', '[<>=]', '\\d'),
    inBrackets('[\\p{sc=Han}。?=]', '[A-D√×]', '。?(?:A[.、]|$)'),
  ].join('|'),
  'gu',
);
/** What ends a conclusion or a change of unit. */
const AFTER_EQUALS = new RegExp(
  `(?<=(?:则|那么)[^,=]+=)-?${NUMBER}(?=。?$)|(?<=^[^,=]*\\d\\p{sc=Han}{1,4}=)${NUMBER}(?=\\p{sc=Han}{1,4}$)`,
  'gu',
);
const UNDERLINED = new RegExp(`(?<=${CALLS_FOR_VALUE})-?${NUMBER}`, 'gu');
/** A sentence that asks for something else, whose underlines and equals signs only give its facts. */
const ASKS = /[?求几]|多少|\(\)/;

export const isAbreast = (a: Rect, b: Rect): boolean =>
  Math.abs(centreY(a) - centreY(b)) < Math.min(heightOf(a), heightOf(b)) / 2;
const isProse = ({ words, symbols }: WrittenLine): boolean =>
  words !== null || symbols.filter(({ text }) => text === WORD).length > 3;

/** Each reaches halfway to its neighbours. Prose that was not read is a single one. */
function lettersOf(line: WrittenLine): Letter[] {
  const read = line.words ? line.characters : isProse(line) ? [{ text: '…', x: 0 }] : line.symbols;
  const seen = read.filter(({ text }) => text !== ' ');
  const edges = [line.left, ...seen.slice(1).map(({ x }, at) => (seen[at]!.x + x) / 2), line.right];
  return seen.map(({ text }, at) => {
    const plain = text.charAt(0).replace(/[\uff01-\uff5e]/, (wide) => wide.normalize('NFKC'));
    return { text: plain, left: edges[at]!, right: edges[at + 1]!, top: line.top, bottom: line.bottom };
  });
}

const spell = (letters: readonly Letter[]): string => letters.map(({ text }) => text).join('');

function carriesOn(last: WrittenLine, next: WrittenLine): boolean {
  if (!isProse(last) || distanceBetween(last, next) > heightOf(last)) return false;
  const label = labelAt(next.words?.text ?? '');
  if (label?.isSure && label.level !== 'option') return false;
  return isAbreast(last, next) || (isProse(next) && !/[。?？√×][)）]?$/.test(last.words?.text ?? ''));
}

/** Whether a stroke runs under these letters and no others. */
function underlines(stroke: Rect, run: readonly Letter[], letters: readonly Letter[]): boolean {
  const under = letters.filter((letter) => {
    const depth = (centreY(stroke) - letter.top) / heightOf(letter);
    return centreX(letter) > stroke.left && centreX(letter) < stroke.right && depth > 0.75 && depth < 1.4;
  });
  return under.length === run.length && without(under, run).length === 0;
}

export const isLevelStroke = (stroke: Rect): boolean => widthOf(stroke) > 6 * heightOf(stroke);

/** The runs of letters that answer a sentence. Where they could as well be its own, there are none. */
function answersIn(letters: readonly Letter[], rules: readonly Rect[]): Letter[][] {
  const text = spell(letters);
  const runsOf = (pattern: RegExp): Letter[][] =>
    [...text.matchAll(pattern)].map((match) => letters.slice(match.index, match.index + match[0].length));
  const hasParts = /\(1\).+\(2\)/.test(text);
  const bracketed = runsOf(BRACKETED).filter((run) => !hasParts || !/^\d$/.test(spell(run)));
  if (bracketed.length > 0 || ASKS.test(text)) return bracketed;
  const underlined = runsOf(UNDERLINED).filter((run) => rules.some((rule) => underlines(rule, run, letters)));
  return underlined.length > 0 ? underlined : runsOf(AFTER_EQUALS);
}

/** Sentences and sums that were copied by hand with their gaps filled in. `lines` are in reading order. */
export function copiedSentences(lines: readonly WrittenLine[], strokes: readonly Rect[]) {
  const groups: WrittenLine[][] = [];
  for (const line of lines) {
    const group = groups.findLast((each) => each.some((last) => carriesOn(last, line)));
    if (group) group.push(line);
    else groups.push([line]);
  }
  const [rules, used] = [strokes.filter(isLevelStroke), [] as WrittenLine[]];
  const sentences = groups.flatMap((group): Part | [] => {
    const letters = group.flatMap(lettersOf);
    const answers = answersIn(letters, rules);
    if (answers.length === 0) return [];
    used.push(...group);
    const fillings = answers.flat();
    const emptied = letters.map((letter) => (fillings.includes(letter) ? '\n' : letter.text)).join('');
    const text = emptied.replace(/\(\n+\)/g, '( )').replace(/\n+/g, '____');
    // Handwritten prose is never read well enough to mark an answer by.
    const probability = group.some(isProse) ? 0 : (group[0]!.readings[0]?.probability ?? 0);
    const rect = unite([...group, ...rules.filter((rule) => answers.some((run) => underlines(rule, run, letters)))]);
    const read = { probability, alternatives: [] };
    const answer = { ...read, text: answers.map(spell).join(', '), rect: unite(fillings), working: [] };
    const asked = { ...read, text, number: '', instruction: '', rect, fillings };
    return { ...asked, answer: { ...answer, isAccountedFor: false }, feedback: NO_FEEDBACK };
  });
  return { sentences, others: without(lines, used) };
}
