import { RULE, WRITTEN } from '../../packages/vision/src/read/print/alphabet.ts';
import { Coverage } from '../synth/coverage.ts';
import { arc, path } from '../synth/geometry.ts';
import { isHanzi, type Script } from '../synth/glyphs.ts';
import { Hand, randomStyle } from '../synth/hand.ts';
import { type Random, times } from '../synth/random.ts';
import type { Label } from './typeset.ts';

const HANDWRITING = [
  '0123456789',
  '0123456789ABCDEFMNPabenstxy√×=+-<>∠△∴()',
  '答解的是有个元米人大小不我了在分长高水天时多少可以平方对错',
];

interface PrintedLine {
  /** From 0 to 1, row by row. */
  ink: Float32Array;
  width: number;
  height: number;
  baseline: number;
  emPx: number;
  labels: readonly Label[];
}

/** Where answers begin: in the margin, after the line's last character, and in its empty brackets and on its rules. */
function answerPlaces({ labels, width, emPx }: PrintedLine): number[] {
  const openings = labels.filter(
    ({ symbol, x }, at) => `(${RULE.opening}`.includes(symbol) && (labels[at + 1]?.x ?? 0) - x > 0.9 * emPx,
  );
  return [0.2 * emPx, width - 1.2 * emPx, ...openings.map(({ x }) => x + 0.15 * emPx)];
}

/** Adds the handwriting that is to be read as such, and what the split leaves of that which it took away. */
export function writeOver(line: PrintedLine, script: Script, random: Random): void {
  const { ink, width, height, baseline, emPx, labels } = line;
  const [written, erased] = [new Coverage(width, height), new Coverage(width, height)];
  const style = { ...randomStyle(random, emPx), sizePx: emPx * random.between(0.8, 1.5) };
  for (const { x, symbol } of labels) {
    if (symbol !== WRITTEN && !('□○'.includes(symbol) && random.chance(0.4))) continue;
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
  const isAnswered = labels.length > 3 && random.chance(0.45);
  for (const x of answerPlaces(line).filter(() => isAnswered && random.chance(0.7))) {
    const place: [number, number] = [x + random.jitter(0.15 * emPx), baseline + random.jitter(0.15 * emPx)];
    new Hand(random, erased, script, style).write(random.pick(random.pick(HANDWRITING)), place);
  }

  // Erasing a stroke takes some of the print under it, and leaves a trace of itself and a few crumbs.
  const [loss, trace] = [random.between(0, 1) / 255, random.pick([0, random.between(0, 0.25)]) / 255];
  const [across, down] = [random.wave(1.3 * emPx), random.wave(1.3 * emPx)];
  const [crumbsAbove, crumbs] = [random.between(0.1, 1.1), random.between(0.4, 1) / 255];
  const pressure = Math.min(1, random.between(0.4, 1.3)) / 255;
  for (let at = 0; at < ink.length; at++) {
    const gone = erased.data[at]!;
    const isCrumb = gone > 0 && across(at % width) + down(at / width) > crumbsAbove;
    ink[at] = Math.max(ink[at]! * (1 - loss * gone), (isCrumb ? crumbs : trace) * gone, pressure * written.data[at]!);
  }
}
