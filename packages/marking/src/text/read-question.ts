import { withInstruction } from '@notebook/domain';
import { LIMITS } from '../maths/undecidable.ts';
import { asksForAlgebra, type Demands, demandsIn } from './demands.ts';
import { splitHeading } from './heading.ts';
import { withoutInstructions } from './instructions.ts';
import { withoutNumbering } from './numbering.ts';
import { BEFORE_RESULT, phraseToMaths } from './phrases.ts';
import { plainText } from './plain-text.ts';

export interface Option {
  letter: string;
  text: string;
}

export interface Question {
  /** The instruction that opens it, as far as that is understood. */
  heading: string;
  /** All the rest, as plain text. */
  text: string;
  /** What is left to calculate: one part, or the equations of a system, or several small questions. */
  parts: string[];
  demands: Demands;
  options: Option[];
}

/** The source of a pattern for what stands between a quotient and its remainder. */
export const REMAINDER_SIGN = ' ?(?:…[… .]*|[.·。]{2,}|,? ?余数?是?|(?:remainder|rem|r)\\.?) ?';
const REMAINDER_BLANK = new RegExp(`([\\d□])${REMAINDER_SIGN}(?=[\\d□])`, 'gi');

function splitOptions(text: string): { stem: string; options: Option[] } {
  const [letters, mark] = /□[。.\s]*①/.test(text)
    ? ['①②③④⑤', /([①-⑤])/]
    : ['ABCDEF', /\(?(?<![A-Za-z])([A-F]) ?[.、):]/];
  const [stem = '', ...pieces] = text.split(mark);
  const options = pieces.flatMap((letter, index) => (index % 2 ? [] : [{ letter, text: pieces[index + 1]!.trim() }]));
  const inOrder = options.length > 1 && options.every(({ letter }, index) => letter === letters[index]);
  return inOrder ? { stem, options } : { stem: text, options: [] };
}

/** Undoes what recognition and keyboards do to signs: x for ×, 口 for a box, a power dropped to the line. */
function mendSigns(part: string, demands: Demands): string {
  const isAlgebra = asksForAlgebra(demands);
  const text = part
    .replace(isAlgebra && !/[a-z]/.test(part) ? /[A-Z]/g : /[XY]/g, (letter) => letter.toLowerCase())
    .replace(/^[^\u4e00-\u9fff]*=.*/, (sum) => sum.replace(/□ ?\([个只本朵棵条张人支辆件块组盒袋箱份次元米]\)/g, '□'))
    .replace(/[口〇]|(?<![a-z])_|(?<=[-+×÷=≈] ?)\?|\?(?= ?[-+×÷=])/g, '□')
    .replace(/(?<![\d.])(\d+)(小?时|分钟?|[天年])半/g, '$1.5$2')
    .replace(/(?<=^|[-+=□ ])半个?(?=小?时|分|[天年])/g, '0.5')
    .replace(REMAINDER_BLANK, '$1…');
  const withTimes = text.replace(/(?<=[\d)□]) ?x ?(?=[\d(□])/g, '×');
  const isEquation = /=./.test(text) && !text.includes('□');
  if (!isAlgebra && !isEquation && !withTimes.includes('x')) return withTimes;
  const isPolynomial = demands.factor || /= ?0$/.test(text);
  return isPolynomial && !/[a-z][13-9]/.test(text) ? text.replace(/([a-z])2(?![\d.])/g, '$1^2') : text;
}

/** 1,5 and 0,125 can only be decimals, and then so is every comma beside them. 1,250 alone is thousands. */
function withDecimalPoints(part: string): string {
  const isDecimal = !part.includes('.') && /\d,(\d{1,2}|\d{4,})(?!\d)|(?<!\d)0,\d/.test(part);
  return isDecimal ? part.replace(/(\d),(?=\d)/g, '$1.') : part;
}

function splitParts(text: string): string[] {
  const unwrapped = text.replace(/([-+×÷(]) ?\n|\n ?(?=[=+×÷)]|□ ?$)/g, '$1');
  return unwrapped
    .split(/[\n;。]|, |且|\band\b| (?=\([2-9]\) ?[\da-z(])/)
    .flatMap((line) => (line.split(',').every((piece) => /[=<>≤≥]/.test(piece)) ? line.split(',') : [line]));
}

function tidy(part: string): string {
  return withoutNumbering(part.replace(/^(?:[ :,!、]|[★☆※△▲](?= ?[\d(])|\.(?!\d)|\?(?! ?[-+×÷=/]))+/, ''))
    .replace(/^\{(?!.*\})|^(?:[ :]|其中|已知|如果|那么|[当若则]|(?:if|then|when|where)\b)+/gi, '')
    .replace(/(?:[ .,:!①②★☆※]|(?<![-+×÷=≈] ?)\?)+$/, '')
    .replace(/ ?(?:是|为|等于|得|\bis|\bequals)[ :]*(?:□|多少|几)?$/, '=□')
    .replace(/多少|几(?!分)/, '□')
    .replace(/ {2,}/g, ' ')
    .trim();
}

function partsOf(stem: string, demands: Demands): string[] {
  if (stem.length > LIMITS.characters * 2) return [];
  const phrases = splitParts(stem.replace(BEFORE_RESULT, ''))
    .filter((clause) => clause.trim())
    .map(phraseToMaths);
  if (phrases.every((phrase) => phrase !== null)) return phrases;
  const asked = stem.replace(/的(?:解集?|根) ?[是为] ?(?:[a-z] ?= ?)?□?/, ';');
  const maths = withoutInstructions(asked).replace(/(当[^时]*)时|其中|\b(?:when|where)\b/g, '$1;');
  return splitParts(maths)
    .map(tidy)
    .filter(Boolean)
    .map(
      (part) =>
        phraseToMaths(part) ??
        withDecimalPoints(mendSigns(part, demands))
          .replace(/([=≈])$/, '$1□')
          .replace(/^□ ?= ?([^=□]+)$/, '$1=□'),
    );
}

/** √1/4 may be a root over either number or both, and 1,250 beside a European sign may be a decimal. */
const AMBIGUOUS = /√\d+\/(?:4|9|16|25|36|49|64|81|100)\b|[1-9],\d{3} ?[:·]|\d ?[:·] ?[1-9]\d{0,2},\d{3}/;

/** A workbook's note of where a question comes from or what it trains, as (2021·南京期末) or [易错题]. */
const SOURCE =
  /^[([](?:20\d\d[^()[\]]{0,2})?[\u4e00-\u9fff·]{0,10}(?:期[中末]|[中高月联]考|模拟?|真题|[创编错放]题|改编|思维|意识|能力|数感)[)\]] ?/;

/** Sorts a question as recognition or a person gives it into its mathematics, its demands and its options. */
export function readQuestion(raw: string, instruction?: string): Question {
  // A star that marks an item is no multiplication sign.
  const whole = withInstruction(raw, instruction).replace(/^[*＊](?= ?[\d(])/gm, '');
  const { heading, body } = splitHeading(withoutNumbering(plainText(whole)));
  const text = body.replace(SOURCE, '');
  const { stem, options } = splitOptions(text);
  const demands = demandsIn(heading + stem);
  const parts = demands.conflict || AMBIGUOUS.test(raw) ? [] : partsOf(stem.trim(), demands);
  return { heading, text, parts, demands, options };
}
