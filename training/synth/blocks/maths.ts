import { arc, type Point, path, resample, type Stroke, smooth, within } from '../geometry.ts';
import { times } from '../random.ts';
import type { Sheet } from '../sheet.ts';
import { annotate } from './answers.ts';
import { brackets, type Inline } from './inlines.ts';

const ITALIC = { italic: true };
const HALF_BRACE = smooth(resample(path(0, 0, 0.03, 0.5, 0.47, 0.5, 0.5, 1), 0.04), 6);
/** A brace in the unit square with its point down, and one with its point to the left. */
export const UNDER_BRACE: Stroke = [...HALF_BRACE, ...HALF_BRACE.map(([x, y]): Point => [1 - x, y]).reverse()];
export const LEFT_BRACE: Stroke = UNDER_BRACE.map(([x, y]) => [1 - y, x]);

export function fraction(sheet: Sheet, [x, y]: Point, algebraShare = 0.2): number {
  const { press, random, corpus } = sheet;
  const emPx = sheet.emPx * random.pick([1, 1, 1.1, 0.9, 0.75]);
  const part = (): string =>
    random.chance(1 - algebraShare)
      ? String(random.integer(1, random.pick([9, 24])))
      : random.pick([corpus.polynomial(), corpus.polynomial(), 'π', random.pick('abltn')]);
  const [above, below] = [part(), part()];
  const face = { ...ITALIC, emPx };
  const bar = y - sheet.emPx * 0.32;
  const asked = random.chance(0.08) ? brackets(sheet, [x + 3, bar + emPx * 0.95], String(random.integer(2, 40))) : 0;
  const width =
    asked || Math.max(press.measure(above, face), press.measure(below, face)) + emPx * random.between(0.1, 0.5);
  const rise = emPx * random.between(0.48, 0.58 + algebraShare / 3);
  press.centred(above, [x + 3 + width / 2, bar - rise], face);
  if (!asked) press.centred(below, [x + 3 + width / 2, bar + rise], face);
  press.line(path(x + 3, bar, x + 3 + width, bar));
  return width + 6;
}

const root: Inline = ({ press, random, corpus, emPx }, [x, y]) => {
  const { width } = press.text(
    random.chance(0.7) ? String(random.integer(2, 27)) : corpus.polynomial(),
    [x + emPx * 0.65, y],
    ITALIC,
  );
  const sign = path(0, -0.3, 0.15, -0.4, 0.33, 0.08, 0.58, -0.88, 0.7 + width / emPx, -0.88);
  press.line(within({ x, y, width: emPx, height: emPx }, sign));
  return width + emPx * 0.8;
};

const power: Inline = ({ press, random, corpus, emPx }, [x, y]) => {
  const base = random.pick([corpus.term(), corpus.term(), `(${corpus.polynomial()})`, 'cm', 'm', 'S', 'CO', '10']);
  const { width } = press.text(base, [x, y], ITALIC);
  const level = y + emPx * random.pick([-0.4, -0.4, 0.18]);
  return width + press.text(random.pick([...'12223n', '-1']), [x + width, level], { emPx: emPx * 0.62 }).width;
};

const bracketedFraction: Inline = (sheet, [x, y]) => {
  const { press, random, emPx } = sheet;
  let right = x + emPx * 0.4;
  right += press.text(random.pick(['–', '', '1+', 'x–']), [right, y], ITALIC).width;
  right += fraction(sheet, [right, y]);
  const rule = { widthPx: press.ruleWidthPx * 1.2 };
  press.line(arc([x + emPx * 0.7, y - emPx * 0.32], emPx * 0.6, emPx * 1.15, 0.34, 0.66), rule);
  press.line(arc([right - emPx * 0.3, y - emPx * 0.32], emPx * 0.6, emPx * 1.15, -0.16, 0.16), rule);
  return right + emPx * 0.4 - x;
};

/** Maths in brackets of the text's own size, just where an answer would be. Only a `tall` one holds a fraction. */
export function aside(sheet: Sheet, [left, y]: Point, tall: boolean): number {
  const { press, random, corpus } = sheet;
  const letter = (): string => random.pick('θφφωαβππλltbkmnx');
  const sign = (): string => corpus.spell(random.pick('<>≤+-=,'));
  let x = left + press.text(random.pick(['(', '(', '( ', '(−', 'f(', 'sin(']), [left, y], ITALIC).width;
  const lead = random.pick([letter(), `|${letter()}|`, String(random.integer(0, 9))]) + sign();
  if (!tall || random.chance(0.4)) x += press.text(lead, [x, y], ITALIC).width;
  x += tall ? fraction(sheet, [x, y]) : press.text(letter(), [x, y], ITALIC).width;
  if (random.chance(0.3)) x += press.text(sign() + letter(), [x, y], ITALIC).width;
  return x - left + press.text(')', [x, y]).width;
}

/** Two equations or inequalities behind one brace. */
export const system: Inline = ({ press, random, corpus, emPx }, [x, y]) => {
  const rise = emPx * random.between(0.55, 0.85);
  const brace = { x: x + 2, y: y - emPx * 0.85 - rise, width: emPx * 0.4, height: 2 * rise + emPx * 1.05 };
  press.line(within(brace, LEFT_BRACE), { widthPx: random.between(1.3, 3.2) });
  const relation = (): string =>
    corpus.polynomial() +
    corpus.spell(random.pick('====<>≤≥')) +
    random.pick([corpus.polynomial(), random.integer(0, 30)]);
  const rows = [-rise, rise].map((row) => press.text(relation(), [x + emPx * 0.5, y + row], ITALIC));
  return Math.max(...rows.map((row) => row.width)) + emPx * 0.6;
};

/** A short formula, which the pupil may write over. Only a `tall` one stacks fractions. */
export function expression(sheet: Sheet, [left, y]: Point, tall: boolean): number {
  const { press, random, corpus, emPx } = sheet;
  const text =
    (make: () => string): Inline =>
    (_, at) =>
      press.text(make(), at, ITALIC).width;
  let x = left;
  if (random.chance(0.4))
    x += press.text(random.chance(0.5) ? corpus.relation() : corpus.spell(corpus.algebra()), [x, y], ITALIC).width;
  else {
    times(random.integer(1, 3), (i) => {
      if (i || random.chance(0.2)) x += press.text(corpus.spell(i ? random.pick('++--×÷===<>≤≥·') : '-'), [x, y]).width;
      x += random.weighted<Inline>([
        [3, text(() => corpus.term())],
        [2, text(() => String(random.integer(0, 30)))],
        [2, power],
        [1.2, root],
        [tall ? 4 : 0, fraction],
        [tall ? 0.8 : 0, bracketedFraction],
      ])(sheet, [x, y]);
    });
  }
  if (random.chance(0.15)) annotate(sheet, { x: left, y: y - emPx * 0.86, width: x - left, height: emPx });
  return x - left;
}
