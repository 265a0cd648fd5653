import type { GradeResult } from '@notebook/domain';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { gradeKey } from '../captures/results.ts';
import { CHANGES_PREFIX, type UnsentChange, withChanges } from '../grades/changes.ts';
import { useLocalState } from './local.ts';
import { useData } from './provider.tsx';

const POLL_MS = 1500;

/** A homework's marks with the user's changes, followed while the tutor or a key's reader may still change them. */
export function useGrade(id: string, tutorPending = false): { result: GradeResult | undefined; query: UseQueryResult } {
  const { api } = useData();
  const query = useQuery({
    queryKey: gradeKey(id),
    queryFn: ({ signal }) => api.gradeResult({ params: { id }, signal }),
    refetchInterval: ({ state }) => (tutorPending || state.data?.answerKey?.status === 'reading') && POLL_MS,
  });
  const { data, refetch } = query;
  // The tutor's last answer may arrive after the last poll.
  useEffect(() => (tutorPending ? () => void refetch() : undefined), [tutorPending, refetch]);
  const [changes] = useLocalState<UnsentChange[]>(CHANGES_PREFIX + id);
  return { result: useMemo(() => data && withChanges(data, changes), [data, changes]), query };
}
