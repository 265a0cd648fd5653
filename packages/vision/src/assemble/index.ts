import { type Size, WHOLE_BOX } from '@notebook/domain';
import { centredIn, toRect, unite } from '../image/rects.ts';
import { percentile, without } from '../lists.ts';
import type { TextLine } from '../read/types.ts';
import type { Writing } from '../read/writing/index.ts';
import type { Regions } from '../segment/types.ts';
import { extentOf } from './answers/answer.ts';
import { copiedParts, isExerciseBook, isPlainlyPrinted } from './answers/copied.ts';
import { giveFeedback } from './feedback.ts';
import { isLettering, shareFigures } from './figures.ts';
import { isScoreBox, isScrap, withoutFurniture } from './furniture.ts';
import { outlineOf } from './outline.ts';
import { partsOf } from './parts.ts';
import { findColumns, findRows } from './reading-order.ts';
import { shareRemarks } from './remarks.ts';
import { copiedSection, sectionOf } from './sections.ts';
import type { Page } from './types.ts';

/** All that was found and read on a page. */
interface Contents extends Pick<Regions, 'figures' | 'tables' | 'marks'> {
  size: Size;
  textHeightPx: number;
  lines: TextLine[];
  writing: Writing;
}

/** Builds the page's tree from what was read. It sees no pixels. */
export function assemble(contents: Contents): Page {
  const { size, textHeightPx, lines, marks, writing } = contents;
  const written = [...writing.pupil, ...writing.marker];
  const lettering = lines.filter((line) => isLettering(line, contents.figures));
  const words = without(lines, lettering).filter((line) => !isScrap(line, lines, written));
  const heightsPx = words.flatMap((line) => line.tokens.map(() => line.emPx));
  const emPx = percentile(heightsPx, 0.5) || textHeightPx;
  const { columns, facing } = findColumns(words, toRect(WHOLE_BOX, size), emPx);
  const room = columns.map((rect, column) => ({ ...rect, column }));
  const rows = room.map((rect) => findRows(centredIn(rect, words), rect.column));
  const { body, ...furniture } = withoutFurniture(rows, size.height, emPx);
  const outlines = outlineOf({ rows: body, room });
  const blocks = outlines.flatMap(({ questions }) => questions);
  const isPrinted = isPlainlyPrinted(rows.flat(), body, contents.figures.length > 0);
  const figures = [...contents.figures, ...contents.tables];
  const page = { ...furniture, facing, isPrinted, rows: rows.flat(), figures };

  if (!isPrinted && isExerciseBook(body, writing)) {
    const copied = copiedParts(writing);
    const targets = copied.map((part) => ({ part, room: [extentOf(part)], spaces: [], numbers: [] }));
    giveFeedback(shareRemarks(targets, marks, writing, textHeightPx), textHeightPx);
    return { ...page, sections: [copiedSection(copied)] };
  }
  const parts = partsOf(blocks, writing, emPx);
  giveFeedback(shareRemarks(parts, marks, writing, emPx), emPx);
  const drawings = figures.filter((figure) => !isScoreBox(figure, lines));
  const owners = [...blocks, ...outlines.map(({ preamble }) => preamble)];
  const shares = shareFigures(drawings, lettering, owners, size.width);
  const { left } = unite(body);
  const belongings = { parts, figures: shares, written: written.filter(({ right }) => right > left - emPx) };
  return { ...page, sections: outlines.map((outline) => sectionOf(outline, belongings)) };
}
