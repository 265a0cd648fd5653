import { centredIn, centreY, distanceBetween, heightOf, overlapY, type Rect, unite, widthOf } from '../image/rects.ts';
import { cheapest } from '../lists.ts';
import type { Writing, WrittenLine } from '../read/writing/index.ts';
import type { Mark } from '../segment/types.ts';
import { LEGIBLE } from './answers/answer.ts';
import type { Part } from './types.ts';

/** A part, with its question's paper, its own places for a short answer, and where its numbers stand. */
export type Target = { part: Part } & Record<'room' | 'spaces' | 'numbers', readonly Rect[]>;
/** Something written, with what it says if that is legible. */
export type Ink = Rect & { text: string };
/** Anything that the marker put on the page. */
export type Remark = Ink & { kind: Mark['kind'] | 'note' };
/** Its `spots` are its spaces, and what the pupil wrote outside them. */
export type Remarked = Target & { spots: Ink[]; remarks: Remark[] };

/** What the marker put within this many characters of an answer is about that answer. */
export const BESIDE = 1.5;
const CROSS_OR_POINTS_OFF = /^(?:[×x]|-\d(?:\.5)?分?)$/i;

const legible = ({ readings: [best] }: WrittenLine): string => (best && best.probability >= LEGIBLE ? best.text : '');

/** Nothing for a score, which is written far larger than any answer. */
function remarkOf(line: WrittenLine, emPx: number): Remark[] {
  const text = legible(line);
  if (/^\d{1,3}$/.test(text) && !line.space && heightOf(line) > 2.3 * emPx) return [];
  return [{ ...line, text, kind: CROSS_OR_POINTS_OFF.test(text) ? 'cross' : /^[√v]$/i.test(text) ? 'tick' : 'note' }];
}

/** Lines are nearer to each other than the things along one are. */
export const away = (a: Rect, b: Rect): number => distanceBetween(a, b) + Math.abs(centreY(a) - centreY(b)) / 2;
const awayFromAll = (ink: Rect, rects: readonly Rect[]): number => Math.min(...rects.map((rect) => away(rect, ink)));

/** The nearest part of the question on whose paper some ink is, and rather one above it. */
function hostOf(ink: Rect, targets: readonly Remarked[]): Remarked | undefined {
  return cheapest(
    targets.filter(({ room }) => room.some((rect) => centredIn(rect, [ink])[0])),
    ({ spots, part }) => awayFromAll(ink, [...spots, part.rect]) * (ink.bottom < part.rect.top ? 10 : 1),
  );
}

/** Gives each of the marker's ticks, crosses, rings and notes to the answer beside it, or else to its host. */
export function shareRemarks(asked: Target[], marks: Mark[], { pupil, marker }: Writing, emPx: number): Remarked[] {
  const notes = marker.toSorted((a, b) => (overlapY(a, b) > emPx / 2 ? a.left - b.left : a.top - b.top));
  const remarks = [...marks.map((mark) => ({ ...mark, text: '' })), ...notes.flatMap((line) => remarkOf(line, emPx))];
  if (remarks.length === 0) return [];
  const spotAt = (space: Rect): Ink => {
    const filling = pupil.filter((line) => line.space === space);
    return { ...unite([space, ...filling]), text: filling.map(legible).join('') };
  };
  const targets = asked.map((target): Remarked => ({ ...target, spots: target.spaces.map(spotAt), remarks: [] }));
  for (const line of pupil.filter((each) => !each.space && Math.min(widthOf(each), heightOf(each)) > emPx / 2)) {
    const host = hostOf(line, targets);
    // Writing may hide the rule of its space. A scrap beside the spaces is more often a dark piece of the marker's.
    const isScrap = widthOf(line) < 1.5 * emPx || marker.some((note) => centredIn(note, [line])[0]);
    if (!host?.spaces[0] || !isScrap) host?.spots.push({ ...line, text: legible(line) });
  }
  for (const remark of remarks) {
    const beside = targets.filter(({ spots }) => spots.some((spot) => away(spot, remark) < BESIDE * emPx));
    (cheapest(beside, ({ spots }) => awayFromAll(remark, spots)) ?? hostOf(remark, targets))?.remarks.push(remark);
  }
  return targets;
}
