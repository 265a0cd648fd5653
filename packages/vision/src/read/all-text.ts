import { evenLighting } from '../flatten/lighting.ts';
import { findSlope } from '../flatten/skew.ts';
import { estimateTextHeightPx } from '../flatten/text-height.ts';
import { type Raster, turn } from '../image/raster.ts';
import { heightOf } from '../image/rects.ts';
import { splitWhere } from '../lists.ts';
import { middleAt, type Ocr, type OcrLine } from './ocr/index.ts';
import { findUprightTurn, readsUpright } from './upright.ts';

const USUAL_TEXT_HEIGHT_PX = 28;
const LEAST_CONFIDENCE = 0.5;

/** All the text on a photo, printed or written, row by row. Handwriting keeps no tidy rows, so the detector finds them. */
export async function readAllText(photo: Raster, ocr: Ocr, signal: AbortSignal): Promise<string> {
  const textHeightPx = (await estimateTextHeightPx(photo)) ?? USUAL_TEXT_HEIGHT_PX;
  const read = async (image: Raster): Promise<OcrLine[]> =>
    ocr.recognise(image, await ocr.detect(image, 0.8 * textHeightPx, signal), { signal });
  let page = await evenLighting(photo, textHeightPx);
  let lines = await read(page);
  const isUpright = readsUpright(lines.flatMap((line) => line.characters));
  const rotation = isUpright ? 0 : await findUprightTurn(page, textHeightPx, ocr, signal);
  if (rotation) {
    page = await turn(page, rotation);
    lines = await read(page);
  }

  const slope = findSlope(page);
  const levelOf = ({ region }: OcrLine): number => middleAt({ ...region, slope }, 0);
  const legible = lines.filter((line) => line.confidence >= LEAST_CONFIDENCE).sort((a, b) => levelOf(a) - levelOf(b));
  return splitWhere(legible, (row, next) => levelOf(next) - levelOf(row.at(-1)!) > heightOf(next.region) / 2)
    .map((row) =>
      row
        .sort((a, b) => a.region.left - b.region.left)
        .map((line) => line.text.trim())
        .join(' '),
    )
    .join('\n');
}
