import { label, printedArrow } from './blocks/diagrams.ts';
import { frame } from './blocks/inlines.ts';
import type { Coverage } from './coverage.ts';
import { arc, type Box, centre, type Point, path } from './geometry.ts';
import type { Hand } from './hand.ts';
import { boxIn, cross, doodle, ring, slash, tick, vee } from './marks.ts';
import { times } from './random.ts';
import { printLine, type Sheet } from './sheet.ts';
import { brushFace, randomTypeface, sansFace } from './typefaces.ts';

const TRIES = 420;
/** The share of a place that print may cover if it is still to be written on: a grid's lines, but not a picture. */
const MOST_PRINT = 0.14;

/** Printer and pupil share their words, so that only the look of a scrap tells whose it is. */
function wording({ random, corpus }: Sheet): string {
  return random.weighted<() => string>([
    [4, () => corpus.number()],
    [3, () => corpus.prose(random.integer(1, 3))],
    [4, () => corpus.hanzi(random.integer(1, 4))],
    [2, () => corpus.shortAnswer().slice(0, 5)],
    [1.5, () => random.pick('AABBCCDDabcdeiklnorstux')],
    [1, () => corpus.relation().replaceAll(' ', '')],
    [0.8, () => random.pick('一二三十正丁上下口日0017')],
    [0.6, () => `(${random.pick('123人元米个')})`],
    [0.6, () => random.pick('①②③④')],
  ])();
}

function printScrap(sheet: Sheet, box: Box, text: string): void {
  const { press, random, corpus, emPx } = sheet;
  const [x, y] = centre(box);
  const face = random.pick([
    {},
    {},
    brushFace(random),
    brushFace(random),
    sansFace(random),
    randomTypeface(random, emPx, 'heading'),
  ]);
  const set = (words: string): Box =>
    press.centred(words, [x, y], { ...face, italic: random.chance(0.4), emPx: emPx * random.between(0.7, 1.1) });
  const bracketed = [')', ')。', '(', `${random.integer(1, 20)})`, corpus.points(), `(${corpus.pinyin()})`];
  const turn = random.pick([0, 0.25, 0.5, 0.75, random.between(0, 1)]);
  const end = (radiusPx: number): Point => arc([x, y], radiusPx, radiusPx, turn)[0]!;
  random.weighted<() => unknown>([
    [8, () => set(text)],
    [0.7, () => press.slanted(y, () => press.centred(text, [x, y], { ...sansFace(random), emPx: emPx * 0.9 }))],
    [2, () => set(random.pick(bracketed).slice(-6))],
    [2, () => label(sheet, [x, y])],
    [5, () => printLine(sheet, y + emPx * 0.35, () => frame(sheet, [x - emPx * 0.7, y + emPx * 0.35]))],
    [0.6, () => printedArrow(sheet, end(-emPx * 0.7), end(emPx * 0.7))],
  ])();
}

function writeScrap({ random, teacher, emPx }: Sheet, hand: Hand, box: Box, text: string): void {
  const sizePx = Math.max(
    hand.style.penWidthPx * 8,
    Math.min(emPx * 1.3, hand.style.sizePx) * random.between(0.75, 1.2),
  );
  const write = (): Box => hand.write(text, [box.x, box.y + box.height * 0.9], sizePx);
  const [x, y] = centre(box);
  random.weighted<() => unknown>([
    [10, write],
    [
      hand === teacher ? 9 : 0.8,
      () => random.pick([tick, vee, cross, cross, cross, slash])(hand, [x, y], sizePx * 1.2),
    ],
    [hand === teacher ? 2 : 0.6, () => random.pick([ring, boxIn])(hand, write())],
    [0.4, () => doodle(hand, [box.x, box.y])],
    [0.3, () => hand.sketch(path(x, y, x + random.jitter(emPx * 0.3), y + random.jitter(emPx * 0.3)))],
  ])();
}

/**
 * Fills a finished page's gaps with lone scraps of print and of writing. A whole line asks the network one question,
 * and an easy one; here every scrap asks its own, with no layout to give the answer away.
 */
export function crowd(sheet: Sheet, written: Coverage, newPupil: () => Hand): void {
  const { press, labels, random, emPx } = sheet;
  const printed = press.pixels().slice();
  const hands = [sheet.pupil, ...times(4, newPupil), sheet.teacher, sheet.teacher];
  const shareOf = (box: Box, holds: (at: number) => boolean): number => {
    let [all, found] = [0, 0];
    for (let y = Math.round(box.y); y < box.y + box.height; y += 3) {
      for (let x = Math.round(box.x); x < box.x + box.width; x += 3, all++) found += Number(holds(y * press.width + x));
    }
    return found / all;
  };
  times(TRIES, () => {
    const text = wording(sheet);
    const [width, height] = [press.measure(text) + emPx * 0.3, emPx * 1.1];
    const box = {
      x: random.between(0, press.width - width),
      y: random.between(0, press.height - height),
      width,
      height,
    };
    if (shareOf(box, (at) => labels.isTaken(at) || written.data[at]! > 0)) return;
    const print = shareOf(box, (at) => printed[at * 4 + 1]! < 200);
    const apart = { ...box, x: box.x - emPx * 1.3, width: width + emPx * 2.6 };
    if (!print && random.chance(0.65) && !shareOf(apart, (at) => labels.has('printLine', at)))
      printScrap(sheet, box, text);
    else if (print < MOST_PRINT && (!print || random.chance(0.4))) writeScrap(sheet, random.pick(hands), box, text);
  });
}
