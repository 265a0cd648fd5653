import type { Subject } from '@notebook/domain';
import { describe, expect, it } from 'vitest';
import { judge } from '../src/index.ts';

interface Row {
  expected: string;
  question?: string;
  subject?: Subject;
  right?: string[];
  wrong?: string[];
  unsure?: string[];
}

const ROWS: Row[] = [
  {
    expected: 'x=4',
    right: ['4', 'X = 4', 'ｘ＝４', '4=x', '解：x=4', 'x=4。', '$x=4$', 'x=8÷2=4'],
    wrong: ['x=-4', 'y=4', '40'],
    unsure: ['2x=8', ''],
  },
  {
    expected: 'x=4',
    question: '2x+3=11',
    right: ['4', '解：2x=8\nx=4', 'x=4\n检验：2×4+3=11', '解：2x=8，x=4', '2x=8 x=4'],
    wrong: ['y=4', '2x=14\nx=7'],
  },
  {
    expected: '1/2',
    right: ['0.5', '.5', '50%', '½', '二分之一', '2/4', '0,5', '$\\frac{1}{2}$', '百分之五十', '2分之1'],
    wrong: ['0.51', '2/1'],
  },
  { expected: '1/2', question: '把涂色部分写成最简分数', right: ['1/2'], wrong: ['2/4', '0.5'] },
  { expected: '1/2', question: 'Simplify 4/8', wrong: ['2/4', '4/8'] },
  { expected: '3/2', right: ['1 1/2', '1又1/2', '1.50', '1½', '一又二分之一'], wrong: ['11/2'] },
  { expected: '1/3', wrong: ['0.33'], unsure: ['0.333…', '0.(3)'] },
  { expected: '1/3', question: '每人分得几块？（保留两位小数）', right: ['0.33'], wrong: ['0.34', '0.3'] },
  {
    expected: '12000',
    right: [
      '12,000',
      '12 000',
      '1.2万',
      '12，000',
      '1.2×10⁴',
      '一万二千',
      '12\u202f000',
      "12'000",
      '\ufeff12000\r\n',
      '+12000',
    ],
    wrong: ['1200'],
    unsure: ['12.000'],
  },
  { expected: '1.25', right: ['1,25', '1。25'], unsure: ['1,250'] },
  { expected: '-3', right: ['−3', '－３', '(-3)', '负三', '- 3'], wrong: ['3'] },
  { expected: '7……2', right: ['7余2', '7...2', '7 R2', '7······2', '7(盒)……2(个)'], wrong: ['7', '7.2', '2……7'] },
  {
    expected: '7……2',
    question: '23÷3=',
    right: ['7余2', '23/3', '7 2/3'],
    wrong: ['7', '7.2', '6……5'],
    unsure: ['7.67'],
  },
  { expected: '3.5', question: '7÷2=', right: ['3……1', '7/2'], wrong: ['3……5', '3'] },
  {
    expected: 'x=2或x=3',
    right: ['x₁=3, x₂=2', '3，2', '3,2', 'x1=2 x2=3', 'x=3 or x=2', 'x=2\nx=3'],
    wrong: ['2', '2,3,4', '-2,-3'],
  },
  { expected: 'x=±3', right: ['3,-3', '±3'], wrong: ['3'] },
  { expected: '', question: 'x²-x-1=0', right: ['x=(1±√5)/2'], wrong: ['x=(-1±√5)/2', '无解'] },
  { expected: '无实数根', question: 'x²+1=0', right: ['无解', 'No real solutions'], wrong: ['x=1'] },
  { expected: 'x=3, y=4', right: ['y=4,x=3', '(3,4)', '{x=3\ny=4'], wrong: ['x=4,y=3', '4,3', 'x=3'] },
  { expected: 'x>2', right: ['2<x', 'X＞2', '(2,+∞)'], wrong: ['x≥2', 'x>=2', 'x<2', 'y>2'], unsure: ['2x>4'] },
  { expected: '1<x≤4', right: ['4≥x>1', 'x>1且x≤4', '(1,4]'], wrong: ['1<x<4', 'x>1'] },
  { expected: '2√2', right: ['√8', '$2\\sqrt{2}$', '2根号2', '2sqrt(2)'], wrong: ['2.8'] },
  { expected: '2√2', question: '化简 √2+√2', wrong: ['√8', '4/√2'] },
  { expected: '4π', right: ['4pi'], unsure: ['12.56'], wrong: ['2π'] },
  {
    expected: '1.5米',
    right: ['150厘米', '1.5 m', '1米50厘米', '1.5(米)', '1.5 metres'],
    wrong: ['1.5厘米', '1.5千克', '7'],
    unsure: ['150'],
  },
  { expected: '1.5米', question: '绳子长多少米？', right: ['1.5'], wrong: ['150'] },
  { expected: '90分', right: ['1.5小时', '1时30分'], wrong: ['1.3小时'] },
  {
    expected: '15',
    question: '一共有多少朵花？',
    right: ['15朵', '3×5=15(朵)', '3×5=15（朵）\n答：一共有15朵花。'],
    wrong: ['3+5=8(朵)\n答：一共有8朵花。'],
    unsure: ['3×5', '不是15', '15多'],
  },
  { expected: '5N', subject: 'physics', right: ['5 N', '5牛'], wrong: ['6N'], unsure: ['5'] },
  { expected: '2kW', subject: 'physics', right: ['2000W'] },
  { expected: '2mW', subject: 'physics', wrong: ['2MW'] },
  { expected: '2:3', question: '化简比 8:12', right: ['2：3', '2∶3'], wrong: ['4:6', '3:2'] },
  { expected: '8:30', right: ['08:30'], unsure: ['20:30'], wrong: ['8:40'] },
  { expected: 'AC', right: ['ca', 'A、C', '(A)(C)', 'A and C'], wrong: ['A', 'ABC'] },
  { expected: 'BDAC', right: ['b d a c'], unsure: ['ABCD'] },
  { expected: 'BAC', question: '给句子排序', wrong: ['ABC'] },
  { expected: 'CA', right: ['AC'], wrong: ['AB'] },
  { expected: 'V', right: ['√'], wrong: ['×'] },
  { expected: 'x', right: ['×'], wrong: ['√', 'v'] },
  { expected: '', question: '解方程 x²=4', right: ['+-2', 'x=+/-2'] },
  { expected: '', question: '3x+2x=', right: ['5x', '3x+2x=5x'], wrong: ['6x', '5x²', '3x+2x=6x'] },
  { expected: '', question: '2b×3=', right: ['6b'], unsure: ['78'] },
  { expected: '', question: '化简 7A-2A', right: ['5A'], wrong: ['5'] },
  { expected: '', question: '5.6÷3=', wrong: ['1.78'], unsure: ['1.87'] },
  { expected: '', question: '49的平方根是____', right: ['±7', '7或-7'], wrong: ['7'] },
  { expected: '', question: '23-131=', right: ['-108'], wrong: ['108', '-118'], unsure: ['392'] },
  { expected: '', question: '1 1/4+2 1/3=', right: ['3 and 7/12'] },
  {
    expected: '14:05',
    right: ['下午2:05', '2:05 p.m.', '14时5分', '下午两点零五分'],
    wrong: ['上午2:05', '14:50'],
    unsure: ['2:05'],
  },
  { expected: '7:30', question: '几点出发？', right: ['07:30', '七点半'], wrong: ['8:30'] },
  { expected: '20:00', question: '晚上8时用24时计时法表示', right: ['20时'], wrong: ['晚上8时'] },
  { expected: '{1, 2, 5}', right: ['{5,2,1}'], wrong: ['{1,2}', '{1,2,5,6}'], unsure: ['1,2,5'] },
  { expected: '2,3,5,7', question: '10以内的质数有____', right: ['7、5、3、2', '2 3 5 7'], wrong: ['2,3,5'] },
  { expected: 'x+2y-4=0', right: ['y=-x/2+2', '2x+4y=8'], wrong: ['y=2x+2'], unsure: ['a+2b=4'] },
  { expected: 'r=2R', right: ['R=r/2', '2R=r', '2R'], wrong: ['R=2r', 'r=3R'], unsure: ['r=2r'] },
  { expected: 'π(R²-r²)', right: ['πR²-πr²'], wrong: ['π(r²-R²)'] },
  { expected: 'R=5, r=3', right: ['r=3, R=5'], wrong: ['R=3, r=5'], unsure: ['r=5, r=3'] },
  { expected: 'y=6/x', right: ['xy=6', '6/x'], wrong: ['y=6x'] },
  { expected: 'y=(x-1)²+2', question: '把y=x²-2x+3化成顶点式', right: ['y=2+(x-1)^2'], unsure: ['y=x²-2x+3'] },
  {
    expected: '3.6×10^6 J',
    subject: 'physics',
    right: ['3600kJ', '1 kW·h', '3.6e6焦', 'W=3.6x10^6J'],
    wrong: ['3.6×10^6 W', '360kJ'],
    unsure: ['3600000', '1度'],
  },
  { expected: '1×10³kg/m³', subject: 'physics', right: ['1g/cm³'], wrong: ['1kg/m³'] },
  {
    expected: '50N',
    subject: 'physics',
    question: '重力是____N。',
    right: ['50', '50牛'],
    wrong: ['5N'],
    unsure: ['49N'],
  },
  { expected: '5m/s', right: ['18千米/时'], wrong: ['5km/h'] },
  { expected: '4×6', question: '6个4相加，写成乘法算式是( )', wrong: ['24'], unsure: ['6×4'] },
  { expected: '6.4×10^3', question: '地球半径约6400千米，用科学记数法表示', wrong: ['6400', '64×10²'] },
  { expected: '35万', question: '把350000改写成用万作单位的数', unsure: ['350000'] },
  { expected: '四千零五', question: '这座山高4005米，横线上的数读作', wrong: ['4005', '四千五'] },
  {
    expected: 'nǚ hái',
    subject: 'chinese',
    right: ['nǚhɑ́i', 'nv3 hai2'],
    wrong: ['nǔ hái', 'nǚ hāi'],
    unsure: ['nv hai'],
  },
  { expected: 'AaBb', subject: 'biology', right: ['aABb'], wrong: ['AABb', 'aabb'], unsure: ['DdEe'] },
  { expected: 'Friday', subject: 'english', wrong: ['friday'] },
  { expected: 'favourite', subject: 'english', right: ['favorite'] },
  { expected: 'dreamed', subject: 'english', right: ['dreamt'] },
  { expected: 'doctor', subject: 'english', wrong: ['doctour'] },
  { expected: 'water', subject: 'english', wrong: ['watre'] },
  {
    expected: 'B',
    question: 'He ____ tea. A. like B. likes',
    right: ['b', 'likes', 'B.', 'B. likes'],
    wrong: ['like'],
  },
  { expected: '对', right: ['√', '✓', 'T', '正确', '✔️'], wrong: ['×', 'x', 'F', '错'] },
  { expected: "doesn't", subject: 'english', right: ['doesn’t', "Doesn't "], wrong: ["don't"], unsure: ['does not'] },
  { expected: "doesn't", subject: 'other', wrong: ["don't"] },
  { expected: 'cat', wrong: ['act'] },
  { expected: 'is; are', subject: 'english', right: ['is, are', 'is are'], wrong: ['is, is'] },
  { expected: 'CO', subject: 'chemistry', right: ['CO'], wrong: ['Co', 'CO₂'], unsure: ['一氧化碳'] },
  { expected: 'H₂O', subject: 'chemistry', right: ['H2O'], wrong: ['h2o'] },
  {
    expected: '63',
    question: '36+27=',
    right: ['63', '=63', '36+27=63', '六十三'],
    wrong: ['36+27', '60+3', '53'],
    unsure: ['6B', '6 3', '63l'],
  },
  { expected: '(2,-3)', right: ['（2，-3）', '(2, -3.0)'], wrong: ['(-3,2)', '(2,3)'] },
  {
    expected: '5, 9',
    question: '59角=( )元( )角',
    right: ['5,9', '5 9', '5元9角', '5\n9'],
    wrong: ['9,5'],
    unsure: ['5'],
  },
  { expected: '', question: '3500克=( )千克( )克', right: ['3,500'] },
  { expected: '75', question: '3/4=( )%', right: ['75', '75%'], wrong: ['0.75'] },
  { expected: '水, 空气', right: ['水、空气'], unsure: ['空气、水'] },
  { expected: '', question: '2○2=4', right: ['+', '×', 'x'], wrong: ['-'] },
  { expected: '3, 7', question: '□+□=10', right: ['4,6'], wrong: ['4,5'] },
  { expected: '', question: '398×5≈', right: ['2000', '1950'], unsure: ['1500'], wrong: ['200', '20000'] },
  { expected: '', question: '49+32≈', right: ['80'], unsure: ['81'] },
  { expected: '', question: '展开 (x+1)²', right: ['1+2x+x^2'], wrong: ['(x+1)(x+1)', 'x²+x+x+1', 'x²+1'] },
  {
    expected: '',
    question: '因式分解 2x²-8',
    right: ['2(x-2)(x+2)', '-2(2-x)(x+2)'],
    wrong: ['2(x²-4)', '(2x+4)(x-2)', '2x²-8', '2(x-2)²'],
  },
  {
    expected: '4',
    unsure: ['9^9^9', `${'('.repeat(1000)}4${')'.repeat(1000)}`, `${'('.repeat(100)}4${')'.repeat(100)}`, '4/0'],
  },
  { expected: '光合作用需要阳光。', right: ['光合作用需要阳光'], unsure: ['植物要有光才能制造养分'] },
  { expected: 'He went home.', subject: 'english', right: ['he went home'], unsure: ['He returned home.'] },
];

describe('judge', () => {
  for (const { expected, question = '', subject, ...answers } of ROWS) {
    const cases = Object.entries(answers).flatMap(([verdict, forms]) => forms.map((given) => ({ given, verdict })));
    it.each(cases)(
      `calls $given $verdict against ${`${expected} ${question}`.replaceAll('%', '%%')}`,
      ({ given, verdict }) => {
        expect(judge({ question, expected, given, subject })).toBe(verdict);
      },
    );
  }

  it('leaves it to the user when the stored answer and calculation disagree', () => {
    const verdictOn = (given: string) => judge({ question: '36+21=', expected: '63', given });
    expect(['63', '57', '10'].map(verdictOn)).toEqual(['unsure', 'unsure', 'wrong']);
  });
});

it('answers typed behind their numbers are never marked wrong as decimals', () => {
  expect(judge({ question: '', expected: '63; B', given: '1.63 2.B' })).toBe('unsure');
});

it("does not guess whether a count begins with the question's number", () => {
  expect(judge({ question: '1.12个30的和是( )。', expected: '', given: '360' })).toBe('unsure');
});
