import type { Rect } from '../../image/rects.ts';
import { byLeft, centredIn, centreX, centreY, grow, heightOf, overlapX, overlapY, unite } from '../../image/rects.ts';
import { cheapest } from '../../lists.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import { isLevel } from '../../read/writing/places.ts';
import { indexByHeight, type Nearby } from '../nearby.ts';
import type { Exercise } from './exercises.ts';

/** The pupil's writing for one exercise. */
export interface Share {
  /** What is in its answer spaces. */
  filled: WrittenLine[];
  /** What follows a sum on its own line, and then what follows that. */
  beside: WrittenLine[];
  /** The rest, from the top down. Under a sum, it goes on without a break. */
  below: WrittenLine[];
}
type Shares = Map<Exercise, Share>;

/** Between two lines of working, in characters. */
const WIDEST_GAP = 2.5;

/** How far some writing is from being the answer after a sum, in characters. */
function distanceAfter({ kind, tokens, emPx }: Exercise, line: WrittenLine): number {
  const last = tokens.at(-1)!;
  const hasEquals = /^[=≈]$/.test(last.text);
  if (kind === 'columns' || (!hasEquals && (kind === 'words' || tokens.some(({ shape }) => shape)))) return Infinity;
  const gap = (line.left - last.right) / emPx;
  const isLevel = overlapY(line, last) > 0.3 * Math.min(emPx, heightOf(line)) && heightOf(line) > 0.45 * emPx;
  const follows = gap > -1.5 && gap < (hasEquals ? 4 : 2) && centreX(line) > last.right;
  return isLevel && follows ? Math.max(0, gap) / 2 + Math.abs(centreY(line) - centreY(last)) / emPx : Infinity;
}

function goesOn(first: Rect, next: Rect, printAt: Nearby<Rect>, emPx: number): boolean {
  const gap = next.left - first.right;
  const isNear = gap > 0 && gap < Math.max(3 * emPx, 2 * heightOf(first)) && isLevel(first, next);
  return isNear && !printAt(first).some((it) => it.left > first.left && it.left < next.right && isLevel(it, first));
}

const isInRoom = (line: Rect, { room, emPx }: Exercise): boolean =>
  room.some((rect) => centredIn(grow(rect, emPx, 0), [line])[0]);

/** How far a line is from going on from an exercise's print or working. Close-set working may outgrow its room. */
function distanceUnder(upper: Rect, owner: Exercise, line: WrittenLine): number {
  const reach = isInRoom(line, owner) ? WIDEST_GAP : upper !== owner && owner.kind !== 'words' ? 0.5 : -Infinity;
  const isUnder = centreY(line) > owner.bottom && overlapX(line, unite([owner, upper])) > -owner.emPx / 2;
  const aside = Math.abs(line.left - owner.left) / 2 - Math.min(0, overlapX(line, owner));
  return isUnder && line.top - upper.bottom < reach * owner.emPx ? line.top - owner.bottom + aside : Infinity;
}

/** The answer to words may stand anywhere in their room. */
const distanceFromWords = (exercise: Exercise, line: WrittenLine): number =>
  exercise.kind === 'words' && isInRoom(line, exercise) ? Math.abs(line.top - exercise.bottom) : Infinity;

/** Gives each line to one exercise: only its neighbours show where one answer ends and the next begins. */
export function shareWriting(exercises: Exercise[], lines: WrittenLine[], writtenAt: Nearby<WrittenLine>): Shares {
  const shares: Shares = new Map();
  const spaces = new Set(exercises.flatMap(({ tokens }) => tokens.filter(({ shape }) => shape)));
  const free = new Set(lines.filter(({ space }) => !space || !spaces.has(space)));
  const printAt = indexByHeight(exercises, (exercise) => exercise);
  const sumFor = (line: WrittenLine): Rect | undefined => cheapest(printAt(line), (it) => distanceAfter(it, line));
  for (const exercise of exercises) {
    const [near, { tokens, emPx }] = [writtenAt(exercise), exercise];
    const following = near.filter((line) => free.has(line) && sumFor(line) === exercise);
    const first = cheapest(following, (line) => distanceAfter(exercise, line));
    const filled = near.filter(({ space }) => space && tokens.includes(space));
    const rest = first ? writtenAt(first).filter((line) => free.has(line) && goesOn(first, line, printAt, emPx)) : [];
    shares.set(exercise, { filled, beside: [first ?? [], rest.sort(byLeft)].flat(), below: [] });
  }
  for (const line of [...shares.values()].flatMap(({ beside }) => beside)) free.delete(line);

  const owners = new Map<Rect, Exercise>(exercises.map((exercise) => [exercise, exercise]));
  const roomsAt = indexByHeight(exercises, (exercise) => (exercise.kind === 'words' ? unite(exercise.room) : exercise));
  const reachPx = WIDEST_GAP * Math.max(0, ...exercises.map(({ emPx }) => emPx));
  for (const line of [...free].sort((a, b) => centreY(a) - centreY(b))) {
    const over = [printAt, writtenAt].flatMap<Rect>((at) => at({ ...line, top: line.top - reachPx }));
    const upper = cheapest(over, (it) => (owners.has(it) ? distanceUnder(it, owners.get(it)!, line) : Infinity));
    const owner = upper ? owners.get(upper) : cheapest(roomsAt(line), (each) => distanceFromWords(each, line));
    if (!owner) continue;
    owners.set(line, owner);
    shares.get(owner)!.below.push(line);
  }
  return shares;
}
