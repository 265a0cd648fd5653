import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { packagedFont, systemFont } from './fonts.ts';
import { bounds, path, type Stroke } from './geometry.ts';
import type { Random } from './random.ts';
import { SCHOOL_SCRIPT } from './school-script.ts';
import { traceCharacter } from './trace.ts';

/** Pen strokes in ems, starting at x = 0, with the baseline at y = 0. */
export interface Glyph {
  strokes: readonly Stroke[];
  width: number;
  /** Whole strokes in writing order can be moved apart or joined up. Traced fragments cannot. */
  ordered: boolean;
}

/** One writer's way of forming each character. */
export type Script = (character: string) => Glyph | undefined;

const DIGIT_HEIGHT_EMS = 0.76;

export function isHanzi(character: string): boolean {
  return character >= '一' && character <= '鿿';
}

function toGlyph(strokes: readonly Stroke[], scale: number, baseline: number, ordered: boolean): Glyph {
  const box = bounds(strokes);
  return {
    strokes: strokes.map((stroke) => stroke.map(([x, y]) => [(x - box.x) * scale, (y - baseline) * scale])),
    width: box.width * scale,
    ordered,
  };
}

/** Recordings carry no baseline or size, and hand-like fonts disagree on theirs. */
function seat(character: string, strokes: readonly Stroke[], ordered: boolean): Glyph {
  const box = bounds(strokes);
  const top = /[acegmnopqrsuvwxyzαπωρμ]/.test(character) ? 0.48 : DIGIT_HEIGHT_EMS;
  const [above, below] = isHanzi(character) ? [0.86, 0.08] : [top, /[gjpqyρμβ]/.test(character) ? 0.3 : 0];
  const scale = (above + below) / Math.max(box.height, box.width * (isHanzi(character) ? 1 : 0.75));
  return toGlyph(strokes, scale, box.y + box.height / 2 + (above - below) / 2 / scale, ordered);
}

export function schoolGlyph(character: string, variant: number): Glyph | undefined {
  const variants = SCHOOL_SCRIPT[character];
  return variants && toGlyph(variants[variant % variants.length]!, DIGIT_HEIGHT_EMS / 10, 10, true);
}

const traced = new Map<string, Glyph | undefined>();

export function tracedGlyph(character: string, family: string): Glyph | undefined {
  if (!traced.has(family + character)) {
    const strokes = traceCharacter(character, family);
    traced.set(family + character, strokes.length ? seat(character, strokes, false) : undefined);
  }
  return traced.get(family + character);
}

// biome-ignore format: a table
const SYMBOL_LABELS: Readonly<Record<string, string>> = {
  '\\angle': '∠', '\\because': '∵', '\\therefore': '∴', '\\triangle': '△', '\\bigtriangleup': '△', '\\%': '%',
  '\\checkmark': '√', '\\times': '×', '\\texttimes': '×', '\\div': '÷', '\\textdiv': '÷', '\\approx': '≈',
  '\\bigcirc': '○', '\\textgreater': '>', '\\textless': '<', '\\perp': '⊥', '\\cong': '≌', '\\geq': '≥',
  '\\leq': '≤', '\\neq': '≠', '\\pm': '±', '\\pi': 'π', '\\rightarrow': '→', '\\square': '□', '\\{': '{',
  '\\}': '}', '\\bigstar': '☆', '\\sqrt{}': '⎷', '\\parallel': '∥', star: '☆', square: '□', triangle: '△',
};
const RECORDED_SETS = ['pendigits', 'uji-v1', 'omniglot', 'detexify', 'quickdraw'];
const HANZI_SETS = ['hanzi-medians', 'tegaki-zh-cn', 'tomoe'];

/** Loads the recorded pen strokes, and returns a maker of writers who mix them with traced fonts. */
export function loadScripts(dataFolder: string): (random: Random) => Script {
  const recorded = new Map<string, number[][][]>();
  for (const set of [...RECORDED_SETS, ...HANZI_SETS]) {
    const lines = readFileSync(join(dataFolder, 'ink', set, 'strokes.jsonl'), 'utf8');
    for (const line of lines.trim().split('\n')) {
      const { label, strokes } = JSON.parse(line) as { label: string; strokes: number[][] };
      const character = SYMBOL_LABELS[label] ?? label.replace(/^\\mathcal\{([A-D])\}$/, '$1');
      if (!recorded.has(character)) recorded.set(character, []);
      recorded.get(character)!.push(strokes);
    }
  }
  const hanziFonts = ['long-cang', 'long-cang', 'long-cang', 'zhi-mang-xing', 'zhi-mang-xing', 'liu-jian-mao-cao'].map(
    (name) => packagedFont(name, 'chinese-simplified'),
  );
  const latinFonts = [
    ...['caveat', 'kalam', 'gaegu', 'long-cang', 'nanum-pen-script'].map((name) => packagedFont(name)),
    ...['Build', 'Connect', 'Learn', 'Mentor'].map((name) => systemFont(`Because We ${name}`)),
  ];

  return (random) => {
    const hanziFont = random.chance(0.4) && random.pick(hanziFonts);
    const latinFont = random.chance(0.2) && random.pick(latinFonts);
    const schooled = random.pick([0, 0.2, 0.5, 0.9]);
    return (character) => {
      const recordings = recorded.get(character);
      if (!recordings || (character in SCHOOL_SCRIPT && random.chance(character === '1' ? 0.85 : schooled))) {
        return schoolGlyph(character, random.integer(0, 1));
      }
      const font = isHanzi(character) ? hanziFont : /[0-9a-z]/i.test(character) && latinFont;
      if (font) return tracedGlyph(character, font);
      const strokes = random.pick(recordings).map((coordinates) => path(...coordinates));
      return seat(character, strokes, true);
    };
  };
}
