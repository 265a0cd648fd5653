import { classificationSchema, UNCLASSIFIED } from '@notebook/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadClassifier } from '../src/use/classifier/index.ts';
import { subjectOf } from '../src/use/subject.ts';
import { treeOf, typed } from './support/typed-page.ts';

const classifier = await loadClassifier();

test.each([
  ['math', '果园里有桃树120棵，梨树比桃树的3倍少20棵，梨树有多少棵？'],
  ['math', 'A rectangle has a perimeter of 36 cm and a width of 7 cm. What is its area?'],
  ['chinese', '下列词语中加点字的注音完全正确的一项是'],
  ['english', 'Look at the clouds. It ____ rain. A. is going to B. was C. does'],
  ['english', 'Mybrother( )hishomeworkeveryevening.A.do B.does C.doing'],
  ['physics', '一个木块在水平拉力作用下做匀速直线运动，它受到的摩擦力是多少？'],
  ['chemistry', '向碳酸钠溶液中滴加稀硫酸，观察到的现象是什么？'],
  ['biology', '植物细胞与动物细胞相比，特有的结构是什么？'],
  ['biology', 'Which organelle of a plant cell carries out photosynthesis and holds its own DNA?'],
  ['history', '清政府在甲午战争失败后签订了什么条约？'],
  ['geography', '我国年降水量的空间分布有什么特点？'],
  ['politics', '公民的合法权益受到侵害时，应该怎样依法维权？'],
])('a %s question is known by its wording: %s', (subject, text) => {
  expect(classifier(text).subject).toBe(subject);
});

test('a one-step sum is easy and a competition problem is not', () => {
  expect(classifier('8+7=').difficulty).toBe(1);
  expect(
    classifier('求所有正整数n，使得存在n个连续正整数，其平方和是完全平方数，并证明你的结论。').difficulty,
  ).toBeGreaterThan(1);
});

test.each(['', '( )'])('with nothing to go on in "%s", every field falls back', (text) => {
  expect(classifier(text)).toEqual(UNCLASSIFIED);
});

test('any text gets a classification that can be stored', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => classificationSchema.safeParse(classifier(text)).success),
    { seed: 1 },
  );
});

test('a page has the subject that its title names, and science is one subject in primary school', () => {
  const question = '1.一个木块在水平拉力作用下做匀速直线运动，它受到的摩擦力是多少？';
  const subject = (rows, grade) => subjectOf(treeOf(typed(rows)), grade, classifier);
  expect([subject([question], 8), subject([question], 4)]).toEqual(['physics', 'other']);
  expect(subject(['八年级数学期末试卷', question], null)).toBe('math');
});
