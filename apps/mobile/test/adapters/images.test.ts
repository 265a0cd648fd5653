import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { GRID_SIDE_PX } from '@notebook/domain/page-finder';
import sharp from 'sharp';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createPhoneImages } from '../../src/adapters/images/images.ts';
import { androidImageTools } from './android-image-tools.ts';

const folder = mkdtempSync(`${tmpdir()}/phone images `);
const tools = androidImageTools(folder);
const images = createPhoneImages(tools);

afterEach(() => expect(tools.alive.size, 'bitmaps left undisposed').toBe(0));
afterAll(() => rmSync(folder, { recursive: true }));

/** Black in its top left quarter, and transparent elsewhere. */
const mark = (width, height) =>
  sharp(Buffer.from(`<svg width="${width}" height="${height}"><rect width="50%" height="50%"/></svg>`));
const page = (width, height) => mark(width, height).flatten({ background: 'white' });

function store(bytes) {
  const path = `${folder}/${randomUUID()}.jpg`;
  writeFileSync(path, bytes);
  return pathToFileURL(path).href;
}

/** The four quarters, row by row: `#` for dark and `.` for light. */
async function quarters({ uri }) {
  const grey = await sharp(fileURLToPath(uri)).resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
  return Array.from(grey, (value) => (value < 128 ? '#' : '.')).join('');
}

/** Stored so that a viewer which obeys the tag shows `page` upright. */
async function photo(width, height, orientation) {
  const undoing = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await page(width, height).withMetadata({ orientation: undoing }).jpeg().toBuffer();
  const turned = await sharp(tagged).autoOrient().jpeg().toBuffer();
  const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 14/1 0/1' } };
  return store(await sharp(turned).withMetadata({ orientation }).withExifMerge(gps).jpeg().toBuffer());
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a photo with EXIF orientation %i comes out upright, with no tags',
  async (orientation) => {
    const result = await images.compress(await photo(120, 160, orientation));
    expect(result.size).toEqual({ width: 120, height: 160 });
    expect(await quarters(result)).toBe('#...');
    expect((await sharp(fileURLToPath(result.uri)).metadata()).exif).toBeUndefined();
  },
);

test.each([
  ['shrinks it', tools.shrink],
  ['hands back the same file', async (uri) => uri],
])('a large photo ends upright at 2000 px without its GPS tags when the compressor %s', async (_, shrink) => {
  const result = await createPhoneImages({ ...tools, shrink }).compress(await photo(300, 3000, 6));
  expect(result.size).toEqual({ width: 200, height: 2000 });
  expect(await quarters(result)).toBe('#...');
  expect((await sharp(fileURLToPath(result.uri)).metadata()).exif).toBeUndefined();
});

test.each(['png', 'webp'])('a large, transparent %s named .jpg becomes a JPEG on white', async (format) => {
  const lossless = mark(300, 3000).toFormat(format, { compressionLevel: 0, lossless: true });
  const result = await images.compress(store(await lossless.toBuffer()));
  expect(await quarters(result)).toBe('#...');
  expect(await sharp(fileURLToPath(result.uri)).metadata()).toMatchObject({ format: 'jpeg', height: 2000 });
});

test('a cut takes its box first, and then turns clockwise', async () => {
  const box = { x: 0.25, y: 0, width: 0.5, height: 0.5 };
  const result = await images.cut(await photo(400, 200, 1), { box, rotation: 90, longestSidePx: 20 });
  expect(result.size).toEqual({ width: 10, height: 20 });
  expect(await quarters(result)).toBe('##..');
});

test("a grey grid keeps the photo's shape and shading", async () => {
  const { data, width, height } = await images.greyGrid(await photo(500, 1000, 8));
  expect([width, height]).toEqual([GRID_SIDE_PX / 2, GRID_SIDE_PX]);
  expect([data[0], data.at(-1)]).toEqual([0, 255]);
});

test.each([
  ['not-an-image', ''],
  ['not-an-image', '%PDF-1.7 and so on'],
  ['heic-image', '\0\0\0\x18ftypheic\0\0\0\0'],
  ['truncated-image', '\xff\xd8\xff\xe0\0\x10JFIF\0\x01'],
])('an undecodable file is refused as %s', async (failure, content) => {
  await expect(images.compress(store(Buffer.from(content, 'latin1')))).rejects.toMatchObject({ failure });
});
