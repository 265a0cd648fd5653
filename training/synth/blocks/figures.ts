import { arc, centre, mix, outline, type Point, path, type Stroke, within } from '../geometry.ts';
import { dashes, join, ring } from '../marks.ts';
import { times } from '../random.ts';
import type { Block, Figure } from '../sheet.ts';
import {
  angles,
  chart,
  circuit,
  contours,
  dashed,
  flowChart,
  label,
  noteOn,
  printedArrow,
  segment,
  shapes,
} from './diagrams.ts';
import { squared } from './drawings.ts';
import { grid } from './grids.ts';
import { brackets } from './inlines.ts';
import { measured, plane } from './measures.ts';
import { brace, bubble, ornateFrame, scene, vignette } from './ornaments.ts';
import { cartoon, shade } from './pictures.ts';
import { proofFigure } from './proofs.ts';

const HAIRLINE = { widthPx: 1.1, colour: '#444' };

const polygon: Figure = (sheet, box) => {
  const { press, random, corpus, pupil, emPx } = sheet;
  const middle = centre(box);
  const inscribed = random.chance(0.45);
  const circle = arc(middle, (inscribed ? box.height : box.width) * 0.42, box.height * 0.42);
  const [count, start, peak] = [random.integer(3, 5), random.integer(0, 39), random.between(0.1, 0.6)];
  const upper = random.pick([
    [peak, 0.12],
    [0.9, 0.12],
    [0.9, 0.15, 0.1, 0.15],
    [0.75, 0.15, peak / 2, 0.15],
  ]);
  const corners =
    inscribed || random.chance(0.25)
      ? times(count, (i) => circle[(start + Math.floor((i * 40) / count) + random.integer(0, 4)) % 40]!)
      : within(box, path(0.1, 0.85, 0.9, 0.85, ...upper));
  const onEdge = (): Point => mix(corners[0]!, random.pick([corners[1]!, corners.at(-1)!]), random.between(0.3, 1));
  const widthPx = press.ruleWidthPx * random.between(0.6, 2);
  if (random.chance(0.2)) for (const corner of corners) press.fill(arc(corner, widthPx + 2), 'black');
  if (random.chance(0.25)) shade(sheet, [corners[1]!, corners[2]!, onEdge()]);
  if (inscribed) press.line(circle, { widthPx });
  press.line(random.chance(0.8) ? [...corners, corners[0]!] : corners, { widthPx });
  times(random.integer(0, 3), () =>
    press.line([random.pick(corners), onEdge()], random.pick([dashed(random), { widthPx }, { widthPx }, HAIRLINE])),
  );
  const face = { italic: random.chance(0.85), bold: random.chance(0.3), emPx: emPx * random.between(0.65, 1.4) };
  const names = random.pick(['ABCDE', 'ABCDE', 'OPQMN', 'EFGHO']);
  corners.forEach((corner, i) => {
    press.centred(names[i]!, mix(middle, corner, 1 + (face.emPx * random.between(0.8, 1.3)) / box.height), face);
  });
  if (!inscribed && random.chance(0.25)) {
    const [x, y] = [corners[2]![0], corners[0]![1]];
    press.line([corners[2]!, [x, y]], dashed(random));
    press.line(path(x, y - 11, x - 11, y - 11, x - 11, y));
  }
  if (random.chance(0.4)) label(sheet, mix(middle, onEdge(), random.between(0, 0.8)));
  if (!random.chance(sheet.answered * 0.75)) return;
  times(random.integer(0, 1), () => join(pupil, random.pick(corners), onEdge()));
  if (random.chance(0.7)) {
    const [x, y] = [corners[2]![0] + random.jitter(5), corners[0]![1]];
    random.pick([join, join, dashes])(pupil, corners[2]!, [x, y]);
    if (random.chance(0.6)) pupil.sketch(path(x, y - 13, x + 13, y - 13, x + 13, y));
  }
  times(random.integer(1, 3), () => {
    const [corner, turn] = [random.pick(corners), random.between(0, 1)];
    const radiusPx = emPx * random.between(0.4, 1.8);
    if (random.chance(0.6)) pupil.sketch(arc(corner, radiusPx, radiusPx, turn, turn + 0.2));
    pupil.write(corpus.number().slice(0, 2) + random.pick(' °'), mix(corner, onEdge(), 0.4), emPx * 0.9);
  });
};

const cubes: Figure = (sheet, box) => {
  const { press, random } = sheet;
  const side = box.height / random.between(3.4, 4.5);
  const depth = random.pick([0, 0.35, 0.4]);
  const faces = [path(0, 0, 1, 0, 1, 1, 0, 1, 0, 0), path(0, 0, depth, -depth, 1 + depth, -depth, 1, 0, 0, 0)];
  faces.push(path(1, 0, 1 + depth, -depth, 1 + depth, 1 - depth, 1, 1, 1, 0));
  const sideColour = random.pick(['white', 'white', '#999', '#555']);
  const widthPx = press.ruleWidthPx * random.between(1, 1.8);
  for (let across = 0; across < Math.min(4, box.width / side - 1); across++) {
    times(random.integer(1, 3), (level) => {
      const cell = { x: box.x + across * side, y: box.y + box.height - (level + 1) * side, width: side, height: side };
      faces.forEach((face, i) => {
        press.fill(within(cell, face), i === 2 ? sideColour : 'white');
        press.line(within(cell, face), { widthPx });
      });
    });
  }
};

const solid: Figure = ({ press, random, corpus, emPx }, box) => {
  const base = (from: number, to: number): Stroke => arc([0.5, 0.8], 0.3, 0.1, from, to);
  const [hidden, ...seen] = random.pick([
    [base(0.5, 1), base(0, 0.5), arc([0.5, 0.15], 0.3, 0.1), path(0.2, 0.15, 0.2, 0.8), path(0.8, 0.15, 0.8, 0.8)],
    [base(0.5, 1), base(0, 0.5), path(0.2, 0.8, 0.5, 0.05, 0.8, 0.8)],
    [
      path(0.1, 0.9, 0.3, 0.7, 0.3, 0.1, 0.3, 0.7, 0.9, 0.7),
      path(0.7, 0.3, 0.1, 0.3, 0.1, 0.9, 0.7, 0.9, 0.7, 0.3, 0.9, 0.1),
      path(0.1, 0.3, 0.3, 0.1, 0.9, 0.1, 0.9, 0.7, 0.7, 0.9),
    ],
  ]);
  const [lying, size] = [random.chance(0.35), random.pick([0.3, 0.5, 1])];
  const placed = (stroke: Stroke): Stroke =>
    within(
      box,
      stroke.map(([x, y]) => [(lying ? y : x) * size, (lying ? x : y) * size]),
    );
  if (random.chance(0.5)) press.line(placed(hidden!), dashed(random));
  for (const stroke of seen) press.line(placed(stroke));
  if (size < 1) press.line(arc([box.x + box.width * 0.75, box.y + box.height * 0.8], emPx * random.between(0.5, 1)));
  if (random.chance(0.5)) press.centred(`${corpus.number()}cm`, centre(box), { emPx: emPx * 0.75 });
};

const graph: Figure = (sheet, box) => {
  const { press, random, pupil, emPx } = sheet;
  const [left, right, bottom, top] = within(box, path(0, 0.6, 1, 0.6, 0.4, 1, 0.4, 0));
  printedArrow(sheet, left!, right!);
  printedArrow(sheet, bottom!, top!);
  press.text('y', [top![0] + 8, top![1] + emPx / 2], { italic: true });
  times(6, (i) => {
    const [x, y] = mix(left!, right!, (i + 0.5) / 7);
    press.line(path(x, y, x, y - 6));
    press.centred(String(i - 2), [x, y + emPx * 0.5], { emPx: emPx * 0.65 });
  });
  const curve = (): Stroke => {
    const [gain, shift] = [random.pick([-1, 1]) * random.between(0.25, 0.45), random.between(3, 9)];
    const shape = random.pick([(x: number) => x, (x: number) => 2 * x * x - 1, (x: number) => Math.sin(x * shift)]);
    const points = times(61, (i): Point => [0.1 + i / 75, 0.5 + gain * shape(i / 30 - 1)]);
    return within(box, points);
  };
  press.line(curve(), { widthPx: press.ruleWidthPx * random.between(0.6, 1.8) });
  if (random.chance(sheet.answered * 0.3)) pupil.sketch(curve());
};

/** A clock face or a pie chart. */
const dial: Figure = (sheet, box) => {
  const { press, random } = sheet;
  const [middle, radius] = [centre(box), Math.min(box.width, box.height) * 0.46];
  const rim = (turn: number, share = 1): Point => arc(middle, radius * share, radius * share, turn - 0.25)[0]!;
  press.line(arc(middle, radius), { widthPx: press.ruleWidthPx * random.between(1, 2.5) });
  if (random.chance(0.5)) {
    const parts = random.integer(3, 8);
    shade(sheet, [middle, ...arc(middle, radius, radius, -0.25, random.integer(1, parts) / parts - 0.25)]);
    times(parts, (i) => press.line([middle, rim(i / parts)]));
    return;
  }
  times(60, (i) => press.line([rim(i / 60), rim(i / 60, i % 5 ? 0.94 : 0.88)]));
  times(12, (i) => press.centred(String(i + 1), rim((i + 1) / 12, 0.72), { emPx: radius * 0.26 }));
  for (const share of [0.45, 0.7]) press.line([middle, rim(random.between(0, 1), share)], { widthPx: 1.8 / share });
};

/** A number line or a ruler. */
const scale: Figure = (sheet, box) => {
  const { press, random, emPx } = sheet;
  const [y, stepPx] = [box.y + box.height / 2, random.between(5, 14)];
  if (random.chance(0.5)) printedArrow(sheet, [box.x, y], [box.x + box.width, y]);
  else press.line(outline({ ...box, y: y - 1, height: emPx * 1.6 }));
  times(box.width / stepPx - 2, (i) => {
    const x = box.x + (i + 1) * stepPx;
    press.line(path(x, y, x, y + (i % 5 ? 11 : 18)));
    if (i % 5 === 0) press.centred(String(i / 5), [x, y + emPx * 1.05], { emPx: emPx * 0.7 });
  });
  if (random.chance(0.5)) press.line(arc([box.x + box.width / 2, y], box.width * 0.3, emPx, 0.5, 1));
};

const strip: Figure = (sheet, box) => {
  const { press, random } = sheet;
  const area = { ...box, y: box.y + box.height * 0.3, height: box.height * random.between(0.3, 0.6) };
  const cells = grid(press, area, random.integer(1, 6), 1);
  shade(sheet, outline({ ...area, width: cells[0]!.width * random.integer(1, cells.length) }));
};

const picture: Figure = (sheet, box) => {
  cartoon(sheet, box);
  if (sheet.random.chance(sheet.answered * 0.12)) ring(sheet.pupil, { ...box, width: box.height });
};

/** Frames round words are drawn in the same places as figures, but are not labelled as such. */
function labelled(draw: Figure): Figure {
  return (sheet, box) => {
    sheet.press.figure(() => draw(sheet, box));
    noteOn(sheet, box);
  };
}

/** Each figure with its frequency and its width as a multiple of its height. */
export const FIGURES: [number, [Figure, number]][] = [
  [5, [labelled(polygon), 1.3]],
  [4, [labelled(proofFigure), 1.3]],
  [2.5, [labelled(chart), 1.5]],
  [2, [labelled(flowChart), 2]],
  [3, [labelled(angles), 1.4]],
  [1, [labelled(circuit), 1.4]],
  [1.3, [labelled(contours), 1.4]],
  [0.8, [labelled(segment), 1.8]],
  [2.5, [labelled(shapes), 1.5]],
  [2, [labelled(cubes), 1.1]],
  [2.5, [labelled(solid), 0.9]],
  [2, [labelled(graph), 1.3]],
  [3.5, [labelled(plane), 1.1]],
  [7, [labelled(measured), 1.8]],
  [1, [labelled(dial), 1]],
  [3, [labelled(squared), 1.7]],
  [1, [labelled(scale), 2]],
  [1.2, [bubble, 1.5]],
  [1.2, [labelled(scene), 1.4]],
  [4, [labelled(vignette), 1.6]],
  [0.9, [ornateFrame, 2]],
  [0.7, [brace, 1.4]],
  [1, [labelled(strip), 1]],
  [2.5, [picture, 0.9]],
];

/** Far from its corners, a side of a large figure has only its straightness to tell it from a pencilled line. */
export const largeFigures: Block = (sheet, { x, y, width }) => {
  const { random, emPx } = sheet;
  const height = Math.min(width / 2, emPx * random.between(9, 14));
  times(2, (i) => {
    const box = { x: x + (i * width) / 2, y, width: width / 2, height };
    labelled(random.pick([polygon, proofFigure, plane]))(sheet, box);
    times(random.chance(sheet.answered * 0.7) ? random.integer(1, 2) : 0, () => {
      const at = random.between(0.25, 0.75);
      const upright = path(at, 0.15, at + random.jitter(0.015), 0.5, at + random.jitter(0.012), 0.87);
      sheet.pupil.sketch(within(box, random.chance(0.7) ? upright : upright.map(([u, v]) => [v, u])));
    });
  });
  return height;
};

export const figureRow: Block = (sheet, { x, y, width }) => {
  const { random, emPx } = sheet;
  const height = Math.min(width / 2.2, emPx * random.between(2.8, random.chance(0.25) ? 12 : 7));
  const captioned = random.chance(0.5);
  for (let left = x + random.between(0, emPx * 2); left < x + width - height * 0.7;) {
    const [figure, aspect] = random.weighted(FIGURES);
    if (left + height * aspect > x + width + emPx) break;
    figure(sheet, { x: left, y: y + emPx * 0.4, width: height * aspect, height });
    const below: Point = [left + emPx, y + height + emPx * 1.7];
    if (captioned && random.chance(0.5)) brackets(sheet, below);
    else if (captioned)
      sheet.press.text(random.pick([random.pick('①②③④ABCD'), sheet.corpus.prose(2), sheet.corpus.caption()]), below);
    left += height * aspect + emPx * random.between(1.2, 3.5);
  }
  return height + emPx * (captioned ? 2.4 : 1);
};
