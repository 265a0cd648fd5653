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
const ALIKE_SLOPES = 0.05;
/** Of a figure. A chance trail is less trusted, a frame is longer, and a margin of words is thin in fewer slices. */
const SIDE = { leastTrust: 0.2, longest: 20, thinShare: 0.8 };

/** How far a trail may jump over bare paper, and how far off its level the next slice may be. */
export interface Search {
  reach: number;
  slack: number;
}

/** `level` is where a slice would lie on the straightened page. */
type Step = Slice & { level: number };

interface Trail {
  steps: Step[];
  span: number;
  /** Its slope on the straightened page. */
  slant: number;
  trust: number;
}

function trailsOf(slices: readonly Slice[], drop: Drop, { reach, slack }: Search): Step[][] {
  const trails: Step[][] = [];
  const byLevel: Step[][][] = [];
  for (const { x, y, height, isRule } of slices) {
    const level = y - drop(x, y - drop(x, y));
    const followed = cheapest(byLevel[Math.round(level)] ?? [], (trail) => {
      const last = trail[trail.length - 1]!;
      const [gap, miss, misfit] = [x - last.x, Math.abs(last.level - level), Math.abs(last.height - height)];
      return gap > 0 && gap <= reach && miss < slack && misfit < MISFIT.most
        ? miss + misfit + GAP_COST * gap
        : Infinity;
    });
    const trail = followed ?? trails[trails.push([]) - 1]!;
    trail.push({ x, y, height, isRule, level });
    for (let row = Math.floor(level); row <= level + 1; row++) {
      const near = byLevel[row] ?? [];
      if (!near.includes(trail)) byLevel[row] = [...near.filter((other) => x - other.at(-1)!.x <= reach), trail];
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

function measured(steps: Step[]): Trail {
  const [first, last] = [steps[0]!, steps.at(-1)!];
  const span = last.x - first.x;
  return { steps, span, slant: (last.level - first.level) / span, trust: trustIn(steps) };
}

/** A short rule that slants with no more than one other is a triangle's or a parallelogram's, and no sign of a bend. */
function isSideOfFigure({ steps, span, slant, trust }: Trail, trails: readonly Trail[]): boolean {
  if (trust < SIDE.leastTrust || span > SIDE.longest || Math.abs(slant) < ALIKE_SLOPES) return false;
  if (steps.filter(({ isRule }) => isRule).length < SIDE.thinShare * steps.length) return false;
  return trails.filter((other) => Math.abs(other.slant - slant) < ALIKE_SLOPES && other.trust > trust / 2).length <= 2;
}

/** Follows lines from slice to slice, the way that `drop` says they run, and measures their slopes along chords. */
export function slopesOf(slices: readonly Slice[], drop: Drop, search: Search): Slope[] {
  const slopes: Slope[] = [];
  const trails = trailsOf(slices, drop, search).map(measured);
  for (const { steps, trust } of trails.filter((trail) => !isSideOfFigure(trail, trails))) {
    for (let at = 1 - CHORD_SLICES; at < steps.length - 1; at++) {
      const [from, to] = [steps[Math.max(0, at)]!, steps[Math.min(steps.length - 1, at + CHORD_SLICES)]!];
      const [span, y] = [to.x - from.x, (from.level + to.level) / 2];
      const weight =
        (trust * Math.min(1, span / CHORD_SLICES) ** 2) / (1 + ((to.height - from.height) / MISFIT.usual) ** 2);
      slopes.push({ x: from.x + span / 2, y, slope: (to.y - from.y) / span, weight });
    }
  }
  return slopes;
}
