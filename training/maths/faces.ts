import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';
import { systemFont } from '../synth/fonts.ts';
import type { Random } from '../synth/random.ts';
import { pageTypeface } from '../synth/typefaces.ts';

/** How one paper sets its maths. Lengths are in ems. */
export interface Face {
  hanzi: string;
  upright: string;
  italic: string;
  signs: string;
  weight: '' | 'bold';
  /** Papers made in a word processor often leave their variables upright, or only slant them. */
  variables: 'italic' | 'slanted' | 'upright';
  /** The character that is drawn for a symbol, where it is not the symbol itself. */
  forms: Readonly<Record<string, string>>;
  tracking: number;
  signGap: number;
  wordGap: number;
  hanziGap: number;
  /** Founder's colons and semicolons hang under the line, where an index would be. */
  colonDrop: number;
  /** After a decimal point. */
  pointGap: number;
  /** Founder's bars of an absolute value are no taller than a 1. */
  hasShortBars: boolean;
  ruleWidth: number;
  scriptSize: number;
  rise: number;
  drop: number;
  fractionSize: number;
  fractionGap: number;
}

for (const name of ['Main-Regular', 'Math-Italic']) {
  const file = `mathjax-full/es5/output/chtml/fonts/woff-v2/MathJax_${name}.woff`;
  GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(file), name);
}

export function randomFace(random: Random): Face {
  const { latin, ...chinese } = pageTypeface(random, 1);
  // UMing centres its full stops, which mainland papers do not, and which would make a product of a decimal.
  const hanzi = chinese.hanzi.includes('UMing') ? systemFont('AR PL SungtiL GB') : chinese.hanzi;
  // Founder's faces, in which most Chinese schoolbooks are set, lie between Century Schoolbook and Computer Modern.
  const upright = random.weighted([
    [5, latin],
    [3, systemFont('TeX Gyre Termes')],
    [1, systemFont('TeX Gyre Schola')],
    [1.5, 'Main-Regular'],
    [0.9, systemFont('TeX Gyre Heros')],
    [
      0.6,
      systemFont(random.pick(['TeX Gyre Bonum', 'TeX Gyre Adventor', 'TeX Gyre Cursor', 'Andika', 'DejaVu Serif'])),
    ],
  ]);
  const isFullWidth = random.chance(0.4);
  const wide = Object.fromEntries([...'＋－＝＜＞'].map((form) => [form.normalize('NFKC'), form]));
  return {
    hanzi,
    upright,
    italic: upright === 'Main-Regular' ? 'Math-Italic' : upright === hanzi ? systemFont('Liberation Serif') : upright,
    signs: isFullWidth || random.chance(0.4) ? hanzi : random.pick([upright, upright, systemFont('STIX')]),
    weight: random.chance(0.1) ? 'bold' : '',
    variables: random.pick(['italic', 'italic', 'italic', 'italic', 'slanted', 'upright'] as const),
    forms: {
      '-': random.pick('−−–-'),
      ...(isFullWidth && wide),
      ...(random.chance(0.6) && { '≤': '⩽', '≥': '⩾' }),
      ...(random.chance(0.6) && { '∥': '//' }),
      ...(random.chance(0.3) && { ',': '，', ':': '：', '%': '％' }),
      ...(random.chance(0.15) && { '(': '（', ')': '）', '≌': '≅' }),
    },
    tracking: random.pick([0, 0, random.between(-0.03, 0.1)]),
    signGap: isFullWidth ? 0 : random.pick([0, random.between(0, 0.3), 0.22]),
    wordGap: random.between(0.25, 0.55),
    hanziGap: random.pick([0, 0.25]),
    colonDrop: random.pick([0, random.between(0.05, 0.22)]),
    pointGap: random.pick([0, 0, random.between(0.1, 0.25)]),
    hasShortBars: random.chance(0.5),
    ruleWidth: random.between(0.03, 0.065),
    scriptSize: random.between(0.5, 0.74),
    rise: random.between(0.3, 0.5),
    drop: random.between(0.08, 0.25),
    fractionSize: random.pick([1, 1, 1, random.between(0.6, 1)]),
    fractionGap: random.between(0.06, 0.42),
  };
}
