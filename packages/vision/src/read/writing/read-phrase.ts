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
import { transcripts } from './symbol-reader.ts';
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
  /** The printed answer space that it fills. */
  space: Token | undefined;
  /** This line and the one over or under it, where together they read as a stacked fraction. */
  stacked?: WrittenLine;
}

/** Where a phrase stands. */
export interface Setting {
  emPx: number;
  onPage?: Picture;
  /** Print asks for an answer just here. */
  isAskedFor?: boolean;
}

/** Above this, another look changes nothing. */
const BEYOND_DOUBT = 0.98;
/** The recogniser errs in other ways than the symbol reader, whose looks err together. */
const RECOGNISER_WEIGHT = 1.7;
/** A step on the way to a result is not worth the recogniser's time. */
const STEP = /^=[^=]*[\d)}][-+×÷][^=]+$/;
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

/** A transcript again, with its last fraction as both readers see that half by half. */
async function readInHalves(
  halves: readonly Picture[],
  transcript: string,
  { ocr, symbols }: WritingReaders,
): Promise<Reading[]> {
  const numbers: Reading[][] = [];
  for (const half of halves) {
    const region = framed(half, 1.25, 0);
    const looks = [
      { transcripts: transcripts(await symbols(cutSymbolStrip(half.image, region))), weight: 1, isUnsplit: false },
      { transcripts: await secondOpinion(ocr, half.image, region), weight: RECOGNISER_WEIGHT, isUnsplit: false },
    ];
    numbers.push(pool(looks, (text) => number(text.replace(/[-=.]/g, ''))).slice(0, 4));
  }
  const [numerators = [], denominators = []] = numbers;
  return numerators.flatMap((above) =>
    denominators.map((below) => ({
      text: transcript.replace(/\{[^{]*$/, `{${above.text}|${below.text}}`),
      probability: above.probability * below.probability,
    })),
  );
}

/** Looks at a phrase alone and on the page, and while in doubt asks the recogniser too. */
export async function readPhrase(
  phrase: Phrase,
  { emPx, onPage, isAskedFor }: Setting,
  readers: WritingReaders,
): Promise<WrittenLine> {
  const { ocr, symbols: reader } = readers;
  const looks: Glance[] = [];
  const keep = (seen: readonly Reading[], weight: number, isUnsplit: boolean): void => {
    looks.push({ transcripts: seen.map(({ text, probability }) => ({ text, probability })), weight, isUnsplit });
  };
  const look = async (picture: Picture, room: number): Promise<WrittenLine['symbols']> => {
    const region = framed(picture, room, emPx);
    const tracks = await reader(cutSymbolStrip(picture.image, region, 1.05));
    const seen = transcripts(tracks);
    keep(seen, 1, picture === onPage);
    const [left, stepPx] = [phrase.left + region.left - picture.left, widthOf(region) / tracks[0]!.count];
    return (seen[0]?.spikes ?? []).map(({ text, step }) => ({ text, x: left + (step + 0.5) * stepPx }));
  };

  const strokes = alone(phrase);
  const symbols = await look(strokes, 1.15);
  const text = symbols.map((symbol) => symbol.text).join('');
  const bar = symbols.findLast((symbol) => symbol.text.includes('{'));
  const words = WORDS.test(text) && !bar ? await readWords(ocr, strokes, emPx) : null;
  if (!words || isAskedFor || /\d=\d|^=?\d+$/.test(words.text)) {
    await look(onPage ?? strokes, bar ? 1.1 : 1.3);
    const [best] = pool(looks, phrase.place?.shape ? short : phrase.place ? number : anyMaths);
    if (onPage && (isAskedFor || !STEP.test(text)) && (best?.probability ?? 0) < BEYOND_DOUBT) {
      const isFraction = bar && looks[1]!.transcripts.some((each) => each.text.includes('{'));
      const seen = isFraction
        ? await readInHalves(halvesOf(strokes, bar.x - phrase.left + strokes.left), text, readers)
        : await secondOpinion(ocr, onPage.image, framed(onPage, 1.25, emPx));
      keep(seen, RECOGNISER_WEIGHT, !isFraction);
    }
  }
  const maths = pool(looks, anyMaths);
  const readings = words && !/\d=\d/.test(maths[0]?.text ?? '') ? [words] : maths;
  const isPiece = heightOf(phrase) < emPx / 2 && phrase.place && /\d/.test(looks[1]?.transcripts[0]?.text ?? '');
  return {
    ...unite([(isPiece && onPage) || phrase]),
    readings,
    looks,
    words,
    symbols,
    space: phrase.place?.shape && phrase.place,
  };
}
