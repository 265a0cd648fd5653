import { HAS_NO_WORDS, readWords, readWriting, TRUSTED } from '../handwriting/read-writing.ts';
import type { Blob } from '../layout/blobs.ts';
import type { Readers } from '../layout/types.ts';
import { type Answer, joinAnswers } from './desk.ts';
import { findPenRows } from './pen-rows.ts';

/** What an underlining or a piece of a drawing is read as. */
const STRAY_STROKES = /^[-17=一丨/]*$/;
const SENTENCE = /(?:\p{Script=Han}.*){3}/u;

/**
 * Reads handwriting that stands in no set place, row by row: as maths where it is maths, and else as words.
 * The last row holds the answer, so only the others are left out where they cannot be read.
 */
export async function readFreeAnswer(
  ink: readonly Blob[],
  textHeightPx: number,
  readers: Readers,
): Promise<Answer | undefined> {
  const rows: Answer[] = [];
  for (const { blobs, glyphs } of findPenRows(ink, textHeightPx)) {
    const form = glyphs.length > 2 || glyphs[0]!.sizePx < 0.7 * glyphs.at(-1)!.sizePx ? 'working' : 'short';
    const maths = await readWriting({ blobs, form, textHeightPx, onlyIf: HAS_NO_WORDS }, readers);
    const reading = maths.probability >= TRUSTED ? maths : await readWords(blobs, readers);
    if (glyphs.length > 1 || !STRAY_STROKES.test(reading.text)) rows.push({ ...reading, blobs });
  }
  const [before, last] = [rows.at(-2), rows.at(-1)];
  if (!last) return undefined;
  // A closing sentence only repeats the result of the sum before it.
  const isRepeat = SENTENCE.test(last.text) && before && before.probability >= TRUSTED && /=\d/.test(before.text);
  const kept = rows.filter((row) => row.probability >= TRUSTED || (row === last && !isRepeat));
  return { ...joinAnswers(kept, '\n'), blobs: rows.flatMap((row) => row.blobs) };
}
