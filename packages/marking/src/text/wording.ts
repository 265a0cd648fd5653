import { demandsIn } from './demands.ts';
import { INSTRUCTIONS } from './instructions.ts';

const LONGEST_MOTTO = 12;
/** Recognition may get one character wrong in a clause of this length. */
const SHORTEST_WITH_SLIP = 5;

const anyOf = (...sources: string[]): RegExp => new RegExp(sources.join('|'), 'gi');

/** Words under which a sum may be false on purpose, or its signs may mean something else. */
export const BENDS_ARITHMETIC =
  /定义|规定|进制|(?<!易)错|误|改正|改一改|对吗|马虎|粗心|反例|火柴|密码|define|\bbase\b|mistake|wrong|error/i;
/** A workbook's names for putting false sums right, and other tasks that are set in everyday words. */
const ONLY_SEEMS_PLAIN = /医[院生]|诊|治病|啄木鸟|进一|去尾|添上?小?括号|用到|[运应]用[的了]/;

/** What is done before, after or by way of the calculation, as in 先找规律，再计算. */
const SIDE_TASK = anyOf(
  '先(?:[说想看找标圈画比猜读摆估]|观察|判断|确定|[通约]分|[用在][^,;]{1,8}[摆拨画圈分])[^,;]{0,20}?(?=,? ?(?:再|然后))',
  '(?:根据|[利运应]?用|借助|[仿按]照|联系|选择)[^,;]{0,14}?(?:律|性质|公式|口诀|法则|数[线轴]|[方算]法|关系|意义|题的(?:[积商]|得数|结果))',
  '(?:根据|利用)(?:算式)?[\\d.]+[×÷][\\d.]+=[\\d.]+(?=,? ?(?:直接|很快)?[写填])',
  '(?:说一?说|想一?想|看一?看|观察|再比较)[^,;]{0,20}|再[把按][^,;]{0,20}排(?:列|序|一排)|找一?找?出?规律|[^,;]{0,12}(?:发现|有什么(?:规律|联系|关系|不同|特点))[^,;]{0,6}',
  '([圈分数连找写读])一\\1|不用?计算(?=.*(?:比较|[<>]|直接写))|把口诀[补充填写]+完整',
);
const ASKS_FOR_A_RESULT = /[计口笔再]算|算一算|填|写出?得数|写出|比较|解|求|化简/;

/** How and where to write, points and times, and everyday words that happen to hold a character of mathematics. */
const ROUTINE = anyOf(
  '(?:正确|错误|[对错])的(?:在.{1,8}[里内中])?[打画写]上? ?"?[√✓✔×✗xv]?"?',
  '(?:正确|合适|备选)的?(?:答案|选项)前?面?的?(?:序号|字母|[编代]号)?|(?:在|到|入)(?:题[后中]的?)?(?:□|括号|横线|圆圈|方框) ?[里内中上]|□ ?[里内中]的数',
  '运算顺序|数位要?对齐|用[加减乘除]法(?=验算)|[大小等]于号|去分母|(?:解集)?(?:在数轴上表示|表示在数轴上)(?:出来)?',
  '(?:[加乘]法)?(?:运算定?|交换|结合|分配)律|用?(?:计算器|乘法口诀|[凑破平]十法|等式的性质)|(?:合适|适当)的数',
  '(?<=[把将的列个组各])[真假带百]?[分小]数|(?:[百分小]+数[与和、]?){2,3}的?互化|或整数|(?:[商积]的)?近似[数值]|[商积](?=保留|精确)|(?<=题的|求)[和差积商]$',
  '四舍五入|(?:[化约]成)?最简(?:分数)?|能约分|通分|[补充填写]+完整|换算单位|名数的?改写|(?:长度|质量|时间|[面体容]积)单位',
  '第 ?[\\d一二三四五六七八九十IⅠⅡ]{1,3} ?(?:单元|课时|部分|[课周天关页组章节卷])|[一二三四五六七八九]年级|[上下]册',
  '(?:\\d{1,2}[~-])?\\d{1,3}(?:\\.\\d)? ?(?:分钟?|个?小?题|道|个空)|(?<=[\\u4e00-\\u9fff])\\([\\d一二三四五]\\)$|(?:第[\\d()、]+|[前后]面[两三]道?)题|中[a-z]的值',
  '解答应?|文字说明|证明|演算|必要|本大?题|给出的四个选项|只有一[项个](?:选项)?是?|符合题目要求|不需要?|答题[卡纸卷]的?(?:[相对]应的?位置)?',
  '(?:name|date|姓名|班级|学号|得分|日期|用时|时间|做[对错]) ?:? ?□? ?(?:分钟?)?|□ ?[年月日秒]|^ ?□ |义务教育|(?:合适|适当)的单位(?:名称)?|[□o0] ?[里内中](?=填)',
  '数学|作业本?|练习[册本]?|教材|教科书|单元|单项|知识|一定|完成|操作|解决|[应运活]用|综合|合理|过程|步骤|方法|按要求|其余|不要|每天|小题|满分|认为|一丝不苟|用心|思考|正确|读题|填写|未知数',
  '看图|整理[和与]?|整洁|积累|反复|易错|部分|数据|自己的|你的|展示|推理|成功|计数器|找(?:家|朋友|妈妈)|很快|说出(?=得数|结果)',
);

/** The words of a title that names what is practised, as 100以内的进位加法 does. */
const SUBJECT_MATTER = anyOf(
  '^\\d+(?:\\.\\d+)+ |[\\d、]+加几|十几减[\\d、几]+|(?:有关)?[\\d、和~-]+(?=的(?:[加乘]|运算))|[商积]?(?:中间|末尾)(?:有0)?|[含带]?有?[小中]?括号|推广到',
  '[\\d百千万]{1,5}以内|[一两二三四多]位|[整几][十百千]|[整小分实代因]数|有理数|一个数|[整分]式|二次根式|(?:同底数)?幂|[同异]分母|连续|不?[进退]位|表内',
  '乘方|[连想算]?[加减乘除][法以]?|四则|混合|[运计口笔]算|训练|专项|[数的和与是题卡]',
);

/** Characters of ordinary instructions, which no other instruction can be made of. */
const FILLER =
  /[直接写出得数答案下面列各的题目用竖脱递等式计算简便要就再并且或填空在里中上内每共你我会能主验合适当带]/g;
/** Any of these in a word that is not known may change what is asked. */
const MATHEMATICAL =
  /[^\u4e00-\u9fff]|[位倍余和差积商整分约因质奇偶负倒反绝方根幂制律规定义设若假图错误改订化示单加减乘除估保留舍读序排圈连找多少零半不只]/;
const SPEAKS_OF_THE_ANSWER = /[数值把将求用写成为以按作答]|结果|什么|的./;

const ENGLISH =
  /\b(?:(?:add|subtract|multiply|divide|addition|subtraction|multiplication|division|sum|total|difference|product|quotient|answer|(?:word )?problem|question|exercise|calculation|calculator|number|fraction|decimal|integer|fact|table|blank|sentence|method|column|operation|sign|symbol|unit|point|mark|(?:\d+ )?minute|drill|worksheet|test|math|time)s?|(?:grade|year|level|lesson|unit|week|page|within|(?<=(?:tion|facts) )(?:up )?to) \d+|\d-digit|box(?:es)?|to (?:answer|solve|find)|as many as|a|an|the|these|each|all|and|or|of|in|with|without|using|use|then|first|your|below|please|complete|fill|missing|check|show|work|working|out|do|try|can|you|mental|mentally|mixed|long|short|order|practice|review|quiz|homework|arithmetic|regroup(?:ing)?|if needed|carefully|correct|exact|choose|best|multiple|choice|name|date|class|score|warm|up)\b/gi;
/** Other capitalised words in such a title, as in Space Robot Addition, are decoration. */
const DRILL_TITLE = /\b(?:Addition|Subtraction|Multiplication|Division|Sums|Maths?)\b/;
const CHANGES_A_DRILL =
  /^(?:Bin|Oct|Hex|Base|Mod|Clock|Roman|Round|Estim|Approx|Near|Inver|Rever|Doubl|Hal|Err|Mistak|Word)/;
/** A comma, or the number of a heading under a heading. */
const CLAUSE_END = /[,;] ?(?![ "<>=])| \(?\d{1,2}[.、)](?!\d)/;
const PINYIN = /(?<![a-zà-ǜ])(?:[zcs]h|[b-df-hj-np-tw-z])[aeiouà-ǜ]{1,3}(?:ng?)?(?![a-zà-ǜ])/g;
/** Characters of instructions, under what recognition often makes of them. */
const MEANT_FOR = new Map(
  [...'坚筒教箅汁而鲜月约末井理武耍桯冉'].map((seen, at) => [seen, '竖简数算计面解用的未并里式要程再'[at]!]),
);
const PUNCTUATION = /[\s;:.。!?、"'()[\]~·…★☆●◆|/-]/g;

/** A clause with a semicolon for each character that some pattern matches. The matches may overlap. */
function masked(clause: string, ...patterns: RegExp[]): string {
  // `matchAll` would copy these long patterns, and a copy often has to be compiled again.
  const masks = patterns.map((pattern) => clause.replace(pattern, (known) => ';'.repeat(known.length)));
  return clause.replace(/./gs, (character, at: number) => (masks.some((mask) => mask[at] === ';') ? ';' : character));
}

const isTitle = (clause: string): boolean =>
  /[加减乘除]|运算|代数/.test(clause) &&
  !/得数|结果|[把将再写]/.test(clause) &&
  !masked(clause, SUBJECT_MATTER, ROUTINE, INSTRUCTIONS).replace(PUNCTUATION, '');

/**
 * A clause is plain when it is made of known words, but for one misread character, or when it is a motto such as
 * 看谁算得又对又快, which has no word of mathematics and none about the answer.
 */
function isPlain(clause: string): boolean {
  const strange = masked(clause, ROUTINE, INSTRUCTIONS, ENGLISH)
    .replace(/\b[A-Z][a-z]{2,}\b/g, (word) => (DRILL_TITLE.test(clause) && !CHANGES_A_DRILL.test(word) ? '' : word))
    .replace(PUNCTUATION, '')
    .replace(FILLER, '');
  if (MATHEMATICAL.test(strange)) return false;
  const isMotto = !SPEAKS_OF_THE_ANSWER.test(masked(clause, ROUTINE));
  return strange.length <= (isMotto ? LONGEST_MOTTO : Number(clause.length >= SHORTEST_WITH_SLIP));
}

function isUnderstoodAsRead(sentence: string): boolean {
  const main = sentence.replace(SIDE_TASK, (task) => (BENDS_ARITHMETIC.test(task) ? task : ';'));
  return (ASKS_FOR_A_RESULT.test(main) ? main : sentence)
    .split(CLAUSE_END)
    .every((clause) => isPlain(clause) || isTitle(clause));
}

/** Whether a sentence of a heading asks nothing of the answer beyond what `demandsIn` records. */
export function isUnderstood(sentence: string): boolean {
  const words = /[\u4e00-\u9fff]/.test(sentence) ? sentence.replace(PINYIN, '') : sentence;
  const mended = words
    .split('')
    .flatMap((seen, at) => (MEANT_FOR.has(seen) ? words.slice(0, at) + MEANT_FOR.get(seen) + words.slice(at + 1) : []));
  // A demand that was misread would go unheeded.
  const asksTheSame = (other: string): boolean => JSON.stringify(demandsIn(other)) === JSON.stringify(demandsIn(words));
  return (
    !ONLY_SEEMS_PLAIN.test(words) && (isUnderstoodAsRead(words) || mended.filter(asksTheSame).some(isUnderstoodAsRead))
  );
}

/** Whether print that has no number could be an instruction: it has a word of one in Chinese or English. */
export function mayBeInstruction(text: string): boolean {
  return (
    /[\u4e00-\u9fff]/.test(text) ||
    text.search(INSTRUCTIONS) >= 0 ||
    !!text.match(ENGLISH)?.some((word) => word.length > 2)
  );
}
