import sharp from 'sharp';
import { expect, test } from 'vitest';
import { inspect } from '../support/inspect.ts';
import { button, openAsGuest, see, tab } from '../support/phone.ts';
import {
  confirmCrop,
  cropPhoto,
  drawBox,
  holdAndMove,
  importPhotos,
  openScanner,
  openWithClient,
  samplePhoto,
  saveButton,
  serverScans,
} from '../support/scanning.ts';

const isUncovered = (control) =>
  control.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return [y + 2, y + height - 2].every((edge) => element.contains(document.elementFromPoint(x + width / 2, edge)));
  });

test('on a small phone with the camera refused, the scanner explains and offers Settings, and the album still works', async () => {
  const page = await openAsGuest({ permissions: [], viewport: { width: 320, height: 568 } });
  await openScanner(page, 'paper');
  await see(page, 'The camera is needed to photograph');
  expect(await isUncovered(button(page, 'Open Settings'))).toBe(true);
  await inspect(page, 'scanner-refused');

  const { jpeg, corners, width, height } = await samplePhoto('equation', { onDesk: true });
  const small = await sharp(jpeg).resize({ height: 599 }).toBuffer();
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  await importPhotos(page, [small, jpeg, Buffer.from('not a photo'), heic]);
  for (const words of [
    '3 of 4 photos left out',
    'too small / blurry',
    'Fill the frame with the page',
    'not a photo that can be opened',
    'HEIC',
  ]) {
    await see(page, words);
  }
  await inspect(page, 'scanner-left-out');
  await button(page, 'OK').click();

  // The handle is found by pressing on the page's true corner.
  await holdAndMove(cropPhoto(page), { x: corners[0][0] / width, y: corners[0][1] / height }, { x: 0.2, y: 0.25 });
  await page.getByTestId('magnifier').waitFor();
  await inspect(page, 'crop-magnifier');
  await page.mouse.up();
  await button(page, 'No crop').click();
  await button(page, 'Auto crop').click();
  await button(page, 'Add photo').click();

  await button(page, 'Open Settings').click();
  await page.context().grantPermissions(['camera']);
  await button(page.getByRole('dialog'), 'Done').click();
  await page.getByTestId('page-edges').waitFor();
  await button(page, 'Take photo').click();
  await button(page, 'Crop 2 photos').waitFor();
  await inspect(page, 'scanner');

  const dark = await sharp(jpeg).linear(0.2).toBuffer();
  await page.route('**/stand-ins/samples/*.jpg', (route) => route.fulfill({ body: dark }));
  await page.getByRole('button', { name: 'Next sample' }).click();
  await see(page, 'Too dark');
  await page.getByRole('switch', { name: 'Torch' }).click();
  await inspect(page, 'scanner-too-dark');

  await button(page, 'Crop 2 photos').click();
  await button(page, 'Next page').click();
  // The sample is wide, and only a tall photo shows how much height the screen leaves it.
  await button(page, 'Rotate').click();
  await expect.poll(async () => (await cropPhoto(page).boundingBox())?.height).toBeGreaterThan(280);
  await inspect(page, 'crop-two-photos');
  await button(page, 'Remove this photo').click();
  await see(page, 'Photo removed');
  expect(await isUncovered(button(page, 'Rotate'))).toBe(true);
  await button(page, 'Undo').click();
  await see(page, 'Page 2 of 2');
  await button(page, 'Back').click();
  await button(page, 'Close').click();
  await see(page, 'Discard these 2 photos?');
  await button(page, 'Discard').click();
  await tab(page, 'Notebook').waitFor();
});

test('one box reads the same question in every EXIF orientation and file format, and on a photo turned by hand', async () => {
  const { page, client } = await openWithClient();
  const sample = await samplePhoto('three-questions');
  const jpeg = await sharp(sample.jpeg).resize(900).toBuffer();
  const box = sample.boxes[2];
  const oriented = async (orientation) => {
    // Each orientation undoes itself, but for the two quarter turns.
    const tagged = await sharp(jpeg)
      .withMetadata({ orientation: { 6: 8, 8: 6 }[orientation] ?? orientation })
      .toBuffer();
    return sharp(await sharp(tagged, { autoOrient: true }).toBuffer())
      .withMetadata({ orientation })
      .toBuffer();
  };
  const inkAsAlpha = await sharp(jpeg).greyscale().negate().toColourspace('b-w').png().toBuffer();
  const photos = await Promise.all([
    ...[1, 2, 3, 4, 5, 6, 7, 8].map(oriented),
    sharp({ create: { width: 900, height: 1200, channels: 3, background: 'black' } })
      .joinChannel(inkAsAlpha)
      .png()
      .toBuffer(),
    sharp(jpeg).webp().toBuffer(),
    sharp(jpeg).toColourspace('b-w').jpeg({ progressive: true }).toBuffer(),
    sharp(jpeg).toColourspace('cmyk').toBuffer(),
  ]);
  const sideways = await sharp(jpeg).rotate(270).toBuffer();

  await openScanner(page);
  await importPhotos(page, [...photos, sideways]);
  for (const _ of photos) {
    await drawBox(page, box);
    await button(page, 'Next page').click();
  }
  await button(page, 'Rotate').click();
  await drawBox(page, box);
  await confirmCrop(page);
  await see(page, /(Flattening|Removing|Reading|Checking).*, page \d+ of 13/);
  await inspect(page, 'capture-progress');
  await saveButton(page).waitFor({ timeout: 150_000 });

  const [{ drafts }] = (await serverScans(client)).captures;
  expect(drafts.map(({ content }) => content.correctAnswer)).toEqual(Array(13).fill('51'));
  for (const draft of drafts) expect(draft.box.y).toBeCloseTo(drafts[0].box.y, 1);
});
