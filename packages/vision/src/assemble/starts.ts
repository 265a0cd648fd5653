import { labelAt } from '@notebook/marking';
import { percentile } from '../lists.ts';
import { wraps } from './rows.ts';
import type { Row } from './types.ts';
import { asksSomething, isOption, isProse, spell } from './words.ts';

const ASKS = /[?？]”?(?:\(.*\))?$|_{4}|\( \)(?! ?[里内中])/;
const STOP = /[。.?？!！]”? ?$|^[_ ]+$/;
const STOP_AND_BRACKETS = /[。.?？]”? ?\((?: |\d+分)\)$|\( \)[。.]$/;

const asks = (row: Row): boolean => isOption(row) || ASKS.test(spell(row));

/** How much each row is like the first of a question, in points: 5 for prose that asks, after a paragraph that did. */
export function startsOf(rows: readonly Row[]): number[] {
  const rightsPx = rows.map(({ right }) => right);
  const marginPx = percentile(rightsPx, 0.9);
  const pauses = rows.map((row, at) => {
    const above = rows[at - 1];
    if (!above || row.top - above.bottom > 2.5 * row.emPx || STOP_AND_BRACKETS.test(spell(above))) return 1;
    const isFull = above.lines.length === 1 && above.right > marginPx - 2 * above.emPx;
    if (STOP.test(spell(above)) || (isOption(above) && !isFull)) return Number(!isFull);
    return isFull || /[:：,，、]$/.test(spell(above)) ? -3 : -Number(wraps(above, row));
  });
  return rows.map((row, at) => {
    const ahead = rows.slice(at, at + 5);
    const end = ahead.findIndex(
      (it, down) => down > 0 && !isOption(it) && (pauses[at + down]! > 0 || labelAt(spell(it))),
    );
    const own = Number(isProse(row)) + 2 * Number(ahead.slice(0, end < 0 ? 5 : end).some(asks));
    const isAfterQuestion = at === 0 || asks(rows[at - 1]!) || (pauses[at - 1]! < 1 && asks(rows[at - 2]!));
    return (own || (asksSomething(row) ? 0 : -2)) + (pauses[at]! > 0 ? 2 * Number(isAfterQuestion) : pauses[at]!);
  });
}
