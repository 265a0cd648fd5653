import type { InkLayers } from '../ink/layers.ts';
import type { Raster } from '../raster.ts';
import { whitePaper } from './blobs.ts';

/** The greys below which a pixel is ink. */
export const PRINT_BELOW = 190;
export const INK_BELOW = 200;
export const PEN_BELOW = 212;
export const FAINT_PEN_BELOW = 231;
const FIRM_PEN_BELOW = 125;
const PAPER_ABOVE = 245;
const CELL_PX = 6;

export interface GreyPlanes {
  page: Raster;
  printed: Raster;
  written: Raster;
  /** 1 where there is ink of either kind. */
  inked: Uint8Array;
}

/** Grey is the darker of red and green, so that neither a blue pen nor a red one fades. */
export function greyPlanesOf(layers: InkLayers): GreyPlanes {
  const { data: even, width, height } = layers.even;
  const [blank, handwriting] = [layers.blank.data, layers.handwriting.data];
  const [page, printed, written] = [whitePaper(width, height), whitePaper(width, height), whitePaper(width, height)];
  const inked = new Uint8Array(width * height);
  const across = Math.ceil(width / CELL_PX);
  const cellOf = (at: number): number => ((at / width / CELL_PX) | 0) * across + (((at % width) / CELL_PX) | 0);
  const firm = new Uint8Array(across * Math.ceil(height / CELL_PX));
  const faint: number[] = [];
  for (let at = 0, rgb = 0; at < inked.length; at++, rgb += 3) {
    const grey = Math.min(even[rgb]!, even[rgb + 1]!);
    if (grey > PAPER_ABOVE) continue;
    const pen = Math.min(handwriting[rgb]!, handwriting[rgb + 1]!);
    page.data[at] = grey;
    printed.data[at] = Math.min(blank[rgb]!, blank[rgb + 1]!);
    written.data[at] = pen;
    if (grey < INK_BELOW || pen < PEN_BELOW) inked[at] = 1;
    else if (pen < FAINT_PEN_BELOW) faint.push(at);
    if (pen < FIRM_PEN_BELOW) firm[cellOf(at)] = 1;
  }
  // The faintest shades are the stroke itself in light pencil, and only a halo round anything darker.
  for (const at of faint) {
    const cell = cellOf(at);
    if (!(firm[cell] || firm[cell - 1] || firm[cell + 1] || firm[cell - across] || firm[cell + across])) inked[at] = 1;
  }
  return { page, printed, written, inked };
}
