import { likeliestSymbols, STACKED } from '../handwriting/decode.ts';
import { type Candidate, heightOf, widthOf } from '../ocr/index.ts';
import { bracketOf } from './blanks.ts';
import type { Blob } from './blobs.ts';
import { glyphOf } from './glyphs.ts';
import { percentile, splitWhere, sum } from './lists.ts';
import { byLeft, centreX, grow, overlapX, unite } from './rects.ts';
import { stripOf, toTokens } from './row-strip.ts';
import { axisAt, type Row, rowOf } from './rows.ts';
import { fractionText, isFraction, joinTokens } from './tokens.ts';
import { MATHS, mendWords, SURE, weigh } from './two-readings.ts';
import { BLANKS, type Glyph, type Readers, type Token } from './types.ts';

/** A misread question makes a right answer wrong, so anything less sure gets the recogniser's opinion too. */
const BEYOND_DOUBT = 0.985;
const PRINT_STRETCH = 0.75;

const FULL_WIDTH = /[０-９Ａ-Ｚａ-ｚ（）＝＋－＞＜％．]/;

const plain = (text: string): string => (FULL_WIDTH.test(text) ? text.normalize('NFKC') : text.replace(/[−–]/, '-'));

async function readWords(row: Row, glyphs: readonly Glyph[], { ocr }: Readers): Promise<Token[]> {
  if (glyphs.length === 0) return [];
  const strip = stripOf(row, glyphs);
  const region = grow(strip.body, 0, 0.17 * heightOf(strip.body));
  // Latin letters and digits are too narrow to be squeezed as Chinese characters can be.
  const stretch = squareShare(row) < 0.2 ? 1 : PRINT_STRETCH;
  const [line] = await ocr.recognise(strip.image, [region], { stretch });
  return toTokens(
    strip,
    line!.characters.map((each) => ({ ...each, text: plain(each.text) })),
  );
}

function shareOf({ anchors }: Row, isCounted: (glyph: Glyph) => boolean): number {
  return anchors.filter(isCounted).length / anchors.length;
}

/** The share of a row that has the shape of Chinese characters. */
function squareShare(row: Row): number {
  return shareOf(
    row,
    (glyph) => glyph.kind === 'mark' && widthOf(glyph) > 0.8 * row.sizePx && heightOf(glyph) > 0.85 * row.sizePx,
  );
}

/** A row of Chinese characters or small letters, with no minus, equals sign, fraction or frame. */
function isRunningText(row: Row): boolean {
  const bars = row.glyphs.filter(
    (glyph) => glyph.kind !== 'mark' || widthOf(glyph) > Math.max(0.5 * row.sizePx, 1.6 * heightOf(glyph)),
  );
  const inPieces = shareOf(row, (glyph) => glyph.blobs.length > 1);
  const tallPx = percentile(row.anchors.map(heightOf), 0.9);
  const isLowerCase = shareOf(row, (glyph) => heightOf(glyph) < 0.8 * tallPx) > 0.5;
  return (
    row.anchors.length > 5 &&
    bars.length === 0 &&
    ((squareShare(row) > 0.45 && inPieces > 0.15) || (isLowerCase && row.anchors.length > 20))
  );
}

async function readSymbols(row: Row, glyphs: readonly Glyph[], { symbols }: Readers): Promise<Token[]> {
  const strip = stripOf(row, glyphs);
  const isStacked = heightOf(strip.whole) > 1.9 * row.sizePx;
  const region = isStacked
    ? grow(strip.whole, 0, 0.04 * heightOf(strip.whole))
    : grow(strip.body, 0, 0.3 * heightOf(strip.body));
  const seen = likeliestSymbols(await symbols.read(strip.image, region, isStacked ? 1.25 : 1));
  return toTokens(
    strip,
    seen.map((each) => ({
      ...each,
      text: each.text.replace(STACKED, (_, above, below) => fractionText(above, below)),
    })),
  );
}

async function readFraction(glyph: Glyph, seen: Token | undefined, readers: Readers): Promise<Candidate> {
  if (seen && seen.probability > SURE) return seen;
  const readPart = (blobs: Blob[]): Promise<Token[]> => {
    const row = rowOf([glyphOf(blobs)]);
    return readWords(row, row.glyphs, readers);
  };
  const [above, below] = [await readPart(glyph.parts![0]), await readPart(glyph.parts![1])];
  const text = fractionText(joinTokens(above), joinTokens(below));
  const probability =
    above.length && below.length ? Math.min(...[...above, ...below].map((token) => token.probability)) : 0;
  return seen ? weigh({ text, probability }, seen) : { text, probability };
}

const isMaths = ({ text }: Token): boolean => MATHS.test(text) || /^\$\\frac\{\d+\}\{\d+\}\$$/.test(text);

/** Small print blurs ÷ into +, but its three pieces tell. */
function withDivision(token: Token): Token {
  const [top, bar, bottom, ...more] = token.blobs.toSorted((a, b) => a.top - b.top);
  if (!/^[-+÷]$/.test(token.text) || !top || !bar || !bottom || more.length > 0) return token;
  const isDivision =
    top.bottom <= bar.top &&
    bar.bottom <= bottom.top &&
    widthOf(bar) > 2 * Math.max(widthOf(top), widthOf(bottom), heightOf(top), heightOf(bottom));
  return isDivision ? { ...token, text: '÷', probability: 1 } : token;
}

/**
 * Reads a row of print. The symbol reader costs a fraction of the recogniser, so it goes first, and a row of
 * plain sums that it is sure of is not read again.
 */
export async function readRow(row: Row, readers: Readers): Promise<Token[]> {
  const tokenOf = (glyph: Glyph, text: string, probability = 1): Token => {
    const { left, top, right, bottom, blobs } = glyph;
    return { left, top, right, bottom, blobs, text, probability, spaced: false, axis: axisAt(row, centreX(glyph)) };
  };
  const inked = row.glyphs.filter((glyph) => glyph.blobs.length > 0);
  const blanks = row.glyphs.flatMap((glyph) =>
    glyph.kind === 'mark' || glyph.kind === 'fraction' ? [] : [tokenOf(glyph, BLANKS[glyph.kind])],
  );
  if (inked.length === 0) return blanks;

  const symbols = isRunningText(row) ? [] : (await readSymbols(row, inked, readers)).map(withDivision);
  let tokens: Token[] = [];
  const unread: Glyph[] = [];
  for (const phrase of splitWhere(inked, (run, next) => next.left - unite(run).right > 1.2 * row.sizePx)) {
    const seen = symbols.filter((token) => overlapX(token, unite(phrase)) > 0);
    const isWhole = phrase.every(
      (glyph) =>
        widthOf(glyph) < (glyph === phrase[0] || glyph === phrase.at(-1) ? 0.4 : 0.1) * row.sizePx ||
        seen.some((token) => overlapX(token, glyph) > 0),
    );
    if (seen.length > 0 && isWhole && seen.every((token) => token.probability > BEYOND_DOUBT && isMaths(token))) {
      tokens.push(...seen);
      continue;
    }
    // A fraction whose bar is broken or run into was not found by its shape, but the symbol reader still sees it.
    let fractions = seen.filter((token) => isFraction(token) && isMaths(token) && token.probability > 0.5);
    for (const glyph of phrase.filter(({ kind }) => kind === 'fraction')) {
      const own = fractions.find((token) => overlapX(token, glyph) > 0);
      const { text, probability } = await readFraction(glyph, own, readers);
      if (/\{\p{Script=Han}\}/u.test(text)) continue;
      fractions = [...fractions.filter((token) => token !== own), tokenOf(glyph, text, probability)];
    }
    tokens.push(...fractions);
    unread.push(...phrase.filter((glyph) => !fractions.some((token) => overlapX(token, glyph) > 0.6 * widthOf(glyph))));
  }
  const doubted = symbols.filter((symbol) => !tokens.some((token) => overlapX(token, symbol) > 0.6 * widthOf(symbol)));
  tokens.push(...mendWords(await readWords(row, unread, readers), doubted).map(withDivision));

  for (const [index, glyph] of inked.entries()) {
    const bracket = bracketOf(glyph, row.sizePx);
    const facing = inked[index + (bracket === '(' ? 1 : -1)];
    if (!bracket || (facing && overlapX(glyph, facing) > -0.45 * row.sizePx)) continue;
    tokens = [...tokens.filter((token) => overlapX(token, glyph) < 0.6 * widthOf(token)), tokenOf(glyph, bracket)];
  }
  const isLegible = sum(tokens, (token) => token.probability) > 0.55 * tokens.length;
  return [...(isLegible ? tokens : []), ...blanks].sort(byLeft);
}
