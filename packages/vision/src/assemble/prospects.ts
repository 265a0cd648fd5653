import { clamp } from '@notebook/domain';
import { labelAt } from '@notebook/marking';
import { cheapest, percentile } from '../lists.ts';
import { type Level, leftOf, type Numeral, numeralsIn, type Opening, opensDrill, unnumbered } from './numerals.ts';
import type { Row } from './types.ts';
import { asksSomething, isDoubtful, isOption, isProse, spell, wraps } from './words.ts';

/** What stands above the rows: a heading, the top of the page, or the stem of the question whose parts they are. */
export type Above = 'heading' | 'edge' | 'stem';
/** A place where a question may open. Its points speak for it, and the bonus too if it keeps the number read there. */
export type Prospect = Opening & { points: number; bonus: number; isBeside?: true };
/** A row, the numeral that opens it, the numerals near it, and how many characters it stands right of the nearest. */
type Stance = { row: Row; first: Numeral | undefined; near: Numeral[]; start: number; indent: number; kind: string };

/** How many rows either way may vouch for a number, or show how the page is set. */
const NEARBY = 30;
/** In points: what a row lacks without a sure number, and what its neighbours add by counting on from it. */
const [UNSURE, VOUCHED] = [6, 8];
/** What is left of a number: its stop after ink that reads as anything, or a ring round it. */
const REMAINS = /^(?:[^\p{Script=Han}(_]?[^(_a-z]?\.|\d{0,2}、|\d{1,2}\)|[②-⑳])(?!\d+[-+×÷=])/u;
/** A part, a reply, a note, a line to answer on, or a scrap. */
const GOES_ON = /^(?:\(\d+\)|1\)|[-—【①]|[答例][:：]|[_ ]+$|.{0,3}$)/;
const ASKS = /[?？]”?(?:\(.*\))?$|_{4}|\( \)(?! ?[里内中])/;
const STOP = /[。.?？!！]”? ?$|^[_ ]+$/;
const STOP_AND_BRACKETS = /[。.?？]”? ?\((?: |\d+分)\)$|\( \)[。.]$/;

const asks = (row: Row): boolean => isOption(row) || ASKS.test(spell(row));

/** How much each row is like the first of a question, in points: 5 for prose that asks, after a paragraph that did. */
export function startsOf(rows: readonly Row[]): number[] {
  const rightsPx = rows.map(({ right }) => right);
  const marginPx = percentile(rightsPx, 0.9);
  const pauses = rows.map((row, at) => {
    const above = rows[at - 1];
    if (!above || row.top - above.bottom > 2.5 * row.emPx || STOP_AND_BRACKETS.test(spell(above))) return 1;
    const isFull = above.lines.length === 1 && above.right > marginPx - 2 * above.emPx;
    if (STOP.test(spell(above)) || (isOption(above) && !isFull)) return Number(!isFull);
    return isFull || /[:：,，、]$/.test(spell(above)) ? -3 : -Number(wraps(above, row));
  });
  return rows.map((row, at) => {
    const ahead = rows.slice(at, at + 5);
    const isFresh = (it: Row, down: number) => !isOption(it) && (pauses[at + down]! > 0 || labelAt(spell(it)));
    const end = ahead.findIndex((it, down) => down > 0 && isFresh(it, down));
    const own = Number(isProse(row)) + 2 * Number(ahead.slice(0, end < 0 ? 5 : end).some(asks));
    const isAfterQuestion = at === 0 || asks(rows[at - 1]!) || (pauses[at - 1]! < 1 && asks(rows[at - 2]!));
    return (own || (asksSomething(row) ? 0 : -2)) + (pauses[at]! > 0 ? 2 * Number(isAfterQuestion) : pauses[at]!);
  });
}

const around = <T>(all: readonly T[], at: number): T[] => all.slice(Math.max(0, at - NEARBY), at + NEARBY);

/** The other numerals that count on from this one or up to it, across the page or down it. */
function vouchersOf(numeral: Numeral, near: readonly Numeral[]): Numeral[] {
  const aligned = near.filter((other) => Math.abs(leftOf(other) - leftOf(numeral)) < 1.2 * other.row.emPx);
  const isNext = (step: number, places: number): boolean =>
    step * places > 0 && Math.abs(places) <= 2 && Math.abs(step) <= (numeral.isSure ? 2 : 1);
  const among = (run: readonly Numeral[]) =>
    run.filter((it, at) => isNext(it.value - numeral.value, at - run.indexOf(numeral)));
  return [near, aligned].flatMap(among);
}

/** With its number spoilt, a row still shows by being the only one of its kind at the margin, or to start afresh. */
function cluesAt({ row, first, start, indent, kind }: Stance, others: readonly Stance[], mayBeFresh: boolean): number {
  const peers = others.filter((it) => it.kind === kind);
  const hangs = (it: Stance): boolean => Math.abs(it.indent - indent) > 0.6;
  const isAlone = peers.every(hangs) && (kind === 'part' ? isProse(row) : (kind ? peers : others).some(hangs));
  const standsOut = Math.abs(indent) < 0.6 && isAlone && !isDoubtful(row);
  if (indent > 2.5 || GOES_ON.test(spell(row)) || (kind && !first && !standsOut)) return first ? 0 : -Infinity;
  const isFresh = mayBeFresh && start > 3 && !peers.some((it) => it.row.top < row.top && it.start >= 3);
  const shows = (standsOut || (indent < 1.2 && REMAINS.test(spell(row)))) && !opensDrill(row.lines[0]!);
  return (shows ? 5.5 : 0) + (isFresh ? 1.5 : 0);
}

/** Every numeral of a level and, among questions, every row that could have lost one. */
export function prospectsIn(rows: readonly Row[], level: Level, above: Above): Prospect[] {
  const numerals = rows.map((row) => numeralsIn(row, level));
  const stances = startsOf(rows).map((start, at): Stance => {
    const [row, near, first] = [rows[at]!, around(numerals, at).flat(), numerals[at]!.find((it) => it.isFirst)];
    const margins = near.filter((it) => it.isSure && it.isFirst && it.row.column === row.column && it.row !== row);
    const margin = cheapest(margins, (it) => Math.abs(it.row.top - row.top));
    const indent = margin ? ((first ? leftOf(first) : row.left) - leftOf(margin)) / row.emPx : first ? 0 : Infinity;
    return { row, first, near, start, indent, kind: labelAt(spell(row))?.level ?? '' };
  });
  const opening = (stance: Stance, at: number): Prospect => {
    const { row, first, near, indent } = stance;
    const isDrill = !first?.isSure && opensDrill(row.lines[0]!);
    const isVouched = first && vouchersOf(first, near).some(({ isSure }) => isSure || !isDrill);
    // A photo that cuts off the ends of the lines makes each seem to run on.
    const start = first && isProse(row) && indent < 0.6 ? Math.max(stance.start, 1) : stance.start;
    if (first?.isSure && (first.value <= 20 || isVouched || isProse(row)))
      return { ...first, points: start + 2 - clamp(indent, 1, 9), bonus: isVouched ? VOUCHED : 4 };
    const others = around(stances, at).filter((it) => it !== stance && it !== stances[0] && !it.first);
    const hasMargin = above !== 'stem' && near.some((it) => it.isSure && it.isFirst);
    const clues = hasMargin ? cluesAt(stance, others, at > 0 || above === 'heading') : first ? 0 : -Infinity;
    const spelt = row.tokens.slice(0, (!isDrill && indent < 1.2 && REMAINS.exec(spell(row))?.[0].length) || 0);
    const bonus = isVouched ? (isDrill ? 3 : VOUCHED) : 0;
    return { ...(first ?? { ...unnumbered(row), spelt }), points: start + clues - UNSURE, bonus };
  };
  return stances.flatMap((stance, at) => [
    opening(stance, at),
    ...numerals[at]!.filter((it) => it !== stance.first && it.isSure && vouchersOf(it, stance.near)[0])
      .filter(({ from }) => (level === 'part' ? !stance.row.lines.some(isOption) : from === 0))
      .map((it): Prospect => ({ ...it, points: -UNSURE, bonus: UNSURE + 3, isBeside: true })),
  ]);
}
