import { expect, test } from 'vitest';
import { withSumsChecked } from '../src/index.ts';

test.each([
  '$2x+3+4=11$',
  '$x-3=5$',
  '23÷3=7……2',
  '23÷3=7余2',
  '10÷3=3.33',
  '1÷2=50%',
  '$2^3+1=9$',
  '$\\sqrt{4}+1=3$',
  '$\\sin 30+1=1.5$',
  '1,000+200=1,200',
  '3×4=12=2×6',
  '$3\\times2=6x$',
  '5000+7000=1.2万',
  '$1\\frac{1}{2}+1=\\frac{5}{2}$',
  '3-5=-2',
  '(1) 3+4=7',
])('%s is not taken for a wrong sum', (explanation) => {
  expect(withSumsChecked({ explanation, answer: 'B' }, '')).toEqual({ explanation, answer: 'B' });
});
