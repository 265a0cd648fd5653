import { type Box, MAX } from '@notebook/domain';
import { GRID_SIDE_PX, isLongScreenshot, pagesOfScreenshot } from '@notebook/domain/page-finder';
import sharp, { type Sharp } from 'sharp';
import { renderPdf } from './render-pdf.ts';

async function* slicesOf(screenshot: Sharp): AsyncGenerator<Uint8Array> {
  const { data, info } = await screenshot.flatten({ background: 'white' }).raw().toBuffer({ resolveWithObject: true });
  function cut({ y, height }: Box): Sharp {
    const top = Math.round(y * info.height);
    const bottom = Math.round((y + height) * info.height);
    return sharp(data, { raw: info }).extract({ left: 0, top, width: info.width, height: bottom - top });
  }
  const pages = await pagesOfScreenshot(info, async (band) => {
    const grid = await cut(band).resize(GRID_SIDE_PX).greyscale().raw().toBuffer({ resolveWithObject: true });
    return { ...grid.info, data: grid.data };
  });
  for (const page of pages) yield await cut(page).png().toBuffer();
}

/** A PDF's pages or a long screenshot's slices. Any other file is handed on as it is, for its reader to judge. */
export async function* pagesOf(file: Uint8Array): AsyncGenerator<Uint8Array> {
  if (Buffer.from(file.subarray(0, 5)).toString('latin1') === '%PDF-') {
    for await (const { image } of renderPdf(file)) yield* pagesOf(image);
    return;
  }
  const image = file.length > 0 ? sharp(file, { autoOrient: true, limitInputPixels: MAX.photoPixels }) : null;
  const header = await image?.metadata().catch(() => null);
  if (image && header && isLongScreenshot(header.autoOrient)) yield* slicesOf(image);
  else yield file;
}
