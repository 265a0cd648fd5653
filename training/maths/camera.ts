import type { Raster } from '../../packages/vision/src/image/raster.ts';
import type { Random } from '../synth/random.ts';

/** Spreads ink along one direction with the given deviation, three pixels at a time. */
function blur(ink: Float32Array, stride: number, deviationPx: number): void {
  const sharp = new Float32Array(ink.length);
  for (let variance = deviationPx ** 2; variance > 0.02; variance -= 0.6) {
    const share = Math.min(variance, 0.6) / 2;
    sharp.set(ink);
    for (let at = stride; at < ink.length - stride; at++) {
      ink[at]! += share * (sharp[at - stride]! + sharp[at + stride]! - 2 * sharp[at]!);
    }
  }
}

/** A phone sharpens what its lens has blurred, which leaves stems fat and hairlines faint. */
function sharpen(ink: Float32Array, width: number, radiusPx: number, amount: number): void {
  const soft = ink.slice();
  for (const stride of [1, width]) blur(soft, stride, radiusPx);
  for (let at = 0; at < ink.length; at++) ink[at] = Math.max(0, ink[at]! + amount * (ink[at]! - soft[at]!));
}

/** Ink, from 0 to 1, as it looks after a press, a copier, a phone's camera and the evening of its light. */
export function photograph(ink: Float32Array, width: number, emPx: number, random: Random): Raster {
  const softness = emPx * random.pick([0.015, 0.03, 0.04, 0.055, 0.07]);
  blur(ink, 1, softness * random.between(0.4, 1.1));
  blur(ink, width, softness * random.between(0.4, 1.1));
  if (random.chance(0.4)) sharpen(ink, width, 0.08 * emPx, random.between(0.3, 1.5));
  let peak = 0.1;
  for (let at = 0; at < ink.length; at++) if (ink[at]! > peak) peak = ink[at]!;

  // A steep curve is a copier's: set low it fattens strokes, and set high it loses the thin ones.
  const isCopied = emPx > 17 && softness < 0.05 * emPx && random.chance(0.35);
  const white = isCopied ? random.between(0.08, 0.33) : random.pick([0, random.between(0, 0.17)]);
  const black = isCopied ? white + random.between(0.08, 0.4) : random.between(0.55, 1.05);
  const [grain, haze] = [random.pick([0.03, 0.1, 0.3]), random.pick([0, 0, 0.05, 0.14])];
  const [fading, fade] = [random.pick([0, 0.15, 0.4]), random.wave(emPx * random.between(2, 12))];
  const gains = Float32Array.from({ length: width }, (_, x) => (1 - (fading * (1 + fade(x))) / 2) / peak);
  const data = new Uint8Array(ink.length);
  for (let at = 0; at < ink.length; at++) {
    const value = ink[at]! * gains[at % width]!;
    const noisy = value > 0.02 || haze ? value + (grain * value + haze) * random.between(-1, 1) : 0;
    data[at] = 255 - 255 * Math.min(1, Math.max(0, (noisy - white) / (black - white)));
  }
  return { data, width, height: ink.length / width, channels: 1 };
}
