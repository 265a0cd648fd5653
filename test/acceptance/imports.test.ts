import sharp from 'sharp';
import { expect, test } from 'vitest';
import { scannedPdf, typedPdf } from '../../packages/vision/test/support/pdfs.ts';
import { inspect } from '../support/inspect.ts';
import { button, pickFiles, see } from '../support/phone.ts';
import {
  confirmCrop,
  drawBox,
  importPhotos,
  openScanner,
  openWithClient,
  radio,
  samplePhoto,
  serverScans,
} from '../support/scanning.ts';
import { questionRows, serverNotebook } from '../support/seed-notebook.ts';

const PAGES = [
  ['八年级数学期中试卷', '1. 解方程 2x+3=11', '2. 一个直角三角形的两条直角边分别是 3 和 4，'],
  ['这一页不需要'],
  ['用勾股定理求斜边的长。', '3. 计算 36+27=', '4. 计算 45+38='],
];
const lineBox = (line: number) => ({ x: 0.07, y: (56 + 40 * line) / 842, width: 0.7, height: 40 / 842 });

const importPdf = (page, pdf: Uint8Array) =>
  pickFiles(page, button(page, 'PDF'), { name: '试卷.pdf', mimeType: 'application/pdf', buffer: Buffer.from(pdf) });

test('a question is joined offline across two pages of a PDF, read whole, split, and given a photographed piece', async () => {
  const { page, client } = await openWithClient();
  const stored = async () =>
    (await serverNotebook(client)).questions.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  await openScanner(page);
  await importPdf(page, await typedPdf(PAGES, 'secret'));
  await see(page, 'It is locked with a password');
  await button(page, 'Back').last().click();

  await importPdf(page, await typedPdf(PAGES));
  for (const name of ['Page 1', 'Page 3']) await page.getByRole('checkbox', { name }).click();
  await inspect(page, 'pdf-pages');
  await button(page, 'Add 2 pages').click();
  await drawBox(page, lineBox(2));
  await button(page, 'Next page').click();
  await drawBox(page, lineBox(0));
  await page.context().setOffline(true);
  await confirmCrop(page);

  async function joinTheOther(): Promise<void> {
    await see(page, 'Save 2 questions');
    await button(page, 'Join').first().click();
    await button(page.getByRole('dialog'), 'Photo 1').click();
  }
  await joinTheOther();
  await button(page, 'Change: Continued').click();
  await button(page, 'Split off').click();
  await joinTheOther();
  await inspect(page, 'review-joined');
  await radio(page, 'B').click();
  await button(page, 'Save').click();
  await page.context().setOffline(false);

  await expect.poll(stored).toMatchObject([
    {
      text: expect.stringMatching(/直角三角形.*\n.*斜边的长/),
      correctAnswer: 'B',
      pieces: [{ role: 'continuation', blankImageKey: expect.any(String) }],
    },
  ]);

  await questionRows(page, '直角三角形').click();
  await button(page, 'Change: Continued').click();
  await button(page, 'Split off as a question').click();
  await expect.poll(stored).toMatchObject([
    { text: expect.not.stringContaining('斜边'), correctAnswer: 'B', pieces: [] },
    { text: expect.stringContaining('斜边的长'), source: PAGES[0][0] },
  ]);

  await page.context().setOffline(true);
  await button(page, 'Join to this question').click();
  await button(page, 'Box or photograph it').click();
  await button(page, 'Photograph').click();
  await importPhotos(page, [(await samplePhoto('equation')).jpeg]);
  await button(page, 'Add').click();
  await see(page, 'Pending: you are offline');
  await page.context().setOffline(false);
  const read = { blankImageKey: expect.any(String), text: expect.stringMatching(/2x\+3=11\W*$/) };
  await expect.poll(stored).toMatchObject([{ text: expect.stringMatching(/直角三角形.*\n.*2x/), pieces: [read] }, {}]);

  for (const name of ['Join to this question', 'Box or photograph it', 'Photograph']) await button(page, name).click();
  const blank = await sharp({ create: { width: 800, height: 800, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  await importPhotos(page, [blank, blank]);
  await see(page, 'There was no room for the last photo.');
  await see(page, 'Reading this photo uses one scan.');
  await button(page, 'Add').click();
  await see(page, 'A piece that was added has not been read. Nothing could be read on this photo.');
  await inspect(page, 'piece-failed');
});

test('a scanned PDF is graded, a typed one becomes a paper, and a long screenshot is cut into pages', async () => {
  const { page, client } = await openWithClient();
  await openScanner(page, 'homework');
  await importPdf(page, await scannedPdf([(await samplePhoto('sum-worksheet')).jpeg]));
  await button(page, 'Add 1 page').click();
  await confirmCrop(page);
  await see(page, '7 / 10');
  await button(page, 'Back').last().click();

  await openScanner(page, 'paper');
  await importPdf(page, await typedPdf([PAGES[0], PAGES[2]]));
  await button(page, 'All').click();
  await button(page, 'Add 2 pages').click();
  await confirmCrop(page);
  const restored = { restoredPageKey: expect.any(String) };
  await expect
    .poll(async () => (await serverScans(client)).papers)
    .toMatchObject([{ title: PAGES[0][0], pages: [restored, restored] }]);
  await button(page, 'Back').last().click();

  await openScanner(page, 'paper');
  const line = await sharp({ text: { text: '36 + 27 = ____      45 + 38 = ____', dpi: 300 } })
    .negate()
    .extend({ bottom: 60, background: 'white' })
    .png()
    .toBuffer();
  const screenshot = sharp({ create: { width: 1080, height: 4420, channels: 3, background: 'white' } });
  await importPhotos(page, [
    await screenshot
      .composite([{ input: line, tile: true }])
      .png()
      .toBuffer(),
  ]);
  await see(page, /1 (of|\/) 3/);
});
