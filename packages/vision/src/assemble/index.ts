import { type Size, WHOLE_BOX } from '@notebook/domain';
import { centredIn, contains, toRect, unite, widthOf } from '../image/rects.ts';
import { percentile } from '../lists.ts';
import type { TextLine } from '../read/types.ts';
import type { Writing } from '../read/writing/index.ts';
import type { Regions } from '../segment/types.ts';
import { extentOf } from './answers/answer.ts';
import { answerParts, copiedParts, isExerciseBook, isPlainlyPrinted } from './answers/index.ts';
import type { Block } from './blocks.ts';
import { findColumns } from './columns.ts';
import { giveFeedback } from './feedback.ts';
import { shareFigures } from './figures.ts';
import { isPartOfFigure, isScrap, withoutFurniture } from './furniture.ts';
import { indexByHeight } from './nearby.ts';
import { placeOfNumber } from './numbering.ts';
import { outlineOf } from './outline.ts';
import { promptsOf } from './prompts.ts';
import { findRows } from './rows.ts';
import { copiedSection, sectionOf } from './sections.ts';
import type { Page, Part } from './types.ts';

/** All that was found and read on a page. */
interface Contents extends Pick<Regions, 'figures' | 'tables' | 'marks'> {
  size: Size;
  textHeightPx: number;
  lines: TextLine[];
  writing: Writing;
}

/** Cuts each question into its parts, with the pupil's answer to each and the marker's verdict on it. */
function partsOf(blocks: readonly Block[], { writing, marks }: Contents, emPx: number): Map<Block, Part[]> {
  const asked = blocks.flatMap((block) => promptsOf(block).map((prompt) => ({ block, prompt })));
  const answered = answerParts(
    asked.map(({ prompt }) => prompt),
    writing,
  );
  const parts = new Map<Block, Part[]>(blocks.map((block) => [block, []]));
  const targets = asked.flatMap(({ block, prompt }, at) => {
    for (const part of answered[at]!) part.numberRect = prompt.numberRect;
    parts.get(block)!.push(...answered[at]!);
    const tokens = prompt.rows.flat().flatMap((line) => line.tokens);
    const spaces = tokens.filter((token) => token.shape && widthOf(token) > emPx);
    const spacesAt = indexByHeight(spaces, (space) => space);
    const numbers = [prompt.numberRect ?? [], block.opening?.number ? placeOfNumber(block.opening) : []].flat();
    return answered[at]!.map((part) => ({
      part,
      room: block.room,
      spaces: centredIn(part.rect, spacesAt(part.rect)),
      numbers,
    }));
  });
  giveFeedback(targets, marks, writing, emPx);
  return parts;
}

/** Builds the page's tree from what was read. It sees no pixels. */
export function assemble(contents: Contents): Page {
  const { size, textHeightPx, lines, marks, writing } = contents;
  const written = [...writing.pupil, ...writing.marker];
  const ink = [...written, ...marks].filter((rect) => widthOf(rect) < 3 * textHeightPx);
  const inkAt = indexByHeight(ink, (rect) => rect);
  const isInked = (x: number, y: number): boolean =>
    inkAt({ left: x, top: y, right: x, bottom: y }).some((rect) => contains(rect, x, y));
  const words = lines
    .filter((line) => !isPartOfFigure(line, contents.figures) && !isScrap(line, lines, written))
    .map((line) => ({ ...line, mayLackStart: isInked(line.left - line.emPx / 2, line.spine[0]!.y) }));
  const emPx =
    percentile(
      words.flatMap((line) => line.tokens.map(() => line.emPx)),
      0.5,
    ) || textHeightPx;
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
    const targets = copied.map((part) => ({ part, room: [extentOf(part)], spaces: [] }));
    giveFeedback(targets, marks, writing, textHeightPx);
    return { ...page, sections: [copiedSection(copied)] };
  }
  const { left } = unite(body);
  const belongings = {
    parts: partsOf(blocks, contents, emPx),
    figures: shareFigures(page.figures, lines, [...blocks, ...outlines.map(({ preamble }) => preamble)], size.width),
    written: written.filter(({ right }) => right > left - emPx),
  };
  return { ...page, sections: outlines.map((outline) => sectionOf(outline, belongings)) };
}
