import { expect, it } from 'vitest';
import { bodyOf, labelAt, stemOf } from '../src/index.ts';

it.each([
  ['一、', 'section', 1, '一'],
  ['十二．', 'section', 12, '十二'],
  ['Ⅱ. ', 'section', 2, 'Ⅱ'],
  ['IV.', 'section', 4, 'IV'],
  ['第二部分 ', 'section', 2, '二'],
  ['Part B: ', 'section', 2, 'B'],
  ['（一）', 'subsection', 1, '一'],
  [' 3. ', 'question', 3, '3'],
  ['３、', 'question', 3, '3'],
  ['03.', 'question', 3, '3'],
  ['第3题', 'question', 3, '3'],
  ['例2 ', 'question', 2, '2'],
  ['（2）', 'part', 2, '2'],
  ['2) ', 'part', 2, '2'],
  ['②', 'part', 2, '②'],
  ['⑵', 'part', 2, '⑵'],
  ['(Ⅱ)', 'part', 2, 'Ⅱ'],
  ['C．', 'option', 3, 'C'],
])('reads %j as the label of a %s', (written, level, value, text) => {
  expect(labelAt(`${written}填空`)).toEqual({ level, value, text, length: written.length, isSure: true });
});

it.each(['36+27=', '0.5×4=', '一个数', 'Apples are red.', '2024年', '(  )+3=5', '7...2'])(
  'finds no label in %j',
  (text) => expect(labelAt(text)).toBeNull(),
);

it.each(['1.5+2=', '4、6和9的最小公倍数是( )', '一、二年级共有120人。', '(2)×3=', '2、4、6、( )'])(
  'keeps what only may be the number of %j',
  (text) => {
    expect(labelAt(text)?.isSure).toBe(false);
    expect([bodyOf(text), stemOf(text), stemOf(`5. ${text}`)]).toEqual([text, text, text]);
  },
);
