import type { Language } from '@notebook/domain';
import { compareAnswers } from '../answers/compare.ts';
import { cleanAnswer, entriesOf } from '../answers/read-answer.ts';
import { allOf, blanksIn, type Verdict } from '../answers/setting.ts';
import { parseStatement } from '../maths/parse.ts';
import { notationOf } from '../maths/print.ts';
import { attempt } from '../maths/undecidable.ts';
import type { Problem, Say, Solver } from '../problem.ts';
import { isMalformed } from '../text/malformed.ts';
import { type Question, readQuestion } from '../text/read-question.ts';
import { expansion, factoring } from './algebra.ts';
import { estimate, rounding } from './approximation.ts';
import { arithmetic, numberForm } from './arithmetic.ts';
import { blank, extreme } from './blanks.ts';
import { claim, type Fill } from './claims.ts';
import { conversion } from './conversion.ts';
import { linear, quadratic } from './equations.ts';
import { facts, reasonsOf } from './facts.ts';
import { inequality } from './inequality.ts';
import { ratio } from './ratio.ts';
import { remainder } from './remainder.ts';
import { sequence } from './sequence.ts';
import { sifting } from './sifting.ts';
import { comparison, operators, trueOrFalse } from './signs.ts';
import { substitution, wholeSubstitution } from './substitution.ts';
import { system } from './system.ts';
import { choiceOfSides } from './three-sides.ts';

const MOST_PARTS = 12;

/** A kind that an instruction selects comes before the kind that the same symbols would be without it. */
const SOLVERS: Solver[] = [
  trueOrFalse,
  comparison,
  operators,
  rounding,
  estimate,
  ratio,
  numberForm,
  remainder,
  arithmetic,
  conversion,
  blank,
  extreme,
  factoring,
  expansion,
  system,
  substitution,
  wholeSubstitution,
  linear,
  quadratic,
  inequality,
];

export const sayIn =
  (language: Language): Say =>
  (zh, en) =>
    language === 'zh' ? zh : en;

/** The verdict of calculation on an answer, as `cleanAnswer` gives it. */
export function verdictOn(problem: Problem, question: Question, written: string): Verdict {
  // An expression in another form may follow the expression itself, as in 3x+2x=5x.
  const given =
    problem.kind === 'expansion' || problem.kind === 'factoring' ? written.split('=').at(-1)!.trim() : written;
  const verdict = attempt(
    () =>
      problem.judge?.(given) ??
      compareAnswers(cleanAnswer(problem.answer), given, { question, subject: 'math', calculated: true }),
  );
  return verdict ?? 'unsure';
}

function single({ parts: all, demands }: Question, say: Say): Problem | null {
  // In "2x=8, x=□" the last part only says where to write.
  const equations = all.filter((part) => !/^[a-z] ?= ?□$/.test(part));
  const namesItsUnknowns = all.every((part) => equations.includes(part) || equations.join().includes(part[0]!));
  const parts = namesItsUnknowns ? equations : all;
  if (parts.length === 0 || parts.length > MOST_PARTS || isMalformed(parts, demands)) return null;
  const statements = attempt(() => parts.map((part) => parseStatement(part))) ?? [];
  if (statements.length === 0 && !parts.join().includes('□')) return null;
  const asked = all.filter((part) => !parts.includes(part)).map((part) => part[0]!);
  const task = { parts, statements, asked, demands, notation: notationOf(parts.join()), say };
  for (const solver of SOLVERS) {
    const problem = attempt(() => solver(task));
    if (problem?.answer) return problem;
  }
  return null;
}

/** Several small questions under one number, each with a blank of its own. */
function several(question: Question, say: Say): Problem | null {
  const { parts } = question;
  if (parts.length < 2 || parts.length > MOST_PARTS || !parts.every(blanksIn)) return null;
  const questions = parts.map((part) => ({ ...question, text: part, parts: [part] }));
  const problems = questions.map((each) => single(each, say));
  if (!problems.every((problem) => problem !== null)) return null;
  const verdictsOn = (entries: string[]): Verdict[] =>
    entries.map((entry, index) => verdictOn(problems[index]!, questions[index]!, entry));
  return {
    kind: 'several',
    answer: problems.map(({ answer }) => answer).join(', '),
    steps: () =>
      problems.flatMap((problem, index) => problem.steps().map((line, at) => (at ? line : `(${index + 1}) ${line}`))),
    judge(given) {
      const entries = entriesOf(given, parts.length);
      return entries && allOf(verdictsOn(entries));
    },
    slipIn(given) {
      const entries = entriesOf(given, parts.length) ?? [];
      const first = verdictsOn(entries).indexOf('wrong');
      return problems[first]?.slipIn?.(entries[first]!) ?? null;
    },
    vary: (variation) => problems.flatMap((problem) => problem.vary(variation)),
  };
}

function sentence(stem: string, say: Say): Problem | null {
  return sequence(stem, say) ?? facts(stem, (clause) => single(readQuestion(clause), say), say);
}

/** Solved only when exactly one option is the stem's answer. */
function choice(question: Question, say: Say): Problem | null {
  const parts = question.parts
    .map((part) => part.replace(/^([^=≈]*[^-+×÷=≈ ]|[^=]*=.*[\da-z]) ?□$/, '$1'))
    .filter((part) => part !== '□');
  const stem = { ...question, parts, options: [] };
  const words = question.text.replace(/(?:\(?A ?[.、):]|①)[\s\S]*/, '');
  const problem = single(stem, say) ?? sentence(words, say);
  if (!problem) return attempt(() => sifting(words, question, say) ?? choiceOfSides(words, question.options, say));
  const [right, ...alsoRight] = question.options.filter(
    ({ text }) => verdictOn(problem, stem, cleanAnswer(text)) === 'right',
  );
  if (!right || alsoRight.length > 0) return null;
  return {
    kind: 'choice',
    answer: right.letter,
    steps: () => [...reasonsOf(problem), say(`所以选 ${right.letter}。`, `So the answer is ${right.letter}.`)],
    slipIn(given) {
      const chosen = question.options.find(({ letter }) => letter === given.toUpperCase());
      return (chosen && problem.slipIn?.(cleanAnswer(chosen.text))) ?? null;
    },
    vary: problem.vary,
    stem: problem,
  };
}

function judged(question: Question, say: Say): Problem | null {
  function fill(text: string, entry: string): ReturnType<Fill> {
    const asked = readQuestion(text);
    const problem = single(asked, say) ?? sentence(text, say);
    return problem && { problem, verdict: verdictOn(problem, asked, entry) };
  }
  return attempt(() => claim(question, fill, say));
}

/** What calculation makes of a question; null unless every word and symbol of it is understood. */
export function analyse(question: Question, language: Language): Problem | null {
  const say = sayIn(language);
  if (question.options.length > 0) return choice(question, say);
  return single(question, say) ?? judged(question, say) ?? several(question, say) ?? sentence(question.text, say);
}
