import { WHOLE_BOX } from '@notebook/domain';
import { darkestOf, paint } from '../../image/blobs.ts';
import { type Raster, whitePaper } from '../../image/raster.ts';
import { centreY, grow, heightOf, type Rect, toRect, unite, widthOf } from '../../image/rects.ts';
import type { Region, Token } from '../types.ts';
import type { Phrase } from './phrases.ts';
import { equalsBefore, isLevel } from './places.ts';

/** Some writing, and where it lies in an image. */
export interface Picture extends Rect {
  image: Raster;
  slope: number;
}

const MARGIN_PX = 2;

/** A phrase's strokes on white paper. */
export function alone(phrase: Phrase): Picture {
  const image = whitePaper(widthOf(phrase) + 2 * MARGIN_PX, heightOf(phrase) + 2 * MARGIN_PX);
  for (const blob of phrase.blobs) paint(image, blob, MARGIN_PX - phrase.left, MARGIN_PX - phrase.top);
  return { ...grow(toRect(WHOLE_BOX, image), -MARGIN_PX), image, slope: phrase.slope };
}

/** How far ink goes on from one end of a phrase, before paper or one of `others` ends it. */
function endOfInk(phrase: Phrase, step: 1 | -1, others: readonly Rect[], page: Raster, emPx: number): number {
  const [middle, reach] = [Math.round(centreY(phrase)), Math.round(0.3 * heightOf(phrase))];
  const inkBelow = Math.min(220, 255 - 0.4 * darkestOf(phrase.blobs));
  const from = step > 0 ? phrase.right : phrase.left;
  let end = from;
  for (let x = from; Math.abs(x - end) < 0.6 * emPx && Math.abs(x - from) < 3 * emPx; x += step) {
    if (x < 0 || x >= page.width || others.some(({ left, right }) => x >= left - MARGIN_PX && x <= right + MARGIN_PX))
      break;
    for (let y = middle - reach; y <= middle + reach; y++) if (page.data[y * page.width + x]! < inkBelow) end = x;
  }
  return end;
}

/** A phrase on the page itself: with its brackets or ring, or with its equals sign and any ink that goes on from it. */
export function unsplit(phrase: Phrase, rest: Phrase[], print: readonly Token[], page: Raster, emPx: number): Picture {
  const { place, slope } = phrase;
  if (place?.shape && place.shape !== 'rule')
    return { ...unite(place.shape === 'box' ? [phrase] : [phrase, place]), image: page, slope };
  // Of faint pencil, the split may have kept only a piece.
  const whole = { ...phrase, ...unite([phrase, equalsBefore(phrase, print, 1.5 * emPx) ?? phrase]) };
  const others = [...rest, ...print].filter((other) => other !== place && isLevel(other, whole));
  const [left, right] = [endOfInk(whole, -1, others, page, emPx), endOfInk(whole, 1, others, page, emPx)];
  return { ...unite([whole]), left: whole.left < phrase.left ? whole.left : left, right, image: page, slope };
}

/** The strip to read, `room` times as high as the writing. Small signs are not enlarged past the size of print. */
export function framed({ image: _, ...region }: Picture, room: number, emPx: number): Region {
  const heightPx = Math.max(heightOf(region) - 0.7 * Math.abs(region.slope) * widthOf(region), 0.75 * emPx);
  return { ...region, ...grow(region, 0.18 * heightPx, (heightPx * room - heightOf(region)) / 2) };
}
