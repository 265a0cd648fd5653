import { heightOf, type Rect, unite, widthOf } from '../../image/rects.ts';
import type { LineReader } from '../line-reader.ts';
import type { Ocr } from '../ocr/index.ts';
import type { Reading, Token } from '../types.ts';
import { anyMaths, number, short } from './forms.ts';
import { halvesOf } from './fraction.ts';
import type { Phrase } from './phrases.ts';
import { alone, framed, type Picture } from './pictures.ts';
import { type Glance, pool } from './pool.ts';
import { secondOpinion } from './second-opinion.ts';
import { shapesOf, transcripts } from './symbol-reader.ts';
import { cutSymbolStrip, WORD } from './symbol-strip.ts';

export interface WritingReaders {
  ocr: Ocr;
  symbols: LineReader;
}

export interface WrittenLine extends Rect {
  /** What it says if nothing is known of its place, likeliest first. */
  readings: Reading[];
  /** For `pool`, once the print has shown which form it should have. */
  looks: Glance[];
  /** Set where it seems to be words. */
  words: Reading | null;
  /** The likeliest transcript, symbol by symbol, with where each stands. */
  symbols: { text: string; x: number }[];
  shapes: Float32Array[];
  /** The printed answer space that it fills. */
  space: Token | undefined;
  /** This line and the one over or under it, where together they read as a stacked fraction. */
  stacked?: WrittenLine;
}

/** What the rest of the page shows of a phrase. */
interface Setting {
  emPx: number;
  onPage?: Picture;
  /** Nothing is written just under it, so it may be the result of column work. */
  isFoot?: boolean;
}

export const seems = ({ looks }: Pick<WrittenLine, 'looks'>, pattern: RegExp): boolean =>
  looks.some(({ transcripts }) => pattern.test(transcripts[0]?.text ?? ''));

const STRETCH = 1.05;
/** A line that ends on a result, whose equals sign may have lost a stroke. Steps are not worth the recogniser's time. */
const RESULT = /[=≈]-?[^-+×÷=]+$|^[^=]*-\d+$/;
/** Above this, another look changes nothing. */
const BEYOND_DOUBT = 0.95;
/** The recogniser errs in other ways than the symbol reader, whose looks err together. */
const RECOGNISER_WEIGHT = 1.7;
/** A unit in brackets, or 解 before an equation, leaves a line maths. */
const WORDS = new RegExp(`(?<!\\(${WORD}*)${WORD}(?!:?[^${WORD}]*=)|[a-z]{3}|^\\(?(?:${WORD}+|[a-z]{2})\\)?$`);

/** A line of words is as sure as its least sure letter. */
async function readWords(ocr: Ocr, picture: Picture, emPx: number): Promise<Reading> {
  const characters = await ocr.recognise(picture.image, framed(picture, 1.15, emPx));
  const text = characters.map((each) => each.text).join('');
  const letters = characters.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  // The recogniser passes over what it cannot read, and is then sure of the little that is left.
  const isWhole = letters.length >= Math.max(1, (0.5 * widthOf(picture)) / heightOf(picture)) || text === '一';
  return { text: text.trim(), probability: isWhole ? Math.min(...letters.map((each) => each.probability)) : 0 };
}

/** A transcript again, with its last fraction read half by half. */
async function readInHalves(
  halves: readonly Phrase[],
  transcript: string,
  readers: WritingReaders,
): Promise<Reading[]> {
  const numbersIn = async (half: Phrase): Promise<Reading[]> => {
    const { looks } = await readPhrase(half, { emPx: 0, onPage: alone(half), isFoot: true }, readers);
    return pool(looks, (text) => number(text.replace(/[-=.]/g, ''))).slice(0, 4);
  };
  const [numerators = [], denominators = []] = await Promise.all(halves.map(numbersIn));
  return numerators.flatMap((above) =>
    denominators.map((below) => ({
      text: transcript.replace(/\{[^{]*$/, `{${above.text}|${below.text}}`),
      probability: above.probability * below.probability,
    })),
  );
}

/** Looks at a phrase alone and on the page, and asks the recogniser too about what may be an answer and is in doubt. */
export async function readPhrase(
  phrase: Phrase,
  { emPx, onPage, isFoot }: Setting,
  readers: WritingReaders,
): Promise<WrittenLine> {
  const { place } = phrase;
  const strokes = alone(phrase);
  const region = framed(strokes, 1.15, emPx);
  const tracks = await readers.symbols(cutSymbolStrip(strokes.image, region, STRETCH));
  const first = transcripts(tracks);
  const looks: Glance[] = [{ transcripts: first, weight: 1, isUnsplit: false }];
  const [left, stepPx] = [phrase.left + region.left - strokes.left, widthOf(region) / tracks[0]!.count];
  const symbols = first[0]!.spikes.map(({ text, step }) => ({ text, x: left + (step + 0.5) * stepPx }));
  const bar = symbols.findLast((symbol) => symbol.text.includes('{'));
  const words = seems({ looks }, WORDS) && !bar ? await readWords(readers.ocr, strokes, emPx) : null;
  if (onPage && (!words || place || /\d=\d|^=?\d+$/.test(words.text))) {
    const around = framed(onPage, 1.1, emPx);
    const strip = cutSymbolStrip(onPage.image, bar ? around : framed(onPage, 1.3, emPx), STRETCH);
    looks.push({ transcripts: transcripts(await readers.symbols(strip)), weight: 1, isUnsplit: true });
    const mayBeAnswer = place || seems({ looks }, RESULT) || (isFoot && seems({ looks }, /^[\d.]+$/));
    const form = place?.shape ? short : place ? number : anyMaths;
    if (mayBeAnswer && (pool(looks, form)[0]?.probability ?? 0) < BEYOND_DOUBT) {
      const isFraction = bar && looks[1]!.transcripts.some((each) => each.text.includes('{'));
      const seen = isFraction
        ? await readInHalves(halvesOf(strokes, bar.x - phrase.left + strokes.left), first[0]!.text, readers)
        : await secondOpinion(readers.ocr, onPage.image, around);
      looks.push({ transcripts: seen, weight: RECOGNISER_WEIGHT, isUnsplit: !isFraction });
    }
  }
  const maths = pool(looks, anyMaths);
  const readings = words && !/\d=\d/.test(maths[0]?.text ?? '') ? [words] : maths;
  const shapes = shapesOf(first[0]!, tracks[0]!);
  return { ...unite([phrase]), readings, looks, words, symbols, shapes, space: place?.shape && place };
}
