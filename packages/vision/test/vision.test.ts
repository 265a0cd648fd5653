import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { boxSchema, rotateBox, WHOLE_FRAME } from '@notebook/domain';
import { renderSample } from '@notebook/training/samples';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { BUNDLED_OCR_MODELS } from '../dev/index.ts';
import { runScan } from '../dev/scan/command.ts';
import { createVision } from '../src/index.ts';
import { scannedPdf } from './support/pdfs.ts';

const vision = await createVision({ models: BUNDLED_OCR_MODELS, threads: 1 });
const { signal } = new AbortController();
const equation = await renderSample('equation');

const jobOf = (photo, crop) => ({
  photo,
  language: 'zh',
  grade: null,
  crop: { corners: WHOLE_FRAME, rotation: 0, boxes: [], ...crop },
});
const boxesOf = ({ questions, width, height }) =>
  questions.map(({ box }, at) => ({
    id: `box-${at}`,
    box: { x: box.x / width, y: box.y / height, width: box.width / width, height: box.height / height },
  }));
const tight = (text) => text.replace(/\s/g, '');

test('a photo of one wrong equation gives one preselected question, solved', async () => {
  const stages = [];
  const { questions } = await vision.readMistakes(
    { ...jobOf(equation.jpeg), onStage: (stage) => stages.push(stage) },
    signal,
  );
  expect(questions).toMatchObject([{ boxId: null, preselected: true }]);
  const [{ content, pictures }] = questions;
  expect(tight(content.text)).toBe('解方程2x+3=11');
  expect(content).toMatchObject({
    subject: 'math',
    myAnswer: 'x=7',
    correctAnswer: 'x=4',
    answerSource: 'calculation',
  });
  expect(content.explanation).toContain('2x=8');
  for (const jpeg of [pictures.original, pictures.blank])
    expect(await sharp(jpeg).metadata()).toMatchObject(pictures.size);
  expect(stages).toEqual(['flattening', 'erasing', 'reading', 'marking']);
});

test('three boxes on a page that lies on a desk give three questions', async () => {
  const sample = await renderSample('three-questions', { onDesk: true });
  const corners = sample.corners.map(([x, y]) => ({ x: x / sample.width, y: y / sample.height }));
  const { questions } = await vision.readMistakes(jobOf(sample.jpeg, { corners, boxes: boxesOf(sample) }), signal);
  expect(questions.map(({ boxId, content }) => [boxId, content.correctAnswer])).toEqual(
    sample.questions.map(({ expected }, at) => [`box-${at}`, expected]),
  );
  for (const { box } of questions) boxSchema.parse(box);
});

test.each([90, 180, 270])('a photo turned by %i° is set upright, and its box with it', async (rotation) => {
  const boxes = boxesOf(equation).map(({ id, box }) => ({ id, box: rotateBox(box, rotation) }));
  const photo = await sharp(equation.jpeg).rotate(rotation).toBuffer();
  const { pictures, questions } = await vision.readMistakes(jobOf(photo, { boxes }), signal);
  expect(pictures.size.width).toBeGreaterThan(pictures.size.height);
  expect(questions[0].content.correctAnswer).toBe('x=4');
  expect(questions[0].box.y).toBeCloseTo(boxesOf(equation)[0].box.y, 1);
});

test('a two-page spread is restored with its title, subject and gutter', async () => {
  const { jpeg, title } = await renderSample('spread');
  expect(await vision.restorePage(jobOf(jpeg), signal)).toMatchObject({
    title,
    subject: 'math',
    gutter: expect.closeTo(0.5, 1),
  });
});

describe('a marked test with no box drawn', async () => {
  const paper = await renderSample('paper-page-1');
  const { questions, title } = await vision.readMistakes(jobOf(paper.jpeg), signal);

  test('gives each question whole, and preselects those that were marked wrong', () => {
    const words = (text) => text.replace(/[\s.,，。]/g, '');
    expect(title).toBe(paper.title);
    expect(questions.map(({ content, preselected }) => [words(content.text), content.subject, preselected])).toEqual(
      paper.questions.map(({ text, answer, expected }) => [words(text), 'math', answer !== expected]),
    );
  });

  test('gives the same questions and answers as Homework mode', async () => {
    const { items } = await vision.gradeHomework(jobOf(paper.jpeg), signal);
    expect(items.filter(({ detected }) => detected).length).toBeGreaterThan(4);
    expect(questions.map(({ content }) => [tight(content.text), content.myAnswer, content.correctAnswer])).toEqual(
      items.map(({ question, detected, expected }) => [expect.stringContaining(tight(question)), detected, expected]),
    );
  });
});

test('a photo with nothing on it is refused by name', async () => {
  const photo = await sharp({ create: { width: 300, height: 200, channels: 3, background: '#ddd' } })
    .jpeg()
    .toBuffer();
  await expect(vision.readMistakes(jobOf(photo), signal)).rejects.toMatchObject({ failure: 'nothing-readable' });
  expect(await vision.restorePage(jobOf(photo), signal), 'a paper may have an empty page').toMatchObject({ title: '' });
});

test('all the text of a photo on its side is read, printed or written', async () => {
  const sideways = await sharp(equation.jpeg).rotate(90).toBuffer();
  expect(tight(await vision.readText(sideways, signal))).toMatch(/^解方程2x\+3=11.=7/);
});

test('work stops when its signal is aborted', async () => {
  const job = new AbortController();
  const onStage = (stage) => stage === 'erasing' && job.abort(new Error('time is up'));
  await expect(vision.gradeHomework({ ...jobOf(equation.jpeg), onStage }, job.signal)).rejects.toThrow('time is up');
});

describe('the scan command', () => {
  async function scan(args, photos = {}) {
    const folder = await mkdtemp(join(tmpdir(), 'scan-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    for (const [name, bytes] of Object.entries(photos)) if (bytes) await writeFile(join(folder, name), bytes);
    const [out, lines] = [join(folder, 'out'), []];
    const say = (line) => lines.push(line);
    const files = Object.keys(photos).map((name) => join(folder, name));
    const status = await runScan([...args, '--out', out, ...files], {
      openVision: async () => vision,
      tutor: null,
      print: say,
      report: say,
    });
    return {
      status,
      out,
      said: lines.join('\n'),
      json: async (name) => JSON.parse(await readFile(join(out, name), 'utf8')),
    };
  }

  test('goes on past files that it cannot use, and says why', async () => {
    const sideways = await sharp(equation.jpeg).rotate(90).toBuffer();
    const { status, out, said } = await scan(['paper'], {
      'gone.jpg': null,
      'notes.jpg': 'text',
      'a.jpg': sideways,
      'a.png': sideways,
    });
    expect(status).toBe(1);
    expect(said).toMatch(/no such file.*not a JPEG.*\[3\/4\].* ms.*would overwrite.*3 of 4 files failed/s);
    expect((await readdir(out)).sort()).toEqual(['a.blank.jpg', 'a.json']);
    expect(await sharp(join(out, 'a.blank.jpg')).metadata()).toMatchObject({
      width: equation.height,
      height: equation.width,
    });
  });

  test('finds a worksheet on a desk and grades it', async () => {
    const { jpeg, corners } = await renderSample('sum-worksheet', { onDesk: true });
    const found = await (await scan(['corners'], { 'a.jpg': jpeg })).json('a.json');
    for (const [at, [x, y]] of corners.entries())
      expect(Math.hypot(x - found.corners[at][0], y - found.corners[at][1])).toBeLessThan(15);
    const { items, total } = await (await scan(['homework'], { 'a.jpg': jpeg })).json('a.json');
    expect(items).toHaveLength(10);
    expect(total).toBe(items.filter((item) => item.correct !== null).length);
  });

  test("places a page's questions and their figures on the photo", async () => {
    const { jpeg, width, height, questions } = await renderSample('geometry', { onDesk: true });
    const [found, ...others] = (await (await scan(['questions'], { 'a.jpg': jpeg })).json('a.json')).questions;
    expect([found.text, others]).toEqual([expect.stringMatching(/^如图.*面积/), []]);
    const [[box], drawn] = [found.boxes, questions[0].box];
    expect(box.x).toBeCloseTo(drawn.x / width, 1);
    expect(box.y + box.height).toBeGreaterThan((drawn.y + 0.9 * drawn.height) / height);
  });

  test('takes each page of a PDF, and names a damaged one', async () => {
    const pdf = await scannedPdf([equation.jpeg, equation.jpeg]);
    const { said, json } = await scan(['mistake'], { 'a.pdf': pdf, 'b.pdf': pdf.subarray(0, 99) });
    expect(await json('a-2.json')).toMatchObject({ correctAnswer: 'x=4' });
    expect(said).toMatch(/b\.pdf failed: .*damaged/);
  });

  test.each([
    [['--help'], 0, /paper.*mistake.*homework.*corners/s],
    [['erase'], 2, /MODE must be one of/],
    [['paper'], 2, /at least one photo/],
    [['paper', '--threads', '0', 'a.jpg'], 2, /--threads must be/],
    [['paper', '--fast'], 2, /--fast.*Usage/s],
  ])('answers %j with status %i', async (args, status, message) => {
    expect(await scan(args)).toMatchObject({ status, said: expect.stringMatching(message) });
  });
});
