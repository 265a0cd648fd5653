import { type Candidate, heightOf, widthOf } from '../ocr/index.ts';
import { overlapX } from './rects.ts';
import type { Token } from './types.ts';

export const SURE = 0.9;
export const MATHS = /^[\d+\-×÷=≈<>().%x]$/;

/** The recogniser takes ÷ for +, and signs for the characters that they resemble, however sure it is. */
const MISTAKEN_FOR: Readonly<Record<string, string>> = {
  '÷': '+-:十',
  '×': 'xX*',
  '-': '一—',
  '+': '十',
  '=': '二-:',
  '≈': '~=',
  x: 'r',
};

const ARROW_OR_DASH = /[→←↑↓~～_·]/;

/** Two readers that agree are surer than either; where they differ, the surer wins and keeps the other's doubt. */
export function weigh(a: Candidate, b: Candidate): Candidate {
  if (a.text === b.text) return { text: a.text, probability: 1 - (1 - a.probability) * (1 - b.probability) };
  const [winner, loser] = a.probability >= b.probability ? [a, b] : [b, a];
  const odds = winner.probability * (1.01 - loser.probability);
  const against = loser.probability * (1.01 - winner.probability);
  return { text: winner.text, probability: Math.min(winner.probability, odds / (odds + against)) };
}

/** Mends the text recogniser's reading of a row with the symbol reader's, in its sums only. */
export function mendWords(words: readonly Token[], symbols: readonly Token[]): Token[] {
  const tokens = [...words];
  const spelt = words.filter(
    (word, index) =>
      /[a-z]{2}/i.test(`${words[index - 1]?.text ?? ''}${word.text}`) ||
      /[a-z]{2}/i.test(word.text + (words[index + 1]?.text ?? '')),
  );
  for (const [index, symbol] of symbols.entries()) {
    if (!MATHS.test(symbol.text) || spelt.some((letter) => overlapX(letter, symbol) > -0.3 * heightOf(letter)))
      continue;
    const rivals = tokens.filter((token) => overlapX(token, symbol) > 0.5 * Math.min(widthOf(token), widthOf(symbol)));
    const [before = '', after = ''] = [symbols[index - 1]?.text, symbols[index + 1]?.text];
    const isInSum = /^[\d$]/.test(before) || /^[\d$]/.test(after) || (symbol.text === '=' && /^\(?$/.test(after));
    const [rival] = rivals;
    if (!rival && isInSum && symbol.probability > SURE) tokens.push(symbol);
    if (!rival || rivals.length > 1) continue;
    const isOdd =
      /[-+×÷=]/.test(symbol.text) &&
      /^[\d)$]/.test(before) &&
      (ARROW_OR_DASH.test(rival.text) || (!MATHS.test(rival.text) && rival.probability < 0.7));
    if (isInSum && symbol.probability > 0.6 && (isOdd || MISTAKEN_FOR[symbol.text]?.includes(rival.text))) {
      tokens[tokens.indexOf(rival)] =
        MATHS.test(rival.text) && rival.text !== 'x'
          ? { ...symbol, probability: symbol.probability ** 2 }
          : { ...symbol, ...weigh(symbol, { ...rival, text: symbol.text }) };
    } else if (MATHS.test(rival.text) && rival.left === symbol.left && rival.right === symbol.right) {
      // The recogniser has seen far more real print, so the symbol reader cannot overrule it where it is sure.
      tokens[tokens.indexOf(rival)] = {
        ...rival,
        ...weigh(rival, { ...symbol, probability: Math.min(symbol.probability, SURE) }),
      };
    }
  }
  return tokens;
}
