import { createHash } from 'node:crypto';
import { SIGNED_URL_TTL_MS } from '@notebook/domain';
import type { Core } from '../../core.ts';
import { writeAccount } from '../../db/account-write.ts';
import type { JobData } from '../../jobs/queues.ts';
import { userFolder } from '../../ports/file-store.ts';
import type { AppleSignIn } from '../../ports/platform-sign-in.ts';

/** By then every upload and job that began before the deletion has ended. */
const STRAGGLERS_END_SECONDS = (4 * SIGNED_URL_TTL_MS) / 1000;

const hashOf = (userId: string): string => createHash('sha256').update(userId).digest('base64url');

/** An account is `unknown` when the server was restored from a backup older than it. */
export async function fateOf({ db }: Pick<Core, 'db'>, userId: string): Promise<'active' | 'deleted' | 'unknown'> {
  if (
    await db.selectFrom('users').select('id').where('id', '=', userId).where('deletedAt', 'is', null).executeTakeFirst()
  )
    return 'active';
  const deleted = db.selectFrom('deletedAccounts').selectAll().where('idHash', '=', hashOf(userId));
  return (await deleted.executeTakeFirst()) ? 'deleted' : 'unknown';
}

/** From this commit on, nobody can act as the account, nothing is written for it, and its identity is free again. */
export function closeAccount(core: Pick<Core, 'db' | 'now' | 'jobs'>, userId: string): Promise<void> {
  return writeAccount(core, userId, async ({ db, now, nextRevision }) => {
    // It wakes the account's other phones.
    nextRevision();
    await db
      .insertInto('deletedAccounts')
      .values({ idHash: hashOf(userId) })
      .execute();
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
