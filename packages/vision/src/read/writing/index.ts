import { channelOf } from '../../image/raster.ts';
import { type Rect, unite } from '../../image/rects.ts';
import type { Layers, Regions } from '../../segment/types.ts';
import type { TextLine } from '../types.ts';
import { siftPrint } from './leaks.ts';
import { isUnderColumnSum, numeratorOver, type Phrase, phrasesOf } from './phrases.ts';
import { unsplit } from './pictures.ts';
import { readPhrase, type WritingReaders, type WrittenLine } from './read-phrase.ts';

export type { WritingReaders, WrittenLine };

export interface Writing {
  pupil: WrittenLine[];
  marker: WrittenLine[];
  /** The page. What touches its edge may go on beyond it. */
  bounds: Rect;
}

export const seems = ({ looks }: WrittenLine, pattern: RegExp): boolean =>
  looks.some(({ transcripts }) => pattern.test(transcripts[0]?.text ?? ''));

/** Reads all the handwriting on a page. Nothing here knows what an answer should be. */
export async function readWriting(
  regions: Regions,
  printed: readonly TextLine[],
  { even, textHeightPx: emPx }: Layers,
  readers: WritingReaders,
  signal?: AbortSignal,
): Promise<Writing> {
  // In red light a marker's ink fades, and all other ink stays.
  const page = await channelOf(even, 'red');
  const print = siftPrint(printed, [...regions.printLines.flatMap(({ blobs }) => blobs), ...regions.printStrays], emPx);
  const phrases = phrasesOf(regions.pupilLines, regions.pupilStrays, print, emPx);
  const readPupils = (phrase: Phrase, others: readonly Phrase[]): Promise<WrittenLine> => {
    signal?.throwIfAborted();
    const isAskedFor = phrase.place !== undefined || isUnderColumnSum(phrase, print.tokens, emPx);
    return readPhrase(phrase, { emPx, onPage: unsplit(phrase, others, print.tokens, page, emPx), isAskedFor }, readers);
  };

  const pupil = new Map<Phrase, WrittenLine>();
  for (const phrase of phrases) pupil.set(phrase, await readPupils(phrase, phrases));
  // A fraction whose denominator sits on the line is easily found as two lines.
  for (const [lower, line] of pupil) {
    const upper = numeratorOver(lower, phrases, emPx);
    if (!upper) continue;
    const halves = [line, pupil.get(upper)!];
    const place = lower.place ?? upper.place;
    const isOneAnswer = place || halves.filter((half) => seems(half, /=|^-/)).length === 1;
    if (!isOneAnswer || halves.some(({ symbols }) => symbols.length > 7)) continue;
    const both = { ...unite([upper, lower]), blobs: [...upper.blobs, ...lower.blobs], slope: 0, place };
    const stacked = await readPupils(
      both,
      phrases.filter((other) => other !== upper && other !== lower),
    );
    if (seems(stacked, /\{[^|]+\|.+\}/)) line.stacked = pupil.get(upper)!.stacked = stacked;
  }

  const marker: WrittenLine[] = [];
  for (const phrase of phrasesOf(regions.markerLines, [], { ...print, leaks: [] }, emPx)) {
    signal?.throwIfAborted();
    marker.push(await readPhrase(phrase, { emPx }, readers));
  }
  return { pupil: [...pupil.values()], marker, bounds: { left: 0, top: 0, right: page.width, bottom: page.height } };
}
