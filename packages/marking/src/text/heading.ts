import { withInstruction } from '@notebook/domain';
import { demandsIn } from './demands.ts';
import { INSTRUCTIONS } from './instructions.ts';
import { isAboutPoints, withoutNumbering } from './numbering.ts';
import { plainText } from './plain-text.ts';

const LONGEST_HEADING = 200;
const LONGEST_MOTTO = 12;
/** Recognition may get one character wrong in a clause of this length. */
const SHORTEST_WITH_SLIP = 5;

/** How and where to write, points and times, and everyday words that happen to hold a character of mathematics. */
const ROUTINE = new RegExp(
  [
    '(?:正确|错误|[对错])的(?:在.{1,8}[里内中])?[打画写]上? ?"?[√✓✔×✗xv]?"?',
    '(?:正确|合适)的?(?:答案|选项)前?面?的?(?:序号|字母|编号)?|(?:在|到|入)(?:题[后中]的?)?(?:□|括号|横线) ?[里内中上]',
    '(?:估一估|估计|判断|说一说|想一想|说出)[商积]是几位数|(?:注意|说一?说|说出|想一?想)运算顺序|用[加减乘除]法(?=验算)',
    '(?:运?用)?(?:[加乘]法)?(?:运算定?|交换|结合|分配)律|用?(?:计算器|乘法口诀|[凑破平]十法|等式的性质)|(?:合适|适当)的数',
    '(?<=[把将的列])[真假带百]?[分小]数|或整数|(?:[商积]的)?近似[数值]|[商积](?=保留|精确)|四舍五入|最简|能约分',
    '第 ?[\\d一二三四五六七八九十]{1,3} ?(?:单元|课时|[课周天关页组])|[一二三四五六七八九]年级|[上下]册',
    '\\d{1,3}(?:\\.\\d)? ?(?:分钟?|小?题|道)',
    '解答应?|文字说明|证明|演算|必要|本大?题|给出的四个选项|只有一[项个](?:选项)?是?|符合题目要求',
    '(?:name|date|姓名|班级|学号|得分|日期|用时|时间|做[对错]) ?:? ?□? ?(?:分钟?)?|□ ?[年月日秒]|^ ?□ |义务教育|(?:合适|适当)的单位(?:名称)?|[□o0] ?[里内中](?=填)',
    '数学|作业本?|练习[册本]?|教材|教科书|单元|单项|知识|一定|完成|操作|解决|应用|运用|综合|合理|过程|步骤|方法|按要求|其余|不要|每天|小题|满分|认为|一丝不苟|用心|思考|正确',
  ].join('|'),
  'gi',
);

/** A title that names what is practised, as 100以内的进位加法 does. */
const SUBJECT_MATTER =
  /[\d百千万]{1,5}以内|[一两二三四多]位|整[十百千]|[整小分]数|[有实]理?数|[同异]分母|不?[进退]位|表内|连[加减乘除]|四则|混合|[加减乘除]法?|[运计口笔]算|训练|专项|[数以的和与、题卡 ]/g;

/** Characters of ordinary instructions, which no other instruction can be made of. */
const FILLER = /[直接写出得数答案下面列各的题目用竖脱递等式计算简便要就再并且或填空在里中上内每共你我会能主]/g;
/** Any of these in a word that is not known may change what is asked. */
const MATHEMATICAL =
  /[^\u4e00-\u9fff]|[位倍余和差积商整分约因质奇偶负倒反绝方根幂制律规定义设若假图错误改订化示单加减乘除估保留舍读序排圈连找多少零半不只]/;
const SPEAKS_OF_THE_ANSWER = /[数值把将求用写成为以按作答]|结果|的./;

const ENGLISH =
  /\b(?:(?:add|subtract|multiply|divide|addition|subtraction|multiplication|division|sum|difference|product|quotient|answer|problem|question|exercise|calculation|calculator|number|fraction|decimal|integer|fact|table|blank|sentence|method|column|operation|sign|symbol|unit|point|mark|minute|drill|worksheet|test|math|time)s?|(?:grade|year|level|lesson|unit|week|page|within|(?<=tion )(?:up )?to) \d+|\d-digit|box(?:es)?|a|an|the|these|each|all|and|or|of|in|with|without|using|use|then|first|your|below|please|complete|fill|missing|check|show|work|working|out|do|try|can|you|mental|mentally|mixed|long|short|order|practice|review|quiz|homework|arithmetic|regrouping|carefully|correct|exact|choose|best|multiple|choice|name|date|class|score|warm|up)\b/gi;
/** Other capitalised words in such a title, as in Space Robot Addition, are decoration. */
const DRILL_TITLE = /\b(?:Addition|Subtraction|Multiplication|Division|Sums|Maths?)\b/;
const CHANGES_A_DRILL =
  /^(?:Bin|Oct|Hex|Base|Mod|Clock|Roman|Round|Estim|Approx|Near|Inver|Rever|Doubl|Hal|Err|Mistak|Word)/;
/** A comma, or the number of a heading under a heading. */
const CLAUSE_END = /[,;] ?(?![ "<>=])| \(?\d{1,2}[.、)](?!\d)/;
const PINYIN = /(?<![a-zà-ǜ])(?:[zcs]h|[b-df-hj-np-tw-z])[aeiouà-ǜ]{1,3}(?:ng?)?(?![a-zà-ǜ])/g;

/**
 * A clause is understood when it is made of known words, but for one misread character, or when it is a motto such as
 * 看谁算得又对又快, which has no word of mathematics and none about the answer.
 */
function isUnderstood(clause: string): boolean {
  const worded = (/[\u4e00-\u9fff]/.test(clause) ? clause.replace(PINYIN, '') : clause).replace(ROUTINE, ';');
  const rest = worded
    .replace(INSTRUCTIONS, ';')
    .replace(ENGLISH, '')
    .replace(/\b[A-Z][a-z]{2,}\b/g, (word) => (DRILL_TITLE.test(clause) && !CHANGES_A_DRILL.test(word) ? '' : word))
    .replace(/[\s;:.。!?、"'()[\]~·…★☆●◆|/-]/g, '');
  if (/[加减乘除]/.test(rest) && !/得数|结果|[把将再]/.test(clause)) return !rest.replace(SUBJECT_MATTER, '');
  const unknown = rest.replace(/^[整小分]数的?(?:四则)?(?:混合)?$/, (kind) => (/算/.test(clause) ? '' : kind));
  const strange = unknown.replace(FILLER, '');
  if (MATHEMATICAL.test(strange)) return false;
  const allowed = SPEAKS_OF_THE_ANSWER.test(worded) ? Number(clause.length >= SHORTEST_WITH_SLIP) : LONGEST_MOTTO;
  return strange.length <= allowed;
}

/** Takes off the opening sentences that are understood as an instruction. Any other stays, and stops calculation. */
export function splitHeading(text: string): { heading: string; body: string } {
  let end = 0;
  for (const { 0: stop, index } of text.slice(0, LONGEST_HEADING).matchAll(/[。!\n][\s)]*/g)) {
    if (!withoutNumbering(text.slice(end, index)).split(CLAUSE_END).every(isUnderstood)) break;
    end = index + stop.length;
  }
  return { heading: text.slice(0, end), body: end > 0 ? withoutNumbering(text.slice(end)) : text };
}

export function isOnlyHeading(text: string): boolean {
  return splitHeading(withInstruction('', withoutNumbering(plainText(text)))).body === '';
}

/** Whether a question needs this instruction to be answered or marked: 保留一位小数 does, 填空题 does not. */
export function bearsOnAnswer(instruction: string): boolean {
  const demands = Object.values(demandsIn(plainText(instruction)));
  return !isOnlyHeading(instruction) || demands.some((demand) => demand !== null && demand !== false);
}

/** Whether print that has no number could be an instruction: it has a word of one in Chinese or English. */
export function mayBeInstruction(text: string): boolean {
  return (
    /[\u4e00-\u9fff]/.test(text) ||
    text.search(INSTRUCTIONS) >= 0 ||
    !!text.match(ENGLISH)?.some((word) => word.length > 2)
  );
}

const EMPTY_BRACKETS = /\( \)(?! ?[里内中上处])/g;
/** Either bracket may be lost. */
const ASIDE = /\([^()]{2,60}\)|\([^()\s]{1,60}(?= |$)|(?<=^| )[^()\s]{2,60}\)/g;

/**
 * Recognised headings as one instruction. Their points are set small and are often misread or written over, so the
 * points and stray characters are left out.
 */
export function instructionFrom(...headings: string[]): string {
  const text = headings.join(' ').trim();
  if (!/[\u4e00-\u9fff]/.test(text)) return text;
  return text
    .replace(EMPTY_BRACKETS, '')
    .replace(ASIDE, (aside) =>
      /[\d每共]/.test(aside) && isAboutPoints(aside.replace(/[()]/g, ''), aside.length / 8) ? '' : aside,
    )
    .split(/(?<!\()\s+/)
    .filter((words) => /[\u4e00-\u9fff]{2}|[\d=<>]/.test(words))
    .join(' ');
}

/** Questions under which a sum may be false on purpose, or its signs may mean something else. */
export const BENDS_ARITHMETIC =
  /定义|规定|进制|[错误]|改正|对吗|马虎|粗心|反例|火柴|密码|define|\bbase\b|mistake|wrong|error/i;

/** An instruction cut down to the phrases that are known to ask something of the answer, such as 保留一位小数. */
export function demandsOf(instruction: string): string {
  if (BENDS_ARITHMETIC.test(instruction)) return instruction;
  const phrases = plainText(instruction).match(INSTRUCTIONS)?.join('。') ?? '';
  return bearsOnAnswer(phrases) ? phrases : '';
}
