import { type ReviewState, reviewKey, useData, useLocalState } from '../../data/index.ts';

type Update = (change: (state: ReviewState) => ReviewState | undefined) => Promise<void>;

export function useReviewState(captureId: string): [ReviewState, Update] {
  const { localState } = useData();
  const key = reviewKey(captureId);
  const [state = {}, set] = useLocalState<ReviewState>(key);
  return [state, (change) => set(change(localState.get(key) ?? {}))];
}
