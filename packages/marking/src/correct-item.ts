import type { GradeItem, ItemCorrection, Language, MarkedItem } from '@notebook/domain';
import { remark } from './mark.ts';

/** Applies the user's correction. A changed reading is marked afresh, so a verdict given on the old one lapses. */
export function correctItem<Item extends MarkedItem & Pick<GradeItem, 'markedByUser'>>(
  item: Item,
  { correct, ...reading }: ItemCorrection,
  language: Language,
): Item {
  const { question = item.question, detected = item.detected } = reading;
  // Confirming a doubtful reading as it stands is news too.
  const isConfirmed = reading.detected !== undefined && item.unscored === 'not-recognised';
  const isReread = question !== item.question || detected !== item.detected || isConfirmed;
  const marked = isReread ? { ...remark(item, reading, language), markedByUser: false } : item;
  if (correct === undefined) return marked;
  return { ...marked, correct, unscored: null, suspect: false, markedByUser: true, ...(correct && { slip: null }) };
}
