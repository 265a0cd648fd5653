import { heightOf, type Rect, widthOf } from '../ocr/index.ts';
import type { Raster } from '../raster.ts';
import { cheapest, percentile } from './lists.ts';
import { centreX, centreY, contains, grow } from './rects.ts';

export interface Outline extends Rect {
  kind: 'ring' | 'box';
  /** How far inside its bounds its line ends. */
  depthPx: number;
}

const RAYS = 32;
/** In strides round the circle, so that what is no outline soon shows it. */
const DIRECTIONS = Array.from({ length: RAYS }, (_, ray) => (2 * Math.PI * 13 * ray) / RAYS).map((angle) => ({
  cos: Math.cos(angle),
  sin: Math.sin(angle),
}));
const MOST_MISSES = 3;
const INK_BELOW = 215;

/** Casts rays inwards from all round a place. A ring or box stops nearly all of them at once, with a thin line. */
function fit({ data, width }: Raster, place: Rect, kind: Outline['kind']): (Outline & { misses: number }) | undefined {
  const side = Math.min(widthOf(place), heightOf(place));
  const reachPx = 1 + (kind === 'ring' ? 0.05 * side : 0.04 * (widthOf(place) + heightOf(place)));
  const [starts, thicknesses]: [number[], number[]] = [[], []];
  for (let ray = 0; ray < RAYS; ray++) {
    const { cos, sin } = DIRECTIONS[ray]!;
    const length = kind === 'ring' ? 1 : Math.max(Math.abs(cos), Math.abs(sin));
    const isInk = (depth: number): boolean => {
      const x = Math.floor(centreX(place) + (cos / length) * (widthOf(place) / 2 - depth));
      const y = Math.floor(centreY(place) + (sin / length) * (heightOf(place) / 2 - depth));
      return data[y * width + x]! < INK_BELOW;
    };
    let start = -1;
    while (start <= reachPx && !isInk(start)) start += 0.5;
    let end = start;
    while (end < side / 2 && isInk(end)) end += 0.5;
    if (start <= reachPx) {
      starts.push(start);
      thicknesses.push(end - start);
    } else if (ray - starts.length >= MOST_MISSES) return undefined;
  }
  const thickness = percentile(thicknesses, 0.65);
  if (thickness > 1.5 + 0.065 * (widthOf(place) + heightOf(place))) return undefined;
  return { ...place, kind, depthPx: percentile(starts, 0.9) + thickness + 0.5, misses: RAYS - starts.length };
}

/** The ring or box that fills some bounds. A sign written in it may stick out on one side. */
export function outlineIn({ left, top, right, bottom }: Rect, page: Raster): Outline | undefined {
  const side = Math.min(right - left, bottom - top);
  const places: Rect[] = [{ left, top, right, bottom }];
  if (Math.max(right - left, bottom - top) > 1.05 * side) {
    places.push(
      { left, top, right: left + side, bottom: top + side },
      { left: right - side, top: bottom - side, right, bottom },
    );
  }
  const fits = places.flatMap((place) => {
    const isRound = Math.abs(Math.log(widthOf(place) / heightOf(place))) < 0.15;
    return [fit(page, place, 'box') ?? [], (isRound && fit(page, place, 'ring')) || []].flat();
  });
  return cheapest(fits, ({ misses, depthPx }) => misses + depthPx);
}

export function isInside(outline: Outline, marginPx: number): (x: number, y: number) => boolean {
  const area = grow(outline, marginPx);
  if (outline.kind === 'box') return (x, y) => contains(area, x + 0.5, y + 0.5);
  return (x, y) =>
    ((x + 0.5 - centreX(area)) / widthOf(area)) ** 2 + ((y + 0.5 - centreY(area)) / heightOf(area)) ** 2 < 0.25;
}
