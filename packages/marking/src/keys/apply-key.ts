import type { Language, MarkedItem } from '@notebook/domain';
import { truthOf } from '../answers/compare-text.ts';
import { entriesOf } from '../answers/read-answer.ts';
import { remark } from '../mark.ts';
import { countedBy } from '../text/labels.ts';
import { readQuestion } from '../text/read-question.ts';
import { type KeyEntry, parseAnswerKey } from './parse-key.ts';

const MOST_SECTIONS = 100;
/** A stretch of the page that takes this share of the answers that the best one takes may as well be the one meant. */
const RIVAL_SHARE = 0.7;

interface Numbered {
  /** Of `2(1)`, [2, 1]. */
  numbers: number[];
  /** 0 where it is not known. */
  section: number;
  /** The sorts of answer that it may be or take; none where nothing shows. */
  sorts: string[];
}
type Entry = Numbered & { answer: string };
type Slot = Numbered & { item: MarkedItem };
type Placing = Map<Slot, string>;

function numbered({ label, section = '' }: Pick<MarkedItem, 'label' | 'section'>, sorts: string[]): Numbered {
  const numbers = label.replace(/[①-⑳]/g, '($&)').normalize('NFKC').match(/\d+/g)?.map(Number) ?? [];
  return { numbers, section: countedBy(section) || 0, sorts };
}

function sortsOf(answer: string): string[] {
  const isChoice = /^(?:[A-H①-⑨][ ,、]{0,2}){1,8}$|^[a-h]$/.test(answer);
  const isTruth = truthOf(answer) !== null;
  const isOther = answer !== '' && (/^[a-z]$/.test(answer) || !(isChoice || isTruth));
  return Object.entries({ choice: isChoice, truth: isTruth, other: isOther }).flatMap(([sort, is]) => (is ? sort : []));
}

function slotOf(item: MarkedItem): Slot {
  const { options, demands } = readQuestion(item.question, item.instruction);
  const asked = options.length > 0 ? ['choice'] : demands.trueOrFalse ? ['truth'] : [];
  const known = item.answerSource === 'calculation' ? item.expected : item.detected;
  return { ...numbered(item, [...asked, ...sortsOf(known.trim())]), item };
}

function splitBefore<Member>(all: readonly Member[], breaks: (member: Member, run: Member[]) => boolean): Member[][] {
  const runs: Member[][] = [];
  for (const member of all) {
    const run = runs.at(-1);
    if (run && !breaks(member, run)) run.push(member);
    else runs.push([member]);
  }
  return runs;
}

function changesSection({ section }: Numbered, [first]: readonly Numbered[]): boolean {
  return section > 0 && section !== first!.section;
}

/** Neighbours of one sort may share a number, and columns may be read as 1, 3, 2, 4. */
function startsAgain(member: Numbered, run: readonly Numbered[]): boolean {
  const [number, part] = member.numbers;
  const last = number && run.findLast(({ numbers }) => numbers.length > 0);
  if (!last || number > last.numbers[0]!) return false;
  if (changesSection(member, [last])) return true;
  if (number === last.numbers[0]) return part === last.numbers[1] && !agree(member.sorts, last.sorts);
  return number === 1 || run.some(({ numbers }) => numbers[0] === number);
}

const agree = (a: readonly string[], b: readonly string[]): boolean =>
  a.length === 0 || b.length === 0 || a.some((sort) => b.includes(sort));

const sectionsOf = <Member extends Numbered>(all: readonly Member[]): Member[][] =>
  splitBefore(all, (member, run) => changesSection(member, run) || startsAgain(member, run));

/** The answers for the items under one number, from the entries under it. Where it is not clear whose is whose, none. */
function shareOut(slots: readonly Slot[], entries: readonly Entry[]): (string | undefined)[] {
  const answers = entries.map(({ answer }) => answer);
  const byPart = (all: readonly Numbered[]): boolean => all.every(({ numbers }) => numbers.length > 1);
  const only = <Member extends Numbered>(all: readonly Member[], { numbers }: Numbered): Member | undefined => {
    const alike = all.filter((member) => member.numbers[1] === numbers[1]);
    return alike.length === 1 ? alike[0] : undefined;
  };
  if (byPart(entries) && byPart(slots)) return slots.map((slot) => only(slots, slot) && only(entries, slot)?.answer);
  if (!entries.every(({ numbers: [, part = 1] }, index) => part === index + 1)) return [];
  if (slots.some(({ numbers: [, part] }, index) => part && part !== index + 1)) return [];
  if (slots.length === 1) return [answers.join('; ')];
  const listed = answers.join('; ').replace(/^①(?=[^①-⑳,、]{1,200}②).*/, (parts) => parts.replace(/[①-⑳]/g, ';'));
  return entriesOf(listed, slots.length) ?? [];
}

function place(entries: readonly Entry[], slots: readonly Slot[]): Placing {
  if ([entries, slots].some((all) => all.every(({ numbers }) => numbers.length === 0))) {
    // Without numbers to go by, the key must list every item, or every item that calculation left open.
    const open = slots.filter(({ item }) => item.answerSource !== 'calculation');
    const listed = [slots, open].find((some) => some.length === entries.length) ?? [];
    return new Map(listed.map((slot, index) => [slot, entries[index]!.answer]));
  }
  const labelled = slots.filter(({ numbers }) => numbers.length > 0);
  const questions = splitBefore(labelled, ({ numbers }, [first]) => numbers[0] !== first!.numbers[0]);
  return new Map(
    questions.flatMap((question) => {
      const own = entries.filter(({ numbers }) => numbers[0] === question[0]!.numbers[0]);
      return shareOut(question, own).flatMap((answer, index) => (answer ? [[question[index]!, answer] as const] : []));
    }),
  );
}

/** The sections that bear this number, or else those whose own number was not read and could be it. */
function sectionsNumbered(section: number, slots: readonly Slot[]): Slot[][] {
  const sections = sectionsOf(slots);
  const printed = sections.map(([first]) => first!.section);
  const known = printed.map((number, index) => (number === printed[index - 1] ? 0 : number));
  if (known.includes(section)) return sections.filter((_, index) => known[index] === section);
  const couldBe = (index: number): boolean =>
    !known[index] && printed[index]! < section && section < (known.slice(index).find(Boolean) ?? Infinity);
  return sections.filter((_, index) => couldBe(index));
}

/** Every way in which one section of a key fits the page, in the page's order. Letters do not fit ticks or sums. */
function placingsOf(entries: readonly Entry[], slots: readonly Slot[]): Placing[] {
  const { section, numbers } = entries[0]!;
  const fitting = (stretches: readonly (readonly Slot[])[]): Placing[] =>
    stretches
      .map((stretch) => place(entries, stretch))
      .filter(
        (placing) =>
          [...placing].filter(([slot, answer]) => agree(slot.sorts, sortsOf(answer))).length * 2 >= (placing.size || 1),
      );
  const whole = !section && numbers.length === 0 ? fitting([slots]) : [];
  if (whole.length > 0) return whole;
  const unnamed = numbers.length > 0 ? splitBefore(slots, startsAgain) : sectionsOf(slots);
  const placings = fitting(section ? sectionsNumbered(section, slots) : unnamed);
  const most = Math.max(...placings.map(({ size }) => size));
  return placings.filter(({ size }) => size >= most * RIVAL_SHARE);
}

function placingsBySection(items: readonly MarkedItem[], key: readonly KeyEntry[]): Placing[][] {
  const slots = items.map(slotOf);
  const entries = key.map((entry) => ({ ...numbered(entry, sortsOf(entry.answer)), answer: entry.answer }));
  return sectionsOf(entries)
    .slice(0, MOST_SECTIONS)
    .map((section) => placingsOf(section, slots));
}

/** A key's sections follow the page's order. One that fits several places is placed when that leaves it only one. */
function answersFor(items: readonly MarkedItem[], key: readonly KeyEntry[]): Map<MarkedItem, string> {
  const choices = placingsBySection(items, key).filter((placings) => placings.length > 0);
  const positions = new Map(items.map((item, position) => [item, position]));
  const startOf = ([first]: Placing): number => positions.get(first![0].item)!;
  function firstFree(sections: Placing[][], direction: 1 | -1): (Placing | undefined)[] {
    let reached = -Infinity;
    return sections.map((placings) => {
      const next = placings.find((placing) => direction * startOf(placing) > reached);
      reached = next ? direction * startOf(next) : reached;
      return next;
    });
  }
  const earliest = firstFree(choices, 1);
  const latest = firstFree(choices.map((placings) => [...placings].reverse()).reverse(), -1).reverse();
  const settled = choices.flatMap((placings, index) =>
    placings.filter((placing) => placings.length === 1 || (placing === earliest[index] && placing === latest[index])),
  );
  const answers = new Map<MarkedItem, string>();
  for (const [{ item }, answer] of settled.flatMap((placing) => [...placing])) {
    answers.set(item, answers.has(item) ? '' : answer);
  }
  return answers;
}

/** For a key that fits several sections of the page: each section's number, and the key's text with it as heading. */
export function keyChoices(items: readonly MarkedItem[], text: string): { section: string; text: string }[] {
  const key = parseAnswerKey(text);
  const [placings = [], ...others] = placingsBySection(items, key);
  if (others.length > 0 || placings.length < 2 || key[0]!.section) return [];
  const sections = new Set(placings.flatMap(([first]) => first![0].item.section || []));
  return [...sections].map((section) => ({
    section,
    text: `${/^[A-H\d]/.test(section) ? `Part ${section}` : `${section}、`}\n${text}`,
  }));
}

/**
 * Marks items against a key, section by section, and takes back an earlier key's answers. A key that matches nothing
 * changes nothing. Calculation and the user's own verdicts are left alone.
 */
export function applyAnswerKey<Item extends MarkedItem & { markedByUser?: boolean }>(
  items: readonly Item[],
  key: readonly KeyEntry[],
  language: Language,
): Item[] {
  const answers = answersFor(items, key);
  if (!items.some((item) => answers.get(item) && item.answerSource !== 'calculation')) return [...items];
  return items.map((item) => {
    const answer = answers.get(item) ?? '';
    const expected = /^(略|答案不唯一|见解析)/.test(answer) ? '' : answer;
    const takesAnswer = expected && !item.markedByUser && item.answerSource !== 'calculation';
    if (!takesAnswer && item.answerSource !== 'key') return item;
    const marked = remark(item, { expected, expectedSource: 'key' }, language);
    const { correct, unscored, slip, errorType } = item;
    return item.markedByUser ? { ...marked, correct, unscored, suspect: false, slip, errorType } : marked;
  });
}
