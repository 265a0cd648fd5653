import type { Instant } from '@notebook/domain';
import { type ReviewState, reviewKey, useData, useLocalState } from '../../data/index.ts';

type Update = (change: (state: ReviewState, now: Instant) => ReviewState | undefined) => Promise<void>;

export function useReviewState(captureId: string): [ReviewState, Update] {
  const { localState, clock } = useData();
  const key = reviewKey(captureId);
  const [state = {}, set] = useLocalState<ReviewState>(key);
  return [state, (change) => set(change(localState.get(key) ?? {}, clock.now()))];
}
