import { DAY_MS, routes, toInstant } from '@notebook/domain';
import type { Core } from '../../core.ts';
import { writeAccount } from '../../db/account-write.ts';
import type { Router } from '../../http/router.ts';
import { keyedHash } from '../auth/keyed-hash.ts';
import { spend } from '../auth/throttle.ts';

const REPORT_RATE = { name: 'reports', max: 20, windowMs: DAY_MS };
const KEEP_MS = 180 * DAY_MS;

export function serveReports({ serve }: Router, deps: Core & { secret: string }): void {
  serve(routes.reportAnswer, async ({ caller: { userId }, body }) => {
    await spend(deps.db, [{ ...REPORT_RATE, key: keyedHash(deps.secret, 'reports', userId) }], deps.now());
    await writeAccount(deps, userId, ({ db, now }) =>
      db
        .insertInto('answerReports')
        .values({ ...body, userId, reportedAt: now })
        .execute(),
    );
    deps.log.warn({ reason: body.reason }, "A tutor's answer was reported");
    return {};
  });
}

export async function sweepReports({ db, now }: Pick<Core, 'db' | 'now'>): Promise<void> {
  await db
    .deleteFrom('answerReports')
    .where('reportedAt', '<=', toInstant(now() - KEEP_MS))
    .execute();
}
