import { createCanvas } from '@napi-rs/canvas';
import { packagedFont, systemFont } from '../fonts.ts';
import type { Box, Stroke } from '../geometry.ts';
import type { Sheet } from '../sheet.ts';

/** Plants and food, animals, people, objects, vehicles and buildings that all three picture fonts hold. */
const PICTURE_RANGES = [
  [0x1f330, 0x1f393],
  [0x1f400, 0x1f43c],
  [0x1f400, 0x1f43c],
  [0x1f451, 0x1f483],
  [0x1f466, 0x1f478],
  [0x1f4ba, 0x1f4fc],
  [0x1f680, 0x1f6b6],
  [0x1f3a0, 0x1f3f0],
] as const;

/** Turns a colour picture into what a one-colour press makes of it: outlines over screened greys. */
function toOneColour(pixels: Uint8ClampedArray, side: number, shade: number, screen: number): void {
  const darkness = Float32Array.from(
    { length: side * side },
    (_, i) => ((1.15 - (pixels[i * 4]! + pixels[i * 4 + 1]! + pixels[i * 4 + 2]!) / 765) * pixels[i * 4 + 3]!) / 255,
  );
  pixels.fill(0);
  for (let i = side; i < darkness.length - side; i++) {
    const edge = Math.abs(darkness[i + 1]! - darkness[i - 1]!) + Math.abs(darkness[i + side]! - darkness[i - side]!);
    const dots = 1 + screen * Math.sin((i % side) * 1.4) * Math.sin((i / side) * 1.4);
    pixels[i * 4 + 3] = 255 * Math.max(edge * 4 - 0.2, darkness[i]! > 0.8 ? 1 : darkness[i]! * shade * dots);
  }
}

export function cartoon({ press, random, accent }: Sheet, box: Box): void {
  const side = Math.round(Math.min(box.width, box.height));
  const context = createCanvas(side, side).getContext('2d');
  const coloured = random.chance(0.55);
  const lineArt = random.pick([
    systemFont('Symbola'),
    systemFont('Symbola'),
    packagedFont('noto-emoji', 'emoji', '300-normal'),
  ]);
  const [first, last] = random.pick(PICTURE_RANGES);
  context.font = `${Math.round(side * 0.8)}px "${coloured ? systemFont('Noto Color Emoji') : lineArt}"`;
  Object.assign(context, { fillStyle: accent, textAlign: 'center' });
  context.fillText(String.fromCodePoint(random.integer(first, last)), side / 2, side * 0.77);
  if (coloured && random.chance(accent === 'black' ? 0.85 : 0.1)) {
    const image = context.getImageData(0, 0, side, side);
    toOneColour(image.data, side, random.pick([0, 0, 0.7, 1.1]), random.pick([0, 0.8]));
    context.putImageData(image, 0, 0);
  }
  press.context.drawImage(context.canvas, box.x, box.y);
}

/** Fills a shape in one of the ways that figures are shaded. */
export function shade({ press, random, accent }: Sheet, shape: Stroke): void {
  const kind = random.pick(['flat', 'flat', 'hatched', 'crossed', 'screened']);
  if (kind === 'flat' || kind === 'screened') {
    const saturation = accent === 'black' ? 0 : 70;
    press.fill(shape, `hsl(${random.integer(0, 359)}, ${saturation}%, ${random.integer(5, 68)}%)`);
  }
  const gapPx = random.between(5, 11);
  if (kind === 'screened') press.hatch(shape, gapPx / 1.6, 1, { dash: [2, 2], widthPx: 2 });
  if (kind === 'hatched' || kind === 'crossed') press.hatch(shape, gapPx, -1);
  if (kind === 'crossed') press.hatch(shape, gapPx, 1);
}
