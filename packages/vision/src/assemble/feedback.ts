import type { Point } from '@notebook/domain';
import { centredIn, centreX, centreY, contains, distanceBetween, type Rect } from '../image/rects.ts';
import { cheapest } from '../lists.ts';
import type { Writing, WrittenLine } from '../read/writing/index.ts';
import type { Mark } from '../segment/types.ts';
import type { Feedback, Part } from './types.ts';

/** A part as the marker sees it. */
export interface Target {
  part: Part;
  room: readonly Rect[];
  /** Its answer spaces and its answer. */
  spots: Rect[];
  numberRect: Rect | null;
}

/** What the marker put within this many characters of an answer is about that answer. */
const BESIDE = 1.5;
/** A correction read less surely than this is not offered. */
const LEGIBLE = 0.6;

const rectAt = ({ x, y }: Point): Rect => ({ left: x, right: x, top: y, bottom: y });
const awayFrom = (spots: readonly Rect[], rect: Rect): number =>
  Math.min(...spots.map((spot) => distanceBetween(spot, rect) + Math.abs(centreY(spot) - centreY(rect)) / 2));

function targetOf(rect: Rect, targets: readonly Target[], emPx: number): Target | undefined {
  return cheapest(targets, ({ part, room, spots }) => {
    const awayPx = awayFrom(spots, rect);
    if (awayPx < BESIDE * emPx) return awayPx;
    const isInRoom = room.some((each) => contains(each, centreX(rect), centreY(rect)));
    return isInRoom ? BESIDE * emPx + awayFrom([...spots, part.rect], rect) : Infinity;
  });
}

function feedbackOn(
  { part, room, spots, numberRect }: Target,
  marks: readonly Mark[],
  notes: readonly WrittenLine[],
  { pupil }: Writing,
  emPx: number,
): Feedback {
  const of = (kind: Mark['kind']): Mark[] => marks.filter((mark) => mark.kind === kind);
  const textOf = ({ readings: [best] }: WrittenLine): string => (best && best.probability >= LEGIBLE ? best.text : '');
  const isPointsOff = (note: WrittenLine): boolean => /^-\d(?:\.5)?$/.test(textOf(note));
  const unticked = spots.filter((spot) => !of('tick').some((tick) => distanceBetween(tick, spot) < emPx / 2));
  const isUnanswered = room.every((rect) => centredIn(rect, pupil).length === 0);
  const corrections = notes.filter(
    (note) =>
      !isPointsOff(note) &&
      (textOf(note) === '' || textOf(note) !== part.answer?.text) &&
      (awayFrom(unticked, note) < BESIDE * emPx || (isUnanswered && of('tick').length === 0)),
  );
  const ringable = [numberRect ?? [], part.answer?.rect ?? []].flat();
  const isRinged = of('loop').some((loop) => centredIn(loop, ringable).length > 0);
  if (of('cross').length > 0 || corrections.length > 0 || isRinged || notes.some(isPointsOff))
    return { verdict: 'wrong', correction: corrections.map(textOf).filter(Boolean).join('；') };
  return { verdict: of('tick').length > 0 ? 'right' : null, correction: '' };
}

/** Gives each of the marker's ticks, crosses, rings and notes to a part, and says what they come to. */
export function readFeedback(targets: readonly Target[], marks: readonly Mark[], writing: Writing, emPx: number): Feedback[] {
  const marked = marks.map((mark) => targetOf(rectAt(mark.anchor), targets, emPx));
  const noted = writing.marker.map((note) => targetOf(note, targets, emPx));
  return targets.map((target) =>
    feedbackOn(
      target,
      marks.filter((_, at) => marked[at] === target),
      writing.marker.filter((_, at) => noted[at] === target),
      writing,
      emPx,
    ),
  );
}

/** A question is wrong if any of its parts is. */
export function feedbackOfAll(parts: readonly Part[]): Feedback {
  const verdicts = parts.map(({ feedback }) => feedback.verdict);
  return {
    verdict: (['wrong', 'right'] as const).find((verdict) => verdicts.includes(verdict)) ?? null,
    correction: parts.flatMap(({ number, feedback }) => (feedback.correction ? number + feedback.correction : [])).join('；'),
  };
}
