import { gunzipSync, gzipSync } from 'node:zlib';
import { clamp } from '@notebook/domain';
import { OTHER, symbolOf } from './alphabet.ts';

export const CHARACTER_PAIRS_URL = new URL('../../../models/character-pairs.bin.gz', import.meta.url);

/** How often characters follow one another in school questions. */
export interface CharacterPairs {
  /** The logarithm of how much more often the two stand together than chance would have it. */
  affinity(first: string, second: string): number;
  /** The logarithm of a character's count. */
  commonness(character: string): number;
}

/** Keeps a pair that is rare, or whose characters are, near an affinity of 0. */
const SMOOTHING = 0.2;

/** Both readers have already learnt something of which kinds of character go together. */
const KIND_WEIGHT = 0.5;

const isHan = (text: string | undefined): boolean => /^[\u4e00-\u9fff]$/.test(text ?? '');

/** Past the Chinese characters' own keys, in Unicode's private area. */
const ANY_HAN = '\ue000';

/** Beside another script, all Chinese characters count as one. So do digits, among which no neighbour may choose. */
const kindOf = (character: string): string => symbolOf(character).replace(/\d/, '0').replace(OTHER, ANY_HAN);

/** Two UTF-16 units in one number. A character's own count is filed under a second unit of 0. */
const keyOf = (first: string, second = '\0'): number => first.charCodeAt(0) * 0x10000 + second.charCodeAt(0);

/** The file is gzip round unsigned 32-bit numbers: the steps between the sorted keys, then their counts. */
export function packCharacterPairs(texts: readonly string[]): Buffer {
  const counts = new Map<number, number>();
  for (const [index, text] of texts.entries()) {
    // All the English would make a letter seem out of place in Chinese, where it is a point or an unknown.
    const showsKinds = index % 50 === 0 || !/[a-z]{12}/.test(text);
    for (let at = 0; at < text.length; at++) {
      const [first, second] = [text[at]!, text[at + 1] ?? '。'];
      const keys = showsKinds ? [keyOf(kindOf(first)), keyOf(kindOf(first), kindOf(second))] : [];
      if (isHan(first)) keys.push(keyOf(first), ...(isHan(second) ? [keyOf(first, second)] : []));
      for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  const keys = [...counts.keys()].sort((a, b) => a - b);
  const numbers = [...keys.map((key, at) => key - (keys[at - 1] ?? 0)), ...keys.map((key) => counts.get(key)!)];
  return gzipSync(Uint32Array.from(numbers), { level: 9 });
}

export function unpackCharacterPairs(file: Uint8Array): CharacterPairs {
  const numbers = new Uint32Array(new Uint8Array(gunzipSync(file)).buffer);
  const [keys, counts] = [numbers.subarray(0, numbers.length / 2), numbers.subarray(numbers.length / 2)];
  let [han, kinds] = [0, 0];
  for (let at = 0; at < keys.length; at++) {
    keys[at]! += keys[at - 1] ?? 0;
    if (keys[at]! % 0x10000 !== 0) continue;
    if (isHan(String.fromCharCode(keys[at]! / 0x10000))) han += counts[at]!;
    else kinds += counts[at]!;
  }
  const countOf = (key: number): number => {
    let [low, high] = [0, keys.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (keys[middle]! < key) low = middle + 1;
      else high = middle;
    }
    return keys[low] === key ? counts[low]! : 0;
  };
  const affinityAmong = (total: number, first: string, second: string): number => {
    const byChance = (countOf(keyOf(first)) * countOf(keyOf(second))) / total;
    return Math.log((countOf(keyOf(first, second)) + SMOOTHING) / (byChance + SMOOTHING));
  };
  return {
    affinity: (first, second) =>
      KIND_WEIGHT * clamp(affinityAmong(kinds, kindOf(first), kindOf(second)), -4, 2) +
      (isHan(first) && isHan(second) ? affinityAmong(han, first, second) : 0),
    commonness: (character) => Math.log(countOf(keyOf(isHan(character) ? character : kindOf(character))) + 1),
  };
}
