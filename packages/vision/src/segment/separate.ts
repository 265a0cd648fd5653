import { readFile } from 'node:fs/promises';
import type { FlatPage } from '../flatten/index.ts';
import { type Raster, resize } from '../image/raster.ts';
import { percentile } from '../lists.ts';
import { openModel } from '../runtime.ts';
import { Doubts } from './doubts.ts';
import { settleHighlights } from './highlights.ts';
import { BANDS_PER_CHARACTER } from './maps.ts';
import { type Look, lookAt, MAP_CELL_PX } from './network.ts';
import { splitLayers } from './restore.ts';
import { clearSurround } from './surround.ts';
import type { Layers, Maps } from './types.ts';
import { weigh } from './weigh.ts';
import { settleWriters } from './writers.ts';

const MODEL = new URL('../../models/ink.onnx', import.meta.url);
/** The heights of print that the network knows well. */
const TRAINED_PX = { least: 16, usual: 21, most: 29 };
const FEWEST_BAND_CELLS = 30;
const MOST_ENLARGEMENT = 2.5;
/** Small print is enlarged only up to this many pixels, which bounds the time that a page takes. */
const MOST_ENLARGED_PIXELS = 3_500_000;

export type Separator = (page: FlatPage, signal: AbortSignal) => Promise<{ layers: Layers; maps: Maps }>;

/** At the network's scale, or undefined if there is too little print. */
function printHeightPx({ data, width }: Raster): number | undefined {
  const thicknesses: number[] = [];
  for (let x = 0; x < width; x++) {
    for (let at = x, total = 0, peak = 0; at < data.length; at += width) {
      total += data[at]!;
      peak = Math.max(peak, data[at]!);
      if (data[at]! > 30) continue;
      if (peak > 200) thicknesses.push(total / peak);
      total = peak = 0;
    }
  }
  if (thicknesses.length < FEWEST_BAND_CELLS) return undefined;
  return percentile(thicknesses, 0.5) * MAP_CELL_PX * BANDS_PER_CHARACTER;
}

export async function openSeparator(threads: number, model: string | URL = MODEL): Promise<Separator> {
  const network = await openModel<Uint8Array>(await readFile(model), { cores: threads });
  return async (page, signal) => {
    const { even, largePrintPx } = page;
    const affordable = Math.max(1, Math.sqrt(MOST_ENLARGED_PIXELS / (even.width * even.height)));
    const scaleFor = (heightPx: number): number => Math.min(TRAINED_PX.usual / heightPx, MOST_ENLARGEMENT, affordable);

    async function lookFor(heightPx: number): Promise<[Look, number]> {
      const scale = scaleFor(heightPx);
      const side = (px: number): number => MAP_CELL_PX * Math.max(1, Math.round((px * scale) / MAP_CELL_PX));
      const look = await lookAt(network, await resize(even, side(even.width), side(even.height), 'cubic'), signal);
      const measuredPx = largePrintPx ? undefined : printHeightPx(look.maps.printLine);
      return [look, measuredPx ? measuredPx / scale : heightPx];
    }

    // The network takes very large print for figures, so a page with two sizes is seen from halfway between them.
    const expectedPx = largePrintPx ? Math.sqrt(largePrintPx * page.textHeightPx) : page.textHeightPx;
    let [look, textHeightPx] = await lookFor(expectedPx);
    // Rarely, large writing or a textured desk has misled the first measure too far.
    const seenPx = (TRAINED_PX.usual * scaleFor(expectedPx)) / scaleFor(textHeightPx);
    if (seenPx < TRAINED_PX.least || seenPx > TRAINED_PX.most) [look, textHeightPx] = await lookFor(textHeightPx);

    const doubts = new Doubts(look);
    weigh(doubts, look, (textHeightPx * look.page.width) / even.width);
    settleHighlights(look);
    settleWriters(doubts, look);
    const layers = await splitLayers(even, look, textHeightPx);
    clearSurround(page, layers, look.maps);
    return { layers, maps: look.maps };
  };
}
