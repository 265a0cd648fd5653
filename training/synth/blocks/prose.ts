import { arc, type Box, centre, type Point, path } from '../geometry.ts';
import { ring, underline, underscore } from '../marks.ts';
import { times } from '../random.ts';
import { type Block, type Column, printLine, type Sheet } from '../sheet.ts';
import { brushFace, randomTypeface, sansFace } from '../typefaces.ts';
import { annotate, highlight, review } from './answers.ts';
import {
  answerLine,
  brackets,
  choices,
  counters,
  frame,
  type Inline,
  lookalike,
  missingLetters,
  sequence,
} from './inlines.ts';
import { aside, expression, fraction, system } from './maths.ts';
import { cartoon } from './pictures.ts';

function emphasise({ press, random, emPx }: Sheet, box: Box): void {
  const y = box.y + emPx * 1.15;
  const wave = (i: number): Point => [box.x + i, y + Math.sin((i * 14) / emPx) * emPx * 0.07];
  random.pick([
    () => press.line(path(box.x, y, box.x + box.width, y)),
    () => press.line(times(Math.ceil(box.width), wave), { dash: random.pick([[], [], [2, 3]]) }),
    () =>
      times(Math.min(4, box.width / emPx), (i) => press.fill(arc([box.x + (i + 0.5) * emPx, y], emPx / 13), 'black')),
  ])();
}

/** As much of `text` as fits. */
export function clip({ press }: Sheet, text: string, roomPx: number): string {
  const width = press.measure(text);
  return width > roomPx ? text.slice(0, Math.max(0, Math.floor((text.length * roomPx) / width))) : text;
}

function words(sheet: Sheet, at: Point, topic: Topic, roomPx: number): number {
  const { press, random, corpus, accent, emPx } = sheet;
  const chinese = random.chance(0.2)
    ? corpus.instruction()
    : corpus.chinese(random.integer(2, topic === 'maths' ? 7 : 14));
  const text = clip(sheet, topic === 'english' ? `${corpus.english(random.integer(8, 40))} ` : chinese, roomPx);
  const box = press.text(text || '.', at, random.chance(0.08) ? { colour: accent, bold: random.chance(0.5) } : {});
  if (random.chance(0.09)) emphasise(sheet, box);
  if (random.chance(0.18)) annotate(sheet, { ...box, width: Math.min(box.width, emPx * random.pick([1, 2, 4, 14])) });
  return box.width;
}

export type Topic = 'chinese' | 'english' | 'maths';

export function randomTopic({ random }: Sheet): Topic {
  return random.weighted([
    [5, 'chinese'],
    [2, 'english'],
    [3.5, 'maths'],
  ]);
}

function numbering({ random }: Sheet): string {
  const number = random.integer(1, random.pick([9, 9, 30]));
  return random.pick([
    `${number}. `,
    `${number}. `,
    `${number}.`,
    `${number}．`,
    `${number}、`,
    `${number}.   `,
    `(${number})`,
    `（${number}）`,
    random.pick('①②③④'),
  ]);
}

interface Flow {
  topic: Topic;
  lines: number;
  /** How often the text stops for an answer space, where 1 is a fill-in exercise. */
  gaps: number;
  /** Printed before the question's number, and after its last word. */
  opening?: Inline;
  ending?: Inline;
}

/** Sets a numbered question's running text, and returns its height. */
export function flow(sheet: Sheet, column: Column, { topic, lines, gaps, opening, ending }: Flow): number {
  const { press, random, corpus, emPx } = sheet;
  const [english, maths] = [topic === 'english', topic === 'maths'];
  const indent = emPx * random.pick([0, 1, 1.3]);
  let top = column.y;
  times(lines, (line) => {
    const tall = maths && random.chance(0.5);
    const pitchPx = tall ? Math.max(sheet.linePitchPx, emPx * random.between(2.1, 2.7)) : sheet.linePitchPx;
    const y = top + pitchPx / 2 + emPx * 0.35;
    const last = line === lines - 1;
    const right =
      column.x + (last ? (column.width - emPx * (ending ? 4 : 0)) * random.between(line ? 0.1 : 0.4, 1) : column.width);
    const inlines: [number, Inline][] = [
      [
        5 * gaps,
        (_, at) => brackets(sheet, at, undefined, random.chance(0.5) ? random.pick('。。。，，.°个人元米=<>+×') : ''),
      ],
      [4 * gaps, (_, at) => answerLine(sheet, at, english ? corpus.word() : undefined)],
      [english ? 3 * gaps : 0, missingLetters],
      [1.2 * gaps, frame],
      [0.6 * gaps, sequence],
      [maths ? 0 : 2 * gaps, choices],
      [2.5, lookalike],
      [maths ? 3 : 0, (_, at) => aside(sheet, at, tall)],
      [0.4, counters],
      [tall ? 4 : 0, fraction],
      [tall ? 1 : 0, system],
      [maths ? 8 : 0.3, (_, at) => expression(sheet, at, tall)],
      [2, () => 0],
    ];
    printLine(sheet, y, () => {
      let x = column.x + (line ? indent : (opening?.(sheet, [column.x, y]) ?? 0));
      if (!line) {
        const number = press.text(numbering(sheet), [x, y], random.chance(0.2) ? { bold: true } : {});
        if (random.chance(0.12)) annotate(sheet, number);
        x += number.width;
      }
      do {
        x += words(sheet, [x, y], topic, Math.max(emPx * 1.2, right - x));
        if (right - x > emPx * 4) x += random.weighted(inlines)(sheet, [x, y]);
      } while (x < right - emPx);
      if (last) ending?.(sheet, [x, y]);
    });
    top += pitchPx;
  });
  return top - column.y;
}

/** Running text with answer spaces in it. */
export const paragraph: Block = (sheet, column) => {
  const { press, random } = sheet;
  const ending: Inline = (_, [x, y]) => {
    const width = random.pick<Inline>([brackets, answerLine, () => 0])(sheet, [x, y]);
    return width + press.text(random.pick(['。', '。', '.', '；', '']), [x + width, y]).width;
  };
  return flow(sheet, column, { topic: randomTopic(sheet), lines: random.integer(1, 3), gaps: 1, ending });
};

/** A reading passage, closely set and most often in Kai, which looks more like handwriting than any other print. */
export const passage: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, emPx } = sheet;
  const english = random.chance(0.25);
  const face = random.chance(0.75)
    ? { ...brushFace(random), italic: random.chance(0.15) }
    : random.pick([{}, sansFace(random)]);
  const pitchPx = emPx * random.between(1.2, 1.7);
  const [lines, ruled] = [random.integer(2, 4), random.chance(0.2)];
  times(lines, (line) => {
    const text = english ? corpus.english(70) : corpus.prose(random.pick([8, 30, 30, 30]));
    const box = press.text(clip(sheet, text, width), [x, y + (line + 0.8) * pitchPx], face);
    const part = { ...box, x: x + box.width * random.between(0, 0.4), width: box.width * random.between(0.2, 0.6) };
    if (ruled) emphasise(sheet, box);
    else if (random.chance(sheet.answered * 0.35))
      random.pick([underline, underscore])(random.chance(0.6) ? sheet.pupil : sheet.teacher, part);
    if (random.chance(sheet.answered * 0.2)) highlight(sheet, part);
  });
  return (lines + 0.15) * pitchPx;
};

/** Words or numbers set wide apart, for the pupil to ring. */
export const wordChoices: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, emPx } = sheet;
  const word = random.pick([() => corpus.word(), () => corpus.prose(2), () => corpus.pinyin(), () => corpus.number()]);
  const [across, down, pitchPx] = [
    Math.ceil(width / emPx / random.between(6.5, 10)),
    random.integer(1, 3),
    emPx * random.between(1.8, 2.6),
  ];
  times(across * down, (i) => {
    const at: Point = [x + emPx + ((i % across) * width) / across, y + (Math.floor(i / across) + 0.65) * pitchPx];
    const box = press.text(word(), at);
    if (random.chance(sheet.answered * 0.35)) ring(sheet.pupil, box);
    else if (random.chance(0.2)) annotate(sheet, box);
  });
  return down * pitchPx;
};

/** Short items set in columns, each a word and a space that is too small for its answer. */
export const wordDrills: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, emPx } = sheet;
  const word = random.pick([
    () => corpus.hanzi(1),
    () => corpus.prose(2),
    () => `${corpus.hanzi(2)}——`,
    () => corpus.word(),
    () => corpus.pinyin(),
    () => `${corpus.number()}${random.pick('米元时吨')}=`,
    () => '',
  ]);
  const length = random.pick([1, 2, 2, 2, 4, 6, 9]);
  const answer = random.pick([() => corpus.hanzi(length), () => corpus.prose(length), () => corpus.shortAnswer()]);
  const space = random.pick([brackets, brackets, brackets, answerLine]);
  const parts: Inline[] = [(_, at) => press.text(word(), at).width, (_, at) => space(sheet, at, answer())];
  if (random.chance(0.3)) parts.reverse();
  const [rows, pitchPx, gapPx] = [
    random.integer(1, 3),
    Math.max(sheet.linePitchPx, emPx * 1.4),
    emPx * random.between(1.5, 3.5),
  ];
  times(rows, (row) => {
    const baseline = y + (row + 0.5) * pitchPx + emPx * 0.35;
    for (let left = x + emPx; left < x + width - emPx * (length + 3); left += gapPx) {
      printLine(sheet, baseline, () => {
        for (const part of parts) left += part(sheet, [left, baseline]);
      });
    }
  });
  return rows * pitchPx;
};

export const heading: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, accent } = sheet;
  const emPx = sheet.emPx * random.pick([1, 1, 1, 1.1, 1.2, 1.5, 1.9, 2.5]);
  const face = { ...randomTypeface(random, emPx, 'heading'), colour: accent };
  const title = corpus.hanzi(random.integer(3, 9));
  const text = random.pick([
    `${random.pick('一二三四五六七八')}、${corpus.instruction()}${corpus.points()}`,
    corpus.instruction() + corpus.points(),
    [...corpus.prose(3)].join('　'),
    title,
    `${corpus.number()} ${title}`,
    corpus.english(16),
  ]);
  const textWidth = press.measure(text, face);
  const left = x + random.pick([0, random.between(0, Math.max(0, width - textWidth))]);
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
  const set = (): Box =>
    press.centred(text, centre(banner), style === 'reversed' ? { ...face, colour: 'white' } : face);
  printLine({ ...sheet, emPx }, centre(banner)[1] + emPx * 0.36, () => {
    const box = random.chance(0.25) ? press.slanted(centre(banner)[1], set) : set();
    if (style === 'plain' && random.chance(0.5))
      press.text(corpus.points(), [box.x + box.width, box.y + emPx * 0.86], brushFace(random));
  });
  if (random.chance(0.25)) cartoon(sheet, { x: left - emPx * 2.4, y, width: emPx * 1.7, height: emPx * 1.7 });
  return emPx * 1.85;
};

/** Long answer lines, or the four-line staves of English and pinyin. */
export const ruledLines: Block = (sheet, column) => {
  const { press, random, corpus, pupil, emPx, accent } = sheet;
  const staves = random.chance(0.2);
  const pitchPx = staves ? emPx * 2.4 : Math.max(sheet.linePitchPx, emPx * 1.35);
  const rule = {
    dash: random.pick([[], [], [], [], [], [6, 4], [2, 3], [16, 8]]),
    colour: random.pick([accent, accent, accent, '#666', '#999']),
    widthPx: press.ruleWidthPx * random.between(0.7, 1.5),
  };
  const [lines, across] = [random.integer(1, 4), random.pick([1, 1, 1, 2, 3])];
  const prompted = random.chance(0.4);
  for (let i = 0; i < lines * across; i++) {
    const level = column.y + (Math.floor(i / across) + 1) * pitchPx - (staves ? emPx * 0.7 : 2);
    const left = column.x + ((i % across) * column.width) / across;
    const x = left + (prompted ? press.text(`${corpus.prose(2)}：`, [left, level - emPx * 0.15]).width : 0);
    const width = left - x + column.width / across - emPx;
    for (const step of staves ? [-2, -1, 0, 1] : [0]) {
      press.line(path(x, level + step * emPx * 0.55, x + width, level + step * emPx * 0.55), rule);
    }
    sheet.labels.space(
      staves ? 'box' : 'rule',
      { x, y: level - emPx * 0.8, width, height: emPx * (staves ? 1.05 : 0.8) },
      emPx,
    );
    if (!random.chance(sheet.answered)) continue;
    const text = staves || random.chance(0.15) ? corpus.english(50) : corpus.chinese(random.integer(2, 30 / across));
    const start: Point = [x + random.between(0, emPx * 2), level - emPx * random.between(-0.25, 0.25)];
    review(sheet, pupil.write(text, start, pupil.style.sizePx, x + width));
  }
  return lines * pitchPx + emPx * 0.2;
};
