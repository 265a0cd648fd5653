import { byLeft, centredIn, unite, widthOf } from '../../image/rects.ts';
import { splitWhere, sum, without } from '../../lists.ts';
import { levelLine } from '../../segment/lines.ts';
import type { Layers, PrintLine, Space } from '../../segment/types.ts';
import type { Readers, TextLine, Token } from '../types.ts';
import { BRACE, isCharacter, WRITTEN } from './alphabet.ts';
import { cutLine, STACK_EMS } from './cut.ts';
import { type Glyph, isSeen, isSure, type MathsReader } from './maths-reader.ts';
import { disputed, mend } from './mend.ts';
import { readRibbon } from './read-ribbon.ts';
import { isBarEnd } from './stacks.ts';
import { isStacked, spelt, tokensOf } from './tokens.ts';

/** A short line needs one of these, or it is most often a piece of a drawing. A column sum's sign stands alone. */
const isTelling = (token: Token): boolean => isSure(token) || /[-+×]/.test(token.text);

/** Reads each line into tokens. Lines that are no text, or part of another's fraction, are left out. */
export async function readPrint(lines: readonly PrintLine[], layers: Layers, readers: Readers): Promise<TextLine[]> {
  const read = (line: PrintLine): Promise<TextLine> => readLine(line, layers, readers);
  let texts = await Promise.all(lines.map(read));
  const equations = lines.filter((_, at) => /^.?\P{Script=Han}+[=<>≤≥]./u.test(spelt(texts[at]!.tokens)));
  for (const system of await findSystems(equations, layers, readers.maths)) {
    const whole = await read(system);
    if (spelt(whole.tokens).includes('\\begin')) texts = [...without(texts, centredIn(system, texts)), whole];
  }
  const stacks = texts.flatMap(({ tokens }) => tokens.filter(isStacked));
  const isPart = (line: TextLine): boolean =>
    stacks.some((stack) => widthOf(line) < widthOf(stack) + line.emPx && centredIn(stack, [line]).length > 0);
  const isLegible = ({ tokens }: TextLine): boolean =>
    tokens.some(({ shape }) => shape) ||
    sum(tokens.filter(isCharacter), (each) => each.probability - 0.5) > (tokens.some(isTelling) ? 0 : 0.35);
  return texts.filter((line) => isLegible(line) && (line.tokens.some(isStacked) || !isPart(line)));
}

async function readLine(line: PrintLine, page: Layers, readers: Readers): Promise<TextLine> {
  const cut = cutLine(line, page);
  const { ribbon, recut } = cut;
  let seen = await readers.maths(ribbon);
  if (line.spaces.length === 0 && isScrawl(seen)) seen = [];
  const spaces = line.spaces.filter((space) => !isAside(space, seen, ribbon.pageLeft));
  const disputes = await mend(cut, seen, spaces, readers.maths);
  if (disputes.some(({ isReclaimed }) => isReclaimed)) seen = await readers.maths(ribbon);
  readers.signal?.throwIfAborted();
  const glyphs = await readRibbon(ribbon, seen, readers, seen.some(isBarEnd) ? recut('print', STACK_EMS) : ribbon);
  const tokens = tokensOf(glyphs, ribbon, { ...line, spaces }).map((token) => disputed(token, disputes, ribbon));
  return { ...unite([line]), spine: line.spine, emPx: ribbon.emPx, tokens };
}

/** Brackets that hold words beside the space are no place for an answer: the split took more of them for a pen's. */
function isAside({ shape, left, right }: Space, seen: readonly Glyph[], pageLeft: number): boolean {
  const isBeside = (glyph: Glyph): boolean =>
    isSure(glyph) && (pageLeft + glyph.x < left || pageLeft + glyph.x > right);
  const print = seen.filter((glyph) => (/[()]/.test(glyph.text) ? glyph.probability > 0.5 : isBeside(glyph)));
  const at = print.findLastIndex(({ x }) => pageLeft + x < (left + right) / 2) + 1;
  const [around] = /(\([^()\n]*)?\n([^()]*\))?/.exec(`${spelt(print.slice(0, at))}\n${spelt(print.slice(at))}`)!;
  return shape === 'bracket' && /[\p{L}\d]/u.test(around);
}

/** Handwriting, drawing and show-through that were taken for a line are not worth the general recogniser's time. */
function isScrawl(glyphs: readonly Glyph[]): boolean {
  const seen = glyphs.filter(isSeen);
  const likely = seen.filter(({ text, probability }) => text !== WRITTEN && probability > 0.6);
  return likely.length === 0 || likely.filter(isSure).length < Math.min(3, (seen.length - 1) / 3);
}

/** A system's rows are often found apart. This gives a line through every two or three equations that have a brace. */
async function findSystems(equations: PrintLine[], layers: Layers, maths: MathsReader): Promise<PrintLine[]> {
  const emPx = layers.textHeightPx;
  const possible = splitWhere(equations.toSorted(byLeft), (run, next) => next.left - run.at(-1)!.left > emPx)
    .map((column) => column.sort((a, b) => a.top - b.top))
    .flatMap((column) => splitWhere(column, (run, next) => next.top - run.at(-1)!.bottom > 0.7 * emPx))
    .filter(({ length }) => length === 2 || length === 3)
    .map((rows) => levelLine(rows.flatMap(({ blobs }) => blobs)))
    .map((system) => ({ ...system, left: system.left - emPx / 2, spaces: [] }));
  const seen = await Promise.all(possible.map((system) => maths(cutLine(system, layers).ribbon)));
  return possible.filter((_, at) => seen[at]!.some(({ text }) => text === BRACE));
}
