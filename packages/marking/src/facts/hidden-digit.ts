import { evaluate, holds } from '../maths/evaluate.ts';
import { parseExpression, parseStatement } from '../maths/parse.ts';
import { giveUp } from '../maths/undecidable.ts';
import { rationalOf } from '../maths/value.ts';
import { countOf, type Fact, type Topic } from './fact.ts';

const IF = '(?:要想?使|如果|若|在)?(?:算式)?';
const FORMULA = '[-+×÷<>\\d]{0,20}(?:□\\d|\\d□)[-+×÷<>\\d]{0,20}';

/** No number starts with a 0. */
function digitsWhere({ hidden }: Topic, isMet: (formula: string) => boolean): number[] {
  const formula = hidden?.formula ?? giveUp('no hidden digit');
  const digits = [...'0123456789'].slice(/\d□/.test(formula) ? 0 : 1);
  return digits.filter((digit) => isMet(formula.replace('□', digit))).map(Number);
}

/** A box that stands for one digit of a number. Each digit is tried against the condition. */
export const HIDDEN_DIGIT: Fact[] = [
  [
    `${IF}(${FORMULA})?(?:中|成立|(?:它?的)?[积商和差]是(?:一个)?([一二两三四五六])位数)?`,
    ([formula, count], topic) => {
      if (!formula && !count) return null;
      if (formula) topic.hidden = { formula, fits: [] };
      const hasLength = (filled: string): boolean =>
        rationalOf(evaluate(parseExpression(filled)))
          .floor()
          .toString().length === countOf(count!);
      const isMet = count ? hasLength : /[<>]/.test(formula!) && ((filled: string) => holds(parseStatement(filled)));
      const fits = isMet ? digitsWhere(topic, isMet) : [];
      topic.hidden!.fits = fits;
      return { entries: [] };
    },
  ],
  [
    '(?:那么|则)?□{1,2}[里中内]?(?:最([大小])(?:应该?|可以?|能|要)?[填是]□|一?共?有□种填法)',
    ([end], { hidden }, say) => {
      const fits = hidden?.fits ?? [];
      if (fits.length === 0) return null;
      return {
        entries: [end ? fits.at(end === '大' ? -1 : 0)! : fits.length],
        step: say(`把数字逐个试一试，可以填 ${fits.join('、')}。`, `Try each digit. These fit: ${fits.join(', ')}.`),
      };
    },
  ],
];
