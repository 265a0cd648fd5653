import { gunzipSync, gzipSync } from 'node:zlib';

export const CHARACTER_PAIRS_URL = new URL('../../../models/character-pairs.bin.gz', import.meta.url);

/** How often Chinese characters follow one another in school questions. */
export interface CharacterPairs {
  /** The logarithm of how much more often the two stand together than chance would have it; 0 for other scripts. */
  affinity(first: string, second: string): number;
  /** The logarithm of a character's count. */
  commonness(character: string): number;
}

/** Keeps a pair that is rare, or whose characters are, near an affinity of 0. */
const SMOOTHING = 0.2;

export const isHan = (text: string | undefined): boolean => /^[\u4e00-\u9fff]$/.test(text ?? '');

/** Two UTF-16 units in one number. A character's own count is filed under a second unit of 0. */
const keyOf = (first: string, second = '\0'): number => first.charCodeAt(0) * 0x10000 + second.charCodeAt(0);

/** The file is gzip round unsigned 32-bit numbers: the steps between the sorted keys, then their counts. */
export function packCharacterPairs(texts: readonly string[]): Buffer {
  const counts = new Map<number, number>();
  for (const text of texts) {
    for (let at = 0; at < text.length; at++) {
      if (!isHan(text[at])) continue;
      const keys = isHan(text[at + 1]) ? [keyOf(text[at]!), keyOf(text[at]!, text[at + 1])] : [keyOf(text[at]!)];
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
  let total = 0;
  for (let at = 0; at < keys.length; at++) {
    keys[at]! += keys[at - 1] ?? 0;
    if (keys[at]! % 0x10000 === 0) total += counts[at]!;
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
  return {
    affinity(first, second) {
      if (!isHan(first) || !isHan(second)) return 0;
      const byChance = (countOf(keyOf(first)) * countOf(keyOf(second))) / total;
      return Math.log((countOf(keyOf(first, second)) + SMOOTHING) / (byChance + SMOOTHING));
    },
    commonness: (character) => Math.log(countOf(keyOf(character)) + 1),
  };
}
