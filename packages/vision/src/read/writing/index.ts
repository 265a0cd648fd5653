import { paint, whitePaper } from '../../image/blobs.ts';
import type { Raster } from '../../image/raster.ts';
import { grow, heightOf, type Rect, unite, widthOf } from '../../image/rects.ts';
import type { Layers, Regions } from '../../segment/types.ts';
import type { LineReader } from '../line-reader.ts';
import type { Ocr, Region } from '../ocr/index.ts';
import type { Reading, TextLine, Token } from '../types.ts';
import { type Form, number, short, working } from './forms.ts';
import { type Phrase, phrasesOf, settingOf } from './phrases.ts';
import { type Look, pool } from './pool.ts';
import { secondOpinion } from './second-opinion.ts';
import { transcripts } from './symbol-reader.ts';
import { cutSymbolStrip, POWERS, WORD } from './symbol-strip.ts';

export interface WritingReaders {
  ocr: Ocr;
  symbols: LineReader;
}

export interface WrittenLine extends Rect {
  /** What it says if nothing is known of its place, likeliest first. */
  readings: Reading[];
  /** For `pool`, once the print has shown which form it should have. */
  looks: Look[];
  /** Set where it seems to be words. */
  words: Reading | null;
  /** The likeliest transcript, symbol by symbol, with where each stands. */
  symbols: { text: string; x: number }[];
  /** The printed answer space that it fills. */
  space: Token | undefined;
}

export interface Writing {
  pupil: WrittenLine[];
  marker: WrittenLine[];
  /** The pupil's strokes that are as tall as a small digit and are in no line. */
  unread: Rect[];
}

/** Above this, asking the slower recogniser changes nothing. */
const BEYOND_DOUBT = 0.98;
/** The recogniser errs in other ways than the symbol reader, whose looks err together. */
const RECOGNISER_WEIGHT = 1.7;
const WORDS = new RegExp(`(?<!\\(${WORD}*)${WORD}(?!:?[^${WORD}]*=)|[a-z]{3}|^\\(?(?:${WORD}+|[a-z]{2})\\)?$`);

const anyMaths: Form = (transcript) => short(transcript) ?? working(`abcmnxy${POWERS}`)(transcript);

/** The red of a page, in which a marker's ink fades and all other ink stays. */
function redOf({ data, width, height }: Raster): Raster {
  const red = new Uint8Array(width * height);
  for (let at = 0; at < red.length; at++) red[at] = data[3 * at]!;
  return { data: red, width, height, channels: 1 };
}

/** A phrase alone on white paper, and where it lies on that paper. */
function isolate(phrase: Phrase): [Raster, Rect] {
  const paper = whitePaper(widthOf(phrase) + 4, heightOf(phrase) + 4);
  for (const blob of phrase.blobs) paint(paper, blob, 2 - phrase.left, 2 - phrase.top);
  return [paper, { left: 2, top: 2, right: paper.width - 2, bottom: paper.height - 2 }];
}

/** A line of words is as sure as its least sure letter. */
async function readWords(ocr: Ocr, image: Raster, region: Region): Promise<Reading> {
  const [line] = await ocr.recognise(image, [region]);
  const letters = line!.characters.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  // The recogniser passes over what it cannot read, and is then sure of the little that is left.
  const isWhole =
    letters.length >= Math.max(1, (0.5 * widthOf(region)) / heightOf(region) - 0.2) || line!.text === '一';
  return { text: line!.text.trim(), probability: isWhole ? Math.min(...letters.map((each) => each.probability)) : 0 };
}

async function readPhrase(
  phrase: Phrase,
  unsplit: [Raster, Rect] | null,
  emPx: number,
  { ocr, symbols }: WritingReaders,
): Promise<WrittenLine> {
  const alone = isolate(phrase);
  const { slope, space } = phrase;
  const framed = ([image, rect]: [Raster, Rect], room: number): [Raster, Region] => {
    const heightPx = Math.max(heightOf(rect) - 0.7 * Math.abs(slope) * widthOf(rect), 0.75 * emPx);
    return [image, { ...grow(rect, 0.18 * heightPx, (heightPx * room - heightOf(rect)) / 2), slope }];
  };
  const looks: Look[] = [];
  const keep = (seen: readonly Reading[], weight: number, isUnsplit: boolean): void => {
    looks.push({ transcripts: seen.map(({ text, probability }) => ({ text, probability })), weight, isUnsplit });
  };
  const look = async (picture: [Raster, Rect], room: number, stretch: number): Promise<void> =>
    keep(transcripts(await symbols(cutSymbolStrip(...framed(picture, room), stretch))), 1, picture === unsplit);

  const [paper, region] = framed(alone, 1.15);
  const tracks = await symbols(cutSymbolStrip(paper, region, 1.1));
  const first = transcripts(tracks);
  keep(first, 1, false);
  const { text = '', spikes = [] } = first[0] ?? {};
  const isStacked = text.includes('{');
  const words = WORDS.test(text) && !isStacked ? await readWords(ocr, paper, region) : null;
  if (!words || space) {
    await (isStacked ? look(alone, 1.04, 1.35) : look(alone, 1.5, 1.1));
    if (unsplit) await (isStacked ? look(unsplit, 1.06, 1.25) : look(unsplit, 1.25, 1.05));
    const isDoubtfulNumber = (pool(looks, space ? short : number)[0]?.probability ?? 1) < BEYOND_DOUBT;
    if (unsplit && isDoubtfulNumber && !isStacked && !words)
      keep(await secondOpinion(ocr, ...framed(unsplit, 1.25)), RECOGNISER_WEIGHT, true);
  }
  const stepPx = widthOf(region) / tracks[0]!.count;
  return {
    ...unite([phrase]),
    readings: words ? [words] : pool(looks, anyMaths),
    looks,
    words,
    symbols: spikes.map(({ text, step }) => ({ text, x: phrase.left - 2 + region.left + (step + 0.5) * stepPx })),
    space,
  };
}

/** Reads all the handwriting on a page. Nothing here knows what an answer should be. */
export async function readWriting(
  { pupilLines, pupilStrays, markerLines }: Regions,
  printed: readonly TextLine[],
  { even, textHeightPx: emPx }: Layers,
  readers: WritingReaders,
  signal?: AbortSignal,
): Promise<Writing> {
  const page = redOf(even);
  const print = printed.flatMap(({ tokens }) => tokens.filter(({ text }) => text !== ' '));
  const writing: Writing = {
    pupil: [],
    marker: [],
    unread: pupilStrays.filter((blob) => heightOf(blob) > 0.4 * emPx).map((blob) => unite([blob])),
  };
  const phrases = phrasesOf(pupilLines, print, emPx);
  for (const phrase of phrases) {
    signal?.throwIfAborted();
    writing.pupil.push(await readPhrase(phrase, [page, settingOf(phrase, phrases, print, page, emPx)], emPx, readers));
  }
  for (const phrase of phrasesOf(markerLines, print, emPx)) {
    signal?.throwIfAborted();
    writing.marker.push(await readPhrase(phrase, null, emPx, readers));
  }
  return writing;
}
