import { fileURLToPath } from 'node:url';
import type { FlatPage } from '../flatten/types.ts';
import { resize } from '../image/plane.ts';
import type { Raster } from '../image/raster.ts';
import { openModel } from '../runtime.ts';
import { findInk, LIKELY, MAP_CELL_PX } from './network.ts';
import { splitLayers } from './restore.ts';
import { clearSlivers } from './slivers.ts';
import type { Layers, Maps } from './types.ts';

const MODEL = fileURLToPath(new URL('../../models/ink.onnx', import.meta.url));
const TRAINED_TEXT_HEIGHT_PX = 21;

export type Separator = (page: FlatPage, signal: AbortSignal) => Promise<{ layers: Layers; maps: Maps }>;

export async function openSeparator(threads: number, model = MODEL): Promise<Separator> {
  const session = await openModel(model, threads);
  return async ({ even, textHeightPx }, signal) => {
    const { width, height } = even;
    const scale = Math.min(TRAINED_TEXT_HEIGHT_PX / textHeightPx, 2.5, Math.max(1, Math.sqrt(3.5e6 / (width * height))));
    const side = (px: number): number => MAP_CELL_PX * Math.max(1, Math.round((px * scale) / MAP_CELL_PX));
    const reading = await findInk(session, await resize(even, side(width), side(height), 'cubic'), signal);
    const { blank, handwriting } = await splitLayers(even, reading);
    clearSlivers(blank, textHeightPx);
    const byMarker = (await resize(reading.byMarker, width, height, 'linear')).data;
    const grey = ({ data }: Raster, isKept: (at: number) => boolean): Raster => ({
      width,
      height,
      channels: 1,
      data: new Uint8Array(width * height).map((_, at) =>
        isKept(at) ? Math.min(data[at * 3]!, data[at * 3 + 1]!, data[at * 3 + 2]!) : 255,
      ),
    });
    const print = grey(blank, () => true);
    const pupil = grey(handwriting, (at) => byMarker[at]! < LIKELY);
    const marker = grey(handwriting, (at) => byMarker[at]! >= LIKELY);
    return { layers: { even, blank, print, pupil, marker, textHeightPx }, maps: reading.maps };
  };
}
