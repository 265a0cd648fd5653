import { type Box, centre, type Point, path } from '../geometry.ts';
import { isHanzi } from '../glyphs.ts';
import type { Hand } from '../hand.ts';
import {
  arrow,
  boxIn,
  cross,
  doodle,
  halfTick,
  ring,
  scribble,
  slash,
  strike,
  tick,
  underline,
  underscore,
  vee,
} from '../marks.ts';
import { times } from '../random.ts';
import type { Block, Sheet } from '../sheet.ts';

export function writtenEms(text: string): number {
  return [...text].reduce((sum, character) => sum + (isHanzi(character) ? 1 : 0.55), 0);
}

/** What happens to an answer afterwards: the pupil's second thoughts and the teacher's verdict. */
export function review({ random, pupil, teacher, corpus, emPx, marked }: Sheet, box: Box): void {
  if (box.width < 1) return;
  if (random.chance(0.06)) random.pick([strike, scribble])(pupil, { ...box, width: Math.min(box.width, emPx * 3) });
  if (!random.chance(marked)) return;
  const at: Point = [box.x + box.width * random.between(0.3, 1.2), box.y + box.height * random.between(0.6, 1.5)];
  if (random.chance(0.42)) {
    if (random.chance(0.25)) vee(teacher, at, emPx * random.between(0.7, 2));
    else tick(teacher, at, emPx * random.pick([0.7, 1, 1.4, 2, 2.6, 4]));
    // An answer that was ringed and then corrected has both marks.
    if (random.chance(0.08)) ring(teacher, box);
    return;
  }
  random.weighted<() => void>([
    [6, () => cross(teacher, random.pick([at, centre(box)]), emPx * 0.55 * 6 ** random.between(0, 1))],
    [
      2,
      () =>
        teacher.write(
          '×',
          [box.x + box.width + emPx * random.between(0, 1.5), box.y + box.height],
          emPx * random.between(1.6, 3),
        ),
    ],
    [2.5, () => slash(teacher, centre(box), emPx * random.between(1, 3))],
    [0.7, () => teacher.write(random.pick('AABCD48?'), [box.x, box.y + box.height], emPx * random.between(1.2, 2.4))],
    [0.7, () => halfTick(teacher, at, emPx * random.between(1.2, 3))],
    [3.5, () => random.pick([ring, ring, ring, ring, strike, underline, underscore])(teacher, box)],
  ])();
  const beside: Point = [box.x + box.width + emPx * random.between(0.6, 2), at[1] + random.jitter(emPx * 0.6)];
  const stacked: Point = [box.x + random.jitter(emPx), box.y + box.height * random.pick([0, 0.5, 1.9])];
  if (random.chance(0.5)) teacher.write(corpus.shortAnswer(), random.pick([beside, beside, stacked, stacked, at]));
  else if (random.chance(0.4))
    teacher.write(`-${random.pick([1, 1, 2, 2, 3, 4, 5, 0.5])}`, beside, emPx * random.between(1.2, 2.6));
}

/** Perhaps writes `text` in an answer space. Pupils overrun such spaces freely. */
export function answerIn(sheet: Sheet, space: Box, text: string): void {
  const { random, pupil, emPx } = sheet;
  if (!random.chance(sheet.answered)) return;
  const ems = writtenEms(text);
  const fitting = Math.min((space.width / ems) * random.between(0.75, 1.5), space.height * random.between(0.75, 1.5));
  const sizePx = Math.max(
    Math.min(emPx, pupil.style.sizePx, space.height) * random.between(0.7, 1.15),
    Math.min(pupil.style.sizePx * (text.length === 1 ? 1.15 : 1), fitting),
  );
  const [x, y] = centre(space);
  const width = ems * sizePx * pupil.style.stretch;
  const centred = x - width / 2;
  const left =
    random.pick([centred, centred, centred, space.x - emPx * 0.15, space.x + space.width - width * 0.9]) +
    random.jitter(emPx * 0.13);
  const at: Point = [left, y + sizePx * 0.38 + random.jitter(emPx * 0.09)];
  // What was left empty is often filled in afterwards, in red.
  if (random.chance(sheet.marked / 6)) sheet.teacher.write(text, at, sizePx);
  else review(sheet, pupil.write(text, at, sizePx));
}

/** A reader's mark on printed words. */
export function annotate(sheet: Sheet, box: Box): void {
  const { random, corpus, emPx } = sheet;
  if (box.width < 1 || !random.chance(sheet.answered)) return;
  const hand = random.chance(sheet.marked ? 0.5 : 1) ? sheet.pupil : sheet.teacher;
  const [x, y] = centre(box);
  random.weighted<() => unknown>([
    [4, () => ring(hand, { ...box, width: Math.min(box.width, emPx * 5) })],
    [0.8, () => boxIn(hand, { ...box, width: Math.min(box.width, emPx * 4) })],
    [box.width > emPx * 2 ? 7 : 1.5, () => random.pick([underline, underline, underscore])(hand, box)],
    [1.5, () => strike(hand, { ...box, width: Math.min(box.width, emPx * 4) })],
    [2, () => random.pick([tick, tick, vee])(hand, [x, y + emPx * 0.5], emPx * random.between(0.7, 1.6))],
    [1.5, () => random.pick([cross, slash])(hand, [x, y], emPx * random.between(0.7, 1.4))],
    [2, () => hand.write(corpus.shortAnswer(), [box.x, box.y + random.jitter(emPx * 0.2)], hand.style.sizePx * 0.75)],
    [
      1.5,
      () =>
        hand.write(corpus.shortAnswer(), [
          box.x + box.width - random.between(0, emPx * 0.4),
          y + emPx * random.between(0.2, 1.4),
        ]),
    ],
    [0.4, () => hand.write(random.pick(['正', '正正', '正丅', '正一', '下']), [box.x, box.y + emPx * 1.85], emPx)],
    [0.6, () => doodle(hand, [box.x + box.width, y])],
    [0.5, () => hand.write(random.pick('☆△○□'), [x - emPx / 2, y + emPx / 2], emPx * random.between(1.3, 2))],
    [0.4, () => arrow(hand, [x, y], [x + random.jitter(emPx * 3), y + random.pick([-2, 2]) * emPx])],
    [box.width > emPx * 2 ? 1.2 : 0, () => highlight(sheet, box)],
  ])();
}

export function highlight({ random, highlighter }: Sheet, box: Box): void {
  const [drift, flow] = [random.wave(box.height * 7), random.wave(box.height * 3)];
  const half = box.height * random.between(0.25, 0.55);
  for (let x = box.x; x < box.x + box.width; x += 2) {
    const y = box.y + box.height * (0.55 + 0.12 * drift(x));
    highlighter.segment([x + 2, y - half], [x - 2, y + half], 3, 0.85 + 0.15 * flow(x));
  }
}

export function writeFraction(hand: Hand, [x, baseline]: Point): number {
  const sizePx = hand.style.sizePx * hand.random.between(0.65, 0.95);
  const bar = baseline - sizePx * hand.random.between(0.3, 0.85);
  const { width } = hand.line(baseline, () => {
    hand.write(
      String(hand.random.integer(1, 19)),
      [x + sizePx * hand.random.between(0, 0.3), bar - sizePx * hand.random.between(0.05, 0.35)],
      sizePx,
    );
    return hand.write(String(hand.random.integer(2, 40)), [x, bar + sizePx * 0.9], sizePx);
  });
  hand.sketch(path(x - 3, bar, x + width + 3, bar + hand.random.jitter(2)));
  return width + sizePx * 0.2;
}

export function columnWork(hand: Hand, [x, top]: Point): Box {
  const { random } = hand;
  const { sizePx } = hand.style;
  const rows = random.pick([3, 3, 5]);
  const dividing = random.chance(0.3);
  const [ruled, gap] = [random.chance(0.5), random.pick(['', ' '])];
  for (let row = 0; row < rows; row++) {
    const y = top + (row + 1) * sizePx * 1.05;
    const digits = [...String(random.integer(2, random.pick([99, 999, 9999])))];
    hand.line(y, () => {
      hand.write(digits.join(gap), [x + sizePx * (3 - digits.length * (gap ? 0.7 : 0.5)), y]);
      if (row === 1) hand.write(dividing ? `${random.integer(2, 40)})` : random.pick('+-×'), [x - sizePx * 0.2, y]);
    });
    if (row % 2 === Number(dividing) || row === rows - 1) continue;
    const level = y + sizePx * 0.17;
    const rule = path(x - sizePx * 0.3, level, x + sizePx * random.between(3, 4.2), level + random.jitter(3));
    if (ruled) hand.draw(rule);
    else hand.sketch(rule);
  }
  return { x, y: top, width: sizePx * 3.5, height: (rows + 0.3) * sizePx * 1.05 };
}

export function fractionLine(hand: Hand, [left, baseline]: Point): void {
  let x = left;
  hand.line(baseline, () =>
    times(hand.random.integer(1, 3), (i) => {
      x += hand.write(i ? hand.random.pick('+-×÷=') : '=', [x, baseline]).width;
      x += writeFraction(hand, [x, baseline]);
    }),
  );
}

/** An older pupil's formula: letters with powers and indices, some of them stacked or cancelled. */
function formulaLine({ random, corpus }: Sheet, hand: Hand, [left, baseline]: Point): void {
  const { sizePx } = hand.style;
  const term = ([x, y]: Point): number => {
    const base = hand.write(corpus.term() + random.pick(['', '', ...'mgrvRFSah']), [x, y]);
    if (random.chance(0.1)) strike(hand, base);
    const index: Point = [x + base.width, y + sizePx * random.pick([-0.45, -0.45, 0.1])];
    return base.width + (random.chance(0.4) ? hand.write(random.pick('12223'), index, sizePx * 0.55).width : 0);
  };
  let x = left;
  hand.line(baseline, () =>
    times(random.integer(2, 4), (i) => {
      if (i) x += hand.write(random.pick([...'==+-', ' = ']), [x, baseline]).width;
      const isStacked = random.chance(0.35);
      const rows = isStacked ? [-0.55, 0.5] : [0];
      const width = Math.max(...rows.map((row) => term([x, baseline + row * sizePx])));
      const bar = baseline - sizePx * 0.35;
      if (isStacked) hand.sketch(path(x - 3, bar, x + width + 3, bar + random.jitter(2)));
      x += width + 4;
    }),
  );
}

/** Handwriting with no printed frame: lines of working, column sums, fractions or a rough drawing. */
export function freeWriting(sheet: Sheet, hand: Hand, [x, y]: Point, rightPx: number): number {
  const { random, corpus } = sheet;
  const { sizePx } = hand.style;
  const kind = random.chance(0.5)
    ? 'lines'
    : random.pick(['column', 'column', 'fractions', 'fractions', 'formulas', 'formulas', 'framed', 'doodle']);
  if (kind === 'doodle') {
    doodle(hand, [x, y + 8]);
    hand.write(corpus.hanzi(2), [x, y + sizePx * 2.9]);
    return sizePx * 3;
  }
  if (kind === 'column') {
    const box = columnWork(hand, [x, y]);
    review(sheet, box);
    return box.height;
  }
  const pitchPx = sizePx * (kind === 'fractions' || kind === 'formulas' ? 2.1 : random.between(0.9, 1.5));
  const lines = random.integer(1, kind === 'lines' ? 4 : 2);
  for (let line = 0; line < lines; line++) {
    const start: Point = [x + random.jitter(sizePx * 0.4), y + (line + 0.8) * pitchPx];
    if (kind === 'fractions') fractionLine(hand, start);
    else if (kind === 'formulas') formulaLine(sheet, hand, start);
    else if (kind === 'lines') review(sheet, hand.write(corpus.workingLine(), start, sizePx, rightPx));
    else {
      const box = hand.write(random.pick([corpus.shortAnswer(), corpus.hanzi(2)]), start);
      random.pick([ring, boxIn])(hand, box);
    }
  }
  return (lines + 0.2) * pitchPx;
}

/** The open space under a question. */
export const workingSpace: Block = (sheet, { x, y, width }) => {
  const { random, emPx } = sheet;
  if (!random.chance(sheet.answered)) return emPx;
  const parts = random.integer(1, 3);
  const heights = times(parts, (i) => {
    const start: Point = [x + (i * width) / parts + random.between(0, emPx * 2), y - random.between(0, emPx * 0.5)];
    return freeWriting(
      sheet,
      random.chance(0.8) ? sheet.pupil : sheet.teacher,
      start,
      x + ((i + 0.95) * width) / parts,
    );
  });
  return Math.max(...heights) * random.between(0.75, 1.05);
};
