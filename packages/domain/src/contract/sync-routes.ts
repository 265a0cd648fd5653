import { z } from 'zod';
import { MAX } from '../bounds.ts';
import { captureSchema } from '../entities/capture.ts';
import { finishedCaptureSchema } from '../entities/finished-capture.ts';
import { paperSchema } from '../entities/paper.ts';
import { attemptSchema, questionSchema } from '../entities/question.ts';
import { idSchema, instantSchema, mediaKeySchema } from '../primitives.ts';
import { errorCodeSchema } from './errors.ts';
import type { Route } from './route.ts';

export const SYNCED_COLLECTIONS = ['questions', 'attempts', 'papers', 'captures'] as const;
export type SyncedCollection = (typeof SYNCED_COLLECTIONS)[number];

export const MAX_PULL = 1000;

/**
 * Restoring a backup raises every account's revision by at least twice this. A phone that sees so large a step
 * offers all that it has again, so the server regains what the backup lacked.
 */
export const RESTORE_REVISION_STEP = 1_000_000_000;

/** Counts an account's writes. It is raised inside each writing transaction, so a pull never skips a row. */
const revision = z.coerce.number().int().min(0);

const pull = <Document extends z.ZodType>(collection: string, document: Document) =>
  ({
    method: 'GET',
    path: `/v1/sync/${collection}`,
    summary: `The ${collection} written after a revision, oldest first. Only the last page is short.`,
    query: z.object({ after: revision, limit: z.coerce.number().int().min(1).max(MAX_PULL) }),
    response: z.object({ documents: z.array(document), revision: z.int() }),
  }) as const;

/** Documents are validated one by one, so that a bad one is refused and the rest of its batch is stored. */
const push = <Document extends z.ZodType>(collection: string, document: Document) =>
  ({
    method: 'POST',
    path: `/v1/sync/${collection}`,
    summary: `Store ${collection}, each shaped as a pull returns it. Repeating a push changes nothing.`,
    body: z.object({
      documents: z.array(z.looseObject({ id: idSchema })).max(MAX.batch),
      /** Every edit has its time in `editedAt`. Without it, as from the first release, a record counts as written whole. */
      stamped: z.boolean().optional(),
    }),
    response: z.object({
      /** The server's version of each document that it now holds in another form than the one pushed. */
      conflicts: z.array(document),
      refused: z.array(z.object({ id: idSchema, code: errorCodeSchema })),
      /** Files that the stored documents use and the server lacks. A phone that has one uploads it. */
      missingKeys: z.array(mediaKeySchema),
    }),
  }) as const;

export const syncRoutes = {
  awaitChange: {
    method: 'GET',
    path: '/v1/sync/revision',
    summary: "The account's revision, as soon as it passes `after` or when `waitSeconds` are over",
    query: z.object({ after: revision, waitSeconds: z.coerce.number().min(0).max(25) }),
    response: z.object({
      revision: z.int(),
      /** The collections that have a row written after `after`. */
      changed: z.array(z.enum(SYNCED_COLLECTIONS)),
      serverTime: instantSchema,
    }),
  },
  reportSettled: {
    method: 'PUT',
    path: '/v1/sync/settled',
    summary:
      'This phone has pulled all up to `revision`, and has nothing to send. From now on, deleted files wait for it.',
    body: z.object({ revision: z.int().min(0) }),
    /** Whether the files of a later delete wait for its next report. */
    response: z.object({ awaited: z.boolean() }),
  },
  pullQuestions: pull('questions', questionSchema),
  pushQuestions: push('questions', questionSchema),
  pullAttempts: pull('attempts', attemptSchema),
  pushAttempts: push('attempts', attemptSchema),
  pullPapers: pull('papers', paperSchema),
  pushPapers: push('papers', paperSchema),
  pullCaptures: pull('captures', captureSchema),
  pushCaptures: push('captures', finishedCaptureSchema),
} as const satisfies Record<string, Route>;
