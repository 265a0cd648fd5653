import { byLeft, centreY, grow, heightOf } from '../image/rects.ts';
import { splitWhere, sum } from '../lists.ts';
import { type Band, findBands } from '../segment/maps.ts';
import type { Layers, Maps } from '../segment/types.ts';
import type { Ocr, Region } from './types.ts';

function regionOf({ spine, heightPx }: Band): Region {
  const [first, last, middle] = [spine[0]!, spine.at(-1)!, sum(spine, ({ y }) => y) / spine.length];
  const slope = (last.y - first.y) / (last.x - first.x + heightPx);
  return { ...grow({ left: first.x, right: last.x, top: middle, bottom: middle }, 0.95 * heightPx), slope };
}

/** All the text on a page, printed or written, row by row and as it was photographed. */
export async function readAllText(layers: Layers, maps: Maps, ocr: Ocr): Promise<string> {
  const data = maps.printLine.data.map((value, at) => Math.min(255, value + maps.writtenLine.data[at]!));
  const regions = findBands({ ...maps.printLine, data }, layers).map(regionOf);
  const readings = regions.map(async (region) => {
    const characters = await ocr.recognise(layers.even, region, { stretch: 1.2 });
    const isText = sum(characters, ({ probability }) => probability) > 0.5 * characters.length;
    return isText ? { ...region, text: characters.map(({ text }) => text).join('') } : [];
  });
  const lines = (await Promise.all(readings)).flat().sort((a, b) => centreY(a) - centreY(b));
  const rows = splitWhere(lines, (row, next) => centreY(next) - centreY(row.at(-1)!) > heightOf(next) / 2);
  const texts = rows.map((row) => row.sort(byLeft).map(({ text }) => text.trim()));
  return texts.map((row) => row.join(' ')).join('\n');
}
