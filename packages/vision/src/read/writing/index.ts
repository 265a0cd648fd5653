import { channelOf } from '../../image/raster.ts';
import { centredIn, heightOf, unite } from '../../image/rects.ts';
import { without } from '../../lists.ts';
import type { Layers, Regions } from '../../segment/types.ts';
import type { Readers, TextLine } from '../types.ts';
import { siftPrint } from './leaks.ts';
import { type Phrase, phrasesOf } from './phrases.ts';
import { unsplit } from './pictures.ts';
import { numeratorOver } from './places.ts';
import { readPhrase, seems, type WrittenLine } from './read-phrase.ts';

export { seems, type WrittenLine };

export interface Writing {
  pupil: WrittenLine[];
  marker: WrittenLine[];
}

type Printed = { regions: Regions; layers: Layers; lines: readonly TextLine[] };

/** Reads all the handwriting on a page. Nothing here knows what an answer should be. */
export async function readWriting({ regions, layers, lines }: Printed, readers: Readers): Promise<Writing> {
  const { even, textHeightPx: emPx } = layers;
  // In red light a marker's ink fades, and all other ink stays.
  const page = await channelOf(even, 'red');
  const print = siftPrint(lines, [...regions.printLines.flatMap(({ blobs }) => blobs), ...regions.printStrays], emPx);
  const phrases = phrasesOf(regions.pupilLines, regions.pupilStrays, print, emPx);
  const notes = phrasesOf(regions.markerLines, [], { ...print, leaks: [] }, emPx);
  const readPupils = (phrase: Phrase, pieces = [phrase]): Promise<WrittenLine> => {
    const others = without(phrases, pieces);
    const onPage = unsplit(phrase, others, print.tokens, page, emPx);
    const under = centredIn({ ...phrase, top: phrase.bottom, bottom: phrase.bottom + 1.5 * heightOf(phrase) }, others);
    return readPhrase(phrase, { emPx, onPage, isFoot: under.length === 0 }, readers);
  };
  readers.signal?.throwIfAborted();
  const [pupil, marker] = await Promise.all([
    Promise.all(phrases.map((phrase) => readPupils(phrase))),
    Promise.all(notes.map((note) => readPhrase(note, { emPx }, readers))),
  ]);

  // A fraction whose denominator sits on the line is easily found as two lines.
  const fractions = phrases.flatMap((lower, at) => {
    const upper = numeratorOver(lower, phrases, emPx);
    if (!upper) return [];
    const halves = [pupil[phrases.indexOf(upper)]!, pupil[at]!];
    const place = lower.place ?? upper.place;
    const isOneAnswer = place || halves.filter((half) => seems(half, /=|^-/)).length === 1;
    if (!isOneAnswer || halves.some(({ symbols }) => symbols.length > 7)) return [];
    const both = { ...unite([upper, lower]), blobs: [...upper.blobs, ...lower.blobs], slope: 0, place };
    return readPupils(both, [upper, lower]).then((stacked) => ({ halves, stacked }));
  });
  for (const { halves, stacked } of await Promise.all(fractions))
    if (seems(stacked, /\{[^|]+\|.+\}/)) for (const half of halves) half.stacked = stacked;
  return { pupil, marker };
}
