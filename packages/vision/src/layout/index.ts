export { type ProposedQuestion, proposeQuestions } from './questions.ts';
export { readLayout, textOf } from './read-layout.ts';
export type { Line, PageLayout, Readers, Token } from './types.ts';
