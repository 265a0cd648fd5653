import type { Subject } from '@notebook/domain';
import { createContext, use } from 'react';
import type { QuestionSummary } from '../../data/index.ts';
import type { Chips } from './filters.ts';

export type SubjectTab = Subject | 'all';

/** What the subject tabs share. */
export interface Listing {
  /** Of every subject, so the notebook is filtered once however many tabs are mounted. */
  matches: readonly QuestionSummary[];
  narrowed: boolean;
  searching: boolean;
  chips: Chips;
  setChips(chips: Chips): void;
  clear(): void;
  startSearch(): void;
  startSelecting(): void;
  /** Null unless the user is selecting. */
  selected: ReadonlySet<string> | null;
  /** Starts selecting if need be. Its identity never changes. */
  toggle(questionId: string): void;
}

export const ListingContext = createContext<Listing | null>(null);

export function useListing(): Listing {
  return use(ListingContext)!;
}

export function underTab(tab: SubjectTab, questions: readonly QuestionSummary[]): readonly QuestionSummary[] {
  return tab === 'all' ? questions : questions.filter(({ subject }) => subject === tab);
}
