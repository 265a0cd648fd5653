import { textOf } from '../../read/print/text.ts';
import type { Reading } from '../../read/types.ts';
import type { Part } from '../types.ts';
import type { Exercise } from './exercises.ts';

const DIGITS = [...'0123456789'];
/** What a sign may be before blur, or the pupil's pen, takes a piece of it. */
const SIGNS: Readonly<Record<string, string>> = { '+': '÷', '-': '÷+', '÷': '+-', '×': '+', '=': '≈', '≈': '=' };
/** Readers cannot doubt ink that they were never shown, such as a digit or the dots of a ÷. It is lost this often. */
const UNSEEN = 0.005;

/** What else a printed sum may say: another sign or digit, one more zero, or a digit lost under writing at either end. */
function misprintsOf({ tokens }: Exercise): Reading[] {
  return tokens.flatMap((token, at) => {
    const { text, probability } = token;
    const kinds = DIGITS.includes(text)
      ? [
          probability < 0.95 ? DIGITS : [],
          text === '0' ? ['00'] : [],
          at === 0 ? DIGITS.slice(1).map((digit) => digit + text) : [],
          at === tokens.length - 1 ? DIGITS.map((digit) => text + digit) : [],
        ]
      : [[...(SIGNS[text] ?? '')]];
    return kinds.flat().map((other, _, others) => ({
      text: textOf(tokens.with(at, { ...token, text: other })),
      probability: ((1 - probability) ** 2 + (other === '÷' || other.length > 1 ? UNSEEN : 0)) / others.length,
    }));
  });
}

/** An exercise as read, and what else it may say. It is as sure as the least sure of the signs that decide it. */
export function readingOf(exercise: Exercise): Pick<Part, 'text' | 'probability' | 'alternatives'> {
  const { kind, text, tokens } = exercise;
  const decisive = tokens.filter((token) => (kind === 'words' ? /[\d×÷+=]/.test(token.text) : token.text !== '='));
  const lacksItsStart = /^\$?[+×÷=]|^-[\d.]+=?$/.test(text);
  return {
    text,
    probability: Math.min(lacksItsStart ? 0 : 1, ...decisive.map(({ probability }) => probability)),
    alternatives: kind === 'sum' ? misprintsOf(exercise) : [],
  };
}
