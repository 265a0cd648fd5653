import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { path } from '../../../training/synth/geometry.ts';
import { BUNDLED_OCR_MODELS } from '../dev/index.ts';
import { openSymbolReader } from '../src/handwriting/symbol-reader.ts';
import { readLayout } from '../src/layout/index.ts';
import { lineOf } from '../src/ocr/decode.ts';
import { createOcr } from '../src/ocr/index.ts';
import { CHARACTER_PAIRS_URL, unpackCharacterPairs } from '../src/transcript/character-pairs.ts';
import { transcribe } from '../src/transcript/index.ts';
import { unhurried, withLikeliestWords } from '../src/transcript/proofread.ts';
import { tidyLine } from '../src/transcript/tidy.ts';
import { layersOfPrint, printed } from './support/printed.ts';

const readers = { ocr: unhurried(await createOcr(BUNDLED_OCR_MODELS, 1)), symbols: await openSymbolReader(1) };

async function textOfPrint(height, draw) {
  const layout = await readLayout(layersOfPrint(await printed(900, height, draw)), readers);
  return transcribe(layout, readers);
}

/** Sets one line, in which ^{…} is a power, _{…} a subscript and √{…} a root. */
function setFormula(press, source) {
  let x = 40;
  const set = (text, rise = 0, face = {}) => {
    x += press.text(text, [x, 90 - rise], face).width + 1;
  };
  for (const [, mark, inner, plain] of source.matchAll(/([\^_√])\{(.*?)\}|([^^_√]+)/g)) {
    if (plain) set(plain);
    else if (mark !== '√') set(inner, mark === '^' ? 16 : -7, { emPx: 26 });
    else {
      const left = x;
      x += 27;
      set(inner);
      press.line(path(left + 2, 78, left + 7, 74, left + 14, 94, left + 23, 53, x + 2, 53), { widthPx: 2 });
      x += 6;
    }
  }
}

test.each([
  ['解方程x^{2}-5x+6=0', '解方程$x^{2}-5x+6=0$'],
  ['光速约是3×10^{8}米每秒', '光速约是$3×10^{8}$米每秒'],
  ['化简(a+b)^{3}的结果', '化简$(a+b)^{3}$的结果'],
  ['体积是27cm^{3}的正方体', '体积是27cm³的正方体'],
  ['计算√{12}+√{3}的值', '计算√12+√3的值'],
  ['若式子√{x+2}有意义', '若式子$\\sqrt{x+2}$有意义'],
  ['实验室制取CO_{2}的方法', '实验室制取CO₂的方法'],
  ['your young parents go up', 'your young parents go up'],
  ['已知y^{2}=9，求值', '已知$y^{2}=9$，求值'],
  ['选择读音(cháng shèng yín)', '选择读音(cháng shèng yín)'],
  ['顶角是40°的等腰三角形', '顶角是40°的等腰三角形'],
  ["It's Tom's bag, isn't it?", "It's Tom's bag, isn't it?"],
])('print of %s is transcribed as %s', async (source, text) => {
  expect(await textOfPrint(140, (press) => setFormula(press, source))).toBe(text);
});

test('wrapped lines are joined, options keep their line, and the labels of a figure are left out', async () => {
  const text = await textOfPrint(560, (press) => {
    press.text('如图，一个三角形的底是八厘米，高是五厘', [40, 60]);
    press.text('米，它的面积是多少？', [40, 125]);
    press.text('A.20        B.40', [40, 190]);
    press.line(path(600, 270, 450, 480, 780, 480, 600, 270));
    for (const [label, at] of Object.entries({ A: [600, 245], B: [428, 495], C: [802, 495] })) press.centred(label, at);
  });
  expect(text).toBe('如图，一个三角形的底是八厘米，高是五厘米，它的面积是多少？\nA.20 B.40');
});

test('the contents of a table are text', async () => {
  const text = await textOfPrint(300, (press) => {
    press.text('根据下表回答问题。', [40, 60]);
    for (const y of [100, 180, 260]) press.line(path(40, y, 700, y));
    for (const x of [40, 260, 480, 700]) press.line(path(x, 100, x, 260));
    for (const [at, cell] of ['水果', '苹果', '香蕉', '人数', '25', '38'].entries()) {
      press.centred(cell, [150 + (at % 3) * 220, at < 3 ? 140 : 220]);
    }
  });
  expect(text).toBe('根据下表回答问题。\n水果 苹果 香蕉\n人数 25 38');
});

test('a doubtful character gives way to the one that makes a word, and a sure one does not', async () => {
  const pairs = unpackCharacterPairs(await readFile(CHARACTER_PAIRS_URL));
  const read = (probability) => {
    const characters = [...'平行四'].map((text) => ({ text, probability: 1, alternatives: [] }));
    characters.push({ text: '迈', probability, alternatives: [{ text: '边', probability: 1 - probability }] });
    return withLikeliestWords(lineOf({}, characters), pairs).text;
  };
  expect([read(0.8), read(0.95)]).toEqual(['平行四边', '平行四迈']);
});

test.each([
  ['下面正确的-项是( )', '下面正确的一项是( )'],
  ['A，x>一1 B.x#0', 'A.x>-1 B.x≠0'],
  ['他说:你好吗?', '他说：你好吗？'],
  ['已知lal=5', '已知|a|=5'],
  ['I ll come earlv', "I'll come early"],
  ['动量p=mv', '动量p=mv'],
  ['规定a*b=a+2b', '规定a*b=a+2b'],
  ['A.x$^{2}$ B.2$^{3}$=( )', 'A.$x^{2}$ B.$2^{3}=$( )'],
  ['---Yes, I ____ it at 7:00.', '---Yes, I ____ it at 7:00.'],
])('%s is tidied to %s', (line, tidy) => {
  expect(tidyLine(line)).toBe(tidy);
});

test.each([
  ['1. 16的25倍是多少', '1. 16的25倍是多少'],
  ['3. 36+27=', '3. 36+27='],
  ['1.16的25倍是多少', '1.16的25倍是多少'],
])("in %s, a question's number is told from a decimal by the space after it", async (source, text) => {
  expect(await textOfPrint(150, (press) => setFormula(press, source))).toBe(text);
});
