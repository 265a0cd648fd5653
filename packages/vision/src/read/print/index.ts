import { centredIn, unite, widthOf } from '../../image/rects.ts';
import { sum } from '../../lists.ts';
import type { Layers, PrintLine } from '../../segment/types.ts';
import type { TextLine } from '../types.ts';
import { BRACE, WRITTEN } from './alphabet.ts';
import { cutLine } from './cut.ts';
import { type Glyph, isSeen } from './maths-reader.ts';
import { mend } from './mend.ts';
import { type PrintReaders, readRibbon } from './read-ribbon.ts';
import { joinRows, possibleSystems } from './systems.ts';
import { isStacked, STACK_REACH_EMS, tokensOf } from './tokens.ts';

export { openMathsReader } from './maths-reader.ts';
export type { PrintReaders } from './read-ribbon.ts';
export { textOf } from './text.ts';

/** Reads each line into tokens. Lines that are no text, or part of another's fraction, are left out. */
export async function readPrint(
  lines: readonly PrintLine[],
  layers: Layers,
  readers: PrintReaders,
  signal?: AbortSignal,
): Promise<TextLine[]> {
  const read = new Map<TextLine, PrintLine>();
  for (const line of lines) {
    signal?.throwIfAborted();
    read.set(await readLine(line, layers, readers), line);
  }
  for (const rows of possibleSystems([...read.keys()])) {
    const joined = joinRows(
      rows.map((row) => read.get(row)!),
      layers.textHeightPx,
    );
    const seen = await readers.maths(cutLine(joined, layers).ribbon);
    if (!seen.some(({ text }) => text === BRACE)) continue;
    const system = await readLine(joined, layers, readers);
    if (!system.tokens.some(({ text }) => text.startsWith('\\begin'))) continue;
    for (const row of rows) read.delete(row);
    read.set(system, joined);
  }
  const legible = [...read.keys()].filter(isLegible);
  const stacks = legible.flatMap(({ tokens }) => tokens.filter(({ text }) => isStacked(text)));
  const isPart = (line: TextLine): boolean =>
    !line.tokens.some(({ text }) => isStacked(text)) &&
    stacks.some((stack) => widthOf(line) < widthOf(stack) + line.emPx && centredIn(stack, [line]).length > 0);
  return legible.filter((line) => !isPart(line));
}

async function readLine(line: PrintLine, layers: Layers, readers: PrintReaders): Promise<TextLine> {
  const cut = cutLine(line, layers);
  const { ribbon, recut } = cut;
  let seen = await readers.maths(ribbon);
  if (line.spaces.length === 0 && isScrawl(seen)) seen = [];
  const disputes = await mend(cut, seen, layers.even, readers.maths);
  if (disputes.some(({ isReclaimed }) => isReclaimed)) seen = await readers.maths(ribbon);
  const glyphs = await readRibbon(ribbon, seen, readers, (columns) => recut(layers.print, columns, STACK_REACH_EMS));
  const tokens = tokensOf(glyphs, disputes, ribbon, line);
  return { ...unite([line]), spine: line.spine, emPx: ribbon.emPx, tokens };
}

/** Handwriting, drawing and show-through that were taken for a line are not worth the general recogniser's time. */
function isScrawl(glyphs: readonly Glyph[]): boolean {
  const seen = glyphs.filter(isSeen);
  const plain = seen.filter(({ text, probability }) => text !== WRITTEN && probability > 0.9);
  return plain.length < Math.min(3, (seen.length - 3) / 3);
}

function isLegible({ tokens }: TextLine): boolean {
  const inked = tokens.filter(({ text }) => text !== ' ');
  return inked.some(({ shape }) => shape) || sum(inked, ({ probability }) => probability) > 0.5 * inked.length;
}
