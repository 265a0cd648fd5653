import { ApiError, documentKey, type ImportedDocument, routes } from '@notebook/domain';
import type { Core } from '../../core.ts';
import { type AccountWrite, writeAccount } from '../../db/account-write.ts';
import type { Router } from '../../http/router.ts';
import type { Jobs } from '../../jobs/jobs.ts';
import { spendPhotos } from '../limits/photo-budget.ts';
import { missingKeys } from '../media/uses.ts';
import { clearDocument, findDocument } from './records.ts';

/** What drawing the longest PDF takes from the day's budget. Pages that are then read count as photos too. */
const PHOTOS_A_DOCUMENT = 10;
const QUEUED: ImportedDocument = { status: 'rendering', failure: null, pageCount: 0, pages: [] };

async function queueDocument(account: AccountWrite, jobs: Jobs, id: string): Promise<ImportedDocument> {
  const { db, userId } = account;
  if ((await missingKeys(account, [documentKey(id)])).length > 0) {
    throw new ApiError('photo-missing', 'The PDF has not been uploaded');
  }
  await spendPhotos(account, PHOTOS_A_DOCUMENT);
  await clearDocument(account, jobs);
  await db
    .insertInto('documents')
    .values({ userId, id, document: JSON.stringify(QUEUED) })
    .execute();
  await jobs.send(db, 'document', [{ data: { userId, documentId: id } }]);
  return QUEUED;
}

export function serveDocuments(router: Router, core: Core): void {
  router.serve(routes.renderDocument, ({ caller: { userId }, params: { id } }) =>
    writeAccount(
      core,
      userId,
      async (account) => (await findDocument(account.db, userId, id)) ?? queueDocument(account, core.jobs, id),
    ),
  );

  router.serve(routes.document, async ({ caller, params }) => {
    const document = await findDocument(core.db, caller.userId, params.id);
    if (!document) throw new ApiError('not-found', 'No such document');
    return document;
  });

  router.serve(routes.deleteDocument, ({ caller: { userId }, params: { id } }) =>
    writeAccount(core, userId, async (account) => {
      if (await findDocument(account.db, userId, id)) await clearDocument(account, core.jobs);
      return {};
    }),
  );
}
