export { type GradeOptions, gradePage } from './grade-page.ts';
export { type AnswerLookup, readAnswers } from './read-answer.ts';
