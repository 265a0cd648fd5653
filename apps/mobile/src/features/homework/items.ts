import type { GradeItem, GradeResult, Language } from '@notebook/domain';
import { applyAnswerKey, parseAnswerKey } from '@notebook/marking';

export const FILTERS = ['all', 'wrong', 'unscored'] as const;
export type Filter = (typeof FILTERS)[number];

export function itemsIn(filter: Filter, items: readonly GradeItem[]): GradeItem[] {
  return items.filter(({ correct }) => filter === 'all' || correct === (filter === 'wrong' ? false : null));
}

/** As printed, or else by its place in the homework. */
export function numberOf({ label, index }: GradeItem): string {
  return label || String(index + 1);
}

export interface KeyNews {
  kind: 'offer' | 'reading' | 'unreadable' | 'unmatched' | 'applied';
  count: number;
}

/** What there is to say about an answer key; null when there is none and none would help. */
export function keyNews({ answerKey, items }: GradeResult): KeyNews | null {
  if (!answerKey) {
    const count = items.filter(({ unscored }) => unscored === 'needs-checking').length;
    return count > 0 ? { kind: 'offer', count } : null;
  }
  const count = items.filter(({ answerSource }) => answerSource === 'key').length;
  return { kind: answerKey.status === 'applied' && count === 0 ? 'unmatched' : answerKey.status, count };
}

interface KeyFit {
  kind: 'unreadable' | 'count' | 'unmatched' | 'fits';
  answers: number;
  marked: GradeItem[];
}

/** What a typed key would do, by the same rules as the server's. */
export function keyFit(text: string, items: readonly GradeItem[], language: Language): KeyFit {
  const key = parseAnswerKey(text);
  const marked = applyAnswerKey(items, key, language).filter(
    (item) => item.answerSource === 'key' && !item.markedByUser,
  );
  const fit = { answers: key.length, marked };
  if (key.length === 0) return { ...fit, kind: 'unreadable' };
  if (marked.length > 0) return { ...fit, kind: 'fits' };
  return { ...fit, kind: key.length !== items.length && key.every(({ label }) => !label) ? 'count' : 'unmatched' };
}
