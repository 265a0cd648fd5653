import type { Page, Part } from '../assemble/types.ts';
import type { Blob } from '../image/blobs.ts';
import { pixelsOf } from '../image/raster.ts';
import { centredIn, heightOf, type Rect, unite, wholeRect, widthOf } from '../image/rects.ts';
import { without } from '../lists.ts';
import { spelt } from '../read/print/tokens.ts';
import type { Layers, Regions } from '../segment/types.ts';

/** All the ink in a rectangle, or one stroke. */
type Ink = Rect | Blob;

/** In characters: how much wider one letter's label may be than another's, and how far the letters' heights may differ. */
const LABEL_SLACK = { width: 0.2, height: 0.08 };

/** An option's label looks like an answer in brackets, but is set as tightly as the page's other labels. */
function lettersOfLabels({ rows }: Page, { printLines }: Regions, strokes: readonly Blob[]): Blob[] {
  const print = printLines.flatMap(({ blobs }) => blobs);
  const labels = rows.flatMap(({ tokens }) =>
    tokens.flatMap((letter, at) => {
      const three = tokens.slice(at - 1, at + 2);
      return /^\([A-D]\)$/.test(spelt(three)) ? { ...unite(three), letter: unite(centredIn(letter, print)) } : [];
    }),
  );
  return (labels.length < 2 ? [] : rows).flatMap(({ tokens, emPx }) =>
    tokens.flatMap((space) => {
      if (space.shape !== 'bracket') return [];
      const brackets = unite(centredIn(space, print));
      const alike = labels.filter((label) => widthOf(brackets) - widthOf(label) < LABEL_SLACK.width * emPx);
      return centredIn(brackets, strokes).filter((stroke) =>
        alike.some(({ letter }) => Math.abs(heightOf(letter) - heightOf(stroke)) < LABEL_SLACK.height * emPx),
      );
    }),
  );
}

/**
 * Where a blank has to keep what the network took for the pupil's: what reads as print and, on a page that was copied
 * by hand, the questions. There, writing that could be question or answer stays too, for the user to cover.
 */
export function inkToKeep(page: Page, regions: Regions): Ink[] {
  const [{ rows, sections }, { pupilLines: written, pupilStrays }] = [page, regions];
  const strokes = written.flatMap(({ blobs }) => blobs).concat(pupilStrays);
  const reclaimed = rows.flatMap(({ tokens }) => tokens.filter(({ isReclaimed }) => isReclaimed));
  const questions = sections.flatMap((section) => section.questions);
  if (sections.length === 0 || questions.some(({ isCopied }) => !isCopied))
    return [...reclaimed, ...lettersOfLabels(page, regions, strokes)];
  const parts = questions.flatMap((question) => question.parts);
  const understood = parts.flatMap(({ rect, answer }) =>
    [rect, answer?.rect ?? rect].flatMap((it) => centredIn(it, written)),
  );
  // Handwriting slants and crowds, so round the answer in a gap it is kept stroke by stroke.
  const strokesIn = (rect: Rect): Blob[] => centredIn(rect, strokes);
  const askedIn = ({ rect, fillings }: Part): Ink[] =>
    fillings ? without(strokesIn(rect), fillings.flatMap(strokesIn)) : [rect];
  return [...reclaimed, ...parts.flatMap(askedIn), ...without(written, understood)];
}

/** Puts the pupil's ink back on the blank. The marker's stays off. */
export function keepInk({ even, blank, pupil }: Layers, kept: readonly Ink[]): void {
  const withEdge = (at: number): number[] => [at, at - 1, at + 1, at - even.width, at + even.width];
  for (const ink of kept)
    for (const at of 'pixels' in ink ? [...ink.pixels].flatMap(withEdge) : pixelsOf(wholeRect(ink, even), even))
      if (pupil.data[at]! < 255) blank.data.set(even.data.subarray(at * 3, at * 3 + 3), at * 3);
}
