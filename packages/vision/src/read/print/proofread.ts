import { readFile } from 'node:fs/promises';
import { cheapest, sum } from '../../lists.ts';
import type { Reading } from '../types.ts';
import { isMark } from './alphabet.ts';
import { CHARACTER_PAIRS_URL, unpackCharacterPairs } from './character-pairs.ts';

const PAIR_WEIGHT = 0.9;
const COMMONNESS_WEIGHT = 0.15;

const pairs = unpackCharacterPairs(await readFile(CHARACTER_PAIRS_URL));

interface Path {
  choice: Reading;
  /** The last character that was printed. */
  last: string;
  score: number;
  before: Path | undefined;
}

const isPrinted = (text: string): boolean => text.trim() !== '' && !isMark(text);
const bond = (first: string, second: string): number =>
  isPrinted(first) && isPrinted(second) ? PAIR_WEIGHT * pairs.affinity(first, second) : 0;

/**
 * Chooses one reading for each place on a line by its neighbours (Viterbi), and gives its share of the place's
 * chances. An empty reading stands for nothing being there. It must never read a pupil's answer, where it would mend
 * the very mistakes that are to be marked.
 */
export function proofread(places: readonly Reading[][]): Reading[] {
  let paths: Path[] = [];
  for (const readings of places) {
    const commonest = Math.max(...readings.map(({ text }) => (isPrinted(text) ? pairs.commonness(text) : 0)));
    paths = readings.map((choice) => {
      const through = (path: Path): number => path.score + bond(path.last, choice.text);
      const before = cheapest(paths, (path) => -through(path));
      const rarity = isPrinted(choice.text) ? commonest - pairs.commonness(choice.text) : 0;
      const score = Math.log(choice.probability) - COMMONNESS_WEIGHT * rarity + (before ? through(before) : 0);
      return { choice, before, score, last: isPrinted(choice.text) ? choice.text : (before?.last ?? '') };
    });
  }
  const chosen: Reading[] = [];
  let next = '';
  for (let path = cheapest(paths, ({ score }) => -score); path; path = path.before) {
    const [last, { text }] = [path.before?.last ?? '', path.choice];
    const chanceOf = (reading: Reading): number =>
      reading.probability *
      Math.exp(isPrinted(reading.text) ? bond(last, reading.text) + bond(reading.text, next) : bond(last, next));
    chosen.push({ text, probability: chanceOf(path.choice) / sum(places.at(-1 - chosen.length)!, chanceOf) });
    if (isPrinted(text)) next = text;
  }
  return chosen.reverse();
}
