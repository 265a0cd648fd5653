import { packagedFont } from './fonts.ts';
import { bounds, type Point, path, resample, type Stroke, smooth } from './geometry.ts';
import { type Glyph, type Script, schoolGlyph, tracedGlyph } from './glyphs.ts';
import type { Random } from './random.ts';

/**
 * Hurried forms that the recorded sets lack: their writers flag a 1, bar a 7 and hook a 9, as Chinese pupils do not.
 * A digit spans y = 0 to 10. `|` lifts the pen and `^` is a sharp corner; other points are joined by a curve.
 */
// biome-ignore format: a table
const FORMS: Readonly<Record<string, readonly string[]>> = {
  '0': ['3 0 0 3 0 9 3 11 6 7 6 1 2 0', '2 1 -0.5 6 1 11 5 9 7 3 4 -1 1 2', '2 0 0 5 1 10.5 5 10 6.5 4 4.5 0.5',
    '5 0 1 2 -0.5 8 2 11 6 7 6 1 3 1', '2 1 0 6 1 11 5 9 6 2 3 0 1.5 2 4 2 8 0.5'],
  '1': ['0.5 0 0 10', '0 0 0 10', '2.5 0 0 10', '0 0 0.6 4 0 10', '0 0.6 0.8 0^0.5 10', '0 5 5 0^3.5 10'],
  '2': ['0 2 2 -0.5 5.5 1 4 6 0 10^7 9.5', '0 0.6 5 0^0 10^7 9', '0.5 1 4 -0.5 5 3 -1 10.5 3 10 8 9',
    '0 2 3 -1 6 2 4 8 1 11 -1 8.5 2 6.5 5 10 7 9.5', '1 0 4.5 0 4 4 0 9^4 9 8 10', '1.5 3 0 2 2 -0.5 5 1 4 6 0 10^2 8.5 5 10.5 7 9',
    '2 4 0.8 2 3 -0.7 5.3 1.5 3.5 8 0.5 11 -0.7 8 2 6 4 10.5 6.5 8.5', '2.5 1.5 4 -0.5 5 2 3.5 8 0.5 11 -0.7 7.5 2 5.5 3.5 10.5 6.5 8'],
  '3': ['0 1 4 -0.5 5 2 1.5 4.5^6 5 5.5 9 0 10', '0 0.3 5 0^1.5 4^6 4.5 5.5 9 2 10.5 0 9', '0.5 1 4 -0.5 5 1.5 2 4^5 5 4.5 8 0 10.5',
    '0 0 4 0 4 2.5 1 4.5 5 5.5 5 9 1.5 10', '0 2 3 -1 6 2 2.5 5^6.5 6 5 10.5 1 10.5 0 8', '0 1 3.5 -0.3 3.8 1.5 1.5 3.5^4.8 4 4.5 7.5 2.5 10',
    '0 0.5 4 0^2.3 4^4.5 5.5 4.3 8.5 2 10', '0 1 3 -0.3 3.5 1.5 2 4.5^4 6 3.5 9 1.5 10', '0 0.5 3.5 0^1 5^4 6.5 4 9 2.5 10',
    '0.5 0.6 3.5 0^1.5 3.5^4.5 5 4 8.5 1 10', '0 0.8 4.5 0^2 3.2^5 3.5 4.8 6 3 10', '0 0.5 3.5 -0.3 4 1.5 2 4^5.5 4.3 5 6.5 0 10'],
  '4': ['3 0 0 6.5^7 6|4.5 1 4 10', '4 0 0 7^7.5 6|4 0 4 10', '2 0 0.5 4 -0.5 6.5 3 6 7 5|4.5 0 3.5 10', '4.5 0 0 6.5^8 5.5|4.8 3 4 10',
    '1 0 0 5.5^5 5|5.3 0.5 4.3 10', '3 0 -1 7 4 6.5 7 5 5.5 1.5^3.5 10', '2.5 0.5 0 7^3.5 6.8|5 0 3 10',
    '1.5 1 0 6.5^3 6.3|3.5 0 3 10', '3.5 0 0 5.5^5 5.8|3.5 1.5 3.5 10', '1.5 0.5 2.5 0.8 1.8 3.2 -0.5 6.5^6 5.6|4.8 0 4.2 10',
    '2.5 0 2.2 2.5 0 5.5 0.5 6.6 6 5.8|4.6 0.3 4.4 10', '2 0.5 2.3 2 -0.3 6 2 6.2 5.5 5.2|4.3 1 4.2 10', '2.2 0 -0.3 4.6^5.5 4.4|4 0.5 3.8 10'],
  '5': ['1.3 0 0.6 4.5^4 3.5 6 6.5 4 10.5 0 9.5|1.3 1 6.5 0.3', '1.5 0 1 4^4.5 4.5 4.5 8.5 0 10|2 2 8 0.5', '6 0 1.3 0.5^0.6 4.5^4.5 3.5 6 8 3 10.5 0 9',
    '1.5 0 0 4.5 4 4.5 4.5 9 0.5 10|3 1.5 7.5 0.8', '1 0 0.8 5^4 4.5 5 8 2.5 10.5 0.5 9.5|1 2.3 6 1.8', '7 0 2 0.5 0.5 3.5 4.5 5.5 4 9.5 0 10',
    '2 0 1.5 4^4.5 4.5 4.3 9 0 10|2 2.8 8 1.2', '2.5 0 1.8 4.5^4.5 5 4 9.5 0.5 9.5|2.5 2 6 1', '1.5 0 1.3 3.5 4.5 5 4 9.5 0 10|0.5 2 7 0.5',
    '1 0 1.5 5.5 5.5 7 4.5 10 0 9.8|2 1.5 7 0.8', '2 0 1.3 6^4 6 4 9.5 0.5 10|1.8 3.5 6 3', '2.5 0 1.5 3.8^4.3 4.3 4.3 8 0 10|2.3 1.6 5.5 1.3',
    '2 0 1.8 3.5 4 5.5 3.5 8.8 0 10|2 1.2 7.5 0.2', '1.8 0 1.2 4.3^3.8 4 4.6 7.5 2.5 10 0.3 9.3|1.6 2.2 4.8 1.6'],
  '6': ['4 0 1 3.5 -0.5 9 3 10.5 5.5 7.5 3.5 5.5 0.3 8', '2 0 0.3 5 0 10 3.5 10.3 5 7.5 2.5 6.8 1 9.5', '4 0 0.5 6 0 10.3 3.5 9.5 4.5 7 1 7.3',
    '1.5 0 0 6 1 10.5 5.5 9.5 5.5 5.5 -0.8 6.5', '2 0 0.5 4 0 10 2 10.3 3 8 0.3 7.8', '4.5 0 1.5 4 -0.3 10 2.3 10.3 3.5 7.8 0.8 7.5',
    '5.5 1 3 -0.5 0 4 0 9.5 4 10.5 6 7 4 4.5 1.5 6.5 2.5 8.5', '1.2 0 0.3 5 0.2 9.7 2 10.2 3 8.2 1.8 7.3 0.4 8.6', '2 0 1.6 3 0 8.5 1 10.4 3.4 9 3 7 0.3 7.6'],
  '7': ['0 0.5 5.5 0^3 10', '0 0.5 4.5 0^4 10', '0 1 4 0 6 0 4 4 2.5 10', '0 2 0.3 0^5.5 0^3.5 10', '0 0 2.5 1 5.5 0^3.5 4 2.5 10', '0 1 5 0^1.5 10',
    '0 0.4 3.2 0^2.8 10', '0 0.8 3 0 3.4 1 3 10', '0 0.3 4 0^3 3 2.8 10', '0 1 4.2 0^3.2 4 3.3 10'],
  '8': ['5 1.5 3 -0.5 -0.5 1.5 2 4.5 6 7.5 3 11 -0.5 8.5 2.5 5 6.5 0.5', '4.5 0 0 0.5 1 3.5 5 7 2.5 11 -0.5 9 2.5 5 7 1',
    '3 0 0 1 1 4.5 5 4.5 5.5 0.5 2.5 0|3 4.6 -0.5 6.5 0.5 10.3 5.5 10 6 6 2.5 4.6', '2 0 0 2 4 6 4 10 0 10.3 1 6 5 2.5 5.5 0',
    '5 2 4.5 -0.5 0.5 1 1.5 4 4 7.5 1.5 11 -0.5 8.5 3 4.5 5.5 2'],
  '9': ['5 1 2.5 -0.5 -0.5 2.5 1 5.3 5 2^5 1^3.5 10', '4.5 0 1 0.3 -0.5 3.5 2.5 4 4.8 0.8^4.5 10', '4.5 0.5 2 -0.3 -0.5 3 2 4.5 5 2^1.5 10',
    '5 3.5 1 5 -0.5 2 3 -0.7 5.7 1.5 4.8 6 3.5 10', '4 0 0.5 1 0 4.5 3 4.5 5 2^5 7 4 10',
    '4 0 1 1.5 -0.5 6.5 2.5 6 4.6 1^4.4 10', '4 2 1.5 1.5 -0.5 5 1.5 6 4 3.5 5 0^3.8 10', '3.5 0 0.5 0.5 0 3 3.5 2^3.7 0.3^3 10'],
  '<': ['6 1.5 0 6^6.5 8', '5 1 0 7.5^7 8', '6 2 -1 5.5 0 6 6 9', '4 2 0 5^6 10'],
  '>': ['0 2 6.5 4.5^1 9.5', '0 2.5 6.5 3^1.5 9', '0 2 7 4.5 6 6 0 9', '1 1 6 6^0 8.5', '0 2.5 4 2.3 5.5 3.3 1.5 9'],
  '=': ['0 4.5 4.5 3.5|0 7.5 7 6.5', '0 4 6 4|1 6.5 6 6.5', '0 4 4 3.6|0.5 7.3 2 7.5 6 6.6'],
  x: ['0 4.5 2.5 3 3.5 7 1.5 10.3 0 9.5|7 4 4.5 3.3 3 7 4.5 10.3 7 9.5', '0 4 2.5 2.5 3 9.5 5 10.3 7 9|6.5 2.5 0 10.5'],
  '[': ['3 -1 0 -0.8^0 11^3 10.8', '3.5 -0.5 0.8 0^0 10.5^3 10.5'],
  ']': ['0 -0.8 3 -1^3 10.8^0 11', '0.5 0 3.5 -0.5^2.8 10.5^0 10.5'],
  E: ['6 0 0.5 0.2^0.2 10^6 9.8|0.4 5 5 4.7'],
};
const UNITS_PER_EM = 13;
const FONTS = ['long-cang', 'zhi-mang-xing', 'liu-jian-mao-cao', 'ma-shan-zheng', 'yomogi', 'zen-kurenaido'];

function drawForm(form: string, random: Random): Stroke[] {
  const unsteadiness = random.between(0.15, 0.5);
  return form.split('|').map((stroke) => {
    const points: Point[] = [];
    for (const part of stroke.split('^')) {
      const controls = path(...part.split(' ').map(Number)).map(
        ([x, y]): Point => [x + random.jitter(unsteadiness), y + random.jitter(unsteadiness)],
      );
      points.push(...smooth(resample([...points.slice(-1), ...controls], 0.8), 3));
    }
    return points.map(([x, y]) => [x / UNITS_PER_EM, (y - 10) / UNITS_PER_EM]);
  });
}

/** Moves a digit's waist up or down and narrows it, which is how hands differ most. */
function reshape(strokes: readonly Stroke[], widestShare: number, random: Random): Stroke[] {
  const box = bounds(strokes);
  const waist = random.jitter(0.3);
  const flare = random.jitter(0.2);
  const narrowing = Math.min(1, (widestShare * box.height) / box.width);
  return strokes.map((stroke) =>
    stroke.map(([x, y]) => {
      const down = (y - box.y) / box.height;
      const across = (x - box.x - box.width / 2) * narrowing * (1 + flare * (down - 0.5));
      return [across, y + waist * down * (1 - down) * box.height];
    }),
  );
}

function glyphOf(strokes: readonly Stroke[], ordered: boolean): Glyph {
  const box = bounds(strokes);
  return { strokes: strokes.map((stroke) => stroke.map(([x, y]) => [x - box.x, y])), width: box.width, ordered };
}

/** A writer who mixes one real person's digits with recorded strokes, hurried forms and hand-like fonts. */
export function pupilScript(recorded: Script, scanned: Script, random: Random): Script {
  const hurry = random.pick([0.2, 0.5, 0.7, 0.9]);
  const scannedShare = random.pick([0, 0.15, 0.4, 0.7, 1]);
  const widestShare = random.between(0.45, 1.05);
  return (character) => {
    const forms = FORMS[character];
    const isDigit = /\d/.test(character);
    let glyph: Glyph | undefined;
    if (isDigit && random.chance(scannedShare)) glyph = scanned(character);
    else if (forms && ('[]'.includes(character) || random.chance('179'.includes(character) ? hurry * 1.4 : hurry))) {
      glyph = glyphOf(drawForm(random.pick(forms), random), true);
    } else if (isDigit && random.chance(0.06)) glyph = tracedGlyph(character, packagedFont(random.pick(FONTS)));
    // Many of the recorded ÷ have lost their dots.
    else glyph = character === '÷' ? schoolGlyph(character, 0) : recorded(character);
    return glyph && isDigit ? glyphOf(reshape(glyph.strokes, widestShare, random), glyph.ordered) : glyph;
  };
}
