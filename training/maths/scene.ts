import { createCanvas } from '@napi-rs/canvas';
import type { Raster } from '../../packages/vision/src/image/raster.ts';
import type { Region } from '../../packages/vision/src/read/ocr/types.ts';
import { WRITTEN } from '../../packages/vision/src/read/print/alphabet.ts';
import { Coverage } from '../synth/coverage.ts';
import { arc, path } from '../synth/geometry.ts';
import { isHanzi, type Script } from '../synth/glyphs.ts';
import { Hand, randomStyle } from '../synth/hand.ts';
import { type Random, times } from '../synth/random.ts';
import { photograph } from './camera.ts';
import { randomFace } from './faces.ts';
import { parse } from './latex.ts';
import { AXIS, Compositor, type Label } from './typeset.ts';

const MOST_EMS = 17;
const HEIGHT_EMS = 2.5;
const LEAST_EM_PX = 10;
const MOST_EM_PX = 26;
const HANDWRITING = [
  '0123456789',
  '0123456789ABCDEFMNPabenstxy√×=+-<>∠△∴()',
  '答解的是有个元米人大小不我了在分长高水天时多少可以平方对错',
];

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
  for (let specks = random.pick([0, 0, 0, 0, 2, 6]); specks > 0; specks--) {
    const size = emPx * random.between(0.03, 0.075);
    context.fillRect(random.between(0, width), random.between(0, height), size, size);
  }

  const [written, erased] = [new Coverage(width, height), new Coverage(width, height)];
  const style = { ...randomStyle(random, emPx), sizePx: emPx * random.between(0.8, 1.5) };
  for (const { x, symbol } of compositor.labels.filter(
    ({ symbol }) => symbol === WRITTEN || ('□○'.includes(symbol) && random.chance(0.4)),
  )) {
    const character = random.pick(symbol === '○' ? '<>=+-×' : random.pick(HANDWRITING));
    const left = x - (isHanzi(character) ? 0.4 : 0.22) * style.sizePx;
    new Hand(random, written, script, style).write(character, [left, baseline + random.jitter(0.1 * emPx)]);
  }
  const pen = new Hand(random, random.chance(0.3) ? written : erased, script, style);
  times(random.pick([0, 0, 0, 1, 2]), () => {
    const [x, y] = [random.between(0, width), baseline + random.jitter(0.3 * emPx)];
    const reach = emPx * random.between(0.7, 5);
    pen.sketch(
      random.pick([
        path(x - emPx / 2, y - emPx / 2, x, y, x + reach, y - 1.5 * emPx),
        path(x - reach, baseline + 0.2 * emPx, x + reach, y + 0.2 * emPx),
        arc([x, height / 2], reach / 2 + emPx / 2, 0.75 * emPx),
      ]),
    );
  });

  // Erasing a stroke takes some of the print under it, and leaves a trace of itself.
  const [loss, trace] = [random.between(0, 1) / 255, random.pick([0, random.between(0, 0.25)]) / 255];
  const pressure = Math.min(1, random.between(0.4, 1.3)) / 255;
  const pixels = context.getImageData(0, 0, width, height).data;
  const ink = new Float32Array(width * height);
  for (let at = 0; at < ink.length; at++) {
    const printed = (pixels[4 * at + 3]! / 255) * (1 - loss * erased.data[at]!);
    ink[at] = Math.max(printed, trace * erased.data[at]!, pressure * written.data[at]!);
  }

  const [middle, half] = [height / 2 + emPx * (random.jitter(0.075) - 0.04), emPx * random.between(0.62, 1.2)];
  const [left, right] = [emPx * random.between(0.4, 0.9), width - emPx * random.between(0.4, 0.9)];
  const slope = random.jitter(Math.min(0.025, (0.08 * emPx) / row.width));
  const region = { left, right, top: middle - half, bottom: middle + half, slope };
  return { paper: photograph(ink, width, emPx, random), region, labels: compositor.labels };
}
