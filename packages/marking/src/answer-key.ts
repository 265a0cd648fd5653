import { type Language, MAX, type MarkedItem } from '@notebook/domain';
import { remark } from './mark.ts';
import { halfWidth } from './text/plain-text.ts';

export interface KeyEntry {
  /** Such as `3` or `2(1)`; empty where the key gives no numbers. */
  label: string;
  answer: string;
}

const TITLE =
  /^(?:.{0,20}(?:参考答案|答案)|answers?(?: key)?|key) ?(?::|$)|^[一二三四五六七八九十]{1,2} ?[、.] ?(?:[\u4e00-\u9fff]{0,6}题|选择|填空|判断|计算)?:?/i;
const RANGE = /(?<![\d.])(\d{1,3}) ?[-~]{1,2} ?(\d{1,3}) ?[.:、]? ?((?:[A-HTa-h√×✓✗对错][ ,、]{0,2})+)/g;
/** A point between digits is a decimal point, unless the numbers of the key say otherwise: see `isLabel`. */
const LABEL =
  /(?<![^\s,;。A-Za-z√×✓✗\u4e00-\u9fff])(?:第?(\d{1,3}) ?(?:题[.:、]?|[.、:)]|(?=\(\d{1,2}\))|(?<= )(?=[A-H](?![A-Za-z]))|(?=[A-H]{1,4}(?:[\s,;\d]|$))) ?)?(?:\((\d{1,2})\)[.、:]?)?/g;

function spellOutRanges(text: string): string {
  return text.replace(RANGE, (whole, first: string, last: string, run: string) => {
    const count = Number(last) - Number(first) + 1;
    const answers = [
      run
        .trim()
        .split(/[ ,、]+/)
        .filter(Boolean),
      [...run.replace(/[ ,、]/g, '')],
    ].find((each) => each.length === count);
    return answers?.map((answer, index) => ` ${Number(first) + index}. ${answer.toUpperCase()} `).join('') ?? whole;
  });
}

interface Candidate {
  number: number | null;
  part: string | undefined;
  start: number;
  end: number;
  /** As in `1.5`, `2:3` or `3A`, which could as well be an answer. */
  isDoubtful: boolean;
}

function labelsIn(text: string): Candidate[] {
  const candidates = [...text.matchAll(LABEL)]
    .filter(([written]) => written)
    .map(({ 0: written, 1: number, 2: part, index: start }): Candidate => {
      const end = start + written.length;
      return {
        number: number ? Number(number) : null,
        part,
        start,
        end,
        isDoubtful: /^\d+(?:[.:]\d| ?[A-H])$/.test(text.slice(start, end + 1)),
      };
    });
  const labels: Candidate[] = [];
  let previous: number | null = null;
  for (const [index, candidate] of candidates.entries()) {
    const { number, start, isDoubtful } = candidate;
    // A doubtful number is a label only as part of a count, and never where an answer is still owed.
    const isOwed = labels.length > 0 && !text.slice(labels.at(-1)!.end, start).replaceAll(' ', '');
    const startsCount =
      (previous === null || number === 1) &&
      candidates.slice(index + 1, index + 4).some((next) => next.number === number! + 1);
    if (isDoubtful && (isOwed || !(startsCount || (previous !== null && number === previous + 1)))) continue;
    labels.push(candidate);
    previous = number ?? previous;
  }
  return labels;
}

const tidy = (answer: string): string =>
  answer
    .trim()
    .replace(/[,;、。]$/, '')
    .trim()
    .slice(0, MAX.answerLength);

/** Reads `1.A 2.B`, `1-5 ABCDA`, `2.(1) 3 (2) 4`, or answers with no numbers, one a line. */
export function parseAnswerKey(written: string): KeyEntry[] {
  const lines = halfWidth(written.slice(0, MAX.textLength)).split('\n');
  const text = spellOutRanges(lines.map((line) => line.trim().replace(TITLE, '')).join('\n')).trim();
  const labels = labelsIn(text);
  if (labels.length === 0) {
    const isRun = /^[A-H√×TF ]{5,}$/.test(text) && !/^(\S{1,4} )+\S{1,4}$/.test(text);
    const separator = [/\n/, /;/, /, |、/, /[ ,]/].find((each) => each.test(text)) ?? /\n/;
    return (isRun ? [...text] : text.split(separator)).flatMap((answer) =>
      tidy(answer) ? { label: '', answer: tidy(answer) } : [],
    );
  }
  let current = '';
  return labels.flatMap(({ number, part, end }, index) => {
    current = `${number ?? current}`;
    const answer = tidy(text.slice(end, labels[index + 1]?.start));
    return answer ? { label: part ? `${current}(${part})` : current, answer } : [];
  });
}

/** `2(1)`, `2.(1)` and `２（１）` are one label. */
const labelKey = (label: string): string => label.normalize('NFKC').match(/\d+/g)?.join('.') ?? '';

function positionsByLabel(labelled: readonly { label: string }[]): Map<string, number[]> {
  const positions = new Map<string, number[]>();
  for (const [position, { label }] of labelled.entries()) {
    if (!positions.get(labelKey(label))?.push(position)) positions.set(labelKey(label), [position]);
  }
  positions.delete('');
  return positions;
}

/** The key's answer for each item. Where it is not clear which answer an item takes, it takes none. */
function answersFor(items: readonly MarkedItem[], key: readonly KeyEntry[]): (string | undefined)[] {
  const [itemsAt, entriesAt] = [positionsByLabel(items), positionsByLabel(key)];
  if (entriesAt.size === 0) {
    // A key without numbers lists every item, or every item that calculation left open.
    const open = items.filter((item) => item.answerSource !== 'calculation');
    const listed = [items, open].find((some) => some.length === key.length) ?? [];
    const answers = new Map(listed.map((item, position) => [item, key[position]!.answer]));
    return items.map((item) => answers.get(item));
  }
  return items.map((item, position) => {
    const label = itemsAt.size > 0 ? labelKey(item.label) : `${position + 1}`;
    const [alike = [position], entries] = [itemsAt.get(label), entriesAt.get(label)];
    // Numbers start again in each section, so the second item 1 takes the second answer 1.
    if (entries) return entries.length === alike.length ? key[entries[alike.indexOf(position)]!]!.answer : undefined;
    const parts: string[] = [];
    for (
      let part = entriesAt.get(`${label}.1`);
      part?.length === 1;
      part = entriesAt.get(`${label}.${parts.length + 1}`)
    ) {
      parts.push(key[part[0]!]!.answer);
    }
    return alike.length === 1 && parts.length > 0 ? parts.join('; ') : undefined;
  });
}

/** Marks items against a key, by label or else by order. Calculation and the user's own verdicts are left alone. */
export function applyAnswerKey<Item extends MarkedItem & { markedByUser?: boolean }>(
  items: readonly Item[],
  key: readonly KeyEntry[],
  language: Language,
): Item[] {
  const answers = answersFor(items, key);
  return items.map((item, position) => {
    const expected = answers[position];
    if (
      !expected ||
      /^(略|答案不唯一|见解析)/.test(expected) ||
      item.markedByUser ||
      item.answerSource === 'calculation'
    )
      return item;
    return remark(item, { expected, expectedSource: 'key' }, language);
  });
}
