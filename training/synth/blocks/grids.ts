import { type Box, centre, outline, type Point, path, within } from '../geometry.ts';
import type { Press, Rule } from '../press.ts';
import { times } from '../random.ts';
import { type Block, type Figure, printLine } from '../sheet.ts';
import { annotate, answerIn } from './answers.ts';
import { brackets } from './inlines.ts';
import { cartoon } from './pictures.ts';

/** Rules a grid, and returns its cells row by row. */
export function grid(press: Press, box: Box, across: number, down: number, rule: Rule = {}): Box[] {
  times(across + 1, (i) => press.line(within(box, path(i / across, 0, i / across, 1)), rule));
  times(down + 1, (i) => press.line(within(box, path(0, i / down, 1, i / down)), rule));
  const [width, height] = [box.width / across, box.height / down];
  return times(across * down, (i) => ({
    x: box.x + (i % across) * width,
    y: box.y + Math.floor(i / across) * height,
    width,
    height,
  }));
}

/** A table's first cell, which names its rows and its columns on either side of a diagonal. */
const corner: Figure = ({ press, random, corpus, emPx }, cell) => {
  for (const end of random.pick([path(1, 1), path(1, 1), path(0.6, 1, 1, 0.55)]))
    press.line(within(cell, [[0, 0], end]));
  for (const at of within(cell, path(0.25, 0.75, 0.75, 0.25)))
    press.centred(corpus.hanzi(random.integer(1, 2)), at, { emPx: emPx * 0.7 });
};

export const table: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, emPx, accent } = sheet;
  const [cellEms, down] = [random.between(2.2, 5.5), random.integer(2, 4)];
  const across = Math.max(2, Math.floor((width * random.between(0.6, 1)) / emPx / cellEms));
  const box = { x, y: y + emPx * 0.3, width: across * cellEms * emPx, height: down * emPx * random.between(1.35, 2.3) };
  const emptyShare = random.pick([0, 0, 0.5, 1]);
  const [answered, tallied] = [random.pick([0, sheet.answered, sheet.answered]), random.pick([0, 0.3, 0.7])];
  const unit = random.chance(0.3) ? random.pick('个人月号元') : '';
  const isBracketed = cellEms > 3.8 && random.chance(0.35);
  const cells = grid(press, box, across, down, { colour: accent });
  sheet.labels.area('table', box);
  if (random.chance(0.3)) press.line(outline(box), { widthPx: press.ruleWidthPx * 2, colour: accent });
  cells.forEach((cell, i) => {
    const header = i < across || i % across === 0;
    const text = random.chance(header ? 0.7 : 0.15)
      ? corpus.prose(random.integer(1, Math.floor(cellEms - 0.2)))
      : corpus.number().slice(0, 3) + unit;
    if (i === 0 && random.chance(0.4)) corner(sheet, cell);
    else if (header && random.chance(0.12)) cartoon(sheet, { ...cell, x: cell.x + (cell.width - cell.height) / 2 });
    else if (!header && isBracketed && random.chance(0.6)) {
      const at: Point = [cell.x + emPx * 0.2, centre(cell)[1] + emPx * 0.36];
      brackets({ ...sheet, answered }, at, random.pick('123456789'), unit, cellEms - 2.7);
    } else if (random.chance(header ? emptyShare / 5 : emptyShare)) answerIn({ ...sheet, answered }, cell, text);
    else {
      const printed = press.centred(text, centre(cell));
      if (random.chance(tallied)) annotate(sheet, printed);
    }
  });
  return box.height + emPx * 0.7;
};

/** 田字格 and 米字格 under pinyin, or the plain squares of a composition. */
export const characterSquares: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, emPx, accent } = sheet;
  const side = emPx * random.between(1.4, 2.4);
  const composition = random.chance(0.3);
  const guides = [path(0, 0.5, 1, 0.5), path(0.5, 0, 0.5, 1), path(0, 0, 1, 1), path(1, 0, 0, 1)];
  const guideCount = composition ? 0 : random.pick([0, 2, 2, 2, 4]);
  const guide = { widthPx: press.ruleWidthPx * 0.7, dash: random.pick([[4, 3], [6, 4], [2, 2], []]), colour: accent };
  const top = y + emPx * (composition ? 0.3 : 1.4);
  const down = composition ? 2 : 1;
  for (let left = x; left < x + width - side * 2;) {
    const across = Math.min(Math.floor((x + width - left) / side), composition ? Infinity : random.integer(2, 4));
    const box = { x: left, y: top, width: across * side, height: down * side };
    const cells = grid(press, box, across, down, { colour: accent });
    printLine(sheet, top - emPx * 0.35, () => {
      if (composition) return;
      for (const cell of cells)
        press.centred(corpus.pinyin(), [cell.x + side / 2, top - emPx * 0.7], { emPx: emPx * 0.85 });
    });
    for (const cell of cells) {
      for (const line of guides.slice(0, guideCount)) press.line(within(cell, line), guide);
      if (random.chance(0.03)) {
        press.centred(corpus.hanzi(1), centre(cell), { hanzi: 'AR PL KaitiM GB', emPx: side * 0.75 });
        continue;
      }
      sheet.labels.space('box', cell, emPx);
      answerIn({ ...sheet, marked: sheet.marked / 4 }, cell, corpus.prose(1));
    }
    left += box.width + emPx * random.between(0.6, 2);
  }
  return top - y + down * side + emPx * 0.3;
};
