import { arc, centre, outline, type Point, path, within } from '../geometry.ts';
import { strike, tick } from '../marks.ts';
import { AXIS_EMS } from '../press.ts';
import { times } from '../random.ts';
import { printLine, type Sheet } from '../sheet.ts';
import { brushFace } from '../typefaces.ts';
import { annotate, answerIn, writeFraction, writtenEms } from './answers.ts';
import { cartoon, shade } from './pictures.ts';

/** Prints one piece of a line at a point on its baseline, and returns the width used. */
export type Inline = (sheet: Sheet, at: Point) => number;

/** Printers' round brackets vary more than our fonts' do, so half are drawn as crescents. */
function bracketPair({ press, labels, random, emPx }: Sheet): [Inline, Inline] {
  const pair = random.pick(['()', '()', '（）', '', '', '']);
  const [height, bow, weight] = [
    emPx * random.between(0.85, 1.15),
    emPx * random.between(0.14, 0.28),
    emPx * random.between(0.04, 0.1),
  ];
  const bracket =
    (side: 0 | 1): Inline =>
    (_, [x, y]) => {
      if (pair) return press.text(pair[side]!, [x, y]).width;
      const [tips, axis] = [x + (side ? 2 : 4 + bow), y - emPx * AXIS_EMS];
      const edge = (depth: number, offset: number): Point[] =>
        times(13, (i) => [
          tips + (side ? 1 : -1) * (offset + depth * (1 - (i / 6 - 1) ** 2)),
          axis + (i / 12 - 0.5) * height,
        ]);
      press.fill([...edge(bow, 0.9), ...edge(bow - weight + 0.9, 0).reverse()], 'black');
      labels.text('printLine', [x + 2, axis], [x + bow + 4, axis], emPx);
      return bow + 6;
    };
  return [bracket(0), bracket(1)];
}

export function brackets(
  sheet: Sheet,
  [x, y]: Point,
  answer = sheet.corpus.shortAnswer(),
  after = '',
  mostEms = Infinity,
): number {
  const { press, labels, random, emPx } = sheet;
  const [open, close] = bracketPair(sheet);
  const width =
    emPx *
    Math.min(
      mostEms,
      Math.max(1.1, writtenEms(answer) * random.between(0.7, 1.25) + random.between(0, random.pick([1.6, 1.6, 4]))),
    );
  return printLine(sheet, y, () => {
    const first = open(sheet, [x, y]);
    const space = { x: x + first, y: y - emPx * 1.1, width, height: emPx * 1.5 };
    labels.space('bracket', { ...space, x: space.x - emPx * 0.35, width: width + emPx * 0.7 }, emPx);
    if (/^\d/.test(answer) && random.chance(sheet.answered * 0.15))
      writeFraction(sheet.pupil, [space.x + width * random.between(0, 0.4), y]);
    else answerIn(sheet, space, answer);
    const whole = first + width + close(sheet, [x + first + width, y]);
    return whole + press.text(after, [x + whole, y]).width;
  });
}

export function answerLine(sheet: Sheet, [x, y]: Point, answer = sheet.corpus.shortAnswer()): number {
  const { press, labels, random, emPx } = sheet;
  const width = emPx * (writtenEms(answer) * random.between(1, 1.3) + random.between(0.8, 3));
  const level = y + emPx * random.between(0.05, 0.2);
  press.line(path(x, level, x + width, level));
  labels.space('rule', { x, y: level - emPx * 0.8, width, height: emPx * 0.8 }, emPx);
  // A cloze prints each gap's number on its rule.
  if (random.chance(0.08)) press.centred(String(random.integer(1, 60)), [x + width / 2, y - emPx * 0.4]);
  else answerIn(sheet, { x, y: y - emPx * random.between(1, 1.3), width, height: emPx * 1.5 }, answer);
  return width;
}

export const missingLetters: Inline = (sheet, [x, y]) => {
  const { press, random, emPx } = sheet;
  const [count, width] = [random.integer(1, 3), emPx * random.between(0.8, 1.2)];
  times(count, (i) => {
    press.line(path(x + i * width + 3, y + 4, x + (i + 1) * width - 3, y + 4));
    sheet.labels.space(
      'rule',
      { x: x + i * width + 2, y: y + 4 - emPx * 0.8, width: width - 4, height: emPx * 0.8 },
      emPx,
    );
    answerIn(
      sheet,
      { x: x + i * width, y: y - emPx * 1.25, width, height: emPx * 1.4 },
      random.pick('aeiouaeiouclnrst'),
    );
  });
  return count * width;
};

/** Two printed choices in brackets, one of them ticked or struck through. Both must survive. */
export const choices: Inline = (sheet, [left, y]) => {
  const { press, random, corpus, pupil, emPx } = sheet;
  const choice = random.pick([() => corpus.pinyin(), () => corpus.hanzi(1), () => corpus.hanzi(2)]);
  const first = press.text(choice(), [left + press.text('(', [left, y]).width, y]);
  const second = press.text(choice(), [first.x + first.width + emPx, y]);
  const chosen = random.pick([first, second]);
  const at: Point = [chosen.x + chosen.width * random.between(0.3, 0.8), y + emPx * random.between(-0.1, 0.35)];
  if (random.chance(sheet.answered * 0.7)) tick(pupil, at, emPx * random.between(0.7, 1.3));
  else if (random.chance(sheet.answered)) strike(pupil, chosen);
  return second.x + second.width + press.text(')', [second.x + second.width, y]).width - left;
};

/** Numbers to continue, in boxes too small for a child's digits. */
export const sequence: Inline = (sheet, [left, y]) => {
  let x = left;
  times(sheet.random.integer(2, 4), () => {
    x += frame({ ...sheet, emPx: sheet.emPx * 0.85, marked: 0 }, [x, y - 2]);
    if (sheet.random.chance(0.5)) x += sheet.press.text(String(sheet.random.integer(1, 20)), [x, y]).width;
  });
  return x - left;
};

/** A box or circle that takes one sign or number, which is sometimes printed in it as an example. */
export function frame(sheet: Sheet, [x, y]: Point): number {
  const { press, random, emPx, accent } = sheet;
  const side = emPx * random.between(0.75, random.pick([1, 1.3, 1.7, 1.7]));
  const round = random.chance(0.5);
  const width = round ? side : side * random.pick([1, 1, 1.5, 2.2]);
  const box = { x: x + 3, y: y - emPx * 0.35 - side / 2, width, height: side };
  press.line(round ? arc(centre(box), side / 2) : outline(box), {
    colour: accent,
    widthPx: press.ruleWidthPx * random.pick([0.7, 1, 1, 1, 2]),
  });
  const content = random.chance(round ? 0.8 : 0.2) ? random.pick('><=><=+-×÷') : String(random.integer(0, 30));
  if (random.chance(round ? 0.03 : 0.08)) {
    press.centred(content, centre(box));
    return width + 6;
  }
  sheet.labels.space(round ? 'ring' : 'box', box, emPx);
  if (content === '=' && random.chance(sheet.answered * 0.6)) {
    for (const level of [0.38, 0.63]) sheet.pupil.sketch(within(box, path(0.12, level, random.between(0.8, 1), level)));
  } else answerIn(sheet, box, content);
  return width + 6;
}

/** Print that looks like an answer or a mark, and must stay. */
export const lookalike: Inline = (sheet, [x, y]) => {
  const { press, random, corpus, emPx } = sheet;
  const text = random.pick([
    corpus.points(),
    corpus.points(),
    `(${random.pick([corpus.spell(corpus.sum()), corpus.polynomial(), ` ${corpus.relation()} `, corpus.prose(random.integer(1, 2)), corpus.pinyin(), `${corpus.number()},${corpus.number()}`])})`,
    `${corpus.number()}${random.pick('人个分元只么儿了小')}`,
    `${random.pick('①②③④⑤⑥')} `,
    `(${random.integer(1, 9)})`,
    `( ${random.pick('ABCD')} )`,
    `(${corpus.pinyin()}  ${corpus.pinyin()})`,
    `“${random.pick('√√××○△><=')}”`,
    times(random.integer(1, 4), () => random.pick('①②③④○△□☆★●▲◇→…—～%℃≈≠?!《》')).join(''),
    corpus.sum(),
    ` ${corpus.number()} `,
  ]);
  const box = press.text(
    text,
    [x, y],
    random.pick([{}, { italic: true }, brushFace(random), { bold: true, hanzi: 'Noto Sans CJK JP' }]),
  );
  const { width } = box;
  if (random.chance(0.2)) annotate(sheet, box);
  if (random.chance(0.1)) press.line(path(x, y + emPx * 0.2, x + width, y + emPx * 0.2));
  return width;
};

const SHAPES = [
  arc([0.5, 0.5], 0.5),
  arc([0.5, 0.5], 0.5),
  [...arc([0.1, 0.5], 0.14, 0.35, 0.25, 1.75), ...arc([0.9, 0.5], 0.14, 0.35, -0.25, 0.25), ...path(0.1, 0.85)],
  path(0, 0, 1, 0, 1, 1, 0, 1, 0, 0),
  path(0, 1, 0.5, 0, 1, 1, 0, 1),
  path(0, 0, 0.5, 1, 1, 0, 0, 0),
  path(0, 0.5, 0.5, 0, 1, 0.5, 0.5, 1, 0, 0.5),
  path(0.7, 0.3, 0, 0.3, 0, 1, 0.7, 1, 0.7, 0.3, 1, 0, 0.3, 0, 0, 0.3, 0.3, 0, 1, 0, 1, 0.7, 0.7, 1),
  times(11, (i) => arc([0.5, 0.5], i % 2 ? 0.22 : 0.55, i % 2 ? 0.22 : 0.55, i / 10 - 0.25)[0]!),
];

/** Small shapes or pictures to count, compare or continue. */
export const counters: Inline = (sheet, [x, y]) => {
  const { press, random, emPx, accent } = sheet;
  const side = emPx * random.between(0.8, 1.7);
  const [count, pictured] = [random.integer(1, 6), random.chance(0.35)];
  const shapes = times(2, () => random.pick(SHAPES));
  times(count, (i) => {
    const box = { x: x + 4 + i * side * 1.25, y: y - emPx * 0.35 - side / 2, width: side, height: side };
    const shape = within(box, random.pick(shapes));
    if (pictured) return cartoon(sheet, { ...box, width: side * 1.25, height: side * 1.25 });
    if (random.chance(0.25)) shade(sheet, shape);
    press.line(shape, { colour: accent });
  });
  return count * side * 1.25 + 8;
};
