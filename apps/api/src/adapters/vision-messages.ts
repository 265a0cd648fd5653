import type { CaptureFailure, PageJob, Stage } from '@notebook/domain';

export type PageMethod = 'readMistakes' | 'gradeHomework' | 'restorePage';

export type VisionRequest =
  { method: PageMethod; job: Omit<PageJob, 'onStage'> } | { method: 'readText'; photo: Uint8Array };

/** The process first answers with an empty result, once its models are loaded. */
export type VisionReply =
  { stage: Stage } | { result: unknown } | { error: { message: string; stack?: string; failure?: CaptureFailure } };
