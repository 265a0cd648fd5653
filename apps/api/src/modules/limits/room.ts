import { allowanceLeft, FREE_LIMITS, isPremium, type Limit } from '@notebook/domain';
import type { AccountWrite } from '../../db/account-write.ts';
import { entitlementOf } from '../billing/entitlement.ts';
import { usageOn } from './usage.ts';

export async function hasPremium({ db, userId, nowMs }: AccountWrite): Promise<boolean> {
  return isPremium(await entitlementOf(db, userId, nowMs), nowMs);
}

/** The ids of an account's live records, up to the free limit, past which their number makes no difference. */
export async function countedIds({ db, userId }: AccountWrite, table: 'questions' | 'papers'): Promise<string[]> {
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where('userId', '=', userId)
    .where('deleted', '=', false)
    .limit(FREE_LIMITS[table])
    .execute();
  return rows.map(({ id }) => id);
}

/** How many more a free account may have. The account's lock keeps the answer true until the write commits. */
export async function freeRoom(account: AccountWrite, limit: Limit): Promise<number> {
  const used =
    limit === 'scans'
      ? (await usageOn(account.db, account.userId, account.today)).scansUsed
      : (await countedIds(account, limit)).length;
  return allowanceLeft(limit, used, false);
}
