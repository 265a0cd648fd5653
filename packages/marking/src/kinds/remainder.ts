import { entriesOf, remainderIn, valueIn } from '../answers/read-answer.ts';
import { rightIf, type Verdict } from '../answers/setting.ts';
import { literal } from '../maths/expression.ts';
import { decimalPlaces, terminates } from '../maths/print.ts';
import { asRational, constant, equal, roundTo, type Value } from '../maths/value.ts';
import type { Say, Solver } from '../problem.ts';
import { longDivision } from '../steps/long-division.ts';

const DIVISION = /^(\d{1,12}|□) ?[÷:] ?(\d{1,12}|□)(?: ?= ?(\d{1,12}|□)(?:…(\d{1,12}|□))?)?$/;
const PLAIN_DIVISION = /^(\d+) ?[÷:] ?(\d+)(?: ?= ?□)?$/;

/** Dividend, divisor, quotient and remainder. */
type Division = [bigint, bigint, bigint, bigint];

/** Fills in what is missing from a÷b=q……r, and says how. */
function complete([a, b, q, r]: (bigint | undefined)[], say: Say): { division: Division; steps: string[] } | null {
  if (a !== undefined && b) {
    const lines = longDivision(`${a}`, b, say);
    const fits = say(`${a} 里最多有 ${a / b} 个 ${b}：`, `${b} goes into ${a} at most ${a / b} times: `);
    const left = `${say('余数：', 'Left over: ')}${a}-${a - (a % b)}=${a % b}`;
    return {
      division: [a, b, q ?? a / b, r ?? a % b],
      steps: lines.length > 1 ? lines : [`${fits}${b}×${a / b}=${a - (a % b)}`, left],
    };
  }
  if (!q || r === undefined) return null;
  if (b) {
    const rule = say('被除数=商×除数+余数：', 'Dividend = quotient × divisor + remainder: ');
    return { division: [q * b + r, b, q, r], steps: [`${rule}${q}×${b}+${r}=${q * b + r}`] };
  }
  if (!a) return null;
  const rule = say('除数=(被除数-余数)÷商：', 'Divisor = (dividend − remainder) ÷ quotient: ');
  return { division: [a, (a - r) / q, q, r], steps: [`${rule}(${a}-${r})÷${q}=${(a - r) / q}`] };
}

/** The verdict on 7……2 for a plain 23÷3; null when the answer has no remainder or the question is no such division. */
export function judgeAsRemainder(part: string, given: string): Verdict | null {
  const [, a, b] = PLAIN_DIVISION.exec(part) ?? [];
  const stated = remainderIn(given);
  if (!a || !b || !stated) return null;
  return rightIf(stated.remainder < BigInt(b) && stated.quotient * BigInt(b) + stated.remainder === BigInt(a));
}

/** A division that does not end, rightly rounded: the heading that asked for that may not have been read. */
export function isRoundedQuotient(part: string, exact: Value, given: string): boolean {
  const quotient = /^[^/]*[÷:][^/÷:]*$/.test(part) && /^\d+\.\d{1,8}$/.test(given) && asRational(exact);
  return !!quotient && !terminates(quotient) && roundTo(exact, decimalPlaces(given)).equals(given);
}

/** In long division the quotient stands on top and the remainder at the foot of the working. */
export function withRemainderBelow(parts: readonly string[], answer: string, working: readonly string[]): string {
  const joined = `${answer.trim()}…${working.at(-1)?.trim()}`;
  return /^\d+…[1-9]\d*$/.test(joined) && judgeAsRemainder(parts.join(), joined) === 'right' ? joined : answer;
}

export const remainder: Solver = ({ parts, demands, say }) => {
  const slots = parts.length === 1 ? DIVISION.exec(parts[0]!)?.slice(1) : undefined;
  const solved =
    slots &&
    complete(
      slots.map((slot) => (slot && slot !== '□' ? BigInt(slot) : undefined)),
      say,
    );
  if (!slots || !solved) return null;
  const [a, b, q, r] = solved.division;
  if (r >= b || q * b + r !== a) return null;
  const exact = literal(`${a}/${b}`).value;
  const isPrinted = slots[3] !== undefined;
  // With no place printed for it, a remainder is wanted only where the decimal would not end.
  const isImplied =
    (slots[2] ?? '□') === '□' &&
    r > 0n &&
    q > 0n &&
    (demands.remainder || (!terminates(exact) && /[÷=]/.test(parts[0]!)));
  if (!isPrinted && !isImplied) return null;

  const shown = isPrinted ? slots : [slots[0], slots[1], '□', '□'];
  const sign = say('……', ' R ');
  const asksBoth = shown[2] === '□' && shown[3] === '□';
  return {
    kind: 'remainder',
    answer: asksBoth ? `${q}${sign}${r}` : solved.division.filter((_, index) => shown[index] === '□').join(),
    steps: () => [...solved.steps, `${a}÷${b}=${q}${sign}${r}`],
    judge(given) {
      const stated = isPrinted || demands.remainder ? null : valueIn(given);
      if (stated && equal(stated, constant(exact))) return 'right';
      return stated && isRoundedQuotient(parts[0]!, constant(exact), given) ? 'unsure' : null;
    },
    slipIn(given) {
      const stated = remainderIn(given) ?? remainderIn(entriesOf(given, 2)?.join('…') ?? '');
      if (stated && stated.quotient * b + stated.remainder === a) return 'remainder-too-large';
      return asksBoth && given === `${q}` ? 'remainder-dropped' : null;
    },
    vary(variation) {
      const [divisor, quotient] = [b, q].map((number) => BigInt(variation.number(`${number}`)));
      const left = BigInt(r && variation.random(1, Math.max(1, Number(divisor) - 1)));
      const numbers = [quotient! * divisor! + left, divisor, quotient, left].map((number, index) =>
        shown[index] === '□' ? '□' : number,
      );
      return [`${numbers[0]}÷${numbers[1]}=${numbers[2]}…${numbers[3]}`];
    },
  };
};
