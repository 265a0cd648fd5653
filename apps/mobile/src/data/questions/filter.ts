import { SUBJECTS, type Subject } from '@notebook/domain';
import type { QuestionFilter, QuestionSummary } from '../services/index.ts';

const FULL_WIDTH_OFFSET = 0xfee0;
const MAX_SEARCH_LENGTH = 200;

/** What a keyboard types, and how a page may print it. */
const PRINTED_AS: Record<string, string[]> = {
  '-': ['−', '–'],
  '*': ['×', '\\times'],
  '×': ['\\times'],
  '/': ['÷', '\\div'],
  '÷': ['\\div'],
  "'": ['’', '‘'],
  '’': ["'"],
  '"': ['“', '”'],
  '2': ['²', '₂'],
  '3': ['³', '₃'],
  '4': ['₄'],
};

function characterPattern(character: string): string {
  const forms = [character, ...(PRINTED_AS[character] ?? [])];
  if (/[!-~]/.test(character)) forms.push(String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET));
  return `(?:${forms.map((form) => form.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')).join('|')})`;
}

/** The search is widened to fit the texts as stored, so no second, normalised copy of them is made or kept. */
function wordPatterns(search: string): RegExp[] {
  return search
    .slice(0, MAX_SEARCH_LENGTH)
    .replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => new RegExp([...word].map(characterPattern).join(word.includes('$') ? '\\s*' : '[\\s$]*'), 'i'));
}

function allows<Value>(values: readonly Value[] | undefined, value: Value): boolean {
  return !values?.length || values.includes(value);
}

export function filterQuestions(questions: readonly QuestionSummary[], filter: QuestionFilter): QuestionSummary[] {
  const { subject, difficulties, errorTypes, masteries, sources, tags, slip, savedFrom, savedTo } = filter;
  const words = wordPatterns(filter.search ?? '');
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
      words.every(
        (word) =>
          word.test(question.text) ||
          word.test(question.note) ||
          word.test(question.source) ||
          question.tags.some((tag) => word.test(tag)),
      ),
  );
}

export function countBySubject(questions: readonly QuestionSummary[]): Record<Subject, number> {
  const counts = Object.fromEntries(SUBJECTS.map((subject) => [subject, 0])) as Record<Subject, number>;
  for (const { subject } of questions) counts[subject] += 1;
  return counts;
}
