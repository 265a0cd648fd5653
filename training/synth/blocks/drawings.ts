import {
  arc,
  type Box,
  bounds,
  centre,
  distance,
  mix,
  outline,
  type Point,
  path,
  type Stroke,
  within,
} from '../geometry.ts';
import type { Hand } from '../hand.ts';
import { dashes, hatch, join, scribble } from '../marks.ts';
import { times } from '../random.ts';
import type { Block, Figure } from '../sheet.ts';
import { brushFace } from '../typefaces.ts';
import { review } from './answers.ts';
import { label } from './diagrams.ts';
import { grid } from './grids.ts';
import { shade } from './pictures.ts';

/** Draws each side along a ruler that is laid by eye: it misses its corners, runs past them and may be gone over again. */
function rule(hand: Hand, corners: Stroke): void {
  const { random } = hand;
  const near = (end: Point, other: Point): Point => {
    const [x, y] = mix(end, other, random.between(-7, 2) / (distance(end, other) + 1));
    return [x + random.jitter(1.6), y + random.jitter(1.6)];
  };
  corners.slice(1).forEach((to, i) => {
    times(random.pick([1, 1, 1, 2, 3]), () => hand.draw([near(corners[i]!, to), near(to, corners[i]!)]));
  });
}

/** Squared paper with printed and drawn shapes, bars and named points, which lie on its lines. */
export const squared: Figure = (sheet, box) => {
  const { press, random, corpus, emPx } = sheet;
  const side = emPx * random.between(0.8, 1.6);
  const [across, down] = [Math.max(2, Math.floor(box.width / side)), Math.max(2, Math.floor(box.height / side))];
  const lines = {
    widthPx: press.ruleWidthPx * random.between(0.6, 1.4),
    dash: random.pick([[], [], [], [5, 4], [2, 3]]),
    colour: random.chance(0.15) ? random.pick(['#5b9bd0', '#3a7cc0', '#d870a0', '#888']) : sheet.accent,
  };
  grid(press, { ...box, width: across * side, height: down * side }, across, down, lines);
  const node = (): Point => [box.x + random.integer(0, across) * side, box.y + random.integer(0, down) * side];
  const polygon = (): Stroke => {
    const [left, room] = [box.x + random.integer(0, Math.max(0, across - 4)) * side, Math.min(4, across)];
    const corners = times(random.integer(3, 4), (): Point => [left + random.integer(0, room) * side, node()[1]]);
    return [...corners, corners[0]!];
  };
  const placeFace = { ...brushFace(random), emPx: emPx * 0.9 };
  const isLying = random.chance(0.3);
  const bar = (): Box => {
    if (isLying) {
      const y = box.y + random.integer(0, down - 1) * side;
      return { x: box.x, y, width: random.integer(1, across) * side, height: side };
    }
    const height = random.integer(1, random.pick([2, down])) * side;
    return { x: box.x + random.integer(0, across - 1) * side, y: box.y + down * side - height, width: side, height };
  };
  const some = (most: number): number => Math.round((random.between(0, most) * (across + 4)) / 14);
  times(random.chance(0.6) ? some(5) : 0, () => {
    const [x, y] = node();
    if (random.chance(0.7)) press.fill(arc([x, y], random.between(3, 6)), 'black');
    if (random.chance(0.15)) press.centred(random.pick('①②③④'), [x + emPx, y]);
    else if (random.chance(0.5)) label(sheet, [x, y - emPx * 0.7]);
    else press.centred(corpus.hanzi(random.integer(2, 4)), [x, y - emPx * 0.7], placeFace);
  });
  if (random.chance(0.6)) {
    for (const corners of times(1 + some(1), polygon)) {
      press.line(corners, { widthPx: lines.widthPx * random.between(1.3, 3.4) });
      for (const [x, y] of corners.slice(random.integer(1, 5)))
        press.text(random.pick('ABCDEFGHO①②'), [x + 2, y - 2], { italic: true });
    }
  } else if (random.chance(0.35)) times(3, () => shade(sheet, outline(bar())));
  if (!random.chance(sheet.answered * 0.85)) return;

  const hand = random.chance(0.75) ? sheet.pupil : sheet.teacher;
  const [barred, ruled] = [random.chance(0.35), random.chance(0.55)];
  times(1 + some(2), () => {
    const drawn = random.chance(0.6) ? bar() : bounds([polygon()]);
    const corners = barred ? outline(drawn) : polygon();
    if (ruled) rule(hand, corners);
    else for (let i = 1; i < corners.length; i++) join(hand, corners[i - 1]!, corners[i]!);
    if (barred && random.chance(0.5)) random.pick([scribble, hatch])(hand, drawn);
  });
  times(some(5), () => {
    const [x, y] = node();
    const name = random.pick([corpus.hanzi(random.integer(2, 4)), random.pick('①②③ABCD'), corpus.number()]);
    hand.write(name, [x + random.jitter(emPx * 0.4), y - random.between(0, emPx * 0.4)]);
    if (random.chance(0.3)) scribble(hand, { x: x - 4, y: y - 4, width: 8, height: 8 });
  });
};

export const squaredPaper: Block = (sheet, { x, y, width }) => {
  const height = sheet.emPx * sheet.random.between(5, 8);
  sheet.press.figure(() => squared(sheet, { x, y: y + sheet.emPx * 0.4, width, height }));
  return height + sheet.emPx * 0.6;
};

const CONSTRUCTIONS: Stroke[][] = [
  [path(0, 1, 0.35, 0, 1, 1, 0, 1), path(0.35, 0, 0.35, 1)],
  [path(0, 1, 0, 0, 1, 1, 0, 1)],
  [path(1, 1, 0, 1, 0.6, 0)],
  [path(1, 1, 0.35, 1, 0, 0.1)],
  [path(0, 0.7, 1, 0.7), path(0.5, 0, 0.5, 1)],
  [path(0, 1, 0.25, 0.2, 1, 0.2, 0.75, 1, 0, 1)],
  [path(0, 1, 0, 0.2, 1, 0.2, 1, 1, 0, 1)],
  [path(0, 1, 0.25, 0.1, 0.7, 0.1, 1, 1, 0, 1), path(0.25, 0.1, 0.25, 1)],
];

/** Shapes that the pupil draws with a ruler, beside printed ones that differ from them only by their ink and their finish. */
export const constructions: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, pupil, emPx } = sheet;
  const height = emPx * random.between(3.5, 7);
  for (let left = x + emPx; left < x + width - height; left += height * 1.5 + emPx * 1.5) {
    const box = { x: left, y: y + emPx * 0.7, width: height * random.between(0.9, 1.5), height };
    const strokes = random.pick(CONSTRUCTIONS).map((stroke) => within(box, stroke));
    if (random.chance(0.45)) {
      const given = strokes.shift()!;
      press.figure(() => {
        press.line(given);
        if (random.chance(0.5)) label(sheet, mix(centre(box), random.pick(given), 1.2));
      });
    }
    if (!random.chance(sheet.answered)) continue;
    for (const stroke of strokes) {
      const [u, v] = stroke[1]!;
      if (stroke.length === 2 && random.chance(0.5)) dashes(pupil, stroke[0]!, stroke[1]!);
      else rule(pupil, stroke);
      if (random.chance(0.6)) pupil.sketch(path(u, v - 13, u + 13, v - 13, u + 13, v));
    }
    times(random.integer(0, 2), () => {
      const at = within(box, path(random.between(0, 0.8), random.between(0.3, 1.15)))[0]!;
      review(sheet, pupil.write(corpus.number().slice(0, 2) + random.pick(['°', 'cm', '']), at));
    });
  }
  return height + emPx * 1.8;
};
