import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { DAY_MS, MAX, SIGNED_URL_TTL_MS } from '@notebook/domain';
import fc from 'fast-check';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, test } from 'vitest';
import { stripJpeg } from '../src/modules/media/strip-jpeg.ts';
import { sweepMedia } from '../src/modules/media/sweep.ts';
import { KEEP_UNUSED_MS } from '../src/modules/media/uses.ts';
import { aBox, aKey, aPage, aPaper, aQuestion, minute, PDF, PHOTO, pagesOf } from './support/records.ts';
import { PATIENTLY, useTestApi } from './support/test-api.ts';

const api = await useTestApi();

async function sweepAfter(ms: number) {
  api.clock.advance(ms);
  await sweepMedia(api.core);
}

/** The size, and which cells of a 4 by 4 grid are dark. */
async function looks(jpeg: Buffer | null) {
  const { format, width, height, exif } = await sharp(jpeg!).metadata();
  const cells = await sharp(jpeg!).resize(4, 4, { fit: 'fill' }).greyscale().raw().toBuffer();
  return { format, width, height, exif, dark: [...cells.keys()].filter((cell) => cells[cell]! < 128) };
}
const UPRIGHT = { format: 'jpeg', width: 600, height: 800, exif: undefined, dark: [0] };

describe('uploads', () => {
  const asSaved: Record<number, (page: Sharp) => Sharp> = {
    1: (page) => page,
    2: (page) => page.flop(),
    3: (page) => page.rotate(180),
    4: (page) => page.flip(),
    5: (page) => page.flip().rotate(90),
    6: (page) => page.rotate(270),
    7: (page) => page.flop().rotate(90),
    8: (page) => page.rotate(90),
  };
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'a photo saved with EXIF orientation %i is stored upright',
    async (orientation) => {
      const user = await api.newUser();
      const photo = await asSaved[orientation]!(aPage()).withMetadata({ orientation }).jpeg().toBuffer();
      expect(await looks(await user.download(await user.upload(aKey(), photo)))).toEqual(UPRIGHT);
    },
  );

  test.each<[string, (page: Sharp) => Sharp]>([
    ['PNG with transparency', (page) => page.toColourspace('srgb').unflatten().png()],
    ['WebP', (page) => page.webp({ effort: 0 })],
    ['grey JPEG', (page) => page.toColourspace('b-w').jpeg()],
    ['CMYK JPEG', (page) => page.toColourspace('cmyk').jpeg()],
    ['progressive JPEG', (page) => page.jpeg({ progressive: true })],
  ])('%s is stored as the same picture as a plain JPEG', async (_, encode) => {
    const user = await api.newUser();
    const key = await user.upload(aKey(), await encode(sharp(PHOTO)).toBuffer());
    expect(await looks(await user.download(key))).toEqual(UPRIGHT);
  });

  test('the location is not stored, and no pixel changes', async () => {
    const user = await api.newUser();
    const tagged = await aPage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 54/1 27/1', GPSMapDatum: 'whereabouts' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">whereabouts</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    const stored = (await user.download(await user.upload(aKey(), Buffer.concat([tagged, tagged]))))!;
    expect([tagged.includes('whereabouts'), stored.includes('whereabouts'), stored.includes('Exif')]).toEqual([
      true,
      false,
      false,
    ]);
    expect((await sharp(stored).raw().toBuffer()).equals(await sharp(tagged).raw().toBuffer())).toBe(true);
  });

  test('a JPEG is found to be cut short wherever it is cut, and no damage makes the check throw', () => {
    const position = fc.integer({ min: 2, max: PHOTO.length - 1 });
    const property = fc.property(position, fc.uint8Array({ maxLength: 6, min: 0xc0 }), (at, noise) => {
      expect(stripJpeg(PHOTO.subarray(0, at))).toBeNull();
      const damaged = Buffer.concat([PHOTO.subarray(0, at), Buffer.of(0xff), noise, PHOTO.subarray(at)]);
      expect(stripJpeg(damaged)?.length ?? 0).toBeLessThanOrEqual(damaged.length);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('the bytes behind a key never change', async () => {
    const user = await api.newUser();
    const [photoKey, pdfKey] = [await user.upload(aKey(), PHOTO), await user.upload(aKey('pdf'), PDF)];
    await user.upload(photoKey, await aPage(700, 700).jpeg().toBuffer());
    await user.upload(pdfKey, Buffer.concat([PDF, PDF]));
    expect((await user.download(photoKey))!.equals(PHOTO)).toBe(true);
    expect((await user.download(pdfKey))!.equals(PDF)).toBe(true);
  });

  test('what is not a PDF or a photo is refused and not stored', async () => {
    const user = await api.newUser();
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900"/>');
    await expect(user.upload(aKey('pdf'), svg)).rejects.toMatchObject({ code: 'invalid-request' });
    await expect(user.upload(aKey(), svg)).rejects.toMatchObject({ code: 'not-an-image' });
    await expect(user.upload(aKey(), Buffer.alloc(0))).rejects.toMatchObject({ code: 'not-an-image' });
    await expect(user.upload(aKey(), Buffer.alloc(MAX.photoBytes + 1))).rejects.toMatchObject({ code: 'too-large' });
    expect(await user.storedKeys()).toEqual([]);
  });

  test('an upload that is cut short stores nothing, and can be sent again', async () => {
    const user = await api.newUser();
    const key = aKey('pdf');
    const partials = () => readdir(join(api.mediaFolder, 'incoming'));
    const cut = request(await user.signedUrl('uploadUrls', key), {
      method: 'PUT',
      headers: { 'content-length': PDF.length },
    });
    cut.write(PDF.subarray(0, 1000));
    await expect.poll(partials, PATIENTLY).toHaveLength(1);
    await once(cut.destroy(), 'error');
    await expect.poll(partials, PATIENTLY).toEqual([]);
    expect(await user.download(key)).toBeNull();
    expect((await user.download(await user.upload(key, PDF)))!.equals(PDF)).toBe(true);
  });
});

describe('signed URLs', () => {
  const statusOf = async (url: string, method = 'GET') =>
    (await fetch(url, { method, body: method === 'PUT' ? new Uint8Array(PHOTO) : undefined })).status;

  test('a URL that was altered, or signed for the other method, is refused', async () => {
    const [user, other] = [await api.newUser(), await api.newUser()];
    const key = await other.upload(await user.upload(aKey(), PHOTO), PHOTO);
    const secondKey = await user.upload(aKey(), PHOTO);
    for (const [name, method, otherMethod] of [
      ['downloadUrls', 'GET', 'PUT'],
      ['uploadUrls', 'PUT', 'GET'],
    ] as const) {
      const url = await user.signedUrl(name, key);
      const altered = [
        url.replace(user.userId, other.userId),
        url.replace(key, secondKey),
        url.replace(key, `..%2F${other.userId}%2F${key}`),
        url.replace('expires=', 'expires=9'),
        url.slice(0, -1),
        url.split('?')[0]!,
      ];
      for (const attempt of altered) expect(await statusOf(attempt, method), attempt).toBe(403);
      expect([await statusOf(url, otherMethod), await statusOf(url, method)]).toEqual([403, 200]);
    }
  });

  test('a URL lasts 15 minutes', async () => {
    const user = await api.newUser();
    const key = aKey();
    const [put, get] = [await user.signedUrl('uploadUrls', key), await user.signedUrl('downloadUrls', key)];
    api.clock.advance(SIGNED_URL_TTL_MS - 60_000);
    expect([await statusOf(put, 'PUT'), await statusOf(get)]).toEqual([200, 200]);
    api.clock.advance(60_001);
    expect([await statusOf(put, 'PUT'), await statusOf(get)]).toEqual([403, 403]);
  });

  test("a deleted account's URLs stop working", async () => {
    const user = await api.newUser();
    const get = await user.signedUrl('downloadUrls', await user.upload(aKey(), PHOTO));
    const put = await user.signedUrl('uploadUrls', aKey());
    await user.call('deleteAccount', {});
    expect([await statusOf(put, 'PUT'), await statusOf(get)]).toEqual([401, 404]);
    await expect.poll(user.storedKeys, PATIENTLY).toEqual([]);
  });
});

describe('files that nothing uses', () => {
  test.each(['before', 'never'])(
    'deleting a paper removes its pages, photos and PDF (capture deleted: %s)',
    async (when) => {
      const user = await api.newUser();
      const paper = aPaper({ pdfKey: await user.upload(aKey('pdf'), PDF) });
      const capture = await user.scan([PHOTO, PHOTO], { mode: 'paper', paperId: paper.id });
      await user.call('pushPapers', { body: { documents: [{ ...paper, pages: pagesOf(capture) }] } });
      if (when === 'before') await user.call('deleteCapture', { params: capture });
      expect(await user.storedKeys()).toHaveLength(9);
      expect((await user.call('account', {})).storageBytes).toBeGreaterThan(PDF.length);

      await user.call('pushPapers', { body: { documents: [{ ...paper, deleted: true }] } });
      await expect.poll(user.storedKeys, PATIENTLY).toEqual([]);
      expect(await user.call('capture', { params: capture })).toMatchObject({ deleted: true, pages: [] });
      expect((await user.call('account', {})).storageBytes).toBe(0);
    },
  );

  test('a replaced PDF is removed', async () => {
    const user = await api.newUser();
    const paper = aPaper({ pdfKey: await user.upload(aKey('pdf'), PDF) });
    const pdfKey = await user.upload(aKey('pdf'), PDF);
    await user.call('pushPapers', { body: { documents: [paper] } });
    await user.call('pushPapers', { body: { documents: [{ ...paper, pdfKey, updatedAt: minute(1) }] } });
    await expect.poll(user.storedKeys, PATIENTLY).toEqual([pdfKey]);
  });

  test('a question that is pushed weeks after its capture was deleted keeps its images, and the rest go', async () => {
    const user = await api.newUser();
    const capture = await user.scan([PHOTO], { boxes: [aBox(), aBox(0.5)] });
    const { id, images } = capture.drafts[0]!;
    await user.call('deleteCapture', { params: capture });
    await sweepAfter(KEEP_UNUSED_MS - DAY_MS);
    const question = aQuestion({ id, ...images });
    expect((await user.call('pushQuestions', { body: { documents: [question] } })).missingKeys).toEqual([]);
    await sweepAfter(KEEP_UNUSED_MS + DAY_MS);
    expect(await user.storedKeys()).toEqual([images.blankImageKey, images.originalImageKey, images.thumbnailKey]);

    await user.call('pushQuestions', { body: { documents: [{ ...question, deleted: true }] } });
    await expect.poll(user.storedKeys, PATIENTLY).toEqual([]);
  });

  test('an image that two questions share outlives the first', async () => {
    const user = await api.newUser();
    const originalImageKey = await user.upload(aKey(), PHOTO);
    const [first, second] = [aQuestion({ originalImageKey }), aQuestion({ originalImageKey })];
    await user.call('pushQuestions', { body: { documents: [first] } });
    await user.call('pushQuestions', { body: { documents: [second, { ...first, deleted: true }] } });
    await sweepAfter(KEEP_UNUSED_MS + DAY_MS);
    expect(await user.storedKeys()).toEqual([originalImageKey]);
  });

  test('the files that records use and the server lacks are listed, but not one that it refused', async () => {
    const user = await api.newUser();
    const [stored, refused, ...lacking] = [aKey(), aKey(), aKey(), aKey()].sort();
    await user.upload(stored!, PHOTO);
    await expect(user.upload(refused!, PDF)).rejects.toMatchObject({ code: 'not-an-image' });
    const documents = [stored, refused, ...lacking, ...lacking].map((originalImageKey) =>
      aQuestion({ originalImageKey }),
    );
    await user.call('pushQuestions', { body: { documents } });
    const missingAfter = async (after: string, asker = user) =>
      (await asker.call('missingFiles', { query: { after } })).keys;
    expect(await missingAfter('')).toEqual(lacking);
    expect(await missingAfter(lacking[0]!)).toEqual([lacking[1]]);
    expect(await missingAfter('', await api.newUser())).toEqual([]);
  });

  test('an unclaimed upload is swept, and asked for again by the record that comes too late', async () => {
    const user = await api.newUser();
    const key = await user.upload(aKey(), PHOTO);
    await sweepAfter(KEEP_UNUSED_MS + DAY_MS);
    expect(await user.storedKeys()).toEqual([]);

    const pushed = await user.call('pushQuestions', { body: { documents: [aQuestion({ originalImageKey: key })] } });
    expect(pushed.missingKeys).toEqual([key]);
    await user.upload(key, PHOTO);
    await sweepAfter(KEEP_UNUSED_MS + DAY_MS);
    expect(await user.storedKeys()).toEqual([key]);
  });
});
