import { splitFormulas } from '@notebook/domain';
import { latexToPlain, withSuperscripts } from '@notebook/marking';
import type { QuestionSummary } from '../services/index.ts';

const FULL_WIDTH_OFFSET = 0xfee0;
const MAX_SEARCH_LENGTH = 200;

/** What a keyboard types, and how a page may print it. */
const PRINTED_AS: Record<string, string[]> = {
  '-': ['−', '–'],
  '*': ['×'],
  '/': ['÷'],
  "'": ['’', '‘'],
  '’': ["'"],
  '"': ['“', '”'],
  '2': ['²'],
  '3': ['³'],
  '4': ['⁴'],
};

/** Signs that marking has no use for. */
const SIGNS: Record<string, string> = {
  '\\angle': '∠',
  '\\triangle': '△',
  '\\odot': '⊙',
  '\\perp': '⊥',
  '\\parallel': '∥',
  '\\in': '∈',
  '\\cap': '∩',
  '\\cup': '∪',
  '\\infty': '∞',
  '\\alpha': 'α',
  '\\beta': 'β',
  '\\theta': 'θ',
  '\\rho': 'ρ',
  '\\Delta': 'Δ',
  '\\Omega': 'Ω',
};
const PRINTED_BY_NAME = /^\\(sin|cos|tan|log|lg|ln|lim|max|min)$/;
const ACCENT = /\\(?:vec|bar|hat|dot|over[a-z]+|wide[a-z]+|math[a-z]+)(?=\{)/g;

function formulaAsShown(tex: string): string {
  const signed = tex.replace(
    /\\[a-z]+/gi,
    (command) => SIGNS[command] ?? PRINTED_BY_NAME.exec(command)?.[1] ?? command,
  );
  return latexToPlain(signed.replace(ACCENT, '')).replace(/\\[a-z]+|_/gi, '');
}

/** A text as it looks when typeset: with `2/3` and `x²`, and no `frac`. */
export function asShown(text: string): string {
  if (!/[\\$^₀-₉]/.test(text)) return text;
  const segments = splitFormulas(text).map(({ source, tex }) => (tex ? formulaAsShown(tex) : source));
  return withSuperscripts(segments.join('')).replace(/[₀-₉]/g, (index) => index.normalize('NFKC'));
}

const fullWidth = (character: string): string => String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET);

/** Hermes matches a class of both cases twice as fast as it ignores case. */
function characterPattern(character: string): string {
  const cases = [character, character.toLowerCase(), character.toUpperCase()].filter(({ length }) => length === 1);
  if (cases.length === 0) return character;
  const forms = [...cases, ...(PRINTED_AS[character] ?? []), ...(/[!-~]/.test(character) ? cases.map(fullWidth) : [])];
  return `[${[...new Set(forms)].join('').replace(/[\\\]^-]/g, '\\$&')}]`;
}

/** The search is widened to fit the texts as stored, so that only those with formulas need a second copy. */
function wordPatterns(search: string): RegExp[] {
  return asShown(search.slice(0, MAX_SEARCH_LENGTH))
    .replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => new RegExp([...word].map(characterPattern).join(word.includes('$') ? '\\s*' : '[\\s$]*')));
}

const searchedTexts = new WeakMap<QuestionSummary, string>();

/** All that a search looks in, parted by a character that no word can span. */
function textOf(question: QuestionSummary): string {
  let searched = searchedTexts.get(question);
  if (searched === undefined) {
    const { text, note, source, tags } = question;
    const others = note || source || tags.length > 0 ? ['', asShown(note), source, ...tags].join('\0') : '';
    searched = asShown(text) + others;
    searchedTexts.set(question, searched);
  }
  return searched;
}

/** Does ahead of time what the first search would have to. */
export function prepareSearch(questions: readonly QuestionSummary[]): void {
  for (const question of questions) textOf(question);
}

export function searchFor(search: string): (question: QuestionSummary) => boolean {
  const words = wordPatterns(search);
  return (question) => {
    for (let at = 0; at < words.length; at++) if (!words[at]!.test(textOf(question))) return false;
    return true;
  };
}
