import { withInstruction } from '@notebook/domain';
import { demandsIn } from './demands.ts';
import { INSTRUCTIONS } from './instructions.ts';
import { isAboutPoints, withoutNumbering } from './numbering.ts';
import { plainText } from './plain-text.ts';
import { BENDS_ARITHMETIC, isUnderstood } from './wording.ts';

const LONGEST_HEADING = 200;

/** Takes off the opening sentences that are understood as an instruction. Any other stays, and stops calculation. */
export function splitHeading(text: string): { heading: string; body: string } {
  let end = 0;
  for (const { 0: stop, index } of text.slice(0, LONGEST_HEADING).matchAll(/[。!\n][\s)]*/g)) {
    if (!isUnderstood(withoutNumbering(text.slice(end, index)))) break;
    end = index + stop.length;
  }
  return { heading: text.slice(0, end), body: end > 0 ? withoutNumbering(text.slice(end)) : text };
}

export function isOnlyHeading(text: string): boolean {
  return splitHeading(withInstruction('', withoutNumbering(plainText(text)))).body === '';
}

/** Whether a question needs this instruction to be answered or marked: 保留一位小数 does, 填空题 does not. */
export function bearsOnAnswer(instruction: string): boolean {
  const demands = Object.values(demandsIn(plainText(instruction)));
  return !isOnlyHeading(instruction) || demands.some((demand) => demand !== null && demand !== false);
}

const EMPTY_BRACKETS = /\( \)(?! ?[里内中上处])/g;
/** Either bracket may be lost. */
const ASIDE = /\([^()]{2,60}\)|\([^()\s]{1,60}(?= |$)|(?<=^| )[^()\s]{2,60}\)/g;
const ICON = /(?<=^| )\p{Emoji_Presentation}/gu;
const SPACED_MARK = / ?([\p{Emoji_Presentation}★☆※△▲]) ?/gu;
/** A heading's number, read as a foreign letter. */
const MISREAD_NUMBER = /(?<=^| )(?![a-zA-Z\u4e00-\u9fff])[\p{L}\p{Nl}]、/gu;

/**
 * Recognised headings as one instruction. Their points are set small and are often misread or written over, so the
 * points and stray characters are left out.
 */
export function instructionFrom(...headings: string[]): string {
  const text = headings.join(' ').trim();
  if (!/[\u4e00-\u9fff]/.test(text)) return text;
  const { places, form } = demandsIn(text);
  // Beside a demand, a picture may say which items it is for.
  return (places === null && !form ? text.replace(ICON, '') : text.replace(SPACED_MARK, '$1'))
    .replace(MISREAD_NUMBER, '')
    .replace(EMPTY_BRACKETS, '')
    .replace(ASIDE, (aside) =>
      /[\d每共]/.test(aside) && isAboutPoints(aside.replace(/[()]/g, ''), aside.length / 8) ? '' : aside,
    )
    .split(/(?<!\()\s+/)
    .filter((words) => /[\u4e00-\u9fff]{2}|[=<>]|\d./.test(words))
    .join(' ');
}

/** An instruction that is not understood, cut down to the phrases that are known to ask something of the answer. */
export function demandsOf(instruction: string): string {
  if (isOnlyHeading(instruction) || BENDS_ARITHMETIC.test(instruction)) return instruction;
  const phrases = plainText(instruction).match(INSTRUCTIONS)?.join('。') ?? '';
  return bearsOnAnswer(phrases) ? phrases : '';
}
