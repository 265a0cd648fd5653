import { type Account, dayIn, toInstant } from '@notebook/domain';
import type { Expression } from 'kysely';
import { AccountGoneError } from '../../db/account-write.ts';
import { precompile } from '../../db/prepared.ts';
import { type ConsentDeps, policiesInForce } from '../auth/consents.ts';
import { maskPhone } from '../auth/phone-number.ts';
import { entitlementOf } from '../billing/entitlement.ts';
import { storageBytes } from '../limits/storage-used.ts';
import { usageOn } from '../limits/usage.ts';

const readUser = precompile(
  (db, userId: Expression<string>, privacyUrl: Expression<string>, termsUrl: Expression<string>) => {
    const consents = db
      .selectFrom('consents')
      .select('givenBy')
      .where(({ and }) => and({ userId, privacyUrl, termsUrl }));
    return db
      .selectFrom('users')
      .innerJoin('identities', 'identities.userId', 'users.id')
      .select(['id', 'displayName', 'grade', 'timeZone', 'createdAt', 'provider', 'subject'])
      .select(({ exists }) => exists(consents).as('hasConsent'))
      .where('id', '=', userId);
  },
);

export async function accountOf(deps: ConsentDeps, userId: string): Promise<Account> {
  const { db, now } = deps;
  const { privacyUrl, termsUrl } = policiesInForce(deps);
  const [found] = await readUser(db, userId, privacyUrl, termsUrl);
  if (!found) throw new AccountGoneError();
  const { provider, subject, hasConsent, ...user } = found;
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
