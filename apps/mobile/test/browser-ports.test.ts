import { randomBytes } from 'node:crypto';
import { createServer, type Server } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Browser } from 'playwright-core';
import sharp from 'sharp';
import { build } from 'vite';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../../dev/chromium.ts';

let browser: Browser;
let server: Server;

beforeAll(async () => {
  const entry = `${import.meta.dirname}/../dev/browser/ports/index.ts`;
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    define: { 'process.env.NODE_ENV': '"development"' },
    build: { write: false, minify: false, lib: { entry, name: 'standIns', formats: ['iife'] } },
  });
  const stored = new Map([
    ['/', '<!doctype html><meta charset="utf-8"><body><script src="/ports.js"></script>'],
    ['/ports.js', `${output[0].code};standIns.createBrowserPorts().then((made) => { window.ports = made; });`],
  ]);
  server = createServer(async (request, response) => {
    if (request.method === 'PUT') stored.set(request.url, await buffer(request));
    response.writeHead(stored.has(request.url) ? 200 : 404).end(stored.get(request.url));
  }).listen(0, '127.0.0.1');
  browser = await launchChromium();
});

afterAll(async () => {
  await browser?.close();
  server?.close();
});

async function openPage() {
  const page = await browser.newPage();
  onTestFinished(() => page.close());
  await page.goto(`http://127.0.0.1:${server.address().port}/`);
  return page;
}

async function importPhoto(page, bytes) {
  page.once('filechooser', (chooser) => chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: bytes }));
  const { base64, failure } = await page.evaluate(async () => {
    try {
      const [uri] = await ports.album.pick(1);
      await ports.files.keep((await ports.images.compress(uri)).uri, 'photo.jpg');
      return { base64: await ports.files.readBase64('photo.jpg') };
    } catch (error) {
      return { failure: error.failure };
    }
  });
  return failure ?? sharp(Buffer.from(base64, 'base64'));
}

test('a photo gives the same upright JPEG on white, however it was saved', async () => {
  const page = await openPage();
  const mark = () => sharp(Buffer.from('<svg width="300" height="2400"><rect width="50%" height="50%"/></svg>'));
  const flat = () => mark().flatten({ background: 'white' });
  const sideways = sharp(await flat().rotate(270).jpeg().toBuffer()).withMetadata({ orientation: 6 });
  const spaces = ['b-w', 'cmyk'].map((space) => flat().toColourspace(space).jpeg());
  for (const saved of [sideways, mark().png(), mark().webp(), flat().jpeg({ progressive: true }), ...spaces]) {
    const result = await importPhoto(page, await saved.toBuffer());
    const { format, width, height, exif } = await result.metadata();
    expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 250, height: 2000 });
    const quarters = await result.resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
    expect(Array.from(quarters, (grey) => grey < 128)).toEqual([true, false, false, false]);
  }
});

test('a file that cannot be decoded is refused with its cause', async () => {
  const page = await openPage();
  const noise = await sharp(randomBytes(200 * 200), { raw: { width: 200, height: 200, channels: 1 } })
    .jpeg()
    .toBuffer();
  expect(await importPhoto(page, Buffer.from('\0\0\0\x18ftypheic\0\0\0\0'))).toBe('heic-image');
  expect(await importPhoto(page, Buffer.from('A shopping list'))).toBe('not-an-image');
  expect(await importPhoto(page, noise.subarray(0, noise.length / 2))).toBe('truncated-image');
});

test('files outlive a reload, and one that failed to arrive leaves the old one whole', async () => {
  const page = await openPage();
  await page.evaluate(async () => {
    const { files } = ports;
    await files.write('a/1/page.jpg', (append) => append(new Uint8Array([1, 2, 3])));
    await files.upload('a/1/page.jpg', '/page', 'image/jpeg');
    await files.download('/page', 'ab/copy.jpg');
    await files.download('/missing', 'ab/copy.jpg');
    const broken = (append) => append(new Uint8Array([9])).then(() => Promise.reject(new Error('cut short')));
    await files.write('ab/copy.jpg', broken).catch(() => {});
  });
  await page.reload();
  expect(await page.evaluate(() => ports.files.list('a'))).toEqual([{ path: 'a/1/page.jpg', bytes: 3 }]);
  await page.evaluate(() => ports.files.locate('a/1/page.jpg').then(() => ports.files.remove('a')));
  expect(await page.evaluate(() => ports.files.locate('a/1/page.jpg'))).toBeNull();
  expect(await page.evaluate(() => ports.files.readBase64('ab/copy.jpg'))).toBe('AQID');
});

test("the local store delivers a parent's approval after a reload, and gives one trial only", async () => {
  const page = await openPage();
  const receipts = [];
  await page.exposeFunction('deliver', (receipt) => void receipts.push(JSON.parse(receipt.token)));
  const start = () => page.evaluate(() => ports.purchases.start('pupil', deliver));
  async function buy(button) {
    const outcome = page.evaluate(() => ports.purchases.purchase('year'));
    await page.getByRole('dialog', { name: 'Development store' }).getByRole('button', { name: button }).click();
    return (await outcome).status;
  }

  await start();
  expect([await buy('Cancel'), await buy('Decline payment'), await buy('Ask a parent')]).toEqual([
    'cancelled',
    'refused',
    'pending',
  ]);
  expect(receipts).toEqual([]);
  expect(await page.evaluate(() => ports.purchases.hasActiveSubscription())).toBe(false);
  await page.reload();
  await start();
  await start();
  expect(receipts).toMatchObject([{ userId: 'pupil', plan: 'year', trial: true }]);
  expect(await page.evaluate(() => ports.purchases.restore())).toBe(1);
  expect(await buy('Buy')).toBe('purchased');
  expect(receipts.at(-1).trial).toBe(false);
});
