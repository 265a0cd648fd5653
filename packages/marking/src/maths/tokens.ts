import { giveUp, LIMITS } from './undecidable.ts';
import { UNIT_PATTERN } from './units.ts';

export interface Token {
  kind: 'number' | 'symbol' | 'unit' | 'sign';
  text: string;
}

const MIXED_NUMBER = /^\d+ (\d+)\/(\d+)(?![\d.^])/;
const NUMBER = /^(?:[1-9]\d{0,2}(?:[, ]\d{3})+(?![\d/])|\d+)(?:\.\d+)?|^\.\d+/;
const UNIT = new RegExp(`^(?:${UNIT_PATTERN})`, 'i');
/** Letters that spell a word or a function, which would otherwise pass for a product. */
const WORD =
  /^(?:[a-z]{4}|[a-z]{2,} +[a-z]|[a-z] +[a-z]{2}|sin|cos|tan|cot|log|lg|ln|lim|max|min|mod|exp|and|or|of|is|if|to)/;
const SIGNS = '+-×÷:/^()[]{}|√∛=≈<>≤≥≠';

function readToken(rest: string, previous: Token | undefined, lettersAreUnits: boolean): Token {
  const mixed = MIXED_NUMBER.exec(rest);
  const inTightPlace = previous?.text === '^' || previous?.text === '/';
  if (mixed && !inTightPlace && Number(mixed[1]) < Number(mixed[2])) return { kind: 'number', text: mixed[0] };
  const number = NUMBER.exec(rest);
  if (number) return /^0\d/.test(rest) ? giveUp('a leading zero') : { kind: 'number', text: number[0] };

  const followsAmount = previous && (previous.kind === 'number' || '□)π'.includes(previous.text));
  const unit = followsAmount && (lettersAreUnits || !/^[a-z]/i.test(rest)) && UNIT.exec(rest);
  if (unit) return { kind: 'unit', text: unit[0] };

  const character = rest[0]!;
  if (character === '·') return { kind: 'sign', text: '×' };
  if (SIGNS.includes(character)) return { kind: 'sign', text: character };
  if (/[a-zπ□]/.test(character) && !WORD.test(rest)) return { kind: 'symbol', text: character };
  return giveUp('not mathematics');
}

export function tokenise(text: string, lettersAreUnits: boolean): Token[] {
  if (text.length > LIMITS.characters) giveUp('too long');
  const tokens: Token[] = [];
  for (let rest = text.trim(); rest;) {
    const token = readToken(rest, tokens.at(-1), lettersAreUnits);
    tokens.push(token);
    rest = rest.slice(token.text.length).replace(/^ +/, '');
  }
  return tokens;
}
