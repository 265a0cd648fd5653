import { labelAt } from '@notebook/marking';
import { centredIn, centreY, distanceBetween, heightOf, overlapX, unite } from '../../image/rects.ts';
import { cheapest, sum, without } from '../../lists.ts';
import type { Reading } from '../../read/types.ts';
import { type Form, working } from '../../read/writing/forms.ts';
import type { Writing, WrittenLine } from '../../read/writing/index.ts';
import { pool } from '../../read/writing/pool.ts';
import { POWERS } from '../../read/writing/symbol-strip.ts';
import { isPassage } from '../outline.ts';
import type { Part, Row } from '../types.ts';
import { spell } from '../words.ts';
import { bestOf, LEGIBLE } from './answer.ts';
import { answerBeside, answerOfSteps, chainUnder } from './working.ts';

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

const numberOf = ({ text }: Entry): number => Number(/^([1-9]\d?)\./.exec(text)?.[1]);

/** `2.360÷90` is sum 2 if its neighbours are sums 1 and 3, and a decimal if the sum has others. Else it is unclear. */
function withNumber(entry: Entry, numbered: readonly Entry[], isNumbered: boolean): Entry {
  const sure = NUMBERING.exec(entry.text)?.[0];
  if (sure) return { ...entry, number: sure.replace('.', ''), text: entry.text.slice(sure.length) };
  const number = numberOf(entry);
  if (!number) {
    const hasLostItsPoint =
      isNumbered && /^\d/.test(entry.text) && numbered.some((other) => distanceBetween(other, entry) < heightOf(entry));
    return hasLostItsPoint ? { ...entry, probability: 0 } : entry;
  }
  const text = entry.text.slice(`${number}.`.length);
  const hasDecimals = text.includes('.');
  if (isNumbered && !hasDecimals) return { ...entry, number: String(number), text };
  return hasDecimals && !isNumbered ? entry : { ...entry, probability: 0 };
}

/** The lines that carry a question on, each close under the one before. An unreadable one might, so it counts. */
function stepsUnder(first: Entry, entries: readonly Entry[], continues: RegExp): Entry[] {
  const next = cheapest(entries, (entry) => {
    const isUnder = centreY(entry) > first.bottom && entry.top - first.bottom < 1.8 * heightOf(first);
    return isUnder && overlapX(entry, first) > 0 ? entry.top : Infinity;
  });
  if (!next || next.words) return [];
  const [isLegible, hasSign] = [next.probability >= LEGIBLE, next.text.includes('=')];
  if (isLegible && hasSign && !continues.test(next.text)) return [];
  const rest = /^[a-z]?=-?[\d.]+$/.test(next.text) ? [] : stepsUnder(next, entries, continues);
  // An equals sign that stands well apart from its line is easily lost.
  const isAmidSteps = [first, ...rest].some(({ text }) => text.startsWith('='));
  return !isLegible || continues.test(next.text) || isAmidSteps ? [next, ...rest] : [];
}

/** Sums and equations that the pupil copied out as well as answered. */
export function copiedParts({ pupil }: Pick<Writing, 'pupil'>): Part[] {
  const read = pupil
    .toSorted((a, b) =>
      Math.abs(centreY(a) - centreY(b)) < Math.min(heightOf(a), heightOf(b)) / 2 ? a.left - b.left : a.top - b.top,
    )
    .map((line): Entry => ({ ...line, ...bestOf(line, entryForm), number: '' }));
  const numbered = read.filter(numberOf);
  const isNumbered = numbered.length > 2 && new Set(numbered.map(numberOf)).size === numbered.length;
  const entries = read.map((entry) => withNumber(entry, numbered, isNumbered));
  const numbers = entries.filter((entry) => !entry.words && !SUM.test(entry.text));
  const used = new Set<Entry>();

  return entries.flatMap((entry, at): Part[] => {
    if (used.has(entry)) return [];
    const solving = /^(?![a-z]=)(?=.*[a-z])[^=]+=[^=]+$/.test(entry.text)
      ? stepsUnder(entry, entries, /[a-z].*=/)
      : null;
    // With a letter on each side and nothing under it, as in 3x+2x=5x, it was simplified and is no equation.
    const isEquation =
      solving !== null && (/^[a-z]=/.test(solving.at(-1)?.text ?? '') || !/[a-z][^=]*=.*[a-z]/.test(entry.text));
    const question = isEquation ? entry.text : SUM.exec(entry.text)?.[0];
    if (!question) return [];
    const equals = isEquation ? undefined : entry.symbols.find(({ text }) => /[=≈]/.test(text));
    const steps = isEquation
      ? solving
      : /[=≈]-?[\d./ …%]+$/.test(entry.text)
        ? []
        : stepsUnder(entry, entries, /^[-=≈]/);
    for (const step of steps) used.add(step);
    const cut = equals ? Math.min(entry.right, equals.x + 0.35 * heightOf(entry)) : entry.right;
    const remainder = centredIn({ ...entry, left: entry.right, right: entry.right + 2.5 * heightOf(entry) }, numbers);
    const after = /^\d+÷\d+=\d+$/.test(entry.text) ? remainder : [];
    const columnWork = chainUnder(
      entry,
      numbers.filter((other) => centreY(other) > entry.bottom),
      heightOf(entry) / 3,
    );
    const rect = unite([{ ...entry, left: cut }, ...after, ...(columnWork.length > 2 ? columnWork : [])]);
    const inline =
      /[=≈]./.test(entry.text) && !isEquation ? { ...answerBeside(question, entry, after[0]), rect } : null;
    const opening = read[at]!.text.slice(0, read[at]!.text.indexOf(question) + question.length + 1);
    const readings = pool(entry.looks, entryForm);
    const agreeing = readings.filter(({ text }) => text.startsWith(opening));
    const others = isEquation ? [] : without(readings, agreeing);
    return [
      {
        number: entry.number,
        instruction: '',
        text: isEquation ? question : question + (entry.text[question.length] ?? '='),
        probability: entry.probability && sum(agreeing, ({ probability }) => probability),
        alternatives: others.map((other) => ({ ...other, text: other.text.replace(/(?<=[=≈]).*/, '') })),
        rect: { ...unite([entry]), right: cut },
        answer: steps.length > 0 ? answerOfSteps(question, steps) : inline,
        feedback: { verdict: null, correction: '' },
      },
    ];
  });
}

/** Only a paper gives marks, numbers its pages or says where to answer. */
const OF_A_PAPER = /\d ?分[)）]|[第共] ?\d+ ?页|答题|试[卷题]/;
const printIn = ({ tokens }: Row): Reading[] => tokens.filter(({ text }) => /[^ _]/.test(text));
/** Neat writing that passed for print gives itself away when it is read: little of it is sure. */
const isTypeset = (rows: readonly Row[]): boolean =>
  sum(rows.flatMap(printIn), (each) => +(each.probability > 0.97) - 0.4) > 0;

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
  if (!isTypeset(body)) return true;
  const words = pupil.flatMap((line) => line.words ?? []);
  const asks = words.some(({ text }) => /[?？]$/.test(text) || labelAt(text)?.level === 'question');
  const copied = [...copiedParts({ pupil }), ...(asks ? words : [])];
  return sum(copied, ({ text }) => text.length) > 3 * body.flatMap(printIn).length;
}
