import { type Blob, forEachPixel } from '../layout/blobs.ts';
import type { Line, Token } from '../layout/index.ts';
import { centreX } from '../layout/rects.ts';
import { heightOf, widthOf } from '../ocr/index.ts';

/** A question that holds pinyin says so. */
export const ABOUT_PINYIN = /[拼读注字]音|音节|声调/;

/** The combining mark for a tone's stroke, from the heights of its left, middle and right thirds. */
function toneOf(mark: Blob): string | undefined {
  const thirds = [0, 1, 2].map(() => ({ pixels: 0, depth: 0 }));
  forEachPixel(mark, (x, y) => {
    const third = thirds[Math.floor((3 * (x + 0.5 - mark.left)) / widthOf(mark))]!;
    third.pixels++;
    third.depth += y;
  });
  const [left, middle, right] = thirds.map(({ pixels, depth }) => depth / pixels / widthOf(mark)) as [
    number,
    number,
    number,
  ];
  if (middle - Math.max(left, right) > 0.1) return '\u030c';
  if (Math.abs(right - left) > 0.2) return right < left ? '\u0301' : '\u0300';
  // What is left is level: a bar, or the dot of an i.
  return widthOf(mark) > 1.8 * heightOf(mark) ? '\u0304' : undefined;
}

/** Reads tone marks from the ink. The recogniser drops most of them, and PP-OCRv4 has no ǎ, ě or ǔ at all. */
export function withTones({ tokens, heightPx }: Line): Token[] {
  return tokens.map((token) => {
    const vowel = /^(u\u0308|[aeiou])\p{Mark}*$/u.exec(token.text.normalize('NFD'))?.[1];
    const body = token.blobs.find((blob) => heightOf(blob) > 0.35 * heightPx);
    const marks = token.blobs.filter(
      (blob) =>
        body &&
        blob !== body &&
        blob.bottom <= body.top + 1 &&
        centreX(blob) > token.left &&
        centreX(blob) < token.right,
    );
    const tone = vowel && marks.length === 1 && toneOf(marks[0]!);
    return tone ? { ...token, text: (vowel + tone).normalize('NFC') } : token;
  });
}
