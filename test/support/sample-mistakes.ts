import type { Question } from '@notebook/domain';

export interface SampleMistake extends Partial<Question> {
  text: string;
  myAnswer: string;
  /** SVG shapes on a canvas of 420 by 260 pixels, printed under the text. */
  figure?: string;
  savedDaysAgo?: number;
  /** R or W for each redo, made on the day that the schedule asked for it, or else today. */
  redos?: string;
}

const label = (x: number, y: number, text: string) =>
  `<text x="${x}" y="${y}" stroke="none" fill="#111">${text}</text>`;

const TRIANGLE = `<path d="M50 220H380L170 40Z"/><path d="M88 220A38 38 0 0 0 71 188M334 220A46 46 0 0 1 345 190"/>
${label(160, 30, 'A')}${label(22, 232, 'B')}${label(388, 232, 'C')}${label(92, 204, '56°')}${label(284, 210, '41°')}`;

const CIRCUIT = `<path d="M190 220H50V60H118M162 60H258M302 60H370V220H320M280 220H206M190 196V244M206 208V232M280 220L316 200"/>
<circle cx="140" cy="60" r="22"/><circle cx="280" cy="60" r="22"/><path d="M125 45l30 30m0-30l-30 30M265 45l30 30m0-30l-30 30"/>
${label(126, 28, 'L₁')}${label(266, 28, 'L₂')}${label(290, 254, 'S')}`;

const tex = String.raw;

/** A model-written notebook. Where no answer is given, marking works it out, with the slip and the error type. */
export const SAMPLE_MISTAKES = {
  fractions: { text: tex`4. 计算：$\frac{2}{3}+\frac{1}{4}=$`, myAnswer: '3/7', note: '先通分，再相加。' },
  figure: {
    text: '7. 如图，在三角形 ABC 中，∠B=56°，∠C=41°，求 ∠A 的度数。',
    figure: TRIANGLE,
    myAnswer: '93°',
    correctAnswer: '83°',
    explanation: tex`三角形内角和是 180°，所以 $\angle A=180^\circ-56^\circ-41^\circ=83^\circ$。`,
    errorType: 'calculation',
  },
  equation: { text: '3.（5分）\n解方程 2x+3=11', myAnswer: 'x=7', difficulty: 1 },
  tense: {
    subject: 'english',
    text: '12. My sister ______ in Hangzhou since 2019.\nA. lives    B. lived    C. has lived    D. is living',
    myAnswer: 'B',
    correctAnswer: 'C',
    explanation: 'since 加过去的时间点，主句用现在完成时。',
    answerSource: 'tutor',
    savedDaysAgo: 1,
    redos: 'R',
  },
  passage: {
    subject: 'chinese',
    text: [
      '五、阅读短文，回答问题。（8分）',
      '　　外婆家门前有一棵老槐树。春天，槐花一串一串地垂下来，整条巷子都是甜的。外婆搬来梯子，把竹篮挂在枝头，一边摘，一边叮嘱我：“别摘光了，给蜜蜂留一些。”夏天，树荫像一把大伞，邻居们端着饭碗聚在树下，谁家做了好菜，总要给别人夹上一筷子。',
      '　　后来巷子要拓宽，有人提议把树砍掉。外婆什么也没说，只是每天照旧给它浇水。动工那天，工人们发现图纸上的路在槐树旁轻轻拐了一个弯——原来，全巷的人都在一封信上签了名。',
      '（1）“树荫像一把大伞”用了什么修辞手法？',
      '（2）路为什么“轻轻拐了一个弯”？用自己的话写一写。',
    ].join('\n'),
    myAnswer: '（1）拟人',
    correctAnswer: '（1）比喻。（2）邻居们舍不得老槐树，联名写信把它留了下来。',
    difficulty: 3,
    savedDaysAgo: 1,
  },
  division: { text: tex`2. 计算：$\frac{5}{6}\div\frac{2}{3}=$`, myAnswer: '5/9', savedDaysAgo: 2, redos: 'WR' },
  rope: {
    text: tex`9. 一根绳子长 12 米，第一次用去全长的 $\frac{1}{3}$，第二次用去余下的 $\frac{3}{4}$，还剩多少米？`,
    myAnswer: '1米',
    correctAnswer: '2米',
    explanation: tex`第二次用去的是“余下的”：$12\times\left(1-\frac{1}{3}\right)\times\left(1-\frac{3}{4}\right)=8\times\frac{1}{4}=2$（米）`,
    answerSource: 'tutor',
    errorType: 'misread',
    difficulty: 3,
    savedDaysAgo: 2,
  },
  carry: { text: '(3) 368+457=', myAnswer: '715', difficulty: 1, savedDaysAgo: 3, redos: 'RR' },
  circuit: {
    subject: 'physics',
    text: '6. 如图，电源电压为 6 V，闭合开关 S 后，L₁ 两端的电压为 2.5 V，则 L₂ 两端的电压为______V。',
    figure: CIRCUIT,
    myAnswer: '2.5',
    correctAnswer: '3.5',
    explanation: '串联电路中 $U=U_1+U_2$。',
    savedDaysAgo: 3,
    redos: 'W',
  },
  chance: {
    text: tex`5. 袋中有 3 个红球和 5 个白球，任意摸出一个，摸到红球的概率 $P$ 是多少？`,
    myAnswer: '3/5',
    correctAnswer: tex`$\frac{3}{8}$`,
    explanation: tex`一共有 8 个球，$P=\frac{3}{3+5}$。`,
    savedDaysAgo: 4,
    redos: 'WWRR',
  },
  poem: {
    subject: 'chinese',
    text: '2. 补写诗句：不识庐山真面目，____________。',
    myAnswer: '只原身在此山中',
    correctAnswer: '只缘身在此山中',
    note: '“缘”是“因为”的意思。',
    errorType: 'careless',
    difficulty: 1,
    savedDaysAgo: 5,
    redos: 'RRR',
  },
  inequality: { text: '8. 解不等式 5-2x>11', myAnswer: 'x>-3', savedDaysAgo: 6, redos: 'WR' },
  plural: {
    subject: 'english',
    text: '4. There are three ______ (knife) on the kitchen table.',
    myAnswer: 'knifes',
    correctAnswer: 'knives',
    difficulty: 1,
    savedDaysAgo: 7,
    redos: 'RRR',
  },
  quadratic: { text: '11. 解方程 $x^2-5x+6=0$', myAnswer: 'x=2', difficulty: 3, savedDaysAgo: 8, redos: 'RRW' },
  order: { text: '(5) 120-20×4=', myAnswer: '400', difficulty: 1, savedDaysAgo: 9, redos: 'RRR' },
  gas: {
    subject: 'chemistry',
    text: '3. 木炭在氧气不足时燃烧，生成的有毒气体的化学式是______。',
    myAnswer: 'Co',
    correctAnswer: 'CO',
    errorType: 'careless',
    savedDaysAgo: 10,
    redos: 'RRR',
  },
  terms: { text: '6. 解方程 5x-8=2x+7', myAnswer: 'x=-1/3', savedDaysAgo: 11, redos: 'WRRR' },
  units: { text: '1. 2时15分=(    )分', myAnswer: '215', difficulty: 1, savedDaysAgo: 12, redos: 'RRWRRR' },
  speed: {
    subject: 'physics',
    text: '2. 一列火车 30 min 行驶了 90 km，它的平均速度是______km/h。',
    myAnswer: '3',
    correctAnswer: '180',
    explanation: tex`$v=\frac{s}{t}=\frac{90}{0.5}=180$`,
    errorType: 'misread',
    savedDaysAgo: 13,
    redos: 'RWRRR',
  },
  carryAgain: { text: '(8) 57+68=', myAnswer: '115', difficulty: 1, savedDaysAgo: 15, redos: 'RRRR' },
  square: { text: '10. 化简 $(x+3)^2$', myAnswer: 'x²+9', savedDaysAgo: 16, redos: 'RRRWRR' },
  passive: {
    subject: 'english',
    text: '9. The bridge ______ (build) by the villagers two hundred years ago.',
    myAnswer: 'built',
    correctAnswer: 'was built',
    savedDaysAgo: 18,
    redos: 'WRRW',
  },
  remainder: { text: '(2) 47÷6=(    )……(    )', myAnswer: '6……11', difficulty: 1, savedDaysAgo: 20, redos: 'RRRR' },
  idiom: {
    subject: 'chinese',
    text: '3. 下列词语中有错别字的一项是（　　）\nA. 再接再厉    B. 迫不急待    C. 川流不息    D. 一筹莫展',
    myAnswer: 'A',
    correctAnswer: 'B',
    explanation: '应为“迫不及待”。',
    savedDaysAgo: 22,
    redos: 'RRRW',
  },
  decimal: { text: '(6) 0.25×0.4=', myAnswer: '1', savedDaysAgo: 24, redos: 'WRRRR' },
  halves: { text: tex`1. 计算：$\frac{1}{2}+\frac{2}{5}=$`, myAnswer: '3/7', savedDaysAgo: 26, redos: 'WWRRW' },
  cell: {
    subject: 'biology',
    text: '5. 绿色植物进行光合作用的场所是______。',
    myAnswer: '线粒体',
    correctAnswer: '叶绿体',
    difficulty: 1,
    savedDaysAgo: 28,
    redos: 'RRRRR',
  },
  system: { text: '14. 解方程组 x+y=7, 2x-y=2', myAnswer: 'x=4, y=3', difficulty: 3, savedDaysAgo: 30, redos: 'RRRRR' },
  dynasty: {
    subject: 'history',
    text: '1. 秦统一六国后，在全国通行的标准文字是______。',
    myAnswer: '楷书',
    correctAnswer: '小篆',
    savedDaysAgo: 33,
    redos: 'WRRRRR',
  },
  borrow: { text: '(1) 503-276=', myAnswer: '337', difficulty: 1, savedDaysAgo: 35, redos: 'RRRRR' },
} satisfies Record<string, SampleMistake>;
