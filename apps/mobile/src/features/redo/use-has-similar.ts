import { similarQuestions } from '@notebook/marking';
import { useMemo } from 'react';

export function useHasSimilar(text: string): boolean {
  return useMemo(() => similarQuestions(text, { count: 1, seed: 0, language: 'en' }).length > 0, [text]);
}
