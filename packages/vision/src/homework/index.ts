export { type GradeOptions, gradePage } from './grade-page.ts';
export { readAnswer } from './read-answer.ts';
