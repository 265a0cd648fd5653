import type { Line, PageLayout, Readers } from '../layout/index.ts';
import { numberingOf } from '../layout/numbering.ts';
import { unite } from '../layout/rects.ts';
import { isBlank, joinTokens } from '../layout/tokens.ts';
import type { Token } from '../layout/types.ts';
import { isBarOfRoot, withFormulas } from './formulas.ts';
import { textLinesOf } from './runs.ts';
import { tidyLine, withoutFalseAlphas } from './tidy.ts';
import { ABOUT_PINYIN, withTones } from './tones.ts';

const OPENS_A_LINE = /^([A-E][.、]|\d{1,2}[.、]|\(\d{1,2}\)|[①-⑨]|[-—]|\( \)\d|[一二三四五六七八九十]、|[A-Za-z]+:)/;
const CLOSES_A_LINE = /([。？！：.?!:]["”]?|\( \)|____|\d分\))$/;
/** A line of running text has at least this many letters. */
const PROSE_LETTERS = 12;

/** Without a space after it, the number of question `1. 12×3` would become part of a decimal. */
function withNumberSetOff(line: Line, lines: readonly Line[]): Token[] {
  const last = numberingOf(line.tokens, line, lines)?.tokens.at(-1);
  return line.tokens.map((token, at) =>
    last && line.tokens[at - 1] === last && /^\d/.test(token.text) ? { ...token, spaced: true } : token,
  );
}

/** The text of a question: its formulas in LaTeX, its drawings left out, its wrapped lines joined. */
export async function transcribe(layout: PageLayout, { ocr }: Readers): Promise<string> {
  const hasPinyin = layout.lines.some(({ tokens }) => ABOUT_PINYIN.test(joinTokens(tokens)));
  const read: Line[] = [];
  for (const line of textLinesOf(layout)) {
    read.push({ ...line, tokens: hasPinyin ? withTones(line) : await withFormulas(line, layout.ink.print, ocr) });
  }
  const all = read.flatMap(({ tokens }) => tokens);
  const lines = read.flatMap((line, at) => {
    const tokens = withNumberSetOff(line, read).filter((token) => !isBarOfRoot(token, all));
    const isBare = !tokens.some(({ text }) => /[\p{Letter}\p{Number}]|\( \)/u.test(text));
    // Lines to write on add nothing once the question has a blank, and before it they are part of a picture.
    const isIdle = isBare && (at === 0 || read.slice(0, at).some((above) => above.tokens.some(isBlank)));
    return tokens.length && !isIdle ? [{ ...line, rect: unite(tokens), text: joinTokens(tokens) }] : [];
  });

  const texts = withoutFalseAlphas(lines.map(({ text }) => text).join('\n'))
    .split('\n')
    .map(tidyLine);
  const margin = Math.max(...lines.map(({ rect }) => rect.right));
  const breakAfter = ({ rect, heightPx }: Line, text: string, next: string): string => {
    const isProse =
      (text.match(/\p{Script=Han}|[a-z]{2}/giu)?.length ?? 0) >= PROSE_LETTERS && !/\p{Script=Han} /u.test(text);
    if (!isProse || rect.right < margin - 1.5 * heightPx || CLOSES_A_LINE.test(text) || OPENS_A_LINE.test(next))
      return '\n';
    return /[a-z,$]$/i.test(text) ? ' ' : '';
  };
  return lines
    .map((line, at) => texts[at] + breakAfter(line, texts[at]!, texts[at + 1] ?? ''))
    .join('')
    .replace(/\n{2,}/g, '\n')
    .trim();
}
