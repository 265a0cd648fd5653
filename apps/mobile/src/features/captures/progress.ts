import { stageSchema } from '@notebook/domain';
import type { CaptureView } from '../../data/index.ts';

const PAGE_STEPS = ['queued', ...stageSchema.options] as const;
const UPLOAD_SHARE = 0.2;

export type Step = 'uploading' | (typeof PAGE_STEPS)[number];

/** What is being done to a capture, and how much of all its work is behind it. Null while nothing is being done. */
export function progressOf(capture: CaptureView): { step: Step; share: number } | null {
  const { status, waiting, stage, page, photos } = capture;
  if (waiting === 'uploading') return { step: 'uploading', share: (UPLOAD_SHARE * (page - 0.5)) / photos.length };
  if (status !== 'processing') return null;
  const step = stage ?? 'queued';
  const pagesDone = page - 1 + PAGE_STEPS.indexOf(step) / PAGE_STEPS.length;
  return { step, share: UPLOAD_SHARE + ((1 - UPLOAD_SHARE) * pagesDone) / photos.length };
}
