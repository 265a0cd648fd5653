import {
  attemptSchema,
  captureSchema,
  finishedCaptureSchema,
  MAX,
  paperSchema,
  questionSchema,
  routes,
  toInstant,
} from '@notebook/domain';
import type { z } from 'zod';
import type { Core } from '../../core.ts';
import { type AccountWrite, writeAccount } from '../../db/account-write.ts';
import type { Caller, Router } from '../../http/router.ts';
import { toCapture, withPhotos } from '../captures/records.ts';
import { writeRecords } from '../limits/storage.ts';
import { noteSettled } from '../media/deleted-files.ts';
import { pushAttempts } from './attempts.ts';
import { type Batch, batchReader, type PushBody, type PushResult } from './batch.ts';
import { pushCaptures } from './captures.ts';
import { keepMissedAdditions } from './missed-additions.ts';
import { papers, paperTable } from './papers.ts';
import { changedBetween, PART_BYTES, partReader, puller } from './pull.ts';
import { pushEditable } from './push-editable.ts';
import { questions, questionTable } from './questions.ts';
import { openRevisionFeed } from './revision-feed.ts';

const PULL_OPTIONS = { replyBytes: PART_BYTES };
const PUSH_OPTIONS = { bodyLimit: MAX.pushBytes };

export function serveSync({ serve, app }: Router, core: Core): void {
  const { db, jobs } = core;

  const feed = openRevisionFeed(core);
  app.addHook('preClose', () => feed.close());
  serve(routes.awaitChange, async ({ caller, query }) => {
    const waits = caller.revision <= query.after && query.waitSeconds > 0;
    const revision = waits
      ? await feed.waitPast(caller.userId, query.after, query.waitSeconds * 1000)
      : caller.revision;
    const changed = await changedBetween(db, caller, query.after, revision);
    return { revision, changed, serverTime: toInstant(core.now()) };
  });

  serve(routes.reportSettled, async ({ caller: { userId, sessionId }, body }) => ({
    awaited: await writeAccount(core, userId, (account) => noteSettled(account, jobs, sessionId, body.revision)),
  }));

  const readQuestions = partReader(db, 'questions', (rows) => rows.selectAll());
  const readAttempts = partReader(db, 'attempts', (rows) => rows.selectAll());
  const readPapers = partReader(db, 'papers', (rows) => rows.selectAll());
  const readCaptures = partReader(db, 'captures', withPhotos);
  serve(
    routes.pullQuestions,
    puller('questions', questionSchema, async (...part) =>
      (await readQuestions(...part)).map(questionTable.toDocument),
    ),
    PULL_OPTIONS,
  );
  serve(routes.pullAttempts, puller('attempts', attemptSchema, readAttempts), PULL_OPTIONS);
  serve(
    routes.pullPapers,
    puller('papers', paperSchema, async (...part) => (await readPapers(...part)).map(paperTable.toDocument)),
    PULL_OPTIONS,
  );
  serve(
    routes.pullCaptures,
    puller('captures', captureSchema, async (...part) => (await readCaptures(...part)).map(toCapture)),
    PULL_OPTIONS,
  );

  function pusher<Document>(
    schema: z.ZodType<Document>,
    store: (account: AccountWrite, batch: Batch<Document>) => Promise<PushResult<Document>>,
  ) {
    const readBatch = batchReader(schema);
    return ({ caller, body }: { caller: Caller; body: PushBody }) => {
      const batch = readBatch(body);
      return writeRecords(core, caller.userId, (account) => store(account, batch));
    };
  }
  const pushQuestions = pusher(questionSchema, async (account, batch) =>
    pushEditable(account, jobs, questions, await keepMissedAdditions(account, jobs, batch)),
  );
  const pushPapers = pusher(paperSchema, (account, batch) => pushEditable(account, jobs, papers, batch));
  serve(routes.pushQuestions, pushQuestions, PUSH_OPTIONS);
  serve(routes.pushAttempts, pusher(attemptSchema, pushAttempts), PUSH_OPTIONS);
  serve(routes.pushCaptures, pusher(finishedCaptureSchema, pushCaptures), PUSH_OPTIONS);
  serve(routes.pushPapers, pushPapers, PUSH_OPTIONS);
}
