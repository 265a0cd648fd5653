import type { Piece } from '@notebook/domain';
import type { Store } from '../store/store.ts';
import { isEdited, piecesIn, REVIEW_PREFIX, type ReviewedDraft, type ReviewState } from './review.ts';
import { SCAN_PREFIX, scanKey, type UnfinishedScan } from './unfinished-scan.ts';

interface UnsavedWork {
  reviews: { captureId: string; drafts: ReviewedDraft[]; source?: string }[];
  /** `paperId` names the paper that its photos are being added to. */
  scans: (Omit<UnfinishedScan, 'removed'> & { paperId?: string })[];
}

/** What has been typed, drawn or photographed, and is not yet a question or a capture. */
export function unsavedWork({ state, captures, questions }: Store): UnsavedWork {
  const states = state.under<ReviewState>(REVIEW_PREFIX);
  const named =
    states.size > 0 ? questions.where(({ captureId, source }) => states.get(captureId)?.source === source) : [];
  const withSavedSource = new Set(named.map(({ captureId }) => captureId));
  return {
    reviews: [...states]
      .filter(([captureId]) => captures.summaries.get(captureId)?.shown)
      .map(([captureId, { drafts = {}, source }]) => ({ captureId, drafts: Object.values(drafts), source }))
      .filter(({ captureId, drafts, source }) => drafts.some(isEdited) || (source && !withSavedSource.has(captureId))),
    scans: [...state.under<UnfinishedScan>(SCAN_PREFIX)]
      .map(([name, { id, mode, shots }]) => ({
        id,
        mode,
        shots,
        paperId: scanKey(name) === scanKey() ? undefined : name,
      }))
      .filter(({ shots }) => shots.length > 0),
  };
}

/** The pieces that have been joined to drafts. */
export function unsavedPieces({ state }: Store): Piece[] {
  return [...state.under<ReviewState>(REVIEW_PREFIX).values()].flatMap(piecesIn);
}
