import { arc, type Box, centre, mix, outline, type Point, path, resample, smooth, within } from '../geometry.ts';
import { join, scribble } from '../marks.ts';
import type { Rule } from '../press.ts';
import { type Random, times } from '../random.ts';
import type { Figure, Sheet } from '../sheet.ts';
import { brushFace, sansFace } from '../typefaces.ts';
import { answerIn } from './answers.ts';
import { grid } from './grids.ts';
import { UNDER_BRACE } from './maths.ts';
import { cartoon, shade } from './pictures.ts';

export function dashed(random: Random): Rule {
  const lengthPx = random.between(4, 16);
  return { dash: [lengthPx, lengthPx * random.between(0.35, 0.9)], widthPx: random.between(1.1, 2.8) };
}

export function printedArrow({ press, random }: Sheet, from: Point, to: Point): void {
  const [heading, length] = [Math.atan2(to[1] - from[1], to[0] - from[0]), random.between(9, 18)];
  const barb = (turn: number): Point => [
    to[0] - length * Math.cos(heading + turn),
    to[1] - length * Math.sin(heading + turn),
  ];
  press.line([from, to]);
  if (random.chance(0.8)) press.fill([barb(-0.25), to, barb(0.25)], 'black');
  else press.line([barb(-0.45), to, barb(0.45)]);
}

/** One of the short labels that stand alone on a figure. */
export function label({ press, random, corpus, emPx }: Sheet, at: Point): Box {
  const face = {
    italic: random.chance(0.7),
    bold: random.chance(0.35),
    emPx: emPx * random.between(0.65, 1),
    ...random.pick([{}, {}, brushFace(random), brushFace(random), sansFace(random)]),
  };
  const text = random.pick([
    random.pick('ABCDEFGMNOPSabcdlhrxy'),
    random.pick('甲乙丙北东①②③④123?αβθ'),
    corpus.prose(random.integer(1, 3)),
    corpus.hanzi(random.integer(2, 4)) + random.pick(['', '', `/${corpus.prose(1)}`]),
    corpus.number() + random.pick(['', '°', ' cm', ' m', '米', '分米', '元', '人', '%']),
    random.pick(['S₁', 'S₂', 'R₁', 'L₂', 'F₁', 'l₂', "A'", "B'", '(人)', 't/s', '(1)', '(图2)']),
  ]);
  if (random.chance(0.88)) return press.centred(text, at, face);
  return press.turned(at, random.pick([-0.25, -0.25, 0.25, random.jitter(0.06)]), () => press.centred(text, at, face));
}

/** The lengths, angles and points that a pupil notes on a figure. */
export function noteOn(sheet: Sheet, box: Box): void {
  const { random, corpus, pupil, emPx } = sheet;
  const sizePx = Math.min(pupil.style.sizePx, emPx * random.between(0.7, 1.1));
  times(random.chance(sheet.answered * 0.4) ? random.integer(1, 5) : 0, () => {
    const [name, number] = [random.pick('ABCDEFMNPOxyah'), corpus.number().slice(0, 2)];
    const note = random.pick([
      name,
      number,
      number,
      `${number}°`,
      number + name,
      `(${random.integer(-4, 6)},${number})`,
    ]);
    pupil.write(note, somewhere(sheet, box), sizePx);
  });
}

function somewhere({ random }: Sheet, box: Box): Point {
  return within(box, path(random.between(0.1, 0.9), random.between(0.1, 0.9)))[0]!;
}

/** A bar or line chart, on coarse lines or on graph paper. */
export const chart: Figure = (sheet, box) => {
  const { press, random, corpus, pupil, emPx } = sheet;
  const plot = {
    x: box.x + emPx * 1.3,
    y: box.y + emPx * 0.7,
    width: box.width - emPx * 2,
    height: box.height - emPx * 1.5,
  };
  const [across, down] = [
    Math.ceil(plot.width / emPx / random.between(1, 1.6)),
    Math.ceil(plot.height / emPx / random.between(0.85, 1.3)),
  ];
  const [fine, small] = [random.pick([1, 1, 2, 4, 5, 5]), { emPx: emPx * random.between(0.6, 0.85) }];
  if (random.chance(0.8))
    grid(press, plot, random.pick([1, across, across, across * fine]), down * fine, {
      widthPx: press.ruleWidthPx * random.between(0.6, 1.3),
    });
  const at = (u: number, v: number): Point => within(plot, path(u / across, 1 - v / down))[0]!;
  printedArrow(sheet, at(0, 0), at(0, down + 0.8));
  printedArrow(sheet, at(0, 0), at(across + 0.5, 0));
  label(sheet, at(1.4, down + 0.5));
  const unit = random.pick([1, 2, 5, 10]);
  times(down + 1, (i) => press.centred(String(i * unit), [plot.x - emPx * 0.6, at(0, i)[1]], small));
  const [barred, drawn] = [random.chance(0.6), random.chance(sheet.answered * 0.4)];
  const tops = times(across / 2, (i) => at(i * 2 + 1.5, random.integer(1, down)));
  tops.forEach(([x, y], i) => {
    const bar = { x: x - plot.width / across / 2, y, width: plot.width / across, height: plot.y + plot.height - y };
    press.centred(corpus.prose(random.integer(1, 2)), [x, plot.y + plot.height + emPx * 0.55], small);
    if (drawn) {
      pupil.write(corpus.number().slice(0, 2), [bar.x, y - 3], emPx * 0.9);
      if (barred) scribble(pupil, bar);
      else join(pupil, tops[i - 1] ?? at(0, 0), [x, y]);
    } else if (barred) {
      shade(sheet, outline(bar));
      press.line(outline(bar));
    } else press.fill(arc([x, y], 4), 'black');
  });
  if (!barred && !drawn) press.line(tops, { dash: random.pick([[], [], [7, 4]]) });
};

/** Things and words with arrows between them: a food chain, a flow of sums or a route. */
export const flowChart: Figure = (sheet, box) => {
  const { press, random, corpus, emPx } = sheet;
  const [across, down] = [
    Math.max(2, Math.floor(box.width / emPx / 4)),
    Math.max(1, Math.floor(box.height / emPx / 3.4)),
  ];
  const nodes = times(
    across * down,
    (i) => within(box, path(((i % across) + 0.5) / across, (Math.floor(i / across) + 0.5) / down))[0]!,
  );
  const [kind, dash] = [random.pick(['words', 'pictures', 'ring', 'box'] as const), random.pick([[], [], [8, 4]])];
  nodes.forEach((node, i) => {
    const cell = { x: node[0] - emPx * 0.9, y: node[1] - emPx * 0.9, width: emPx * 1.8, height: emPx * 1.8 };
    if (kind === 'pictures') cartoon(sheet, cell);
    else if (kind === 'words') label(sheet, node);
    else {
      press.line(kind === 'ring' ? arc(node, emPx * 0.9) : outline(cell), { dash });
      if (random.chance(0.5)) press.centred(String(random.integer(1, 99)), node);
      else {
        sheet.labels.space(kind, cell, emPx);
        answerIn(sheet, cell, corpus.number().slice(0, 2));
      }
    }
    for (const other of [i % across ? nodes[i - 1] : undefined, nodes[i - across]]) {
      const near = random.pick([0.32, 0.68]);
      if (other) printedArrow(sheet, mix(node, other, near), mix(node, other, 1 - near));
    }
  });
};

/** Rays, crossing lines and arcs, which enclose nothing and so look most like pen strokes. */
export const angles: Figure = (sheet, box) => {
  const { press, random, corpus, pupil, emPx } = sheet;
  const crossing = random.chance(0.4);
  const apex = within(box, path(0.5, crossing ? 0.5 : 0.85))[0]!;
  const reach = Math.min(box.width / 2, box.height * (crossing ? 0.5 : 0.85));
  const towards = (turn: number, radius: number): Point => arc(apex, radius, radius, turn)[0]!;
  const widthPx = press.ruleWidthPx * random.between(0.7, 1.6);
  let turn = random.pick([0, 0, -random.between(0, 0.15)]);
  times(random.integer(2, 3), (i) => {
    const step = i && random.pick([0.25, random.between(0.07, 0.24), random.between(0.07, 0.24)]);
    turn -= step;
    press.line([crossing ? towards(turn, -reach) : apex, towards(turn, reach)], { widthPx });
    if (random.chance(0.4)) label(sheet, towards(turn + 0.02, reach));
    if (!i) return;
    const [radius, middle] = [emPx * random.between(0.4, 0.9), towards(turn + step / 2, emPx * 1.4)];
    if (random.chance(0.6)) {
      press.line(arc(apex, radius, radius, turn, turn + step));
      press.centred(random.pick(['1', '2', '3', 'α', '30°', '75°']), middle, { emPx: emPx * 0.7 });
    } else if (random.chance(sheet.answered)) {
      pupil.sketch(arc(apex, radius, radius, turn, turn + step));
      pupil.write(`${corpus.number().slice(0, 2)}°`, middle, emPx * 0.9);
    }
  });
  if (random.chance(0.3)) press.line(arc(apex, reach, reach, crossing ? -1 : turn, 0), { widthPx });
};

/** A segment with points named on it, which differs from an answer's rule only by them. */
export const segment: Figure = (sheet, box) => {
  const { press, random, emPx } = sheet;
  const [from, to] = within(box, path(0, 0.5, 1, random.pick([0.5, 0.5, 0.3]))) as [Point, Point];
  const [count, dotted, named] = [random.integer(2, 5), random.chance(0.6), random.chance(0.7)];
  press.line([from, to]);
  times(count, (i) => {
    const [x, y] = mix(from, to, (i / (count - 1)) * 0.9 + random.between(0, 0.1));
    if (dotted) press.fill(arc([x, y], random.between(3, 5)), 'black');
    else press.line(path(x, y, x, y - 9));
    if (named) press.centred('ABCDE'[i]!, [x, y + emPx * 0.7], { italic: true });
  });
};

/** Plain circles, arcs and squares side by side, perhaps on a track. */
export const shapes: Figure = (sheet, box) => {
  const { press, random, emPx } = sheet;
  const side = Math.min(box.height, emPx * random.between(1.4, 5));
  const circle = arc([0.5, 0.5], 0.5);
  times(Math.max(1, box.width / side / 1.3), (i) => {
    const cell = { x: box.x + i * side * 1.3, y: box.y + box.height - side, width: side, height: side };
    const shape = random.pick([
      circle,
      circle,
      circle,
      arc([0.5, 1], 0.6, 0.6, 0.5, 1),
      arc([0.5, 0.7], 0.55, 0.3),
      path(0, 0, 1, 0, 1, 1, 0, 1, 0, 0),
      path(0, 0.5, 0.5, 0, 1, 0.5, 0.5, 1, 0, 0.5),
      path(0, 1, random.between(0, 1), 0, 1, random.between(0.6, 1), 0, 1),
      path(0, 1, 0.3, 0.3, 1.1, 0.3, 0.8, 1, 0, 1),
    ]);
    press.line(within(cell, shape), random.chance(0.3) ? dashed(random) : { widthPx: random.between(1.1, 3) });
    if (random.chance(0.3)) label(sheet, centre(cell));
  });
  if (random.chance(0.4)) press.line(within(box, path(0, 0, 0, 1, 1, 1)));
};

/** A circuit, with meters, lamps, resistors, cells and switches on its wires. */
export const circuit: Figure = (sheet, box) => {
  const { press, random, emPx } = sheet;
  const wires = within(box, path(0.1, 0.15, 0.9, 0.15, 0.9, 0.9, 0.1, 0.9, 0.1, 0.15, 0.1, 0.52, 0.9, 0.52));
  press.line(wires.slice(0, random.pick([5, 7])), { widthPx: press.ruleWidthPx * random.between(1, 1.6) });
  for (const [x, y] of within(box, path(0.3, 0.15, 0.7, 0.15, 0.3, 0.9, 0.7, 0.9))) {
    const part = { x: x - emPx / 2, y: y - emPx / 2, width: emPx, height: emPx };
    const round = arc([0.5, 0.5], 0.5);
    const strokes = random.pick([
      [round],
      [round, path(0.15, 0.15, 0.85, 0.85), path(0.85, 0.15, 0.15, 0.85)],
      [path(0, 0.3, 1, 0.3, 1, 0.7), path(1, 0.7, 0, 0.7, 0, 0.3)],
      [path(0, 0.5, 0.35, 0.5, 0.35, 0, 0.35, 1), path(1, 0.5, 0.65, 0.5, 0.65, 0.25, 0.65, 0.75)],
      [arc([0.1, 0.5], 0.1), path(0.15, 0.45, 1.1, 0.05)],
    ]);
    press.fill(outline(part), 'white');
    for (const stroke of strokes) press.line(within(part, stroke));
    if (strokes.length === 1) press.centred(random.pick('AVM'), [x, y], { emPx: emPx * 0.75 });
    else if (y < centre(box)[1]) label(sheet, [x, y + emPx]);
  }
};

/** Free curves, as on a map or a drawing of apparatus or a cell, with lines out to their labels. */
export const contours: Figure = (sheet, box) => {
  const { press, random } = sheet;
  const corners = random.integer(5, 12);
  const shape = times(
    corners,
    (i) => arc([0.5, 0.5], random.between(0.15, 0.5), random.between(0.2, 0.5), i / corners)[0]!,
  );
  const coast = within(box, smooth(resample([...shape, shape[0]!], 0.02), random.pick([1, 8, 30])));
  if (random.chance(0.4)) shade(sheet, coast);
  times(random.integer(2, 4), (i) =>
    press.line(
      coast.map((point) => mix(point, centre(box), i * 0.22)),
      { dash: random.pick([[], [], [], [6, 4]]) },
    ),
  );
  times(random.integer(1, 3), (i) => {
    const at = within(box, path(0.92, 0.1 + i * 0.4))[0]!;
    press.line([somewhere(sheet, box), [label(sheet, at).x - 3, at[1]]]);
  });
};

/** The ruled bars and braces that a pupil draws to think a word problem through. */
export const drawnBars: Figure = ({ random, corpus, emPx, ...sheet }, { x, y, width }) => {
  const hand = random.chance(0.7) ? sheet.pupil : sheet.teacher;
  times(2, (row) => {
    const level = y + (row + 0.8) * emPx * 1.9;
    const name = hand.write(`${corpus.hanzi(random.integer(1, 3))}:`, [x, level + 6]);
    const [left, length, parts] = [x + name.width + 6, width * random.between(0.25, 0.6), random.integer(1, 4)];
    hand.draw(path(left, level, left + length, level + random.jitter(2)), 0);
    times(parts + 1, (i) =>
      hand.sketch(
        path(
          left + (i * length) / parts + random.jitter(1),
          level - random.between(6, 12),
          left + (i * length) / parts,
          level,
        ),
      ),
    );
    if (random.chance(0.5))
      hand.sketch(within({ x: left, y: level - 10, width: length, height: -emPx * 0.5 }, UNDER_BRACE));
  });
};
