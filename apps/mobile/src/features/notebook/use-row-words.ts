import type { Classification } from '@notebook/domain';
import { useMemo } from 'react';
import { useCommonStrings } from '../../i18n/index.ts';
import { useStrings } from './strings.ts';

export interface RowWords {
  due: string;
  thumbnail: string;
  kindsOf(question: Classification): string;
}

/** Looked up once for a list, and not again by every row that a filter or a fling brings in. */
export function useRowWords(): RowWords {
  const t = useStrings();
  const common = useCommonStrings();
  return useMemo(() => {
    const names = new Map<string, string>();
    function nameOf(key: Parameters<typeof common>[0]): string {
      if (!names.has(key)) names.set(key, common(key));
      return names.get(key)!;
    }
    return {
      due: t('due'),
      thumbnail: t('thumbnail'),
      kindsOf: ({ subject, difficulty, errorType }) =>
        ([`subject.${subject}`, `difficulty.${difficulty}`, `errorType.${errorType}`] as const).map(nameOf).join(' · '),
    };
  }, [t, common]);
}
