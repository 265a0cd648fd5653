import { boxWithin, cornersOf, MAX, type Pictures, type QuestionBox, type QuestionReading } from '@notebook/domain';
import type { Page } from '../assemble/types.ts';
import type { FlatPage } from '../flatten/types.ts';
import { centredIn, grow, type Rect, toBox, unite, wholeRect } from '../image/rects.ts';
import { without } from '../lists.ts';
import type { Layers } from '../segment/types.ts';
import { type ContentSource, contentOf } from './content.ts';
import { boxedExcerpt, type Excerpt, proposedExcerpts, snapToPrint, textIn } from './excerpts.ts';
import { encodePictures } from './pictures.ts';

type Piece = QuestionReading['pieces'][number];
export type DraftSource = ContentSource & { flat: FlatPage; layers: Layers; tree: Page };

/** A figure goes in the question's own picture, unless that would bring other questions' print in with it. */
function withFigures({ rects: [stem, ...others] }: Excerpt, { rows }: Page): { frame: Rect; apart: Excerpt['rects'] } {
  const tokens = rows.flatMap((row) => row.tokens);
  let frame: Rect = stem!;
  const apart = others.filter((rect) => {
    const joined = unite([frame, rect]);
    const own = new Set([...centredIn(frame, tokens), ...centredIn(rect, tokens)]);
    const fits = centredIn(frame, [rect]).length > 0 || centredIn(joined, tokens).length === own.size;
    if (rect.role !== 'figure' || !fits) return true;
    frame = joined;
    return false;
  });
  // A row of many small pictures is one piece.
  const figures = apart.filter(({ role }) => role === 'figure');
  if (figures.length <= MAX.pieces / 2) return { frame, apart };
  return { frame, apart: [...without(apart, figures), { ...unite(figures), role: 'figure' }] };
}

/** With no box drawn there is always at least one, so that a photo in which no question is found can be saved. */
function proposals({ tree, layers: { even } }: DraftSource): Excerpt[] {
  const found = proposedExcerpts(tree);
  if (found.length === 0) return [boxedExcerpt(tree, { left: 0, top: 0, right: even.width, bottom: even.height })];
  const isRight = ({ feedback }: Excerpt): number => Number(feedback.verdict !== 'wrong');
  const kept = new Set(found.toSorted((a, b) => isRight(a) - isRight(b)).slice(0, MAX.boxesPerPhoto));
  return found.filter((excerpt) => kept.has(excerpt));
}

/** A draft for each box that the user drew or, with none, for each question of the page. */
export async function draftsOf(
  source: DraftSource,
  boxes: readonly QuestionBox[],
  signal: AbortSignal,
): Promise<QuestionReading[]> {
  const { flat, layers, tree } = source;
  const { even, textHeightPx: emPx } = layers;
  const drawn = boxes.map(({ box }) => snapToPrint(cornersOf(box).map(flat.fromPhoto), tree, emPx / 4));
  const excerpts = drawn[0] ? drawn.map((rect) => boxedExcerpt(tree, wholeRect(rect, even))) : proposals(source);
  const withMargin = (rect: Rect): Rect => wholeRect(grow(rect, 0.5 * emPx, 0.2 * emPx), even);
  const shared = new Map<string, Promise<Pictures>>();
  const picturesOf = (rect: Rect): Promise<Pictures> => {
    const key = JSON.stringify(rect);
    return shared.get(key) ?? shared.set(key, encodePictures(layers, rect)).get(key)!;
  };
  const pieceOf = async ({ role, ...rect }: Rect & { role: string }): Promise<Piece> => ({
    role: role as Piece['role'],
    box: toBox(withMargin(rect), even),
    text: role === 'figure' ? '' : textIn(tree, rect),
    pictures: await picturesOf(withMargin(rect)),
  });

  const drafts: QuestionReading[] = [];
  for (const [at, excerpt] of excerpts.entries()) {
    signal.throwIfAborted();
    const { rects, passage, feedback, numberRect } = excerpt;
    const { frame, apart } = boxes[at] ? { frame: rects[0]!, apart: rects.slice(1) } : withFigures(excerpt, tree);
    const rect = boxes[at] ? frame : withMargin(frame);
    const pieces = [...(passage?.rects ?? []).map((each) => ({ ...each, role: 'passage' as const })), ...apart];
    drafts.push({
      boxId: boxes[at]?.id ?? null,
      box: toBox(rect, even),
      preselected: drawn.length > 0 || excerpts.length === 1 || feedback.verdict === 'wrong',
      content: contentOf(excerpt, source),
      correction: feedback.correction,
      pictures: await picturesOf(rect),
      pieces: await Promise.all(pieces.map(pieceOf)),
      numberBox: numberRect && boxWithin(toBox(rect, even), toBox(numberRect, even)),
      holdsFigure: centredIn(rect, tree.figures).length > 0,
    });
  }
  return drafts;
}
