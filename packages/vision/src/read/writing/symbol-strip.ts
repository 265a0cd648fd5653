import type { Raster } from '../../image/raster.ts';
import { cutStrip } from '../ocr/strip.ts';
import type { Region } from '../ocr/types.ts';

/** Stands on the line where a stacked fraction is; its two parts are read on tracks of their own. */
export const FRACTION = '⁄';
/** A Chinese character, or a letter that the symbol reader does not know. */
export const WORD = '字';
/** Something crossed out. */
export const STRUCK = '▓';

/** Raised digits, in the order of their values. */
export const POWERS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** `i`, `j`, `l` and `o` are missing: by hand they are a 1 or a 0, so algebra avoids them. */
export const LETTERS = 'abcdefghkmnpqrstuvwxyz';

/** The symbol reader's classes, in the order that its weights were trained with. The first is the gap. */
export const SYMBOLS = [
  '',
  ...`0123456789+-×÷=≈<>≤≥±()[].…/:%°π√ABCDEFGT${LETTERS}${POWERS}⁻${FRACTION}${WORD}${STRUCK}`,
];
export const TRACKS = ['line', 'numerator', 'denominator'] as const;
export type Track = (typeof TRACKS)[number];

export const STRIP_HEIGHT_PX = 40;
/** The reader gives one guess on each track for each step of this width. */
export const STEP_PX = 4;

/** Stretching fainter marks than this to full black would turn paper grain into ink. */
const LEAST_PEAK = 48;

/** Cuts a region out as the symbol reader takes it: 0 is paper, and 255 the darkest ink in the region. */
export function cutSymbolStrip(image: Raster, region: Region, stretch = 1): Raster {
  const strip = cutStrip(image, region, stretch, STRIP_HEIGHT_PX);
  const { data } = strip;
  let peak = LEAST_PEAK;
  for (let at = 0; at < data.length; at++) peak = Math.max(peak, 255 - data[at]!);
  for (let at = 0; at < data.length; at++) data[at] = ((255 - data[at]!) * 255) / peak;
  return strip;
}
