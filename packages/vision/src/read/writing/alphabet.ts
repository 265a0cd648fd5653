/** Stands on the line where a stacked fraction is; its two parts are read on tracks of their own. */
export const FRACTION = '⁄';
/** A Chinese character, or a letter that the symbol reader does not know. */
export const WORD = '字';
/** Something crossed out. */
export const STRUCK = '▓';

/** Raised digits, in the order of their values. */
export const POWERS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** `i`, `j`, `l` and `o` are missing: by hand they are a 1 or a 0, so algebra avoids them. */
export const LETTERS = 'abcdefghkmnpqrstuvwxyz';

/** The symbol reader's classes, in the order that its weights were trained with. The first is the gap. */
export const SYMBOLS = [
  '',
  ...`0123456789+-×÷=≈<>≤≥±()[].…/:%°π√ABCDEFGT${LETTERS}${POWERS}⁻${FRACTION}${WORD}${STRUCK}`,
];
export const TRACKS = ['line', 'numerator', 'denominator'] as const;
export type Track = (typeof TRACKS)[number];
