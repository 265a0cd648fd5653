import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { proposedExcerpts } from '../src/use/excerpts.ts';
import { at, mark, PROSE, questionsOf, textsOf, treeOf, typed, written } from './support/typed-page.ts';

describe('sections and questions', () => {
  const paper = treeOf(
    typed([
      '       四年级数学期末测试卷',
      '姓名：____\t班级：____',
      '1.答题前请写好自己的名字。',
      '一、选择题。(每题2分)',
      ' 1.一个长方形的长是八厘米，宽是五厘米，它的周长',
      '  是( )厘米。',
      '  A.13\tB.26\tC.40',
      ' 2.最小的质数是( )。',
      '  A.1\tB.2',
      '二、解决问题。',
      ' 1.学校买来一批图书。',
      '  (1)一共有多少本？',
      '  (2)还剩多少本？',
      '',
      '       第1页 共4页',
    ]),
  );

  test('a question keeps its wrapped lines, options and parts, and no heading is a question', () => {
    expect(textsOf(paper)).toEqual([
      '1|一个长方形的长是八厘米，宽是五厘米，它的周长是( )厘米。\nA.13 B.26 C.40',
      '2|最小的质数是( )。\nA.1 B.2',
      '1|学校买来一批图书。\n(1)一共有多少本？\n(2)还剩多少本？',
    ]);
    expect(paper.title).toBe('四年级数学期末测试卷');
    expect(paper.sections.map(({ number, instruction }) => number + instruction)).toEqual([
      '一选择题。(每题2分)',
      '二解决问题。',
    ]);
    expect(questionsOf(paper)[2].parts.map(({ number }) => number)).toEqual(['(1)', '(2)']);
  });

  test('each part knows where its own number is printed', () => {
    const [plain, , parted] = questionsOf(paper);
    expect(plain.parts[0].numberRect).toEqual(plain.numberRect);
    for (const { numberRect, rect } of parted.parts)
      expect(numberRect).toMatchObject({ top: rect.top, right: rect.left });
  });

  test('the sequence tells a number from a decimal', () => {
    const numbered = ['4.直角是( )度。', '5.105°的角是( )角。', '6.平角是( )度。'];
    expect(textsOf(treeOf(typed(numbered)))[1]).toBe('5|105°的角是( )角。');
    const sentence = '450÷15，如果被除数增加，除数应该增加( )。';
    expect(textsOf(treeOf(typed([numbered[0], `5.${sentence}`])))[1]).toBe(`5|${sentence}`);
    const drill = treeOf(typed(['一、口算。', '1.5+2=\t4.2×3=', '2.6-1=\t7.5÷5=', '3.14×2=\t0.8+9=']));
    expect(proposedExcerpts(drill).map(({ text }) => text)).toEqual(
      '1.5+2= 4.2×3= 2.6-1= 7.5÷5= 3.14×2= 0.8+9='.split(' '),
    );
  });

  test('a negative number in brackets is no label', () => {
    const [{ parts }] = questionsOf(treeOf(typed(['1.计算。', '(-3)+(-5)=', '(-4)×2='])));
    expect(parts.map(({ text }) => text)).toEqual(['(-3)+(-5)=', '(-4)×2=']);
  });

  test('a question whose number is hidden still begins where the sequence skips', () => {
    const rows = ['1.太阳从东方升起。( )', ' 月亮自己会发光。( )', '3.水会结冰。( )', '4 铁块会浮在水面上。( )'];
    expect(questionsOf(treeOf(typed(rows))).map(({ number }) => number)).toEqual(['1', '2', '3', '4']);
  });

  test('a sentence that begins with a list of numerals is no heading', () => {
    expect(textsOf(treeOf(typed(['一、二年级共有学生240人，一年级有多少人？'])))).toEqual([
      '|一、二年级共有学生240人，一年级有多少人？',
    ]);
  });

  test('questions set side by side share the rows under them', () => {
    expect(textsOf(treeOf(typed(['1.求周长。\t2.求面积。', ' 边长是4米\t 边长是5米'])))).toEqual([
      '1|求周长。\n边长是4米',
      '2|求面积。\n边长是5米',
    ]);
  });

  test('a question goes on in the next column', () => {
    const left = typed([`1.${PROSE}`, ` ${PROSE}？`, `2.${PROSE}`]);
    const right = typed([` ${PROSE}？`, `3.${PROSE}`, ` ${PROSE}？`], 30);
    const [, second, third] = questionsOf(treeOf([...left, ...right]));
    expect(second).toMatchObject({ text: `${PROSE}${PROSE}？`, rects: [{ role: 'stem' }, { role: 'continuation' }] });
    expect(third.number).toBe('3');
  });

  test('a column of options and one question is still a column', () => {
    const lines = [...typed([`1.${PROSE}`, ' A.对']), ...typed([' B.错', `2.${PROSE}`], 30)];
    expect(textsOf(treeOf(lines))).toEqual([`1|${PROSE}\nA.对\nB.错`, `2|${PROSE}`]);
  });

  test('a poem is a passage, not an instruction', () => {
    const rows = ['一、阅读。', '床前明月光，疑是地上霜。', '举头望明月，低头思故乡。', '1.作者是____。'];
    expect(treeOf(typed(rows)).sections).toMatchObject([
      { instruction: '阅读。', passage: { text: rows[1] + rows[2] } },
    ]);
  });

  test("the page's lower edge is no answer space", () => {
    expect(textsOf(treeOf(typed(['解方程2x+3=11', '', '', '', '____'])))).toEqual(['|解方程2x+3=11']);
  });

  test('what shows of the facing page is left out, on either side and however wide', () => {
    const own = (left) =>
      typed(
        [1, 2, 3].map((number) => `${number}.${PROSE}${PROSE}？`),
        left,
      );
    for (const [facing, left] of [
      [typed(['的意思。', '说一说', '是什么？'], 0), 8],
      [typed(['( )', '', '( )'], 0), 8],
      [typed([PROSE.slice(5), `7.${PROSE.slice(6)}`, PROSE.slice(5)], 45), 1],
    ])
      expect(textsOf(treeOf([...facing, ...own(left)]))).toEqual(textsOf(treeOf(own(left))));
  });

  test('no print of a tightly cropped page is taken for a facing one', () => {
    const long = [1, 2, 3].map(() => `${PROSE}${PROSE}？`);
    const numbered = (rows, first) => rows.map((row, down) => `${first + down}.${row}`);
    for (const [lines, count] of [
      [[...typed(['1.', '2.', '3.'], 1), ...typed(long, 5)], 3],
      [[...typed(['Tom:', 'Ann:', 'Tom:'], 1), ...typed(long, 5)], 1],
      [
        [
          ...typed(
            numbered(
              long.map(() => PROSE.slice(8)),
              1,
            ),
            1,
          ),
          ...typed(numbered(long, 4), 17),
        ],
        6,
      ],
    ]) {
      const tree = treeOf(lines);
      expect([tree.facing, questionsOf(tree).length]).toEqual([[], count]);
    }
  });

  test('the words of a sealing line, and ink that joins a number, leave the questions as they are', () => {
    const lines = [...typed([1, 72, 3].map((number) => `${number}.${PROSE}？`)), ...typed(['内'], 0.5, 2)];
    expect(textsOf(treeOf(lines))).toEqual([1, 2, 3].map((number) => `${number}|${PROSE}？`));
  });

  test('a lone numeral between two that count on opens no question', () => {
    const rows = [`1.${PROSE}？`, '6.一共有多少棵？', `2.${PROSE}？`];
    expect(questionsOf(treeOf(typed(rows))).map(({ number }) => number)).toEqual(['1', '2']);
  });

  test('a scrap that reads as a number far from the sequence opens nothing', () => {
    const [question, ...others] = questionsOf(treeOf(typed([`1.${PROSE}？`, '86)q w', '69.e r'])));
    expect([question.parts.map(({ number }) => number), others]).toEqual([[''], []]);
  });

  test("a page's number is left out though the page's edge shows under it", () => {
    const lines = [typed([1, 2].map((number) => `${number}.${PROSE}？`)), typed(['11', '____'], 50, 37)];
    expect(textsOf(treeOf(lines.flat()))[1]).toBe(`2|${PROSE}？`);
  });

  test('sums in the margin are kept', () => {
    const margin = typed(['25×4=', '', '36÷9=', '', '17+8='], 30, 1.5);
    const tree = treeOf([...typed([1, 2, 3].flatMap((number) => [`${number}.${PROSE}？`, ''])), ...margin]);
    expect(
      proposedExcerpts(tree)
        .map(({ text }) => text)
        .slice(2),
    ).toEqual([`${PROSE}？`, '25×4=', '36÷9=', '17+8=']);
    expect(tree.facing).toEqual([]);
  });

  test('a page may go from one column to two', () => {
    const asked = (numbers, words) => numbers.map((number) => `${number}.${words}？`);
    const lines = [
      typed(asked([1, 2, 3], PROSE + PROSE)),
      typed(asked([4, 5, 6], PROSE), 3, 4),
      typed(asked([7, 8, 9], PROSE), 30, 4),
    ];
    expect(textsOf(treeOf(lines.flat())).slice(3)).toEqual([4, 5, 6, 7, 8, 9].map((number) => `${number}|${PROSE}？`));
  });

  test.each([
    ['reads as a ringed one', ['③水会结成冰。( )'], []],
    ['is lost under a ring', [' 水会结成冰。( )'], [mark('loop', at(2.5, 4, 1.5))]],
    ['is lost before a second set of options', [' 水会结成冰。( )', ' A.对\tB.错'], []],
  ])('the last question is found though its number %s', (_, rows, marks) => {
    const lines = typed(['1.太阳从东方升起。( )', '2.月亮自己会发光。( )', ' A.对\tB.错', ...rows]);
    expect(textsOf(treeOf(lines, { marks }))[2]).toMatch(/^3\|水会结成冰/);
  });

  test("a section's first and last questions are found with nothing left of their numbers", () => {
    const asked = ['太阳从东方升起。( )', '月亮自己会发光。( )', '水在冬天会结冰。( )'];
    const rows = ['二、判断。', ` ${asked[0]}`, `7.${asked[1]}`, ` ${asked[2]}`];
    expect(textsOf(treeOf(typed(rows)))).toEqual(asked.map((text, index) => `${6 + index}|${text}`));
  });

  test.each(['S.', '美', '②', '8.', 'C2.', '×2.', '2)', '2 '])(
    'a number that reads as %s still opens its question',
    (spoilt) => {
      const asked = [
        '画出三角形的一条高，再量出它的长度并标在',
        '按要求在方格纸上画出平移以后的图形和它的',
        '用圆规画一个半径是两厘米的圆并标出它的',
      ];
      for (const count of [2, 3]) {
        const rows = asked
          .slice(0, count)
          .flatMap((words, index) => [(index === 1 ? spoilt : `${index + 1}.`) + words, ' 旁边。']);
        expect(questionsOf(treeOf(typed(rows))).map(({ text }) => text.slice(-12))).toEqual(
          asked.slice(0, count).map((words) => `${words}旁边。`.slice(-12)),
        );
      }
    },
  );

  test('the numbers on either side correct a misread one, and a new 1 needs no heading', () => {
    const numbersOf = (read) =>
      questionsOf(treeOf(typed(read.map((it) => `${it}.${PROSE}？`)))).map(({ number }) => +number);
    expect(numbersOf([4, 5, 8, 7, 1, 2])).toEqual([4, 5, 6, 7, 1, 2]);
  });

  test('questions in a grid may be numbered down the page', () => {
    const rows = [1, 2, 3].map((number) => `${number}.直角是( )度。\t${number + 3}.平角是( )度。`);
    expect(questionsOf(treeOf(typed(rows))).map(({ number }) => number)).toEqual([...'142536']);
  });

  test('sentences to fill under one number stay together', () => {
    const rows = [
      '1.直角是( )度。',
      '2.填上合适的单位。',
      ' 一辆货车载重5( )。',
      ' 一块黑板长4( )。',
      ' 一张课桌高80( )。',
    ];
    expect(questionsOf(treeOf(typed(rows))).map(({ number }) => number)).toEqual(['1', '2']);
  });

  test('what is left of the page before is not given the number before the first', () => {
    expect(textsOf(treeOf(typed([' 乘法，要先算( )。', '2.直角是( )度。'])))).toEqual(['2|直角是( )度。']);
  });

  test('questions are told apart where the photo has cut off all their numbers, and nowhere else', () => {
    const rows = ['一个直角的度数是( )。', '一个平角的度数是( )。'];
    expect([0, 3].map((left) => questionsOf(treeOf(typed(rows, left))).length)).toEqual([2, 1]);
  });

  test('pinyin over every character is left out, and over spaces is kept', () => {
    const asked = (rows) =>
      textsOf(treeOf([...typed(['1.读一读。']), ...typed([rows[0]], 4, 2.2), ...typed([rows[1]], 3, 3)]));
    expect(asked(['xiě yi xiě', '2.写一写。'])).toEqual(['1|读一读。', '2|写一写。']);
    expect(asked(['huā duǒ', ' ( )'])[0]).toContain('huā duǒ');
  });

  test('words to choose from go with each question', () => {
    const rows = ['一、选词填空。', '纸老虎\t旱鸭子\t老黄牛', '1.小军是个____。', '2.困难是____。'];
    expect(treeOf(typed(rows)).sections).toMatchObject([{ passage: { text: '纸老虎 旱鸭子 老黄牛' } }]);
  });

  test('a ringed word of the sealing line is no part of a question', () => {
    const lines = [...typed(['1.7厘米=( )毫米', ' 50分米=( )米']), ...typed(['②'], 0.5, 2)];
    expect(textsOf(treeOf(lines))[0]).not.toContain('②');
  });

  test('a number is no label of the figure that follows it', () => {
    const lines = typed(['一、填空。', '1)直角是( )度。', '2)\t表示的时间是( )。', '3)平角是( )度。']);
    expect(textsOf(treeOf(lines, { figures: [at(4.2, 3, 6)] }))[1]).toBe('2|表示的时间是( )。');
  });

  test('neither a heading with no number nor a motto at the foot of the page is part of a question', () => {
    const rows = [`1.${PROSE}？`, `2.${PROSE}？`, '我会选。', `1.${PROSE}？`];
    const tree = treeOf([...typed(rows), ...typed(['勤学好问'], 20, 38)]);
    expect(textsOf(tree)).toEqual([1, 2, 1].map((number) => `${number}|${PROSE}？`));
    expect(tree.sections[1].instruction).toBe('我会选。');
  });

  test('a motto above the title is no instruction', () => {
    const tree = treeOf(typed(['认真审题，细心计算', '四年级数学期末测试卷', `1.${PROSE}？`]));
    expect(tree.sections).toMatchObject([{ instruction: '' }]);
  });

  test('questions above the first heading are kept though the photo cuts off their numbers', () => {
    const rows = ['一个直角的度数是( )。', '一个平角的度数是( )。', '一个周角的度数是( )。'];
    const [first] = questionsOf(treeOf(typed([...rows, '二、解决问题。', `1.${PROSE}？`])));
    expect(first.text).toContain(rows[0]);
  });

  test('cloze items share their passage, and the next passage opens a new section', () => {
    const story = [
      'Last Sunday we went to the park and __1__ a picnic by',
      'the lake. It was __2__ and everyone had a good time.',
    ];
    const next = [
      'Tom is a student. He gets up at six every morning and',
      'walks to school with his best friend from next door.',
    ];
    const rows = ['一、完形填空。', ...story, '1.A.had\tB.has', '2.A.sun\tB.sunny', ...next, '3.Who is Tom?'];
    const [cloze, reading] = treeOf(typed(rows)).sections;
    expect(cloze.passage.text).toBe(story.join(' '));
    expect(cloze.questions.map(({ text }) => text)).toEqual(['__1__\nA.had B.has', '__2__\nA.sun B.sunny']);
    expect(reading).toMatchObject({ passage: { text: next.join(' ') }, questions: [{ number: '3' }] });
  });

  test('no word of a numbered question is lost or given twice, whatever order the lines come in', () => {
    const words = fc.string({ unit: fc.constantFrom(...PROSE.replace('一', '')), minLength: 6, maxLength: 20 });
    fc.assert(
      fc.property(
        fc.array(fc.array(words, { minLength: 1, maxLength: 3 }), { minLength: 1 }),
        fc.boolean(),
        (questions, reversed) => {
          const lines = typed(
            questions.flatMap((rows, index) => rows.map((row, down) => (down ? ' ' : `${index + 1}.`) + row)),
          );
          const found = questionsOf(treeOf(reversed ? lines.toReversed() : lines));
          expect(found.map(({ text }) => text.replaceAll('\n', ''))).toEqual(questions.map((rows) => rows.join('')));
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });
});

test('a long answer under a few printed words is not taken for a page copied by hand', () => {
  const pupil = [2, 3, 4, 5, 6, 7, 8].map((row) => written('1+1=2', at(4, row, 30)));
  expect(questionsOf(treeOf(typed(['23.(本小题满分9分)']), { pupil }))).toMatchObject([{ isCopied: false }]);
});

test('a heading with a space and options under it is the question itself, unless numbered questions follow', () => {
  const tree = treeOf(
    typed([
      '一、下面含有不同类词语的一项是( )。',
      ' A.春天 夏天',
      ' B.苹果 铅笔',
      '二、把正确答案的序号填入( )。',
      ' 1.最小的质数是( )。',
      '  A.1\tB.2',
    ]),
  );
  expect(proposedExcerpts(tree)).toMatchObject([
    { number: '一', instruction: '', text: expect.stringMatching(/^下面含有.*\nA\./) },
    { number: '1', instruction: '把正确答案的序号填入( )。' },
  ]);
});
