import { latexToPlain } from '@notebook/marking';

/** Features are hashed into this many rows of weights. */
export const FEATURE_ROWS = 2 ** 19;

/** The opening of a question settles its subject, and a bound keeps the cost flat. */
const MAX_CHARACTERS = 1200;
const ASKING_TOKENS = 16;
/** Signs that marking has no use for. */
const SIGNS: Record<string, string> = { '\\angle': '∠', '\\triangle': '△', '\\in': '∈', '\\perp': '⊥' };

/** Reduces typed LaTeX and recognised text to what the two have in common. */
export function asRecognised(text: string): string {
  return latexToPlain(text)
    .replace(/\\(?!(?:sin|cos|tan|log|ln)(?![a-z]))[a-z]+/gi, (command) => SIGNS[command] ?? '')
    .replace(/[①-⑳]/g, '∘')
    .normalize('NFKD')
    .replace(/(?<=[a-z])\p{Mark}+|[${}^\\~]|(?<!_)_(?!_)/giu, '')
    .normalize('NFC')
    .replace(/^\s*\d{1,2}\s*[.、](?!\d)|\(\s*\d+\s*分\s*\)/g, ' ')
    .replace(/[A-E]\s?[.、]/g, '|');
}

/** The distinct rows that a text switches on. Punctuation is left out: it tells sources apart, not subjects. */
export function featuresOf(text: string): number[] {
  const opening = asRecognised(text.slice(0, 2 * MAX_CHARACTERS)).slice(0, MAX_CHARACTERS);
  const plain = opening.toLowerCase();
  const words = plain.match(/\p{Script=Han}|[a-z]+|_(?!_)|\d+(?:\.\d+)?|[\p{Sm}\p{Script=Greek}\-/%°△《》]/gu) ?? [];
  const tokens = words.map((word) => word.replace(/\d+/g, (digits) => '0'.repeat(Math.min(digits.length, 4))));
  const names = tokens.flatMap((token, at) => (at ? [token, `${tokens[at - 1]} ${token}`] : [token]));
  // What a question asks comes just before its options, whose wording would otherwise drown it.
  const options = tokens.includes('|') ? tokens.indexOf('|') : tokens.length;
  for (let at = Math.max(1, options - ASKING_TOKENS); at < options; at++)
    names.push(`?${tokens[at - 1]} ${tokens[at]}`);
  // Runs of letters are taken across spaces, which the recogniser often drops.
  for (const [, run] of plain.replace(/\s/g, '').matchAll(/(?=([a-z][aeiou][a-z]{3}))/g)) names.push(`~${run}`);
  names.push(`#${Math.round(2 * Math.log2(tokens.length + 1))}`);
  return tokens.length ? [...new Set(names.map(rowOf))] : [];
}

/** FNV-1a. */
function rowOf(name: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < name.length; at++) hash = Math.imul(hash ^ name.charCodeAt(at), 0x01000193);
  return ((hash ^ (hash >>> 15)) >>> 0) % FEATURE_ROWS;
}
