import { mayBeInstruction } from '@notebook/marking';
import { centredIn, type Rect, unite } from '../image/rects.ts';
import type { Block } from './blocks.ts';
import { feedbackOfAll } from './feedback.ts';
import { mentionsFigure } from './figures.ts';
import { rectOfNumber } from './numbering.ts';
import { isPassage, type Outline } from './outline.ts';
import { textOfRows } from './rows.ts';
import type { Part, Question, QuestionRect, Section } from './types.ts';

/** What the rest of the page adds to a block of print. */
export interface Belongings {
  parts: ReadonlyMap<Block, Part[]>;
  figures: ReadonlyMap<Block, Rect[]>;
  written: readonly Rect[];
}

/** The print of a block in each column, with the writing under it. A figure that was not found is somewhere in its room. */
function rectsOf(block: Block, written: readonly Rect[], lacksFigure: boolean): QuestionRect[] {
  const { opening, rows, room } = block;
  return room.flatMap((paper, at) => {
    const print = [...rows.filter(({ column }) => column === paper.column), ...((at === 0 && opening?.spelt) || [])];
    if (print.length === 0) return [];
    const [printed, all] = [unite(print), unite([...print, ...(lacksFigure ? [paper] : centredIn(paper, written))])];
    const bottom = Math.max(printed.bottom, Math.min(all.bottom, paper.bottom));
    return { ...all, top: printed.top, bottom, role: paper.column === rows[0]!.column ? 'stem' : 'continuation' };
  });
}

function questionOf(
  block: Block,
  preamble: string,
  shared: readonly Rect[],
  { parts, figures, written }: Belongings,
): Question {
  const number = block.opening?.number ?? '';
  const blank = `__${number}__`;
  const own = [...shared, ...figures.get(block)!].map((rect) => ({ ...rect, role: 'figure' as const }));
  return {
    number,
    numberRect: rectOfNumber(block.opening),
    text: `${preamble.includes(blank) ? `${blank}\n` : ''}${textOfRows(block.rows)}`,
    rects: [
      ...rectsOf(
        block,
        written,
        mentionsFigure(block) && shared.length + centredIn(unite(block.room), own).length === 0,
      ),
      ...own,
    ],
    isCopied: false,
    parts: parts.get(block)!,
    feedback: feedbackOfAll(parts.get(block)!),
  };
}

/** What stands before the first question is shared by all: a passage or a figure, or else more of the instruction. */
export function sectionOf({ number, instruction, preamble, questions }: Outline, belongings: Belongings): Section {
  const [text, figures] = [textOfRows(preamble.rows), belongings.figures.get(preamble)!];
  const isShared = isPassage(preamble.rows) || (instruction !== '' && figures.length > 0);
  const rects = preamble.room
    .map((paper) => centredIn(paper, [...preamble.rows, ...figures]))
    .flatMap((within) => (within.length > 0 ? unite(within) : []));
  return {
    number,
    instruction: isShared || !mayBeInstruction(text) ? instruction : `${instruction} ${text}`.trim(),
    passage: isPassage(preamble.rows) ? { text, rects } : null,
    questions: questions.map((block) =>
      questionOf(block, text, isShared && !isPassage(preamble.rows) ? rects : [], belongings),
    ),
  };
}

/** The questions that the pupil copied by hand. */
export function copiedSection(parts: readonly Part[]): Section {
  const questions = parts.map(
    (part): Question => ({
      number: part.number,
      numberRect: null,
      text: part.text,
      rects: [{ ...unite([part.rect, part.answer?.rect ?? part.rect]), role: 'stem' }],
      isCopied: true,
      parts: [{ ...part, number: '' }],
      feedback: part.feedback,
    }),
  );
  return { number: '', instruction: '', passage: null, questions };
}
