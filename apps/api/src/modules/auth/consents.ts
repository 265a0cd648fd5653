import { type Consent, type Policies, toInstant } from '@notebook/domain';
import type { Core } from '../../core.ts';

export interface ConsentDeps extends Pick<Core, 'db' | 'now'> {
  policies?: Policies;
}

/** A version of the policies is known by their addresses. */
export function policiesInForce({ policies }: ConsentDeps): { privacyUrl: string; termsUrl: string } {
  return { privacyUrl: policies?.privacyUrl ?? '', termsUrl: policies?.termsUrl ?? '' };
}

/** Keeps when each kind of consent was first given to each version. */
export async function recordConsent(deps: ConsentDeps, userId: string, givenBy: Consent): Promise<void> {
  await deps.db
    .insertInto('consents')
    .values({ userId, givenBy, ...policiesInForce(deps), givenAt: toInstant(deps.now()) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
