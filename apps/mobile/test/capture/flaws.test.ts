import { WHOLE_BOX } from '@notebook/domain';
import { flawOf, GRID_SIDE_PX } from '@notebook/domain/page-finder';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const raw = { width: 1500, height: 2000, channels: 1 } as const;

/** White paper with rows of crosses, each the size of a character. */
function page(rows: number) {
  const pixels = Buffer.alloc(raw.width * raw.height, 235);
  for (let y = 900; y < 900 + rows * 60; y++) {
    for (let x = 200; x < 700; x++) {
      if (x % 40 < 30 && y % 60 < 30 && (Math.abs((x % 40) - 15) < 2 || Math.abs((y % 60) - 15) < 2))
        pixels[y * raw.width + x] = 40;
    }
  }
  return sharp(pixels, { raw });
}

async function flawIn(photo, noise: number) {
  let seed = 1;
  const pixels = (await photo.greyscale().raw().toBuffer()).map((level) => {
    seed = (seed * 48271) % 2147483647;
    return level + (seed % (noise + 1));
  });
  async function gridOf({ x, y, width, height }) {
    const [left, top, across, down] = [x * raw.width, y * raw.height, width * raw.width, height * raw.height].map(
      Math.round,
    );
    const part = sharp(pixels, { raw }).extract({ left, top, width: across, height: down });
    const { data, info } = await part
      .resize({ height: GRID_SIDE_PX })
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, ...info };
  }
  return flawOf(await gridOf(WHOLE_BOX), gridOf);
}

test.each([
  ['one short line', null, () => page(1), 4],
  ['a page in a seventh of the light', null, () => page(9).linear(0.14), 6],
  ['a slightly soft page', null, () => page(9).blur(2), 4],
  ['a white page', 'blank', () => page(0), 8],
  ['a covered lens', 'too-dark', () => page(0).linear(0.02), 12],
  ['a badly blurred page', 'blurred', () => page(9).blur(8), 4],
])('%s has the flaw %s', async (_, flaw, photo, noise) => {
  expect(await flawIn(photo(), noise)).toBe(flaw);
});
