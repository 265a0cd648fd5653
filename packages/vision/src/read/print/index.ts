import { unite } from '../../image/rects.ts';
import { sum } from '../../lists.ts';
import type { Layers, PrintLine } from '../../segment/types.ts';
import type { Ocr } from '../ocr/index.ts';
import type { TextLine } from '../types.ts';
import type { MathsReader } from './maths-reader.ts';
import { withLikeliestWords } from './proofread.ts';
import { cutRibbon, regionOf } from './ribbon.ts';
import { tokensOf } from './tokens.ts';

export { type MathsReader, openMathsReader } from './maths-reader.ts';
export { textOf } from './text.ts';

export interface PrintReaders {
  ocr: Ocr;
  maths: MathsReader;
}

/** Reads each line into tokens, in the order given. Lines that turn out to be no text are left out. */
export async function readPrint(
  lines: readonly PrintLine[],
  layers: Layers,
  { ocr }: PrintReaders,
  signal?: AbortSignal,
): Promise<TextLine[]> {
  const read: TextLine[] = [];
  for (const line of lines) {
    const ribbon = cutRibbon(line, layers.print, layers.textHeightPx);
    const [recognised] = await ocr.recognise(ribbon, [regionOf(ribbon, 1.5)], { signal });
    const glyphs = withLikeliestWords(recognised!.characters).map((glyph) => ({
      ...glyph,
      text: /[，？！：；]/.test(glyph.text)
        ? glyph.text
        : glyph.text.replace(/[！-～]/, (wide) => wide.normalize('NFKC')),
    }));
    const tokens = tokensOf(glyphs, ribbon, line);
    if (sum(tokens, ({ probability }) => probability) > tokens.length / 2) {
      read.push({ ...unite([line, ...line.spaces]), spine: line.spine, emPx: ribbon.emPx, tokens });
    }
  }
  return read;
}
