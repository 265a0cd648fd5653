import { HAS_NO_WORDS, readWriting, TRUSTED } from '../handwriting/read-writing.ts';
import type { Blob } from '../layout/blobs.ts';
import { cheapest, without } from '../layout/lists.ts';
import { centredIn, centreY, distanceBetween, grow, overlapX, unite } from '../layout/rects.ts';
import { heightOf, widthOf } from '../ocr/index.ts';
import type { Answer, Desk, ReadItem } from './desk.ts';
import { findPenRows, type PenRow } from './pen-rows.ts';

interface WrittenLine extends PenRow, Answer {
  label: string;
}

const MOST_LINES = 120;
const RESULT = /[=≈](-?\d[\d./ …%]*)$/;
const SUM = /^[^=≈]*[\dxy%)][-+×÷][^=≈]+/;

/** A ring round a number, which the symbol reader would take for the number alone. */
function withoutRingedNumber({ glyphs, blobs }: PenRow): Blob[] {
  const first = glyphs[0]!;
  const isRinged =
    widthOf(first) > 0.7 * heightOf(first) &&
    first.blobs.some(
      (ring) =>
        centredIn(grow(ring, -0.2 * widthOf(ring)), first.blobs).length > 1 &&
        widthOf(ring) === widthOf(first) &&
        heightOf(ring) === heightOf(first),
    );
  return isRinged ? without(blobs, first.blobs) : blobs;
}

/** `2.360÷90` is sum 2 if its neighbours are sums 1 and 3, and a decimal if the sum has others. Else it is unclear. */
function withLabel(line: WrittenLine, lines: readonly WrittenLine[]): WrittenLine {
  const bracketed = /^\((\d+)\)(?![-+×÷])/.exec(line.text);
  if (bracketed) return { ...line, label: bracketed[0], text: line.text.slice(bracketed[0].length) };
  const numberOf = ({ text }: WrittenLine): number => Number(/^([1-9]\d?)\./.exec(text)?.[1]);
  const number = numberOf(line);
  const numbered = lines.filter(numberOf);
  const isNumbered = numbered.length > 2 && new Set(numbered.map(numberOf)).size === numbered.length;
  if (!number) {
    const hasLostItsPoint =
      isNumbered && /^\d/.test(line.text) && numbered.some((other) => distanceBetween(other, line) < line.sizePx);
    return hasLostItsPoint ? { ...line, probability: 0 } : line;
  }
  const text = line.text.slice(`${number}.`.length);
  const hasDecimals = text.includes('.');
  if (/^\d+\.|^\D/.test(text) || (isNumbered && !hasDecimals)) return { ...line, label: String(number), text };
  return hasDecimals && !isNumbered ? line : { ...line, probability: 0 };
}

/** The lines that carry a question on, each close under the one before. An unreadable one might, so it counts. */
function stepsUnder(first: WrittenLine, lines: readonly WrittenLine[], continues: RegExp): WrittenLine[] {
  const next = cheapest(lines, (line) => {
    const isUnder = centreY(line) > first.bottom && line.top - first.bottom < 1.8 * first.sizePx;
    return isUnder && overlapX(line, first) > 0 ? line.top : Infinity;
  });
  if (!next || (next.probability >= TRUSTED && !continues.test(next.text))) return [];
  return /^[xy]?=[\d.]+$/.test(next.text) ? [next] : [next, ...stepsUnder(next, lines, continues)];
}

/** Reads sums and equations that the pupil copied out as well as answered. */
export async function readCopiedSums(
  ink: readonly Blob[],
  { layout, readers }: Desk,
  signal?: AbortSignal,
): Promise<ReadItem[]> {
  const read: WrittenLine[] = [];
  for (const row of findPenRows(ink, layout.textHeightPx)
    .filter(({ glyphs }) => glyphs.length > 1)
    .slice(0, MOST_LINES)) {
    signal?.throwIfAborted();
    const writing = {
      blobs: withoutRingedNumber(row),
      form: 'working',
      textHeightPx: row.sizePx,
      onlyIf: HAS_NO_WORDS,
    } as const;
    read.push({ ...row, ...(await readWriting(writing, readers)), label: '' });
  }
  const lines = read.map((line) => withLabel(line, read));
  const used = new Set<WrittenLine>();

  return lines.flatMap((line): ReadItem[] => {
    const isEquation = /[xy]/.test(line.text);
    const question = (isEquation ? /^(?![xy]=)[^=]+=[^=]+$/ : SUM).exec(line.text)?.[0];
    if (!question || used.has(line)) return [];
    const steps =
      !isEquation && RESULT.test(line.text) ? [] : stepsUnder(line, lines, isEquation ? /[xy].*=/ : /^[-=≈]/);
    for (const step of steps) used.add(step);
    const last = steps.at(-1) ?? line;
    const text = RESULT.exec(last.text)?.[1] ?? '';
    const working = steps.every((step) => step.probability >= TRUSTED)
      ? steps.slice(0, -1).map((step) => step.text)
      : [];
    const blobs = (steps.length > 0 ? steps : [line]).flatMap((step) => step.blobs);
    const isAnswered = steps.length > 0 || (!isEquation && text !== '');
    return [
      {
        label: line.label,
        heading: '',
        question: {
          text: isEquation ? question : question + (line.text[question.length] ?? '='),
          probability: line.probability,
        },
        tokens: [],
        rect: unite(line.blobs),
        answer: isAnswered ? { text, probability: text ? last.probability : 0, blobs, working } : undefined,
      },
    ];
  });
}
