import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countBySubject, filterQuestions } from '../../src/data/questions/filter.ts';
import type { QuestionFilter, QuestionSummary } from '../../src/data/services/index.ts';

function question(fields: Partial<QuestionSummary>): QuestionSummary {
  const usual = {
    subject: 'math',
    difficulty: 2,
    errorType: 'unknown',
    mastery: 'new',
    slip: null,
    createdOn: '2027-01-05',
  };
  return { ...usual, text: '', note: '', source: '', tags: [], ...fields } as QuestionSummary;
}

const finds = (search: string, text: string) => filterQuestions([question({ text })], { search }).length > 0;

test.each([
  ['方程', '解方程 2x+3=11'],
  ['解方程2x', '解方程 $2x+3=11$'],
  ['２Ｘ＋３', '2x + 3 = 11'],
  ['(1)', '（1）填空'],
  ['面积　长方形', '一个长方形的面积'],
  ['长方形', '一个长方\n形'],
  ["DOESN'T", 'He doesn’t like it'],
  ['3*4', '$3 \\times 4$'],
  ['8-5', '8−5='],
  ['co2', 'CO₂'],
  ['ab δé', 'ＡＢ ΔÉ'],
  ['𠮷]-', '𠮷］−'],
  ['2/3', '计算 $1\\frac{2}{3}+1$'],
  ['x²', '$x^{2}-1$'],
  ['x^2', 'x²−1'],
  ['√2', '$\\sqrt{2}$'],
  ['H₂O', '$\\mathrm{H_2O}$'],
  ['sin∠A', '$\\sin\\angle A$'],
  ['AB', '$\\overrightarrow{AB}$'],
  ['  ', 'anything'],
])('"%s" finds "%s"', (search, text) => expect(finds(search, text)).toBe(true));

test.each([
  ['面积 圆', '一个长方形的面积'],
  ['3.5', '325'],
  ['frac', '$\\frac{2}{3}$'],
  ['sim', '$a\\sim b$'],
  ['10²', '102'],
  ['.*', 'anything'],
  ['[a-z]', 'a'],
  ['𠮷', '𠮶'],
])('"%s" does not find "%s"', (search, text) => expect(finds(search, text)).toBe(false));

test('any text is found by itself', () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(text, (each) => finds(each, `前${each}后`)),
    { seed: 1, numRuns: 500 },
  );
});

const questions = [
  question({ id: 'a', difficulty: 1, slip: 'missed-carry', note: '进位', createdOn: '2027-01-01' }),
  question({
    id: 'b',
    difficulty: 3,
    errorType: 'concept',
    mastery: 'learning',
    source: '期中考试',
    tags: ['勾股定理'],
  }),
  question({ id: 'c', subject: 'english', errorType: 'concept', createdOn: '2027-01-09' }),
];

test.each<[QuestionFilter, string]>([
  [{ difficulties: [] }, 'abc'],
  [{ difficulties: [1, 3] }, 'ab'],
  [{ subject: 'math', errorTypes: ['concept'] }, 'b'],
  [{ masteries: ['new'] }, 'ac'],
  [{ slip: 'missed-carry' }, 'a'],
  [{ savedFrom: '2027-01-05', savedTo: '2027-01-05' }, 'b'],
  [{ search: '进位' }, 'a'],
  [{ search: '期中 勾股' }, 'b'],
  [{ tags: ['勾股定理', '分式'] }, 'b'],
])('the filter %j leaves %s', (filter, ids) => {
  expect(filterQuestions(questions, filter).map(({ id }) => id)).toEqual([...ids]);
});

test('every subject has a count', () => {
  expect(countBySubject(questions)).toMatchObject({ math: 2, english: 1, physics: 0 });
});
