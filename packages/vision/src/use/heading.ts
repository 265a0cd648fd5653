import { MAX, type Subject } from '@notebook/domain';
import type { InkLayers } from '../ink/layers.ts';
import type { PageLayout } from '../layout/index.ts';
import { cheapest } from '../layout/lists.ts';
import type { Rect } from '../ocr/index.ts';
import { INK_BELOW, wholeRect } from './cut.ts';

/** About this many characters, from the top, are enough to name a page and its subject. */
const OPENING_CHARACTERS = 70;
/** The share of its square that a character inks. */
const INK_OF_A_CHARACTER = 0.3;
const TITLE_WITHIN_LINES = 5;
const TITLE_WORDS =
  /试[卷题]|[测考]试|[检监]测|测[评验]|评价|练习|训练|单元|期[中末]|月考|作业|题卡|\b(test|exam|quiz|worksheet|unit|homework)/i;
const NO_TITLE =
  /^[(（]?[\d一二三四五六七八九十]{1,2}[.、,，)）]|姓名|班级|学号|得分|[满总]分|\d分钟?[)）]|[=_。？?]|\bname\b/i;
/** A row of ornaments reads as one character repeated, and the next column may open on the title's line. */
const BESIDE_A_TITLE = /([^\w\s])\1{2,}| [一二三四五六七八九十]、.*/g;

const SUBJECT_NAMES: readonly (readonly [Subject, RegExp])[] = [
  ['math', /数学|口算|\bmath/i],
  ['chinese', /语文/],
  ['english', /英语|english/i],
  ['physics', /物理|physics/i],
  ['chemistry', /化学|chemistry/i],
  ['biology', /生物|biology/i],
  ['history', /历史|history/i],
  ['geography', /地理|geography/i],
  ['politics', /政治|道德与法治|品德|civics/i],
  ['other', /科学/],
];

/** The top of the first page: all that Paper mode has to read. */
export function openingOf({ blank, textHeightPx }: InkLayers, gutter: number | null): Rect {
  const right = Math.round(blank.width * (gutter ?? 1));
  let [bottom, inked] = [0, 0];
  for (; bottom < blank.height && inked < OPENING_CHARACTERS * INK_OF_A_CHARACTER * textHeightPx ** 2; bottom++) {
    let inRow = 0;
    for (let x = 0; x < right; x++) if (blank.data[(bottom * blank.width + x) * 3 + 1]! < INK_BELOW) inRow++;
    // A rule or a banner is no text.
    if (inRow < 0.45 * right) inked += inRow;
  }
  return wholeRect({ left: 0, top: 0, right, bottom: bottom + textHeightPx }, blank);
}

/** The page's heading: one of its first lines that is set large or that says what the paper is. */
export function titleOf({ lines, textHeightPx }: PageLayout): string {
  const title = cheapest(lines.slice(0, TITLE_WITHIN_LINES), ({ text, tokens, heightPx }) => {
    const sure = tokens.filter((token) => token.probability > 0.8 && /[\p{Letter}\d]/u.test(token.text)).length;
    if (sure < Math.max(3, 0.6 * tokens.length) || NO_TITLE.test(text) || !/\p{Letter}/u.test(text)) return Infinity;
    const prominence = heightPx / textHeightPx + (TITLE_WORDS.test(text) ? 0.6 : 0) + (subjectNamedIn(text) ? 0.2 : 0);
    return prominence > 1.35 ? -prominence : Infinity;
  });
  return title?.text.replace(BESIDE_A_TITLE, '').trim().slice(0, MAX.titleLength) ?? '';
}

/** The subject that the page's heading or running head names. */
export function namedSubject({ lines }: PageLayout): Subject | undefined {
  const heads = lines.slice(0, TITLE_WITHIN_LINES).map(({ text }) => text.replace(/(?<![a-z]) /gi, ''));
  const isHead = (text: string): boolean => text.length <= 5 || TITLE_WORDS.test(text) || /年级|[上下]册/.test(text);
  return subjectNamedIn(heads.filter((text) => isHead(text) && !NO_TITLE.test(text)).join('\n'));
}

function subjectNamedIn(text: string): Subject | undefined {
  return SUBJECT_NAMES.find(([, name]) => name.test(text))?.[0];
}
