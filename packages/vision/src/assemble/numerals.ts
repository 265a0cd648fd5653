import { type Label, labelAt } from '@notebook/marking';
import { type Rect, unite } from '../image/rects.ts';
import type { TextLine, Token } from '../read/types.ts';
import { OPENS_SUM } from './answers/cells.ts';
import type { Row } from './types.ts';
import { lettersIn, spell } from './words.ts';

export type Level = Exclude<Label['level'], 'option'>;

/** Where a numbered thing begins. */
export interface Opening {
  row: Row;
  line: TextLine;
  /** The index of its first token, which may be an answer space before the number. */
  from: number;
  value: number;
  /** As printed, without punctuation. */
  number: string;
  /** The tokens that spell the number. None if it was lost under ink. */
  spelt: Token[];
}

/** What looks like a number, first in its row or not, and may prove to be an opening. */
export type Numeral = Opening & Pick<Label, 'isSure'> & { isFirst: boolean };

export function unnumbered(row: Row): Opening {
  return { row, line: row.lines[0]!, from: 0, value: 0, number: '', spelt: [] };
}

/** A line that held only an outer number has no tokens left. */
export const leftOf = ({ line, from }: Opening): number => (line.tokens[from] ?? line).left;
export const rectOfNumber = (opening?: Opening): Rect | null => (opening?.spelt[0] ? unite(opening.spelt) : null);

/** A number that could not be read stands just before the words. */
export function placeOfNumber(opening?: Opening): Rect | null {
  if (!opening?.number) return null;
  const { left, top, bottom, emPx } = opening.row;
  return rectOfNumber(opening) ?? { left: left - emPx, top, right: left, bottom };
}

/** `4.5+2=` has no number, but a sentence may well begin with a sum after its own. */
export const opensDrill = (line: TextLine): boolean =>
  OPENS_SUM.test(spell(line)) && (lettersIn(line) < 7 || spell(line).includes('='));

/** Workbooks set a question's number with no stop after it, and a stop is easily lost. */
function bareNumberAt(text: string): Label | null {
  const [spelt, digits] =
    /^(\d{1,2})(?:[,，:：·]? ?(?=[\p{Script=Han}(“_—]|[A-Z][a-z])| (?=.*\p{Script=Han}))/u.exec(text) ?? [];
  const value = Number(digits);
  return spelt ? { level: 'question', value, text: String(value), length: spelt.length, isSure: false } : null;
}

function numeralAt(row: Row, line: TextLine, from: number, level: Level): Numeral | undefined {
  const { tokens } = line;
  // A choice's brackets, a star, or what is left of a letter written in the margin may stand before the number.
  for (let at = from; at < Math.min(tokens.length, from + 4); at++) {
    const passed = tokens.slice(from, at).filter(({ shape }) => !shape);
    const strays = passed.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
    if (strays.length > Number(from === 0) || /[\d图表+÷=]|\(-/.test(spell({ tokens: passed }))) break;
    const text = spell({ tokens: tokens.slice(at, at + 12) });
    const label = labelAt(text) ?? (from + passed.length === 0 ? bareNumberAt(text) : null);
    if (!label || tokens[at]!.shape) continue;
    if (label.level !== level) break;
    return {
      ...{ row, line, from, value: label.value, number: label.text },
      spelt: [...passed, ...tokens.slice(at, at + label.length)],
      isSure: label.isSure && (strays.length === 0 || (level === 'question' && /^[A-H×√]$/.test(strays[0]!.text))),
      isFirst: from === 0 && row.lines.every((other) => other.left >= line.left || other.tokens.length <= 2),
    };
  }
  return undefined;
}

/** A number may open a line, or follow a full stop or a gap within one. */
export function numeralsIn(row: Row, level: Level): Numeral[] {
  const isBreak = (before?: Token): boolean => !before || /^[;；:：。?？ ]$/.test(before.text);
  const all = row.lines.flatMap((line) =>
    line.tokens.flatMap((_, from) => (isBreak(line.tokens[from - 1]) && numeralAt(row, line, from, level)) || []),
  );
  return all.filter(({ spelt }, at) => spelt.at(-1) !== all[at - 1]?.spelt.at(-1));
}
