import { outline, type Point, path } from '../geometry.ts';
import { join, underscore } from '../marks.ts';
import { times } from '../random.ts';
import { type Block, printLine } from '../sheet.ts';
import { answerIn, columnWork, fractionLine, review, writeFraction } from './answers.ts';
import { answerLine, brackets, frame } from './inlines.ts';
import { fraction } from './maths.ts';
import { cartoon } from './pictures.ts';

/** Rows of mental arithmetic. The answer often touches the printed equals sign and is no larger than the print. */
export const drills: Block = (sheet, column) => {
  const { press, random, corpus, pupil, emPx } = sheet;
  const kind = random.pick([
    'plain',
    'plain',
    'plain',
    'plain',
    'brackets',
    'line',
    'frame',
    'frame',
    'frame',
    'frame',
    'fractions',
  ]);
  const pitchPx = kind === 'fractions' ? emPx * 2.7 : Math.max(sheet.linePitchPx, kind === 'frame' ? emPx * 1.9 : 0);
  const [rows, across] = [random.integer(1, 3), Math.max(1, Math.floor(column.width / emPx / random.between(7, 10)))];
  const sizePx = random.chance(0.4) ? emPx * random.between(0.85, 1.15) : pupil.style.sizePx;
  const isOpen = kind === 'frame' || (kind === 'plain' && random.chance(0.18));
  const sum = (left: number, y: number): number => {
    let x = left;
    const print = (text: string): number => press.text(corpus.spell(text), [x, y]).width;
    if (kind === 'fractions') {
      for (const sign of [random.pick('+-×÷'), '=']) {
        x += fraction(sheet, [x, y]);
        x += print(sign);
      }
      if (random.chance(sheet.answered)) x += writeFraction(pupil, [x + 4, y]);
      return x;
    }
    x += print(`${corpus.number()}${random.pick('+-×÷')}${random.integer(1, 99)}${isOpen ? '' : '='}`);
    if (kind === 'frame') {
      x += frame(sheet, [x, y]);
      return x + print(random.chance(0.3) ? corpus.sum().slice(0, 6) : corpus.number());
    }
    if (kind === 'brackets')
      return x + brackets(sheet, [x, y], corpus.number(), random.pick(['', '', '米', '分', 'cm']));
    if (kind === 'line') return x + answerLine(sheet, [x, y], corpus.number());
    if (!isOpen && random.chance(0.06)) return x + print(corpus.number());
    if (!random.chance(sheet.answered)) return x + emPx;
    const start: Point = [x + emPx * random.between(isOpen ? 0 : -0.6, 0.45), y + emPx * random.between(-0.08, 0.25)];
    const answer = pupil.write((isOpen ? '=' : '') + corpus.number(), start, sizePx);
    review(sheet, answer);
    return Math.max(x, answer.x + answer.width - emPx * 1.4);
  };
  times(rows, (row) => {
    const y = column.y + (row + 0.5) * pitchPx + emPx * 0.35;
    let free = column.x;
    for (let i = 0; i < across && free < column.x + column.width - emPx * 5; i++) {
      const left = Math.max(free, column.x + (i * column.width) / across);
      free = printLine(sheet, y, () => sum(left, y)) + emPx * 1.5;
    }
  });
  return rows * pitchPx;
};

/** Sums and equations with the pupil's working crowded right up against them. */
export const workedSums: Block = (sheet, column) => {
  const { press, random, corpus, pupil, emPx } = sheet;
  const kind = random.pick(['steps', 'column', 'fractions']);
  const { sizePx } = pupil.style;
  const y = column.y + emPx * 1.6;
  const below = y + emPx * (kind === 'fractions' ? 0.7 : 0.1) + random.between(0, emPx * 0.3);
  for (let left = column.x; left < column.x + column.width - emPx * 5; left += emPx * random.between(9.5, 12)) {
    let x = left;
    printLine(sheet, y, () => {
      if (kind !== 'fractions') {
        const sum = press.text(corpus.spell(corpus.sum().slice(0, 10) + (kind === 'column' ? '=' : '')), [x, y]);
        if (random.chance(sheet.answered * 0.25)) underscore(pupil, { ...sum, width: sum.width / 2 });
        x += sum.width;
        return;
      }
      x += press.text(random.pick(['', '', 'x – ', '2x + ', '3 – ']), [x, y], { italic: true }).width;
      times(random.integer(2, 3), (i) => {
        if (i) x += press.text(random.pick('+–×÷='), [x, y]).width;
        x += fraction(sheet, [x, y]);
      });
    });
    if (!random.chance(sheet.answered)) continue;
    if (kind === 'column') {
      pupil.write(corpus.number(), [x + random.jitter(5), y + 3]);
      review(sheet, columnWork(pupil, [left, below - sizePx * 0.2]));
      continue;
    }
    times(2, (line) => {
      if (kind === 'fractions') fractionLine(pupil, [left - emPx * 0.6, below + sizePx * (1.3 + line * 1.9)]);
      else pupil.write(`=${line ? corpus.number() : corpus.sum()}`, [left - emPx * 0.6, below + sizePx * (0.9 + line)]);
    });
  }
  return below - column.y + sizePx * (kind === 'steps' ? 2 : 3.4);
};

/** Printed column sums, with their digits spaced out and their sign far to the left. */
export const columnSums: Block = (sheet, { x, y, width }) => {
  const { press, random, pupil, emPx } = sheet;
  const [gap, boxed] = [random.pick(['', '', ' ', '  ', '   ']), random.chance(0.35)];
  const [sumPx, pitchPx, height] = [
    emPx * (random.between(3, 4.6) + gap.length * 0.5),
    emPx * random.between(1.1, 1.9),
    emPx * random.between(1.3, 2.3),
  ];
  const rule = { widthPx: press.ruleWidthPx * random.between(0.8, boxed ? 3.5 : 1.5) };
  const [largest, sign] = [random.pick([99, 999]), { emPx: emPx * random.between(0.7, 1.1) }];
  const number = (most: number): string => [...String(random.integer(2, most))].join(gap);
  for (let left = x + emPx; left < x + width - sumPx; left += sumPx + emPx * random.between(1.8, 3.5)) {
    for (const row of [1, 2]) {
      const digits = number(row === 2 ? random.pick([9, largest]) : largest);
      printLine(sheet, y + row * pitchPx, () => {
        press.text(digits, [left + sumPx * 0.92 - press.measure(digits), y + row * pitchPx]);
        if (row === 2)
          press.text(random.pick('++–××'), [left + sumPx * random.between(0, 0.12), y + row * pitchPx], sign);
      });
    }
    const space = { x: left, y: y + 2 * pitchPx + emPx * random.between(0.2, 0.5), width: sumPx, height };
    press.line(boxed ? outline(space) : path(left, space.y, left + sumPx, space.y), rule);
    if (boxed) {
      sheet.labels.space('box', space, emPx);
      answerIn(sheet, space, String(random.integer(2, largest * 2)));
    } else if (random.chance(sheet.answered)) {
      const baseline = space.y + pupil.style.sizePx * random.between(0.6, 1);
      review(sheet, pupil.write(number(largest * 2).replace(/ +/g, ' '), [left + sumPx * 0.25, baseline]));
    }
  }
  return 2 * pitchPx + height + emPx * 0.7;
};

/** Two rows of items for the pupil to join. */
export const matching: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, pupil, emPx } = sheet;
  const count = random.integer(3, Math.max(3, Math.min(5, Math.floor(width / emPx / 5.5))));
  const sideways = random.chance(0.4);
  const height = sideways ? count * sheet.linePitchPx : emPx * random.between(5, 7);
  const gapPx = Math.min(width - emPx * 7, emPx * random.between(8, 14));
  const label = random.pick([() => corpus.hanzi(3), () => corpus.word(), () => corpus.number()]);
  const [framed, pictured] = [random.chance(0.4), !sideways && random.chance(0.4)];
  const item = (i: number, side: number): Point => {
    const [midX, midY] = sideways
      ? [x + emPx * 4 + side * gapPx, y + (i + 0.5) * sheet.linePitchPx]
      : [x + ((i + 0.5) * width) / count, y + emPx + side * (height - 2 * emPx)];
    if (pictured && side === 0) cartoon(sheet, { x: midX - emPx, y, width: emPx * 2, height: emPx * 2 });
    else {
      const box = press.centred(label(), [midX, midY]);
      if (framed) press.line(outline({ x: box.x - 8, y: box.y - 4, width: box.width + 16, height: box.height + 8 }));
    }
    const inward = (side ? -1 : 1) * emPx;
    return sideways ? [midX + inward * 1.6, midY] : [midX, midY + inward * 0.6];
  };
  const [from, to] = [times(count, (i) => item(i, 0)), times(count, (i) => item(i, 1))];
  if (random.chance(sheet.answered)) for (const start of from) join(pupil, start, random.pick(to));
  return height;
};
