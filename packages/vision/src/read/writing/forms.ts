import { POWERS, STRUCK, WORD } from './alphabet.ts';

/**
 * What a place on the page asks for. It follows from the print around the place, and never from the answer.
 * It spells a transcript as marking takes it, or gives undefined if the transcript is nothing of the kind.
 */
export type Form = (transcript: string) => string | undefined;

const WHOLE = '(?:0|[1-9]\\d*)';
const PLAIN = `${WHOLE}(?:\\.\\d+)?`;
const NUMBER = new RegExp(
  `^-?(?:${PLAIN}%?|(?:[1-9]\\d* )?${PLAIN}/${PLAIN}|${WHOLE}……${WHOLE}|${PLAIN}:(?:${PLAIN}|0\\d))$`,
);
const POWER = `(?:⁻?[${POWERS}]+)?`;
const FACTOR = new RegExp(`√?[Na-zπ]${POWER}`, 'g');
const BRACKETED = new RegExp(`√?[([][-+]?N+(?:[-+×÷/:]N+)*[)\\]]${POWER}`);
const STACKED = /(\d?)\{([^|]*)\|([^}]*)\}/g;
const COMMON_LETTERS = `abcmnxy${POWERS}`;
const UNIT = new RegExp(`(?<=[\\d}])\\([${WORD}a-z]{1,4}[²³]?\\)?$`);

/** What the reader may call a digit or a sign where no letter or power can stand. */
// biome-ignore format: a table
const PLAIN_LOOKALIKES: Readonly<Record<string, string>> = {
  b: '6', G: '6', q: '9', g: '9', z: '2', s: '5', B: '13', D: '0', '°': '0', T: '7', t: '+', x: '×', c: '(', C: '(', '⁻': '-',
  ...Object.fromEntries([...POWERS].map((power, digit) => [power, String(digit)])),
};

const when = (pattern: RegExp, text: string): string | undefined => (pattern.test(text) ? text : undefined);

/** What stands when the crossed-out part is left out: the correction after it or, failing that, before it. */
function standing(transcript: string): string {
  const lead = /^\(?[a-z×]?[=≈]?/.exec(transcript)![0];
  const pieces = transcript.slice(lead.length).split(STRUCK);
  const parts = pieces.filter((part) => /[^()]/.test(part));
  return parts.length > 1 || !transcript.includes(STRUCK) ? transcript : lead + (parts[0] ?? STRUCK);
}

function tidy(transcript: string): string {
  const wrapped = (part: string): string => (/^[\d.]*$|^[a-z]$/.test(part) ? part : `(${part})`);
  return standing(transcript)
    .replace(UNIT, '')
    .replace(STACKED, (_, whole, above, below) => `${whole && `${whole} `}${wrapped(above)}/${wrapped(below)}`)
    .replace(/[.…]*…[.…]*|\.{2,}/g, '……')
    .replace(/\.(?=\)?$)/, '');
}

/** Tidies a transcript in which only the symbols in `known` are what they seem. */
function plain(transcript: string, known = ''): string {
  const symbols = [...transcript.replace(UNIT, '')];
  return tidy(symbols.map((each) => (known.includes(each) ? each : (PLAIN_LOOKALIKES[each] ?? each))).join(''));
}

const unwrapped = (text: string): string => text.replace(/^=?\(|\)[字.]?$/g, '');
const afterEquals = (text: string): string => text.replace(/^.*[=≈]/, '');

/** Terms and signs take turns, and every bracket closes. */
function isExpression(text: string): boolean {
  let rest = text
    .replace(/(?:[1-9]\d* (?=\d+\/))?(?:0|[1-9]\d*)(?:\.\d+)?[%°]?/g, 'N')
    .replace(/NN/, '?')
    .replace(FACTOR, 'N');
  while (BRACKETED.test(rest)) rest = rest.replace(BRACKETED, 'N');
  return /^[-±]?N+(?:(?:[-+×÷/:±]|……)N+)*$/.test(rest);
}

/** By hand, `x` and `×` differ only in where they stand. */
function algebraic(transcript: string, letters: string): string {
  const text = plain(transcript, letters);
  if (!letters.includes('x')) return text;
  return text.replace(/(?<=[\d)])x(?=[\d(])/g, '×').replace(/(?<![\d)a-z²³])×|×(?![\d(a-z√])/g, 'x');
}

/** The letters and powers that the answer to a question may hold. */
export function lettersOf(question: string): string {
  const letters = question.toLowerCase().replace(/\\[a-z]+|[^a-z°]/g, '');
  return letters || new RegExp(`[√^π${POWERS}]|sqrt`).test(question) ? `${letters}${POWERS}⁻` : '';
}

export const number: Form = (transcript) => when(NUMBER, afterEquals(plain(transcript)));

export const bracketedNumber: Form = (transcript) => when(NUMBER, unwrapped(plain(transcript)));

/** A row of long division: a number, or the divisor and the dividend, as in `8)243`. */
export const divisionRow: Form = (transcript) => when(/^(?:\d+\))?\d+$/, plain(transcript).replace('√', ')'));

/** What follows the equals sign of a sum: a number or, where the sum has letters, powers or roots, any expression. */
export function value(sum: string): Form {
  // Adding, taking away and multiplying whole numbers gives a whole number, so there a dot is a speck.
  if (/^[-+×\d()[\]=]+$/.test(sum)) return (transcript) => number(transcript.replaceAll('.', '').replace('{', '?'));
  const letters = lettersOf(sum);
  return letters ? (transcript) => [afterEquals(algebraic(transcript, letters))].find(isExpression) : number;
}

/** The same after the pupil's own equals sign, one stroke of which may be lost. */
export function result(sum: string): Form {
  const form = value(sum);
  return (transcript) =>
    /[=≈]|^[a-z×]?-/.test(transcript) ? form(transcript.replace(/^[a-z×]?-(?!.*=)/, '=')) : undefined;
}

export function working(letters: string): Form {
  return (transcript) => {
    const text = algebraic(transcript.replace(new RegExp(`^${WORD}+:?|(?<=\\d)\\(?${WORD}+[)1]?$`, 'g'), ''), letters);
    const sides = text.replace(/^[=≈]|[=≈]$/g, '').split(/[=≈<>≤≥]/);
    // Nobody writes 804=320, so a sign was lost from it.
    return sides.every(isExpression) && !/^\d+=\d+$/.test(text) ? text : undefined;
  };
}

export const comparison: Form = (transcript) =>
  when(/^[<>=]$/, unwrapped(tidy(transcript.replace('7', '>').replace(/c/i, '<'))));

export const operator: Form = (transcript) => when(/^[-+×÷]$/, unwrapped(plain(transcript)));

/** Beyond D, a letter is an option only where the question prints it. */
export function option(question: string): Form {
  const letters = new RegExp(`^A?B?C?D?${/E[.、．]/.test(question) ? 'E?F?G?' : ''}$`);
  return (transcript) => when(letters, transcript === '(' ? 'C' : unwrapped(tidy(transcript)).replace('c', 'C'));
}

export const ringedOption: Form = (transcript) => '①②③④⑤'[Number(bracketedNumber(transcript)) - 1];

export const trueOrFalse: Form = (transcript) =>
  when(/^[√×TF]$/, unwrapped(tidy(transcript)).replace('x', '×').replace('v', '√'));

/** Whatever a blank in a sentence may take, other than words. */
export const short: Form = (transcript) =>
  trueOrFalse(transcript) ||
  when(/^(?:A?B?C?D?E?F?|[<>]|\d+°)$/, unwrapped(tidy(transcript))) ||
  bracketedNumber(transcript.replace(/^=/, '')) ||
  [unwrapped(algebraic(transcript, COMMON_LETTERS))].find((text) => /\d/.test(text) && isExpression(text));

export const anyMaths: Form = (transcript) => short(transcript) ?? working(COMMON_LETTERS)(transcript);
