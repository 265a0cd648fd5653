import { MAX, type SignInMethod, toInstant } from '@notebook/domain';
import type { Core } from '../../core.ts';
import { withLock } from '../../db/lock.ts';
import type { PlatformIdentity } from '../../ports/platform-sign-in.ts';

export interface Identity extends Partial<PlatformIdentity> {
  provider: SignInMethod;
  subject: string;
}

/** The id of the user behind a proven identity. The first sign-in makes the account, and alone sets its time zone. */
export function userIdOf(core: Pick<Core, 'db' | 'now'>, identity: Identity, timeZone: string): Promise<string> {
  const { provider, subject, displayName = '', refreshToken = null } = identity;
  return withLock(core.db, `identity:${provider}:${subject}`, async (db) => {
    const known = await db
      .updateTable('identities')
      .set({ refreshToken })
      .where('provider', '=', provider)
      .where('subject', '=', subject)
      .returning('userId')
      .executeTakeFirst();
    if (known) return known.userId;

    const { id: userId } = await db
      .insertInto('users')
      .values({ displayName: displayName.trim().slice(0, MAX.nameLength), timeZone, createdAt: toInstant(core.now()) })
      .returning('id')
      .executeTakeFirstOrThrow();
    await db.insertInto('identities').values({ provider, subject, userId, refreshToken }).execute();
    return userId;
  });
}
