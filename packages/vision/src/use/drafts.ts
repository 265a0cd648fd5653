import type { Crop, MarkedItem, Pictures, QuestionContent, QuestionReading } from '@notebook/domain';
import { boxWithin, cornersOf, MAX, withInstruction } from '@notebook/domain';
import { bearsOnAnswer, bodyOf, instructionFrom } from '@notebook/marking';
import type { Page, Part } from '../assemble/types.ts';
import { centredIn, grow, type Rect, toBox, unite, wholeRect } from '../image/rects.ts';
import { without } from '../lists.ts';
import type { Layers } from '../segment/types.ts';
import { boxedExcerpt, type Excerpt, proposedExcerpts, snapToPrint, textIn } from './excerpts.ts';
import type { MarkOptions } from './marks.ts';
import { encodePictures } from './pictures.ts';

type Piece = QuestionReading['pieces'][number];
/** `items` are the same marks that Homework mode gives. */
export type MarkedPage = MarkOptions & { layers: Layers; tree: Page; items: ReadonlyMap<Part, MarkedItem> };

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
function proposals({ tree, layers: { even } }: MarkedPage): Excerpt[] {
  const found = proposedExcerpts(tree);
  if (found.length === 0) return [boxedExcerpt(tree, { left: 0, top: 0, right: even.width, bottom: even.height })];
  const isRight = ({ feedback }: Excerpt): number => Number(feedback.verdict !== 'wrong');
  const kept = new Set(found.toSorted((a, b) => isRight(a) - isRight(b)).slice(0, MAX.boxesPerPhoto));
  return found.filter((excerpt) => kept.has(excerpt));
}

/** A heading goes with a question that it says something about, or that is nothing without it. */
function instructionOf({ instruction: heading, number, parts }: Excerpt, items: MarkedPage['items']): string {
  const instruction = instructionFrom(heading);
  const standsAlone = number !== '' || parts.some((part) => items.get(part)?.answerSource === 'calculation');
  return standsAlone && !bearsOnAnswer(instruction) ? '' : bodyOf(instruction);
}

/** An excerpt's words, with the answers and explanations of all its parts. */
function contentOf(excerpt: Excerpt, { items, classify }: MarkedPage): QuestionContent {
  const text = withInstruction(excerpt.text, instructionOf(excerpt, items)).slice(0, MAX.textLength);
  const marked = excerpt.parts.flatMap((part) => (items.has(part) ? { ...items.get(part)!, number: part.number } : []));
  const ofEach = (field: 'detected' | 'expected' | 'explanation', between: string): string =>
    marked
      .flatMap((item) => (item[field] ? `${marked.length > 1 ? item.number : ''}${item[field]}` : []))
      .join(between);
  const isSolved = marked.length > 0 && marked.every(({ answerSource }) => answerSource === 'calculation');
  const firstWrong = marked.find(({ correct }) => correct === false);
  return {
    ...classify(text),
    ...(isSolved && { subject: 'math' }),
    text,
    myAnswer: ofEach('detected', '；').slice(0, MAX.answerLength),
    correctAnswer: isSolved ? ofEach('expected', '；').slice(0, MAX.answerLength) : '',
    explanation: ofEach('explanation', '\n').slice(0, MAX.textLength),
    answerSource: isSolved ? 'calculation' : 'none',
    errorType: firstWrong?.errorType ?? 'unknown',
    slip: firstWrong?.slip ?? null,
  };
}

/** A draft for each box that the user drew or, with none, for each question of the page. */
export async function draftsOf(page: MarkedPage, { boxes }: Crop, signal: AbortSignal): Promise<QuestionReading[]> {
  const { flat, layers, tree } = page;
  const { even, textHeightPx: emPx } = layers;
  const drawn = boxes.map(({ box }) => snapToPrint(cornersOf(box).map(flat.fromPhoto), tree, emPx / 4));
  const excerpts = drawn[0] ? drawn.map((rect) => boxedExcerpt(tree, wholeRect(rect, even))) : proposals(page);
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
      content: contentOf(excerpt, page),
      correction: feedback.correction,
      pictures: await picturesOf(rect),
      pieces: await Promise.all(pieces.map(pieceOf)),
      numberBox: numberRect && boxWithin(toBox(rect, even), toBox(numberRect, even)),
      holdsFigure: centredIn(rect, tree.figures).length > 0,
    });
  }
  return drafts;
}
