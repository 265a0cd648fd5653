import { createCanvas } from '@napi-rs/canvas';
import { packagedFont, systemFont } from '../fonts.ts';
import type { Box, Stroke } from '../geometry.ts';
import { type Random, times } from '../random.ts';
import type { Sheet } from '../sheet.ts';

/** Plants and food, animals, people, objects, vehicles and buildings that all three picture fonts hold. */
const PICTURE_RANGES: [number, number][] = [
  [0x1f330, 0x1f393],
  [0x1f400, 0x1f43c],
  [0x1f400, 0x1f43c],
  [0x1f451, 0x1f483],
  [0x1f466, 0x1f478],
  [0x1f4ba, 0x1f4fc],
  [0x1f680, 0x1f6b6],
  [0x1f3a0, 0x1f3f0],
];
/** People, animals and birds in thin outline. */
const HIEROGLYPH_RANGES: [number, number][] = [
  [0x13000, 0x13075],
  [0x130d2, 0x130fd],
  [0x1313f, 0x1317e],
];

/** Turns a colour picture into what a one-colour press makes of it: outlines over screened greys. */
function toOneColour(pixels: Uint8ClampedArray, side: number, random: Random): void {
  const [shade, screen, black] = [random.pick([0, 0, 0, 0, 0.7, 1.1]), random.pick([0, 0.8]), random.pick([0.8, 2])];
  const [hatched, pace, sway] = [!shade && random.chance(0.3), random.between(0.5, 1), random.wave(14)];
  const darkness = Float32Array.from(
    { length: side * side },
    (_, i) => ((1.15 - (pixels[i * 4]! + pixels[i * 4 + 1]! + pixels[i * 4 + 2]!) / 765) * pixels[i * 4 + 3]!) / 255,
  );
  pixels.fill(0);
  for (let i = side; i < darkness.length - side; i++) {
    const edge = Math.abs(darkness[i + 1]! - darkness[i - 1]!) + Math.abs(darkness[i + side]! - darkness[i - side]!);
    const dots = 1 + screen * Math.sin((i % side) * 1.4) * Math.sin((i / side) * 1.4);
    const dashes = hatched && darkness[i]! > 0.55 && sway((i % side) + i / side) > -0.3;
    const hatching = dashes ? 2.5 * Math.sin((i / side) * pace + 1.5 * sway(i % side)) - 1.1 : 0;
    pixels[i * 4 + 3] =
      255 * Math.max(edge * 5 - 0.3, hatching, darkness[i]! > black ? 1 : darkness[i]! * shade * dots);
  }
}

/** Illustrators draw by hand too, so printed line art must not be told from handwriting by its smoothness. */
function wobble(pixels: Uint8ClampedArray, side: number, random: Random): void {
  const source = pixels.slice();
  const reach = random.between(0.5, 1 + side / 70);
  const [shiftsX, shiftsY] = times(2, () => times(side, random.wave(random.between(25, 60))));
  for (let y = 0, to = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const [fromX, fromY] = [x + shiftsX![y]! * reach, y + shiftsY![x]! * reach];
      const [across, down] = [fromX - Math.floor(fromX), fromY - Math.floor(fromY)];
      const row = (at: number): number => (source[at] ?? 0) * (1 - across) + (source[at + 4] ?? 0) * across;
      const from = (Math.floor(fromY) * side + Math.floor(fromX)) * 4;
      for (let at = from; at < from + 4; at++) pixels[to++] = row(at) * (1 - down) + row(at + side * 4) * down;
    }
  }
}

export function cartoon({ press, random, accent }: Sheet, box: Box, stretch = 1): void {
  const side = Math.round(Math.min(box.width, box.height));
  const context = createCanvas(side, side).getContext('2d');
  const hieroglyphs = packagedFont('noto-sans-egyptian-hieroglyphs', 'egyptian-hieroglyphs');
  const coloured = systemFont('Noto Color Emoji');
  const family = random.weighted([
    [5, coloured],
    [4, systemFont('Symbola')],
    [1.5, packagedFont('noto-emoji', 'emoji', '300-normal')],
    [side > 70 ? 2.2 : 0, hieroglyphs],
  ]);
  const [first, last] = random.pick(family === hieroglyphs ? HIEROGLYPH_RANGES : PICTURE_RANGES);
  const picture = String.fromCodePoint(random.integer(first, last));
  context.font = `${Math.round(side * 0.8)}px "${family}"`;
  Object.assign(context, { fillStyle: accent, strokeStyle: accent, textAlign: 'center' });
  context.fillText(picture, side / 2, side * 0.77);
  if (family !== coloured && side > 70 && random.chance(0.6)) {
    // Brings heavy outlines down, and hairlines up, to the width of a pen.
    const heavy = family.startsWith('noto-emoji');
    context.lineWidth = heavy ? side * 0.026 - 1.8 : random.between(0.3, 1.2);
    if (heavy) context.globalCompositeOperation = 'destination-out';
    context.strokeText(picture, side / 2, side * 0.77);
  }
  const image = context.getImageData(0, 0, side, side);
  if (family === coloured && random.chance(accent === 'black' ? 0.9 : 0.1)) {
    toOneColour(image.data, side, random);
  }
  if (accent === 'black' && random.chance(0.75)) wobble(image.data, side, random);
  context.putImageData(image, 0, 0);
  press.picture(context.canvas, { ...box, width: side * stretch, height: side });
}

/** Fills a shape in one of the ways that figures are shaded. */
export function shade({ press, random, accent }: Sheet, shape: Stroke): void {
  const kind = random.pick(['flat', 'flat', 'hatched', 'crossed', 'screened', 'pale', 'pale', 'stippled']);
  if (kind === 'pale')
    press.fill(
      shape,
      `hsl(${random.pick([55, random.integer(0, 359)])}, ${random.pick([0, 70, 100])}%, ${random.integer(55, 88)}%)`,
    );
  if (kind === 'flat' || kind === 'screened') {
    const saturation = accent === 'black' ? 0 : 70;
    press.fill(shape, `hsl(${random.integer(0, 359)}, ${saturation}%, ${random.integer(5, 68)}%)`);
  }
  const gapPx = random.between(5, 11);
  if (kind === 'stippled')
    press.hatch(shape, gapPx / 2, 0.7, { dash: times(7, (i) => (i % 2 ? random.between(3, 9) : 1.5)).concat(5) });
  if (kind === 'screened') press.hatch(shape, gapPx / 1.6, 1, { dash: [2, 2], widthPx: 2 });
  if (kind === 'hatched' || kind === 'crossed') press.hatch(shape, gapPx, -1);
  if (kind === 'crossed') press.hatch(shape, gapPx, 1);
}
