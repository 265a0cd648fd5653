import { checkLengths, LENGTH } from '../facts/triangles.ts';
import type { Check, Problem, Say } from '../problem.ts';
import type { Option } from '../text/read-question.ts';
import { onlyPassing } from './sifting.ts';

const SIDES = new RegExp(`(${LENGTH})[,、](${LENGTH})[,、和](${LENGTH})`);
/** All that stands before the verb is words for "these three lengths". */
const FORMS =
  /^(?:下[列面]|长度?|分别|线段|小棒|一组|[用以为是在的各哪这三几条根组中边,□])*(不)?(?:能够?|可以)[围组构拼摆]成(?:一个)?三角形(?:的(?:一组)?是?)?$/;

const bare = (text: string): string => text.replace(/\s|[□。.;?\s]+$/g, '');

/** A claim that three lengths make a triangle, or cannot. */
export function checkSides(claim: string): Check | null {
  const [lengths, said] = [SIDES.exec(bare(claim)), FORMS.exec(bare(claim).replace(SIDES, ''))];
  return lengths && said && checkLengths(lengths.slice(1), !!said[1]);
}

/** A choice of the three lengths that make a triangle, or cannot. */
export function choiceOfSides(stem: string, options: readonly Option[], say: Say): Problem | null {
  const asked = FORMS.exec(bare(stem));
  const lists = options.map(({ text }) => SIDES.exec(bare(text)));
  if (!asked || !lists.every((list) => list !== null && list[0] === list.input)) return null;
  return onlyPassing(
    options,
    lists.map((list) => checkLengths(list!.slice(1), !!asked[1])),
    say,
  );
}
