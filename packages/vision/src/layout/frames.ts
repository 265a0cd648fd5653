import { heightOf, type Rect, widthOf } from '../ocr/index.ts';
import type { Raster } from '../raster.ts';
import { type Blob, piecesOf } from './blobs.ts';
import { cheapest, percentile, sum, without } from './lists.ts';
import { indexByPlace } from './neighbours.ts';
import type { PageInk } from './page-ink.ts';
import { centredIn, centreX, centreY, contains, grow, overlapX, overlapY } from './rects.ts';
import type { Glyph } from './types.ts';

interface Outline extends Rect {
  kind: 'ring' | 'box';
}

const SAMPLES = 32;
const INK_BELOW = 200;

/** Where a ray from the middle meets the outline, as a multiple of half its width and height. */
function direction(kind: Outline['kind'], sample: number): [number, number] {
  const angle = (2 * Math.PI * sample) / SAMPLES;
  const [x, y] = [Math.cos(angle), Math.sin(angle)];
  const reach = kind === 'ring' ? 1 : Math.max(Math.abs(x), Math.abs(y));
  return [x / reach, y / reach];
}

/** For rays all round, how far inside the outline the first ink starts and ends. Null where a ray meets none. */
function probe({ data, width }: Raster, outline: Outline, reachPx: number): ([number, number] | null)[] {
  return Array.from({ length: SAMPLES }, (_, sample) => {
    const [across, down] = direction(outline.kind, sample);
    const isInk = (depth: number): boolean => {
      const x = Math.floor(centreX(outline) + across * (widthOf(outline) / 2 - depth));
      return data[Math.floor(centreY(outline) + down * (heightOf(outline) / 2 - depth)) * width + x]! < INK_BELOW;
    };
    let start = -1;
    while (start <= reachPx && !isInk(start)) start += 0.5;
    let end = start;
    while (end < heightOf(outline) / 2 && isInk(end)) end += 0.5;
    return start > reachPx ? null : [start, end];
  });
}

/** The ring or box that a blob draws. A sign written in it may stick out on one side. */
function outlineOf(blob: Blob, page: Raster): (Outline & { depthPx: number }) | undefined {
  const { left, top, right, bottom } = blob;
  const [width, height] = [widthOf(blob), heightOf(blob)];
  const side = Math.min(width, height);
  const places: Rect[] = [{ left, top, right, bottom }];
  if (Math.max(width, height) > 1.08 * side) {
    places.push(
      { left, top, right: left + side, bottom: top + side },
      { left: right - side, top: bottom - side, right, bottom },
    );
  }
  const fits = places.flatMap((place) => {
    const isRound = Math.abs(Math.log(widthOf(place) / heightOf(place))) < 0.17;
    return (isRound ? (['ring', 'box'] as const) : (['box'] as const)).flatMap((kind) => {
      const hits = probe(
        page,
        { ...place, kind },
        1 + (kind === 'ring' ? 0.05 * side : 0.045 * (width + height)),
      ).filter((hit) => hit !== null);
      const thickness = percentile(
        hits.map(([start, end]) => end - start),
        0.7,
      );
      if (hits.length < SAMPLES - 2 || thickness > 1 + 0.13 * side) return [];
      const depthPx =
        percentile(
          hits.map(([start]) => start),
          0.9,
        ) +
        thickness +
        0.5;
      return [{ ...place, kind, depthPx, misses: SAMPLES - hits.length }];
    });
  });
  return cheapest(fits, (fit) => fit.misses + fit.depthPx);
}

function isInside(outline: Outline, marginPx: number, x: number, y: number): boolean {
  const area = grow(outline, marginPx);
  if (outline.kind === 'box') return contains(area, x + 0.5, y + 0.5);
  return Math.hypot((x + 0.5 - centreX(area)) / widthOf(area), (y + 0.5 - centreY(area)) / heightOf(area)) < 0.5;
}

/**
 * Finds the rings and boxes that are there to be filled in, in either layer, and gives what they hold to the pupil.
 * A frame differs from a 口, an O or a ① in being larger than the print beside it, or in holding handwriting.
 */
export function takeFrames(ink: PageInk, textHeightPx: number): { frames: Glyph[]; ink: PageInk } {
  const printNear = indexByPlace(ink.print, 2 * textHeightPx);
  const pupilNear = indexByPlace(ink.pupil, 2 * textHeightPx);
  const frames: Glyph[] = [];
  let { print, pupil } = ink;
  for (const blob of [...ink.print, ...ink.pupil]) {
    const [width, height] = [widthOf(blob), heightOf(blob)];
    if (Math.min(width, height) < 0.9 * textHeightPx || height > 4 * textHeightPx || width > 4 * height) continue;
    if (width < 0.7 * height || blob.pixels.length > 0.5 * width * height) continue;
    const outline = outlineOf(blob, ink.page);
    if (!outline || centredIn(outline, frames).length > 0) continue;
    const inner = grow(outline, -outline.depthPx);
    const beside = printNear(grow(outline, 3 * height, 0)).filter((other) => overlapX(other, inner) <= 0);
    const neighbourPx =
      percentile(
        beside.map(heightOf).filter((other) => other > 0.3 * height),
        0.75,
      ) || textHeightPx;
    const held = (near: typeof printNear): number =>
      sum(centredIn(inner, near(inner)), (other) => (other === blob ? 0 : other.pixels.length));
    const isWrittenIn = held(pupilNear) > 0.4 * height && ink.print.includes(blob);
    const isNumbering = held(printNear) > 0.4 * height && !beside.some((other) => other.left < outline.left);
    const isAmongPrint = ink.print.includes(blob) || outline.kind === 'box' || isFlanked(outline, beside);
    if (!isWrittenIn && (heightOf(outline) < 1.17 * neighbourPx || isNumbering || !isAmongPrint)) continue;

    const touching = (blobs: Blob[]): Blob[] =>
      blobs.filter((other) => overlapX(other, outline) > 0 && overlapY(other, outline) > 0);
    const within = (other: Blob): Blob[] =>
      piecesOf(other, (x, y) => isInside(outline, -outline.depthPx, x, y), ink.page);
    const beyond = (other: Blob): Blob[] => piecesOf(other, (x, y) => !isInside(outline, 2, x, y));
    const [printed, written] = [touching(print), touching(pupil).filter((other) => other === blob)];
    const content = [...printed, ...written].flatMap(within).filter((piece) => piece.pixels.length > 0.25 * height);
    if (written.length > 0 && content.length === 0 && held(pupilNear) === 0) continue;
    print = [
      ...without(print, printed),
      ...printed.flatMap(beyond).filter((piece) => piece.pixels.length > height / 2),
    ];
    pupil = [...without(pupil, written), ...content];
    const { left, top, right, bottom, kind } = outline;
    frames.push({
      left,
      top,
      right,
      bottom,
      kind,
      blobs: [],
      axis: centreY(outline),
      sizePx: Math.min(height, neighbourPx),
    });
  }
  return { frames, ink: { ...ink, print, pupil } };
}

/** A handwritten 0 is round too, but has no print close on both sides of it. */
function isFlanked(outline: Outline, beside: readonly Blob[]): boolean {
  const close = beside.filter((other) => overlapX(other, outline) > -0.8 * heightOf(outline));
  return close.some((other) => other.left < outline.left) && close.some((other) => other.right > outline.right);
}
