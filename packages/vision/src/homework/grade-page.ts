import { type Classification, type Language, type MarkedItem, MIN_CONFIDENCE } from '@notebook/domain';
import { mark } from '@notebook/marking';
import { TRUSTED } from '../handwriting/read-writing.ts';
import { grow, toBox, unite } from '../layout/rects.ts';
import type { PageLayout, Readers } from '../layout/types.ts';
import type { ReadItem } from './desk.ts';
import { readItems } from './read-items.ts';

export interface GradeOptions {
  language: Language;
  classify(text: string): Pick<Classification, 'subject' | 'difficulty'>;
}

/** Instructions that change what the right answer is. */
const BINDING =
  /保留|精确到|估算|估一估|化简|最简|约分|比值|最[大小].{0,2}填|化成|判断|\bround|estimate|simplif|lowest terms|true or false/i;

function markItem(
  item: ReadItem,
  { size, textHeightPx }: PageLayout,
  { language, classify }: GradeOptions,
): MarkedItem {
  const { label, heading, answer } = item;
  const question =
    BINDING.test(heading) && !item.question.text.includes(heading)
      ? `${heading}\n${item.question.text}`
      : item.question.text;
  const isRead = answer !== undefined && answer.probability >= TRUSTED;
  const isSure = item.question.probability >= TRUSTED;
  const detected = isRead ? answer.text : '';
  const { errorType, ...marked } = mark({
    question,
    answer: isSure ? detected : '',
    working: answer?.working,
    language,
  });
  const margin = 0.25 * textHeightPx;
  return {
    label,
    question,
    detected,
    ...marked,
    ...classify(question),
    unscored: answer && !(isRead && isSure) ? 'not-recognised' : marked.unscored,
    errorType: errorType.confidence >= MIN_CONFIDENCE ? errorType.value : 'unknown',
    box: toBox(grow(unite([item.rect, ...(answer?.blobs ?? [])]), margin), size),
    answerBox: answer ? toBox(grow(unite(answer.blobs), margin), size) : null,
  };
}

/** Marks a page. Every reading, and whether to trust it, is settled before anything is calculated. */
export async function gradePage(
  layout: PageLayout,
  readers: Readers,
  options: GradeOptions,
  signal?: AbortSignal,
): Promise<MarkedItem[]> {
  return (await readItems(layout, readers, signal)).map((item) => markItem(item, layout, options));
}
