import type { FlatPage } from '../flatten/types.ts';
import { type Raster, turn } from '../image/raster.ts';
import { centreY, heightOf } from '../image/rects.ts';
import { splitWhere } from '../lists.ts';
import type { Ocr, OcrLine } from './ocr/index.ts';
import { findUprightTurn, readsUpright } from './upright.ts';

const LEAST_CONFIDENCE = 0.5;

/** All the text on a photo, printed or written, row by row. Handwriting keeps no tidy rows, so the detector finds them. */
export async function readAllText({ even, textHeightPx }: FlatPage, ocr: Ocr, signal: AbortSignal): Promise<string> {
  const read = async (image: Raster): Promise<OcrLine[]> =>
    ocr.recognise(image, await ocr.detect(image, 0.8 * textHeightPx, signal), { signal });
  let lines = await read(even);
  const isUpright = readsUpright(lines.flatMap((line) => line.characters));
  const rotation = isUpright ? 0 : await findUprightTurn(even, textHeightPx, ocr, signal);
  if (rotation) lines = await read(await turn(even, rotation));

  const levelOf = ({ region }: OcrLine): number => centreY(region);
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
