import { fileURLToPath } from 'node:url';
import { toRaster, toSharp } from '../raster.ts';
import { openModel } from '../runtime.ts';
import { markFreehandUprights } from './freehand.ts';
import type { InkSeparator } from './layers.ts';
import { evenLighting } from './lighting.ts';
import { completeHighlights, mendRules, sweepCrumbs } from './mend.ts';
import { readInk } from './read.ts';
import { splitLayers } from './restore.ts';
import { clearSlivers } from './slivers.ts';
import { estimateTextHeightPx } from './text-height.ts';
import { settleDoubts } from './votes.ts';

export type { InkLayers, InkSeparator } from './layers.ts';

const MODEL = fileURLToPath(new URL('../../models/ink.onnx', import.meta.url));
/** Assumed for a page with nothing on it to measure. */
const USUAL_TEXT_HEIGHT_PX = 28;

export async function createInkSeparator({ threads }: { threads: number }): Promise<InkSeparator> {
  const session = await openModel(MODEL, threads);
  return {
    async separate(source, signal) {
      signal?.throwIfAborted();
      const photo = source.channels === 3 ? source : await toRaster(toSharp(source), 3);
      const roughHeightPx = (await estimateTextHeightPx(photo)) ?? USUAL_TEXT_HEIGHT_PX;
      const even = await evenLighting(photo, roughHeightPx);
      const { textHeightPx, ...reading } = await readInk(session, even, roughHeightPx, signal);
      for (const refine of [settleDoubts, mendRules, markFreehandUprights, sweepCrumbs, completeHighlights])
        refine(reading);
      const { blank, handwriting } = await splitLayers(even, reading);
      clearSlivers(blank, textHeightPx);
      return { even, blank, handwriting, textHeightPx };
    },
  };
}
