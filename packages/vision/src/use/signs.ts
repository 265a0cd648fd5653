import { cut, pixelsOf, type Raster } from '../image/raster.ts';
import { centredIn, distanceBetween, grow, heightOf, type Rect, unite, wholeRect, widthOf } from '../image/rects.ts';
import { cheapest, percentile, sum } from '../lists.ts';
import type { TextLine } from '../read/types.ts';
import type { Layers, Regions } from '../segment/types.ts';

/** No two prints of a sign are quite alike, so one need be only this dark beside its twin, and may lack this share. */
const MATCH = { darkness: 0.7, mostLacking: 0.08 };
const SUM = /^[\d.( ]+[-+×÷][-+×÷\d.() ]*[\d)]/;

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
