import { type Box, MAX, type Quad, type QuestionReading, WHOLE_BOX } from '@notebook/domain';
import { type PageLayout, proposeQuestions } from './layout/index.ts';
import { toRect } from './layout/rects.ts';
import type { Rect } from './ocr/index.ts';
import { snapToPaper, wholeRect } from './page/cut.ts';
import { boxOnPage } from './page/perspective.ts';
import type { Page } from './page/read-page.ts';

export interface QuestionPlace extends Pick<QuestionReading, 'boxId' | 'preselected'> {
  /** On the page. */
  rect: Rect;
  /** The layout that holds the question, and where in it. */
  layout: PageLayout;
  within: Box;
}

/** Where a box that the user drew on the photo lies on the flattened page. */
export function drawnRect(box: Box, { quad, marked, layers }: Page): Rect {
  const outline = boxOnPage(box, quad).map(({ x, y }) => ({ x: x * marked.width, y: y * marked.height }));
  return snapToPaper(outline as Quad, layers);
}

/** There is always at least one, so that a photo in which no question is found can still be saved. */
export function proposedPlaces(layout: PageLayout): QuestionPlace[] {
  const found = proposeQuestions(layout);
  const kept = new Set(found.toSorted((a, b) => Number(b.crossed) - Number(a.crossed)).slice(0, MAX.boxesPerPhoto));
  const proposed = found.length ? found.filter((one) => kept.has(one)) : [{ box: WHOLE_BOX, crossed: false }];
  return proposed.map(({ box, crossed }) => ({
    rect: wholeRect(toRect(box, layout.size), layout.size),
    layout,
    within: box,
    boxId: null,
    preselected: crossed || proposed.length === 1,
  }));
}
