import {
  type Box,
  centre,
  distance,
  mix,
  outline,
  type Point,
  path,
  resample,
  type Stroke,
  smooth,
  within,
} from './geometry.ts';
import type { Hand } from './hand.ts';
import { times } from './random.ts';

/** From a sharp V to a round U or a flat smile. The arm may be nearly as long as the tail, which may curl over. */
function tickShape({ random }: Hand, [x, y]: Point, sizePx: number): Stroke {
  const [reach, rise] = [random.between(0.4, 1.8), random.between(0.35, 1.6)];
  const [startX, startY] = [-random.between(0.02, 0.5), -rise * random.between(0.05, random.pick([0.3, 0.9]))];
  const bow = random.jitter(0.09);
  const curl = random.chance(0.25)
    ? path(reach * 1.2, -rise * 1.08, reach * 1.3, -rise * random.between(0.7, 1.1))
    : [];
  const shape = [...path(startX, startY, 0, 0, reach / 2 + bow, bow - rise / 2, reach, -rise), ...curl];
  const rounded = smooth(resample(shape, 0.06), random.pick([1, 4, 12, 30, 60]));
  return within({ x, y, width: sizePx, height: sizePx }, rounded);
}

/** A quick stroke, which bows a little. */
function swipe({ random }: Hand, from: Point, to: Point): Stroke {
  const [[x, y], bow] = [mix(from, to, 0.5), distance(from, to) * 0.06];
  return smooth(resample([from, [x + random.jitter(bow), y + random.jitter(bow)], to], 4), 30);
}

/** A tick whose lowest point is `at`. Teachers end theirs in a long, fading sweep. */
export function tick(hand: Hand, at: Point, sizePx: number): void {
  hand.mark('tick', () => hand.draw(tickShape(hand, at, sizePx), hand.random.between(0.3, 1)));
}

/** A tick with two steep limbs, the falling one nearly as long as the other. Either alone would be a slash. */
export function vee(hand: Hand, [x, y]: Point, sizePx: number): void {
  const { random } = hand;
  const arm: Point = [x - sizePx * random.between(0.1, 0.55), y - sizePx * random.between(0.55, 1)];
  const tail: Point = [x + sizePx * random.between(0.45, 1.2), y - sizePx * random.between(0.7, 1.3)];
  const shape = [...swipe(hand, arm, [x, y]), ...swipe(hand, [x, y], tail)];
  hand.mark('tick', () => hand.draw(smooth(shape, random.pick([0, 2, 8]))));
}

/** Ticks for a row of answers, made without lifting the pen. */
export function tickChain(hand: Hand, [x, y]: Point, sizePx: number): void {
  const shapes = times(hand.random.integer(2, 3), (i) => tickShape(hand, [x + i * sizePx * 2.2, y], sizePx));
  hand.mark('tick', () => hand.draw(smooth(resample(shapes.flat(), 4), 6)));
}

/** A tick with a short stroke across its tail: partly right. Only that stroke tells it from a tick. */
export function halfTick(hand: Hand, at: Point, sizePx: number): void {
  const shape = tickShape(hand, at, sizePx);
  const [x, y] = shape[Math.floor(shape.length * hand.random.between(0.55, 0.8))]!;
  const arm = (): number => sizePx * hand.random.between(0.1, 0.35);
  hand.mark('tick', () => hand.draw(shape));
  hand.mark('cross', () => hand.sketch(path(x - arm(), y - arm(), x + arm(), y + arm())));
}

/** Two strokes that seldom meet in their middles. The falling one is often much the longer. */
export function cross(hand: Hand, [x, y]: Point, sizePx: number): void {
  const { random } = hand;
  const [first, second] = [-1, 1].map((side) => {
    const angle = random.between(0.55, 1.2);
    const end = (arms: number): Point => [
      x + (side * Math.cos(angle) * arms * sizePx) / 2,
      y + (Math.sin(angle) * arms * sizePx) / 2,
    ];
    return swipe(hand, end(-random.between(0.6, 1.7)), end(random.between(0.8, 2 + side * 0.4)));
  });
  // In haste the pen stays down between the two strokes, which closes one side into a loop.
  const strokes = random.chance(0.12) ? [smooth(resample([...first!, ...second!], 4), 8)] : [first!, second!];
  hand.mark('cross', () => {
    for (const stroke of strokes) hand.draw(stroke, random.between(0.1, 1));
  });
}

/** A stroke through a wrong answer, most often falling to the right, and sometimes made again beside itself. */
export function slash(hand: Hand, [x, y]: Point, sizePx: number): void {
  const { random } = hand;
  const across = sizePx * random.between(0.2, 0.8) * random.pick([1, 1, -1]);
  const down = sizePx * random.between(0.3, 0.6);
  times(random.pick([1, 1, 1, 1, 2, 3]), (i) => {
    const middle = x + i * sizePx * random.between(0.06, 0.2);
    const shape = swipe(hand, [middle - across, y - down], [middle + across, y + down]);
    hand.mark('cross', () => hand.draw(shape, random.between(0.3, 1)));
  });
}

export function ring(hand: Hand, box: Box): void {
  const { random } = hand;
  const [x, y] = centre(box);
  const [start, turns] = [random.between(0, 7), random.pick([0.8, 0.95, 1.02, 1.1, 1.1, 1.25, 1.5, 2.1, 3.1])];
  const [swell, tilt, margin] = [random.wave(5), random.jitter(0.2), box.height * random.between(-0.1, 0.6)];
  const squareness = box.width > 2 * box.height ? random.between(0.55, 1) : 1;
  const bulge = (value: number): number => Math.sign(value) * Math.abs(value) ** squareness;
  // A ring drawn in haste is lopsided, spirals a little and misses its centre.
  const [lumps, lumpiness, spiral] = [random.wave(3), random.between(0, 0.14), random.jitter(0.1)];
  const [offX, offY] = [random.jitter(margin * 0.4), random.jitter(margin * 0.3)];
  const loop = times(Math.round(48 * turns), (i): Point => {
    const angle = start - (i * Math.PI) / 24;
    const across = bulge(Math.cos(angle)) * (box.width / 2 + margin * 0.7 + swell(angle) * box.height * 0.12);
    const down = bulge(Math.sin(angle)) * (box.height / 2 + margin) * (1 + 0.14 * swell(angle + 2));
    const reach = 1 + lumpiness * lumps(angle) + spiral * (i / 48 - 0.5);
    return [x + offX + across * reach, y + offY + down * reach + (across * tilt * box.height) / box.width];
  });
  hand.mark('loop', () => hand.sketch(loop));
}

export function underline(hand: Hand, box: Box): void {
  const { random } = hand;
  const y = box.y + box.height * random.between(0.95, 1.25);
  if (random.chance(0.7)) {
    const line = path(box.x, y, box.x + box.width, y + random.jitter(box.height * 0.12));
    hand.mark('loop', () => (random.chance(0.08) ? hand.draw(line) : hand.sketch(line)));
    return;
  }
  const [pace, swing] = [random.between(14, 30) / box.height, random.wave(30)];
  const wavy = times(Math.ceil(box.width / 2) + 2, (i): Point => {
    return [box.x + i * 2, y + Math.sin(i * pace + swing(i) * 1.5) * box.height * (0.1 + 0.04 * swing(i + 9))];
  });
  hand.mark('loop', () => hand.sketch(wavy));
}

/** A quick underline, which sags and climbs as a tick's tail does. */
export function underscore(hand: Hand, { x, y, width, height }: Box): void {
  const { random } = hand;
  const level = y + height * random.between(0.9, 1.25);
  const climb = Math.min(height * 0.7, width * random.between(0.025, 0.13));
  const line = path(
    x,
    level + climb / 2,
    x + width / 2,
    level + climb / 3 + random.jitter(2),
    x + width,
    level - climb / 2,
  );
  hand.mark('loop', () => hand.sketch(smooth(resample(line, 8), 30)));
}

export function boxIn(hand: Hand, { x, y, width, height }: Box): void {
  const corners = outline({ x: x - 4, y: y - 4, width: width + 8, height: height + 8 });
  hand.mark('loop', () => hand.sketch(corners.map(([u, v]) => [u + hand.random.jitter(3), v + hand.random.jitter(3)])));
}

/** A level stroke looks like an underline, and is labelled as one. */
export function strike(hand: Hand, box: Box): void {
  const { random } = hand;
  const slant = random.pick([0, 0, 0.5, -0.5]);
  times(random.integer(1, 3), () => {
    const line = path(-0.05, 0.5 - slant + random.jitter(0.14), 1.05, 0.5 + slant + random.jitter(0.14));
    hand.mark(slant ? 'cross' : 'loop', () => hand.sketch(within(box, line)));
  });
}

/** Blots a mistake out, or shades an area in. */
export function scribble(hand: Hand, box: Box): void {
  const { random } = hand;
  const level = random.chance(0.35);
  const turns = Math.ceil((level ? box.height : box.width) / hand.style.penWidthPx / random.between(0.6, 2.2)) + 2;
  const lean = level ? 0 : (random.between(0, 0.4) * box.height) / Math.max(box.width, box.height);
  const zigzag = times(turns, (i): Point => {
    const [along, side] = [(i + random.jitter(0.8)) / turns + (i % 2 ? -lean : lean), (i % 2) + random.jitter(0.12)];
    return level ? [side, along] : [along, side];
  });
  hand.sketch(within(box, zigzag));
}

/** Shades an area in with separate slanting strokes. */
export function hatch(hand: Hand, box: Box): void {
  const count = Math.ceil((box.width + box.height) / hand.random.between(10, 35));
  times(count - 1, (i) => {
    const along = (2 * (i + 1 + hand.random.jitter(0.15))) / count;
    hand.sketch(within(box, along < 1 ? path(along, 0, 0, along) : path(1, along - 1, along - 1, 1)));
  });
}

/** A line between two items, ruled or freehand. */
export function join(hand: Hand, from: Point, to: Point): void {
  const near = ([x, y]: Point): Point => [x + hand.random.jitter(3), y + hand.random.jitter(3)];
  if (hand.random.chance(0.12)) hand.draw([near(from), near(to)]);
  else times(hand.random.pick([1, 1, 1, 2, 4]), () => hand.sketch([near(from), near(to)]));
}

/** A line in short strokes, as a height or an axis of symmetry is drawn. */
export function dashes(hand: Hand, from: Point, to: Point): void {
  const { random } = hand;
  const [length, stepPx] = [distance(from, to), random.between(11, 26)];
  const near = (px: number): Point => {
    const [x, y] = mix(from, to, px / length);
    return [x + random.jitter(0.7), y + random.jitter(0.7)];
  };
  for (let px = 0; px < length; px += stepPx * random.between(0.8, 1.2))
    hand.draw([near(px), near(px + stepPx * random.between(0.35, 0.7))]);
}

/** A rough drawing: a few touching squares, a row of counters, a triangle or a divided plot. */
export function doodle(hand: Hand, [left, top]: Point): void {
  const { random } = hand;
  const side = hand.style.sizePx * random.between(0.35, 0.95);
  const kind = random.pick(['squares', 'squares', 'counters', 'triangle', 'plot', 'plot']);
  if (kind === 'plot') {
    const box = { x: left, y: top, width: side * random.between(2, 4), height: side * random.between(1.5, 3) };
    const [inset, count] = [random.pick([0, 0, 0.25]), random.integer(2, 6)];
    const inner = random.pick([
      [path(inset, 0, 1, 1)],
      times(count, (i) => path(0, (i + 1) / count, (i + 1) / count, 0)),
      times(count - 1, (i) => path((i + 1) / count, 0, (i + 1) / count, 1)).concat([path(0, 0.5, 1, 0.5)]),
    ]);
    for (const stroke of [path(inset, 0, 0, 1, 1, 1), path(inset, 0, 1 - inset, 0, 1, 1), ...inner])
      hand.sketch(within(box, stroke).map(([x, y]) => [x + random.jitter(1.5), y + random.jitter(1.5)]));
    return;
  }
  if (kind === 'triangle') {
    const box = { x: left, y: top, width: side * 4, height: side * 2.5 };
    hand.sketch(within(box, path(0, 1, random.between(0, 1), 0, 1, 1 + random.jitter(0.06), -0.03, 1)));
    return;
  }
  times(random.integer(2, 5), (i) => {
    const cell = { x: left + (i % 3) * side, y: top + (i < 3 ? side : 0), width: side, height: side };
    if (kind === 'counters') ring(hand, { x: left + i * side * 1.4, y: top, width: side * 0.7, height: side * 0.7 });
    else hand.sketch(outline(cell).map(([x, y]) => [x + random.jitter(side * 0.08), y + random.jitter(side * 0.08)]));
  });
}

export function arrow(hand: Hand, from: Point, to: Point): void {
  const bend: Point = [from[0] + (to[0] - from[0]) * hand.random.between(0.2, 0.9), (from[1] + to[1]) / 2];
  hand.sketch(smooth(resample([from, bend, to], 8), 20));
  const heading = Math.atan2(to[1] - bend[1], to[0] - bend[0]);
  const length = hand.style.sizePx * 0.35;
  const barb = (angle: number): Point => [to[0] - Math.cos(angle) * length, to[1] - Math.sin(angle) * length];
  hand.sketch([barb(heading - 0.5), to, barb(heading + 0.5)]);
}
