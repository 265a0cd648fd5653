import { cheapest } from '../layout/lists.ts';
import { lineOf } from '../ocr/decode.ts';
import type { Candidate, Character, Ocr, TextLine } from '../ocr/index.ts';
import { type CharacterPairs, isHan } from './character-pairs.ts';

const PAIR_WEIGHT = 0.9;
const COMMONNESS_WEIGHT = 0.2;
/** A spelling question prints wrong characters on purpose, so a plain one is never changed. */
const BEYOND_DOUBT = 0.9;

/**
 * A recogniser for print, which settles doubts between Chinese characters by their neighbours. It must never read
 * a pupil's answer, where it would mend the very mistakes that are to be marked.
 */
export function proofreading(ocr: Ocr, pairs: CharacterPairs): Ocr {
  return {
    ...ocr,
    recognise: async (image, regions, options) =>
      (await ocr.recognise(image, regions, options)).map((line) => withLikeliestWords(line, pairs)),
  };
}

/** A recogniser that squeezes no line, for text that is kept: a fifth fewer errors for a third more time. */
export function unhurried(ocr: Ocr): Ocr {
  return {
    ...ocr,
    recognise: (image, regions, options) =>
      ocr.recognise(image, regions, { ...options, stretch: Math.max(1, options?.stretch ?? 1) }),
  };
}

interface Path {
  choice: Candidate;
  score: number;
  before: Path | undefined;
}

/** Viterbi over each character's alternatives. */
export function withLikeliestWords({ region, characters }: TextLine, pairs: CharacterPairs): TextLine {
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
  return lineOf(region, chosen.reverse());
}
