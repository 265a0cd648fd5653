import { MAX } from '@notebook/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { renderPdf } from '../src/documents/index.ts';
import { scannedPdf, typedPdf } from './support/pdfs.ts';

async function pagesIn(file: Uint8Array) {
  const pages = [];
  for await (const { image } of renderPdf(file)) pages.push(image);
  return pages;
}

const plain = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

test('Chinese text shows although the PDF only names its font', async () => {
  const pages = await pagesIn(await typedPdf([['一一一一'], ['疆疆疆疆']]));
  const [thin, dense] = await Promise.all(
    pages.map(async (page) => (await sharp(page).greyscale().raw().toBuffer()).filter((grey) => grey < 128).length),
  );
  expect(thin).toBeGreaterThan(200);
  expect(dense).toBeGreaterThan(3 * thin);
});

test('a scanned page keeps its shape and its red ink', async () => {
  const [page] = await pagesIn(await scannedPdf([await plain(400, 200, '#d02020')]));
  expect(await sharp(page).metadata()).toMatchObject({ width: 2000, height: 1000 });
  const { dominant } = await sharp(page).stats();
  expect(dominant.r).toBeGreaterThan(dominant.b + 100);
});

test('a locked, a damaged and an overlong PDF are each refused by name', async () => {
  await expect(pagesIn(await typedPdf([['题']], 'secret'))).rejects.toMatchObject({ failure: 'locked' });
  await expect(pagesIn((await typedPdf([['题']])).subarray(0, 300))).rejects.toMatchObject({ failure: 'damaged' });
  const overlong = await typedPdf(Array(MAX.pages + 1).fill([]));
  await expect(pagesIn(overlong)).rejects.toMatchObject({ failure: 'too-many-pages' });
});
