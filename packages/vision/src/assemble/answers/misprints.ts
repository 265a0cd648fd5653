import type { Rect } from '../../image/rects.ts';
import { textOf } from '../../read/print/text.ts';
import type { Reading, Token } from '../../read/types.ts';
import type { Part } from '../types.ts';
import type { Exercise } from './exercises.ts';

const DIGITS = [...'0123456789'];
/** What a sign may be before blur, or the pupil's pen, takes a piece of it. */
const SIGNS: Readonly<Record<string, string>> = { '+': '÷', '-': '÷+=', '÷': '+-', '×': '+', '=': '≈-', '}': ']' };
/** Readers cannot doubt ink that they were never shown, such as a digit or the dots of a ÷. It is lost this often. */
const UNSEEN = 0.005;

/** What else print may say: another sign or, in a sum, another digit, a speck less, a zero more, or a digit lost. */
function misprintsOf(tokens: readonly Token[], isSum: boolean): Reading[] {
  return tokens.flatMap((token, at) => {
    const { text, probability } = token;
    const digits = [
      probability < 0.95 && text.length === 1 ? ['', ...DIGITS] : [],
      text === '0' ? ['00'] : [],
      at === 0 && DIGITS.includes(text) ? DIGITS.slice(1).map((digit) => digit + text) : [],
      at === tokens.length - 1 && DIGITS.includes(text) ? DIGITS.map((digit) => text + digit) : [],
    ].flat();
    const others = [...(SIGNS[text] ?? ''), ...(isSum ? digits : [])];
    return others.map((other) => {
      const chance = (1 - probability) ** 2 + (other === '÷' || other.length > 1 ? UNSEEN : 0);
      const changed = tokens.toSpliced(at, 1, ...(other ? [{ ...token, text: other }] : []));
      return { text: textOf(changed), probability: chance / (/\d/.test(other) ? others.length : 1) };
    });
  });
}

/** An exercise as read, and what else it may say. It is as sure as the least sure of the signs that decide it. */
export function readingOf(exercise: Exercise, beside?: Rect): Reading & Pick<Part, 'alternatives'> {
  const { kind, text, tail } = exercise;
  // Under the pupil's own equals sign, the last digit may pass for anything.
  const limitOf = (token: Token): number =>
    beside && token.right > beside.left && /[^=≈]/.test(token.text) ? 0.85 : 1;
  const tokens = exercise.tokens.map((it) => ({ ...it, probability: Math.min(it.probability, limitOf(it)) }));
  const decisive = tokens.filter((token) => (kind === 'sum' ? /[^=]/ : /[\d×÷+]/).test(token.text));
  const isCutShort = /^\$?[+×÷=]|^-[\d.]+=?$/.test(text) || (!beside && /^[-(]$/.test(tail[0]?.text ?? ''));
  const alternatives = kind !== 'columns' && tokens.length < 100 ? misprintsOf(tokens, kind === 'sum') : [];
  return { text, probability: Math.min(isCutShort ? 0 : 1, ...decisive.map((it) => it.probability)), alternatives };
}
