import { PIECE_ROLES } from '@notebook/domain';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { launchChromium } from '../../../../dev/chromium.ts';
import { aKey, aPiece, aQuestion } from '../../../api/test/support/records.ts';
import { MediaUnavailableError } from '../../src/data/services/errors.ts';
import { composeSheet, type SheetOrder } from '../../src/features/sheets/compose-sheet.ts';
import { findOldNumber } from '../../src/features/sheets/old-number.ts';
import { columnMm, printedSizeMm } from '../../src/features/sheets/page-layout.ts';

const browser = await launchChromium();
afterAll(() => browser.close());
const page = await browser.newPage();

const words = {
  fields: ['Name'],
  answers: 'Answers',
  noAnswer: 'None',
  fromModel: 'Model',
  fromMarker: 'Marker',
  shared: (first, last) => `For ${first}-${last}`,
  subject: String,
  page: String,
};
const present = { uri: async () => 'file', dataUri: async () => 'data:,' };

const images = { cut: async () => ({}), greyGrid: async () => ({ data: [255], width: 1, height: 1 }) };

async function htmlOf(questions: SheetOrder['questions'], options: Partial<SheetOrder['options']>, media = present) {
  const order = { title: 'Sheet', questions, words, seed: 1, language: 'en' as const };
  const { documents } = await composeSheet(
    { ...order, options: { face: 'image', workingSpace: 'small', similar: 0, answers: true, ...options } },
    { media, images },
  );
  return Promise.all(documents.map((document) => document()));
}

const phrases = [
  '外婆家门前有一棵老槐树，',
  'The quick brown fox jumps. ',
  'WORDS IN CAPITALS ',
  '$\\frac{12}{35}+\\sqrt{x^2+1}$，',
  '\n',
  '________',
  '1234567890',
  '“好！”',
];
const text = (most: number) =>
  fc.array(fc.constantFrom(...phrases), { maxLength: most, size: 'max' }).map((parts) => parts.join(''));

test('whatever their length or shape, questions and answers stay whole inside their pages', async () => {
  const side = fc.integer({ min: 40, max: 2000 });
  const size = fc.record({ width: side, height: side });
  const drawn = fc.record({
    text: fc.oneof(text(8), text(80), text(500), fc.constant('如图')),
    correctAnswer: text(30),
    imageSize: size,
    textHeightPx: fc.option(fc.integer({ min: 8, max: 120 })),
    subject: fc.constantFrom('math', 'english'),
    pieces: fc.oneof(
      fc.constant([]),
      fc.array(fc.record({ role: fc.constantFrom(...PIECE_ROLES), imageSize: size }).map(aPiece), { maxLength: 3 }),
    ),
    answerPictures: fc.array(
      size.map((size) => ({ imageKey: aKey(), size, textHeightPx: null })),
      { maxLength: 1 },
    ),
  });
  const questions = fc
    .sample(drawn, { seed: 3, numRuns: 40 })
    .map((fields) => aQuestion({ ...fields, blankImageKey: aKey() }));
  const overflowsPx: number[] = [];
  for (const html of await htmlOf(questions, { face: 'text' })) {
    await page.setContent(html);
    const measured = await page.$$eval('article', (articles) =>
      articles.map((article) =>
        Math.max(
          article.getBoundingClientRect().bottom - article.closest('main')!.getBoundingClientRect().bottom,
          article.scrollWidth - article.clientWidth,
        ),
      ),
    );
    overflowsPx.push(...measured);
  }
  expect(overflowsPx.length).toBeGreaterThan(2 * questions.length + questions.flatMap(({ pieces }) => pieces).length);
  expect(Math.max(...overflowsPx)).toBeLessThanOrEqual(1);
});

test('a question whose image is not on the phone is typeset, unless it has a figure', async () => {
  const absent = { ...present, uri: () => Promise.reject(new MediaUnavailableError()) };
  const sheetOf = (text: string) => htmlOf([aQuestion({ text, blankImageKey: aKey() })], {}, absent);
  expect((await sheetOf('36+27='))[0]).toContain('>36+27=<');
  await expect(sheetOf('如图，求∠A')).rejects.toThrow(MediaUnavailableError);
});

test('a typeset question loses its old number and points, and keeps the numbers of its parts', async () => {
  const texts = ['7.（6分）(1) 求和 (2) 求差', '(1) 求积 (2) 求商', '(3) 1.5+2='];
  const [html] = await htmlOf(
    texts.map((text) => aQuestion({ text })),
    { face: 'text' },
  );
  for (const printed of ['>(1) 求和 (2) 求差<', '>(1) 求积 (2) 求商<', '>1.5+2=<']) expect(html).toContain(printed);
});

test.each([
  ['12. 下列说法正确的是', '12.'],
  ['3、36+27=', '3、'],
  ['(2) 1.5+2=', '(2)'],
  ['1.5+2=', ''],
  ['(1) 求积 (2) 求商', ''],
  ['7. 小明有几支笔', '', '小明有几支笔'],
])('a picture read as "%s" loses "%s" and no more', async (text, number, printed = text) => {
  const parts = `<b style="font-weight:400">${number}</b> <span>${printed.slice(number.length).trim()}</span>`;
  await page.setContent(`<body style="margin:9px 14px;font:26px 'Times New Roman','Noto Serif CJK SC'">${parts}`);
  const imageSize = { width: 400, height: 60 };
  const found = await findOldNumber({ text, imageSize, textHeightPx: 24 }, async (part) => {
    const clip = { x: 0, y: 0, width: Math.round(part.width * 400), height: Math.round(part.height * 60) };
    return {
      ...clip,
      data: await sharp(await page.screenshot({ clip }))
        .greyscale()
        .raw()
        .toBuffer(),
    };
  });
  if (!number) return expect(found).toBeNull();
  const [label, rest] = await Promise.all(['b', 'span'].map((tag) => page.locator(tag).boundingBox()));
  expect(400 * (found.x + found.width)).toBeGreaterThan(label.x + label.width / 2);
  expect(400 * (found.x + found.width)).toBeLessThanOrEqual(rest.x);
});

test('the brackets before a number stay in the picture', async () => {
  const line = { blankImageKey: aKey(), imageSize: { width: 1000, height: 50 }, textHeightPx: 30 };
  const windowOf = async (x: number) =>
    (await htmlOf([aQuestion({ ...line, numberBox: { x, y: 0.2, width: 0.04, height: 0.6 } })], {}))[0];
  expect(await windowOf(0.01)).toContain('height="50" viewBox="50 0 950 50"');
  expect(await windowOf(0.12)).toContain('height="50" viewBox="0 0 1000 50"');
});

test.each(['image', 'text'] as const)('as %s, an instruction prints once, over all that it governs', async (face) => {
  const texts = ['保留一位小数\n\n2÷3≈', '36+27=', '因式分解\n\nx²-1', '保留一位小数\n\n5÷7≈'];
  const [html] = await htmlOf(
    texts.map((text) => aQuestion({ text, blankImageKey: aKey() })),
    { face, answers: false },
  );
  expect(html.match(/(?<=<b>)\d|For \d-\d|因式分解|保留一位小数/g).join()).toBe(
    '1,2,因式分解,For 3-4,保留一位小数,3,4',
  );
});

test('a close-up and a distant photo print at one size, and only an overlong line is shrunk', () => {
  const widthMm = (width: number, textHeightPx: number) =>
    printedSizeMm({ width, height: 100 }, textHeightPx, columnMm(1)).width;
  expect(widthMm(1500, 75)).toBeCloseTo(widthMm(500, 25));
  expect(widthMm(500, 25)).toBeCloseTo(70, 0);
  expect(widthMm(2000, 25)).toBeCloseTo(columnMm(1));
});

test('a passage prints once, over its questions, which keep the numbers that its blanks carry', async () => {
  const passage = () => aPiece({ role: 'passage', text: 'Tom __11__ to school and __12__ home.' });
  const cloze = (blank: number) =>
    aQuestion({ text: `__${blank}__\nA. go\nB. goes\nC. went\nD. gone`, pieces: [passage()] });
  const [html] = await htmlOf([cloze(11), aQuestion(), cloze(12)], { face: 'text', answers: false });
  expect(html.split('to school')).toHaveLength(2);
  expect(html).toMatch(/2x\+3=11.*For 2-3.*to school.*__11__.*A\. go\s+B\. goes.*__12__/);
  expect(html).not.toContain('Answers');
});

test('a passage moves to the next page rather than leave some of its questions there', async () => {
  const tall = (heightMm: number) => ({ imageSize: { width: 1700, height: 10 * heightMm }, textHeightPx: 35.1 });
  const pieces = [aPiece({ role: 'passage', ...tall(40) })];
  const questions = [tall(160), ...Array(3).fill({ ...tall(15), pieces })];
  const [html] = await htmlOf(
    questions.map((fields) => aQuestion({ ...fields, blankImageKey: aKey() })),
    { answers: false },
  );
  expect(html.match(/(?<=<b>)\d|<main>/g).join('')).toBe('<main>1<main>234');
});

test('the answers to a hundred questions fit on one page', async () => {
  const sums = Array.from({ length: 100 }, (_, at) => aQuestion({ text: `${at}+27=`, correctAnswer: '' }));
  expect((await htmlOf(sums, { face: 'text' })).join().split('<h1>Answers')).toHaveLength(2);
});

test.each(['image', 'text'] as const)('twenty short sums as %s end in the upper half of a page', async (face) => {
  const pictured = { blankImageKey: aKey(), imageSize: { width: 420, height: 64 }, textHeightPx: 30 };
  const numberBox = { x: 0.03, y: 0.25, width: 0.12, height: 0.5 };
  const sums = Array.from({ length: 20 }, (_, at) =>
    aQuestion({ text: `${at + 1}. 368+457=`, ...pictured, numberBox }),
  );
  await page.setContent((await htmlOf(sums, { face, workingSpace: 'medium', answers: false }))[0]);
  const [sheet, last] = await Promise.all([
    page.locator('.sheet').boundingBox(),
    page.locator('article').nth(19).boundingBox(),
  ]);
  expect(last.y + last.height).toBeLessThan(sheet.height / 2);
});
