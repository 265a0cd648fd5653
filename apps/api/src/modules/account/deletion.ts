import { SIGNED_URL_TTL_MS } from '@notebook/domain';
import type { Core } from '../../core.ts';
import { writeAccount } from '../../db/account-write.ts';
import type { JobData } from '../../jobs/queues.ts';
import { userFolder } from '../../ports/file-store.ts';
import type { AppleSignIn } from '../../ports/platform-sign-in.ts';

/** By then every upload and job that began before the deletion has ended. */
const STRAGGLERS_END_SECONDS = (4 * SIGNED_URL_TTL_MS) / 1000;

/** From this commit on, nobody can act as the account, nothing is written for it, and its identity is free again. */
export function closeAccount(core: Pick<Core, 'db' | 'now' | 'jobs'>, userId: string): Promise<void> {
  return writeAccount(core, userId, async ({ db, now }) => {
    await db.updateTable('users').set({ deletedAt: now }).where('id', '=', userId).execute();
    await db.deleteFrom('sessions').where('userId', '=', userId).execute();
    const identity = await db
      .deleteFrom('identities')
      .where('userId', '=', userId)
      .returning('refreshToken')
      .executeTakeFirst();
    await core.jobs.send(db, 'wipe-account', [{ data: { userId, appleToken: identity?.refreshToken ?? null } }]);
  });
}

/** Safe to repeat. Apple is told last, so that its being down delays no wiping. */
export async function wipeAccount(
  { db, files, jobs, appleSignIn }: Pick<Core, 'db' | 'files' | 'jobs'> & { appleSignIn?: AppleSignIn },
  { userId, appleToken }: JobData['wipe-account'],
): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
  await files.removeFolder(userFolder(userId));
  if (appleToken) {
    if (!appleSignIn) throw new Error('This worker needs the APPLE_SIGN_IN settings to revoke a token');
    await appleSignIn.revoke(appleToken);
  }
  await jobs.send(db, 'forget-account', [{ data: { userId }, startAfter: STRAGGLERS_END_SECONDS }]);
}

/** Removes a file that was being written during the wipe, and then the account's jobs, this one included. */
export async function forgetAccount({ files, jobs }: Pick<Core, 'files' | 'jobs'>, userId: string): Promise<void> {
  await files.removeFolder(userFolder(userId));
  await jobs.forgetUser(userId);
}
