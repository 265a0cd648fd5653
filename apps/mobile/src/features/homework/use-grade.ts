import type { GradeResult, ItemCorrection, MediaKey } from '@notebook/domain';
import { type UseQueryResult, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { gradeKey, useData } from '../../data/index.ts';

const POLL_MS = 1500;

interface Grade {
  query: UseQueryResult<GradeResult>;
  correct(index: number, correction: ItemCorrection): Promise<GradeResult>;
  applyKey(key: { text: string } | { imageKey: MediaKey }): Promise<GradeResult>;
}

/** A homework's marks, followed while the tutor or the key's reader may still change them. */
export function useGrade(id: string, tutorPending = false): Grade {
  const { api, queryClient } = useData();
  const queryKey = gradeKey(id);
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => api.gradeResult({ params: { id }, signal }),
    refetchInterval: ({ state }) => (tutorPending || state.data?.answerKey?.status === 'reading') && POLL_MS,
  });
  const { refetch } = query;
  // The tutor's last answer may arrive after the last poll.
  useEffect(() => (tutorPending ? () => void refetch() : undefined), [tutorPending, refetch]);

  // Each reply is the whole result, so changes go in turn and no earlier poll may land after one.
  const { mutateAsync: change } = useMutation({
    scope: { id },
    mutationFn: (call: () => Promise<GradeResult>) => call(),
    async onSuccess(result) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, result);
    },
  });
  return {
    query,
    correct: (index, body) => change(() => api.correctItem({ params: { id, index }, body })),
    applyKey: (body) => change(() => api.applyAnswerKey({ params: { id }, body })),
  };
}
