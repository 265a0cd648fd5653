import sharp from 'sharp';
import type { Coverage } from '../synth/coverage.ts';
import type { Point } from '../synth/geometry.ts';
import type { Random } from '../synth/random.ts';

type Colour = readonly [red: number, green: number, blue: number];

/** RGBA, row by row. */
export interface Picture {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Where a camera sees each point of the page. */
export interface View {
  width: number;
  height: number;
  toPhoto(point: Point): Point;
  toPage(point: Point): Point;
}

const LAMP: Colour = [0.95, 0.935, 0.9];
const DESK: Colour = [128, 88, 58];
const LONGEST_SIDE_PX = 2000;

export function withInk(page: Picture, coverage: Coverage, colour: Colour): Picture {
  const data = Uint8Array.from(page.data);
  for (let i = 0; i < coverage.data.length; i++) {
    const ink = coverage.data[i]! / 255;
    for (let c = 0; ink && c < 3; c++) data[i * 4 + c]! *= 1 - ink * (1 - colour[c]!);
  }
  return { ...page, data };
}

export function squareOn(width: number, height: number): View {
  return { width, height, toPhoto: (point) => point, toPage: (point) => point };
}

/** From further back, a little turned, and tilted so that the top of the page is further away. */
export function fromAboveDesk(pageWidth: number, pageHeight: number, random: Random): View {
  const zoom = Math.min(1.25, LONGEST_SIDE_PX / Math.max(pageWidth, pageHeight));
  const [width, height] = [Math.round(pageWidth * zoom), Math.round(pageHeight * zoom)];
  const scale = zoom * 0.78;
  const turn = random.pick([-1, 1]) * random.between(0.025, 0.06);
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const [tiltX, tiltY] = [random.between(-0.04, 0.04) / pageWidth, -random.between(0.07, 0.13) / pageHeight];
  return {
    width,
    height,
    toPhoto([x, y]) {
      const [u, v] = [x - pageWidth / 2, y - pageHeight / 2];
      const nearness = scale / (1 + u * tiltX + v * tiltY);
      return [width / 2 + (u * cos - v * sin) * nearness, height / 2 + (u * sin + v * cos) * nearness];
    },
    toPage(point) {
      const u = ((point[0] - width / 2) * cos + (point[1] - height / 2) * sin) / scale;
      const v = ((point[1] - height / 2) * cos - (point[0] - width / 2) * sin) / scale;
      const depth = 1 / (1 - u * tiltX - v * tiltY);
      return [pageWidth / 2 + u * depth, pageHeight / 2 + v * depth];
    },
  };
}

/** A JPEG of the page under a warm lamp that dims towards one corner, with a wooden desk wherever the page ends. */
export function photograph({ data, width, height }: Picture, view: View): Promise<Buffer> {
  const photo = new Uint8Array(view.width * view.height * 3);
  for (let y = 0, to = 0; y < view.height; y++) {
    for (let x = 0; x < view.width; x++) {
      const point = view.toPage([x, y]);
      const left = Math.floor(point[0]);
      const top = Math.floor(point[1]);
      const light = 1 - (0.05 * x) / view.width - 0.1 * (y / view.height) * (y / view.height);
      if (left < 0 || top < 0 || left >= width || top >= height) {
        const grain = 1 + 0.07 * Math.sin(y / 5 + 3 * Math.sin(x / 190 + y / 70));
        for (let c = 0; c < 3; c++) photo[to++] = DESK[c]! * grain * light;
        continue;
      }
      const across = point[0] - left;
      const down = point[1] - top;
      const right = left + 1 < width ? 4 : 0;
      const below = top + 1 < height ? width * 4 : 0;
      for (let c = 0, at = (top * width + left) * 4; c < 3; c++, at++) {
        const upper = data[at]! * (1 - across) + data[at + right]! * across;
        const lower = data[at + below]! * (1 - across) + data[at + below + right]! * across;
        photo[to++] = (upper * (1 - down) + lower * down) * LAMP[c]! * light;
      }
    }
  }
  return sharp(photo, { raw: { width: view.width, height: view.height, channels: 3 } })
    .linear(0.92, 16)
    .blur(0.6)
    .jpeg({ quality: 85 })
    .toBuffer();
}
