import { MAX } from '@notebook/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodePhoto } from '../src/flatten/decode.ts';
import { toSharp } from '../src/image/raster.ts';
import { printed } from './support/printed.ts';

const page = await printed(400, 240, (press) => press.text('解方程 2x+3=11', [20, 60]));
const jpeg = await toSharp(page).jpeg().toBuffer();

async function expectThePage(file) {
  const { pixels } = await decodePhoto(await file.toBuffer());
  expect(pixels).toMatchObject({ width: page.width, height: page.height, channels: 3 });
  expect(pixels.data.length).toBe(page.data.length);
  expect(page.data.filter((value, at) => Math.abs(value - pixels.data[at]) > 90)).toHaveLength(0);
}

test.each([
  [1, false, 0],
  [2, true, 0],
  [3, false, 180],
  [4, true, 180],
  [5, true, 270],
  [6, false, 270],
  [7, true, 90],
  [8, false, 90],
])('a photo with EXIF orientation %i comes out upright', async (orientation, mirrored, degrees) => {
  const stored = sharp(await toSharp(page).flop(mirrored).png().toBuffer()).rotate(degrees);
  await expectThePage(stored.withMetadata({ orientation }).jpeg());
});

test.each([
  ['WebP', (image) => image.webp()],
  ['grey JPEG', (image) => image.toColourspace('b-w').jpeg()],
  ['CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
  ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['16-bit PNG', (image) => image.toColourspace('rgb16').png()],
])('a %s gives the same page as a plain JPEG', (_, save) => expectThePage(save(toSharp(page))));

test('ink on a transparent PNG lies on white paper', async () => {
  const rgba = Uint8Array.from({ length: page.width * page.height * 4 }, (_, at) =>
    at % 4 === 3 ? 255 - page.data[(at >> 2) * 3] : 0,
  );
  await expectThePage(sharp(rgba, { raw: { ...page, channels: 4 } }).png());
});

const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();

test('a large photo is shrunk, but a long screenshot keeps its width while memory allows', async () => {
  expect((await decodePhoto(await plain(3000, 3000))).pixels.width).toBe(2000);
  expect((await decodePhoto(await plain(1080, 8000))).pixels.width).toBe(1080);
  expect((await decodePhoto(await plain(1000, 15_625))).pixels.width).toBe(800);
});

function claimingSize(width, height) {
  const file = Buffer.from(jpeg);
  const frame = file.indexOf(Buffer.from([0xff, 0xc0]));
  file.writeUInt16BE(height, frame + 5);
  file.writeUInt16BE(width, frame + 7);
  return file;
}

test.each([
  ['an empty file', 'not-an-image', () => Buffer.alloc(0)],
  ['a PDF', 'not-an-image', () => Buffer.from('%PDF-1.7')],
  ['an SVG', 'not-an-image', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>')],
  ['a HEIC', 'heic-image', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')],
  ['half a JPEG', 'truncated-image', () => jpeg.subarray(0, jpeg.length >> 1)],
  ["a JPEG's first bytes", 'truncated-image', () => jpeg.subarray(0, 20)],
  ['half a PNG', 'truncated-image', async () => (await toSharp(page).png().toBuffer()).subarray(0, 2000)],
  ['too many pixels', 'image-too-large', () => claimingSize(30_000, 30_000)],
  ['too long a strip', 'image-too-large', () => claimingSize(100, 65_000)],
  ['too many bytes', 'image-too-large', () => Buffer.concat([jpeg], MAX.photoBytes + 1)],
  ['a few pixels', 'image-too-small', () => plain(900, 3)],
])('%s is refused as %s', async (_, failure, make) => {
  await expect(decodePhoto(await make())).rejects.toMatchObject({ failure });
});
