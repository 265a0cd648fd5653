import { type Consent, type Policies, toInstant } from '@notebook/domain';
import type { Core } from '../../core.ts';

export interface ConsentDeps extends Pick<Core, 'db' | 'now'> {
  policies?: Policies;
}

/** Keeps when each kind of consent was first given to the policies at these addresses. */
export async function recordConsent(
  { db, now, policies }: ConsentDeps,
  userId: string,
  givenBy: Consent,
): Promise<void> {
  const agreedTo = { privacyUrl: policies?.privacyUrl ?? '', termsUrl: policies?.termsUrl ?? '' };
  await db
    .insertInto('consents')
    .values({ userId, givenBy, ...agreedTo, givenAt: toInstant(now()) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
