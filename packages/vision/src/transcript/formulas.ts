import { type Blob, forEachPixel, paint, piecesOf, whitePaper } from '../layout/blobs.ts';
import type { Line, Token } from '../layout/index.ts';
import { byLeft, centredIn, centreX, centreY, grow, overlapX, unite } from '../layout/rects.ts';
import { isFraction, joinTokens } from '../layout/tokens.ts';
import { heightOf, type Ocr, type Rect, widthOf } from '../ocr/index.ts';

const IN_A_ROOT = '0123456789.+-×()²abcmnxy';
const IN_A_POWER = '0123456789+-°mnx';
const LEAST_CONFIDENCE = 0.5;

async function readAlone(blobs: readonly Blob[], alphabet: string, ocr: Ocr): Promise<string> {
  const rect = unite(blobs);
  const margin = Math.round(0.3 * heightOf(rect));
  const paper = whitePaper(widthOf(rect) + 4 * margin, heightOf(rect) + 2 * margin);
  for (const blob of blobs) paint(paper, blob, 2 * margin - rect.left, margin - rect.top);
  const [line] = await ocr.recognise(paper, [{ left: 0, top: 0, right: paper.width, bottom: paper.height }], {
    alphabet,
  });
  return line!.confidence > LEAST_CONFIDENCE ? line!.text : '';
}

/** The room under a radical sign's bar. The sign is known by its outline from above: a hook, a dip, a rise, a bar. */
function roomUnderRadical(blob: Blob): Rect | undefined {
  const [width, height] = [widthOf(blob), heightOf(blob)];
  const [tops, bottoms] = [new Int32Array(width).fill(height), new Int32Array(width)];
  forEachPixel(blob, (x, y) => {
    tops[x - blob.left] = Math.min(tops[x - blob.left]!, y - blob.top);
    bottoms[x - blob.left] = Math.max(bottoms[x - blob.left]!, y - blob.top);
  });
  const barStart = tops.subarray(0, -2).findLastIndex((top) => top > 0.08 * height + 0.02 * width) + 1;
  const foot = bottoms.indexOf(Math.max(...bottoms.subarray(0, barStart)));
  const hook = Math.min(...tops.subarray(0, foot));
  const isRadical =
    width - barStart > 0.3 * height &&
    barStart > 0.22 * height &&
    barStart < 0.85 * height &&
    foot > 0.1 * height &&
    foot < 0.8 * barStart &&
    bottoms[foot]! > 0.85 * height &&
    hook > 0.3 * height &&
    bottoms[0]! < 0.8 * height;
  return isRadical ? { ...unite([blob]), left: blob.left + barStart, top: blob.top + 0.16 * height } : undefined;
}

/** Puts one token in the place of those that were read from the same stretch of the line. */
function replace(tokens: readonly Token[], blobs: Blob[], text: string): Token[] {
  const rect = unite(blobs);
  const kept = tokens.filter(
    (token) => overlapX(token, rect) < (/\p{Script=Han}/u.test(token.text) ? 0.8 : 0.5) * widthOf(token),
  );
  return [...kept, { ...rect, blobs, text, probability: 1, spaced: false, axis: centreY(rect) }].sort(
    (a, b) => centreX(a) - centreX(b),
  );
}

async function withRoots(line: Line, print: readonly Blob[], ocr: Ocr): Promise<Token[]> {
  let { tokens } = line;
  for (const blob of print) {
    const isFree = !tokens.some((token) => isFraction(token) && overlapX(token, blob) > 0);
    const room = isFree && heightOf(blob) > 0.8 * line.heightPx && roomUnderRadical(blob);
    if (!room) continue;
    const joined = piecesOf(blob, (x, y) => x > room.left + 1 && y > room.top).filter(
      (piece) => heightOf(piece) > 0.4 * heightOf(room),
    );
    const under = [...centredIn(room, print).filter((other) => other !== blob), ...joined];
    const radicand = under.length ? await readAlone(under, IN_A_ROOT, ocr) : '';
    if (!radicand) continue;
    // A root of one number needs no bar, and stays the text that a pupil would type and search for.
    const text = /^(\d+|[a-z])$/.test(radicand) ? `√${radicand}` : `$\\sqrt{${radicand.replaceAll('²', '^{2}')}}$`;
    tokens = replace(tokens, [blob, ...under], text);
  }
  return tokens;
}

/** The small raised blobs that follow `base`. */
function raisedAfter(base: Blob, print: readonly Blob[], heightPx: number): Blob[] {
  const raised: Blob[] = [];
  for (const blob of print.filter((other) => centreX(other) > base.right && other.bottom > base.top - 0.3 * heightPx)) {
    const gap = blob.left - (raised.at(-1) ?? base).right;
    if (gap > 0.3 * heightPx || blob.bottom > base.bottom - 0.3 * heightPx || heightOf(blob) > 0.75 * heightPx) break;
    raised.push(blob);
  }
  const last = raised.findLastIndex(
    (blob) => heightOf(blob) > 0.33 * heightPx && blob.top < base.top + 0.08 * heightPx,
  );
  return raised.slice(0, last + 1);
}

function isInAWord(tokens: readonly Token[], index: number): boolean {
  return /[a-z]{4}/i.test(joinTokens(tokens.slice(Math.max(0, index - 3), index + 4)));
}

async function withPowers(line: Line, print: readonly Blob[], ocr: Ocr): Promise<Token[]> {
  let { tokens } = line;
  for (const [index, token] of line.tokens.entries()) {
    // An apostrophe or a quotation mark is raised too.
    if (
      !/^[a-z\d)×]$/i.test(token.text) ||
      /^['"’”′℃]$/.test(line.tokens[index + 1]?.text ?? '') ||
      !tokens.includes(token)
    )
      continue;
    if (isInAWord(line.tokens, index)) continue;
    const base = token.blobs.toSorted((a, b) => b.bottom - a.bottom)[0];
    // Beside a letter with a tail, an ordinary small letter looks raised.
    const tailPx = base && /[gjpqy]/.test(token.text) ? 0.3 * heightOf(base) : 0;
    const raised = base ? raisedAfter({ ...base, bottom: base.bottom - tailPx }, print, line.heightPx) : [];
    const power = raised.length ? await readAlone(raised, IN_A_POWER, ocr) : '';
    if (/^-?[1-9mnx][\dmnx]*([+-]\d)?$/.test(power)) {
      tokens = replace(
        tokens.map((other) => (other === token ? { ...token, right: Math.min(token.right, base!.right) } : other)),
        raised,
        `$^{${power}}$`,
      );
    }
  }
  return tokens;
}

/** A digit that hangs below the letter before it, as in H₂O or x₁. */
function withSubscripts({ tokens, heightPx }: Line): Token[] {
  return tokens.map((token, index) => {
    const base = tokens[index - 1];
    if (!base || !/^[a-z)]\d$/i.test(base.text + token.text) || token.spaced) return token;
    const isLowered = token.top > base.top + 0.3 * heightOf(base) && token.bottom > base.bottom + 0.06 * heightPx;
    return isLowered && heightOf(token) < 0.7 * heightPx
      ? { ...token, text: '₀₁₂₃₄₅₆₇₈₉'[Number(token.text)]! }
      : token;
  });
}

/** Whether a token is the bar of one of these roots, mistaken for a line to write on. */
export function isBarOfRoot(token: Token, tokens: readonly Token[]): boolean {
  const isOver = (root: Token): boolean =>
    overlapX(token, root) > 0.7 * widthOf(token) && Math.abs(token.bottom - root.top) < 0.4 * heightOf(root);
  return token.text === '____' && tokens.some((other) => /^(√|\$\\sqrt)/.test(other.text) && isOver(other));
}

/** A line's tokens with the roots, powers and subscripts that the recogniser flattens or drops. */
export async function withFormulas(line: Line, pagePrint: readonly Blob[], ocr: Ocr): Promise<Token[]> {
  const print = centredIn(grow(line.rect, 1.5 * line.heightPx, 0.15 * line.heightPx), pagePrint).sort(byLeft);
  const rooted = { ...line, tokens: await withRoots(line, print, ocr) };
  return withSubscripts({ ...line, tokens: await withPowers(rooted, print, ocr) });
}
