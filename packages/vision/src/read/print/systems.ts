import { byLeft } from '../../image/rects.ts';
import { splitWhere } from '../../lists.ts';
import { levelLine } from '../../segment/lines.ts';
import type { Layers, PrintLine } from '../../segment/types.ts';
import { BRACE } from './alphabet.ts';
import { cutLine } from './cut.ts';
import type { MathsReader } from './maths-reader.ts';

/** A system's rows are often found apart. This gives a line through every two or three equations that have a brace. */
export async function findSystems(equations: PrintLine[], layers: Layers, maths: MathsReader): Promise<PrintLine[]> {
  const emPx = layers.textHeightPx;
  const possible = splitWhere(equations.toSorted(byLeft), (run, next) => next.left - run.at(-1)!.left > emPx)
    .map((column) => column.sort((a, b) => a.top - b.top))
    .flatMap((column) => splitWhere(column, (run, next) => next.top - run.at(-1)!.bottom > 0.7 * emPx))
    .filter(({ length }) => length === 2 || length === 3)
    .map((rows) => levelLine(rows.flatMap(({ blobs }) => blobs)))
    .map((system) => ({ ...system, left: system.left - emPx / 2, spaces: [] }));
  const seen = await Promise.all(possible.map((system) => maths(cutLine(system, layers).ribbon)));
  return possible.filter((_, at) => seen[at]!.some(({ text }) => text === BRACE));
}
