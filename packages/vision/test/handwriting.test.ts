import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { blobOf } from '../src/image/blobs.ts';
import { whitePaper } from '../src/image/raster.ts';
import { grow } from '../src/image/rects.ts';
import { SYMBOLS } from '../src/read/writing/alphabet.ts';
import * as forms from '../src/read/writing/forms.ts';
import { siftPrint } from '../src/read/writing/leaks.ts';
import { alone, unsplit } from '../src/read/writing/pictures.ts';
import { pool } from '../src/read/writing/pool.ts';
import { readPhrase } from '../src/read/writing/read-phrase.ts';
import { transcripts } from '../src/read/writing/symbol-reader.ts';
import { EM, typed } from './support/typed-page.ts';

/** One step for each entry: a symbol that is certain, or symbols with their probabilities. */
const track = (...steps) => ({
  count: steps.length,
  labels: SYMBOLS,
  probabilities: Float32Array.from(
    steps.flatMap((step) =>
      SYMBOLS.map((symbol) => (step === symbol ? 1 : typeof step === 'object' ? (step[symbol] ?? 0) : 0)),
    ),
  ),
});

describe('transcripts', () => {
  it('doubles a digit only across a gap', () => {
    expect(transcripts([track('1', '1', '', '1', '0', '0')])).toMatchObject([{ text: '110', probability: 1 }]);
  });

  it('adds up every way of reading the same digits', () => {
    const [best] = transcripts([track({ '': 0.6, 7: 0.4 }, { '': 0.6, 7: 0.4 })]);
    expect(best).toMatchObject({ text: '7', probability: expect.closeTo(0.64) });
  });

  it('gives each numerator and denominator to the nearest bar', () => {
    const tracks = [track('⁄', '', '+', '', '⁄'), track('1', '', '', '', '3'), track('2', '', '', '1', '0')];
    expect(transcripts(tracks)[0].text).toBe('{1|2}+{3|10}');
  });

  it('never claims more than certainty for its readings together', () => {
    const step = fc.double({ min: 0, max: 0.5, noNaN: true }).map((share) => ({ '': 0.5, 1: share, 7: 0.5 - share }));
    const property = fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      const total = transcripts([track(...steps)]).reduce((sum, { probability }) => sum + probability, 0);
      expect(total).toBeLessThan(1.0001);
    });
    fc.assert(property, { seed: 1 });
  });
});

const FORMS = { ...forms, option: forms.option(''), result: forms.result(''), working: forms.working('ax²') };

describe('forms', () => {
  it.each([
    ['number', '=0.25', '0.25'],
    ['bracketedNumber', '(48)', '48'],
    ['number', '=B05', '1305'],
    ['short', '(B)', 'B'],
    ['number', '1{2|3}', '1 2/3'],
    ['number', '7.……2', '7……2'],
    ['number', '15(字)', '15'],
    ['number', '=▓42', '42'],
    ['result', 'x=▓{17|24}', '17/24'],
    ['comparison', '7', '>'],
    ['operator', 'x', '×'],
    ['option', '(AC)', 'AC'],
    ['ringedOption', '2', '②'],
    ['working', '字:2×=8', '2x=8'],
    ['working', '=(a+1)²-2a', '=(a+1)²-2a'],
    ['short', '(T)', 'T'],
    ['working', '=3x4+1', '=3×4+1'],
  ])('takes a %s written %s as %s', (form, transcript, spelt) => {
    expect(FORMS[form](transcript)).toBe(spelt);
  });

  it.each([
    ['number', '▓'],
    ['number', '3▓5'],
    ['number', '05'],
    ['number', '(3'],
    ['number', '4字'],
    ['result', '=18+8'],
    ['result', '26'],
    ['comparison', '+'],
    ['working', '=(3+4×2'],
    ['working', '=3+÷2'],
    ['working', '804=320'],
    ['short', 'CA'],
    ['option', '(E)'],
  ])('refuses a %s written %s', (form, transcript) => {
    expect(FORMS[form](transcript)).toBeUndefined();
  });
});

describe('pooled looks', () => {
  const look = (seen) => ({
    weight: 1,
    transcripts: Object.entries(seen).map(([text, probability]) => ({ text, probability })),
  });

  it('agree across the print that only one of them saw', () => {
    expect(pool([look({ 97: 1 }), look({ '=97': 1 })], forms.number)).toMatchObject([{ text: '97', probability: 1 }]);
  });

  it('leave the reading open when each is sure of another', () => {
    const [first, second] = pool([look({ 9: 1 }), look({ '=97': 1 })], forms.number);
    expect([first.probability, second.probability]).toEqual([expect.closeTo(0.5), expect.closeTo(0.5)]);
  });
});

describe('the recogniser', () => {
  const source = whitePaper(16, 40);
  const pixels = Int32Array.from({ length: 30 }, (_, row) => (5 + row) * source.width + 8);
  const blob = blobOf(pixels, source);

  it.each([
    ['a doubtful result', ['=', { 1: 0.7, 7: 0.3 }], false, '7'],
    ['the doubtful foot of column work', [{ 1: 0.7, 7: 0.3 }], true, '7'],
    ['no row above the foot', [{ 1: 0.7, 7: 0.3 }], false, '1'],
    ['no step', ['=', '2', '+', { 1: 0.7, 7: 0.3 }], true, '=2+1'],
    ['nothing that was surely read', ['=', { 1: 0.99, 7: 0.01 }], true, '1'],
  ])('has a say on %s', async (_, steps, isFoot, text) => {
    const phrase = { ...blob, blobs: [blob], slope: 0 };
    const readers = {
      symbols: async () => [{ ...track(...steps), shapes: [] }],
      ocr: { steps: async () => track(...steps.slice(0, -1), '7') },
    };
    const { readings } = await readPhrase(phrase, { emPx: 30, onPage: alone(phrase), isFoot }, readers);
    expect(readings[0].text).toBe(text);
  });

  const vague = { 1: 0.4, 7: 0.3, k: 0.3 };
  it.each([
    ['what baffles the symbol reader in a space', [vague, '', vague], { shape: 'rule' }, 'like'],
    ['no such writing elsewhere', [vague, '', vague], undefined, undefined],
    ['no plain number in a space', ['1', '7'], { shape: 'rule' }, undefined],
  ])('reads as words %s', async (_, steps, place, text) => {
    const readers = {
      symbols: async () => [{ ...track(...steps), shapes: [] }],
      ocr: { recognise: async () => [...'like'].map((letter) => ({ text: letter, probability: 0.9 })) },
    };
    const { words } = await readPhrase({ ...blob, blobs: [blob], slope: 0, place }, { emPx: 30 }, readers);
    expect(words?.text).toBe(text);
  });
});

describe('the look at the unsplit page', () => {
  it.each([
    ['takes in a lone digit that passed for print', '0', true],
    ['stops at the next sum', '8+7=', false],
  ])('%s', (_, text, isTakenIn) => {
    const [line] = typed([text]);
    const [first] = line.tokens;
    const page = whitePaper(20 * EM, 5 * EM);
    const row = Math.round((first.top + first.bottom) / 2) * page.width;
    page.data.fill(0, row + first.left - EM, row + first.right);
    const blobs = [blobOf(Int32Array.of(row + first.left - EM), page)];
    const phrase = { ...first, left: first.left - EM, right: first.left - 4, blobs, slope: 0 };
    const { right } = unsplit(phrase, [], siftPrint([line], [], EM).tokens, page, EM);
    expect(right > first.left).toBe(isTakenIn);
  });
});

it('leaves a printed example its result, though a frame round it has its centre in a digit', () => {
  const [line] = typed(['10+6=16']);
  const frame = grow(line.tokens[3], 3 * EM, EM / 2);
  expect(siftPrint([line], [frame, ...line.tokens], EM).tokens).toEqual(line.tokens);
});
