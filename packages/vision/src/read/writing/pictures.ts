import { paint, whitePaper } from '../../image/blobs.ts';
import type { Raster } from '../../image/raster.ts';
import { centreY, grow, heightOf, type Rect, unite, widthOf } from '../../image/rects.ts';
import type { Region } from '../ocr/index.ts';
import type { Token } from '../types.ts';
import { equalsBefore, isLevel, type Phrase } from './phrases.ts';

/** Some writing, and where it lies in an image. */
export interface Picture extends Rect {
  image: Raster;
  slope: number;
}

const MARGIN_PX = 2;
/** The grey below which the unsplit page has ink. */
const INK_BELOW = 170;

/** A phrase's strokes on white paper. */
export function alone(phrase: Phrase): Picture {
  const image = whitePaper(widthOf(phrase) + 2 * MARGIN_PX, heightOf(phrase) + 2 * MARGIN_PX);
  for (const blob of phrase.blobs) paint(image, blob, MARGIN_PX - phrase.left, MARGIN_PX - phrase.top);
  return {
    ...grow({ left: 0, top: 0, right: image.width, bottom: image.height }, -MARGIN_PX),
    image,
    slope: phrase.slope,
  };
}

/** How far ink goes on from one end of a phrase, before paper or one of `others` ends it. */
function endOfInk(phrase: Phrase, step: 1 | -1, others: readonly Rect[], page: Raster, emPx: number): number {
  const [middle, reach] = [Math.round(centreY(phrase)), Math.round(0.3 * heightOf(phrase))];
  const from = step > 0 ? phrase.right : phrase.left;
  let end = from;
  for (let x = from; Math.abs(x - end) < 0.6 * emPx && Math.abs(x - from) < 3 * emPx; x += step) {
    if (x < 0 || x >= page.width || others.some(({ left, right }) => x >= left - MARGIN_PX && x <= right + MARGIN_PX))
      break;
    for (let y = middle - reach; y <= middle + reach; y++) if (page.data[y * page.width + x]! < INK_BELOW) end = x;
  }
  return end;
}

/** A phrase on the page itself: with its brackets or ring, or with its equals sign and any ink that goes on from it. */
export function unsplit(
  phrase: Phrase,
  phrases: readonly Phrase[],
  print: readonly Token[],
  page: Raster,
  emPx: number,
): Picture {
  const { place, slope } = phrase;
  const space = place?.shape && place;
  const picture = {
    ...unite(space?.shape === 'bracket' || space?.shape === 'ring' ? [phrase, space] : [phrase]),
    image: page,
    slope,
  };
  if (space && space.shape !== 'rule') return picture;
  const others = [...phrases, ...print].filter(
    (other) => other !== phrase && other !== space && isLevel(other, phrase),
  );
  const left = Math.min(endOfInk(phrase, -1, others, page, emPx), equalsBefore(phrase, print, emPx)?.left ?? Infinity);
  return { ...picture, left, right: endOfInk(phrase, 1, others, page, emPx) };
}

/** The strip to read, `room` times as high as the writing. Small signs are not enlarged past the size of print. */
export function framed({ image: _, ...region }: Picture, room: number, emPx: number): Region {
  const heightPx = Math.max(heightOf(region) - 0.7 * Math.abs(region.slope) * widthOf(region), 0.75 * emPx);
  return { ...region, ...grow(region, 0.18 * heightPx, (heightPx * room - heightOf(region)) / 2) };
}
