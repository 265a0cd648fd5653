import { asksForAlgebra, type Demands } from './demands.ts';

const NEVER_PRINTED = [
  // Short words, the letter o for a zero, and two hyphens for one dash.
  /(?<![a-z])(?:[a-z][ie]|[ie][a-z])(?![a-z])|(?<![a-z])o(?![a-z])|--/,
  // A number lost before a sign. Only among signed numbers does a sum open with a plus.
  /^\+(?!.*\([-+])|(?:^|[^\d])\.\d/,
  // Two sums run together, or a sum and the next one's number.
  /[-+×÷] ?\d{1,3} (?!000)\d{3} ?[-+×÷]|\d ?\(\d+\)/,
  // i may be the imaginary unit wherever it could be multiplied by itself or solved for.
  /^(?=.*(?:[(^×·/]|=[^□])).*(?<![a-z])i(?![a-z])/,
];

/** Whether a formula would parse, yet is more likely a misreading than anything that a book prints. */
export function isMalformed(parts: readonly string[], demands: Demands): boolean {
  const text = parts.join();
  const lacksALine = demands.system && (text.match(/[=<>≤≥]/g)?.length ?? 0) < 2;
  const hasLetterForOne = !asksForAlgebra(demands) && /\dl(?![a-z])/.test(text) && !/m[l^]|升/i.test(text);
  return lacksALine || hasLetterForOne || parts.some((part) => NEVER_PRINTED.some((pattern) => pattern.test(part)));
}
