import { splitInstruction } from '@notebook/domain';
import { LEVELS, labelAt } from './labels.ts';

/** A longer instruction would fill a row of a list, and make all its questions look alike. */
const LONGEST_GIST = 12;
const BRACKETED = /[(（[【]([^()（）[\]【】]{2,60})[)）\]】]/g;
const POINTS = /\d ?(?:分|points?|pts?|marks?)[。. ]*$/i;
const ABOUT_POINTS = /points?|pts?|marks?|其[余他它中]|[\d本每小大题空共计满分各个道第前后验算 .,，;；:：、。~-]/gi;

/** Whether some words only say what a question is worth, but for `misread` characters. */
export const isAboutPoints = (words: string, misread = 0): boolean => words.replace(ABOUT_POINTS, '').length <= misread;

function withoutPoints(text: string): string {
  return text.replace(BRACKETED, (whole, inside: string) =>
    POINTS.test(inside) && isAboutPoints(inside) ? '' : whole,
  );
}

/** Without at most `most` labels, each of a lower level than the last. What only may be a label stays. */
function withoutLabels(text: string, most: number, outermost = 0): string {
  const label = most > 0 ? labelAt(text) : null;
  const depth = label?.isSure && label.level !== 'option' ? LEVELS.indexOf(label.level) : -1;
  return label && depth >= outermost ? withoutLabels(text.slice(label.length), most - 1, depth + 1) : text.trim();
}

/** The text without its leading numbers, such as `3.` and `(1)`, and without the points that it is worth. */
export function withoutNumbering(text: string): string {
  const rest = withoutPoints(text).replace(/^\s*(?:[(（]\s*[)）]|□) ?(?=\d{1,3}[.．、](?!\d))/, '');
  return withoutLabels(rest, LEVELS.length);
}

/** The question as it is asked anew: without its old number and points, but with the numbers of its parts. */
export function bodyOf(text: string): string {
  const rest = withoutPoints(text).trim();
  const opensWithPart = /^(?:[(（]1[)）]|[①⑴]|\(?a\) )[\s\S]*(?:[(（]2[)）]|[②⑵]|b\) )/.test(rest);
  return withoutLabels(rest, opensWithPart ? 0 : 1) || text.trim();
}

/**
 * The first line worth showing in a list. A line that is only a number and points is passed over, and a short
 * instruction is shown with the line that it introduces. A formula is never cut at a line break.
 */
export function stemOf(text: string): string {
  const { instruction, words } = splitInstruction(text);
  const gist = withoutNumbering(instruction).replace(/(?<=。).*/, '');
  // A cloze item's first line is only the number of its blank.
  const line = firstLineOf(/^__\d+__\n/.test(words) ? words.replaceAll('\n', ' ') : words);
  return gist && gist.length <= LONGEST_GIST ? `${gist} ${line}` : line;
}

/** An instruction that lies in the question's picture is told only by its words. */
function firstLineOf(text: string): string {
  const lines = text.replace(/\$[^$]*\$/g, (formula) => formula.replace(/[\r\n]+/g, ' ')).split(/[\r\n]+/, 8);
  const stems = lines.map(withoutNumbering).filter((line) => !/^\d{0,3}[.。．、:：]?$/.test(line));
  const [first = text.trim(), second] = stems;
  const lead = first.replace(/(?<=。)[(（][^()（）]{4,60}[)）]$/, '');
  const introduces =
    /^\D{1,20}[:：]$|^[^\d_(（a-z]{1,20}。$|^[^\d_(（]{1,20}填空。?$|^(计算|口算|化简|解方程组?|解不等式组?|因式分解|solve|simplify|calculate)[.。]?$/i;
  return second && labelAt(second)?.level !== 'option' && introduces.test(lead) ? `${lead} ${second}` : first;
}
