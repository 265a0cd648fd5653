import { sum } from '../../lists.ts';
import type { Reading } from '../types.ts';
import { areTwins, COVERS, isMark, OTHER, symbolOf, TONED_VOWELS, WRITTEN } from './alphabet.ts';
import { type Glyph, isSeen, presenceOf } from './maths-reader.ts';
import { proofread } from './proofread.ts';

/**
 * How often a reader gives what is printed no chance at all. The general recogniser has seen real print but few signs
 * of maths, which it skips or takes for letters: ∠ for L, ° for 0, ÷ for +. The maths reader takes parts of Chinese for signs.
 */
const RECOGNISER_MISSES = { text: 0.005, sign: 0.35, nothing: 0.01 };
const MATHS_READER_MISSES = { symbol: 0.02, other: 0.3 };
/** How sure the recogniser is taken to be where it read nothing at all. */
const SURE_OF_PAPER = 0.85;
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

/** Pairs off what the two readers saw, preferring those that agree and those that stand together. */
function align(recognised: readonly Glyph[], seen: readonly Glyph[], emPx: number): Pair[] {
  const offers: { first: Glyph; second: Glyph; gain: number }[] = [];
  for (const first of recognised) {
    for (const second of seen) {
      const nearness = 1 - Math.abs(first.x - second.x) / emPx;
      if (nearness < 0 || (first.text === ' ') !== (second.text === ' ') || isMark(classOf(second.text))) continue;
      const agreement = sum(choicesOf(first), ({ text, probability }) => probability * chanceOf(classOf(text), second));
      const gain = nearness * (presenceOf(first) * presenceOf(second) + 2 * Math.sqrt(agreement));
      if (gain > 0.2) offers.push({ first, second, gain });
    }
  }
  const partners = new Map<Glyph, Glyph>();
  for (const { first, second } of offers.sort((a, b) => b.gain - a.gain)) {
    if (!partners.has(first) && !partners.has(second)) partners.set(first, second).set(second, first);
  }
  return [
    ...seen.map((glyph): Pair => [partners.get(glyph), glyph]),
    ...recognised.filter((glyph) => !partners.has(glyph)).map((glyph): Pair => [glyph, undefined]),
  ]
    .filter((pair) => pair.every(Boolean) || isSeen(placeOf(pair)))
    .sort((a, b) => placeOf(a).x - placeOf(b).x);
}

/** The chance that the recogniser saw what it did although this symbol is printed there. */
function missOf(symbol: string, [recognised, seen]: Pair): number {
  const { nothing, text, sign } = RECOGNISER_MISSES;
  if (symbol === '' || (recognised && isMark(symbol))) return nothing;
  const named = classOf(recognised?.text ?? '');
  const isText =
    /[\w.,;:?!'"()。、]/.test(symbol) && (seen?.track ?? 'line') === 'line' && !(named && areTwins(symbol, named));
  const areOperators = /[-+×=≈]/.test(symbol) && /[-+×÷=≈]/.test(named);
  const areTones = [symbol, named].every((each) => each && TONED_VOWELS.includes(each));
  return isText || areOperators || areTones ? text + sign * (1 - (recognised?.probability ?? SURE_OF_PAPER)) : sign;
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
