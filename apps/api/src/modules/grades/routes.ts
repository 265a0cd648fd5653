import { ApiError, type GradeResult, type ItemCorrection, routes } from '@notebook/domain';
import { correctItem } from '@notebook/marking';
import type { Core } from '../../core.ts';
import { writeAccount } from '../../db/account-write.ts';
import type { Router } from '../../http/router.ts';
import { updateCapture } from '../captures/records.ts';
import { applyKeyText, queueKeyPhoto } from './answer-keys.ts';
import { readGrade, saveItems, toGradeResult } from './records.ts';

export function serveGrades(router: Router, core: Core): void {
  router.serve(routes.gradeResult, async ({ caller, params }) =>
    toGradeResult(await readGrade(core.db, caller.userId, params.id)),
  );

  function correct(userId: string, id: string, indexes: number[], correction: ItemCorrection): Promise<GradeResult> {
    return writeAccount(core, userId, async (account) => {
      const grade = await readGrade(account.db, userId, id);
      const chosen = [...new Set(indexes)].map((index) => grade.items[index]);
      if (!chosen.every((stored) => stored !== undefined)) throw new ApiError('not-found', 'No such item');
      for (const stored of chosen) stored.item = correctItem(stored.item, correction, grade.language);
      await saveItems(account, id, chosen);
      await updateCapture(account, id);
      return toGradeResult(grade);
    });
  }
  router.serve(routes.correctItem, ({ caller, params, body }) =>
    correct(caller.userId, params.id, [params.index], body),
  );
  router.serve(routes.markItems, ({ caller, params, body: { indexes, ...verdict } }) =>
    correct(caller.userId, params.id, indexes, verdict),
  );

  router.serve(routes.applyAnswerKey, ({ caller, params, body }) =>
    writeAccount(core, caller.userId, async (account) => {
      const grade = await readGrade(account.db, account.userId, params.id);
      if ('text' in body) await applyKeyText(account, grade, body.text);
      else await queueKeyPhoto(account, core.jobs, grade, body);
      return toGradeResult(await readGrade(account.db, account.userId, params.id));
    }),
  );
}
