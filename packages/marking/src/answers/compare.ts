import { unknownsOf } from '../maths/expression.ts';
import { linksOf, printInterval, solveInequalities } from '../maths/interval.ts';
import { parseStatement } from '../maths/parse.ts';
import { attempt, giveUp } from '../maths/undecidable.ts';
import { divide, equal } from '../maths/value.ts';
import { compareEquations } from './compare-equations.ts';
import { compareMaths } from './compare-maths.ts';
import { compareQuantities } from './compare-quantities.ts';
import {
  compareChoices,
  compareFormulas,
  compareGenotypes,
  compareNumerals,
  compareSigns,
  compareTruths,
  compareUnitNames,
} from './compare-text.ts';
import { compareTimes } from './compare-times.ts';
import { comparePinyin, compareWords } from './compare-words.ts';
import { entriesOf, type Root, remainderIn, rootsIn, valueIn } from './read-answer.ts';
import { allOf, anyOf, asksForOrder, blanksIn, type Comparer, rightIf, type Setting, type Verdict } from './setting.ts';

const MOST_ENTRIES = 30;
const THOUSANDS = /^-?\d{1,3}(,\d{3})+(?![\d,])/;
const NO_SOLUTION =
  /^(?:[原此该]?(?:方程|不等式)组?)?(?:无|没有)(?:实数?)?[解根]$|^no (?:real )?(?:solution|root)s?$|^∅$/i;

const compareNoSolution: Comparer = (expected, given) => {
  const others = [expected, given].filter((answer) => !NO_SOLUTION.test(answer));
  if (others.length === 2) return null;
  if (others.length === 0) return 'right';
  return /^[^\u4e00-\u9fff]*\d$/.test(others[0]!) ? 'wrong' : 'unsure';
};

const compareRemainders: Comparer = (expected, given) => {
  const wanted = remainderIn(expected);
  if (!wanted) return null;
  const stated = remainderIn(given) ?? remainderIn(entriesOf(given, 2)?.join('…') ?? `${given}…0`);
  if (stated) return rightIf(stated.quotient === wanted.quotient && stated.remainder === wanted.remainder);
  return /^\d+\.\d+$/.test(given) ? 'wrong' : 'unsure';
};

/** One spelling for `2<x`, `x>2` and `(2, +∞)`. */
function solutionSetOf(answer: string, unknown: string): string {
  const [, open, low, high, close] = /^(?:[a-z] ?∈ ?)?([([])([^,]+),([^,]+)([)\]])$/.exec(answer) ?? [];
  const pieces = open
    ? [`${unknown}${open === '[' ? '≥' : '>'}${low}`, `${unknown}${close === ']' ? '≤' : '<'}${high}`]
    : answer
        .toLowerCase()
        .replace(/^\{[a-z] ?\|(.*)\}$/, '$1')
        .split(/且|\band\b/);
  const statements = pieces.filter((piece) => !piece.includes('∞')).map((piece) => parseStatement(piece));
  const [letter, ...others] = unknownsOf(...statements.flatMap(({ sides }) => sides));
  const isSolved = statements.flatMap(linksOf).every(({ sides }) => sides.some((side) => side.type === 'symbol'));
  if (!letter || others.length > 0 || !isSolved) giveUp('not a solution set');
  const interval = solveInequalities(statements, letter);
  return interval ? printInterval(interval, letter) : '';
}

const compareInequalities: Comparer = (expected, given, { calculated }) => {
  const unknown = /[<>≤≥]/.test(expected) && /[a-z]/.exec(expected.toLowerCase())?.[0];
  const wanted = unknown && attempt(() => solutionSetOf(expected, unknown));
  if (!unknown || !wanted) return null;
  if (calculated && /^[a-z] ?= ?[-\d./]+$/i.test(given)) return 'wrong';
  return rightIf(solutionSetOf(given, unknown) === wanted);
};

/** Each member of either has its match in the other. */
function compareUnordered<Member>(
  wanted: readonly Member[],
  stated: readonly Member[],
  match: (wanted: Member, stated: Member) => Verdict,
): Verdict {
  const verdicts = wanted.map((member) => stated.map((other) => match(member, other)));
  return allOf([...verdicts.map(anyOf), ...stated.map((_, index) => anyOf(verdicts.map((row) => row[index]!)))]);
}

const compareRoots: Comparer = (expected, given, setting) => {
  const wanted = /^\{? ?[a-z]_?\d? ?=|±|\d ?(或|or) ?-?\d/i.test(expected) && rootsIn(expected);
  if (!wanted) return null;
  // With one root wanted, a comma between digits belongs to the number.
  const isOneNumber = wanted.length === 1 && /^[^,]*\d,\d+$/.test(given);
  const stated = isOneNumber
    ? [{ unknown: rootsIn(given)?.[0]?.unknown ?? null, amount: given }]
    : (rootsIn(given) ?? giveUp('not solved'));
  const match = (root: Root, other: Root): Verdict => {
    if (root.unknown && other.unknown && root.unknown !== other.unknown)
      return /[a-z]/.test(root.amount) ? 'unsure' : 'wrong';
    return root.amount === other.amount ? 'right' : compareMaths(root.amount, other.amount, setting);
  };
  const isSystem = new Set(wanted.map((root) => root.unknown)).size > 1;
  const named = stated.map((root, index) => ({
    ...root,
    unknown: root.unknown ?? ((isSystem && wanted[index]?.unknown) || null),
  }));
  return compareUnordered(wanted, named, match);
};

const compareRatios: Comparer = (expected, given, { calculated }) => {
  if (!/^[\d./ ]+(:[\d./ ]+)+$/.test(expected)) return null;
  const termsOf = (ratio: string) =>
    ratio.split(':').map((term) => valueIn(term.replace(/^ ?0(?=\d)/, '')) ?? giveUp('no term'));
  const [wanted, stated] = [termsOf(expected), termsOf(given.split('=').at(-1)!)];
  if (wanted.length !== stated.length) return 'unsure';
  if (wanted.every((term, index) => equal(term, stated[index]!))) return 'right';
  if (calculated) return 'wrong';
  // It may be an equal ratio, or the same time on a 24-hour clock.
  const isSameTime = Math.abs(Number.parseInt(expected, 10) - Number.parseInt(given, 10)) === 12;
  return isSameTime || equal(divide(wanted[1]!, wanted[0]!), divide(stated[1]!, stated[0]!)) ? 'unsure' : 'wrong';
};

const comparePoints: Comparer = (expected, given, setting) => {
  const [wanted, stated] = [expected, given].map((point) => /^[A-Z]?\(([^(),]+),([^(),]+)\)$/.exec(point)?.slice(1));
  if (!wanted) return null;
  return stated ? allOf(wanted.map((coordinate, axis) => compareMaths(coordinate, stated[axis]!, setting))) : 'unsure';
};

const BRACED = /^(?:[^={]{1,8}= ?)?\{([^{}|()]*)\}$/;

/** A set in braces, or all the numbers of some kind in one blank, as for 6的因数有□. */
const compareSets: Comparer = (expected, given, setting) => {
  const { question } = setting;
  const listsAll =
    /有 ?:? ?□ ?[。.]?$|哪些|所有|\ball the\b/.test(question.text) &&
    blanksIn(question.text) < 2 &&
    !asksForOrder(question) &&
    /^[-\d./]+(?:[,、] ?[-\d./]+)+$/.test(expected) &&
    !THOUSANDS.test(expected);
  if (!listsAll && !BRACED.test(expected)) return null;
  const membersOf = (answer: string): string[] =>
    (BRACED.exec(answer)?.[1] ?? answer).trim().split(/[,、;和]/.test(answer) ? / ?[,、;和] ?/ : ' ');
  const [wanted, stated] = [membersOf(expected), membersOf(given)];
  if (Math.max(wanted.length, stated.length) > MOST_ENTRIES) return 'unsure';
  const verdict = compareUnordered(wanted, stated, (a, b) => (a === b ? 'right' : compareMaths(a, b, setting)));
  return verdict === 'right' && !listsAll && !BRACED.test(given) ? 'unsure' : verdict;
};

const compareLists: Comparer = (expected, given, setting) => {
  const { question, calculated } = setting;
  const isThousands = blanksIn(question.text) < 2 && THOUSANDS.test(expected);
  const wanted = expected.split(/[,;、\n]/).flatMap((entry) => entry.trim() || []);
  if (isThousands || wanted.length < 2 || wanted.length > MOST_ENTRIES) return null;
  const stated = entriesOf(given, wanted.length);
  if (!stated) return compareWords(expected, given, setting);
  // A demand for a form or a unit belongs to one blank, and which one is not known here.
  const each = { ...setting, question: { ...question, text: '', demands: { ...question.demands, form: null } } };
  const verdict = allOf(wanted.map((entry, index) => compareAnswers(entry, stated[index]!, each)));
  const isReordered = [...wanted].sort().join() === [...stated].sort().join();
  // `1.63 2.5` may be two decimals, or two answers behind their numbers.
  const mayBeNumbered = stated.every((entry, index) => entry.startsWith(`${index + 1}.`));
  return verdict === 'wrong' && (isReordered || mayBeNumbered) && !calculated ? 'unsure' : verdict;
};

/** Letters that name no unit. */
const SPARE_LETTERS = [...'qzuy'];

/** Case is ignored in a formula, unless it has a letter in both, as R=2r does. The capital then gets a name of its own. */
const compareCasedLetters: Comparer = (expected, given, setting) => {
  const isFormula = /[-+×÷/^=<>≤≥]/.test(expected) && !/[a-z]{4}|[a-z] [a-z]/i.test(expected);
  const capital = isFormula && expected.match(/[A-Z]/g)?.find((letter) => expected.includes(letter.toLowerCase()));
  if (!capital) return null;
  const used = (expected + given).toLowerCase();
  const spare = SPARE_LETTERS.find((letter) => !used.includes(letter)) ?? giveUp('too many letters');
  const verdict = compareAnswers(expected.replaceAll(capital, spare), given.replaceAll(capital, spare), setting);
  const uses = [...given].filter((letter) => letter.toUpperCase() === capital);
  const mayHaveLostCase = uses.length > 1 && new Set(uses).size === 1;
  return mayHaveLostCase ? 'unsure' : verdict;
};

const compareSingle: Comparer = (expected, given, setting) => {
  // In a unit's prefix, m and M differ a billionfold.
  if (setting.subject === 'physics' && expected.toLowerCase() === given.toLowerCase() && /\d/.test(expected))
    return 'unsure';
  const isWords = !setting.calculated && /^[a-z' ]+$|^[a-z]*-[a-z]{3,}$/i.test(expected);
  return (
    (isWords ? null : attempt(() => compareMaths(expected, given, setting))) ?? compareWords(expected, given, setting)
  );
};

const COMPARERS = [
  compareFormulas,
  compareGenotypes,
  comparePinyin,
  compareNumerals,
  compareTruths,
  compareSigns,
  compareChoices,
  compareUnitNames,
  compareCasedLetters,
  compareNoSolution,
  compareRemainders,
  compareInequalities,
  compareQuantities,
  compareEquations,
  compareRoots,
  compareTimes,
  compareRatios,
  comparePoints,
  compareSets,
  compareLists,
  compareSingle,
];

/** Compares two answers, as `cleanAnswer` gives them. The expected one decides how the given one is read. */
export function compareAnswers(expected: string, given: string, setting: Setting): Verdict {
  if (!expected || !given) return 'unsure';
  if (expected === given) return 'right';
  const firstVerdict = (): Verdict | null =>
    COMPARERS.reduce<Verdict | null>((verdict, compare) => verdict ?? compare(expected, given, setting), null);
  return attempt(firstVerdict) ?? 'unsure';
}
