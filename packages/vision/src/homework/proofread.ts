import { likeliestSymbols, STACKED } from '../handwriting/decode.ts';
import { secondOpinion } from '../handwriting/second-opinion.ts';
import type { Cell } from '../layout/cells.ts';
import { splitWhere } from '../layout/lists.ts';
import { centreX, grow, overlapX, overlapY, unite } from '../layout/rects.ts';
import { fractionText, isBlank, isFraction, joinTokens } from '../layout/tokens.ts';
import type { Token } from '../layout/types.ts';
import { type Candidate, heightOf, type Rect, type Region, widthOf } from '../ocr/index.ts';
import type { Desk } from './desk.ts';

const AGREED = 0.95;
const DISPUTED = 0.4;
const TERM = String.raw`\(*(?:(?:\d+(?:\.\d+)?|\d*\$\\frac\{\d+\}\{\d+\}\$)[x%]?|x)\)*`;
const EXPRESSION = new RegExp(`^${TERM}(?:(?:[-+×÷=]|(?=\\())${TERM})*$`);

/** Tokens of a sum that run from one blank or equals sign to the next. */
interface Stretch {
  tokens: Token[];
  before: Token | undefined;
  after: Token | undefined;
  heightPx: number;
}

function joined(parts: readonly Candidate[]): Candidate {
  return {
    text: parts.map(({ text }) => text).join(''),
    probability: Math.min(...parts.map((part) => part.probability)),
  };
}

/** Where a stretch may really extend to, if other ink stands in it or hard against it. */
function disturbedExtent({ tokens, before, after, heightPx }: Stretch, { looseNear }: Desk): Rect | undefined {
  const reachOf = (end: Token): number => (/[-+×÷=(]/.test(end.text) ? 1.2 : 0.45) * heightPx;
  const intrudersAt = (rect: Rect, leftPx: number, rightPx: number): Rect[] => {
    const reach = { ...rect, left: before?.right ?? rect.left - leftPx, right: after?.left ?? rect.right + rightPx };
    return looseNear(reach).filter(
      (blob) =>
        Math.max(widthOf(blob), heightOf(blob)) > 0.4 * heightPx &&
        overlapY(blob, rect) > 0.25 * Math.min(heightPx, heightOf(blob)) &&
        overlapX(blob, reach) > 0.15 * heightPx,
    );
  };
  const rect = unite(tokens);
  const isInLine = (blob: Rect): boolean =>
    overlapY(blob, rect) > 0.85 * heightOf(blob) && widthOf(blob) < 2 * heightPx;
  const intruders = intrudersAt(rect, reachOf(tokens[0]!), reachOf(tokens.at(-1)!));
  const hasLostPoint = tokens.some((token, index) => {
    const gap = {
      left: token.right,
      right: tokens[index + 1]?.left ?? 0,
      top: token.bottom - 0.3 * heightPx,
      bottom: token.bottom + 1,
    };
    return (
      /^\d\d$/.test(token.text + tokens[index + 1]?.text) && widthOf(gap) > 0.2 * heightPx && looseNear(gap).length > 0
    );
  });
  if (intruders.length === 0 && !hasLostPoint) return undefined;
  let extent = unite([rect, ...intruders.filter(isInLine)]);
  for (let digit = 0; digit < 3; digit++)
    extent = unite([extent, ...intrudersAt(extent, 0.5 * heightPx, 0).filter(isInLine)]);
  const { left, right } = grow(extent, 0.15 * heightPx);
  return { ...rect, left: before ? before.right + 2 : left, right: after ? after.left - 2 : right };
}

/** Which of the page's readings to believe over the print layer's, which differs from both. */
function settle(printed: Candidate, readings: readonly Candidate[], { before, after }: Stretch): Candidate {
  const isWhole = (text: string): boolean =>
    EXPRESSION.test(
      text.replace(isBlank(before) ? /^[-+×÷]/ : /^/, '').replace(isBlank(after) ? /[-+×÷]$/ : /$/, ''),
    ) &&
    (isBlank(before) || isBlank(after) || text.split('(').length === text.split(')').length);
  const rivals = readings.filter(({ text, probability }) => isWhole(text) && probability > 0);
  if (rivals.length === 2 && rivals[0]!.text === rivals[1]!.text) return { text: rivals[0]!.text, probability: AGREED };
  const rival = rivals.find(({ probability }) => probability > (isWhole(printed.text) ? 0.75 : 0.6));
  if (!rival) return printed;
  const isFuller = rival.probability > 0.9 && rival.text.length > printed.text.length;
  return !isWhole(printed.text) || printed.probability < 0.8 || isFuller
    ? rival
    : { ...printed, probability: DISPUTED };
}

async function proofreadStretch(stretch: Stretch, desk: Desk): Promise<Candidate> {
  const { tokens, before, after, heightPx } = stretch;
  const hasEquals = tokens.some(({ text }) => text === '=');
  const isStacked = tokens.some(isFraction);
  // Without a printed equals sign, the pupil's own shows where the question ends.
  const runsOn = !after && !isBlank(before) && before?.text !== '=' && !hasEquals && !isStacked;
  const tidy = ({ text, probability }: Candidate): Candidate => ({
    text: text
      .replaceAll('X', 'x')
      .replace(STACKED, (_, above, below) => fractionText(above, below))
      .replace(/(?<=\d)x(?=\d)/g, '×'),
    probability,
  });
  const upToEquals = (parts: readonly Candidate[]): Candidate => {
    const end = hasEquals ? -1 : parts.findIndex(({ text }) => text === '=');
    const reading = tidy(joined(end < 0 ? parts : parts.slice(0, end)));
    return runsOn && end < 0 ? { ...reading, probability: 0 } : reading;
  };
  const printed = tidy(joined(tokens));
  const extent = /\d/.test(printed.text) && !/\p{Script=Han}/u.test(printed.text) && disturbedExtent(stretch, desk);
  if (!extent) return printed;

  const [first, last] = [tokens[0]!, tokens.at(-1)!];
  const region: Region = {
    ...grow(extent, 0, (isStacked ? 0.03 : 0.17) * heightOf(extent)),
    right: extent.right + (runsOn ? 2.5 * heightPx : 0),
    slope: (last.axis - first.axis) / Math.max(1, centreX(last) - centreX(first)),
  };
  const { readers, layout } = desk;
  const seen = upToEquals(likeliestSymbols(await readers.symbols.read(layout.ink.page, region, isStacked ? 1.25 : 1)));
  const confirmed = { ...printed, probability: Math.max(printed.probability, AGREED) };
  if (seen.text === printed.text && !runsOn) return confirmed;
  const [opinion] = isStacked ? [] : await secondOpinion(readers.ocr, layout.ink.page, region);
  const other = upToEquals([...(opinion?.text ?? '')].map((text) => ({ text, probability: opinion!.probability })));

  // The last digit is the one that a handwritten equals sign hides.
  const longer = [seen, other].find(({ text }) => runsOn && text.slice(0, -1) === printed.text && /\d$/.test(text));
  if (longer) return { text: longer.text, probability: seen.text === other.text ? AGREED : 0.8 * longer.probability };
  if (seen.text === printed.text) return confirmed;
  return other.text === printed.text ? printed : settle(printed, [seen, other], stretch);
}

/**
 * The text of a sum. Where a pen came near, part of the print may have gone into the handwriting layer, and
 * 309×12 read as 309×1 would make a right answer wrong. Such stretches are read again from the page itself.
 */
export async function proofread(cell: Cell, desk: Desk): Promise<Candidate> {
  const isEquation = /[xy]|[-+×÷]=./i.test(cell.text.replace(/\dx\d/g, ''));
  const standsAlone = (token: Token): boolean => isBlank(token) || (/[=≈]/.test(token.text) && !isEquation);
  const runs = splitWhere(cell.tokens, (run, next) => standsAlone(run[0]!) || standsAlone(next));
  const read: Token[] = [];
  for (const [index, tokens] of runs.entries()) {
    const before = (runs[index - 1] ?? cell.numbering?.tokens)?.at(-1);
    const stretch = { tokens, before, after: runs[index + 1]?.[0], heightPx: cell.line.heightPx };
    read.push({ ...tokens[0]!, spaced: false, ...(await proofreadStretch(stretch, desk)) });
  }
  const text = joinTokens(read);
  const lacksFirstNumber = /^[-+×÷][\d.]+=$/.test(text);
  return { text, probability: lacksFirstNumber ? 0 : joined(read).probability };
}
