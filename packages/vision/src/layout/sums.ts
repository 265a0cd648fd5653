import { overlapX } from './rects.ts';
import { isBlank, isFraction } from './tokens.ts';
import { BLANKS, type Token } from './types.ts';

const UNIT = '元角分时秒小钟千厘毫米克吨升平立方公顷斤里万亿年月日天周°kcdmglLths²³';
const SUM = new RegExp(`[-+×÷\\d(□xyXY[][-+×÷=≈<>:：/%.…·()[\\]□\\dxyXY${UNIT}]+`, 'g');
const ASKS = new RegExp(
  `[\\d)xy%${UNIT}][-+×÷:：].|\\dx\\d|[^□]□[\\d(]|[-+×÷=<>].*□|□.*[-+×÷=<>]|[xy%]=|≈|^[-+×÷][\\d.]+=$`,
  'i',
);
/** What an equals sign or an answer leaves in the print when a pen runs over it. */
const CRUMBS = /(?<=[\d)□=\p{L}])[-:：/.…·(<>[]+$|(?<=\d[+×÷]\d+):.*$|(?<=^[\d.]+[-+×÷][\d.]+)[-/]?[□a-wz]$/u;
const SURE = 0.85;

/** Some tokens as one character each: a fraction is a digit, and a blank a box. */
export function shapeOf(tokens: readonly Token[]): string {
  return tokens.map((token) => (isFraction(token) ? '1' : isBlank(token) ? '□' : token.text[0])).join('');
}

/** What is left of a ring beside it, or a speck that is no decimal point. */
function isSpeck(token: Token, index: number, tokens: readonly Token[]): boolean {
  const [before, after] = [tokens[index - 1], tokens[index + 1]];
  const ring = token.text === '(' ? after : token.text === ')' ? before : undefined;
  if (ring?.text === BLANKS.ring) return overlapX(ring, token) > -3;
  return (
    /^['"`‘’“”*]$/.test(token.text) ||
    (token.text === '.' && /^[-+×÷=]$/.test(before?.text ?? '') !== /^[-+×÷=]$/.test(after?.text ?? ''))
  );
}

/**
 * The sum or equation that some tokens spell, if they spell one. It is without the crumbs of handwriting at its
 * ends, and without the answer after a plain sum's equals sign, since a neat answer passes for print.
 */
export function sumIn(all: readonly Token[]): Token[] | undefined {
  const tokens = all.filter((token, index) => !isSpeck(token, index, all));
  const shape = shapeOf(tokens);
  const [match] = [...shape.matchAll(SUM)].sort((a, b) => b[0].length - a[0].length);
  if (!match) return undefined;
  const plain = /^\(*[\d.]+%?(?:\)*[-+×÷]\(*[\d.]+%?)+\)*[=≈](?!.*(?:□|[xy]|\d[-+×÷]\d|\p{Script=Han}{2}))/u.exec(
    shape.slice(match.index),
  );
  const core = plain?.[0] ?? match[0].replace(tokens.some(isFraction) ? /[:.·]+$/ : CRUMBS, '');
  const [start, end] = [match.index, match.index + core.length];
  const rest = [...tokens.slice(0, start), ...(plain ? [] : tokens.slice(end))];
  const isWord = ({ text, probability }: Token): boolean =>
    probability > SURE && /^[\p{Script=Han}a-z\d$]/iu.test(text);
  if (shape.replace(match[0], '').includes('□') || rest.some(isWord) || !ASKS.test(core)) return undefined;
  return tokens.slice(start, end);
}
