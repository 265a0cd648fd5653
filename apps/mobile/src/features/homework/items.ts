import type { GradeItem, GradeResult } from '@notebook/domain';

export interface NumberedItem extends GradeItem {
  /** As printed, or else by its place in its section of the page. */
  number: string;
}

export function numberItems(items: readonly GradeItem[]): NumberedItem[] {
  let place = 0;
  return items.map((item, at) => {
    const before = items[at - 1];
    place = item.pageId === before?.pageId && item.section === before.section ? place + 1 : 1;
    return { ...item, number: item.label || String(place) };
  });
}

/** In the order in which they need the parent. */
export const GROUPS = ['suspect', 'doubtful', 'wrong', 'blank', 'right'] as const;
export type Group = (typeof GROUPS)[number];

export function groupOf({ correct, unscored, suspect }: GradeItem): Group {
  if (correct !== null) return correct ? 'right' : 'wrong';
  if (suspect) return 'suspect';
  return unscored === 'not-answered' ? 'blank' : 'doubtful';
}

export const FILTERS = ['all', 'wrong', 'unscored'] as const;
export type Filter = (typeof FILTERS)[number];

/** Group by group, each in the page's order. */
export function itemsIn<Item extends GradeItem>(filter: Filter, items: readonly Item[]): Item[] {
  const shown = items.filter(({ correct }) => filter === 'all' || correct === (filter === 'wrong' ? false : null));
  return GROUPS.flatMap((group) => shown.filter((item) => groupOf(item) === group));
}

/** What "the rest are right" speaks of. An item with no answer cannot be right. */
export function undecided(items: readonly GradeItem[]): GradeItem[] {
  return items.filter(({ unscored }) => unscored !== null && unscored !== 'not-answered');
}

/** Null while any item is unscored, since the share of the others would flatter. */
export function percentRight({ score, total, items }: GradeResult): number | null {
  return total > 0 && total === items.length ? Math.floor((100 * score) / total) : null;
}
