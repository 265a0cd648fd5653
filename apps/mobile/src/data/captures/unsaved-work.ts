import type { Store } from '../store/store.ts';
import { isEdited, REVIEW_PREFIX, type ReviewedDraft, type ReviewState } from './review.ts';
import { SCAN_PREFIX, type UnfinishedScan } from './unfinished-scan.ts';

interface UnsavedWork {
  reviews: { captureId: string; drafts: ReviewedDraft[] }[];
  scans: UnfinishedScan[];
}

/** What has been typed, drawn or photographed, and is not yet a question or a capture. */
export function unsavedWork({ state, captures }: Store): UnsavedWork {
  const reviews = [...state.under<ReviewState>(REVIEW_PREFIX)].map(([captureId, { drafts = {} }]) => ({
    captureId,
    drafts: Object.values(drafts),
  }));
  return {
    reviews: reviews.filter(
      ({ captureId, drafts }) => captures.summaries.get(captureId)?.shown && drafts.some(isEdited),
    ),
    scans: [...state.under<UnfinishedScan>(SCAN_PREFIX).values()].filter(({ shots }) => shots.length > 0),
  };
}
