import { splitFormulas } from '@notebook/domain';
import { type Formula, typeset } from './engine.ts';

export interface Drawing extends Formula {
  tex: string;
  /** The punctuation after it, which must not start a line. */
  closing: string;
}
export type Piece = string | Drawing;
/** What lies between two line breaks. */
export type Paragraph = Piece[];

/** About a line on a small phone with large text. */
const MAX_UNBROKEN_EM = 8;
const AFTER_A_FORMULA = /^(=?)([,.;:?!)，。、；：？！）]{0,2})/;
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

/** A long formula becomes several drawings, so that it can wrap. One that cannot be set becomes none. */
function drawingsOf(tex: string, compact: boolean): Drawing[] {
  function draw(part: string): Drawing | null {
    const fullSize = !compact || tex.startsWith('\\displaystyle');
    const formula = typeset(fullSize ? `\\displaystyle ${part}` : part.replaceAll('\\dfrac', '\\frac'));
    return formula && { ...formula, tex: part.replace(/^{}/, ''), closing: '' };
  }
  const whole = draw(tex);
  if (!whole || whole.widthEm <= MAX_UNBROKEN_EM) return whole ? [whole] : [];
  const parts = terms(tex).map(draw);
  return parts.every((part) => part !== null) ? parts : [whole];
}

/** Fractions have full-size figures, as in a schoolbook. `compact` shrinks them to fit an ordinary line. */
export function paragraphsOf(text: string, compact = false): Paragraph[] {
  const paragraphs: Paragraph[] = [[]];
  const segments = splitFormulas(text);
  let taken = 0;
  for (const [order, { source, tex }] of segments.entries()) {
    const [following, equals, closing = ''] = AFTER_A_FORMULA.exec(segments[order + 1]?.source ?? '')!;
    // An equals sign just after a formula is drawn with it, so that the two match in size and height.
    const drawings = tex === null ? [] : drawingsOf(equals ? `${tex}={}` : tex, compact);
    const last = drawings.pop();
    if (last) {
      paragraphs.at(-1)!.push(...drawings, { ...last, closing });
      taken = following.length;
      continue;
    }
    const [first, ...later] = source.slice(taken).split(/\r?\n/);
    taken = 0;
    paragraphs.at(-1)!.push(first!);
    for (const line of later) paragraphs.push([line]);
  }
  return paragraphs;
}
