import { centredIn, coincide, distanceBetween, grow, heightOf, overlapY, widthOf } from '../image/rects.ts';
import { cheapest, sum, without } from '../lists.ts';
import { HAS_OPTIONS } from './answers/exercises.ts';
import { away, BESIDE, type Ink, type Remark, type Remarked } from './remarks.ts';
import type { Feedback, Part } from './types.ts';

const SIGN = /^[A-D√×]$/;
const SCRIPTS = [/^\d/, /^[a-z]{2}/i, /^\p{Script=Han}/u];
const TRUE_OR_FALSE = /[。.!！]\s?\( \)$/;

const ofKind = ({ remarks }: Remarked, kind: Remark['kind']): Remark[] => remarks.filter((each) => each.kind === kind);

/** Whether a note stands in for an answer: a long one follows right on, and one of its size may be further off. */
function replaces(note: Remark, spot: Ink, widthPx: number, isTicked: boolean, emPx: number): boolean {
  const [gap, isLevel] = [distanceBetween(note, spot) / emPx, overlapY(note, spot) > heightOf(spot) / 2];
  const isOfItsSize = widthOf(note) < 1.5 * widthPx + emPx && heightOf(note) < heightOf(spot) + 2 * emPx;
  if (!isOfItsSize || /.=/.test(note.text)) return !isTicked && isLevel && gap < 1;
  // A correction is often ticked in its turn. What is unlike the answer is more likely a piece of the tick.
  const scripts = SCRIPTS.filter((script) => (spot.text ? script.test(spot.text) : note.text.length > 1));
  return isTicked ? scripts.some((script) => script.test(note.text)) && gap < BESIDE : gap < (isLevel ? 4 : BESIDE);
}

/** The remarks that say that the answer is wrong. Pupils also ring key words and take notes on what they got right. */
function faultsOf(target: Remarked, ticks: readonly Remark[], emPx: number): Remark[] {
  const { part, spots, spaces, numbers, remarks } = target;
  const nearest = (remark: Remark): Ink | undefined => cheapest(spots, (spot) => away(spot, remark));
  const isChoice = HAS_OPTIONS.test(part.text) || TRUE_OR_FALSE.test(part.text) || SIGN.test(spots[0]?.text ?? '');
  const ticked = ticks.flatMap((tick) => (spaces.length === 0 || isChoice ? spots : nearest(tick)));
  const working = ofKind(target, 'note').filter((note) => note.bottom > part.rect.top + emPx);
  const mayBeNotes = ticked[0] || spaces[0];
  const isWorkedAgain = !isChoice && sum(working, widthOf) > (mayBeNotes ? 12 * emPx + sum(spots, widthOf) : 4 * emPx);
  return without(remarks, ticks).filter((remark) => {
    const [{ kind, text }, spot] = [remark, nearest(remark)];
    if (kind === 'cross' || numbers.some((number) => centredIn(grow(number, emPx / 2), [remark])[0])) return true;
    if (kind === 'note' && (isWorkedAgain || (isChoice && SIGN.test(text)))) return true;
    if (!spot) return kind === 'note' && /[=≈]\$?$/.test(part.text);
    const isTicked = ticked.includes(spot) && !(spot.isEmpty && kind === 'note');
    if (kind !== 'note' && (kind === 'loop' || !isTicked) && coincide(remark, grow(spot, emPx / 2))) return true;
    return kind !== 'loop' && replaces(remark, spot, isChoice ? emPx : widthOf(spot), isTicked, emPx);
  });
}

/** The options that the marker ringed, or ticked where no answer is written, and that the pupil had not chosen. */
function optionsGiven({ options = [], spots, remarks }: Remarked, emPx: number): Ink[] {
  const isWritten = spots.some(({ text, isEmpty }) => isEmpty === false || /^[A-D]$/.test(text));
  const choices = remarks.filter(({ kind }) => options[1] && (kind === 'loop' || (kind === 'tick' && !isWritten)));
  const isPupils = (option: Ink): boolean => spots.some((spot) => spot.text === option.text || coincide(spot, option));
  return options.filter((option) => centredIn(grow(option, emPx), choices)[0] && !isPupils(option));
}

function feedbackOn(target: Remarked, neighbours: readonly Remarked[], emPx: number): Feedback {
  const ticks = ofKind(target, 'tick');
  const signOf = ({ spots }: Remarked, sign: string): Ink | undefined => spots.find(({ text }) => text === sign);
  // Beside a true-or-false answer, a marker who does not tick what is right is giving the other sign.
  const no = neighbours.every((other) => signOf(other, '×') || !ofKind(other, 'tick')[0]) && signOf(target, '×');
  if (no && ticks.some((tick) => distanceBetween(tick, no) < 3 * emPx)) return { verdict: 'wrong', correction: '√' };
  if (signOf(target, '√') && ofKind(target, 'cross')[0]) return { verdict: 'wrong', correction: '×' };
  const [given, another] = optionsGiven(target, emPx);
  if (given) return { verdict: 'wrong', correction: another ? '' : given.text };
  const faults = faultsOf(target, ticks, emPx);
  if (faults.length === 0) return { verdict: ticks[0] ? 'right' : null, correction: '' };
  faults.sort((a, b) => (overlapY(a, b) > emPx / 2 ? a.left - b.left : a.top - b.top));
  const texts = new Set(faults.flatMap(({ kind, text }) => (kind === 'note' ? text : [])));
  return { verdict: 'wrong', correction: texts.has('') ? '' : [...texts].join('；') };
}

/** Sets what the remarks on each part come to. */
export function giveFeedback(all: readonly Remarked[], emPx: number): void {
  for (const [at, one] of all.entries())
    one.part.feedback = feedbackOn(one, all.slice(Math.max(0, at - 3), at + 4), emPx);
}

/** A question is wrong if any of its parts is. */
export function feedbackOfAll(parts: readonly Part[]): Feedback {
  const verdicts = parts.map(({ feedback }) => feedback.verdict);
  const corrections = parts.flatMap(({ number, feedback: { correction } }) => (correction ? number + correction : []));
  const verdict = (['wrong', 'right'] as const).find((each) => verdicts.includes(each)) ?? null;
  return { verdict, correction: corrections.join('；') };
}
