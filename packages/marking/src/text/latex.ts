import { LIMITS } from '../maths/undecidable.ts';

const spellings = (table: Record<string, string>): Map<string, string> =>
  new Map(Object.entries(table).flatMap(([names, plain]) => names.split(' ').map((name) => [`\\${name}`, plain])));

const SYMBOLS = spellings({
  'times ast': '×',
  'cdot bullet': '·',
  div: '÷',
  pm: '±',
  pi: 'π',
  'le leq leqslant': '≤',
  'ge geq geqslant': '≥',
  'lt textless': '<',
  'gt textgreater': '>',
  'ne neq': '≠',
  approx: '≈',
  'cdots ldots dots': '…',
  'square Box bigcirc': '□',
  'quad qquad , ; :': ' ',
  'left right big Big bigg displaystyle ! ( ) [ ]': '',
  'vert lvert rvert |': '|',
  '\\': ';',
  '%': '%',
  _: '_',
  '{': '{',
  '}': '}',
});
const STYLES = /^\\(text|textrm|textbf|mathrm|mathbf|mathit|mbox|boxed|ce)$/;
const SINGLE = /^(\d+(\.\d+)?|[a-zπ□]|\([^()]*\))$/i;

const grouped = (text: string): string => (SINGLE.test(text.trim()) ? text.trim() : `(${text.trim()})`);

/** Rewrites LaTeX as it would be typed. A command that it does not know stays, so the parser refuses it. */
export function latexToPlain(latex: string): string {
  const tokens =
    latex
      .replace(/(\\left\s*\\\{\s*)?\\begin\{(cases|array|aligned|matrix)\}(\{[lcr]+\})?/g, ' ')
      .replace(/\\end\{(cases|array|aligned|matrix)\}|\\right\s*\.|(?<!\\)\\ |~/g, ' ')
      .replace(/\^(\\circ|\{\\circ ?\})/g, '°')
      .replace(/[$&]/g, '')
      .match(/\\[a-zA-Z]+|\\.|[\s\S]/g) ?? [];
  let position = 0;

  function readUntil(closer: string | null, depth: number): string {
    const pieces: string[] = [];
    while (position < tokens.length && tokens[position] !== closer) {
      const piece = readOne(depth, pieces.at(-1) ?? '');
      if (piece) pieces.push(piece);
    }
    position++;
    return pieces.join('');
  }

  function readOne(depth: number, before: string): string {
    const token = tokens[position++] ?? '';
    if (depth > LIMITS.nesting * 2) return '\\';
    const argument = (): string => {
      while (tokens[position] === ' ') position++;
      return readOne(depth + 1, '');
    };
    // A space keeps digits on either side of a construct from running into its own.
    const spaced = (text: string): string => (/^\d/.test(tokens[position] ?? '') ? `${text} ` : text);
    if (token === '{') return readUntil('}', depth + 1);
    if (/^\\[dtc]?frac$/.test(token)) {
      const fraction = `${grouped(argument())}/${grouped(argument())}`;
      if (/[/^]$/.test(before) || tokens[position] === '^') return `(${fraction})`;
      return spaced(/\d$/.test(before) ? ` ${fraction}` : fraction);
    }
    if (token === '\\sqrt') {
      const index = tokens[position] === '[' ? readUntil(']', depth + 1).slice(1) : '2';
      return spaced((index === '2' ? '√' : index === '3' ? '∛' : `\\sqrt[${index}]`) + grouped(argument()));
    }
    if (token === '^' && tokens[position] === '{') return spaced(`^${grouped(argument())}`);
    if (/^\\(underline|uline)$/.test(token)) return argument().trim() || '□';
    return STYLES.test(token) ? argument() : (SYMBOLS.get(token) ?? token);
  }

  return readUntil(null, 0);
}
