import { clamp, type Point } from '@notebook/domain';
import { extentOf } from '../assemble/answers/answer.ts';
import { feedbackOfAll } from '../assemble/feedback.ts';
import type { Page, Part, Question, Section } from '../assemble/types.ts';
import { rowOf, textOfRows, withTokens } from '../assemble/words.ts';
import { centredIn, centreX, centreY, distanceBetween, grow, type Rect, unite } from '../image/rects.ts';
import { cheapest, sum, without } from '../lists.ts';
import type { TextLine } from '../read/types.ts';

/** What becomes one draft: a question of the tree, a sum of a drill, or whatever the user boxed. */
export type Excerpt = Question & Pick<Section, 'instruction' | 'passage'>;

/** The print inside a rectangle, less that inside another. */
export function textIn({ rows }: Page, rect: Rect, leftOut: Rect | null = null): string {
  const clip = (line: TextLine): TextLine =>
    withTokens(line, without(centredIn(rect, line.tokens), leftOut ? centredIn(leftOut, line.tokens) : []));
  const within = rows.map(({ lines }) => lines.map(clip).filter(({ tokens }) => tokens[0]));
  return textOfRows(within.flatMap((lines, at) => (lines[0] ? rowOf(lines, rows[at]!.column) : [])));
}

const questionsOf = ({ sections }: Page): Excerpt[] =>
  sections.flatMap(({ instruction, passage, questions }) => questions.map((own) => ({ ...own, instruction, passage })));

function excerptOfPart(part: Part, question: Excerpt): Excerpt {
  const instruction = `${question.instruction} ${part.instruction}`.trim();
  const rects: Excerpt['rects'] = [{ ...extentOf(part), role: 'stem' }];
  return { ...question, numberRect: null, instruction, text: part.text, rects, parts: [part], feedback: part.feedback };
}

/** Each numbered question whole, and each sum of a drill that has no number. */
export function proposedExcerpts(page: Page): Excerpt[] {
  return questionsOf(page).flatMap((question) => {
    const sums = question.parts.filter(({ number, text }) => !number && /[\d+×÷=]/.test(text));
    const isDrill = !question.number && sums.length > Math.max(1, question.parts.length / 2);
    return isDrill ? question.parts.map((part) => excerptOfPart(part, question)) : [question];
  });
}

/** What a finger-drawn outline (in pixels, clockwise) was meant to be: with the print that it clips, less what it grazes. */
export function snapToPrint(outline: readonly Point[], { rows }: Page, marginPx: number): Rect {
  const isWithin = (rect: Rect): boolean =>
    outline.every((from, at) => {
      const to = outline[(at + 1) % outline.length]!;
      return (to.x - from.x) * (centreY(rect) - from.y) >= (to.y - from.y) * (centreX(rect) - from.x);
    });
  const tokens = rows.flatMap(({ lines }) => lines.flatMap((line) => line.tokens));
  const held = unite(tokens.filter(isWithin));
  const rect = unite([grow(held, marginPx), ...outline.map(({ x, y }) => ({ left: x, right: x, top: y, bottom: y }))]);
  for (const token of held.left < held.right ? tokens.filter((each) => distanceBetween(each, rect) === 0) : []) {
    if (centreY(token) < held.top) rect.top = clamp(token.bottom, rect.top, held.top);
    if (centreY(token) > held.bottom) rect.bottom = clamp(token.top, held.bottom, rect.bottom);
  }
  return rect;
}

/** What a box holds, with the instruction, passage and figure that the page gives to the question in it. */
export function boxedExcerpt(page: Page, rect: Rect): Excerpt {
  const questions = questionsOf(page);
  const partsOf = ({ parts }: Question): Part[] => parts.filter((part) => centredIn(rect, [part.rect]).length > 0);
  const boxed = questions.filter((question) => partsOf(question).length > 0);
  const parts = boxed.flatMap(partsOf);
  const main = cheapest(boxed, (question) => -sum(partsOf(question), ({ text }) => text.length));
  const isWhole = boxed.length === 1 && parts.length === main!.parts.length;
  const numberRect = boxed.length === 1 ? main!.numberRect : null;
  const beyond = isWhole ? without(main!.rects.slice(1), centredIn(rect, main!.rects)) : [];
  const printed = beyond.some(({ role }) => role === 'continuation') ? main!.text : textIn(page, rect, numberRect);
  const words = main?.isCopied ? parts.map(({ text }) => text).join('\n') : printed;
  const instructions = [main?.instruction, parts[0]?.instruction].filter((each) => each && !words.includes(each));
  return {
    number: main?.number ?? '',
    numberRect,
    instruction: instructions.join(' '),
    passage: main?.passage && centredIn(rect, main.passage.rects).length === 0 ? main.passage : null,
    text: words,
    rects: [{ ...rect, role: 'stem' }, ...beyond],
    isCopied: main?.isCopied ?? false,
    parts,
    feedback: feedbackOfAll(parts),
  };
}
