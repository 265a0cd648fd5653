import sharp from 'sharp';
import { SampleSheet } from '../../../../training/samples/sample-sheet.ts';
import { toRaster } from '../../src/image/raster.ts';

export const EM_PX = 40;

/** An RGB page of print alone. `draw` gets the sample sheets' press. */
export function printed(width, height, draw) {
  const { press } = new SampleSheet(width, height, EM_PX, 1);
  draw(press);
  return toRaster(sharp(press.pixels(), { raw: { width, height, channels: 4 } }).removeAlpha(), 3);
}

export function layersOfPrint(page) {
  const handwriting = { ...page, data: new Uint8Array(page.data.length).fill(255) };
  return { even: page, blank: page, handwriting, textHeightPx: 0.8 * EM_PX };
}
