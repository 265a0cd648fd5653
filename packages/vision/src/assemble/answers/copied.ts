import { labelAt } from '@notebook/marking';
import { centredIn, centreY, distanceBetween, grow, heightOf, overlapX, type Rect, unite } from '../../image/rects.ts';
import { cheapest, sum, without } from '../../lists.ts';
import type { Reading } from '../../read/types.ts';
import { POWERS } from '../../read/writing/alphabet.ts';
import { type Form, working } from '../../read/writing/forms.ts';
import type { Writing, WrittenLine } from '../../read/writing/index.ts';
import { pool } from '../../read/writing/pool.ts';
import { indexByHeight, type Nearby } from '../nearby.ts';
import { isPassage } from '../outline.ts';
import type { Answer, Part, Row } from '../types.ts';
import { spell } from '../words.ts';
import { bestOf, doubted, isLegible, NO_FEEDBACK } from './answer.ts';
import { copiedProblems } from './problems.ts';
import { copiedSentences } from './sentences.ts';
import { answerBeside, answerOfSteps } from './working.ts';

/** A line of an exercise book, with its number taken off its text. */
interface Entry extends WrittenLine, Reading {
  number: string;
}

const SUM = /^[^=≈]*[\da-z%)²³][-+×÷][^=≈]+/;
const NUMBERING = /^\(\d+\)(?![-+×÷])|^[1-9]\d?\.(?=\d+\.|\D)/;

const entryForm: Form = (transcript) => {
  const numbering = NUMBERING.exec(transcript)?.[0] ?? '';
  const rest = working(`acmnxy${POWERS.slice(2, 4)}`)(transcript.slice(numbering.length));
  return rest && numbering + rest;
};

const reachOf = (entry: Entry): Rect => grow(entry, 1.8 * heightOf(entry));
const isNumber = ({ words, text }: Entry): boolean => !words && !SUM.test(text);
const numberOf = ({ text }: Entry): number => Number(/^([1-9]\d?)\./.exec(text)?.[1]);

/** `2.360÷90` is sum 2 if its neighbours are sums 1 and 3, and a decimal if the sum has others. Else it is unclear. */
function withNumber(entry: Entry, numberedAt: Nearby<Entry>, isNumbered: boolean): Entry {
  const sure = NUMBERING.exec(entry.text)?.[0];
  if (sure) return { ...entry, number: sure.replace('.', ''), text: entry.text.slice(sure.length) };
  const number = numberOf(entry);
  const isInList = numberedAt(reachOf(entry)).some((other) => distanceBetween(other, entry) < heightOf(entry));
  // In a numbered list, a sum that starts with a digit may have lost the point after its number.
  if (!number) return isNumbered && isInList && /^\d/.test(entry.text) ? { ...entry, probability: 0 } : entry;
  const text = entry.text.slice(`${number}.`.length);
  const hasDecimals = text.includes('.');
  if (isNumbered && !hasDecimals) return { ...entry, number: String(number), text };
  return hasDecimals && !isNumbered ? entry : { ...entry, probability: 0 };
}

/** The lines of maths that follow one another down from a line, each close under the one before. */
function linesUnder(first: Entry, entriesAt: Nearby<Entry>, most = 12): Entry[] {
  const next = cheapest(entriesAt(reachOf(first)), (entry) => {
    const isUnder = centreY(entry) > first.bottom && entry.top < reachOf(first).bottom;
    return isUnder && overlapX(entry, first) > 0 ? entry.top : Infinity;
  });
  return next && !next.words && most > 0 ? [next, ...linesUnder(next, entriesAt, most - 1)] : [];
}

/** Those that carry a question on. An unreadable one might, so it counts. */
function stepsAmong(first: Entry, [next, ...lower]: readonly Entry[], continues: RegExp): Entry[] {
  if (!next || (isLegible(next) && next.text.includes('=') && !continues.test(next.text))) return [];
  const rest = /^[a-z]?=-?[\d.]+$/.test(next.text) ? [] : stepsAmong(next, lower, continues);
  // An equals sign that stands well apart from its line is easily lost.
  const isAmidSteps = [first, ...rest].some(({ text }) => text.startsWith('='));
  return !isLegible(next) || continues.test(next.text) || isAmidSteps ? [next, ...rest] : [];
}

/** The answer on a sum's own line, with any remainder that stands apart and any column work under it. */
function answerOnLine(question: string, entry: Entry, left: number, entriesAt: Nearby<Entry>): Answer {
  const space = { ...entry, left: entry.right, right: entry.right + 2.5 * heightOf(entry) };
  const after = /^\d+÷\d+=\d+$/.test(entry.text) ? centredIn(space, entriesAt(space)).filter(isNumber) : [];
  const columnWork = linesUnder(entry, entriesAt).filter((_, at, all) => all.slice(0, at + 1).every(isNumber));
  const rect = unite([{ ...entry, left }, ...after, ...(columnWork.length > 2 ? columnWork : [])]);
  // A second equals sign may be that of the next sum along.
  return { ...doubted(answerBeside(question, entry, after[0]), !/=.*=/.test(entry.text)), rect };
}

/** Sums and equations that the pupil copied out as well as answered. */
function copiedSums(pupil: readonly WrittenLine[]): Part[] {
  const read = pupil.map((line): Entry => ({ ...line, ...bestOf(line, entryForm), number: '' }));
  const numbered = read.filter(numberOf);
  const isNumbered = numbered.length > 2 && new Set(numbered.map(numberOf)).size === numbered.length;
  const numberedAt = indexByHeight(numbered, (entry) => entry);
  const entries = read.map((entry) => withNumber(entry, numberedAt, isNumbered));
  const [entriesAt, used] = [indexByHeight(entries, (entry) => entry), new Set<Entry>()];

  return entries.flatMap((entry, at): Part | [] => {
    if (used.has(entry)) return [];
    const { text } = entry;
    const under = linesUnder(entry, entriesAt);
    const solving = /^(?![a-z]=)(?=.*[a-z])[^=]+=[^=]+$/.test(text) && stepsAmong(entry, under, /[a-z].*=/);
    // With a letter on each side and nothing under it, as in 3x+2x=5x, it was simplified and is no equation.
    const isEquation = solving && (/^[a-z]=/.test(solving.at(-1)?.text ?? '') || !/[a-z][^=]*=.*[a-z]/.test(text));
    const question = isEquation ? text : SUM.exec(text)?.[0];
    if (!question) return [];
    const steps = isEquation ? solving : /[=≈]-?[\d./ …%]+$/.test(text) ? [] : stepsAmong(entry, under, /^[-=≈]/);
    for (const step of steps) used.add(step);
    const equals = entry.symbols.find((it) => /[=≈]/.test(it.text)) ?? entry.symbols.findLast((it) => it.text === '-');
    const isCut = equals && /[=≈]/.test(text) && !isEquation;
    const cut = isCut ? Math.min(entry.right, equals.x + 0.35 * heightOf(entry)) : entry.right;
    const inline = /[=≈]./.test(text) && !isEquation ? answerOnLine(question, entry, cut, entriesAt) : null;
    const opening = read[at]!.text.slice(0, read[at]!.text.indexOf(question) + question.length + 1);
    const readings = pool(entry.looks, entryForm);
    const agreeing = readings.filter((reading) => reading.text.startsWith(opening));
    const others = isEquation ? [] : without(readings, agreeing);
    return {
      number: entry.number,
      instruction: '',
      text: isEquation ? question : question + (text[question.length] ?? '='),
      probability: entry.probability && sum(agreeing, ({ probability }) => probability),
      alternatives: others.map((other) => ({ ...other, text: other.text.replace(/(?<=[=≈]).*/, '') })),
      rect: { ...unite([entry]), right: cut },
      answer: steps.length > 0 ? answerOfSteps(question, steps) : inline,
      feedback: NO_FEEDBACK,
    };
  });
}

export function copiedParts({ pupil }: Pick<Writing, 'pupil'>): Part[] {
  const { problems, rest } = copiedProblems(pupil);
  const { sentences, others } = copiedSentences(rest);
  return [...copiedSums(others), ...sentences, ...problems];
}

/** Only a paper gives marks, numbers its pages or says where to answer. */
const OF_A_PAPER = /\d ?分[)）]|[第共] ?\d+ ?页|答题|试[卷题]/;
const printIn = ({ tokens }: Row): Reading[] => tokens.filter(({ text }) => /[^ _…]/.test(text));
const sureIn = (row: Row): Reading[] => printIn(row).filter(({ probability }) => probability > 0.97);
/** Writing that passed for print is a mere scrap, or mostly reads badly. So does a cut row, which costs only so much. */
const isTypeset = (rows: readonly Row[]): boolean =>
  sum(rows, (row) => Math.max(-1, sureIn(row).length - 0.4 * printIn(row).length)) > 1.5;

/** Whether the print alone shows that a page's questions are printed. `body` is its `rows` without heads and footers. */
export function isPlainlyPrinted(rows: readonly Row[], body: readonly Row[], hasFigures: boolean): boolean {
  if (rows.some((row) => OF_A_PAPER.test(spell(row)))) return true;
  const isNumbered = body.some((row) => labelAt(spell(row))?.isSure && printIn(row).length > 3 && isTypeset([row]));
  return isTypeset(body) && (hasFigures || isNumbered || isPassage(body));
}

/**
 * Whether a page's questions were copied by hand. Its blank then keeps them, so beside print that could be a question
 * they must be seen: as sums, or as words that are numbered or ask, and far more of them than of the print.
 */
export function isExerciseBook(body: readonly Row[], { pupil }: Writing): boolean {
  const printed = body.flatMap(printIn).length;
  if (!isTypeset(body)) return sum(pupil, ({ readings }) => readings[0]?.text.length ?? 0) >= printed / 2;
  const words = pupil.flatMap((line) => line.words ?? []);
  const asks = words.some(({ text }) => /[?？]$/.test(text) || labelAt(text)?.level === 'question');
  const copied = [...copiedParts({ pupil }), ...(asks ? words : [])];
  return sum(copied, ({ text }) => text.length) > 3 * printed;
}
