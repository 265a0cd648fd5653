import { STRUCK } from '../../packages/vision/src/handwriting/symbol-strip.ts';
import { arc, outline, type Point, resample, type Stroke } from '../synth/geometry.ts';
import type { Hand } from '../synth/hand.ts';
import { scribble, strike } from '../synth/marks.ts';
import { type Random, times } from '../synth/random.ts';
import { SLATE_HEIGHT_PX, type Slate } from './slate.ts';
import { digits, expression, fraction, numberAnswer, opening, unit, wholeNumber, words } from './texts.ts';
import { type Writer, write } from './writers.ts';

export const MIDDLE_PX = SLATE_HEIGHT_PX / 2 + 10;
const LEFT_PX = 60;

export interface Desk {
  random: Random;
  slate: Slate;
  hand: Hand;
  pen: Writer;
  press: Writer;
}

type Scene = (desk: Desk) => void;

function print({ slate, press, random }: Desk, text: string, x: number): number {
  return write(slate, press, text, [x, MIDDLE_PX], random);
}

function handwrite({ slate, pen, random }: Desk, text: string, x: number): number {
  return write(slate, pen, text, [x, MIDDLE_PX + random.jitter(3)], random);
}

/** Draws without widening the crop. */
function around({ slate }: Desk, draw: () => void): void {
  const [inked, labels] = [{ ...slate.inked }, [...slate.labels]];
  draw();
  Object.assign(slate, { inked, labels });
}

/** A printed line, whole or in the pieces that separating print from handwriting leaves of it. */
function ruled({ slate, random }: Desk, stroke: Stroke): void {
  const [survives, least] = [random.wave(random.between(8, 40)), random.pick([-2, -2, 0, 0.5])];
  const [radiusPx, pressure] = [random.between(0.5, 1.4), random.between(0.4, 1)];
  const points = resample(stroke, 3);
  for (let i = 1; i < points.length; i++) {
    if (survives(i) > least) slate.segment(points[i - 1]!, points[i]!, radiusPx, pressure);
  }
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
      7,
      () =>
        handwrite(desk, '=', print(desk, digits(random, random.integer(1, 2)), LEFT_PX) + random.between(-12, 8)) +
        random.between(-8, 8),
    ],
    [27, () => print(desk, random.chance(0.05) ? '≈' : '=', LEFT_PX) + random.between(-16, 14)],
    [22, () => handwrite(desk, random.chance(0.07) ? '≈' : '=', LEFT_PX) + random.between(-6, 8)],
    [6, () => handwrite(desk, `${random.pick('xxxxXy')}=`, LEFT_PX) + random.between(-4, 8)],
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
  if (random.chance(0.04)) handwrite(desk, random.chance(0.6) ? `(${unit(random)})` : unit(random), x);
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
  const { random } = desk;
  const start = random.chance(0.8) ? print(desk, '(', LEFT_PX) + random.between(-8, 26) : LEFT_PX;
  const end = handwrite(desk, text, start);
  if (random.chance(0.8)) print(desk, ')', end + random.between(-8, 26));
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
  const text = random.chance(0.15) ? several : random.pick('AAABBBCCCDDDEF√√√××');
  if (random.chance(0.4)) bracketed(desk, text);
  else handwrite(desk, text, LEFT_PX);
}

function printed(desk: Desk): void {
  const { random } = desk;
  const text = random.weighted<() => string>([
    [5, () => expression(random, 0) + random.pick(['', '='])],
    [5, () => expression(random, 0.75) + random.pick(['', '', '='])],
    [1, () => wholeNumber(random) + unit(random) + random.pick(['', '=', '+', '-', '=(', '<', '>'])],
    [1, () => random.pick(['', `${digits(random, 1)}.`, `${random.pick('ABCD')}.`, ')']) + words(random)],
    [1, () => numberAnswer(random).replace(/…+/, '÷')],
  ])();
  print(desk, text, LEFT_PX);
  if (!random.chance(0.3)) return;
  // Working and notes run into the print.
  const { left, top, bottom } = desk.slate.inked;
  const reach = desk.pen.heightPx * random.between(0.2, 0.5);
  const at: Point = [left + random.between(-20, 50), random.chance(0.7) ? bottom + reach : top - reach];
  around(desk, () => write(desk.slate, desk.pen, `${wholeNumber(random)}  ${digits(random, 2)}`, at, random));
}

export const SCENES: readonly (readonly [weight: number, Scene])[] = [
  [41, (desk) => answer(desk, numberAnswer)],
  [13, (desk) => answer(desk, fraction)],
  [7, (desk) => bracketed(desk, digits(desk.random, desk.random.pick([1, 1, 2, 2, 3, 4])))],
  [3, (desk) => framed(desk, digits(desk.random, desk.random.integer(1, 3)), 'box')],
  [0.5, (desk) => framed(desk, desk.random.pick('1234'), 'ring')],
  [1.5, twoLines],
  [6, sign],
  [4, choice],
  [8, (desk) => handwrite(desk, opening(desk.random) + expression(desk.random, 0), LEFT_PX)],
  [2.5, (desk) => handwrite(desk, desk.random.pick(['', '=']) + expression(desk.random, 0.7), LEFT_PX)],
  [
    3,
    (desk) => handwrite(desk, words(desk.random) + desk.random.pick(['', '', ':', wholeNumber(desk.random)]), LEFT_PX),
  ],
  [12, printed],
];

/** What a real crop also holds: the edges of neighbouring lines, rules, a teacher's stroke and specks. */
export function clutter(desk: Desk): void {
  const { slate, random, hand, pen, press } = desk;
  const { left, right } = slate.inked;
  const [top, bottom] = [Math.min(slate.inked.top, MIDDLE_PX - 14), Math.max(slate.inked.bottom, MIDDLE_PX + 14)];
  const anywhere = (): Point => [random.between(left - 10, right + 10), random.between(top - 8, bottom + 8)];
  around(desk, () => {
    for (const side of [-1, 1]) {
      if (!random.chance(side < 0 ? 0.16 : 0.08)) continue;
      const writer = random.chance(0.75) ? pen : press;
      const y = (side < 0 ? top : bottom) + side * writer.heightPx * random.between(0.42, 0.75);
      write(slate, writer, expression(random, 0), [left + random.between(-30, 30), y], random);
    }
    if (random.chance(0.14)) {
      const y = random.pick([top - 2, bottom, bottom + 2]) + random.jitter(2);
      ruled(desk, [
        [left - 30, y + random.jitter(1.5)],
        [right + 30, y + random.jitter(1.5)],
      ]);
    }
    if (random.chance(0.03)) {
      const [[x, y], lean] = [anywhere(), random.between(40, 110)];
      slate.segment([x - lean, y + 60], [x + lean, y - 60], random.between(0.4, 1), random.between(0.15, 0.55));
    }
    times(random.pick([0, 0, 0, 0, 1, 2, 5]), () => {
      const [x, y] = anywhere();
      const to: Point = [x + random.jitter(2), y + random.jitter(2)];
      slate.segment([x, y], to, hand.style.penWidthPx * random.between(0.1, 0.4), random.between(0.2, 0.7));
    });
    // Rubbed-out pencil, or the other side of the sheet showing through.
    if (random.chance(0.06)) {
      slate.strength *= random.between(0.08, 0.3);
      write(slate, pen, wholeNumber(random), anywhere(), random);
    }
  });
}
