import { toInstant } from '@notebook/domain';
import type { Core } from '../../core.ts';

/** Only saves room: an expired row already counts for nothing. */
export async function sweepSignIns({ db, now }: Pick<Core, 'db' | 'now'>): Promise<void> {
  for (const table of ['sessions', 'signInCodes', 'throttles'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', toInstant(now())).execute();
  }
}
