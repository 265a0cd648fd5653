import { type Account, dayIn, toInstant } from '@notebook/domain';
import { AccountGoneError } from '../../db/account-write.ts';
import { type ConsentDeps, policiesInForce } from '../auth/consents.ts';
import { maskPhone } from '../auth/phone-number.ts';
import { entitlementOf } from '../billing/entitlement.ts';
import { storageBytes } from '../limits/storage-used.ts';
import { usageOn } from '../limits/usage.ts';

export async function accountOf(deps: ConsentDeps, userId: string): Promise<Account> {
  const { db, now } = deps;
  const consents = db
    .selectFrom('consents')
    .select('givenBy')
    .where(({ and }) => and({ userId, ...policiesInForce(deps) }));
  const { provider, subject, hasConsent, ...user } = await db
    .selectFrom('users')
    .innerJoin('identities', 'identities.userId', 'users.id')
    .select(['id', 'displayName', 'grade', 'timeZone', 'createdAt', 'provider', 'subject'])
    .select(({ exists }) => exists(consents).as('hasConsent'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new AccountGoneError());
  const nowMs = now();
  return {
    user: { ...user, signInMethod: provider, maskedPhone: provider === 'phone' ? maskPhone(subject) : null },
    entitlement: await entitlementOf(db, userId, nowMs),
    usage: await usageOn(db, userId, dayIn(user.timeZone, nowMs)),
    storageBytes: await storageBytes(db, userId),
    needsConsent: !hasConsent,
    serverTime: toInstant(nowMs),
  };
}
