import { MAX } from '@notebook/domain';
import { latexToPlain } from './latex.ts';

/** Each key lists characters that mean its value. */
const LOOKALIKES: Record<string, string> = {
  '−–—‐‑﹣': '-',
  '＊∗✕✖⨯': '×',
  '•⋅∙・': '·',
  '∶︰': ':',
  '⁄∕': '/',
  '⩽≦': '≤',
  '⩾≧': '≥',
  '‘’ʼ´': "'",
  '“”': '"',
  '【〔': '[',
  '】〕': ']',
  '⋯': '…',
  '○◯⚪⭕▢☐⬜◻': '□',
  // The space tells a Chinese comma from one inside a number.
  '，': ', ',
  '\u200b\u200c\u200d\u200e\u200f\u2060\ufeff\ufe0f\u00ad': '',
};
const PLAIN_FOR = new Map(
  Object.entries(LOOKALIKES).flatMap(([forms, plain]) => [...forms].map((form) => [form, plain] as const)),
);

/** Full-width and small forms, and squared units such as ㎡. Other characters, such as ①, keep their identity. */
const COMPATIBLE = /[\uff01-\uff5e\ufe50-\ufe6b\u3380-\u33df]/;

function plainCharacter(character: string): string {
  const known = PLAIN_FOR.get(character);
  if (known !== undefined) return known;
  if (/[¼-¾⅐-⅞]/.test(character)) return ` ${character.normalize('NFKC').replace('⁄', '/')}`;
  if (COMPATIBLE.test(character)) return character.normalize('NFKC').replace(/m([23])/, 'm^$1');
  return character < ' ' && !/\s/.test(character) ? '' : character;
}

/** One form for each sign, digit and space. LaTeX, powers and blanks stay as they are. */
export function halfWidth(text: string): string {
  return text
    .replace(/[^ -~\u4e00-\u9fff\n。、×÷]/g, plainCharacter)
    .replace(/\s{2,}|[^\S \n]/g, (space) => (/[\r\n]/.test(space) ? '\n' : ' '));
}

/**
 * The one spelling of a text that the rest of the package reads: half-width, LaTeX as it would be typed, powers
 * with ^, subscripts with _, and every blank as □. Line breaks and letter case stay.
 */
export function plainText(text: string): string {
  const bounded = text.slice(0, MAX.textLength);
  const typed = (/[\\$]|[\^_]\{/.test(bounded) ? latexToPlain(bounded) : bounded)
    .replace(/⁻?[⁰¹²³⁴-⁹]+/g, (power) => `^${power.normalize('NFKC')}`)
    .replace(/[₀-₉]+/g, (index) => `_${index.normalize('NFKC')}`);
  return halfWidth(typed)
    .replace(/\*\*?|[<>]=/g, (typed) => ({ '**': '^', '*': '×', '<=': '≤', '>=': '≥' })[typed]!)
    .replace(/[([] ?(?:_+|[□?])? ?[)\]]|_{2,}/g, '□')
    .replace(/根号|(?<![a-z\\])sqrt/g, '√')
    .replace(/(?<=\d) ?pi\b/g, 'π')
    .replace(/(?<=\d)'(?=\d{3}(?!\d))/g, '')
    .replace(/(?<!\d)(\d+)分之(\d+)/g, '$2/$1')
    .replace(/(\d) ?又 ?(?=\d+\/)/g, '$1 ')
    .trim();
}
