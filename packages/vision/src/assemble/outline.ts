import { labelAt } from '@notebook/marking';
import { sum } from '../lists.ts';
import { type Block, divide } from './blocks.ts';
import { findOpenings, mended, type Opening, unnumbered } from './numbering.ts';
import { textOfRows, wraps } from './rows.ts';
import type { Row, Section } from './types.ts';
import { asksSomething, isOption, isProse, lettersIn, spell } from './words.ts';

type Heading = Pick<Section, 'number' | 'instruction'>;
/** A section's print, cut into its questions and the preamble that stands between them and its heading. */
export type Outline = Heading & { preamble: Block; questions: Block[] };

const VERSE = /^(?:\p{Script=Han}{5,7}[，。？！,.] ?){2}$/u;

/** Prose of some length, or a poem. Anything less is a note or a further instruction. */
export const isPassage = (rows: readonly Row[]): boolean =>
  (rows.length > 1 && sum(rows, lettersIn) >= 40) || rows.filter((row) => VERSE.test(spell(row))).length > 1;

/** How many rows the sentence that begins at `from` takes. */
function sentenceLength(rows: readonly Row[], from: number): number {
  const end = rows.findIndex(
    (row, at) => at > from && (isSum(row) || !wraps(rows[at - 1]!, row) || /[。.?？)）]$/.test(spell(rows[at - 1]!))),
  );
  return (end < 0 ? rows.length : end) - from;
}

/** Where a question ends early: at a passage after its options, at sums in the margin, or at a heading before a new 1. */
function leadAfter({ rows }: Block, next?: Opening): Opening[] {
  const last = rows.findLastIndex(isOption);
  const after = last < 0 ? [] : rows.slice(last + sentenceLength(rows, last));
  if (isPassage(after) && findOpenings(after, 'part').length === 0) return [unnumbered(after[0]!)];
  const margin = rows.filter(({ column }) => column !== rows[0]!.column);
  const areSums = margin.length > 2 && margin.every((row) => lettersIn(row) < 2 && !isOption(row));
  if (areSums && /[?？]$/.test(spell(rows.at(-margin.length - 1)!))) return [unnumbered(margin[0]!)];
  const row = rows.at(-1)!;
  if (next?.value !== 1 || rows.length < 2 || sentenceLength(rows, rows.length - 2) > 1) return [];
  return row.left < next.row.left + row.emPx && !isOption(row) && !asksSomething(row) ? [unnumbered(row)] : [];
}

/** With no numbers, a new question begins where prose follows a finished sentence and room to answer it. */
function paragraphsOf(rows: readonly Row[]): Opening[] {
  const opens = (row: Row, above: Row): boolean =>
    row.top - above.bottom > 2.5 * row.emPx && /[?？]$/.test(spell(above)) && isProse(row) && !labelAt(spell(row));
  return rows.filter((row, at) => at === 0 || opens(row, rows[at - 1]!)).map(unnumbered);
}

/** Straight under a heading, or under its passage, (1) and (2) are the questions themselves. */
function questionsIn(rows: readonly Row[], isHeaded: boolean): Opening[] {
  const numbered = findOpenings(rows, 'question');
  if (numbered[0]) return mended(numbered, rows);
  const parts = findOpenings(rows, 'part');
  if (parts.filter(({ line }) => asksSomething(line) || isProse(line)).length < 2) return paragraphsOf(rows);
  const lead = rows.slice(0, rows.indexOf(parts[0]!.row));
  return !lead[0] || (isHeaded && !lead.some(asksSomething)) ? mended(parts, rows) : paragraphsOf(rows);
}

function outlinesOf(body: Block, heading: Heading): Outline[] {
  const { lead, blocks } = divide(body, questionsIn(body.rows, heading.instruction !== ''));
  const outlines: Outline[] = [{ ...heading, preamble: lead, questions: [] }];
  for (const [at, block] of blocks.entries()) {
    const { lead: question, blocks: passages } = divide(block, leadAfter(block, blocks[at + 1]?.opening));
    outlines.at(-1)!.questions.push({ ...block, ...question });
    for (const preamble of passages) outlines.push({ ...heading, preamble, questions: [] });
  }
  return outlines;
}

function under(heading: Block, outer: Heading): Outline[] {
  const length = heading.opening && !isSum(heading.rows[0]!) ? sentenceLength(heading.rows, 0) : 0;
  const words = textOfRows(heading.rows.slice(0, length)).replace(/^[-、\p{Extended_Pictographic}]+/u, '');
  const instruction = `${outer.instruction} ${words}`.trim();
  const own = { number: outer.number || (heading.opening?.number ?? ''), instruction };
  const rows = heading.rows.slice(length);
  const top = heading.rows[length - 1]?.bottom;
  const body = { rows, room: heading.room.map((rect, at) => (at === 0 && top ? { ...rect, top } : rect)) };
  const { lead, blocks } = divide(body, findOpenings(rows, 'subsection'));
  return [...outlinesOf(lead, own), ...blocks.flatMap((block) => under(block, own))];
}

const isSum = (row: Row): boolean =>
  !isOption(row) && row.lines.some((line) => asksSomething(line) && /\d\D*[\d=]/.test(spell(line)) && !isProse(line));

/** Sums before a section's first number are a question too. What is left of the page before is no one's. */
function settled(outline: Outline, isTopOfPage: boolean): Outline {
  const { preamble, questions } = outline;
  const none = { rows: [], room: [] };
  if (preamble.rows.some(isSum) && !isPassage(preamble.rows.filter((row) => !isSum(row))))
    return { ...outline, preamble: none, questions: [preamble, ...questions] };
  const followsOn = isTopOfPage && (questions[0]?.opening?.value ?? 0) > 1;
  const isRemnant = followsOn && (preamble.rows.length < 4 || preamble.rows.some(isOption));
  return isRemnant ? { ...outline, preamble: none } : outline;
}

/** The sections and questions of a page's print. */
export function outlineOf(page: Block): Outline[] {
  const { lead, blocks } = divide(page, findOpenings(page.rows, 'section'));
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
