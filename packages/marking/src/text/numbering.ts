const POINTS =
  /[(（[【] ?(?:(?:[本每小大题空共计满分各个道 ,，;；]|\d{1,2} ?小?题){0,12}\d{1,3}(?:\.\d)? ?(?:分|points?|pts?|marks?)){1,3}[。. ]?[)）\]】]/gi;

const LABEL = new RegExp(
  `^\\s*(?:${[
    '第 ?[\\d一二三四五六七八九十]{1,3} ?题[.．、:：]?',
    '(?:例|Q|Question|Problem|Exercise|No\\.) ?\\d{1,3}(?:[.．、:：)]|(?=\\s|$))',
    '[一二三四五六七八九十]{1,2} ?[、.．]',
    // In 1.5+2 the point is a decimal point; in 1.2.5+2 the first one cannot be.
    '[1-9]\\d{0,2} ?(?:、|[.．](?![\\d０-９.])|[.．](?=\\d+\\.\\d)|[)）])',
    // Things are counted in whole numbers, so 1.12个30 is question 1.
    '[1-9]\\d?[.．](?=[1-9]\\d* ?(?:个\\d|[人名本只棵张辆]))',
    '[(（][1-9]\\d?[)）](?! ?[×÷+*/^=＋＝])[.．、]?',
    '\\(?[a-h]\\) ',
    '[①-⑳⑴-⒇]',
  ].join('|')})`,
  'i',
);

/** The text without its leading numbers, such as `3.` and `(1)`, and without the points that it is worth. */
export function withoutNumbering(text: string): string {
  let rest = text.replace(POINTS, '').replace(/^\s*(?:[(（]\s*[)）]|□) ?(?=\d{1,3}[.．、](?!\d))/, '');
  for (let level = 0; level < 3 && LABEL.test(rest); level++) rest = rest.replace(LABEL, '');
  return rest.trim();
}

/** The question as it is asked anew: without its old number and points, but with the numbers of its parts. */
export function bodyOf(text: string): string {
  const rest = text.replace(POINTS, '').trim();
  const opensWithPart = /^(?:[(（]1[)）]|[①⑴]|\(?a\) )[\s\S]*(?:[(（]2[)）]|[②⑵]|b\) )/.test(rest);
  return (opensWithPart ? rest : rest.replace(LABEL, '').trim()) || text.trim();
}

/**
 * The first line worth showing in a list. A line that is only a number and points is passed over, and a short
 * instruction is shown with the line that it introduces. A formula is never cut at a line break.
 */
export function stemOf(text: string): string {
  const lines = text.replace(/\$[^$]*\$/g, (formula) => formula.replace(/[\r\n]+/g, ' ')).split(/[\r\n]+/, 8);
  const stems = lines.map(withoutNumbering).filter((line) => !/^\d{0,3}[.。．、:：]?$/.test(line));
  const [first = text.trim(), second] = stems;
  const introduces =
    /^\D{1,20}[:：]$|^(计算|口算|化简|解方程组?|解不等式组?|因式分解|solve|simplify|calculate)[.。]?$/i;
  return second && introduces.test(first) ? `${first} ${second}` : first;
}
