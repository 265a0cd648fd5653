/** LaTeX commands that JSON would read as a line break and a word. The shortest count only inside a formula. */
const STARTS_LIKE_A_LINE_BREAK = /^(neq|neg|not|notin|nabla|nmid|nleq|ngeq|nparallel|nsubseteq|nearrow|newline)$/;
const SHORT_AND_STARTS_LIKE_ONE = /^(ne|nu|ni)$/;

/** The JSON object in a model's reply, or undefined. Models often leave the backslashes of LaTeX unescaped. */
export function jsonIn(reply: string): unknown {
  const answer = reply.split('</think>').at(-1)!;
  const object = answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
  try {
    return JSON.parse(withLatexEscaped(object));
  } catch {
    return undefined;
  }
}

function withLatexEscaped(json: string): string {
  let [inString, inFormula] = [false, false];
  return json.replace(/\\(?:u[\da-f]{4}|["\\/])|\\([a-z]+|.)|["$\n\r\t]/gi, (match, name: string | undefined) => {
    if (name) return isCommand(name, inFormula) ? `\\${match}` : match;
    if (match === '"') [inString, inFormula] = [!inString, false];
    if (match === '$') inFormula = !inFormula;
    return inString && /^\s$/.test(match) ? JSON.stringify(match).slice(1, -1) : match;
  });
}

function isCommand(name: string, inFormula: boolean): boolean {
  if (!name.startsWith('n')) return !/^[rt]([A-Z]|$)/.test(name);
  return STARTS_LIKE_A_LINE_BREAK.test(name) || (inFormula && SHORT_AND_STARTS_LIKE_ONE.test(name));
}

/** Text as the app stores it: no control characters, and every formula between single dollar signs. */
export function asStoredText(text: string): string {
  return text
    .replace(/\$\$|(?<!\\)\\[()[\]]/g, '$')
    .replaceAll('\t', ' ')
    .replace(/(?!\n)[\p{Control}\p{Surrogate}]/gu, '')
    .trim();
}
