import { STRUCK } from '../../packages/vision/src/read/writing/alphabet.ts';
import { arc, outline, type Point, path } from '../synth/geometry.ts';
import { scribble, strike } from '../synth/marks.ts';
import { type Random, times } from '../synth/random.ts';
import { around, ruled, specks } from './clutter.ts';
import { MIDDLE_PX } from './slate.ts';
import {
  algebra,
  decimal,
  digits,
  expression,
  fraction,
  hanzi,
  numberAnswer,
  opening,
  unit,
  wholeNumber,
  wholeSum,
  words,
} from './texts.ts';
import { type Desk, write } from './writers.ts';

const LEFT_PX = 60;

type Scene = (desk: Desk) => void;

function print({ slate, press, random }: Desk, text: string, x: number): number {
  return write(slate, press, text, [x, MIDDLE_PX], random);
}

function handwrite({ slate, pen, random }: Desk, text: string, x: number): number {
  return write(slate, pen, text, [x, MIDDLE_PX + random.jitter(3)], random);
}

/** Prints a sign at the start of the crop, which often catches the edge of the character before it. */
function printFirst(desk: Desk, sign: string): number {
  const { slate, press, random } = desk;
  const right = print(desk, sign, LEFT_PX);
  const [neighbour, widths] = sign === '(' ? [hanzi(random), 1.4] : [digits(random, 1), 0.7];
  const x = slate.inked.left - widths * press.heightPx - random.between(2, 8);
  if (random.chance(0.4)) around(desk, () => print(desk, neighbour, x));
  return right;
}

function crossedOut(desk: Desk, left: number, text: string): number {
  const { slate, hand, pen, random } = desk;
  const labels = [...slate.labels];
  const right = Math.max(handwrite(desk, text, left), left + pen.heightPx * 0.6);
  const height = pen.heightPx * (text.includes('{') ? 2.2 : 1);
  const box = { x: left, y: MIDDLE_PX - height / 2, width: right - left, height };
  if (random.chance(0.45)) scribble(hand, box);
  else times(text.length === 1 ? 3 : random.integer(1, 2), () => strike(hand, box));
  slate.labels = [...labels, { symbol: STRUCK, track: 'line', x: (left + right) / 2 }];
  return right + random.between(2, 18);
}

/** What stands before an answer. Pupils often write over a printed equals sign. */
function lead(desk: Desk): number {
  const { random } = desk;
  return random.weighted<() => number>([
    [40, () => LEFT_PX],
    [
      4,
      () =>
        handwrite(desk, '=', print(desk, digits(random, random.integer(1, 2)), LEFT_PX) + random.between(-12, 8)) +
        random.between(-8, 8),
    ],
    [27, () => printFirst(desk, random.chance(0.05) ? '≈' : '=') + random.between(-14, 18)],
    [28, () => handwrite(desk, random.chance(0.07) ? '≈' : '=', LEFT_PX) + random.between(-9, 7)],
    [
      7,
      () =>
        handwrite(desk, `${random.pick(['', '', '', '解:'])}${random.pick('xxxxxxXXyyamn')}=`, LEFT_PX) +
        random.between(-4, 8),
    ],
  ])();
}

function answer(desk: Desk, make: (random: Random) => string): void {
  const { random } = desk;
  let x = lead(desk);
  if (random.chance(0.05)) {
    x = crossedOut(desk, x, make === fraction ? fraction(random) : digits(random, random.integer(1, 3)));
    if (random.chance(0.3)) return;
  }
  x = handwrite(desk, make(random), x);
  if (random.chance(0.07)) handwrite(desk, random.chance(0.6) ? `(${unit(random)})` : unit(random), x);
}

/** Two lines of working have no bar between them and are no fraction: the lower one is read. */
function twoLines({ slate, pen, random }: Desk): void {
  const spread = pen.heightPx * random.between(0.55, 0.85);
  const upper = random.pick(['=', '']) + (random.chance(0.5) ? expression(random, 0) : wholeNumber(random));
  write(slate, pen, upper, [LEFT_PX + random.jitter(8), MIDDLE_PX - spread], random);
  slate.labels = [];
  write(slate, pen, `=${wholeNumber(random)}`, [LEFT_PX, MIDDLE_PX + spread], random);
}

function bracketed(desk: Desk, text: string): void {
  const { slate, random } = desk;
  const room = random.pick([16, 26, 50]);
  const start = random.chance(0.9) ? printFirst(desk, '(') + random.between(-7, room) : LEFT_PX;
  const end = handwrite(desk, text, start);
  if (random.chance(0.1)) return;
  print(desk, ')', end + random.between(-10, room));
  const next = random.pick([hanzi(random), '。']);
  if (random.chance(0.5)) around(desk, () => print(desk, next, slate.inked.right + random.between(1, 7)));
}

function framed(desk: Desk, text: string, shape: 'ring' | 'box'): void {
  const { slate, random } = desk;
  handwrite(desk, text, LEFT_PX);
  const { left, top, right, bottom } = slate.inked;
  const [x, y]: Point = [(left + right) / 2 + random.jitter(2.5), (top + bottom) / 2 + random.jitter(2.5)];
  const half = Math.max(bottom - top, text.length > 1 ? 0 : right - left, 20) * random.between(0.55, 0.95);
  const reach = Math.max(half, (right - left) / 2 + random.between(0, 12));
  const box = { x: x - reach, y: y - half, width: 2 * reach, height: 2 * half };
  const draw = (): void => ruled(desk, shape === 'ring' ? arc([x, y], half) : outline(box));
  if (random.chance(0.65)) draw();
  else around(desk, draw);
}

function sign(desk: Desk): void {
  const { random } = desk;
  const text = random.pick('<<<>>>==++--×÷');
  if (random.chance(0.4)) handwrite(desk, text, LEFT_PX);
  else framed(desk, text, random.chance(0.75) ? 'ring' : 'box');
}

function choice(desk: Desk): void {
  const { random } = desk;
  const several = [...'ABCD'].filter(() => random.chance(0.6)).join('') || 'E';
  const letter = random.pick('AAABBBBCCCDDDEFFGTT') + random.pick(['', '', '', '', '', '.']);
  inBlank(
    desk,
    random.weighted([
      [10, several],
      [60, letter],
      [22, random.pick('√√√××')],
      [8, random.pick('①②③④①②③④⑤⑥⑦⑧')],
    ]),
  );
}

/** A blank's answer is seen once alone and once with its brackets. */
function inBlank(desk: Desk, text: string): void {
  if (desk.random.chance(0.45)) bracketed(desk, text);
  else handwrite(desk, text, LEFT_PX);
}

/** The pupil's own rule, freehand, over or under all that is written. */
function ruleOff({ slate, pen, random }: Desk, side: 'top' | 'bottom'): void {
  const { left, right, [side]: edge } = slate.inked;
  const y = edge + (side === 'top' ? -1 : 1) * random.between(-3, 7);
  const reach = random.pick([20, 30, 70]);
  pen.rule(
    [left - random.between(-4, 0.7 * reach), y + random.jitter(3)],
    [right + random.between(-4, reach), y + random.jitter(3)],
  );
}

/** A row of column work (竖式): digits set apart, beside a rule, with small carries that are no part of the number. */
function columnRow(desk: Desk): void {
  const { slate, hand, pen, random } = desk;
  const sign = random.pick(['', '', '', '', '×', '×', '+', '-']);
  const gapPx = pen.heightPx * random.between(0, 0.6);
  let x = sign ? handwrite(desk, sign, LEFT_PX) + random.between(0, 30) : LEFT_PX;
  const gaps: number[] = [];
  for (const digit of random.chance(0.88) ? wholeNumber(random) : decimal(random)) {
    gaps.push(x - gapPx / 2);
    x = handwrite(desk, digit, digit === '.' ? x - gapPx / 2 : x) + gapPx * random.between(0.5, 1.3);
  }
  const foot = slate.inked.bottom + random.between(0, 5);
  for (const gap of sign ? gaps.filter(() => random.chance(0.35)) : [])
    hand.write(random.pick('11123456'), [gap - 4, foot], hand.style.sizePx * random.between(0.25, 0.42));
  const { left, top, right } = slate.inked;
  if (!sign && random.chance(0.45)) ruleOff(desk, 'top');
  // Under a printed rule the digits hang from it, and a 1 then looks like a 7.
  else if (!sign && random.chance(0.5))
    ruled(desk, path(left - 20, top + random.between(0, 4), right + 20, top + random.between(0, 4)));
  if (random.chance(sign ? 0.7 : 0.25)) ruleOff(desk, 'bottom');
}

/** The divisor and the dividend of a long division, whose bracket is read as `)`. */
function divisionRow(desk: Desk): void {
  const { slate, hand, pen, random } = desk;
  const x = handwrite(desk, digits(random, random.integer(1, 2)), LEFT_PX) + random.between(3, 10);
  slate.labels.push({ symbol: ')', track: 'line', x });
  const right = handwrite(desk, [...digits(random, random.integer(2, 4))].join(random.pick(['', ' '])), x + 8);
  const [top, foot] = [slate.inked.top - random.between(0, 5), slate.inked.bottom + random.between(-4, 6)];
  hand.sketch(path(x + 3, top, x + 2, (top + foot) / 2 + 4, x - random.between(1, 10), foot));
  if (random.chance(0.8)) pen.rule([x + 3, top], [right + random.between(0, 20), top + random.jitter(3)]);
}

export const SCENES: readonly (readonly [weight: number, Scene])[] = [
  [40, (desk) => answer(desk, numberAnswer)],
  [17, (desk) => answer(desk, fraction)],
  [2, (desk) => bracketed(desk, fraction(desk.random))],
  [9, (desk) => bracketed(desk, digits(desk.random, desk.random.pick([1, 1, 2, 2, 3, 4])))],
  [3, (desk) => framed(desk, digits(desk.random, desk.random.integer(1, 3)), 'box')],
  [1, twoLines],
  [5, sign],
  [10, choice],
  [3, (desk) => handwrite(desk, desk.random.pick(['', '=']) + algebra(desk.random), LEFT_PX)],
  [10, (desk) => handwrite(desk, opening(desk.random) + expression(desk.random, 0), LEFT_PX)],
  [3, (desk) => handwrite(desk, wholeSum(desk.random), LEFT_PX)],
  [3.5, (desk) => handwrite(desk, desk.random.pick(['', '=']) + expression(desk.random, 0.7), LEFT_PX)],
  [7, (desk) => inBlank(desk, words(desk.random))],
  [1, (desk) => handwrite(desk, words(desk.random) + desk.random.pick([':', wholeNumber(desk.random)]), LEFT_PX)],
  [11, columnRow],
  [2, divisionRow],
  [1, (desk) => crossedOut(desk, lead(desk), desk.random.pick([wholeNumber(desk.random), expression(desk.random, 0)]))],
  [1, (desk) => specks(desk, [LEFT_PX + 30, MIDDLE_PX], [desk.random.between(8, 30), 14])],
  [1.5, (desk) => print(desk, expression(desk.random, 0.1) + desk.random.pick(['', '=']), LEFT_PX)],
];
