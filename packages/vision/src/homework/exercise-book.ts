import { HAS_NO_WORDS, readWriting } from '../handwriting/read-writing.ts';
import type { Blob } from '../layout/blobs.ts';
import { unite } from '../layout/rects.ts';
import type { Desk, ReadItem } from './desk.ts';
import { findPenRows } from './pen-rows.ts';

/** Reads sums that the pupil copied out as well as answered. Lines that start with = carry on the sum above. */
export async function readCopiedSums(
  ink: readonly Blob[],
  { layout, readers }: Desk,
  signal?: AbortSignal,
): Promise<ReadItem[]> {
  const items: ReadItem[] = [];
  for (const row of findPenRows(ink, layout.textHeightPx)) {
    signal?.throwIfAborted();
    if (row.glyphs.length < 2) continue;
    const { blobs, sizePx } = row;
    const { text, probability } = await readWriting(
      { blobs, form: 'working', textHeightPx: sizePx, onlyIf: HAS_NO_WORDS },
      readers,
    );
    const [, question, answer] = /^([^=]*\d\)*[-+×÷][^=]+=)(?:.*=)?(-?[\d./ …%]*)$/.exec(text) ?? [];
    if (!question || /[xy]/.test(question)) continue;
    items.push({
      label: '',
      heading: '',
      question: { text: question, probability },
      rect: unite(blobs),
      answer: answer ? { text: answer, probability, blobs } : undefined,
    });
  }
  return items;
}
