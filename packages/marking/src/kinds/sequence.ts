import Fraction from 'fraction.js';
import { entriesOf } from '../answers/read-answer.ts';
import { printNumber } from '../maths/print.ts';
import { giveUp } from '../maths/undecidable.ts';
import type { Problem, Say } from '../problem.ts';

const TERM = /^(?:□|(?:0|[1-9]\d{0,8})(?:\.\d{1,4})?)$/;
const MOST_TERMS = 20;
/** Three terms may follow another rule too, as 1, 2, 3, 5 does, so no other answer is called wrong. */
const FEWEST_KNOWN = 3;

/** Numbers that go up or down in equal steps, with blanks among them: 5，10，15，□，□. */
export function sequence(text: string, say: Say): Problem | null {
  const terms = text.replace(/[。.;, …]{1,6}$/, '').split(/ ?[,、] ?/);
  if (terms.length > MOST_TERMS || !terms.every((term) => TERM.test(term))) return null;
  const known = terms.flatMap((term, place) => (term === '□' ? [] : { place, value: new Fraction(term) }));
  const [first, second] = known;
  if (known.length < FEWEST_KNOWN || known.length === terms.length) return null;
  const step = second!.value.sub(first!.value).div(second!.place - first!.place);
  const termAt = (place: number): Fraction => step.mul(place - first!.place).add(first!.value);
  const entries = terms.flatMap((term, place) => (term === '□' ? printNumber(termAt(place)) : []));
  // With every other term blank, two sequences may be interleaved.
  const hasNeighbours = known.some(({ place }, at) => known[at + 1]?.place === place + 1);
  const fits =
    known.every(({ place, value }) => value.equals(termAt(place))) && entries.every((each) => TERM.test(each));
  if (step.equals(0) || !hasNeighbours || !fits) return null;
  const size = printNumber(step.abs());
  return {
    kind: 'facts',
    answer: entries.join(', '),
    steps: () => [
      step.gt(0)
        ? say(`每个数比前一个多 ${size}。`, `Each number is ${size} more than the last.`)
        : say(`每个数比前一个少 ${size}。`, `Each number is ${size} less than the last.`),
      terms.map((_, place) => printNumber(termAt(place))).join(', '),
    ],
    judge: (given) =>
      known.length === FEWEST_KNOWN && entriesOf(given, entries.length)?.join() !== entries.join() ? 'unsure' : null,
    vary: () => giveUp('a fact has no variants'),
  };
}
