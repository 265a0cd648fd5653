import { arc, centre, distance, mix, type Point, path, within } from '../geometry.ts';
import { dashes, join } from '../marks.ts';
import { times } from '../random.ts';
import { type Block, type Figure, printLine } from '../sheet.ts';
import { dashed } from './diagrams.ts';
import type { Inline } from './inlines.ts';
import { plane } from './measures.ts';

const OUTLINES = [
  path(0, 1, 1, 1, 0.45, 0),
  path(0, 1, 1, 1, 0.15, 0),
  path(0, 1, 1, 1, 1, 0),
  path(0, 1, 1, 1, 1, 0, 0, 0),
  path(0, 1, 0.75, 1, 1, 0, 0.25, 0),
  path(0, 0.5, 0.4, 1, 1, 0.5, 0.5, 0),
];

/** A figure for a proof: named points on and between its lines, to which the pupil adds lengths, marks and more lines. */
export const proofFigure: Figure = (sheet, box) => {
  const { press, random, pupil, emPx } = sheet;
  const body = { x: box.x + emPx / 2, y: box.y + emPx / 2, width: box.width - emPx, height: box.height - emPx };
  const [middle, rule] = [centre(body), { widthPx: 4.2 ** random.between(0, 1) }];
  const circle = random.chance(0.3) && arc(middle, body.height / 2);
  const corners = circle
    ? times(3, (i) => circle[i * 13 + random.integer(0, 8)]!)
    : within(body, random.pick(OUTLINES));
  const lines = corners.map((corner, i): [Point, Point] => [corner, corners.at(i - 1)!]);
  const points = [...corners, ...(circle ? [middle] : [])];
  times(random.integer(1, 4), () => {
    const point = mix(...random.pick(lines), random.pick([0.5, random.between(0.25, 0.75), 1.25]));
    if (point[1] < box.y || points.some((other) => distance(point, other) < emPx * 0.8)) return;
    for (const other of times(random.integer(1, 2), () => random.pick(points))) lines.push([point, other]);
    points.push(point);
  });
  if (circle) press.line(circle, rule);
  for (const [from, to] of lines) {
    const overrun = random.chance(0.12) ? (emPx * 0.6) / distance(from, to) : 0;
    press.line([mix(from, to, -overrun), mix(from, to, 1 + overrun)], random.chance(0.08) ? dashed(random) : rule);
  }
  const face = { italic: random.chance(0.85), bold: random.chance(0.25), emPx: emPx * random.between(0.6, 1.05) };
  const names = random.pick(['ABCDEFGHO', 'ABCOPDEFM', 'OABCDEMNQ']);
  points.forEach((point, i) => {
    const outwards = Math.atan2(point[1] - middle[1], point[0] - middle[0]) / 2 / Math.PI + random.jitter(0.1);
    const clearPx = face.emPx * random.between(0.45, 0.75);
    press.centred(names[i]!, arc(point, clearPx, clearPx, outwards)[0]!, face);
  });

  times(random.chance(sheet.answered * 0.8) ? random.integer(2, 6) : 0, () => {
    const [from, to] = random.pick(lines);
    const [[x, y], turn] = [mix(from, to, random.between(0.35, 0.65)), random.between(0, 1)];
    const [inside, radiusPx] = [mix(from, middle, 0.3), emPx * random.between(0.4, 1.6)];
    const write = (text: string, at: Point) => pupil.write(text, at, emPx * random.between(0.6, 1.2));
    random.weighted<() => unknown>([
      [
        5,
        () =>
          write(random.pick([...'23456x', String(random.integer(1, 20))]), [
            x + random.jitter(9),
            y + random.jitter(12),
          ]),
      ],
      [2, () => write(random.pick(['1', '2', `${random.integer(2, 18) * 5}°`]), inside)],
      [3, () => pupil.sketch(arc(from, radiusPx, radiusPx, turn, turn + 0.2))],
      [1.5, () => times(random.integer(1, 2), (i) => pupil.sketch(path(x + 5 * i - 3, y + 7, x + 5 * i + 3, y - 7)))],
      [5, () => random.pick([join, join, dashes])(pupil, random.pick(points), [x, y])],
    ])();
  });
};

/** A statement about a figure. Mainland printers' angle sign is wider and thinner than our fonts' is. */
const statement: Inline = ({ press, labels, random, corpus, emPx }, [x, y]) => {
  let right = x;
  for (const part of corpus.spell(corpus.geometry().replace(/^[∵∴ ]/, '')).split(/(∠)/)) {
    if (part === '∠' && random.chance(0.7)) {
      const sign = { x: right + 2, y: y - emPx * random.between(0.65, 0.85), width: emPx * 0.85, height: emPx * 0.85 };
      press.line(within(sign, path(0.85, 0, 0, 1, 1, 1)), { widthPx: random.between(1, 2.2) });
      labels.text('printLine', [right, y], [right + emPx, y], emPx);
      right += emPx;
    } else right += press.text(part, [right, y], { italic: true }).width;
  }
  return right - x;
};

/** A question in geometry. The proof fills the room beside its figure, and runs up against it. */
export const proof: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, pupil, emPx, linePitchPx } = sheet;
  printLine(sheet, y + emPx, () => {
    for (let left = x; left < x + width - emPx * 6;) {
      left += statement(sheet, [left, y + emPx]);
      left += press.text(random.pick(['，', corpus.hanzi(random.integer(1, 4))]), [left, y + emPx]).width;
    }
  });
  const [top, height] = [y + linePitchPx, emPx * random.between(4.5, 8)];
  const sizePx = Math.max(pupil.style.penWidthPx * 7, emPx * random.between(0.6, 1.15));
  for (let left = x; left < x + width - height;) {
    const box = { x: left, y: top, width: height * random.between(1, 1.5), height };
    press.figure(() => random.pick([proofFigure, proofFigure, plane])(sheet, box));
    const start = left + box.width + random.jitter(emPx * 0.4);
    left = start + emPx * random.between(4, 8);
    times(random.chance(sheet.answered * 0.8) ? Math.floor(height / sizePx / 1.3) : 0, (line) =>
      pupil.write(
        corpus.geometry(),
        [start + random.jitter(6), top + (line + 1) * sizePx * 1.3],
        sizePx,
        left - sizePx,
      ),
    );
  }
  return linePitchPx + height + emPx * 0.3;
};
