import { splitFormulas } from '@notebook/domain';
import { type Formula, typeset } from './engine.ts';

export type Piece = string | (Formula & { tex: string });
/** What lies between two line breaks. */
export type Paragraph = Piece[];

/** About a line on a small phone with large text. */
const MAX_UNBROKEN_EM = 8;
const OPENS = /^(?:[{([]|\\left|\\begin)$/;
const CLOSES = /^(?:[})\]]|\\right|\\end)$/;

/** Cuts before each sign that stands between two terms, outside every bracket. */
function terms(tex: string): string[] {
  const parts = [''];
  let depth = 0;
  let last = '';
  for (const token of tex.match(/\\[a-zA-Z]+|\\?[\s\S]/g) ?? []) {
    // The empty group keeps the space that a sign has after a term.
    if (depth === 0 && /^[=<>+-]$/.test(token) && /^[\w})\]]$/.test(last)) parts.push('{}');
    if (last !== '\\left' && last !== '\\right') depth += Number(OPENS.test(token)) - Number(CLOSES.test(token));
    parts[parts.length - 1] += token;
    last = token.trim() || last;
  }
  return parts;
}

/** A long formula becomes several drawings, so that it can wrap. One that cannot be set is shown as typed. */
function formulaPieces(tex: string, source: string, compact: boolean): Piece[] {
  function draw(part: string): Exclude<Piece, string> | null {
    const fullSize = !compact || tex.startsWith('\\displaystyle');
    const formula = typeset(fullSize ? `\\displaystyle ${part}` : part.replaceAll('\\dfrac', '\\frac'));
    return formula && { ...formula, tex: part.replace(/^{}/, '') };
  }
  const whole = draw(tex);
  if (!whole || whole.widthEm <= MAX_UNBROKEN_EM) return [whole ?? source];
  const parts = terms(tex).map(draw);
  return parts.every((part) => part !== null) ? parts : [whole];
}

/** Fractions have full-size figures, as in a schoolbook. `compact` shrinks them to fit an ordinary line. */
export function paragraphsOf(text: string, compact = false): Paragraph[] {
  const paragraphs: Paragraph[] = [[]];
  const segments = splitFormulas(text);
  let taken = 0;
  for (const [order, { source, tex }] of segments.entries()) {
    if (tex !== null) {
      // An equals sign just after a formula is drawn with it, so that the two match in size and height.
      const equals = segments[order + 1]?.source.startsWith('=') ? '=' : '';
      paragraphs.at(-1)!.push(...formulaPieces(tex + (equals && '={}'), source + equals, compact));
      taken = equals.length;
      continue;
    }
    const [first, ...later] = source.slice(taken).split(/\r?\n/);
    paragraphs.at(-1)!.push(first!);
    for (const line of later) paragraphs.push([line]);
  }
  return paragraphs;
}
