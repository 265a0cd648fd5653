import { DAY_MS } from './calendar.ts';
import type { Entitlement } from './entities/account.ts';

export const FREE_LIMITS = { scans: 5, questions: 100, papers: 3 } as const;
export type Limit = keyof typeof FREE_LIMITS;

/** All the work that a free account gets in a day, with or without a scan. It holds the longest paper twice. */
export const FREE_PHOTOS_A_DAY = 200;

/** How long a cached entitlement outlives `expiresAt` while the API cannot be asked. */
export const OFFLINE_GRACE_MS = 3 * DAY_MS;

export function isPremium({ status, expiresAt }: Entitlement, nowMs: number, graceMs = 0): boolean {
  return status !== 'expired' && expiresAt !== null && nowMs < Date.parse(expiresAt) + graceMs;
}

/** How many more an account may have; infinite for a premium one. */
export function allowanceLeft(limit: Limit, used: number, premium: boolean): number {
  return premium ? Number.POSITIVE_INFINITY : Math.max(0, FREE_LIMITS[limit] - used);
}
