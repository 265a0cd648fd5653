import type { Box } from '@notebook/domain';
import type { InkLayers } from '../ink/layers.ts';
import { heightOf, widthOf } from '../ocr/index.ts';
import { bracketOf, findUnderlines, withBracketBlanks, withSmallRings } from './blanks.ts';
import { findColumns } from './columns.ts';
import { findFractions } from './fractions.ts';
import { takeFrames } from './frames.ts';
import { stackBlobs } from './glyphs.ts';
import { cheapest, percentile, without } from './lists.ts';
import { sortInk } from './page-ink.ts';
import { readRow } from './read-row.ts';
import { byLeft, centredIn, distanceBetween, toRect, unite } from './rects.ts';
import { alignRows, axisAt, findRows, joinRows, type Row, rowOf } from './rows.ts';
import { separateRules } from './rules.ts';
import { joinTokens, withSpaces } from './tokens.ts';
import type { Glyph, Line, PageLayout, Readers, Token } from './types.ts';

/** How many more glyphs may prove illegible than legible before the rest is taken for carpet or gravel. */
const PATIENCE = 1500;

function printedRows(glyphs: readonly Glyph[], textHeightPx: number): Row[] {
  const { rows, loose } = findRows(glyphs, textHeightPx);
  const smallPrint = findRows(loose, textHeightPx / 2).rows.filter((row) => row.anchors.length > 3 && row.sizePx > 7);
  // An equals sign that has wrapped onto a line of its own, or a line to write on.
  const alone = without(
    loose,
    smallPrint.flatMap((row) => row.glyphs),
  ).filter(
    (glyph) =>
      glyph.kind === 'underline' ||
      (glyph.blobs.length === 2 &&
        glyph.blobs.every((blob) => widthOf(blob) > Math.max(0.4 * textHeightPx, 3 * heightOf(blob)))),
  );
  return [...rows, ...smallPrint, ...alone.map((glyph) => rowOf([{ ...glyph, sizePx: textHeightPx }]))];
}

/** A dashed margin, a fold or the edge of the sheet leaves upright strokes, which would be read as ones. */
function isText(row: Row, rows: readonly Row[]): boolean {
  const telling = row.glyphs.some(({ kind }) => kind === 'underline') ? row.anchors : row.glyphs;
  if (telling.some((glyph) => widthOf(glyph) > 0.33 * row.sizePx || bracketOf(glyph, row.sizePx))) return true;
  return rows.some(
    (other) => other !== row && other.anchors.length > 1 && distanceBetween(other, row) < 1.2 * other.sizePx,
  );
}

/** How far the page's lines drop for each pixel to the right. */
function slopeOf(rows: readonly Row[]): number {
  const long = rows.filter((row) => widthOf(row) > 6 * row.sizePx);
  return percentile(
    long.map((row) => (axisAt(row, row.right) - axisAt(row, row.left)) / widthOf(row)),
    0.5,
  );
}

/** Finds the lines of print from the ink itself, with no detection model, and reads each of them once. */
export async function readLayout(layers: InkLayers, readers: Readers, signal?: AbortSignal): Promise<PageLayout> {
  const size = { width: layers.even.width, height: layers.even.height };
  const { frames, ink } = takeFrames(sortInk(layers));
  const { textHeightPx } = ink;
  const { marks, rules, figures } = separateRules(ink.print, textHeightPx);
  const fractions = findFractions(marks, rules, ink.whole, textHeightPx);
  const stacked = fractions.flatMap((fraction) => fraction.blobs);
  const glyphs = [...stackBlobs(without(marks, stacked), textHeightPx), ...fractions, ...frames];
  const rows = printedRows([...glyphs, ...findUnderlines(without(rules, stacked), glyphs, textHeightPx)], textHeightPx);

  const lines: Line[] = [];
  let patience = PATIENCE;
  for (const column of findColumns(rows, size, textHeightPx)) {
    const read: (Row & { tokens: Token[] })[] = [];
    for (const row of joinRows(
      centredIn(column, rows).filter((row) => isText(row, rows)),
      5,
    )) {
      signal?.throwIfAborted();
      if (patience < 0) break;
      const tokens = await readRow(row, readers);
      patience +=
        3 * tokens.filter(({ text, probability }) => probability > 0.9 && /[\p{L}2-9]/u.test(text)).length -
        Math.max(4, row.anchors.length);
      if (tokens.length > 0) read.push({ ...row, tokens });
    }
    const found = alignRows(read, Infinity, 2).map((parts): Line => {
      const heightPx = cheapest(parts, (part) => -part.tokens.length)!.sizePx;
      const tokens = withSpaces(
        withBracketBlanks(withSmallRings(parts.flatMap((part) => part.tokens).sort(byLeft)), heightPx),
        heightPx,
      );
      return { tokens, text: joinTokens(tokens), rect: unite(tokens), heightPx, column };
    });
    const slope = slopeOf(read);
    const levelOf = ({ tokens }: Line): number =>
      percentile(
        tokens.map((token) => token.axis - slope * token.left),
        0.5,
      );
    lines.push(...found.sort((a, b) => levelOf(a) - levelOf(b)));
  }
  return { size, textHeightPx, ink, lines, marks, figures };
}

/** The printed text of a page, or of a box on it, in reading order. */
export function textOf({ lines, size }: PageLayout, box?: Box): string {
  return lines
    .map(({ tokens }) => joinTokens(box ? centredIn(toRect(box, size), tokens) : tokens))
    .filter(Boolean)
    .join('\n');
}
