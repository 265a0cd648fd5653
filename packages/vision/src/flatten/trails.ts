import { cheapest, percentile } from '../lists.ts';
import type { Drop, Slope } from './drop.ts';
import type { Slice } from './slices.ts';

/** Lengths are in characters. How much two slices of one line differ in height, which puts their middles in doubt. */
const MISFIT = { usual: 0.15, most: 0.35 };
const GAP_COST = 0.05;
/** A shorter trail is chance, and a longer one is no surer. */
const TRAIL_SLICES = { fewest: 4, ample: 16 };
/** Print and rules stray less than this from one slice to the next, and handwriting strays more. */
const USUAL_KINK = 0.07;
const CHORD_SLICES = 4;

/** How far a trail may jump over bare paper, and how far off its level the next slice may be. */
export interface Search {
  reach: number;
  slack: number;
}

/** `level` is where a slice would lie on the straightened page. */
type Step = Slice & { level: number };

function trailsOf(slices: readonly Slice[], drop: Drop, { reach, slack }: Search): Step[][] {
  const trails: Step[][] = [];
  const byLevel: Step[][][] = [];
  for (const { x, y, height } of slices) {
    const level = y - drop(x, y - drop(x, y));
    const followed = cheapest(byLevel[Math.round(level)] ?? [], (trail) => {
      const last = trail[trail.length - 1]!;
      const [gap, miss, misfit] = [x - last.x, Math.abs(last.level - level), Math.abs(last.height - height)];
      return gap > 0 && gap <= reach && miss < slack && misfit < MISFIT.most
        ? miss + misfit + GAP_COST * gap
        : Infinity;
    });
    const trail = followed ?? trails[trails.push([]) - 1]!;
    trail.push({ x, y, height, level });
    for (let row = Math.floor(level); row <= level + 1; row++) {
      byLevel[row] ??= [];
      if (!byLevel[row]!.includes(trail)) byLevel[row]!.push(trail);
    }
  }
  return trails.filter(({ length }) => length >= TRAIL_SLICES.fewest);
}

/** Up to 1, for a trail that is long and smooth. */
function trustIn(trail: readonly Step[]): number {
  const kinks = trail.slice(1, -1).map(({ x, level }, at) => {
    const [before, after] = [trail[at]!, trail[at + 2]!];
    return Math.abs(before.level + ((after.level - before.level) * (x - before.x)) / (after.x - before.x) - level);
  });
  return Math.min(1, trail.length / TRAIL_SLICES.ample) / (1 + (percentile(kinks, 0.5) / USUAL_KINK) ** 3);
}

/** Follows lines from slice to slice, the way that `drop` says they run, and measures their slopes along chords. */
export function slopesOf(slices: readonly Slice[], drop: Drop, search: Search): Slope[] {
  const slopes: Slope[] = [];
  for (const trail of trailsOf(slices, drop, search)) {
    const trust = trustIn(trail);
    for (let at = 1 - CHORD_SLICES; at < trail.length - 1; at++) {
      const [from, to] = [trail[Math.max(0, at)]!, trail[Math.min(trail.length - 1, at + CHORD_SLICES)]!];
      const [span, y] = [to.x - from.x, (from.level + to.level) / 2];
      const weight =
        (trust * Math.min(1, span / CHORD_SLICES) ** 2) / (1 + ((to.height - from.height) / MISFIT.usual) ** 2);
      slopes.push({ x: from.x + span / 2, y, slope: (to.y - from.y) / span, weight });
    }
  }
  return slopes;
}
