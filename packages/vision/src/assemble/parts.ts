import { centredIn, widthOf } from '../image/rects.ts';
import type { Writing } from '../read/writing/index.ts';
import { answerParts } from './answers/index.ts';
import { type Block, divide } from './blocks.ts';
import { findOpenings } from './numbering.ts';
import { placeOfNumber, rectOfNumber } from './numerals.ts';
import type { Target } from './remarks.ts';
import type { Prompt, Row } from './types.ts';
import { textOfRows } from './words.ts';

const hasBlank = ({ tokens }: Row): boolean => tokens.some(({ shape }) => shape === 'bracket' || shape === 'rule');

/** A question's numbered parts, or else the question itself. Numbered statements to choose among are not parts. */
function promptsOf(question: Block): Prompt[] {
  const { lead, blocks } = divide(question, findOpenings(question.rows, 'part', 'stem'));
  const isWhole = !blocks[0] || (lead.rows.some(hasBlank) && !blocks.some(({ rows }) => rows.some(hasBlank)));
  return (isWhole ? [question] : blocks).flatMap(({ opening, rows, room }) => {
    const printed = rows.map(({ lines }) => lines.filter(({ tokens }) => tokens[0])).filter((row) => row[0]);
    const [number, instruction] = isWhole ? ['', ''] : [`(${opening!.value})`, textOfRows(lead.rows)];
    return printed[0] ? { number, numberRect: rectOfNumber(opening), instruction, rows: printed, room } : [];
  });
}

/** Cuts each question into its parts, with the pupil's answer to each. */
export function partsOf(blocks: readonly Block[], writing: Writing, emPx: number): (Target & { block: Block })[] {
  const prompts = blocks.flatMap((block) => promptsOf(block).map((prompt) => ({ ...prompt, block })));
  return answerParts(prompts, writing).flatMap((parts, at) => {
    const { block, rows, numberRect } = prompts[at]!;
    const spaces = rows.flat().flatMap(({ tokens }) => tokens.filter((token) => token.shape && widthOf(token) > emPx));
    const options = rows.flat().flatMap(({ tokens: [first] }) => (/^[A-D]$/.test(first!.text) ? first! : []));
    const own = { block, room: block.room, numbers: [numberRect ?? [], placeOfNumber(block.opening) ?? []].flat() };
    return parts.map((part) => ({ ...own, options, part, spaces: centredIn(part.rect, spaces) }));
  });
}
