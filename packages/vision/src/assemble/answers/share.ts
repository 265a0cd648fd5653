import {
  byLeft,
  centreX,
  centreY,
  contains,
  grow,
  heightOf,
  overlapX,
  overlapY,
  type Rect,
  widthOf,
} from '../../image/rects.ts';
import { cheapest, without } from '../../lists.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import { isLevel } from '../../read/writing/phrases.ts';
import type { Exercise } from './exercises.ts';

/** The pupil's writing for one exercise. */
export interface Share {
  /** What is in its answer spaces. */
  filled: WrittenLine[];
  /** What follows a sum on its own line, and then what follows that. */
  beside: WrittenLine[];
  /** The rest, from the top down. */
  below: WrittenLine[];
}

/** How far some writing is from being the answer after a sum, in characters. */
function distanceAfter({ kind, tokens, emPx }: Exercise, line: WrittenLine): number {
  const last = tokens.at(tokens.at(-1)!.shape && tokens.at(-2)?.text === '=' ? -2 : -1)!;
  const hasEquals = /^[=≈]$/.test(last.text);
  if (kind === 'columns' || (!hasEquals && (kind === 'words' || tokens.some(({ shape }) => shape)))) return Infinity;
  const gap = (line.left - last.right) / emPx;
  const isLevel = overlapY(line, last) > 0.3 * Math.min(emPx, heightOf(line)) && heightOf(line) > 0.45 * emPx;
  const follows = gap > -1.5 && gap < (hasEquals ? 4 : 2) && centreX(line) > last.right;
  return isLevel && follows ? Math.max(0, gap) / 2 + Math.abs(centreY(line) - centreY(last)) / emPx : Infinity;
}

function goesOn(first: Rect, next: Rect, print: readonly Rect[], emPx: number): boolean {
  const gap = { ...first, left: first.right, right: next.left };
  const isNear = widthOf(gap) > 0 && widthOf(gap) < Math.max(3 * emPx, 2 * heightOf(first)) && isLevel(first, next);
  return isNear && !print.some((other) => other.left > first.left && other.left < next.right && isLevel(other, gap));
}

/** How far some writing is from being working under an exercise. */
function distanceUnder(exercise: Exercise, line: WrittenLine, all: readonly Exercise[]): number {
  const { room, emPx, kind } = exercise;
  if (!room.some((rect) => contains(grow(rect, emPx, 0), centreX(line), centreY(line)))) return Infinity;
  if (kind === 'words') return Math.abs(line.top - exercise.bottom) + 4 * emPx;
  if (centreY(line) < exercise.bottom) return Infinity;
  const isCovered = all.some(
    (other) => other.top > exercise.bottom && other.bottom < centreY(line) && overlapX(other, exercise) > 0,
  );
  const isNear = overlapX(line, exercise) > -3 * emPx;
  return isNear && !isCovered
    ? Math.abs(line.left - exercise.left) / 2 - Math.min(0, overlapX(line, exercise))
    : Infinity;
}

/** Gives each line to one exercise: only its neighbours show where one answer ends and the next begins. */
export function shareWriting(exercises: readonly Exercise[], lines: readonly WrittenLine[]): Map<Exercise, Share> {
  const shares = new Map<Exercise, Share>();
  const spaces = new Set(exercises.flatMap(({ tokens }) => tokens.filter(({ shape }) => shape)));
  const free = lines.filter(({ space }) => !space || !spaces.has(space));
  const follows = new Map(free.map((line) => [line, cheapest(exercises, (each) => distanceAfter(each, line))]));
  for (const exercise of exercises) {
    const first = cheapest(free, (line) => (follows.get(line) === exercise ? distanceAfter(exercise, line) : Infinity));
    const filled = lines.filter(({ space }) => space && exercise.tokens.includes(space));
    const start = first ?? (exercise.text.endsWith('=____') && filled[0]);
    const rest = free.filter((line) => start && goesOn(start, line, exercises, exercise.emPx)).sort(byLeft);
    shares.set(exercise, { filled, beside: [first ?? [], rest].flat(), below: [] });
  }
  const rest = without(
    free,
    [...shares.values()].flatMap(({ beside }) => beside),
  );
  for (const line of rest.sort((a, b) => centreY(a) - centreY(b))) {
    const owner = cheapest(exercises, (exercise) => distanceUnder(exercise, line, exercises));
    if (owner) shares.get(owner)!.below.push(line);
  }
  return shares;
}
