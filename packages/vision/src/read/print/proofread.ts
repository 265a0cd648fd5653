import { readFile } from 'node:fs/promises';
import { cheapest } from '../../lists.ts';
import type { Character } from '../ocr/index.ts';
import type { Reading } from '../types.ts';
import { CHARACTER_PAIRS_URL, isHan, unpackCharacterPairs } from './character-pairs.ts';

const PAIR_WEIGHT = 0.9;
const COMMONNESS_WEIGHT = 0.2;
/** A spelling question prints wrong characters on purpose, so a plain one is never changed. */
const BEYOND_DOUBT = 0.9;

const pairs = unpackCharacterPairs(await readFile(CHARACTER_PAIRS_URL));

interface Path {
  choice: Reading;
  score: number;
  before: Path | undefined;
}

/**
 * Settles doubts between Chinese characters by their neighbours, by Viterbi over the alternatives. It must never
 * read a pupil's answer, where it would mend the very mistakes that are to be marked.
 */
export function withLikeliestWords(characters: readonly Character[]): Character[] {
  let paths: Path[] = [];
  for (const character of characters) {
    const choices =
      isHan(character.text) && character.probability < BEYOND_DOUBT
        ? [character, ...character.alternatives.filter(({ text }) => isHan(text))]
        : [character];
    paths = choices.map((choice) => {
      const through = (path: Path): number => path.score + PAIR_WEIGHT * pairs.affinity(path.choice.text, choice.text);
      const before = cheapest(paths, (path) => -through(path));
      const own = Math.log(choice.probability) + COMMONNESS_WEIGHT * pairs.commonness(choice.text);
      return { choice, before, score: own + (before ? through(before) : 0) };
    });
  }
  const chosen: Character[] = [];
  for (let path = cheapest(paths, ({ score }) => -score); path; path = path.before) {
    chosen.push({ ...characters[characters.length - 1 - chosen.length]!, text: path.choice.text });
  }
  return chosen.reverse();
}
