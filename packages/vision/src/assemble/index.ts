import type { Size } from '@notebook/domain';
import { centredIn, type Rect, unite } from '../image/rects.ts';
import { percentile } from '../lists.ts';
import type { TextLine } from '../read/types.ts';
import type { Writing } from '../read/writing/index.ts';
import type { Regions } from '../segment/types.ts';
import { answerParts, copiedParts } from './answers/index.ts';
import { type Block, divide } from './blocks.ts';
import { findColumns } from './columns.ts';
import { feedbackOfAll, readFeedback, type Target } from './feedback.ts';
import { shareFigures } from './figures.ts';
import { isPartOfFigure, withoutFurniture } from './furniture.ts';
import { findOpenings, rectOfNumber } from './numbering.ts';
import { isPassage, type Outline, outlineOf } from './outline.ts';
import { findRows, textOfRows } from './rows.ts';
import type { Page, Part, Prompt, Question, QuestionRect, Section } from './types.ts';
import { asksSomething, isOption } from './words.ts';

/** All that was found and read on a page. */
export interface Contents extends Pick<Regions, 'figures' | 'tables' | 'marks'> {
  size: Size;
  textHeightPx: number;
  lines: TextLine[];
  writing: Writing;
}

/** A question's numbered parts, or else the question itself. Numbered statements to choose among are not parts. */
function promptsOf(question: Block): Prompt[] {
  const promptOf = ({ opening, rows, room }: Block, instruction = ''): Prompt => ({
    number: opening && opening !== question.opening ? `(${opening.value})` : '',
    instruction,
    rows: rows.map(({ lines }) => lines.filter(({ tokens }) => tokens.length > 0)).filter((row) => row.length > 0),
    room,
  });
  const { lead, blocks } = divide(question, findOpenings(question.rows, 'part'));
  const leadAsks = lead.rows.some(({ tokens }) => tokens.some(({ shape }) => shape === 'bracket' || shape === 'rule'));
  const areChoices = leadAsks && !blocks.some(({ rows }) => rows.some((row) => !isOption(row) && row.tokens.some(({ shape }) => shape)));
  const prompts =
    blocks.length === 0 || areChoices
      ? [promptOf(question)]
      : blocks.map((block) => promptOf(block, textOfRows(lead.rows)));
  return prompts.filter(({ rows }) => rows.length > 0);
}

/** The print of a block in each column, with the pupil's writing under it. */
function rectsOf({ opening, rows, room }: Block, written: readonly Rect[]): Rect[] {
  return room.flatMap((paper, at) => {
    const print = [...rows.filter(({ column }) => column === paper.column), ...((at === 0 && opening?.spelt) || [])];
    if (print.length === 0) return [];
    const [printed, all] = [unite(print), unite([...print, ...centredIn(paper, written)])];
    return [{ ...all, top: printed.top, bottom: Math.max(printed.bottom, Math.min(all.bottom, paper.bottom)) }];
  });
}

function targetsOf(block: Block, prompt: Prompt, parts: readonly Part[]): Target[] {
  const spaces = prompt.rows.flat().flatMap(({ tokens }) => tokens.filter(({ shape }) => shape));
  return parts.map((part) => ({
    part,
    room: prompt.room,
    spots: spaces.length > 0 ? centredIn(part.rect, spaces) : [part.answer?.rect ?? []].flat(),
    numberRect: block.opening ? rectOfNumber(block.opening) : null,
  }));
}

function copiedQuestion(part: Part): Question {
  return {
    number: part.number,
    numberRect: null,
    text: part.text,
    rects: [{ ...unite([part.rect, part.answer?.rect ?? part.rect]), role: 'stem' }],
    isCopied: true,
    parts: [{ ...part, number: '' }],
    feedback: part.feedback,
  };
}

/** Builds the page's tree from what was read. It sees no pixels. */
export function assemble({ size, textHeightPx, lines, figures, tables, marks, writing }: Contents): Page {
  const words = lines.filter((line) => !isPartOfFigure(line, figures));
  const emPx = percentile(words.flatMap((line) => line.tokens.map(() => line.emPx)), 0.5) || textHeightPx;
  const room = findColumns(words, { left: 0, top: 0, right: size.width, bottom: size.height }, emPx).map(
    (rect, column) => ({ ...rect, column }),
  );
  const columns = room.map(({ column }) =>
    findRows(words.filter((line) => room.findLast(({ left }, at) => at === 0 || left <= line.left)!.column === column), column),
  );
  const { title, heads, rows } = withoutFurniture(columns, emPx);
  const outlines = outlineOf({ rows, room });

  const blocks = outlines.flatMap(({ questions }) => questions);
  const asked = blocks.flatMap((block) => promptsOf(block).map((prompt) => ({ block, prompt })));
  const answered = answerParts(asked.map(({ prompt }) => prompt), writing);
  const isPrinted = blocks.some((block) => block.opening?.number || block.rows.some(asksSomething) || block.rows.some((row) => row.tokens.length > 12));
  const copied = isPrinted ? [] : copiedParts(writing);
  const targets = [
    ...asked.flatMap(({ block, prompt }, at) => targetsOf(block, prompt, answered[at]!)),
    ...copied.map((part) => ({ part, room: [], spots: [part.answer?.rect ?? part.rect], numberRect: null })),
  ];
  for (const [at, feedback] of readFeedback(targets, marks, writing, emPx).entries()) targets[at]!.part.feedback = feedback;
  if (copied.length > 0) {
    const section = { number: '', instruction: '', passage: null, questions: copied.map(copiedQuestion) };
    return { title, heads, rows, figures: [...figures, ...tables], sections: [section] };
  }

  const pictures = shareFigures([...figures, ...tables], lines, [...blocks, ...outlines.map(({ preamble }) => preamble)]);
  const questionOf = (block: Block, passage: string): Question => {
    const parts = asked.flatMap((each, at) => (each.block === block ? answered[at]! : []));
    const number = block.opening?.number ?? '';
    const blank = `__${number}__`;
    return {
      number,
      numberRect: block.opening ? rectOfNumber(block.opening) : null,
      text: `${passage.includes(blank) ? `${blank}\n` : ''}${textOfRows(block.rows)}`,
      rects: [
        ...rectsOf(block, writing.pupil).map((rect, at): QuestionRect => ({ ...rect, role: at ? 'continuation' : 'stem' })),
        ...pictures.get(block)!.map((rect): QuestionRect => ({ ...rect, role: 'figure' })),
      ],
      isCopied: false,
      parts,
      feedback: feedbackOfAll(parts),
    };
  };
  const sectionOf = ({ number, instruction, preamble, questions }: Outline): Section => {
    const [text, shared] = [textOfRows(preamble.rows), pictures.get(preamble)!];
    // Above a page's first heading, print is a passage only if the questions start under it.
    const isTail = !instruction && outlines[0]!.preamble === preamble && (questions[0]!.opening?.value ?? 0) > 1 && (preamble.rows.length < 4 || preamble.rows.some(isOption));
    const isShared = !isTail && (isPassage(preamble.rows) || (instruction !== '' && shared.length > 0));
    const rects = preamble.room.flatMap((paper) => {
      const within = centredIn(paper, [...preamble.rows, ...shared]);
      return within.length > 0 ? [unite(within)] : [];
    });
    return {
      number,
      instruction: isShared || isTail ? instruction : `${instruction} ${text}`.trim(),
      passage: isShared ? { text, rects } : null,
      questions: questions.map((block) => questionOf(block, text)),
    };
  };
  return { title, heads, rows, figures: [...figures, ...tables], sections: outlines.map(sectionOf) };
}
