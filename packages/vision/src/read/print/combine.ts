import { sum } from '../../lists.ts';
import type { Character } from '../ocr/index.ts';
import type { Reading } from '../types.ts';
import { areTwins, COVERS, isMark, OTHER, symbolOf, WRITTEN } from './alphabet.ts';
import { isSeen, presenceOf } from './maths-reader.ts';
import { proofread } from './proofread.ts';
import type { Glyph } from './types.ts';

/**
 * How often a reader gives what is printed no chance at all. The general recogniser has seen real print but few signs
 * of maths, which it skips or takes for letters: ∠ for L, ° for 0. The maths reader takes parts of Chinese for signs.
 */
const RECOGNISER_MISSES = { text: 0.005, sign: 0.35, nothing: 0.01 };
const MATHS_READER_MISSES = { symbol: 0.02, other: 0.3 };
/** A spelling question prints wrong characters on purpose, so neighbours never overrule odds longer than this. */
const LEAST_ODDS = 0.02;

/** What the two readers saw at one place. */
type Pair = [Character | undefined, Glyph | undefined];

/** The chance that a reader gives each of the maths reader's classes, and nothing being there. */
function chancesOf(seen: Character | undefined): Map<string, number> {
  const chances = new Map([['', seen ? Math.max(0, 1 - presenceOf(seen)) : 1]]);
  for (const { text, probability } of seen ? [seen, ...seen.alternatives] : []) {
    chances.set(classOf(text), (chances.get(classOf(text)) ?? 0) + probability);
  }
  return chances;
}

const classOf = (text: string): string => (COVERS[text] === 'sqrt' ? '√' : text && symbolOf(text));

/** Pairs off what the two readers saw, in order, preferring those that agree and those that stand together. */
function align(characters: readonly Character[], glyphs: readonly Glyph[], emPx: number): Pair[] {
  const gainOf = (character: Character, glyph: Glyph): number => {
    const distance = Math.abs(character.x - glyph.x) / emPx;
    if (distance > 1 || (character.text === ' ') !== (glyph.text === ' ') || isMark(classOf(glyph.text))) return -1;
    const own = chancesOf(glyph);
    const agreement = sum([...chancesOf(character)], ([symbol, chance]) =>
      symbol ? chance * (own.get(symbol) ?? 0) : 0,
    );
    return (1 - distance) * (presenceOf(character) * presenceOf(glyph) + 2 * Math.sqrt(agreement)) - 0.2;
  };
  const best = Array.from({ length: characters.length + 1 }, () => new Float64Array(glyphs.length + 1));
  for (const [i, character] of characters.entries()) {
    for (let j = 0; j < glyphs.length; j++) {
      best[i + 1]![j + 1] = Math.max(best[i]![j + 1]!, best[i + 1]![j]!, best[i]![j]! + gainOf(character, glyphs[j]!));
    }
  }
  const pairs: Pair[] = [];
  for (let [i, j] = [characters.length, glyphs.length]; i + j > 0;) {
    const [skipsCharacter, skipsGlyph] = [best[i]![j] === best[i - 1]?.[j], best[i]![j] === best[i]![j - 1]];
    if (skipsCharacter && (!skipsGlyph || characters[i - 1]!.x > glyphs[j - 1]!.x))
      pairs.push([characters[--i], undefined]);
    else pairs.push([skipsGlyph ? undefined : characters[--i], glyphs[--j]]);
  }
  return pairs.reverse();
}

/** What may stand at a place, weighed by the product of the two readers' chances. */
function readingsOf([character, glyph]: Pair, doubt: number): Reading[] {
  const [recognised, seen] = [chancesOf(character), chancesOf(glyph)];
  const named = character ? [character, ...character.alternatives] : [];
  const texts = new Map([['', '']]);
  for (const { text } of [...named, ...(glyph ? [glyph, ...glyph.alternatives] : [])]) {
    if (!texts.has(classOf(text)) || (isMark(text) && text === glyph?.text))
      texts.set(classOf(text), /[，？！：；“”‘’]/.test(text) || isMark(text) ? text : classOf(text));
  }
  texts.delete(OTHER);
  texts.delete(WRITTEN);
  const readings = [...texts].map(([symbol, text]) => {
    const isText =
      /[\w.,;:?!'"()。、]/.test(symbol) &&
      (glyph?.track ?? 'line') === 'line' &&
      !(character && areTwins(symbol, character.text));
    const { nothing, text: ofText, sign } = RECOGNISER_MISSES;
    const isKnown = isText || [symbol, classOf(character?.text ?? '')].every((each) => /[-+×÷=≈]/.test(each));
    const missed = symbol === '' ? nothing : isKnown ? ofText + sign * (1 - (character?.probability ?? 0)) : sign;
    // The maths reader takes blurred print for handwriting, and then says nothing of which character it is.
    const written = (seen.get(WRITTEN) ?? 0) * (symbol === '' ? 1 : MATHS_READER_MISSES.other);
    const chance = (seen.get(symbol) ?? 0) + (recognised.has(symbol) ? doubt + written : 0);
    return { text, probability: ((recognised.get(symbol) ?? 0) + missed) * chance };
  });
  for (const { text, probability } of named.filter(({ text }) => classOf(text) === OTHER && text !== '_')) {
    readings.push({ text, probability: probability * ((seen.get(OTHER) ?? 0) + MATHS_READER_MISSES.other) });
  }
  const most = Math.max(...readings.map(({ probability }) => probability));
  return readings.filter(({ probability }) => probability >= LEAST_ODDS * most);
}

/** One reading of a ribbon out of the general recogniser's characters and the maths reader's glyphs. */
export function combine(characters: readonly Character[], glyphs: readonly Glyph[], emPx: number): Glyph[] {
  // Where the maths reader hesitates, the print is unlike what it learnt from, and it is wrong more often when sure.
  const seen = glyphs.filter(isSeen);
  const doubt = MATHS_READER_MISSES.symbol + sum(seen, ({ probability }) => 1 - probability) / (seen.length + 1);
  const pairs = align(characters, glyphs, emPx);
  return proofread(pairs.map((pair) => readingsOf(pair, doubt))).flatMap(({ text, probability }, at) => {
    const [character, glyph] = pairs[at]!;
    const [recognised = 0, seen = 0] = [character, classOf(text) === OTHER ? undefined : glyph].map((each) =>
      chancesOf(each).get(classOf(text)),
    );
    const { x, track = 'line' } = { ...character!, ...glyph };
    return text && (isSeen(character ?? glyph!) || isSeen(glyph ?? character!) || (character && glyph))
      ? {
          text,
          probability: Math.min(probability, 1 - (1 - recognised) * (1 - seen)),
          x,
          track: classOf(text) === OTHER && glyph?.text !== OTHER ? 'line' : track,
          alternatives: [],
        }
      : [];
  });
}
