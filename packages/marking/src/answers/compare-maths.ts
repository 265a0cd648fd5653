import { evaluate } from '../maths/evaluate.ts';
import { type Expression, isOperation, unitsOf, unknownsOf, withoutUnits } from '../maths/expression.ts';
import { parseExpression } from '../maths/parse.ts';
import { decimalPlaces, print } from '../maths/print.ts';
import { giveUp } from '../maths/undecidable.ts';
import { UNIT_PATTERN, type UnitContext, unitContextOf, unitNamed } from '../maths/units.ts';
import { approximate, constant, dimensionOf, equal, roundTo, symbolsOf } from '../maths/value.ts';
import { fromChineseNumeral } from '../text/chinese-numerals.ts';
import { bracketCount, hasForm, isFinished, isScientific, isSimplest } from './form.ts';
import { rightIf, type Setting, type Verdict } from './setting.ts';

/** A measure word, and the noun after it, as in 15朵花. */
const COUNTER =
  /(?<=[\d一二两三四五六七八九十]) ?(?:个(?![月十百千万亿一小半星季])|[只本朵棵条张人名支枝辆件块套次页道盒箱袋瓶台头匹间岁颗根把份组排行种双对面座艘架束筐桶包册层段杯盆片粒枚圈场题字])(?:(?![多半以左不一二两三四五六七八九十])[\u4e00-\u9fff]){0,3}$/;
const ASKED_UNIT = new RegExp(`(?:□|多少|几|how many|\\bin) ?(${UNIT_PATTERN})(?!/)`, 'gi');
const BRACKETED_UNIT = new RegExp(`(?<=\\d) ?\\((${UNIT_PATTERN}|[\\u4e00-\\u9fff])\\)$`, 'i');

/** The number that an answer states, from `5×3=15(朵)`, `二分之一` or `1,5`, and the measure word that follows it. */
function readAmount(answer: string, context: UnitContext): { amount: Expression; counter: string | undefined } {
  const sides = answer.toLowerCase().split(/[=≈]/);
  if (sides.slice(0, -1).some((side) => /[a-z]/.test(side) && side.trim().length > 1)) giveUp('an equation');
  const stated = sides.at(-1)!.trim().replace(BRACKETED_UNIT, '$1');
  const bare = stated.replace(COUNTER, '');
  const number = (fromChineseNumeral(bare) ?? bare)
    .replace(/^[¥￥] ?(.*)/, '$1元')
    .replace(/^-?[1-9]\d{0,2}(, \d{3})+$/, (thousands) => thousands.replaceAll(' ', ''))
    .replace(/^(-?\d+)(?:。|,(?!\d{3}(?!\d)))(?=\d)|^(-?0),(?=\d)/, '$1$2.');
  return { amount: parseExpression(number, context), counter: COUNTER.exec(stated)?.[0].trim()[0] };
}

/** The values are equal; is this a way of writing it that the question accepts? */
function compareForms(expected: Expression, given: Expression, { question, calculated }: Setting): Verdict {
  const { demands, parts, heading, text } = question;
  if (print(expected) === print(given)) return 'right';
  if (parts.some((part) => part.replace(/ |=□$/g, '') === print(given))) return 'wrong';
  const isAlgebra = unknownsOf(expected).length > 0;
  if (demands.factor && isAlgebra) return rightIf(bracketCount(given) >= Math.max(1, bracketCount(expected)));
  if (/科学[记计]数|scientific notation|standard form/i.test(heading + text) && isScientific(print(expected)))
    return rightIf(isScientific(print(given)));
  const asksForFormula = /算式|列式|分解|写成|形式|product of|as a power|expression/i.test(heading + text);
  if (asksForFormula && !isFinished(expected) && isFinished(given)) return isAlgebra ? 'unsure' : 'wrong';
  if (!isFinished(expected)) return isFinished(given) || isAlgebra ? 'right' : 'unsure';
  // 2⁷ may stand for 2³×2⁴, and a heading that names a law may want it applied and no more.
  const mayStand =
    (isOperation(given, '^') && !isAlgebra) || /^(?!.*(?:[计简]算|得数)).*(?:律|意义|性质|关系|通分)/s.test(heading);
  if (!isFinished(given))
    return calculated && !mayStand && (demands.expand || bracketCount(given) === 0) ? 'wrong' : 'unsure';
  if (demands.simplest && isSimplest(expected) && !isSimplest(given)) return 'wrong';
  if (demands.form && hasForm(expected, demands.form) && !hasForm(given, demands.form)) return 'wrong';
  // The question's own number, copied, may lack whatever form was asked for.
  if (!calculated && !/^\d$/.test(print(given)) && text.split(/[^\d./%万亿]/).includes(print(given))) return 'unsure';
  // Teachers differ over 2.5 for 2.50.
  const dropsZeros =
    decimalPlaces(print(expected)) === demands.places && decimalPlaces(print(given)) !== demands.places;
  return dropsZeros ? 'unsure' : 'right';
}

/** The values differ; is the given one a rounding that the question allows, or too doubtful to mark? */
function compareUnequal(expected: Expression, given: Expression, { question, calculated }: Setting): Verdict {
  const [wanted, stated] = [expected, given].map((each) => unknownsOf(each));
  if (wanted!.length + stated!.length > 0) {
    const lettersFit = calculated
      ? question.parts.some((part) => /[a-z]/.test(part) && stated!.every((letter) => part.includes(letter)))
      : wanted!.join() === stated!.join();
    return lettersFit ? 'wrong' : 'unsure';
  }
  if (unitsOf(expected)[0]?.size.toString() !== unitsOf(given)[0]?.size.toString()) return 'wrong';
  const [exact, rounded] = [evaluate(withoutUnits(expected)), evaluate(withoutUnits(given))];
  const { places, estimate } = question.demands;
  const placesOf = (node: Expression): number => decimalPlaces(print(node)) + (print(node).endsWith('%') ? 2 : 0);
  const isRounding = equal(rounded, constant(roundTo(exact, places ?? placesOf(given))));
  if (isRounding && (places !== null || estimate)) return 'right';
  const gap = Math.abs(approximate(rounded) / approximate(exact) - 1);
  // Many books take π as 3.14, and a stored decimal may itself be a rounding of what the pupil wrote.
  if (gap < 0.002 && [...symbolsOf(exact), ...symbolsOf(rounded)].includes('π')) return 'unsure';
  if (calculated) return 'wrong';
  const isFiner = placesOf(expected) > 0 && roundTo(rounded, placesOf(expected)).valueOf() === approximate(exact);
  return isFiner || (gap < 0.2 && places === null && (estimate || /大约|\babout\b/.test(question.text)))
    ? 'unsure'
    : 'wrong';
}

function compareAmounts(expected: Expression, given: Expression, setting: Setting): Verdict {
  return (equal(evaluate(expected), evaluate(given)) ? compareForms : compareUnequal)(expected, given, setting);
}

const isMeasure = (node: Expression): boolean => unitsOf(node).some((unit) => dimensionOf(unit.dimension));

/** One of the two has a unit and the question names none, so only the bare numbers can be compared. */
function compareBare(expected: Expression, given: Expression, setting: Setting): Verdict {
  const [unit, ...others] = unitsOf(expected, given);
  if (others.length > 0 || (setting.calculated && /^[a-z]$/.test(unit!.name))) return 'unsure';
  const [wanted, stated] = [withoutUnits(expected), withoutUnits(given)];
  const verdict = compareAmounts(wanted, stated, setting);
  if (verdict === 'right') return isMeasure(given) || setting.question.text.includes(unit!.name) ? 'right' : 'unsure';
  const scale = Math.abs(Math.log10(approximate(evaluate(wanted)) / approximate(evaluate(stated))));
  const mayBeConverted = [Math.round(scale), Math.log10(60), Math.log10(3600)].some(
    (each) => Math.abs(each - scale) < 1e-9,
  );
  return mayBeConverted ? 'unsure' : verdict;
}

/** Compares two numbers, measures or expressions. Gives up when either is something else. */
export function compareMaths(expectedText: string, givenText: string, setting: Setting): Verdict {
  const isAlgebra =
    /[a-z]/i.test(expectedText) && (setting.calculated || !/^[\d./ ]+[mgtshl](\^\d)?$/i.test(expectedText));
  const context = {
    ...unitContextOf(`${setting.question.text} ${expectedText} ${givenText}`),
    lettersAreUnits: !isAlgebra || unitContextOf(expectedText).lettersAreUnits,
  };
  const [expected, given] = [readAmount(expectedText, context), readAmount(givenText, context)];
  if (expected.counter && given.counter && expected.counter !== given.counter) return 'unsure';
  // 1,250 is a thousand times 1.250, and which is meant depends on the country.
  const otherReading = /^[1-9]\d{0,2}[.,]\d{3}$/.test(givenText) && givenText.replace('.', '').replace(',', '.');
  const mayBeGrouped = givenText.includes(',') || !/\d\.\d/.test(setting.question.text);
  if (otherReading && mayBeGrouped && Number(otherReading) === Number(expectedText)) return 'unsure';

  const asked = [...new Set([...setting.question.text.matchAll(ASKED_UNIT)].map((match) => match[1]!))];
  const inAskedUnit = (amount: Expression): Expression => {
    const hasOwn = asked[0] === '%' ? print(amount).endsWith('%') : unitsOf(amount).length > 0;
    return asked.length !== 1 || hasOwn
      ? amount
      : { type: 'measure', inner: amount, unit: unitNamed(asked[0]!, context) };
  };
  const [wanted, stated] = [inAskedUnit(expected.amount), inAskedUnit(given.amount)];
  if (wanted !== expected.amount && stated !== given.amount)
    return compareAmounts(expected.amount, given.amount, setting);
  return (isMeasure(wanted) === isMeasure(stated) ? compareAmounts : compareBare)(wanted, stated, setting);
}
