import {
  byLeft,
  centredIn,
  centreX,
  centreY,
  contains,
  distanceBetween,
  grow,
  heightOf,
  type Rect,
  widthOf,
} from '../image/rects.ts';
import { cheapest } from '../lists.ts';
import type { Writing, WrittenLine } from '../read/writing/index.ts';
import type { Mark } from '../segment/types.ts';
import { LEGIBLE } from './answers/answer.ts';
import type { Feedback, Part } from './types.ts';

/** A part as the marker sees it. */
export interface Target {
  part: Part;
  room: readonly Rect[];
  spaces: Rect[];
  numberRect: Rect | null;
}

/** Anything that the marker put on the page, and the place that it is about. */
interface Remark extends Rect {
  kind: Mark['kind'] | 'points-off' | 'note';
  text: string;
  about: Rect;
}

/** What the marker put within this many characters of an answer is about that answer. */
const BESIDE = 1.5;

function remarkOf(line: WrittenLine): Remark {
  const [best] = line.readings;
  const text = best && best.probability >= LEGIBLE ? best.text : '';
  if (/^[√vV]$/.test(best?.text ?? '')) return { ...line, kind: 'tick', text: '', about: line };
  if (/^[×xX]$/.test(text)) return { ...line, kind: 'cross', text: '', about: line };
  return { ...line, kind: /^-\d(?:\.5)?$/.test(text) ? 'points-off' : 'note', text, about: line };
}

const spotsOf = ({ spaces, part }: Target): Rect[] => (spaces.length > 0 ? spaces : [part.answer?.rect ?? []].flat());

const awayFrom = (spots: readonly Rect[], rect: Rect): number =>
  Math.min(...spots.map((spot) => distanceBetween(spot, rect) + Math.abs(centreY(spot) - centreY(rect)) / 2));

function targetOf({ about }: Remark, targets: readonly Target[], emPx: number): Target | undefined {
  return cheapest(targets, (target) => {
    const awayPx = awayFrom(spotsOf(target), about);
    if (awayPx < BESIDE * emPx) return awayPx;
    const isInRoom = target.room.some((rect) => contains(rect, centreX(about), centreY(about)));
    return isInRoom ? BESIDE * emPx + Math.min(awayPx, awayFrom([target.part.rect], about)) : Infinity;
  });
}

/**
 * Pupils also take notes in red on questions that they got right. A correction is told from those by standing in
 * for an answer: it is beside one and of about its size, or it is where the pupil wrote nothing.
 */
function correctionsAmong(remarks: readonly Remark[], target: Target, pupil: readonly Rect[], emPx: number): Remark[] {
  const ticks = remarks.filter(({ kind }) => kind === 'tick');
  // What cannot be read beside a tick is a piece of it, or the pupil's own ink that it tinted.
  const notes = remarks.filter(
    ({ kind, text }) => kind === 'note' && (text ? text !== target.part.answer?.text : ticks.length === 0),
  );
  const isUnanswered = !target.part.answer && target.room.every((rect) => centredIn(rect, pupil).length === 0);
  if (isUnanswered && ticks.length === 0) return notes.filter((note) => note.text || widthOf(note) > 2 * emPx);
  const unticked = spotsOf(target).filter((spot) => ticks.every(({ about }) => awayFrom([spot], about) > emPx));
  const corrections = unticked.flatMap((spot) =>
    notes
      .filter((note) => awayFrom([spot], note) < BESIDE * emPx && widthOf(note) < 1.5 * widthOf(spot) + emPx)
      .filter((note) => heightOf(note) > emPx / 2 && heightOf(note) < heightOf(spot) + 2 * emPx)
      .sort(byLeft),
  );
  return [...new Set(corrections)];
}

function feedbackOn(
  target: Target,
  remarks: readonly Remark[],
  corrections: readonly Remark[],
  ticksAll: boolean,
): Feedback {
  const has = (kind: Remark['kind']): boolean => remarks.some((remark) => remark.kind === kind);
  const answer = target.part.answer;
  // Beside a true-or-false answer, a marker who does not tick what is right is giving the other sign.
  if (!ticksAll && answer?.text === '×' && has('tick')) return { verdict: 'wrong', correction: '√' };
  if (answer?.text === '√' && has('cross')) return { verdict: 'wrong', correction: '×' };
  const ringable = [target.numberRect ?? [], spotsOf(target)].flat();
  const isRinged = remarks.some(
    (ring) =>
      ring.kind === 'loop' && centredIn(grow(ring, -widthOf(ring) / 5, -heightOf(ring) / 5), ringable).length > 0,
  );
  if (!has('cross') && !has('points-off') && !isRinged && corrections.length === 0)
    return { verdict: has('tick') ? 'right' : null, correction: '' };
  const texts = corrections.map(({ text }) => text);
  return { verdict: 'wrong', correction: texts.includes('') ? '' : texts.join('；') };
}

/** Gives each of the marker's ticks, crosses, rings and notes to a part, and sets what they come to. */
export function giveFeedback(targets: readonly Target[], marks: readonly Mark[], writing: Writing, emPx: number): void {
  const remarks = [
    ...marks.map(({ anchor: { x, y }, ...mark }) => ({
      ...mark,
      text: '',
      about: { left: x, right: x, top: y, bottom: y },
    })),
    // A lone upright is far more often an arm of a tick than a 1.
    ...writing.marker
      .filter(({ readings }) => readings[0]?.text !== '1')
      .sort((a, b) => a.top - b.top)
      .map(remarkOf),
  ];
  const shares = new Map<Target | undefined, Remark[]>(targets.map((target) => [target, []]));
  for (const remark of remarks) shares.get(targetOf(remark, targets, emPx))?.push(remark);
  const ticked = targets.filter((target) => shares.get(target)!.some(({ kind }) => kind === 'tick'));
  const ticksAll = ticked.filter(({ part }) => part.answer?.text !== '×').length > 1;
  for (const target of targets) {
    const own = shares.get(target)!;
    target.part.feedback = feedbackOn(target, own, correctionsAmong(own, target, writing.pupil, emPx), ticksAll);
  }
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
