import { ApiError, type GradeResult, type ItemCorrection, routes } from '@notebook/domain';
import { correctItem } from '@notebook/marking';
import type { Core } from '../../core.ts';
import { writeAccount } from '../../db/account-write.ts';
import type { Router } from '../../http/router.ts';
import { Turns } from '../../turns.ts';
import { updateCapture } from '../captures/records.ts';
import { CAPTURE_REPLY } from '../captures/routes.ts';
import { applyKeyText, queueKeyPhoto } from './answer-keys.ts';
import { readGrade, saveItems, toGradeResult } from './records.ts';

export function serveGrades(router: Router, core: Core): void {
  router.serve(
    routes.gradeResult,
    async ({ caller, params }) => toGradeResult(await readGrade(core.db, caller.userId, params.id)),
    CAPTURE_REPLY,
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
  router.serve(
    routes.correctItem,
    ({ caller, params, body }) => correct(caller.userId, params.id, [params.index], body),
    CAPTURE_REPLY,
  );
  router.serve(
    routes.markItems,
    ({ caller, params, body: { indexes, ...verdict } }) => correct(caller.userId, params.id, indexes, verdict),
    CAPTURE_REPLY,
  );

  const keyTurns = new Turns(1);
  router.serve(
    routes.applyAnswerKey,
    async ({ caller: { userId }, params, body }) => {
      const endTurn = await keyTurns.take(userId);
      const startedMs = performance.now();
      const applied = writeAccount(core, userId, async (account) => {
        const grade = await readGrade(account.db, userId, params.id);
        if ('text' in body) await applyKeyText(account, grade, body.text);
        else await queueKeyPhoto(account, core.jobs, grade, body);
        return toGradeResult(await readGrade(account.db, userId, params.id));
      });
      // The account's next key waits as long as this one took, so that others are served between them.
      return applied.finally(() => setTimeout(endTurn, performance.now() - startedMs));
    },
    CAPTURE_REPLY,
  );
}
