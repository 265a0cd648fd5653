import {
  centredIn,
  centreY,
  coincide,
  distanceBetween,
  grow,
  heightOf,
  overlapY,
  type Rect,
  unite,
  widthOf,
} from '../image/rects.ts';
import { cheapest, sum } from '../lists.ts';
import type { Writing, WrittenLine } from '../read/writing/index.ts';
import type { Mark } from '../segment/types.ts';
import { LEGIBLE, UNREAD } from './answers/answer.ts';
import { HAS_OPTIONS } from './answers/exercises.ts';
import { indexByHeight, type Nearby } from './nearby.ts';
import type { Feedback, Part } from './types.ts';

/** A part as the marker sees it. */
export interface Target {
  part: Part;
  room: readonly Rect[];
  /** Its places for a short answer. */
  spaces: Rect[];
  /** Where its own number and its question's stand. */
  numbers?: Rect[];
}

interface Answered extends Target {
  /** Its spaces, and what the pupil wrote outside them. */
  spots: Rect[];
  remarks: Remark[];
  /** It has no set place for an answer, or the pupil wrote nothing. */
  isOpen: boolean;
}

/** Anything that the marker put on the page, with what it says if that is legible. */
interface Remark extends Rect {
  kind: Mark['kind'] | 'note';
  text: string;
}

/** What the marker put within this many characters of an answer is about that answer. */
const BESIDE = 1.5;
const CROSS_OR_POINTS_OFF = /^(?:[×x]|-\d(?:\.5)?分?)$/i;

/** Nothing for a score, which is written far larger than any answer. */
function remarkOf(line: WrittenLine, emPx: number): Remark[] {
  const [{ text, probability } = UNREAD] = line.readings;
  const remark = { ...unite([line]), text: probability >= LEGIBLE ? text : '' };
  if (CROSS_OR_POINTS_OFF.test(remark.text)) return [{ ...remark, kind: 'cross' }];
  if (/^[√v]$/i.test(remark.text)) return [{ ...remark, kind: 'tick' }];
  const isScore = /^\d{1,3}$/.test(remark.text) && !line.space && heightOf(line) > 2.3 * emPx;
  return isScore ? [] : [{ ...remark, kind: 'note' }];
}

/** Lines are nearer to each other than the things along one are. */
const away = (a: Rect, b: Rect): number => distanceBetween(a, b) + Math.abs(centreY(a) - centreY(b)) / 2;

const ofKind = ({ remarks }: Answered, kind: Remark['kind']): Remark[] => remarks.filter((each) => each.kind === kind);

/** The part that has some ink beside its answer, or else the nearest in that question, and rather one above it. */
function ownerOf(ink: Rect, all: readonly Answered[], nearby: Nearby<Answered>, emPx: number): Answered | undefined {
  const awayFrom = (rects: readonly Rect[]): number => Math.min(...rects.map((rect) => away(rect, ink)));
  const reachPx = 3 * BESIDE * emPx;
  const near = nearby(grow(ink, reachPx));
  const level = near.filter(({ spots }) => spots.some((spot) => overlapY(spot, ink) > -BESIDE * emPx));
  const beside = cheapest(level, ({ spots }) => awayFrom(spots));
  if (beside && awayFrom(beside.spots) < BESIDE * emPx) return beside;
  const cost = ({ room, spots, part }: Answered): number =>
    room.some((rect) => centredIn(rect, [ink])[0])
      ? awayFrom([...spots, part.rect]) * (ink.bottom < part.rect.top ? 10 : 1)
      : Infinity;
  // No part out of reach can be nearer than one within it.
  return cheapest(near.some((target) => cost(target) < reachPx) ? near : all, cost);
}

function ownersOf<T extends Rect>(
  inks: readonly T[],
  all: readonly Answered[],
  emPx: number,
): Map<T, Answered | undefined> {
  const nearby = indexByHeight(all, ({ spots, part }) => unite([...spots, part.rect]));
  return new Map(inks.map((ink) => [ink, ownerOf(ink, all, nearby, emPx)]));
}

/** Whether a note stands in for an answer: a long one follows right on, and one of its size may be further off. */
function replaces(note: Remark, spot: Rect, emPx: number): boolean {
  const isLevel = overlapY(note, spot) > heightOf(spot) / 2;
  const isOfItsSize = widthOf(note) < 1.5 * widthOf(spot) + emPx && heightOf(note) < heightOf(spot) + 2 * emPx;
  const reach = isOfItsSize && !/.=/.test(note.text) ? (isLevel ? 4 : BESIDE) : Number(isLevel);
  return distanceBetween(note, spot) < reach * emPx;
}

/** The remarks that say that the answer is wrong. Pupils also ring key words and take notes on what they got right. */
function faultsOf(target: Answered, emPx: number): Remark[] {
  const { part, spots, spaces, numbers = [], remarks, isOpen } = target;
  const nearest = (remark: Remark): Rect | undefined => cheapest(spots, (spot) => away(spot, remark));
  const [ticks, isChoice] = [ofKind(target, 'tick'), HAS_OPTIONS.test(part.text)];
  const ticked = (spaces.length === 0 || isChoice) && ticks[0] ? spots : ticks.map(nearest);
  const working = ofKind(target, 'note').filter((note) => centreY(note) > part.rect.top);
  const isWorkedAgain = isOpen && !isChoice && !ticks[0] && sum(working, widthOf) > 4 * emPx;
  return remarks.filter((remark) => {
    const { kind, text } = remark;
    if (kind === 'tick' || (text && text === part.answer?.text)) return false;
    if (kind === 'cross' || numbers.some((number) => centredIn(grow(number, emPx / 2), [remark])[0])) return true;
    if (kind === 'loop') return spots.some((spot) => coincide(remark, grow(spot, emPx / 2, 0)));
    if (kind === 'note' && (isWorkedAgain || (isChoice && /^[A-D]$/.test(text)))) return true;
    const spot = nearest(remark);
    if (!spot || ticked.includes(spot)) return false;
    if (kind === 'note') return replaces(remark, spot, emPx);
    return widthOf(remark) > 0.7 * emPx && coincide(remark, grow(spot, 0, emPx / 2));
  });
}

function feedbackOn(target: Answered, neighbours: readonly Answered[], emPx: number): Feedback {
  const [{ answer }, ticks, faults] = [target.part, ofKind(target, 'tick'), faultsOf(target, emPx)];
  const sign = answer && answer.probability >= LEGIBLE ? answer.text : '';
  // Beside a true-or-false answer, a marker who does not tick what is right is giving the other sign.
  const ticksAll = neighbours.some((other) => other.part.answer?.text !== '×' && ofKind(other, 'tick')[0]);
  if (!ticksAll && sign === '×' && ticks.some((tick) => distanceBetween(tick, answer!.rect) < 3 * emPx))
    return { verdict: 'wrong', correction: '√' };
  if (sign === '√' && ofKind(target, 'cross')[0]) return { verdict: 'wrong', correction: '×' };
  if (faults.length === 0) return { verdict: ticks[0] ? 'right' : null, correction: '' };
  const texts = new Set(faults.flatMap(({ kind, text }) => (kind === 'note' ? text : [])));
  return { verdict: 'wrong', correction: texts.has('') ? '' : [...texts].join('；') };
}

/** Gives each of the marker's ticks, crosses, rings and notes to a part, and sets what they come to. */
export function giveFeedback(asked: readonly Target[], marks: readonly Mark[], writing: Writing, emPx: number): void {
  const filledAt = indexByHeight(writing.pupil, (line) => line.space ?? line);
  const notesAt = indexByHeight(writing.marker, (note) => note);
  const targets: Answered[] = asked.map((target) => ({
    ...target,
    spots: target.spaces.map((space) => unite([space, ...filledAt(space).filter((line) => line.space === space)])),
    remarks: [],
    isOpen: target.spaces.length === 0 || !target.part.answer,
  }));
  const free = writing.pupil.filter((line) => !line.space && Math.min(widthOf(line), heightOf(line)) > emPx / 2);
  for (const [line, owner] of ownersOf(free, targets, emPx)) {
    if (owner?.spaces[0]) owner.isOpen = false;
    // Writing may hide the rule of its space. A scrap beside the spaces is more often a dark piece of the marker's.
    const isScrap = widthOf(line) < 1.5 * emPx || notesAt(line).some((note) => centredIn(note, [line])[0]);
    if (!owner?.spaces[0] || !isScrap) owner?.spots.push(line);
  }
  const notes = writing.marker.toSorted((a, b) => (overlapY(a, b) > emPx / 2 ? a.left - b.left : a.top - b.top));
  const remarks = [...marks.map((mark) => ({ ...mark, text: '' })), ...notes.flatMap((line) => remarkOf(line, emPx))];
  for (const [remark, owner] of ownersOf(remarks, targets, emPx)) owner?.remarks.push(remark);
  for (const [at, target] of targets.entries())
    target.part.feedback = feedbackOn(target, targets.slice(Math.max(0, at - 3), at + 4), emPx);
}

/** A question is wrong if any of its parts is. */
export function feedbackOfAll(parts: readonly Part[]): Feedback {
  const verdicts = parts.map(({ feedback }) => feedback.verdict);
  return {
    verdict: (['wrong', 'right'] as const).find((verdict) => verdicts.includes(verdict)) ?? null,
    correction: parts
      .flatMap(({ number, feedback }) => (feedback.correction ? number + feedback.correction : []))
      .join('；'),
  };
}
