import { HAS_NO_WORDS, readWords, readWriting, TRUSTED } from '../handwriting/read-writing.ts';
import type { Blob } from '../layout/blobs.ts';
import type { Readers } from '../layout/types.ts';
import type { Answer } from './desk.ts';
import { findPenRows } from './pen-rows.ts';

/** Reads handwriting that stands in no set place, row by row: as maths where it is maths, and else as words. */
export async function readFreeRows(ink: readonly Blob[], textHeightPx: number, readers: Readers): Promise<Answer[]> {
  const rows: Answer[] = [];
  for (const { blobs, glyphs } of findPenRows(ink, textHeightPx)) {
    const maths = await readWriting(
      { blobs, form: glyphs.length > 2 ? 'working' : 'short', textHeightPx, onlyIf: HAS_NO_WORDS },
      readers,
    );
    rows.push({ ...(maths.probability >= TRUSTED ? maths : await readWords(blobs, readers)), blobs });
  }
  return rows;
}
