import { heightOf, type Rect, widthOf } from '../ocr/index.ts';
import type { Raster } from '../raster.ts';
import { paint, whitePaper } from './blobs.ts';
import { cheapest, percentile } from './lists.ts';
import { centreX, overlapX, unite } from './rects.ts';
import { axisAt, type Row } from './rows.ts';
import type { Glyph, Token } from './types.ts';

/** Reading time grows with width, and nothing is learnt from a gap wider than this, in character heights. */
const WIDEST_GAP = 0.7;

/** Some glyphs of a row, alone on white paper, levelled and with their gaps closed up. */
export interface RowStrip {
  image: Raster;
  /** The band that the row's ordinary characters fill, and the one that holds all its ink. */
  body: Rect;
  whole: Rect;
  placed: { glyph: Glyph; shiftPx: number; axis: number }[];
  sizePx: number;
}

/** Something that a reader saw at `x` in a strip. */
export interface Sighting {
  text: string;
  x: number;
  probability: number;
}

export function stripOf(row: Row, glyphs: readonly Glyph[]): RowStrip {
  const { sizePx } = row;
  let [pageEnd, shiftPx] = [glyphs[0]!.left, Math.round(0.4 * sizePx) - glyphs[0]!.left];
  const placed = glyphs.map((glyph) => {
    shiftPx -= Math.max(0, Math.round(glyph.left - pageEnd - WIDEST_GAP * sizePx));
    pageEnd = Math.max(pageEnd, glyph.right);
    return { glyph, shiftPx, axis: Math.round(axisAt(row, centreX(glyph))) };
  });
  const middle = 2 + Math.max(...placed.map(({ glyph, axis }) => Math.max(axis - glyph.top, glyph.bottom - axis)));
  const image = whitePaper(pageEnd + shiftPx + Math.round(0.4 * sizePx), 2 * middle);
  for (const each of placed) for (const blob of each.glyph.blobs) paint(image, blob, each.shiftPx, middle - each.axis);
  const band = (share: number): Rect => ({
    left: 0,
    right: image.width,
    top:
      middle -
      Math.max(
        sizePx / 2,
        percentile(
          placed.map(({ glyph, axis }) => axis - glyph.top),
          share,
        ),
      ),
    bottom:
      middle +
      Math.max(
        sizePx / 2,
        percentile(
          placed.map(({ glyph, axis }) => glyph.bottom - axis),
          share,
        ),
      ),
  });
  return { image, body: band(0.9), whole: band(1), placed, sizePx };
}

/** Puts what a reader saw back on the page, each token on the ink that it was read from. */
export function toTokens({ placed, sizePx }: RowStrip, sightings: readonly Sighting[]): Token[] {
  const seen = sightings
    .map((sighting, index) => ({ ...sighting, spaced: sightings[index - 1]?.text === ' ' }))
    .filter(({ text }) => text.trim())
    .map((sighting) => {
      const home = cheapest(placed, ({ glyph, shiftPx }) => {
        const offPx = Math.abs(sighting.x - shiftPx - centreX(glyph));
        const isTooSmall = /[\p{L}\d]/u.test(sighting.text) && Math.max(widthOf(glyph), heightOf(glyph)) < 0.4 * sizePx;
        return Math.max(0, offPx - widthOf(glyph) / 2) + 0.1 * offPx + (isTooSmall ? 0.4 * sizePx : 0);
      })!;
      return { ...sighting, x: sighting.x - home.shiftPx, axis: home.axis, glyph: home.glyph, strays: [] as Glyph[] };
    });
  const homes = new Set(seen.map(({ glyph }) => glyph));
  for (const { glyph } of placed) {
    if (homes.has(glyph)) continue;
    // The other half of a character such as 川 or 休.
    const owner = cheapest(seen, (each) => {
      const isWide = !/^[ -~×÷]$/.test(each.text);
      return overlapX(glyph, each.glyph) > -(isWide ? 0.5 : 0.05) * sizePx
        ? Math.abs(centreX(glyph) - each.x)
        : Infinity;
    });
    owner?.strays.push(glyph);
  }
  return seen.map(({ text, probability, spaced, x, axis, glyph, strays }, index) => {
    const [before, after] = [seen[index - 1], seen[index + 1]];
    const rect = unite([glyph, ...strays]);
    if (before?.glyph === glyph) rect.left = Math.min(rect.right - 1, Math.max(rect.left, (before.x + x) / 2));
    if (after?.glyph === glyph) rect.right = Math.max(rect.left + 1, Math.min(rect.right, (after.x + x) / 2));
    return { ...rect, text, probability, spaced, axis, blobs: [glyph, ...strays].flatMap(({ blobs }) => blobs) };
  });
}
