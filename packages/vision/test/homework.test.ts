import { markedItemSchema, WHOLE_FRAME } from '@notebook/domain';
import { renderSample } from '@notebook/training/samples';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { path } from '../../../training/synth/geometry.ts';
import { BUNDLED_OCR_MODELS } from '../dev/index.ts';
import { decodePhoto } from '../src/flatten/decode.ts';
import { createOcr } from '../src/read/ocr/index.ts';
import { openMathsReader } from '../src/read/print/maths-reader.ts';
import { openSymbolReader } from '../src/read/writing/symbol-reader.ts';
import { readPage } from '../src/read-page.ts';
import { openSeparator } from '../src/segment/separate.ts';
import { marksOf } from '../src/use/marks.ts';
import { createVision } from '../src/vision.ts';
import { EM_PX, Worksheet } from './support/worksheet.ts';

const vision = await createVision({ models: BUNDLED_OCR_MODELS, threads: 1 });

const NEVER = new AbortController().signal;
const jobOf = (photo, corners = WHOLE_FRAME) => ({
  photo,
  crop: { corners, rotation: 0, boxes: [] },
  language: 'en',
  grade: null,
});
const gradePhoto = async (photo, corners) => (await vision.gradeHomework(jobOf(photo, corners), NEVER)).items;

/** Bends a page as an open book does, and tilts it. */
async function curled(photo) {
  const { data, info } = await sharp(photo).raw().toBuffer({ resolveWithObject: true });
  const rowBytes = info.width * info.channels;
  const bent = data.map((_, at) => {
    const x = Math.floor((at % rowBytes) / info.channels);
    const drop = Math.round(0.03 * x + 16 * Math.sin((4 * x) / info.width)) - 20;
    return data[at - drop * rowBytes] ?? data[at];
  });
  return sharp(bent, { raw: info }).jpeg().toBuffer();
}

function moveInk(from, to, isMoved) {
  for (const [at, grey] of from.data.entries()) {
    if (isMoved((at % from.width) / from.width)) [from.data[at], to.data[at]] = [255, Math.min(grey, to.data[at])];
  }
}

const grade = async (sheet) => gradePhoto(await sheet.photo());
const summary = (items) =>
  items.map(({ question, detected, correct, unscored }) => [question, detected, unscored ?? correct]);
const marks = async (rows, shape) => summary(await grade(new Worksheet(rows, shape)));

describe('grading a photo', () => {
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
      ['$\\frac{1}{5}+\\frac{2}{5}=$', '3/5', true],
      ['$2-\\frac{1}{3}=$', '1 2/3', true],
      ['$\\frac{1}{2}+\\frac{1}{4}=$', '2/6', false],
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

  it('finds the answer in the brackets of a sum or a sentence that was copied by hand', async () => {
    const [sum, sentence] = await marks(['[25×(4)=100]', '', '[三角形有(3)条边。]'], { rowEms: 1.7 });
    expect(sum).toEqual(['25×( )=100', '4', true]);
    expect(sentence[0]).toContain('有( )条');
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

  it('does not score a printed example as the pupil’s answer', async () => {
    expect(await marks(['20+30=50\t40+30=[70]'])).toEqual([['40+30=', '70', true]]);
  });

  it('keeps the answers of a close-set drill apart', async () => {
    const items = await grade(new Worksheet(['21-6=[15]', '74-6=[68]', '43-6=[37]'], { rowEms: 1.15 }));
    expect(items.map(({ detected }) => detected)).toEqual(['15', '68', '37']);
  });

  it('reads what was written, whatever the right answer is', async () => {
    const number = fc.integer({ min: 2, max: 499 });
    const sums = fc.sample(fc.tuple(number, number, fc.constantFrom(0, 1, -1, 10)), { seed: 7, numRuns: 20 });
    const rows = sums.map(([a, b, error]) => `${a}+${b}=[${a + b + error}]`);
    const items = await grade(new Worksheet(rows, { widthEms: 11, rowEms: 1.8 }));
    expect(summary(items.map((item) => markedItemSchema.parse(item)))).toEqual(
      sums.map(([a, b, error]) => [`${a}+${b}=`, String(a + b + error), error === 0]),
    );
  });

  it('follows lines that tilt and curl', async () => {
    const sheet = new Worksheet(['26+7=[33]\t90-8=[82]\t6×9=[56]', '45÷5=[9]\t38+4=[42]\t70-6=[64]'], {
      columnEms: 7.4,
    });
    const items = await gradePhoto(await curled(await sheet.photo()));
    expect(items.map(({ question, detected }) => question + detected).join(' ')).toBe(
      '26+7=33 90-8=82 6×9=56 45÷5=9 38+4=42 70-6=64',
    );
  });

  it('gives the same marks when ink has gone into the wrong layer', async () => {
    const [split, ocr, maths, symbols] = await Promise.all([
      openSeparator(1),
      createOcr(BUNDLED_OCR_MODELS, 1),
      openMathsReader(1),
      openSymbolReader(1),
    ]);
    const separate = async (...page) => {
      const { layers, maps } = await split(...page);
      moveInk(layers.print, layers.pupil, (across) => across < 2 / 24);
      moveInk(layers.pupil, layers.print, (across) => across > 1 / 2);
      return { layers, maps };
    };
    const { pixels } = await decodePhoto(await new Worksheet(['920+35=[955]\t64-17=[53]']).photo());
    const { tree, flat, layers } = await readPage(
      { photo: pixels, quad: WHOLE_FRAME },
      { separate, ocr, maths, symbols },
      NEVER,
    );
    const options = { flat, textHeightPx: layers.textHeightPx, language: 'en', classify: () => ({}) };
    expect(summary([...marksOf(tree, options).values()])).toEqual([
      ['920+35=', '955', true],
      ['64-17=', '53', false],
    ]);
  });

  it('refuses an empty page', async () => {
    await expect(grade(new Worksheet(['']))).rejects.toThrow(/no print or writing/);
  });

  it('stops when its job is cancelled midway', async () => {
    const control = new AbortController();
    const onStage = (stage) => stage === 'reading' && control.abort();
    const job = { ...jobOf(await new Worksheet(['3+4=[7]'], { widthEms: 8 }).photo()), onStage };
    await expect(vision.gradeHomework(job, control.signal)).rejects.toThrow(/abort/i);
  });

  const RIGHT = ['47+50=[97]\t784÷28=[28]', '1角=([10])分\t200×30=[6000]'];

  it('never turns a tick into a cross when the photo is shifted, scaled or compressed', async () => {
    const photo = await new Worksheet(RIGHT).photo();
    const between = (min, max) => fc.integer({ min, max });
    const property = fc.asyncProperty(
      between(0, 9),
      between(400, 1400),
      between(25, 90),
      async (shift, width, quality) => {
        const margins = { left: shift, top: 9 - shift, extendWith: 'copy' };
        const items = await gradePhoto(await sharp(photo).resize(width).extend(margins).jpeg({ quality }).toBuffer());
        expect(items.map(({ correct }) => correct)).toContain(true);
        expect(items.map(({ correct }) => correct)).not.toContain(false);
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 6 });
  });

  it('does not take the dots of dot-grid paper for ink', async () => {
    const sheet = new Worksheet(RIGHT);
    for (let y = 5; y < sheet.height; y += 21) {
      for (let x = 5; x < sheet.width; x += 21) sheet.pencil.segment([x, y], [x, y], 1.3, 0.7);
    }
    expect((await grade(sheet)).map(({ correct }) => correct)).toEqual([true, true, true, true]);
  });

  it.each([
    ['sum-worksheet', { seed: 1 }],
    ['sum-worksheet', { seed: 2, onDesk: true }],
    ['equation', { seed: 1 }],
  ])('marks every item of %s %o as its maker did', async (name, look) => {
    const { jpeg, questions, width, height, corners } = await renderSample(name, look);
    const items = await gradePhoto(
      jpeg,
      corners.map(([x, y]) => ({ x: x / width, y: y / height })),
    );
    expect(items.map(({ detected, expected, correct }) => [detected, expected, correct])).toEqual(
      questions.map(({ answer, expected, correct }) => [answer, expected, correct]),
    );
  });
});
