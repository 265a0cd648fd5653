import { arc, type Box, centre, outline, type Point, path } from '../geometry.ts';
import { times } from '../random.ts';
import type { Block, Sheet } from '../sheet.ts';
import { randomTypeface } from '../typefaces.ts';
import { annotate, answerIn, review, writtenEms } from './answers.ts';
import { cartoon } from './pictures.ts';

/** Prints one piece of a line at a point on its baseline, and returns the width used. */
export type Inline = (sheet: Sheet, at: Point) => number;

export function brackets(sheet: Sheet, [x, y]: Point, answer = sheet.corpus.shortAnswer()): number {
  const { press, random, emPx } = sheet;
  const [open, close] = random.pick(['()', '()', '（）']);
  const first = press.text(open!, [x, y]).width;
  const width = emPx * Math.max(1.1, writtenEms(answer) * random.between(0.8, 1.4) + random.between(0, 1.2));
  answerIn(sheet, { x: x + first, y: y - emPx * 1.1, width, height: emPx * 1.5 }, answer);
  return first + width + press.text(close!, [x + first + width, y]).width;
}

export function answerLine(sheet: Sheet, [x, y]: Point, answer = sheet.corpus.shortAnswer()): number {
  const { press, random, emPx } = sheet;
  const width = emPx * (writtenEms(answer) * random.between(1, 1.4) + random.between(0.6, 3));
  const level = y + emPx * random.between(0.08, 0.2);
  press.line(path(x, level, x + width, level));
  answerIn(sheet, { x, y: y - emPx * random.between(1, 1.3), width, height: emPx * 1.5 }, answer);
  return width;
}

/** A box or circle that takes one sign or number, which is sometimes printed in it as an example. */
export function frame(sheet: Sheet, [x, y]: Point): number {
  const { press, random, emPx, accent } = sheet;
  const side = emPx * random.between(1.05, 1.7);
  const round = random.chance(0.5);
  const width = round ? side : side * random.pick([1, 1, 1.5, 2.2]);
  const box = { x: x + 3, y: y - emPx * 0.35 - side / 2, width, height: side };
  press.line(round ? arc(centre(box), side / 2) : outline(box), { colour: accent });
  const content = random.chance(round ? 0.8 : 0.2) ? random.pick('><=><=+-×÷') : String(random.integer(0, 30));
  if (random.chance(0.12)) press.centred(content, centre(box));
  else answerIn(sheet, box, content);
  return width + 6;
}

export const fraction: Inline = ({ press, random, emPx }, [x, y]) => {
  const part = (): string =>
    random.chance(0.8) ? String(random.integer(1, 24)) : random.pick(['x', '2a', 'x+1', 'π']);
  const [above, below] = [part(), part()];
  const width = Math.max(press.measure(above), press.measure(below)) + emPx * 0.3;
  const bar = y - emPx * 0.32;
  press.centred(above, [x + 3 + width / 2, bar - emPx * 0.55], { italic: true });
  press.centred(below, [x + 3 + width / 2, bar + emPx * 0.52], { italic: true });
  press.line(path(x + 3, bar, x + 3 + width, bar));
  return width + 6;
};

const formula: Inline = ({ press, random, corpus, emPx }, [x, y]) => {
  if (random.chance(0.25)) {
    const { width } = press.text(random.pick([corpus.number(), 'x-1', '3']), [x + emPx * 0.65, y], { italic: true });
    const root = path(0, -0.3, 0.15, -0.4, 0.33, 0.08, 0.58, -0.88, 0.7 + width / emPx, -0.88);
    press.line(root.map(([u, v]) => [x + u * emPx, y + v * emPx]));
    return width + emPx * 0.8;
  }
  const body = random.chance(0.6) ? corpus.algebra() : random.pick(['x', 'cm', 'A', 'CO', 'y=ax', 'f(x)']);
  const { width } = press.text(body, [x, y], { italic: true });
  const level = y + emPx * random.pick([-0.4, 0.18]);
  return width + press.text(random.pick('1223n'), [x + width, level], { emPx: emPx * 0.62 }).width;
};

/** Print that looks like an answer or a mark, and must stay. */
const lookalike: Inline = ({ press, random, corpus, emPx }, [x, y]) => {
  const text = random.pick([
    `(${random.integer(1, 30)}分)`,
    `(${random.integer(1, 9)})`,
    `( ${random.pick('ABCD')} )`,
    `(${corpus.pinyin()}  ${corpus.pinyin()})`,
    `“${random.pick('√√××○△><=')}”`,
    times(random.integer(1, 4), () => random.pick('①②③④○△□☆★●▲◇→…—～%℃≈≠?!《》')).join(''),
    corpus.sum(),
    ` ${corpus.number()} `,
  ]);
  const { width } = press.text(text, [x, y]);
  if (random.chance(0.1)) press.line(path(x, y + emPx * 0.2, x + width, y + emPx * 0.2));
  return width;
};

function emphasise({ press, random, emPx }: Sheet, box: Box): void {
  const y = box.y + emPx * 1.15;
  const wave = (i: number): Point => [box.x + i, y + Math.sin((i * 14) / emPx) * emPx * 0.07];
  random.pick([
    () => press.line(path(box.x, y, box.x + box.width, y)),
    () => press.line(times(Math.ceil(box.width), wave)),
    () =>
      times(Math.min(4, box.width / emPx), (i) => press.fill(arc([box.x + (i + 0.5) * emPx, y], emPx / 13), 'black')),
  ])();
}

function words(sheet: Sheet, at: Point, english: boolean): number {
  const { press, random, corpus, accent, emPx } = sheet;
  const text = english ? `${corpus.english(random.integer(8, 40))} ` : corpus.chinese(random.integer(2, 14));
  const box = press.text(text, at, random.chance(0.08) ? { colour: accent, bold: random.chance(0.5) } : {});
  if (random.chance(0.07)) emphasise(sheet, box);
  if (random.chance(0.22)) annotate(sheet, { ...box, width: Math.min(box.width, emPx * random.pick([1, 2, 4, 14])) });
  return box.width;
}

/** Running text with answer spaces in it. */
export const paragraph: Block = (sheet, column) => {
  const { press, random, corpus, emPx } = sheet;
  const english = random.chance(0.18);
  const maths = !english && random.chance(0.25);
  const pitchPx = maths ? Math.max(sheet.linePitchPx, emPx * 2.2) : sheet.linePitchPx;
  const lines = random.integer(1, 3);
  for (let line = 0; line < lines; line++) {
    const y = column.y + (line + 0.5) * pitchPx + emPx * 0.35;
    const right = column.x + column.width * (line === lines - 1 ? random.between(0.5, 0.9) : 0.9);
    let x = column.x + (line ? emPx : press.text(`${random.integer(1, 20)}. `, [column.x, y]).width);
    while (x < right) {
      x += words(sheet, [x, y], english);
      x += random.weighted<Inline>([
        [4, brackets],
        [3, (_, at) => answerLine(sheet, at, english ? corpus.word() : undefined)],
        [0.4, frame],
        [2, lookalike],
        [maths ? 4 : 0, fraction],
        [maths ? 5 : 0.3, formula],
        [1.5, () => 0],
      ])(sheet, [x, y]);
    }
  }
  return lines * pitchPx;
};

export const options: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, emPx, linePitchPx } = sheet;
  const option = random.pick([() => corpus.hanzi(4), () => corpus.number(), () => corpus.word(), () => corpus.sum()]);
  const baseline = y + linePitchPx / 2 + emPx * 0.35;
  const indent = random.chance(0.5) ? brackets(sheet, [x, baseline], random.pick('ABCDABCDTF√×')) : emPx;
  times(4, (i) => {
    const box = press.text(`${'ABCD'[i]}. ${option()}`, [x + indent + (i * (width - indent)) / 4, baseline]);
    if (random.chance(0.22)) annotate(sheet, random.chance(0.6) ? { ...box, width: emPx * 0.8 } : box);
  });
  return linePitchPx;
};

export const heading: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, accent } = sheet;
  const emPx = sheet.emPx * random.pick([1, 1.1, 1.2, 1.5, 1.9, 2.5]);
  const face = { ...randomTypeface(random, emPx, 'heading'), colour: accent };
  const title = corpus.hanzi(random.integer(3, 9));
  const text = random.pick([
    `${random.pick('一二三四五六七八')}、${title}`,
    title,
    `${corpus.number()} ${title}`,
    corpus.english(16),
  ]);
  const textWidth = press.measure(text, face);
  const left = x + random.between(0, Math.max(0, width - textWidth));
  const banner = { x: left - emPx / 2, y: y + emPx * 0.15, width: textWidth + emPx, height: emPx * 1.5 };
  const style = random.pick(['plain', 'plain', 'plain', 'ruled', 'framed', 'reversed']);
  if (style === 'ruled') {
    press.line(path(x, y + emPx * 1.65, x + width, y + emPx * 1.65), { widthPx: random.between(1, 8), colour: accent });
  } else if (style !== 'plain') {
    const { context } = press;
    context.beginPath();
    context.roundRect(banner.x, banner.y, banner.width, banner.height, emPx * random.pick([0, 0.3, 0.75]));
    Object.assign(context, { fillStyle: accent, strokeStyle: accent, lineWidth: press.ruleWidthPx * 1.3 });
    if (style === 'framed') context.stroke();
    else context.fill();
  }
  press.centred(text, centre(banner), style === 'reversed' ? { ...face, colour: 'white' } : face);
  if (random.chance(0.25)) cartoon(sheet, { x: left - emPx * 2.4, y, width: emPx * 1.7, height: emPx * 1.7 });
  return emPx * 1.85;
};

/** Full-width answer lines, or the four-line staves of English and pinyin. */
export const ruledLines: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, pupil, emPx, accent } = sheet;
  const staves = random.chance(0.2);
  const pitchPx = staves ? emPx * 2.4 : Math.max(sheet.linePitchPx, emPx * 1.5);
  const rule = { dash: random.pick([[], [], [], [6, 4], [2, 3]]), colour: random.pick([accent, accent, '#777']) };
  const lines = random.integer(1, 3);
  for (let line = 1; line <= lines; line++) {
    const level = y + line * pitchPx - (staves ? emPx * 0.7 : 2);
    for (const step of staves ? [-2, -1, 0, 1] : [0]) {
      press.line(path(x, level + step * emPx * 0.55, x + width, level + step * emPx * 0.55), rule);
    }
    if (!random.chance(sheet.answered)) continue;
    const text = staves || random.chance(0.15) ? corpus.english(50) : corpus.chinese(random.integer(8, 30));
    const start: Point = [x + random.between(0, emPx * 2), level - emPx * random.between(-0.1, 0.25)];
    review(sheet, pupil.write(text, start, pupil.style.sizePx, x + width));
  }
  return lines * pitchPx + emPx * 0.2;
};
