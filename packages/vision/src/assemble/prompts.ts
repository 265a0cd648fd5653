import { type Block, divide } from './blocks.ts';
import { findOpenings, rectOfNumber } from './numbering.ts';
import { textOfRows } from './rows.ts';
import type { Prompt, Row } from './types.ts';

const hasBlank = ({ tokens }: Row): boolean => tokens.some(({ shape }) => shape === 'bracket' || shape === 'rule');

function promptOf({ opening, rows, room }: Block, number: string, instruction: string): Prompt[] {
  const printed = rows.map(({ lines }) => lines.filter(({ tokens }) => tokens.length > 0)).filter((row) => row[0]);
  return printed.length > 0 ? [{ number, numberRect: rectOfNumber(opening), instruction, rows: printed, room }] : [];
}

/** A question's numbered parts, or else the question itself. Numbered statements to choose among are not parts. */
export function promptsOf(question: Block): Prompt[] {
  const { lead, blocks } = divide(question, findOpenings(question.rows, 'part'));
  const leadAsks = lead.rows.some(hasBlank);
  if (blocks.length === 0 || (leadAsks && !blocks.some(({ rows }) => rows.some(hasBlank))))
    return promptOf(question, '', '');
  const instruction = textOfRows(lead.rows);
  return blocks.flatMap((block) => promptOf(block, `(${block.opening!.value})`, instruction));
}
