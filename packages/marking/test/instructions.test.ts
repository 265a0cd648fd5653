import { withInstruction } from '@notebook/domain';
import { describe, expect, it } from 'vitest';
import {
  bearsOnAnswer,
  contentOfItem,
  instructionFrom,
  judge,
  mark,
  mayBeInstruction,
  remark,
  solve,
} from '../src/index.ts';
import { item } from './item.ts';

/** The verdict, which is the same whether the instruction comes apart or as a stored question's first line. */
function verdict(instruction: string, question: string, answer: string) {
  const { correct } = mark({ instruction, question, answer, language: 'zh' });
  expect(mark({ question: withInstruction(question, instruction), answer, language: 'zh' }).correct).toBe(correct);
  return correct;
}

describe('an instruction', () => {
  it.each([
    '',
    '填空题',
    '一、我会算。',
    'wǒ huì suàn 三、我会算。(16分)',
    '六、细心算一算。（共 20 分）',
    '直接写出得数(每题1分)',
    '直按写出得数(每题0.5分,共4分',
    '直接写出得教。',
    '接写出答案。',
    '怎样简便就怎样算',
    '四、计算。你认为怎样简便就怎样算。（18分）',
    '四、计算广场。(共26分) 1.口算。(每小题1分，共8分)',
    '四、我是计算小能手\n2.用坚式计算',
    '列竖式计算，带*的要验算。',
    '用竖式计算并验算',
    '脱式计算，写出主要计算过程，能用简便算法的要用简便算法。',
    '脱式计算。(能简算的要简算)(8分)',
    '计算下面各题，能简便的用简便方法计算。',
    '一、认真填空。(第5题2分，第6题6分，其余每空1分，共26分)',
    '想一想，填一填。',
    '注意审题，细心计算，相信你是最棒的！',
    '比一比，看谁算得又对又快',
    '夺红旗',
    '认真读题，谨慎填写。',
    '先计算，再把得数按照从大到小的顺序排列',
    '选择题 1~10小题各3分，11~16小题各2分',
    '填空题(本大题有3个小题，17小题3分；18~19小题各有2个空，每空2分)',
    '____ 直接写出答案。',
    '星期三 完成时间____分钟 做对____题',
    '|义务教育教材 |数学作业本/四年级上 填一填。',
    '在O里填上“>”“<”或“=”',
    '在里填上“>”“<”或“=”',
    'Space-Robot Addition',
    '一丝不苟，细心计算',
    '三、解答题：本题共5小题，共77分。解答应写出必要的文字说明、证明过程或演算步骤。',
    '一、选择题(本大题共10小题，每小题3分，共30分。在每小题给出的四个选项中，只有一项是符合题目要求的)',
    '二、填空题(把答案填在题中横线上)',
    '姓名：____ 班级：____',
    'Addition and Subtraction to 100',
    '按要求完成下面各题',
    '用计算器计算',
    '在( )里填上合适的数',
    '100以内的进位加法',
    '第三单元 小数除法',
    '两位数乘两位数口算练习',
    '分数混合运算',
    '三年级数学',
    '二、我会选。(将正确答案的序号填在括号里)(10分)',
    '在○里填上“>”“<”或“=”。',
    'Part A: Find each sum or difference. Show your work.',
    '2-digit addition with regrouping',
    '用你喜欢的方法计算。',
    '先找规律，再计算。',
    '先想一想把除数看作多少来试商，再计算。',
    '根据第一题的积，写出下面两题的得数。',
    '利月商不变的规律计算下面各题。',
    '计算下面各题，你能发现什么规律？',
    '圈一圈，算一算。',
    '除数是一位数的除法',
    '十几减9',
    '整理和复习(2)',
  ])('that asks only for the result, as %j does, leaves a drill its verdicts', (instruction) => {
    expect([verdict(instruction, '36+27=', '63'), verdict(instruction, '36+27=', '53')]).toEqual([true, false]);
    expect(bearsOnAnswer(instruction)).toBe(false);
  });

  it.each([
    '用二进制计算',
    '写出下列各式结果的相反数',
    '直接写出倒数',
    '把得数倒过来写',
    '每个得数再加5',
    '得数加上一',
    '用汉字写出得数',
    '答案翻一番',
    '只列式，不计算',
    '计算。(结果用科学记数法表示)',
    '定义新运算',
    '下面的计算对吗？把不对的改正过来',
    '得数保留一位小教',
    '得数保留两个有效数字',
    '前两题保留一位小数，后两题保留两位小数',
    '数学医院。',
    '连一连。',
    '先改正，再计算。',
    '先添上括号，再计算。',
    '先把除数看作整十数，再计算。',
    '按照新定义的法则计算。',
    '想一想，商是几位数。',
    '说一说先算什么。',
    '不计算，直接写出余数。',
    '根据乘法的意义改写算式。',
    '写出下面各题用到的口诀。',
    'Write the answers in Roman numerals.',
    'Add 5 to each answer.',
    'Binary Addition',
    'Zaokrouhli na desítky.',
  ])('that is not understood, as %j is not, leaves the item unscored', (instruction) => {
    expect([verdict(instruction, '36+27=', '63'), verdict(instruction, '36+27=', '53')]).toEqual([null, null]);
    expect(bearsOnAnswer(instruction)).toBe(true);
  });

  it.each([
    ['先估算，再计算', '398×5=', '1990', '1980', '2000'],
    ['先估一估商是几位数，再计算。', '432÷4=', '108', '110', '100'],
    ['在( )里填上合适的单位', '4分米=( )厘米', '40', '400', '?'],
    ['口算与估算', '398×5≈', '2000', '200', '1500'],
    ['得数保留一位小数', '3.14×2=', '6.3', '6.2', '?'],
    ['用竖式计算。(除不尽的保留两位小数)', '1÷8=', '0.125', '0.12', '0.13'],
    ['用竖式计算。(除不尽的保留两位小数)', '10÷7=', '1.43', '1.42', '?'],
    ['列竖式计算，带★的得数保留一位小数', '2.35×1.7=', '3.995', '3.895', '4.0'],
    ['求商的近似数，保留两位小数', '10÷7≈', '1.43', '1.42', '?'],
    ['用适当的方法解下列方程。', '2x+1=7', 'x=3', 'x=4', '?'],
    ['先通分，再计算，结果要化成最简分数。', '1/6+1/3=', '1/2', '3/6', '?'],
    ['计算，能约分的要约分', '1/4+1/4=', '1/2', '2/4', '?'],
    ['把下面的假分数化成带分数或整数', '17/5=', '3 2/5', '17/5', '?'],
    ['三、我会判。(对的打“√”，错的打“×”。)(10分)', '3千克=300克 ( )', '×', '√', '?'],
    ['Give your answer to 1 decimal place.', '3.14×2=', '6.3', '6.2', '?'],
  ])('%j decides the answer to %s', (instruction, question, ...answers) => {
    expect(answers.map((answer) => verdict(instruction, question, answer))).toEqual([true, false, null]);
    expect(bearsOnAnswer(instruction)).toBe(true);
  });

  it('that names a law accepts a sum left in another form, unless it asks to calculate', () => {
    const headings = ['根据加法交换律填空', '运用加法交换律计算'];
    expect(headings.map((heading) => verdict(heading, '36+27=', '27+36'))).toEqual([null, false]);
  });

  it('is told from print that has no word of one', () => {
    const texts = ['口算', 'Round to tens', 'Use Roman numerals', 'Nam feugiat massa a volutpat in urna.'];
    expect(texts.map(mayBeInstruction)).toEqual([true, true, true, false]);
  });

  it('is heeded in solving, judging and marking again', () => {
    const instruction = '保留一位小数';
    expect(solve('3.14×2=', 'zh', instruction)?.answer).toBe('6.3');
    expect(judge({ instruction, question: '3.14×2=', expected: '', given: '6.3' })).toBe('right');
    expect(remark(item({ instruction, question: '3.14×2=' }), { detected: '6.3' }, 'zh').correct).toBe(true);
  });
});

it.each([
  ['口算。(1( ) 二、', '口算。'],
  ['估算。(每题0.分，共4分) 得数保留整数。( )', '估算。 得数保留整数。'],
  ['在( )里填数。(能约分的要约分)', '在( )里填数。(能约分的要约分)'],
  ['问答。(每题S分.共24分)', '问答。'],
  ['小题分，共12分) 口算。', '口算。'],
  ['📚填空。', '填空。'],
  ['带⭐的保留整数。', '带⭐的保留整数。'],
  ['计算， ⭐题保留整数。', '计算，⭐题保留整数。'],
  ['带 ★ 的保留整数。', '带★的保留整数。'],
  ['填上 ×、÷使等式成立', '填上 ×、÷使等式成立'],
  ['λ、快乐填空。', '快乐填空。'],
  ['Round to 1 decimal place', 'Round to 1 decimal place'],
])('misread points and stray characters are no part of the instruction %s', (heading, instruction) => {
  expect(instructionFrom(heading)).toBe(instruction);
});

it('an instruction goes to the tutor with its item', () => {
  const { text } = contentOfItem({ ...item({}), question: '7×8=', instruction: '写出积的个位数字' });
  expect(text).toBe('写出积的个位数字\n\n7×8=');
});
