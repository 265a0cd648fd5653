import { type Question, splitInstruction } from '@notebook/domain';

const USUAL_OPTIONS = [...'ABCD'];
export const TRUE_OR_FALSE = ['✓', '×'];

/** The letters of a multiple-choice question's options; none for any other question. */
export function optionsIn(text: string): string[] {
  const letters = [...'ABCDEFG'].filter((letter) => new RegExp(`(?:^|[\\s()（）])${letter} ?[.．、)）]`).test(text));
  return letters[0] === 'A' && letters[1] === 'B' ? letters : [];
}

export function asksTrueOrFalse(text: string): boolean {
  return /判断|[打画].?[√✓]|true or false/i.test(text);
}

export interface Choices {
  options: string[];
  several: boolean;
}

/** The answers that a tap can give. Options may be pictures and the instruction elsewhere, so what was written counts too. */
export function choicesOf({ text, myAnswer }: Pick<Question, 'text' | 'myAnswer'>): Choices {
  const written = myAnswer.trim();
  const { instruction } = splitInstruction(text);
  const hasBrackets = /[(（]\s{0,12}[)）]/.test(text);
  const printed = optionsIn(text);
  if (printed.length > 0 || /选择题|[单多]选/.test(instruction) || (hasBrackets && /^[A-D]$/.test(written))) {
    const several = /多选|多项|不定项/.test(text) || /^[A-G]{2,7}$/.test(written);
    return { options: printed.length > 0 ? printed : USUAL_OPTIONS, several };
  }
  if (hasBrackets && /^[TF]$/.test(written)) return { options: [...'TF'], several: false };
  const judges =
    /^[✓✔√×✗✘对错]$/.test(written) || (hasBrackets ? asksTrueOrFalse(text) : /判断题|[√✓].*[×✗]/.test(instruction));
  if (judges) return { options: TRUE_OR_FALSE, several: false };
  // A photo that has not been read may well be a choice.
  return { options: text ? [] : USUAL_OPTIONS, several: false };
}

/** What the marker wrote, if it can be the answer. Beside a choice it is often the points that were lost. */
export function correctionOf(question: Pick<Question, 'text' | 'myAnswer' | 'correction'>): string {
  const { options } = choicesOf(question);
  if (options.length === 0) return question.correction;
  const asOption = (written: string): string =>
    written
      .trim()
      .replace(/[✔√对]/, '✓')
      .replace(/[✗✘错x]/i, '×')
      .toUpperCase();
  const chosen = asOption(question.correction);
  return [...chosen].every((each) => options.includes(each)) && chosen !== asOption(question.myAnswer) ? chosen : '';
}
