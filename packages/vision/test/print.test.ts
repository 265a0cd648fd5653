import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SampleSheet } from '../../../training/samples/sample-sheet.ts';
import { path } from '../../../training/synth/geometry.ts';
import { BUNDLED_OCR_MODELS } from '../dev/index.ts';
import { findBlobs } from '../src/image/blobs.ts';
import { whitePaper } from '../src/image/raster.ts';
import { createOcr } from '../src/read/ocr/index.ts';
import { MATHS_SYMBOLS, MATHS_TRACKS } from '../src/read/print/alphabet.ts';
import { combine } from '../src/read/print/combine.ts';
import { cutLine } from '../src/read/print/cut.ts';
import { withFormulas } from '../src/read/print/formulas.ts';
import { readPrint } from '../src/read/print/index.ts';
import { openMathsReader } from '../src/read/print/maths-reader.ts';
import { recognise } from '../src/read/print/read-ribbon.ts';
import { textOf } from '../src/read/print/text.ts';
import { tokensOf } from '../src/read/print/tokens.ts';
import { gatherLines, loneLines } from '../src/segment/lines.ts';
import { EM_PX } from './support/printed.ts';
import { AXIS_PX, lineOf, typeset } from './support/typeset-line.ts';

const readers = { ocr: await createOcr(BUNDLED_OCR_MODELS, 1), maths: await openMathsReader(1) };
const tex = String.raw;

const read = async (layers, ...areas) =>
  readPrint(
    areas.map((area) => lineOf(layers, area)),
    layers,
    readers,
  );
const textsOf = (lines) => lines.map(({ tokens }) => textOf(tokens));
const seen = (text, at, probability = 1, alternatives = []) => ({
  text,
  probability,
  alternatives,
  x: 20 * at,
  track: 'line',
});
const allSeen = (text) => [...text].map((character, at) => seen(character, at));

function writeOn(layers, text, place) {
  const sheet = new SampleSheet(layers.even.width, layers.even.height, 0.8 * EM_PX, 1);
  sheet.pupil.write(text, place);
  sheet.pencil.data.forEach((ink, at) => {
    if (ink) layers.even.data.fill(255 - ink, 3 * at, 3 * at + 3);
    layers.pupil.data[at] = 255 - ink;
  });
}

test.each([
  ['解方程$x^2-5x+6=0$', '解方程x²-5x+6=0'],
  ['$2^3+1=$', '2³+1='],
  [tex`光速约是$3\times10^8$米每秒`, '光速约是3×10⁸米每秒'],
  ['已知$a^{n+1}=8$，求值', '已知$a^{n+1}=8$，求值'],
  [tex`计算$\sqrt{12}+\sqrt3$的值`, '计算√12+√3的值'],
  [tex`若式子$\sqrt{x+2}$有意义`, tex`若式子$\sqrt{x+2}$有意义`],
  [tex`$\frac{2x-1}{3}-\frac{x+2}{4}=1$`, tex`$\frac{2x-1}{3}-\frac{x+2}{4}=1$`],
  [tex`化简$\frac{\sqrt3}{1+\dfrac{2}{5}}$`, tex`化简$\frac{\sqrt{3}}{1+\frac{2}{5}}$`],
  [tex`解$\begin{cases}3x+y=11\\x-y=1\end{cases}$`, tex`解$\begin{cases}3x+y=11\\ x-y=1\end{cases}$`],
  [tex`在$\triangle ABC$中，$\angle A=72^\circ$`, '在△ABC中，∠A=72°'],
  [tex`若$AB\perp CD$且$x\le5$`, '若AB⊥CD且x≤5'],
  [tex`含有$\mathrm{Fe^{3+}}$和$\mathrm{SO_4^{2-}}$`, '含有Fe³⁺和SO₄²⁻'],
  ['选择读音(cháng shèng yín)', '选择读音(cháng shèng yín)'],
  ['小明家有5口人', '小明家有5口人'],
  ['Pavlov likes your young dog', 'Pavlov likes your young dog'],
  ['—Where is he?—At home.', '—Where is he?—At home.'],
  ['3. 36+27=', '3. 36+27='],
  ['面积为6. 92平方米', '面积为6.92平方米'],
  ['★2. 36+27=', '★2. 36+27='],
  ['1.16的25倍是多少', '1.16的25倍是多少'],
])('print of %s is read as %s', async (source, text) => {
  expect(textsOf(await read(await typeset(source), {}))).toEqual([text]);
});

test('every zero of a long number in a sentence is counted, by the recogniser too', async () => {
  for (const zeros of [4, 6, 8]) {
    const text = `在比例尺是1:3${'0'.repeat(zeros)}的地图上量得两地的距离`;
    const { ribbon } = await typeset(text).then((layers) => cutLine(lineOf(layers, {}), layers));
    expect(textOf(await recognise(ribbon, await readers.maths(ribbon), [], readers.ocr))).toMatch(
      new RegExp(`30{${zeros}}的`),
    );
  }
});

test('a numerator that was taken for a line of its own goes back into its fraction', async () => {
  const layers = await typeset(tex`$\frac{2x-1}{3}=5$`);
  const lines = await read(layers, { top: AXIS_PX - 12 }, { bottom: AXIS_PX - 12, y: AXIS_PX - 27 });
  expect(textsOf(lines)).toEqual([tex`$\frac{2x-1}{3}=5$`]);
});

test('a fraction that starts a line is read although its denominator was taken for another line', async () => {
  const layers = await typeset('', (press) => {
    press.line(path(60, AXIS_PX, 80, AXIS_PX));
    press.text('2', [61, AXIS_PX - 9]);
    press.text('5', [61, AXIS_PX + 43]);
    press.text('+1=', [90, 132]);
  });
  const lines = await read(layers, { bottom: AXIS_PX + 12 }, { top: AXIS_PX + 12, y: AXIS_PX + 30 });
  expect(textsOf(lines)).toEqual([tex`$\frac{2}{5}+1=$`]);
});

test('a sum of fractions takes its size from their digits, not from its signs', async () => {
  const layers = await typeset(tex`$\frac{2}{5}\times\frac{3}{8}$`);
  const digit = lineOf(await typeset('$8$'));
  expect(cutLine(lineOf(layers), layers).ribbon.emPx).toBeCloseTo(digit.bottom - digit.top, -0.5);
});

test("a last sign that is too faint to be a blob is read, and the next line's digit is not", async () => {
  const faint = await typeset('65-9=');
  const { left } = findBlobs(faint.print, 170, 6).sort((a, b) => b.right - a.right)[0];
  const dark = await typeset('65-9', (press) => press.text('7', [left + 6, 132]));
  faint.print.data.forEach((light, at) => {
    if (at % faint.print.width < left - 2) return;
    faint.print.data[at] = 255 - (255 - light) * 0.3;
    faint.even.data.fill(faint.print.data[at], 3 * at, 3 * at + 3);
  });
  expect(textsOf([...(await read(faint, {})), ...(await read(dark, { right: left }))])).toEqual(['65-9=', '65-9']);
});

test('a lone mark is text only if it is surely read or is a sign', async () => {
  const layers = await typeset('7');
  const readAs = async (text, probability) => {
    const maths = async () => [{ ...seen(text, 2), probability }];
    return textsOf(await readPrint([lineOf(layers)], layers, { maths, ocr: { recognise: maths } }));
  };
  expect([await readAs('7', 0.99), await readAs('7', 0.61), await readAs('-', 0.61)]).toEqual([['7'], [], ['-']]);
});

test("a minus that runs into a fraction's bar is kept", async () => {
  const layers = await typeset('8', (press) => {
    press.line(path(90, AXIS_PX, 150, AXIS_PX));
    press.text('5', [126, AXIS_PX - 8]);
    press.text('6', [126, AXIS_PX + 32]);
    press.text('=', [160, 130]);
  });
  expect(textsOf(await read(layers, {}))).toEqual([tex`$8-\frac{5}{6}=$`]);
});

test("a pupil's working under a denominator is no part of it", async () => {
  const layers = await typeset(tex`$x=\frac{7}{10}$`);
  writeOn(layers, '35', [128, AXIS_PX + 58]);
  expect(textsOf(await read(layers, {}))).toEqual([tex`$x=\frac{7}{10}$`]);
});

test('the general recogniser is not shown the length of a rule', async () => {
  const widthShown = async (rulePx) => {
    const layers = await typeset('小明有', (press) => {
      press.line(path(170, 138, 170 + rulePx, 138));
      press.text('本书', [180 + rulePx, 130]);
    });
    let shownPx = 0;
    const recognise = (strip, ...rest) => {
      shownPx += strip.width;
      return readers.ocr.recognise(strip, ...rest);
    };
    const lines = await readPrint([lineOf(layers)], layers, { ...readers, ocr: { recognise } });
    expect(textsOf(lines)[0].replaceAll(' ', '')).toBe('小明有本书');
    return shownPx;
  };
  expect(await widthShown(500)).toBeLessThan(1.2 * (await widthShown(100)));
});

test.each([
  ['cases', [tex`$\begin{cases}3x+y=11\\ x-y=1\end{cases}$`]],
  ['aligned', ['3x+y=11', 'x-y=1']],
])('rows set as %s, and found as two lines, are read as %j', async (kind, texts) => {
  const tab = kind === 'aligned' ? '&' : '';
  const layers = await typeset(tex`$\begin{${kind}}${tab}3x+y=11\\${tab}x-y=1\end{${kind}}$`);
  const lines = await read(layers, { bottom: AXIS_PX, y: AXIS_PX - 22 }, { top: AXIS_PX, y: AXIS_PX + 26 });
  expect(textsOf(lines)).toEqual(texts);
});

test('answer spaces become tokens, and the number of a cloze stays with its rule', async () => {
  const layers = await typeset('He', (press) => {
    press.line(path(125, 138, 245, 138));
    press.text('12', [165, 130]);
    press.text('home (         )', [260, 132]);
  });
  const spaces = [
    { shape: 'rule', left: 125, right: 245, top: 100, bottom: 140 },
    { shape: 'bracket', left: 375, right: 460, top: 100, bottom: 140 },
  ];
  const [{ tokens }] = await read(layers, { spaces });
  expect(textOf(tokens).replaceAll(' ', '')).toBe('He__12__home()');
  expect(tokens.flatMap(({ shape }) => shape ?? [])).toEqual(['rule', 'bracket']);
});

test('a tall box in a sum does not make its digits seem small', async () => {
  const layers = await typeset('25+', (press) => {
    press.context.lineWidth = 3;
    press.context.strokeRect(135, 92, 56, 56);
    press.text('=34', [200, 132]);
  });
  const [line] = await read(layers, { spaces: [{ shape: 'box', left: 133, right: 193, top: 90, bottom: 150 }] });
  expect(textOf(line.tokens)).toBe('25+□=34');
  expect(line.emPx).toBeLessThan(EM_PX);
});

test('a printed digit that the split gave to the pen is taken back, with too much doubt for a cross', async () => {
  const layers = await typeset('784÷26=');
  giveToPen(layers, 0, 80);
  const [{ tokens }] = await read(layers, { left: 80 });
  expect(textOf(tokens)).toBe('784÷26=');
  expect(tokens[0].isReclaimed).toBe(true);
  expect(tokens[0].probability).toBeLessThan(0.9);
});

test('an equals sign gets back the stroke that went with the answer beside it, and the answer stays out', async () => {
  const layers = await typeset('36+27=');
  const [upper] = findBlobs(layers.print, 250, 6)
    .sort((a, b) => b.right - a.right)
    .slice(0, 2)
    .sort((a, b) => a.top - b.top);
  writeOn(layers, '63', [upper.right + 2, 136]);
  for (const at of upper.pixels)
    [layers.pupil.data[at], layers.print.data[at]] = [
      layers.print.data[at],
      at % layers.print.width < upper.left + 6 ? layers.print.data[at] : 255,
    ];
  expect(textsOf(await read(layers, { right: upper.right }))).toEqual(['36+27=']);
});

/** Moves the print between two columns into the pupil's layer. */
function giveToPen({ print, pupil }, from, to) {
  for (let at = 0; at < print.data.length; at++) {
    if (at % print.width >= from && at % print.width < to) [pupil.data[at], print.data[at]] = [print.data[at], 255];
  }
}

test("an equals sign that left only a stub is taken back, and a pupil's own is not", async () => {
  const [stub, own] = [await typeset('12×300='), await typeset('12×300')];
  const { left, right } = findBlobs(stub.print, 170, 6).sort((a, b) => b.right - a.right)[0];
  writeOn(stub, '36', [right + 2, 136]);
  giveToPen(stub, left + 3, right + 2);
  writeOn(own, '=36', [left, 132]);
  expect(textsOf([...(await read(stub, { right: left - 2 })), ...(await read(own, {}))])).toEqual([
    '12×300=',
    '12×300',
  ]);
});

test('print that was taken for an answer is read where its brackets hold other print', async () => {
  const layers = await typeset('$y=(2x+5)$');
  const [closing, digit] = findBlobs(layers.print, 170, 6).sort((a, b) => b.right - a.right);
  giveToPen(layers, digit.left - 1, digit.right + 1);
  const spaces = [{ shape: 'bracket', left: digit.left - 4, right: closing.right, top: 100, bottom: 140 }];
  expect(textsOf(await read(layers, { spaces }))).toEqual(['y=(2x+5)']);
});

test("a pupil's answer is never taken back as print", async () => {
  const layers = await typeset('36+27=');
  writeOn(layers, '6', [192, 132]);
  const [{ tokens }] = await read(layers, { right: 188 });
  expect(textOf(tokens)).toBe('36+27=');
  expect(Math.min(...tokens.map(({ probability }) => probability))).toBeGreaterThan(0.9);
});

test('a digit on which the two readers differ is in doubt, and a sign that only looks like a letter is not', () => {
  const [digit, sign] = combine(allSeen('3x5'), allSeen('8×5'), 30);
  expect(digit.probability).toBeLessThan(0.9);
  expect(sign.text).toBe('×');
  expect(sign.probability).toBeGreaterThan(0.9);
});

test("a row of zeros gains none where the recogniser's places drift", () => {
  const drifted = [...'20000'].map((digit, at) => seen(digit, [0, 1.6, 2.6, 3.6, 4.9][at]));
  const read = combine(drifted, allSeen('20000'), 40);
  expect(textOf(read)).toBe('20000');
  expect(Math.min(...read.map(({ probability }) => probability))).toBeGreaterThan(0.9);
});

test('a character that either reader shares between two steps is read once', () => {
  const recognised = [seen('A', 0), seen('4', 0.5, 0.57, [{ text: 'A', probability: 0.42 }]), seen('O', 1)];
  expect(textOf(combine(recognised, allSeen('AO'), 30))).toBe('AO');
  const wavering = [seen('5', 0), seen('≈', 0.8, 0.8), seen('=', 1.1, 0.5, [{ text: '≈', probability: 0.35 }])];
  expect(textOf(combine(allSeen('5='), wavering, 30))).toBe('5=');
});

test('a crowded digit that the recogniser drops is kept if the maths reader is quite sure of it', () => {
  const list = allSeen('1,3,2');
  expect(textOf(combine(list.slice(1), list, 30))).toBe('1,3,2');
});

test('the l of a word is not taken for a 1', () => {
  expect(
    textOf(
      combine(allSeen('(like)'), allSeen('(1ike)').with(1, seen('1', 1, 0.9, [{ text: 'l', probability: 0.1 }])), 30),
    ),
  ).toBe('(like)');
});

test('a doubtful character gives way to the one that makes a word, and a sure one does not', () => {
  const settle = (probability) => {
    const last = seen('迈', 3, probability, [{ text: '边', probability: 1 - probability }]);
    return combine([...allSeen('平行四'), last], allSeen('字字字字'), 20).at(-1).text;
  };
  expect([settle(0.8), settle(0.99)]).toEqual(['边', '迈']);
});

test('a ÷ that the recogniser takes for + is in doubt, and a + that it takes for 十 in a sum is not', () => {
  const signOf = (recognised, sign) => combine(allSeen(`5${recognised}2`), allSeen('5+2').with(1, sign), 30)[1];
  expect(signOf('+', seen('÷', 1, 0.7, [{ text: '+', probability: 0.3 }])).probability).toBeLessThan(0.9);
  expect(signOf('十', seen('+', 1))).toMatchObject({ text: '+', probability: expect.closeTo(1, 1) });
});

test('Chinese neighbours tell a letter from a digit, but never one digit from another', () => {
  const between = (best, other) => {
    const doubtful = seen(best, 2, 0.6, [{ text: other, probability: 0.4 }]);
    return combine(allSeen('直线.上').with(2, doubtful), allSeen('字字.字').with(2, doubtful), 20)[2].text;
  };
  expect([between('1', 'l'), between('7', '1')]).toEqual(['l', '7']);
});

test('the foot of a colon or a speck under a digit is no index', () => {
  const withIndex = (text) => textOf(withFormulas([...allSeen(text), { ...seen('1', 1.2), track: 'lowered' }]));
  expect(['证：', '-3', '-a'].map(withIndex)).toEqual(['证：', '-3', '-a₁']);
});

function tokensIn(glyphs, spaces = []) {
  const ribbon = { ...whitePaper(200, 40), pageLeft: 0, middle: 20, emPx: 20 };
  for (const { x } of glyphs) ribbon.data.fill(0, x, x + 3);
  return tokensOf(glyphs, ribbon, { spaces, spine: [{ x: 0, y: 20 }] });
}

test('an unsure 1 against a box is its side, and leaves doubt, while a sure one is a digit', () => {
  const box = { shape: 'box', left: 24, right: 80, top: 5, bottom: 35 };
  const beside = (probability) => tokensIn([seen('1', 1, probability), seen('5', 5)], [box]);
  expect(beside(0.6)).toMatchObject([{ text: '□', probability: 0.4 }, { text: '5' }]);
  expect(textOf(beside(0.99))).toBe('1□5');
});

test("a table's border is left off a line, an absolute value's bars are not, and a faint minus leaves doubt", () => {
  expect(['|得分|', '36|', '|-3|'].map((text) => textOf(tokensIn(allSeen(text))))).toEqual(['得分', '36', '|-3|']);
  expect(tokensIn([seen('-', 0, 0.25), seen('3', 1)])).toMatchObject([{ text: '3', probability: 0.75 }]);
});

test('a root that never closes, or half a fraction, is in doubt', () => {
  for (const marks of ['⎷12+3', '5⟦+3']) {
    expect(Math.min(...withFormulas(allSeen(marks)).map(({ probability }) => probability))).toBeLessThan(0.5);
  }
});

test('whatever the maths reader sees, its marks never reach the text, and every formula is closed', () => {
  const symbol = fc.oneof(fc.constantFrom(...'⟦⟧⌊⌋⎨⎷⇀‾⎤2x.%'), fc.constantFrom(...MATHS_SYMBOLS.slice(1)));
  const glyphs = fc.array(fc.record({ text: symbol, track: fc.constantFrom('line', ...MATHS_TRACKS) }), {
    maxLength: 12,
  });
  const holds = (drawn) => {
    const text = textOf(withFormulas(drawn.map((glyph, at) => ({ ...seen('', at), ...glyph }))));
    expect(text).not.toMatch(/[⟦⟧⌊⌋⎨⎷⇀‾⎤]/);
    expect(text.split('$').length % 2).toBe(1);
    for (const formula of text.split('$').filter((_, at) => at % 2)) {
      expect(formula.match(/(?<!\\)\{/g).length).toBe(formula.match(/(?<!\\)\}/g).length);
    }
  };
  fc.assert(fc.property(glyphs, holds), { seed: 1, numRuns: 300 });
});

test('a sign on which two unsure readers agree is surer than either', () => {
  const unsure = (probability) => [seen('=', 0, probability, [{ text: '≈', probability: 1 - probability }])];
  expect(combine(unsure(0.88), unsure(0.8), 30)[0].probability).toBeGreaterThan(0.9);
});

test('a sign and a digit that no line runs through are read, and the rule under them is not', async () => {
  const layers = await typeset('×', (press) => {
    press.text('34', [200, 132]);
    press.line(path(60, 160, 260, 160));
  });
  const lines = loneLines(lineOf(layers).blobs, layers.textHeightPx).map((line) => ({ ...line, spaces: [] }));
  expect(textsOf(await readPrint(lines, layers, readers)).sort()).toEqual(['34', '×']);
});

test('a mesh that joins every line of a page is shared out among them, each taking what lies along it', () => {
  const page = whitePaper(600, 6000);
  for (let at = 0; at < page.data.length; at++) if (at % 20 < 2 || at < page.width) page.data[at] = 0;
  const bands = Array.from({ length: 150 }, (_, row) => ({
    heightPx: 12,
    spine: [0, page.width].map((x) => ({ x, y: 20 + 40 * row })),
  }));
  const { lines } = gatherLines(bands, findBlobs(page, 128, 1), { even: page, textHeightPx: 12 });
  expect(lines.map(({ blobs }) => blobs.length)).toEqual(bands.map(() => 30));
  expect(Math.max(...lines.map(({ top, bottom }) => bottom - top))).toBeLessThan(30);
});
