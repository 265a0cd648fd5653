import type { Language } from '@notebook/domain';
import { analyse, sayIn } from './kinds/analyse.ts';
import { evaluate } from './maths/evaluate.ts';
import type { Expression } from './maths/expression.ts';
import { parseStatement } from './maths/parse.ts';
import { typeset } from './maths/print.ts';
import { attempt } from './maths/undecidable.ts';
import { approximate } from './maths/value.ts';
import type { Kind, Problem, Say } from './problem.ts';
import { seededRandom } from './similar/random.ts';
import { hurdlesOf, shapeOf, Variation } from './similar/vary.ts';
import { solve } from './solve.ts';
import type { Demands } from './text/demands.ts';
import { readQuestion } from './text/read-question.ts';

export interface SimilarQuestion {
  /** With its instruction; `$…$` holds LaTeX. `judge` marks an answer to it. */
  question: string;
  answer: string;
  explanation: string;
}

const MOST_QUESTIONS = 50;
const DRAWS_PER_QUESTION = 60;
const CANDIDATES_PER_QUESTION = 25;
const LONGEST_ORIGINAL = 160;

/** Kinds whose answer is one of a few, and must be free to differ from the original's. */
const CLOSED_KINDS: Kind[] = ['comparison', 'true-false'];

function roundingWords(places: number, say: Say): string {
  if (places > 0) return say(`保留 ${places} 位小数`, `Round to ${places} decimal place${places > 1 ? 's' : ''}`);
  const english = ['whole number', 'ten', 'hundred', 'thousand', 'ten thousand'][-places];
  return say(`精确到${'个十百千万'[-places]}位`, `Round to the nearest ${english}`);
}

function instructionFor(kind: Kind, { places, form, ratioValue, greatest }: Demands, say: Say): string | undefined {
  const forms = {
    decimal: say('化成小数', 'Write as a decimal'),
    fraction: say('化成最简分数', 'Write as a fraction in lowest terms'),
    mixed: say('化成带分数', 'Write as a mixed number'),
    percent: say('化成百分数', 'Write as a percentage'),
  };
  const instructions: Partial<Record<Kind, string>> = {
    estimate: say('估算', 'Estimate'),
    'number-form': form ? forms[form] : say('约分', 'Simplify'),
    ratio: ratioValue ? say('求比值', 'Find the value of the ratio') : say('化简比', 'Simplify the ratio'),
    comparison: say('比较大小', 'Compare'),
    operators: say('填运算符号', 'Fill in the signs'),
    extreme: greatest
      ? say('最大能填几', 'Find the greatest whole number that fits')
      : say('最小能填几', 'Find the least whole number that fits'),
    linear: say('解方程', 'Solve'),
    quadratic: say('解方程', 'Solve'),
    system: say('解方程组', 'Solve'),
    inequality: say('解不等式', 'Solve'),
    expansion: say('化简', 'Expand and simplify'),
    factoring: say('因式分解', 'Factorise'),
    substitution: say('求值', 'Evaluate'),
    'true-false': say('判断', 'True or false'),
  };
  return places === null ? instructions[kind] : roundingWords(places, say);
}

function written(parts: readonly string[], kind: Kind, demands: Demands, say: Say): string {
  const show = (part: string): string => {
    if (kind === 'true-false') return `${typeset(part.replace(' □', ''))} (  )`;
    if (kind === 'comparison' || kind === 'operators') return part.split('□').map(typeset).join(' ○ ');
    const [, asked, sign] = /^([^□]*)([=≈])□$/.exec(part) ?? [];
    return asked && parts.length === 1 ? typeset(asked) + sign : typeset(part).replace('…', say('……', ' R '));
  };
  const instruction = instructionFor(kind, demands, say);
  return (instruction ? instruction + say('：', ': ') : '') + parts.map(show).join(say('，', ', '));
}

/** Whether the sides of a comparison are too close to tell apart without working them out. */
function isCloseCall([left, right]: Expression[]): boolean {
  return attempt(() => Math.abs(approximate(evaluate(left!)) / approximate(evaluate(right!)) - 1) < 0.2) === true;
}

/** `essence` must be the original's. The more of the `details` are too, the better the likeness. */
function traitsOf(parts: readonly string[], { kind, answer }: Problem): { essence: string; details: string[] } {
  const text = parts.join().replace(/ |[=≈]□$/g, '');
  const isComparison = kind === 'comparison';
  const sides = parts.flatMap(
    (part) => attempt(() => parseStatement(isComparison ? part.replace('□', '=') : part).sides) ?? [],
  );
  const hurdles = [...sides.flatMap(hurdlesOf), `${isComparison && isCloseCall(sides)}`];
  const goesNegative = !/[a-z]/.test(text) && hurdles.some((step) => step.startsWith('-') && !step.includes('□'));
  const shape = CLOSED_KINDS.includes(kind) ? '' : shapeOf(answer);
  // Decimals in a question allow any in its answer, and a polynomial may have any signs.
  const tidiness = (text.includes('.') ? shape.replace(/\.d{0,2}(?!d)/g, '') : shape).replace(
    kind === 'expansion' || kind === 'several' ? /[-+<=>]/g : /\+/g,
    '',
  );
  const lengths = (numbers: string): string => numbers.replace(/\d/g, '#');
  const zeros = answer.replace(/[1-9]+/g, '#');
  return {
    essence: `${kind} ${goesNegative} ${[...tidiness].sort().join('')}`,
    // Shapes and hurdles count twice.
    details: [
      shape && lengths(answer),
      shape && zeros,
      lengths(text),
      ...[shape, shapeOf(text), ...hurdles].flatMap((each) => [each, each]),
    ],
  };
}

/**
 * Fresh questions of the same shape that keep what made the original hard. The same seed gives the same ones.
 * There are none for a question that `solve` leaves, and fewer than `count` where few of its kind exist.
 */
export function similarQuestions(
  text: string,
  { count, seed, language }: { count: number; seed: number; language: Language },
): SimilarQuestion[] {
  const question = readQuestion(text);
  const analysed = analyse(question, language);
  const original = analysed?.stem ?? analysed;
  if (!original || question.parts.join().length > LONGEST_ORIGINAL) return [];
  const wanted = Math.max(0, Math.min(count, MOST_QUESTIONS));
  const model = traitsOf(question.parts, original);
  const random = seededRandom(seed);
  const keyOf = (parts: readonly string[]): string =>
    parts
      .join()
      .match(/[\d.]+/g)
      ?.sort()
      .join() ?? '';
  const seen = new Set([keyOf(question.parts)]);
  const tried = new Set<string>();
  const candidates: { parts: string[]; misses: number }[] = [];
  for (let draws = 0, perfect = 0; draws < (wanted + 2) * DRAWS_PER_QUESTION; draws++) {
    if (perfect >= wanted || candidates.length >= (wanted + 2) * CANDIDATES_PER_QUESTION) break;
    const parts = attempt(() => original.vary(new Variation(random)))?.map((part) =>
      part.replace(/(?<![\d./^])1(?=[xy(])/g, ''),
    );
    if (!parts || tried.has(parts.join()) || seen.has(keyOf(parts))) continue;
    tried.add(parts.join());
    const problem = analyse({ ...question, parts, options: [] }, language);
    const traits = problem && traitsOf(parts, problem);
    if (traits?.essence !== model.essence) continue;

    seen.add(keyOf(parts));
    const repeatsAnswer = problem!.answer === original.answer && /\d/.test(original.answer);
    const misses =
      model.details.filter((detail, index) => detail !== traits.details[index]).length + Number(repeatsAnswer);
    candidates.push({ parts, misses });
    if (misses === 0) perfect++;
  }
  return candidates
    .map((candidate, order) => ({ ...candidate, order }))
    .sort((a, b) => a.misses - b.misses || a.order - b.order)
    .slice(0, wanted)
    .flatMap(({ parts }) => {
      // The answer is worked from the very text that the pupil sees.
      const shown = written(parts, original.kind, question.demands, sayIn(language));
      const solution = solve(shown, language);
      return solution ? { question: shown, answer: solution.answer, explanation: solution.explanation } : [];
    });
}
