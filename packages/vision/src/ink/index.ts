import { fileURLToPath } from 'node:url';
import { type Raster, toRaster, toSharp } from '../raster.ts';
import { openModel } from '../runtime.ts';
import type { InkSeparator } from './layers.ts';
import { evenLighting } from './lighting.ts';
import { findInk } from './network.ts';
import { resize } from './plane.ts';
import { splitLayers } from './restore.ts';
import { estimateTextHeightPx } from './text-height.ts';

export type { InkLayers, InkSeparator } from './layers.ts';

const MODEL = fileURLToPath(new URL('../../models/ink.onnx', import.meta.url));
/** The height of the characters that the network was trained on. */
const WORKING_TEXT_HEIGHT_PX = 23;
const LARGEST_ENLARGEMENT = 2.5;
/** Small print is enlarged only up to this many pixels, which bounds the time that a page takes. */
const ENLARGED_PIXELS = 4_500_000;

function workingScale({ width, height }: Raster, textHeightPx: number): number {
  const affordable = Math.max(1, Math.sqrt(ENLARGED_PIXELS / (width * height)));
  return Math.min(WORKING_TEXT_HEIGHT_PX / textHeightPx, LARGEST_ENLARGEMENT, affordable);
}

export async function createInkSeparator({ threads }: { threads: number }): Promise<InkSeparator> {
  const session = await openModel(MODEL, threads);
  return {
    async separate(source, signal) {
      signal?.throwIfAborted();
      const photo = source.channels === 3 ? source : await toRaster(toSharp(source), 3);
      const textHeightPx = (await estimateTextHeightPx(photo)) ?? WORKING_TEXT_HEIGHT_PX;
      const even = await evenLighting(photo, textHeightPx);
      const scale = workingScale(even, textHeightPx);
      const page = await resize(even, even.width * scale, even.height * scale, 'cubic');
      const ink = await findInk(session, page, signal);
      return { even, textHeightPx, ...(await splitLayers(even, { page, ink })) };
    },
  };
}
