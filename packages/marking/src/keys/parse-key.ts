import { MAX } from '@notebook/domain';
import { labelAt } from '../text/labels.ts';
import { halfWidth } from '../text/plain-text.ts';

export interface KeyEntry {
  /** The number of the heading that it stands under, such as `二`; empty under none. */
  section: string;
  /** Such as `3` or `2(1)`; empty where the key gives no numbers. */
  label: string;
  answer: string;
}

/** A title, or a rule drawn across the page. */
const TITLE = /^(?:[^:]{0,20}答案|answers?(?: key)?|key) ?(?::|$)|^[-=_*`]{3,}$/i;
const NAME =
  /(?:[\u4e00-\u9fff]{0,6}(?:题|选择|填空|判断|计算|理解)|我会.|multiple choice|true or false)(?: ?\([^()]{0,30}\))?[:。]?/
    .source;
const [OPENING_NAME, CLOSING_NAME] = [new RegExp(`^${NAME}(?![\\u4e00-\\u9fff])`, 'i'), new RegExp(`\\s${NAME}$`, 'i')];
/** A section's number before its first answer, wherever in a line it stands. */
const SECTION_NUMBER =
  /(?<![^\s;。A-Z√×✓✗])(?<!\d[.、:)] )第?([一二三四五六七八九十]{1,2})(?:大?题[ 、.:,]{0,2}|[ 、.:,]{1,2})(?=(?:[\u4e00-\u9fff]{2,8}[:。]? ?)?(?:\(?\d{1,3} ?[-~.、:)。A-H]|[A-H√×]{3}))/g;
const RANGE =
  /(?<![\d.])(\d{1,3}) ?(?:[-~]{1,2}|[至到]) ?(\d{1,3})题?[ .:、]{0,3}((?:[A-HTVXa-hvx√×✓✗对错][ ,、]{0,2})+)/g;
/** In `1 -12` the dash is the answer's sign. */
const AFTER_NUMBER =
  / ?(?:题[.:、]?|[.、:)。=→]|-(?= |[A-H√×]))|-|(?=\(\d{1,2}\))| ?(?=[A-H]{1,4}(?![A-Za-z])|[√×✓✗](?![\d(])|[√×✓✗]\d{1,3}[√×✓✗])/
    .source;
const NUMBER = `(?<![^\\s,;。A-Za-z√×✓✗\\u4e00-\\u9fff])第?(\\d{1,3})(?:${AFTER_NUMBER})|^(\\d{1,3})(?: ?[,;|]| )`;
/** Everything that looks like a question's number, a part's, or both. `labelsIn` decides which are. */
const LABEL = new RegExp(`(?:${NUMBER})?(?: ?\\((\\d{1,2})\\)[.、:]?)?`, 'gm');
const TABLE =
  /^(?:题号|questions?|no\.?)?[ |:]*(\d{1,3}(?:[ |]+\d{1,3}){2,})[ |]*\n(?:答案|answers?)?[ |:]*([^ |:\n].*)$/gim;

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
  /** As in `1.5`, `2:3`, `1-x` or `3A`, which could as well be an answer. */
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
        !part &&
        (bare !== undefined ||
          /^\d+(?:[.:。]\d| ?[A-H√×✓✗]| ?[-=][^A-H√×])$/.test(text.slice(start, start + written.length + 1))),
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
  const isTitled = /[\u4e00-\u9fff]{2}|[a-z]{3}/i.test(text.slice(0, labels[0]?.start));
  const lines = text
    .slice(isTitled ? labels[0]?.start : 0)
    .split('\n')
    .filter((line) => /[\dA-Z√×]/i.test(line));
  const numbersEveryLine =
    labels.filter(({ startsLine }, index) => startsLine || (isTitled && index === 0)).length === lines.length;
  return numbersEveryLine || labels.some(({ isDoubtful }) => !isDoubtful) ? labels : [];
}

const tidy = (answer: string): string =>
  answer
    .split(/\[(?:解析|详解|分析)\]|\s(?:解析|详解|分析):/, 1)[0]!
    .trim()
    .replace(/[,;、。|]{1,9}$/, '')
    .trim()
    .replace(/^"([^"]*)"$/, '$1')
    .slice(0, MAX.answerLength);

function unnumberedIn(text: string): string[] {
  const isRun = /^[A-H√×✓✗TFVX ]{5,}$|^[√×✓✗对错]{2,}$/.test(text) && !/^(\S{1,4} )+\S{1,4}$/.test(text);
  const separator = [/\n/, /;/, /, |、/, /[ ,]/].find((each) => each.test(text)) ?? /\n/;
  const answers = (isRun ? [...text] : text.split(separator)).map(tidy).filter(Boolean);
  // Numbers in a style that is not known, or a range with too few letters, must not pass for answers.
  const counts = answers.every((answer, index) =>
    new RegExp(`^\\D{0,9}${index + 1}[^\\d\\u4e00-\\u9fff]`).test(answer),
  );
  return (counts && answers.length > 1) || text.search(RANGE) >= 0 ? [] : answers;
}

function entriesIn(text: string, section: string): KeyEntry[] {
  const labels = labelsIn(text);
  if (labels.length === 0) {
    const answers = unnumberedIn(section || /^[^\n:]+:/.test(text) ? text.replace(OPENING_NAME, '').trim() : text);
    return answers.map((answer) => ({ section, label: '', answer }));
  }
  let current = 0;
  return labels.flatMap(({ number, part, end }, index) => {
    current = number ?? current;
    const next = labels[index + 1];
    const written = text.slice(end, next?.start).trim();
    // A line of words just before the numbers start again is a heading.
    const startsAgain = (next?.number ?? Infinity) <= current && !next?.part;
    const own = startsAgain ? written.replace(/\n[^\n]*$/, '') : written;
    const answer = tidy(next && (startsAgain || /\n|^[A-H√×]+ /.test(own)) ? own.replace(CLOSING_NAME, '') : own);
    return answer ? { section, label: (current || '') + (part ? `(${part})` : ''), answer } : [];
  });
}

/** Reads `1.A 2.B`, `1-5 ABCDA`, `2.(1) 3 (2) 4` or answers with no numbers, under headings such as 二、 or none. */
export function parseAnswerKey(written: string): KeyEntry[] {
  const text = spellOutTables(halfWidth(written.slice(0, MAX.textLength))).replace(SECTION_NUMBER, '\n$1、');
  const sections = [{ number: '', lines: [''] }];
  for (const line of text.split('\n').map((each) => each.trim().replace(TITLE, ''))) {
    const label = labelAt(line);
    const isHeading = label?.level === 'section' && label.isSure && !line.slice(0, label.length).includes(',');
    if (isHeading) sections.push({ number: label.text, lines: [] });
    sections.at(-1)!.lines.push(line.slice(isHeading ? label.length : 0));
  }
  return sections.flatMap(({ number, lines }, index) => {
    const entries = entriesIn(spellOutRanges(lines.join('\n')).trim(), number);
    // What stands unnumbered above the first heading is the paper's title.
    const kept = index === 0 && sections.length > 1 ? entries.filter(({ label }) => label) : entries;
    const areChoices = kept.length > 1 && kept.every(({ answer }) => /^[a-h]$/i.test(answer));
    return areChoices ? kept.map((entry) => ({ ...entry, answer: entry.answer.toUpperCase() })) : kept;
  });
}
