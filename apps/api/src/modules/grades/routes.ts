import { ApiError, routes } from '@notebook/domain';
import type { Core } from '../../core.ts';
import { writeAccount } from '../../db/account-write.ts';
import type { Router } from '../../http/router.ts';
import { updateCapture } from '../captures/records.ts';
import { applyKeyText, queueKeyPhoto } from './answer-keys.ts';
import { correctItem } from './item-changes.ts';
import { readGrade, saveItems, toGradeResult } from './records.ts';

export function serveGrades(router: Router, core: Core): void {
  router.serve(routes.gradeResult, async ({ caller, params }) =>
    toGradeResult(await readGrade(core.db, caller.userId, params.id)),
  );

  router.serve(routes.correctItem, ({ caller, params, body }) =>
    writeAccount(core, caller.userId, async (account) => {
      const grade = await readGrade(account.db, account.userId, params.id);
      const stored = grade.items[params.index];
      if (!stored) throw new ApiError('not-found', 'No such item');
      stored.item = correctItem(stored.item, body, grade.language);
      await saveItems(account, params.id, [stored]);
      await updateCapture(account, params.id);
      return toGradeResult(grade);
    }),
  );

  router.serve(routes.applyAnswerKey, ({ caller, params, body }) =>
    writeAccount(core, caller.userId, async (account) => {
      const grade = await readGrade(account.db, account.userId, params.id);
      if ('text' in body) await applyKeyText(account, grade, body.text);
      else await queueKeyPhoto(account, core.jobs, grade, body.imageKey);
      return toGradeResult(await readGrade(account.db, account.userId, params.id));
    }),
  );
}
