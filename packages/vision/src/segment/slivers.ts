import type { Raster } from '../image/raster.ts';

const BLACK = 170;
const VISIBLE = 30;
/** A figure that the photo cuts through touches the border for less than this many characters. */
const SHORTEST_CHARACTERS = 10;
/** A sliver is thicker than a rule, and thinner than a banner with words in it. */
const THINNEST_CHARACTERS = 0.3;
const THICKEST_CHARACTERS = 1.1;

/** Whitens the black strips of desk that a slightly loose crop leaves along the border. */
export function clearSlivers({ data, width, height }: Raster, textHeightPx: number): void {
  const darkness = (pixel: number): number =>
    255 - Math.max(data[pixel * 3]!, data[pixel * 3 + 1]!, data[pixel * 3 + 2]!);
  const sides = [
    { start: 0, along: 1, inward: width, length: width },
    { start: (height - 1) * width, along: 1, inward: -width, length: width },
    { start: 0, along: width, inward: 1, length: height },
    { start: width - 1, along: width, inward: -1, length: height },
  ];
  const deepest = Math.min(2 * THICKEST_CHARACTERS * textHeightPx, width, height);
  for (const { start, along, inward, length } of sides) {
    const strip: number[] = [];
    for (let i = 0, contact = 0, black = 0; i <= length; i++) {
      const edge = start + i * along;
      if (i < length && darkness(edge) > VISIBLE) {
        for (let depth = 0; depth < deepest && darkness(edge + depth * inward) > VISIBLE; depth++) {
          strip.push(edge + depth * inward);
        }
        contact++;
        if (darkness(edge) > BLACK) black++;
        continue;
      }
      const thickness = strip.length / contact / textHeightPx;
      const isLong = black >= SHORTEST_CHARACTERS * textHeightPx;
      if (isLong && thickness >= THINNEST_CHARACTERS && thickness <= THICKEST_CHARACTERS) {
        for (const pixel of strip) data.fill(255, pixel * 3, pixel * 3 + 3);
      }
      strip.length = contact = black = 0;
    }
  }
}
