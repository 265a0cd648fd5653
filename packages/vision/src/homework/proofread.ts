import { likeliestSymbols, STACKED } from '../handwriting/decode.ts';
import { secondOpinion } from '../handwriting/second-opinion.ts';
import type { Cell } from '../layout/cells.ts';
import { splitWhere } from '../layout/lists.ts';
import { centreX, grow, overlapX, overlapY, unite } from '../layout/rects.ts';
import { fractionText, isBlank, isFraction, joinTokens } from '../layout/tokens.ts';
import type { Token } from '../layout/types.ts';
import { type Candidate, heightOf, type Rect, widthOf } from '../ocr/index.ts';
import type { Desk } from './desk.ts';

const AGREED = 0.95;
const DISPUTED = 0.4;
const TERM = String.raw`\(*(?:(?:\d+(?:\.\d+)?|\d*\$\\frac\{\d+\}\{\d+\}\$)[x%]?|x)\)*`;
const EXPRESSION = new RegExp(`^${TERM}(?:(?:[-+×÷=]|(?=\\())${TERM})*$`);

/** Where a stretch of print may really extend to, if other ink stands in it or hard against it. */
function disturbedExtent(tokens: readonly Token[], cell: Cell, { looseNear }: Desk): Rect | undefined {
  const { heightPx } = cell.line;
  const rect = unite(tokens);
  const before = cell.tokens[cell.tokens.indexOf(tokens[0]!) - 1] ?? cell.numbering?.tokens.at(-1);
  const after = cell.tokens[cell.tokens.indexOf(tokens.at(-1)!) + 1];
  const reachOf = (end: Token): number => (/[-+×÷=]/.test(end.text) ? 1.2 : 0.45) * heightPx;
  const reach = {
    ...rect,
    left: before?.right ?? rect.left - reachOf(tokens[0]!),
    right: after?.left ?? rect.right + reachOf(tokens.at(-1)!),
  };
  const intruders = looseNear(reach).filter(
    (blob) =>
      Math.max(widthOf(blob), heightOf(blob)) > 0.4 * heightPx &&
      overlapY(blob, rect) > 0.25 * Math.min(heightPx, heightOf(blob)) &&
      overlapX(blob, reach) > 0.15 * heightPx,
  );
  if (intruders.length === 0) return undefined;
  const inLine = intruders.filter(
    (blob) => overlapY(blob, rect) > 0.85 * heightOf(blob) && widthOf(blob) < 2 * heightPx,
  );
  const { left, right } = grow(unite([rect, ...inLine]), 0.15 * heightPx);
  return { ...rect, left: before ? reach.left + 2 : left, right: after ? reach.right - 2 : right };
}

async function proofreadStretch(tokens: readonly Token[], cell: Cell, desk: Desk): Promise<Candidate> {
  const printed = {
    text: tokens
      .map(({ text }) => text)
      .join('')
      .replaceAll('X', 'x'),
    probability: Math.min(...tokens.map((token) => token.probability)),
  };
  const extent =
    /\d/.test(printed.text) && !/\p{Script=Han}/u.test(printed.text) && disturbedExtent(tokens, cell, desk);
  if (!extent) return printed;

  const [first, last] = [tokens[0]!, tokens.at(-1)!];
  const slope = (last.axis - first.axis) / Math.max(1, centreX(last) - centreX(first));
  const isStacked = tokens.some(isFraction);
  const region = { ...grow(extent, 0, (isStacked ? 0.03 : 0.17) * heightOf(extent)), slope };
  // Without a printed equals sign, the pupil's own shows where the question ends.
  const runsOn = tokens.length === cell.tokens.length && !printed.text.includes('=') && !isStacked;
  if (runsOn) region.right += 2.5 * cell.line.heightPx;
  const tidy = (text: string): string =>
    text
      .replace(printed.text.includes('=') ? /$^/ : /=.*/, '')
      .replace(STACKED, (_, above, below) => fractionText(above, below))
      .replace(/(?<=\d)x(?=\d)/g, '×');

  const { page } = desk.layout.ink;
  const symbols = likeliestSymbols(await desk.readers.symbols.read(page, region, isStacked ? 1.25 : 1));
  const seen = tidy(symbols.map(({ text }) => text).join(''));
  const confirmed = { text: seen, probability: Math.max(printed.probability, AGREED) };
  if (seen === tidy(printed.text) && !runsOn) return confirmed;
  const second = isStacked ? undefined : (await secondOpinion(desk.readers.ocr, page, region))[0];
  const other = tidy(second?.text ?? '');
  // The last digit is the one that a handwritten equals sign hides.
  const longer = [seen, other].filter((text) => runsOn && text.slice(0, -1) === printed.text && EXPRESSION.test(text));
  if (longer.length > 0) return { text: longer[0]!, probability: seen === other ? AGREED : DISPUTED };
  if (seen === tidy(printed.text)) return confirmed;
  if (other === tidy(printed.text)) return printed;

  const endsWell = (text: string): boolean => !runsOn || text.includes('=');
  const own = runsOn
    ? symbols.slice(
        0,
        symbols.findIndex(({ text }) => text === '='),
      )
    : symbols;
  const rivals = [
    {
      text: seen,
      probability: endsWell(symbols.map(({ text }) => text).join(''))
        ? Math.min(...own.map((symbol) => symbol.probability))
        : 0,
    },
    { text: other, probability: second && endsWell(second.text) ? second.probability : 0 },
  ].filter(({ text, probability }) => EXPRESSION.test(text) && probability > 0);
  if (rivals.length === 2 && seen === other) return { text: seen, probability: AGREED };
  const rival = rivals.find(({ probability }) => probability > 0.75);
  if (!rival) return printed;
  const wasDamaged =
    !EXPRESSION.test(printed.text) ||
    printed.probability < 0.8 ||
    (rival.probability > 0.9 && rival.text.length > printed.text.length);
  return wasDamaged && !/^[-+×÷]|[-+×÷]$/.test(tokens.length === cell.tokens.length ? '' : printed.text)
    ? rival
    : { ...printed, probability: DISPUTED };
}

/**
 * The text of a sum. Where a pen came near, part of the print may have gone into the handwriting layer, and
 * 309×12 read as 309×1 would make a right answer wrong. Such stretches are read again from the page itself.
 */
export async function proofread(cell: Cell, desk: Desk): Promise<Candidate> {
  const isEquation = /[xy]/i.test(cell.text.replace(/\dx\d/g, ''));
  const standsAlone = (token: Token): boolean => isBlank(token) || (!isEquation && /[=≈]/.test(token.text));
  const stretches: Token[] = [];
  for (const tokens of splitWhere(cell.tokens, (run, next) => standsAlone(run[0]!) || standsAlone(next))) {
    stretches.push({ ...tokens[0]!, spaced: false, ...(await proofreadStretch(tokens, cell, desk)) });
  }
  return { text: joinTokens(stretches), probability: Math.min(...stretches.map((stretch) => stretch.probability)) };
}
