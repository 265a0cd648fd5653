import { sum, without } from '../../lists.ts';
import type { Reading } from '../types.ts';
import { COVERS, isMark, OTHER, passesFor, symbolOf, WRITTEN } from './alphabet.ts';
import { type Glyph, isSeen, presenceOf } from './maths-reader.ts';
import { proofread } from './proofread.ts';

/**
 * How often a reader gives what is printed no chance at all. The general recogniser has seen real print but few signs
 * of maths, which it skips or takes for letters: ∠ for L, ° for 0, ÷ for +. The maths reader takes parts of Chinese for signs.
 */
const RECOGNISER_MISSES = { text: 0.04, sign: 0.35, nothing: 0.01 };
const MATHS_READER_MISSES = { symbol: 0.02, other: 0.3 };
/** The recogniser drops characters that crowd it, so its silence says nothing against one that is seen this surely. */
const BEYOND_DOUBT = 0.99;
/** A spelling question prints wrong characters on purpose, so neighbours never overrule odds longer than this. */
const LEAST_ODDS = 0.02;

/** What the two readers saw at one place. At least one of them saw something. */
type Pair = [recognised: Glyph | undefined, seen: Glyph | undefined];

const classOf = (text: string): string => (COVERS[text] === 'sqrt' ? '√' : text && symbolOf(text));
const choicesOf = (glyph?: Glyph): Reading[] => (glyph ? [glyph, ...glyph.alternatives] : []);
const placeOf = ([recognised, seen]: Pair): Glyph => seen ?? recognised!;

/** The chance that a reader gives one of the maths reader's classes, or that nothing is there. */
function chanceOf(symbol: string, glyph?: Glyph): number {
  if (symbol === '') return glyph ? Math.max(0, 1 - presenceOf(glyph)) : 1;
  return sum(choicesOf(glyph), ({ text, probability }) => (classOf(text) === symbol ? probability : 0));
}

/** How much speaks for two glyphs being one character: that they stand together, and that they agree. */
function likenessOf(first: Glyph, second: Glyph, emPx: number): number {
  const nearness = 1 - ((first.x - second.x) / emPx) ** 2;
  if (nearness < 0 || (first.text === ' ') !== (second.text === ' ') || isMark(classOf(second.text))) return -1;
  const agreement = sum(choicesOf(first), ({ text, probability }) => probability * chanceOf(classOf(text), second));
  return nearness * (presenceOf(first) * presenceOf(second) + 2 * Math.sqrt(agreement)) - 0.3;
}

/** Pairs off what the two readers saw, in order, for the most likeness. The recogniser's places drift among digits. */
function align(recognised: readonly Glyph[], seen: readonly Glyph[], emPx: number): Pair[] {
  const best = Array.from({ length: recognised.length + 1 }, () => new Float64Array(seen.length + 1));
  for (const [i, first] of recognised.entries()) {
    const [before, row] = [best[i]!, best[i + 1]!];
    for (let j = 0; j < seen.length; j++)
      row[j + 1] = Math.max(before[j + 1]!, row[j]!, before[j]! + likenessOf(first, seen[j]!, emPx));
  }
  const pairs: Pair[] = [];
  for (let [i, j] = [recognised.length, seen.length]; i + j > 0;) {
    if (best[i]![j] === best[i - 1]?.[j]) pairs.push([recognised[--i], undefined]);
    else pairs.push([best[i]![j] === best[i]![j - 1] ? undefined : recognised[--i], seen[--j]]);
  }
  const paired = pairs.filter((pair) => pair.every(Boolean));
  // The maths reader may give one character twice, under two names between which it wavers.
  const isEcho = ({ text, x }: Glyph): boolean =>
    paired.map(placeOf).some((other) => other.alternatives[0]?.text === text && Math.abs(other.x - x) < emPx / 3);
  const single = without(pairs, paired).filter((pair) => isSeen(placeOf(pair)) && !isEcho(placeOf(pair)));
  return [...paired, ...single].sort((a, b) => placeOf(a).x - placeOf(b).x);
}

/** The chance that the recogniser saw what it did although this symbol is printed there. */
function missOf(symbol: string, [recognised, seen]: Pair): number {
  const { nothing, text, sign } = RECOGNISER_MISSES;
  const unsure = text + sign * (recognised ? 1 - recognised.probability : Number(seen!.probability > BEYOND_DOUBT));
  if (symbol === '' || (recognised && isMark(symbol))) return seen ? nothing : unsure;
  const named = classOf(recognised?.text ?? '');
  const isText = /[\w.,;:?!'"()。、]/.test(symbol) && (seen?.track ?? 'line') === 'line' && !passesFor(symbol, named);
  const areOperators = /[-+×=≈]/.test(symbol) && /[-+×÷=≈]/.test(named);
  return isText || areOperators ? unsure : sign;
}

/** What may stand at a place, weighed by the product of the two readers' chances. */
function readingsOf(pair: Pair, doubt: number, missesChinese: number): Reading[] {
  const [recognised, seen] = pair;
  const texts = new Map([['', '']]);
  for (const { text } of pair.flatMap(choicesOf)) {
    if (classOf(text) === OTHER || text === WRITTEN) continue;
    if (!texts.has(classOf(text)) || (isMark(text) && text === seen?.text))
      texts.set(classOf(text), /[，？！：；“”‘’]/.test(text) || isMark(text) ? text : classOf(text));
  }
  const readings = [...texts].map(([symbol, text]) => {
    // The maths reader takes blurred print for handwriting, and then says nothing of which character it is.
    const written = chanceOf(WRITTEN, seen) * (symbol === '' ? 1 : MATHS_READER_MISSES.other);
    const first = chanceOf(symbol, recognised);
    const second = chanceOf(symbol, seen) + (first > 0 || symbol === '' ? doubt + written : 0);
    return { text, probability: (first + missOf(symbol, pair)) * second };
  });
  for (const { text, probability } of choicesOf(recognised)) {
    if (classOf(text) === OTHER && text !== '_' && probability >= LEAST_ODDS * recognised!.probability)
      readings.push({ text, probability: probability * (chanceOf(OTHER, seen) + missesChinese) });
  }
  return readings;
}

/** One reading of a ribbon out of the general recogniser's and the maths reader's. */
export function combine(recognised: readonly Glyph[], seen: readonly Glyph[], emPx: number): Glyph[] {
  // Where the maths reader hesitates, the print is unlike what it learnt from, and it is wrong more often when sure.
  const plain = seen.filter(isSeen);
  const doubt = MATHS_READER_MISSES.symbol + sum(plain, ({ probability }) => 1 - probability) / (plain.length + 1);
  // Between fractions the recogniser sees signs alone, and takes them for 十 and 一.
  const mayBeChinese = plain.some(({ text }) => `${OTHER}${WRITTEN}、。`.includes(text));
  const missesChinese = mayBeChinese ? MATHS_READER_MISSES.other : doubt / 2;
  const pairs = align(recognised, seen, emPx);
  return proofread(pairs.map((pair) => readingsOf(pair, doubt, missesChinese))).flatMap(({ text, probability }, at) => {
    const [symbol, place, [first, second]] = [classOf(text), placeOf(pairs[at]!), pairs[at]!];
    // However well it fits, a reading is no surer than its readers make it together.
    const bothErr = (1 - chanceOf(symbol, first)) * (symbol === OTHER ? 1 : 1 - chanceOf(symbol, second));
    const track = symbol === OTHER && place.text !== OTHER ? 'line' : place.track;
    return text ? { text, probability: Math.min(probability, 1 - bothErr), x: place.x, track, alternatives: [] } : [];
  });
}
