import type { Question, Subject } from '@notebook/domain';

type Labelled = Pick<Question, 'subject' | 'source' | 'tags'>;

/** In the order of the questions, so the latest comes first. */
export function sourcesIn(questions: readonly Labelled[]): string[] {
  return [...new Set(questions.map(({ source }) => source))].filter(Boolean);
}

/** The most used first, and those of `subject` before all others. */
export function tagsIn(questions: readonly Labelled[], subject?: Subject): string[] {
  const uses = new Map<string, number>();
  for (const question of questions) {
    const weight = question.subject === subject ? questions.length : 1;
    for (const tag of question.tags) uses.set(tag, (uses.get(tag) ?? 0) + weight);
  }
  return [...uses].sort(([, a], [, b]) => b - a).map(([tag]) => tag);
}

/** What all of the questions have. */
export function commonLabels([first, ...rest]: readonly Labelled[]): Pick<Question, 'source' | 'tags'> {
  return {
    source: first && rest.every(({ source }) => source === first.source) ? first.source : '',
    tags: first?.tags.filter((tag) => rest.every(({ tags }) => tags.includes(tag))) ?? [],
  };
}
