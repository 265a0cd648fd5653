import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { BUNDLED_OCR_MODELS } from '../dev/index.ts';
import { fuseElementwiseSteps } from '../src/ocr/fuse.ts';
import { createOcr } from '../src/ocr/index.ts';
import { OnnxGraph } from '../src/ocr/onnx-graph.ts';
import { runOnGrey } from '../src/ocr/run.ts';
import { toRaster, toSharp } from '../src/raster.ts';
import { openModel } from '../src/runtime.ts';
import { EM_PX, printed } from './support/printed.ts';

const ocr = await createOcr(BUNDLED_OCR_MODELS, 1);
const page = await printed(640, 256, (press) => {
  press.text('长方形的面积是多少', [40, 70]);
  press.context.rotate(0.08);
  press.text('学校买来105本图书分给四年级', [50, 160]);
});

test('finds level and tilted lines and reads them', async () => {
  const lines = await ocr.recognise(page, await ocr.detect(page, EM_PX));
  expect(lines.map((line) => line.text)).toEqual(['长方形的面积是多少', '学校买来105本图书分给四年级']);
  expect(lines[1].region.slope).toBeCloseTo(0.08, 1);
});

test('places each character on the page', async () => {
  const [{ characters }] = await ocr.recognise(page, [{ left: 30, top: 28, right: 410, bottom: 82 }]);
  expect(characters.map(({ x }) => Math.floor((x - 40) / EM_PX))).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
});

test('reads nothing outside a restricted alphabet', async () => {
  const [, line] = await ocr.recognise(page, await ocr.detect(page, EM_PX), { alphabet: '0123456789' });
  expect(line.characters.filter(({ probability }) => probability > 0.5).map(({ text }) => text)).toEqual([...'105']);
  expect(line.text).toMatch(/^\d+$/);
});

test('an empty region, or one off the page, reads as no text', async () => {
  const regions = [
    { left: 5, top: 5, right: 5, bottom: 40 },
    { left: 900, top: 900, right: 1000, bottom: 940 },
  ];
  expect((await ocr.recognise(page, regions)).map((line) => line.text.trim())).toEqual(['', '']);
});

test.each([
  ['recognitionPath', 48],
  ['detectionPath', 64],
])('fusing the model at %s leaves fewer steps and the same output', async (key, height) => {
  const file = await readFile(BUNDLED_OCR_MODELS[key]);
  const fused = fuseElementwiseSteps(file);
  const steps = (model) => new OnnxGraph(model).nodes.filter(({ op }) => op !== 'Constant').length;
  expect(steps(fused)).toBeLessThan(steps(file) - 100);
  const strip = await toRaster(toSharp(page).extract({ left: 32, top: 30, width: 192, height }), 1);
  const [before, after] = await Promise.all(
    [file, fused].map(async (model) => (await runOnGrey(await openModel(model, 1), strip)).data),
  );
  expect(before.reduce((most, value, at) => Math.max(most, Math.abs(value - after[at])), 0)).toBeLessThan(1e-3);
});
