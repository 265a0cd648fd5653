import type { Draft, Paper } from '@notebook/domain';
import { useMemo } from 'react';
import type { CaptureView } from '../services/index.ts';
import { useData } from './provider.tsx';
import { useLive, useObserved } from './use-observed.ts';

/** Undefined while it loads; null if it is gone. */
export function useCapture(id: string): CaptureView | null | undefined {
  const { captures } = useData();
  return useObserved(useMemo(() => captures.observe(id), [captures, id]));
}

export function useIsStranded(captureId: string): boolean {
  const { captures } = useData();
  return useObserved(useMemo(() => captures.observeStranded(captureId), [captures, captureId])) ?? false;
}

/** Newest first; undefined while they load. */
export function useRecentCaptures(limit: number): CaptureView[] | undefined {
  const { captures } = useData();
  return useObserved(useMemo(() => captures.observeRecent(limit), [captures, limit]));
}

/** Undefined while there are none to show yet. See `CaptureService.observeDrafts`. */
export function useDrafts(captureId: string): Draft[] | undefined {
  const { captures } = useData();
  return useObserved(useMemo(() => captures.observeDrafts(captureId), [captures, captureId])) ?? undefined;
}

/** Newest first, with no loading state. */
export function usePapers(): readonly Paper[] {
  return useLive(useData().papers.all);
}

export function usePaper(id: string): Paper | null {
  return usePapers().find((paper) => paper.id === id) ?? null;
}
