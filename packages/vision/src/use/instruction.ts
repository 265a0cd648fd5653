const EMPTY_BRACKETS = /\( \)(?! ?[里内中上处])/g;
const POINTS = /\([每小题空共计满分\d.,，;；]{1,20}(?:\)|(?= |$))/g;

/**
 * Headings as one instruction. Their points are set small and are often misread or written over, and marking judges
 * nothing under words that it does not understand, so the points and stray characters are left out.
 */
export function instructionFrom(...headings: string[]): string {
  const text = headings.join(' ').trim();
  if (!/\p{Script=Han}/u.test(text)) return text;
  return text
    .replace(EMPTY_BRACKETS, '')
    .replace(POINTS, '')
    .split(/(?<!\()\s+/)
    .filter((words) => /\p{Script=Han}{2}|[\d=<>]/u.test(words))
    .join(' ');
}
