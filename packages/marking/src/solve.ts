import { type Language, MAX } from '@notebook/domain';
import { analyse } from './kinds/analyse.ts';
import { withSuperscripts } from './maths/print.ts';
import { attempt } from './maths/undecidable.ts';
import type { Kind, Problem } from './problem.ts';
import { readQuestion } from './text/read-question.ts';

export interface Solution {
  kind: Kind;
  /** As a pupil would write it, with no LaTeX. Several blanks are joined by commas. */
  answer: string;
  /** One step a line; `$…$` holds LaTeX. */
  explanation: string;
}

/** Leaves room under a stored text's limit for the lines that marking adds. */
const STEPS_LENGTH = MAX.textLength / 2;

export function solutionOf(problem: Problem): Solution {
  const answer = withSuperscripts(problem.answer);
  const steps = attempt(problem.steps) ?? [answer];
  const whole = steps.join('\n');
  const cut = `${whole.slice(0, whole.lastIndexOf('\n', STEPS_LENGTH) + 1)}…\n${answer}`;
  return { kind: problem.kind, answer, explanation: whole.length > STEPS_LENGTH ? cut : whole };
}

/** The exact answer with its working, or null for a question that calculation alone does not decide. */
export function solve(question: string, language: Language, instruction?: string): Solution | null {
  const problem = analyse(readQuestion(question, instruction), language);
  return problem && solutionOf(problem);
}
