import { arc, type Point, path } from '../synth/geometry.ts';
import { underline } from '../synth/marks.ts';
import type { Column } from '../synth/sheet.ts';
import { type Item, setColumn } from './exercises.ts';
import type { SampleSheet } from './sample-sheet.ts';

interface SamplePage {
  width: number;
  height: number;
  emPx: number;
  fill(sheet: SampleSheet): void;
}

const THREE_QUESTIONS: Item[] = [
  { lines: ['解方程 3x-5=16'], working: ['3x=16-5', '3x=12'], answer: 'x=4', expected: 'x=7' },
  { lines: ['计算 25×4+36'], working: ['=100+36'], answer: '136', expected: '136' },
  { lines: ['计算 48+12÷4'], working: ['=60÷4'], answer: '15', expected: '51' },
];

const ENGLISH: Item = {
  lines: ['My sister ( ) to school by bus every day.', 'A. go      B. goes      C. going      D. gone'],
  answer: 'A',
  expected: 'B',
};

const PAPER_FRONT: Item[] = [
  '一、填空题（每题10分，共30分）',
  { lines: ['3千米等于( )米。'], answer: '3000', expected: '3000' },
  { lines: ['边长是6厘米的正方形，周长是( )厘米。'], answer: '36', expected: '24' },
  { lines: ['一个直角是( )度。'], answer: '90', expected: '90' },
  '二、选择题（每题10分，共20分）',
  { lines: ['下面各数中，最大的是( )。', 'A. 0.8      B. 0.79      C. 0.81      D. 0.18'], answer: 'C', expected: 'C' },
  { lines: ['三角形的内角和是( )。', 'A. 90°      B. 180°      C. 270°      D. 360°'], answer: 'D', expected: 'B' },
  '三、计算题（每题10分，共20分）',
  { lines: ['计算 125×8-360'], working: ['=1000-360'], answer: '640', expected: '640' },
  { lines: ['计算 720÷9+45'], working: ['=80+45'], answer: '125', expected: '125' },
];

const PAPER_BACK: Item[] = [
  '四、解方程（共10分）',
  { lines: ['解方程 4x+6=30'], working: ['4x=30+6', '4x=36'], answer: 'x=9', expected: 'x=6' },
  '五、解决问题（每题10分，共20分）',
  {
    lines: ['学校买来12箱图书，每箱35本。', '一共买来多少本图书？'],
    working: ['12×35=420'],
    answer: '420本',
    expected: '420本',
  },
  {
    lines: ['一辆汽车3小时行驶了240千米。', '照这样的速度，5小时行驶多少千米？'],
    working: ['240÷3=80', '80×5=400'],
    answer: '400千米',
    expected: '400千米',
  },
];
const FIRST_NUMBER_ON_BACK = 8;

// biome-ignore format: two columns, as on the page
const SUMS: [text: string, answer: string, expected: string][] = [
  ['36+27=', '53', '63'], ['45+14=', '59', '59'],
  ['80-35=', '45', '45'], ['7×8=', '54', '56'],
  ['6×4=', '24', '24'], ['72÷9=', '8', '8'],
  ['52-18=', '46', '34'], ['29+41=', '70', '70'],
  ['9×3=', '27', '27'], ['64-32=', '32', '32'],
];

function sumWorksheet(sheet: SampleSheet): void {
  const { press, pupil, emPx } = sheet;
  sheet.printTitle('口算练习', [sheet.width / 2, 150]);
  sheet.printHeading('直接写出得数。', [110, 310]);
  SUMS.forEach(([text, answer, expected], i) => {
    const [x, y] = [140 + (i % 2) * 520, 470 + Math.floor(i / 2) * 190];
    const { width } = press.text(text.replace(/[-+×÷=]/g, ' $& ').replace('-', '–'), [x, y]);
    const written = pupil.write(answer, [x + width + emPx * 0.2, y + emPx * 0.1]);
    const box = { x: x - emPx / 2, y: y - emPx * 1.4, width: width + written.width + emPx * 1.2, height: emPx * 2 };
    sheet.record({ text, answer, expected, box });
  });
}

function paperFront(sheet: SampleSheet, { x, y, width }: Column): void {
  const { press, pupil, teacher, emPx } = sheet;
  sheet.printTitle('四年级数学期末试卷', [x + width / 2, y]);
  for (const [i, [label, entry]] of [['班级', '四(2)'] as const, ['学号', '27'] as const].entries()) {
    const [left, baseline] = [x + width / 2 + (i * 9 - 8) * emPx, y + emPx * 2.8];
    press.text(label, [left, baseline]);
    press.line(path(left + emPx * 2.2, baseline + 5, left + emPx * 7, baseline + 5));
    pupil.write(entry, [left + emPx * 3, baseline - 3]);
  }
  underline(teacher, teacher.write('70', [x + width - emPx * 4, y + emPx], emPx * 2.6));
  setColumn(sheet, PAPER_FRONT, { x, y: y + emPx * 4, width }, 1);
}

function geometry(sheet: SampleSheet): void {
  const { press, pupil } = sheet;
  const lines = ['如图，在三角形ABC中，BC=8，BC边上的高是5，', '求三角形ABC的面积。'];
  for (const [i, line] of lines.entries()) press.text(line, [80, 120 + i * 68]);
  const [a, b, c] = path(400, 300, 130, 680, 680, 680) as [Point, Point, Point];
  press.line([a, b, c, a], { widthPx: 2.6 });
  press.centred('A', [a[0], a[1] - 28]);
  press.centred('B', [b[0] - 24, b[1] + 16]);
  press.centred('C', [c[0] + 24, c[1] + 16]);
  pupil.sketch(path(401, 308, 392, 480, 397, 688));
  pupil.sketch(path(398, 650, 428, 648, 429, 679));
  pupil.sketch(arc(b, 62, 58, -0.15, 0));
  pupil.write('5', [420, 540]);
  pupil.write('8', [380, 745]);
  pupil.write('8×5=40', [780, 470]);
  const box = { x: 50, y: 60, width: 1100, height: 720 };
  sheet.record({ text: lines.join('\n'), answer: '40', expected: '20', box }, [1050, 460]);
}

export const PAGES = {
  equation: {
    width: 1000,
    height: 640,
    emPx: 48,
    fill: (sheet) =>
      setColumn(sheet, [{ lines: ['解方程 2x+3=11'], answer: 'x=7', expected: 'x=4' }], { x: 160, y: 160, width: 680 }),
  },
  'three-questions': {
    width: 1200,
    height: 1600,
    emPx: 42,
    fill: (sheet) => setColumn(sheet, THREE_QUESTIONS, { x: 130, y: 120, width: 940 }, 1, 4.5),
  },
  'sum-worksheet': { width: 1200, height: 1600, emPx: 44, fill: sumWorksheet },
  'paper-page-1': {
    width: 1240,
    height: 1754,
    emPx: 34,
    fill: (sheet) => paperFront(sheet, { x: 110, y: 130, width: 1020 }),
  },
  'paper-page-2': {
    width: 1240,
    height: 1754,
    emPx: 34,
    fill: (sheet) => setColumn(sheet, PAPER_BACK, { x: 110, y: 110, width: 1020 }, FIRST_NUMBER_ON_BACK, 5),
  },
  geometry: { width: 1200, height: 840, emPx: 36, fill: geometry },
  spread: {
    width: 2000,
    height: 1414,
    emPx: 27,
    fill: (sheet) => {
      paperFront(sheet, { x: 110, y: 105, width: 800 });
      setColumn(sheet, PAPER_BACK, { x: 1100, y: 85, width: 800 }, FIRST_NUMBER_ON_BACK, 5);
    },
  },
  english: {
    width: 1200,
    height: 640,
    emPx: 42,
    fill: (sheet) => setColumn(sheet, [ENGLISH], { x: 90, y: 190, width: 1020 }, 1),
  },
} satisfies Record<string, SamplePage>;
