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
function asShown(text: string): string {
  if (!/[\\$^₀-₉]/.test(text)) return text;
  const segments = splitFormulas(text).map(({ source, tex }) => (tex ? formulaAsShown(tex) : source));
  return withSuperscripts(segments.join('')).replace(/[₀-₉]/g, (index) => index.normalize('NFKC'));
}

function characterPattern(character: string): string {
  const forms = [character, ...(PRINTED_AS[character] ?? [])];
  if (/[!-~]/.test(character)) forms.push(String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET));
  return `(?:${forms.map((form) => form.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')).join('|')})`;
}

/** The search is widened to fit the texts as stored, so that only those with formulas need a second copy. */
function wordPatterns(search: string): RegExp[] {
  return asShown(search.slice(0, MAX_SEARCH_LENGTH))
    .replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => new RegExp([...word].map(characterPattern).join(word.includes('$') ? '\\s*' : '[\\s$]*'), 'i'));
}

const searchedTexts = new WeakMap<QuestionSummary, string[]>();

function textsOf(question: QuestionSummary): string[] {
  let texts = searchedTexts.get(question);
  if (!texts) {
    texts = [asShown(question.text), asShown(question.note), question.source, ...question.tags].filter(Boolean);
    searchedTexts.set(question, texts);
  }
  return texts;
}

export function searchFor(search: string): (question: QuestionSummary) => boolean {
  const words = wordPatterns(search);
  return (question) => words.every((word) => textsOf(question).some((text) => word.test(text)));
}
