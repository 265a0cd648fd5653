import type { Blob } from '../image/blobs.ts';
import { cut, type Raster } from '../image/raster.ts';
import { centredIn, distanceBetween, grow, heightOf, type Rect, unite, wholeRect, widthOf } from '../image/rects.ts';
import { cheapest, percentile, sum, without } from '../lists.ts';
import { isSure } from '../read/print/maths-reader.ts';
import type { TextLine, Token } from '../read/types.ts';
import type { Layers, Regions } from '../segment/types.ts';
import { pixelsOf } from './blank.ts';

/** No two prints of a sign are quite alike, so one need be only this dark beside its twin, and may lack this share. */
const MATCH = { darkness: 0.7, mostLacking: 0.08 };
const SUM = /^[\d.( ]+[-+×÷][-+×÷\d.() ]*[\d)]/;
/** In characters: the size of a box or ring that is set as type, how much two may differ, and their thickness. */
const OUTLINE = { least: 0.6, most: 1.4, spread: 0.25, wall: 0.1 };
const FEWEST_OUTLINES = 3;
/** A box or a ring encloses more of its rectangle than this, and a star or an open character less. */
const LEAST_ENCLOSED = 0.6;

/** Copies the twin to where in `area` the photo has all of its ink. It looks in red light, in which marks fade. */
function complete({ even, blank, print }: Layers, twin: Rect, area: Rect): void {
  const pixels = pixelsOf(twin, print).filter((at) => print.data[at]! < 230);
  const wanted = pixels.map((at) => MATCH.darkness * (255 - even.data[at * 3]!));
  const allowed = MATCH.mostLacking * sum(wanted, Number);
  const lackIn = ({ data, channels }: Raster, shift: number): number => {
    let lack = 0;
    for (let i = 0; i < pixels.length && lack < 4 * allowed; i++)
      lack += Math.max(0, wanted[i]! - 255 + data[(pixels[i]! + shift) * channels]!);
    return lack / allowed;
  };
  const corners = pixelsOf({ ...area, right: area.right - widthOf(twin), bottom: area.bottom - heightOf(twin) }, print);
  const fits = corners.map((at) => at - twin.top * print.width - twin.left).filter((each) => lackIn(even, each) < 1);
  // Where part of the sign was kept, that is its place, and where nearly all of it was, nothing is missing.
  const shift = cheapest(fits, (each) => 2 * lackIn(even, each) + lackIn(print, each));
  if (!shift || lackIn(print, shift) < 2) return;
  for (const at of pixels.flatMap((pixel) => [3 * pixel, 3 * pixel + 1, 3 * pixel + 2]))
    blank.data[at + 3 * shift] = Math.min(blank.data[at + 3 * shift]!, blank.data[at]!);
}

/** Brings back the brackets and equals signs that answers were written over, from clean twins on the same page. */
export function completeSigns(layers: Layers, lines: readonly TextLine[], { printLines }: Regions): void {
  const { pupil, marker, textHeightPx: emPx } = layers;
  const [ink, read] = [printLines.flatMap(({ blobs }) => blobs), lines.flatMap(({ tokens }) => tokens)];
  const isClean = (rect: Rect): boolean =>
    [pupil, marker].every((pen) => cut(pen, wholeRect(rect, pen)).data.every((light) => light > 160));
  function completeFrom(places: readonly Rect[], areas: readonly Rect[]): void {
    const signs = places.map((place) => grow(unite(centredIn(place, ink)), 1));
    let twins = signs.filter((sign) => Math.max(widthOf(sign), heightOf(sign)) > emPx / 2 && isClean(sign));
    for (const sizeOf of [heightOf, widthOf]) {
      const usualPx = percentile(twins.map(sizeOf), 0.5);
      twins = twins.filter((sign) => Math.abs(sizeOf(sign) - usualPx) < 0.1 * emPx);
    }
    for (const area of areas.filter((each) => centredIn(each, twins).length === 0 && !isClean(each))) {
      const twin = cheapest(twins, (each) => distanceBetween(each, area));
      if (twin) complete(layers, wholeRect(twin, pupil), wholeRect(area, pupil));
    }
  }
  for (const side of ['left', 'right'] as const) {
    const spaces = read.filter(({ shape }) => shape === 'bracket');
    const ends = spaces.map((space) => grow({ ...space, left: space[side], right: space[side] }, 0.45 * emPx, 0));
    const areas = ends.map((end) => grow(end, 0.85 * emPx, 0.35 * emPx));
    completeFrom(ends, areas);
  }
  const afterSums = lines.flatMap(({ tokens }) => {
    const last = tokens[(SUM.exec(tokens.map(({ text }) => text[0]).join(''))?.[0].length ?? 0) - 1];
    return last ? { ...last, left: last.right + 0.1 * emPx, right: last.right + 1.4 * emPx } : [];
  });
  const equals = read.filter(({ text }) => text === '=');
  completeFrom(equals, afterSums);
}

const sidesOf = (blob: Blob): number[] => [widthOf(blob), heightOf(blob)];
const isOutline = ({ shape }: Token): boolean => shape === 'box' || shape === 'ring';

/** The pixels that have some of the blob beyond them on all four sides, if it is a closed outline. */
function insideOf(blob: Blob, wallPx: number): number[] {
  const [own, { width }] = [new Set(blob.pixels), blob.source];
  const steps = Array.from({ length: Math.max(...sidesOf(blob)) }, (_, px) => px + wallPx);
  const area = pixelsOf(grow(blob, -wallPx), blob.source);
  const inside = area.filter((at) => [1, -1, width, -width].every((way) => steps.some((px) => own.has(at + way * px))));
  return inside.length > LEAST_ENCLOSED * area.length ? inside : [];
}

/** What is surely no outline. Among sums, one with its answer in it passes for any doubtful sign, or lone Chinese. */
function printIn({ tokens }: TextLine): Token[] {
  const words = tokens.filter((token) => isSure(token) && /\p{Script=Han}/u.test(token.text));
  const lone = words.filter((word) => [-1, 1].every((way) => !words.includes(tokens[tokens.indexOf(word) + way]!)));
  const signs = without(tokens, lone).filter((token) => isSure(token) || /\p{No}/u.test(token.text));
  return (words.length > tokens.length / 4 ? tokens : signs).filter((token) => !isOutline(token));
}

/** Whitens the inside of small boxes and rings, where the network takes an answer for part of a printed character. */
export function emptyOutlines(layers: Layers, lines: readonly TextLine[], { printLines }: Regions): void {
  const { blank, textHeightPx: emPx } = layers;
  const isSmall = (px: number): boolean => px > OUTLINE.least * emPx && px < OUTLINE.most * emPx;
  const small = printLines.flatMap(({ blobs }) => blobs).filter((blob) => sidesOf(blob).every(isSmall));
  const known = lines.flatMap(({ tokens }) => tokens.filter(isOutline)).flatMap((token) => centredIn(token, small));
  const usualPx = percentile(known.map(heightOf), 0.5);
  const isUsual = (px: number): boolean => Math.abs(px - usualPx) < OUTLINE.spread * emPx;
  for (const line of known.length < FEWEST_OUTLINES ? [] : lines) {
    const alike = centredIn(line, small).filter((blob) => sidesOf(blob).every(isUsual));
    const read = printIn(line).flatMap((token) => centredIn(token, alike));
    const inside = without(alike, read).flatMap((blob) => insideOf(blob, Math.round(OUTLINE.wall * emPx)));
    for (const at of inside) blank.data.fill(255, 3 * at, 3 * at + 3);
  }
}
