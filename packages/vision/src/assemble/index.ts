import type { Size } from '@notebook/domain';
import { centredIn, centreX, distanceBetween, widthOf } from '../image/rects.ts';
import { percentile } from '../lists.ts';
import type { TextLine } from '../read/types.ts';
import type { Writing } from '../read/writing/index.ts';
import type { Regions } from '../segment/types.ts';
import { answerParts, copiedParts, isExerciseBook } from './answers/index.ts';
import type { Block } from './blocks.ts';
import { findColumns } from './columns.ts';
import { giveFeedback, type Target } from './feedback.ts';
import { shareFigures } from './figures.ts';
import { isPartOfFigure, isScrap, withoutFurniture } from './furniture.ts';
import { rectOfNumber } from './numbering.ts';
import { outlineOf } from './outline.ts';
import { promptsOf } from './prompts.ts';
import { findRows } from './rows.ts';
import { copiedSection, sectionOf } from './sections.ts';
import type { Page, Part, Room, Row } from './types.ts';

/** All that was found and read on a page. */
export interface Contents extends Pick<Regions, 'figures' | 'tables' | 'marks'> {
  size: Size;
  textHeightPx: number;
  lines: TextLine[];
  writing: Writing;
}

function layOut(lines: readonly TextLine[], { width, height }: Size, emPx: number): { room: Room[]; columns: Row[][] } {
  const rects = findColumns(lines, { left: 0, top: 0, right: width, bottom: height }, emPx);
  const columnOf = (line: TextLine): number => rects.findLastIndex(({ left }, at) => at === 0 || left <= centreX(line));
  return {
    room: rects.map((rect, column) => ({ ...rect, column })),
    columns: rects.map((_, column) =>
      findRows(
        lines.filter((line) => columnOf(line) === column),
        column,
      ),
    ),
  };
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
    const { rows, room } = prompt;
    for (const part of answered[at]!) part.numberRect = prompt.numberRect;
    parts.get(block)!.push(...answered[at]!);
    const spaces = rows.flat().flatMap(({ tokens }) => tokens.filter(({ shape }) => shape));
    const numberRect = rectOfNumber(block.opening);
    // Writing may hide the rule or brackets of its space.
    const covering = writing.pupil.filter(
      (line) =>
        widthOf(line) > 1.5 * emPx && spaces.length > 0 && spaces.every((space) => distanceBetween(space, line) > 0),
    );
    return answered[at]!.map(
      (part): Target => ({ part, room, spaces: centredIn(part.rect, [...spaces, ...covering]), numberRect }),
    );
  });
  giveFeedback(targets, marks, writing, emPx);
  return parts;
}

/** Builds the page's tree from what was read. It sees no pixels. */
export function assemble(contents: Contents): Page {
  const { size, textHeightPx, lines, marks, writing } = contents;
  const words = lines.filter(
    (line) => !isPartOfFigure(line, contents.figures) && !isScrap(line, [...writing.pupil, ...writing.marker]),
  );
  const emPx =
    percentile(
      words.flatMap((line) => line.tokens.map(() => line.emPx)),
      0.5,
    ) || textHeightPx;
  const { room, columns } = layOut(words, size, emPx);
  const { body, ...furniture } = withoutFurniture(columns, emPx);
  const page = { ...furniture, rows: columns.flat(), figures: [...contents.figures, ...contents.tables] };
  const outlines = outlineOf({ rows: body, room });
  const blocks = outlines.flatMap(({ questions }) => questions);

  if (isExerciseBook(blocks, writing, contents.figures.length > 0)) {
    const copied = copiedParts(writing);
    giveFeedback(
      copied.map((part) => ({ part, room: [], spaces: [], numberRect: null })),
      marks,
      writing,
      textHeightPx,
    );
    return { ...page, sections: [copiedSection(copied)] };
  }
  const belongings = {
    parts: partsOf(blocks, contents, emPx),
    figures: shareFigures(page.figures, lines, [...blocks, ...outlines.map(({ preamble }) => preamble)]),
    written: writing.pupil,
  };
  return { ...page, sections: outlines.map((outline) => sectionOf(outline, belongings)) };
}
