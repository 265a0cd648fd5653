import { createCanvas } from '@napi-rs/canvas';
import type { Raster } from '../../packages/vision/src/image/raster.ts';
import { OTHER, WRITTEN } from '../../packages/vision/src/read/print/alphabet.ts';
import type { Region } from '../../packages/vision/src/read/types.ts';
import type { Script } from '../synth/glyphs.ts';
import type { Random } from '../synth/random.ts';
import { photograph } from './camera.ts';
import { randomFace } from './faces.ts';
import { parse } from './latex.ts';
import { writeOver } from './pen.ts';
import { AXIS, Compositor, type Label } from './typeset.ts';

const MOST_EMS = 17;
const HEIGHT_EMS = 2.5;
const LEAST_EM_PX = 10;
const MOST_EM_PX = 26;

export interface Scene {
  paper: Raster;
  region: Region;
  labels: Label[];
}

const canvas = createCanvas((MOST_EMS + 2) * MOST_EM_PX, Math.ceil(HEIGHT_EMS * MOST_EM_PX));
const context = canvas.getContext('2d');

/** A photographed line of print, framed about as well as the product frames one. Null if none of it fits. */
export function printScene(source: string, script: Script, random: Random): Scene | null {
  const emPx = Math.round(LEAST_EM_PX * (MOST_EM_PX / LEAST_EM_PX) ** random.between(0, 1));
  const compositor = new Compositor(context, randomFace(random), random);
  const stray = (): string => (random.chance(0.03) ? WRITTEN.repeat(random.integer(1, 3)) : '');
  const row = compositor.row(parse(stray() + source + stray()), emPx, MOST_EMS * emPx);
  if (row.width === 0) return null;
  const [width, height] = [Math.floor(row.width + 2 * emPx), Math.floor(HEIGHT_EMS * emPx)];
  const baseline = height / 2 + AXIS * emPx;
  const shear = random.jitter(0.07);
  context.reset();
  context.transform(1, 0, shear, 1, -shear * baseline, 0);
  row.draw(emPx, baseline, 'line');
  if (random.chance(0.06)) {
    const leading = (row.ascent + row.descent + emPx * random.between(0.2, 0.5)) * random.pick([-1, 1]);
    row.draw(random.between(-row.width, row.width) / 2, baseline + leading, null);
  }
  if (random.chance(0.06)) {
    const border = emPx * random.between(0.4, 0.9);
    context.fillRect(random.pick([border, width - border]), 0, emPx * random.between(0.03, 0.1), height);
  }
  if (random.chance(0.06)) {
    // The rule of a column sum or a table lies further off than one to write on.
    const [y, from] = [height / 2 + emPx * random.between(0.62, 1) * random.pick([1, 1, -1]), random.between(0, emPx)];
    context.fillRect(from, y, random.pick([width, random.between(0, width)]), emPx * random.between(0.03, 0.12));
  }
  if (random.chance(0.06)) {
    // What is printed on the back shows through.
    context.save();
    context.transform(-1, 0, 0, 1, width, random.jitter(0.3 * emPx));
    context.globalAlpha = random.between(0.08, 0.25);
    row.draw(emPx, baseline, null);
    context.restore();
  }
  for (const { x } of compositor.labels.filter(({ symbol }) => symbol === OTHER && random.chance(0.04))) {
    // A dot under a character points it out.
    context.fillRect(x - 0.08 * emPx, baseline + emPx * random.between(0.2, 0.35), 0.16 * emPx, 0.16 * emPx);
  }
  for (let specks = random.pick([0, 0, 0, 0, 2, 6]); specks > 0; specks--) {
    const size = emPx * random.between(0.03, 0.075);
    context.fillRect(random.between(0, width), random.between(0, height), size, size);
  }

  const pixels = context.getImageData(0, 0, width, height).data;
  const ink = new Float32Array(width * height);
  for (let at = 0; at < ink.length; at++) ink[at] = pixels[4 * at + 3]! / 255;
  writeOver({ ink, width, height, baseline, emPx, labels: compositor.labels }, script, random);

  // A part of a fraction is framed by its own ink, which lies low if it is a lone x, y or π.
  const drop = /^\$[acemnp-su-zπ]\$$/.test(source) ? random.between(0, 0.2) : 0;
  const [middle, half] = [height / 2 + emPx * (random.jitter(0.075) - 0.04 + drop), emPx * random.between(0.62, 1.2)];
  const [left, right] = [emPx * random.between(0.4, 0.9), width - emPx * random.between(0.4, 0.9)];
  const slope = random.jitter(Math.min(0.025, (0.08 * emPx) / row.width));
  const region = { left, right, top: middle - half, bottom: middle + half, slope };
  return { paper: photograph(ink, width, emPx, random), region, labels: compositor.labels };
}
