import { centreX, centreY, heightOf, overlapX, overlapY, type Rect, widthOf } from '../../image/rects.ts';
import { cheapest } from '../../lists.ts';
import type { Token } from '../types.ts';
import type { Phrase } from './phrases.ts';

export const isLevel = (a: Rect, b: Rect): boolean => overlapY(a, b) > 0.5 * Math.min(heightOf(a), heightOf(b));

/** The printed equals sign that some writing follows within `gapPx`. */
export function equalsBefore(rect: Rect, print: readonly Token[], gapPx: number): Token | undefined {
  return cheapest(print, (token) => {
    const follows = Math.abs(rect.left - token.right) < gapPx && centreX(rect) > token.right && isLevel(token, rect);
    return follows && /^[=≈]$/.test(token.text) ? Math.abs(centreY(rect) - centreY(token)) : Infinity;
  });
}

/** The space that some writing fills, though it may spill over the edges. */
export function spaceOf(rect: Rect, print: readonly Token[], emPx: number): Token | undefined {
  return cheapest(print, (space) => {
    if (!space.shape) return Infinity;
    const paper = { ...space, top: Math.min(space.top, space.bottom - emPx) };
    const fills = overlapX(rect, paper) > 0.4 * Math.min(widthOf(rect), widthOf(paper)) && isLevel(rect, paper);
    return fills ? Math.hypot(centreX(rect) - centreX(paper), 2 * (centreY(rect) - centreY(paper))) : Infinity;
  });
}

/** The phrase that stands on this one as a numerator would. */
export function numeratorOver(lower: Phrase, phrases: readonly Phrase[], emPx: number): Phrase | undefined {
  return cheapest(phrases, (upper) => {
    // A mixed number's whole part widens whichever half it was found with.
    const narrowerPx = Math.min(widthOf(upper), widthOf(lower));
    const isOver = overlapX(upper, lower) > 0.3 * narrowerPx && centreY(upper) < lower.top + emPx / 4;
    const isClose = lower.top - upper.bottom < emPx && widthOf(upper) < 4 * emPx;
    return upper !== lower && isOver && isClose && !(upper.place && lower.place) ? -upper.bottom : Infinity;
  });
}
