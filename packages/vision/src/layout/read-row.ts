import { likeliestSymbols, STACKED } from '../handwriting/decode.ts';
import { STRUCK, WORD } from '../handwriting/symbol-strip.ts';
import { heightOf, widthOf } from '../ocr/index.ts';
import { bracketOf } from './blanks.ts';
import type { Blob } from './blobs.ts';
import { glyphOf } from './glyphs.ts';
import { sum } from './lists.ts';
import { byLeft, centreX, grow, overlapX } from './rects.ts';
import { stripOf, toTokens } from './row-strip.ts';
import { axisAt, type Row, rowOf } from './rows.ts';
import { fractionText, isFraction, joinTokens } from './tokens.ts';
import { BLANKS, type Glyph, type Readers, type Token } from './types.ts';

const SURE = 0.9;
/** How much of a long row, in character heights, shows whether it is running text. */
const GLANCE = 7;
const PRINT_STRETCH = 0.75;
const MATHS = /^[\d+\-×÷=≈<>().%x]$/;
const PLAIN: Readonly<Record<string, string>> = {
  '（': '(',
  '）': ')',
  '＝': '=',
  '＋': '+',
  '－': '-',
  '−': '-',
  '–': '-',
  '＞': '>',
  '＜': '<',
  '％': '%',
  '．': '.',
};

async function readWords(row: Row, glyphs: readonly Glyph[], { ocr }: Readers): Promise<Token[]> {
  if (glyphs.length === 0) return [];
  const strip = stripOf(row, glyphs);
  const region = grow(strip.body, 0, 0.17 * heightOf(strip.body));
  const [line] = await ocr.recognise(strip.image, [region], { stretch: isNarrow(row) ? 1 : PRINT_STRETCH });
  return toTokens(
    strip,
    line!.characters.map((each) => ({ ...each, text: PLAIN[each.text] ?? each.text })),
  );
}

/** Latin letters and digits are too narrow to be squeezed as Chinese characters can be. */
function isNarrow({ anchors, sizePx }: Row): boolean {
  return (
    anchors.filter((glyph) => widthOf(glyph) > 0.8 * sizePx && heightOf(glyph) > 0.85 * sizePx).length <
    0.2 * anchors.length
  );
}

/** Empty for running text, which the symbol reader cannot read. */
async function readSymbols(row: Row, glyphs: readonly Glyph[], { symbols }: Readers): Promise<Token[]> {
  const strip = stripOf(row, glyphs);
  const isStacked = heightOf(strip.whole) > 1.9 * row.sizePx;
  const region = isStacked
    ? grow(strip.whole, 0, 0.04 * heightOf(strip.whole))
    : grow(strip.body, 0, 0.3 * heightOf(strip.body));
  const read = async (right: number): Promise<ReturnType<typeof likeliestSymbols>> =>
    likeliestSymbols(await symbols.read(strip.image, { ...region, right }, isStacked ? 1.25 : 1));
  if (region.right > 2 * GLANCE * row.sizePx && !isStacked) {
    const start = await read(GLANCE * row.sizePx);
    if (start.filter(({ text }) => text === WORD).length > 0.6 * start.length) return [];
  }
  const seen = await read(region.right);
  return toTokens(
    strip,
    seen.map((each) => ({
      ...each,
      text: each.text.replace(STACKED, (_, above, below) => fractionText(above, below)),
    })),
  );
}

async function readFraction(
  glyph: Glyph,
  seen: Token | undefined,
  readers: Readers,
): Promise<Pick<Token, 'text' | 'probability'>> {
  if (seen && seen.probability > SURE && /^\$\\frac\{\d+\}\{\d+\}\$$/.test(seen.text)) return seen;
  const readPart = (blobs: Blob[]): Promise<Token[]> => {
    const row = rowOf([glyphOf(blobs)]);
    return readWords(row, row.glyphs, readers);
  };
  const [above, below] = [await readPart(glyph.parts![0]), await readPart(glyph.parts![1])];
  const text = fractionText(joinTokens(above), joinTokens(below));
  const probability =
    above.length && below.length ? Math.min(...[...above, ...below].map((token) => token.probability)) : 0;
  if (!seen || seen.text.includes(WORD)) return { text, probability };
  return weigh<Pick<Token, 'text' | 'probability'>>({ text, probability }, seen);
}

/** Two readers that agree are surer than either; where they differ, the surer wins and keeps the other's doubt. */
function weigh<T extends Pick<Token, 'text' | 'probability'>>(a: T, b: T): T {
  const [winner, loser] = a.probability >= b.probability ? [a, b] : [b, a];
  if (a.text === b.text) return { ...a, probability: 1 - (1 - a.probability) * (1 - b.probability) };
  const [odds, against] = [
    winner.probability * (1.01 - loser.probability),
    loser.probability * (1.01 - winner.probability),
  ];
  return { ...winner, probability: Math.min(winner.probability, odds / (odds + against)) };
}

/** The recogniser takes ÷ for +, and signs for the Chinese characters that they resemble, or drops them. */
const MISTAKEN_FOR: Readonly<Record<string, string>> = {
  '÷': '+-:十',
  '×': 'xX',
  '-': '一—',
  '+': '十',
  '=': '二-',
  '≈': '~=',
};

function withSecondOpinion(words: readonly Token[], symbols: readonly Token[]): Token[] {
  const tokens = [...words];
  for (const [index, symbol] of symbols.entries()) {
    if (!MATHS.test(symbol.text)) continue;
    const rivals = tokens.filter((token) => overlapX(token, symbol) > 0.5 * Math.min(widthOf(token), widthOf(symbol)));
    const isInSum = [symbols[index - 1], symbols[index + 1]].some((other) => /^[\d$]/.test(other?.text ?? ''));
    const [rival] = rivals;
    if (!rival && symbol.probability > SURE && (isInSum || symbol.text === '=')) tokens.push(symbol);
    if (!rival || rivals.length > 1) continue;
    if (isInSum && symbol.probability > SURE && MISTAKEN_FOR[symbol.text]?.includes(rival.text))
      tokens[tokens.indexOf(rival)] = symbol;
    else if (MATHS.test(rival.text) && rival.left === symbol.left && rival.right === symbol.right)
      tokens[tokens.indexOf(rival)] = weigh(rival, symbol);
  }
  return tokens;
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

  const symbols = await readSymbols(row, inked, readers);
  const isSure = (token: Token): boolean =>
    token.probability > SURE &&
    (MATHS.test(token.text) || isFraction(token)) &&
    !token.text.includes(WORD) &&
    !token.text.includes(STRUCK);
  let tokens = symbols;
  if (symbols.length === 0 || !symbols.every(isSure)) {
    const fractions: Token[] = [];
    for (const glyph of inked.filter(({ kind }) => kind === 'fraction')) {
      const seen = symbols.find((token) => isFraction(token) && overlapX(token, glyph) > 0);
      const { text, probability } = await readFraction(glyph, seen, readers);
      fractions.push(tokenOf(glyph, text, probability));
    }
    const words = await readWords(
      row,
      inked.filter(({ kind }) => kind === 'mark'),
      readers,
    );
    tokens = [...withSecondOpinion(words, symbols), ...fractions];
  }

  for (const [index, glyph] of inked.entries()) {
    const bracket = bracketOf(glyph, row.sizePx);
    const facing = inked[index + (bracket === '(' ? 1 : -1)];
    if (!bracket || (facing && overlapX(glyph, facing) > -0.45 * row.sizePx)) continue;
    tokens = [...tokens.filter((token) => overlapX(token, glyph) < 0.6 * widthOf(token)), tokenOf(glyph, bracket)];
  }
  const isLegible = sum(tokens, (token) => token.probability) > 0.55 * tokens.length;
  return [...(isLegible ? tokens : []), ...blanks].sort(byLeft);
}
