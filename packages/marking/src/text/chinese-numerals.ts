export const DIGITS = '零一二三四五六七八九';
const SMALL_PLACES: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };
const WHOLE = '[零一二三四五六七八九十百千万亿]{1,24}';
const DECIMAL = `${WHOLE}(?:点[${DIGITS}]{1,12})?`;
const NUMERAL = new RegExp(`^(负)?(?:(${WHOLE})又)?(?:(${WHOLE})分之)?(${DECIMAL})$`);

function wholeOf(numeral: string): number {
  for (const [place, size] of [['亿', 1e8] as const, ['万', 1e4] as const]) {
    const at = numeral.indexOf(place);
    if (at >= 0) return wholeOf(numeral.slice(0, at)) * size + wholeOf(numeral.slice(at + 1));
  }
  const groups = numeral.match(/[一二三四五六七八九]?[十百千]|[一二三四五六七八九]/g) ?? [];
  const sizeOf = (group: string): number => Math.max(1, DIGITS.indexOf(group[0]!)) * (SMALL_PLACES[group.at(-1)!] ?? 1);
  return groups.reduce((sum, group) => sum + sizeOf(group), 0);
}

function decimalOf(numeral: string): string {
  const [whole, decimals] = numeral.split('点');
  return wholeOf(whole!) + (decimals ? `.${[...decimals].map((digit) => DIGITS.indexOf(digit)).join('')}` : '');
}

/** 二分之一 as 1/2, 负三点五 as -3.5. Null for anything else, the spoken 一百五 and a bare place name included. */
export function fromChineseNumeral(text: string): string | null {
  const spelled = text.replaceAll('两', '二').replaceAll('〇', '零');
  const [, minus, whole, bottom, top] = NUMERAL.exec(spelled) ?? [];
  if (
    !top ||
    /^[百千万亿]|^[^点]*([一二三四五六七八九][零一二三四五六七八九]|[百千万亿][一二三四五六七八九]$)/.test(top)
  )
    return null;
  return `${minus ? '-' : ''}${whole ? `${wholeOf(whole)} ` : ''}${decimalOf(top)}${bottom ? `/${wholeOf(bottom)}` : ''}`;
}

const PLACES = Object.entries({ 亿: 1e8, 万: 1e4, 千: 1000, 百: 100, 十: 10 });

function readingOf(whole: number): string {
  const [place, size] = PLACES.find(([, each]) => whole >= each) ?? [];
  if (!size) return DIGITS[whole]!;
  const rest = whole % size;
  return readingOf(Math.floor(whole / size)) + place + (rest ? (rest < size / 10 ? '零' : '') + readingOf(rest) : '');
}

/** How a decimal number is read: 3020 as 三千零二十. */
export function toChineseNumeral(number: string): string {
  const [whole, decimals] = number.replace('-', '').split('.');
  const tail = decimals ? `点${[...decimals].map((digit) => DIGITS[Number(digit)]).join('')}` : '';
  return (number.startsWith('-') ? '负' : '') + readingOf(Number(whole)).replace(/^一十/, '十') + tail;
}
