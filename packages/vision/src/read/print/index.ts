import { centredIn, unite, widthOf } from '../../image/rects.ts';
import { sum } from '../../lists.ts';
import type { Layers, PrintLine } from '../../segment/types.ts';
import type { TextLine } from '../types.ts';
import { cutLine } from './cut.ts';
import { mend } from './mend.ts';
import { type PrintReaders, readRibbon } from './read-ribbon.ts';
import { isStacked, STACK_REACH_EMS, tokensOf } from './tokens.ts';

export { type MathsReader, openMathsReader } from './maths-reader.ts';
export type { PrintReaders } from './read-ribbon.ts';
export { textOf } from './text.ts';

/** Reads each line into tokens, in the order given. Lines that are no text, or part of another's fraction, are left out. */
export async function readPrint(
  lines: readonly PrintLine[],
  layers: Layers,
  readers: PrintReaders,
  signal?: AbortSignal,
): Promise<TextLine[]> {
  const read: TextLine[] = [];
  for (const line of lines) {
    signal?.throwIfAborted();
    read.push(await readLine(line, layers, readers));
  }
  const legible = read.filter(isLegible);
  const stacks = legible.flatMap(({ tokens }) => tokens.filter(({ text }) => isStacked(text)));
  const isPart = (line: TextLine): boolean =>
    !line.tokens.some(({ text }) => isStacked(text)) &&
    stacks.some((stack) => widthOf(line) < widthOf(stack) + line.emPx && centredIn(stack, [line]).length > 0);
  return legible.filter((line) => !isPart(line));
}

async function readLine(line: PrintLine, layers: Layers, readers: PrintReaders): Promise<TextLine> {
  const { ribbon, recut } = cutLine(line, layers);
  let seen = await readers.maths(ribbon);
  const disputes = await mend({ ribbon, recut }, seen, line, layers, readers.maths);
  if (disputes.some(({ isReclaimed }) => isReclaimed)) seen = await readers.maths(ribbon);
  const glyphs = await readRibbon(ribbon, seen, readers, (columns) => recut(layers.print, columns, STACK_REACH_EMS));
  const tokens = tokensOf(glyphs, disputes, ribbon, line);
  return { ...unite([line]), spine: line.spine, emPx: ribbon.emPx, tokens };
}

function isLegible({ tokens }: TextLine): boolean {
  const inked = tokens.filter(({ text }) => text !== ' ');
  return inked.some(({ shape }) => shape) || sum(inked, ({ probability }) => probability) > 0.4 * inked.length;
}
