import { packagedFont, systemFont } from './fonts.ts';
import type { Typeface } from './press.ts';
import type { Random } from './random.ts';

/** Song, Kai and Hei, about as often as school papers use them. Noto's collections go by their first face, JP. */
const HANZI: [number, string][] = [
  [4, 'Noto Serif CJK JP'],
  [4, 'AR PL SungtiL GB'],
  [1.5, 'AR PL UMing CN'],
  [4, 'AR PL KaitiM GB'],
  [1.5, 'Noto Sans CJK JP'],
  [0.7, 'WenQuanYi Micro Hei'],
];

const LATIN: [number, string][] = [
  [5, 'Liberation Serif'],
  [2, 'STIX'],
  [3, 'TeX Gyre Schola'],
  [0.5, 'TeX Gyre Pagella'],
  [0.5, 'TeX Gyre Bonum'],
  [1.2, 'Latin Modern Roman'],
  [2, 'Liberation Sans'],
  [2, 'Carlito'],
  [1, 'Caladea'],
  [0.5, 'TeX Gyre Adventor'],
  [0.2, 'Andika'],
  [0.2, 'Liberation Mono'],
];

/** The nearest open faces to the Song, Kai, Fangsong and Hei of mainland printers. */
const MAINLAND = ['FandolSong', 'FandolSong', 'FandolSong', 'FandolKai', 'FandolKai', 'FandolFang', 'FandolHei'];

/** Print that looks most like handwriting. */
export function brushFace(random: Random): Partial<Typeface> {
  const hanzi = systemFont(random.pick(['AR PL KaitiM GB', 'AR PL KaitiM GB', 'FandolKai', 'FandolKai', 'FandolFang']));
  return { hanzi, swellEms: random.pick([0, random.between(0, 0.035)]) };
}

/** Even strokes, as thin as a pen's or as thick as a crayon's. */
export function sansFace(random: Random): Partial<Typeface> {
  const hanzi = systemFont(random.pick(['Noto Sans CJK JP', 'WenQuanYi Micro Hei', 'FandolHei']));
  return { hanzi, latin: hanzi, bold: false, swellEms: random.between(-0.02, 0.03) };
}

/** A body face as a school's printer sets it, often with its characters spaced out. */
export function pageTypeface(random: Random, emPx: number): Typeface {
  const face = randomTypeface(random, emPx, 'body');
  const hanzi = random.chance(0.5) ? systemFont(random.pick(MAINLAND)) : face.hanzi;
  const trackingEms = random.pick([0, 0, 0.03, 0.06, 0.1, random.between(0, 0.3)]);
  return { ...face, hanzi, trackingEms, swellEms: random.chance(0.25) ? random.between(0, 0.025) : 0 };
}

export function randomTypeface(random: Random, emPx: number, use: 'body' | 'heading'): Typeface {
  const hanzi = systemFont(random.weighted(HANZI));
  const latin = random.chance(0.25) ? hanzi : systemFont(random.weighted(LATIN));
  if (use === 'body') return { hanzi, latin, emPx, bold: random.chance(0.12) };
  const display = random.pick([packagedFont('ma-shan-zheng', 'chinese-simplified'), systemFont('Smiley Sans')]);
  const heading = random.pick([
    hanzi,
    hanzi,
    hanzi,
    hanzi,
    hanzi,
    'WenQuanYi Micro Hei',
    'Noto Sans CJK JP',
    'Noto Sans CJK JP',
    display,
  ]);
  return { hanzi: heading, latin, emPx, bold: random.chance(0.7) };
}
