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
const AFTER_NUMBER = / ?(?:题[.:、]?|[.、:)])|(?=\(\d{1,2}\))| ?(?=[A-H]{1,4}(?![A-Za-z]))/.source;
const NUMBER = `(?<![^\\s,;。A-Za-z√×✓✗\\u4e00-\\u9fff])第?(\\d{1,3})(?:${AFTER_NUMBER})|^(\\d{1,3}) `;
/** Everything that looks like a question's number, a part's, or both. `labelsIn` decides which are. */
const LABEL = new RegExp(`(?:${NUMBER})?(?: ?\\((\\d{1,2})\\)[.、:]?)?`, 'gm');
const TABLE = /^(?:题号|questions?|no\.?)?[ |:]*(\d{1,3}(?:[ |]+\d{1,3}){2,})[ |]*\n(?:答案|answers?)?[ |:]*(.+)$/gim;

/** A row of numbers over a row of answers. */
function spellOutTables(text: string): string {
  return text.replace(TABLE, (whole, ...rows: string[]) => {
    const [numbers, answers] = rows.slice(0, 2).map((row) => row.split(/[ |]+/).filter(Boolean)) as [
      string[],
      string[],
    ];
    const isTable = numbers.length === answers.length && numbers.every((number, at) => +number === +numbers[0]! + at);
    return isTable ? numbers.map((number, at) => `${number}. ${answers[at]}`).join('\n') : whole;
  });
}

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
  startsLine: boolean;
}

function candidatesIn(text: string): Candidate[] {
  return [...text.matchAll(LABEL)]
    .filter(([written]) => written)
    .map(({ 0: written, 1: marked, 2: bare, 3: part, index: start }) => ({
      number: Number(marked ?? bare) || null,
      part,
      start,
      end: start + written.length,
      isDoubtful:
        !part && (bare !== undefined || /^\d+(?:[.:]\d| ?[A-H])$/.test(text.slice(start, start + written.length + 1))),
      startsLine: start === 0 || text[start - 1] === '\n',
    }))
    .filter(({ number, part }) => number || part);
}

/** Labels count upward, which tells them from the numbers inside answers. */
function labelsIn(text: string): Candidate[] {
  const candidates = candidatesIn(text);
  const labels: Candidate[] = [];
  let previous = 0;
  for (const [index, candidate] of candidates.entries()) {
    const { number, start, isDoubtful, startsLine } = candidate;
    const answerSoFar = text.slice(labels.at(-1)?.end ?? start, start);
    const later = candidates.slice(index + 1, index + 20);
    const isInsideAnswer =
      /\([^)]*$/.test(answerSoFar.slice(-40)) || later.find((next) => next.startsLine)?.number === previous + 1;
    if (number && !startsLine && labels.length > 0 && isInsideAnswer) continue;
    const isAnswerOwed = labels.length > 0 && /^ *$/.test(answerSoFar);
    const counts =
      previous > 0 && number !== 1 ? number === previous + 1 : later.some((next) => next.number === number! + 1);
    if (isDoubtful && (isAnswerOwed || !counts)) continue;
    labels.push(candidate);
    previous = number ?? previous;
  }
  // Decimals, one a line, may start to count by chance.
  const numbersEveryLine = labels.filter(({ startsLine }) => startsLine).length === text.split(/\n+/).length;
  return numbersEveryLine || labels.some(({ isDoubtful }) => !isDoubtful) ? labels : [];
}

const tidy = (answer: string): string =>
  answer
    .trim()
    .replace(/[,;、。]$/, '')
    .trim()
    .slice(0, MAX.answerLength);

/** Reads `1.A 2.B`, `1-5 ABCDA`, `2.(1) 3 (2) 4`, or answers with no numbers, one a line. */
export function parseAnswerKey(written: string): KeyEntry[] {
  const lines = spellOutTables(halfWidth(written.slice(0, MAX.textLength))).split('\n');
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
  if (entriesAt.size === 0 || itemsAt.size === 0) {
    // Without numbers to go by, the key must list every item, or every item that calculation left open.
    const open = items.filter((item) => item.answerSource !== 'calculation');
    const listed = [items, open].find((some) => some.length === key.length) ?? [];
    const answers = new Map(listed.map((item, position) => [item, key[position]!.answer]));
    return items.map((item) => answers.get(item));
  }
  return items.map((item, position) => {
    const label = labelKey(item.label);
    const [alike = [], entries] = [itemsAt.get(label), entriesAt.get(label)];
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

/**
 * Marks items against a key, by label or else by order, and takes back an earlier key's answers.
 * Calculation and the user's own verdicts are left alone.
 */
export function applyAnswerKey<Item extends MarkedItem & { markedByUser?: boolean }>(
  items: readonly Item[],
  key: readonly KeyEntry[],
  language: Language,
): Item[] {
  const answers = answersFor(items, key);
  return items.map((item, position) => {
    const answer = answers[position] ?? '';
    const expected = /^(略|答案不唯一|见解析)/.test(answer) ? '' : answer;
    const takesAnswer = expected && !item.markedByUser && item.answerSource !== 'calculation';
    if (!takesAnswer && item.answerSource !== 'key') return item;
    const marked = remark(item, { expected, expectedSource: 'key' }, language);
    const { correct, unscored, slip, errorType } = item;
    return item.markedByUser ? { ...marked, correct, unscored, slip, errorType } : marked;
  });
}
