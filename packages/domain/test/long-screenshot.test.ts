import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isLongScreenshot, pagesOfScreenshot } from '../src/page-finder/index.ts';

const WIDTH = 192;

test('an ordinary screenshot is one page', () => {
  expect(isLongScreenshot({ width: 1080, height: 2520 })).toBe(false);
  expect(isLongScreenshot({ width: 1080, height: 4420 })).toBe(true);
});

test('a long screenshot, light or dark, framed or not, is cut between its lines into whole pages', async () => {
  const line = fc.record({ ink: fc.integer({ min: 4, max: 44 }), gap: fc.integer({ min: 3, max: 20 }) });
  const lines = fc.array(line, { minLength: 80, maxLength: 200 });
  const property = fc.asyncProperty(lines, fc.boolean(), fc.boolean(), async (drawn, dark, framed) => {
    const inked = drawn.flatMap(({ ink, gap }) => [...Array(ink).fill(true), ...Array(gap).fill(false)]);
    const pages = await pagesOfScreenshot({ width: WIDTH, height: inked.length }, async ({ y, height }) => {
      const rows = inked.slice(Math.round(y * inked.length), Math.round((y + height) * inked.length));
      const data = Uint8Array.from({ length: rows.length * WIDTH }, (_, at) => {
        const isInk = (framed && at % WIDTH === 1) || (rows[Math.floor(at / WIDTH)] && at % 4 === 3);
        return isInk === dark ? 240 : 30;
      });
      return { data, width: WIDTH, height: rows.length };
    });
    expect(pages.reduce((sum, { height }) => sum + height, 0)).toBeCloseTo(1);
    for (const { y } of pages.slice(1)) expect(inked[Math.floor(y * inked.length)]).toBe(false);
    const lengths = pages.map(({ height }) => (height * inked.length) / WIDTH);
    expect(lengths.filter((length) => length < 1 || length > 2.25)).toEqual([]);
  });
  await fc.assert(property, { seed: 15, numRuns: 15 });
});
