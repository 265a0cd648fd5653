import { byLeft, centreX, unite } from '../../image/rects.ts';
import { cheapest } from '../../lists.ts';
import { spineAt } from '../../segment/spines.ts';
import type { PrintLine, Space } from '../../segment/types.ts';
import type { Reading, Token } from '../types.ts';
import { inkByColumn, type Ribbon } from './ribbon.ts';

/** A character or a LaTeX construct, at the column of its ribbon where it was seen. */
export interface Glyph extends Reading {
  x: number;
}

const SPACE_TEXTS: Record<Space['shape'], string> = { bracket: '( )', rule: '____', box: '□', ring: '○' };

/** Gives each glyph its place on the page, and puts in the line's answer spaces and wide gaps. */
export function tokensOf(glyphs: readonly Glyph[], ribbon: Ribbon, line: PrintLine): Token[] {
  let tokens = placed(glyphs, ribbon, line);
  for (const space of line.spaces) tokens = withSpace(tokens, space);
  return tokens;
}

function placed(glyphs: readonly Glyph[], ribbon: Ribbon, { spine }: PrintLine): Token[] {
  const ink = inkByColumn(ribbon);
  const inked = glyphs.filter(({ text }) => text !== ' ');
  const cuts = inked.slice(1).map((glyph, at) => {
    const [from, to] = [Math.round(inked[at]!.x), Math.round(glyph.x)];
    const columns = Array.from({ length: to - from }, (_, step) => from + step);
    return cheapest(columns, (x) => ink[x]! + Math.abs(x - (from + to) / 2) / 2) ?? from;
  });
  const tokens: Token[] = [];
  for (const [at, glyph] of inked.entries()) {
    let [first, last] = [cuts[at - 1] ?? 0, Math.min(cuts[at] ?? Infinity, ribbon.width - 1)];
    while (first < last && !ink[first]) first++;
    while (last > first && !ink[last]) last--;
    const [left, right] = [ribbon.pageColumns[Math.min(first, last)]!, ribbon.pageColumns[last]! + 1];
    const level = spineAt(spine, (left + right) / 2);
    const rect = { left, right, top: level - ribbon.emPx / 2, bottom: level + ribbon.emPx / 2 };
    const before = tokens.at(-1);
    if (before && (left - before.right > ribbon.emPx || glyphs[glyphs.indexOf(glyph) - 1]!.text === ' ')) {
      tokens.push({ ...rect, left: before.right, right: left, text: ' ', probability: 1 });
    }
    tokens.push({ ...rect, text: glyph.text, probability: glyph.probability });
  }
  return tokens;
}

function withSpace(tokens: readonly Token[], space: Space): Token[] {
  const inside = tokens.filter((token) => centreX(token) >= space.left && centreX(token) <= space.right);
  const content = inside
    .map(({ text }) => text)
    .join('')
    .replace(/[_ ]/g, '');
  const text = space.shape === 'rule' && /^\d+$/.test(content) ? `__${content}__` : SPACE_TEXTS[space.shape];
  const token = { ...unite([space]), shape: space.shape, text, probability: 1 };
  return [...tokens.filter((other) => !inside.includes(other)), token].sort(byLeft);
}
