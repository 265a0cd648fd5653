import { centreX, contains, grow, heightOf, overlapX, unite, widthOf } from '../../image/rects.ts';
import { cheapest, range, without } from '../../lists.ts';
import { spineAt } from '../../segment/maps.ts';
import type { PrintLine, Space } from '../../segment/types.ts';
import type { Reading, Token } from '../types.ts';
import { type Glyph, isSure } from './maths-reader.ts';
import { inkOf, type Ribbon } from './ribbon.ts';

export const spelt = (readings: readonly { text: string }[]): string => readings.map(({ text }) => text).join('');
export const isStacked = ({ text }: Reading): boolean => /\\(frac|begin)/.test(text);

const SPACE_TEXTS: Record<Space['shape'], string> = { bracket: '( )', rule: '____', box: '□', ring: '○' };
/** What the sides of an answer space, and crumbs of the answer that stick to them, are unsurely read as. */
const LIKE_A_SIDE = /^[1a-z[\]|^]/i;
const STRAY = 0.29;
/** Paper this wide is a gap whatever was read. After a stop, it tells `3. 36` from `3.36`. */
const GAP_EMS = { afterStop: 0.35, other: 1.2 };
/** Many printers leave a gap after a decimal point. A question's number follows no Chinese and no operator. */
const OPEN_DECIMAL = /(?:[-+×÷] ?|[=≈<>\p{Script=Han}])\d{1,6}\. \d$/u;

/** Gives each glyph its place on the page, and puts in the line's answer spaces and wide gaps. */
export function tokensOf(glyphs: readonly Glyph[], ribbon: Ribbon, line: PrintLine): Token[] {
  const read = placed(withoutStrayEnds(glyphs), ribbon, line);
  const tokens = line.spaces.reduce(withSpace, read).reduce(withSpaceAsRead, []);
  const spaced = tokens.flatMap((token, at) => {
    const [before, after] = [tokens[at - 1], tokens[at + 1]];
    // A rule with no room over it is an underlining, or the foot of a sign.
    if (token.text === SPACE_TEXTS.rule && before && after && after.left - before.right < ribbon.emPx) return [];
    const leastPx = (before?.text === '.' ? GAP_EMS.afterStop : GAP_EMS.other) * ribbon.emPx;
    const isApart = before && before.text !== ' ' && token.text !== ' ' && token.left - before.right > leastPx;
    return isApart ? [gapBetween(before, token), token] : token;
  });
  const isNarrowGap = (token: Token): boolean => token.text === ' ' && widthOf(token) < 0.8 * heightOf(token);
  return spaced.filter((token, at) => !(isNarrowGap(token) && OPEN_DECIMAL.test(spelt(spaced.slice(0, at + 2)))));
}

/** What is left of ticks, answers and a table's borders gathers at the ends of a line. */
function withoutStrayEnds(glyphs: readonly Glyph[]): Glyph[] {
  const strays = /\|[^\p{Script=Han}|□ ][^|]*\|/u.test(spelt(glyphs)) ? ' ' : ' |';
  const isPrint = (glyph: Glyph): boolean =>
    isStacked(glyph) || (!strays.includes(glyph.text) && glyph.probability > STRAY);
  const [first, last] = [glyphs.findIndex(isPrint), glyphs.findLastIndex(isPrint)];
  // A digit or sign that may be print after all leaves its chance as doubt on its neighbour.
  const chanceAt = (at: number): number =>
    (at < first || at > last) && /^[-\d]$/.test(glyphs[at]?.text ?? '') ? glyphs[at]!.probability : 0;
  return glyphs
    .map((glyph, at) => ({ ...glyph, probability: glyph.probability * (1 - chanceAt(at - 1) - chanceAt(at + 1)) }))
    .slice(first, last + 1);
}

function gapBetween(before: Token, after: Token): Token {
  return { ...unite([after]), left: before.right, right: after.left, text: ' ', probability: 1 };
}

/** Neighbours are parted where the ink between them is thinnest. Ink that was not read is left uncovered. */
function placed(glyphs: readonly Glyph[], ribbon: Ribbon, { spine }: PrintLine): Token[] {
  const { width, emPx, pageLeft } = ribbon;
  const ink = inkOf(ribbon).columns;
  const inked = glyphs.filter(({ text }) => text !== ' ');
  const edgeOf = (glyph: Glyph, side: number, other?: Glyph): number => {
    const own = glyph.x + side * (glyph.reach ?? 0);
    const room = Math.min(1.2 * emPx, other ? Math.abs(other.x - own) - (other.reach ?? 0) : Infinity);
    const columns = range(own + Math.min(0, side * room), own + Math.max(0, side * room));
    return cheapest(columns, (x) => ink[x]! + Math.abs(x - own - (side * room) / 2) / emPx) ?? Math.floor(own);
  };
  const tokens: Token[] = [];
  for (const [at, glyph] of inked.entries()) {
    let last = Math.min(edgeOf(glyph, 1, inked[at + 1]), width - 1);
    let first = Math.min(edgeOf(glyph, -1, inked[at - 1]), last);
    while (first < last && !ink[first]) first++;
    while (last > first && !ink[last]) last--;
    const { text, probability } = glyph;
    const [left, right] = [pageLeft + first, pageLeft + last + 1];
    const [middle, reach] = [spineAt(spine, (left + right) / 2), emPx * (isStacked(glyph) ? 1.3 : 0.5)];
    const token = { left, right, top: middle - reach, bottom: middle + reach, text, probability };
    if (at > 0 && glyphs[glyphs.indexOf(glyph) - 1]!.text === ' ') tokens.push(gapBetween(tokens.at(-1)!, token));
    tokens.push(token);
  }
  return tokens;
}

/** Print that is surely read in the middle of an answer space shows that it is none. */
function withSpace(tokens: Token[], space: Space): Token[] {
  const { shape } = space;
  const within = tokens.filter((token) => overlapX(token, space) > 0.7 * Math.min(widthOf(token), widthOf(space)));
  const content = within.filter((token) => isStacked(token) || (isSure(token) && /[\p{L}\p{N}]/u.test(token.text)));
  const isCloze = shape === 'rule' && /^\d{1,2}$/.test(spelt(content));
  const isInMiddle = (token: Token): boolean => contains(grow(token, heightOf(token) / 4), centreX(space), token.top);
  if (content.some(isInMiddle) && !isCloze) return tokens;

  const taken = within.filter((token) => isCloze || !isSure(token) || ' □○'.includes(token.text));
  const beside = tokens.filter((token) => overlapX(token, space) > -heightOf(token) / 4 && !within.includes(token));
  const sides = beside.filter(({ text, probability }) => probability < 0.8 && LIKE_A_SIDE.test(text));
  const rest = without(tokens, [...taken, ...sides]);
  const at = rest.findLastIndex((token) => centreX(token) < centreX(space)) + 1;
  // The network finds roughly where a space is, so its brackets are those that stand nearest on either side.
  const isOwn = (token: Token | undefined, text: string): boolean =>
    shape === 'bracket' && token?.text === text && overlapX(token, space) > -1.5 * heightOf(token);
  const [from, to] = [at - Number(isOwn(rest[at - 1], '(')), at + Number(isOwn(rest[at], ')'))];
  const text = isCloze ? `__${spelt(content)}__` : SPACE_TEXTS[shape];
  const probability = 1 - (sides.find((side) => side.text === '1')?.probability ?? 0);
  return rest.toSpliced(from, to - from, { ...unite([space, ...rest.slice(from, to)]), shape, text, probability });
}

/** The readers see some spaces that the network missed. */
function withSpaceAsRead(before: Token[], token: Token): Token[] {
  const last = before.findLastIndex(({ text }) => text !== ' ');
  const shape = ({ '□': 'box', '○': 'ring' } as const)[token.text];
  if (token.text !== ')' || before[last]?.text !== '(') return [...before, shape ? { ...token, shape } : token];
  const brackets = unite([before[last]!, token]);
  return [...before.slice(0, last), { ...token, ...brackets, shape: 'bracket', text: SPACE_TEXTS.bracket }];
}
