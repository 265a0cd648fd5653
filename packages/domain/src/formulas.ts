export interface Segment {
  /** Where it starts in the text. */
  at: number;
  source: string;
  /** Null for plain text. */
  tex: string | null;
}

// A formula hugs its dollar signs and no digit follows it, so "costs $5 and $7" stays text.
const FORMULA = /\$\$([^$]+)\$\$|\$([^\s$](?:[^$\n]*[^\s$])?)\$(?!\d)|\\\((.{1,1000}?)\\\)/g;

export function splitFormulas(text: string): Segment[] {
  const segments: Segment[] = [];
  let at = 0;
  for (const match of text.matchAll(FORMULA)) {
    if (match.index > at) segments.push({ at, source: text.slice(at, match.index), tex: null });
    segments.push({ at: match.index, source: match[0], tex: match[1] ?? match[2] ?? match[3]! });
    at = match.index + match[0].length;
  }
  if (at < text.length) segments.push({ at, source: text.slice(at), tex: null });
  return segments;
}
