import type { QueueOptions } from 'pg-boss';

/** A job names its record, and its handler reloads the state. */
export interface JobData {
  photo: { userId: string; captureId: string; position: number };
  tutor: { userId: string; captureId: string; position: number; questionId: string };
  'answer-key': { userId: string; captureId: string; imageKey: string };
  document: { userId: string; documentId: string };
  'sweep-media': Record<string, never>;
  'wipe-account': { userId: string; appleToken: string | null };
  'forget-account': { userId: string };
  'tend-accounts': Record<string, never>;
}
export type QueueName = keyof JobData;

const DAY_SECONDS = 86_400;

/**
 * A handler counts its own tries and records its own failure, so the queue never gives up on one:
 * a job that it dropped would leave its record waiting for ever.
 */
const UNTIL_HANDLED: QueueOptions = {
  retryLimit: 100_000,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 60,
  heartbeatSeconds: 10,
  retentionSeconds: 365 * DAY_SECONDS,
  deleteAfterSeconds: 600,
};

export const QUEUES: Record<QueueName, QueueOptions> = {
  photo: UNTIL_HANDLED,
  tutor: UNTIL_HANDLED,
  'answer-key': UNTIL_HANDLED,
  document: UNTIL_HANDLED,
  'sweep-media': { ...UNTIL_HANDLED, retryLimit: 3 },
  'wipe-account': UNTIL_HANDLED,
  'forget-account': UNTIL_HANDLED,
  'tend-accounts': { ...UNTIL_HANDLED, retryLimit: 0 },
};
