import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { inspect } from '../support/inspect.ts';
import { renderPdf } from '../support/pdf.ts';
import { button, field, see, sharedFile, tab } from '../support/phone.ts';
import { inkOn } from '../support/printed-ink.ts';
import {
  confirmCrop,
  drawBox,
  importPhotos,
  openScanner,
  openWithClient,
  picture,
  radio,
  samplePhoto,
  saveButton,
  scan,
  serverScans,
} from '../support/scanning.ts';

const exportPdf = (page) => sharedFile(page, button(page, /^(Export PDF|导出 PDF)$/));

async function expectRestored(sheet, sample, part?) {
  expect(sheet.height / sheet.width).toBeCloseTo(297 / 210, 2);
  const { print, handwriting } = await inkOn(sheet, sample, part);
  expect(print).toBeGreaterThan(0.95);
  expect(handwriting).toBeLessThan(0.05);
}

test('a two-page marked paper is restored, viewed and exported as two full sheets with no handwriting', async () => {
  const { page, client } = await openWithClient({ hasTouch: true });
  const samples = [await samplePhoto('paper-page-1'), await samplePhoto('paper-page-2')];
  await openScanner(page, 'paper');
  await importPhotos(page, [
    await sharp(samples[0].jpeg).rotate(270).toBuffer(),
    await sharp(samples[1].jpeg).rotate(90).toBuffer(),
  ]);
  // The first is turned upright by hand, and the second is left to the server.
  await button(page, 'Rotate').click();
  await inspect(page, 'crop-pages');
  await confirmCrop(page);
  await radio(page, 'Page 1').waitFor();
  await radio(page, 'Page 2').waitFor();

  await inspect(page, 'paper');

  const first = await exportPdf(page);
  expect.soft(first.name).toBe(`${samples[0].title}.pdf`);
  const sheets = await renderPdf(first.bytes, 'paper', 1.5);
  expect(sheets).toHaveLength(2);
  for (const [at, sheet] of sheets.entries()) await expectRestored(sheet, samples[at]);
  await page.context().setOffline(true);
  expect((await exportPdf(page)).bytes.equals(first.bytes)).toBe(true);
  await page.context().setOffline(false);

  await page.getByRole('slider').click();
  await picture(page, 'Page 1, as marked').waitFor();
  await inspect(page, 'paper-compare');
  const shownWidth = async () => (await picture(page, 'Page 1, restored').boundingBox()).width;
  const fitted = await shownWidth();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ x, y: 300, id })) });
  await touch('touchStart', 170, 220);
  for (const spread of [50, 75, 100]) await touch('touchMove', 195 - spread, 195 + spread);
  await touch('touchEnd');
  await expect.poll(shownWidth).toBeGreaterThan(1.5 * fitted);
  await button(page, 'Zoom out').tap();
  await touch('touchStart', 300);
  for (const x of [200, 100]) await touch('touchMove', x);
  await touch('touchEnd');
  await picture(page, 'Page 2, restored').waitFor();

  await button(page, 'Arrange').click();
  await button(page, 'Earlier').click();
  await picture(page, 'Page 1, restored').waitFor();
  await inspect(page, 'paper-arrange');
  await button(page, 'Remove').click();
  await button(page, 'Undo').click();
  await radio(page, 'Page 2').waitFor();
  await button(page, 'Done').click();

  await button(page, 'More').click();
  await inspect(page, 'paper-menu');
  await button(page, 'Rename').click();
  await field(page, 'Title').fill('Finals & more');
  await inspect(page, 'paper-details');
  await button(page, 'Done').click();
  await see(page, 'Finals & more');
  await page.mouse.dblclick(195, 300);
  await expect.poll(shownWidth).toBeGreaterThan(2 * fitted);
  const second = await exportPdf(page);
  expect(second.name).toBe('Finals & more.pdf');
  await expectRestored((await renderPdf(second.bytes, 'paper-reordered', 1.5))[0], samples[1]);

  await button(page, 'To Notebook').click();
  await drawBox(page, samples[1].boxes[0]);
  await confirmCrop(page);
  expect(await field(page, 'Correct answer').inputValue()).toBe('x=6');
  await saveButton(page).click();
  expect((await client.usage()).scansUsed).toBe(1);

  await button(page, 'More').click();
  await button(page, 'Delete paper').click();
  await button(page, 'Undo').click();
  await tab(page, 'Papers').click();
  await button(page, /Finals & more 2 pages · Today Math/).waitFor();
  await inspect(page, 'papers');
});

test('an A3 spread prints as two A4 pages, and thirty of them as sixty, each the restored page', async () => {
  const { page, client } = await openWithClient({ language: 'zh' });
  const spread = await samplePhoto('spread');
  await scan(page, 'paper', [spread.jpeg]);
  await see(page, '将打印成两张 A4');
  await inspect(page, 'paper-spread');

  // Another phone lengthens the paper, which spares the worker twenty-nine pages.
  const storedPaper = async () => (await serverScans(client)).papers[0];
  await expect.poll(async () => (await storedPaper())?.pages[0].split).toBe(true);
  const paper = await storedPaper();
  const pages = Array.from({ length: 30 }, (_, at) => ({ ...paper.pages[0], ...(at > 0 && { id: randomUUID() }) }));
  await client.call('pushPapers', {
    body: { documents: [{ ...paper, title: '长卷', pages, updatedAt: new Date().toISOString() }] },
  });
  await see(page, '长卷');
  page.setDefaultTimeout(150_000);

  const sheets = await renderPdf((await exportPdf(page)).bytes, 'paper-sixty', 1.2);
  expect(sheets).toHaveLength(60);
  const fold = Math.round(paper.pages[0].gutter * spread.width);
  const { width, height } = spread;
  await expectRestored(sheets[0], spread, (photo) => photo.extract({ left: 0, top: 0, width: fold, height }));
  await expectRestored(sheets[1], spread, (photo) =>
    photo.extract({ left: fold, top: 0, width: width - fold, height }),
  );
  expect(sheets.map(({ grey }, at) => Buffer.compare(grey, sheets[at % 2].grey))).toEqual(Array(60).fill(0));
});
