import { markedItemSchema } from '@notebook/domain';
import { renderSample } from '@notebook/training/samples';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { arc, path } from '../../../training/synth/geometry.ts';
import { BUNDLED_OCR_MODELS } from '../dev/index.ts';
import { openSymbolReader } from '../src/handwriting/symbol-reader.ts';
import { gradePage, readAnswers } from '../src/homework/index.ts';
import { proposeQuestions, readLayout, textOf } from '../src/layout/index.ts';
import { createOcr } from '../src/ocr/index.ts';
import { createVision } from '../src/vision.ts';
import { EM_PX, Worksheet } from './support/worksheet.ts';

const readers = { ocr: await createOcr(BUNDLED_OCR_MODELS, 1), symbols: await openSymbolReader(1) };
const options = { language: 'en', classify: () => ({ subject: 'math', difficulty: 1 }) };

const layoutOf = async (sheet) => readLayout(await sheet.layers(), readers);
const grade = async (sheet) => gradePage(await layoutOf(sheet), readers, options);
const summary = (items) =>
  items.map(({ question, detected, correct, unscored }) => [question, detected, unscored ?? correct]);
const marks = async (rows, shape) => summary(await grade(new Worksheet(rows, shape)));

/** Bends a page as an open book does, and tilts it. */
function curled(layers) {
  const bend = ({ data, width, height }) => {
    const bent = new Uint8Array(data.length).fill(255);
    for (let x = 0; x < width; x++) {
      const drop = Math.round(0.03 * x + 16 * Math.sin((4 * x) / width)) - 20;
      for (let y = Math.max(0, drop); y < Math.min(height, height + drop); y++) {
        const from = ((y - drop) * width + x) * 3;
        bent.set(data.subarray(from, from + 3), (y * width + x) * 3);
      }
    }
    return { data: bent, width, height, channels: 3 };
  };
  return { ...layers, even: bend(layers.even), blank: bend(layers.blank), handwriting: bend(layers.handwriting) };
}

describe('grading a page', () => {
  it('marks sums in columns across the page, with decimals and remainders', async () => {
    expect(await marks(['36+27=[63]\t7.2÷6=[1.2]', '81-45=[46]\t38÷5=[7……3]'])).toEqual([
      ['36+27=', '63', true],
      ['7.2÷6=', '1.2', true],
      ['81-45=', '46', false],
      ['38÷5=', '7……3', true],
    ]);
  });

  it('marks stacked fractions and mixed numbers', async () => {
    expect(await marks(['{1|5}+{2|5}=[{3|5}]\t2-{1|3}=[1{2|3}]', '{1|2}+{1|4}=[{2|6}]'], { rowEms: 3.4 })).toEqual([
      ['$\\frac{1}{5}$+$\\frac{2}{5}$=', '3/5', true],
      ['2-$\\frac{1}{3}$=', '1 2/3', true],
      ['$\\frac{1}{2}$+$\\frac{1}{4}$=', '2/6', false],
    ]);
  });

  it('marks blanks in brackets and boxes, signs in rings, and conversions', async () => {
    expect(await marks(['87角=([8])元([7])角\t25+□[9]=34', '48-21○[<]30\t4分米○[=]39厘米', '180□[+]30=210'])).toEqual([
      ['87角=( )元( )角', '8, 7', true],
      ['25+□=34', '9', true],
      ['48-21○30', '<', true],
      ['4分米○39厘米', '=', false],
      ['180□30=210', '+', true],
    ]);
  });

  it('marks printed column sums by the number under the rule', async () => {
    const sheet = new Worksheet(['      312\t      487', '×       5\t+      96', '[1560]\t  [573]'], { rowEms: 1.45 });
    for (const left of [1.4 * EM_PX, 12.4 * EM_PX])
      sheet.press.line(path(left, 3.9 * EM_PX, left + 3.4 * EM_PX, 3.9 * EM_PX));
    expect(summary(await grade(sheet))).toEqual([
      ['312×5=', '1560', true],
      ['487+96=', '573', false],
    ]);
  });

  it('takes the result of the pupil’s own column work when nothing is written beside the sum', async () => {
    const sheet = new Worksheet(['246+379', '[  246]', '[+379]', '[  625]'], { rowEms: 1.5 });
    sheet.pupil.draw(path(1.5 * EM_PX, 5.5 * EM_PX, 5.4 * EM_PX, 5.5 * EM_PX));
    expect(summary(await grade(sheet))).toEqual([['246+379', '625', true]]);
  });

  it('marks working by its last line, and names the first wrong one', async () => {
    const items = await grade(new Worksheet(['36+24÷4\t3x+5=26', '[=60÷4]\t[3x=21]', '[=15]\t[x=7]'], { rowEms: 1.7 }));
    expect(summary(items)).toEqual([
      ['36+24÷4', '15', false],
      ['3x+5=26', 'x=7', true],
    ]);
    expect(items[0].explanation).toContain('line 1');
  });

  it('marks an exercise book, where the questions are handwritten too', async () => {
    expect(await marks(['[25×4=100]\t[63÷9=8]', '', '[18+2×6]', '[=18+12]', '[=30]'], { rowEms: 1.7 })).toEqual([
      ['25×4=', '100', true],
      ['63÷9=', '8', false],
      ['18+2×6=', '30', true],
    ]);
  });

  it('reads choices, true or false and word problems, and marks those that calculation decides', async () => {
    const items = await grade(
      new Worksheet([
        '1. 比47多26的数是( [B] )。',
        'A. 21        B. 73        C. 63',
        '2. 正方形有四条对称轴。( [√] )',
        '3. 每盒有8支笔，5盒一共有多少支？',
        '[8×5=40]',
        '4. 25×8=( [C] )',
        'A. 100        B. 200        C. 400',
      ]),
    );
    expect(items.map(({ label, detected, correct, unscored }) => [label, detected, unscored ?? correct])).toEqual([
      ['1', 'B', true],
      ['2', '√', 'needs-checking'],
      ['3', '8×5=40', 'needs-checking'],
      ['4', 'C', false],
    ]);
  });

  it('numbers the parts of a question and applies its instruction to each', async () => {
    const items = await grade(new Worksheet(['4. 得数保留两位小数。', '(1) 10÷7=[1.43]\t(2) 2÷3=[0.66]']));
    expect(items.map(({ label, expected, correct }) => [label, expected, correct])).toEqual([
      ['4(1)', '1.43', true],
      ['4(2)', '0.67', false],
    ]);
  });

  it('marks the correction and not what was crossed out, and never guesses at a blot', async () => {
    expect(await marks(['17+25=[~32~42]\t9×8=[~72~]', '6×7='])).toEqual([
      ['17+25=', '42', true],
      ['9×8=', '', 'not-recognised'],
      ['6×7=', '', 'not-answered'],
    ]);
  });

  it('takes neither a teacher’s tick nor a teacher’s correction for the answer', async () => {
    expect(await marks(['54-28=[36]«26»\t14×3=[42]«✓»', '9+6=«15»'])).toEqual([
      ['54-28=', '36', false],
      ['14×3=', '42', true],
      ['9+6=', '', 'not-answered'],
    ]);
  });

  it('gives the same marks when ink has gone into the wrong layer', async () => {
    const sheet = new Worksheet(['920+35=[955]\t64-17=[53]']);
    sheet.misfile('handwriting', { left: 0, top: 0, right: 2 * EM_PX, bottom: 3 * EM_PX });
    sheet.misfile('print', { left: 12 * EM_PX, top: 0, right: 20 * EM_PX, bottom: 3 * EM_PX });
    expect(summary(await grade(sheet))).toEqual([
      ['920+35=', '955', true],
      ['64-17=', '53', false],
    ]);
  });

  it('does not score a printed example as the pupil’s answer', async () => {
    expect(await marks(['20+30=50\t40+30=[70]'])).toEqual([['40+30=', '70', true]]);
  });

  it('follows lines that tilt and curl', async () => {
    const sheet = new Worksheet(['26+7=[33]\t90-8=[82]\t6×9=[56]', '45÷5=[9]\t38+4=[42]\t70-6=[64]'], {
      columnEms: 7.4,
    });
    const items = await gradePage(await readLayout(curled(await sheet.layers()), readers), readers, options);
    expect(items.map(({ question, detected }) => question + detected)).toEqual([
      '26+7=33',
      '90-8=82',
      '6×9=56',
      '45÷5=9',
      '38+4=42',
      '70-6=64',
    ]);
  });

  it('reads what was written, whatever the right answer is', async () => {
    const number = fc.integer({ min: 2, max: 499 });
    const property = fc.asyncProperty(number, number, fc.constantFrom(0, 1, -1, 10), async (a, b, error) => {
      const [item] = await grade(new Worksheet([`${a}+${b}=[${a + b + error}]`], { widthEms: 11 }));
      expect(markedItemSchema.parse(item)).toMatchObject({ detected: String(a + b + error), correct: error === 0 });
    });
    await fc.assert(property, { seed: 7, numRuns: 20 });
  });

  it('finds nothing on an empty page', async () => {
    expect(await grade(new Worksheet(['']))).toEqual([]);
  });

  it('stops when its job is cancelled', async () => {
    const layers = await new Worksheet(['3+4=[7]']).layers();
    await expect(readLayout(layers, readers, AbortSignal.abort())).rejects.toThrow(/abort/i);
  });
});

describe('the layout of a page', () => {
  it('spells fractions and each kind of blank, and leaves the handwriting out', async () => {
    const layout = await layoutOf(
      new Worksheet(['一根绳子的{3|4}是( [6] )米，还剩____米。', '12○[>]□'], { rowEms: 3 }),
    );
    expect(textOf(layout).replace(',', '，')).toBe('一根绳子的$\\frac{3}{4}$是( )米，还剩____米。\n12○□');
  });

  it('reads a two-column paper down one column and then the other', async () => {
    const words = '学校图书馆今年新买来许多故事书和科技书';
    const rows = [1, 2].map((row) => `${row}. ${words}\t${row + 2}. ${words}`);
    const { lines } = await layoutOf(new Worksheet(rows, { columnEms: 24, widthEms: 48 }));
    expect(lines.map(({ text }) => text[0])).toEqual(['1', '2', '3', '4']);
  });

  it('proposes a box for each question and for each sum of a drill, and knows which the teacher crossed', async () => {
    const sheet = new Worksheet([
      '1. 一年有( [12] )个月。«✓»',
      '2. 一周有( [5] )天。«✗»',
      '3. 直接写出得数。',
      '8×7=[54]«✗»\t9+6=[15]«✓»',
    ]);
    const layout = await layoutOf(sheet);
    const questions = proposeQuestions(layout);
    expect(questions.map(({ crossed }) => crossed)).toEqual([false, true, true, false]);
    const answerTo = await readAnswers(layout, readers);
    expect(questions.map(({ tokens }) => answerTo(tokens))).toEqual(['12', '5', '54', '15']);
  });

  it('keeps the answers of a close-set drill apart', async () => {
    const layout = await layoutOf(new Worksheet(['21-6=[15]', '74-6=[68]', '43-6=[37]'], { rowEms: 1.15 }));
    const answerTo = await readAnswers(layout, readers);
    expect(proposeQuestions(layout).map(({ tokens }) => answerTo(tokens))).toEqual(['15', '68', '37']);
  });

  it('does not take a ring as small as a digit for a 0', async () => {
    const sheet = new Worksheet(['2+5    8']);
    sheet.press.line(arc([3.56 * EM_PX, 1.87 * EM_PX], 0.33 * EM_PX));
    expect(textOf(await layoutOf(sheet))).toBe('2+5○8');
  });

  it('gives all the working in a box as the answer, without the teacher’s marks', async () => {
    const layout = await layoutOf(new Worksheet(['计算：36+24÷4', '[=60÷4]', '[=15]«✗»'], { rowEms: 1.7 }));
    const answerTo = await readAnswers(layout, readers);
    expect(answerTo(layout.lines.flatMap((line) => line.tokens))).toBe('=60÷4\n=15');
  });
});

describe('a photo, through the whole pipeline', async () => {
  const vision = await createVision({ models: BUNDLED_OCR_MODELS, threads: 1 });

  it.each([
    ['sum-worksheet', { seed: 1 }],
    ['sum-worksheet', { seed: 2, onDesk: true }],
    ['equation', { seed: 1 }],
  ])('marks every item of %s %o as its maker did', async (name, look) => {
    const { jpeg, questions, width, height, ...sample } = await renderSample(name, look);
    const crop = { corners: sample.corners.map(([x, y]) => ({ x: x / width, y: y / height })), rotation: 0, boxes: [] };
    const { items } = await vision.gradeHomework(
      { photo: jpeg, crop, language: 'zh', grade: null },
      new AbortController().signal,
    );
    expect(items.map(({ detected, expected, correct }) => [detected, expected, correct])).toEqual(
      questions.map(({ answer, expected, correct }) => [answer, expected, correct]),
    );
  });
});
