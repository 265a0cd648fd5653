import { arc, centre, mix, type Point, path, type Stroke, within } from '../geometry.ts';
import { join } from '../marks.ts';
import { times } from '../random.ts';
import type { Figure } from '../sheet.ts';
import { freeWriting } from './answers.ts';
import { dashed, printedArrow } from './diagrams.ts';
import { grid } from './grids.ts';
import { shade } from './pictures.ts';

const CUBOID = [
  path(0, 1, 0.75, 1, 1, 0.65, 1, 0, 0.25, 0, 0, 0.35, 0, 1),
  path(0, 0.35, 0.75, 0.35, 1, 0, 0.75, 0.35, 0.75, 1),
];
/** The first stroke of each runs anticlockwise along the sides that are measured. */
const OUTLINES: Stroke[][] = [
  [path(0, 1, 1, 1, 1, 0, 0, 0, 0, 1)],
  [path(0, 1, 1, 1, 1, 0, 0, 0, 0, 1)],
  [path(0.5, 1, 1, 0.5, 0.5, 0, 0, 0.5, 0.5, 1)],
  [path(0.3, 1, 1, 0.7, 0.7, 0, 0, 0.3, 0.3, 1)],
  [path(0, 1, 1, 1, 0.35, 0, 0, 1)],
  [path(0, 1, 0.75, 1, 1, 0, 0.25, 0, 0, 1)],
  [path(0, 1, 1, 1, 0.7, 0, 0.2, 0, 0, 1)],
  [path(0, 1, 1, 1, 1, 0.55, 0.5, 0.55, 0.5, 0, 0, 0, 0, 1)],
  CUBOID,
  CUBOID,
  [path(0, 1, 1, 1), arc([0.5, 1], 0.5, 0.9, 0.5, 1)],
  [path(0, 1, 1, 1, 1, 0, 0, 0, 0, 1), arc([0, 1], 1, 1, 0.75, 1), arc([0.5, 1], 0.5, 0.5, 0.5, 1)],
  [path(0.85, 0.3, 0.15, 0.3), arc([0.15, 1], 0.15, 0.7, 0.5, 0.75), arc([0.85, 1], 0.15, 0.7, 0.5, 1)],
  [path(0.5, 0.5, 1, 0.5), arc([0.5, 0.5], 0.5), arc([0.5, 0.5], 0.28)],
];

/** A shape whose area or volume is asked for. Its lengths, printed or written, lie along its sides, and working beside it. */
export const measured: Figure = (sheet, box) => {
  const { press, random, corpus, pupil, emPx } = sheet;
  const height = box.height * random.between(0.6, 0.8);
  const body = { x: box.x + emPx, y: box.y + emPx / 2, width: height * random.pick([1, 1, 1.4, 1.8]), height };
  const strokes = random.pick(OUTLINES).map((stroke) => within(body, stroke));
  const isSunk = random.chance(0.5);
  const rule = { widthPx: random.between(0.9, 3), colour: random.pick(['black', 'black', '#444', '#666']) };
  // Some stand on a floor or in water.
  times(random.pick([0, 0, 0, 0, 1, 3]), (i) =>
    press.line(within(body, path(-0.15, 1 + i / 8, 1.15, 1 + i / 8)), { dash: isSunk ? [6, 5] : [] }),
  );
  if (random.chance(0.2)) shade(sheet, strokes[0]!);
  for (const stroke of strokes) press.line(stroke, rule);
  if (random.chance(0.25)) press.line([random.pick(strokes[0]!), random.pick(strokes[0]!)], dashed(random));
  const unit = random.pick(['', '', 'cm', ' cm', 'm', ' dm', '米', '厘米', '分米']);
  const [isGiven, isTurned] = [random.chance(0.7), random.chance(0.5)];
  const face = { emPx: emPx * random.between(0.55, 1), bold: random.chance(0.2) };
  strokes[0]!.slice(1).forEach((to, side) => {
    if (!random.chance(side < 2 ? 0.9 : 0.35)) return;
    const [from, text] = [strokes[0]![side]!, corpus.number().slice(0, 2) + unit];
    const [middle, heading] = [mix(from, to, 0.5), Math.atan2(to[1] - from[1], to[0] - from[0])];
    const slope = Math.atan(Math.tan(heading));
    const clearPx = (face.emPx + (isTurned ? 0 : press.measure(text, face) * Math.abs(Math.sin(slope)))) * 0.55;
    const at = arc(middle, clearPx, clearPx, heading / 2 / Math.PI + 0.25)[0]!;
    if (isGiven) press.turned(at, isTurned ? slope / 2 / Math.PI : 0, () => press.centred(text, at, face));
    else if (random.chance(sheet.answered)) pupil.write(text, [at[0] - emPx / 2, at[1] + emPx / 3], emPx * 0.9);
  });
  const beside: Point = [body.x + body.width + emPx * (isGiven ? 2 : 0.3), box.y + random.between(0, height / 2)];
  if (random.chance(sheet.answered * 0.6)) freeWriting(sheet, pupil, beside, box.x + box.width + emPx);
};

/** Axes whose numbers crowd one another and any squares that they lie on, with curves and named points. */
export const plane: Figure = (sheet, box) => {
  const { press, random, pupil, emPx } = sheet;
  const stepPx = Math.min(box.height / 6, emPx * random.between(0.6, 1.2));
  const [reach, origin] = [Math.max(2, Math.floor(box.height / 2 / stepPx - 0.6)), centre(box)];
  const at = (x: number, y: number): Point => [origin[0] + x * stepPx, origin[1] - y * stepPx];
  const isSquared = random.chance(0.55);
  if (isSquared) {
    const [[x, y], side] = [at(-reach, reach), 2 * reach * stepPx];
    const lines = { widthPx: random.between(0.9, 2.4), dash: random.pick([[], [], [4, 3]]) };
    grid(press, { x, y, width: side, height: side }, 2 * reach, 2 * reach, lines);
  }
  const italic = { italic: true, bold: random.chance(0.4), emPx: emPx * random.between(0.7, 1.1) };
  printedArrow(sheet, at(-reach - 0.5, 0), at(reach + 1, 0));
  printedArrow(sheet, at(0, -reach - 0.5), at(0, reach + 1));
  press.centred('x', at(reach + 0.8, -0.6), italic);
  press.centred('y', at(-0.6, reach + 0.8), italic);
  press.centred('O', at(-0.45, -0.5), italic);
  const [numbers, beside] = [{ ...italic, emPx: stepPx * random.between(0.65, 1.1) }, random.pick([-0.55, -0.55, 0.5])];
  times(numbers.emPx > emPx / 2 && random.chance(isSquared ? 0.85 : 0.4) ? 2 * reach + 1 : 0, (i) => {
    if (i === reach) return;
    press.centred(String(i - reach), at(i - reach - 0.1, -0.5), numbers);
    press.centred(String(i - reach), at(beside, i - reach), numbers);
  });
  const point = (): Point => at(random.integer(-reach, reach), random.integer(-reach, reach));
  const [rule, bend, flip] = [{ widthPx: random.between(1, 2.6) }, random.between(0.05, 0.2), random.pick([-1, 1])];
  const hyperbola = (side: number): Stroke =>
    times(31, (i) => at(side * reach * bend ** (i / 30), flip * side * reach * bend ** (1 - i / 30)));
  const parabola = times(31, (i) => at(reach * (bend + (i - 15) / 25), flip * reach * (1.5 * (i / 15 - 1) ** 2 - 0.6)));
  const curves = random.pick([[], [], [hyperbola(1), hyperbola(-1)], [hyperbola(1)], [parabola], [parabola]]);
  for (const curve of curves) press.line(curve, rule);
  const corners = times(random.pick([0, 2, 3, 3, 4]), () => (curves[0] ? random.pick(curves[0]) : point()));
  if (corners[0]) press.line([...corners, corners[0]], rule);
  corners.forEach(([x, y], i) => {
    press.text('ABCD'[i]!, [x + 3, y - 3], italic);
  });
  times(random.chance(sheet.answered * 0.35) ? random.integer(1, 3) : 0, () => join(pupil, point(), point()));
};
