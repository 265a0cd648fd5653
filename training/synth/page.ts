import { freeWriting, workingSpace } from './blocks/answers.ts';
import { constructions, squaredPaper } from './blocks/drawings.ts';
import { figureRow, largeFigures } from './blocks/figures.ts';
import { characterSquares, grid, table } from './blocks/grids.ts';
import { readings, spellings } from './blocks/letters.ts';
import { pictureRow } from './blocks/ornaments.ts';
import { proof } from './blocks/proofs.ts';
import { heading, paragraph, passage, ruledLines, wordChoices, wordDrills } from './blocks/prose.ts';
import {
  answerCard,
  choiceQuestion,
  copiedText,
  equations,
  illustrated,
  scraps,
  trueOrFalse,
  wordProblem,
} from './blocks/questions.ts';
import { columnSums, drills, matching, workedSums } from './blocks/sums.ts';
import { Corpus, type Questions } from './corpus.ts';
import { Coverage } from './coverage.ts';
import { crowd } from './crowd.ts';
import { furnish } from './furniture.ts';
import { type Point, path } from './geometry.ts';
import type { Script } from './glyphs.ts';
import { copybookStyle, crampedStyle, Hand, neatStyle, randomStyle, smallStyle } from './hand.ts';
import { Labels } from './labels.ts';
import { cross, ring, slash, tick, tickChain, underline, vee } from './marks.ts';
import { Press } from './press.ts';
import { Random, times } from './random.ts';
import type { Block, Column, Sheet } from './sheet.ts';
import { pageTypeface } from './typefaces.ts';

/** The training loop (training/ink/examples.py) relies on both. */
export const PAGE_SIDE_PX = 1024;
const EM_PX = 32;

export interface Sources {
  questions: Questions;
  newScript: (random: Random) => Script;
}

/** A page before paper, ink colour and camera, which the training loop draws afresh for every crop. */
export interface PageLayers {
  /** RGBA. */
  print: Uint8Array;
  pupil: Uint8Array;
  teacher: Uint8Array;
  highlighter: Uint8Array;
  labels: Uint16Array;
}

/** Worksheets for young children set their sums far larger than the text around them. */
const largeDrills: Block = (sheet, column) => {
  const emPx = sheet.emPx * sheet.random.between(1.4, 2.6);
  sheet.press.face = { ...sheet.press.face, emPx };
  return drills({ ...sheet, emPx, linePitchPx: emPx * 1.4 }, column);
};

const BLOCKS: [number, Block][] = [
  [8, paragraph],
  [2.2, passage],
  [1.8, wordChoices],
  [0.6, ({ random, emPx }) => emPx * random.between(1, 5)],
  [6, choiceQuestion],
  [2.5, trueOrFalse],
  [2.5, wordProblem],
  [3, scraps],
  [2.5, equations],
  [5, wordDrills],
  [2.4, copiedText],
  [1.3, readings],
  [1.2, spellings],
  [0.4, answerCard],
  [3.5, illustrated],
  [2.2, heading],
  [4.5, ruledLines],
  [2, workingSpace],
  [5, drills],
  [3.5, workedSums],
  [3, columnSums],
  [1, matching],
  [0.8, largeDrills],
  [2.4, table],
  [1.6, characterSquares],
  [7, figureRow],
  [6, largeFigures],
  [5, proof],
  [2.2, pictureRow],
  [1.6, squaredPaper],
  [1.2, constructions],
];
const PUPIL_STYLES = [
  [3, randomStyle],
  [4, crampedStyle],
  [1.8, neatStyle],
  [2.5, copybookStyle],
  [1.5, smallStyle],
] as const;
const ACCENTS = ['#d6246e', '#e0559a', '#0a8fd0', '#1f4fa8', '#2a9450', '#d8352a', '#e8791c', '#20a5a5', '#8c3a2a'];

/** Writing that lands anywhere, print or no print. */
function scrawl(sheet: Sheet): void {
  const { random, pupil, teacher, emPx } = sheet;
  const anywhere = (): Point => [random.between(0, PAGE_SIDE_PX * 0.9), random.between(0, PAGE_SIDE_PX)];
  times(random.pick([0, 0, 0, 1, 2]), () =>
    freeWriting(sheet, random.pick([pupil, teacher]), anywhere(), PAGE_SIDE_PX),
  );
  if (!sheet.marked) return;
  times(random.integer(0, 3), () => tick(teacher, anywhere(), emPx * random.between(2.5, 9)));
  times(random.integer(0, 3), () =>
    random.pick([cross, cross, cross, slash, tick, vee])(teacher, anywhere(), emPx * random.between(1, 5)),
  );
  times(random.integer(0, 2), () => {
    const points = String(random.integer(-6, random.pick([12, 100])));
    const score = teacher.write(points, anywhere(), emPx * random.between(1.8, 5));
    if (random.chance(0.3)) random.pick([underline, ring])(teacher, score);
  });
  if (random.chance(0.15)) tickChain(teacher, anywhere(), emPx * random.between(1, 2.5));
  if (random.chance(0.15)) {
    teacher.style.penWidthPx = emPx * random.between(0.15, 0.33);
    times(8, () => tick(teacher, anywhere(), emPx * random.between(0.9, 2)));
  }
}

/** A lined or squared exercise book, where all the text is the pupil's. */
function exerciseBook(sheet: Sheet): void {
  const { press, random, emPx } = sheet;
  const squared = random.chance(0.4);
  const down = Math.round(PAGE_SIDE_PX / emPx / (squared ? random.between(0.8, 1.6) : random.between(1.4, 2.2)));
  const colour = random.pick(['#444', '#888', '#999', '#6a9fd0', '#5aa578', '#d87a80', 'white', 'white']);
  grid(press, { x: 0, y: 0, width: PAGE_SIDE_PX, height: PAGE_SIDE_PX }, squared ? down : 1, down, { colour });
  for (let y = 0; y < PAGE_SIDE_PX;) y += workingSpace(sheet, { x: emPx, y, width: PAGE_SIDE_PX - emPx }) + emPx;
}

function fillColumn(sheet: Sheet, column: Column, newPupil: () => Hand): void {
  const { press, random } = sheet;
  const body = press.face;
  for (let { y } = column; y < PAGE_SIDE_PX - EM_PX; press.face = body) {
    if (random.chance(0.12)) press.face = pageTypeface(random, EM_PX * random.between(0.85, 1.1));
    if (random.chance(0.2)) sheet.pupil = newPupil();
    // Pasted-in figures and tables come out paler than the text around them, as pencil does.
    press.context.globalAlpha = random.chance(0.07) ? random.between(0.5, 0.8) : 1;
    y += random.weighted(BLOCKS)(sheet, { ...column, y });
  }
}

export function synthesisePage(seed: number, { questions, newScript }: Sources): PageLayers {
  const random = new Random(seed);
  const layer = (): Coverage => new Coverage(PAGE_SIDE_PX, PAGE_SIDE_PX);
  const [pupil, teacher, highlighter] = [layer(), layer(), layer()];
  const labels = new Labels(PAGE_SIDE_PX);
  const newPupil = (): Hand =>
    new Hand(random, pupil, newScript(random), random.weighted(PUPIL_STYLES)(random, EM_PX), labels);
  const markerStyle = {
    ...random.pick([randomStyle, crampedStyle, copybookStyle])(random, EM_PX),
    penWidthPx: EM_PX * 0.033 * 3.6 ** random.between(0, 1),
  };
  const body = pageTypeface(random, EM_PX);
  const press = new Press(PAGE_SIDE_PX, PAGE_SIDE_PX, body, 0.95 * 2.7 ** random.between(0, 1), labels);
  const sheet: Sheet = {
    random,
    corpus: new Corpus(random, questions),
    press,
    pupil: newPupil(),
    teacher: new Hand(random, teacher, newScript(random), markerStyle, labels, true),
    highlighter,
    labels,
    emPx: EM_PX,
    linePitchPx: EM_PX * random.between(1.2, 2.2),
    accent: random.chance(0.1) ? random.pick(ACCENTS) : 'black',
    answered: random.chance(0.08) ? 0 : random.between(0.75, 1),
    marked: random.pick([0, 0.2, 0.4, 0.6]),
  };

  const layers = (): PageLayers => ({
    print: press.pixels(),
    pupil: pupil.data,
    teacher: teacher.data,
    highlighter: highlighter.data,
    labels: labels.data,
  });
  if (random.chance(0.05)) {
    exerciseBook(sheet);
    return layers();
  }

  const marginPx = EM_PX * (random.chance(0.2) ? random.between(3, 6) : random.between(0, 1.5));
  const fill = (x: number, width: number): void =>
    fillColumn(sheet, { x, y: random.between(-EM_PX, EM_PX), width }, newPupil);
  if (marginPx < EM_PX * 2 && random.chance(0.2)) {
    const width = EM_PX * random.between(15, 19);
    fill(marginPx, width);
    const [edge, gutter] = [Math.max(marginPx + width, labels.reachPx), EM_PX * random.between(1.4, 3.5)];
    if (random.chance(0.4))
      press.line(path(edge + gutter / 2, 0, edge + gutter / 2, PAGE_SIDE_PX), { dash: random.pick([[], [6, 5]]) });
    fill(edge + gutter, width);
  } else fill(marginPx, PAGE_SIDE_PX - marginPx - EM_PX * random.between(0.5, 2.5));
  furnish(sheet, marginPx);
  if (sheet.answered) scrawl(sheet);
  if (sheet.answered && random.chance(0.5)) crowd(sheet, pupil, newPupil);
  return layers();
}
