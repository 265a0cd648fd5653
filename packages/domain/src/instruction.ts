/** A question as it is stored. An instruction that was printed outside its picture opens it, set off by an empty line. */
export function withInstruction(words: string, instruction = ''): string {
  const line = instruction.replace(/\s+/g, ' ').trim();
  return line ? `${line}\n\n${words}` : words;
}

export function splitInstruction(text: string): { instruction: string; words: string } {
  const [opening = '', instruction = ''] = /^(.+)\n\n(?=.)/.exec(text) ?? [];
  return { instruction, words: text.slice(opening.length) };
}
