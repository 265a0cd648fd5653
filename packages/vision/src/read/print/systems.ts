import { byLeft } from '../../image/rects.ts';
import { splitWhere } from '../../lists.ts';
import { levelLine } from '../../segment/lines.ts';
import type { PrintLine } from '../../segment/types.ts';
import type { TextLine } from '../types.ts';

/**
 * The rows of a braced system are often found as lines of their own. This gives every two or three equations that
 * stand close under one another, for the maths reader to say whether a brace holds them.
 */
export function possibleSystems(lines: readonly TextLine[]): TextLine[][] {
  const equations = lines.filter(({ tokens }) =>
    /^.?\P{Script=Han}+[=<>≤≥]./u.test(tokens.map(({ text }) => text).join('')),
  );
  const columns = splitWhere(equations.toSorted(byLeft), (run, next) => next.left - run.at(-1)!.left > next.emPx);
  return columns
    .flatMap((column) =>
      splitWhere(
        column.sort((a, b) => a.top - b.top),
        (run, next) => next.top - run.at(-1)!.bottom > 0.8 * next.emPx,
      ),
    )
    .filter(({ length }) => length === 2 || length === 3);
}

/** One line through the middle of its rows, which reaches left to where their brace would be. */
export function joinRows(rows: readonly PrintLine[], emPx: number): PrintLine {
  const line = levelLine(rows.flatMap(({ blobs }) => blobs));
  return { ...line, left: line.left - emPx / 2, spaces: [] };
}
