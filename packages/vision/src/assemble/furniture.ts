import { labelAt } from '@notebook/marking';
import { centredIn, grow, type Rect, unite } from '../image/rects.ts';
import { cheapest, without } from '../lists.ts';
import { textOf } from '../read/print/text.ts';
import type { TextLine } from '../read/types.ts';
import type { Page, Row } from './types.ts';
import { asksSomething, isDoubtful, lettersIn, spell } from './words.ts';

const TITLE_WITHIN_ROWS = 5;
const TITLE_WORDS =
  /试[卷题]|[测考]试|[检监]测|测[评验]|评价|练习|训练|单元|期[中末]|月考|作业|题卡|\b(?:test|exam|quiz|worksheet|unit|homework)/i;
const FORM_FIELDS =
  /(?:姓名|班级|学号|考号|得分|评分|家长签[字名]|用时|\bname|\bclass) ?(?:[:：_]|$)|^题号|时间[:：]? ?\d+ ?分|满分[:：]? ?1\d\d/i;
const RUNNING_HEAD =
  /^\p{L}{0,8} ?\d{1,3} ?\p{L}{0,4}$|\d ?页|^\W{0,3}\d{1,3}\W{0,3}$|[-—·] ?\d+ ?[-—·]$|年级|[上下]册/u;
const PAGE_OF_PAGES = /第 ?\d+ ?页.{0,3}共 ?\d+ ?页|^([-—]|_{4}) ?\d{1,3} ?\1$/;
/** The sealing line, whose words run down the margin, and the box for a section's score. */
const EXAM_FITTINGS = /^(?:[密弥封装订线]|得 ?分|[评阅]卷人)$/;
const PINYIN = /^(?=.*[à-öù-ǜ])[^\p{Script=Han}_(]+$/u;
const ONLY_RULES = /^[_ ]+$/;
const SENTENCE = /^[+×]|.○ ?\d|[。？?=，的是有]|分\)|_{2}|\( \)/;

/** The box for a section's score. */
export const isScoreBox = (table: Rect, lines: readonly TextLine[]): boolean =>
  centredIn(table, lines).some((line) => /^[评阅]卷人$/.test(spell(line)));

/** A few doubtful characters on their own, or amid handwriting, are a stain or a stroke that passed for print. */
export function isScrap(line: TextLine, lines: readonly TextLine[], written: readonly Rect[]): boolean {
  const [{ tokens }, text] = [line, spell(line)];
  const body = /^\D$/u.test(text) ? lines.filter((each) => each.tokens.length > 4) : [];
  if ((body[0] && line.right + line.emPx < unite(body).left) || EXAM_FITTINGS.test(text)) return true;
  if (tokens.length > 4 || /[=+×÷≈_□○]|\( \)|\d\}\{\d/.test(text) || labelAt(text)) return false;
  // The signs and digits of a sum in columns stand by themselves, beside a number.
  const beside = without(centredIn(grow(line, 4 * line.emPx, line.emPx / 2), lines), [line]);
  if (/^[-\d]+$/.test(text) && beside.some((each) => /^[+×]?\d+$/.test(spell(each)))) return false;
  const isAmidWriting = lettersIn(line) > 0 && written.some((rect) => centredIn(rect, [line]).length > 0);
  return isAmidWriting || isDoubtful(line) || !/[\p{L}\p{N}。]/u.test(text);
}

/** A rule far from any words is the page's edge or a divider, not a place to answer. */
const isDivider = (row: Row, above: Row | undefined, emPx: number): boolean =>
  ONLY_RULES.test(spell(row)) && (!above || Math.abs(row.top - above.bottom) > 3 * emPx);

/** Pinyin over every character helps a beginner to read. Over a few, or over spaces, it is the question. */
function spellsOut(row: Row, below?: Row): boolean {
  if (!below || !PINYIN.test(spell(row)) || below.top - row.bottom > below.emPx) return false;
  const characters = spell(below).replace(/\P{Script=Han}/gu, '').length;
  const spaces = below.tokens.filter(({ shape }) => shape).length;
  return characters > Math.max(1, 2 * spaces) && spell(row).match(/[aeiouà-ǜ]+/gu)!.length > characters / 2;
}

const couldBeHead = (line: TextLine | Row): boolean =>
  (!labelAt(spell(line)) || line.tokens.length < 4) && !SENTENCE.test(spell(line));
const namesPage = (row: Row): boolean => couldBeHead(row) && RUNNING_HEAD.test(spell(row));

/** A last row that names the page, or a publisher's motto that lines up with nothing. */
function isFooter(row: Row, above: Row, heightPx: number): boolean {
  const isAdrift = Math.abs(row.left - above.left) + row.top - above.bottom > 4 * row.emPx && row.top > 0.85 * heightPx;
  if (namesPage(row) && row.top - above.bottom > 0.8 * row.emPx) return true;
  return isAdrift && couldBeHead(row) && !asksSomething(row);
}

/** One of the first lines that is set large, or that says what the paper is. */
function titleOf(rows: readonly Row[], emPx: number): TextLine | undefined {
  const lines = rows.filter(couldBeHead).flatMap((row) => row.lines);
  return cheapest(lines, (line) => {
    const prominence = line.emPx / emPx + (TITLE_WORDS.test(spell(line)) ? 0.7 : 0);
    return lettersIn(line) >= 2 && prominence > 1.35 ? -prominence : Infinity;
  });
}

type Furnished = Pick<Page, 'title' | 'heads'> & { body: Row[] };

/** Tells a page's questions from what stands around them: the title, form fields, running heads and footers. */
export function withoutFurniture(columns: readonly Row[][], heightPx: number, emPx: number): Furnished {
  const tops = columns.map((rows) => {
    const firstNumbered = rows.findIndex((row) => labelAt(spell(row)));
    return rows.slice(0, Math.min(TITLE_WITHIN_ROWS, firstNumbered < 0 ? rows.length - 1 : firstNumbered));
  });
  const title = titleOf(tops.flat(), emPx);
  const isHead = (row: Row, at: number): boolean =>
    row.lines.includes(title!) || FORM_FIELDS.test(spell(row)) || (at < 2 && namesPage(row));
  const heads = columns.flatMap((rows, column) => {
    // The page's edge may show under its footer, as a rule.
    const last = rows.findLastIndex((row) => !ONLY_RULES.test(spell(row)));
    const hasFooter = last > 1 && isFooter(rows[last]!, rows[last - 1]!, heightPx);
    return rows.filter((row, at) => {
      const isMotto = column === 0 && at < tops[0]!.findLastIndex(isHead) && !asksSomething(row);
      if (isMotto || (tops[column]!.includes(row) && isHead(row, at)) || PAGE_OF_PAGES.test(spell(row))) return true;
      return spellsOut(row, rows[at + 1]) || (hasFooter && at >= last);
    });
  });
  const body = columns.flat().filter((row, at, rows) => !heads.includes(row) && !isDivider(row, rows[at - 1], emPx));
  return { title: title ? textOf(title.tokens) : '', heads: heads.map(spell), body };
}
