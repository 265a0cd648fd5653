import { HAS_NO_WORDS, readWords, readWriting, TRUSTED } from '../handwriting/read-writing.ts';
import { type Blob, massOf } from '../layout/blobs.ts';
import { percentile } from '../layout/lists.ts';
import type { Readers } from '../layout/types.ts';
import { heightOf, widthOf } from '../ocr/index.ts';
import { type Answer, joinAnswers } from './desk.ts';
import { findPenRows } from './pen-rows.ts';

/** What an underlining or a piece of a drawing is read as. */
const STRAY_STROKES = /^[-17=一丨/]*$/;
const CLOSING_SENTENCE = /^(?:[^=]*\p{Script=Han}){3}[^=]*$/u;
/** A row with less of the heaviest row's ink than this is a note, or a piece that strayed from a character. */
const LEAST_SHARE = 0.15;

/**
 * Reads handwriting that stands in no set place, row by row: as maths where it is maths, and else as words.
 * The last row holds the answer, so only the others are left out where they cannot be read.
 */
export async function readFreeAnswer(
  ink: readonly Blob[],
  textHeightPx: number,
  readers: Readers,
): Promise<Answer | undefined> {
  // Chinese characters fall into pieces, so the usual blob is much smaller than the writing.
  const tallPx = percentile(
    ink.map(heightOf).filter((height) => height > 0.5 * textHeightPx),
    0.85,
  );
  const isSweep = (blob: Blob): boolean => heightOf(blob) > 3 * textHeightPx && widthOf(blob) > 3 * textHeightPx;
  const found = findPenRows(
    ink.filter((blob) => !isSweep(blob)),
    textHeightPx,
    Math.max(tallPx, textHeightPx),
  );
  const heaviest = Math.max(...found.map((row) => massOf(row.blobs)));
  const rows: Answer[] = [];
  for (const row of found) {
    const { blobs, glyphs } = row;
    const form = widthOf(row) > 1.2 * row.sizePx && glyphs.length > 1 ? 'working' : 'short';
    const maths = await readWriting({ blobs, form, textHeightPx, onlyIf: HAS_NO_WORDS }, readers);
    if (massOf(blobs) < LEAST_SHARE * heaviest && !maths.text.includes('=')) continue;
    const reading = maths.probability >= TRUSTED ? maths : await readWords(blobs, readers);
    if (glyphs.length > 1 || !STRAY_STROKES.test(reading.text)) rows.push({ ...reading, blobs });
  }
  if (rows.length === 0) return undefined;
  // A closing sentence only repeats the result of the sum before it.
  const lastSum = rows.findLastIndex((row) => /=\d/.test(row.text));
  const isRepeated = lastSum >= 0 && rows.slice(lastSum + 1).every((row) => CLOSING_SENTENCE.test(row.text));
  const end = isRepeated ? lastSum : rows.length - 1;
  const kept = rows.filter((row, index) => index === end || (index < end && row.probability >= TRUSTED));
  const answer = joinAnswers(kept, '\n');
  const blobs = rows.flatMap((row) => row.blobs);
  const isFragment = lastSum !== end && massOf(answer.blobs) < 0.7 * massOf(blobs);
  return { text: answer.text, probability: isFragment ? 0 : answer.probability, blobs };
}
