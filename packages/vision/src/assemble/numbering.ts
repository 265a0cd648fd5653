import { cheapest } from '../lists.ts';
import type { Level, Opening } from './numerals.ts';
import { type Above, type Prospect, prospectsIn } from './prospects.ts';
import type { Row } from './types.ts';

/** One way to number the rows so far: its last opening, the value that it gives it, and the way before that. */
type Run = { points: number; value: number; last?: Prospect; before?: Run };

/** In points: what a jump in the numbers costs, what a new 1 does, and how far behind a run is given up. */
const [JUMP, RESTART, HOPELESS] = [8, 3, 24];

function stepsFrom(before: Run, last: Prospect): Run[] {
  const step = (value: number, cost: number): Run => {
    const points = before.points + last.points + (value === last.value ? last.bonus : 0) - cost;
    return { points, value, last, before };
  };
  // Those set side by side may be numbered down the page.
  const isInGrid = (last.isBeside || before.last?.isBeside) && before.value !== last.value;
  return [step(before.value + 1, 0), step(last.value || 1, last.value <= 1 ? RESTART : isInGrid ? 0 : JUMP)];
}

/** The run of openings with the most points. It fills a gap with the likeliest row, and corrects a misread number. */
export function findOpenings(rows: readonly Row[], level: Level, above: Above): Opening[] {
  const prospects = prospectsIn(rows, level, above);
  // A run may begin anywhere, but a section that has a 2 has a 1.
  const firsts = new Set([0, ...prospects.flatMap(({ value }) => [value - 1, value - 2].filter((it) => it > 0))]);
  let runs = [...firsts].map((value): Run => ({ value, points: above === 'heading' && value === 1 ? -JUMP : 0 }));
  for (const prospect of prospects) {
    const all = [...runs.flatMap((before) => stepsFrom(before, prospect)), ...runs].sort((a, b) => a.points - b.points);
    const hopeful = all.filter(({ points }) => points > all.at(-1)!.points - HOPELESS);
    runs = [...new Map(hopeful.map((run) => [run.value, run])).values()];
  }
  const openings: Opening[] = [];
  for (let run = cheapest(runs, ({ points }) => -points)!; run.last; run = run.before!)
    openings.push(run.last.value === run.value ? run.last : { ...run.last, value: run.value, number: `${run.value}` });
  return openings.reverse();
}
