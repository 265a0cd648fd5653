import { labelAt } from '@notebook/marking';
import { splitWhere, sum } from '../lists.ts';
import { type Block, divide } from './blocks.ts';
import { findOpenings } from './numbering.ts';
import { numeralsIn, type Opening, unnumbered } from './numerals.ts';
import { type Above, startsOf } from './prospects.ts';
import type { Row, Section } from './types.ts';
import { asksSomething, isOption, isProse, lettersIn, spell, textOfRows, wraps } from './words.ts';

type Heading = Pick<Section, 'number' | 'instruction'>;
/** A section's print, cut into its questions and the preamble that stands between them and its heading. */
export type Outline = Heading & { preamble: Block; questions: Block[] };

/** A heading says how its questions are scored, or what kind they are. */
const HEADING =
  /^(?:基础|能力|综合|拓展|思维|素养|巩固|随堂|课后)\p{Script=Han}{2,3}$|每小?[题空].{0,4}分|^(?:[一二三四五六七八九十]|\D{0,2}、)\D{2,20}\d{1,2} ?分\)$|[(（，,]共 ?\d{1,2} ?分|共\d{1,2}[个道]?小题|^.{0,6}(?:选择|填空|判断|解答|计算|应用|简答|实验|作图)题(?:$|[(（。.:：])/u;
const VERSE = /^(?:\p{Script=Han}{5,7}[，。？！,.] ?){2}$/u;
const NOTHING: Block = { rows: [], room: [] };

/** Prose of some length, or a poem. Anything less is a note or a further instruction. */
export const isPassage = (rows: readonly Row[]): boolean =>
  (rows.length > 1 && sum(rows, lettersIn) >= 40) || rows.filter((row) => VERSE.test(spell(row))).length > 1;

const sentencesOf = (rows: readonly Row[]): Row[][] =>
  splitWhere(rows, (run, row) => isSum(row) || !wraps(run.at(-1)!, row) || /[。.?？)）]$/.test(spell(run.at(-1)!)));

/** Where a question ends early: at a passage after its options, at sums in the margin, or at a heading before a new 1. */
function leadAfter({ rows }: Block, next?: Opening): Opening[] {
  const last = rows.findLastIndex(isOption);
  const after = last < 0 ? [] : sentencesOf(rows.slice(last)).slice(1).flat();
  if (isPassage(after) && !after.some((row) => numeralsIn(row, 'part')[0])) return [unnumbered(after[0]!)];
  const margin = rows.filter(({ column }) => column !== rows[0]!.column);
  const areSums = margin.length > 2 && margin.every((row) => lettersIn(row) < 2 && !isOption(row));
  if (areSums && /[?？]$/.test(spell(rows.at(-margin.length - 1)!))) return [unnumbered(margin[0]!)];
  const row = rows.at(-1)!;
  if (next?.value !== 1 || !sentencesOf(rows.slice(-2))[1]) return [];
  return row.left < next.row.left + row.emPx && !isOption(row) && !asksSomething(row) ? [unnumbered(row)] : [];
}

/** With no numbers, prose opens a question after room to answer the last, or where the photo has cut its number off. */
function paragraphsOf(rows: readonly Row[]): Opening[] {
  const starts = startsOf(rows);
  const isAfterRoom = (row: Row, at: number): boolean =>
    row.top - rows[at - 1]!.bottom > 2.5 * row.emPx && /[?？](?:\(\d+分\))?$/.test(spell(rows[at - 1]!));
  const opens = (row: Row, at: number): boolean => isAfterRoom(row, at) || (row.left < row.emPx && starts[at]! >= 5);
  return rows.filter((row, at) => at === 0 || (isProse(row) && !labelAt(spell(row)) && opens(row, at))).map(unnumbered);
}

/** Straight under a heading, or under its passage, (1) and (2) are the questions themselves. */
function questionsIn(rows: readonly Row[], above: Above): Opening[] {
  const numbered = findOpenings(rows, 'question', above);
  if (numbered[0]) return numbered;
  const parts = findOpenings(rows, 'part', above);
  const asking = parts.filter(({ line, spelt }) => spelt[0] && (asksSomething(line) || isProse(line)));
  const lead = rows.slice(0, rows.indexOf(parts[0]?.row ?? rows[0]!));
  return asking[1] && (!lead[0] || (above === 'heading' && !lead.some(asksSomething))) ? parts : paragraphsOf(rows);
}

/** The rows that open sections or subsections. One that could be a list of numerals needs another to count on from. */
function headingsIn(rows: readonly Row[], level: 'section' | 'subsection'): Opening[] {
  const all = rows.flatMap((row) => numeralsIn(row, level)).filter(({ isFirst }) => isFirst);
  const sure = all.filter((it, at) => it.isSure || [-1, 1].some((way) => all[at + way]?.value === it.value + way));
  if (level === 'subsection') return sure;
  const numbered = new Map<Row | undefined, Opening>(sure.map((opening) => [opening.row, opening]));
  const isHeading = (row: Row, at: number): boolean =>
    lettersIn(row) > 2 && HEADING.test(spell(row)) && !labelAt(spell(row)) && !numbered.has(rows[at - 1]);
  return rows.flatMap((row, at) => numbered.get(row) ?? (isHeading(row, at) ? unnumbered(row) : []));
}

function outlinesOf(body: Block, heading: Heading): Outline[] {
  const { lead, blocks } = divide(body, questionsIn(body.rows, heading.instruction ? 'heading' : 'edge'));
  const outlines: Outline[] = [{ ...heading, preamble: lead, questions: [] }];
  for (const [at, block] of blocks.entries()) {
    const { lead: question, blocks: passages } = divide(block, leadAfter(block, blocks[at + 1]?.opening));
    outlines.at(-1)!.questions.push({ ...block, ...question });
    for (const preamble of passages) outlines.push({ ...heading, preamble, questions: [] });
  }
  return outlines;
}

function under(heading: Block, outer: Heading): Outline[] {
  const length = heading.opening && !isSum(heading.rows[0]!) ? sentencesOf(heading.rows)[0]!.length : 0;
  const words = textOfRows(heading.rows.slice(0, length)).replace(/^[-、\p{Extended_Pictographic}]+/u, '');
  const instruction = `${outer.instruction} ${words}`.trim();
  const own = { number: outer.number || (heading.opening?.number ?? ''), instruction };
  const rows = heading.rows.slice(length);
  const top = heading.rows[length - 1]?.bottom;
  const body = { rows, room: heading.room.map((rect, at) => (at === 0 && top ? { ...rect, top } : rect)) };
  const { lead, blocks } = divide(body, headingsIn(rows, 'subsection'));
  const isAsked = /\( \)\W?$/.test(words) && !blocks[0] && rows.some(isOption);
  // With options under it and no numbers, a heading is the question itself.
  if (isAsked && !findOpenings(rows, 'question', 'heading')[0])
    return [{ ...own, instruction: outer.instruction, preamble: NOTHING, questions: [heading] }];
  return [...outlinesOf(lead, own), ...blocks.flatMap((block) => under(block, own))];
}

const isSum = (row: Row): boolean =>
  !isOption(row) && row.lines.some((line) => asksSomething(line) && /\d\D*[\d=]/.test(spell(line)) && !isProse(line));

/** Sums before a section's first number are a question too. What is left of the page before is no one's. */
function settled(outline: Outline, isTopOfPage: boolean): Outline {
  const { preamble, questions } = outline;
  if (preamble.rows.some(isSum) && !isPassage(preamble.rows.filter((row) => !isSum(row))))
    return { ...outline, preamble: NOTHING, questions: [preamble, ...questions] };
  const followsOn = isTopOfPage && (questions[0]?.opening?.value ?? 0) > 1;
  const isRemnant = followsOn && (preamble.rows.length < 4 || preamble.rows.some(isOption));
  return isRemnant ? { ...outline, preamble: NOTHING } : outline;
}

/** The sections and questions of a page's print. */
export function outlineOf(page: Block): Outline[] {
  const { lead, blocks } = divide(page, headingsIn(page.rows, 'section'));
  const top = { number: '', instruction: '' };
  // Before 一 stand the rules of the exam, which may be numbered too.
  const isFrontMatter = blocks[0]?.opening?.value === 1 && !lead.rows.some((row) => /[=?？]|\( \)/.test(spell(row)));
  const isQuestion = ({ opening, rows }: Block): boolean =>
    Boolean(opening?.number) || !blocks[0] || rows.some(isSum) || rows.filter(isProse).filter(asksSomething).length > 2;
  const unheaded = (isFrontMatter ? [] : under(lead, top)).map((outline, at) =>
    settled({ ...outline, questions: outline.questions.filter(isQuestion) }, at === 0),
  );
  const headed = blocks.flatMap((block) => under(block, top)).map((outline) => settled(outline, false));
  return [...unheaded, ...headed].filter(({ questions }) => questions.length > 0);
}
