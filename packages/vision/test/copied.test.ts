import { describe, expect, test } from 'vitest';
import { centredIn } from '../src/image/rects.ts';
import { inkToKeep } from '../src/use/blank.ts';
import { at, EM, questionsOf, regionsOf, treeOf, written } from './support/typed-page.ts';

/** A page of an exercise book, with one stroke for each character. `_…_` is underlined. */
function copied(rows) {
  const pupilStrays = [];
  const pupil = rows.map((markup, row) => {
    const text = markup.replaceAll('_', '');
    const blobs = [...text].map((each, across) => ({ ...at(3 + across, row), text: each }));
    const symbols = blobs.map((blob) => ({ text: blob.text, x: blob.left + EM / 2 }));
    const rule = at(3 + markup.indexOf('_'), row, markup.split('_')[1]?.length);
    if (markup.includes('_')) pupilStrays.push({ ...rule, top: rule.bottom, bottom: rule.bottom + 2 });
    const words = /\p{Script=Han}/u.test(text) ? { text, probability: 1 } : null;
    return { ...written(text, at(3, row, text.length)), blobs, symbols, characters: symbols, words };
  });
  const tree = treeOf([], { pupil, pupilStrays });
  const rects = inkToKeep(tree, { ...regionsOf(pupil), pupilStrays });
  const isKept = (blob) => rects.some((rect) => centredIn(rect, [blob]).length > 0);
  const kept = pupil.map(({ blobs }) => blobs.map((blob) => (isKept(blob) ? blob.text : '')).join(''));
  return { kept: kept.filter(Boolean), questions: questionsOf(tree).map(({ text }) => text) };
}

describe('a word problem that was copied by hand', () => {
  const [desks, boat] = [['4.一张桌子550元，一把椅子180元。', '两套多少钱？'], '5.船每小时行27千米，8小时行多远？'];

  test('stays, and its working and conclusion go', () => {
    const rows = [...desks, '550+180=730', '答：一套桌椅', '要730元。', boat, '27×8=216', '答：216千米', '6.客车3小时'];
    expect(copied(rows)).toEqual({ kept: [...desks, boat, '6.客车3小时'], questions: [desks.join(''), boat] });
  });

  test('loses working that has no conclusion', () => {
    const { kept } = copied([...desks, '550+180=730', '730+730', '=1460', boat, '27×8=216(千米)']);
    expect(kept).toEqual([...desks, boat]);
  });

  test('does not take the next sum for its working', () => {
    expect(copied([boat, '125×8=1000']).kept).toEqual([boat, '125×8=']);
  });
});

describe('a sentence or sum that was copied by hand', () => {
  test.each([
    ['这个数写作（500080003），', '这个数写作（），'],
    ['三角形有(3)条边，内角和是(180°)。', '三角形有()条边，内角和是()。'],
    ['305读作(三百零五)', '305读作()'],
    ['(2)可以分给(8)人(单位:个)', '(2)可以分给()人(单位:个)'],
    ['正方形有四条对称轴。(√)', '正方形有四条对称轴。()'],
    ['3米=(30)分米', '3米=()分米'],
    ['25×(4)=100', '25×()=100'],
    ['(7)+5=12', '()+5=12'],
    ['3×4(>)10', '3×4()10'],
    ['5个十和2个一是_52_。', '5个十和2个一是。'],
    ['若a=2，则a+3=5。', '若a=2，则a+3=。'],
    ['3米=30分米', '3米=分米'],
  ])('%s loses its answer', (row, kept) => {
    expect(copied([row]).kept).toEqual([kept]);
  });

  test.each([
    '(1)求下图的面积(单位:米)',
    '五(1)班有45人，如图(2)。',
    '正确的有(1)对顶角相等(2)同位角相等',
    '其中正确的是(填序号)',
    '长是(a+3)米，宽是(-2)×b米',
    '鲁迅(1881)写了什么？(5分)',
    '长是_25_米，周长是多少？',
    '_长是25米_，宽是8米。',
    '已知x=3',
    '若a=2，则a+3=5。()',
  ])('%s stays whole', (row) => {
    expect(copied([row]).kept).toEqual([row.replaceAll('_', '')]);
  });

  test('is one question over several lines, up to the next number', () => {
    const { questions } = copied(['1.亿位是5，其余是0，', '写作(500000000)', '2.最大的数是(B)', 'A.三 B.四']);
    expect(questions).toEqual(['1.亿位是5,其余是0,写作( )', '2.最大的数是( )A.三B.四']);
  });
});
