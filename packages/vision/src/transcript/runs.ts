import { type Blob, forEachPixel } from '../layout/blobs.ts';
import type { Line, PageLayout, Token } from '../layout/index.ts';
import { splitWhere, sum } from '../layout/lists.ts';
import { centredIn, distanceBetween, grow, unite } from '../layout/rects.ts';
import { isBlank, isFraction } from '../layout/tokens.ts';
import { heightOf, type Rect, widthOf } from '../ocr/index.ts';

/** Tokens with no wide gap among them. */
interface Run extends Rect {
  tokens: Token[];
  text: string;
  /** Its letters, digits and fractions, and how many of them were read with confidence. */
  letters: number;
  sure: number;
}

interface Drawing extends Rect {
  /** A table or a frame, whose contents are text. */
  holdsText: boolean;
}

const WIDE_GAP = 1.3;
const SURE = 0.8;
const LABELLED = /^([A-E][.、,，]|\d{1,2}[.、](?!\d)|\(\d\)|[①-⑨]|\( \)).|^[A-E][.、]$/;
const ENDS_A_QUESTION = /\( \)|(\p{Script=Han}|____|[a-z]{2})[。？?.]$/u;
/** What the recogniser makes of a stray stroke. */
const STROKES = /^[1lIi|一丨丿卜人()\P{Letter}]+$/u;

function runOf(tokens: Token[]): Run {
  const letters = tokens.filter((token) => /[\p{Letter}\p{Number}]/u.test(token.text));
  const text = tokens.map((token) => token.text).join('');
  return {
    ...unite(tokens),
    tokens,
    text,
    letters: letters.length,
    sure: letters.filter((token) => token.probability > SURE).length,
  };
}

function runsOf({ tokens, heightPx }: Line): Run[] {
  return splitWhere(tokens, (run, next) => next.left - run.at(-1)!.right > WIDE_GAP * heightPx).map(runOf);
}

function isRectangle(blob: Blob, textHeightPx: number): boolean {
  const edgePx = 0.25 * textHeightPx + 0.02 * widthOf(blob);
  const [above, below] = [new Set<number>(), new Set<number>()];
  forEachPixel(blob, (x, y) => {
    if (y < blob.top + edgePx) above.add(x);
    if (y >= blob.bottom - edgePx) below.add(x);
  });
  return (
    Math.min(above.size, below.size) > 0.85 * widthOf(blob) &&
    blob.pixels.length < 0.35 * widthOf(blob) * heightOf(blob)
  );
}

function findDrawings({ ink, textHeightPx }: PageLayout, runs: readonly Run[]): Drawing[] {
  const inText = new Set(runs.flatMap(({ tokens }) => tokens.filter(isFraction).flatMap((token) => token.blobs)));
  const isNumberLine = (blob: Blob): boolean =>
    centredIn({ ...blob, bottom: blob.bottom + textHeightPx }, runs).filter((run) => /^-?[\da-z]$/i.test(run.text))
      .length > 2;
  const drawings = ink.print.flatMap((blob): Drawing[] => {
    const [width, height] = [widthOf(blob) / textHeightPx, heightOf(blob) / textHeightPx];
    if (width > 2.5 && height > 1.1 && isRectangle(blob, textHeightPx)) return [{ ...unite([blob]), holdsText: true }];
    const isDrawn = (height > 2 && width > 1.5 && !inText.has(blob)) || (width > 6 && height < 2 && isNumberLine(blob));
    // A border or a shadow along two sides of the page spans its text without being a picture.
    const holdsText = isDrawn && centredIn(blob, runs).filter((run) => run.sure >= 10).length > 1;
    return isDrawn ? [{ ...unite([blob]), holdsText }] : [];
  });
  // A small frame beside a picture is a speech bubble or a caption, and belongs to the picture.
  const isBubble = (frame: Drawing): boolean =>
    heightOf(frame) < 3 * textHeightPx &&
    drawings.some((other) => !other.holdsText && distanceBetween(frame, other) < 1.5 * textHeightPx);
  return drawings.map((drawing) => ({ ...drawing, holdsText: drawing.holdsText && !isBubble(drawing) }));
}

function isText(run: Run, beside: readonly Run[], drawings: readonly Drawing[], textHeightPx: number): boolean {
  const isLegible =
    run.sure >= 0.4 * run.letters || sum(run.tokens, (token) => token.probability) > 0.66 * run.tokens.length;
  if (!isLegible) return false;
  const near = drawings.filter((drawing) => distanceBetween(drawing, run) < textHeightPx);
  const around = near.filter((drawing) => centredIn(drawing, [run]).length > 0);
  if (around.some((drawing) => !drawing.holdsText)) return run.sure >= 10 || (LABELLED.test(run.text) && run.sure > 1);
  if (LABELLED.test(run.text) || ENDS_A_QUESTION.test(run.text)) return true;
  if (near.length && !around.length)
    return run.sure >= 6 || /\p{Script=Han}.*\p{Script=Han}.*\p{Script=Han}|\d.*=/u.test(run.text);
  if (run.tokens.some(isBlank)) return run.sure === run.letters || !/^[\p{Punctuation}\p{Symbol}1lI]+$/u.test(run.text);
  if (run.letters > 2 || run.tokens.some(isFraction) || /\p{Script=Han}{2}/u.test(run.text)) return true;
  // One or two characters on their own are a speck, unless they are plain to read or stand in a row of their like.
  const hasCompany =
    beside.filter((other) => other !== run && /\d|\( \)|[□○]/.test(other.text) && other.letters < 5).length > 1;
  if (run.letters === 0) return /^[=+×÷]$/.test(run.text) && hasCompany;
  return run.sure === run.letters && (hasCompany || /[2-9]/.test(run.text) || !STROKES.test(run.text));
}

/**
 * Loose parts of a picture are read as doubtful characters and blanks, which bridge the gap to the sentence beside it.
 * Near a picture, such a stretch goes, and so do the blanks that touch it.
 */
function withoutScraps({ tokens, heightPx }: Line, pictures: readonly Rect[]): Token[] {
  const parts = splitWhere(
    tokens,
    (part, next) => isBlank(next) || isBlank(part.at(-1)) || next.left - part.at(-1)!.right > 0.6 * heightPx,
  ).map(runOf);
  const isScrap = parts.map(
    (part) =>
      part.sure < 0.3 * part.letters && pictures.some((picture) => distanceBetween(picture, part) < 3 * heightPx),
  );
  const isStroke = (part: Run, at: number): boolean =>
    /^(____|□|○)$/.test(part.text) &&
    (isScrap[at - 1] || isScrap[at + 1] || pictures.some((picture) => centredIn(picture, [part]).length > 0));
  return parts.flatMap((part, at) => (isScrap[at] || isStroke(part, at) ? [] : part.tokens));
}

/** Specks after the end of a line are read as more punctuation. */
function withoutTrailingSpecks({ tokens }: Run): Token[] {
  const isSpeck = (token: Token): boolean => token.probability < SURE && /^[.,·'`:：，。“‘![\]「」|]$/.test(token.text);
  const last = tokens.findLastIndex((token) => !isSpeck(token));
  return tokens.slice(0, /^[.,，。：]$/.test(tokens[last + 1]?.text ?? '') ? last + 2 : last + 1);
}

/** The page's lines without what was read in drawings, specks and the remains of handwriting. */
export function textLinesOf(layout: PageLayout): Line[] {
  const drawings = findDrawings(layout, layout.lines.flatMap(runsOf));
  const pictures = drawings
    .filter((drawing) => !drawing.holdsText)
    .map((picture) => grow(picture, 0, layout.textHeightPx / 2));
  return layout.lines.flatMap((line) => {
    const runs = runsOf({ ...line, tokens: withoutScraps(line, pictures) });
    const tokens = runs
      .filter((run) => isText(run, runs, drawings, layout.textHeightPx))
      .flatMap(withoutTrailingSpecks);
    return tokens.length ? [{ ...line, tokens, rect: unite(tokens) }] : [];
  });
}
