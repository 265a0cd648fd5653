import { compareText, type Instant } from '@notebook/domain';
import { BehaviorSubject, type Observable } from 'rxjs';
import type { Live } from '../services/index.ts';

export interface Dated {
  id: string;
  createdAt: Instant;
}

export function newestFirst(a: Dated, b: Dated): number {
  return compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id);
}

/** In place. A table mostly holds its summaries oldest first, and Hermes sorts no faster for that. */
export function sortedNewestFirst<Item extends Dated>(items: Item[]): Item[] {
  const isOldestFirst = items.every((item, at) => at === 0 || newestFirst(item, items[at - 1]!) < 0);
  return isOldestFirst ? items.reverse() : items.sort(newestFirst);
}

function mergeSorted<Item extends Dated>(many: readonly Item[], few: readonly Item[]): Item[] {
  const merged: Item[] = [];
  let next = 0;
  for (const item of many) {
    while (next < few.length && newestFirst(few[next]!, item) < 0) merged.push(few[next++]!);
    merged.push(item);
  }
  return merged.concat(few.slice(next));
}

/** A table's shown summaries in order. A write costs one pass over them, and no sort. */
export function listNewestFirst<Summary extends Dated & { shown: boolean }>(table: {
  where(matches: (summary: Summary) => boolean): Summary[];
  changes: Observable<{ before: Summary | undefined; after: Summary }[]>;
}): Live<readonly Summary[]> {
  const list = new BehaviorSubject<readonly Summary[]>(sortedNewestFirst(table.where(({ shown }) => shown)));
  table.changes.subscribe((changes) => {
    const replaced = new Set(changes.map(({ before }) => before));
    const kept = list.value.filter((summary) => !replaced.has(summary));
    const written = changes.map(({ after }) => after).filter(({ shown }) => shown);
    list.next(mergeSorted(kept, written.sort(newestFirst)));
  });
  return list;
}
