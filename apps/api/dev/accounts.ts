import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@notebook/domain';
import type { Core } from '../src/core.ts';
import { userIdOf } from '../src/modules/auth/identities.ts';
import { createSessions } from '../src/modules/auth/sessions.ts';
import { recordSubscription } from '../src/modules/billing/subscriptions.ts';

/** For tests and benchmarks that are not about signing in. */
export async function createSignedInUser(
  deps: Pick<Core, 'db' | 'now'> & { secret: string },
  timeZone = 'Asia/Shanghai',
): Promise<{ userId: string; token: string }> {
  const userId = await userIdOf(deps, { provider: 'google', subject: randomUUID() }, timeZone);
  return { userId, token: await createSessions(deps).start(userId) };
}

/** Calling it again moves the end, so `days = 0` ends the subscription. */
export async function makePremium(core: Pick<Core, 'db' | 'now'>, userId: string, days = 365): Promise<void> {
  const asOfMs = core.now();
  const period = { plan: 'year', status: 'active', expiresAtMs: asOfMs + days * DAY_MS, willRenew: false } as const;
  const purchase = { store: 'apple', purchaseId: userId } as const;
  await recordSubscription(core, purchase, { ...period, buyerId: userId, replaces: null, asOfMs });
}
