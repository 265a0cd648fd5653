import { SUBJECTS, type Subject } from '@notebook/domain';
import type { QuestionFilter, QuestionSummary } from '../services/index.ts';
import { searchFor } from './search.ts';

function allows<Value>(values: readonly Value[] | undefined, value: Value): boolean {
  return !values?.length || values.includes(value);
}

export function filterQuestions(questions: readonly QuestionSummary[], filter: QuestionFilter): QuestionSummary[] {
  const { subject, difficulties, errorTypes, masteries, sources, tags, slip, savedFrom, savedTo } = filter;
  const isFound = searchFor(filter.search ?? '');
  return questions.filter(
    (question) =>
      (!subject || question.subject === subject) &&
      allows(difficulties, question.difficulty) &&
      allows(errorTypes, question.errorType) &&
      allows(masteries, question.mastery) &&
      allows(sources, question.source) &&
      (!tags?.length || question.tags.some((tag) => tags.includes(tag))) &&
      (!slip || question.slip === slip) &&
      (!savedFrom || question.createdOn >= savedFrom) &&
      (!savedTo || question.createdOn <= savedTo) &&
      isFound(question),
  );
}

export function countBySubject(questions: readonly QuestionSummary[]): Record<Subject, number> {
  const counts = Object.fromEntries(SUBJECTS.map((subject) => [subject, 0])) as Record<Subject, number>;
  for (const { subject } of questions) counts[subject] += 1;
  return counts;
}
