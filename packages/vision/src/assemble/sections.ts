import { mayBeInstruction } from '@notebook/marking';
import { centredIn, type Rect, unite } from '../image/rects.ts';
import { extentOf } from './answers/answer.ts';
import type { Block } from './blocks.ts';
import { feedbackOfAll } from './feedback.ts';
import { type Figures, mentionsFigure } from './figures.ts';
import { rectOfNumber } from './numerals.ts';
import { isPassage, type Outline } from './outline.ts';
import type { Part, Question, QuestionRect, Row, Section } from './types.ts';
import { lettersIn, spell, textOfRows } from './words.ts';

/** What the rest of the page adds to a block of print. */
interface Belongings {
  parts: readonly { block: Block; part: Part }[];
  figures: Figures;
  written: readonly Rect[];
}

/** A block's print in each column, with the writing under it. A figure that was not found is somewhere in its room. */
function rectsOf(block: Block, shared: readonly Rect[], { figures, written }: Belongings): QuestionRect[] {
  const { opening, rows, room } = block;
  const lacksFigure = mentionsFigure(block) && shared.length + centredIn(unite(room), figures.get(block)!).length === 0;
  const own = room.flatMap((paper, at): QuestionRect[] => {
    const print = [...rows.filter(({ column }) => column === paper.column), ...((at === 0 && opening?.spelt) || [])];
    if (print.length === 0) return [];
    const [printed, all] = [unite(print), unite([...print, ...(lacksFigure ? [paper] : centredIn(paper, written))])];
    const bottom = Math.max(printed.bottom, Math.min(all.bottom, paper.bottom));
    return [{ ...all, top: printed.top, bottom, role: paper.column === rows[0]!.column ? 'stem' : 'continuation' }];
  });
  return [...own, ...[...shared, ...figures.get(block)!].map((rect) => ({ ...rect, role: 'figure' as const }))];
}

/** Words to choose from, or lines to complete, as opposed to a sentence that says what to do. */
const isMaterial = (row: Row): boolean =>
  lettersIn(row) > 5 && (/_{4}/.test(spell(row)) || (row.lines.length > 1 && !/[。，]/.test(spell(row))));

/** What stands before the first question is shared by all: a passage or a figure, or else more of the instruction. */
export function sectionOf({ number, instruction, preamble, questions }: Outline, belongings: Belongings): Section {
  const [words, figures] = [textOfRows(preamble.rows), belongings.figures.get(preamble)!];
  const inColumns = preamble.room.map((paper) => centredIn(paper, [...preamble.rows, ...figures]));
  const rects = inColumns.filter((within) => within[0]).map(unite);
  const isGiven = instruction !== '' && figures.length === 0 && preamble.rows.some(isMaterial);
  const passage = isGiven || isPassage(preamble.rows) ? { text: words, rects } : null;
  const shared = !passage && instruction && figures.length > 0 ? rects : [];
  const questionOf = (block: Block): Question => {
    const parts = belongings.parts.flatMap((each) => (each.block === block ? each.part : []));
    const [number, numberRect] = [block.opening?.number ?? '', rectOfNumber(block.opening)];
    const text = `${words.includes(`__${number}__`) ? `__${number}__\n` : ''}${textOfRows(block.rows)}`;
    const rects = rectsOf(block, shared, belongings);
    return { number, numberRect, text, rects, isCopied: false, parts, feedback: feedbackOfAll(parts) };
  };
  const more =
    isPassage(preamble.rows) || shared[0] || !/\p{L}{2}/u.test(words) || !mayBeInstruction(words) ? '' : words;
  return { number, instruction: `${instruction} ${more}`.trim(), passage, questions: questions.map(questionOf) };
}

/** The questions that the pupil copied by hand. */
export function copiedSection(parts: readonly Part[]): Section {
  const questions = parts.map(({ number, ...rest }): Question => {
    const part = { ...rest, number: '' };
    const rects: QuestionRect[] = [{ ...extentOf(part), role: 'stem' }];
    return { number, numberRect: null, text: part.text, rects, isCopied: true, parts: [part], feedback: part.feedback };
  });
  return { number: '', instruction: '', passage: null, questions };
}
