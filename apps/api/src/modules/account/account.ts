import { type Account, dayIn, toInstant } from '@notebook/domain';
import type { Core } from '../../core.ts';
import { AccountGoneError } from '../../db/account-write.ts';
import { maskPhone } from '../auth/phone-number.ts';
import { entitlementOf } from '../billing/entitlement.ts';
import { storageBytes } from '../limits/storage-used.ts';
import { usageOn } from '../limits/usage.ts';

export async function accountOf({ db, now }: Pick<Core, 'db' | 'now'>, userId: string): Promise<Account> {
  const { provider, subject, ...user } = await db
    .selectFrom('users')
    .innerJoin('identities', 'identities.userId', 'users.id')
    .select(['id', 'displayName', 'grade', 'timeZone', 'createdAt', 'provider', 'subject'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new AccountGoneError());
  const nowMs = now();
  return {
    user: { ...user, signInMethod: provider, maskedPhone: provider === 'phone' ? maskPhone(subject) : null },
    entitlement: await entitlementOf(db, userId, nowMs),
    usage: await usageOn(db, userId, dayIn(user.timeZone, nowMs)),
    storageBytes: await storageBytes(db, userId),
    serverTime: toInstant(nowMs),
  };
}
