import { centre, outline, type Point } from '../geometry.ts';
import { cross, scribble, slash, tick } from '../marks.ts';
import { times } from '../random.ts';
import { type Block, type Column, printLine, type Sheet } from '../sheet.ts';
import { annotate, freeWriting, review, workingSpace } from './answers.ts';
import { drawnBars, label } from './diagrams.ts';
import { FIGURES } from './figures.ts';
import { brackets, type Inline, lookalike } from './inlines.ts';
import { expression, fraction, system } from './maths.ts';
import { clip, flow, randomTopic, type Topic } from './prose.ts';

/** One option, which the pupil may tick, cross or strike on the way to an answer. Returns its right end. */
function option(sheet: Sheet, [x, y]: Point, letter: string, body: Inline): number {
  const { press, random, pupil, emPx } = sheet;
  return printLine(sheet, y, () => {
    const name = press.text(letter, [x, y]);
    const width = name.width + body(sheet, [x + name.width, y]);
    const over =
      x + random.pick([emPx * 0.4, emPx * 0.4, width * random.between(0.3, 1.1)]) + random.jitter(emPx * 0.15);
    if (random.chance(0.1)) annotate(sheet, { ...name, width: random.pick([emPx * 0.8, width]) });
    else if (random.chance(sheet.answered * 0.12))
      tick(pupil, [over, y + random.jitter(emPx * 0.2)], emPx * random.between(0.7, 1.6));
    else if (random.chance(sheet.answered * 0.1))
      random.pick([cross, slash])(pupil, [over, y - emPx * 0.3], emPx * random.between(0.8, 1.5));
    return x + width;
  });
}

function options(sheet: Sheet, { x, y, width }: Column, topic: Topic): number {
  const { press, random, corpus, emPx } = sheet;
  const count = random.pick([3, 4, 4]);
  const across = Math.min(random.pick([count, count, count, 2, 2, 1]), Math.max(1, Math.floor(width / emPx / 5)));
  const tall = topic === 'maths' && random.chance(0.4);
  const pitchPx = Math.max(sheet.linePitchPx, tall ? emPx * 2.4 : 0);
  const [stop, gapPx] = [random.pick(['. ', '. ', '.', '．', '、', '.  ']), emPx * random.between(1.1, 2.5)];
  const stepPx = (width - emPx) / across;
  const phrase = (): string =>
    topic === 'english'
      ? corpus.english(random.integer(4, 80 / across)).trim()
      : corpus.chinese(random.integer(2, 28 / across));
  const wording = random.pick([
    phrase,
    phrase,
    () => (topic === 'english' ? corpus.word() : corpus.number() + random.pick(['', '', '°', ' cm', '个', '%'])),
    () =>
      topic === 'english'
        ? corpus.word()
        : random.pick(['①②', '①③④', '②④', corpus.hanzi(2), corpus.spell(corpus.sum())]),
  ]);
  const body: Inline =
    topic === 'maths' && random.chance(0.8)
      ? (_, at) => expression(sheet, at, tall)
      : (_, at) => press.text(clip(sheet, wording(), stepPx - emPx * 2.6), at).width;
  const [rows, packed] = [Math.ceil(count / across), random.chance(0.25)];
  let free = x;
  times(count, (i) => {
    const left = i % across ? Math.max(free, packed ? 0 : x + emPx + (i % across) * stepPx) : x + emPx;
    const baseline = y + (Math.floor(i / across) + 0.5) * pitchPx + emPx * 0.35;
    if (left < x + width - emPx * 3) free = option(sheet, [left, baseline], 'ABCD'[i] + stop, body) + gapPx;
  });
  return rows * pitchPx;
}

/** A question's text, with one pair of brackets for `answer` before it, after it or out at the margin. */
function stem(
  sheet: Sheet,
  column: Column,
  topic: Topic,
  answer: string,
  place: 'before' | 'after' | 'margin',
): number {
  const { press, random, emPx } = sheet;
  const text = { topic, lines: random.pick([1, 1, 2]), gaps: topic === 'english' ? 0.3 : 0 };
  const space: Inline = (_, at) => brackets(sheet, at, answer);
  if (place !== 'margin') return flow(sheet, column, { ...text, [place === 'before' ? 'opening' : 'ending']: space });
  const margin = column.x + column.width - emPx * 3;
  let apart: Point | undefined;
  const ending: Inline = (_, [x, y]) => {
    const dotted = random.chance(0.15);
    if (dotted) press.text(clip(sheet, '…'.repeat(30), margin - x), [x, y]);
    if (dotted || margin - x < emPx * 1.5) return space(sheet, [Math.max(x, margin), y]);
    press.text(random.pick('。。 '), [x, y]);
    apart = [margin, y];
    return 0;
  };
  const height = flow(sheet, column, { ...text, ending });
  if (apart) space(sheet, apart);
  return height;
}

export const choiceQuestion: Block = (sheet, column) => {
  const { random, pupil, emPx } = sheet;
  const [topic, letter] = [randomTopic(sheet), random.pick('ABCD')];
  const place = topic === 'english' ? 'before' : random.pick(['after', 'after', 'margin'] as const);
  const height = stem(sheet, column, topic, letter, place);
  if (random.chance(sheet.answered * 0.3)) {
    // Older pupils write their choice large, beside or over the question's number.
    const at: Point = [column.x - emPx * random.between(0, 1.2), column.y + emPx * random.between(1.2, 2)];
    review(sheet, pupil.write(letter, at, emPx * random.between(1.4, 2.6)));
  }
  return height + options(sheet, { ...column, y: column.y + height }, topic);
};

export const trueOrFalse: Block = (sheet, column) => {
  const { random } = sheet;
  const topic = randomTopic(sheet);
  const place = topic === 'english' ? 'before' : random.pick(['after', 'margin', 'margin'] as const);
  let { y } = column;
  times(random.integer(2, 4), () => {
    y += stem(sheet, { ...column, y }, topic, random.pick(topic === 'english' ? 'TF√×' : '√×'), place);
  });
  return y - column.y;
};

export const wordProblem: Block = (sheet, column) => {
  const { press, random, corpus, emPx } = sheet;
  const ending: Inline = (_, at) => press.text(random.pick(['？', '。', `？${corpus.points()}`]), at).width;
  let y =
    column.y + flow(sheet, column, { topic: randomTopic(sheet), lines: random.integer(1, 3), gaps: 0.05, ending });
  if (random.chance(sheet.answered * 0.15)) {
    drawnBars(sheet, { ...column, y, width: column.width / 2, height: emPx * 4 });
    y += emPx * 4;
  }
  return y - column.y + workingSpace(sheet, { ...column, y });
};

/** An equation to solve, with an older pupil's small, dense working under it. */
export const equations: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, pupil, emPx } = sheet;
  const baseline = y + emPx * 1.9;
  const [lines, sizePx] = [
    random.chance(sheet.answered) ? random.integer(1, 4) : 0,
    Math.max(pupil.style.penWidthPx * 10, emPx * random.between(0.7, 1.1)),
  ];
  for (let left = x; left < x + width - emPx * 10; left += emPx * random.between(2, 6)) {
    times(lines, (line) =>
      pupil.write(
        `${corpus.algebra()},${corpus.workingLine()}`,
        [left + random.between(0, emPx), baseline + emPx + (line + 0.9) * sizePx * 1.15],
        sizePx,
        left + emPx * random.between(6, 11),
      ),
    );
    printLine(sheet, baseline, () => {
      const print = (text: string): number => press.text(text, [left, baseline]).width;
      left += print(random.pick([`(${random.integer(1, 4)}) `, `${random.integer(1, 24)}. ${corpus.hanzi(3)}：`]));
      if (random.chance(0.4)) {
        left += system(sheet, [left, baseline]);
        return;
      }
      for (const sign of [random.pick('+-'), `${random.pick('==<≥')}${random.integer(0, 9)}`]) {
        left += fraction(sheet, [left, baseline], 0.6);
        left += print(corpus.spell(sign));
      }
    });
  }
  return emPx * 3.2 + lines * sizePx * 1.15;
};

/** Scraps of print that stand alone among the pupil's writing: a part's number, its points, a line's last word. */
export const scraps: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, pupil, emPx } = sheet;
  const baseline = y + emPx * 1.3;
  let height = emPx * 2;
  for (let left = x + random.between(0, emPx * 2); left < x + width - emPx * 6; left += emPx * random.between(10, 14)) {
    const right =
      left +
      printLine(sheet, baseline, () =>
        random.pick<Inline>([
          lookalike,
          (_, at) =>
            press.text(
              random.pick([corpus.points(), `(${random.integer(1, 4)})`, '答：', '解：', `${corpus.prose(2)}？`]),
              at,
            ).width,
          (_, at) => expression(sheet, at, false),
          () => emPx + label(sheet, [left + emPx, baseline - emPx * 0.35]).width / 2,
        ])(sheet, [left, baseline]),
      );
    if (!random.chance(sheet.answered)) continue;
    const start = random.pick<Point>([
      [right + random.jitter(emPx * 0.3), y + random.jitter(emPx * 0.3)],
      [left - random.between(0, emPx), baseline],
    ]);
    height = Math.max(height, start[1] - y + freeWriting(sheet, pupil, start, left + emPx * 8));
  }
  return height * 0.9;
};

/** A question or a composition written out by hand, line after line. */
export const copiedText: Block = (sheet, { x, y, width }) => {
  const { random, corpus, pupil } = sheet;
  if (!sheet.answered) return 0;
  const { sizePx } = pupil.style;
  const [lines, pitchPx, english] = [random.integer(2, 4), sizePx * random.between(1.05, 1.9), random.chance(0.2)];
  times(lines, (line) => {
    const text = english ? corpus.english(70) : random.pick([corpus.chinese(30), corpus.prose(30)]);
    const number = line || random.chance(0.4) ? '' : `${random.integer(1, 12)}.  `;
    review(sheet, pupil.write(number + text, [x, y + (line + 0.85) * pitchPx], sizePx, x + width - sizePx));
  });
  return (lines + 0.1) * pitchPx;
};

/** The lettered boxes of an answer card. */
export const answerCard: Block = (sheet, { x, y, width }) => {
  const { press, random, pupil, emPx, accent } = sheet;
  const [face, boxed] = [{ emPx: emPx * 0.6, colour: accent }, random.chance(0.5)];
  times(3 * Math.floor(width / emPx / 8.5), (i) => {
    const [left, axis] = [x + Math.floor(i / 3) * emPx * 8.5, y + ((i % 3) + 0.7) * emPx * 1.1];
    const chosen = random.chance(sheet.answered) ? random.integer(0, 3) : -1;
    printLine(sheet, axis + emPx * 0.35, () => {
      press.centred(String(i + 1), [left + emPx / 2, axis], { emPx: emPx * 0.8 });
      times(4, (letter) => {
        const cell = { x: left + (letter + 0.9) * emPx * 1.4, y: axis - emPx * 0.3, width: emPx, height: emPx * 0.6 };
        press.centred(
          boxed ? random.pick(['ABCD'[letter]!, String(i % 10)]) : `[ ${'ABCD'[letter]} ]`,
          centre(cell),
          face,
        );
        if (boxed) press.line(outline(cell), { colour: accent });
        if (letter === chosen) scribble(pupil, cell);
      });
    });
  });
  return emPx * 3.8;
};

/** Questions with a figure beside them. */
export const illustrated: Block = (sheet, column) => {
  const { press, labels, random, corpus, emPx } = sheet;
  const [figure, aspect] = random.weighted(FIGURES);
  const height = Math.min(emPx * random.between(4, 9), (column.width * 0.4) / aspect);
  const width = column.width - height * aspect - emPx;
  const reachPx = labels.reachPx;
  labels.reachPx = column.x + width - emPx;
  let used = 0;
  while (used < height * 0.7)
    used += random.pick([choiceQuestion, wordProblem])(sheet, { ...column, y: column.y + used, width });
  const box = {
    x: labels.reachPx + emPx * random.between(0.8, 2),
    y: column.y + emPx * 0.5,
    width: height * aspect,
    height,
  };
  figure(sheet, box);
  const captioned = random.chance(0.5);
  if (captioned) press.centred(corpus.caption(), [box.x + box.width / 2, box.y + height + emPx], { emPx: emPx * 0.85 });
  labels.reachPx = Math.max(reachPx, box.x + box.width);
  return Math.max(used, height + emPx * (captioned ? 2.2 : 1));
};
