import type { Raster } from '../../packages/vision/src/image/raster.ts';
import { cutSymbolStrip, STEP_PX, STRIP_HEIGHT_PX } from '../../packages/vision/src/read/strip.ts';
import { SYMBOLS, TRACKS } from '../../packages/vision/src/read/writing/alphabet.ts';
import type { Script } from '../synth/glyphs.ts';
import { Hand, type HandStyle, randomStyle } from '../synth/hand.ts';
import { Random } from '../synth/random.ts';
import { clutter } from './clutter.ts';
import { SCENES } from './scenes.ts';
import { Slate } from './slate.ts';
import { placeLabels, type TrainingLine } from './stream.ts';
import { penWriter, pressWriter } from './writers.ts';

const WIDTH_STEP_PX = 8;
const MAX_WIDTH_PX = 256;

const slate = new Slate();

/** Most pupils write upright and close. Too many wilder hands teach the reader to doubt what is plain. */
function styleOf(random: Random): HandStyle {
  const sizePx = random.between(36, 46);
  const upright = {
    ...randomStyle(random, 36),
    sizePx,
    penWidthPx: sizePx * random.between(0.048, 0.1),
    lean: 0.05 + random.jitter(0.11),
    stretch: random.between(0.7, 1.2),
    gapEms: random.between(-0.08, 0.1),
    mess: random.between(0.25, 0.8),
  };
  const departure = random.weighted<Partial<HandStyle>>([
    [38, {}],
    [
      18,
      {
        stretch: random.between(0.58, 0.85),
        gapEms: random.between(-0.11, -0.02),
        penWidthPx: 0.85 * upright.penWidthPx,
      },
    ],
    [12, { lean: random.between(0.18, 0.38), climb: random.between(0.05, 0.2), taper: random.between(0.4, 0.9) }],
    [
      17,
      { stretch: random.between(0.9, 1.35), gapEms: random.between(0.05, 0.3), penWidthPx: 1.25 * upright.penWidthPx },
    ],
    [10, { penWidthPx: sizePx * 0.022 * 5 ** random.between(0, 1), mess: random.between(0.5, 1.1) }],
  ]);
  return { ...upright, ...departure };
}

/** One seed always gives the same line, or null for one that came out too long or too crowded. */
export function synthesiseLine(
  seed: number,
  newScript: (random: Random) => Script,
  scenes = SCENES,
): TrainingLine | null {
  const random = new Random(seed);
  slate.wipe();
  const hand = new Hand(random, slate, newScript(random), styleOf(random));
  const desk = { random, slate, hand, pen: penWriter(slate, hand), press: pressWriter(slate, random) };
  // Pencil is often much fainter than the print beside it.
  slate.strength = random.pick([1, 1, random.between(0.45, 1)]);
  random.weighted(scenes)(desk);
  clutter(desk);

  const { left, top, right, bottom } = slate.inked;
  const isStacked = slate.labels.some((label) => label.track !== 'line') || bottom - top > 2 * desk.pen.heightPx;
  const height =
    Math.max(bottom - top, 22) * (isStacked ? random.between(1.02, 1.2) : 1.08 * 1.45 ** (random.between(0, 1) ** 2));
  const middle = (top + bottom) / 2 + random.jitter((height - (bottom - top)) / 6 + 0.4);
  const pitch = height / STRIP_HEIGHT_PX / (isStacked ? random.between(1, 1.4) : random.between(0.92, 1.2));
  const widthPx = Math.ceil(((right - left) / pitch + 8) / WIDTH_STEP_PX) * WIDTH_STEP_PX;
  if (!(widthPx > 0 && widthPx <= MAX_WIDTH_PX)) return null;
  const width = Math.max(widthPx, 3 * WIDTH_STEP_PX) * pitch;
  const start = left - (width - (right - left)) * random.between(0.15, 0.85);
  const region = {
    left: start,
    right: start + width,
    top: middle - height / 2,
    bottom: middle + height / 2,
    slope: random.jitter(0.02),
  };

  const words = new Int32Array(slate.data.buffer);
  for (let at = 0; at < words.length; at++) words[at] = ~words[at]!;
  const paper: Raster = { data: slate.data, width: slate.width, height: slate.height, channels: 1 };
  const strip = cutSymbolStrip(paper, region, height / STRIP_HEIGHT_PX / pitch);
  const targets = placeLabels({ tracks: TRACKS, symbols: SYMBOLS }, slate.labels, region, strip.width / STEP_PX);
  return targets && { strip, targets };
}
