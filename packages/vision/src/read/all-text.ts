import { byLeft, centreY, grow, heightOf } from '../image/rects.ts';
import { splitWhere, sum } from '../lists.ts';
import { type Band, findBands } from '../segment/spines.ts';
import type { Layers, Maps } from '../segment/types.ts';
import type { Ocr, Region } from './ocr/index.ts';

function regionOf({ spine, heightPx }: Band): Region {
  const [first, last, middle] = [spine[0]!, spine.at(-1)!, sum(spine, ({ y }) => y) / spine.length];
  const slope = (last.y - first.y) / (last.x - first.x + heightPx);
  return { ...grow({ left: first.x, right: last.x, top: middle, bottom: middle }, 0.8 * heightPx), slope };
}

/** All the text on a page, printed or written, row by row and as it was photographed. */
export async function readAllText(
  { even, textHeightPx }: Layers,
  { printLine, writtenLine }: Maps,
  ocr: Ocr,
  signal: AbortSignal,
): Promise<string> {
  const data = printLine.data.map((value, at) => Math.min(255, value + writtenLine.data[at]!));
  const lines: (Region & { text: string })[] = [];
  for (const region of findBands({ ...printLine, data }, even, textHeightPx).map(regionOf)) {
    signal.throwIfAborted();
    const characters = await ocr.recognise(even, region, { stretch: 1.2 });
    if (sum(characters, ({ probability }) => probability) > 0.5 * characters.length)
      lines.push({ ...region, text: characters.map(({ text }) => text).join('') });
  }
  lines.sort((a, b) => centreY(a) - centreY(b));
  const rows = splitWhere(lines, (row, next) => centreY(next) - centreY(row.at(-1)!) > heightOf(next) / 2);
  return rows
    .map((row) =>
      row
        .sort(byLeft)
        .map(({ text }) => text.trim())
        .join(' '),
    )
    .join('\n');
}
