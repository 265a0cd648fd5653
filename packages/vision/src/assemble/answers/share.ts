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
  unite,
  widthOf,
} from '../../image/rects.ts';
import { cheapest, without } from '../../lists.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import { isLevel } from '../../read/writing/phrases.ts';
import { indexByHeight, type Nearby } from '../nearby.ts';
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

function goesOn(first: Rect, next: Rect, printAt: Nearby<Rect>, emPx: number): boolean {
  const gap = { ...first, left: first.right, right: next.left };
  const isNear = widthOf(gap) > 0 && widthOf(gap) < Math.max(3 * emPx, 2 * heightOf(first)) && isLevel(first, next);
  return isNear && !printAt(gap).some((each) => each.left > first.left && each.left < next.right && isLevel(each, gap));
}

/** The heights at which each exercise's working may stand. A sum's ends with the next thing that is printed under it. */
function reachesOf(exercises: readonly Exercise[]): Map<Exercise, Rect> {
  const reaches = new Map<Exercise, Rect>();
  const lower: Exercise[] = [];
  for (const exercise of exercises.toSorted((a, b) => b.bottom - a.bottom)) {
    const room = unite(exercise.room);
    const { bottom } = lower.findLast((other) => other.top > exercise.bottom && overlapX(other, exercise) > 0) ?? room;
    reaches.set(exercise, exercise.kind === 'words' ? room : { ...room, top: exercise.bottom, bottom });
    lower.push(exercise);
  }
  return reaches;
}

/** How far some writing is from being working under an exercise. */
function distanceUnder(exercise: Exercise, line: WrittenLine, reach: Rect): number {
  const { room, emPx, kind } = exercise;
  if (!room.some((rect) => contains(grow(rect, emPx, 0), centreX(line), centreY(line)))) return Infinity;
  if (kind === 'words') return Math.abs(line.top - exercise.bottom) + 4 * emPx;
  const isNear = centreY(line) >= reach.top && centreY(line) <= reach.bottom && overlapX(line, exercise) > -3 * emPx;
  return isNear ? Math.abs(line.left - exercise.left) / 2 - Math.min(0, overlapX(line, exercise)) : Infinity;
}

/** Gives each line to one exercise: only its neighbours show where one answer ends and the next begins. */
export function shareWriting(
  exercises: readonly Exercise[],
  lines: readonly WrittenLine[],
  writtenAt: Nearby<WrittenLine>,
): Map<Exercise, Share> {
  const shares = new Map<Exercise, Share>();
  const spaces = new Set(exercises.flatMap(({ tokens }) => tokens.filter(({ shape }) => shape)));
  const free = lines.filter(({ space }) => !space || !spaces.has(space));
  const printAt = indexByHeight(exercises, (exercise) => exercise);
  const follows = new Map(free.map((line) => [line, cheapest(printAt(line), (each) => distanceAfter(each, line))]));
  for (const exercise of exercises) {
    const near = writtenAt(exercise);
    const first = cheapest(near, (line) => (follows.get(line) === exercise ? distanceAfter(exercise, line) : Infinity));
    const filled = near.filter(({ space }) => space && exercise.tokens.includes(space));
    const start = first ?? (exercise.text.endsWith('=____') && filled[0]);
    const rest = start
      ? writtenAt(start).filter((line) => follows.has(line) && goesOn(start, line, printAt, exercise.emPx))
      : [];
    shares.set(exercise, { filled, beside: [first ?? [], rest.sort(byLeft)].flat(), below: [] });
  }
  const rest = without(
    free,
    [...shares.values()].flatMap(({ beside }) => beside),
  );
  const reaches = reachesOf(exercises);
  const reaching = indexByHeight(exercises, (exercise) => reaches.get(exercise)!);
  for (const line of rest.sort((a, b) => centreY(a) - centreY(b))) {
    const owner = cheapest(reaching(line), (exercise) => distanceUnder(exercise, line, reaches.get(exercise)!));
    if (owner) shares.get(owner)!.below.push(line);
  }
  return shares;
}
