import type { Blob } from '../../image/blobs.ts';
import type { Raster } from '../../image/raster.ts';
import {
  byLeft,
  centreX,
  centreY,
  heightOf,
  overlapX,
  overlapY,
  type Rect,
  unite,
  widthOf,
} from '../../image/rects.ts';
import { cheapest, splitWhere } from '../../lists.ts';
import type { Line } from '../../segment/types.ts';
import type { Token } from '../types.ts';

/** Handwriting that is read in one go: all that is in one answer space, or a line as far as the next print. */
export interface Phrase extends Rect {
  blobs: Blob[];
  slope: number;
  space: Token | undefined;
}

/** The grey below which the unsplit page has ink. */
const INK_BELOW = 170;

const isLevel = (a: Rect, b: Rect): boolean => overlapY(a, b) > 0.5 * Math.min(heightOf(a), heightOf(b));

/** The space that some writing fills, though it may spill over the edges. */
function spaceOf(rect: Rect, spaces: readonly Token[], emPx: number): Token | undefined {
  return cheapest(spaces, (space) => {
    const paper = { ...space, top: Math.min(space.top, space.bottom - emPx) };
    const fills = overlapX(rect, paper) > 0.4 * Math.min(widthOf(rect), widthOf(paper)) && isLevel(rect, paper);
    return fills ? Math.hypot(centreX(rect) - centreX(paper), 2 * (centreY(rect) - centreY(paper))) : Infinity;
  });
}

export function phrasesOf(lines: readonly Line[], print: readonly Token[], emPx: number): Phrase[] {
  const spaces = print.filter(({ shape }) => shape);
  const phrases: Phrase[] = [];
  for (const line of lines) {
    const [first, last] = [line.spine[0]!, line.spine.at(-1)!];
    const slope = widthOf(line) > 3 * heightOf(line) ? (last.y - first.y) / (last.x - first.x) : 0;
    const amid = print.filter((token) => !token.shape && overlapX(token, line) > 0 && isLevel(token, line));
    const runs = splitWhere(line.blobs.toSorted(byLeft), (run, next) => {
      const gap = { ...line, left: unite(run).right, right: next.left };
      return amid.some((token) => overlapX(token, gap) > 0.8 * widthOf(token));
    });
    for (const blobs of runs) {
      const space = spaceOf(unite(blobs), spaces, emPx);
      const begun = space && phrases.find((phrase) => phrase.space === space);
      if (begun) Object.assign(begun, unite([begun, ...blobs])).blobs.push(...blobs);
      else phrases.push({ ...unite(blobs), blobs, slope, space });
    }
  }
  return phrases.filter((phrase) => Math.max(widthOf(phrase), heightOf(phrase)) > 0.35 * emPx);
}

/** Widens `rect` over the ink that goes on from it on the unsplit page, as far as the nearest of `others`. */
export function extentOf(rect: Rect, others: readonly Rect[], page: Raster, emPx: number): Rect {
  const beside = others.filter((other) => other !== rect && isLevel(other, rect));
  const [top, bottom] = [-0.3, 0.3].map((share) => Math.round(centreY(rect) + share * heightOf(rect)));
  const hasInk = (x: number): boolean => {
    for (let y = top!; y <= bottom!; y++) if (page.data[y * page.width + x]! < INK_BELOW) return true;
    return false;
  };
  const follow = (from: number, step: number): number => {
    let end = from;
    const isFree = (x: number): boolean =>
      x >= 0 && x < page.width && !beside.some((o) => x >= o.left - 1 && x <= o.right);
    for (let x = from; Math.abs(x - end) < 0.7 * emPx && Math.abs(x - from) < 3 * emPx && isFree(x); x += step) {
      if (hasInk(x)) end = x;
    }
    return end;
  };
  return { ...unite([rect]), left: follow(Math.floor(rect.left), -1), right: follow(Math.ceil(rect.right), 1) };
}

/** Where to look for a phrase on the unsplit page: with its brackets, or with the equals sign that it runs into. */
export function settingOf(
  phrase: Phrase,
  phrases: readonly Phrase[],
  print: readonly Token[],
  page: Raster,
  emPx: number,
): Rect {
  const { space } = phrase;
  if (space?.shape === 'bracket') return unite([phrase, space]);
  if (space && space.shape !== 'rule') return phrase;
  const equals = print.find(
    (token) => /^[=≈]$/.test(token.text) && isLevel(token, phrase) && Math.abs(phrase.left - token.right) < emPx,
  );
  return unite(
    [extentOf(phrase, [...phrases, ...print.filter(({ shape }) => !shape)], page, emPx), equals ?? phrase].map(
      (rect) => ({ ...rect, top: phrase.top, bottom: phrase.bottom }),
    ),
  );
}
