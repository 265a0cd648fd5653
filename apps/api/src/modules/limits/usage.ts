import type { CaptureMode, Day, Usage } from '@notebook/domain';
import type { Expression } from 'kysely';
import type { AccountWrite } from '../../db/account-write.ts';
import type { Database } from '../../db/database.ts';
import { precompile } from '../../db/prepared.ts';

const readUsage = precompile((db, userId: Expression<string>, day: Expression<Day>) =>
  db
    .selectFrom('usage')
    .select(['day', 'scansUsed', 'gradesUsed', 'restoresUsed'])
    .where('userId', '=', userId)
    .where('day', '=', day),
);

export async function usageOn(db: Database, userId: string, day: Day): Promise<Usage> {
  const [usage] = await readUsage(db, userId, day);
  return usage ?? { day, scansUsed: 0, gradesUsed: 0, restoresUsed: 0 };
}

/** Charges one scan to a day, or gives one back. */
export async function countScan({ db, userId }: AccountWrite, day: Day, mode: CaptureMode, by: 1 | -1): Promise<void> {
  const before = await usageOn(db, userId, day);
  const counts = {
    scansUsed: before.scansUsed + by,
    gradesUsed: before.gradesUsed + (mode === 'homework' ? by : 0),
    restoresUsed: before.restoresUsed + (mode === 'paper' ? by : 0),
  };
  await db
    .insertInto('usage')
    .values({ userId, day, ...counts })
    .onConflict((conflict) => conflict.columns(['userId', 'day']).doUpdateSet(counts))
    .execute();
}
