import { heightOf, type Rect, unite, widthOf } from '../../image/rects.ts';
import { cutSymbolStrip } from '../strip.ts';
import type { Character, Ocr, Readers, Reading, Token } from '../types.ts';
import { WORD } from './alphabet.ts';
import { anyMaths, number, short } from './forms.ts';
import type { Phrase } from './phrases.ts';
import { alone, framed, type Picture } from './pictures.ts';
import { type Glance, pool } from './pool.ts';
import { secondOpinion, shapesOf, transcripts } from './symbol-reader.ts';

export interface WrittenLine extends Rect {
  /** What it says if nothing is known of its place, likeliest first. */
  readings: Reading[];
  /** For `pool`, once the print has shown which form it should have. */
  looks: Glance[];
  /** Set where it seems to be words. */
  words: Reading | null;
  /** The likeliest transcript, symbol by symbol, with where each stands. */
  symbols: { text: string; x: number }[];
  /** The same for its words, if it has any. */
  characters: WrittenLine['symbols'];
  /** What each digit of its result looks like. */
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

/** A line that ends on a result, whose equals sign may have lost a stroke. Steps are not worth the recogniser's time. */
const RESULT = /[=≈]-?[^-+×÷=]+$|^[^=]*-\d+$/;
/** Above this, another look changes nothing. */
const BEYOND_DOUBT = 0.95;
/** What fills a space and is read no better than this is mostly words. */
const BAFFLED = 0.3;
/** A unit in brackets, or 解 before an equation, leaves a line maths. */
const WORDS = new RegExp(`(?<!\\(${WORD}*)${WORD}(?!:?[^${WORD}]*=)|[a-z]{3}|^\\(?(?:${WORD}+|[a-z]{2})\\)?$`);

/** A line of words is as sure as its least sure letter. Widening parts cramped characters, and takes time. */
async function readWords(ocr: Ocr, picture: Picture, emPx: number, stretch: number): Promise<[Reading, Character[]]> {
  const characters = await ocr.recognise(picture.image, framed(picture, 1.15, emPx), { stretch });
  const text = characters.map((each) => each.text).join('');
  const letters = characters.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  // The recogniser passes over what it cannot read, and is then sure of the little that is left.
  const isWhole = letters.length >= Math.max(1, (0.5 * widthOf(picture)) / heightOf(picture)) || text === '一';
  const probability = isWhole ? Math.min(...letters.map((each) => each.probability)) : 0;
  return [{ text: text.trim(), probability }, characters];
}

/** Looks at a phrase alone and on the page, and once more if it may be an answer and is in doubt. */
export async function readPhrase(phrase: Phrase, setting: Setting, readers: Readers): Promise<WrittenLine> {
  const [{ place }, { emPx, onPage, isFoot }] = [phrase, setting];
  const looks: Glance[] = [];
  const look = async (picture: Picture, room: number, stretch = 1.05) => {
    const region = framed(picture, room, emPx);
    const tracks = await readers.symbols(cutSymbolStrip(picture.image, region, stretch));
    const all = transcripts(tracks);
    looks.push({ transcripts: all, weight: 1, isUnsplit: picture === onPage });
    return { region, seen: all[0]!, track: tracks[0]! };
  };

  const strokes = alone(phrase);
  const { region, seen, track } = await look(strokes, 1.15);
  const [left, stepPx] = [phrase.left + region.left - strokes.left, widthOf(region) / track.count];
  const symbols = seen.spikes.map(({ text, step }) => ({ text, x: left + (step + 0.5) * stepPx }));
  const hasBar = seems({ looks }, /\{/);
  const mayBeWords = (seems({ looks }, WORDS) && !hasBar) || (place?.shape && seen.probability < BAFFLED);
  const [words, spelt] = mayBeWords ? await readWords(readers.ocr, strokes, emPx, place ? 1.5 : 1) : [null, []];
  const characters = spelt.map(({ text, x }) => ({ text, x: phrase.left - strokes.left + x }));
  if (onPage && (!words || place || /\d=\d|^=?\d+$/.test(words.text))) {
    await look(onPage, hasBar ? 1.1 : 1.3);
    const mayBeAnswer = place || seems({ looks }, RESULT) || (isFoot && seems({ looks }, /^[\d.]+$/));
    const form = place?.shape ? short : place ? number : anyMaths;
    if (mayBeAnswer && (pool(looks, form)[0]?.probability ?? 0) < BEYOND_DOUBT) {
      // The recogniser cannot read a stacked fraction, so that is looked at more closely instead.
      if (hasBar && looks[1]!.transcripts.some(({ text }) => text.includes('{'))) await look(strokes, 1.02, 1.25);
      else looks.push(await secondOpinion(readers.ocr, onPage.image, framed(onPage, 1.1, emPx)));
    }
  }
  const maths = pool(looks, anyMaths);
  const readings = words && !/\d=\d/.test(maths[0]?.text ?? '') ? [words] : maths;
  // Where only a sliver of an answer was split off, the page shows where the answer stands.
  const isPiece = place && heightOf(phrase) < emPx / 2 && seems({ looks: looks.slice(1) }, /\d/);
  const rect = unite([isPiece && onPage ? framed(onPage, 1, emPx) : phrase]);
  const shapes = shapesOf(seen, track);
  return { ...rect, symbols, characters, shapes, readings, looks, words, space: place?.shape && place };
}
