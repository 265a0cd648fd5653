import { markedItemSchema } from '@notebook/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxedExcerpt, proposedExcerpts } from '../src/use/excerpts.ts';
import { marksOf } from '../src/use/marks.ts';
import { at, EM, flatPage, mark, treeOf, typed, written } from './support/typed-page.ts';

const oneOf = (choices) => fc.constantFrom(...choices.split('|'));
const some = (thing, maxLength) => fc.array(thing, { maxLength, size: 'max' });

const PROSE = '果园里的苹果树比梨树多一些而桃树比梨树少一些';
const PASSAGE = [PROSE, PROSE, PROSE];
const size = { width: 160 * EM, height: 80 * EM };

const label = oneOf('||||||一、|二、|(一)|(二)|1.|2.|3.|4.|5|12.|( )2.|(1)|(2)|(3)|①|②|A.|B.');
const words = oneOf(
  '( )|____|__2__|□|○|。|？|：| |=|+|36|+27|×12|3+4=|8÷0=|1.5×2≈|2x+1=7|5+5=10|图1|第2题图|填空题|姓名：|计算。|' +
    `如图，一共有多少本？|${PROSE}`,
);
const text = some(fc.oneof(words, words, label), 3).map((pieces) => pieces.join(''));
const line = fc.tuple(oneOf('|| |   '), label, text).map((pieces) => pieces.join(''));
const row = fc.oneof(
  line,
  some(line, 3).map((lines) => lines.join('\t')),
  fc.tuple(oneOf('1.#\t2.#|(1)#\t(2)#|①#\t②#|A.#\tB.#'), words).map(([pair, each]) => pair.replaceAll('#', each)),
);
const rect = fc
  .tuple(fc.oneof(fc.nat(30), fc.nat(110)), fc.nat(14), fc.nat(8), fc.nat(1))
  .map(([column, down, width, rows]) => at(column, down, width + 1, rows + 1));
const writing = fc.tuple(oneOf('7|=7|x=3|3+4=7|2x=6|1.3+4=|-2|A|√|×|'), rect).map((each) => written(...each));
const marking = fc.tuple(oneOf('tick|cross|loop'), rect).map((each) => mark(...each));
const page = fc.record({
  left: some(row, 14),
  right: fc.oneof(fc.constant([]), some(row, 14)),
  filled: some(fc.tuple(fc.nat(9), writing), 6),
  pupil: some(writing, 12),
  marker: some(writing, 4),
  marks: some(marking, 4),
  figures: some(rect, 3),
  tables: some(rect, 1),
});

/** Prose on both sides makes two columns of `left` and `right`. */
function oddTree({ left, right = [], filled = [], pupil = [], ...found }) {
  const lines = right[0] ? [...typed([...PASSAGE, ...left]), ...typed([...right, ...PASSAGE], 80)] : typed(left);
  const spaces = lines.flatMap(({ tokens }) => tokens.filter(({ shape }) => shape));
  const inSpaces = filled.flatMap(([index, each]) => {
    const space = spaces[index];
    return space ? { ...written(each.readings[0].text, space), space } : [];
  });
  return treeOf(lines, { ...found, size, pupil: [...pupil, ...inSpaces] });
}

const isReal = ({ left, top, right, bottom }) =>
  Number.isFinite(left + top + right + bottom) && left < right && top < bottom;
const OPTIONS = {
  flat: flatPage(),
  textHeightPx: EM,
  language: 'zh',
  classify: () => ({ subject: 'math', difficulty: 2 }),
};

function check(contents, box = at(0, 0, 20, 9)) {
  const tree = oddTree(contents);
  for (const { rects, passage } of [...proposedExcerpts(tree), boxedExcerpt(tree, box)]) {
    expect(rects.findLastIndex(({ role }) => role === 'stem')).toBe(0);
    expect([...rects, ...(passage?.rects ?? [])].filter((each) => !isReal(each))).toEqual([]);
  }
  for (const item of marksOf(tree, OPTIONS).values()) markedItemSchema.parse(item);
}

test('any jumble of print, writing and marks gives questions that can be cut out and items that can be stored', () => {
  fc.assert(fc.property(page, rect, check), { seed: 1, numRuns: 150 });
});

test('a sum beside a heading that is only a number is a question', () => {
  expect(proposedExcerpts(oddTree({ left: ['二、\t3+4='] })).map(({ text }) => text)).toEqual(['3+4=']);
});

test('a question that shares the last row of a column may have its parts in the next', () => {
  const tree = oddTree({ left: ['1.填空。\t2.计算。'], right: ['(1)3+4=\t(2)5+6='] });
  expect(
    proposedExcerpts(tree)
      .at(-1)
      .parts.map(({ text }) => text),
  ).toEqual(['3+4=', '5+6=']);
});

test('a sum can be cut out when its heading shares the last row of the column before', () => {
  check({ left: ['一、\t二、计算。'], right: ['3+4=', '1.填空。', '2.计算。'] });
});
