import { splitWhere } from '../../lists.ts';
import { BRACE, COVER_CLOSING, COVERS, FRACTION, isMark, type MathsTrack } from './alphabet.ts';
import type { Glyph } from './maths-reader.ts';
import type { Stack } from './stacks.ts';

/** The most that a formula is believed when it does not close as it opened. */
const MALFORMED = 0.3;
/** A dash between two lines of text looks like a fraction, but its chance and that of its rows add up to less. */
const BORNE_OUT = 1.1;

const latexOf = (glyphs: readonly Glyph[]): string =>
  glyphs.map(({ text }) => (isMark(text) || /^[ ^\\$]$/.test(text) ? '' : text.replace(/^[%{}#&_]$/, '\\$&'))).join('');

const leastOf = (glyphs: readonly Glyph[]): number => Math.min(...glyphs.map(({ probability }) => probability));

function spanning(text: string, left: number, right: number, probability: number): Glyph {
  return { text, probability, x: (left + right) / 2, reach: (right - left) / 2, track: 'line', alternatives: [] };
}

function joined(text: string, parts: readonly Glyph[], most = 1): Glyph {
  const [first, last] = [parts[0]!, parts.at(-1)!];
  return spanning(text, first.x - (first.reach ?? 0), last.x + (last.reach ?? 0), Math.min(most, leastOf(parts)));
}

export function stacked({ kind, from, to, probability }: Stack, rows: readonly Glyph[][]): Glyph[] {
  const texts = rows.map(latexOf).map((text) => text.replace(/^[.,']+|[.,';，；。]+$/g, '').replace('()', '( )'));
  const text = kind === 'system' ? `\\begin{cases}${texts.join('\\\\ ')}\\end{cases}` : `\\frac{${texts.join('}{')}}`;
  const ofRows = Math.min(texts.includes('') ? MALFORMED : 1, leastOf(rows.flat()));
  if (texts.join('') === '' || probability + ofRows < BORNE_OUT) return [];
  const whole = spanning(text, from, to, Math.min(probability, ofRows));
  return kind === 'negative' ? [spanning('-', from, from, probability / 2), whole] : [whole];
}

/** Turns the maths reader's tracks and marks into LaTeX constructs. */
export function withFormulas(glyphs: readonly Glyph[]): Glyph[] {
  const placed = glyphs.filter(({ text, track }) => track === 'line' || !isMark(text));
  return withCovers(withScripts(withoutLooseEnds(placed))).filter(({ text }) => !isMark(text));
}

/** The end of a stack that could not be cut casts doubt on what stands beside it. So does a sign missing between fractions. */
function withoutLooseEnds(glyphs: readonly Glyph[]): Glyph[] {
  const isLoose = (glyph?: Glyph): boolean => [FRACTION.opening, FRACTION.closing, BRACE].includes(glyph?.text ?? '');
  const isFraction = (glyph?: Glyph): boolean => glyph?.text.startsWith('\\frac') ?? false;
  return glyphs.flatMap((glyph, at) => {
    if (isLoose(glyph)) return [];
    const isInDoubt = isLoose(glyphs[at - 1]) || isLoose(glyphs[at + 1]) || [glyph, glyphs[at + 1]].every(isFraction);
    return isInDoubt ? { ...glyph, probability: Math.min(glyph.probability, MALFORMED) } : glyph;
  });
}

function withScripts(glyphs: readonly Glyph[]): Glyph[] {
  const folded: Glyph[] = [];
  for (const run of splitWhere(glyphs, (run, next) => next.track === 'line' || run[0]!.track === 'line')) {
    const on = (track: MathsTrack): Glyph[] => run.filter((glyph) => glyph.track === track);
    const [raised, lowered, base] = [on('raised'), on('lowered'), folded.at(-1)];
    folded.push(...on('line'));
    // With nothing to belong to, an index is the foot of a colon or a speck. A digit has none, but a 1 may be an l.
    if (lowered.length > 0 && !/^[02-9,.:;，。、：；]$/.test(base?.text ?? '.'))
      folded.push(joined(`_{${latexOf(lowered)}}`, lowered));
    if (latexOf(raised) !== '.') folded.push(...(raised.length > 0 ? [joined(`^{${latexOf(raised)}}`, raised)] : []));
    else if (base && /^\d$/.test(base.text))
      folded[folded.indexOf(base)] = joined(`\\dot{${base.text}}`, [base, ...raised]);
  }
  return folded;
}

function withCovers(glyphs: readonly Glyph[]): Glyph[] {
  const folded = [...glyphs];
  for (let at = folded.length - 1; at >= 0; at--) {
    const name = COVERS[folded[at]!.text];
    if (!name) continue;
    const rest = folded.slice(at + 1);
    const closing = rest.findIndex(({ text }) => text === COVER_CLOSING || /^[=,;\p{Script=Han}]$/u.test(text));
    const isClosed = rest[closing]?.text === COVER_CLOSING;
    const number = splitWhere(rest, (run, next) => !/^[\d.]+$/.test(run[0]!.text + next.text))[0] ?? [];
    const body = isClosed ? rest.slice(0, closing) : number;
    const index = /^\^\{(\w)\}$/.exec(folded[at - 1]?.text ?? '');
    const hasIndex = name === 'sqrt' && index && !/[\p{Ll})]$/u.test(folded[at - 2]?.text ?? '');
    const end = at + 1 + body.length + Number(isClosed);
    if (hasIndex) at--;
    const text = body.length > 0 ? `\\${name}${hasIndex ? `[${index[1]}]` : ''}{${latexOf(body)}}` : '√';
    folded.splice(at, end - at, joined(text, folded.slice(at, end), isClosed ? 1 : MALFORMED));
  }
  return folded;
}
