import { heightOf, type Rect, widthOf } from '../ocr/index.ts';
import { cheapest, percentile, sum } from './lists.ts';
import { indexByPlace } from './neighbours.ts';
import { byLeft, centreX, centreY, grow, overlapX, unite } from './rects.ts';
import type { Glyph } from './types.ts';

/** Glyphs that follow one another. A row may tilt and bend with the paper. */
export interface Row extends Rect {
  glyphs: Glyph[];
  /** The glyphs that are tall enough to show where the row runs. */
  anchors: Glyph[];
  sizePx: number;
}

export function rowOf(anchors: Glyph[], glyphs = anchors): Row {
  const sizePx = percentile(
    anchors.map((anchor) => anchor.sizePx),
    0.7,
  );
  return { ...unite(glyphs), glyphs: glyphs.toSorted(byLeft), anchors, sizePx };
}

/** Where the middle of a row lies at `x`: a straight line fitted to the glyphs near there. */
export function axisAt({ anchors, sizePx }: Row, x: number): number {
  let [total, sumX, sumY, sumXX, sumXY] = [0, 0, 0, 0, 0];
  for (const anchor of anchors) {
    const across = (centreX(anchor) - x) / sizePx;
    const weight = Math.min(1, anchor.sizePx / sizePx) ** 2 / (1 + (across / 8) ** 2) ** 2;
    total += weight;
    sumX += weight * across;
    sumY += weight * anchor.axis;
    sumXX += weight * across * across;
    sumXY += weight * across * anchor.axis;
  }
  const [meanX, meanY] = [sumX / total, sumY / total];
  // The added 2 keeps a row of few glyphs level.
  return meanY - (meanX * (sumXY / total - meanX * meanY)) / (sumXX / total - meanX * meanX + 2);
}

function chain(anchors: readonly Glyph[], slack: number): Row[] {
  const chains: { glyphs: Glyph[]; right: number; axis: number; sizePx: number }[] = [];
  for (const glyph of anchors.toSorted(byLeft)) {
    const best = cheapest(chains, (end) => {
      const sizePx = Math.max(end.sizePx, glyph.sizePx);
      const gap = (glyph.left - end.right) / sizePx;
      const drift = Math.abs(glyph.axis - end.axis) / sizePx;
      const fits = gap < 2 && drift < slack && sizePx < 2.8 * Math.min(end.sizePx, glyph.sizePx);
      return fits ? drift + 0.15 * Math.max(0, gap) : Infinity;
    });
    if (!best) {
      chains.push({ glyphs: [glyph], right: glyph.right, axis: glyph.axis, sizePx: glyph.sizePx });
      continue;
    }
    best.glyphs.push(glyph);
    const last = best.glyphs.slice(-4);
    best.right = Math.max(best.right, glyph.right);
    best.sizePx = percentile(
      last.map((each) => each.sizePx),
      0.7,
    );
    best.axis = sum(last, (each) => each.axis * each.sizePx) / sum(last, (each) => each.sizePx);
  }
  return chains.map(({ glyphs }) => rowOf(glyphs));
}

/** Gives dots, dashes and other small glyphs to the rows that they stand in, and returns the others. */
function attach(rows: Row[], small: readonly Glyph[]): Glyph[] {
  const reaches = rows.map((row) => ({ ...grow(row, 8 * row.sizePx, row.sizePx), row }));
  const near = indexByPlace(
    reaches,
    4 *
      percentile(
        rows.map((row) => row.sizePx),
        0.5,
      ) +
      8,
  );
  return small.filter((glyph) => {
    const row = cheapest(
      near(glyph).map((reach) => reach.row),
      (row) => {
        const gap = Math.max(0, -overlapX(row, glyph)) / row.sizePx;
        if (
          gap > (glyph.kind === 'underline' ? 8 : 1.6) ||
          glyph.axis < row.top - row.sizePx ||
          glyph.axis > row.bottom + row.sizePx
        )
          return Infinity;
        const drift =
          Math.abs(glyph.axis - axisAt(row, glyph.kind === 'underline' ? glyph.left : centreX(glyph))) / row.sizePx;
        return drift < 0.68 ? drift + 0.2 * gap : Infinity;
      },
    );
    if (row) Object.assign(row, unite([row, glyph])).glyphs.push(glyph);
    return !row;
  });
}

/** Groups glyphs into rows. `slack` is how far a glyph may stray from its row, in character heights. */
export function findRows(
  glyphs: readonly Glyph[],
  textHeightPx: number,
  slack = 0.42,
): { rows: Row[]; loose: Glyph[] } {
  const isAnchor = (glyph: Glyph): boolean => glyph.kind !== 'underline' && heightOf(glyph) >= 0.48 * textHeightPx;
  const rows = joinRows(chain(glyphs.filter(isAnchor), slack), 0);
  const small = glyphs.filter((glyph) => !isAnchor(glyph)).sort(byLeft);
  const loose = attach(rows, attach(rows, small).reverse());
  for (const row of rows) row.glyphs.sort(byLeft);
  return { rows, loose };
}

/** Groups the rows that continue one another across gaps of up to `reach` character heights. */
export function alignRows<T extends Row>(rows: readonly T[], reach: number, sizeRatio: number): T[][] {
  const groups: { rows: T[]; end: T }[] = [];
  for (const row of rows.toSorted(byLeft)) {
    const group = cheapest(groups, ({ end }) => {
      const sizePx = Math.max(end.sizePx, row.sizePx);
      const gap = (row.left - end.right) / sizePx;
      if (gap > reach || Math.abs(centreY(end) - centreY(row)) > heightOf(end) + heightOf(row)) return Infinity;
      if (
        gap > 1 &&
        Math.min(end.anchors.length, row.anchors.length) > 2 &&
        sizePx > sizeRatio * Math.min(end.sizePx, row.sizePx)
      )
        return Infinity;
      // The longer row knows its slope better, so it is the one that is carried across the gap.
      const x = end.right + ((row.left - end.right) * widthOf(end)) / (widthOf(end) + widthOf(row));
      const drift = Math.abs(axisAt(end, x) - axisAt(row, x)) / sizePx;
      return drift < Math.min(0.8, 0.5 + 0.02 * Math.max(0, gap)) ? drift + 0.02 * gap : Infinity;
    });
    if (!group) groups.push({ rows: [row], end: row });
    else {
      group.rows.push(row);
      if (row.right > group.end.right) group.end = row;
    }
  }
  return groups.map((group) => group.rows);
}

export function joinRows(rows: readonly Row[], reach: number): Row[] {
  return alignRows(rows, reach, 1.6).map((group) =>
    rowOf(
      group.flatMap((row) => row.anchors),
      group.flatMap((row) => row.glyphs),
    ),
  );
}
