import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { clamp } from '@notebook/domain';
import { cheapest, sum } from '../../lists.ts';
import type { Reading } from '../types.ts';
import { isCharacter, kindOf, nameOf } from './alphabet.ts';

/** For each character and each kind of character: its count in school questions, what follows it, and how often. */
type Pairs = Record<string, [count: number, followers: string, counts: number[]]>;
const FILE = new URL('../../../models/character-pairs.json.gz', import.meta.url);
const PAIRS = JSON.parse(gunzipSync(await readFile(FILE)).toString()) as Pairs;

/** Both readers have already learnt something of which kinds go together, and of which characters are common. */
const WEIGHTS = { pair: 0.9, kinds: 0.45, commonness: 0.15 };
/** Keeps a pair that is rare, or whose characters are, near a bond of 0. */
const SMOOTHING = 0.2;

const countOf = (text: string): number => (PAIRS[text]?.[0] ?? 0) + 1;
const together = (first: string, second: string): number => PAIRS[first]?.[2][PAIRS[first][1].indexOf(second)] ?? 0;

/** The logarithm of how much likelier two characters are for standing together. */
function bond(first?: Reading, second?: Reading): number {
  if (!first || !second) return 0;
  const [a, b] = [nameOf(first.text), nameOf(second.text)];
  const [kindA, kindB] = [kindOf(a), kindOf(b)];
  const rate = (together(kindA, kindB) + SMOOTHING) / (countOf(kindA) * countOf(kindB) + SMOOTHING * countOf(''));
  const ofPair =
    kindA + kindB === a + b ? 0 : Math.log((together(a, b) + SMOOTHING) / (rate * countOf(a) * countOf(b) + SMOOTHING));
  return WEIGHTS.kinds * clamp(Math.log(rate * countOf('')), -4, 2) + WEIGHTS.pair * ofPair;
}

/**
 * Chooses one reading for each place on a line by its neighbours, and gives its share of the place's chances. An
 * empty reading stands for nothing being there. It must never read a pupil's answer, where it would mend the very
 * mistakes that are to be marked.
 */
export function proofread(places: readonly Reading[][]): Reading[] {
  const likeliest = (readings: readonly Reading[]): Reading => {
    const { text, probability } = cheapest(readings, (each) => -each.probability)!;
    return { text, probability: probability / sum(readings, (each) => each.probability) };
  };
  const chosen = places.map(likeliest);
  for (const [at, readings] of [...places.entries(), ...places.entries()]) {
    const [last, next] = [chosen.slice(0, at).findLast(isCharacter), chosen.slice(at + 1).find(isCharacter)];
    const commonest = Math.max(...readings.filter(isCharacter).map(({ text }) => countOf(nameOf(text))));
    const rarityOf = ({ text }: Reading): number => WEIGHTS.commonness * Math.log(commonest / countOf(nameOf(text)));
    const fitOf = (each: Reading): number =>
      Math.exp(isCharacter(each) ? bond(last, each) + bond(each, next) - rarityOf(each) : bond(last, next));
    chosen[at] = likeliest(readings.map((each) => ({ ...each, probability: each.probability * fitOf(each) })));
  }
  return chosen;
}
