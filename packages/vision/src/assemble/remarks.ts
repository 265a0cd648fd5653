import { centredIn, centreY, distanceBetween, grow, heightOf, type Rect, unite, widthOf } from '../image/rects.ts';
import { cheapest } from '../lists.ts';
import { seems, type Writing, type WrittenLine } from '../read/writing/index.ts';
import type { Mark } from '../segment/types.ts';
import { isLegible } from './answers/answer.ts';
import { indexByHeight } from './nearby.ts';
import type { Part } from './types.ts';

/** A part, with its question's paper, its own places for a short answer, and where its numbers and options' letters stand. */
export type Target = { part: Part; options?: readonly Ink[] } & Record<'room' | 'spaces' | 'numbers', readonly Rect[]>;
/** Something written, with what it says if that is legible, or a space that was left empty. */
export type Ink = Rect & { text: string; isEmpty?: boolean };
/** Anything that the marker put on the page. */
export type Remark = Ink & { kind: Mark['kind'] | 'note' };
/** Its `spots` are its spaces, and what the pupil wrote outside them. */
export type Remarked = Target & { spots: Ink[]; remarks: Remark[] };

/** What the marker put within this many characters of an answer is about that answer. */
export const BESIDE = 1.5;
/** A host is first sought within this many characters of the ink, which keeps a long drill cheap. */
const REACH = 16;
const POINTS_OFF = /^-\d(?:\.5)?分?$/;

const legible = ({ readings: [best] }: WrittenLine): string => (best && isLegible(best) ? best.text : '');

function remarkOf(line: WrittenLine): Remark {
  const text = legible(line);
  const isCross = /^[×x]$/i.test(text) || seems(line, POINTS_OFF);
  return { ...line, text, kind: isCross ? 'cross' : /^[√v]$/i.test(text) ? 'tick' : 'note' };
}

/** Lines are nearer to each other than the things along one are. */
export const away = (a: Rect, b: Rect): number => distanceBetween(a, b) + Math.abs(centreY(a) - centreY(b)) / 2;
const awayFromAll = (ink: Rect, rects: readonly Rect[]): number => Math.min(...rects.map((rect) => away(rect, ink)));

/** The nearest part of the question on whose paper some ink is, and rather one that the ink comes after. */
function hostAmong(targets: readonly Remarked[], ink: Rect): Remarked | undefined {
  const follows = ({ rect, numberRect }: Part) => ink.bottom > rect.top && ink.right > (numberRect ?? rect).left;
  const hosts = targets.filter(({ room }) => room.some((rect) => centredIn(rect, [ink])[0]));
  return cheapest(hosts, ({ spots, part }) => awayFromAll(ink, [...spots, part.rect]) * (follows(part) ? 1 : 10));
}

/** Gives each of the marker's ticks, crosses, rings and notes to the answer beside it, or else to its host. */
export function shareRemarks(asked: Target[], marks: Mark[], { pupil, marker }: Writing, emPx: number): Remarked[] {
  const remarks = [...marks.map((mark) => ({ ...mark, text: '' })), ...marker.map(remarkOf)];
  if (remarks.length === 0) return [];
  const pupilAt = indexByHeight(pupil, (line) => line.space ?? line);
  const markerAt = indexByHeight(marker, (line) => line);
  const spotAt = (space: Rect): Ink => {
    const filling = pupilAt(space).filter((line) => line.space === space);
    return { ...unite([space, ...filling]), text: filling.map(legible).join(''), isEmpty: !filling[0] };
  };
  const targets = asked.map((target): Remarked => ({ ...target, spots: target.spaces.map(spotAt), remarks: [] }));
  const targetsAt = indexByHeight(targets, ({ part }) => grow(part.rect, REACH * emPx));
  const hostOf = (ink: Rect): Remarked | undefined => hostAmong(targetsAt(ink), ink) ?? hostAmong(targets, ink);
  for (const line of pupil.filter((each) => !each.space && Math.min(widthOf(each), heightOf(each)) > emPx / 2)) {
    const host = hostOf(line);
    // Writing may hide the rule of its space. A scrap beside the spaces is more often a dark piece of the marker's.
    const isScrap = widthOf(line) < 1.5 * emPx || markerAt(line).some((note) => centredIn(note, [line])[0]);
    if (!host?.spaces[0] || !isScrap) host?.spots.push({ ...line, text: legible(line) });
  }
  for (const remark of remarks) {
    const beside = targetsAt(remark).filter(({ spots }) => awayFromAll(remark, spots) < BESIDE * emPx);
    // A large number away from the answers is a score.
    if (!beside[0] && /^\d{1,3}$/.test(remark.text) && heightOf(remark) > 2.3 * emPx) continue;
    (cheapest(beside, ({ spots }) => awayFromAll(remark, spots)) ?? hostOf(remark))?.remarks.push(remark);
  }
  return targets;
}
