import { SUBJECTS, type Subject } from '@notebook/domain';
import type { QuestionFilter, QuestionSummary } from '../services/index.ts';
import { searchFor } from './search.ts';

export function filterQuestions(questions: readonly QuestionSummary[], filter: QuestionFilter): QuestionSummary[] {
  const { subject, difficulties, errorTypes, masteries, sources, tags, slip, savedFrom, savedTo, search } = filter;
  const isFound = search ? searchFor(search) : null;
  return questions.filter(
    (question) =>
      (!subject || question.subject === subject) &&
      (!difficulties?.length || difficulties.includes(question.difficulty)) &&
      (!errorTypes?.length || errorTypes.includes(question.errorType)) &&
      (!masteries?.length || masteries.includes(question.mastery)) &&
      (!sources?.length || sources.includes(question.source)) &&
      (!tags?.length || question.tags.some((tag) => tags.includes(tag))) &&
      (!slip || question.slip === slip) &&
      (!savedFrom || question.createdOn >= savedFrom) &&
      (!savedTo || question.createdOn <= savedTo) &&
      (!isFound || isFound(question)),
  );
}

export function countBySubject(questions: readonly QuestionSummary[]): Record<Subject, number> {
  const counts = Object.fromEntries(SUBJECTS.map((subject) => [subject, 0])) as Record<Subject, number>;
  for (const { subject } of questions) counts[subject] += 1;
  return counts;
}
