import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import protobuf from 'protobufjs';
import { expect, onTestFinished, test } from 'vitest';
import { BUNDLED_OCR_MODELS } from '../dev/index.ts';
import { decodeLine } from '../src/read/ctc.ts';
import { createOcr } from '../src/read/ocr/index.ts';
import { readsUpright } from '../src/read/upright.ts';
import { EM_PX, printed } from './support/printed.ts';

const ocr = await createOcr(BUNDLED_OCR_MODELS, 1);
const page = await printed(640, 256, (press) => {
  press.text('长方形的面积是多少', [40, 70]);
  press.context.rotate(0.08);
  press.text('学校买来105本图书分给四年级', [50, 160]);
});
const FIRST_LINE = { left: 30, top: 28, right: 410, bottom: 82 };

const read = async (region) => (await ocr.recognise(page, region)).map(({ text }) => text).join('');

test('reads a tilted line', async () => {
  expect(await read({ left: 25, top: 140, right: 630, bottom: 204, slope: 0.08 })).toBe('学校买来105本图书分给四年级');
});

test('places each character on the page', async () => {
  const characters = await ocr.recognise(page, FIRST_LINE);
  expect(characters.map(({ text }) => text).join('')).toBe('长方形的面积是多少');
  expect(characters.map(({ x }) => Math.floor((x - 40) / EM_PX))).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
});

test('steps hold the gap and the few characters that may be there, with next to all of the probability', async () => {
  const { count, labels, probabilities } = await ocr.steps(page, FIRST_LINE);
  expect(labels[0]).toBe('');
  expect(labels).toEqual(expect.arrayContaining([...'长方形的面积是多少']));
  expect(labels.length).toBeLessThan(500);
  expect(probabilities.reduce((total, chance) => total + chance) / count).toBeCloseTo(1, 1);
});

async function ocrWith(setting, name, content) {
  const folder = await mkdtemp(join(tmpdir(), 'recogniser-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, name), content);
  return createOcr({ ...BUNDLED_OCR_MODELS, [setting]: join(folder, name) }, 1);
}

test('a recogniser whose output cannot be cut down reads all the same', async () => {
  const schema = protobuf
    .parse(`
      message Model { optional Graph graph = 7; }
      message Graph { repeated Value outputs = 12; }
      message Value { optional Type type = 2; }
      message Type { optional Tensor tensor = 1; }
      message Tensor { optional bytes shape = 2; }`)
    .root.lookupType('Model');
  const file = protobuf.Reader.create(await readFile(BUNDLED_OCR_MODELS.recognitionPath));
  const model = schema.decode(Object.assign(file, { discardUnknown: false }));
  delete model.graph.outputs[0].type.tensor.shape;
  const other = await ocrWith('recognitionPath', 'rec.onnx', schema.encode(model).finish());
  expect((await other.recognise(page, FIRST_LINE)).map(({ text }) => text).join('')).toBe('长方形的面积是多少');
});

test('the dictionary of another recogniser is refused by name', async () => {
  const other = await ocrWith('dictionaryPath', 'dict.txt', '长\n方\n形\n');
  await expect(other.recognise(page, FIRST_LINE)).rejects.toThrow(/dict\.txt is not the dictionary of/);
});

test('an empty region, or one off the page, reads as no text', async () => {
  const regions = [
    { left: 5, top: 5, right: 5, bottom: 40 },
    { left: 900, top: 900, right: 1000, bottom: 940 },
  ];
  for (const region of regions) expect((await read(region)).trim()).toBe('');
});

test('a character shared between two steps is one sure character, and a dip parts two of a kind', () => {
  const decode = (...chances) => {
    const probabilities = Float32Array.from(chances.flatMap((chance) => [1 - chance, chance]));
    const characters = decodeLine({ count: chances.length, labels: ['', '0'], probabilities }, { left: 0, right: 40 });
    return characters.map(({ probability }) => probability);
  };
  expect(decode(0, 0.625, 0.375, 0)).toEqual([1]);
  expect(decode(1, 0.125, 1, 0)).toEqual([1, 1]);
  expect(decode(0, 0.25, 0, 0)).toEqual([]);
});

test('a few sure characters do not show that a page is upright, and a sentence does', () => {
  const sure = (text) => [...text].map((character) => ({ text: character, probability: 0.99 }));
  expect(['明网国花图在自愿', '学校买来许多本图书平均分给四年级的同学'].map(sure).map(readsUpright)).toEqual([
    false,
    true,
  ]);
});
