import type { InferenceSession } from 'onnxruntime-node';
import type { Raster } from '../raster.ts';
import { findInk, LIKELY, PRINT, type Reading } from './network.ts';
import { darknessOf, resize } from './plane.ts';
import { characterHeightPx } from './text-height.ts';

/** Character heights for the two looks. The far one takes in more of a figure; the near one shows more of a stroke. */
const FAR_TEXT_HEIGHT_PX = 18;
const NEAR_TEXT_HEIGHT_PX = 23;
const SMALLEST_READABLE_PX = 13;
const LARGEST_ENLARGEMENT = 2.5;
/** Small print is enlarged only up to this many pixels, which bounds the time that a page takes. */
const ENLARGED_PIXELS = 3_500_000;

function scaleFor({ width, height }: Raster, textHeightPx: number): number {
  const affordable = Math.max(1, Math.sqrt(ENLARGED_PIXELS / (width * height)));
  return Math.min(NEAR_TEXT_HEIGHT_PX / textHeightPx, LARGEST_ENLARGEMENT, affordable);
}

function printHeightPx({ darkness, ink }: Reading): number | undefined {
  const print = new Uint8Array(darkness.data.length);
  for (let i = 0; i < print.length; i++) if (ink.data[i * 3 + PRINT]! > LIKELY) print[i] = darkness.data[i]!;
  return characterHeightPx(print, darkness.width);
}

/**
 * Shows the network the page at two sizes and averages its answers, since its mistakes differ between them.
 * The first look also gives the size of the print alone, which large handwriting hides from a rough estimate.
 */
export async function readInk(
  session: InferenceSession,
  even: Raster,
  roughHeightPx: number,
  signal?: AbortSignal,
): Promise<Reading & { textHeightPx: number }> {
  const look = async (scale: number): Promise<Reading> => {
    const page = await resize(even, even.width * scale, even.height * scale, 'cubic');
    return { page, darkness: darknessOf(page), ink: await findInk(session, page, signal) };
  };
  const farScale = (scaleFor(even, roughHeightPx) * FAR_TEXT_HEIGHT_PX) / NEAR_TEXT_HEIGHT_PX;
  const far = await look(farScale);
  const farHeightPx = printHeightPx(far) ?? roughHeightPx * farScale;
  const textHeightPx = Math.min(Math.max(farHeightPx / farScale, roughHeightPx * 0.5), roughHeightPx * 1.2);
  const near = await look(scaleFor(even, textHeightPx));
  if (farHeightPx >= SMALLEST_READABLE_PX) {
    const { data, width, height } = near.ink;
    const other = (await resize(far.ink, width, height, 'linear')).data;
    for (let i = 0; i < data.length; i++) data[i] = (data[i]! + other[i]!) >> 1;
  }
  return { ...near, textHeightPx };
}
