/** Features are hashed into this many rows of weights. */
export const FEATURE_ROWS = 2 ** 19;

/** The opening of a question settles its subject, and a bound keeps the cost flat. */
const MAX_CHARACTERS = 1200;

const ASKING_TOKENS = 16;

const PRINTED_AS: Record<string, string> = {
  times: '×',
  div: '÷',
  sqrt: '√',
  angle: '∠',
  triangle: '△',
  pi: 'π',
  le: '≤',
  leq: '≤',
  ge: '≥',
  geq: '≥',
  ne: '≠',
  neq: '≠',
  in: '∈',
  perp: '⊥',
  circ: '°',
  sin: 'sin',
  cos: 'cos',
  tan: 'tan',
  log: 'log',
  ln: 'ln',
};

/** Reduces typed LaTeX and recognised text to what the two have in common. */
export function asRecognised(text: string): string {
  return text
    .replace(/\\[dt]?frac\s*\{([^{}]*)\}\s*\{([^{}]*)\}/g, '$1/$2')
    .replace(/\\(?:begin|end)\{\w+\}|\\([a-z]+)/gi, (_, name: string) =>
      Object.hasOwn(PRINTED_AS, name) ? PRINTED_AS[name]! : '',
    )
    .replace(/[①-⑳]/g, '∘')
    .normalize('NFKD')
    .replace(/(?<=[a-z])\p{Mark}+|[${}^\\~]|(?<!_)_(?!_)/giu, '')
    .normalize('NFC')
    .replace(/^\s*\d{1,2}\s*[.、](?!\d)|\(\s*\d+\s*分\s*\)/g, ' ')
    .replace(/[A-E]\s?[.、]/g, '|');
}

/** The distinct rows that a text switches on. Punctuation is left out: it tells sources apart, not subjects. */
export function featuresOf(text: string): number[] {
  const plain = asRecognised(text.slice(0, 2 * MAX_CHARACTERS)).slice(0, MAX_CHARACTERS);
  const tokens = (
    plain.match(/\p{Script=Han}|[a-z]+|_(?!_)|\d+(?:\.\d+)?|[\p{Sm}\p{Script=Greek}\-/%°△《》]/giu) ?? []
  ).map((token) => token.toLowerCase().replace(/\d+/g, (digits) => '0'.repeat(Math.min(digits.length, 4))));
  const names = tokens.flatMap((token, at) => (at ? [token, `${tokens[at - 1]} ${token}`] : [token]));
  // What a question asks comes just before its options, whose wording would otherwise drown it.
  const options = tokens.includes('|') ? tokens.indexOf('|') : tokens.length;
  for (let at = Math.max(1, options - ASKING_TOKENS); at < options; at++)
    names.push(`?${tokens[at - 1]} ${tokens[at]}`);
  // Runs of letters are taken across spaces, which the recogniser often drops.
  for (const run of plain
    .toLowerCase()
    .replace(/\s/g, '')
    .match(/[a-z]{5,}/g) ?? []) {
    for (let at = 0; at + 5 <= run.length; at++) {
      if ('aeiou'.includes(run[at + 1]!)) names.push(`~${run.slice(at, at + 5)}`);
    }
  }
  names.push(`#${Math.round(2 * Math.log2(tokens.length + 1))}`);
  return tokens.length ? [...new Set(names.map(rowOf))] : [];
}

/** FNV-1a. */
function rowOf(name: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < name.length; at++) hash = Math.imul(hash ^ name.charCodeAt(at), 0x01000193);
  return ((hash ^ (hash >>> 15)) >>> 0) % FEATURE_ROWS;
}
