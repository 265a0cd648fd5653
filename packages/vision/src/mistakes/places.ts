import { type Box, MAX, type Quad, type QuestionBox, type QuestionReading, WHOLE_BOX } from '@notebook/domain';
import { type PageLayout, proposeQuestions, type Token } from '../layout/index.ts';
import { toRect } from '../layout/rects.ts';
import type { Rect } from '../ocr/index.ts';
import { snapToPaper, wholeRect } from '../page/cut.ts';
import { boxOnPage } from '../page/perspective.ts';
import type { Page, ReadPage } from '../page/read-page.ts';

export interface QuestionPlace extends Pick<QuestionReading, 'boxId' | 'preselected'> {
  /** On the page. */
  rect: Rect;
  /** The layout that holds the question, and where in it. */
  layout: PageLayout;
  within: Box;
  /** The same layout with only this question's print. */
  print: PageLayout;
}

/** Where a box that the user drew on the photo lies on the flattened page. */
export function drawnRect(box: Box, { quad, layers }: Page): Rect {
  const outline = boxOnPage(box, quad).map(({ x, y }) => ({ x: x * layers.even.width, y: y * layers.even.height }));
  return snapToPaper(outline as Quad, layers);
}

/** `page` has a part for each box or, with no boxes, one part that is all of it. */
export function placesOn({ parts }: ReadPage, boxes: readonly QuestionBox[]): QuestionPlace[] {
  if (boxes.length === 0) return proposedPlaces(parts[0]!.layout);
  return parts.map((part, at) => ({
    ...part,
    within: WHOLE_BOX,
    print: part.layout,
    boxId: boxes[at]!.id,
    preselected: true,
  }));
}

function withOnly(layout: PageLayout, tokens: readonly Token[]): PageLayout {
  const wanted = new Set(tokens);
  const lines = layout.lines.map((line) => ({ ...line, tokens: line.tokens.filter((token) => wanted.has(token)) }));
  return { ...layout, lines: lines.filter((line) => line.tokens.length > 0) };
}

/** There is always at least one, so that a photo in which no question is found can still be saved. */
function proposedPlaces(layout: PageLayout): QuestionPlace[] {
  const everything = layout.lines.flatMap((line) => line.tokens);
  const found = proposeQuestions(layout);
  const kept = new Set(found.toSorted((a, b) => Number(b.crossed) - Number(a.crossed)).slice(0, MAX.boxesPerPhoto));
  const proposed = found.length
    ? found.filter((one) => kept.has(one))
    : [{ box: WHOLE_BOX, crossed: false, tokens: everything }];
  return proposed.map(({ box, crossed, tokens }) => ({
    rect: wholeRect(toRect(box, layout.size), layout.size),
    layout,
    within: box,
    print: withOnly(layout, tokens),
    boxId: null,
    preselected: crossed || proposed.length === 1,
  }));
}
