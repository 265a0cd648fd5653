import { bounds, centre, type Point, path, type Stroke, straighten, within } from './geometry.ts';
import { isHanzi, type Script } from './glyphs.ts';
import type { Random } from './random.ts';

/** Slopes within this of level or upright are squared off. */
const NEARLY_SQUARE = 0.45;

/** Straight strokes, level or upright where they can be, with no hooks: the look of a sans-serif face. */
function squareOff(stroke: Stroke): Stroke {
  const corners = straighten(stroke, 0.05);
  const squared = [corners[0]!];
  corners.slice(1).forEach(([x, y], i) => {
    const [[fromX, fromY], [lastX, lastY]] = [corners[i]!, squared.at(-1)!];
    const [across, down] = [Math.abs(x - fromX), Math.abs(y - fromY)];
    if (corners.length > 2 && across + down < 0.12) return;
    squared.push([across < down * NEARLY_SQUARE ? lastX : x, down < across * NEARLY_SQUARE ? lastY : y]);
  });
  return squared.length > 1 ? squared : stroke;
}

/** A character's two parts: the strokes before and after the point at which their boxes overlap least. */
function partsOf(strokes: readonly Stroke[]): (readonly Stroke[])[] {
  const overlaps = strokes.slice(2, -1).map((_, i) => {
    const [a, b] = [bounds(strokes.slice(0, i + 2)), bounds(strokes.slice(i + 2))];
    return Math.min(a.x + a.width - b.x, a.y + a.height - b.y);
  });
  const cut = overlaps.indexOf(Math.min(...overlaps)) + 2;
  return overlaps.length ? [strokes.slice(0, cut), strokes.slice(cut)] : [strokes];
}

function misplace(part: readonly Stroke[], sprawl: number, random: Random): Stroke[] {
  const [midX, midY] = centre(bounds(part));
  const [toX, toY] = [midX + (midX - 0.45) * sprawl * random.between(0, 0.4), midY + random.jitter(0.06 * sprawl)];
  const [wide, tall] = [1 + random.jitter(0.12 * sprawl), 1 + random.jitter(0.15 * sprawl)];
  return part.map((stroke) => stroke.map(([x, y]): Point => [toX + (x - midX) * wide, toY + (y - midY) * tall]));
}

/** Pinyin's four tones in the unit square, by their combining marks. */
const TONES: Readonly<Record<string, Stroke>> = {
  '\u0304': path(0, 0.6, 1, 0.5),
  '\u0301': path(0.2, 1, 0.9, 0),
  '\u030c': path(0, 0.1, 0.45, 1, 1, 0),
  '\u0300': path(0.1, 0, 0.8, 1),
};

/** The recorded letters have no tone marks, which would otherwise give print away. */
export function withTones(script: Script): Script {
  return (character) => {
    const [letter = '', mark = ''] = character.normalize('NFD');
    const tone = TONES[mark];
    const glyph = script(tone ? letter : character);
    if (!glyph || !tone) return glyph;
    const above = { x: glyph.width / 2 - 0.15, y: -0.8, width: 0.3, height: 0.18 };
    return { ...glyph, strokes: [...glyph.strokes, within(above, tone)] };
  };
}

/** The recorded Chinese characters are well-balanced models. Children size each part by itself, and many square them off. */
export function withHabits(script: Script, random: Random): Script {
  const [sprawl, isSquare] = [random.pick([0.3, 0.6, 1, 1.3]), random.chance(0.35)];
  return (character) => {
    const glyph = script(character);
    if (!glyph?.ordered || !isHanzi(character)) return glyph;
    const parts = partsOf(isSquare ? glyph.strokes.map(squareOff) : glyph.strokes);
    const strokes = parts.flatMap((part) => misplace(part, sprawl, random));
    const { x: left, width } = bounds(strokes);
    return { strokes: strokes.map((stroke) => stroke.map(([x, y]) => [x - left, y])), width, ordered: true };
  };
}
