import sharp, { type Sharp } from 'sharp';
import type { PdfPage } from './pdf.ts';

const INK_BELOW = 150;
const NEAR_PX = 3;
/** The part of an A4 sheet that a paper's page may fill, in millimetres. */
const PRINTABLE = { margin: 4, width: 202, height: 288 };

/** Where an image would lie if it filled the sheet. */
async function onSheet(image: Sharp, sheet: PdfPage): Promise<Uint8Array> {
  const px = (mm: number) => Math.round((mm * sheet.width) / 210);
  const [margin, width, height] = [px(PRINTABLE.margin), px(PRINTABLE.width), px(PRINTABLE.height)];
  const rest = { right: sheet.width - width - margin, bottom: sheet.height - height - margin };
  return sharp(await image.toBuffer())
    .resize(width, height, { fit: 'contain', background: 'white' })
    .extend({ left: margin, top: margin, ...rest, background: 'white' })
    .extractChannel('green')
    .raw()
    .toBuffer();
}

/** The shares of a sample's print and of its handwriting that show on a sheet, where a page that fills it has them. */
export async function inkOn(
  sheet: PdfPage,
  sample: { jpeg: Buffer; blankJpeg: Buffer },
  part: (photo: Sharp) => Sharp = (photo) => photo,
): Promise<{ print: number; handwriting: number }> {
  const marked = await onSheet(part(sharp(sample.jpeg)), sheet);
  const blank = await onSheet(part(sharp(sample.blankJpeg)), sheet);
  const steps = Array.from({ length: 2 * NEAR_PX + 1 }, (_, step) => step - NEAR_PX);
  const around = steps.flatMap((dy) => steps.map((dx) => dy * sheet.width + dx));
  const inkNear = (image: Uint8Array, at: number) => around.some((offset) => image[at + offset]! < INK_BELOW);
  const print: number[] = [];
  const handwriting: number[] = [];
  for (let at = 0; at < blank.length; at++) {
    if (blank[at]! < INK_BELOW) print.push(at);
    else if (marked[at]! < INK_BELOW && !inkNear(blank, at)) handwriting.push(at);
  }
  const shown = (pixels: number[]) => pixels.filter((at) => inkNear(sheet.grey, at)).length / pixels.length;
  return { print: shown(print), handwriting: shown(handwriting) };
}
