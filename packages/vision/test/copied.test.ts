import { describe, expect, test } from 'vitest';
import { centredIn } from '../src/image/rects.ts';
import { inkToKeep } from '../src/use/blank.ts';
import { at, EM, questionsOf, regionsOf, treeOf, written } from './support/typed-page.ts';

/** A page of an exercise book, with one stroke for each character. */
function copied(rows) {
  const pupil = rows.flatMap((text, row) => {
    const blobs = [...text].map((each, across) => ({ ...at(3 + across, row), text: each }));
    const symbols = blobs.map((blob) => ({ text: blob.text, x: blob.left + EM / 2 }));
    const words = /\p{Script=Han}/u.test(text) ? { text, probability: 1 } : null;
    return text ? { ...written(text, at(3, row, text.length)), blobs, symbols, characters: symbols, words } : [];
  });
  const tree = treeOf([], { pupil });
  const rects = inkToKeep(tree, regionsOf(pupil));
  const isKept = (blob) => rects.some((rect) => centredIn(rect, [blob]).length > 0);
  const kept = pupil.map(({ blobs }) => blobs.map((blob) => (isKept(blob) ? blob.text : '')).join(''));
  const parts = questionsOf(tree).flatMap((question) => question.parts);
  return { kept: kept.filter(Boolean), questions: parts.map(({ text }) => text), parts };
}

describe('a word problem that was copied by hand', () => {
  const [desks, boat] = [['4.一张桌子550元，一把椅子180元。', '两套多少钱？'], '5.船每小时行27千米，8小时行多远？'];

  test('stays, and its working and conclusion go', () => {
    const rows = [...desks, '550+180=730', '答：一套桌椅', '要730元。', boat, '27×8=216', '答：216千米', '6.客车3小时'];
    expect(copied(rows)).toMatchObject({ kept: [...desks, boat, '6.客车3小时'], questions: [desks.join(''), boat] });
  });

  test('loses working that has no conclusion', () => {
    const { kept } = copied([...desks, '550+180=730', '730+730', '=1460', boat, '27×8=216(千米)']);
    expect(kept).toEqual([...desks, boat]);
  });

  test.each([
    ['has other numbers', [boat, '125×8=1000'], [boat, '125×8=']],
    ["shares only the problem's own number", [boat, '5×8=40'], [boat, '5×8=']],
    ['takes the same numbers again', [boat, '27×8=216', '27-8=19'], [boat, '27-8=']],
    ['stands well below', [boat, '', '', '', '27+8=35'], [boat, '27+8=']],
    ['has no result', ['3个5是多少？', '3+5', '3×5'], ['3个5是多少？', '3+5', '3×5']],
    ['is an option', ['哪个算式表示3个5？', '3+5=8'], ['哪个算式表示3个5？', '3+5=']],
  ])('does not take for its working a sum that %s', (_, rows, kept) => {
    expect(copied(rows).kept).toEqual(kept);
  });

  test.each([
    ['speaks of answering', ['1.竞赛共10题，', '答对一题得5分。', '全对得多少分？']],
    ['has equals signs', ['1.长方形中，', 'AB=10，BC=5，求面积。']],
  ])('keeps a line of its own that %s', (_, asked) => {
    expect(copied([...asked, '10×5=50', '答：50']).kept).toEqual(asked);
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
    ['-3的倒数是(-1/3)。', '-3的倒数是()。'],
    ['大于(-3)的负整数有(2)个。', '大于(-3)的负整数有()个。'],
    ['哪个数最大？(B)', '哪个数最大？()'],
    ['(-3)×(2)=-6', '(-3)×(2)='],
    ['8÷(2/3)=12', '8÷(2/3)='],
  ])('%s loses its answer', (row, kept) => {
    expect(copied([row]).kept).toEqual([kept]);
  });

  test.each([
    '(1)求下图的面积(单位:米)',
    '五(1)班有45人，如图(2)。',
    '小明是(1)班的学生。',
    '三年级(2)人数比图(1)个数多。',
    '若点P是(1)中的点，画出AP。',
    '正确的有(1)对顶角相等(2)同位角相等',
    '正确的有(1)(3)',
    '其中正确的是(填序号)',
    '结果是(写出一个即可)',
    '长是(a+3)米，宽是(-2)×b米',
    '绳子剪去(1/3)米，还剩多少米？',
    '鲁迅(1881)写了什么？(5分)',
    '对的打(√)，错的打(×)。',
    '画出从家(A)到学校(B)。',
    '1米=10分米',
    '若a=2，则a+3=5。',
    '12-(3)×2',
  ])('%s stays whole', (row) => {
    expect(copied([row]).kept).toEqual([row]);
  });

  test('keeps a number in brackets that the next line asks about', () => {
    const rows = ['一根绳子长为(3/4)米。', '一半是多少米？'];
    expect(copied(rows).kept).toEqual(rows);
  });

  test("is too unsure to mark if its first digit may be the sum's number", () => {
    const { parts } = copied(['25×(8)=200', '2.25×(8)=200']);
    expect(parts.map(({ probability }) => probability)).toEqual([0.99, 0]);
  });

  test('is one question over several lines, up to the next number', () => {
    const { questions } = copied(['1.亿位是5，其余是0，', '写作(500000000)', '2.最大的数是(B)', 'A.三 B.四']);
    expect(questions).toEqual(['1.亿位是5,其余是0,写作( )', '2.最大的数是( )A.三B.四']);
  });
});
