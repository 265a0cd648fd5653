import type { Sheet } from '../../data/index.ts';
import { useFormatInstant } from '../captures/use-format-instant.ts';
import { useSheetStrings } from './strings.ts';

/** In words: when a sheet was made and of how many questions, and its score over those that are ticked. */
export function useSheetStanding({ createdAt, questionIds, ticks }: Sheet): { facts: string; score: string } {
  const t = useSheetStrings();
  const day = useFormatInstant()(createdAt);
  const verdicts = Object.values(ticks);
  const right = verdicts.filter(Boolean).length;
  return {
    facts: `${day} · ${t('questions', { count: questionIds.length })}`,
    score: verdicts.length > 0 ? t('score', { right, total: verdicts.length }) : t('unmarked'),
  };
}
