import { type Point, path, resample, type Stroke, smooth } from '../synth/geometry.ts';
import { times } from '../synth/random.ts';
import { MIDDLE_PX } from './slate.ts';
import { expression, wholeNumber } from './texts.ts';
import { type Desk, write } from './writers.ts';

/** Draws without widening the crop. */
export function around({ slate }: Desk, draw: () => void): void {
  const [inked, labels] = [{ ...slate.inked }, [...slate.labels]];
  draw();
  Object.assign(slate, { inked, labels });
}

/** A printed line, whole or in the pieces that separating print from handwriting leaves of it. */
export function ruled({ slate, random }: Desk, stroke: Stroke): void {
  const [survives, least] = [random.wave(random.between(8, 40)), random.pick([-2, -2, 0, 0.5])];
  const [radiusPx, pressure] = [random.between(0.5, 1.4), random.between(0.4, 1)];
  const points = resample(stroke, 3);
  for (let i = 1; i < points.length; i++) {
    if (survives(i) > least) slate.segment(points[i - 1]!, points[i]!, radiusPx, pressure);
  }
}

function dotGrid({ slate, random, pen }: Desk): void {
  const { left, top, right, bottom } = slate.inked;
  const pitch = pen.heightPx * random.between(0.5, 1.4);
  const [radiusPx, pressure] = [random.between(0.6, 1.8), random.between(0.2, 0.8)];
  const [firstX, firstY] = [left - random.between(1, 2) * pitch, top - random.between(1, 2) * pitch];
  for (let y = firstY; y < bottom + 30; y += pitch) {
    for (let x = firstX; x < right + 30; x += pitch) slate.segment([x, y], [x, y], radiusPx, pressure);
  }
}

/** Dirt, or what is left of rubbed-out writing, in a cloud around a point. */
export function specks({ slate, random }: Desk, [x, y]: Point, [reachX, reachY]: Point): void {
  times(random.integer(2, 14), () => {
    const from: Point = [x + random.jitter(reachX), y + random.jitter(reachY)];
    const to: Point = [from[0] + random.jitter(2), from[1] + random.jitter(3)];
    slate.segment(from, to, random.between(0.5, 1.5), random.between(0.3, 1));
  });
}

/** The ends of the strokes of the lines above and below, which are cut off with this one. */
function strokeEnds({ slate, random, hand, pen }: Desk): void {
  const { left, top, right, bottom } = slate.inked;
  times(random.pick([1, 1, 2, 3]), () => {
    const x = random.between(left, right + pen.heightPx);
    const y = (random.chance(0.7) ? top : bottom) + random.jitter(0.12 * pen.heightPx);
    const [across, down] = random.chance(0.7) ? [random.jitter(2), random.between(1, 5)] : [random.between(2, 6), 0];
    hand.draw(path(x + across, y - down, x - across, y + down));
  });
}

/** A teacher's tick, which red light fades but does not remove. Its corner is at or below the point. */
function markersTick({ slate, random }: Desk, [x, level]: Point): void {
  const [y, lean] = [level + random.between(5, 40), random.between(0.6, 1.8)];
  const [radiusPx, pressure] = [random.between(0.4, 1.3), random.between(0.12, 0.6)];
  const points = smooth(resample(path(x - 35, y - 25, x - 15, y, x - 15 + 80 * lean, y - 80), 6), 3);
  for (let i = 1; i < points.length; i++) slate.segment(points[i - 1]!, points[i]!, radiusPx, pressure);
}

/** What a real crop also holds: the edges of neighbouring lines, rules, dots, a teacher's stroke and specks. */
export function clutter(desk: Desk): void {
  const { slate, random, hand, pen, press } = desk;
  const { left, right } = slate.inked;
  const [top, bottom] = [Math.min(slate.inked.top, MIDDLE_PX - 14), Math.max(slate.inked.bottom, MIDDLE_PX + 14)];
  const anywhere = (): Point => [random.between(left - 10, right + 10), random.between(top - 8, bottom + 8)];
  if (random.chance(0.1)) strokeEnds(desk);
  if (random.chance(0.03)) specks(desk, [(left + right) / 2, random.pick([top - 6, bottom + 8])], [30, 5]);
  if (random.chance(0.03)) specks(desk, [random.pick([left - 14, right + 14]), MIDDLE_PX], [8, 16]);
  around(desk, () => {
    for (const side of [-1, 1]) {
      if (!random.chance(side < 0 ? 0.13 : 0.08)) continue;
      const writer = random.chance(0.75) ? pen : press;
      const y = (side < 0 ? top : bottom) + side * writer.heightPx * random.between(0.42, 0.8);
      write(slate, writer, expression(random, 0), [left + random.between(-30, 30), y], random);
    }
    if (random.chance(0.14)) {
      const y = random.pick([top - 2, bottom, bottom + 2]) + random.jitter(2);
      ruled(desk, [
        [left - 30, y + random.jitter(1.5)],
        [right + 30, y + random.jitter(1.5)],
      ]);
    }
    if (random.chance(0.04)) dotGrid(desk);
    if (random.chance(0.09)) markersTick(desk, anywhere());
    times(random.pick([0, 0, 0, 0, 1, 2, 5]), () => {
      const [x, y] = anywhere();
      const to: Point = [x + random.jitter(2), y + random.jitter(2)];
      slate.segment([x, y], to, hand.style.penWidthPx * random.between(0.1, 0.4), random.between(0.2, 0.7));
    });
    // Rubbed-out pencil, or the other side of the sheet showing through.
    if (random.chance(0.06)) {
      slate.strength *= random.between(0.08, 0.25);
      write(slate, pen, wholeNumber(random), anywhere(), random);
    }
  });
}
