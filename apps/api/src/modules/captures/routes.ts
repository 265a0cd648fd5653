import { routes } from '@notebook/domain';
import type { Core } from '../../core.ts';
import { writeAccount } from '../../db/account-write.ts';
import type { Router } from '../../http/router.ts';
import { writeRecords } from '../limits/storage.ts';
import { deleteCapture } from './deletion.ts';
import { retryCapture, submitCapture } from './lifecycle.ts';
import { readCapture } from './records.ts';

/** Holds the most pages, each with the most boxes. */
const MAX_REQUEST_BYTES = 2 * 2 ** 20;
/** A capture's drafts or marks can run to megabytes, so an account gets only a few at once. */
export const CAPTURE_REPLY = { replyBytes: 4 * 2 ** 20 };

export function serveCaptures(router: Router, core: Core): void {
  router.serve(
    routes.submitCapture,
    ({ caller, params, body }) =>
      writeRecords(core, caller.userId, (account) => submitCapture(account, core.jobs, params.id, body)),
    { ...CAPTURE_REPLY, bodyLimit: MAX_REQUEST_BYTES },
  );
  router.serve(routes.capture, ({ caller, params }) => readCapture(core.db, caller.userId, params.id), CAPTURE_REPLY);
  router.serve(
    routes.retryCapture,
    ({ caller, params }) => writeAccount(core, caller.userId, (account) => retryCapture(account, core.jobs, params.id)),
    CAPTURE_REPLY,
  );
  router.serve(routes.deleteCapture, ({ caller, params }) =>
    writeAccount(core, caller.userId, async (account) => {
      await deleteCapture(account, core.jobs, params.id);
      return {};
    }),
  );
}
