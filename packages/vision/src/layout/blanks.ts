import { heightOf, widthOf } from '../ocr/index.ts';
import { type Blob, forEachPixel } from './blobs.ts';
import { percentile, sum } from './lists.ts';
import { indexByPlace } from './neighbours.ts';
import { centredIn, unite } from './rects.ts';
import { BLANKS, type Glyph, type Token } from './types.ts';

/** The rules that have no print standing on them. */
export function findUnderlines(rules: readonly Blob[], glyphs: readonly Glyph[], textHeightPx: number): Glyph[] {
  const near = indexByPlace(glyphs, 2 * textHeightPx);
  return rules.flatMap(({ left, top, right, bottom }) => {
    const room = { left, right, top: top - textHeightPx, bottom };
    if (sum(centredIn(room, near(room)), widthOf) > 0.25 * widthOf(room)) return [];
    return [{ ...room, kind: 'underline', blobs: [], axis: (top + bottom - textHeightPx) / 2, sizePx: textHeightPx }];
  });
}

/** Tells a round bracket by its bow. Alone beside a gap, the recogniser drops it or takes it for a C or a 1. */
export function bracketOf(glyph: Glyph, textHeightPx: number): '(' | ')' | undefined {
  const [width, height] = [widthOf(glyph), heightOf(glyph)];
  if (glyph.kind !== 'mark' || height < 0.75 * textHeightPx || width > 0.42 * height || width < 0.13 * height)
    return undefined;
  const [sums, counts] = [new Float32Array(5), new Float32Array(5)];
  for (const blob of glyph.blobs) {
    forEachPixel(blob, (x, y) => {
      const fifth = Math.floor((5 * (y - glyph.top)) / height);
      sums[fifth]! += x - glyph.left;
      counts[fifth]!++;
    });
  }
  const [top, bottom] = [0, 4].map((fifth) => (sums[fifth]! / counts[fifth]! - sums[2]! / counts[2]!) / width);
  if (top! * bottom! <= 0 || Math.min(Math.abs(top!), Math.abs(bottom!)) < 0.12 || Math.abs(top! + bottom!) < 0.5)
    return undefined;
  return top! > 0 ? '(' : ')';
}

/** A ring no taller than the digits is read as one of them, but no digit is round when its neighbours are narrow. */
export function withSmallRings(tokens: readonly Token[]): Token[] {
  const digitPx = percentile(tokens.filter(({ text }) => /^[02-9]$/.test(text)).map(widthOf), 0.3);
  return tokens.map((token, index) => {
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    if (!/^[0689OQGDe@©①-⑨]$/.test(token.text) || !/^\d\d$/.test(`${before?.text}${after?.text}`)) return token;
    const ink = unite(token.blobs);
    const isOwnInk = !token.blobs.some((blob) => before!.blobs.includes(blob) || after!.blobs.includes(blob));
    const isRound = Math.abs(Math.log(widthOf(ink) / heightOf(ink))) < 0.15 && widthOf(ink) > 1.3 * digitPx;
    return isOwnInk && isRound ? { ...token, text: BLANKS.ring, probability: 1, blobs: [] } : token;
  });
}

const opens = (token: Token | undefined): boolean => token?.text === '(';
const closes = (token: Token | undefined): boolean => token?.text === ')';

/**
 * Turns each pair of brackets with room between them into a blank. A neat answer may have been read as print
 * between them, and one bracket may have been lost under the pen.
 */
export function withBracketBlanks(tokens: readonly Token[], heightPx: number): Token[] {
  const result: Token[] = [];
  const blank = (brackets: Token[], left: number, right: number): void => {
    const blobs = brackets.flatMap((bracket) => bracket.blobs);
    result.push({ ...brackets[0]!, ...unite(brackets), left, right, text: BLANKS.brackets, probability: 1, blobs });
  };
  let depth = 0;
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at]!;
    if (opens(token)) {
      const end = tokens.findIndex((other, index) => index > at && (opens(other) || closes(other)));
      const inner = tokens.slice(at + 1, end);
      const roomPx = closes(tokens[end])
        ? tokens[end]!.left - token.right - (inner.length ? widthOf(unite(inner)) : 0)
        : 0;
      const isShort =
        inner.length <= 5 &&
        inner.filter(({ text }) => /[-+×÷]/.test(text)).length < 2 &&
        !/\d[-+×÷,，]\d|\d分|\$/.test(inner.map(({ text }) => text).join(''));
      const next = tokens[at + 1];
      if (isShort && roomPx > (inner.length ? 1.1 : 0.45) * heightPx) {
        blank([token, tokens[end]!], token.left, tokens[end]!.right);
        at = end;
        continue;
      }
      if (!closes(tokens[end]) && (next ? next.left - token.right > 1.5 * heightPx : result.at(-1)?.text === '=')) {
        blank([token], token.left, Math.min(next?.left ?? Infinity, token.right + 4 * heightPx));
        continue;
      }
      depth++;
    } else if (closes(token)) {
      const before = result.at(-1);
      if (depth === 0 && before && token.left - before.right > 1.5 * heightPx) {
        blank([token], Math.max(before.right, token.left - 4 * heightPx), token.right);
        continue;
      }
      depth = Math.max(0, depth - 1);
    }
    result.push(token);
  }
  return result;
}
